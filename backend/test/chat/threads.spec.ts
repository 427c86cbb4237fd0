import { useApi } from '../support';
import { orderScene } from './scene';

const api = useApi();
afterEach(() => api.resetClock());

describe('opening a thread', () => {
  it('gives an order one thread, however many ask at once', async () => {
    const { vendor, store, customer } = await orderScene(api);
    const order = await api.order(store, { customer_id: customer.id });
    const replies = await Promise.all([
      vendor
        .post('/threads', { kind: 'order', order_id: order.id })
        .expect(201),
      vendor
        .post('/threads', { kind: 'order', order_id: order.id })
        .expect(201),
      api.partner
        .post('/partner/threads', {
          customer_id: customer.id,
          order_id: order.id,
        })
        .expect(201),
    ]);
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect(replies[0].body).toMatchObject({
      kind: 'order',
      order_number: order.number,
      store_id: store.id,
      customer_id: customer.id,
      customer_name: 'Sample',
      last_message: null,
    });
  });

  it.each(['pending', 'suspended'])(
    'lets a %s store reach support',
    async (status) => {
      const vendor = await api.vendor();
      const store = await api.store(vendor, { status });
      const open = () =>
        vendor
          .post('/threads', { kind: 'support', store_id: store.id })
          .expect(201);
      const { body: thread } = await open();
      expect(thread).toMatchObject({
        kind: 'support',
        store_name: store.name,
        customer_id: null,
      });
      expect((await open()).body.id).toBe(thread.id);
    },
  );

  it.each([
    [{ kind: 'order' }, 'order_id'],
    [{ kind: 'support' }, 'store_id'],
    [{ kind: 'gossip' }, 'kind'],
  ])('refuses %j', async (request, field) => {
    const { body } = await (
      await api.vendor()
    )
      .post('/threads', request)
      .expect(422);
    expect(Object.keys(body.fields)).toEqual([field]);
  });
});

describe('who sees a thread', () => {
  it('hides it from another vendor and another customer', async () => {
    const { vendor, store, order, thread } = await orderScene(api);
    const other = await api.vendor();
    await other
      .post('/threads', { kind: 'order', order_id: order.id })
      .expect(404);
    await other
      .post('/threads', { kind: 'support', store_id: store.id })
      .expect(404);
    await other.get(`/threads/${thread.id}`).expect(404);
    await other.get(`/threads/${thread.id}/messages`).expect(404);
    await other.post(`/threads/${thread.id}/read`).expect(404);
    expect((await other.get('/threads').expect(200)).body.items).toEqual([]);

    const path = `/partner/threads/${thread.id}/messages`;
    for (const customer_id of [(await api.customer()).id, vendor.id]) {
      await api.partner.get(`${path}?customer_id=${customer_id}`).expect(404);
      await api.partner.post(path, { customer_id, body: 'Hello' }).expect(404);
      await api.partner
        .post('/partner/threads', { customer_id, order_id: order.id })
        .expect(404);
    }
    await api.partner
      .post('/partner/threads', { customer_id: vendor.id })
      .expect(404);
  });

  it('shows a customer’s support thread to admins alone', async () => {
    const { vendor, customer } = await orderScene(api);
    const admin = await api.admin();
    const { body: thread } = await api.partner
      .post('/partner/threads', { customer_id: customer.id })
      .expect(201);
    await api.partner
      .post(`/partner/threads/${thread.id}/messages`, {
        customer_id: customer.id,
        body: 'Help',
      })
      .expect(201);

    await vendor.get(`/threads/${thread.id}`).expect(404);
    const { body: inbox } = await admin
      .get('/threads?kind=support')
      .expect(200);
    expect(inbox.items[0]).toMatchObject({
      id: thread.id,
      customer_name: 'Sample Customer',
      admin_unread: 1,
      vendor_unread: 0,
      last_message: { body: 'Help' },
    });
    expect((await admin.get('/threads/unread')).body).toEqual({ unread: 1 });
    await admin.post(`/threads/${thread.id}/read`).expect(200);
    expect((await admin.get('/threads/unread')).body).toEqual({ unread: 0 });
    expect(
      await api.sql('select action from audit_logs where target_id = $1', [
        thread.id,
      ]),
    ).toEqual([{ action: 'thread.read' }]);
  });
});

describe('unread counts', () => {
  it('counts each message once, and only the vendor clears the vendor’s', async () => {
    const { vendor, thread, customerSays } = await orderScene(api);
    const socket = await api.socket(vendor);
    const client_id = crypto.randomUUID();
    const first = await customerSays('No onions', { client_id }).expect(201);
    const repeat = await customerSays('No onions', { client_id }).expect(201);
    expect(repeat.body).toEqual(first.body);
    await customerSays('Please').expect(201);
    await socket.next('thread.unread', ({ unread }) => unread === 2);

    await (await api.admin()).post(`/threads/${thread.id}/read`).expect(200);
    expect((await vendor.get('/threads/unread')).body).toEqual({ unread: 2 });

    await vendor.post(`/threads/${thread.id}/read`).expect(200);
    expect(
      await socket.next('thread.unread', ({ unread }) => unread === 0),
    ).toEqual({ thread_id: thread.id, unread: 0 });
    expect((await vendor.get(`/threads/${thread.id}`)).body).toMatchObject({
      vendor_unread: 0,
      admin_unread: 0,
    });
  });
});

describe('direct writers', () => {
  it('are heard, with the database filling in the rest', async () => {
    const { vendor, store, customer } = await orderScene(api);
    const socket = await api.socket(vendor);
    const order = await api.order(store, { customer_id: customer.id });
    const thread = await api.insert('chat_threads', {
      kind: 'order',
      order_id: order.id,
    });
    await api.insert('messages', {
      thread_id: thread.id,
      sender_id: customer.id,
      body: '<b>Ring</b> twice',
    });
    expect(await socket.next('message.created')).toMatchObject({
      thread_id: thread.id,
      body: '<b>Ring</b> twice',
      sender_role: 'customer',
      sender_name: 'Sample',
    });
  });

  it('cannot store a blank, overlong or stranger’s message, nor move a thread', async () => {
    const { customer, thread } = await orderScene(api);
    const stranger = await orderScene(api);
    const insert = (columns: object) =>
      api.insert('messages', {
        thread_id: thread.id,
        sender_id: customer.id,
        body: 'Hi',
        ...columns,
      });
    await expect(insert({ body: ' \n' })).rejects.toThrow(
      'message_is_not_empty',
    );
    await expect(insert({ body: 'x'.repeat(2001) })).rejects.toThrow(
      'messages_body_check',
    );
    await expect(insert({ sender_id: stranger.customer.id })).rejects.toThrow(
      'not found',
    );
    await expect(
      api.sql('update chat_threads set store_id = $1 where id = $2', [
        stranger.store.id,
        thread.id,
      ]),
    ).rejects.toThrow('cannot change');
  });
});

it('pages messages newest first, in the order written, even within one instant', async () => {
  const { vendor, thread, customerSays } = await orderScene(api);
  await api.setClock(new Date().toISOString());
  const written = ['1', '2', '3', '4', '5', '6', '7'];
  for (const body of written) await customerSays(body).expect(201);

  const read: string[] = [];
  let cursor = '';
  do {
    const { body: page } = await vendor
      .get(
        `/threads/${thread.id}/messages?limit=3${cursor && `&cursor=${cursor}`}`,
      )
      .expect(200);
    read.push(...page.items.map(({ body }: { body: string }) => body));
    cursor = page.next_cursor;
  } while (cursor);
  expect(read.reverse()).toEqual(written);
});
