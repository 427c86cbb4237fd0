import { Client, type ClientBase, type ClientConfig } from 'pg';
import { errorMessage, OperatorError } from '../errors/operator-error';
import { Database, type ListeningLink } from './database';
import { SqlPool } from './sql-pool';

const CONNECT_TIMEOUT_MS = 5_000;
const PING_TIMEOUT_MS = 3_000;
/** Frees a connection that has stalled without closing. */
const QUERY_TIMEOUT_MS = 60_000;

export class PostgresDatabase extends Database {
  readonly pool: SqlPool;
  private readonly config: ClientConfig;

  private constructor(url: string, poolSize: number) {
    super();
    this.config = {
      connectionString: url,
      // Prisma sends instants with no zone. Compiling a query costs more than any of ours takes to run.
      options: '-c TimeZone=UTC -c jit=off',
      application_name: 'food-delivery',
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    };
    this.pool = new SqlPool({
      ...this.config,
      max: poolSize,
      // A kept connection keeps its prepared statements for the next order.
      idleTimeoutMillis: 0,
      query_timeout: QUERY_TIMEOUT_MS,
    });
  }

  static async open(url: string, poolSize: number): Promise<Database> {
    const database = new PostgresDatabase(url, poolSize);
    try {
      await database.pool.query('select 1');
      return database;
    } catch (error) {
      await database.close();
      throw new OperatorError(
        `The database in DATABASE_URL cannot be reached (${errorMessage(error)}).`,
      );
    }
  }

  async openLink(): Promise<ListeningLink> {
    const client = await this.connect({
      application_name: 'food-delivery-listen',
      query_timeout: PING_TIMEOUT_MS,
    });
    return {
      client,
      run: (statement) => client.query(statement),
      close: () => void client.end(),
    };
  }

  async withConnection<Result>(
    work: (client: ClientBase) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.connect();
    try {
      return await work(client);
    } finally {
      await client.end();
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  private async connect(config?: ClientConfig): Promise<Client> {
    const client = new Client({ ...this.config, ...config });
    // A broken connection fails its query and emits `end`, which is how its user learns of it.
    client.on('error', () => undefined);
    await client.connect();
    return client;
  }
}
