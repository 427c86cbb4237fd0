/* global self, caches */

/** `{id, files}`, written by scripts/stamp-worker.mjs. The development server leaves it null, and nothing is cached. */
const RELEASE = null;

const PAGE = '/index.html';
const SERVER_PATHS = /^\/(api|uploads|ws)(\/|$)/;
/** On a link that hangs, the saved page is better than a blank one. */
const PAGE_PATIENCE_MS = 4000;
/** A tab that was opened before an update still loads the previous release's screens. */
const RELEASES_KEPT = 2;

async function saveRelease() {
  const cache = await caches.open(RELEASE.id);
  // All of the files are saved, or none.
  if (!(await cache.match(PAGE))) await cache.addAll(RELEASE.files);
}

async function dropOldReleases() {
  const others = (await caches.keys()).filter((id) => id !== RELEASE.id);
  await Promise.all(
    others.slice(0, 1 - RELEASES_KEPT).map((id) => caches.delete(id)),
  );
}

async function saved(request) {
  return (
    (await caches.match(request, { cacheName: RELEASE.id })) ??
    (await caches.match(request))
  );
}

/** The server's page comes first, so that a reload with a connection always gets the newest release. */
async function loadPage(request) {
  const fresh = fetch(request);
  const prompt = await Promise.race([
    fresh.catch(() => null),
    new Promise((resolve) => setTimeout(resolve, PAGE_PATIENCE_MS, null)),
  ]);
  if (prompt && prompt.status < 500) return prompt;
  return (await saved(PAGE)) ?? fresh;
}

async function loadFile(request) {
  return (await saved(request)) ?? fetch(request);
}

/** Prefers the tab that is already taking orders: a new one would have to be clicked before it could sound. */
async function openInApp(path) {
  const [tab] = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  });
  if (!tab) return self.clients.openWindow(path);
  tab.postMessage({ open: path });
  return tab.focus();
}

self.addEventListener('install', (event) => {
  self.skipWaiting();
  // An update takes over only once it is saved. The first worker can't wait for that: notifications need it.
  if (RELEASE && self.registration.active) event.waitUntil(saveRelease());
});

// The app asks at each launch, which also makes up for a download that failed.
self.addEventListener('message', (event) => {
  if (RELEASE && event.data === 'save') event.waitUntil(saveRelease());
});

self.addEventListener('activate', (event) => {
  event.waitUntil(
    Promise.all([self.clients.claim(), RELEASE && dropOldReleases()]),
  );
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  const ours = origin === self.location.origin && !SERVER_PATHS.test(pathname);
  if (!RELEASE || !ours || request.method !== 'GET') return;
  event.respondWith(
    request.mode === 'navigate' ? loadPage(request) : loadFile(request),
  );
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openInApp(event.notification.data.path));
});
