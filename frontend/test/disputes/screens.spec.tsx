import type { DisputeDetail } from '@food-delivery/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { aMessage, THREAD_ID } from '../chat/records';
import {
  advance,
  anAdmin,
  anId,
  anOrder,
  aPage,
  happen,
  minutesAgo,
  NETWORK_ERROR,
  renderApp,
  server,
  STORE_ID,
  VENDOR_ID,
} from '../support';

const press = (name: string | RegExp, role = 'button') =>
  happen(() => fireEvent.press(screen.getByRole(role, { name })));
const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

function scene() {
  const order = anOrder();
  const dispute: DisputeDetail = {
    id: anId(),
    order_id: order.id,
    order_number: order.number,
    order_total: '30.00',
    refundable: '30.00',
    thread_id: THREAD_ID,
    store_id: STORE_ID,
    store_name: 'Conch Shack',
    opened_by: VENDOR_ID,
    opened_by_role: 'vendor',
    reason: 'The courier never came',
    photo_urls: [],
    evidence_urls: [],
    status: 'open',
    outcome: null,
    refund_amount: null,
    admin_notes: '',
    created_at: minutesAgo(5),
    resolved_at: null,
  };
  const resolve = (refund_amount: string) =>
    Object.assign(dispute, {
      status: 'resolved',
      outcome: 'partial_refund',
      refund_amount,
      resolved_at: minutesAgo(0),
    });
  server.on('GET /disputes/:id', dispute);
  server.on('GET /threads/:id/messages', aPage([aMessage()]));
  return { order, dispute, resolve };
}

async function asAdmin(path: string, orders = [anOrder()]) {
  await renderApp(path, { profile: anAdmin(), orders });
  await advance(100);
}

it('lists disputes by status', async () => {
  const { dispute } = scene();
  server.on('GET /disputes', ({ query }) =>
    aPage(query.status === 'open' ? [dispute] : []),
  );
  await asAdmin('/admin/disputes');
  expect(screen.getByText('The courier never came')).toBeTruthy();
  await press('Closed', 'radio');
  expect(screen.getByText('No closed disputes')).toBeTruthy();
});

it('shows the order and its messages, refuses $35 on $30, and resolves with $10', async () => {
  const { order, dispute, resolve } = scene();
  server.on('PATCH /disputes/:id', ({ body }) => resolve(body.refund_amount));
  await asAdmin(`/admin/disputes/${dispute.id}`, [order]);
  expect(screen.getByText(/Conch Fritters/)).toBeTruthy();
  expect(screen.getByText('No onions, please')).toBeTruthy();

  await press('Resolve');
  expect(screen.getByText('Choose an outcome.')).toBeTruthy();
  await press('Partial refund', 'radio');
  type('Refund amount', '35');
  await press('Resolve');
  expect(
    screen.getByText('Enter a refund between $0.00 and $30.00.'),
  ).toBeTruthy();
  type('Refund amount', '$10');
  await press('Resolve');
  expect(screen.getByText('Partial refund · $10.00')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Close dispute' })).toBeTruthy();
});

it('ignores a half-typed amount once another outcome is chosen', async () => {
  const { order, dispute } = scene();
  server.on('PATCH /disputes/:id', dispute);
  await asAdmin(`/admin/disputes/${dispute.id}`, [order]);
  await press('Partial refund', 'radio');
  type('Refund amount', '12.505');
  await press('Full refund', 'radio');
  await press('Resolve');
  expect(server.calls('PATCH /disputes/:id').map(({ body }) => body)).toEqual([
    { status: 'resolved', outcome: 'full_refund' },
  ]);
});

it('keeps a vendor’s report through a failed save, then shows the outcome on the order', async () => {
  const { order, dispute, resolve } = scene();
  server.on('POST /disputes', () => {
    server.on('GET /disputes', aPage([dispute]));
    return dispute;
  });
  server.once('POST /disputes', NETWORK_ERROR);
  await renderApp(`/vendor/orders/${order.id}`, { orders: [order] });
  await press('Report problem');
  type('What went wrong?', 'The courier never came');
  await press('Send report');
  await press('Retry');
  expect(server.calls('POST /disputes')[1]?.body).toMatchObject({
    order_id: order.id,
    reason: 'The courier never came',
  });
  expect(screen.queryByRole('button', { name: 'Report problem' })).toBeNull();

  resolve('10.00');
  await happen(() => server.socket.emit('dispute.updated', dispute));
  expect(screen.getByText('Partial refund · $10.00')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Report problem' })).toBeTruthy();
});
