import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { TASKS } from '../../apps/server/src/operator/tasks.ts';
import { businesses } from '../support/businesses.ts';
import { dayFromNow, grant, publishStandard } from '../support/certification.ts';
import { newId, type Client } from '../support/client.ts';
import { farm, sell } from '../support/cooperative.ts';
import { box, CLEARED, STANDING, writeLossYears } from '../support/rasters.ts';
import { openKinds, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();
const path = writeLossYears(join(mkdtempSync(join(process.env.TEST_SCRATCH!, 'forest-')), 'loss.tif'));
await TASKS.addDataset(server.services, { kind: 'loss', name: 'Tile', path });

const report = (api: Client, lotId: string) => api.get(`/api/lots/${lotId}/eudr`);
const plotsInFile = async (api: Client, lotId: string) =>
  (await api.get(`/api/lots/${lotId}/eudr.geojson`)).features.length;
async function dossier(api: Client, lotId: string) {
  const response = await fetch(`${api.url}/api/lots/${lotId}/eudr.pdf`, {
    headers: { authorization: `Bearer ${api.token}` },
  });
  return execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: Buffer.from(await response.arrayBuffer()),
  }).toString();
}

test('a plot that was a mistake counts for no purchase, and one no longer farmed for those up to then', async () => {
  const coop = await server.cooperative();
  const { api, cocoa: commodity_id } = coop;
  const { producer_id, plot_id, lot_id } = await farm(coop, 'Aya', box(1, 1));
  const naming = await coop.buy(producer_id, 10, { plot_id });
  await api.apply('plot.archive', { id: plot_id });
  await api.create('plot', { producer_id, commodity_id, geometry: STANDING });
  const later = await coop.buy(producer_id, 10);
  const found = () =>
    Promise.all(
      [lot_id, naming, later].map(async (id) => [await plotsInFile(api, id), (await report(api, id)).ready]),
    );
  expect(await found()).toEqual([
    [2, false],
    [1, false],
    [1, true],
  ]);
  await (await api.withRoles(['field_officer'])).apply('plot.archive', { id: plot_id, mistake: true });
  expect(await found()).toEqual(Array(3).fill([1, true]));
  expect((await api.get(`/api/lots/${lot_id}/chain`)).plots).toHaveLength(1);
});

test('calling a plot with forest loss a mistake takes a manager and evidence, however soon it is done', async () => {
  const coop = await server.cooperative();
  const { api, cocoa: commodity_id } = coop;
  const officer = await api.withRoles(['field_officer']);
  for (const isScreened of [true, false]) {
    const { producer_id, plot_id: id, lot_id } = await farm(coop, 'Aya', CLEARED);
    await api.create('plot', { producer_id, commodity_id, geometry: STANDING });
    if (isScreened) await report(api, lot_id);
    const evidence = 'Walked it again with the owner';
    expect([
      (await officer.send('plot.archive', { id, mistake: true, evidence })).code,
      (await officer.send('plot.archive', { id, mistake: true })).code,
      (await api.send('plot.archive', { id, mistake: true })).code,
    ]).toEqual(['mistake_needs_manager', ...Array(2).fill(isScreened ? 'mistake_needs_manager' : undefined)]);
    expect([await plotsInFile(api, lot_id), await report(api, lot_id)]).toMatchObject([
      2,
      { blockers: [{ kind: 'loss' }] },
    ]);

    await api.apply('plot.archive', { id, mistake: true, evidence });
    expect([await plotsInFile(api, lot_id), await report(api, lot_id)]).toMatchObject([
      1,
      { ready: true, mistaken_plots: 1 },
    ]);
    expect(await dossier(api, lot_id)).toMatch(/mapping mistakes.*Aya.*Walked it again/s);
  }
});

test('papers give the weight that was shipped or received', async () => {
  const [coop, buyer] = await businesses(server, 'Kavali', 'Morelle');
  const { lot_id } = await farm(coop, 'Aya', STANDING, 250);
  await coop.blend([[lot_id, 150]], 150);
  await coop.api.apply('lot.dispatch', { lot_id, buyer: 'Market' });
  expect([
    (await report(coop.api, lot_id)).kg,
    (await coop.api.get(`/api/lots/${lot_id}/package.geojson`)).package.kg,
  ]).toEqual([100, 100]);
  expect(await dossier(coop.api, lot_id)).toMatch(/Weight of the lot +100\s?kg/);

  const received = await sell(
    coop,
    buyer,
    (await farm(coop, 'Yao', STANDING, 1000)).lot_id,
    { disclose: 'plots' },
    { qty: 960 },
  );
  expect((await report(buyer.api, received)).kg).toBe(960);
  await buyer.blend([[received, 960]], 900);
  expect([(await report(buyer.api, received)).kg, (await buyer.lot(received)).last_qty]).toEqual([960, 960]);
});

