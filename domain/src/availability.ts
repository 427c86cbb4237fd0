import type { Instant } from './wire';

export interface Availability {
  accepting: boolean;
  reason: 'not_approved' | 'paused' | 'closed' | null;
  /** The first instant at which the hours and every pause allow orders. */
  accepting_at: Instant | null;
  /** This field and the next two follow the hours alone. */
  open: boolean;
  next_open: Instant | null;
  next_close: Instant | null;
}
