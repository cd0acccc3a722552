import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { check } from '@trace/domain/engine/input';
import { statementFieldsSchema } from '@trace/domain/eudr/reports';
import { readSupplierFile } from '@trace/formats/eudr/package';
import { unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { TASKS } from '../../apps/server/src/operator/tasks.ts';
import { newId, type Client } from '../support/client.ts';
import { farm, makePartners, sell } from '../support/cooperative.ts';
import { box, CLEARED, STANDING, writeLossYears, writePlots } from '../support/rasters.ts';
import { startServer, type TestServer } from '../support/server.ts';

const folder = mkdtempSync(join(tmpdir(), 'forest-'));
const loss = writeLossYears(join(folder, 'loss.tif'));

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop().then(() => rmSync(folder, { recursive: true })));

const blockers = async (api: Client, id: string) =>
  (await api.get(`/api/lots/${id}/eudr`)).blockers.map(({ kind, kg }: any) => [kind, kg]);
const download = async (api: Client, path: string) =>
  new Uint8Array(
    await (await fetch(api.url + path, { headers: { authorization: `Bearer ${api.token}` } })).arrayBuffer(),
  );

test('without forest data the geolocation file is given, and the statement is not', async () => {
  const coop = await server.cooperative();
  const { lot_id } = await farm(coop, 'Awa', STANDING);
  expect((await coop.api.get(`/api/lots/${lot_id}/eudr.geojson`)).features).toMatchObject([
    { properties: { ProducerName: 'Awa', ProducerCountry: 'CI' } },
  ]);
  expect(await blockers(coop.api, lot_id)).toEqual([['not_screened', 100]]);
  const statement = { activity: 'DOMESTIC', hs_heading: '1801', description: 'Beans', net_mass_kg: 100 };
  expect((await coop.api.request('POST', `/api/lots/${lot_id}/eudr/exports`, { statement })).body.code).toBe(
    'not_ready',
  );
});

test('a statement names a missing EORI number beside its other problems', () => {
  const { problems } = check(statementFieldsSchema, {
    activity: 'IMPORT',
    description: 'Beans',
    net_mass_kg: 1,
  });
  expect(problems?.map(({ details }) => details.field)).toEqual(['hs_heading', 'eori']);
});

test('a raster is not added if it is damaged in the middle, or holds no loss years', async () => {
  const add = (path: string) => TASKS.addDataset(server.services, { kind: 'loss', name: 'Tile', path });
  for (const filler of [0, 255]) {
    const path = writeLossYears(join(folder, 'holed.tif'));
    writeFileSync(path, readFileSync(path).fill(filler, 2000, 2100));
    await expect(add(path)).rejects.toThrow(/^Tile is damaged or cut off at row \d+ of 200/);
  }
  await expect(add(writeLossYears(join(folder, 'canopy.tif'), 90))).rejects.toThrow('not a loss-year');
  expect(await TASKS.listDatasets(server.services)).toEqual([]);
});

test('protected areas in metres are added once their coordinate system is named', async () => {
  const path = join(folder, 'reserve.wkt');
  writeFileSync(path, 'POLYGON((170000 660000, 171000 660000, 171000 661000, 170000 660000))');
  const file = { kind: 'protected', name: 'Reserve', path } as const;
  await expect(TASKS.addDataset(server.services, file)).rejects.toThrow('--crs');
  const added = await TASKS.addDataset(server.services, { ...file, crs: 'EPSG:32630' });
  expect(added).toMatchObject([{ name: 'Reserve' }]);
  await TASKS.removeDataset(server.services, added[0].id);
});

