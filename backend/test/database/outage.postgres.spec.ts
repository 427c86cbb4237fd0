import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { PrismaService } from '../../src/database/prisma.service';
import {
  eventually,
  freshStorage,
  onServer,
  TestServer,
  useApi,
} from '../support';

const api = useApi();

/** Stands between a second server and PostgreSQL, so that its links can be cut or stalled. */
const links = new Set<Socket>();
let refusing = false;
let stallListener = (): void => undefined;
const relay = createServer((inbound) => {
  if (refusing) return void inbound.destroy();
  const { hostname, port } = new URL(api.databaseUrl!);
  const outbound = connect(Number(port || 5432), hostname);
  inbound.pipe(outbound).pipe(inbound);
  inbound.on('data', (bytes) => {
    if (bytes.includes('listen changes'))
      stallListener = () => void outbound.unpipe(inbound);
  });
  for (const socket of [inbound, outbound]) {
    links.add(
      socket
        .on('error', () => undefined)
        .on('close', () =>
          [inbound, outbound].forEach((each) => each.destroy()),
        ),
    );
  }
});

let other: TestServer;
beforeAll(async () => {
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(api.databaseUrl!);
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  other = await api.secondApp({ DATABASE_URL: url.href, LOG_LEVEL: 'silent' });
});
afterAll(() => void relay.close());

it('ends a sign-in on every process', async () => {
  const vendor = await api.vendor();
  await other.as(vendor).get('/profile').expect(200);
  await api.nobody
    .post('/auth/sign-out', { refreshToken: vendor.refreshToken })
    .expect(204);
  await eventually(() => other.as(vendor).get('/profile').expect(401));
});

it('answers 503 and never 401 while the database is away, then recovers and catches up', async () => {
  const [staying, leaving] = [await api.vendor(), await api.vendor()];
  await other.as(leaving).get('/profile').expect(200);
  const socket = await other.socket(staying);

  refusing = true;
  for (const link of links) link.destroy();
  await eventually(() => other.nobody.get('/health').expect(503));
  for (const call of [
    other.as(staying).get('/profile'),
    other.nobody.post('/auth/refresh', { refreshToken: staying.refreshToken }),
    other.nobody.post('/auth/sign-in', {
      email: staying.email,
      password: staying.password,
    }),
  ]) {
    expect((await call.expect(503)).body.code).toBe('unavailable');
  }
  await api.nobody
    .post('/auth/sign-out', { refreshToken: leaving.refreshToken })
    .expect(204);

  refusing = false;
  await socket.next('resync');
  await other.nobody.get('/health').expect(200);
  await other.as(staying).get('/profile').expect(200);
  await other.as(leaving).get('/profile').expect(401);
});

it('notices a change feed that has stalled without closing', async () => {
  const vendor = await api.vendor();
  const store = await api.store(vendor);
  const socket = await other.socket(vendor);
  stallListener();
  await socket.next('resync');
  const { id } = await api.order(store);
  expect((await socket.next('order.created')).id).toBe(id);
});

it('starts two processes at once on a new database that is set to island time', async () => {
  const storage = await freshStorage();
  await onServer(
    `alter database ${new URL(storage.env.DATABASE_URL!).pathname.slice(1)} set timezone = 'America/Grand_Turk'`,
  );
  const [first, second] = [new TestServer(), new TestServer()];
  try {
    await Promise.all([first.start(storage.env), second.start(storage.env)]);
    expect(second.partnerKey).toBe(first.partnerKey);
    expect(
      await first.sql(`select from profiles where role = 'admin'`),
    ).toHaveLength(1);
    const created_at = new Date('2027-01-15T18:00:00Z');
    await first.app
      .get(PrismaService)
      .profile.updateMany({ data: { created_at } });
    expect(await second.sql('select created_at from profiles')).toEqual([
      { created_at },
    ]);
  } finally {
    await Promise.all([first.close(), second.close()]);
    await storage.remove();
  }
});
