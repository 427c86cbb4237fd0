import type { NotificationPermission, SystemNotifications } from './types';

const PERMISSIONS = {
  granted: 'granted',
  default: 'undecided',
  denied: 'refused',
} as const;

// Browsers leave these out on plain HTTP, and Safari on iOS until the app is on the home screen.
const hasWorkers = 'serviceWorker' in navigator;
const supported = hasWorkers && 'Notification' in window;

function permission(): Promise<NotificationPermission> {
  return Promise.resolve(
    supported ? PERMISSIONS[Notification.permission] : 'unsupported',
  );
}

/**
 * Chrome forgets a notification that is still being shown when the list is read, so that it can be
 * neither withdrawn nor opened. The two take turns, across tabs too.
 */
async function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
  return await navigator.locks.request('notifications', step);
}

async function shown(tag?: string): Promise<Notification[]> {
  if (!supported) return [];
  const worker = await navigator.serviceWorker.getRegistration();
  return worker ? inTurn(() => worker.getNotifications({ tag })) : [];
}

export const systemNotifications: SystemNotifications = {
  async prepare() {
    if (!hasWorkers) return;
    await navigator.serviceWorker.register('/service-worker.js');
    (await navigator.serviceWorker.ready).active?.postMessage('save');
  },

  permission,

  async askPermission() {
    if (supported) await Notification.requestPermission();
    return permission();
  },

  async show({ id, title, body, path, insistent }) {
    const options = {
      tag: id,
      body,
      data: { path },
      icon: '/icons/icon-192.png',
      badge: '/icons/badge-96.png',
      renotify: true,
      requireInteraction: insistent,
    };
    // Chrome on Android shows notifications only through a service worker.
    const worker = await navigator.serviceWorker.ready;
    await inTurn(() => worker.showNotification(title, options));
  },

  async withdraw(id) {
    for (const notification of await shown(id)) notification.close();
  },

  shownIds: async () => (await shown()).map(({ tag }) => tag),

  onTap(listener) {
    if (!hasWorkers) return;
    navigator.serviceWorker.onmessage = ({
      data,
    }: MessageEvent<{ open: string }>) => listener(data.open);
  },

  openSettings: null,
};
