import type { ServerEvents } from '@food-delivery/domain';
import { WebSocket } from 'ws';
import { eventually } from './eventually';

interface Frame {
  event: string;
  data: unknown;
}

export class TestSocket {
  /** Every frame received so far. */
  readonly frames: Frame[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  readonly raw: WebSocket;
  private readonly taken = new Set<Frame>();

  constructor(serverUrl: string, token: string) {
    this.raw = new WebSocket(
      `${serverUrl.replace('http', 'ws')}/ws?token=${encodeURIComponent(token)}`,
    );
    this.raw.on('message', (text) =>
      this.frames.push(JSON.parse(String(text))),
    );
    // `close` follows every error.
    this.raw.on('error', () => undefined);
    this.closed = new Promise((resolve) => this.raw.on('close', resolve));
  }

  /** The data of the earliest matching frame that no earlier call returned, waiting for it if need be. */
  next<Event extends keyof ServerEvents>(
    event: Event,
    matches: (data: ServerEvents[Event]) => boolean = () => true,
  ) {
    return eventually(() => {
      const frame = this.frames.find(
        (each) =>
          each.event === event &&
          !this.taken.has(each) &&
          matches(each.data as ServerEvents[Event]),
      );
      if (!frame)
        throw new Error(
          `No such ${event} among: ${this.frames.map((each) => each.event).join(', ')}`,
        );
      this.taken.add(frame);
      return frame.data as ServerEvents[Event];
    });
  }

  send(event: string, data: unknown) {
    this.raw.send(JSON.stringify({ event, data }));
  }

  close() {
    this.raw.close();
    return this.closed;
  }
}
