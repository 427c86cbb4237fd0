import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, signIn, test } from './support';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true });

test.use({ viewport: { width: 390, height: 844 } });

async function openBoard(page: Page, api) {
  const vendor = await api.vendor();
  const store = await api.store(vendor);
  await signIn(page, vendor);
  await expect(tab(page, 'New 0')).toBeVisible();
  const order = await api.order(store);
  const card = page.getByTestId(`order-card-${order.number}`);
  await expect(card).toBeVisible();
  const saved = async () => (await vendor.get(`/orders/${order.id}`)).body;
  const move = (body: object) =>
    vendor.post(`/orders/${order.id}/transition`, body);
  return { store, order, card, saved, move };
}

test('check 5: Accept with 20 minutes, then Mark Ready', async ({
  page,
  api,
}) => {
  const { saved } = await openBoard(page, api);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    ),
  ).toEqual([]);

  await button(page, 'Accept').click();
  await page.getByRole('radio', { name: '20 min' }).click();
  await button(page, 'Accept · 20 min').click();
  await tab(page, 'Preparing 1').click();
  await button(page, 'Mark Ready').click();
  await expect(tab(page, 'Ready 1')).toBeVisible();
  expect(await saved()).toMatchObject({
    status: 'ready',
    prep_minutes: 20,
    accepted_at: expect.any(String),
    ready_at: expect.any(String),
  });
});

test('check 6: a ready order has no Reject, and the server refuses one', async ({
  page,
  api,
}) => {
  const { card, move, saved } = await openBoard(page, api);
  await card.getByRole('button').first().click();
  await expect(button(page, 'Print ticket')).toBeVisible();
  await expect(button(page, 'Reject')).toBeVisible();
  await move({ to: 'accepted', prep_minutes: 20 }).expect(200);
  await move({ to: 'ready' }).expect(200);
  await expect(page.getByText('Marked ready')).toBeVisible();
  await expect(button(page, 'Reject')).toHaveCount(0);
  await move({ to: 'rejected', reason: 'Too late' }).expect(409);
  expect((await saved()).status).toBe('ready');
});

test('Retry after a lost reply adds the time once', async ({ page, api }) => {
  const { move, saved } = await openBoard(page, api);
  await move({ to: 'accepted', prep_minutes: 20 }).expect(200);
  await page.route(
    '**/prep-time',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await tab(page, 'Preparing 1').click();
  await button(page, 'Add time').click();
  await button(page, '+10 min').click();
  await button(page, 'Retry').click();
  await expect(page.getByText(/Now promised for/)).toBeVisible();
  expect((await saved()).prep_minutes).toBe(30);
});

test('offline, the cached board stays with its actions disabled, and catches up after', async ({
  page,
  api,
  context,
}) => {
  const { store, order } = await openBoard(page, api);
  await context.setOffline(true);
  await expect(button(page, 'Accept')).toBeDisabled();
  await api.sql(`update orders set status = 'cancelled' where id = $1`, [
    order.id,
  ]);
  await api.order(store);
  await api.order(store);
  await context.setOffline(false);
  await expect(tab(page, 'New 2')).toBeVisible();
  await expect(page.getByText(`#${order.number} was cancelled`)).toBeVisible();
});

test('the kitchen ticket is printed from a page of its own', async ({
  page,
  api,
}) => {
  const { card, order } = await openBoard(page, api);
  await card.getByRole('button').first().click();
  await button(page, 'Print ticket').click();
  await expect(page.frameLocator('iframe').locator('h1')).toHaveText(
    `#${order.number}`,
  );
});

test('an admin sees a late order flagged, and cancels it with a reason', async ({
  page,
  api,
}) => {
  const admin = await api.admin();
  const store = await api.store(await api.vendor());
  const order = await api.order(store);
  await api.sql(
    `update orders set placed_at = placed_at - interval '11 minutes' where id = $1`,
    [order.id],
  );
  await signIn(page, admin);

  const card = page.getByTestId(`order-card-${order.number}`);
  await expect(card.getByText('Not answered')).toBeVisible();
  await card.click();
  await expect(
    page.getByRole('button', { name: /Call the store/ }),
  ).toBeEnabled();
  await button(page, 'Cancel order').click();
  await page.getByRole('radio', { name: 'Store not responding' }).click();
  await button(page, 'Cancel this order').click();
  await expect(page.getByText('Cancelled by an administrator')).toBeVisible();
  expect((await admin.get(`/orders/${order.id}`)).body.cancel_reason).toBe(
    'Store not responding',
  );
});
