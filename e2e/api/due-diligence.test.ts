import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { LEGALITY_AREAS } from '@trace/domain/due-diligence/criteria';
import { lapsesOf } from '@trace/domain/due-diligence/facts';
import { afterAll, describe, expect, test } from 'vitest';
import { setRegulationLists } from '../../apps/server/src/eudr/regulation-lists.ts';
import { followAllFilings } from '../../apps/server/src/filing/follow.ts';
import { TASKS } from '../../apps/server/src/operator/tasks.ts';
import { dayFromNow } from '../support/certification.ts';
import { Client } from '../support/client.ts';
import { farm, makePartners, sell, type Cooperative } from '../support/cooperative.ts';
import {
  addDocument,
  addGoods,
  answerAll,
  cocoaBusiness,
  diligenceOf,
  make,
  sendBytes,
  setCode,
  setRole,
  sign,
  takeIn,
} from '../support/desk.ts';
import { EU_ACCOUNT, startEuService } from '../support/eu-service.ts';
import { box, CLEARED, STANDING, writeLossYears, writeRaster } from '../support/rasters.ts';
import { startServer } from '../support/server.ts';

const folder = mkdtempSync(join(tmpdir(), 'forest-'));
const eu = await startEuService();
const server = await startServer(eu.env);
await TASKS.addDataset(server.services, {
  kind: 'loss',
  name: 'Loss',
  path: writeLossYears(join(folder, 'loss.tif')),
});
afterAll(async () => {
  await Promise.all([server.stop(), eu.stop()]);
  rmSync(folder, { recursive: true });
});

/** A maker that holds 100 kg of clear, certified beans from a cooperative. */
async function makerWithBeans(country = 'CI') {
  const coop = await cocoaBusiness(server, { country });
  const maker = await cocoaBusiness(server, { type: 'processor', country: 'BE' });
  await makePartners(coop.api, maker.api);
  const producer_id = await coop.addProducer('Awa', 'compliant');
  const plot_id = await coop.api.create('plot', {
    producer_id,
    commodity_id: coop.cocoa,
    geometry: STANDING,
  });
  const beans = await sell(coop, maker, await coop.buy(producer_id, 100), { disclose: 'plots' });
  return { coop, maker, api: maker.api, beans, plot_id };
}

async function signedBeans() {
  const chain = await makerWithBeans();
  const paper = await addDocument(chain.coop.api, 'Licence', { travels: true });
  await answerAll(chain.api, chain.beans, paper);
  expect((await sign(chain.api, chain.beans)).status).toBe(200);
  return { ...chain, paper };
}

const readiness = ({ api }: Cooperative, lot_id: string) => api.get(`/api/lots/${lot_id}/eudr`);

async function textOfPdf({ url, token }: Client, path: string) {
  const answer = await fetch(url + path, { headers: { authorization: `Bearer ${token}` } });
  return String(
    execFileSync('pdftotext', ['-layout', '-', '-'], { input: Buffer.from(await answer.arrayBuffer()) }),
  );
}

