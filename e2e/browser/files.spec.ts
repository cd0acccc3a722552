import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import readXlsxFile from 'read-excel-file/universal';
import { dayFromNow } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { button, DESKTOP, expect, expectSynced, link, pick, test } from './fixtures.ts';

test.use(DESKTOP);

async function choose(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function download(page: Page, label: string) {
  const started = page.waitForEvent('download');
  await button(page, label).click();
  return readFileSync(await (await started).path());
}

test('a member list is imported, exported under a filter, and comes back unchanged', async ({
  page,
  signIn,
  coop,
}) => {
  await signIn(['ims_manager', 'admin']);
  await page.goto('/producers');
  await link(page, 'Import').click();
  const file =
    'Membres 2026\n\nCode;Nom;Sexe;Lieu-dit\n001;Aya Koné;F;Touadji\n002;Yao;M;Méagui\n003;Awa;?;Méagui';
  await choose(page, 'membres.csv', Buffer.from(file, 'latin1'));
  await button(page, 'Change columns').click();
  expect(page.workers().map((worker) => worker.url())).toContainEqual(
    expect.stringContaining('preview-worker'),
  );
  await pick(page, 'Lieu-dit', 'Village');
  await page.getByRole('checkbox').click();
  await button(page, 'Import 2 rows').click();
  await expect(page.getByText('2 imported, 1 refused')).toBeVisible();
  expect(String(await download(page, 'Download refused rows'))).toMatch(
    /6,"Sexe: .*not one of.*,003,Awa,\?,Méagui/,
  );
  await expectSynced(page);
  expect(await coop.api.list('producers')).toHaveLength(2);

  await page.goto('/producers?village=Touadji');
  await button(page, 'Export').click();
  const workbook = await download(page, 'Excel (XLSX)');
  await link(page, 'Import').click();
  await choose(page, 'Producers.xlsx', workbook);
  await expect(page.getByText('Producers.xlsx · 1 row')).toBeVisible();
  await expect(page.getByText('Your records already hold everything in this file.')).toBeVisible();
  await page.evaluate(() => {
    history.pushState(null, '', '/import/plots');
    dispatchEvent(new PopStateEvent('popstate'));
  });
  await expect(button(page, 'Choose a file')).toBeVisible();

  await page.goto('/settings/files');
  expect(String(await download(page, /^Everything in one archive/))).toContain('records/producers.jsonl');
});

test("purchases are imported once it is said whether they are paid, and export from the producer's page", async ({
  page,
  signIn,
  coop,
}) => {
  const producer = await coop.api.get(`/api/producers/${await coop.addProducer('Aya')}`);
  await signIn(['ims_manager', 'admin']);
  await page.goto('/import/purchases');
  const [{ data: empty }] = await readXlsxFile(
    new Blob([await download(page, 'Download an empty sheet to fill in')]),
  );
  expect(empty).toEqual([expect.arrayContaining(['Producer code', 'Net kg'])]);
  await choose(
    page,
    'achats.csv',
    Buffer.from(`Code;Date;Poids net;Prix;Magasin\n${producer.code};25/03/2025;62,5;1800;Warehouse\u00a0X`),
  );
  await expect(page.getByText(/The file does not say whether this was paid/)).toBeVisible();
  await page.getByRole('radio', { name: 'All paid' }).click();
  await button(page, 'Import 1 row').click();
  await expect(page.getByText('1 imported, 0 refused')).toBeVisible();
  await page.goto(`/producers/${producer.id}`);
  await button(page, 'Export: Purchases').click();
  expect(String(await download(page, 'CSV'))).toMatch(/2025-03-25.*62\.5.*yes/i);
});

test('lists export figures as numbers and days as dates, with custom fields', async ({
  page,
  signIn,
  coop,
}) => {
  const lot_id = await coop.buy(await coop.addProducer('=Aya'), 62.5, { price_per_kg: '1800', paid: false });
  await coop.api.apply('custom_field.create', {
    id: newId(),
    applies_to: 'lots',
    label: 'Dried',
    kind: 'date',
  });
  await coop.api.apply('lot.set_custom', { lot_id, custom: { dried: '2026-03-25' } });
  const { code } = await coop.lot(lot_id);
  const process_type_id = await coop.api.create('process_type', {
    name: 'Hulling',
    min_yield: 78,
    max_yield: 84,
  });
  const inputs = [{ lot_id, qty: 50 }];
  const { id } = await coop.api.apply('process.open', {
    id: newId(),
    process_type_id,
    facility_id: coop.point,
    inputs,
  });
  await coop.api.apply('process.close', { id, outputs: coop.transform([], [30]).outputs });
  await signIn(['ims_manager']);
  const today = new Date(dayFromNow(0));
  const lists = {
    '/purchases': { Date: today, 'Lot code': code, 'Net kg': 62.5 },
    '/exceptions': {
      'What happened': 'Unusual yield',
      Opened: today,
      Details: expect.stringContaining('60%'),
    },
    '/processes': { Process: 'Hulling', 'In (kg)': 50, 'Out (kg)': 30, 'Yield (%)': 60, Started: today },
    [`/processes/${id}`]: { Quantity: 30 },
    [`/lots?q=${code}`]: {
      Code: code,
      Quantity: 12.5,
      'Started with': 62.5,
      'Certified (%)': 0,
      Dried: new Date('2026-03-25'),
    },
    '/stock': { Lots: 2, Quantity: 42.5, Unit: 'kg' },
    '/payments/owed': { Producer: '=Aya', Amount: 112_500, Currency: 'XOF' },
    '/plots/quality': { Producer: '=Aya', 'Net kg': 62.5 },
  };
  for (const [list, cells] of Object.entries(lists)) {
    await page.goto(list);
    // A run has two lists, and either may be on screen first.
    await button(page, list.startsWith('/processes/') ? 'Export: Comes out' : /^Export($|:)/)
      .first()
      .click();
    const [{ data }] = await readXlsxFile(new Uint8Array(await download(page, 'Excel (XLSX)')).buffer);
    expect(Object.fromEntries(data[0].map((header, column) => [header, data[1][column]]))).toMatchObject(
      cells,
    );
  }
});

test('a row that resembles a stored purchase is asked about, and a changed member shows what changes', async ({
  page,
  signIn,
  coop,
}) => {
  const { id, code } = await coop.api.get(`/api/producers/${await coop.addProducer('Aya')}`);
  await coop.buy(id, 400, { date: '2026-03-25', price_per_kg: '1800' });
  await signIn(['ims_manager']);
  await page.goto('/import/purchases');
  await choose(
    page,
    'achats.csv',
    Buffer.from(`Code;Date;Poids net;Prix;Payé;Magasin\n${code};25/03/2026;40;1800;Non;Village scale`),
  );
  await expect(page.getByText(/Another purchase of 400.kg from them/)).toBeVisible();
  await button(page, /Net weight: 400 → 40/).click();
  await button(page, 'It corrects the stored record').click();
  await expect(button(page, 'Import 1 row')).toBeEnabled();

  await page.goto('/import/producers');
  await choose(page, 'membres.csv', Buffer.from(`Code;Nom\n${code};Aya Koné`));
  await expect(page.getByText('Name: Aya → Aya Koné')).toBeVisible();
});

test('an import is undone from its page, after an account of what stays, and its columns are remembered till then', async ({
  page,
  signIn,
  coop,
}) => {
  await signIn(['ims_manager']);
  await page.goto('/import/producers');
  const members = (...rows: string[]) => Buffer.from(['Code;Nom;Lieu-dit;Consentement', ...rows].join('\n'));
  await choose(page, 'membres.csv', members('001;Aya;Touadji;oui', '002;Yao;Méagui;oui'));
  await button(page, 'Change columns').click();
  await pick(page, 'Lieu-dit', 'Village');
  await button(page, 'Import 2 rows').click();
  await expect(page.getByText('2 imported, 0 refused')).toBeVisible();
  await expectSynced(page);
  await coop.buy((await coop.api.list('producers')).find(({ name }) => name === 'Yao').id, 10);

  await page.goto('/import/producers');
  await choose(page, 'autres.csv', members('003;Awa;Touadji;oui'));
  await expect(page.getByText('As in an earlier import: Lieu-dit.')).toBeVisible();
  await page.goto('/settings/files');
  await link(page, /^membres.csv/).click();
  expect(String(await download(page, 'Download saved rows'))).toContain('002,Yao,Méagui,oui');
  await button(page, 'Undo import').click();
  await expect(page.getByText('Row 3 · Yao')).toBeVisible();
  await button(page, 'Undo 1 row').click();
  await expect(page.getByText(/^1 row stays/)).toBeVisible();
  expect(await coop.api.list('producers')).toMatchObject([{ name: 'Yao' }]);
});
