import { deviceName } from '../../src/alerts/device-name';
import { eventually, onPostgres, useApi } from '../support';
import { connectDevice, deviceStates, untilDeviceIs } from './devices';

const api = useApi();
let admin;
beforeAll(async () => {
  admin = await api.admin();
});
afterEach(() => api.resetClock());

async function openStore(columns = {}) {
  const vendor = await api.vendor();
  return { vendor, store: await api.store(vendor, columns) };
}

async function unheardIds(query = '') {
  await api.sweep();
  const { body } = await admin
    .get(`/alerts/unheard-stores?limit=200${query}`)
    .expect(200);
  return body.items.map((store) => store.id);
}

describe('open stores with no device listening', () => {
  test('a store is listed, with its phone, until a device can alert and again once it leaves', async () => {
    const { vendor, store } = await openStore();
    await api.sweep();
    const { body } = await admin.get('/alerts/unheard-stores').expect(200);
    expect(body.items).toContainEqual({
      id: store.id,
      name: store.name,
      island: store.island,
      phone: store.phone,
      unheard_since: expect.stringMatching(/Z$/),
    });

    const socket = await connectDevice(api, vendor);
    expect(await unheardIds()).not.toContain(store.id);

    socket.close();
    await untilDeviceIs(api, vendor, 'offline');
    expect(await unheardIds()).toContain(store.id);
  });

  test('a muted tab does not count, nor does an admin’s device', async () => {
    const { vendor, store } = await openStore();
    (await api.socket(admin)).send('heartbeat', { can_alert: true });
    const socket = await connectDevice(api, vendor, false);
    expect(await unheardIds()).toContain(store.id);

    socket.send('heartbeat', { can_alert: true });
    await untilDeviceIs(api, vendor, 'listening');
    expect(await unheardIds()).not.toContain(store.id);
  });

  test('a muted second tab does not hide the tab that listens', async () => {
    const { vendor, store } = await openStore();
    const listening = await connectDevice(api, vendor);
    (await api.socket(vendor)).send('heartbeat', { can_alert: false });
    expect(await unheardIds()).not.toContain(store.id);

    listening.close();
    await untilDeviceIs(api, vendor, 'muted');
  });

  test('one device covers all of its owner’s stores, until it signs out', async () => {
    const { vendor, store } = await openStore();
    await connectDevice(api, vendor);
    const second = await api.store(vendor);
    expect(await unheardIds()).not.toContain(second.id);

    await vendor.post('/auth/sign-out', { refreshToken: vendor.refreshToken });
    expect(await unheardIds()).toEqual(
      expect.arrayContaining([store.id, second.id]),
    );
  });

  test('closed, paused and pending stores are not listed', async () => {
    const vendor = await api.vendor();
    const stores = [
      await api.store(vendor, { hours: false }),
      await api.store(vendor, { paused_indefinitely: true }),
      await api.store(vendor, { status: 'pending' }),
    ];
    const listed = await unheardIds();
    expect(stores.filter(({ id }) => listed.includes(id))).toEqual([]);
  });

  test('the list is filtered by island and paged', async () => {
    const first = await openStore({ island: 'salt_cay' });
    await api.sweep();
    await api.setClock(new Date(Date.now() + 5000).toISOString());
    const second = await openStore({ island: 'salt_cay' });
    expect(await unheardIds('&island=salt_cay')).toEqual([
      first.store.id,
      second.store.id,
    ]);

    const { body } = await admin.get(
      '/alerts/unheard-stores?island=salt_cay&limit=1',
    );
    expect(
      await unheardIds(`&island=salt_cay&cursor=${body.next_cursor}`),
    ).toEqual([second.store.id]);
  });

  test('a heartbeat that is not a yes or a no does not count, and keeps the socket', async () => {
    const { vendor } = await openStore();
    const socket = await api.socket(vendor);
    for (const data of [null, {}, { can_alert: 'maybe' }])
      socket.send('heartbeat', data);
    await api.sweep();
    expect(await deviceStates(vendor)).toEqual(['offline']);

    socket.send('heartbeat', { can_alert: true });
    await untilDeviceIs(api, vendor, 'listening');
  });
});

