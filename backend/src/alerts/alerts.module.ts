import { Module } from '@nestjs/common';
import { AlertsController } from './alerts.controller';
import { AlertsService } from './alerts.service';
import { PresenceService } from './presence.service';

@Module({
  controllers: [AlertsController],
  providers: [AlertsService, PresenceService],
})
export class AlertsModule {}