describe('scope', () => {
  test('sugar neither blocks chocolate, nor dilutes its claim or its origins, in any later hands', async () => {
    const { maker, api, beans } = await makerWithBeans();
    const sugar = await takeIn(maker, await addGoods(maker, 'Sugar', '1701'), 30);
    const bars = await make(maker, await addGoods(maker, 'Bars', '180632'), [beans, 70], [sugar, 30]);
    expect(await readiness(maker, bars)).toMatchObject({
      ready: true,
      kg: 100,
      ingredient: 'cocoa',
      ingredient_kg: 70,
    });
    expect(await maker.lot(bars)).toMatchObject({ certified_share: 1, ingredient_share: 0.7 });
    expect((await api.get(`/api/lots/${bars}/origins`)).origins).toMatchObject([{ country: 'CI', share: 1 }]);

    const shop = await server.cooperative({ type: 'retailer' });
    await makePartners(api, shop.api);
    const onShelf = await sell(maker, shop, bars, { disclose: 'plots' });
    expect(await readiness(shop, onShelf)).toMatchObject({ ready: true, ingredient_kg: 70 });
  });

  test('goods without a code count, until they are given one', async () => {
    const { maker, beans } = await makerWithBeans();
    const goods = await addGoods(maker, 'Sugar');
    const blend = await make(maker, maker.cocoa, [beans, 99], [await takeIn(maker, goods, 1), 1]);
    expect(await readiness(maker, blend)).toMatchObject({ ready: false, blocked_kg: 1 });
    expect((await maker.lot(blend)).certified_share).toBeCloseTo(0.99);
    await setCode(maker, goods, '1701');
    expect(await readiness(maker, blend)).toMatchObject({ ready: true, ingredient_kg: 99 });
    expect((await maker.lot(blend)).certified_share).toBe(1);
    await setCode(maker, goods, null);
    expect((await readiness(maker, blend)).ready).toBe(false);
    expect((await TASKS.verify(server.services)).faults).toEqual([]);
  });

  test('covered goods cannot become exempt by a transform, a sale or a new code', async () => {
    const { maker, api, beans } = await makerWithBeans();
    const unknown = await takeIn(maker, maker.cocoa, 20);
    for (const code of ['1701', '0901', null])
      expect((await setCode(maker, maker.cocoa, code)).code).toBe('hs_code_in_use');
    const disguised = await make(maker, await addGoods(maker, 'Sweetener', '1701'), [unknown, 20]);
    const bars = await make(maker, await addGoods(maker, 'Bars', '1806'), [beans, 50], [disguised, 10]);
    expect(await readiness(maker, bars)).toMatchObject({ ready: false, blocked_kg: 10 });

    const buyer = await cocoaBusiness(server);
    await makePartners(api, buyer.api);
    const bought = await sell(maker, buyer, disguised, { disclose: 'plots' });
    const own = (await farm(buyer, 'Kofi', STANDING)).lot_id;
    const blend = await make(buyer, buyer.cocoa, [own, 100], [bought, 10]);
    expect(await readiness(buyer, blend)).toMatchObject({ ready: false, blocked_kg: 10 });
  });

  test('chocolate answers for its cocoa and not its palm oil, but liquor for both', async () => {
    const { maker, beans } = await makerWithBeans();
    const oil = await takeIn(maker, await addGoods(maker, 'Palm oil', '1511'), 10);
    const bars = await make(maker, await addGoods(maker, 'Bars', '1806'), [beans, 40], [oil, 5]);
    const liquor = await make(maker, await addGoods(maker, 'Liquor', '1803'), [beans, 40], [oil, 5]);
    expect((await readiness(maker, bars)).ready).toBe(true);
    expect(await readiness(maker, liquor)).toMatchObject({ ready: false, blocked_kg: 5 });
  });
});

