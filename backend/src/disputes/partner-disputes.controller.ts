import type { Dispute } from '@food-delivery/domain';
import { Body, Controller, Post } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { IdempotencyKey, Idempotent } from '../idempotency/idempotency';
import { DisputesService } from './disputes.service';
import { OpenDisputeDto } from './dto/dispute.dto';

@ApiTags('Partner')
@Access('partner')
@Controller('partner/disputes')
export class PartnerDisputesController {
  constructor(private readonly disputes: DisputesService) {}

  @Post()
  @Idempotent()
  @ApiOperation({ summary: 'Open a dispute for an order’s customer' })
  open(
    @Body() dto: OpenDisputeDto,
    @IdempotencyKey() key?: string,
  ): Promise<Dispute> {
    return this.disputes.openForCustomer(dto, key);
  }
}
