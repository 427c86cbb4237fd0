import type { Order, Uuid } from '@food-delivery/domain';
import type { Speaker } from '@/services/alerts/speaker';
import { live } from '@/services/live';
import { pushGateway } from '@/services/pushGateway';
import { serverNow } from '@/services/serverClock';
import { selectDeadlines } from '../connectionSlice';
import type { RootState } from '../types';
import {
  isOrderNoticeId,
  orderNotice,
  orderNoticeId,
  selectWording,
} from './notices';
import {
  callOf,
  selectCanNotify,
  selectCanSound,
  selectIsSilenced,
  selectOnScreen,
  selectOrdersToAnswer,
} from './selectors';

/** What this device has done about one waiting order's latest call. */
interface Progress {
  order: Order;
  /** A sound or a notification really went out. */
  announced: boolean;
  notification: 'none' | 'raised' | 'failed';
}

/** Offline, nobody tells the device that the server has cancelled an order for lack of an answer. */
function unexpired(state: RootState): Order[] {
  const oldest = serverNow() - selectDeadlines(state).expiry_seconds * 1000;
  return selectOrdersToAnswer(state).filter(
    ({ placed_at }) => Date.parse(placed_at) > oldest,
  );
}

/**
 * Keeps the ring and the notifications equal to the orders that wait. It reads state and never
 * counts events, and nothing in it waits on a timer, a render or a request.
 */
export class OrderAlarm {
  private readonly waiting = new Map<Uuid, Progress>();

  constructor(private readonly speaker: Speaker) {
    speaker.onRinging = () =>
      this.waiting.forEach((progress) => this.markAnnounced(progress));
  }

  follow(state: RootState): void {
    const orders = unexpired(state);
    const withdrewOne = this.forgetAllBut(orders);
    const tracked = orders.map((order) => this.track(order, state));
    const calling = tracked.filter(
      ({ order }) => !selectIsSilenced(state, order),
    );
    const audible = selectCanSound(state);

    if (audible && calling.length > 0) this.speaker.ring();
    else this.speaker.stopRinging();

    if (!selectCanNotify(state) || (audible && selectOnScreen(state))) {
      tracked.forEach((progress) => this.withdraw(progress));
      return;
    }
    for (const progress of calling) {
      const unheard = !audible || !progress.announced;
      // Android repeats one notification's sound at a time, and stops when that one is withdrawn.
      const takesOver = withdrewOne && !audible && progress === calling[0];
      if (takesOver || (unheard && progress.notification === 'none'))
        this.raise(progress, state);
    }
  }

  /** Makes up for a report that was lost with the link, and for a notification that the system refused. */
  retry(): void {
    for (const progress of this.waiting.values()) {
      if (progress.announced) this.report(progress.order);
      if (progress.notification === 'failed') progress.notification = 'none';
    }
  }

  /** An earlier launch may have left notifications for orders that have been answered since. */
  withdrawLeftovers(): Promise<void> {
    return pushGateway.withdrawWhere(
      (id) =>
        isOrderNoticeId(id) &&
        ![...this.waiting.values()].some(
          ({ order, notification }) =>
            notification === 'raised' && orderNoticeId(order.id) === id,
        ),
    );
  }

  private track(order: Order, state: RootState): Progress {
    const known = this.waiting.get(order.id);
    if (known && callOf(known.order) === callOf(order))
      return Object.assign(known, { order });

    if (known) this.withdraw(known);
    const progress: Progress = {
      order,
      announced: false,
      notification: 'none',
    };
    this.waiting.set(order.id, progress);
    pushGateway.deliver(orderNotice(order, selectWording(state)), {
      notify: false,
    });
    return progress;
  }

  /** Returns whether that took a notification down. */
  private forgetAllBut(orders: Order[]): boolean {
    const kept = new Set(orders.map(({ id }) => id));
    const gone = [...this.waiting.values()].filter(
      ({ order }) => !kept.has(order.id),
    );
    const hadNotification = gone.some(
      ({ notification }) => notification === 'raised',
    );
    for (const progress of gone) {
      this.withdraw(progress);
      this.waiting.delete(progress.order.id);
    }
    return hadNotification;
  }

  private raise(progress: Progress, state: RootState): void {
    progress.notification = 'raised';
    void pushGateway
      .raise(orderNotice(progress.order, selectWording(state)))
      .then((shown) => {
        if (shown) this.markAnnounced(progress);
        else progress.notification = 'failed';
      });
  }

  private withdraw(progress: Progress): void {
    if (progress.notification === 'raised')
      pushGateway.withdraw(orderNoticeId(progress.order.id));
    progress.notification = 'none';
  }

  private markAnnounced(progress: Progress): void {
    if (progress.announced) return;
    progress.announced = true;
    this.report(progress.order);
  }

  private report({ id, alerted_at }: Order): void {
    if (alerted_at === null) live.send('order.alerted', { order_id: id });
  }
}
