import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import type { Notification } from 'pg';
import { errorMessage } from '../errors/operator-error';
import { Database, type ListeningLink } from './database';

const PING_MS = 1_000;
const RECONNECT_MS = 250;

/** The kind of change after which no process or device can trust what it holds. */
export const EVERYTHING = 'everything';

type ChangeHandler = (id: string) => unknown;

/** Hears each `notify_change(kind, id)` that commits, whoever wrote it. */
@Injectable()
export class ChangeFeed implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(ChangeFeed.name);
  private readonly handlers = new Map<string, ChangeHandler[]>();
  private readonly resyncHandlers: (() => unknown)[] = [];
  private link?: ListeningLink;
  private timer?: NodeJS.Timeout;
  private stopped = false;

  constructor(private readonly database: Database) {
    this.on(EVERYTHING, () => this.resync());
  }

  /** False while changes could be going unheard. */
  get listening(): boolean {
    return this.link !== undefined;
  }

  on(kind: string, handler: ChangeHandler): void {
    this.handlers.set(kind, [...(this.handlers.get(kind) ?? []), handler]);
  }

  /** Runs once the feed is listening again after a gap, in which anything may have changed. */
  onResync(handler: () => unknown): void {
    this.resyncHandlers.push(handler);
  }

  onApplicationBootstrap(): Promise<void> {
    return this.listen();
  }

  onModuleDestroy(): void {
    this.stopped = true;
    this.drop();
  }

  private async listen(): Promise<void> {
    const link = await this.database.openLink();
    try {
      await link.run('listen changes');
    } catch (error) {
      link.close();
      throw error;
    }
    if (this.stopped) return link.close();
    this.link = link;
    link.client.on('notification', this.dispatch);
    link.client.once('end', () => this.lose(link, 'the connection closed'));
    this.pingLater(link);
  }

  /** A link can stall without closing, and only an unanswered query shows it. */
  private pingLater(link: ListeningLink): void {
    if (link !== this.link) return;
    this.timer = setTimeout(() => {
      link.run('select 1').then(
        () => this.pingLater(link),
        (error: unknown) => this.lose(link, errorMessage(error)),
      );
    }, PING_MS);
  }

  private lose(link: ListeningLink, why: string): void {
    if (link !== this.link) return;
    this.logger.warn(`Stopped hearing changes (${why}); reconnecting`);
    this.drop();
    this.reconnect();
  }

  private drop(): void {
    const { link } = this;
    this.link = undefined;
    clearTimeout(this.timer);
    link?.client.off('notification', this.dispatch);
    link?.close();
  }

  private reconnect(): void {
    if (this.stopped) return;
    this.listen().then(
      () => this.resync(),
      () => (this.timer = setTimeout(() => this.reconnect(), RECONNECT_MS)),
    );
  }

  private resync(): void {
    if (this.stopped) return;
    this.logger.log('Changes may have been missed; resynchronising');
    for (const handler of this.resyncHandlers) void this.call(handler);
  }

  private readonly dispatch = ({ payload = '' }: Notification): void => {
    const [kind = '', id = ''] = payload.split(':');
    for (const handler of this.handlers.get(kind) ?? []) {
      void this.call(() => handler(id));
    }
  };

  private async call(handler: () => unknown): Promise<void> {
    try {
      await handler();
    } catch (error) {
      if (!this.stopped) this.logger.error(error);
    }
  }
}
