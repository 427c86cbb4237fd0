import { createServer, type Server, type Socket } from 'node:net';

const SEATS = 1_000;

/**
 * Holds the connections that arrive while the server starts. A device that is refused backs off for
 * longer each time, and would hear of new orders seconds after the server was taking them again.
 */
export class WaitingRoom {
  private readonly waiting: Socket[] = [];
  private readonly door = createServer(
    { pauseOnConnect: true, allowHalfOpen: true, noDelay: true },
    (socket) => this.waiting.push(socket.on('error', () => socket.destroy())),
  );

  /** Never rejects: a port that can't be had is reported when the server itself asks for it. */
  open(port: number, host: string): Promise<void> {
    this.door.maxConnections = SEATS;
    return new Promise((resolve) =>
      this.door.on('error', () => resolve()).listen(port, host, resolve),
    );
  }

  freePort(): void {
    this.door.close();
  }

  admitTo(server: Server): void {
    for (const socket of this.waiting.splice(0)) {
      server.emit('connection', socket);
      socket.resume();
    }
  }

  turnAway(): void {
    this.freePort();
    for (const socket of this.waiting.splice(0)) socket.destroy();
  }
}
