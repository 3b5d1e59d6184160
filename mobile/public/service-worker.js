/* global APP_BUILD */
// Keeps the app's own files in the browser, so that it starts without a connection as it does on a phone.
// The build puts `APP_BUILD`, the list of files and a hash of them, ahead of this code. Data is never cached here.
const PAGE_WAIT_MS = 500;

const cached = (request) => caches.match(request, { cacheName: APP_BUILD.id, ignoreVary: true });

self.addEventListener('install', (event) => {
  const keepFiles = caches.open(APP_BUILD.id).then((cache) => cache.addAll(APP_BUILD.files));
  event.waitUntil(keepFiles.then(() => self.skipWaiting()));
});

self.addEventListener('activate', (event) => {
  const dropOlder = (names) =>
    names.filter((name) => name !== APP_BUILD.id).map((name) => caches.delete(name));
  event.waitUntil(caches.keys().then((names) => Promise.all(dropOlder(names))));
});

/** The server's page if it answers promptly, so that a new release shows at once. */
async function page(request) {
  const answer = await fetch(request.url, { signal: AbortSignal.timeout(PAGE_WAIT_MS) }).catch(
    () => undefined,
  );
  if (answer?.ok && answer.headers.has('x-server-time')) return answer;
  return (await cached('index.html')) ?? answer ?? Response.error();
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || !request.url.startsWith(self.registration.scope)) return;
  const isScreen = request.mode === 'navigate' && !/\.\w+$/.test(new URL(request.url).pathname);
  event.respondWith(isScreen ? page(request) : cached(request).then((file) => file ?? fetch(request)));
});
