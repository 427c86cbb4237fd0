import type { AlertClientEvents, AlertServerEvents } from './alerts';
import type { AnnouncementServerEvents } from './announcements';
import type { ChatClientEvents, ChatServerEvents } from './chat';
import type { DisputeServerEvents } from './disputes';
import type { MenuServerEvents } from './menu';
import type { Order, OrderDeadlines } from './orders';
import type { Store } from './stores';
import type { Instant } from './wire';

export const HEARTBEAT_MS = 10_000;
/** Either side drops a link that has been silent for this long. */
export const SILENCE_LIMIT_MS = 25_000;
/** The close code for a bad token, or a sign-in that has ended. */
export const CLOSE_UNAUTHORIZED = 4401;

export interface ServerEvents
  extends
    AlertServerEvents,
    AnnouncementServerEvents,
    ChatServerEvents,
    DisputeServerEvents,
    MenuServerEvents {
  ready: { server_time: Instant; deadlines: OrderDeadlines };
  resync: Record<string, never>;
  heartbeat: { server_time: Instant };
  'order.created': Order;
  'order.updated': Order;
  'order.reminder': Order;
  'store.status': Store;
}

export interface ClientEvents extends AlertClientEvents, ChatClientEvents {
  heartbeat: { can_alert: boolean };
}

type FrameOf<Events> = {
  [Name in keyof Events]: { event: Name; data: Events[Name] };
}[keyof Events];
export type ServerFrame = FrameOf<ServerEvents>;
export type ClientFrame = FrameOf<ClientEvents>;
