import { Module } from '@nestjs/common';
import { AnnouncementsController } from './announcements.controller';
import { AnnouncementsRelay } from './announcements.relay';
import { AnnouncementsService } from './announcements.service';
import { PartnerAnnouncementsController } from './partner-announcements.controller';

@Module({
  controllers: [AnnouncementsController, PartnerAnnouncementsController],
  providers: [AnnouncementsService, AnnouncementsRelay],
})
export class AnnouncementsModule {}
