import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** One client's connection through the proxy. */
export class Link {
  isWebSocket = false;
  private stalled = false;

  constructor(
    private readonly client: Socket,
    private readonly server: Socket,
  ) {
    client.once('data', (head) => {
      this.isWebSocket = head.toString('latin1', 0, 8) === 'GET /ws?';
    });
    this.join(client, server);
    this.join(server, client);
  }

  cut(): void {
    this.client.destroy();
    this.server.destroy();
  }

  /** Nothing passes, not even a close, and neither end is told. */
  stall(): void {
    this.stalled = true;
    this.client.pause();
    this.server.pause();
  }

  release(): void {
    this.stalled = false;
    if (this.client.destroyed || this.server.destroyed) return this.cut();
    this.client.resume();
    this.server.resume();
  }

  private join(from: Socket, to: Socket): void {
    from.on('data', (bytes) => to.write(bytes));
    from.on('error', () => undefined);
    from.on('close', () => {
      if (!this.stalled) to.destroySoon();
    });
  }
}

/** A load balancer on loopback whose connections can be cut and stalled. */
export class Proxy {
  /** The servers that are up. New connections go to each in turn. */
  readonly ports = new Set<number>();
  readonly links = new Set<Link>();
  /** While true, every new connection is dropped. */
  refusing = false;
  private turn = 0;
  private readonly listener = createServer({ noDelay: true }, (client) =>
    this.accept(client),
  );

  async listen(): Promise<string> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
  }

  close(): void {
    this.listener.close();
    this.links.forEach((link) => link.cut());
  }

  private accept(client: Socket): void {
    const port = [...this.ports][this.turn++ % this.ports.size];
    if (port === undefined || this.refusing) return void client.destroy();
    const link = new Link(
      client,
      connect({ host: '127.0.0.1', port, noDelay: true }),
    );
    this.links.add(link);
    client.once('close', () => this.links.delete(link));
  }
}
