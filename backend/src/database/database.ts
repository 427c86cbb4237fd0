import type { ClientBase } from 'pg';
import type { SqlPool } from './sql-pool';

/** A connection on which notifications arrive. */
export interface ListeningLink {
  client: ClientBase;
  /** Rejects if the connection does not answer. */
  run(statement: string): Promise<unknown>;
  close(): void;
}

/** All that differs between PostgreSQL and the embedded database. */
export abstract class Database {
  abstract readonly pool: SqlPool;
  abstract openLink(): Promise<ListeningLink>;
  /** Runs long work, such as a migration or a backup, on a connection with no time limit. */
  abstract withConnection<Result>(
    work: (client: ClientBase) => Promise<Result>,
  ): Promise<Result>;
  abstract close(): Promise<void>;
}
