import { useApi } from '../support';

const api = useApi();

/** Friday, 7 PM on the islands. */
const DINNER = '2027-01-16T00:00:00.000Z';
const IN_AN_HOUR = '2027-01-16T01:00:00.000Z';
/** Saturday, 2 AM. */
const CLOSING = '2027-01-16T07:00:00.000Z';

beforeEach(() => api.setClock(DINNER));

async function kitchen() {
  const vendor = await api.vendor();
  const store = await api.store(vendor, { hours: false });
  const ranges = [5, 6].flatMap((weekday) => [
    { weekday, opens: '11:00', closes: '14:00' },
    { weekday, opens: '18:00', closes: '02:00' },
  ]);
  await vendor.put(`/stores/${store.id}/hours`, { ranges }).expect(200);
  const category = await api.insert('menu_categories', {
    store_id: store.id,
    name: 'Fried',
  });
  const customer = await api.customer();

  return {
    vendor,
    store,
    category,
    addItem: (name = 'Conch') =>
      api.insert('menu_items', {
        store_id: store.id,
        category_id: category.id,
        name,
        price: 5,
      }),
    sellOut: async (kind: 'items' | 'categories', id: string, until: string) =>
      (await vendor.post(`/menu-${kind}/${id}/sold-out`, { until }).expect(200))
        .body,
    /** By name: true when on sale, else when it returns. */
    async states() {
      const { body } = await vendor.get(`/stores/${store.id}/menu`).expect(200);
      return Object.fromEntries(
        body.items.map(
          (item: {
            name: string;
            available: boolean;
            sold_out_until: string;
          }) => [item.name, item.available || item.sold_out_until],
        ),
      );
    },
    order: (item_id: string) =>
      api.partner.post('/partner/orders', {
        store_id: store.id,
        customer_id: customer.id,
        delivery_fee: 0,
        lines: [{ item_id, qty: 1 }],
      }),
  };
}

describe('an item', () => {
  it('is refused for exactly an hour', async () => {
    const { addItem, sellOut, states, order } = await kitchen();
    const { id } = await addItem();
    expect(await sellOut('items', id, 'hour')).toMatchObject({
      available: false,
      sold_out_until: IN_AN_HOUR,
    });

    await api.advanceClock(3599);
    await api.sweep();
    await order(id).expect(422);

    await api.advanceClock(1);
    expect(await states()).toEqual({ Conch: true });
    await order(id).expect(201);
  });

  it.each([
    ['at lunch', '2027-01-15T17:00:00Z'],
    ['between lunch and dinner', '2027-01-15T21:00:00Z'],
    ['at dinner', DINNER],
    ['after midnight', '2027-01-16T06:00:00Z'],
  ])('sold out for the day %s returns at the 2 AM close', async (_, now) => {
    await api.setClock(now);
    const { vendor, store, addItem, sellOut } = await kitchen();

    const ends = await vendor
      .get(`/stores/${store.id}/sold-out-ends`)
      .expect(200);
    const item = await sellOut('items', (await addItem()).id, 'end_of_service');

    expect([ends.body.end_of_service, item.sold_out_until]).toEqual([
      CLOSING,
      CLOSING,
    ]);
  });

  it('sold out for the day returns in a store that has no hours, or never closes', async () => {
    const vendor = await api.vendor();
    for (const hours of [true, false]) {
      const item = await api.item(await api.store(vendor, { hours }));
      const { body } = await vendor
        .post(`/menu-items/${item.id}/sold-out`, { until: 'end_of_service' })
        .expect(200);
      expect(body.sold_out_until).toBe('2027-01-16T05:00:00.000Z');
    }
  });

  it('stays off until it is turned on, whatever it was before', async () => {
    const { vendor, addItem, sellOut, states } = await kitchen();
    const [conch, wings] = [await addItem(), await addItem('Wings')];
    await sellOut('items', conch.id, 'hour');
    await sellOut('items', conch.id, 'turned_on');
    await sellOut('items', wings.id, 'hour');
    await vendor
      .patch(`/menu-items/${wings.id}`, { available: false })
      .expect(200);

    await api.advanceClock(7200);
    await api.sweep();
    expect(await states()).toEqual({ Conch: null, Wings: null });

    await vendor
      .patch(`/menu-items/${conch.id}`, { available: true })
      .expect(200);
    expect(await states()).toEqual({ Conch: true, Wings: null });
  });

  it('stays sold out through a price edit', async () => {
    const { vendor, addItem, sellOut, states } = await kitchen();
    const { id } = await addItem();
    await sellOut('items', id, 'hour');
    await vendor.patch(`/menu-items/${id}`, { price: 6 }).expect(200);
    expect(await states()).toEqual({ Conch: IN_AN_HOUR });
  });

  it('returns on each of the owner’s devices, and in the table, after a restart too', async () => {
    const { vendor, store, addItem, sellOut } = await kitchen();
    const { id } = await addItem();
    await sellOut('items', id, 'hour');
    await api.restart();
    const devices = [
      await api.socket(vendor),
      await api.socket(await api.device(vendor)),
      await api.socket(await api.admin()),
    ];
    const stranger = await api.socket(await api.vendor());

    await api.advanceClock(3600);
    await api.sweep();

    for (const device of devices)
      await device.next('menu.updated', (data) => data.store_id === store.id);
    expect(
      await api.sql(
        'select available, sold_out_until from menu_items where id = $1',
        [id],
      ),
    ).toEqual([{ available: true, sold_out_until: null }]);
    expect(
      stranger.frames.filter(({ event }) => event === 'menu.updated'),
    ).toEqual([]);
  });
});

describe('a category', () => {
  async function mixedKitchen() {
    const own = await kitchen();
    await own.addItem('OnSale');
    await own.sellOut('items', (await own.addItem('OffAnHour')).id, 'hour');
    await own.sellOut(
      'items',
      (await own.addItem('OffForGood')).id,
      'turned_on',
    );
    return own;
  }

  it('never shortens an item’s own sold-out', async () => {
    const { category, sellOut, states } = await mixedKitchen();
    await sellOut('categories', category.id, 'end_of_service');
    expect(await states()).toEqual({
      OnSale: CLOSING,
      OffAnHour: CLOSING,
      OffForGood: null,
    });

    await api.setClock(CLOSING);
    expect(await states()).toEqual({
      OnSale: true,
      OffAnHour: true,
      OffForGood: null,
    });
  });

  it.each(['hour', 'end_of_service', 'turned_on'])(
    'turned back on after %s leaves its items as they were',
    async (until) => {
      const { vendor, category, sellOut, states } = await mixedKitchen();
      await sellOut('categories', category.id, until);
      await vendor
        .delete(`/menu-categories/${category.id}/sold-out`)
        .expect(200);
      expect(await states()).toEqual({
        OnSale: true,
        OffAnHour: IN_AN_HOUR,
        OffForGood: null,
      });
    },
  );

  it('can be shortened, and lets one item back on sale', async () => {
    const { vendor, category, addItem, sellOut, states, order } =
      await kitchen();
    const [conch, wings] = [await addItem(), await addItem('Wings')];
    await sellOut('categories', category.id, 'turned_on');
    await sellOut('categories', category.id, 'hour');
    await vendor
      .patch(`/menu-items/${wings.id}`, { available: true })
      .expect(200);

    expect(await states()).toEqual({ Conch: IN_AN_HOUR, Wings: true });
    await order(conch.id).expect(422);
    await order(wings.id).expect(201);
  });
});
