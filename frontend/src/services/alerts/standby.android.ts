// Android freezes an app soon after it leaves the screen, unless it runs a foreground service.
import notifyKit, {
  AlarmType,
  AndroidForegroundServiceType,
  TriggerType,
} from 'react-native-notify-kit';
import { channelId, toAndroid } from './androidChannels';
import type { Duty, Standby } from './types';

const SERVICE_ID = 'standby';
const WATCHDOG_ID = 'watchdog';
/** Long enough for a dead link to be noticed and replaced. */
const WATCHDOG_MS = 60_000;

let running = false;
let finishTask: () => void = () => undefined;

// The service has no work of its own: while it runs, the app's JavaScript keeps the socket.
notifyKit.registerForegroundService(
  () => new Promise((resolve) => (finishTask = resolve)),
);

async function runService({ status, warning }: Duty): Promise<void> {
  await notifyKit.displayNotification(
    toAndroid(
      { id: SERVICE_ID, title: status, body: '', path: warning.path },
      {
        channelId: channelId('standby'),
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
        ],
        ongoing: true,
        autoCancel: false,
        showTimestamp: false,
      },
    ),
  );
  running = true;
}

async function stopService(): Promise<void> {
  if (!running) return;
  running = false;
  await notifyKit.stopForegroundService();
  finishTask();
}

/** The system holds the alarm, so it fires even if this process is killed. Each heartbeat puts it off. */
async function setWatchdog(duty: Duty, now: number): Promise<void> {
  if (duty.windows.length === 0) {
    return notifyKit.cancelNotification(WATCHDOG_ID);
  }
  const untilOrders = Math.min(
    ...duty.windows.map(({ from }) => Math.max(0, (from ?? now) - now)),
  );
  await notifyKit.createTriggerNotification(
    toAndroid({ ...duty.warning, id: WATCHDOG_ID, sound: 'warning' }),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + untilOrders + WATCHDOG_MS,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** False when Android woke the app for a moment, with no screen and no service. It is about to be frozen again. */
const isAlive = (duty: Duty) => running || duty.appState === 'active';

export const standby: Standby = {
  async apply(duty, now) {
    if (!duty.expectsOrders) {
      await Promise.all([setWatchdog(duty, now), stopService()]);
    } else if (isAlive(duty)) {
      await Promise.all([setWatchdog(duty, now), runService(duty)]);
    }
  },

  async heard(duty, now) {
    if (!isAlive(duty)) return;
    await notifyKit.cancelDisplayedNotification(WATCHDOG_ID);
    await setWatchdog(duty, now);
  },

  battery: {
    isExempt: async () => !(await notifyKit.isBatteryOptimizationEnabled()),
    openSettings: () => notifyKit.openBatteryOptimizationSettings(),
  },
};
