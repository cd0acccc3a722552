import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { afterAll, expect, test } from 'vitest';
import { dayFromNow, publishStandard } from '../support/certification.ts';
import { runCli } from '../support/cli.ts';
import { newId, type Client } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

const call = (api: Client, path: string, body?: BodyInit) =>
  fetch(`${api.url}/api/${path}`, {
    ...(body && { method: 'POST', body }),
    headers: { authorization: `Bearer ${api.token}` },
  });
const send = async (api: Client, path: string, body: BodyInit) =>
  (await call(api, `imports/${path}`, body)).json();
const fetchFile = async (api: Client, name: string) =>
  new Uint8Array(await (await call(api, `exports/${name}`)).arrayBuffer());
const codes = (report) => report.rows.flatMap(({ problems }) => problems.map(({ code }) => code));

test('producers need consent, take their standings, and update when imported again', async () => {
  const { api } = await server.cooperative();
  const file = 'Code;Nom;Village;Statut\n001;Aya Koné;Touadji;Conforme\n002;Yao;;Certifié';
  expect(codes(await send(api, 'producers', file))).toEqual(['consent_not_stated', 'consent_not_stated']);
  expect(codes(await send(api, 'producers?consent_held=true', file))).toEqual([
    'row_partly_saved',
    'certified_needs_inspection',
  ]);
  expect(await send(api, 'producers', 'code,name,lieu\n001,Aya Koné,Oupoyo\n002,Yao,\n2,Yao,')).toMatchObject(
    { added: 0, unchanged: 2, refused: 1 },
  );
  expect(
    await send(api, 'producers?columns={"village":"lieu"}', 'code,name,lieu\n001,Aya Koné,Oupoyo'),
  ).toMatchObject({ updated: 1 });
  expect(await api.list('producers')).toMatchObject([
    { code: '001', village: 'Oupoyo', status: 'compliant' },
    { code: '002', status: 'registered' },
  ]);
  expect(strFromU8(unzipSync(await fetchFile(api, 'everything.zip'))['audit-log.jsonl'])).toContain(
    'The importer stated',
  );
  expect(await send(await api.withRoles(['facility_operator']), 'producers', file)).toMatchObject({
    code: 'role_not_allowed',
  });
});

test('purchases keep their dates, never double, and earn no claim from before a standing', async () => {
  const coop = await server.cooperative();
  const producer = await coop.addProducer('Aya', 'compliant');
  const file = `Reçu;Date;Code planteur;Poids net;Prix\nr1;25/03/2026;P-1;62,5;1.800\n;03/04/2026;P-1;10;1800\n;03/04/2026;P-1;10 kg;1 800 FCFA/kg\nr2;${dayFromNow(0)};P-1;5;1800`;
  const path = `purchases?currency=XOF&facility_id=${coop.point}`;
  expect(await send(coop.api, path, file)).toMatchObject({ added: 4 });
  expect(await send(coop.api, path, file)).toMatchObject({ added: 0, unchanged: 4 });
  expect(codes(await send(coop.api, path, file.replace('62,5', '26,5')))).toEqual(['purchase_differs']);
  expect(await coop.api.list('purchases')).toMatchObject([
    { receipt_no: 'R1', date: '2026-03-25', net_kg: 62.5, price_per_kg: '1800', certified_share: 0 },
    { date: '2026-04-03' },
    { date: '2026-04-03' },
    { certified_share: 1 },
  ]);
  const refusal = async (fields) =>
    (await coop.api.send('purchase.record', coop.purchase(producer, 5, fields))).code;
  expect(await refusal({ receipt_no: 'r1' })).toBe('receipt_taken');
  expect(await refusal({ date: dayFromNow(2) })).toBe('date_in_future');
});

