import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { producers } from '@trace/domain/farms/producers/records';
import { writeExport } from '@trace/formats/exports/run';
import { SOURCES } from '@trace/formats/exports/sources';
import { PAGE_ROWS } from '@trace/formats/files/stored';
import { strFromU8, unzipSync } from 'fflate';
import { sql } from 'kysely';
import readXlsxFile from 'read-excel-file/universal';
import { afterAll, expect, test } from 'vitest';
import { storedIn } from '../../apps/app/src/data/stored.ts';
import { onSnapshot } from '../../apps/server/src/files/reading.ts';
import { FeedStorage } from '../../apps/server/src/sync/feed-storage.ts';
import { dayFromNow, publishStandard } from '../support/certification.ts';
import { runCli } from '../support/cli.ts';
import { newId, type Client } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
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
  const path = `purchases?paid=false&currency=XOF&facility_id=${coop.point}`;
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
  expect(await send(api, `purchases?paid=false&currency=XOF&facility_id=${coop.point}`, file)).toMatchObject({
    added: 12,
  });
  const claimed = (await api.list('purchases')).filter(({ certified_share }) => certified_share === 1);
  // The certificate begins 60 days ago, and Didi's suspension only today.
  expect(claimed.map(({ receipt_no }) => receipt_no)).toEqual(['A30', 'B30', 'C30', 'D30']);
  expect((await api.get('/api/producers?code=D')).items[0].status).toBe('suspended');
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
  const producer_id = await coop.addProducer('=SUM(A1) & <Koné>', 'compliant', {
    code: '007',
    mobile_money: '0701020304',
    custom,
  });
  const untidy = await server.cooperative();
  await untidy.addProducer('Aya  Kone\u0301', undefined, { village: 'Upper\r\nTouadji' });
  for (const name of ['producers.csv', 'producers.xlsx'])
    expect(await send(untidy.api, 'producers', await fetchFile(untidy.api, name))).toMatchObject({
      unchanged: 1,
    });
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

  expect(await send(coop.api, 'producers', 'code,name,momo\n007,=SUM(A1) & <Koné>,701020304')).toMatchObject({
    columns: { mobile_money: 'momo' },
    unchanged: 1,
  });

  const archive = unzipSync(await fetchFile(coop.api, 'everything.zip'));
  expect(strFromU8(archive['producers.csv'])).toContain(`"'=SUM(A1) & <Koné>"`);
  expect(JSON.parse(strFromU8(archive['records/lots.jsonl']))).toMatchObject({
    qty: 12.125,
    org_id: coop.api.orgId,
  });
  for (const name of ['producers.csv', 'plots.geojson', 'purchases.csv']) {
    const own = await fetchFile(coop.api, name);
    await send(other.api, name.split('.')[0], archive[name]);
    const lines = (bytes) =>
      strFromU8(bytes)
        .split(/\n|\{"type":"Feature",/)
        .map((line) => line.replace(/(,|\]\})$/, '').replace(/\}+$/, ''))
        .sort();
    expect(lines(await fetchFile(other.api, name))).toEqual(lines(own));
  }

  expect(await other.api.list('producers')).toMatchObject([{ mobile_money: '0701020304' }]);

  await coop.buy(producer_id, 700, { date: `${new Date().getUTCFullYear() - 1}-06-15` });
  await coop.buy(producer_id, 5, { date: `${new Date().getUTCFullYear() - 2}-06-15` });
  const [{ data: sales }] = await readXlsxFile((await fetchFile(coop.api, 'purchases.xlsx')).buffer);
  expect(sales.slice(1).map(([date]) => date)).toContainEqual(new Date(dayFromNow(0)));
  await coop.api.apply('estimate.set', { producer_id, commodity_id: coop.cocoa, kg: 840 });
  const [farms, crops, units] = await readXlsxFile(
    (await fetchFile(coop.api, 'registry.xlsx?without=Workers, variety')).buffer,
  );
  expect((await call(coop.api, 'exports/registry.xlsx?without=Phones')).status).toBe(400);
  expect(farms.data[1]).toEqual(expect.arrayContaining(['007', '+225 07 01', 2]));
  expect(crops.data[0]).not.toContain('Variety');
  expect(crops.data[1].slice(-2)).toEqual([700, 12.125]);
  expect(crops.data[1][crops.data[0].indexOf('Harvest estimate (kg)')]).toBe(840);
  expect(units.data).toContainEqual(['007', '007-A', expect.any(Number), 6.1005, -1.5995]);

  const onDevice = storedIn((await openPhone(server, coop.api, ['ims_manager'])).device.db);
  for (const name of [...names, 'registry.xlsx']) {
    const [kind, format] = name.split('.') as any;
    const contents = (bytes) => (format === 'xlsx' ? readXlsxFile(bytes.buffer) : strFromU8(bytes));
    expect(await contents(await writeExport({ kind, format }, onDevice)), name).toEqual(
      await contents(await fetchFile(coop.api, name)),
    );
  }
  expect(await onDevice({ table: 'plots', among: { west: [-1.6], south: [6.1] } })).toMatchObject([
    { id: plot_id },
  ]);
});

