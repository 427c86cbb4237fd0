import type { Page } from '@playwright/test';

declare global {
  interface Window {
    probes: {
      players: Set<HTMLMediaElement>;
      sounded: string[];
      wakeLocks: number;
    };
  }
}

/** Call it before the page loads. It only watches: sounds and locks are still the browser's own. */
export async function watchSoundAndScreen(page: Page): Promise<void> {
  await page.addInitScript(`
    window.probes = { players: new Set(), sounded: [], wakeLocks: 0 };
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      probes.players.add(this);
      const playing = play.call(this);
      playing.then(() => this.muted || probes.sounded.push(this.src.match(/(\\w+)\\.\\w+\\.wav$/)[1]), () => {});
      return playing;
    };
    const request = WakeLock.prototype.request;
    WakeLock.prototype.request = function (type) {
      probes.wakeLocks += 1;
      return request.call(this, type);
    };
  `);
}

export function isRinging(page: Page): Promise<boolean> {
  return page.evaluate(() =>
    [...window.probes.players].some(
      (player) => player.loop && !player.paused && !player.muted,
    ),
  );
}

/** The sounds that have started, in order. */
export function sounded(page: Page): Promise<string[]> {
  return page.evaluate(() => window.probes.sounded);
}

/** What is in the browser's notification centre. */
export function notifications(page: Page) {
  return page.evaluate(async () => {
    const worker = await navigator.serviceWorker.ready;
    // The app's own lock: a read must not overlap a notification being shown.
    const shown = await navigator.locks.request('notifications', () =>
      worker.getNotifications(),
    );
    return shown.map(({ title, body }) => ({ title, body }));
  });
}

/** Playwright's pages always count as visible. */
export function setHidden(page: Page, hidden: boolean): Promise<void> {
  return page.evaluate(
    (state) => {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );
}

/** A notification is outside the page, where nothing can click it. This hands the worker the same event. */
export async function clickNotification(page: Page): Promise<void> {
  await page.context().serviceWorkers()[0]!.evaluate(`
    registration.getNotifications().then(([notification]) => {
      dispatchEvent(new NotificationEvent('notificationclick', { notification }));
    })
  `);
}
