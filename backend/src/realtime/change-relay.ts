import type { Uuid } from '@food-delivery/domain';
import { Injectable, Logger } from '@nestjs/common';
import { ChangeFeed } from '../database/change-feed';
import { SocketHub } from './socket-hub';

const BATCH_LIMIT = 200;
/** Failures come in runs, and one `resync` answers a whole run. */
const RESYNC_DELAY_MS = 250;

export interface Change<Kind extends string> {
  kind: Kind;
  id: Uuid;
}

/**
 * Turns the database's notifications into frames. Each stream loads one batch at a time, so a newer
 * state is never sent before an older one, and a load that fails makes every device refetch.
 */
@Injectable()
export class ChangeRelay {
  private readonly logger = new Logger(ChangeRelay.name);
  private resyncIsDue = false;

  constructor(
    private readonly feed: ChangeFeed,
    private readonly hub: SocketHub,
  ) {
    feed.onResync(() => hub.toEveryone('resync', {}));
  }

  /** `deliver` loads one changed row and sends it. */
  each(kind: string, deliver: (id: Uuid) => Promise<void>): void {
    this.inBatches([kind], async (changes) => {
      for (const { id } of changes) await deliver(id);
    });
  }

  /** `deliver` gets, in commit order, whatever changed while its last call ran. */
  inBatches<Kind extends string>(
    kinds: readonly Kind[],
    deliver: (changes: Change<Kind>[]) => Promise<void>,
  ): void {
    const waiting: Change<Kind>[] = [];
    let draining = false;

    const drain = async (): Promise<void> => {
      while (waiting.length > 0) {
        try {
          await deliver(waiting.splice(0, BATCH_LIMIT));
        } catch (error) {
          this.logger.error(error);
          this.resyncSoon();
        }
      }
      draining = false;
    };

    for (const kind of kinds) {
      this.feed.on(kind, (id) => {
        // A device that connects later refetches after `ready`.
        if (this.hub.connections.size === 0) return;
        waiting.push({ kind, id });
        if (draining) return;
        draining = true;
        // One commit's notifications arrive together: let them all join the first batch.
        queueMicrotask(() => void drain());
      });
    }
  }

  private resyncSoon(): void {
    if (this.resyncIsDue) return;
    this.resyncIsDue = true;
    setTimeout(() => {
      this.resyncIsDue = false;
      this.hub.toEveryone('resync', {});
    }, RESYNC_DELAY_MS).unref();
  }
}
