import type { Page } from '@playwright/test';
import {
  clickNotification,
  isRinging,
  notifications,
  setHidden,
  sounded,
  watchSoundAndScreen,
} from './alerts/probes';
import { expect, signIn, test } from './support';

test.use({ permissions: ['notifications'] });

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });
const newCount = (page: Page) => page.getByTestId('board-count-new');
const ringing = (page: Page) => expect.poll(() => isRinging(page));
const shown = (page: Page) => expect.poll(() => notifications(page));

async function openKitchen(api, page: Page, columns = {}) {
  const vendor = await api.vendor();
  const store = await api.store(vendor, { name: 'Conch Shack', ...columns });
  await watchSoundAndScreen(page);
  await signIn(page, vendor);
  return { vendor, store };
}

async function takeOrders(api, page: Page, columns = {}) {
  const kitchen = await openKitchen(api, page, columns);
  await button(page, 'Start taking orders').click();
  return kitchen;
}

const alertedAt = async (api, order) =>
  (await api.sql('select alerted_at from orders where id = $1', [order.id]))[0]
    .alerted_at;

const accept = (vendor, order) =>
  vendor.post(`/orders/${order.id}/transition`, {
    to: 'accepted',
    prep_minutes: 20,
  });

test('check 4: an order through the API notifies a hidden tab, and New shows 1', async ({
  api,
  page,
}) => {
  const { vendor, store } = await takeOrders(api, page);
  const [item, customer] = [await api.item(store), await api.customer()];
  await setHidden(page, true);

  const { body: order } = await api.partner.post('/partner/orders', {
    store_id: store.id,
    customer_id: customer.id,
    delivery_fee: '5.00',
    lines: [{ item_id: item.id, qty: 2 }],
  });

  await shown(page).toEqual([
    {
      title: `New order #${order.number}`,
      body: 'Conch Shack · 2 items · $30.00',
    },
  ]);
  await expect(newCount(page)).toHaveText('1');
  await expect(page).toHaveTitle('(1) Island Delivery');
  await ringing(page).toBe(true);
  await expect.poll(() => alertedAt(api, order)).not.toBeNull();
  expect((await vendor.get('/profile')).body.push_token).toMatch(/^local:/);

  await accept(vendor, order);
  await shown(page).toEqual([]);
  await ringing(page).toBe(false);
  await expect(page).toHaveTitle('Island Delivery');
});

test('check 4: a raw INSERT notifies a hidden tab, and a click opens the order', async ({
  api,
  page,
}) => {
  const { store } = await takeOrders(api, page);
  await setHidden(page, true);
  const order = await api.order(store);

  await shown(page).toEqual([
    { title: `New order #${order.number}`, body: 'Conch Shack · $30.00' },
  ]);
  await expect(newCount(page)).toHaveText('1');

  await clickNotification(page);
  await expect(page).toHaveURL(new RegExp(`/vendor/orders/${order.id}$`));
});

test('it rings on any screen until both orders are answered, one here and one on another device', async ({
  api,
  page,
  browser,
  baseURL,
}) => {
  const { vendor, store } = await takeOrders(api, page);
  const tablet = await browser.newPage({ baseURL });
  await watchSoundAndScreen(tablet);
  await signIn(tablet, vendor);
  await tablet.goto('/vendor/menu');
  await button(tablet, 'Start taking orders').click();

  const [first, second] = [await api.order(store), await api.order(store)];
  await page
    .getByTestId(`order-card-${first.number}`)
    .getByRole('button', { name: 'Accept' })
    .click();
  await button(page, 'Accept · 20 min').click();
  for (const device of [page, tablet]) {
    await expect(button(device, /^1 new order/)).toBeVisible();
    await ringing(device).toBe(true);
  }

  await button(tablet, /^1 new order/).click();
  await expect(tablet).toHaveURL(new RegExp(`${second.id}$`));
  await button(tablet, /^Accept/).click();
  await button(tablet, 'Accept · 20 min').click();
  for (const device of [page, tablet]) await ringing(device).toBe(false);
  expect(await notifications(page)).toEqual([]);
  await tablet.close();
});

test('Silence holds until a further order, and a cancellation has its own sound', async ({
  api,
  page,
}) => {
  const { store } = await takeOrders(api, page);
  const order = await api.order(store);
  await ringing(page).toBe(true);

  await button(page, 'Silence').click();
  await ringing(page).toBe(false);
  await api.order(store);
  await ringing(page).toBe(true);

  await api.partner.post(`/partner/orders/${order.id}/transition`, {
    to: 'cancelled',
  });
  await expect.poll(() => sounded(page)).toContain('cancelled');
});

