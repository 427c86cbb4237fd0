import { Global, Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { SqlPool } from '../database/sql-pool';
import { Settings } from '../settings/settings';
import { AccessGuard } from './access.guard';
import { Secrets } from './secrets';
import { TokenService } from './token.service';

@Global()
@Module({
  providers: [
    { provide: Secrets, inject: [Settings, SqlPool], useFactory: Secrets.load },
    { provide: APP_GUARD, useClass: AccessGuard },
    TokenService,
  ],
  exports: [Secrets, TokenService],
})
export class AccessModule {}
