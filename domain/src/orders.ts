import type { Island } from './islands';
import type { Instant, IslandDate, Money, PageQuery, Uuid } from './wire';

export const ORDER_STATUSES = [
  'placed',
  'accepted',
  'ready',
  'picked_up',
  'delivered',
  'rejected',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export type OrderParty = 'vendor' | 'admin' | 'customer' | 'courier' | 'system';

/** Every legal move, and who may make it. The database enforces the moves; a test holds the two equal. */
export const ORDER_MOVES: Record<
  OrderStatus,
  Partial<Record<OrderStatus, readonly OrderParty[]>>
> = {
  placed: {
    accepted: ['vendor'],
    rejected: ['vendor'],
    cancelled: ['customer', 'admin', 'system'],
  },
  accepted: { ready: ['vendor'], cancelled: ['vendor', 'customer', 'admin'] },
  ready: { picked_up: ['courier'] },
  picked_up: { delivered: ['courier'] },
  delivered: {},
  rejected: {},
  cancelled: {},
};

export function mayMove(
  party: OrderParty,
  from: OrderStatus,
  to: OrderStatus,
): boolean {
  return ORDER_MOVES[from][to]?.includes(party) ?? false;
}

export interface OrderLine {
  id: Uuid;
  order_id: Uuid;
  item_id: Uuid;
  name_snapshot: string;
  unit_price: Money;
  qty: number;
  options: string | null;
}

export interface Order {
  id: Uuid;
  /** Unique across the platform. */
  number: number;
  /** Rises with every change. The highest is the newest. */
  version: number;
  store_id: Uuid;
  store_name: string;
  customer_id: Uuid;
  customer_first_name: string;
  status: OrderStatus;
  island: Island;
  /** The time promised at Accept, plus any added since. */
  prep_minutes: number | null;
  reject_reason: string | null;
  cancel_reason: string | null;
  cancelled_by: OrderParty | null;
  subtotal: Money;
  delivery_fee: Money;
  total: Money;
  note: string | null;
  placed_at: Instant;
  /** When a device first sounded or notified for it. */
  alerted_at: Instant | null;
  /** When the server raised the second alert. */
  reminded_at: Instant | null;
  accepted_at: Instant | null;
  due_at: Instant | null;
  ready_at: Instant | null;
  picked_up_at: Instant | null;
  closed_at: Instant | null;
  lines: OrderLine[];
}

/** `GET /orders`, newest first. */
export interface OrderQuery extends PageQuery {
  store_id?: Uuid;
  /** Statuses joined by commas. */
  status?: string;
  island?: Island;
  /** An order number, or part of a customer's or an item's name. */
  q?: string;
  /** `from` and `to` bound the day on which the order was placed. */
  from?: IslandDate;
  to?: IslandDate;
  /** Only orders that were picked up or closed at this instant or later. */
  done_since?: Instant;
}

/** `POST /orders/:id/transition` */
export interface OrderMove {
  to: OrderStatus;
  prep_minutes?: number;
  reason?: string;
}

export const EXTRA_PREP_MINUTES = [5, 10, 20] as const;

/** `POST /orders/:id/prep-time` */
export interface ExtraPrepTime {
  minutes: (typeof EXTRA_PREP_MINUTES)[number];
}

/** `GET /orders/:id/timeline` is a page of these, oldest first. */
export interface TimelineEntry {
  kind: OrderStatus | 'alerted' | 'reminded' | 'prep_added';
  at: Instant;
  by: OrderParty;
  minutes: number | null;
  reason: string | null;
}

/** How long an order may stay unanswered before each step. */
export interface OrderDeadlines {
  reminder_seconds: number;
  late_seconds: number;
  expiry_seconds: number;
}
