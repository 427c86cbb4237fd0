import { fireEvent, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { printAsync } from 'expo-print';
import { HOLD_MS, TAP_GUARD_MS } from '@/hooks/useSteadyList';
import {
  advance,
  aLine,
  anAdmin,
  anId,
  anOrder,
  aStore,
  happen,
  minutesAgo,
  moved,
  NETWORK_ERROR,
  renderApp,
  server,
} from '../support';

const mockRenders = { cards: [] as string[], lists: 0 };
jest.mock('@/components/orders/OrderLines', () => {
  const actual = jest.requireActual('@/components/orders/OrderLines');
  return {
    ...actual,
    OrderLines(props) {
      mockRenders.cards.push(props.order.id);
      return actual.OrderLines(props);
    },
  };
});
jest.mock('@/components/orders/SteadyList', () => ({
  SteadyList(props) {
    mockRenders.lists += 1;
    return jest
      .requireActual('@/components/orders/SteadyList')
      .SteadyList(props);
  },
}));

const BOARD = '/vendor/orders';
const MOVE = 'POST /orders/:id/transition';
const control = (name: string | RegExp, role = 'button') =>
  screen.getByRole(role, { name });
const press = (name: string | RegExp, role?: string) =>
  happen(() => fireEvent.press(control(name, role)));
const places = () =>
  screen
    .queryAllByTestId(/^(order-card-|vacancy)/)
    .map(({ props }) => props.testID);
const card = ({ number }) => `order-card-${number}`;
const setWidth = (width: number) =>
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });

beforeEach(() => setWidth(390));

test('a card shows its order, pulses, and turns late at 10 minutes', async () => {
  const order = anOrder({
    note: 'Nut allergy',
    placed_at: minutesAgo(9),
    lines: [aLine({ options: 'No onion' })],
  });
  await renderApp(BOARD, { orders: [order] });
  const shown = within(screen.getByTestId(card(order)));
  for (const text of [
    'Maya',
    '2 items · $30.00',
    '9:00',
    'Nut allergy',
    'No onion',
  ]) {
    expect(shown.getByText(text)).toBeTruthy();
  }
  expect(shown.getByTestId('pulse')).toBeTruthy();
  expect(shown.queryByTestId('late-band')).toBeNull();
  await advance(60_000);
  expect(shown.getByTestId('late-band')).toBeTruthy();
});

test('Accept takes two taps, with busy mode added; Mark Ready one, after closing time too', async () => {
  const order = anOrder();
  const shop = aStore({ busy_minutes: 10, busy_until: minutesAgo(-30) });
  await renderApp(BOARD, { orders: [order], stores: [shop] });
  const availability = {
    ...shop.availability,
    accepting: false,
    open: false,
    reason: 'closed' as const,
  };
  await happen(() =>
    server.socket.emit('store.status', { ...shop, version: 2, availability }),
  );
  await press('Accept');
  await press('Accept · 30 min');
  await press('Preparing 1', 'tab');
  expect(screen.getByText('30:00')).toBeTruthy();
  await press('Mark Ready');
  expect(server.orders.get(order.id)).toMatchObject({
    status: 'ready',
    prep_minutes: 30,
  });
  expect(screen.queryByText('Order was updated')).toBeNull();
});

test('a repeated order.created makes one card, and does not undo Accept', async () => {
  await renderApp(BOARD);
  const order = anOrder();
  await happen(() => [
    server.commit(order),
    server.socket.emit('order.created', order),
  ]);
  expect(places()).toEqual([card(order)]);
  await happen(() => [
    server.commit(moved(order, 'accepted')),
    server.socket.emit('order.created', order),
  ]);
  expect([control('New 0', 'tab'), control('Preparing 1', 'tab')]).toHaveLength(
    2,
  );
});

test('with calls taking 9 s, the card comes from the event alone', async () => {
  await renderApp(BOARD);
  server.delayMs = 9000;
  const order = anOrder();
  await happen(() => server.commit(order));
  expect(places()).toEqual([card(order)]);
});

test('offline, actions are disabled; an order cancelled meanwhile leaves a notice until it is dismissed', async () => {
  const order = moved(anOrder(), 'accepted');
  await renderApp(BOARD, { orders: [order] });
  await press('Preparing 1', 'tab');
  await happen(() => server.setReachable(false));
  expect(control('Mark Ready')).toBeDisabled();
  server.commit(moved(order, 'cancelled'));
  server.setReachable(true);
  await advance(5000);
  expect(control('Preparing 0', 'tab')).toBeTruthy();
  const notice = `#${order.number} was cancelled by the customer`;
  expect(screen.getByText(notice)).toBeTruthy();
  await press('Dismiss');
  expect(screen.queryByText(notice)).toBeNull();
});

test('a 409 reloads the order and says so', async () => {
  const order = anOrder();
  await renderApp(BOARD, { orders: [order] });
  server.orders.set(order.id, moved(order, 'cancelled'));
  await press('Accept');
  await press('Accept · 20 min');
  expect(screen.getByText('Order was updated')).toBeTruthy();
  expect(control('Done 1', 'tab')).toBeTruthy();
});

