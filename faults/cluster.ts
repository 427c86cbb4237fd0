import {
  startServer,
  type ServerEnv,
  type ServerProcess,
} from '../bench/support/server';
import { freePort } from '../scripts/lib/free-port.mjs';
import { Proxy } from './proxy';

/** An installation's server processes, behind one proxy. */
export class Cluster {
  readonly proxy = new Proxy();
  private readonly servers: { port: number; process: ServerProcess }[] = [];

  constructor(private readonly env: ServerEnv) {}

  async addServer(): Promise<void> {
    // A lone server gets every connection, ready or not. One of several gets none until it is.
    const early: number = this.servers.length === 0 ? await freePort() : 0;
    if (early) this.proxy.ports.add(early);
    const process = await startServer({ ...this.env, PORT: String(early) });
    const port = Number(new URL(process.url).port);
    this.servers.push({ port, process });
    this.proxy.ports.add(port);
  }

  /** The oldest process holds the most sockets. */
  async killOldest(): Promise<void> {
    const { port, process } = this.servers.shift()!;
    await process.stop('SIGKILL');
    this.proxy.ports.delete(port);
  }

  async stop(): Promise<void> {
    this.proxy.close();
    await Promise.all(
      this.servers.splice(0).map(({ process }) => process.stop()),
    );
  }
}