describe('the three steps', () => {
  test('a negligible risk needs evidence, a judgement of each criterion, and each concern mitigated', async () => {
    const { api, coop, beans } = await makerWithBeans();
    const first = await diligenceOf(api, beans);
    expect(first).toMatchObject({
      state: 'unsigned',
      facts: {
        countries: [{ country: 'CI', rating: 'standard', share: 1 }],
        plots: 1,
        sales: 1,
        is_clear: true,
      },
      gaps: { documents: true },
    });
    expect(first.gaps.unjudged).toContain('governance');
    expect(first.gaps.unjudged).not.toContain('forests');
    expect((await sign(api, beans)).body.code).toBe('diligence_incomplete');
    const dossier = () => textOfPdf(api, `/api/lots/${beans}/eudr.pdf`);
    expect(await dossier()).toContain('No conclusion has been signed');

    await answerAll(api, beans, await addDocument(coop.api, 'Kept at home'));
    expect((await sign(api, beans)).body.code).toBe('diligence_incomplete');
    await answerAll(api, beans, await addDocument(coop.api, 'Licence', { travels: true }));
    const judge = (fields: object) =>
      api.apply('risk_assessment.answer', {
        lot_id: beans,
        judgements: { governance: { risk: 'concern', ...fields } },
      });
    await judge({ measure: 'An audit' });
    expect((await diligenceOf(api, beans)).gaps.unmitigated).toEqual(['governance']);
    await judge({ measure: 'An audit', done_on: dayFromNow(-3) });
    expect((await sign(api, beans, { seen: first.digest })).body.code).toBe('diligence_changed');
    expect((await sign(api, beans)).status).toBe(200);
    expect(await diligenceOf(api, beans)).toMatchObject({
      state: 'negligible',
      signed: { signer_name: 'Nora Claes' },
    });
    expect(await dossier()).toMatch(/Nora Claes, Compliance lead[^]*Licence[^]*Mitigation: An audit/);

    const report = await textOfPdf(api, `/api/eudr/report.pdf?year=${dayFromNow(0).slice(0, 4)}`);
    expect(report).toMatch(/Lots assessed\s+1[^]*Côte d’Ivoire\s+Standard risk\s+100 kg[^]*An audit/);
    expect(report).not.toContain((await api.list('suppliers'))[0].name);
  });

  test('a conclusion lapses when a plot is redrawn, its evidence goes or a year passes, and not by a sale', async () => {
    const { api, maker, coop, beans, plot_id, paper } = await signedBeans();
    const lapses = async () => (await diligenceOf(api, beans)).lapses;
    await make(maker, maker.cocoa, [beans, 10]);
    expect(await lapses()).toEqual([]);
    await coop.api.apply('document.archive', { id: paper });
    expect(await lapses()).toEqual(['evidence']);
    await coop.api.apply('document.restore', { id: paper });
    expect(await lapses()).toEqual([]);
    await coop.api.apply('plot.update', { id: plot_id, base_version: 1, geometry: CLEARED });
    expect(await diligenceOf(api, beans)).toMatchObject({ state: 'lapsed', lapses: ['plots', 'screening'] });

    const fingerprint: any = { plots: 'a' };
    const on = (today: string) => lapsesOf({ signed_on: '2027-01-05', fingerprint }, fingerprint, today);
    expect([on('2028-01-04'), on('2028-01-05')]).toEqual([[], ['age']]);
  });

  test('a withdrawn conclusion stays on record, and no earlier one comes back', async () => {
    const { api, beans } = await signedBeans();
    await sign(api, beans, { signer_name: 'Jan Peeters' });
    await api.apply('risk_assessment.withdraw', {
      id: (await diligenceOf(api, beans)).signed.id,
      reason: 'Wrong lot',
    });
    expect((await diligenceOf(api, beans)).state).toBe('unsigned');
    expect((await api.list('risk_assessments')).map(({ state }) => String(state)).toSorted()).toEqual([
      'signed',
      'withdrawn',
    ]);
  });

  test("a low-risk origin needs two criteria, until the operator's list rates it otherwise", async () => {
    const { api, coop, beans } = await makerWithBeans('TG');
    const paper = await addDocument(coop.api, 'Licence', { travels: true });
    const legality = Object.fromEntries(LEGALITY_AREAS.map((area) => [area, { document_ids: [paper] }]));
    await api.apply('risk_assessment.answer', { lot_id: beans, legality });
    expect((await sign(api, beans)).status).toBe(200);
    const rate = (from: string) =>
      setRegulationLists(server.services, { ratings: [{ country: 'TG', rating: 'high', from }] });
    await rate(dayFromNow(5));
    expect((await diligenceOf(api, beans)).state).toBe('negligible');
    await rate(dayFromNow(-1));
    expect(await diligenceOf(api, beans)).toMatchObject({
      lapses: ['ratings'],
      gaps: { unmitigated: ['rating'] },
    });
  });
});

