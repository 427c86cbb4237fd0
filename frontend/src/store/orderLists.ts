import {
  ORDER_FLAGS,
  orderFlags,
  type Island,
  type Order,
  type OrderDeadlines,
  type Uuid,
} from '@food-delivery/domain';
import { doneAt, isActive, type ActiveStatus } from './ordersSlice';

export const LANES = ['new', 'preparing', 'ready', 'done'] as const;
export type Lane = (typeof LANES)[number];

const at = (instant: string | null): number => Date.parse(instant ?? '') || 0;

/** Each lane's orders, and what puts one nearer the top. */
const RULES: Record<
  Lane,
  { holds(order: Order, dayStart: number): boolean; rank(order: Order): number }
> = {
  new: {
    holds: ({ status }) => status === 'placed',
    rank: (order) => at(order.placed_at),
  },
  preparing: {
    holds: ({ status }) => status === 'accepted',
    rank: (order) => at(order.due_at),
  },
  ready: {
    holds: ({ status }) => status === 'ready',
    rank: (order) => at(order.ready_at),
  },
  done: {
    holds: (order, dayStart) => !isActive(order) && doneAt(order) >= dayStart,
    rank: (order) => -doneAt(order),
  },
};

export function laneIds(
  orders: Order[],
  lane: Lane,
  storeId: Uuid | null,
  dayStart: number,
): Uuid[] {
  const rule = RULES[lane];
  return orders
    .filter(
      (order) =>
        (!storeId || order.store_id === storeId) && rule.holds(order, dayStart),
    )
    .map((order) => ({ order, rank: rule.rank(order) }))
    .sort((a, b) => a.rank - b.rank || a.order.number - b.order.number)
    .map(({ order }) => order.id);
}

export interface LiveFilter {
  status: ActiveStatus | null;
  island: Island | null;
}

export function matchingActive(
  orders: Order[],
  { status, island }: LiveFilter,
): Order[] {
  return orders.filter(
    (order) =>
      isActive(order) &&
      (!status || order.status === status) &&
      (!island || order.island === island),
  );
}

/** By worst flag, then oldest first. */
export function worstFirstIds(
  orders: Order[],
  now: number,
  deadlines: OrderDeadlines,
): Uuid[] {
  return orders
    .map((order) => {
      const [worst] = orderFlags(order, now, deadlines);
      const rank = worst ? ORDER_FLAGS.indexOf(worst) : ORDER_FLAGS.length;
      return { id: order.id, rank, placed: at(order.placed_at) };
    })
    .sort((a, b) => a.rank - b.rank || a.placed - b.placed)
    .map(({ id }) => id);
}
