import type { Page } from '@playwright/test';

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
