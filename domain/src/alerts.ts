import type { Uuid } from './wire';

export interface AlertServerEvents {
  'alert.test': { id: Uuid };
  /** A range has opened while the store is still paused. */
  'store.reminder': { store_id: Uuid };
}

export interface AlertClientEvents {
  'order.alerted': { order_id: Uuid };
}
