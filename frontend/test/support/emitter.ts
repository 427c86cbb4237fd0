import {
  HEARTBEAT_MS,
  type ClientFrame,
  type ServerEvents,
} from '@food-delivery/domain';

class FakeSocket {
  open = true;
  /** Carries nothing either way, and never closes. */
  stalled = false;
  pulse?: ReturnType<typeof setInterval>;
  private listeners: [string, (event: unknown) => void][] = [];

  constructor(
    readonly url: string,
    private readonly hear: (frame: ClientFrame) => void,
  ) {}

  addEventListener(type: string, listener: (event: unknown) => void) {
    this.listeners.push([type, listener]);
  }

  send(text: string) {
    if (this.open && !this.stalled) this.hear(JSON.parse(text));
  }

  close(code = 1000) {
    if (!this.open) return;
    this.open = false;
    clearInterval(this.pulse);
    this.fire('close', { code });
  }

  deliver(event: string, data: unknown) {
    if (!this.open || this.stalled) return;
    this.fire('message', { data: JSON.stringify({ event, data }) });
  }

  private fire(type: string, event: unknown) {
    this.listeners.forEach(
      ([own, listener]) => own === type && listener(event),
    );
  }
}

/** The server's end of the socket, in process: it greets with `ready`, and sends heartbeats. */
export class Emitter {
  down = false;
  refusedTokens = new Set<string>();
  /** The server's clock less the device's. */
  clockOffsetMs = 0;
  /** Every socket ever opened. */
  sockets: FakeSocket[] = [];
  /** Hears what the app sends, to answer it. */
  onFrame: (frame: ClientFrame) => void = () => {};
  private log: ClientFrame[] = [];

  readonly open = (url: string) => {
    const socket = new FakeSocket(url, (frame) => {
      this.log.push(frame);
      this.onFrame(frame);
    });
    this.sockets.push(socket);
    void Promise.resolve().then(() => this.greet(socket));
    return socket;
  };

  emit<Name extends keyof ServerEvents>(event: Name, data: ServerEvents[Name]) {
    [...this.sockets].forEach((socket) => socket.deliver(event, data));
  }

  /** The data of each such frame that the app has sent. */
  sent(event: ClientFrame['event']) {
    return this.log.filter((f) => f.event === event).map(({ data }) => data);
  }

  drop(code = 1006) {
    [...this.sockets].forEach((socket) => socket.close(code));
  }

  stall() {
    this.sockets.forEach((socket) => (socket.stalled = true));
  }

  reset() {
    this.sockets.forEach((socket) => clearInterval(socket.pulse));
    const { open, ...fresh } = new Emitter();
    Object.assign(this, fresh);
  }

  private greet(socket: FakeSocket) {
    if (!socket.open) return;
    if (this.down) return socket.close(1006);
    if (this.refusedTokens.has(socket.url.split('token=')[1]!)) {
      return socket.close(4401);
    }
    const time = () => ({
      server_time: new Date(Date.now() + this.clockOffsetMs).toISOString(),
    });
    socket.pulse = setInterval(
      () => socket.deliver('heartbeat', time()),
      HEARTBEAT_MS,
    );
    socket.deliver('ready', {
      ...time(),
      deadlines: {
        reminder_seconds: 300,
        late_seconds: 600,
        expiry_seconds: 1800,
      },
    });
  }
}
