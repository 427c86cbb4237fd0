import type { Announcement, Page } from '@food-delivery/domain';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Post,
  Query,
} from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { IdempotencyKey, Idempotent } from '../idempotency/idempotency';
import { PageQueryDto } from '../input/paging';
import { IdParam } from '../input/params';
import { AnnouncementsService } from './announcements.service';
import { CreateAnnouncementDto } from './dto/announcement.dto';

@ApiTags('Announcements')
@Controller('announcements')
export class AnnouncementsController {
  constructor(private readonly announcements: AnnouncementsService) {}

  @Get()
  @Access('vendor', 'admin')
  @ApiOperation({
    summary: 'List announcements. A vendor sees those sent to vendors',
  })
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: PageQueryDto,
  ): Promise<Page<Announcement>> {
    return this.announcements.list(caller.role, query);
  }

  @Post()
  @Access('admin')
  @Idempotent()
  @ApiOperation({ summary: 'Send or schedule an announcement' })
  create(
    @CurrentCaller() admin: Caller,
    @Body() dto: CreateAnnouncementDto,
    @IdempotencyKey() key?: string,
  ): Promise<Announcement> {
    return this.announcements.create(admin, dto, key);
  }

  @Delete(':id')
  @Access('admin')
  @HttpCode(204)
  @ApiOperation({ summary: 'Withdraw a scheduled announcement' })
  withdraw(
    @CurrentCaller() admin: Caller,
    @IdParam() id: string,
  ): Promise<void> {
    return this.announcements.withdraw(admin, id);
  }
}
