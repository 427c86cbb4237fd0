import { Module } from '@nestjs/common';
import { DisputesController } from './disputes.controller';
import { DisputesRelay } from './disputes.relay';
import { DisputesService } from './disputes.service';
import { PartnerDisputesController } from './partner-disputes.controller';

@Module({
  controllers: [DisputesController, PartnerDisputesController],
  providers: [DisputesService, DisputesRelay],
})
export class DisputesModule {}
