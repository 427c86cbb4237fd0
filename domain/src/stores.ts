import type { Availability } from './availability';
import type { Island } from './islands';
import type { Instant, Money, PageQuery, Uuid } from './wire';

export const STORE_STATUSES = [
  'pending',
  'approved',
  'rejected',
  'suspended',
] as const;
export type StoreStatus = (typeof STORE_STATUSES)[number];

export interface Store {
  id: Uuid;
  /** Rises with every change, its availability's included. The highest is the newest. */
  version: number;
  owner_id: Uuid;
  owner_name: string;
  owner_email: string;
  name: string;
  island: Island;
  address: string;
  category: string;
  logo_url: string | null;
  document_urls: string[];
  phone: string;
  status: StoreStatus;
  rejection_reason: string | null;
  pause_until: Instant | null;
  paused_indefinitely: boolean;
  /** Set while an admin's pause applies, whether of this store or of its island. */
  admin_pause_reason: string | null;
  /** Which of the two that is. The store's own shows while both apply. */
  admin_pause_scope: 'store' | 'island' | null;
  /** Set while the automatic pause applies. */
  auto_pause_reason: 'no_device' | 'timed_out' | null;
  pause_when_unheard: boolean;
  pause_after_timeouts: boolean;
  usual_prep_minutes: number;
  /** Minutes that busy mode adds until `busy_until`; 0 otherwise. */
  busy_minutes: number;
  busy_until: Instant | null;
  min_order: Money;
  /** Three decimals, such as `0.150`. */
  commission_rate: string;
  /** One decimal, such as `4.5`. */
  rating: string | null;
  created_at: Instant;
  availability: Availability;
  /** False until the week has a range. */
  has_hours: boolean;
  /** The label of today's special hours, such as `Christmas Day`. */
  special_label: string | null;
}

/** What the customer side may know of a store. */
export type PublicStore = Pick<
  Store,
  | 'id'
  | 'name'
  | 'island'
  | 'address'
  | 'category'
  | 'logo_url'
  | 'phone'
  | 'usual_prep_minutes'
  | 'busy_minutes'
  | 'busy_until'
  | 'min_order'
  | 'rating'
  | 'availability'
  | 'special_label'
>;

/** `POST /stores` */
export interface NewStore extends Pick<
  Store,
  'name' | 'phone' | 'island' | 'address' | 'category'
> {
  logo_url?: string | null;
  document_urls?: string[];
}

/** `PATCH /stores/:id`. Only an admin sets `commission_rate`. */
export type StoreChanges = Partial<
  NewStore &
    Pick<
      Store,
      | 'usual_prep_minutes'
      | 'min_order'
      | 'pause_when_unheard'
      | 'pause_after_timeouts'
      | 'commission_rate'
    >
>;

/** `POST /stores/:id/status` */
export interface StoreStatusChange {
  to: StoreStatus;
  reason?: string;
}

/** `GET /stores`. `q` searches the store's name and its owner's name and e-mail. */
export interface StoreQuery extends PageQuery {
  status?: StoreStatus;
  island?: Island;
  q?: string;
}

/** From 1 to 5, with at most one decimal. */
export const RATING_PATTERN = /^(?:[1-4](?:\.\d)?|5(?:\.0)?)$/;
/** From 0 to 1, with at most three decimals. */
export const COMMISSION_RATE_PATTERN = /^(?:0(?:\.\d{1,3})?|1(?:\.0{1,3})?)$/;
