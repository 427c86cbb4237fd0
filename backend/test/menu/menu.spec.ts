import { MENU_LIMITS } from '@food-delivery/domain';
import { useApi } from '../support';

const api = useApi();

async function kitchen() {
  const vendor = await api.vendor();
  const store = await api.store(vendor);
  const addCategory = async (name: string) =>
    (
      await vendor
        .post('/menu-categories', { store_id: store.id, name })
        .expect(201)
    ).body;
  const category = await addCategory('Starters');
  const draft = {
    store_id: store.id,
    category_id: category.id,
    name: 'Conch Fritters',
    price: '12.50',
  };
  const addItem = async (fields = {}) =>
    (await vendor.post('/menu-items', { ...draft, ...fields }).expect(201))
      .body;
  const menu = async () =>
    (await vendor.get(`/stores/${store.id}/menu`).expect(200)).body;
  return { vendor, store, category, draft, addCategory, addItem, menu };
}

const names = (records: { name: string }[]) => records.map(({ name }) => name);

describe('items', () => {
  it('lists a new item as available', async () => {
    const { vendor, store, addItem } = await kitchen();
    const item = await addItem({ name: '  Conch Fritters 🐚 ' });

    expect(item).toMatchObject({
      name: 'Conch Fritters 🐚',
      price: '12.50',
      description: '',
      available: true,
      hidden_by_admin: false,
      deleted: false,
    });
    await vendor
      .get(`/menu-items?store_id=${store.id}`)
      .expect(200, { items: [item], next_cursor: null });
  });

  it.each([
    ['$12.50', '12.50'],
    ['12.5', '12.50'],
    ['12,50', '12.50'],
    ['1,250.00', '1250.00'],
    [12.5, '12.50'],
    [1, '1.00'],
    ['9999.99', '9999.99'],
  ])('reads the price %p as %s', async (price, expected) => {
    const { addItem } = await kitchen();
    expect((await addItem({ price })).price).toBe(expected);
  });

  it.each([
    ['price', 0],
    ['price', '-1'],
    ['price', '12.505'],
    ['price', '10000'],
    ['price', null],
    ['name', '  '],
    ['name', 'x'.repeat(61)],
    ['name', 'a\0b'],
    ['description', 'x'.repeat(301)],
    ['photo_url', 'https://example.com/a.jpg'],
    ['hidden_by_admin', false],
    ['deleted', true],
  ])('refuses a bad %s at its field (%#)', async (field, value) => {
    const { vendor, draft, addItem, menu } = await kitchen();
    const item = await addItem();

    const added = await vendor
      .post('/menu-items', { ...draft, [field]: value })
      .expect(422);
    const changed = await vendor
      .patch(`/menu-items/${item.id}`, { [field]: value })
      .expect(422);

    expect(Object.keys(added.body.fields)).toEqual([field]);
    expect(Object.keys(changed.body.fields)).toEqual([field]);
    expect((await menu()).items).toEqual([item]);
  });

  it('refuses another store’s category', async () => {
    const { vendor, draft, addItem } = await kitchen();
    const foreign = { category_id: (await kitchen()).category.id };

    const added = await vendor
      .post('/menu-items', { ...draft, ...foreign })
      .expect(422);
    expect(added.body.fields).toHaveProperty('category_id');
    await vendor
      .patch(`/menu-items/${(await addItem()).id}`, foreign)
      .expect(422);
  });

  it('takes a photo of the owner’s, and removes it', async () => {
    const { vendor, addItem } = await kitchen();
    const photo_url = await api.photo(vendor, 'menu_item');
    const item = await addItem({ photo_url });
    expect(item.photo_url).toBe(photo_url);

    const { body } = await vendor
      .patch(`/menu-items/${item.id}`, { photo_url: null })
      .expect(200);
    expect(body.photo_url).toBeNull();
  });

  it('keeps an order’s name and price after the item is changed and deleted', async () => {
    const { vendor, store, addItem, menu } = await kitchen();
    const item = await addItem();
    const order = {
      store_id: store.id,
      customer_id: (await api.customer()).id,
      delivery_fee: 0,
      lines: [{ item_id: item.id, qty: 1 }],
    };
    const placed = await api.partner.post('/partner/orders', order).expect(201);

    await vendor
      .patch(`/menu-items/${item.id}`, { name: 'Fritters', price: 15 })
      .expect(200);
    await vendor.delete(`/menu-items/${item.id}`).expect(200);

    expect((await menu()).items).toEqual([]);
    const { body } = await vendor.get(`/orders/${placed.body.id}`).expect(200);
    expect(body.lines).toMatchObject([
      { name_snapshot: 'Conch Fritters', unit_price: '12.50' },
    ]);
    await api.partner.post('/partner/orders', order).expect(422);
    await vendor.patch(`/menu-items/${item.id}`, { price: 1 }).expect(404);
  });

  it('pages by name without skipping equal names', async () => {
    const { vendor, addItem } = await kitchen();
    for (const name of ['Rice', 'conch', 'Rice', 'Apple', 'Rice'])
      await addItem({ name });

    const seen = [];
    let cursor = '';
    do {
      const { body } = await vendor
        .get(`/menu-items?limit=2${cursor && `&cursor=${cursor}`}`)
        .expect(200);
      seen.push(...body.items);
      cursor = body.next_cursor;
    } while (cursor);

    expect(names(seen)).toEqual(['Apple', 'conch', 'Rice', 'Rice', 'Rice']);
    expect(new Set(seen.map(({ id }) => id)).size).toBe(5);
  });

  it('refuses an item past the menu’s limit', async () => {
    const { vendor, store, category, draft } = await kitchen();
    await api.sql(
      `insert into menu_items (store_id, category_id, name, price) select $1, $2, 'Item ' || n, 1 from generate_series(1, $3::integer) n`,
      [store.id, category.id, MENU_LIMITS.items],
    );
    expect(
      (await vendor.post('/menu-items', draft).expect(409)).body.code,
    ).toBe('menu_full');
  });
});

