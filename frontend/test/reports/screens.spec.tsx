import { render, screen, fireEvent } from '@testing-library/react-native';
import { SalesChart } from '@/components/reports/SalesChart';
import { toSalesBars } from '@/components/reports/salesBars';
import { addDays } from '@/locales/islandTime';
import {
  advance,
  anAdmin,
  anOrder,
  aPage,
  happen,
  moved,
  renderApp,
  server,
  STORE_ID,
} from '../support';
import { fill, press } from '../support/forms';

const days = (count: number) =>
  Array.from({ length: count }, (_, index) => ({
    date: addDays('2027-01-01', index),
    gross: '0.10',
    order_count: 1,
  }));
const money = {
  gross: '100.00',
  commission: '15.00',
  refunds: '0.00',
  net: '85.00',
  order_count: 2,
};

it('shows today’s earnings, follows a delivery, and counts today among 7 days', async () => {
  const none = {
    gross: '0.00',
    commission: '0.00',
    refunds: '0.00',
    net: '0.00',
    order_count: 0,
  };
  server.on('GET /reports/earnings', {
    ...none,
    average_order_value: null,
    by_day: [],
    top_items: [],
  });
  const order = moved(anOrder(), 'picked_up');
  await renderApp('/vendor/earnings', { orders: [order] });
  await advance(100);
  expect(screen.getByLabelText('Average order, —')).toBeTruthy();

  server.on('GET /reports/earnings', {
    ...money,
    average_order_value: '50.00',
    by_day: days(1),
    top_items: [],
  });
  await happen(() => server.commit(moved(order, 'delivered')));
  await advance(100);
  expect(screen.getByLabelText('Net, $85.00')).toBeTruthy();

  await press('7 days', 'radio');
  expect(server.calls('GET /reports/earnings').at(-1)?.query).toMatchObject({
    from: '2027-01-09',
    to: '2027-01-15',
  });
});

it.each([
  [1, 1],
  [31, 31],
  [90, 13],
  [365, 12],
])('draws %i days as %i bars and loses no cent', async (count, barCount) => {
  const bars = toSalesBars(days(count));
  expect(bars).toHaveLength(barCount);
  expect(bars.reduce((cents, bar) => cents + bar.cents, 0)).toBe(count * 10);

  render(
    <SalesChart
      label="Sales"
      bars={bars}
      chosen={0}
      onChoose={jest.fn()}
      labelOf={(bar) => bar.from}
    />,
  );
  fireEvent(screen.getByTestId('sales-chart'), 'layout', {
    nativeEvent: { layout: { width: 330 } },
  });
  await advance(1000);
  expect(screen.getByText('2027-01-01')).toBeTruthy();
});

it('searches and filters the order history', async () => {
  const order = moved(anOrder(), 'delivered');
  server.on('GET /orders', ({ query }) =>
    aPage(query.q === 'conch' ? [order] : []),
  );
  await renderApp('/vendor/history');
  await advance(100);
  expect(screen.getByText('No orders yet')).toBeTruthy();

  await press('Delivered', 'radio');
  await press('By date', 'radio');
  fill('Order number, customer or item', ' conch ');
  await advance(400);
  await advance(100);
  expect(screen.getByText(new RegExp(`#${order.number}`))).toBeTruthy();
  expect(server.calls('GET /orders').at(-1)?.query).toMatchObject({
    store_id: STORE_ID,
    status: 'delivered',
    from: '2027-01-09',
  });
});

it('shows the platform report with its top vendors', async () => {
  server.on('GET /reports/platform', {
    ...money,
    revenue: '100.00',
    delivery_fees: '10.00',
    cancellations: 3,
    rejections: 4,
    new_customers: 1200,
    new_vendors: 1,
    top_vendors: [
      {
        ...money,
        store_id: STORE_ID,
        name: 'Sample Grill',
        island: 'salt_cay',
      },
    ],
  });
  await renderApp('/admin/reports', { profile: anAdmin() });
  await advance(100);
  expect(screen.getByLabelText('Platform revenue, $100.00')).toBeTruthy();
  expect(screen.getByLabelText('New customers, 1,200')).toBeTruthy();
  expect(screen.getByText('Sample Grill')).toBeTruthy();
});
