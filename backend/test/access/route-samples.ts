import type { Audience } from '../../src/access/access.decorator';
import { uniqueEmail } from '../support';
import type { Scene } from './scene';

/** A request that succeeds for everyone who may make it. */
export interface Call {
  id?: string;
  query?: Record<string, string>;
  body?: object;
  /** Where an admin's request differs from a vendor's. */
  asAdmin?: Call;
  /** The form's fields, for a route that takes a photo. */
  form?: Record<string, string>;
  /** The route whose sample must run first. */
  after?: string;
}

export interface Sample {
  who: Audience[];
  call: (scene: Scene) => Call;
}

const rule =
  (...who: Audience[]) =>
  (call: Sample['call'] = () => ({})): Sample => ({ who, call });
const open = rule('public');
const partner = rule('partner');
const vendor = rule('vendor');
const admin = rule('admin');
const both = rule('vendor', 'admin');

const store = (body?: object) => (scene: Scene) => ({
  id: scene.store.id,
  body,
});
const ofStore = (scene: Scene) => ({ query: { store_id: scene.store.id } });
const ofCustomer = (scene: Scene) => ({ customer_id: scene.customer.id });
const order = (scene: Scene) => ({ id: scene.order.id });
const person = () => ({ full_name: 'Sample Person', email: uniqueEmail() });
const HOURS = { opens: '09:00', closes: '17:00' };

