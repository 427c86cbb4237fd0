import { WEEKDAYS } from '@food-delivery/domain';
import type { Page } from '@playwright/test';
import type { TestApi } from '../backend/test/support/test-api';
import { expect, signIn, test } from './support';

// Every test runs on a device that is in the wrong time zone, with a clock ten minutes fast.
test.use({ timezoneId: 'Asia/Tokyo', viewport: { width: 390, height: 844 } });
const DEVICE_AHEAD_MS = 10 * 60_000;

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true });
const bar = (page: Page) => page.getByRole('region', { name: 'Availability' });

async function setClocks(api: TestApi, page: Page, instant: string) {
  await api.setClock(instant);
  await page.clock.setSystemTime(Date.parse(instant) + DEVICE_AHEAD_MS);
}

/** A store that opens daily from 11 AM to 10 PM, on Friday 24 December 2027 at 6:45 PM. */
async function openKitchen(api: TestApi, page: Page, { hours = true } = {}) {
  await setClocks(api, page, '2027-12-24T23:45:00Z');
  const vendor = await api.vendor();
  const store = await api.store(vendor, { name: 'Conch Shack', hours: false });
  if (hours) {
    const ranges = WEEKDAYS.map((weekday) => ({
      weekday,
      opens: '11:00',
      closes: '22:00',
    }));
    await vendor.put(`/stores/${store.id}/hours`, { ranges }).expect(200);
  }
  await signIn(page, vendor);
  return { vendor, store };
}

async function openSection(page: Page, name: string) {
  await button(page, 'Open navigation').click();
  await page.getByRole('link', { name, exact: true }).click();
}

test.afterEach(({ api }) => api.resetClock());

test('check 7: an order for a store paused for 30 minutes is refused', async ({
  api,
  page,
}) => {
  const { store } = await openKitchen(api, page);
  const [item, customer] = [await api.item(store), await api.customer()];
  const place = () =>
    api.partner.post('/partner/orders', {
      store_id: store.id,
      customer_id: customer.id,
      delivery_fee: '5.00',
      lines: [{ item_id: item.id, qty: 1 }],
    });
  await expect(bar(page)).toContainText('Open until 10:00 PM');

  await button(page, 'Pause').click();
  await button(page, '30 min').click();
  await expect(bar(page)).toContainText('Paused, back at 7:15 PM');
  await expect(bar(page)).toContainText(/(29:\d\d|30:0\d) left/);
  await expect(page.getByRole('banner')).toContainText(
    'Paused, back at 7:15 PM',
  );

  expect((await place().expect(409)).body).toMatchObject({
    code: 'store_not_accepting',
    reason: 'paused',
  });
  await expect(api.order(store)).rejects.toMatchObject({
    hint: 'store_not_accepting',
  });

  await button(page, 'Reopen').click();
  await expect(bar(page)).toContainText('Open until 10:00 PM');
  await place().expect(201);
});

test('the sentence changes by itself when a pause ends and the store closes', async ({
  api,
  page,
}) => {
  const { vendor, store } = await openKitchen(api, page);
  await vendor.post(`/stores/${store.id}/pause`, { minutes: 15 }).expect(200);
  await expect(bar(page)).toContainText('Paused, back at 7:00 PM');

  await api.advanceClock(15 * 60);
  await expect(bar(page)).toContainText('Open until 10:00 PM');
  await api.advanceClock(3 * 3600);
  await expect(bar(page)).toContainText('Closed, opens Saturday 11:00 AM');
});