test('a reversed process leaves no yield, exception, branch, page or readiness behind', async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  const { lot_id } = await farm(coop, 'Aya', STANDING);
  const process_type_id = await api.create('process_type', { name: 'Drying', min_yield: 40, max_yield: 50 });
  const { id } = await api.apply('process.open', {
    id: newId(),
    process_type_id,
    facility_id: coop.point,
    inputs: [{ lot_id, qty: 100 }],
  });
  const made = newId();
  await api.apply('process.close', { id, outputs: [{ lot_id: made, commodity_id: coop.cocoa, qty: 4.5 }] });
  const traces = async () => ({
    output: (await api.get(`/api/processes/${id}`)).output_kg,
    exceptions: await openKinds(api),
    branches: (await api.get(`/api/lots/${lot_id}/downstream`)).lots.length,
    page: (await fetch(`${server.url}/t/${made}`)).status,
    ready: (await report(api, made)).ready,
    file: (await api.request('GET', `/api/lots/${made}/eudr.geojson`)).status,
  });
  expect(await traces()).toEqual({
    output: 4.5,
    exceptions: ['yield_out_of_range'],
    branches: 1,
    page: 200,
    ready: true,
    file: 200,
  });
  await api.apply('lot.reverse', { lot_id: made, reason: 'It was 45' });
  expect(await traces()).toEqual({
    output: null,
    exceptions: [],
    branches: 0,
    page: 404,
    ready: false,
    file: 422,
  });
});

test("a past season's audit shows the sample that was drawn for it, and the findings that are open", async () => {
  const coop = await server.cooperative();
  const auditor = await server.createOrg({ type: 'auditor' });
  await grant(coop.api, auditor, 'audit');
  const season = (name: string, starts: number) =>
    coop.api.create('season', { name, starts: dayFromNow(starts), ends: dayFromNow(starts + 100) });
  const [older, past, next] = [
    await season('Older', -400),
    await season('Past', -200),
    await season('Next', 50),
  ];
  const producer_id = await coop.addProducer('Aya');
  const draw = (seed: string, more = {}) =>
    auditor.apply('sample.draw', {
      id: newId(),
      audited_org_id: coop.api.orgId,
      rule: 'square_root',
      seed,
      ...more,
    });
  await draw('general');
  await draw('for the older', { season: older });
  await auditor.apply('finding.record', { id: newId(), producer_id, severity: 'major', text: 'No records' });
  const audit = (id: string) => auditor.get(`/api/audits/${coop.api.orgId}/dashboard?season=${id}`);
  expect(await audit(past)).toMatchObject({
    sample: { seed: 'general' },
    findings: [{ severity: 'major', state: 'open' }],
  });
  expect([(await audit(older)).sample.seed, (await audit(next)).sample]).toEqual(['for the older', null]);
});

test("a setter's season runs over New Year, and one named like a year takes in no other", async () => {
  const author = await server.createOrg({ type: 'standard_body' });
  const [standard, coop] = [await publishStandard(author), await server.cooperative()];
  await coop.api.apply('standard.apply', { standard_id: standard.id });
  await coop.api.create('season', { name: '2026', starts: '2025-10-01', ends: '2026-03-31' });
  await coop.api.create('season', { name: 'Mid crop', starts: '2026-04-01', ends: '2026-09-30' });
  const visits = [
    [3, 'Nawa', '2025-11-01'],
    [3, 'Nawa', '2026-02-01'],
    [5, 'Gôh', '2026-02-01'],
    [5, 'Gôh', '2026-05-01'],
    [2, 'Tonkpi', '2026-02-01'],
  ] as const;
  for (const [count, region, date] of visits)
    for (let index = 0; index < count; index++)
      await standard.inspect(
        coop,
        await coop.addProducer('Aya', undefined, { region }),
        'yes yes yes',
        'compliant',
        date,
      );
  await grant(coop.api, author, 'standard_stats');
  expect(await author.get(`/api/standards/${standard.id}/compliance?season=2026`)).toMatchObject({
    inspected: 11,
    left_out: 2,
  });
});

test('an officer cannot edit forest loss away, and a plot that no longer fits its purchases is an exception', async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  const { producer_id, plot_id: id, lot_id } = await farm(coop, 'Aya', CLEARED);
  await coop.buy(producer_id, 10, { plot_id: id });
  await report(api, lot_id);
  const [officer, yao] = [await api.withRoles(['field_officer']), await coop.addProducer('Yao')];
  for (const edit of [{ geometry: STANDING }, { producer_id: yao }])
    expect((await officer.send('plot.update', { id, base_version: 1, ...edit })).code).toBe(
      'mistake_needs_manager',
    );
  await officer.apply('plot.update', { id, base_version: 1, trees: 900 });

  await api.apply('plot.update', { id, base_version: 2, producer_id: yao });
  expect(await openKinds(api)).toContain('plot_reassigned');
  await api.apply('plot.update', { id, base_version: 3, producer_id });
  expect(await openKinds(api)).toEqual([]);
});
