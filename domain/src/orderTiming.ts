import { LIMITS } from './limits';
import type { Order, OrderDeadlines } from './orders';
import type { Store } from './stores';

const UNHEARD_SECONDS = 30;
const UNCOLLECTED_SECONDS = 20 * 60;

/** Why an order needs an admin's eye, worst first. */
export const ORDER_FLAGS = [
  'unanswered',
  'unheard',
  'overdue',
  'uncollected',
] as const;
export type OrderFlag = (typeof ORDER_FLAGS)[number];

export interface OrderTimer {
  kind: 'waiting' | 'due' | 'overdue' | 'ready';
  seconds: number;
}

/** What an active order's timer reads at `now`, in milliseconds on the server's clock. */
export function orderTimer(order: Order, now: number): OrderTimer | null {
  const since = (instant: string): number =>
    Math.floor((now - Date.parse(instant)) / 1000);
  if (order.status === 'placed') {
    return { kind: 'waiting', seconds: Math.max(0, since(order.placed_at)) };
  }
  if (order.status === 'accepted' && order.due_at) {
    const past = since(order.due_at);
    if (past > 0) return { kind: 'overdue', seconds: past };
    // The clocks agree only to the second, and a 20-minute promise must not start at 20:01.
    return {
      kind: 'due',
      seconds: Math.min(Math.abs(past), (order.prep_minutes ?? Infinity) * 60),
    };
  }
  if (order.status === 'ready' && order.ready_at) {
    return { kind: 'ready', seconds: Math.max(0, since(order.ready_at)) };
  }
  return null;
}

/** Worst first. */
export function orderFlags(
  order: Order,
  now: number,
  deadlines: OrderDeadlines,
): OrderFlag[] {
  const timer = orderTimer(order, now);
  if (!timer) return [];
  const { kind, seconds } = timer;
  const raised: Record<OrderFlag, boolean> = {
    unanswered: kind === 'waiting' && seconds >= deadlines.late_seconds,
    unheard:
      kind === 'waiting' && !order.alerted_at && seconds >= UNHEARD_SECONDS,
    overdue: kind === 'overdue',
    uncollected: kind === 'ready' && seconds > UNCOLLECTED_SECONDS,
  };
  return ORDER_FLAGS.filter((flag) => raised[flag]);
}

/** The store's usual prep time, plus busy mode's minutes. */
export function suggestedPrepMinutes(
  store: Pick<Store, 'usual_prep_minutes' | 'busy_minutes'>,
): number {
  return Math.min(
    store.usual_prep_minutes + store.busy_minutes,
    LIMITS.prepMinutesMax,
  );
}
