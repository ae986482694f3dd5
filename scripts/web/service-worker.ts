// Keeps the web app's own files, so that it starts with no network. It never stores a reply of the API.

declare const BUILD_FILES: string[];

interface WorkerEvent extends Event {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}

const worker = self as unknown as {
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

const cacheName = 'wedding-companion';
const patienceMs = 2500;

/** Rejects whatever else may answer, such as a Wi-Fi login page. */
async function fetchPage(request: Request | string): Promise<Response> {
  const page = await fetch(request);
  if (!page.headers.has('x-app-page')) throw new Error('Not our page');
  return page;
}

async function keepFiles() {
  const cache = await caches.open(cacheName);
  const page = await fetchPage('/');
  await cache.addAll(BUILD_FILES);
  await cache.put('/', page);
  await worker.skipWaiting();
}

async function dropOldFiles() {
  const cache = await caches.open(cacheName);
  const current = new Set(['/', ...BUILD_FILES]);
  for (const request of await cache.keys()) {
    if (!current.has(new URL(request.url).pathname)) await cache.delete(request);
  }
  await worker.clients.claim();
}

async function freshOrKeptPage(request: Request): Promise<Response> {
  const fresh = fetchPage(request).catch(() => undefined);
  const tooSlow = new Promise<undefined>((resolve) => setTimeout(resolve, patienceMs));
  return (await Promise.race([fresh, tooSlow])) ?? (await caches.match('/', { ignoreVary: true })) ?? fetch(request);
}

worker.addEventListener('install', (event) => event.waitUntil(keepFiles()));
worker.addEventListener('activate', (event) => event.waitUntil(dropOldFiles()));
worker.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && /^\/($|app\b|i\/)/.test(pathname)) {
    event.respondWith(freshOrKeptPage(request));
  } else if (BUILD_FILES.includes(pathname)) {
    event.respondWith(caches.match(pathname, { ignoreVary: true }).then((kept) => kept ?? fetch(request)));
  }
});
