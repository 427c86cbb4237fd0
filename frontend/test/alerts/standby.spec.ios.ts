import { aStore, device, happen, launchApp, server } from '../support';
import { phone } from '../support/fakePhone';
import { closedStore, openStore } from './hours';

const setAppState = (state) => happen(() => device.setAppState(state));
const warningSeconds = () =>
  [...phone.scheduled.values()].map(({ trigger }) => trigger.seconds);

test('the screen stays awake while a store is open', async () => {
  await launchApp();
  expect(phone.awake).toBe(true);
  await happen(() =>
    server.socket.emit(
      'store.status',
      closedStore({ opensIn: 600 }, { version: 2 }),
    ),
  );
  expect(phone.awake).toBe(false);
});

test('leaving schedules time-sensitive warnings and stops listening; returning undoes both', async () => {
  await launchApp();
  expect(warningSeconds()).toEqual([]);

  await setAppState('background');
  expect(warningSeconds()).toEqual([10, 120, 300, 900, 1800]);
  const [first] = phone.scheduled.values();
  expect(first).toMatchObject({
    title: 'Open the app to keep receiving orders',
    interruptionLevel: 'timeSensitive',
    sound: 'warning.wav',
  });
  expect(server.socket.sent('heartbeat').at(-1)).toEqual({ can_alert: false });

  phone.shown.set(first.id, first);
  await setAppState('active');
  expect([warningSeconds(), phone.shown.size]).toEqual([[], 0]);
  expect(server.socket.sent('heartbeat').at(-1)).toEqual({ can_alert: true });
});

test('the warnings stop at closing time, and start again at the next opening', async () => {
  await launchApp({ stores: [openStore({ closesIn: 4, reopensIn: 100 })] });
  await setAppState('background');
  expect(warningSeconds()).toEqual([10, 120, 6010, 6120, 6300, 6900, 7800]);
});

test('a closed store warns from its opening, by the server’s clock', async () => {
  server.socket.clockOffsetMs = 600_000;
  await launchApp({ stores: [closedStore({ opensIn: 60 })] });
  await setAppState('background');
  expect(warningSeconds()[0]).toBe(50 * 60 + 10);
});

test('a store that is paused until reopened gives no warning', async () => {
  const availability = {
    ...aStore().availability,
    accepting: false,
    reason: 'paused' as const,
    accepting_at: null,
  };
  await launchApp({ stores: [aStore({ availability })] });
  await setAppState('background');
  expect(warningSeconds()).toEqual([]);
});

test('the app switcher schedules them too, but none shows over the app itself', async () => {
  await launchApp();
  await setAppState('inactive');
  const [identifier] = phone.scheduled.keys();
  const onScreen = (id) =>
    phone.handler.handleNotification({ request: { identifier: id } });
  expect(await onScreen(identifier)).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
  expect(await onScreen('test')).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});
