import { mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { runCli } from '../support/cli.ts';
import { box, CLEARED, STANDING, writeLossYears, writePlots, writeRaster } from '../support/rasters.ts';

const { SAMPLES_DIR = '' } = process.env;
const folder = mkdtempSync(join(tmpdir(), 'forest-'));
const loss = writeLossYears(join(folder, 'loss.tif'));
afterAll(() => rmSync(folder, { recursive: true }));

const screen = async (...args: string[]) =>
  JSON.parse((await runCli('screen', ...args, '--json')).stdout).plots;

test.runIf(SAMPLES_DIR)("gives PostGIS's results on a clip of Hansen's data", async () => {
  const file = join(SAMPLES_DIR, 'forest/plots.geojson');
  const plots = await screen(
    file,
    '--loss',
    join(SAMPLES_DIR, 'forest/Hansen_GFC-2023-v1.11_lossyear_20N_080W.tif'),
  );
  JSON.parse(readFileSync(file, 'utf8')).features.forEach(({ properties: wanted }: any, index: number) => {
    expect(plots[index]).toMatchObject({ ref: wanted.plot_id, result: wanted.expected_result });
    expect(Math.abs(plots[index].loss_ha - wanted.expected_loss_ha)).toBeLessThanOrEqual(
      0.02 * wanted.expected_loss_ha,
    );
  });
});

test('counts loss only on the mask, and never clears ground without data', async () => {
  const row = (y: number) => new Uint8Array(600).fill(1, 0, 12).fill(y > 500 ? 255 : 0, 12);
  const mask = writeRaster(join(folder, 'mask.tif'), {
    west: -6,
    north: 6.05,
    size: 600,
    step: 1 / 12_000,
    row,
  });
  const file = writePlots(join(folder, 'plots.geojson'), {
    half: CLEARED,
    touching: box(-5.998, 6.048),
    point: { type: 'Point', coordinates: [-5.98, 6.03] },
    edge: box(-5.9505, 6.02),
    gap: box(-5.98, 6.001),
  });
  const plots = await screen(file, '--loss', loss, '--forest', mask);
  expect(plots.map(({ result }: any) => result)).toEqual([
    'loss',
    'clear',
    'clear',
    'not_screened',
    'not_screened',
  ]);
  expect(plots[0].loss_ha).toBeCloseTo(0.612, 2);
});

test('leaves a plot on a damaged part of a raster unscreened, and screens the rest', async () => {
  const file = writePlots(join(folder, 'two.geojson'), { damaged: CLEARED, sound: STANDING });
  const raster = writeLossYears(join(folder, 'damaged.tif'));
  writeFileSync(raster, readFileSync(raster).fill(255, 8, 300));
  const { stdout } = await runCli('screen', file, '--loss', raster, '--json');
  expect(JSON.parse(stdout).plots).toMatchObject([{ result: 'not_screened' }, { result: 'clear' }]);
});

test('names what is wrong with a raster', async () => {
  const file = writePlots(join(folder, 'one.geojson'), { one: CLEARED });
  const cut = writeLossYears(join(folder, 'cut.tif'));
  truncateSync(cut, 900);
  const other = writeRaster(join(folder, 'nad.tif'), {
    west: 0,
    north: 1,
    size: 4,
    epsg: 4269,
    row: () => new Uint8Array(4),
  });
  const faults = [file, cut, other, writeLossYears(join(folder, 'cover.tif'), 90)];
  const failures = await Promise.all(faults.map((raster) => runCli('screen', file, '--loss', raster)));
  expect(failures.map(({ stderr }) => stderr)).toEqual(
    ['not a GeoTIFF', 'cut.tif', 'not in EPSG:4326', 'not a loss-year'].map((words) =>
      expect.stringContaining(words),
    ),
  );
});
