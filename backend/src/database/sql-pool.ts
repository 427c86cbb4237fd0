import { Logger } from '@nestjs/common';
import {
  DatabaseError,
  Pool,
  TypeOverrides,
  types,
  type ClientBase,
  type PoolClient,
  type PoolConfig,
  type QueryConfig,
} from 'pg';
import { errorMessage } from '../errors/operator-error';
import { isOutage } from '../errors/sql-failure';

const wireTypes = new TypeOverrides();
// pg would make a calendar date into midnight in the process's own time zone.
wireTypes.setTypeParser(types.builtins.DATE, (date) => date);

/** A refused statement leaves its connection sound. A timeout or a broken link does not. */
function spoilsConnection(error: unknown): boolean {
  return error instanceof DatabaseError
    ? /^(08|57P)/.test(error.code ?? '')
    : isOutage(error);
}

export async function inTransaction<Result>(
  client: ClientBase,
  work: () => Promise<Result>,
): Promise<Result> {
  await client.query('begin');
  try {
    const result = await work();
    await client.query('commit');
    return result;
  } catch (error) {
    if (!spoilsConnection(error)) await client.query('rollback');
    throw error;
  }
}

/** The process's one pool. Prisma runs on it too. */
export class SqlPool extends Pool {
  constructor(config: PoolConfig) {
    super({ ...config, types: wireTypes });
    const logger = new Logger(SqlPool.name);
    this.on('error', (error) =>
      logger.warn(`An idle connection was lost: ${errorMessage(error)}`),
    );
    // A connection that breaks while in use fails its query. Unheard, the event would end the process.
    this.on('connect', (client) => client.on('error', () => undefined));
  }

  /**
   * pg's own `query` discards the connection after any error, and with it the prepared statements
   * and, on the embedded database, the change feed. Here the rules refuse statements all day.
   */
  override query = ((query: string | QueryConfig, values?: unknown[]) =>
    this.borrow((client) => client.query(query, values))) as Pool['query'];

  transaction<Result>(
    work: (client: PoolClient) => Promise<Result>,
  ): Promise<Result> {
    return this.borrow((client) => inTransaction(client, () => work(client)));
  }

  async borrow<Result>(
    work: (client: PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.connect();
    let spoiled = false;
    try {
      return await work(client);
    } catch (error) {
      spoiled = spoilsConnection(error);
      throw error;
    } finally {
      client.release(spoiled);
    }
  }
}
