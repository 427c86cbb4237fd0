import { Global, Module } from '@nestjs/common';
import { ChangeRelay } from './change-relay';
import { SocketGateway } from './socket-gateway';
import { SocketHub } from './socket-hub';

@Global()
@Module({
  providers: [SocketGateway, SocketHub, ChangeRelay],
  exports: [SocketHub, ChangeRelay],
})
export class RealtimeModule {}
