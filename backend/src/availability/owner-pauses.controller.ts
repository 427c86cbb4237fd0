import type { Page, Store } from '@food-delivery/domain';
import { Body, Controller, Delete, HttpCode, Post } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { IdParam } from '../input/params';
import { BusyDto, PauseDto } from './dto/pause.dto';
import { OwnerPausesService } from './owner-pauses.service';

const only = ([store]: Store[]): Store => store!;
const all = (items: Store[]): Page<Store> => ({ items, next_cursor: null });

@ApiTags('Hours and pauses')
@Controller('stores')
@Access('vendor')
export class OwnerPausesController {
  constructor(private readonly pauses: OwnerPausesService) {}

  @Post('pause')
  @HttpCode(200)
  @ApiOperation({ summary: 'Pause all your stores' })
  pauseAll(
    @CurrentCaller() caller: Caller,
    @Body() pause: PauseDto,
  ): Promise<Page<Store>> {
    return this.pauses.pause(caller, null, pause).then(all);
  }

  @Delete('pause')
  @ApiOperation({ summary: 'Reopen all your stores' })
  reopenAll(@CurrentCaller() caller: Caller): Promise<Page<Store>> {
    return this.pauses.reopen(caller, null).then(all);
  }

  @Post(':id/pause')
  @HttpCode(200)
  @ApiOperation({ summary: 'Pause your store' })
  pause(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() pause: PauseDto,
  ): Promise<Store> {
    return this.pauses.pause(caller, id, pause).then(only);
  }

  @Delete(':id/pause')
  @ApiOperation({ summary: 'End your own pause and the automatic one' })
  reopen(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Store> {
    return this.pauses.reopen(caller, id).then(only);
  }

  @Post(':id/busy')
  @HttpCode(200)
  @ApiOperation({ summary: 'Add to the store’s prep time for a while' })
  startBusy(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() { minutes }: BusyDto,
  ): Promise<Store> {
    return this.pauses.startBusy(caller, id, minutes).then(only);
  }

  @Delete(':id/busy')
  @ApiOperation({ summary: 'Return to the usual prep time' })
  endBusy(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Store> {
    return this.pauses.endBusy(caller, id).then(only);
  }
}
