import { Secrets } from '#server/access/secrets';
import { SqlPool } from '#server/database/sql-pool';
import { Sweeper } from '#server/database/sweeper';
import { startServer, type RunningServer } from '#server/server';
import type { Environment } from '#server/settings/settings';
import { httpClient } from './http-client';
import { TestSocket } from './test-socket';

export const FIRST_ADMIN = {
  email: 'first-admin@example.com',
  password: 'first admin password',
};

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- tests read whichever columns they selected
export type Row = Record<string, any>;

/** A real server in this process, and the ways in to it. */
export class TestServer {
  env: Environment = {};
  readonly nobody = httpClient(() => this.url);
  private running!: RunningServer;
  private readonly sockets: TestSocket[] = [];

  get app() {
    return this.running.app;
  }

  get url() {
    return this.running.url;
  }

  get databaseUrl() {
    return this.env.DATABASE_URL;
  }

  get partnerKey() {
    return this.app.get(Secrets).partnerKey;
  }

  get partner() {
    return httpClient(() => this.url, { 'X-Api-Key': this.partnerKey });
  }

  async start(env: Environment) {
    this.env = {
      PORT: '0',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
      ADMIN_EMAIL: FIRST_ADMIN.email,
      ADMIN_PASSWORD: FIRST_ADMIN.password,
      ...env,
    };
    this.running = await startServer(this.env);
    return this;
  }

  /** Stops and starts on the same data, on a new port. */
  async restart(changes: Environment = {}) {
    await this.stop();
    await this.start({ ...this.env, ...changes });
  }

  close() {
    return this.stop();
  }

  as({ token }: { token: string }) {
    return httpClient(() => this.url, { Authorization: `Bearer ${token}` });
  }

  openSocket(token: string) {
    const socket = new TestSocket(this.url, token);
    this.sockets.push(socket);
    return socket;
  }

  async socket({ token }: { token: string }) {
    const socket = this.openSocket(token);
    await socket.next('ready');
    return socket;
  }

  async sql<Result extends Row = Row>(text: string, values?: unknown[]) {
    return (await this.app.get(SqlPool).query<Result>(text, values)).rows;
  }

  async insert(table: string, columns: Row) {
    const names = Object.keys(columns);
    const [row] = await this.sql(
      `insert into ${table} (${names}) values (${names.map((_, index) => `$${index + 1}`)}) returning *`,
      Object.values(columns),
    );
    return row as Row & { id: string };
  }

  /** Runs every periodic job now. */
  sweep() {
    return this.app.get(Sweeper).runNow();
  }

  private async stop() {
    for (const socket of this.sockets.splice(0)) socket.raw.terminate();
    await this.running?.close();
  }
}