describe('across processes', () => {
  test('the devices of a killed process lapse with its lease', async () => {
    const { vendor, store } = await openStore();
    await api.setClock('2027-02-01T16:00:00Z');
    const lease = await api.insert('server_leases', {
      id: store.id,
      renewed_at: '2027-02-01T16:00:00Z',
    });
    await api.insert('device_links', {
      lease_id: lease.id,
      sign_in_id: vendor.signInId,
      can_alert: true,
    });

    await api.advanceClock(24);
    expect(await unheardIds()).not.toContain(store.id);
    await api.advanceClock(1);
    expect(await unheardIds()).toContain(store.id);
  });

  test('a process that lost its lease records its devices again', async () => {
    const { vendor, store } = await openStore();
    await connectDevice(api, vendor);
    await api.sql('delete from server_leases');
    await untilDeviceIs(api, vendor, 'listening');
    expect(await unheardIds()).not.toContain(store.id);
  });

  test('a device on any process counts, and hears the test alert once', async () => {
    const { vendor, store } = await openStore();
    // The embedded database has one process.
    const other = onPostgres ? await api.secondApp() : api;
    const socket = await other.socket(vendor);
    socket.send('heartbeat', { can_alert: true });
    await eventually(async () =>
      expect(await deviceStates(vendor)).toEqual(['listening']),
    );
    await eventually(async () =>
      expect(await unheardIds()).not.toContain(store.id),
    );

    await vendor.post('/alerts/test').expect(204);
    await api.order(store);
    await socket.next('order.created');
    expect(
      socket.frames.filter(({ event }) => event === 'alert.test'),
    ).toHaveLength(1);
  });
});

describe('the alert check', () => {
  test('lists the owner’s devices, newest first, and marks the one that asked', async () => {
    const { vendor } = await openStore();
    const tablet = await api.device(vendor);
    await connectDevice(api, tablet);

    const { body } = await vendor.get('/alerts/devices').expect(200);
    expect(body.items).toMatchObject([
      { id: tablet.signInId, state: 'listening', current: false },
      { id: vendor.signInId, state: 'offline', current: true },
    ]);

    const first = await vendor.get('/alerts/devices?limit=1');
    const next = await vendor.get(
      `/alerts/devices?cursor=${first.body.next_cursor}`,
    );
    expect(next.body).toMatchObject({
      items: [{ id: vendor.signInId }],
      next_cursor: null,
    });
  });

  test('the test alert reaches all of the owner’s devices and nobody else’s', async () => {
    const { vendor } = await openStore();
    const stranger = await openStore();
    const own = [
      await api.socket(vendor),
      await api.socket(await api.device(vendor)),
    ];
    const others = [await api.socket(stranger.vendor), await api.socket(admin)];

    await vendor.post('/alerts/test').expect(204);
    for (const socket of own) await socket.next('alert.test');
    await api.order(stranger.store);
    for (const socket of others) {
      await socket.next('order.created');
      expect(socket.frames.map(({ event }) => event)).not.toContain(
        'alert.test',
      );
    }
  });

  test.each([
    ['okhttp/4.12.0', 'Android'],
    ['IslandDelivery/1 CFNetwork/1568 Darwin/24.0.0', 'iPhone / iPad'],
    [
      'Mozilla/5.0 (Linux; Android 14) AppleWebKit/537.36 Chrome/130.0 Safari/537.36',
      'Chrome, Android',
    ],
    [
      'Mozilla/5.0 (Windows NT 10.0) Chrome/130.0 Safari/537.36 Edg/130.0',
      'Edge, Windows',
    ],
    [
      'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Safari/604.1',
      'Safari, iPhone',
    ],
    ['', null],
  ])('names %p as %p', (userAgent, name) => {
    expect(deviceName(userAgent)).toBe(name);
  });
});

describe('order.alerted', () => {
  const alertedAt = async (order) =>
    (
      await api.sql('select alerted_at from orders where id = $1', [order.id])
    )[0].alerted_at;

  test('keeps the first announcement, tells the admins and shows in the timeline', async () => {
    const { vendor, store } = await openStore();
    await api.setClock('2027-02-01T16:00:00Z');
    const [order, later] = [await api.order(store), await api.order(store)];
    const [socket, watching] = [
      await api.socket(vendor),
      await api.socket(admin),
    ];

    await api.advanceClock(2);
    socket.send('order.alerted', { order_id: order.id });
    const heard = await watching.next(
      'order.updated',
      ({ id }) => id === order.id,
    );
    expect(heard.alerted_at).toBe('2027-02-01T16:00:02.000Z');

    await api.advanceClock(5);
    socket.send('order.alerted', { order_id: order.id });
    socket.send('order.alerted', { order_id: later.id });
    await watching.next('order.updated', ({ id }) => id === later.id);
    const { body } = await vendor
      .get(`/orders/${order.id}/timeline`)
      .expect(200);
    expect(body.items.filter(({ kind }) => kind === 'alerted')).toMatchObject([
      { at: '2027-02-01T16:00:02.000Z' },
    ]);
  });

  test('counts only from the owner’s device', async () => {
    const { store } = await openStore();
    const stranger = await openStore();
    const [order, own] = [
      await api.order(store),
      await api.order(stranger.store),
    ];

    (await api.socket(admin)).send('order.alerted', { order_id: order.id });
    const socket = await api.socket(stranger.vendor);
    for (const order_id of [order.id, 'not an id', own.id])
      socket.send('order.alerted', { order_id });

    await eventually(async () => expect(await alertedAt(own)).not.toBeNull());
    expect(await alertedAt(order)).toBeNull();
  });
});
