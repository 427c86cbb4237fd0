import { onPostgres, useApi } from '../support';

const api = useApi();
const NOW = Date.parse('2027-01-15T16:00:00Z');
const inSeconds = (seconds: number) =>
  new Date(NOW + seconds * 1000).toISOString();
const notice = (title: string, rest = {}) => ({
  title,
  body: 'The causeway closes at six.',
  audience: 'vendors',
  ...rest,
});
const titles = ({ body }: { body: { items: { title: string }[] } }) =>
  body.items.map(({ title }) => title).sort();
const statusOf = async (id: string) =>
  (await api.sql('select status from announcements where id = $1', [id]))[0]
    ?.status;

beforeEach(async () => {
  await api.sql('truncate announcements');
  await api.setClock(inSeconds(0));
});

it('sends now to each audience and to nobody else', async () => {
  const [admin, vendor] = await Promise.all([api.admin(), api.vendor()]);
  const socket = await api.socket(vendor);
  for (const audience of ['customers', 'vendors', 'all']) {
    await admin
      .post('/announcements', notice(audience, { audience }))
      .expect(201);
    await api.sweep();
  }
  await socket.next('announcement.sent', ({ title }) => title === 'all');

  expect(JSON.stringify(socket.frames)).not.toContain('customers');
  expect(titles(await vendor.get('/announcements'))).toEqual([
    'all',
    'vendors',
  ]);
  expect(titles(await api.partner.get('/partner/announcements'))).toEqual([
    'all',
    'customers',
  ]);
  expect(titles(await admin.get('/announcements'))).toHaveLength(3);
  await vendor.post('/announcements', notice('Mine')).expect(403);
});

it.each([
  [{ send_at: inSeconds(299) }, 'send_at'],
  [{ send_at: inSeconds(0) }, 'send_at'],
  [{ send_at: 'soon' }, 'send_at'],
  [{ title: 'x'.repeat(66) }, 'title'],
  [{ body: 'x'.repeat(241) }, 'body'],
  [{ audience: 'couriers' }, 'audience'],
  [{ status: 'sent' }, 'status'],
])('refuses %j', async (fault, field) => {
  const { body } = await (
    await api.admin()
  )
    .post('/announcements', notice('Storm', fault))
    .expect(422);
  expect(Object.keys(body.fields)).toEqual([field]);
});

it('keeps a scheduled one from vendors until it is due, and lets it be withdrawn until then', async () => {
  const [admin, vendor] = await Promise.all([api.admin(), api.vendor()]);
  const schedule = async (title: string) =>
    (
      await admin
        .post('/announcements', notice(title, { send_at: inSeconds(300) }))
        .expect(201)
    ).body;
  const [kept, withdrawn] = [
    await schedule('Kept'),
    await schedule('Withdrawn'),
  ];
  await api.advanceClock(299);
  await api.sweep();
  expect(await statusOf(kept.id)).toBe('scheduled');
  expect(titles(await vendor.get('/announcements'))).toEqual([]);

  await admin.delete(`/announcements/${withdrawn.id}`).expect(204);
  await admin.delete(`/announcements/${withdrawn.id}`).expect(404);
  await api.advanceClock(1);
  await api.sweep();
  expect(titles(await vendor.get('/announcements'))).toEqual(['Kept']);
  expect(
    (await admin.delete(`/announcements/${kept.id}`).expect(409)).body.code,
  ).toBe('announcement_already_sent');
  expect(
    await api.sql(
      'select action from audit_logs where target_id = $1 order by action',
      [withdrawn.id],
    ),
  ).toEqual([
    { action: 'announcement.create' },
    { action: 'announcement.withdraw' },
  ]);
});

it('makes one announcement of a request repeated after a lost reply', async () => {
  const admin = await api.admin();
  const request = notice('Once', { send_at: inSeconds(300) });
  const send = () =>
    admin
      .post('/announcements', request)
      .set('Idempotency-Key', 'once')
      .expect(201);
  const first = await send();
  await api.advanceClock(20);
  expect((await send()).body).toEqual(first.body);
  expect(titles(await admin.get('/announcements'))).toEqual(['Once']);
});

it('marks one that cannot be sent as failed, and sends the rest', async () => {
  const admin = await api.admin();
  await api.sql(
    `alter table announcements add constraint cursed check (title <> 'Cursed' or status <> 'sent')`,
  );
  const { body: cursed } = await admin
    .post('/announcements', notice('Cursed'))
    .expect(201);
  const { body: fine } = await admin
    .post('/announcements', notice('Fine'))
    .expect(201);
  await api.sweep();
  await api.sql('alter table announcements drop constraint cursed');
  expect([await statusOf(cursed.id), await statusOf(fine.id)]).toEqual([
    'failed',
    'sent',
  ]);
});

it('sends each once across restarts, and across processes where there can be several', async () => {
  const [admin, vendor] = await Promise.all([api.admin(), api.vendor()]);
  const due = ['A', 'B', 'C', 'D', 'E'];
  for (const title of due)
    await admin
      .post('/announcements', notice(title, { send_at: inSeconds(600) }))
      .expect(201);
  await api.restart();

  const servers = onPostgres ? [api, await api.secondApp()] : [api];
  const sockets = await Promise.all(
    servers.map((server) => server.socket(vendor)),
  );
  const heardUpTo = async (socket: (typeof sockets)[number], last: string) => {
    await socket.next('announcement.sent', ({ title }) => title === last);
    return socket.frames
      .flatMap(({ event, data }) =>
        event === 'announcement.sent' ? [data.title] : [],
      )
      .sort();
  };
  await api.advanceClock(600);
  await Promise.all(servers.map((server) => server.sweep()));
  await admin.post('/announcements', notice('F')).expect(201);
  for (const socket of sockets)
    expect(await heardUpTo(socket, 'F')).toEqual([...due, 'F']);

  await api.restart();
  const socket = await api.socket(vendor);
  await admin.post('/announcements', notice('G')).expect(201);
  expect(await heardUpTo(socket, 'G')).toEqual(['G']);
});
