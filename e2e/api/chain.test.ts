import { planLoads } from '@trace/domain/buying/day-loads';
import { photoKey } from '@trace/domain/values/photo-key';
import { sum } from '@trace/domain/values/quantity';
import { afterAll, expect, test } from 'vitest';
import { businesses, certify } from '../support/businesses.ts';
import { change, newId } from '../support/client.ts';
import { farm, makePartners, sell, SQUARE, type Cooperative } from '../support/cooperative.ts';
import { noSignal, openPhone } from '../support/phone.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

const page = async (id: string, language = 'en') =>
  (await fetch(`${server.url}/t/${id}`, { headers: { 'accept-language': language } })).text();
const recall = (source: object) => ({
  id: newId(),
  reason: 'Residue at Aya Koné',
  notice: 'Do not use.',
  ...source,
});

test('a delivery is received once with its weight difference, or refused, taken back and sent again', async () => {
  const [seller, buyer] = await businesses(server, 'Seller', 'Buyer');
  const producer = await seller.addProducer('Aya');
  const [kept, wet] = [await seller.buy(producer, 100), await seller.buy(producer, 50)];
  await seller.api.apply('delivery.dispatch', {
    id: newId(),
    to_org_id: buyer.api.orgId,
    lots: [{ lot_id: kept }, { lot_id: wet }],
  });
  const receipt = (lot_id: string) => ({ lot_id, facility_id: buyer.point, new_lot_id: newId(), qty: 49 });
  await buyer.api.apply('lot.receive', { ...receipt(kept), qty: 98.5 });
  expect((await seller.api.send('lot.cancel', { lot_id: kept, reason: 'Mistake' })).code).toBe(
    'already_received',
  );

  const { id } = (await buyer.api.list('shipments')).find(({ lot_id }) => lot_id === wet);
  await buyer.api.apply('shipment.refuse', { id, reason: 'Mould' });
  expect(await seller.api.list('shipments')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ qty: 100, received: 98.5 }),
      expect.objectContaining({ state: 'refused', reason: 'Mould' }),
    ]),
  );
  const scans = [change('lot.receive', receipt(wet)), change('lot.receive', receipt(wet))];
  expect(await buyer.api.push(...scans)).toMatchObject([{ status: 202 }, { status: 202 }]);
  await seller.api.apply('lot.cancel', { lot_id: wet, reason: 'Came back' });
  expect(await seller.lot(wet)).toMatchObject({ state: 'created', remaining: 50 });
  for (const { api } of [seller, buyer])
    expect(await api.get(`/api/shipments/${id}`)).toMatchObject({
      state: 'refused',
      reason: 'Mould',
      taken_back_at: expect.any(String),
    });
  await seller.api.apply('lot.dispatch', { lot_id: wet, to_org_id: buyer.api.orgId });
  expect(sum(await buyer.api.list('lots'), (lot) => lot.remaining)).toBe(147.5);
});

test('an open process takes inputs for days, flags an odd yield, and can be reversed while untouched', async () => {
  const coop = await server.cooperative();
  const producer = await coop.addProducer('Aya', 'compliant');
  const [first, second] = [await coop.buy(producer, 100), await coop.buy(await coop.addProducer('Yao'), 100)];
  const process_type_id = await coop.api.create('process_type', {
    name: 'Hulling',
    min_yield: 78,
    max_yield: 84,
  });
  const { id } = await coop.api.apply('process.open', {
    id: newId(),
    process_type_id,
    facility_id: coop.point,
    inputs: [{ lot_id: first, qty: 50 }],
  });
  await coop.api.apply('process.feed', {
    id,
    inputs: [
      { lot_id: first, qty: 25 },
      { lot_id: second, qty: 25 },
    ],
  });
  const [beans, husks] = coop.transform([], [60, 20]).outputs;
  await coop.api.apply('process.close', { id, outputs: [beans, { ...husks, by_product: true }] });
  expect(await coop.lot(beans.lot_id)).toMatchObject({ certified_share: 0.75 });
  expect(await coop.api.list('exceptions')).toMatchObject([
    { kind: 'yield_out_of_range', details: { yield: 60 } },
  ]);
  expect((await coop.api.send('process.feed', { id, inputs: [{ lot_id: first, qty: 1 }] })).code).toBe(
    'process_closed',
  );

  const undo = { lot_id: husks.lot_id, reason: 'Wrong weight' };
  await coop.api.apply('lot.reverse', undo);
  expect((await coop.api.send('lot.reverse', undo)).code).toBe('lot_moved_on');
  expect(await coop.lot(beans.lot_id)).toMatchObject({ state: 'reversed', remaining: 0 });
  expect([(await coop.lot(first)).remaining, (await coop.lot(second)).remaining]).toEqual([100, 100]);
});