test('an import finds what its rows refer to among other records, however they are spelt', async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  await send(api, 'producers?consent_held=true', 'code,name\nKÉ-1,Aya\n0042,Yao\nab,Small\nAB,Capital\nZ,Zo');
  expect(await send(api, 'producers', 'code,name,village\nke-1,Aya,Oupoyo\nab,Small,')).toMatchObject({
    updated: 1,
    unchanged: 1,
  });
  expect(codes(await send(api, 'producers?consent_held=true', 'code,name\n42,Yao'))).toEqual([
    'cell_code_is_number',
  ]);

  const square = (x) => `"POLYGON((${x} 6,${x + 0.001} 6,${x + 0.001} 6.001,${x} 6.001,${x} 6))"`;
  const plots = (...lines) => send(api, 'plots', ['plot,producer,wkt', ...lines].join('\n'));
  await plots(`A,ke-1,${square(-5.1)}`, `B,0042,${square(-5.2)}`, `C,Z,${square(-5.3)}`);
  // By its id and place with no producer, handed to another, and drawn again.
  expect(await plots(`A,,${square(-5.1)}`)).toMatchObject({ unchanged: 1 });
  expect(await plots(`B,AB,${square(-5.2)}`)).toMatchObject({ updated: 1 });
  expect(await plots(`C,z,${square(-5.4)}`)).toMatchObject({ updated: 1 });
  const withNul = { type: 'Feature', properties: { producer: 'a\0' }, geometry: SQUARE };
  expect(await send(api, 'plots', JSON.stringify(withNul))).toMatchObject({ refused: 1 });

  const sales = (...lines) =>
    send(
      api,
      `purchases?paid=false&currency=XOF&facility_id=${coop.point}`,
      ['Receipt,Lot code,Code,Plot,Date,Kg,Price', ...lines].join('\n'),
    );
  expect(await sales('R1,,ke-1,a,2026-03-25,10,1800', ',,Z,,2026-03-26,20,1800')).toMatchObject({ added: 2 });
  const { code } = await coop.lot((await api.list('purchases'))[1].lot_id);
  expect(await sales(',,z,,2026-03-26,20,1800')).toMatchObject({ unchanged: 1 });
  // A receipt or a lot is found under another producer and day, too.
  for (const numbers of ['r1,', `,${code}`])
    expect(codes(await sales(`${numbers},AB,,2026-04-01,10,1800`))).toEqual(['purchase_differs']);
  expect(await sales(`,${code.slice(0, -4)}0000,Z,,2026-03-26,20,1800`)).toMatchObject({ unchanged: 0 });
  expect(await sales(',,Z,,0000-03-26,20,1800')).toMatchObject({ refused: 1 });
});

