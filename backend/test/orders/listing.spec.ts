import { useApi } from '../support';
import { ACCEPT, bringTo, openShop, setStatus } from './shop';

const api = useApi();
afterEach(() => api.resetClock());

const page = async (who, query: Record<string, string>) =>
  (
    await who
      .get(`/orders?${new URLSearchParams(query).toString()}`)
      .expect(200)
  ).body;
const found = async (who, query) =>
  (await page(who, query)).items.map(({ id }) => id);
const ids = (...orders) => orders.map(({ id }) => id);

async function everyPage(who, query, between = async () => {}) {
  const seen: string[] = [];
  let next = await page(who, query);
  for (;;) {
    seen.push(...ids(...next.items));
    if (!next.next_cursor) return seen;
    await between();
    next = await page(who, { ...query, cursor: next.next_cursor });
  }
}

test('paging is complete while orders move and arrive, even within one instant', async () => {
  const shop = await openShop(api);
  const second = await api.store(shop.vendor);
  await api.setClock('2027-01-15T23:00:00Z');
  const orders: { id: string }[] = [];
  for (let n = 0; n < 11; n++)
    orders.unshift(await api.order(n % 2 ? second : shop.store));

  const toAccept = [...orders].reverse();
  const seen = await everyPage(
    shop.vendor,
    { status: 'placed,accepted,ready,placed', limit: '2' },
    async () => {
      await shop.move(toAccept.shift()!, ACCEPT).expect(200);
      await shop.move(toAccept.pop()!, ACCEPT).expect(200);
      await shop.place();
    },
  );
  expect(seen).toEqual(ids(...orders));
});

test('filters by store, status, island and island day', async () => {
  const shop = await openShop(api, { island: 'salt_cay' });
  const second = await api.store(shop.vendor, { island: 'middle_caicos' });
  const admin = await api.admin();
  await api.setClock('2027-04-01T03:59:59Z');
  const march = await shop.place();
  await setStatus(api, march, 'rejected');
  await api.advanceClock(1);
  const april = await api.order(second);

  expect(await found(shop.vendor, {})).toEqual(ids(april, march));
  expect(await found(shop.vendor, { store_id: second.id })).toEqual(ids(april));
  expect(await found(shop.vendor, { status: 'rejected,cancelled' })).toEqual(
    ids(march),
  );
  expect(await found(shop.vendor, { island: 'salt_cay' })).toEqual(ids(march));
  expect(
    await found(shop.vendor, { from: '2027-03-31', to: '2027-03-31' }),
  ).toEqual(ids(march));
  expect(await found(admin, { from: '2027-04-01' })).toEqual(ids(april));
  expect(
    await found(admin, { island: 'middle_caicos', status: 'placed' }),
  ).toEqual(ids(april));
  expect(await found(admin, { store_id: shop.store.id })).toEqual(ids(march));
});

test('done_since finds what was picked up or closed, whenever it was placed', async () => {
  const shop = await openShop(api);
  await api.setClock('2027-01-16T04:55:00Z');
  const [yesterday, pickedUp, cancelled] = [
    await shop.place(),
    await shop.place(),
    await shop.place(),
  ];
  await shop.place();
  await bringTo(api, yesterday, 'delivered');
  await api.setClock('2027-01-16T05:00:00Z');
  await bringTo(api, pickedUp, 'picked_up');
  await bringTo(api, cancelled, 'cancelled');

  const done_since = '2027-01-16T05:00:00Z';
  expect(await everyPage(shop.vendor, { done_since, limit: '1' })).toEqual(
    ids(cancelled, pickedUp),
  );
  expect(
    await found(await api.admin(), {
      done_since,
      to: '2027-01-15',
      status: 'picked_up',
    }),
  ).toEqual(ids(pickedUp));
  expect(
    await found(shop.vendor, { done_since, q: String(cancelled.number) }),
  ).toEqual(ids(cancelled));
});

test('search finds a number, a customer or an item, as people type them', async () => {
  const shop = await openShop(api, {}, "José O'Brien-Núñez");
  await (await openShop(api, {}, 'Jose Elsewhere')).place();
  const jose = await shop.place();
  await bringTo(api, jose, 'delivered');
  const ann = await shop.place({
    customer_id: (await api.customer({ full_name: 'Ann Lee' })).id,
    lines: [{ item_id: shop.punch.id, qty: 1 }],
  });

  for (const q of [
    `${jose.number}`,
    `#${jose.number}`,
    ' JOSE ',
    'josé',
    'o’brien',
    'nunez',
    'frit',
    'conch jos',
  ]) {
    expect([q, await found(shop.vendor, { q })]).toEqual([q, ids(jose)]);
  }
  for (const q of [
    '%',
    '_',
    "'",
    '\\',
    'a & !b:*',
    'ann conch',
    '99999999999',
    '🐚',
  ]) {
    expect([q, await found(shop.vendor, { q })]).toEqual([q, []]);
  }
  expect(await found(shop.vendor, { q: 'pina' })).toEqual(ids(ann));
  expect(await found(await api.admin(), { q: 'ann lee' })).toEqual(ids(ann));
  expect(await found(shop.vendor, { q: ' ' })).toEqual(ids(ann, jose));

  await api.insert('order_lines', {
    order_id: ann.id,
    item_id: shop.fritters.id,
    qty: 1,
  });
  expect(await found(shop.vendor, { q: 'conch' })).toEqual(ids(ann, jose));
});

test('search pages through matches both among the newest orders and far behind them', async () => {
  const shop = await openShop(api);
  const punch = { lines: [{ item_id: shop.punch.id, qty: 1 }] };
  const old = [await shop.place(punch), await shop.place(punch)];
  await bringTo(api, old[0], 'delivered');
  for (let n = 0; n < 90; n++) await api.order(shop.store);
  const recent = [
    await shop.place(punch),
    await shop.place(punch),
    await shop.place(punch),
  ];
  expect(await everyPage(shop.vendor, { q: 'punch', limit: '1' })).toEqual(
    ids(...old, ...recent).reverse(),
  );
});

test.each([
  'limit=201',
  'status=eaten',
  'cursor=nonsense',
  'from=2027-02-30',
  'from=2027-02-02&to=2027-02-01',
  'q=a%00',
])('%s is refused', async (query) => {
  await (await api.vendor()).get(`/orders?${query}`).expect(422);
});
