import type {
  ChatThread,
  Message,
  Page,
  UnreadTotal,
} from '@food-delivery/domain';
import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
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
  @ApiOperation({
    summary: 'Open an order or support thread, or get the existing one',
  })
  open(
    @CurrentCaller() caller: Caller,
    @Body() dto: OpenThreadDto,
  ): Promise<ChatThread> {
    return this.threads.open(caller, dto);
  }

  @Get()
  @ApiOperation({ summary: 'List threads' })
  list(
    @CurrentCaller() caller: Caller,
    @Query() query: ThreadQueryDto,
  ): Promise<Page<ChatThread>> {
    return this.threads.list(caller, query);
  }

  @Get('unread')
  @ApiOperation({ summary: 'Count your unread messages' })
  unreadTotal(@CurrentCaller() caller: Caller): Promise<UnreadTotal> {
    return this.threads.unreadTotal(caller);
  }

  @Get(':id')
  @ApiOperation({ summary: 'Read a thread' })
  get(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<ChatThread> {
    return this.threads.get(caller, id);
  }

  @Get(':id/messages')
  @ApiOperation({ summary: 'List a thread’s messages' })
  listMessages(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Query() query: PageQueryDto,
  ): Promise<Page<Message>> {
    return this.messages.list(caller, id, query);
  }

  @Post(':id/read')
  @HttpCode(200)
  @ApiOperation({ summary: 'Mark a thread as read' })
  markRead(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
  ): Promise<ChatThread> {
    return this.threads.markRead(caller, id);
  }
}
