import AsyncStorage from '@react-native-async-storage/async-storage';
import { toFailure } from '@/services/failure';
import { http } from '@/services/http';
import { serverNow } from '@/services/serverClock';
import { persistor } from '@/store';
import { createAppStore } from '@/store/createStore';
import { selectWaitingOrders } from '@/store/ordersSlice';
import { signIn, signOut } from '@/store/session';
import {
  advance,
  anId,
  anOrder,
  aProfile,
  device,
  happen,
  launchApp,
  minutesAgo,
  moved,
  refusal,
  server,
  store,
  TIMEOUT,
} from '../support';

const status = () => store.getState().connection.status;
const waiting = () => selectWaitingOrders(store.getState());

describe('the link', () => {
  test('down for 2 minutes while two orders arrive: it reconnects unaided and holds both', async () => {
    await launchApp();
    server.setReachable(false);
    server.commit(anOrder());
    server.commit(anOrder());
    await advance(120_000);
    expect([status(), waiting().length]).toEqual(['offline', 0]);
    server.setReachable(true);
    await advance(30_000);
    expect([status(), waiting().length]).toEqual(['live', 2]);
  });

  test('retries at once, then after 1 s doubling to 30 s', async () => {
    await launchApp();
    await happen(() => server.setReachable(false));
    expect(server.socket.sockets).toHaveLength(2);
    for (const seconds of [1, 2, 4, 8, 16, 30, 30]) {
      const before = server.socket.sockets.length;
      await advance(seconds * 1000 - 1);
      expect(server.socket.sockets).toHaveLength(before);
      await advance(1);
      expect(server.socket.sockets).toHaveLength(before + 1);
    }
  });

  test('dying silently shows as offline within 30 s, and then it reconnects', async () => {
    await launchApp();
    server.socket.stall();
    server.socket.down = true;
    await advance(25_000);
    expect(status()).toBe('offline');
    server.socket.down = false;
    await advance(1000);
    expect(status()).toBe('live');
  });

  test('a change of network replaces it with no timer', async () => {
    await launchApp();
    server.socket.stall();
    server.commit(anOrder());
    await happen(() => device.setNetwork('cellular'));
    expect([status(), waiting().length]).toEqual(['live', 1]);
  });

  test('answers a heartbeat in the same call, and takes its time from it', async () => {
    await launchApp();
    const answered = server.socket.sent('heartbeat').length;
    server.socket.emit('heartbeat', { server_time: minutesAgo(10) });
    expect(server.socket.sent('heartbeat')).toHaveLength(answered + 1);
    expect(Date.now() - serverNow()).toBe(600_000);
  });

  test('4401 renews the token, and a refused renewal signs out', async () => {
    await launchApp();
    await happen(() => server.socket.drop(4401));
    expect(server.socket.sockets.at(-1)!.url).toMatch(/token=token-2$/);
    expect(status()).toBe('live');
    server.on('POST /auth/refresh', refusal(401));
    await happen(() => server.socket.drop(4401));
    expect(store.getState().session).toMatchObject({
      profile: null,
      forcedOutId: server.profile.id,
    });
  });
});

describe('the client', () => {
  const expire = () =>
    server.on('GET /thing', ({ headers }) =>
      headers.Authorization === 'Bearer token-1' ? refusal(401) : { ok: true },
    );

  test('concurrent 401s share one refresh', async () => {
    await launchApp();
    expire();
    const replies = await Promise.all([1, 2, 3].map(() => http.get('/thing')));
    expect(replies.map(({ data }) => data.ok)).toEqual([true, true, true]);
    expect(server.calls('POST /auth/refresh')).toHaveLength(1);
  });

  test('a refresh that times out signs nobody out, and can be repeated', async () => {
    await launchApp();
    expire();
    server.once('POST /auth/refresh', TIMEOUT);
    const failure = http.get('/thing').catch(toFailure);
    await advance(10_000);
    expect(await failure).toMatchObject({ kind: 'timeout' });
    expect((await http.get('/thing')).data).toEqual({ ok: true });
  });

  test('an unreadable keychain signs nobody out', async () => {
    await launchApp();
    device.keychainLocked = true;
    await happen(() => server.socket.drop(4401));
    device.keychainLocked = false;
    await advance(1000);
    expect(status()).toBe('live');
  });

  test("a 422 carries the server's field messages", async () => {
    await launchApp();
    server.on('GET /thing', refusal(422, { fields: { name: 'Too long.' } }));
    expect(await http.get('/thing').catch(toFailure)).toMatchObject({
      kind: 'refused',
      status: 422,
      fields: { name: 'Too long.' },
    });
  });
});

describe('the orders', () => {
  test('are complete however many pages they fill', async () => {
    await launchApp({ orders: Array.from({ length: 450 }, () => anOrder()) });
    expect(waiting()).toHaveLength(450);
  });

  test('are still there after a relaunch', async () => {
    const order = anOrder();
    await launchApp({ orders: [order] });
    await persistor.flush();
    const relaunched = createAppStore();
    await relaunched.restored;
    relaunched.persistor.pause();
    expect(selectWaitingOrders(relaunched.store.getState())).toEqual([order]);
  });

  test('one cancelled before midnight, while offline, still gets its notice', async () => {
    const order = moved(anOrder(), 'accepted');
    await launchApp({ orders: [order] });
    server.orders.set(
      order.id,
      moved(order, 'cancelled', { closed_at: minutesAgo(24 * 60) }),
    );
    await happen(() => server.socket.emit('resync', {}));
    await advance(20_000);
    expect(store.getState().orders.noticeIds).toEqual([order.id]);
  });

  test("A signs out and B signs in: nothing of A's shows or stays stored, a slow reply included", async () => {
    await launchApp({ orders: [anOrder({ customer_first_name: 'Zelda' })] });
    await persistor.flush();
    server.delayMs = 5000;
    await happen(() => server.socket.emit('resync', {}));
    server.delayMs = 0;
    await store.dispatch(signOut());
    server.orders.clear();
    server.stores = [];
    server.profile = aProfile({ id: anId(), email: 'b@example.com' });
    await store.dispatch(
      signIn({ email: 'b@example.com', password: 'secret' }),
    );
    await advance(6000);
    const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify([saved, store.getState()])).not.toMatch(
      /Zelda|Conch|vendor@example/,
    );
    expect(server.socket.sockets[0]!.open).toBe(false);
  });
});
