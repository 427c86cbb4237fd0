// Nothing here needs React Native: the fault run uses it in Node.
import type { Instant, OutgoingMessage } from '@food-delivery/domain';
import { backoffMs, type Clock } from '../clock';

export interface QueuedMessage extends OutgoingMessage {
  queued_at: Instant;
  /** Its photo is kept on this device under its `client_id`, and has a `photo_url` once uploaded. */
  has_photo?: boolean;
  /** Why it was refused. It is then not sent again unless its author asks. */
  refusal?: string;
}

export interface OutboxPorts {
  clock: Clock;
  send(message: OutgoingMessage): void;
  /** Records the `photo_url`, or a refusal, in the queue. Rejects when it is worth another try. */
  uploadPhoto(message: QueuedMessage): Promise<void>;
}

interface Delivery {
  message: QueuedMessage;
  tries: number;
  cancelRetry?: () => void;
}

/** Sends each thread's oldest waiting message again and again, until it leaves the queue. */
export class Outbox {
  private readonly deliveries = new Set<Delivery>();

  constructor(private readonly ports: OutboxPorts) {}

  /** Call it whenever the queue changes, and with no messages while the link is down. */
  follow(queue: readonly QueuedMessage[]): void {
    const due = oldestOfEachThread(queue);
    for (const delivery of this.deliveries) {
      if (due.delete(delivery.message)) continue;
      delivery.cancelRetry?.();
      this.deliveries.delete(delivery);
    }
    const started = [...due].map((message) => ({ message, tries: 0 }));
    for (const delivery of started) this.deliveries.add(delivery);
    for (const delivery of started) this.attempt(delivery);
  }

  private attempt(delivery: Delivery): void {
    const { thread_id, client_id, body, photo_url, has_photo } =
      delivery.message;
    if (has_photo && !photo_url) {
      this.ports
        .uploadPhoto(delivery.message)
        .catch(() => this.retryLater(delivery));
      return;
    }
    this.ports.send({ thread_id, client_id, body, photo_url });
    this.retryLater(delivery);
  }

  private retryLater(delivery: Delivery): void {
    if (!this.deliveries.has(delivery)) return;
    delivery.tries += 1;
    delivery.cancelRetry = this.ports.clock.after(
      backoffMs(delivery.tries),
      () => this.attempt(delivery),
    );
  }
}

/** One at a time, or a message could overtake an earlier one that has to be sent again. */
function oldestOfEachThread(
  queue: readonly QueuedMessage[],
): Set<QueuedMessage> {
  const oldest = new Map<string, QueuedMessage>();
  for (const message of queue) {
    if (message.refusal === undefined && !oldest.has(message.thread_id))
      oldest.set(message.thread_id, message);
  }
  return new Set(oldest.values());
}
