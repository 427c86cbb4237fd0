import type { ChatThread, Message, Page } from '@food-delivery/domain';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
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
  open(@Body() dto: OpenCustomerThreadDto): Promise<ChatThread> {
    return this.threads.openForCustomer(dto);
  }

  @Get()
  list(@Query() query: CustomerPageQueryDto): Promise<Page<ChatThread>> {
    return this.threads.list(asCustomer(query.customer_id), query);
  }

  @Get(':id/messages')
  listMessages(
    @IdParam() id: string,
    @Query() query: CustomerPageQueryDto,
  ): Promise<Page<Message>> {
    return this.messages.list(asCustomer(query.customer_id), id, query);
  }

  @Post(':id/messages')
  send(
    @IdParam() id: string,
    @Body() dto: CustomerMessageDto,
  ): Promise<Message> {
    return this.messages.sendForCustomer(id, dto);
  }
}
