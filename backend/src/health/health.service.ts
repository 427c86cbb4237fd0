import { Injectable } from '@nestjs/common';
import { ChangeFeed } from '../database/change-feed';
import { SqlPool } from '../database/sql-pool';
import { ApiError } from '../errors/api-error';

export interface Health {
  status: 'ok';
}

@Injectable()
export class HealthService {
  constructor(
    private readonly sql: SqlPool,
    private readonly feed: ChangeFeed,
  ) {}

  /** An order that is stored but rings nowhere has not been taken, so the change feed counts too. */
  async check(): Promise<Health> {
    if (!this.feed.listening)
      throw new ApiError(
        503,
        'unavailable',
        'The server is reconnecting to the database.',
      );
    await this.sql.query('select 1');
    return { status: 'ok' };
  }
}
