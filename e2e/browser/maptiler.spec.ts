import type { Page } from '@playwright/test';
import { SQUARE } from '../support/cooperative.ts';
import { FOREST, KEY, standInForMapTiler, WATER } from '../support/maptiler.ts';
import { startServer } from '../support/server.ts';
import { button, expect, goOffline, link, PHONE, test as base } from './fixtures.ts';

const test = base.extend({
  // Should a request slip past the routing, its host has no address.
  launchOptions: [
    ({ launchOptions }, use) =>
      use({
        ...launchOptions,
        args: ['--no-proxy-server', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
      }),
    { scope: 'worker' },
  ],
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startServer({ MAPTILER_KEY: KEY, MAP_DOWNLOADS: 'true' });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
});
test.use(PHONE);

/** The colour of the map's background, as "r,g,b". */
async function background(page: Page) {
  const { x, y } = (await page.getByTestId('map').boundingBox())!;
  const shot = await page.screenshot({ clip: { x: x + 15, y: y + 100, width: 1, height: 1 } });
  return page.evaluate(async (bytes) => {
    const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
    canvas.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
    return canvas.getImageData(0, 0, 1, 1).data.slice(0, 3).join();
  }, Array.from(shot));
}

test('MapTiler draws satellite and streets by key, with its credits and no telemetry, also offline', async ({
  page,
  context,
  coop,
  signIn,
}) => {
  const maptiler = await standInForMapTiler(context);
  const producer_id = await coop.addProducer('Aya');
  await coop.api.create('plot', { producer_id, commodity_id: coop.cocoa, geometry: SQUARE });
  await signIn(['field_officer']);
  async function seeBothStyles() {
    await page.goto('/plots/map');
    await expect(page.getByTestId('map')).toBeVisible();
    await expect.poll(() => background(page)).toBe(FOREST);
    await expect(page.getByText('Drawing the map…')).toBeHidden();
    for (const credit of ['© MapTiler', '© OpenStreetMap contributors'])
      await expect(link(page, credit)).toBeInViewport();
    await button(page, 'Streets').click();
    await expect.poll(() => background(page)).toBe(WATER);
    await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false');
  }

  await seeBothStyles();
  await expect(link(page, 'MapTiler logo')).toBeInViewport();
  // The SDK would post its telemetry two seconds after a map is made.
  await page.waitForTimeout(2500);
  for (const { href } of maptiler.asked)
    expect(href).toMatch(
      /^https:\/\/api\.maptiler\.com\/(maps|tiles|fonts|resources)\/[^?]+(\?key=test-key)?$/,
    );

  maptiler.isReachable = false;
  await goOffline(page);
  await seeBothStyles();
});

test('with a key that MapTiler refuses, a plot is still mapped on the grid', async ({
  page,
  context,
  coop,
  signIn,
}) => {
  const maptiler = await standInForMapTiler(context);
  maptiler.key = 'another';
  const producer_id = await coop.addProducer('Aya');
  await signIn(['field_officer']);
  // The map's code is held back, as on a slow link.
  const slow = Promise.withResolvers<void>();
  await context.route(/map-canvas.*\.js/, (route) => slow.promise.then(() => route.continue()));
  await page.goto(`/plots/editor?producer=${producer_id}`);
  await expect(page.getByText('Drawing the map…')).toBeVisible();
  slow.resolve();
  await expect(page.getByText('Drawing the map…')).toBeHidden();
  await expect
    .poll(() => maptiler.asked.map(({ pathname }) => pathname))
    .toContain('/maps/hybrid-v4/style.json');

  await page.getByRole('tab', { name: 'Tap points' }).click();
  await page.getByTestId('map').click({ position: { x: 200, y: 120 } });
  await expect(button(page, 'Clear all points')).toBeEnabled();
});

test('a downloaded area shows from near without a signal, where it was never viewed', async ({
  page,
  context,
  coop,
  signIn,
}) => {
  const maptiler = await standInForMapTiler(context);
  const producer_id = await coop.addProducer('Aya');
  const plot = (geometry: object) =>
    coop.api.create('plot', {
      producer_id,
      commodity_id: coop.cocoa,
      geometry,
      area_ha: geometry === SQUARE ? undefined : 1,
    });
  const id = await plot(SQUARE);
  await plot({ type: 'Point', coordinates: [-2.6, 7.1] });
  await signIn(['field_officer']);
  await page.goto('/plots/map');
  await expect.poll(() => background(page)).toBe(FOREST);
  await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false');
  const nearTiles = () => maptiler.asked.filter(({ pathname }) => pathname.includes('/satellite-v2/15/'));
  expect(nearTiles()).toEqual([]);

  maptiler.isReachable = false;
  await button(page, 'Download this area').click();
  await expect(page.getByText(/^The download stopped/)).toBeVisible();
  await button(page, 'Close').click();
  maptiler.isReachable = true;
  await button(page, 'Download this area').click();
  await expect(page.getByText(/^This background now shows/)).toBeVisible();
  expect(nearTiles().length).toBeGreaterThan(1);

  maptiler.isReachable = false;
  await goOffline(page);
  maptiler.asked.length = 0;
  await page.goto(`/plots/editor?id=${id}`);
  await expect.poll(() => background(page)).toBe(FOREST);
  await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false');
  expect(nearTiles()).toEqual([]);
});
