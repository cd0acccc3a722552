import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import { SQUARE } from '../support/cooperative.ts';
import { startServer } from '../support/server.ts';
import { button, expect, field, goOffline, link, openLink, PHONE, test } from './fixtures.ts';

test.use(PHONE);

const [A, B, C, D] = SQUARE.coordinates[0];
const reading = (page: Page, name: string) => page.getByRole('group', { name });
const mapIsDrawn = (page: Page) => expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false');

async function type(page: Page, ...positions: number[][]) {
  for (const [lng, lat] of positions) {
    await field(page, 'Latitude').fill(String(lat));
    await field(page, 'Longitude').fill(String(lng));
    await button(page, 'Add point').click();
    await expect(field(page, 'Latitude')).toHaveValue('');
  }
}

async function expectRefusal(page: Page, text: string) {
  await button(page, 'Save plot').click();
  await expect(page.getByRole('alert').filter({ hasText: text })).toBeVisible();
  await button(page, 'Clear all points').click();
}

test('2. Invalid plot, and 3. Plot area, with location denied', async ({ page, signIn, coop }) => {
  const aya = await coop.addProducer('Aya');
  await signIn(['field_officer']);
  await page.goto(`/plots/editor?producer=${aya}`);
  await expect(page.getByText('Your location is not available')).toBeVisible();

  await type(page, A, B);
  await expectRefusal(page, 'At least 3 points');
  await type(page, A, B, A);
  await expectRefusal(page, 'At least 3 points');
  await type(page, A, B, [-1.598, 6.1]);
  await expectRefusal(page, 'straight line');
  await type(page, A, C, B, D);
  await expectRefusal(page, 'crosses itself near 6.1005, -1.5995');

  // 100 m of latitude and of longitude, at 6.1° north.
  await type(page, A, [-1.5990966, 6.1], [-1.5990966, 6.1009043], [-1.6, 6.1009043]);
  await button(page, 'Save plot').click();
  await expect(page.getByText('Measured area')).toBeVisible();
  await expect(page.getByText('1.00 ha')).toBeVisible();

  await page.goto(`/plots/editor?producer=${aya}`);
  await type(page, A, B, C, [-1.5995, 6.099]);
  await button(page, 'Undo').click();
  await expect(page.getByText('Overlaps another plot by 0.50 ha')).toBeVisible();
  await button(page, 'Save plot').click();
  await expect
    .poll(async () =>
      (await coop.api.list('plots')).map(({ area_ha }) => area_ha.toFixed(3)).toSorted((a, b) => a - b),
    )
    .toEqual(['0.612', '1.000']);
});

test('a boundary is walked offline, through a bad fix, a turn and a killed app', async ({
  page,
  context,
  signIn,
  coop,
}) => {
  const standAt = ([longitude, latitude]: number[], accuracy = 4) =>
    context.setGeolocation({ longitude, latitude, accuracy });
  await context.grantPermissions(['geolocation']);
  await standAt(A);
  const aya = await coop.addProducer('Aya');
  await signIn(['field_officer']);
  await goOffline(page);
  await page.goto(`/plots/editor?producer=${aya}`);

  await button(page, 'Start walking').click();
  await expect(reading(page, 'Points: 1')).toBeVisible();
  await standAt([-1.5, 6.2], 40);
  await expect(reading(page, 'GPS accuracy: ±40 m')).toBeVisible();
  await expect(page.getByText(/^Nothing is recorded until the GPS is within 10 m/)).toBeVisible();
  await page.setViewportSize({ width: 844, height: 390 });
  await standAt(B);
  await expect(reading(page, 'Points: 2')).toBeVisible();
  await page.setViewportSize(PHONE.viewport);
  await mapIsDrawn(page);

  await page.reload();
  await button(page, 'Continue walking').click();
  await standAt(C);
  await expect(reading(page, 'Area: 0.61')).toBeVisible();
  await standAt(D);
  await expect(reading(page, 'Area: 1.22')).toBeVisible();
  await button(page, 'Save plot').click();
  await expect(page.getByText('Measured area')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => coop.api.list('plots')).toMatchObject([{ geometry: SQUARE }]);

  await link(page, 'Edit').click();
  await expect(reading(page, 'Points: 4')).toBeVisible();
  await button(page, 'Undo').click();
  await field(page, 'Trees').fill('700');
  await button(page, 'Save plot').click();
  await expect
    .poll(() => coop.api.list('plots'))
    .toMatchObject([{ trees: 700, area_ha: expect.closeTo(0.612, 3) }]);
});

