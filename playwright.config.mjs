import { defineConfig } from '@playwright/test';
import { browserOptions } from './scripts/lib/browser.mjs';

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: true,
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  build: { external: ['**/dist/**'] },
  use: {
    viewport: { width: 1280, height: 800 },
    launchOptions: browserOptions(),
    screenshot: 'only-on-failure',
  },
});
