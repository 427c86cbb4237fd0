import type { Announcement, Page } from '@food-delivery/domain';
import { Controller, Get, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { PageQueryDto } from '../input/paging';
import { AnnouncementsService } from './announcements.service';

@ApiTags('Partner')
@Access('partner')
@Controller('partner/announcements')
export class PartnerAnnouncementsController {
  constructor(private readonly announcements: AnnouncementsService) {}

  @Get()
  @ApiOperation({ summary: 'List the announcements sent to customers' })
  list(@Query() query: PageQueryDto): Promise<Page<Announcement>> {
    return this.announcements.list('customer', query);
  }
}
