import { mayMove, ORDER_MOVES, ORDER_STATUSES } from '@food-delivery/domain';
import { useApi } from '../support';
import { bringTo, openShop, setStatus } from './shop';

const api = useApi();
let shop: Awaited<ReturnType<typeof openShop>>;
beforeAll(async () => {
  shop = await openShop(api);
});

const pairs = ORDER_STATUSES.flatMap((from) =>
  ORDER_STATUSES.map((to) => [from, to] as const),
);
const STAMP = {
  placed: 'placed_at',
  accepted: 'accepted_at',
  ready: 'ready_at',
  picked_up: 'picked_up_at',
  delivered: 'closed_at',
  rejected: 'closed_at',
  cancelled: 'closed_at',
};

describe('a raw UPDATE', () => {
  test.each(pairs)('%s → %s', async (from, to) => {
    const order = await api.order(shop.store);
    await bringTo(api, order, from);
    const [before] = await api.sql('select * from orders where id = $1', [
      order.id,
    ]);

    if (from === to) {
      const [after] = await setStatus(api, order, to);
      expect({ ...after, version: before.version }).toEqual(before);
    } else if (ORDER_MOVES[from][to]) {
      const [after] = await setStatus(api, order, to);
      expect(before[STAMP[to]]).toBeNull();
      expect(after).toMatchObject({
        status: to,
        version: before.version + 1,
        [STAMP[to]]: expect.anything(),
      });
    } else {
      await expect(setStatus(api, order, to)).rejects.toMatchObject({
        code: 'FD409',
      });
    }
  });

  test("promises the store's usual time, and nothing outside 5 to 90 minutes", async () => {
    const order = await api.order(shop.store);
    await expect(
      api.sql(
        "update orders set status = 'accepted', prep_minutes = 91 where id = $1",
        [order.id],
      ),
    ).rejects.toMatchObject({ code: 'FD422', column: 'prep_minutes' });
    expect(await setStatus(api, order, 'accepted')).toMatchObject([
      { prep_minutes: 20 },
    ]);
  });
});

describe('a raw INSERT', () => {
  test('gets from the database what is not the writer’s to say', async () => {
    const { store } = await openShop(api, {
      island: 'salt_cay',
      commission_rate: '0.2',
    });
    const order = await api.order(store, {
      island: 'grand_turk',
      commission_rate: '0',
      version: 9,
      closed_at: '2020-01-01T00:00:00Z',
      placed_at: '2020-01-01T00:00:00Z',
    });
    expect(order).toMatchObject({
      status: 'placed',
      island: 'salt_cay',
      commission_rate: '0.200',
      version: 1,
      closed_at: null,
    });
    expect(order.placed_at.getUTCFullYear()).toBeGreaterThan(2020);

    await api.sql('update stores set commission_rate = 0.3 where id = $1', [
      store.id,
    ]);
    expect(await setStatus(api, order, 'accepted')).toMatchObject([
      { commission_rate: '0.200' },
    ]);
  });

  test.each([
    [{ status: 'accepted' }, 'FD422'],
    [{ subtotal: '10', delivery_fee: '5', total: '14' }, '23514'],
    [{ subtotal: '-10', delivery_fee: '15', total: '5' }, '23514'],
    [{ subtotal: 'NaN', delivery_fee: '0', total: 'NaN' }, '23514'],
  ])('is refused with %j', async (columns, code) => {
    await expect(api.order(shop.store, columns)).rejects.toMatchObject({
      code,
    });
  });

  test('names the item as the fault in a line that has no such item', async () => {
    const { id } = await api.order(shop.store);
    await expect(
      api.insert('order_lines', {
        order_id: id,
        item_id: crypto.randomUUID(),
        qty: 1,
      }),
    ).rejects.toMatchObject({
      code: 'FD422',
      hint: 'unknown_item',
      column: 'item_id',
    });
  });
});

describe('the API', () => {
  test.each(['vendor', 'admin', 'partner'] as const)(
    'lets the %s make its own moves and no others',
    async (who) => {
      const admin = await api.admin();
      for (const [from, to] of pairs) {
        const order = await api.order(shop.store);
        await bringTo(api, order, from);
        const body = { to, reason: 'Because' };
        const reply = await (who === 'partner'
          ? shop.partnerMove(order, body)
          : (who === 'admin' ? admin : shop.vendor).post(
              `/orders/${order.id}/transition`,
              { ...body, prep_minutes: 20 },
            ));

        const parties =
          who === 'partner' ? (['customer', 'courier'] as const) : [who];
        const allowed = parties.some((party) => mayMove(party, from, to));
        expect([from, to, reply.status]).toEqual([
          from,
          to,
          allowed ? 200 : reply.status === 403 ? 403 : 409,
        ]);
        expect((await shop.read(order)).status).toBe(allowed ? to : from);
      }
    },
  );
});
