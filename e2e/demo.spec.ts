import { expect, test as base } from '@playwright/test';
import { startDemo } from '../backend/test/demo/demo-process';
import { removeFolder, scratchFolder } from '../backend/test/support/databases';
import { signIn } from './support';

const test = base.extend<{ demo: Awaited<ReturnType<typeof startDemo>> }>({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const home = scratchFolder();
      const demo = await startDemo(home);
      await use(demo);
      await demo.stop();
      await removeFolder(home);
    },
    { timeout: 150_000 },
  ],
  baseURL: ({ demo }, use) => use(demo.url),
});

test.use({ viewport: { width: 1280, height: 800 } });

test('the demo’s vendor signs in, accepts an order and marks it ready', async ({
  demo,
  page,
}) => {
  const lane = (name: RegExp) => page.getByRole('region', { name });
  await signIn(page, { email: 'vendor@example.com', password: demo.password });
  await page.getByRole('button', { name: 'Start taking orders' }).click();
  await lane(/^New/)
    .getByRole('button', { name: /^Accept/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Accept · 20 min' }).click();
  await lane(/^Preparing/)
    .getByRole('button', { name: /^Mark Ready/ })
    .click();
  await expect(lane(/^Ready/).getByTestId(/^order-card-/)).toHaveCount(1);
});