test('a recall holds stock everywhere, follows goods that moved offline, and ends with a release', async () => {
  const [coop, exporter, maker] = await businesses(server, 'Kavali', 'Lagune', 'Morelle');
  const producer_id = await coop.addProducer('Aya Koné');
  const clean = await coop.buy(await coop.addProducer('Yao'), 10);
  const bought = await sell(coop, exporter, await coop.buy(producer_id, 100));
  const { new_lot_id: underWay } = await exporter.api.apply('lot.dispatch', {
    lot_id: bought,
    qty: 40,
    new_lot_id: newId(),
    to_org_id: maker.api.orgId,
  });
  const phone = await openPhone(server, exporter.api, ['facility_operator']);
  phone.network = noSignal;
  const [blend] = (await phone.run('lot.transform', exporter.transform([[bought, 10]], [10]))).outputs;

  const { id: recall_id } = await coop.api.apply('recall.issue', recall({ producer_id }));
  phone.network = fetch;
  await phone.sync();
  const { new_lot_id: arrived } = await maker.api.apply('lot.receive', {
    lot_id: underWay,
    facility_id: maker.point,
    new_lot_id: newId(),
  });
  for (const lot of [await exporter.lot(bought), await exporter.lot(blend.lot_id), await maker.lot(arrived)])
    expect(lot.hold_ids).toEqual([recall_id]);
  expect((await coop.lot(clean)).hold_ids).toEqual([]);
  expect(await exporter.api.list('exceptions')).toMatchObject([{ kind: 'moved_while_recalled' }]);
  expect(await maker.api.list('recalls')).toMatchObject([
    { notice: 'Do not use.', reason: null, producer_id: null, reached: null },
  ]);
  expect(await page(arrived, 'fr-CH, en;q=0.5')).toContain('Ce lot fait l’objet d’un rappel');
  expect((await maker.api.send('lot.dispatch', { lot_id: arrived })).code).toBe('lot_on_hold');

  await maker.api.apply('recall.release', { recall_id, lot_ids: [arrived], reason: 'Tested clean' });
  await maker.api.apply('lot.dispatch', { lot_id: arrived });
  expect(await page(arrived)).not.toContain('recalled');
  expect((await exporter.lot(bought)).hold_ids).toEqual([recall_id]);
});

test('nothing that a buyer or the public can get holds what was not disclosed', async () => {
  const [coop, exporter, maker] = await businesses(server, 'Kavali', 'Lagune', 'Morelle');
  const rival = await server.cooperative({ name: 'Rivalco' });
  await makePartners(exporter.api, rival.api);
  const facility_id = await coop.api.create('facility', {
    name: 'Hidden shed',
    kind: 'collection_point',
    lat: 5.4321,
    lng: -6.5432,
  });
  const producer_id = await coop.addProducer('Aya Koné', 'compliant');
  const plot_id = await coop.api.create('plot', { producer_id, commodity_id: coop.cocoa, geometry: SQUARE });
  const harvest = await coop.buy(producer_id, 100, { plot_id, facility_id, price_per_kg: '1873.25' });
  const load = await coop.blend([[harvest, 100]], 100, facility_id);
  const bought = await sell(coop, exporter, load, { disclose: 'plots' });
  const [forMaker, forRival] = (
    await exporter.api.apply('lot.transform', exporter.transform([[bought, 100]], [60, 40]))
  ).outputs;
  const bar = await sell(exporter, maker, forMaker.lot_id);
  await sell(exporter, rival, forRival.lot_id);
  await coop.api.apply('recall.issue', recall({ plot_id }));

  async function allSeenBy({ api, point }: Cooperative, lotId: string) {
    const paths = [
      '/sync',
      '/api/shipments',
      '/api/recalls',
      `/api/plots/${plot_id}`,
      `/api/producers/${producer_id}`,
    ];
    for (const id of [lotId, load, harvest])
      paths.push(
        ...['', '/origins', '/chain', '/downstream', '/destinations'].map((end) => `/api/lots/${id}${end}`),
      );
    const answers = await Promise.all(paths.map((path) => api.request('GET', path)));
    const errors = [
      await api.send('lot.transfer', { lot_id: harvest, to_facility: point }),
      await api.send('recall.issue', recall({ lot_id: harvest })),
    ];
    return JSON.stringify([answers, errors.map(({ message }) => message)]);
  }
  const never = ['Aya', 'Touadji', 'Hidden shed', '5.4321', '1873.25', producer_id, plot_id, harvest];
  const distant = [...never, '-1.599', 'Kavali', coop.api.orgId, load, 'Rivalco', rival.api.orgId];
  const leaked = (text: string, secrets: string[]) => secrets.filter((secret) => text.includes(secret));
  expect(leaked(await allSeenBy(exporter, bought), [...never, '-1.599'])).toEqual(['-1.599']);
  expect(leaked(await allSeenBy(maker, bar), distant)).toEqual([]);
  expect(leaked(await page(bar), [...distant, 'Lagune'])).toEqual([]);
  expect(
    leaked(
      JSON.stringify([await coop.api.get('/sync'), await coop.api.get(`/api/lots/${load}/downstream`)]),
      ['Morelle', 'Rivalco', bar],
    ),
  ).toEqual([]);

  expect(await coop.api.get(`/api/lots/${harvest}/destinations`)).toEqual({
    facilities: [{ name: 'Hidden shed', position: [-6.5432, 5.4321] }],
    countries: [
      { country: 'CI', position: [expect.closeTo(-5.6, 0), expect.closeTo(7.6, 0)], buyers: ['Lagune'] },
    ],
  });

  const { id } = (await exporter.api.list('shipments')).find(({ lot_id }) => lot_id === forMaker.lot_id);
  await exporter.api.apply('shipment.disclose', { id, disclose: 'producers' });
  expect((await exporter.api.send('shipment.disclose', { id, disclose: 'region' })).code).toBe(
    'disclosure_not_raised',
  );
  expect(leaked(await allSeenBy(maker, bar), distant)).toEqual(['-1.599']);
  const chain = await maker.api.get(`/api/lots/${bar}/chain`);
  expect(chain.stops).toMatchObject([
    { kind: 'own' },
    { name: 'Lagune' },
    { kind: 'beyond', country: 'CI' },
    { region: 'Nawa' },
  ]);
  expect(chain.plots[0].id).not.toBe((await exporter.api.get(`/api/lots/${bought}/chain`)).plots[0].id);
});

