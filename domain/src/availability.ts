import type { Island } from './islands';
import type { Instant, Uuid } from './wire';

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

export const PAUSE_MINUTES = [15, 30, 60] as const;
export type PauseMinutes = (typeof PAUSE_MINUTES)[number];
export const PAUSE_ENDS = ['next_opening', 'reopened'] as const;
export type PauseEnd = (typeof PAUSE_ENDS)[number];

/** `POST /stores/:id/pause`, and `POST /stores/pause` for all of an owner's stores */
export type PauseRequest = { minutes: PauseMinutes } | { until: PauseEnd };

export const BUSY_MINUTES = [10, 20, 30] as const;
export type BusyMinutes = (typeof BUSY_MINUTES)[number];
/** How long busy mode lasts. */
export const BUSY_SPELL_MINUTES = 60;

export interface IslandPause {
  id: Uuid;
  island: Island;
  reason: string;
  created_at: Instant;
}
