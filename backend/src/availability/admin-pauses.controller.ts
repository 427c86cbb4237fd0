import {
  ISLANDS,
  type Island,
  type IslandPause,
  type Page,
  type Store,
} from '@food-delivery/domain';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  ParseEnumPipe,
  Post,
  Put,
} from '@nestjs/common';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { notFound } from '../errors/api-error';
import { IdParam } from '../input/params';
import { AdminPausesService } from './admin-pauses.service';
import { AdminPauseDto } from './dto/pause.dto';

const knownIsland = new ParseEnumPipe(ISLANDS, {
  exceptionFactory: () => notFound('island'),
});

@Controller()
@Access('admin')
export class AdminPausesController {
  constructor(private readonly pauses: AdminPausesService) {}

  @Post('stores/:id/admin-pause')
  @HttpCode(200)
  pauseStore(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() { reason }: AdminPauseDto,
  ): Promise<Store> {
    return this.pauses.setStorePause(caller, id, reason);
  }

  @Delete('stores/:id/admin-pause')
  resumeStore(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Store> {
    return this.pauses.setStorePause(caller, id, null);
  }

  @Get('island-pauses')
  pausedIslands(): Promise<Page<IslandPause>> {
    return this.pauses.pausedIslands();
  }

  @Put('island-pauses/:island')
  pauseIsland(
    @CurrentCaller() caller: Caller,
    @Param('island', knownIsland) island: Island,
    @Body() { reason }: AdminPauseDto,
  ): Promise<IslandPause> {
    return this.pauses.pauseIsland(caller, island, reason);
  }

  @Delete('island-pauses/:island')
  @HttpCode(204)
  resumeIsland(
    @CurrentCaller() caller: Caller,
    @Param('island', knownIsland) island: Island,
  ): Promise<void> {
    return this.pauses.resumeIsland(caller, island);
  }
}
