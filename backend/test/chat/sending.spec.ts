import { useApi } from '../support';
import { orderScene } from './scene';

const api = useApi();

const draft = (thread: { id: string }, rest = {}) => ({
  thread_id: thread.id,
  client_id: crypto.randomUUID(),
  body: 'On its way',
  ...rest,
});
const stored = async (thread: { id: string }) =>
  (
    await api.sql(
      'select body from messages where thread_id = $1 order by created_at',
      [thread.id],
    )
  ).map(({ body }) => body);

it('stores a repeated message once, acknowledges every repeat, and tells only those who may see it', async () => {
  const { vendor, customer, store, thread } = await orderScene(api);
  const [phone, tablet, outsider] = await Promise.all([
    api.socket(vendor),
    api.socket(await api.device(vendor)),
    api.socket(await api.vendor()),
  ]);
  const message = draft(thread, { body: '  Ya va, señora 🌶️ ' });
  phone.send('message.send', message);
  tablet.send('message.send', message);

  expect(await phone.next('ack')).toEqual({ client_id: message.client_id });
  expect(await tablet.next('ack')).toEqual({ client_id: message.client_id });
  expect(await tablet.next('message.created')).toMatchObject({
    client_id: message.client_id,
    sender_name: store.name,
  });
  const { body: page } = await api.partner
    .get(`/partner/threads/${thread.id}/messages?customer_id=${customer.id}`)
    .expect(200);
  expect(page.items).toMatchObject([
    { body: 'Ya va, señora 🌶️', sender_role: 'vendor' },
  ]);
  expect((await vendor.get(`/threads/${thread.id}`)).body.vendor_unread).toBe(
    0,
  );

  // A round trip, so that any frame sent to the outsider has arrived.
  outsider.send('message.send', draft(thread));
  await outsider.next('message.refused');
  expect(
    outsider.frames.filter(({ event }) => event === 'message.created'),
  ).toEqual([]);
  expect(await stored(thread)).toHaveLength(1);
});

it('keeps the order of messages sent without waiting', async () => {
  const { vendor, thread } = await orderScene(api);
  const socket = await api.socket(vendor);
  const messages = Array.from({ length: 12 }, (_, index) =>
    draft(thread, { body: `${index}` }),
  );
  for (const message of messages) socket.send('message.send', message);
  await socket.next(
    'ack',
    ({ client_id }) => client_id === messages.at(-1)?.client_id,
  );
  expect(await stored(thread)).toEqual(messages.map(({ body }) => body));
});

it.each([
  ['blank', { body: '  ' }, 'Write a message or add a photo.'],
  ['too long', { body: 'x'.repeat(2001) }, 'Use at most 2000 characters.'],
  ['unstorable', { body: 'a\0b' }, 'Remove the unreadable character.'],
  [
    'for no thread',
    { thread_id: crypto.randomUUID() },
    'That conversation was not found.',
  ],
])(
  'refuses a message that is %s, says why, and takes the next',
  async (_name, fault, reason) => {
    const { vendor, thread } = await orderScene(api);
    const socket = await api.socket(vendor);
    const bad = draft(thread, fault);
    socket.send('message.send', bad);
    expect(await socket.next('message.refused')).toEqual({
      client_id: bad.client_id,
      message: reason,
    });

    socket.send('message.send', draft(thread, { body: '🌶'.repeat(2000) }));
    await socket.next('ack');
    expect(await stored(thread)).toHaveLength(1);
  },
);

it('neither acknowledges nor refuses when the database fails, so that the app tries again', async () => {
  const { vendor, thread } = await orderScene(api);
  const socket = await api.socket(vendor);
  await api.sql(
    `create function disk_is_full() returns trigger language plpgsql as $$ begin raise disk_full; end $$`,
  );
  await api.sql(
    `create trigger disk_is_full before insert on messages for each row when (new.body = 'Unlucky') execute function disk_is_full()`,
  );
  const unlucky = draft(thread, { body: 'Unlucky' });
  const next = draft(thread);
  socket.send('message.send', unlucky);
  socket.send('message.send', next);
  await socket.next('ack', ({ client_id }) => client_id === next.client_id);
  expect(JSON.stringify(socket.frames)).not.toContain(unlucky.client_id);

  await api.sql('drop function disk_is_full cascade');
  socket.send('message.send', unlucky);
  await socket.next('ack', ({ client_id }) => client_id === unlucky.client_id);
});

it('carries a support exchange both ways, and audits the admin’s message once', async () => {
  const { vendor, store } = await orderScene(api);
  const admin = await api.admin();
  const { body: thread } = await vendor.post('/threads', {
    kind: 'support',
    store_id: store.id,
  });
  const [kitchen, desk] = await Promise.all([
    api.socket(vendor),
    api.socket(admin),
  ]);

  kitchen.send('message.send', draft(thread, { body: 'Why was I paused?' }));
  expect(await desk.next('thread.unread')).toEqual({
    thread_id: thread.id,
    unread: 1,
  });

  const answer = draft(thread, { body: 'A storm warning' });
  desk.send('message.send', answer);
  await desk.next('ack');
  desk.send('message.send', answer);
  desk.send('message.send', draft(thread, { body: '' }));
  await desk.next('message.refused');
  expect(await kitchen.next('thread.unread')).toEqual({
    thread_id: thread.id,
    unread: 1,
  });
  expect(
    await api.sql('select action, detail from audit_logs where admin_id = $1', [
      admin.id,
    ]),
  ).toEqual([{ action: 'message.send', detail: 'A storm warning' }]);
});

it('takes only the sender’s own photos, and serves them only to the thread’s parties', async () => {
  const { vendor, thread } = await orderScene(api);
  const [admin, outsider] = await Promise.all([api.admin(), api.vendor()]);
  const [kitchen, desk] = await Promise.all([
    api.socket(vendor),
    api.socket(admin),
  ]);
  const photo_url = await api.photo(admin, 'chat');
  const fetchAs = async ({ token }: { token: string }) =>
    (
      await fetch(new URL(photo_url, api.url), {
        headers: { authorization: `Bearer ${token}` },
      })
    ).status;

  kitchen.send('message.send', draft(thread, { photo_url }));
  await kitchen.next('message.refused');
  expect(await fetchAs(vendor)).toBe(404);

  desk.send('message.send', draft(thread, { body: '', photo_url }));
  expect(await kitchen.next('message.created')).toMatchObject({
    body: '',
    photo_url,
  });
  expect(await fetchAs(vendor)).toBe(200);
  expect(await fetchAs(outsider)).toBe(404);
});
