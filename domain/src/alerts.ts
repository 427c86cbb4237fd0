import type { Island } from './islands';
import type { Instant, PageQuery, Uuid } from './wire';

export interface AlertServerEvents {
  /** Sent to each of the owner's devices by `POST /alerts/test`. */
  'alert.test': Record<string, never>;
  /** A range has opened while the store is still paused. */
  'store.reminder': { store_id: Uuid };
}

export interface AlertClientEvents {
  'order.alerted': { order_id: Uuid };
}

/** `muted` is connected, but can neither sound nor notify. */
export type DeviceState = 'listening' | 'muted' | 'offline';

/** `GET /alerts/devices`: one of the vendor's sign-ins, newest first. */
export interface Device {
  id: Uuid;
  /** Such as "Chrome, Windows", or null when the device did not say. */
  name: string | null;
  state: DeviceState;
  /** The device that asked. */
  current: boolean;
  created_at: Instant;
}

/** `GET /alerts/unheard-stores`: a store that takes orders with no device listening, longest first. */
export interface UnheardStore {
  id: Uuid;
  name: string;
  island: Island;
  phone: string;
  unheard_since: Instant;
}

export interface UnheardStoreQuery extends PageQuery {
  island?: Island;
}