test('a manager is told the missing tile, and own forest data fills that gap but clears no loss', async () => {
  const { maker, api, coop } = await makerWithBeans();
  const far = await sell(coop, maker, (await farm(coop, 'Ama', box(1.02, 7.02))).lot_id, {
    disclose: 'plots',
  });
  const cleared = await sell(coop, maker, (await farm(coop, 'Yao', CLEARED)).lot_id, { disclose: 'plots' });
  expect((await api.get('/api/eudr/forest')).missing).toEqual([{ tile: '10N_000E', plots: 1 }]);

  const add = (path: string) =>
    sendBytes(api, 'POST', '/api/eudr/forest?kind=loss&name=tile.tif', readFileSync(path));
  const intact = (west: number, north: number) =>
    writeRaster(join(folder, 'own.tif'), { west, north, size: 200, row: () => new Uint8Array(200) });
  writeFileSync(join(folder, 'notes.tif'), 'Not a raster');
  expect((await add(join(folder, 'notes.tif'))).body.code).toBe('forest_data_unfit');
  expect((await add(intact(1, 7.05))).status).toBe(200);
  expect((await add(intact(-6, 6.05))).status).toBe(200);
  expect((await api.get('/api/eudr/forest')).missing).toEqual([]);
  expect((await readiness(maker, far)).ready).toBe(true);
  expect((await readiness(maker, cleared)).blockers).toMatchObject([{ kind: 'loss' }]);
  expect(await coop.api.get('/api/eudr/forest')).toMatchObject({
    datasets: [{ name: 'Loss' }],
    missing: [{ plots: 1 }],
  });
});

