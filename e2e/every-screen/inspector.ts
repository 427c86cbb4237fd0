import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from '../support';

export const PHONE = { width: 390, height: 844 };
const SIZES = [PHONE, { width: 1280, height: 800 }];

async function accessFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/**
 * The app's frame clips what sticks out, so the page's own scroll width proves nothing.
 * This finds each text or control that passes the edge of a box around it, bar those in a row made to scroll.
 */
function overflowing(page: Page) {
  return page.evaluate(() => {
    const sticksOut = (element: Element) => {
      const { left, right } = element.getBoundingClientRect();
      for (let box = element.parentElement; box; box = box.parentElement) {
        if (getComputedStyle(box).overflowX === 'auto') return false;
        const edge = box.getBoundingClientRect();
        const bounds =
          box.role ||
          getComputedStyle(box).borderLeftWidth !== '0px' ||
          box === document.body;
        if (
          bounds &&
          edge.width > 0 &&
          (right > edge.right + 1 || left < edge.left - 1)
        )
          return true;
      }
      return false;
    };
    return [...document.querySelectorAll('[dir=auto], button, input, textarea')]
      .filter((element) => element.checkVisibility() && sticksOut(element))
      .map((element) => element.textContent || element.outerHTML);
  });
}

/** Returns a check of whatever the page is showing, at each size. Faults fail the test once it has seen every screen. */
export function inspector(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });

  return async (screen: string) => {
    for (const size of SIZES) {
      const where = `${screen} at ${size.width} px`;
      await page.setViewportSize(size);
      // Polled, because the drawer slides to its new place after a resize.
      await expect
        .configure({ soft: true })
        .poll(() => overflowing(page), where)
        .toEqual([]);
      expect.soft(await accessFaults(page), where).toEqual([]);
      expect.soft(errors.splice(0), where).toEqual([]);
    }
  };
}
