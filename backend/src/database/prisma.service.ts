import { Injectable } from '@nestjs/common';
import { PrismaPg } from '@prisma/adapter-pg';
import { Prisma, PrismaClient } from '../generated/prisma/client';
import { SqlPool } from './sql-pool';

/** Inside one, use only this client: the embedded database has no second connection for the root. */
export type Transaction = Prisma.TransactionClient;

@Injectable()
export class PrismaService extends PrismaClient {
  constructor(pool: SqlPool) {
    super({
      adapter: new PrismaPg(pool),
      errorFormat: 'minimal',
      transactionOptions: { maxWait: 10_000, timeout: 30_000 },
    });
  }

  /** The time by the one clock that every rule reads. */
  async now(): Promise<Date> {
    const [row] = await this.$queryRaw<
      [{ now: Date }]
    >`select platform_now() as now`;
    return row.now;
  }
}