test('a standing counts from its inspection, so that older purchases carry its claim', async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  const { id } = await publishStandard(api);
  const certificate = { number: 'C-1', body: 'Cert', valid_until: dayFromNow(200) };
  await api.create('certificate', { ...certificate, standard_id: id, valid_from: dayFromNow(-60) });
  const header = 'Code,Name,Status,Standard,Inspection date\n';
  const undated = await send(api, 'producers?consent_held=true', `${header}A,Aya,compliant,Fair Canopy,`);
  expect(undated.rows[0].notes).toEqual([expect.stringContaining('counts from today')]);
  await send(api, 'producers?consent_held=true', `${header}D,Didi,suspended,Fair Canopy,`);
  const members = ['A,Aya,compliant,Fair Canopy', 'B,Bi,certified,Fair Canopy', 'C,Cho,compliant,']
    .concat('D,Didi,compliant,Fair Canopy')
    .map((line) => `${line},${dayFromNow(-100)}`)
    .join('\n');
  expect(await send(api, 'producers?consent_held=true', header + members)).toMatchObject({
    added: 2,
    updated: 2,
  });
  expect(await send(api, 'producers', header + members)).toMatchObject({ unchanged: 4 });

  const sales = ['A', 'B', 'C', 'D'].flatMap((code) =>
    [110, 80, 30].map((age) => `${code}${age},${code},${dayFromNow(-age)},10,1800`),
  );
  const file = ['Receipt,Producer code,Date,Kg,Price', ...sales].join('\n');
  expect(await send(api, `purchases?currency=XOF&facility_id=${coop.point}`, file)).toMatchObject({
    added: 12,
  });
  const claimed = (await api.list('purchases')).filter(({ certified_share }) => certified_share === 1);
  expect(claimed.map(({ receipt_no }) => receipt_no)).toEqual(['A80', 'A30', 'B30', 'C80', 'C30']);
  expect(claimed[0].claims).toEqual({ [id]: 1 });
});

test('a purchase entered after a recall of its harvest is held, and a later harvest is not', async () => {
  const coop = await server.cooperative();
  const producer_id = await coop.addProducer('Aya');
  await coop.buy(producer_id, 10);
  const recall = { id: newId(), producer_id, notice: 'Pesticide residue', reason: 'Laboratory result' };
  await coop.api.apply('recall.issue', recall);
  const lots = [await coop.buy(producer_id, 5, { date: dayFromNow(-3) }), await coop.buy(producer_id, 5)];
  expect(await Promise.all(lots.map(async (id) => (await coop.lot(id)).hold_ids))).toEqual([[recall.id], []]);
});

test('past purchases are paid if the importer says so, and their lots bear their day', async () => {
  const coop = await server.cooperative();
  const producer = await coop.api.get(`/api/producers/${await coop.addProducer('Aya')}`);
  const [facility] = await coop.api.list('facilities');
  const query = `paid=true&currency=XOF&commodity_id=${coop.cocoa}&facility_id=${facility.id}`;
  await send(coop.api, `purchases?${query}`, `Code,Date,Net kg,Price\n${producer.code},2025-03-25,60,1800`);
  expect(await coop.api.list('purchases')).toMatchObject([{ paid: true }]);
  expect(await coop.api.list('lots')).toMatchObject([{ made_at: expect.stringMatching(/^2025-03-25/) }]);
});

test('a checklist fills a draft in order', async () => {
  const { api } = await server.cooperative();
  const id = await api.create('standard', { name: 'Own rules', version: '1' });
  const file = 'Código,Requisito,Crítico\n1.1,No child labour,Sí\n1.10,Keeps records,no';
  expect(await send(api, `checklist?standard_id=${id}`, file)).toMatchObject({ added: 2 });
  expect(await send(api, `checklist?standard_id=${id}`, file.replace('Keeps', 'Has'))).toMatchObject({
    updated: 1,
    unchanged: 1,
  });
  expect(await api.list(`requirements`)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ code: '1.10', text: 'Has records', critical: false, position: 2 }),
    ]),
  );
});