describe('categories', () => {
  it('are added last, renamed and reordered', async () => {
    const { vendor, store, category, addCategory, menu } = await kitchen();
    const mains = await addCategory('Mains');
    const drinks = await addCategory('Drinks');
    expect(names((await menu()).categories)).toEqual([
      'Starters',
      'Mains',
      'Drinks',
    ]);

    await vendor
      .patch(`/menu-categories/${mains.id}`, { name: 'Plates' })
      .expect(200);
    await vendor
      .put('/menu-categories/order', {
        store_id: store.id,
        ids: [drinks.id, category.id, mains.id],
      })
      .expect(200);

    const { body } = await vendor
      .get(`/menu-categories?store_id=${store.id}`)
      .expect(200);
    expect(names(body.items)).toEqual(['Drinks', 'Starters', 'Plates']);
  });

  it('keep their order unless the new one names each of them once', async () => {
    const { vendor, store, category, addCategory, menu } = await kitchen();
    const mains = await addCategory('Mains');
    const foreign = (await kitchen()).category;

    for (const ids of [
      [mains.id],
      [mains.id, mains.id],
      [mains.id, category.id, foreign.id],
    ]) {
      await vendor
        .put('/menu-categories/order', { store_id: store.id, ids })
        .expect(409);
    }
    await vendor
      .put('/menu-categories/order', { store_id: store.id, ids: ['first'] })
      .expect(422);
    expect(names((await menu()).categories)).toEqual(['Starters', 'Mains']);
  });

  it('are removed only when empty, deleted items aside', async () => {
    const { vendor, category, addItem, menu } = await kitchen();
    const item = await addItem();
    expect(
      (await vendor.delete(`/menu-categories/${category.id}`).expect(409)).body
        .code,
    ).toBe('category_not_empty');

    await vendor.delete(`/menu-items/${item.id}`).expect(200);
    await vendor.delete(`/menu-categories/${category.id}`).expect(200);
    expect(await menu()).toEqual({ categories: [], items: [] });
  });
});

describe('access', () => {
  type Kitchen = Awaited<ReturnType<typeof kitchen>>;

  async function statusesOfEveryChange(
    as: Kitchen['vendor'],
    { store, category, draft }: Kitchen,
    itemId: string,
  ) {
    const replies = [
      await as.post('/menu-categories', { store_id: store.id, name: 'Mains' }),
      await as.patch(`/menu-categories/${category.id}`, { name: 'Mains' }),
      await as.put('/menu-categories/order', {
        store_id: store.id,
        ids: [category.id],
      }),
      await as.delete(`/menu-categories/${category.id}`),
      await as.post(`/menu-categories/${category.id}/sold-out`, {
        until: 'hour',
      }),
      await as.delete(`/menu-categories/${category.id}/sold-out`),
      await as.post('/menu-items', draft),
      await as.patch(`/menu-items/${itemId}`, { price: 1 }),
      await as.post(`/menu-items/${itemId}/sold-out`, { until: 'hour' }),
      await as.delete(`/menu-items/${itemId}`),
    ];
    return [...new Set(replies.map(({ status }) => status))];
  }

  it('shows another vendor nothing', async () => {
    const own = await kitchen();
    const item = await own.addItem();
    const stranger = await api.vendor();

    expect(await statusesOfEveryChange(stranger, own, item.id)).toEqual([404]);
    await stranger.get(`/stores/${own.store.id}/menu`).expect(404);
    await stranger.get(`/menu-items?store_id=${own.store.id}`).expect(404);
    await stranger
      .get('/menu-items')
      .expect(200, { items: [], next_cursor: null });
    await stranger
      .get('/menu-categories')
      .expect(200, { items: [], next_cursor: null });
  });

  it('lets a suspended store read its menu and change nothing', async () => {
    const own = await kitchen();
    const item = await own.addItem();
    await api.sql(`update stores set status = 'suspended' where id = $1`, [
      own.store.id,
    ]);

    expect(await statusesOfEveryChange(own.vendor, own, item.id)).toEqual([
      403,
    ]);
    expect((await own.menu()).items).toEqual([item]);
  });

  it('lets an admin hide an item, audited, and change nothing else', async () => {
    const { vendor, store, addItem, menu } = await kitchen();
    const [item, admin] = [await addItem(), await api.admin()];
    const path = `/menu-items/${item.id}`;
    const customersMenu = async () =>
      (await api.partner.get(`/partner/stores/${store.id}/menu`).expect(200))
        .body;

    await admin.patch(path, { hidden_by_admin: true, price: 1 }).expect(422);
    await admin.patch(path, { hidden_by_admin: true }).expect(200);
    await vendor.patch(path, { available: true }).expect(200);
    expect((await menu()).items).toMatchObject([
      { hidden_by_admin: true, price: '12.50' },
    ]);
    expect(await customersMenu()).toEqual({ categories: [], items: [] });

    await admin.patch(path, { hidden_by_admin: false }).expect(200);
    expect(names((await customersMenu()).items)).toEqual(['Conch Fritters']);
    expect(
      await api.sql(
        'select admin_id, action from audit_logs where target_id = $1 order by action',
        [item.id],
      ),
    ).toEqual([
      { admin_id: admin.id, action: 'item.hide' },
      { admin_id: admin.id, action: 'item.unhide' },
    ]);
  });
});
