import {
  mayMove,
  type Order,
  type Profile,
  type Store,
} from '@food-delivery/domain';
import { Emitter } from './emitter';
import { FakeAdapter, refusal, type Call } from './fakeAdapter';
import { aPage, aProfile, aStore, moved } from './records';

/** The two stand-ins together, with the routes that every signed-in screen calls. */
export class FakeServer extends FakeAdapter {
  readonly socket = new Emitter();
  profile: Profile = aProfile();
  stores: Store[] = [];
  orders = new Map<string, Order>();
  /** Below the client's page size, to make it follow the cursor. */
  pageRows = 200;
  private usedKeys = new Set<string>();

  /** Stores an order and announces it, as a commit does. */
  commit(order: Order): Order {
    const event = this.orders.has(order.id) ? 'order.updated' : 'order.created';
    this.orders.set(order.id, order);
    this.socket.emit(event, order);
    return order;
  }

  setReachable(reachable: boolean) {
    this.down = this.socket.down = !reachable;
    if (!reachable) this.socket.drop();
  }

  override reset() {
    super.reset();
    this.socket.reset();
    this.profile = aProfile();
    this.stores = [aStore()];
    this.orders.clear();
    this.usedKeys.clear();
    this.pageRows = 200;

    let issued = 0;
    const pair = () => ({ token: `token-${++issued}`, refreshToken: 'again' });
    this.on('POST /auth/sign-in', () => ({ ...pair(), profile: this.profile }));
    this.on('POST /auth/refresh', pair);
    this.on('POST /auth/sign-out', null);
    this.on('GET /profile', () => this.profile);
    this.on('PATCH /profile', ({ body }) => {
      this.profile = { ...this.profile, ...body };
      return this.profile;
    });
    this.on('GET /stores', () => aPage(this.stores));
    this.on(
      'GET /stores/:id',
      ({ params }) =>
        this.stores.find(({ id }) => id === params.id) ?? refusal(404),
    );
    this.on('GET /orders', (call) => this.listOrders(call));
    this.on(
      'GET /orders/:id',
      ({ params }) => this.orders.get(params.id!) ?? refusal(404),
    );
    this.on('GET /orders/:id/timeline', aPage([]));
    this.on('POST /orders/:id/transition', (call) => this.moveOrder(call));
    this.on('GET /disputes', aPage([]));
    this.on('GET /island-pauses', aPage([]));
  }

  moveOrder({ params, body, headers }: Call) {
    const order = this.orders.get(params.id!)!;
    const key = headers['Idempotency-Key'];
    const party = this.profile.role;
    if (this.usedKeys.has(key)) return order;
    if (!mayMove(party, order.status, body.to)) {
      return refusal(409, { code: 'order_conflict', order });
    }
    this.usedKeys.add(key);
    const details = {
      accepted: { prep_minutes: body.prep_minutes },
      rejected: { reject_reason: body.reason },
      cancelled: { cancel_reason: body.reason, cancelled_by: party },
    }[body.to as string];
    return this.commit(moved(order, body.to, details));
  }

  private listOrders({ query }: Call) {
    const { status, done_since: since, cursor = Infinity } = query;
    const found = [...this.orders.values()]
      .filter((order) => !status || status.split(',').includes(order.status))
      .filter((o) => !since || (o.closed_at ?? o.picked_up_at ?? '') >= since)
      .filter(({ number }) => number < Number(cursor))
      .sort((a, b) => b.number - a.number);
    const items = found.slice(0, this.pageRows);
    const more = found.length > items.length;
    return aPage(items, more ? String(items.at(-1)!.number) : null);
  }
}
