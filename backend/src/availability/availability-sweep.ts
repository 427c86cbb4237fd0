import { Injectable, type OnModuleInit } from '@nestjs/common';
import { SqlPool } from '../database/sql-pool';
import { Sweeper } from '../database/sweeper';

const EVERY_MS = 1000;

/** Rewrites each store whose range, pause or busy spell has started or ended, which tells its devices. */
@Injectable()
export class AvailabilitySweep implements OnModuleInit {
  constructor(
    private readonly sql: SqlPool,
    private readonly sweeper: Sweeper,
  ) {}

  onModuleInit(): void {
    this.sweeper.every('availability', EVERY_MS, async () => {
      await this.sql.query('select review_due_stores()');
    });
  }
}
