import { SQUARE } from '../support/cooperative.ts';
import { button, DESKTOP, expect, expectSynced, field, goOffline, link, pick, test } from './fixtures.ts';

test.use(DESKTOP);

test('a person of two organizations picks one, and a spent or foreign link says why it fails', async ({
  page,
  server,
}) => {
  for (const name of ['North', 'South']) await server.createOrg({ name, admin_email: 'two@example.org' });
  await page.goto('/');
  await field(page, 'Email').fill('Two@example.org');
  await button(page, 'Send me a link').click();
  await expect(page.getByText('Check your email')).toBeVisible();

  const address = /http\S+/.exec(server.inbox.at(-1)!.text)![0];
  await page.goto(address);
  await button(page, /^South/).click();
  await expect(page.getByText('Add first facility')).toBeVisible();
  await expect(page.getByText('Add first producer')).toBeVisible();

  await page.goto(address);
  await expect(page.getByText('Link expired')).toBeVisible();
  await page.goto(await server.linkFor('stranger@example.org'));
  await expect(page.getByText('No access to this organization')).toBeVisible();
});

test('the Sync screen opens by its address, before the app has stored itself', async ({ page }) => {
  await page.goto('/sync');
  await expect(field(page, 'Email')).toBeVisible();
});

test('a second tab does no harm to unsent work', async ({ page, signIn, coop }) => {
  await signIn(['admin']);
  await goOffline(page);
  await page.goto('/settings/commodities?edit=new');
  await field(page, 'Name').fill('Coffee');
  await button(page, 'Save commodity').click();
  await expect(page.getByText('1 waiting to sync')).toBeVisible();

  const second = await page.context().newPage();
  await second.goto('/');
  await button(second, 'Use it here').click();
  await expect(second.getByText('1 waiting to sync')).toBeVisible();
  await expect(page.getByText('Commodity Trace is open in another tab')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => coop.api.list('commodities')).toHaveLength(2);
});

test('a reload waits without a word for files that the last page still holds', async ({ page, signIn }) => {
  await signIn(['admin']);
  const holder = await page.context().newPage();
  await holder.route('**/holder', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('about:blank');
  await holder.goto('/holder');
  await holder.evaluate(() => {
    const holds = `(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('.opsqlite-opfs-sahpool');
      const { value: file } = await (await pool.getDirectoryHandle('.opaque')).values().next();
      while (!(self.held = await file.createSyncAccessHandle().catch(() => null)));
      postMessage('held');
    })()`;
    const worker = new Worker(URL.createObjectURL(new Blob([holds])));
    return new Promise((resolve) => worker.addEventListener('message', () => resolve(true)));
  });

  const logged: string[] = [];
  page.on('console', (message) => logged.push(message.text()));
  await Promise.all([page.waitForEvent('worker'), page.goto('/')]);
  await page.waitForTimeout(1000);
  await expect(page.getByText(/^Last sync/)).toBeHidden();
  await holder.close();
  await expect(page.getByText(/^Last sync/)).toBeVisible();
  expect(logged).toEqual([]);
});

test('a conflict is shown side by side, and a refusal can be corrected', async ({ page, signIn, coop }) => {
  const id = await coop.addProducer('Aya');
  const lot = await coop.buy(id, 100);
  await signIn(['field_officer']);
  await goOffline(page);
  await page.goto(`/producers/${id}/edit`);
  await field(page, 'Village').fill('Oupoyo');
  await button(page, 'Save producer').click();
  await expect(page.getByText('1 waiting to sync')).toBeVisible();
  await page.goto(`/lots/transform?lot=${lot}`);
  await field(page, 'Output quantity').fill('70');
  await button(page, 'Save the result').click();
  await expect(page.getByText('2 waiting to sync')).toBeVisible();

  await coop.api.apply('producer.update', { id, base_version: 1, village: 'Bayota' });
  await coop.blend([[lot, 20]], 20);
  await link(page, /waiting to sync/).click();
  await page.context().setOffline(false);
  await expect(page.getByRole('group', { name: 'Your version' })).toContainText('Oupoyo');
  await expect(page.getByRole('group', { name: 'Their version' })).toContainText('Bayota');
  await expect(page.getByText(/has only 80 kg left/)).toBeVisible();

  await button(page, 'Keep mine').click();
  // A draft waits its turn behind a sync, and the reload below would come first.
  await expect.poll(() => coop.api.get(`/api/producers/${id}`)).toMatchObject({ village: 'Oupoyo' });
  await expect(button(page, 'Sync now')).toBeEnabled();
  await expect(page.getByRole('main')).toContainText('0 waiting to sync');
  await button(page, 'Correct and send again').click();
  await expect(page.getByRole('dialog')).toContainText(/has only 80.kg left/);
  await page
    .getByRole('textbox', { name: /^Quantity/ })
    .first()
    .fill('80');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await page.reload();
  await button(page, 'Correct and send again').click();
  await expect(page.getByText('This is your unsaved draft.')).toBeVisible();
  await button(page, 'Send again').click();
  await expect.poll(async () => (await coop.lot(lot)).state).toBe('consumed');
});

test('plots load from GeoJSON: 2 imported, 1 refused', async ({ page, signIn, coop }) => {
  const producer_id = await coop.addProducer('Aya');
  const features = [
    { properties: { plot_id: '007-A' }, geometry: SQUARE },
    { properties: { plot_id: '007-B', Area: 2.5 }, geometry: { type: 'Point', coordinates: [-1.6, 6.2] } },
    { properties: { plot_id: '007-C', Area: 1 }, geometry: { type: 'Point', coordinates: [-1.6, 96] } },
  ];
  const file = JSON.stringify({
    type: 'FeatureCollection',
    features: features.map((feature) => ({ type: 'Feature', ...feature })),
  });
  await signIn(['field_officer']);
  await page.goto('/import/plots');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name: 'plots.geojson', mimeType: 'application/json', buffer: Buffer.from(file) });
  await button(page, /^Choose one producer/).click();
  await button(page.getByRole('dialog'), /^Aya/).click();
  await button(page, 'Import 2 rows').click();
  await expect(page.getByText('2 imported, 1 refused')).toBeVisible();

  await expectSynced(page);
  expect((await coop.api.list('plots')).toSorted((a, b) => a.area_ha - b.area_ha)).toMatchObject([
    { ref: '007-A', producer_id, area_ha: expect.closeTo(1.2241, 4), area_declared: false },
    { ref: '007-B', area_ha: 2.5, area_declared: true },
  ]);
});

test('a manager changes a status with a reason, and an unusual weight is questioned', async ({
  page,
  signIn,
  coop,
}) => {
  const id = await coop.addProducer('Aya');
  for (const kg of [40, 50, 55, 60, 70]) await coop.buy(id, kg);
  await signIn(['ims_manager']);
  await page.goto(`/producers?open=${id}`);
  await button(page, 'Change status').click();
  await page.getByRole('radio', { name: 'Compliant' }).click();
  await field(page, 'Reason').fill('Passed the farm visit');
  await button(page, 'Save status').click();

  await link(page, 'Record purchase').click();
  await field(page, 'Gross weight').fill('525');
  await field(page, 'Price per kg').fill('1800');
  await pick(page, 'Bought at', 'Village scale');
  await button(page, 'Save purchase').click();
  await expect(page.getByText('Recent purchases weigh about 55 kg.')).toBeVisible();
  await button(page, 'Yes, save it').click();
  await expect
    .poll(() => coop.api.list('purchases'))
    .toContainEqual(expect.objectContaining({ net_kg: 525, certified_share: 1 }));
});
