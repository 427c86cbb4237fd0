const orders = (count: number) =>
  count === 1 ? '1 new order' : `${count} new orders`;

export const alerts = {
  channels: {
    new_order: 'New orders',
    cancelled: 'Cancelled orders',
    warning: 'Warnings about missed orders',
    messages: 'Messages and announcements',
    standby: 'Listening for orders',
  },
  notices: {
    newOrder: (number: number) => `New order #${number}`,
    stillWaiting: (number: number) => `Order #${number} is still waiting`,
    cancelled: (number: number) => `Order #${number} was cancelled`,
    items: (count: number) => (count === 1 ? '1 item' : `${count} items`),
    stillPaused: (store: string) => `${store} is still paused`,
    stillPausedBody: 'It is opening time. Reopen to take orders.',
    pausedItself: (store: string) => `${store} paused itself`,
    pausedBecause: {
      no_device: 'No device was listening for orders.',
      timed_out: 'Two orders in a row went unanswered.',
    },
    signedOut: 'Signed out: orders will not ring here',
    signedOutBody: 'Sign in again to keep receiving orders.',
    away: 'Open the app to keep receiving orders',
    awayBody: 'New orders are not reaching this device.',
    test: 'Test alert',
    testBody: 'This device can be reached.',
  },
  standby: {
    listening: 'Listening for orders',
    reconnecting: 'Reconnecting: orders can’t reach this device',
    muted: 'Order notifications are off',
  },
  bar: {
    waiting: orders,
    openNext: 'Open the next one',
    silence: 'Silence',
    silenced: 'Silenced for a minute',
    start: 'Start taking orders',
    soundOff: 'Orders can’t ring in this tab yet',
  },
  permission: {
    refused: 'Notifications are blocked',
    undecided: 'Notifications are not allowed yet',
    unsupported: 'This browser can’t show notifications',
    consequence: 'Nothing will pop up while the app is in the background.',
    browserSteps:
      'Click the icon at the left of the address bar, open the site’s settings and allow Notifications.',
    browserNeeds:
      'Keep this tab open. Notifications need an https address and, on an iPhone or iPad, Add to Home Screen.',
    openSettings: 'Open settings',
    allow: 'Allow notifications',
  },
  turnedOff: {
    title: 'Order notifications are off',
    message: 'Orders still ring while the app is open.',
    change: 'Open Profile',
  },
  check: {
    title: 'Alert check',
    thisDevice: 'This device',
    connection: 'Connection',
    sound: 'Sound',
    notifications: 'Notifications',
    battery: 'Battery saving',
    ready: 'Ready',
    off: 'Off',
    permissions: {
      refused: 'Blocked',
      undecided: 'Not allowed yet',
      unsupported: 'Not available',
    },
    soundSteps: 'Press the button at the foot of the screen to turn it on.',
    exempt: 'Exempt',
    restricted: 'May stop alerts',
    batterySteps:
      'Find this app in the list and choose “Don’t optimize” or “Unrestricted”.',
    keepOpen:
      'An iPhone or iPad hears orders only while this app is on screen.',
    sendTest: 'Send a test alert',
    testHint:
      'It rings on every connected device. If you hear nothing, turn the volume up.',
    testArrived: 'The test alert reached this device.',
    testAwaited: 'Sent. It has not reached this device yet.',
    otherDevices: 'Your other devices',
    noOtherDevices: 'None. Sign in on a second device, and both will ring.',
    unknownDevice: 'Unknown device',
    signedIn: (when: string) => `Signed in ${when}`,
    deviceStates: {
      listening: 'Listening',
      muted: 'Muted',
      offline: 'Not connected',
    },
  },
  autoPause: {
    title: 'Automatic pause',
    pause_when_unheard: {
      label: 'Pause when no device is listening',
      hint: 'After 5 minutes. The store reopens when a device returns.',
    },
    pause_after_timeouts: {
      label: 'Pause after two unanswered orders',
      hint: 'When two in a row time out. It stays paused until you reopen.',
    },
  },
  unheard: {
    title: (count: number) =>
      count === 1
        ? '1 open store has no device listening'
        : `${count} open stores have no device listening`,
    since: (when: string) => `since ${when}`,
    call: 'Call',
    callStore: (store: string) => `Call ${store}`,
    showAll: 'Show all',
    showFewer: 'Show fewer',
    failed: 'Can’t check which stores have a device listening.',
  },
};
