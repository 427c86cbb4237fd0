import * as Notifications from 'expo-notifications';
import notifyKit, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { channelId, createChannels, toAndroid } from './androidChannels';
import { toPermission } from './phonePermission';
import type { NotificationPermission, SystemNotifications } from './types';

/** Android also lets the user switch off the orders' channel alone. */
async function withChannel(
  status: Notifications.NotificationPermissionsStatus,
): Promise<NotificationPermission> {
  const blocked = await notifyKit.isChannelBlocked(channelId('new_order'));
  return blocked ? 'refused' : toPermission(status);
}

export const systemNotifications: SystemNotifications = {
  prepare: createChannels,

  permission: () => Notifications.getPermissionsAsync().then(withChannel),

  askPermission: () =>
    Notifications.requestPermissionsAsync().then(withChannel),

  async show(notice) {
    await notifyKit.displayNotification(toAndroid(notice));
  },

  withdraw: (id) => notifyKit.cancelDisplayedNotification(id),

  async shownIds() {
    const shown = await notifyKit.getDisplayedNotifications();
    return shown.flatMap(({ id }) => id ?? []);
  },

  onTap(listener) {
    const open = (notification: Notification | undefined) => {
      const path = notification?.data?.path;
      if (typeof path === 'string') listener(path);
    };
    const onEvent = ({ type, detail }: Event) => {
      if (type === EventType.PRESS) open(detail.notification);
      return Promise.resolve();
    };
    notifyKit.onBackgroundEvent(onEvent);
    notifyKit.onForegroundEvent((event) => void onEvent(event));
    void notifyKit
      .getInitialNotification()
      .then((initial) => open(initial?.notification));
  },

  openSettings: () => notifyKit.openNotificationSettings(),
};
