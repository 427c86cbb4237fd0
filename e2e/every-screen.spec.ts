import { inspector } from './every-screen/inspector';
import { busyPlatform } from './every-screen/platform';
import { TOURS, WORDS } from './every-screen/tours';
import { test } from './support';

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ mode: 'parallel', timeout: 600_000 });

for (const [locale, words] of Object.entries(WORDS)) {
  test.describe(locale, () => {
    test.use({ locale });

    for (const [who, tour] of Object.entries(TOURS)) {
      test(`the ${who}’s screens are accessible, fit a phone and a laptop, and log no error`, async ({
        api,
        page,
      }) => {
        const inspect = inspector(page);
        await tour({ page, words, inspect, platform: await busyPlatform(api) });
      });
    }
  });
}
