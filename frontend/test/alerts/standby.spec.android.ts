import { AndroidAudioUsage } from 'expo-notifications';
import { AndroidForegroundServiceType } from 'react-native-notify-kit';
import { silenceRinging } from '@/store/alerts/actions';
import {
  advance,
  anOrder,
  aStore,
  device,
  happen,
  launchApp,
  minutesAgo,
  moved,
  server,
  store,
} from '../support';
import { phone } from '../support/fakePhone';
import { closedStore } from './hours';

const leave = () => happen(() => device.setAppState('background'));
const watchdogIn = () =>
  phone.scheduled.get('watchdog').trigger.timestamp - Date.now();

/** Runs promises, and no timer of any kind. */
async function withTimersFrozen(event: () => void) {
  event();
  for (let turn = 0; turn < 100; turn++) await Promise.resolve();
}
const heartbeat = () =>
  server.socket.emit('heartbeat', { server_time: minutesAgo(0) });

test('in the background with every timer frozen, a frame posts the notification and heartbeats are answered', async () => {
  await launchApp();
  await leave();
  const order = anOrder({ number: 1042 });

  await withTimersFrozen(() => server.commit(order));
  expect(phone.posted).toMatchObject([
    { title: 'New order #1042', android: { loopSound: true } },
  ]);
  expect(phone.channels.get(phone.posted[0].android.channelId)).toMatchObject({
    sound: 'new_order.wav',
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  });
  expect(server.socket.sent('order.alerted')).toEqual([{ order_id: order.id }]);

  const answered = server.socket.sent('heartbeat').length;
  jest.setSystemTime(Date.now() + 10_000);
  await withTimersFrozen(heartbeat);
  expect(server.socket.sent('heartbeat').slice(answered)).toEqual([
    { can_alert: true },
  ]);
  expect(watchdogIn()).toBe(60_000);

  await withTimersFrozen(() => server.commit(moved(order, 'accepted')));
  expect(phone.shown.size).toBe(0);
});

test('with timers frozen, a heartbeat ends the silence', async () => {
  await launchApp({ orders: [anOrder()] });
  await happen(() => store.dispatch(silenceRinging()));
  await leave();
  expect(phone.posted).toEqual([]);

  jest.setSystemTime(Date.now() + 60_000);
  await withTimersFrozen(heartbeat);
  expect(phone.posted).toHaveLength(1);
});

test('when one of two notifications is withdrawn, the other sounds again', async () => {
  await launchApp();
  await leave();
  const [first, second] = [anOrder(), anOrder()];
  for (const order of [first, second, moved(second, 'accepted')])
    await happen(() => server.commit(order));
  expect(phone.posted.map(({ id }) => id)).toEqual(
    [first, second, first].map(({ id }) => `order:${id}`),
  );
});

test('a store’s name stays text, though Android reads notifications as HTML', async () => {
  await launchApp();
  await leave();
  await happen(() => server.commit(anOrder({ store_name: '<b>Fish & Chips' })));
  expect(phone.posted[0].body).toMatch(/^&lt;b>Fish &amp; Chips/);
});

test('the service runs while the vendor takes orders, and says when the link is down', async () => {
  await launchApp();
  await leave();
  expect(phone.service).toMatchObject({
    title: 'Listening for orders',
    android: {
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
      ],
    },
  });
  await happen(() => server.setReachable(false));
  expect(phone.service.title).toMatch(/^Reconnecting/);
});

test('the service runs across a closed spell, and the warning waits for the opening', async () => {
  await launchApp();
  await leave();
  await happen(() =>
    server.socket.emit(
      'store.status',
      closedStore({ opensIn: 600 }, { version: 2 }),
    ),
  );
  expect(phone.service).not.toBeNull();
  expect(watchdogIn()).toBe(601 * 60_000);
});

test('the service waits for an approved store, and starts only from the foreground', async () => {
  await launchApp({ stores: [aStore({ status: 'pending' })] });
  await leave();
  server.stores = [aStore({ version: 2 })];
  await happen(() => server.socket.emit('store.status', server.stores[0]!));
  expect(phone.service).toBeNull();
  await happen(() => device.setAppState('active'));
  expect(phone.service).not.toBeNull();
});

test('the warning comes due when heartbeats stop, and goes when they return', async () => {
  await launchApp();
  await leave();
  await advance(300_000);
  expect(watchdogIn()).toBe(60_000);

  await happen(() => server.setReachable(false));
  await advance(60_000);
  expect(watchdogIn()).toBe(0);
  phone.shown.set('watchdog', phone.scheduled.get('watchdog'));

  server.setReachable(true);
  await advance(30_000);
  expect(phone.shown.size).toBe(0);
  expect(watchdogIn()).toBeGreaterThan(0);
});

test('switching off the orders’ channel counts as a refusal', async () => {
  phone.blockedChannels = ['new_order.v1'];
  await launchApp();
  await leave();
  expect(server.socket.sent('heartbeat').at(-1)).toEqual({ can_alert: false });
});