test('an export of several pages has each row once, as it was at one instant', async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  const numbers = Array.from({ length: PAGE_ROWS + 3 }, (_, index) => 10_000 + index);
  const lines = numbers.map((number) => `M${number},Member ${number}`);
  await send(api, 'producers?consent_held=true', ['code,name', ...lines].join('\n'));
  const namesIn = (csv) =>
    strFromU8(csv)
      .trim()
      .split('\r\n')
      .slice(1)
      .map((line) => line.split(',', 2).join());
  const before = await fetchFile(api, 'producers.csv');
  expect(namesIn(before)).toEqual(lines);
  const [{ data }] = await readXlsxFile((await fetchFile(api, 'producers.xlsx')).buffer);
  const [farms] = await readXlsxFile((await fetchFile(api, 'registry.xlsx')).buffer);
  for (const rows of [data, farms.data])
    expect(rows.slice(1).map(([code]) => code)).toEqual(numbers.map((number) => `M${number}`));

  const admin: any = { orgId: api.orgId, actor: { roles: ['admin'] } };
  const change = `code,name,status\nM${numbers.at(-1)},Renamed,compliant\nN1,Newcomer,`;
  const during = await onSnapshot(server.services, admin, SOURCES.producers, (read) =>
    writeExport({ kind: 'producers', format: 'csv' }, async (query) => {
      if (query.page?.after)
        expect(await send(api, 'producers?consent_held=true&similar=replace', change)).toMatchObject({
          added: 1,
          updated: 1,
        });
      return JSON.parse(await read(query));
    }),
  );
  expect(strFromU8(during)).toBe(strFromU8(before));
  expect(namesIn(await fetchFile(api, 'producers.csv')).slice(-2)).toEqual([
    `M${numbers.at(-1)},Renamed`,
    'N1,Newcomer',
  ]);
});

test("a lookup reads one row, also in an organization that the database's statistics have not seen", async () => {
  const { db } = server.services;
  const members = (count) =>
    ['code,name', ...Array.from({ length: count }, (_, n) => `M${n},Aya`)].join('\n');
  await send(await server.createOrg(), 'producers?consent_held=true', members(500));
  await sql`analyze producers`.execute(db);
  const api = await server.createOrg();
  await send(api, 'producers?consent_held=true', members(50));
  const ids = (await api.list('producers')).map(({ id }) => id);
  const count = sql<any>`select idx_tup_fetch + seq_tup_read as read from pg_stat_xact_user_tables where relname = 'producers'`;
  await db.transaction().execute(async (tx) => {
    const before = (await count.execute(tx)).rows[0].read;
    await new FeedStorage(tx, api.orgId, [api.orgId]).load(api.orgId, producers, 'id', ids);
    expect((await count.execute(tx)).rows[0].read - before).toBe(50);
  });
});

test('a boundary too long for a cell refuses the workbook, and a download that is given up holds nothing', async () => {
  const coop = await server.cooperative();
  const ring = Array.from({ length: 2001 }, (_, index) => {
    const angle = ((index % 2000) * Math.PI) / 1000;
    return [-5.5 + Math.cos(angle) / 100, 6.2 + Math.sin(angle) / 100];
  });
  const geometry = { type: 'Polygon', coordinates: [ring] };
  await coop.api.create('plot', {
    producer_id: await coop.addProducer('Aya'),
    commodity_id: coop.cocoa,
    geometry,
  });
  expect(await (await call(coop.api, 'exports/plots.xlsx')).json()).toMatchObject({
    code: 'too_long_for_xlsx',
  });
  await (await call(coop.api, 'exports/everything.zip')).body.cancel();
  expect(await send(coop.api, 'plots', await fetchFile(coop.api, 'plots.csv'))).toMatchObject({
    unchanged: 1,
  });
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