test("an erased producer's plots do not move their region on the map", async () => {
  const coop = await server.cooperative();
  const [kept, erased] = [await farm(coop, 'Aya', SQUARE), await farm(coop, 'Yao', SQUARE)];
  const blend = await coop.blend(
    [kept, erased].map(({ lot_id }) => [lot_id, 100]),
    200,
  );
  await coop.api.apply('producer.withdraw_consent', { producer_id: erased.producer_id });
  const { regions, plots } = await coop.api.get(`/api/lots/${blend}/chain`);
  expect([regions[0].position, plots.length]).toEqual([[-1.5, 6], 1]);
});

test("a buyer's page names only what may be claimed, and follows a correction of the origin", async () => {
  const [coop, maker] = await businesses(server, 'Kavali', 'Morelle');
  const [aya, yao] = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  const shade = await certify(coop, 'Shade', 'segregated', [aya]);
  const fair = await certify(coop, 'Fair', 'mass_balance', [aya]);
  const first = await coop.buy(aya, 75);
  const bar = await sell(
    coop,
    maker,
    await coop.blend(
      [
        [first, 75],
        [await coop.buy(yao, 25), 25],
      ],
      100,
    ),
  );
  expect(await page(bar)).toMatch(/Fair.*75%.*Mass balance/);
  expect(await page(bar)).not.toContain('Shade');
  expect(await maker.api.list('standards')).toMatchObject([{ applied: false }, { applied: false }]);

  await coop.api.apply('estimate.set', { producer_id: aya, commodity_id: coop.cocoa, kg: 37.5 });
  expect((await maker.lot(bar)).claims).toEqual({ [fair]: 0.375, [shade]: 0.375 });
  expect(await maker.api.list('shipments')).toMatchObject([{ certified_share: 0.375 }]);
  expect(await maker.api.list('exceptions')).toMatchObject([{ kind: 'claims_reworked', lot_id: bar }]);
});

test('only a photo on a product page is public, and a GTIN must check out', async () => {
  const { api, cocoa } = await server.cooperative();
  const photo_key = photoKey(api.orgId, newId());
  await server.services.photos.write(photo_key, Uint8Array.of(0xff, 0xd8, 0xff));
  const status = async () => (await fetch(`${server.url}/t/pictures/${photo_key}`)).status;
  const product = { id: newId(), commodity_id: cocoa, name: 'Noir', photo_key };
  expect((await api.send('product.create', { ...product, gtin: '9521234567890' })).code).toBe('gtin_invalid');
  expect(await status()).toBe(404);
  await api.apply('product.create', product);
  expect(await status()).toBe(200);
});

test("a day's purchases close offline into one load per claim, each received with one weight", async () => {
  const coop = await server.cooperative();
  const producers = [await coop.addProducer('Aya', 'compliant'), await coop.addProducer('Yao')];
  await coop.api.push(
    ...Array.from({ length: 300 }, (_, index) =>
      change('purchase.record', coop.purchase(producers[index % 2], 10)),
    ),
  );
  const phone = await openPhone(server, coop.api);
  phone.network = noSignal;
  const loads = planLoads(await phone.rows('lots')).map((lots) => ({
    lot_id: newId(),
    lot_ids: lots.map(({ id }) => id),
  }));
  await phone.run('lot.close_day', { facility_id: coop.point, to_facility: coop.warehouseX, loads });
  const scan = change('lot.receive', {
    lot_id: loads[0].lot_id,
    facility_id: coop.warehouseX,
    qty: 1497,
    bags: 23,
  });
  expect(await coop.api.push(scan)).toMatchObject([{ status: 202 }]);
  phone.network = fetch;
  await phone.sync();
  expect(await Promise.all(loads.map(({ lot_id }) => coop.lot(lot_id)))).toMatchObject([
    { state: 'received', remaining: 1497, bags: 23, certified_share: 1 },
    { state: 'in_transit', remaining: 1500, certified_share: 0 },
  ]);
});
