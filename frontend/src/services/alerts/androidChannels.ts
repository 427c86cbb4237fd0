import * as Notifications from 'expo-notifications';
import type { Notification } from 'react-native-notify-kit';
import { colors } from '@/styles/tokens';
import type { ChannelNames, Notice, SoundName } from './types';

const ALARMS: SoundName[] = ['new_order', 'cancelled', 'warning'];

/** A channel's sound can never change. Raise the version to change one. */
export const channelId = (kind: keyof ChannelNames): string => `${kind}.v1`;

/** Through expo-notifications, because notify-kit can't put a channel on the alarm volume. */
export async function createChannels(names: ChannelNames): Promise<void> {
  const { AndroidAudioUsage, AndroidImportance, setNotificationChannelAsync } =
    Notifications;
  await Promise.all([
    ...ALARMS.map((sound) =>
      setNotificationChannelAsync(channelId(sound), {
        name: names[sound],
        importance: AndroidImportance.MAX,
        sound: `${sound}.wav`,
        audioAttributes: { usage: AndroidAudioUsage.ALARM },
        enableVibrate: true,
        vibrationPattern: [0, 600, 300, 600],
      }),
    ),
    setNotificationChannelAsync(channelId('messages'), {
      name: names.messages,
      importance: AndroidImportance.HIGH,
    }),
    setNotificationChannelAsync(channelId('standby'), {
      name: names.standby,
      importance: AndroidImportance.LOW,
      showBadge: false,
    }),
  ]);
}

/** notify-kit reads titles and bodies as HTML. */
function asText(words: string): string {
  return words.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}

export function toAndroid(
  { id, title, body, path, sound, insistent = false }: Notice,
  extras: Notification['android'] = {},
): Notification {
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: { path },
    android: {
      channelId: channelId(sound ?? 'messages'),
      smallIcon: 'notification_icon',
      color: colors.primary,
      loopSound: insistent,
      lightUpScreen: insistent,
      showTimestamp: true,
      pressAction: { id: 'default', launchActivity: 'default' },
      ...extras,
    },
  };
}
