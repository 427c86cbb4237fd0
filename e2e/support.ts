import { test as base } from '@playwright/test';
import 'reflect-metadata';
import { startApi, type TestApi } from '../backend/test/support/test-api';

export { expect } from '@playwright/test';
export { signIn } from './sign-in';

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
