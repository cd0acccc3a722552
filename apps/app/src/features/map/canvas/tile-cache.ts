import { addProtocol, type RequestParameters } from '@maptiler/sdk';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

// The SDK's own cache keeps neither a style nor its TileJSON, so it cannot start a map offline.
const bodies = createStore('map-tiles', 'bodies');
const fetchTimes = createStore('map-tile-times', 'times');

const PREFIX = 'kept';
const MAX_ENTRIES = 3000;
const FRESH_MS = 30 * 86_400_000;

async function download(url: string, signal?: AbortSignal): Promise<ArrayBuffer> {
  const response = await fetch(url, { signal, referrerPolicy: 'origin' });
  if (!response.ok)
    throw Object.assign(new Error(`The map's host answered ${response.status}.`), {
      status: response.status,
    });
  const body = await response.arrayBuffer();
  // A full disk costs the copy, and not the map.
  void Promise.all([set(url, body.slice(0), bodies), set(url, Date.now(), fetchTimes)]).catch(
    () => undefined,
  );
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

async function dropOldest(): Promise<void> {
  const urls = await keys<string>(fetchTimes);
  if (urls.length <= MAX_ENTRIES) return;
  // Styles, glyphs and sprites are few, and every tile needs them.
  const tiles = await Promise.all(
    urls
      .filter((url) => /\/\d+\/\d+\/\d+/.test(url))
      .map(async (url) => ({ url, at: (await get<number>(url, fetchTimes)) ?? 0 })),
  );
  const oldest = tiles
    .sort((a, b) => a.at - b.at)
    .slice(0, urls.length - MAX_ENTRIES)
    .map(({ url }) => url);
  await Promise.all([delMany(oldest, bodies), delMany(oldest, fetchTimes)]);
}

export function startTileCache(): void {
  for (const scheme of ['http', 'https'])
    addProtocol(`${PREFIX}-${scheme}`, async ({ url, type }, { signal }) => {
      const body = await fetchKept(url.slice(PREFIX.length + 1), signal);
      return { data: type === 'json' ? parseJson(body) : body };
    });
  void dropOldest().catch(() => undefined);
}
