import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AccessGuard } from './access.guard';
import { Secrets } from './secrets';
import { TokenService } from './token.service';

@Global()
@Module({
  providers: [
    Secrets,
    { provide: APP_GUARD, useClass: AccessGuard },
    TokenService,
  ],
  exports: [Secrets, TokenService],
})
export class AccessModule {}
