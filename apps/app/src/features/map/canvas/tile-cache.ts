import { addProtocol, type RequestParameters } from '@maptiler/sdk';
import { createStore, delMany, entries, get, set } from 'idb-keyval';

// The SDK's own cache keeps neither a style nor its TileJSON, so it cannot start a map offline.
const bodies = createStore('map-tiles', 'bodies');
const fetchTimes = createStore('map-tile-times', 'times');
const tripTimes = createStore('map-trip-times', 'times');

const PREFIX = 'kept';
const MAX_VIEWED = 3000;
const MAX_FOR_TRIPS = 12_000;
const FRESH_MS = 30 * 86_400_000;

async function fetchBody(url: string, signal?: AbortSignal): Promise<ArrayBuffer> {
  const response = await fetch(url, { signal, referrerPolicy: 'origin' });
  if (!response.ok)
    throw Object.assign(new Error(`The map's host answered ${response.status}.`), {
      status: response.status,
    });
  return response.arrayBuffer();
}

async function store(url: string, body: ArrayBuffer): Promise<void> {
  await set(url, body, bodies);
  await set(url, Date.now(), fetchTimes);
}

async function download(url: string, signal?: AbortSignal): Promise<ArrayBuffer> {
  const body = await fetchBody(url, signal);
  // A full disk costs the copy, and not the map.
  void store(url, body.slice(0)).catch(() => undefined);
  return body;
}

/** What was viewed before comes from the device, and is renewed behind the scenes once it is old. */
export async function fetchKept(url: string, signal?: AbortSignal): Promise<ArrayBuffer> {
  const [kept, fetchedAt = 0] = await Promise.all([
    get<ArrayBuffer>(url, bodies),
    get<number>(url, fetchTimes),
  ]).catch(() => []);
  if (!kept) return download(url, signal);
  if (Date.now() - fetchedAt > FRESH_MS) void download(url).catch(() => undefined);
  return kept;
}

export const parseJson = (body: ArrayBuffer): unknown => JSON.parse(new TextDecoder().decode(body));

/** Sends one of the map's requests through the cache. */
export const throughCache = (url: string): RequestParameters => ({
  url: url.replace(/^(?=https?:)/, `${PREFIX}-`),
});

/** Stores a tile of a downloaded area. Viewing other places never pushes it out. */
export async function keepForTrip(url: string, signal: AbortSignal): Promise<void> {
  const fetchedAt = (await get<number>(url, fetchTimes)) ?? 0;
  if (Date.now() - fetchedAt > FRESH_MS) await store(url, await fetchBody(url, signal));
  await set(url, Date.now(), tripTimes);
}

/** The addresses to delete, so that only the newest `most` stay. */
const oldest = (times: [string, number][], most: number): string[] =>
  times
    .sort(([, a], [, b]) => b - a)
    .slice(most)
    .map(([url]) => url);

async function dropOldest(): Promise<void> {
  const forTrips = await entries<string, number>(tripTimes);
  const isForTrip = new Set(forTrips.map(([url]) => url));
  // Only tiles are dropped. Styles, glyphs and sprites are few, and no tile can be drawn without them.
  const viewed = (await entries<string, number>(fetchTimes)).filter(
    ([url]) => /\/\d+\/\d+\/\d+/.test(url) && !isForTrip.has(url),
  );
  const dropped = [...oldest(viewed, MAX_VIEWED), ...oldest(forTrips, MAX_FOR_TRIPS)];
  await Promise.all([bodies, fetchTimes, tripTimes].map((kept) => delMany(dropped, kept)));
}

export function startTileCache(): void {
  for (const scheme of ['http', 'https'])
    addProtocol(`${PREFIX}-${scheme}`, async ({ url, type }, { signal }) => {
      const body = await fetchKept(url.slice(PREFIX.length + 1), signal);
      return { data: type === 'json' ? parseJson(body) : body };
    });
  void dropOldest().catch(() => undefined);
}