describe('filing', () => {
  const goods = {
    activity: 'IMPORT',
    country: 'BE',
    hs_heading: '1801',
    description: 'Beans <dried> & "sorted"',
    net_mass_kg: 100,
  };

  async function operator(system = 'training') {
    const chain = await signedBeans();
    const { api, beans } = chain;
    await setRole(api, 'operator');
    await api.ok('PUT', `/api/eudr/accounts/${system}`, EU_ACCOUNT);
    eu.statements.length = 0;
    const file = (fields: object = {}) =>
      api.request('POST', `/api/lots/${beans}/eudr/filings`, { goods, ...fields });
    const states = async () => (await api.list('filings')).map(({ state }) => String(state)).toSorted();
    return { ...chain, file, states };
  }

  const laterOn = () => followAllFilings(server.services, Date.now() + 31 * 60_000);

  test('an account is tried before it is kept, and its key is in no table, answer or backup', async () => {
    const api = await server.createOrg();
    const wrong = await api.request('PUT', '/api/eudr/accounts/training', { ...EU_ACCOUNT, key: 'mistyped' });
    expect(wrong.body).toMatchObject({
      code: 'eu_refused',
      message: expect.stringContaining('Unauthenticated'),
    });
    expect((await api.get('/api/eudr/accounts')).items).toEqual([]);
    await api.ok('PUT', '/api/eudr/accounts/training', EU_ACCOUNT);
    expect((await api.get('/api/eudr/accounts')).items).toEqual([
      { system: 'training', username: 'n00maker', client_id: 'eudr-test' },
    ]);
    await TASKS.backUp(server.services, join(folder, 'all.backup'));
    const backup = gunzipSync(readFileSync(join(folder, 'all.backup'))).toString();
    expect([backup.includes(EU_ACCOUNT.username), backup.includes(EU_ACCOUNT.key)]).toEqual([true, false]);
  });

  test('a statement goes to the training system, and its numbers never go with the goods', async () => {
    const { api, maker, beans, file } = await operator();
    expect((await file({ system: 'production', confirmed: true })).body.code).toBe('eu_account_needed');
    expect((await file({ goods: { ...goods, hs_heading: '0901' } })).body.code).toBe('hs_heading_differs');
    expect((await file({ goods: { ...goods, net_mass_kg: 101 } })).body.code).toBe('field_too_large');
    const [{ id, state }] = (await file()).body.items;
    expect(state).toBe('submitted');
    expect(eu.statements).toMatchObject([
      {
        system: 'training',
        isConfidential: 'true',
        commodities: [
          {
            description: goods.description,
            kg: 100,
            heading: '1801',
            producers: [{ country: 'CI', plots: [{ geometry: { type: 'Polygon' } }] }],
          },
        ],
      },
    ]);
    expect((await file()).body.code).toBe('already_filed');
    eu.process();
    expect(await api.ok('POST', `/api/filings/${id}/check`)).toMatchObject({
      state: 'available',
      reference_number: '27BE0000000001',
    });
    expect((await readiness(maker, beans)).statements).toEqual([]);
  });

  test('a real one is confirmed, followed, amended, drawn on, verified by a buyer and withdrawn', async () => {
    const { api, maker, beans, file } = await operator('production');
    expect((await file({ system: 'production' })).body.code).toBe('filing_unconfirmed');
    const [{ id }] = (await file({ system: 'production', confirmed: true })).body.items;
    eu.process();
    await followAllFilings(server.services);
    expect((await api.get(`/api/filings/${id}`)).state).toBe('submitted');
    await laterOn();
    await api.ok('POST', `/api/filings/${id}/amendment`, {
      goods: { ...goods, net_mass_kg: 90 },
      confirmed: true,
    });
    expect(eu.statements).toMatchObject([{ commodities: [{ kg: 90 }] }]);

    const shop = await server.cooperative({ type: 'retailer' });
    await makePartners(api, shop.api);
    await sell(maker, shop, await make(maker, maker.cocoa, [beans, 30]));
    const numbers = { reference_number: '27BE0000000001', verification_number: 'VERIFY1' };
    expect((await api.get('/api/eudr/register')).items).toMatchObject([
      { ...numbers, declared_kg: 90, left_kg: 60 },
    ]);
    expect((await shop.api.get('/api/eudr/register')).items).toMatchObject([
      { ...numbers, is_suppliers: true, left_kg: 30 },
    ]);

    await shop.api.ok('PUT', '/api/eudr/accounts/production', EU_ACCOUNT);
    const verify = async (given: object) =>
      (await shop.api.ok('POST', '/api/eudr/verification', given)).result;
    expect(await verify(numbers)).toBe('usable');
    expect(await verify({ ...numbers, verification_number: 'OTHER' })).toBe('unknown');
    await api.ok('POST', `/api/filings/${id}/withdrawal`, { confirmed: true });
    expect(await verify(numbers)).toBe('not_usable');
    for (const holder of [api, shop.api]) expect((await holder.get('/api/eudr/register')).items).toEqual([]);
    expect((await file({ system: 'production', confirmed: true })).status).toBe(200);
    expect(eu.statements.map(({ status }) => status)).toEqual(['WITHDRAWN', 'SUBMITTED']);
  });

  test('a lost reply never files twice, and neither do two people at once', async () => {
    const { file, states } = await operator();
    eu.mishap = 'reply lost';
    const answers = await Promise.all([file(), file()]);
    expect(answers.map(({ body }) => String(body.code)).toSorted()).toEqual(['already_filed', 'undefined']);
    expect(await states()).toEqual(['sending']);
    expect((await file()).body.code).toBe('already_filed');
    await laterOn();
    expect([await states(), eu.statements.length]).toEqual([['submitted'], 1]);
  });

  test('one that never arrived, was refused or was rejected can be filed again', async () => {
    const { api, file, states } = await operator();
    eu.mishap = 'request lost';
    await file();
    await laterOn();
    eu.mishap = 'refused';
    expect((await file()).body.message).toContain('The operator has no EORI number');
    await file();
    eu.process({ status: 'REJECTED', rejectionReason: 'Plots overlap a park' });
    await laterOn();
    expect(await api.list('filings')).toContainEqual(
      expect.objectContaining({ message: 'Plots overlap a park' }),
    );
    await file();
    expect([await states(), eu.statements.length]).toEqual([
      ['failed', 'failed', 'rejected', 'submitted'],
      2,
    ]);
  });

  test('only an operator files, and only on a conclusion that holds', async () => {
    const { api, coop, paper, file } = await operator();
    await setRole(api, 'trader');
    expect((await file()).body.code).toBe('only_operators_file');
    await setRole(api, 'operator');
    await coop.api.apply('document.archive', { id: paper });
    expect((await file()).body.code).toBe('conclusion_needed');
    expect(eu.statements).toEqual([]);
  });
});
