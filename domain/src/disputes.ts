import type { Uuid } from './wire';

export interface DisputeServerEvents {
  'dispute.updated': { id: Uuid; order_id: Uuid };
}
