import { Vibration } from 'react-native';
import { pushGateway } from '@/services/pushGateway';
import { silenceRinging } from '@/store/alerts/actions';
import { selectWaitingOrders } from '@/store/ordersSlice';
import { signIn, signOut } from '@/store/session';
import {
  advance,
  anAdmin,
  anId,
  anOrder,
  aProfile,
  aStore,
  device,
  happen,
  launchApp,
  minutesAgo,
  moved,
  refusal,
  server,
  store,
  STORE_ID,
} from '../support';
import { isRinging, phone } from '../support/fakePhone';

const commit = (order) => happen(() => server.commit(order));
const reminded = (order) => ({
  ...order,
  version: order.version + 1,
  reminded_at: minutesAgo(0),
});
const alerted = () =>
  server.socket.sent('order.alerted').map(({ order_id }) => order_id);
const shownTitles = () => [...phone.shown.values()].map(({ title }) => title);
const leave = () => happen(() => device.setAppState('background'));

describe('on screen', () => {
  test('an order rings and vibrates, in silent mode too, with no notification', async () => {
    await launchApp();
    expect(phone.audioMode).toMatchObject({ playsInSilentMode: true });
    const order = anOrder();
    await commit(order);
    expect(isRinging()).toBe(true);
    expect(Vibration.vibrate).toHaveBeenLastCalledWith(expect.any(Array), true);
    expect(phone.posted).toEqual([]);
    expect(alerted()).toEqual([order.id]);
  });

  test('an order is reported only once the sound really plays', async () => {
    await launchApp();
    phone.speakerBroken = true;
    const order = anOrder();
    await commit(order);
    expect(alerted()).toEqual([]);

    phone.speakerBroken = false;
    await advance(10_000);
    expect(alerted()).toEqual([order.id]);
  });

  test('a report that was lost with the link is sent again', async () => {
    await launchApp();
    const order = anOrder();
    await happen(() => {
      server.commit(order);
      server.socket.stall();
    });
    expect(alerted()).toEqual([]);
    await advance(30_000);
    expect(alerted()).toContain(order.id);
  });

  test('Silence lasts a minute', async () => {
    await launchApp({ orders: [anOrder()] });
    await happen(() => store.dispatch(silenceRinging()));
    await advance(59_999);
    expect(isRinging()).toBe(false);
    await advance(1);
    expect(isRinging()).toBe(true);
  });

  test.each([
    ['a further order', () => anOrder()],
    ['the second alert', reminded],
  ])('%s rings through a silence', async (_, next) => {
    const order = anOrder();
    await launchApp({ orders: [order] });
    await happen(() => store.dispatch(silenceRinging()));
    await commit(next(order));
    expect(isRinging()).toBe(true);
  });

  test('a cancellation has its own sound, unless the vendor made it', async () => {
    const [own, theirs] = [
      moved(anOrder(), 'accepted'),
      moved(anOrder(), 'accepted'),
    ];
    await launchApp({ orders: [own, theirs] });
    await commit(moved(own, 'cancelled', { cancelled_by: 'vendor' }));
    expect(phone.played).toEqual([]);
    await commit(moved(theirs, 'cancelled'));
    expect(phone.played).toEqual(['cancelled']);
  });

  test('offline, it rings until the server must have cancelled the order', async () => {
    await launchApp({ orders: [anOrder({ placed_at: minutesAgo(28) })] });
    await happen(() => server.setReachable(false));
    await advance(60_000);
    expect(isRinging()).toBe(true);
    await advance(120_000);
    expect(isRinging()).toBe(false);
  });

  test('an admin’s device never rings, notifies or counts as listening', async () => {
    await launchApp({ profile: anAdmin() });
    const order = anOrder();
    await commit(order);
    await leave();
    await commit(moved(order, 'cancelled'));
    expect([phone.played, phone.posted, alerted()]).toEqual([[], [], []]);
    expect(server.socket.sent('heartbeat')).not.toContainEqual({
      can_alert: true,
    });
  });
});