test('a map fits its box again until it is moved, and changes theme without a word', async ({
  page,
  signIn,
  coop,
}) => {
  const producer_id = await coop.addProducer('Aya');
  const id = await coop.api.create('plot', { producer_id, commodity_id: coop.cocoa, geometry: SQUARE });
  const logged: string[] = [];
  page.on('console', (message) => /language/.test(message.text()) && logged.push(message.text()));
  const pixelsPerMetre = () =>
    page
      .locator('.maplibregl-ctrl-scale')
      .evaluate((bar: HTMLElement) => parseFloat(bar.style.width) / parseFloat(bar.textContent));
  async function resize(width: number) {
    await page.setViewportSize({ width, height: 844 });
    await expect
      .poll(async () => (await page.locator('canvas').boundingBox())!.width)
      .toBe((await page.getByTestId('map').boundingBox())!.width);
    await mapIsDrawn(page);
  }
  await signIn(['field_officer']);
  await page.goto(`/plots/${id}`);
  await mapIsDrawn(page);
  const fitted = await pixelsPerMetre();
  await resize(250);
  await expect.poll(pixelsPerMetre).toBeLessThan(fitted);
  await resize(390);
  await expect.poll(pixelsPerMetre).toBeCloseTo(fitted);

  await button(page, 'Zoom in').click();
  await expect.poll(pixelsPerMetre).toBeCloseTo(fitted * 2);
  await page.emulateMedia({ colorScheme: 'dark' });
  await resize(250);
  await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('color', 'rgb(237, 234, 224)');
  expect(await pixelsPerMetre()).toBeCloseTo(fitted * 2);
  expect(logged).toEqual([]);
});

test('points are tapped, dragged and removed over tiles, which are there again offline', async ({
  page,
  context,
}) => {
  const asked: string[] = [];
  const picture = await page.screenshot({ clip: { x: 0, y: 0, width: 256, height: 256 } });
  const tiles = createServer(({ url = '', headers }, response) => {
    asked.push(url);
    const style = {
      version: 8,
      sources: {
        photo: {
          type: 'raster',
          tiles: [`http://${headers.host}/{z}/{x}/{y}.png`],
          attribution: 'Stand-in tiles',
        },
      },
      layers: [{ id: 'photo', type: 'raster', source: 'photo' }],
    };
    response.writeHead(200, { 'access-control-allow-origin': '*', 'cache-control': 'no-store' });
    response.end(url === '/style.json' ? JSON.stringify(style) : picture);
  });
  await new Promise<void>((resolve) => tiles.listen(0, '127.0.0.1', resolve));
  const server = await startServer({
    MAP_STYLE_URL: `http://127.0.0.1:${(tiles.address() as AddressInfo).port}/style.json`,
  });
  try {
    const coop = await server.cooperative();
    const producer_id = await coop.addProducer('Aya');
    await coop.api.create('plot', { producer_id, commodity_id: coop.cocoa, geometry: SQUARE });
    const hosts = new Set<string>();
    context.on(
      'request',
      (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).hostname),
    );
    await openLink(page, await server.linkFor(await server.addUser(coop.api, ['field_officer'])));
    await page.goto(`${server.url}/plots/editor?producer=${producer_id}`);
    await expect.poll(() => asked.some((url) => url.endsWith('.png'))).toBe(true);
    await mapIsDrawn(page);

    await goOffline(page);
    const failed: string[] = [];
    context.on(
      'requestfailed',
      (request) => asked.includes(new URL(request.url()).pathname) && failed.push(request.url()),
    );
    await page.reload();
    await expect(page.getByText('Stand-in tiles')).toBeAttached();
    await mapIsDrawn(page);
    expect([failed, [...hosts]]).toEqual([[], ['127.0.0.1']]);

    await page.getByRole('tab', { name: 'Tap points' }).click();
    const { x, y } = (await page.getByTestId('map').boundingBox())!;
    for (const [right, down] of [
      [80, 60],
      [240, 60],
      [240, 220],
    ])
      await page.mouse.click(x + right, y + down);
    await expect(page.getByText(/^Overlaps another plot by/)).toBeVisible();
    const before = await reading(page, 'Area').getAttribute('aria-label');
    await mapIsDrawn(page);
    await page.mouse.move(x + 240, y + 220);
    await page.mouse.down();
    await page.mouse.move(x + 240, y + 140, { steps: 3 });
    await page.mouse.up();
    await expect(reading(page, 'Area')).not.toHaveAttribute('aria-label', before!);
    await page.mouse.click(x + 80, y + 60);
    await button(page, 'Remove point').click();
    await expectRefusal(page, 'At least 3 points');
  } finally {
    tiles.close();
    await server.stop();
  }
});
