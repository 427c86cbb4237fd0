import { randomUUID } from 'node:crypto';
import { SILENCE_LIMIT_MS, type ServerEvents } from '@food-delivery/domain';
import type { RawData, WebSocket } from 'ws';
import type { Caller } from '../access/caller';

/** A device this far behind is dropped. It reconnects and refetches, so it loses nothing. */
export const UNSENT_LIMIT_BYTES = 4 * 1024 * 1024;
/** Past this many frames waiting to be handled, the device's socket is not read. */
const UNHANDLED_LIMIT = 32;
const CLOSE_GRACE_MS = 1000;

export interface IncomingFrame {
  event: string;
  data: unknown;
}

/** `json` is the event's data, already serialised. */
export function frameText(event: keyof ServerEvents, json: string): string {
  return `{"event":"${event}","data":${json}}`;
}

/** Closes politely, without waiting long for a device that does not answer. */
export function closeSoon(socket: WebSocket, code: number): void {
  socket.close(code);
  setTimeout(() => socket.terminate(), CLOSE_GRACE_MS).unref();
}

function readFrame(raw: RawData): IncomingFrame | undefined {
  try {
    const { event, data } = JSON.parse(
      (raw as Buffer).toString(),
    ) as Partial<IncomingFrame>;
    return typeof event === 'string' ? { event, data } : undefined;
  } catch {
    return undefined;
  }
}

/** One signed-in device's socket, with bounded memory in both directions. */
export class Connection {
  readonly id = randomUUID();
  /** Settles once the socket has closed and all of its work is done. */
  readonly finished: Promise<void>;
  private work = Promise.resolve();
  private unhandled = 0;

  constructor(
    readonly caller: Caller,
    private readonly socket: WebSocket,
  ) {
    const silence = setTimeout(() => socket.terminate(), SILENCE_LIMIT_MS);
    socket.on('message', () => silence.refresh());
    // `ws` answers pings by itself, and those answers can pile up too.
    socket.on('ping', () => this.dropIfBehind());
    this.finished = new Promise((resolve) => {
      socket.once('close', () => {
        clearTimeout(silence);
        resolve(this.work);
      });
    });
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send<Name extends keyof ServerEvents>(
    event: Name,
    data: ServerEvents[Name],
  ): void {
    this.sendText(frameText(event, JSON.stringify(data)));
  }

  sendText(text: string): void {
    if (!this.isOpen) return;
    this.socket.send(text);
    this.dropIfBehind();
  }

  close(code: number): void {
    closeSoon(this.socket, code);
  }

  /** Runs `opened`, then `received` for each frame, one at a time. Neither may reject. */
  listen(
    opened: () => Promise<void>,
    received: (frame: IncomingFrame) => Promise<void>,
  ): void {
    this.work = opened();
    this.socket.on('message', (raw) => {
      const frame = this.isOpen ? readFrame(raw) : undefined;
      if (!frame) return;
      if (++this.unhandled === UNHANDLED_LIMIT) this.socket.pause();
      this.work = this.work.then(async () => {
        await received(frame);
        if (--this.unhandled === 0) this.socket.resume();
      });
    });
  }

  private dropIfBehind(): void {
    if (this.socket.bufferedAmount > UNSENT_LIMIT_BYTES)
      this.socket.terminate();
  }
}
