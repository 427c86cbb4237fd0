import {
  startServer,
  type ServerEnv,
  type ServerProcess,
} from '../bench/support/server';
import { Proxy } from './proxy';

const portOf = ({ url }: ServerProcess): number => Number(new URL(url).port);

/** An installation's server processes, behind one proxy. */
export class Cluster {
  readonly proxy = new Proxy();
  private readonly servers: ServerProcess[] = [];

  constructor(private readonly env: ServerEnv) {}

  async addServer(): Promise<void> {
    const server = await startServer(this.env);
    this.servers.push(server);
    this.proxy.ports.add(portOf(server));
  }

  /** The oldest process holds the most sockets. */
  async killOldest(): Promise<void> {
    const server = this.servers.shift()!;
    await server.stop('SIGKILL');
    this.proxy.ports.delete(portOf(server));
  }

  async stop(): Promise<void> {
    this.proxy.close();
    await Promise.all(this.servers.splice(0).map((server) => server.stop()));
  }
}
