// iOS. Android and the web have their own files.
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { toPermission } from './phonePermission';
import type { Notice, SystemNotifications } from './types';

export const AWAY_WARNING = 'away:';

export function toContent({
  title,
  body,
  path,
  sound,
}: Omit<Notice, 'id'>): Notifications.NotificationContentInput {
  return {
    title,
    body,
    data: { path },
    sound: sound ? `${sound}.wav` : true,
    interruptionLevel: sound ? 'timeSensitive' : 'active',
  };
}

export const systemNotifications: SystemNotifications = {
  prepare() {
    Notifications.setNotificationHandler({
      handleNotification({ request }) {
        // Asked only while the app is on screen, where "Open the app" would be untrue.
        const show = !request.identifier.startsWith(AWAY_WARNING);
        return Promise.resolve({
          shouldShowBanner: show,
          shouldShowList: show,
          shouldPlaySound: show,
          shouldSetBadge: false,
        });
      },
    });
    return Promise.resolve();
  },

  permission: () => Notifications.getPermissionsAsync().then(toPermission),

  askPermission: () =>
    Notifications.requestPermissionsAsync().then(toPermission),

  async show(notice) {
    await Notifications.scheduleNotificationAsync({
      identifier: notice.id,
      content: toContent(notice),
      trigger: null,
    });
  },

  withdraw: (id) => Notifications.dismissNotificationAsync(id),

  async shownIds() {
    const shown = await Notifications.getPresentedNotificationsAsync();
    return shown.map(({ request }) => request.identifier);
  },

  onTap(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    };
    open(Notifications.getLastNotificationResponse());
    Notifications.addNotificationResponseReceivedListener(open);
  },

  openSettings: () => Linking.openSettings(),
};
