// Keeps the web app for use without a network, and gets it through a link that is cut every few seconds.
declare const self: ServiceWorkerGlobalScope;

interface AppFile {
  sha256: string;
  type: string;
  /** The length of its gzipped twin, which can be fetched in parts. */
  zipped: number;
}

/** The build puts every file here, by its path, the most needed first. */
declare const FILES: Record<string, AppFile>;

const SERVER_PATHS = /^\/(t|g|01|api|auth)\/|^\/(health|openapi\.json)$/;
const SILENCE_MS = 30_000;
const TRIES_WITHOUT_PROGRESS = 4;
const PAUSE_MS = 1000;

const keyOf = (path: string): string => `${path}?${FILES[path]?.sha256}`;

/** The server's security headers. A page that is answered from here must be as restricted as one from there. */
let policy: Record<string, string> = {};

/** Hands over an answer's bytes as they come, and gives up when none has come for a while. */
async function stream(
  url: string,
  headers: HeadersInit,
  take: (chunk: Uint8Array<ArrayBuffer>) => void,
): Promise<void> {
  const abort = new AbortController();
  let timer = setTimeout(() => abort.abort(), SILENCE_MS);
  try {
    const response = await fetch(url, { headers, signal: abort.signal });
    if (response.status !== ('range' in headers ? 206 : 200)) throw new Error(`${url}: ${response.status}`);
    policy = Object.fromEntries([...response.headers].filter(([name]) => /-policy$|-options$/.test(name)));
    const reader = (response.body as NonNullable<Response['body']>).getReader();
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      take(read.value);
      clearTimeout(timer);
      timer = setTimeout(() => abort.abort(), SILENCE_MS);
    }
  } finally {
    clearTimeout(timer);
  }
}

async function fetchWhole(path: string): Promise<Blob> {
  const chunks: BlobPart[] = [];
  await stream(path, {}, (chunk) => chunks.push(chunk));
  return new Blob(chunks);
}

async function tellProgress(path: string, share: number): Promise<void> {
  for (const page of await self.clients.matchAll()) page.postMessage({ path, share }, []);
}

/** A browser cannot resume what it decompresses as it comes. So this asks for the gzipped file, and keeps each part. */
async function fetchInParts(path: string, { zipped }: AppFile): Promise<Blob> {
  const parts = await caches.open('app-parts');
  let had = (await (await parts.match(keyOf(path)))?.blob()) ?? new Blob();
  for (let misses = 0; had.size < zipped;) {
    const chunks: BlobPart[] = [];
    await stream(`${path}.gz`, { range: `bytes=${had.size}-` }, (chunk) => chunks.push(chunk)).catch(
      () => undefined,
    );
    misses = chunks.length > 0 ? 0 : misses + 1;
    if (misses === TRIES_WITHOUT_PROGRESS) throw new Error(`${path} cannot be reached.`);
    if (misses > 0) await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    had = new Blob([had, ...chunks]);
    if (had.size < zipped) await parts.put(keyOf(path), new Response(had));
    await tellProgress(path, had.size / zipped);
  }
  await parts.delete(keyOf(path));
  return new Response(had.stream().pipeThrough(new DecompressionStream('gzip'))).blob();
}

let isLinkWeak = false;

async function download(path: string, file: AppFile): Promise<void> {
  const whole = isLinkWeak ? undefined : await fetchWhole(path).catch(() => undefined);
  isLinkWeak ||= !whole;
  const body = whole ?? (await fetchInParts(path, file));
  // A captive portal answers anything with its own page.
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', await body.arrayBuffer()));
  if (btoa(String.fromCodePoint(...digest)) !== file.sha256)
    throw new Error(`${path} is not the app's file.`);
  const headers = { 'content-type': file.type, ...policy };
  await (await caches.open('app')).put(keyOf(path), new Response(body, { headers }));
}

const underWay = new Map<string, Promise<void>>();

async function obtain(path: string): Promise<Response> {
  const kept = await caches.match(keyOf(path), { cacheName: 'app' });
  if (kept) return kept;
  if (!underWay.has(path))
    underWay.set(
      path,
      download(path, FILES[path] as AppFile).finally(() => underWay.delete(path)),
    );
  await underWay.get(path);
  return obtain(path);
}

async function obtainAll(): Promise<void> {
  for (const path of Object.keys(FILES)) await obtain(path);
}

async function forgetOtherVersions(): Promise<void> {
  const wanted = new Set(Object.keys(FILES).map((path) => new URL(keyOf(path), self.location.href).href));
  for (const name of await caches.keys()) {
    if (name.startsWith('workbox-')) await caches.delete(name);
    if (!name.startsWith('app')) continue;
    const cache = await caches.open(name);
    for (const request of await cache.keys()) if (!wanted.has(request.url)) await cache.delete(request);
  }
}

/** Where the app itself asks the server. `/sync` is also a screen, which is asked for in another mode. */
const CALLS = ['/sync', '/sync/*', '/api/*', '/auth/*', '/health'];

type Installing = ExtendableEvent & { addRoutes?: (rules: object[]) => Promise<void> };

// In Chromium, a call that passes through this worker while it makes way for the next wakes it again, and holds the
// update up for half a minute or more. So calls go round it.
self.addEventListener('install', (event: Installing) => {
  const rules = CALLS.map((urlPattern) => ({
    condition: { urlPattern, requestMode: 'cors' },
    source: 'network',
  }));
  event.waitUntil(Promise.resolve(event.addRoutes?.(rules)).catch(() => undefined));
});

// The first version takes over at once, so that it can fetch for the page. A later one waits until it is complete.
self.addEventListener('install', (event) => self.registration.active && event.waitUntil(obtainAll()));
self.addEventListener('activate', (event) =>
  event.waitUntil(forgetOtherVersions().then(() => self.clients.claim())),
);

self.addEventListener('message', (event) => {
  const { type } = event.data as { type: string };
  if (type === 'SKIP_WAITING') void self.skipWaiting();
  if (type === 'LINK_IS_WEAK') isLinkWeak = true;
  if (type === 'STORE_ALL') event.waitUntil(obtainAll().then(() => event.ports[0]?.postMessage(true)));
});

self.addEventListener('fetch', (event) => {
  const { method, mode, url } = event.request;
  const { origin, pathname } = new URL(url);
  if (method !== 'GET' || origin !== self.location.origin) return;
  const path =
    mode === 'navigate' && !SERVER_PATHS.test(pathname) && !FILES[pathname] ? '/index.html' : pathname;
  // A server that was upgraded in the middle of a first visit has other files under the same names.
  if (FILES[path]) event.respondWith(obtain(path).catch(() => fetch(event.request)));
});