test('a new store sets its week from the board and starts taking orders', async ({
  api,
  page,
}) => {
  const { store } = await openKitchen(api, page, { hours: false });
  await expect(bar(page)).toContainText('Set your hours');
  await button(page, 'Set hours').click();

  await button(page, 'Friday, Closed').click();
  await page.getByRole('radio', { name: 'Open', exact: true }).click();
  await field(page, 'Friday: Opens').fill('6pm');
  await field(page, 'Friday: Closes').fill('02:00');
  await expect(field(page, 'Friday: Opens')).toHaveValue('6:00 PM');
  await expect(page.getByText('until 2:00 AM next day')).toBeVisible();
  await button(page, 'Copy to other days').click();
  await page.getByRole('checkbox', { name: 'Every day' }).click();
  await button(page, 'Copy').click();
  await field(page, 'Minimum order ($)').fill('$15');
  await button(page, 'Save changes').click();

  await expect(button(page, 'Save changes')).toBeHidden();
  await expect(bar(page)).toContainText('Open until 2:00 AM');
  await expect(
    page
      .getByRole('listitem')
      .filter({ hasText: '6:00 PM – 2:00 AM next day' }),
  ).toHaveCount(14);
  await expect(field(page, 'Minimum order ($)')).toHaveValue('15.00');
  expect(await api.order(store)).toMatchObject({ status: 'placed' });
});

test('special hours close the store for Christmas, and can be removed', async ({
  api,
  page,
}) => {
  await openKitchen(api, page);
  await openSection(page, 'Store Settings');
  await button(page, 'Add special hours').click();
  await field(page, 'Label').fill('Christmas Day');
  await button(page, /^First day/).click();
  await button(page, /Dec 25, 2027$/).click();
  await button(page, 'Save special hours').click();
  await expect(
    page.getByRole('listitem').filter({ hasText: 'Sat, Dec 25' }),
  ).toContainText('Closed');

  await setClocks(api, page, '2027-12-25T17:00:00Z');
  await expect(bar(page)).toContainText(
    'Closed for Christmas Day, opens Sunday 11:00 AM',
  );

  await button(page, 'Remove Christmas Day').click();
  await button(page, 'Remove').click();
  await expect(bar(page)).toContainText('Open until 10:00 PM');
});

test('leaving Store Settings with unsaved changes asks first', async ({
  api,
  page,
}) => {
  await openKitchen(api, page);
  await openSection(page, 'Store Settings');
  await field(page, 'Store name').fill('Half typed');

  await openSection(page, 'Menu');
  await button(page, 'Keep editing').click();
  await expect(page).toHaveURL(/\/vendor\/settings$/);
  await expect(field(page, 'Store name')).toHaveValue('Half typed');

  await openSection(page, 'Menu');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Discard' })
    .click();
  await expect(page).toHaveURL(/\/vendor\/menu$/);
});

test('the drawer switches stores, and one pause covers them all', async ({
  api,
  page,
}) => {
  const { vendor } = await openKitchen(api, page);
  await api.advanceClock(1);
  const second = await api.store(vendor, { name: 'Jerk Hut' });

  await button(page, 'Open navigation').click();
  await button(page, /^Switch store/).click();
  await button(page, /^Jerk Hut/).click();
  await expect(bar(page)).toContainText('Open 24 hours');

  await button(page, 'Pause').click();
  await page.getByRole('radio', { name: 'All my stores' }).click();
  await button(page, 'Until I reopen').click();
  await expect(bar(page)).toContainText('Conch Shack: Paused until you reopen');
  await expect(api.order(second)).rejects.toMatchObject({ detail: 'paused' });
});

test('an admin pauses an island, and its vendors see why and cannot lift it', async ({
  api,
  page,
  context,
}) => {
  await openKitchen(api, page);
  const adminPage = await context
    .browser()!
    .newPage({ baseURL: api.url, viewport: page.viewportSize() });
  await signIn(adminPage, await api.admin());
  await openSection(adminPage, 'Vendors');
  await button(adminPage, 'Pause an island').click();
  await adminPage.getByRole('radio', { name: 'Providenciales' }).click();
  await field(adminPage, 'Reason').fill('Hurricane warning');
  await button(adminPage, 'Pause orders').click();

  await expect(bar(page)).toContainText('Paused by an administrator');
  await expect(bar(page)).toContainText('Hurricane warning');
  await expect(bar(page).getByRole('button')).toHaveCount(0);

  await button(adminPage, 'Lift pause').click();
  await expect(bar(page)).toContainText('Open until 10:00 PM');
  await adminPage.close();
});
