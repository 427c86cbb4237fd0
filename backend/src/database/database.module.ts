import { Module, type DynamicModule } from '@nestjs/common';
import { Settings } from '../settings/settings';
import { ChangeFeed } from './change-feed';
import { Database } from './database';
import { PrismaService } from './prisma.service';
import { SqlPool } from './sql-pool';
import { Sweeper } from './sweeper';

@Module({})
export class DatabaseModule {
  /** Shares the settings and a database that is already open. Whoever opened it closes it. */
  static on(settings: Settings, database: Database): DynamicModule {
    const providers = [
      { provide: Settings, useValue: settings },
      { provide: Database, useValue: database },
      { provide: SqlPool, useValue: database.pool },
      PrismaService,
      ChangeFeed,
      Sweeper,
    ];
    return {
      module: DatabaseModule,
      global: true,
      providers,
      exports: providers,
    };
  }
}
