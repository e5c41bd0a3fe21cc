// Keeps the app's own code, so that it starts without a network. It holds nothing personal, and
// answers only for the app's pages and files: every other request passes it by.
/* global self, caches, URL, Request, fetch, BUILD */

/** tools/finish-web.mts writes `BUILD`: a version, each file's hash, and the pages' patterns. */
const { version, files, pages } = BUILD;
const cacheName = `app-${version}`;
const isPage = (path) => pages.some((pattern) => new RegExp(pattern).test(path));

// All or nothing. The hashes refuse a file from another version, as during a deployment.
async function install() {
  await caches.delete(cacheName);
  const requests = Object.entries(files).map(
    ([path, integrity]) => new Request(path, { integrity }),
  );
  await (await caches.open(cacheName)).addAll(requests);
  await self.skipWaiting();
}

/** A window that is still open may yet ask for a script of the version that it started with. */
async function removeEarlierVersions() {
  if ((await self.clients.matchAll()).length > 1) return;
  const names = await caches.keys();
  const earlier = names.slice(0, Math.max(0, names.indexOf(cacheName)));
  await Promise.all(earlier.map((name) => caches.delete(name)));
}

/** The windows that were given this version's page, until they ask for its first script. */
const starting = new Set();

const answer = async (request, path, options) =>
  (await caches.match(path, { ignoreVary: true, ...options })) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;

  if (request.mode === 'navigate') {
    if (!isPage(pathname)) return;
    event.respondWith(answer(request, '/index.html', { cacheName }));
    starting.add(event.resultingClientId);
  } else if (/^\/(_expo|assets)\//.test(pathname)) {
    // These have their hash or version in their name, so any cache's copy is the right one.
    event.respondWith(answer(request, pathname));
    if (starting.delete(event.clientId)) event.waitUntil(removeEarlierVersions());
  }
});