test('Retry after a lost reply repeats the key, and shows no conflict', async () => {
  await renderApp(BOARD, { orders: [anOrder()] });
  server.socket.stall();
  server.once(MOVE, (call) => server.moveOrder(call) && NETWORK_ERROR);
  await press('Accept');
  await press('Accept · 20 min');
  await press('Retry');
  const keys = server
    .calls(MOVE)
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(control('Preparing 1', 'tab')).toBeTruthy();
  expect(screen.queryByText('Order was updated')).toBeNull();
});

test('Reject needs a reason, and can mark the item sold out', async () => {
  const order = anOrder();
  server.on('POST /menu-items/:id/sold-out', ({ params }) => ({
    id: params.id,
    store_id: order.store_id,
  }));
  await renderApp(BOARD, { orders: [order] });
  await press('Reject');
  await press('Reject order');
  expect(screen.getByText('Choose a reason.')).toBeTruthy();
  await press('Item sold out', 'radio');
  await press('Conch Fritters', 'checkbox');
  await press('Reject order');
  expect(
    server.calls(`POST /menu-items/${order.lines[0]!.item_id}/sold-out`),
  ).toHaveLength(1);
  expect(server.orders.get(order.id)!.reject_reason).toBe('Item sold out');
});

test('a card keeps its place when the one above leaves, and takes no tap just after moving', async () => {
  const [first, second] = [anOrder(), anOrder()];
  await renderApp(BOARD, { orders: [first, second] });
  await happen(() => server.commit(moved(first, 'accepted')));
  expect(places()).toEqual(['vacancy', card(second)]);
  await advance(HOLD_MS);
  expect(places()).toEqual([card(second)]);
  expect(screen.getByTestId('tap-guard')).toBeTruthy();
  await advance(TAP_GUARD_MS);
  expect(screen.queryByTestId('tap-guard')).toBeNull();
});

test('one changed order renders one card, and timers render neither cards nor lists', async () => {
  const orders = [1, 2, 3].map(() => moved(anOrder(), 'accepted'));
  setWidth(1024);
  await renderApp(BOARD, { orders });
  await advance(1000);
  Object.assign(mockRenders, { cards: [], lists: 0 });
  await advance(15_000);
  expect(screen.getAllByText('19:44')).toHaveLength(3);
  await happen(() =>
    server.commit({ ...orders[1]!, version: 9, note: 'Extra lime' }),
  );
  expect(mockRenders).toEqual({ cards: [orders[1]!.id], lists: 0 });
});

test('several stores share the board, and can be filtered', async () => {
  const other = aStore({ id: anId(), name: 'Jerk Pit' });
  const theirs = anOrder({ store_id: other.id, store_name: other.name });
  await renderApp(BOARD, {
    stores: [aStore(), other],
    orders: [anOrder(), theirs],
  });
  expect(
    within(screen.getByTestId(card(theirs))).getByText('Jerk Pit'),
  ).toBeTruthy();
  await press('Jerk Pit 1', 'radio');
  expect(places()).toEqual([card(theirs)]);
});

test("the detail loads an old order, and its ticket keeps a customer's words as text", async () => {
  const order = moved(anOrder({ note: '<b>hot</b>' }), 'delivered', {
    closed_at: minutesAgo(5000),
  });
  server.on('GET /orders/:id/timeline', {
    items: [
      {
        kind: 'picked_up',
        at: order.placed_at,
        by: 'courier',
        minutes: null,
        reason: null,
      },
    ],
    next_cursor: null,
  });
  await renderApp(`${BOARD}/${order.id}`, { orders: [order] });
  expect(screen.getByText('by the courier')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Reject' })).toBeNull();
  await press('Print ticket');
  expect(jest.mocked(printAsync).mock.calls[0]![0].html).toContain(
    '&#60;b&#62;hot',
  );
});

test('Live Orders puts the worst first, and follows an Accept with no refresh', async () => {
  const heard = { alerted_at: minutesAgo(1) };
  const fresh = anOrder({ ...heard, placed_at: minutesAgo(2) });
  const uncollected = moved(anOrder(), 'ready', { ready_at: minutesAgo(21) });
  const overdue = moved(anOrder(), 'accepted', { due_at: minutesAgo(1) });
  const unheard = anOrder({ placed_at: minutesAgo(0.6), island: 'salt_cay' });
  const late = anOrder({ ...heard, placed_at: minutesAgo(10) });
  const orders = [late, unheard, overdue, uncollected, fresh];
  await renderApp('/admin/orders', { profile: anAdmin(), orders });
  await advance(100);
  expect(places()).toEqual(orders.map(card));
  expect(screen.getAllByText('No device announced it')).toHaveLength(1);

  await happen(() => server.commit(moved(fresh, 'accepted')));
  await advance(9 * 60_000);
  const accepted = within(screen.getByTestId(card(fresh)));
  expect(accepted.getByText('Preparing')).toBeTruthy();
  expect(accepted.queryByTestId('late-band')).toBeNull();
  await press('Salt Cay', 'radio');
  expect(places()).toEqual([card(unheard)]);
});
