import type {
  ExtraPrepTime,
  Order,
  OrderMove,
  TimelineEntry,
  Uuid,
} from '@food-delivery/domain';
import { fetchAllPages } from './allPages';
import { http } from './http';
import { postOnce } from './idempotency';

export type OrderCommand = OrderMove | ExtraPrepTime;

/** The id may come from a link that someone typed. */
const pathOf = (id: Uuid): string => `/orders/${encodeURIComponent(id)}`;

export async function fetchOrder(id: Uuid): Promise<Order> {
  return (await http.get<Order>(pathOf(id))).data;
}

export function fetchTimeline(id: Uuid): Promise<TimelineEntry[]> {
  return fetchAllPages(http, `${pathOf(id)}/timeline`);
}

/** Five more minutes is a new request once the order, as `seen`, shows the first five. */
export function postCommand(
  seen: Order,
  command: OrderCommand,
): Promise<Order> {
  const route = 'to' in command ? 'transition' : 'prep-time';
  return postOnce(`${pathOf(seen.id)}/${route}`, command, seen.prep_minutes);
}
