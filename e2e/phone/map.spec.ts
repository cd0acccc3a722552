import { expect, test } from '@playwright/test';
import { SQUARE } from '../support/cooperative.ts';
import { openMapPage } from './web-view.ts';

test.use({ viewport: { width: 390, height: 500 }, hasTouch: true });

const [[west, south], , [east, north]] = SQUARE.coordinates[0] as any;
// Quotes, a backslash, a backtick and a placeholder each broke the page when it got its props from Expo.
const AWKWARD = 'N\'Guessan "bas" \\ `1` ${plot}\n</script>';
const SCENE = {
  plotsJson: JSON.stringify([{ id: AWKWARD, geometry: SQUARE }]),
  markers: [{ id: 'scale', label: AWKWARD, position: [west - 0.01, south] }],
  focus: { west, south, east, north },
  inPage: false,
  words: { map: 'Map', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
  colors: Object.fromEntries([
    ...'primary gold good info warn bad neutral forest ink muted border'
      .split(' ')
      .map((name) => [name, 'green']),
    ...'ground surface infoSoft onPrimary'.split(' ').map((name) => [name, 'white']),
  ]),
};

for (const platform of ['android', 'ios'] as const)
  test(`on ${platform}, the map draws a plot, and a corner is placed and dragged`, async ({ page }) => {
    const errors: string[] = [];
    page.on('pageerror', ({ message }) => errors.push(message));
    const map = await openMapPage(page, platform, SCENE);
    await expect.poll(() => map.last('ready')).toEqual({ type: 'ready', isDrawn: true });

    // A plot is found under a finger only once the worker has cut it into tiles.
    await expect(async () => {
      await page.touchscreen.tap(195, 240);
      expect(map.last('plot')?.id).toBe(AWKWARD);
    }).toPass({ timeout: 20_000 });
    await expect.poll(() => map.last('tap')).toBeDefined();
    const corner = map.last('tap').position;
    await map.set({ sketch: { corners: [corner] } });
    await expect(async () => {
      await page.touchscreen.tap(195, 240);
      expect(map.last('corner')?.index).toBe(0);
    }).toPass({ timeout: 20_000 });

    await page.mouse.move(195, 240);
    await page.mouse.down();
    await page.mouse.move(195, 140, { steps: 3 });
    await page.mouse.up();
    await expect.poll(() => map.last('drag')?.position[1]).toBeGreaterThan(corner[1]);
    // Expo's own script reports that Android's injected object is late. Nothing waits for it.
    expect(errors.filter((message) => !message.includes('injectedObjectJson'))).toEqual([]);
  });
