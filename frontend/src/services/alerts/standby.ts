// iOS suspends an app seconds after it leaves the screen, and only Apple's push service could wake it.
// So the screen stays on, and leaving schedules warnings. Android and the web have their own files.
import * as Notifications from 'expo-notifications';
import { keepScreenAwake } from './screenWake';
import { AWAY_WARNING, toContent } from './systemNotifications';
import type { Duty, OrderWindow, Standby } from './types';

const WARN_AFTER_SECONDS = [10, 120, 300, 900, 1800];
/** iOS keeps 64 scheduled notifications for an app. */
const MOST_WARNINGS = 60;

function warningDelays(windows: OrderWindow[], now: number): number[] {
  const delays = windows.flatMap(({ from, until }) =>
    WARN_AFTER_SECONDS.map(
      (after) => Math.ceil(Math.max(0, (from ?? now) - now) / 1000) + after,
    ).filter((delay) => until === null || now + delay * 1000 < until),
  );
  return [...new Set(delays)].sort((a, b) => a - b).slice(0, MOST_WARNINGS);
}

async function scheduleWarnings(duty: Duty, now: number): Promise<void> {
  await Promise.all(
    warningDelays(duty.windows, now).map((seconds, index) =>
      Notifications.scheduleNotificationAsync({
        identifier: `${AWAY_WARNING}${index}`,
        content: toContent({ ...duty.warning, sound: 'warning' }),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds,
        },
      }),
    ),
  );
}

async function dismissWarnings(): Promise<void> {
  for (const {
    request,
  } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.identifier.startsWith(AWAY_WARNING)) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}

export const standby: Standby = {
  async apply(duty, now) {
    await keepScreenAwake(duty.openNow);
    // The warnings are all that this app ever schedules.
    await Notifications.cancelAllScheduledNotificationsAsync();
    // `inactive` counts as leaving: an app that is swiped away in the switcher gets no later chance.
    await (duty.appState === 'active'
      ? dismissWarnings()
      : scheduleWarnings(duty, now));
  },
};
