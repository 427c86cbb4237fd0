import type {
  ExtraPrepTime,
  Order,
  OrderMove,
  TimelineEntry,
  Uuid,
} from '@food-delivery/domain';
import { fetchAllPages } from './allPages';
import { http } from './http';

export type OrderCommand = OrderMove | ExtraPrepTime;

/** The id may come from a link that someone typed. */
const pathOf = (id: Uuid): string => `/orders/${encodeURIComponent(id)}`;

export async function fetchOrder(id: Uuid): Promise<Order> {
  return (await http.get<Order>(pathOf(id))).data;
}

export function fetchTimeline(id: Uuid): Promise<TimelineEntry[]> {
  return fetchAllPages(http, `${pathOf(id)}/timeline`);
}

export async function postCommand(
  id: Uuid,
  command: OrderCommand,
  idempotencyKey: string,
): Promise<Order> {
  const route = 'to' in command ? 'transition' : 'prep-time';
  const reply = await http.post<Order>(`${pathOf(id)}/${route}`, command, {
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  return reply.data;
}
