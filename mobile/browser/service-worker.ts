import { APP_SHELL_PATH, isAppAddress, SECOND_MS } from '@opinion-spectrum/contract';

declare const self: ServiceWorkerGlobalScope;

/** Written in by the build. Any change to a file changes this script, and so installs it anew. */
declare const RELEASE: { name: string; files: string[] };

/** A page that takes longer than this comes from the device instead. */
const FRESH_TOPICS_WAIT_MS = 2 * SECOND_MS;

async function keepRelease(): Promise<void> {
  const cache = await caches.open(RELEASE.name);
  // A file that is not named by its content may be stale in the browser's own cache.
  const requests = [APP_SHELL_PATH, ...RELEASE.files].map(
    (path) => new Request(path, { cache: path.startsWith('/_expo/') ? 'default' : 'reload' }),
  );
  try {
    await cache.addAll(requests);
  } catch (error) {
    await caches.delete(RELEASE.name);
    throw error;
  }
  await self.skipWaiting();
}

/** The release before this one stays, for a tab that is still running it. */
async function dropOlderReleases(): Promise<void> {
  const others = (await caches.keys()).filter((name) => name !== RELEASE.name);
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

function kept(path: string): Promise<Response | undefined> {
  return caches.match(path, { cacheName: RELEASE.name, ignoreVary: true });
}

/** The server's page comes first, so a new release is running from its first visit. */
async function page(request: Request): Promise<Response> {
  const asked = fetch(request);
  const tooSlow = new Promise<null>((resolve) => setTimeout(resolve, FRESH_TOPICS_WAIT_MS, null));
  const fresh = await Promise.race([asked.catch(() => null), tooSlow]);
  if (fresh && fresh.status < 500) return fresh;
  return (await kept(APP_SHELL_PATH)) ?? asked;
}

async function file(request: Request, path: string): Promise<Response> {
  return (await kept(path)) ?? (await caches.match(path, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(keepRelease()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderReleases()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return;
  if (request.mode === 'navigate') {
    if (isAppAddress(pathname)) event.respondWith(page(request));
  } else if (pathname.startsWith('/_expo/') || RELEASE.files.includes(pathname)) {
    event.respondWith(file(request, pathname));
  }
});
