import { readFileSync } from 'node:fs';
import { TASKS } from '../../apps/server/src/operator/tasks.ts';
import { box, CLEARED, writeLossYears } from '../support/rasters.ts';
import { button, DESKTOP, expect, field, goOffline, link, pick, test } from './fixtures.ts';

test.use(DESKTOP);

test('an officer keeps the plots to map again without a signal', async ({ page, signIn, coop }) => {
  await coop.buy(await coop.addProducer('Aya Koné'), 30);
  await signIn(['field_officer']);
  await page.goto('/plots/quality');
  await expect(page.getByText('To map again (1)')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await expect(page.getByText(/^Offline\. These are the figures/)).toBeVisible();
  await expect(link(page, /Aya Koné/)).toBeVisible();
});

test("a supplier's plots are screened, overruled and exported", async ({ server, page, signIn }, info) => {
  const path = writeLossYears(info.outputPath('loss.tif'));
  const [dataset] = await TASKS.addDataset(server.services, { kind: 'loss', name: 'Loss years', path });
  await signIn(['ims_manager']);
  await page.goto('/stock/intake');
  await pick(page, 'Facility', 'Warehouse X');
  await field(page, 'Supplier').fill('A neighbouring group');
  await field(page, 'Quantity').fill('500');
  const features = [CLEARED, box(-5.98, 6.02)].map((geometry, index) => ({
    type: 'Feature',
    id: `N-${index}`,
    geometry,
  }));
  async function choose(label: string, name: string, text: string) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, label).click()]);
    await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
  }
  const inMetres = 'POLYGON((170000 660000, 170100 660000, 170100 660100, 170000 660000))';
  await choose('Choose the plot file', 'metres.wkt', inMetres);
  await field(page, 'Coordinate system').pressSequentially('EPSG:32630');
  await expect(page.getByText('metres.wkt · 1 plot')).toBeVisible();
  await choose(
    'Choose another file',
    'plots.geojson',
    JSON.stringify({ type: 'FeatureCollection', features }),
  );
  await expect(page.getByText('plots.geojson · 2 plots')).toBeVisible();
  await link(page, 'Home').click();
  await page.goto('/stock/intake');
  await expect(page.getByText('2 plots', { exact: true })).toBeVisible();
  await pick(page, 'Country of the plots', 'Ghana');
  await button(page, 'Take in').click();

  await expect(page.getByText('Supplier-declared', { exact: true })).toBeVisible();
  await expect(page.getByText('Ghana · Supplier-declared')).toBeVisible();
  await page.getByRole('tab', { name: 'EUDR' }).click();
  await expect(page.getByText('Forest loss after 2020 · 500 kg')).toBeVisible({ timeout: 20_000 });
  await button(page, /^N-0/).click();
  await button(page, 'Overrule').click();
  await page.getByRole('radio', { name: 'Clear' }).click();
  await field(page, 'Evidence').fill('Old cocoa was replanted.');
  await button(page, 'Save the decision').click();
  await expect(page.getByText('Located and clear', { exact: true })).toBeVisible({ timeout: 20_000 });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Geolocation file').click(),
  ]);
  expect(JSON.parse(readFileSync(await download.path(), 'utf8')).features).toHaveLength(2);
  await button(page, 'Add numbers').click();
  await field(page, 'Reference number').fill('27beaaaa000001');
  await field(page, 'Verification number').fill('V1');
  await button(page, 'Save').click();
  await expect(page.getByText('27BEAAAA000001', { exact: true })).toBeVisible();
  await TASKS.removeDataset(server.services, dataset.id);
});
