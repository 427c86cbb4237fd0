import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  advance,
  anAdmin,
  anId,
  anOrder,
  aPage,
  aStore,
  renderApp,
  server,
} from '../support';
import { press } from '../support/forms';

test('from an order, an admin calls the store or cancels with a reason, and can’t accept', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const order = anOrder();
  await renderApp(`/admin/orders/${order.id}`, {
    profile: anAdmin(),
    orders: [order],
  });
  await advance(100);
  expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
  await press(/^Call the store/);
  expect(dial).toHaveBeenCalledWith(`tel:${aStore().phone}`);

  await press('Cancel order');
  await press('Store not responding', 'radio');
  await press('Cancel this order');
  expect(server.orders.get(order.id)).toMatchObject({
    status: 'cancelled',
    cancel_reason: 'Store not responding',
  });
  expect(screen.getByText('Cancelled by an administrator')).toBeOnTheScreen();
});

test('Live Orders says when an island is paused', async () => {
  server.on(
    'GET /island-pauses',
    aPage([{ id: anId(), island: 'salt_cay', reason: 'Storm' }]),
  );
  await renderApp('/admin/orders', { profile: anAdmin() });
  await advance(100);
  expect(screen.getByText('Orders are paused on Salt Cay')).toBeOnTheScreen();
});
