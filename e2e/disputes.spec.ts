import type { Page } from '@playwright/test';
import { expect, signIn, test } from './support';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

test('check 11: a refund of $35 on a $30 order is refused, and $10 resolves the dispute', async ({
  api,
  page,
}) => {
  const [vendor, admin] = [await api.vendor(), await api.admin()];
  const order = await api.order(await api.store(vendor));
  const { body: dispute } = await vendor.post('/disputes', {
    order_id: order.id,
    reason: 'Half of it was spilled',
  });
  const path = `/disputes/${dispute.id}`;
  await signIn(page, admin);
  await page.getByRole('navigation').getByText('Disputes').click();
  await page.getByText('Half of it was spilled').click();

  await page.getByRole('radio', { name: 'Partial refund' }).click();
  await page.getByLabel('Refund amount').fill('$35');
  await button(page, 'Resolve').click();
  await expect(
    page.getByText('Enter a refund between $0.00 and $30.00.'),
  ).toBeVisible();
  await admin
    .patch(path, {
      status: 'resolved',
      outcome: 'partial_refund',
      refund_amount: 35,
    })
    .expect(422);

  await page.getByLabel('Refund amount').fill('$10');
  await button(page, 'Resolve').click();
  await expect(page.getByTestId('dispute-report')).toContainText('Resolved');
  expect((await admin.get(path)).body).toMatchObject({
    status: 'resolved',
    refund_amount: '10.00',
  });

  await button(page, 'Close dispute').click();
  await expect(page.getByTestId('dispute-report')).toContainText('Closed');
});

test('a vendor reports a problem, and sees its outcome arrive on the order', async ({
  api,
  page,
}) => {
  const [vendor, admin] = [await api.vendor(), await api.admin()];
  const order = await api.order(await api.store(vendor));
  await signIn(page, vendor);
  await page.goto(`/vendor/orders/${order.id}`);
  await button(page, 'Report problem').click();
  await page.getByLabel('What went wrong?').fill('The courier never came');
  await button(page, 'Send report').click();
  await expect(page.getByText('Support is reviewing this.')).toBeVisible();

  const { body } = await admin.get(`/disputes?order_id=${order.id}`);
  await admin
    .patch(`/disputes/${body.items[0].id}`, {
      status: 'resolved',
      outcome: 'full_refund',
    })
    .expect(200);
  await expect(page.getByText('Full refund · $30.00')).toBeVisible();
});
