import { Logger } from '@nestjs/common';
import {
  DatabaseError,
  Pool,
  TypeOverrides,
  types,
  type PoolClient,
  type PoolConfig,
  type QueryConfig,
} from 'pg';
import { errorMessage } from '../errors/operator-error';

const wireTypes = new TypeOverrides();
// pg would make a calendar date into midnight in the process's own time zone.
wireTypes.setTypeParser(types.builtins.DATE, (date) => date);

/** A refused statement leaves its connection sound. Any other failure may not. */
function spoilsConnection(error: unknown): boolean {
  return !(error instanceof DatabaseError && error.severity === 'ERROR');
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
  override query = (async (query: string | QueryConfig, values?: unknown[]) => {
    const client = await this.connect();
    let spoiled = false;
    try {
      return await client.query(query, values);
    } catch (error) {
      spoiled = spoilsConnection(error);
      throw error;
    } finally {
      client.release(spoiled);
    }
  }) as Pool['query'];

  async transaction<Result>(
    work: (client: PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.connect();
    let spoiled = false;
    try {
      await client.query('begin');
      const result = await work(client);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (spoiled = true));
      throw error;
    } finally {
      client.release(spoiled);
    }
  }
}
