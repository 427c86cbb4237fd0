import type {
  ChatThread,
  Message,
  Page,
  UnreadTotal,
} from '@food-delivery/domain';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { CurrentCaller, type Caller } from '../access/caller';
import { PageQueryDto } from '../input/paging';
import { IdParam } from '../input/params';
import { OpenThreadDto, ThreadQueryDto } from './dto/thread.dto';
import { MessagesService } from './messages.service';
import { ThreadsService } from './threads.service';

@ApiTags('Chat')
@Access('vendor', 'admin')
@Controller('threads')
export class ThreadsController {
  constructor(
    private readonly threads: ThreadsService,
    private readonly messages: MessagesService,
  ) {}

  @Post()
  open(
    @CurrentCaller() caller: Caller,
    @Body() dto: OpenThreadDto,
  ): Promise<ChatThread> {
    return this.threads.open(caller, dto);
  }

  @Get()
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: ThreadQueryDto,
  ): Promise<Page<ChatThread>> {
    return this.threads.list(caller, query);
  }

  @Get('unread')
  unreadTotal(@CurrentCaller() caller: Caller): Promise<UnreadTotal> {
    return this.threads.unreadTotal(caller);
  }

  @Get(':id')
  get(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<ChatThread> {
    return this.threads.get(caller, id);
  }

  @Get(':id/messages')
  listMessages(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<Message>> {
    return this.messages.list(caller, id, query);
  }

  @Post(':id/read')
  @HttpCode(200)
  markRead(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<ChatThread> {
    return this.threads.markRead(caller, id);
  }
}
