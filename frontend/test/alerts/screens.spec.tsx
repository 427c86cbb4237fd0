import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import notifyKit from 'react-native-notify-kit';
import { pushGateway } from '@/services/pushGateway';
import {
  advance,
  anAdmin,
  anId,
  anOrder,
  aPage,
  aProfile,
  aStore,
  device,
  happen,
  minutesAgo,
  renderApp,
  server,
  TIMEOUT,
} from '../support';
import { isRinging, phone } from '../support/fakePhone';

const press = (name: string | RegExp, role = 'button') =>
  happen(() => fireEvent.press(screen.getByRole(role, { name })));

test('the bar shows on any screen, silences the ring and opens the order', async () => {
  const order = anOrder();
  const app = await renderApp('/vendor/profile');
  await happen(() => server.commit(order));
  await press('Silence');
  expect(isRinging()).toBe(false);
  expect(screen.getByText('Silenced for a minute')).toBeTruthy();

  await press(/^1 new order/);
  expect(app.getPathname()).toBe(`/vendor/orders/${order.id}`);
});

test('a tap on a notification opens its order', async () => {
  const order = anOrder();
  const app = await renderApp('/vendor/profile');
  await happen(() => device.setAppState('background'));
  await happen(() => server.commit(order));
  await happen(() => phone.tap(`order:${order.id}`));
  expect(app.getPathname()).toBe(`/vendor/orders/${order.id}`);
});

test('a tap opens its order from a cold start too', async () => {
  const order = anOrder();
  phone.launchedBy = { data: { path: `/vendor/orders/${order.id}` } };
  const app = await renderApp('/', { orders: [order] });
  expect(app.getPathname()).toBe(`/vendor/orders/${order.id}`);
});

test('a notice shows in passing, unless its screen is open', async () => {
  await renderApp('/vendor/profile');
  const deliver = (title, path) =>
    happen(() => pushGateway.deliver({ id: title, title, body: '', path }));
  await deliver('About this screen', '/vendor/profile');
  expect(screen.queryByText('About this screen')).toBeNull();
  await deliver('About another', '/vendor/chats');
  expect(screen.getByText('About another')).toBeTruthy();
  expect(phone.posted).toEqual([]);
});

test('a refusal keeps a banner on the board, with a link to settings, until it is allowed there', async () => {
  phone.permission = 'denied';
  await renderApp('/vendor/orders');
  expect(screen.getByText('Notifications are blocked')).toBeTruthy();
  await press('Open settings');
  expect(
    Platform.OS === 'ios'
      ? Linking.openSettings
      : notifyKit.openNotificationSettings,
  ).toHaveBeenCalled();

  await happen(() => device.setAppState('background'));
  phone.permission = 'granted';
  await happen(() => device.setAppState('active'));
  expect(screen.queryByText('Notifications are blocked')).toBeNull();
});

test('with notif_orders off the board still rings, and says so', async () => {
  await renderApp('/vendor/orders', {
    profile: aProfile({ notif_orders: false }),
    orders: [anOrder()],
  });
  expect(screen.getByText('Order notifications are off')).toBeTruthy();
  expect(isRinging()).toBe(true);
});

describe('the alert check', () => {
  beforeEach(() => {
    server.on('GET /stores/:id/hours', { ranges: [] });
    const tablet = {
      id: anId(),
      name: 'Android',
      state: 'muted',
      current: false,
      created_at: minutesAgo(60),
    };
    server.on(
      'GET /alerts/devices',
      aPage([
        tablet,
        { ...tablet, id: anId(), name: 'This one', current: true },
      ]),
    );
  });

  test('shows the other devices, and battery saving on Android', async () => {
    phone.batterySaving = true;
    await renderApp('/vendor/settings');
    expect(screen.getByText('Muted')).toBeTruthy();
    expect(screen.queryByText('This one')).toBeNull();
    expect(screen.queryByText('May stop alerts') !== null).toBe(
      Platform.OS === 'android',
    );

    await happen(() => server.setReachable(false));
    expect(screen.queryByText('Muted')).toBeNull();
  });

  test('says that the test arrived only when its frame has', async () => {
    server.on('POST /alerts/test', null);
    await renderApp('/vendor/settings');
    await press('Send a test alert');
    expect(screen.getByText(/has not reached this device yet/)).toBeTruthy();

    await happen(() => server.socket.emit('alert.test', {}));
    expect(
      screen.getByText('The test alert reached this device.'),
    ).toBeTruthy();
    expect([phone.played, phone.posted.length]).toEqual([['new_order'], 1]);
  });

  test('an automatic-pause switch moves only once it is saved', async () => {
    const name = 'Pause after two unanswered orders';
    server.on('PATCH /stores/:id', ({ body }) =>
      aStore({ ...body, version: 2 }),
    );
    server.once('PATCH /stores/:id', TIMEOUT);
    await renderApp('/vendor/settings');
    await press(name, 'switch');
    await advance(10_000);
    expect(screen.getByRole('switch', { name, checked: false })).toBeTruthy();

    await happen(() =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Retry' }).at(-1)!),
    );
    expect(screen.getByRole('switch', { name, checked: true })).toBeTruthy();
  });
});

test('Live Orders lists an unheard store with a Call button, until a device listens', async () => {
  const { id, name, island, phone: number } = aStore();
  server.on(
    'GET /alerts/unheard-stores',
    aPage([{ id, name, island, phone: number, unheard_since: minutesAgo(7) }]),
  );
  await renderApp('/admin/orders', { profile: anAdmin() });
  expect(screen.getByText('Providenciales · since 12:53 PM')).toBeTruthy();
  await press('Call Conch Shack');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+16492311234');

  server.on('GET /alerts/unheard-stores', aPage([]));
  await advance(6000);
  expect(screen.queryByText(/no device listening/)).toBeNull();
});
