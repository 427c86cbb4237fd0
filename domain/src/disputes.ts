import type { Role } from './accounts';
import { textParser } from './input';
import { LIMITS } from './limits';
import type { Instant, Money, PageQuery, Uuid } from './wire';

export const DISPUTE_STATUSES = [
  'open',
  'investigating',
  'resolved',
  'closed',
] as const;
export type DisputeStatus = (typeof DISPUTE_STATUSES)[number];

export const DISPUTE_OUTCOMES = [
  'none',
  'partial_refund',
  'full_refund',
] as const;
export type DisputeOutcome = (typeof DISPUTE_OUTCOMES)[number];

/** A report's reason, or an admin's note. */
export const parseDisputeText = textParser(LIMITS.disputeText);

export interface Dispute {
  id: Uuid;
  order_id: Uuid;
  order_number: number;
  order_total: Money;
  /** The order's total, less its refunds so far. */
  refundable: Money;
  /** The order's chat, if it has one. */
  thread_id: Uuid | null;
  store_id: Uuid;
  store_name: string;
  opened_by: Uuid;
  opened_by_role: Role;
  reason: string;
  photo_urls: string[];
  status: DisputeStatus;
  outcome: DisputeOutcome | null;
  refund_amount: Money | null;
  /** Oldest first, a blank line between notes. Empty for everyone but admins. */
  admin_notes: string;
  created_at: Instant;
  resolved_at: Instant | null;
}

/** `GET /disputes/:id`, and the reply to a change. */
export interface DisputeDetail extends Dispute {
  /** The report's photos, then the order chat's. */
  evidence_urls: string[];
}

export function isUnresolved({ status }: Pick<Dispute, 'status'>): boolean {
  return status === 'open' || status === 'investigating';
}

/** `POST /disputes` */
export interface NewDispute {
  order_id: Uuid;
  reason: string;
  photo_urls?: string[];
}

/** `GET /disputes`, newest first. */
export interface DisputeQuery extends PageQuery {
  status?: DisputeStatus;
  order_id?: Uuid;
}

/** `PATCH /disputes/:id` */
export type DisputeChange =
  | { note: string }
  | { status: 'resolved'; outcome: DisputeOutcome; refund_amount?: Money }
  | { status: 'closed' };

export interface DisputeServerEvents {
  'dispute.updated': { id: Uuid; order_id: Uuid };
}
