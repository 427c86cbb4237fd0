import type { Order, OrderLine, Profile, Store } from '@food-delivery/domain';

let serial = 0;
export const anId = () =>
  `00000000-0000-4000-8000-${String(++serial).padStart(12, '0')}`;
export const minutesAgo = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

export const VENDOR_ID = anId();
export const STORE_ID = anId();

export const aProfile = (changes: Partial<Profile> = {}): Profile => ({
  id: VENDOR_ID,
  role: 'vendor',
  full_name: 'Sample Vendor',
  email: 'vendor@example.com',
  phone: '+16492311234',
  push_token: null,
  notif_orders: true,
  notif_chat: true,
  created_at: minutesAgo(10_000),
  ...changes,
});

export const anAdmin = (changes: Partial<Profile> = {}): Profile =>
  aProfile({
    id: anId(),
    role: 'admin',
    full_name: 'Sample Admin',
    email: 'admin@example.com',
    ...changes,
  });

/** Approved, and open all day. Give a second store an `id` of its own. */
export const aStore = (changes: Partial<Store> = {}): Store => ({
  id: STORE_ID,
  version: 1,
  owner_id: VENDOR_ID,
  owner_name: 'Sample Vendor',
  owner_email: 'vendor@example.com',
  name: 'Conch Shack',
  island: 'providenciales',
  address: '1 Blue Hills Road',
  category: 'Seafood',
  logo_url: null,
  document_urls: [],
  phone: '+16492311234',
  status: 'approved',
  rejection_reason: null,
  pause_until: null,
  paused_indefinitely: false,
  admin_pause_reason: null,
  admin_pause_scope: null,
  auto_pause_reason: null,
  pause_when_unheard: false,
  pause_after_timeouts: false,
  usual_prep_minutes: 20,
  busy_minutes: 0,
  busy_until: null,
  min_order: '0.00',
  commission_rate: '0.150',
  rating: null,
  created_at: minutesAgo(10_000),
  availability: {
    accepting: true,
    reason: null,
    accepting_at: minutesAgo(0),
    open: true,
    next_open: null,
    next_close: null,
  },
  has_hours: true,
  special_label: null,
  ...changes,
});

export const aLine = (changes: Partial<OrderLine> = {}): OrderLine => ({
  id: anId(),
  order_id: anId(),
  item_id: anId(),
  name_snapshot: 'Conch Fritters',
  unit_price: '12.50',
  qty: 2,
  options: null,
  ...changes,
});

/** Placed just now, at the default store. */
export const anOrder = (changes: Partial<Order> = {}): Order => ({
  id: anId(),
  number: 1000 + serial,
  version: 1,
  store_id: STORE_ID,
  store_name: 'Conch Shack',
  customer_id: anId(),
  customer_first_name: 'Maya',
  status: 'placed',
  island: 'providenciales',
  prep_minutes: null,
  reject_reason: null,
  cancel_reason: null,
  cancelled_by: null,
  subtotal: '25.00',
  delivery_fee: '5.00',
  total: '30.00',
  note: null,
  placed_at: minutesAgo(0),
  alerted_at: null,
  reminded_at: null,
  accepted_at: null,
  due_at: null,
  ready_at: null,
  picked_up_at: null,
  closed_at: null,
  lines: [aLine()],
  ...changes,
});

/** The order's next version, in that status, with the timestamps that the database would set. */
export function moved(
  order: Order,
  status: Order['status'],
  changes: Partial<Order> = {},
): Order {
  const now = minutesAgo(0);
  const minutes = changes.prep_minutes ?? 20;
  const stamps = {
    placed: {},
    accepted: {
      accepted_at: now,
      prep_minutes: minutes,
      due_at: minutesAgo(-minutes),
    },
    ready: { ready_at: now },
    picked_up: { picked_up_at: now },
    delivered: { closed_at: now },
    rejected: { closed_at: now },
    cancelled: { closed_at: now, cancelled_by: 'customer' as const },
  }[status];
  return {
    ...order,
    status,
    version: order.version + 1,
    ...stamps,
    ...changes,
  };
}

export const aPage = <Item>(items: Item[], next: string | null = null) => ({
  items,
  next_cursor: next,
});
