import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, signIn, test } from './support';

const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) =>
  page.getByLabel(name, { exact: true });
const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.filter(
      ({ impact }) => impact === 'serious' || impact === 'critical',
    ),
  ).toEqual([]);
}

async function addPhoto(page: Page, label: string, buffer: Buffer) {
  await button(page, `${label}: Add photo`).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (
    await chooser
  ).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

test.describe('on a phone-sized screen', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('check 1: a new vendor signs in, completes onboarding, and is pending', async ({
    api,
    page,
  }) => {
    await page.goto('/');
    await field(page, 'E-mail').fill('new.vendor@example.com');
    await field(page, 'Password').fill('a long password');
    await expectAccessible(page);
    await button(page, 'Sign in').click();
    await expect(
      page.getByText('No account for new.vendor@example.com'),
    ).toBeVisible();
    await button(page, 'Create account').click();

    await field(page, 'Store name').fill('Salt Cay Bakery');
    await field(page, 'Phone').fill('231-1234');
    await page.getByRole('radio', { name: 'Salt Cay' }).press('Space');
    await field(page, 'Address').fill('Victoria Street');
    await field(page, 'Category').fill('Bakery');

    await addPhoto(page, 'Logo', Buffer.from('Only text.'));
    await expect(
      page.getByRole('alert').filter({ hasText: /photo/i }),
    ).toBeVisible();
    const photo = await sharp({
      create: { width: 40, height: 30, channels: 3, background: 'teal' },
    })
      .png()
      .toBuffer();
    for (const label of ['Logo', 'Documents']) {
      await addPhoto(page, label, photo);
      await expect(
        page.getByRole('img', { name: label }).locator('img'),
      ).toHaveJSProperty('naturalWidth', 40);
    }
    await expectAccessible(page);
    await button(page, 'Send for review').click();

    await expect(heading(page, 'Pending Approval')).toBeVisible();
    await expect(
      page.getByText('Pending', { exact: true }).filter({ visible: true }),
    ).toBeVisible();
    await expectAccessible(page);
    expect(
      await api.sql(
        `select status, phone, cardinality(document_urls) as documents from stores where name = 'Salt Cay Bakery'`,
      ),
    ).toEqual([{ status: 'pending', phone: '+16492311234', documents: 1 }]);
  });

  test('the drawer leads to a section, a sheet stays in reach, and Back leads home', async ({
    api,
    page,
  }) => {
    const vendor = await api.vendor();
    await api.store(vendor);
    await signIn(page, vendor);
    await button(page, 'Open navigation').click();
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Profile' }).click();

    await button(page, 'Change password').click();
    await expect(
      page.getByRole('dialog').getByRole('button', { name: 'Save' }),
    ).toBeInViewport();
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.goBack();
    await expect(page).toHaveURL('/vendor/orders');
  });
});

test('check 2: an admin approves, and the waiting vendor lands on the board', async ({
  api,
  page,
  browser,
  baseURL,
}) => {
  const vendor = await api.vendor();
  const store = await api.store(vendor, {
    name: 'Waiting Grill',
    status: 'pending',
  });
  await signIn(page, vendor);
  await expect(heading(page, 'Pending Approval')).toBeVisible();

  const admin = await (await browser.newContext({ baseURL })).newPage();
  await signIn(admin, await api.admin());
  await admin.getByRole('link', { name: 'Vendors' }).click();
  await expect(button(admin, 'Waiting Grill, Pending')).toBeVisible();
  await expectAccessible(admin);
  await button(admin, 'Waiting Grill, Pending').click();
  await expect(heading(admin, 'Vendor Review')).toBeVisible();
  await expectAccessible(admin);
  await button(admin, 'Approve').click();
  await expect(button(admin, 'Suspend')).toBeVisible();

  await expect(page).toHaveURL('/vendor/orders', { timeout: 3000 });
  expect(
    await api.sql('select action from audit_logs where target_id = $1', [
      store.id,
    ]),
  ).toEqual([{ action: 'store.approve' }]);

  await admin.getByRole('link', { name: 'Profile' }).click();
  await expect(admin.getByText('Approved a store').first()).toBeVisible();
  await expectAccessible(admin);
  await admin.context().close();
});

test.describe('a first visit', () => {
  test.use({ locale: 'es-DO', serviceWorkers: 'block' });

  test('starts in the browser’s language, and loads under 900 KB compressed', async ({
    page,
  }) => {
    const loaded = new Set<string>();
    page.on('request', (request) => loaded.add(request.url()));
    await page.goto('/', { waitUntil: 'networkidle' });
    await expect(button(page, 'Iniciar sesión')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');

    let bytes = 0;
    for (const url of loaded) {
      bytes += gzipSync(await (await page.request.get(url)).body()).length;
    }
    expect(bytes).toBeLessThan(900_000);
  });
});
