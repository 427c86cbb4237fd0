import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, signIn, test } from './support';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

test('check 3: "Conch Fritters" at $12.50 is listed and available, and a price of 0 is refused', async ({
  api,
  page,
}) => {
  const vendor = await api.vendor();
  await api.store(vendor);
  await signIn(page, vendor);
  await page.goto('/vendor/menu');
  await expect(page.getByText('Add your first item')).toBeVisible();

  await button(page, 'Add item').click();
  await page.getByLabel('Name', { exact: true }).fill('Conch Fritters');
  await page.getByLabel('Price (USD)').fill('0');
  await button(page, 'Save').click();
  await expect(
    page.getByText('Enter an amount greater than $0.00.'),
  ).toBeVisible();
  await page.getByLabel('Price (USD)').fill('$12.50');
  await button(page, 'Save').click();

  await expect(
    page.getByRole('switch', { name: 'Conch Fritters available' }),
  ).toBeChecked();
  await page.getByRole('button', { name: 'Conch Fritters $12.50' }).click();
  await button(page, 'Delete').click();
  await button(page, 'Delete item').click();
  await expect(page.getByText('Add your first item')).toBeVisible();
});

test('a sold-out category returns by itself on a second device', async ({
  api,
  page,
  browser,
}) => {
  const vendor = await api.vendor();
  await api.item(await api.store(vendor), { name: 'Conch' });
  const tablet = await browser.newPage({ baseURL: api.url });
  for (const device of [page, tablet]) {
    await signIn(device, vendor);
    await device.goto('/vendor/menu');
  }
  const conch = tablet.getByRole('switch', { name: 'Conch available' });
  await expect(conch).toBeChecked();

  await page.getByRole('button', { name: /^Sell out all of/ }).click();
  await page.getByRole('button', { name: /For an hour/ }).click();
  await expect(conch).not.toBeChecked();

  try {
    await api.advanceClock(3600);
    await expect(conch).toBeChecked();
  } finally {
    await api.resetClock();
    await tablet.close();
  }
});

test('check 8: orders of $40 and $60 give gross 100.00, commission 15.00, net 85.00, average 50.00', async ({
  api,
  page,
}) => {
  const vendor = await api.vendor();
  const store = await api.store(vendor);
  for (const subtotal of [40, 60]) {
    const { id } = await api.order(store, {
      subtotal,
      delivery_fee: 5,
      total: subtotal + 5,
    });
    for (const status of ['accepted', 'ready', 'picked_up', 'delivered']) {
      await api.sql('update orders set status = $2 where id = $1', [
        id,
        status,
      ]);
    }
  }
  await signIn(page, vendor);
  await page.goto('/vendor/earnings');

  const main = page.getByRole('main');
  await expect(main).toContainText('Gross sales$100.00');
  await expect(main).toContainText('Platform commission$15.00');
  await expect(page.getByLabel('Net, $85.00')).toBeVisible();
  await expect(page.getByLabel('Average order, $50.00')).toBeVisible();
  await expect(
    page.getByRole('figure', { name: 'Sales by day' }),
  ).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await button(page, 'Order History').click();
  await page.getByRole('button', { name: /\$65\.00/ }).click();
  await expect(page).toHaveURL(/\/vendor\/orders\/.+/);
});
