import type { BrowserContext } from '@playwright/test';

const HOST = 'https://api.maptiler.com';
export const KEY = 'test-key';
export const [FOREST, WATER] = ['0,128,0', '0,0,255'];

const attribution =
  '<a href="https://www.maptiler.com/copyright/" target="_blank">&copy; MapTiler</a> <a href="https://www.openstreetmap.org/copyright" target="_blank">&copy; OpenStreetMap contributors</a>';

/** A vector tile whose layer `water` is one square that covers it. */
const WATER_TILE = Buffer.from('1a2078020a05776174657212121803220e0900001a804000008040ff3f000f288020', 'hex');

const tileJson = (path: string) => ({
  tilejson: '2.1.0',
  tiles: [`${HOST}/tiles/${path}?key=${KEY}`],
  maxzoom: 15,
  attribution,
});

const style = (sources: object, layers: object[]) => ({
  version: 8,
  sources: { ...sources, maptiler_attribution: { type: 'vector', attribution } },
  layers: [{ id: 'Background', type: 'background', paint: { 'background-color': 'white' } }, ...layers],
  glyphs: `${HOST}/fonts/{fontstack}/{range}.pbf?key=${KEY}`,
  sprite: `${HOST}/maps/streets-v4/sprite`,
});

const DOCUMENTS: Record<string, object> = {
  '/maps/hybrid-v4/style.json': style(
    { satellite: { type: 'raster', url: `${HOST}/tiles/satellite-v2/tiles.json?key=${KEY}` } },
    [{ id: 'Satellite', type: 'raster', source: 'satellite' }],
  ),
  '/maps/streets-v4/style.json': style(
    { planet: { type: 'vector', url: `${HOST}/tiles/v4/tiles.json?key=${KEY}` } },
    [
      {
        id: 'Water',
        type: 'fill',
        source: 'planet',
        'source-layer': 'water',
        paint: { 'fill-color': `rgb(${WATER})` },
      },
    ],
  ),
  '/tiles/satellite-v2/tiles.json': tileJson('satellite-v2/{z}/{x}/{y}.jpg'),
  '/tiles/v4/tiles.json': tileJson('v4/{z}/{x}/{y}.pbf'),
  '/maps/streets-v4/sprite.json': {},
};

/** Answers MapTiler's documented addresses inside the browser, and fails every other request for another host. */
export async function standInForMapTiler(context: BrowserContext) {
  const page = await context.newPage();
  await page.setContent(`<body style="background: rgb(${FOREST})">`);
  const picture = await page.screenshot({ clip: { x: 0, y: 0, width: 256, height: 256 } });
  await page.close();

  const maptiler = { asked: [] as URL[], key: KEY, isReachable: true };
  await context.route(
    ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
    (route) => {
      const url = new URL(route.request().url());
      maptiler.asked.push(url);
      if (url.origin !== HOST || !maptiler.isReachable) return route.abort();
      const path = url.pathname;
      const answer = (response: object) =>
        route.fulfill({
          headers: { 'access-control-allow-origin': '*', 'cache-control': 'no-store' },
          ...response,
        });
      if (path === '/resources/logo.svg')
        return route.fulfill({
          contentType: 'image/svg+xml',
          body: '<svg xmlns="http://www.w3.org/2000/svg" width="100" height="30"><rect width="100" height="30"/></svg>',
        });
      if (!path.includes('/sprite') && url.searchParams.get('key') !== maptiler.key)
        return answer({ status: 403 });
      if (path in DOCUMENTS) return answer({ json: DOCUMENTS[path] });
      if (/\.(jpg|png)$/.test(path)) return answer({ body: picture });
      if (path.endsWith('.pbf')) return answer({ body: path.startsWith('/tiles/') ? WATER_TILE : '' });
      return answer({ status: 404 });
    },
  );
  return maptiler;
}
