import { useApi } from '../support';

const api = useApi();
const KEY = 'Idempotency-Key';

async function creates() {
  const vendor = await api.vendor();
  const store = await api.store(vendor);
  const { category_id } = await api.item(store);
  const dispute = async () => ({ order_id: (await api.order(store)).id });
  const contact = { phone: '231-1234' };
  return {
    '/stores': {
      caller: vendor,
      table: 'stores',
      text: 'name',
      rest: {
        ...contact,
        island: 'salt_cay',
        address: '1 Front St',
        category: 'Cafe',
      },
    },
    '/menu-categories': {
      caller: vendor,
      table: 'menu_categories',
      text: 'name',
      rest: { store_id: store.id },
    },
    '/menu-items': {
      caller: vendor,
      table: 'menu_items',
      text: 'name',
      rest: { store_id: store.id, category_id, price: '9.50' },
    },
    '/disputes': {
      caller: vendor,
      table: 'disputes',
      text: 'reason',
      rest: await dispute(),
    },
    '/announcements': {
      caller: await api.admin(),
      table: 'announcements',
      text: 'title',
      rest: { body: 'Notice', audience: 'all' },
    },
    '/partner/disputes': {
      caller: api.partner,
      table: 'disputes',
      text: 'reason',
      rest: await dispute(),
    },
    '/partner/customers': {
      caller: api.partner,
      table: 'profiles',
      text: 'full_name',
      rest: { ...contact, email: 'sample@example.com' },
    },
  };
}

it.each([
  '/stores',
  '/menu-categories',
  '/menu-items',
  '/disputes',
  '/announcements',
  '/partner/disputes',
  '/partner/customers',
] as const)('makes one record of a repeated POST %s', async (path) => {
  const { caller, table, text, rest } = (await creates())[path];
  const send = (words: string) =>
    caller.post(path, { ...rest, [text]: words }).set(KEY, 'same for all');

  const replies = await Promise.all([
    send(path),
    send(path),
    send(` ${path} `),
  ]);
  replies.push(await send(path));

  const rows = await api.sql(`select id from ${table} where ${text} = $1`, [
    path,
  ]);
  expect(rows).toHaveLength(1);
  for (const { status, body } of replies)
    expect([status, body.id]).toEqual([201, rows[0]?.id]);
  expect((await send('Other').expect(422)).body.code).toBe(
    'idempotency_key_reused',
  );
});

it('keeps each caller’s keys apart', async () => {
  for (const { caller, rest } of [
    (await creates())['/stores'],
    (await creates())['/stores'],
  ]) {
    const { body } = await caller
      .post('/stores', { ...rest, name: 'Twin' })
      .set(KEY, 'twin')
      .expect(201);
    expect(body.owner_id).toBe(caller.id);
  }
});

it('frees the key of a refused create, and does not pass off a deleted item as added', async () => {
  const { caller, rest } = (await creates())['/menu-items'];
  const send = (changes = {}) =>
    caller
      .post('/menu-items', { ...rest, name: 'Soup', ...changes })
      .set(KEY, 'soup');
  await send({ category_id: crypto.randomUUID() }).expect(422);
  const { body } = await send().expect(201);
  await caller.delete(`/menu-items/${body.id}`).expect(200);
  await send().expect(404);
});
