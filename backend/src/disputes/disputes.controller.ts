import type { Dispute, DisputeDetail, Page } from '@food-delivery/domain';
import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { IdempotencyKey, Idempotent } from '../idempotency/idempotency';
import { IdParam } from '../input/params';
import { DisputesService } from './disputes.service';
import {
  ChangeDisputeDto,
  DisputeQueryDto,
  OpenDisputeDto,
} from './dto/dispute.dto';

@ApiTags('Disputes')
@Controller('disputes')
export class DisputesController {
  constructor(private readonly disputes: DisputesService) {}

  @Post()
  @Access('vendor', 'admin')
  @Idempotent()
  @ApiOperation({ summary: 'Open a dispute about an order' })
  open(
    @CurrentCaller() caller: Caller,
    @Body() dto: OpenDisputeDto,
    @IdempotencyKey() key?: string,
  ): Promise<DisputeDetail> {
    return this.disputes.open(caller, dto, key);
  }

  @Get()
  @Access('vendor', 'admin')
  @ApiOperation({ summary: 'List disputes, newest first' })
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: DisputeQueryDto,
  ): Promise<Page<Dispute>> {
    return this.disputes.list(caller, query);
  }

  @Get(':id')
  @Access('vendor', 'admin')
  @ApiOperation({ summary: 'Read a dispute and its evidence' })
  get(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<DisputeDetail> {
    return this.disputes.get(caller, id);
  }

  @Patch(':id')
  @Access('admin')
  @ApiOperation({ summary: 'Add a note to a dispute, resolve it or close it' })
  change(
    @CurrentCaller() admin: Caller,
    @IdParam() id: string,
    @Body() dto: ChangeDisputeDto,
  ): Promise<DisputeDetail> {
    return this.disputes.change(admin, id, dto);
  }
}
