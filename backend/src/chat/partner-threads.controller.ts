import type { ChatThread, Message, Page } from '@food-delivery/domain';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ApiOperation, ApiTags } from '@nestjs/swagger';
import { Access } from '../access/access.decorator';
import { IdParam } from '../input/params';
import { CustomerMessageDto } from './dto/message.dto';
import { CustomerPageQueryDto, OpenCustomerThreadDto } from './dto/thread.dto';
import { MessagesService } from './messages.service';
import { asCustomer } from './participant';
import { ThreadsService } from './threads.service';

@ApiTags('Partner')
@Access('partner')
@Controller('partner/threads')
export class PartnerThreadsController {
  constructor(
    private readonly threads: ThreadsService,
    private readonly messages: MessagesService,
  ) {}

  @Post()
  @ApiOperation({
    summary: 'Open a customer’s thread, or get the existing one',
  })
  open(@Body() dto: OpenCustomerThreadDto): Promise<ChatThread> {
    return this.threads.openForCustomer(dto);
  }

  @Get()
  @ApiOperation({ summary: 'List a customer’s threads' })
  list(@Query() query: CustomerPageQueryDto): Promise<Page<ChatThread>> {
    return this.threads.list(asCustomer(query.customer_id), query);
  }

  @Get(':id/messages')
  @ApiOperation({ summary: 'List the messages in a customer’s thread' })
  listMessages(
    @IdParam() id: string,
    @Query() query: CustomerPageQueryDto,
  ): Promise<Page<Message>> {
    return this.messages.list(asCustomer(query.customer_id), id, query);
  }

  @Post(':id/messages')
  @ApiOperation({ summary: 'Send a customer’s message' })
  send(
    @IdParam() id: string,
    @Body() dto: CustomerMessageDto,
  ): Promise<Message> {
    return this.messages.sendForCustomer(id, dto);
  }
}
