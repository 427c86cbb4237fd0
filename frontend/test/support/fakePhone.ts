// Stand-ins for the native sound and notification modules. They share one `phone`, which tests read and set.
// notify-kit's own validators still run, so a notification that the library would refuse fails here too.

function freshPhone() {
  return {
    permission: 'granted' as 'granted' | 'denied' | 'undetermined',
    /** What the user answers when asked. */
    answer: 'granted' as 'granted' | 'denied',
    blockedChannels: [] as string[],
    batterySaving: false,
    /** Makes a player accept `play()` and stay quiet. */
    speakerBroken: false,
    refusesNotifications: false,
    channels: new Map(),
    /** In the notification centre now, by id. */
    shown: new Map(),
    /** Every notification ever posted. */
    posted: [],
    scheduled: new Map(),
    service: null,
    awake: false,
    audioMode: null,
    /** Every sound ever started. */
    played: [] as string[],
    /** The notification whose tap launched the app. */
    launchedBy: null,
    handler: null,
    tap: (_id: string) => {},
  };
}

/** The players outlive a test, as the app's store does. */
export const phone = { ...freshPhone(), players: [] };
export const resetPhone = () => void Object.assign(phone, freshPhone());
export const isRinging = () =>
  phone.players.some((player) => player.playing && player.loop);

function post(notification) {
  if (phone.refusesNotifications)
    throw new Error('The notification was refused.');
  phone.shown.set(notification.id, notification);
  phone.posted.push(notification);
}

export const fakeAudio = {
  setAudioModeAsync: async (mode) => void (phone.audioMode = mode),
  createAudioPlayer(source: string) {
    let onStatus = (_status) => {};
    const player = {
      playing: false,
      loop: false,
      muted: false,
      play() {
        if (phone.speakerBroken) return;
        player.playing = true;
        phone.played.push(source);
        void Promise.resolve().then(player.reportStatus);
      },
      pause: () => void (player.playing = false),
      seekTo: async () => {},
      addListener: (_event, listener) => void (onStatus = listener),
      /** The real player does this twice a second. */
      reportStatus: () =>
        onStatus({ playing: player.playing, mute: player.muted }),
    };
    phone.players.push(player);
    return player;
  },
};

export const fakeKeepAwake = {
  useKeepAwake() {},
  activateKeepAwakeAsync: async () => void (phone.awake = true),
  deactivateKeepAwake: async () => void (phone.awake = false),
};

const permissionStatus = () => ({
  status: phone.permission,
  granted: phone.permission === 'granted',
});
const asResponse = (content) => ({ notification: { request: { content } } });

export const fakeNotifications = () => ({
  ...jest.requireActual(
    'expo-notifications/build/NotificationChannelManager.types',
  ),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  getPermissionsAsync: async () => permissionStatus(),
  async requestPermissionsAsync() {
    if (phone.permission === 'undetermined') phone.permission = phone.answer;
    return permissionStatus();
  },
  setNotificationHandler: (handler) => void (phone.handler = handler),
  setNotificationChannelAsync: async (id, channel) =>
    void phone.channels.set(id, channel),
  async scheduleNotificationAsync({ identifier: id, content, trigger }) {
    if (trigger) phone.scheduled.set(id, { id, ...content, trigger });
    else post({ id, ...content });
  },
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  dismissNotificationAsync: async (id) => void phone.shown.delete(id),
  getPresentedNotificationsAsync: async () =>
    [...phone.shown.keys()].map((identifier) => ({ request: { identifier } })),
  getLastNotificationResponse: () =>
    phone.launchedBy && asResponse(phone.launchedBy),
  clearLastNotificationResponse: () => void (phone.launchedBy = null),
  addNotificationResponseReceivedListener(listener) {
    phone.tap = (id) => listener(asResponse(phone.shown.get(id)));
  },
});

export function fakeNotifyKit() {
  const actual = (path) =>
    jest.requireActual(`react-native-notify-kit/dist/${path}`);
  const validate = (notification) =>
    actual('validators/validateNotification').default(notification);
  const { EventType } = actual('types/Notification');
  return {
    __esModule: true,
    EventType,
    ...actual('types/NotificationAndroid'),
    ...actual('types/Trigger'),
    default: {
      registerForegroundService() {},
      stopForegroundService: async () => void (phone.service = null),
      async displayNotification(notification) {
        const valid = validate(notification);
        if (valid.android.asForegroundService) phone.service = valid;
        else post(valid);
      },
      async createTriggerNotification(notification, trigger) {
        phone.scheduled.set(notification.id, {
          ...validate(notification),
          trigger: actual('validators/validateTrigger').default(trigger),
        });
      },
      cancelDisplayedNotification: async (id) => void phone.shown.delete(id),
      async cancelNotification(id) {
        phone.shown.delete(id);
        phone.scheduled.delete(id);
      },
      getDisplayedNotifications: async () =>
        [...phone.shown.keys()].map((id) => ({ id })),
      getInitialNotification: async () =>
        phone.launchedBy && { notification: phone.launchedBy },
      onForegroundEvent() {},
      onBackgroundEvent(listener) {
        phone.tap = (id) =>
          listener({
            type: EventType.PRESS,
            detail: { notification: phone.shown.get(id) },
          });
      },
      isChannelBlocked: async (id) => phone.blockedChannels.includes(id),
      isBatteryOptimizationEnabled: async () => phone.batterySaving,
      openBatteryOptimizationSettings: jest.fn(async () => {}),
      openNotificationSettings: jest.fn(async () => {}),
    },
  };
}
