import type { Page, Store } from '@food-delivery/domain';
import { Body, Controller, Delete, HttpCode, Post } from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { IdParam } from '../input/params';
import { BusyDto, PauseDto } from './dto/pause.dto';
import { OwnerPausesService } from './owner-pauses.service';

const only = ([store]: Store[]): Store => store!;
const all = (items: Store[]): Page<Store> => ({ items, next_cursor: null });

@Controller('stores')
@Access('vendor')
export class OwnerPausesController {
  constructor(private readonly pauses: OwnerPausesService) {}

  @Post('pause')
  @HttpCode(200)
  pauseAll(
    @CurrentCaller() caller: Caller,
    @Body() pause: PauseDto,
  ): Promise<Page<Store>> {
    return this.pauses.pause(caller, null, pause).then(all);
  }

  @Delete('pause')
  reopenAll(@CurrentCaller() caller: Caller): Promise<Page<Store>> {
    return this.pauses.reopen(caller, null).then(all);
  }

  @Post(':id/pause')
  @HttpCode(200)
  pause(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() pause: PauseDto,
  ): Promise<Store> {
    return this.pauses.pause(caller, id, pause).then(only);
  }

  @Delete(':id/pause')
  reopen(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Store> {
    return this.pauses.reopen(caller, id).then(only);
  }

  @Post(':id/busy')
  @HttpCode(200)
  startBusy(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() { minutes }: BusyDto,
  ): Promise<Store> {
    return this.pauses.startBusy(caller, id, minutes).then(only);
  }

  @Delete(':id/busy')
  endBusy(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Store> {
    return this.pauses.endBusy(caller, id).then(only);
  }
}
