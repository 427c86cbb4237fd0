import { randomBytes } from 'node:crypto';
import { Client } from 'pg';
import { operate } from '../../src/operator/operate';
import { onServer, TestApi, type SignedIn } from '../support';

const role = `writer_${randomBytes(6).toString('hex')}`;
const api = new TestApi();
let writer: Client;
let vendor: SignedIn;
let store: { id: string };
let item: { id: string };

const write = async (text: string, values?: unknown[]) =>
  (await writer.query(text, values)).rows;

async function placeOrder() {
  await write('begin');
  const [customer] = await write(
    `insert into profiles (role, full_name, email) values ('customer', 'Ana', 'ana@example.com') returning id`,
  );
  const [order] = await write(
    'insert into orders (store_id, customer_id, subtotal, delivery_fee, total) values ($1, $2, 25, 5, 30) returning *',
    [store.id, customer.id],
  );
  await write(
    `insert into order_lines (order_id, item_id, name_snapshot, unit_price, qty) values ($1, $2, 'Conch', 12.5, 2)`,
    [order.id, item.id],
  );
  await write('commit');
  return order;
}

beforeAll(async () => {
  await api.open();
  vendor = await api.vendor();
  store = await api.store(vendor);
  item = await api.item(store);
  const url = new URL(api.databaseUrl!);
  url.username = role;
  url.password = /Password: (.+)/.exec(
    await operate(api.env, 'addDirectWriter', role),
  )![1]!;
  writer = new Client(url.href);
  await writer.connect();
});

afterAll(async () => {
  await writer.end();
  await api.close();
  await onServer(`drop role ${role}`);
});

it('places an order that rings the kitchen, and carries it', async () => {
  const socket = await api.socket(vendor);
  const { id } = await placeOrder();
  expect(await socket.next('order.created')).toMatchObject({
    id,
    status: 'placed',
    lines: [{ qty: 2 }],
  });
  await vendor
    .post(`/orders/${id}/transition`, { to: 'accepted', prep_minutes: 20 })
    .expect(200);
  await vendor.post(`/orders/${id}/transition`, { to: 'ready' }).expect(200);
  for (const status of ['picked_up', 'delivered'])
    await write('update orders set status = $2 where id = $1', [id, status]);
  await socket.next('order.updated', ({ status }) => status === 'delivered');
});

it('reads stores, their availability and menus, and edits customers', async () => {
  expect(
    await write(
      'select store_refusal(s, platform_now()) as refusal from stores s',
    ),
  ).toEqual([{ refusal: null }]);
  expect(
    await write('select name from menu_items i where item_is_orderable(i)'),
  ).toEqual([{ name: 'Conch Fritters' }]);
  const customer = await api.customer();
  expect(
    await write(
      `update profiles set full_name = 'Bo' where id = $1 returning full_name`,
      [customer.id],
    ),
  ).toEqual([{ full_name: 'Bo' }]);
});

it("chats as the customer, never as the store, and sees no store's support thread", async () => {
  const order = await placeOrder();
  const [thread] = await write(
    `insert into chat_threads (kind, order_id) values ('order', $1) returning id`,
    [order.id],
  );
  const say = (sender: string) =>
    write(
      `insert into messages (thread_id, sender_id, body) values ($1, $2, 'Hello')`,
      [thread.id, sender],
    );
  await say(order.customer_id);
  await expect(say(vendor.id)).rejects.toMatchObject({ code: 'FD404' });

  const support = await api.insert('chat_threads', {
    kind: 'support',
    store_id: store.id,
  });
  await api.insert('messages', {
    thread_id: support.id,
    sender_id: vendor.id,
    body: 'Private',
  });
  expect(await write('select id from chat_threads')).toEqual([
    { id: thread.id },
  ]);
  expect(await write('select body from messages')).toEqual([{ body: 'Hello' }]);
});

it("neither sees nor changes a vendor's or an admin's profile", async () => {
  expect(await write(`select from profiles where role <> 'customer'`)).toEqual(
    [],
  );
  expect(
    await write(
      `update profiles set email = 'taken@example.com' where id = $1 returning id`,
      [vendor.id],
    ),
  ).toEqual([]);
});

it.each(['accepted', 'rejected'])('cannot mark an order %s', async (status) => {
  const { id } = await placeOrder();
  await expect(
    write('update orders set status = $2 where id = $1', [id, status]),
  ).rejects.toMatchObject({ code: 'FD403' });
});

it.each([
  'select * from secrets',
  'select * from credentials',
  'select * from sign_ins',
  'select * from audit_logs',
  'select * from order_documents',
  `insert into profiles (role, email) values ('admin', 'a@example.com')`,
  `insert into profiles (role, email) values ('vendor', 'v@example.com')`,
  `update profiles set role = 'admin'`,
  `update stores set status = 'approved'`,
  'update menu_items set price = 1',
  'update orders set total = 0',
  'delete from orders',
  'alter table orders disable trigger user',
  'set session_replication_role = replica',
  'select grant_direct_writer(current_user)',
])('is refused: %s', async (statement) => {
  await expect(write(statement)).rejects.toMatchObject({ code: '42501' });
});

it('can be set up again, but not on a privileged or an ill-named role', async () => {
  expect(await operate(api.env, 'addDirectWriter', role)).toMatch(
    /password is unchanged/,
  );
  const [owner] = await api.sql('select current_user as name');
  await expect(
    operate(api.env, 'addDirectWriter', owner!.name),
  ).rejects.toThrow(/more rights/);
  await expect(
    operate(api.env, 'addDirectWriter', 'a"; drop table orders'),
  ).rejects.toThrow(/lower-case letters/);
});
