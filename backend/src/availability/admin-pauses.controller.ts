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
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { notFound } from '../errors/api-error';
import { IdParam } from '../input/params';
import { AdminPausesService } from './admin-pauses.service';
import { AdminPauseDto } from './dto/pause.dto';

const knownIsland = new ParseEnumPipe(ISLANDS, {
  exceptionFactory: () => notFound('island'),
});

@ApiTags('Hours and pauses')
@Controller()
@Access('admin')
export class AdminPausesController {
  constructor(private readonly pauses: AdminPausesService) {}

  @Post('stores/:id/admin-pause')
  @HttpCode(200)
  @ApiOperation({ summary: 'Pause a store as an admin' })
  pauseStore(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body() { reason }: AdminPauseDto,
  ): Promise<Store> {
    return this.pauses.setStorePause(caller, id, reason);
  }

  @Delete('stores/:id/admin-pause')
  @ApiOperation({ summary: 'Lift an admin’s pause from a store' })
  resumeStore(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<Store> {
    return this.pauses.setStorePause(caller, id, null);
  }

  @Get('island-pauses')
  @ApiOperation({ summary: 'List the paused islands' })
  pausedIslands(): Promise<Page<IslandPause>> {
    return this.pauses.pausedIslands();
  }

  @Put('island-pauses/:island')
  @ApiOperation({ summary: 'Pause every store on an island' })
  pauseIsland(
    @CurrentCaller() caller: Caller,
    @Param('island', knownIsland) island: Island,
    @Body() { reason }: AdminPauseDto,
  ): Promise<IslandPause> {
    return this.pauses.pauseIsland(caller, island, reason);
  }

  @Delete('island-pauses/:island')
  @HttpCode(204)
  @ApiOperation({ summary: 'Lift an island’s pause' })
  resumeIsland(
    @CurrentCaller() caller: Caller,
    @Param('island', knownIsland) island: Island,
  ): Promise<void> {
    return this.pauses.resumeIsland(caller, island);
  }
}