/** Who may call each route, written down apart from the code that enforces it. */
export const ROUTE_SAMPLES: Record<string, Sample> = {
  'GET /health': open(),
  'POST /auth/sign-in': open(),
  'POST /auth/refresh': open(),
  'POST /auth/sign-out': open(),
  // Decides for each photo: see uploads.spec.ts.
  'GET /uploads/:name.jpg': open(),

  'GET /profile': both(),
  'PATCH /profile': both(() => ({ body: { full_name: 'Renamed' } })),
  'POST /profile/password': both(({ owner }) => ({
    body: { current_password: owner.password, new_password: 'a new password' },
  })),
  'POST /profile/password-check': both(({ owner }) => ({
    body: { password: owner.password },
  })),
  'POST /admins': admin(() => ({
    body: { ...person(), password: 'a new password' },
  })),
  'POST /vendors/:id/temporary-password': admin(({ owner }) => ({
    id: owner.id,
  })),
  'GET /audit-log': admin(),
  'POST /uploads': both(() => ({ form: { purpose: 'chat' } })),

  'POST /stores': vendor(() => ({
    body: {
      name: 'Second',
      phone: '231-1234',
      island: 'grand_turk',
      address: '2 Sample Road',
      category: 'Bakery',
    },
  })),
  'GET /stores': both(),
  'GET /stores/:id': both(store()),
  'PATCH /stores/:id': both((scene) => ({
    ...store({ min_order: 5 })(scene),
    asAdmin: { body: { commission_rate: '0.2' } },
  })),
  'POST /stores/:id/status': both((scene) => ({
    ...store({ to: 'pending' })(scene),
    asAdmin: { body: { to: 'suspended', reason: 'Unpaid' } },
  })),
  'GET /stores/:id/availability': both(store()),
  'GET /stores/:id/hours': both(store()),
  'PUT /stores/:id/hours': vendor(
    store({ ranges: [{ weekday: 1, ...HOURS }] }),
  ),
  'GET /stores/:id/calendar': both(store()),
  'PUT /stores/:id/special-hours/:date': vendor(store({ ranges: [HOURS] })),
  'DELETE /stores/:id/special-hours/:date': vendor(store()),
  'POST /stores/pause': vendor(() => ({ body: { minutes: 15 } })),
  'DELETE /stores/pause': vendor(),
  'POST /stores/:id/pause': vendor(store({ minutes: 15 })),
  'DELETE /stores/:id/pause': vendor(store()),
  'POST /stores/:id/busy': vendor(store({ minutes: 10 })),
  'DELETE /stores/:id/busy': vendor(store()),
  'POST /stores/:id/admin-pause': admin(store({ reason: 'Inspection' })),
  'DELETE /stores/:id/admin-pause': admin((scene) => ({
    id: scene.store.id,
    after: 'POST /stores/:id/admin-pause',
  })),
  'GET /island-pauses': admin(),
  'PUT /island-pauses/:island': admin(() => ({ body: { reason: 'Storm' } })),
  'DELETE /island-pauses/:island': admin(() => ({
    after: 'PUT /island-pauses/:island',
  })),

  'GET /stores/:id/menu': both(store()),
  'GET /stores/:id/sold-out-ends': vendor(store()),
  'GET /menu-categories': both(ofStore),
  'POST /menu-categories': vendor((scene) => ({
    body: { store_id: scene.store.id, name: 'Drinks' },
  })),
  'PUT /menu-categories/order': vendor((scene) => ({
    body: {
      store_id: scene.store.id,
      ids: [scene.emptyCategory.id, scene.item.category_id],
    },
  })),
  'PATCH /menu-categories/:id': vendor(({ emptyCategory }) => ({
    id: emptyCategory.id,
    body: { name: 'Sides' },
  })),
  'DELETE /menu-categories/:id': vendor(({ emptyCategory }) => ({
    id: emptyCategory.id,
  })),
  'POST /menu-categories/:id/sold-out': vendor(({ item }) => ({
    id: item.category_id,
    body: { until: 'hour' },
  })),
  'DELETE /menu-categories/:id/sold-out': vendor(({ item }) => ({
    id: item.category_id,
  })),
  'GET /menu-items': both(ofStore),
  'POST /menu-items': vendor(({ item }) => ({
    body: {
      store_id: item.store_id,
      category_id: item.category_id,
      name: 'Peas and Rice',
      price: 6,
    },
  })),
  'PATCH /menu-items/:id': both(({ item }) => ({
    id: item.id,
    body: { price: 13 },
    asAdmin: { body: { hidden_by_admin: true } },
  })),
  'DELETE /menu-items/:id': vendor(({ item }) => ({ id: item.id })),
  'POST /menu-items/:id/sold-out': vendor(({ item }) => ({
    id: item.id,
    body: { until: 'hour' },
  })),

  'GET /orders': both(),
  'GET /orders/:id': both(order),
  'GET /orders/:id/timeline': both(order),
  'POST /orders/:id/transition': both(({ accepted }) => ({
    id: accepted.id,
    body: { to: 'cancelled', reason: 'No conch left' },
  })),
  'POST /orders/:id/prep-time': vendor(({ accepted }) => ({
    id: accepted.id,
    body: { minutes: 5 },
  })),
  'GET /alerts/devices': vendor(),
  'POST /alerts/test': vendor(),
  'GET /alerts/unheard-stores': admin(),
  'GET /reports/earnings': both(ofStore),
  'GET /reports/performance': both(ofStore),
  'GET /reports/platform': admin(),

  'POST /threads': both((scene) => ({
    body: { kind: 'order', order_id: scene.order.id },
  })),
  'GET /threads': both(),
  'GET /threads/unread': both(),
  'GET /threads/:id': both(({ thread }) => ({ id: thread.id })),
  'GET /threads/:id/messages': both(({ support }) => ({ id: support.id })),
  'POST /threads/:id/read': both(({ support }) => ({ id: support.id })),
  'POST /disputes': both((scene) => ({
    body: { order_id: scene.order.id, reason: 'Cold' },
  })),
  'GET /disputes': both(),
  'GET /disputes/:id': both(({ dispute }) => ({ id: dispute.id })),
  'PATCH /disputes/:id': admin(({ dispute }) => ({
    id: dispute.id,
    body: { note: 'Called the store' },
  })),
  'GET /announcements': both(),
  'POST /announcements': admin(() => ({
    body: {
      title: 'Regatta',
      body: 'Roads close at noon',
      audience: 'customers',
    },
  })),
  'DELETE /announcements/:id': admin(({ announcement }) => ({
    id: announcement.id,
  })),

  'POST /partner/customers': partner(() => ({
    body: { ...person(), phone: '231-1234' },
  })),
  'POST /partner/uploads': partner((scene) => ({
    form: { purpose: 'chat', ...ofCustomer(scene) },
  })),
  'GET /partner/stores': partner(),
  'GET /partner/stores/:id': partner(store()),
  'GET /partner/stores/:id/availability': partner(store()),
  'GET /partner/stores/:id/menu': partner(store()),
  'PUT /partner/stores/:id/rating': partner(store({ rating: 4.5 })),
  'POST /partner/orders': partner((scene) => ({
    body: {
      store_id: scene.store.id,
      ...ofCustomer(scene),
      delivery_fee: 5,
      lines: [{ item_id: scene.item.id, qty: 1 }],
    },
  })),
  'GET /partner/orders/:id': partner(order),
  'POST /partner/orders/:id/transition': partner((scene) => ({
    ...order(scene),
    body: { to: 'cancelled', reason: 'Changed my mind' },
  })),
  'POST /partner/threads': partner((scene) => ({ body: ofCustomer(scene) })),
  'GET /partner/threads': partner((scene) => ({ query: ofCustomer(scene) })),
  'GET /partner/threads/:id/messages': partner((scene) => ({
    id: scene.thread.id,
    query: ofCustomer(scene),
  })),
  'POST /partner/threads/:id/messages': partner((scene) => ({
    id: scene.thread.id,
    body: { ...ofCustomer(scene), body: 'Hello' },
  })),
  'POST /partner/disputes': partner((scene) => ({
    body: { order_id: scene.order.id, reason: 'Cold' },
  })),
  'GET /partner/announcements': partner(),
};