describe('in the background', () => {
  test('each order has one notification, raised again at the second alert and withdrawn when answered', async () => {
    await launchApp();
    await leave();
    const order = anOrder({ number: 1042 });
    await commit(order);
    await commit({ ...order, version: 2, alerted_at: minutesAgo(0) });
    expect(phone.posted).toMatchObject([
      {
        title: 'New order #1042',
        body: 'Conch Shack · 2 items · $30.00',
        data: { path: `/vendor/orders/${order.id}` },
      },
    ]);
    expect(alerted()).toEqual([order.id]);

    const second = reminded({ ...order, version: 2 });
    await commit(second);
    expect(shownTitles()).toEqual(['Order #1042 is still waiting']);
    await commit(moved(second, 'accepted'));
    expect(shownTitles()).toEqual([]);
  });

  test('the notification takes over from the ring on leaving, and hands back on return', async () => {
    await launchApp({ orders: [anOrder()] });
    await leave();
    expect([isRinging(), phone.shown.size]).toEqual([false, 1]);
    await happen(() => device.setAppState('active'));
    expect([isRinging(), phone.shown.size]).toEqual([true, 0]);
  });

  test('a notification that the system refused is not reported, and is tried again', async () => {
    await launchApp();
    await leave();
    phone.refusesNotifications = true;
    const order = anOrder();
    await commit(order);
    expect(alerted()).toEqual([]);

    phone.refusesNotifications = false;
    await advance(10_000);
    expect([phone.shown.size, alerted()]).toEqual([1, [order.id]]);
  });

  test('an earlier launch’s notification is withdrawn if its order was answered', async () => {
    phone.shown.set(`order:${anId()}`, {});
    await launchApp();
    expect(phone.shown.size).toBe(0);
  });

  test.each([
    [
      'notif_orders is off',
      () => void (server.profile = aProfile({ notif_orders: false })),
    ],
    ['permission is refused', () => void (phone.permission = 'denied')],
  ])(
    'when %s it neither notifies nor claims to listen, and still rings on screen',
    async (_, arrange) => {
      arrange();
      await launchApp();
      await leave();
      await commit(anOrder());
      expect([phone.posted, alerted(), phone.scheduled.size]).toEqual([
        [],
        [],
        0,
      ]);
      expect(server.socket.sent('heartbeat').at(-1)).toEqual({
        can_alert: false,
      });

      await happen(() => device.setAppState('active'));
      expect(isRinging()).toBe(true);
      expect(server.socket.sent('heartbeat').at(-1)).toEqual({
        can_alert: true,
      });
    },
  );

  test('a store that pauses itself says why, until it reopens', async () => {
    await launchApp();
    await leave();
    const { availability } = aStore();
    const paused = {
      ...availability,
      accepting: false,
      reason: 'paused' as const,
      accepting_at: null,
    };
    await happen(() =>
      server.socket.emit(
        'store.status',
        aStore({
          version: 2,
          auto_pause_reason: 'timed_out',
          availability: paused,
        }),
      ),
    );
    expect(shownTitles()).toEqual(['Conch Shack paused itself']);
    await happen(() =>
      server.socket.emit('store.status', aStore({ version: 3 })),
    );
    expect(shownTitles()).toEqual([]);
  });
});

