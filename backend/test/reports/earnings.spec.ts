import { useApi } from '../support';
import { move, orderThrough, refund } from './history';

const api = useApi();
const TODAY = '2027-03-10';

beforeEach(() => api.setClock(`${TODAY}T17:00:00Z`));

async function business() {
  const vendor = await api.vendor();
  const store = await api.store(vendor);
  return {
    vendor,
    store,
    sell: (subtotal: string, options = {}) =>
      orderThrough(api, store, subtotal, options),
    earnings: async (from = TODAY, to = from) =>
      (
        await vendor
          .get(`/reports/earnings?store_id=${store.id}&from=${from}&to=${to}`)
          .expect(200)
      ).body,
  };
}

describe('the money table', () => {
  it.each([
    [
      ['40', '60'],
      {
        gross: '100.00',
        commission: '15.00',
        net: '85.00',
        average_order_value: '50.00',
      },
    ],
    [['4.10'], { commission: '0.62', net: '3.48' }],
    [['10.10', '10.10', '10.10'], { commission: '4.55', net: '25.75' }],
    [['10.00', '10.01'], { gross: '20.01', average_order_value: '10.01' }],
  ])('orders of %j give %j', async (subtotals, expected) => {
    const { sell, earnings } = await business();
    for (const subtotal of subtotals) await sell(subtotal, { fee: '5' });
    expect(await earnings()).toMatchObject({
      ...expected,
      order_count: subtotals.length,
    });
  });

  it('counts 03:59:59Z on April 1 in March, and 04:00:00Z in April', async () => {
    const { sell, earnings } = await business();
    await api.setClock('2027-04-01T03:59:59Z');
    await sell('10');
    const late = await sell('20', { status: 'picked_up' });
    await api.advanceClock(1);
    await move(api, late.id, 'delivered');

    expect((await earnings('2027-03-01', '2027-03-31')).gross).toBe('10.00');
    expect((await earnings('2027-04-01', '2027-04-30')).gross).toBe('20.00');
  });

  it('takes a refund of 10, refuses 25, refunds the remaining 20.00, and nets −8.75', async () => {
    const { vendor, sell, earnings } = await business();
    const admin = await api.admin();
    const order = await sell('25', { fee: '5' });
    const open = async () =>
      `/disputes/${(await vendor.post('/disputes', { order_id: order.id, reason: 'Cold' }).expect(201)).body.id}`;
    const partial = { status: 'resolved', outcome: 'partial_refund' };

    await admin
      .patch(await open(), { ...partial, refund_amount: 10 })
      .expect(200);
    const second = await open();
    await admin.patch(second, { ...partial, refund_amount: 25 }).expect(422);
    const full = await admin
      .patch(second, { status: 'resolved', outcome: 'full_refund' })
      .expect(200);
    await admin.patch(second, { status: 'closed' }).expect(200);

    expect(full.body.refund_amount).toBe('20.00');
    expect(await earnings()).toMatchObject({
      gross: '25.00',
      commission: '3.75',
      refunds: '30.00',
      net: '-8.75',
    });
  });
});

it('counts nothing but delivered orders, and their refunds', async () => {
  const { sell, earnings } = await business();
  for (const status of ['placed', 'ready', 'picked_up', 'rejected'])
    await sell('10', { status });
  await refund(api, await sell('10', { status: 'cancelled' }), '10');

  expect(await earnings()).toEqual({
    gross: '0.00',
    commission: '0.00',
    refunds: '0.00',
    net: '0.00',
    order_count: 0,
    average_order_value: null,
    by_day: [{ date: TODAY, gross: '0.00', order_count: 0 }],
    top_items: [],
  });
});

it('takes a refund off the day on which it was resolved', async () => {
  const { sell, earnings } = await business();
  const order = await sell('20');
  await api.advanceClock(86_400);
  await refund(api, order, '5');

  expect((await earnings()).net).toBe('17.00');
  expect((await earnings('2027-03-11')).net).toBe('-5.00');
});

it('charges each order the rate that it was placed under', async () => {
  const { store, sell, earnings } = await business();
  const earlier = await sell('100', { status: 'picked_up' });
  await api.sql('update stores set commission_rate = 0.2 where id = $1', [
    store.id,
  ]);
  await move(api, earlier.id, 'delivered');
  await sell('100');
  expect((await earnings()).commission).toBe('35.00');
});

it('ranks items by sales at the prices paid, deleted ones included', async () => {
  const { vendor, store, earnings } = await business();
  const conch = await api.item(store, { name: 'Conch', price: '9' });
  const soda = await api.item(store, { name: 'Soda', price: '2' });
  const customer_id = (await api.customer()).id;
  async function order(
    item_id: string,
    qty: number,
    steps = ['accepted', 'ready', 'picked_up', 'delivered'],
  ) {
    const { body } = await api.partner
      .post('/partner/orders', {
        store_id: store.id,
        customer_id,
        delivery_fee: 0,
        lines: [{ item_id, qty }],
      })
      .expect(201);
    for (const step of steps) await move(api, body.id, step);
  }
  await order(conch.id, 1);
  await vendor.patch(`/menu-items/${conch.id}`, { price: 10 }).expect(200);
  await order(conch.id, 2);
  await order(soda.id, 4);
  await order(soda.id, 99, ['cancelled']);
  await vendor.delete(`/menu-items/${conch.id}`).expect(200);

  expect((await earnings()).top_items).toEqual([
    { item_id: conch.id, name: 'Conch', qty: 3, gross: '29.00' },
    { item_id: soda.id, name: 'Soda', qty: 4, gross: '8.00' },
  ]);
});

it('defaults to the island’s today, and refuses a range that it can’t cover', async () => {
  const { vendor, store, earnings } = await business();
  const path = `/reports/earnings?store_id=${store.id}`;
  await api.setClock('2027-03-11T04:59:00Z');

  expect((await vendor.get(path).expect(200)).body.by_day).toMatchObject([
    { date: TODAY },
  ]);
  expect((await earnings('2024-01-01', '2026-12-31')).by_day).toHaveLength(
    1096,
  );
  for (const range of [
    'from=2027-03-02&to=2027-03-01',
    'from=2024-01-01&to=2027-01-02',
    'to=2027-02-30',
  ]) {
    expect(
      (await vendor.get(`${path}&${range}`).expect(422)).body.fields,
    ).toHaveProperty('to');
  }
});

it('is for the owner and admins alone', async () => {
  const { store } = await business();
  for (const report of ['earnings', 'performance']) {
    await (
      await api.vendor()
    )
      .get(`/reports/${report}?store_id=${store.id}`)
      .expect(404);
    await (
      await api.admin()
    )
      .get(`/reports/${report}?store_id=${store.id}`)
      .expect(200);
  }
});