test('the wake lock is taken at the click, and again when the tab returns', async ({
  api,
  page,
}) => {
  await takeOrders(api, page);
  const locks = () =>
    expect.poll(() => page.evaluate(() => window.probes.wakeLocks));
  await locks().toBe(1);
  await setHidden(page, true);
  await setHidden(page, false);
  await locks().toBe(2);
});

test('the alert check lists another device, sends a test alert and saves the automatic pause', async ({
  api,
  page,
}) => {
  const { vendor, store } = await openKitchen(api, page);
  await page.goto('/vendor/settings');
  await button(page, 'Start taking orders').click();
  await expect(page.getByText('Not connected')).toBeVisible();

  await button(page, 'Send a test alert').click();
  await expect(
    page.getByText('The test alert reached this device.'),
  ).toBeVisible();
  await shown(page).toMatchObject([{ title: 'Test alert' }]);
  await expect.poll(() => sounded(page)).toEqual(['new_order']);

  const pause = page.getByRole('switch', {
    name: 'Pause when no device is listening',
  });
  await expect(pause).not.toBeChecked();
  await pause.click();
  await expect(pause).toBeChecked();
  expect(
    (await vendor.get(`/stores/${store.id}`)).body.pause_when_unheard,
  ).toBe(true);
});

test('a sign-out that the device did not ask for sounds and notifies', async ({
  api,
  page,
}) => {
  const { vendor } = await takeOrders(api, page);
  await vendor.post('/profile/password', {
    current_password: vendor.password,
    new_password: 'another password',
  });
  await shown(page).toMatchObject([
    { title: 'Signed out: orders will not ring here' },
  ]);
  await expect.poll(() => sounded(page)).toEqual(['warning']);
});

test('it reloads offline with its orders, on a screen that it never opened too', async ({
  api,
  page,
  context,
}) => {
  const { store } = await takeOrders(api, page);
  const order = await api.order(store);
  await expect
    .poll(() =>
      page.evaluate(async () => Boolean(await caches.match('/index.html'))),
    )
    .toBe(true);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(order.id);

  await context.setOffline(true);
  await page.reload();
  await expect(page.getByTestId(`order-card-${order.number}`)).toBeVisible();
  await page.goto('/vendor/settings');
  await expect(
    page.getByRole('heading', { name: 'Alert check' }),
  ).toBeVisible();
  await button(page, 'Start taking orders').click();
  await expect.poll(() => sounded(page)).toContain('new_order');
});

test('a reload takes the server’s page, and the saved one only when offline', async ({
  api,
  page,
  context,
}) => {
  await takeOrders(api, page);
  await expect
    .poll(() =>
      page.evaluate(async () => Boolean(await caches.match('/index.html'))),
    )
    .toBe(true);
  await page.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]!);
    await cache.put('/index.html', new Response('An old release'));
  });
  await page.reload();
  await expect(button(page, 'Start taking orders')).toBeVisible();

  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText('An old release')).toBeVisible();
});

test('the browser can install it as an app', async ({ page, context }) => {
  await page.goto('/');
  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send(
    'Page.getInstallabilityErrors',
  );
  // Every test runs in a private window.
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
  ).toEqual([]);
  expect(
    JSON.parse((await devTools.send('Page.getAppManifest')).data!),
  ).toMatchObject({ display: 'standalone' });
});

test.describe('with notifications refused', () => {
  test.use({ permissions: [] });

  test('a muted tab is not listening and announces nothing, until it is started', async ({
    api,
    page,
  }) => {
    const { vendor, store } = await openKitchen(api, page);
    const states = () =>
      expect.poll(async () =>
        (await vendor.get('/alerts/devices')).body.items.map(
          ({ state }) => state,
        ),
      );
    const order = await api.order(store);
    await expect(newCount(page)).toHaveText('1');
    await states().toContain('muted');
    expect(await alertedAt(api, order)).toBeNull();

    await button(page, 'Start taking orders').click();
    await ringing(page).toBe(true);
    await states().toContain('listening');
    await expect.poll(() => alertedAt(api, order)).not.toBeNull();
    await expect(page.getByText('Notifications are blocked')).toBeVisible();
    await expect(page.getByText(/left of the address bar/)).toBeVisible();
  });
});
