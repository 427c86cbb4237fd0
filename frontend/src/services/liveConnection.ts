import {
  CLOSE_UNAUTHORIZED,
  SILENCE_LIMIT_MS,
  type ClientEvents,
  type ServerFrame,
} from '@food-delivery/domain';
import { backoffMs, type Clock } from './clock';
import type { TokenKeeper } from './tokenKeeper';

/** `connecting` is a first attempt that has not failed yet. Later attempts stay `offline` until one succeeds. */
export type LinkStatus = 'connecting' | 'live' | 'offline';

/** The part of a WebSocket that is used. The browser's, React Native's and the `ws` package's all have it. */
export interface Socket {
  addEventListener(
    type: 'message',
    listener: (event: { data: unknown }) => void,
  ): void;
  addEventListener(
    type: 'close',
    listener: (event: { code?: number }) => void,
  ): void;
  addEventListener(type: 'error', listener: () => void): void;
  send(text: string): void;
  close(): void;
}

export interface LiveOptions {
  serverUrl: string;
  tokens: Pick<TokenKeeper, 'signIn' | 'renew'>;
  openSocket: (url: string) => Socket;
  clock: Clock;
}

export interface LiveListener {
  onFrame(frame: ServerFrame): void;
  onStatus(status: LinkStatus): void;
}

interface Attempt {
  socket?: Socket;
  ready?: boolean;
}

const CONNECT_LIMIT_MS = 10_000;
/** Keeps a server that accepts and then drops each link from being called in a tight loop. */
const INSTANT_RETRY_GAP_MS = 5_000;

/**
 * Keeps one socket open to the server. Android stops timers in the background,
 * so frames, heartbeats and the first retry after a close never wait on one.
 */
export class LiveConnection {
  /** Asked at each heartbeat whether this device can sound or notify. */
  canAlert: () => boolean = () => false;

  private listener: LiveListener | null = null;
  /** Whatever an attempt hears after it has been replaced is ignored. */
  private attempt: Attempt | null = null;
  private failures = 0;
  private heardAt = 0;
  private instantRetryAt = -Infinity;
  /** There is one timer: the silence limit during an attempt, the backoff between two. */
  private cancelTimer: () => void = () => undefined;

  constructor(private readonly options: LiveOptions) {}

  start(listener: LiveListener): void {
    this.listener = listener;
    this.failures = 0;
    this.instantRetryAt = -Infinity;
    listener.onStatus('connecting');
    void this.connect();
  }

  stop(): void {
    this.listener = null;
    this.abandon();
  }

  /** False when there is no live link; nothing is queued. */
  send<Name extends keyof ClientEvents>(
    event: Name,
    data: ClientEvents[Name],
  ): boolean {
    if (!this.attempt?.ready) return false;
    this.attempt.socket?.send(JSON.stringify({ event, data }));
    return true;
  }

  sendHeartbeat(): void {
    this.send('heartbeat', { can_alert: this.canAlert() });
  }

  /** A socket opened on the last network may look open for a long while, so it is replaced. */
  networkChanged(): void {
    if (!this.listener) return;
    this.failures = 0;
    void this.connect();
    this.listener.onStatus('offline');
  }

  /** Skips the backoff, and replaces a link that fell silent while timers were stopped. */
  wake(): void {
    const silentFor = this.options.clock.now() - this.heardAt;
    if (!this.attempt || silentFor >= SILENCE_LIMIT_MS) this.networkChanged();
  }

  private async connect(): Promise<void> {
    const { serverUrl, tokens, openSocket } = this.options;
    const attempt = this.beginAttempt();
    try {
      const token = (await tokens.signIn())?.token;
      if (this.attempt !== attempt) return;
      if (!token) return await this.renewToken(null);

      const origin = serverUrl.replace(/^http/, 'ws');
      const socket = openSocket(
        `${origin}/ws?token=${encodeURIComponent(token)}`,
      );
      attempt.socket = socket;
      socket.addEventListener('message', ({ data }) => {
        if (this.attempt === attempt) this.receive(attempt, String(data));
      });
      socket.addEventListener('close', ({ code }) => {
        if (this.attempt !== attempt) return;
        if (code === CLOSE_UNAUTHORIZED) void this.renewToken(token);
        else this.retry(attempt.ready);
      });
      // A close follows every error.
      socket.addEventListener('error', () => undefined);
    } catch {
      if (this.attempt === attempt) this.retry();
    }
  }

  private receive(attempt: Attempt, text: string): void {
    const frame = JSON.parse(text) as ServerFrame;
    this.expectFrameWithin(SILENCE_LIMIT_MS);
    if (frame.event === 'ready') {
      attempt.ready = true;
      this.failures = 0;
      this.listener?.onStatus('live');
    }
    if (frame.event === 'ready' || frame.event === 'heartbeat') {
      this.sendHeartbeat();
    }
    this.listener?.onFrame(frame);
  }

  private async renewToken(refused: string | null): Promise<void> {
    if (this.attempt?.ready) this.listener?.onStatus('connecting');
    const attempt = this.beginAttempt();
    const token = await this.options.tokens.renew(refused).catch(() => null);
    if (this.attempt !== attempt) return;
    if (token && this.takeInstantRetry()) void this.connect();
    else this.retry();
  }

  private retry(wasLive = false): void {
    if (wasLive && this.takeInstantRetry()) {
      void this.connect();
    } else {
      this.abandon();
      this.failures += 1;
      this.cancelTimer = this.options.clock.after(
        backoffMs(this.failures),
        () => void this.connect(),
      );
    }
    this.listener?.onStatus('offline');
  }

  private takeInstantRetry(): boolean {
    const now = this.options.clock.now();
    if (now - this.instantRetryAt < INSTANT_RETRY_GAP_MS) return false;
    this.instantRetryAt = now;
    return true;
  }

  private beginAttempt(): Attempt {
    this.abandon();
    this.attempt = {};
    this.expectFrameWithin(CONNECT_LIMIT_MS);
    return this.attempt;
  }

  private expectFrameWithin(ms: number): void {
    this.heardAt = this.options.clock.now();
    this.cancelTimer();
    this.cancelTimer = this.options.clock.after(ms, () =>
      this.retry(this.attempt?.ready),
    );
  }

  private abandon(): void {
    const socket = this.attempt?.socket;
    this.attempt = null;
    this.cancelTimer();
    socket?.close();
  }
}
