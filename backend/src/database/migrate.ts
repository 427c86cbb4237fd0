import { join } from 'node:path';
import { errorMessage, OperatorError } from '../errors/operator-error';
import type { Database } from './database';

export const MIGRATIONS_DIR = join(__dirname, '../../prisma/migrations');
export const MIGRATIONS_TABLE = 'migrations';

const quiet = (): void => undefined;

/** Applies what is missing, up to `count` files, in one transaction. Processes that start together take turns. */
export async function migrate(
  database: Database,
  count = Infinity,
): Promise<void> {
  const { runner } = await import('node-pg-migrate');
  try {
    await database.withConnection((dbClient) =>
      runner({
        dbClient,
        dir: MIGRATIONS_DIR,
        migrationsTable: MIGRATIONS_TABLE,
        direction: 'up',
        count,
        singleTransaction: true,
        advisoryLockMode: 'wait',
        logger: { info: quiet, warn: quiet, error: quiet },
      }),
    );
  } catch (error) {
    throw new OperatorError(
      `The database could not be brought up to date (${errorMessage(error)}).`,
    );
  }
}