test('every export comes back unchanged, and fills another organization alike', async () => {
  const [coop, other] = [await server.cooperative(), await server.cooperative()];
  for (const { api } of [coop, other])
    for (const applies_to of ['producers', 'plots', 'purchases'])
      await api.apply('custom_field.create', { id: newId(), applies_to, label: 'Phone', kind: 'text' });
  const custom = { phone: '+225 07 01' };
  const producer_id = await coop.addProducer('=SUM(A1) & <Koné>', 'compliant', { code: '007', custom });
  const hole = [
    [-1.5996, 6.1002],
    [-1.5994, 6.1002],
    [-1.5994, 6.1004],
    [-1.5996, 6.1002],
  ];
  const plot = { producer_id, commodity_id: coop.cocoa, custom };
  const plot_id = await coop.api.create('plot', {
    ...plot,
    ref: '007-A',
    geometry: { type: 'MultiPolygon', coordinates: [[...SQUARE.coordinates, hole]] },
  });
  await coop.api.create('plot', {
    ...plot,
    area_ha: 1.125,
    geometry: { type: 'Point', coordinates: [-5.5, 6.2] },
  });
  await coop.buy(producer_id, 12.125, { plot_id, custom });

  const rowsIn = { producers: 1, plots: 2, purchases: 1 };
  const names = [
    'producers.csv',
    'producers.xlsx',
    'plots.geojson',
    'plots.kml',
    'plots.csv',
    'plots.xlsx',
    'purchases.csv',
    'purchases.xlsx',
  ];
  for (const name of names) {
    const [kind] = name.split('.');
    expect(await send(coop.api, kind, await fetchFile(coop.api, name)), name).toMatchObject({
      unchanged: rowsIn[kind],
    });
  }

  expect(await send(coop.api, 'plots', 'plot,producer,lat,lon,area\n007-A,007,6.1,-1.6,1')).toMatchObject({
    unchanged: 1,
  });

  const archive = unzipSync(await fetchFile(coop.api, 'everything.zip'));
  expect(strFromU8(archive['producers.csv'])).toContain(`"'=SUM(A1) & <Koné>"`);
  expect(JSON.parse(strFromU8(archive['records/lots.jsonl']))).toMatchObject({
    qty: 12.125,
    org_id: coop.api.orgId,
  });
  for (const name of ['producers.csv', 'plots.geojson', 'purchases.csv']) {
    await send(other.api, name.split('.')[0], archive[name]);
    const lines = (bytes) =>
      strFromU8(bytes)
        .split(/\n|\{"type":"Feature",/)
        .map((line) => line.replace(/(,|\]\})$/, '').replace(/\}+$/, ''))
        .sort();
    expect(lines(await fetchFile(other.api, name))).toEqual(lines(archive[name]));
  }

  await coop.buy(producer_id, 700, { date: `${new Date().getUTCFullYear() - 1}-06-15` });
  await coop.buy(producer_id, 5, { date: `${new Date().getUTCFullYear() - 2}-06-15` });
  const [{ data: sales }] = await readXlsxFile((await fetchFile(coop.api, 'purchases.xlsx')).buffer);
  expect(sales.slice(1).map(([date]) => date)).toContainEqual(new Date(dayFromNow(0)));
  await coop.api.apply('estimate.set', { producer_id, commodity_id: coop.cocoa, kg: 840 });
  const [farms, crops, units] = await readXlsxFile(
    (await fetchFile(coop.api, 'registry.xlsx?without=Variety')).buffer,
  );
  expect(farms.data[1]).toEqual(expect.arrayContaining(['007', '+225 07 01', 2]));
  expect(crops.data[0]).not.toContain('Variety');
  expect(crops.data[1].slice(-2)).toEqual([700, 12.125]);
  expect(crops.data[1][crops.data[0].indexOf('Harvest estimate (kg)')]).toBe(840);
  expect(units.data).toContainEqual(['007', '007-A', expect.any(Number), 6.1005, -1.5995]);
});

test('`check` exits 0 for a file that it could read, whatever its rows', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'trace-check-'));
  const path = join(folder, 'plots.csv');
  writeFileSync(path, 'plot_id,lat,lon,area\n007-A,6.1,-1.6,2.5\n8,96,-1.6,1');
  const [plots, producers] = await Promise.all(
    ['plots', 'producers'].map((kind) => runCli('check', kind, path, '--json')),
  );
  rmSync(folder, { recursive: true });
  expect(plots.exitCode).toBe(0);
  expect(JSON.parse(plots.stdout).plots).toMatchObject([
    { ref: '007-A', area_ha: 2.5, problems: [], notes: [] },
    { ref: '8', problems: [expect.stringContaining('Latitude')] },
  ]);
  expect(producers).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('No column was found'),
  });
});
