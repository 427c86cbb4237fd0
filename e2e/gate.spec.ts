import type { Page } from '@playwright/test';
import { expect, test } from './support';

const gate = (page: Page) =>
  page.getByRole('heading', { name: 'Confirm it’s you' });
const liveOrders = (page: Page) =>
  page.getByRole('heading', { name: 'Live Orders' });
const password = (page: Page) => page.getByLabel('Password', { exact: true });
const unlock = (page: Page) =>
  page.getByRole('button', { name: 'Unlock' }).click();

/** Gives the page a fingerprint reader, and returns a switch for whether it knows the finger. */
async function addAuthenticator(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send(
    'WebAuthn.addVirtualAuthenticator',
    {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasUserVerification: true,
        isUserVerified: true,
      },
    },
  );
  return (isUserVerified: boolean) =>
    devtools.send('WebAuthn.setUserVerified', {
      authenticatorId,
      isUserVerified,
    });
}

async function signInAt(page: Page, host: string, serverUrl: string, admin) {
  await page.goto(`http://${host}:${new URL(serverUrl).port}/`);
  await page.getByLabel('E-mail').fill(admin.email);
  await password(page).fill(admin.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** A driven page always counts as visible, so the test says when it is not. */
async function stayAway(page: Page, minutes: number) {
  const become = (value: string) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await become('hidden');
  await page.clock.setSystemTime(
    (await page.evaluate(() => Date.now())) + minutes * 60_000,
  );
  await become('visible');
}

test('check 10: the gate returns after 6 minutes away, and 3 failures sign the admin out', async ({
  api,
  page,
}) => {
  const admin = await api.admin();
  const recognise = await addAuthenticator(page);
  await page.clock.install();
  const signedIn = page.waitForResponse('**/auth/sign-in');
  await signInAt(page, 'localhost', api.url, admin);
  const { refreshToken } = await (await signedIn).json();
  await unlock(page);
  await expect(liveOrders(page)).toBeVisible();

  await stayAway(page, 4);
  await expect(liveOrders(page)).toBeVisible();
  await stayAway(page, 6);
  await unlock(page);
  await expect(liveOrders(page)).toBeVisible();

  await stayAway(page, 6);
  await expect(gate(page)).toBeVisible();
  await expect(page.getByRole('main', { includeHidden: true })).toHaveCount(1);
  await recognise(false);
  await unlock(page);
  await expect(page.getByText('2 more failures')).toBeVisible();
  await unlock(page);
  await expect(page.getByText('One more failure')).toBeVisible();

  await page.reload();
  await expect(page.getByText('One more failure')).toBeVisible();
  const signedOut = page.waitForResponse('**/auth/sign-out');
  await unlock(page);
  await expect(
    page.getByText('signed out after 3 failed checks'),
  ).toBeVisible();
  await signedOut;
  await api.nobody.post('/auth/refresh', { refreshToken }).expect(401);
});

test('at an IP address, where WebAuthn can’t run, the password opens a linked page', async ({
  api,
  page,
}) => {
  const admin = await api.admin();
  const store = await api.store(await api.vendor(), { name: 'Linked Kitchen' });
  await addAuthenticator(page);
  await signInAt(page, '127.0.0.1', api.url, admin);
  await expect(liveOrders(page)).toBeVisible();

  await page.goto(new URL(`/admin/vendors/${store.id}`, page.url()).href);
  await password(page).fill('not the password');
  await unlock(page);
  await expect(page.getByText('2 more failures')).toBeVisible();
  await expect(page.getByText('Linked Kitchen')).toHaveCount(0);

  await password(page).fill(admin.password);
  await unlock(page);
  await expect(page.getByText('Linked Kitchen').first()).toBeVisible();
});