describe('with forest data', () => {
  beforeAll(async () => {
    await TASKS.addDataset(server.services, {
      kind: 'loss',
      name: 'Old',
      path: writeLossYears(join(folder, 'old.tif'), 20),
    });
    await TASKS.addDataset(server.services, { kind: 'loss', name: 'Loss 2025', path: loss });
    const path = writePlots(join(folder, 'parks.geojson'), { Taï: box(-5.97, 6.03, 0.005) });
    await TASKS.addDataset(server.services, { kind: 'protected', name: 'Parks', path });
  });

  test('readiness names each blocker with its kg, across organizations', async () => {
    const [coop, trader] = [await server.cooperative(), await server.cooperative()];
    await makePartners(coop.api, trader.api);
    const plotless = await coop.addProducer('Yao');
    const coffee = await coop.api.create('commodity', { name: 'Coffee', unit: 'kg' });
    await coop.api.create('plot', { producer_id: plotless, commodity_id: coffee, geometry: STANDING });
    const intake = {
      lot_id: newId(),
      facility_id: trader.point,
      commodity_id: trader.cocoa,
      qty: 10,
      supplier: 'Roadside',
    };
    const parts: [string, number][] = [
      [(await trader.api.apply('lot.intake', intake)).lot_id, 10],
      [await sell(coop, trader, (await farm(coop, 'Awa', CLEARED, 20)).lot_id, { disclose: 'region' }), 20],
      [await sell(coop, trader, await coop.buy(plotless, 30), { disclose: 'plots' }), 30],
      [await sell(coop, trader, (await farm(coop, 'Ama', box(-5, 6), 40)).lot_id, { disclose: 'plots' }), 40],
      [await sell(coop, trader, (await farm(coop, 'Kofi', CLEARED, 50)).lot_id, { disclose: 'plots' }), 50],
      [(await farm(trader, 'Efua', box(-5.9705, 6.031), 60)).lot_id, 60],
      [(await farm(trader, 'Kojo', STANDING, 70)).lot_id, 70],
    ];
    const blend = await trader.blend(parts, 280);
    const report = await trader.api.get(`/api/lots/${blend}/eudr`);
    expect(report).toMatchObject({ ready: false, blocked_kg: 210 });
    expect(JSON.stringify(report)).not.toMatch(/Awa|Yao|Ama|Kofi/);
    expect(Object.fromEntries(await blockers(trader.api, blend))).toEqual({
      unknown_origin: 10,
      not_disclosed: 20,
      no_plot: 30,
      not_screened: 40,
      loss: 50,
      protected_area: 60,
    });
    expect(await trader.api.request('GET', `/api/lots/${blend}/eudr.geojson`)).toMatchObject({
      status: 422,
      body: {
        message: expect.stringContaining(
          'Unknown origin: 10 kg; Boundaries not disclosed: 20 kg; No plot: 30 kg',
        ),
      },
    });
    expect((await coop.api.request('GET', `/api/lots/${blend}/eudr`)).status).toBe(404);
  });

  test('an overrule ends with the boundary, and an export stays as it was', async () => {
    const coop = await server.cooperative();
    const { lot_id, plot_id } = await farm(coop, 'Awa', CLEARED);
    const found = await coop.api.get(`/api/eudr/plots/${plot_id}`);
    expect(found).toMatchObject({
      result: 'loss',
      datasets: ['Loss 2025', 'Parks'],
      screened_on: expect.any(String),
    });
    const decision = {
      id: newId(),
      plot_id,
      result: 'clear',
      reason: 'Old cocoa was replanted.',
      loss_ha: found.loss_ha,
    };
    expect(
      (await (await coop.api.withRoles(['field_officer'])).send('screening.overrule', decision)).status,
    ).toBe(403);
    await coop.api.apply('screening.overrule', decision);

    const statement = { activity: 'IMPORT', hs_heading: '1801', description: 'Beans', net_mass_kg: 100 };
    const path = `/api/lots/${lot_id}/eudr/exports`;
    expect((await coop.api.request('POST', path, { statement })).body.message).toContain('eori');
    const kept = await coop.api.ok('POST', path, { statement: { ...statement, eori: 'BE0123456789' } });
    const before = await download(coop.api, `/api/eudr/exports/${kept.id}`);
    expect(Object.keys(unzipSync(before)).map((name) => name.split('.')[1])).toEqual([
      'geojson',
      'json',
      'pdf',
    ]);

    await coop.api.apply('plot.update', {
      id: plot_id,
      base_version: 1,
      geometry: box(-5.9995, 6.0485, 0.0005),
    });
    expect(await blockers(coop.api, lot_id)).toEqual([['loss', 100]]);
    await coop.api.apply('plot.update', { id: plot_id, base_version: 2, geometry: STANDING });
    expect(await blockers(coop.api, lot_id)).toEqual([]);
    expect(await download(coop.api, `/api/eudr/exports/${kept.id}`)).toEqual(before);
    expect((await (await server.createOrg()).request('GET', `/api/eudr/exports/${kept.id}`)).status).toBe(
      404,
    );
  });

  test("a seller's package is taken in elsewhere, and counts for screening, claims and export", async () => {
    const [coop, importer] = [await server.cooperative(), await server.cooperative()];
    const { lot_id } = await farm(coop, 'Awa', STANDING);
    await coop.api.create('statement', {
      lot_id,
      reference_number: '27BEAAAA000001',
      verification_number: 'V1',
    });
    await coop.api.apply('lot.dispatch', { lot_id, buyer: 'Elsewhere' });
    const { rows, papers } = await readSupplierFile(
      await download(coop.api, `/api/lots/${lot_id}/package.geojson`),
      'a.geojson',
    );
    expect(rows).toMatchObject([
      { country: 'CI', producer_name: expect.stringMatching(/^Producer \w{12}$/), problems: [] },
    ]);

    const standard_id = await importer.api.create('standard', { name: 'Fair', version: '1' });
    await importer.api.create('requirement', { standard_id, code: '1', text: 'Be fair' });
    await importer.api.apply('standard.publish', { standard_id });
    const certificate = {
      standard_id,
      number: 'C-1',
      body: 'Cert',
      valid_from: '2020-01-01',
      valid_until: '2099-01-01',
    };
    const intake = {
      lot_id: newId(),
      facility_id: importer.point,
      commodity_id: importer.cocoa,
      qty: papers!.kg,
      supplier: papers!.supplier,
      statements: papers!.statements,
      plots: rows.map((row) => ({ ...row, problems: undefined, notes: undefined })),
    };
    const expired = {
      ...intake,
      lot_id: newId(),
      certificate: { ...certificate, valid_until: '2021-01-01' },
    };
    expect((await importer.api.send('lot.intake', expired)).code).toBe('certificate_not_valid');
    await importer.api.apply('lot.intake', { ...intake, certificate });
    const blend = await importer.blend([[intake.lot_id, 100]], 80);
    expect((await importer.lot(blend)).claims).toEqual({ [standard_id]: 1 });
    expect(await importer.api.get(`/api/lots/${blend}/eudr`)).toMatchObject({
      ready: true,
      supplier_declared_kg: 80,
      statements: [{ reference_number: '27BEAAAA000001', upstream: true }],
    });
    expect(
      (await importer.api.get(`/api/lots/${blend}/eudr.geojson`)).features[0].properties.SupplierDeclared,
    ).toBe(true);
    const shop = await server.cooperative();
    await makePartners(importer.api, shop.api);
    const unknown = { ...intake, lot_id: newId(), plots: undefined, statements: undefined };
    const declared = { ...intake, lot_id: newId(), qty: 300, certificate };
    for (const data of [unknown, declared]) await importer.api.apply('lot.intake', data);
    const parts = [unknown, declared].map(({ lot_id, qty }): [string, number] => [lot_id, qty]);
    const bought = await sell(importer, shop, await importer.blend(parts, 400), { disclose: 'plots' });
    const origins = [
      {
        share: expect.closeTo(0.75),
        country: 'CI',
        region: null,
        supplier_declared: true,
        supplier_certified: true,
      },
      { share: expect.closeTo(0.25), country: null, region: null },
    ];
    expect(await shop.api.get(`/api/lots/${bought}/origins`)).toEqual({ origins });
    expect(await shop.api.get(`/api/lots/${bought}/chain`)).toMatchObject({
      origins,
      plots: [{ supplier_declared: true }],
      stops: expect.arrayContaining([expect.objectContaining({ country: 'CI', supplier_declared: true })]),
    });
    expect(await shop.api.get(`/api/lots/${bought}/eudr`)).toMatchObject({
      supplier_declared_kg: 300,
      blocked_kg: 100,
    });
    expect(JSON.stringify(await shop.api.get(`/api/lots/${bought}/epcis.json`))).toContain(
      'supplierDeclared',
    );
    expect(await (await fetch(`${server.url}/t/${bought}`)).text()).toMatch(
      /For 75% of its.*Ivoire<small> \(supplier-declared\).*75%.*Unknown origin/s,
    );

    await importer.api.apply('lot.declare_plots', {
      lot_id: intake.lot_id,
      plots: [{ ref: '1', country: 'CI', geometry: CLEARED }],
    });
    expect(await blockers(importer.api, blend)).toEqual([['loss', 80]]);
  });

  test('goods of an erased producer have no plot', async () => {
    const coop = await server.cooperative();
    const { lot_id, producer_id } = await farm(coop, 'Awa', STANDING);
    await coop.api.apply('producer.withdraw_consent', { producer_id });
    expect(await blockers(coop.api, lot_id)).toEqual([['no_plot', 100]]);
    expect((await coop.api.get('/api/eudr/plots')).plots).toBe(0);
  });

  test('the worklist finds each kind of flaw', async () => {
    const coop = await server.cooperative();
    const spiked = box(-5.96, 6.01);
    spiked.coordinates[0].splice(2, 0, [-5.959, 6.0104], [-5.956, 6.0105], [-5.959, 6.0105]);
    const shapes = [
      STANDING,
      box(-5.9795, 6.02),
      box(-5.99, 6.01),
      box(-5.99, 6.01),
      box(-5.989, 6.01),
      spiked,
      box(-1.6, 6.1),
      CLEARED,
    ];
    for (const [index, shape] of shapes.entries()) await farm(coop, `Farmer ${index}`, shape);
    await coop.buy(await coop.addProducer('Yao'), 30);
    const { flaws } = await (await coop.api.withRoles(['field_officer'])).get('/api/eudr/plots');
    expect(flaws).toMatchObject([
      { kind: 'overlap', ha: expect.closeTo(0.612, 2) },
      { kind: 'duplicate' },
      { kind: 'spike' },
      { kind: 'outside_country' },
      { kind: 'not_screened' },
      { kind: 'loss' },
      { kind: 'no_plot', kg: 30 },
    ]);
  });

  test('the worklist follows each boundary that is added, moved or archived', async () => {
    const coop = await server.cooperative();
    const kinds = async (query = '') =>
      (await coop.api.get(`/api/eudr/plots${query}`)).flaws.map(
        ({ kind, producer_name }: any) => `${producer_name} ${kind}`,
      );
    const [aya, bea] = [await farm(coop, 'Aya', STANDING), await farm(coop, 'Bea', STANDING)];
    expect(await kinds()).toEqual(['Bea duplicate']);
    await farm(coop, 'Cia', STANDING);
    expect(await kinds()).toEqual(['Bea duplicate', 'Cia duplicate']);
    await coop.api.apply('plot.archive', { id: aya.plot_id });
    expect(await kinds()).toEqual(['Aya no_plot', 'Cia duplicate']);
    await coop.api.apply('plot.update', { id: bea.plot_id, base_version: 1, geometry: box(-5, 7) });
    expect(await kinds()).toEqual(['Aya no_plot', 'Bea not_screened']);
    expect(await kinds('?unscreened=0')).toEqual(['Aya no_plot']);
  });
});
