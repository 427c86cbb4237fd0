import { test as base, type Page } from '@playwright/test';
import 'reflect-metadata';
import { startApi, type TestApi } from '../backend/test/support/test-api';

export { expect } from '@playwright/test';

/** Each test has a real server of its own, on an empty database, serving the built web app. */
export const test = base.extend<{ api: TestApi }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  api: async ({}, use) => {
    const api = await startApi();
    await use(api);
    await api.close();
  },
  baseURL: ({ api }, use) => use(api.url),
});

export async function signIn(
  page: Page,
  account: { email: string; password: string },
) {
  await page.goto('/sign-in');
  await page.getByLabel('E-mail').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.waitForURL(/orders|pending/);
}
