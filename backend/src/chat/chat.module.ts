import { Module } from '@nestjs/common';
import { ChatGateway } from './chat.gateway';
import { MessagesService } from './messages.service';
import { PartnerThreadsController } from './partner-threads.controller';
import { ThreadsController } from './threads.controller';
import { ThreadsService } from './threads.service';

@Module({
  controllers: [ThreadsController, PartnerThreadsController],
  providers: [ThreadsService, MessagesService, ChatGateway],
})
export class ChatModule {}