describe('faults that restaurants report', () => {
  test('the link is down for 2 minutes while two orders arrive: it reconnects and rings', async () => {
    await launchApp();
    await happen(() => server.setReachable(false));
    const orders = [server.commit(anOrder()), server.commit(anOrder())];
    await advance(120_000);
    expect(isRinging()).toBe(false);

    server.setReachable(true);
    await advance(30_000);
    expect(selectWaitingOrders(store.getState())).toHaveLength(2);
    expect(isRinging()).toBe(true);
    expect(new Set(alerted())).toEqual(new Set(orders.map(({ id }) => id)));
  });

  test('an accepted order is cancelled while offline: the cancellation sounds on reconnect', async () => {
    const order = moved(anOrder(), 'accepted');
    await launchApp({ orders: [order] });
    await happen(() => server.setReachable(false));
    server.commit(moved(order, 'cancelled'));
    server.setReachable(true);
    await advance(30_000);
    expect(phone.played).toEqual(['cancelled']);
  });

  test.each(['active', 'background'] as const)(
    'order.created arrives twice, and again after Accept: one alert (%s)',
    async (appState) => {
      await launchApp();
      await happen(() => device.setAppState(appState));
      const received = jest.fn();
      const stop = pushGateway.onReceive(received);
      const order = anOrder();
      await commit(order);
      await happen(() => server.socket.emit('order.created', order));
      await commit(moved(order, 'accepted'));
      await happen(() => server.socket.emit('order.created', order));
      stop();

      expect(received).toHaveBeenCalledTimes(1);
      expect(phone.played.length + phone.posted.length).toBe(1);
      expect([isRinging(), phone.shown.size]).toEqual([false, 0]);
    },
  );

  test('two orders wait: it rings while either does', async () => {
    const [first, second] = [anOrder(), anOrder()];
    await launchApp({ orders: [first, second] });
    await commit(moved(first, 'accepted'));
    expect(isRinging()).toBe(true);
    await commit(moved(second, 'rejected'));
    expect(isRinging()).toBe(false);
  });

  test('REST calls take 9 s: the order and the sound come from the event alone', async () => {
    await launchApp();
    server.delayMs = 9000;
    server.commit(anOrder());
    expect([selectWaitingOrders(store.getState()).length, isRinging()]).toEqual(
      [1, true],
    );
  });

  test('the vendor accepts at minute 2: nothing more sounds', async () => {
    const order = anOrder();
    await launchApp({ orders: [order] });
    await advance(120_000);
    await commit(moved(order, 'accepted'));
    await advance(600_000);
    expect([isRinging(), phone.played, phone.posted]).toEqual([
      false,
      ['new_order'],
      [],
    ]);
  });

  test('vendor A signs out and B signs in: nothing of A’s rings or shows', async () => {
    await launchApp({ orders: [anOrder()] });
    await leave();
    await happen(() =>
      pushGateway.deliver({
        id: 'chat:1',
        title: 'Maya',
        body: 'Hello',
        path: '/',
      }),
    );
    expect(phone.shown.size).toBe(2);

    await happen(() => store.dispatch(signOut()));
    expect([
      phone.shown.size,
      phone.scheduled.size,
      phone.service,
      phone.awake,
    ]).toEqual([0, 0, null, false]);

    server.orders.clear();
    server.profile = aProfile({ id: anId() });
    await happen(() => device.setAppState('active'));
    await happen(() =>
      store.dispatch(
        signIn({ email: 'b@example.com', password: 'a password' }),
      ),
    );
    expect([isRinging(), phone.shown.size]).toEqual([false, 0]);
  });

  test('staff forget a pause: the reminder sounds, or notifies', async () => {
    await launchApp();
    const remind = () =>
      happen(() =>
        server.socket.emit('store.reminder', { store_id: STORE_ID }),
      );
    await remind();
    expect(phone.played).toEqual(['warning']);
    await leave();
    await remind();
    expect(shownTitles()).toEqual(['Conch Shack is still paused']);
  });
});

describe('the sign-in', () => {
  test('a forced sign-out sounds and notifies, until the next sign-in', async () => {
    await launchApp({
      profile: aProfile({ notif_orders: false }),
      orders: [anOrder()],
    });
    server.on('POST /auth/refresh', refusal(401));
    await happen(() => server.socket.drop(4401));
    expect([isRinging(), phone.played.at(-1)]).toEqual([false, 'warning']);
    expect(shownTitles()).toEqual(['Signed out: orders will not ring here']);

    await happen(() =>
      store.dispatch(
        signIn({ email: 'vendor@example.com', password: 'a password' }),
      ),
    );
    expect(shownTitles()).toEqual([]);
  });

  test('it asks for permission, and sends the token to the profile once', async () => {
    phone.permission = 'undetermined';
    await launchApp();
    await advance(30_000);
    expect(server.calls('PATCH /profile').map(({ body }) => body)).toEqual([
      { push_token: await pushGateway.register() },
    ]);
  });

  test('a refusal gives no token', async () => {
    Object.assign(phone, { permission: 'undetermined', answer: 'denied' });
    await launchApp();
    expect(await pushGateway.register()).toBeNull();
    expect(server.calls('PATCH /profile')).toEqual([]);
  });
});
