import { afterAll, expect, test } from 'vitest';
import { change, newId } from '../support/client.ts';
import { makePartners } from '../support/cooperative.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

test('a purchase makes a coded lot, with a share that follows the standing', async () => {
  const coop = await server.cooperative({ code: 'KAV' });
  const shares = { compliant: 1, in_conversion: 0, registered: 0 };
  for (const [status, certified_share] of Object.entries(shares)) {
    const lot = await coop.lot(await coop.buy(await coop.addProducer('Aya', status), 62.5));
    expect(lot).toMatchObject({ qty: 62.5, remaining: 62.5, state: 'created', certified_share, claims: {} });
    expect(lot.code).toMatch(/^KAV-\d{4}-[A-Z0-9]{2}\d{6}$/);
  }
});

test.each([
  [{ gross_kg: 50, net_kg: 55 }, 'net_exceeds_gross'],
  [{ net_kg: 0 }, 'field_not_positive'],
  [{ net_kg: 1.0005 }, 'field_too_precise'],
  [{ price_per_kg: '0' }, 'field_not_positive'],
  [{ price_per_kg: '12,5' }, 'field_invalid'],
  [{ grade: 'a\u0000' }, 'field_invalid'],
  [{ weight: 3 }, 'field_unknown'],
  [{ commodity_id: newId() }, 'not_found'],
])('a purchase with %j is refused as %s', async (fields, code) => {
  const coop = await server.cooperative();
  const purchase = coop.purchase(await coop.addProducer('Aya'), 50, fields);
  expect(await coop.api.send('purchase.record', purchase)).toMatchObject({ status: 422, code });
  expect(await coop.api.list('lots')).toEqual([]);
});

test('0.3 kg less 0.1 less 0.2 is exactly nothing', async () => {
  const coop = await server.cooperative();
  const lot = await coop.buy(await coop.addProducer('Aya'), 0.3);
  await coop.blend([[lot, 0.1]], 0.1);
  expect(await coop.lot(lot)).toMatchObject({ remaining: 0.2, state: 'created' });
  await coop.blend([[lot, 0.2]], 0.2);
  expect(await coop.lot(lot)).toMatchObject({ qty: 0.3, remaining: 0, state: 'consumed' });
});

test('a transform cannot over-draw, gain mass, list a lot twice or use one that is elsewhere', async () => {
  const coop = await server.cooperative();
  const lot = await coop.buy(await coop.addProducer('Aya'), 40);
  const codeOf = async (...args: Parameters<typeof coop.transform>) =>
    (await coop.api.send('lot.transform', coop.transform(...args))).code;
  expect(await codeOf([[lot, 50]], [40])).toBe('over_draw');
  expect(await codeOf([[lot, 40]], [30, 10.001])).toBe('yield_too_high');
  expect(
    await codeOf(
      [
        [lot, 20],
        [lot, 20],
      ],
      [40],
    ),
  ).toBe('lot_listed_twice');
  expect(await codeOf([[lot, 40]], [40], coop.warehouseX)).toBe('lot_not_here');
  expect(await coop.lot(lot)).toMatchObject({ remaining: 40, version: 1 });
});

test('mass balance compares litres by their mass', async () => {
  const coop = await server.cooperative();
  const oil = await coop.api.create('commodity', { name: 'Oil', unit: 'l', density: 0.9 });
  const fruit = await coop.buy(await coop.addProducer('Aya'), 90);
  const press = (qty: number) =>
    coop.api.send('lot.transform', {
      ...coop.transform([[fruit, 90]], []),
      outputs: [{ lot_id: newId(), commodity_id: oil, qty }],
    });
  expect((await press(101)).code).toBe('yield_too_high');
  expect((await press(100)).status).toBe(200);
});

test('a receipt writes off a loss, and notes a gain without adding it', async () => {
  const coop = await server.cooperative();
  const producer = await coop.addProducer('Aya');
  for (const [weighed, remaining] of [
    [98.5, 98.5],
    [103, 100],
  ]) {
    const lot_id = await coop.buy(producer, 100);
    await coop.api.apply('lot.transfer', { lot_id, to_facility: coop.warehouseX });
    expect(await coop.api.send('lot.receive', { lot_id, facility_id: coop.warehouseY })).toMatchObject({
      status: 422,
      message: 'This lot is not addressed to this facility',
    });
    await coop.api.apply('lot.receive', {
      lot_code: (await coop.lot(lot_id)).code.toLowerCase(),
      facility_id: coop.warehouseX,
      qty: weighed,
    });
    expect(await coop.lot(lot_id)).toMatchObject({
      state: 'received',
      facility_id: coop.warehouseX,
      qty: 100,
      remaining,
    });
    expect((await coop.api.send('lot.receive', { lot_id, facility_id: coop.warehouseX })).code).toBe(
      'already_received',
    );
  }
});

test('moving part of a lot splits it first', async () => {
  const coop = await server.cooperative();
  const lot_id = await coop.buy(await coop.addProducer('Aya', 'compliant'), 100);
  const { new_lot_id } = await coop.api.apply('lot.transfer', {
    lot_id,
    qty: 30,
    new_lot_id: newId(),
    to_facility: coop.warehouseX,
  });
  expect(await coop.lot(lot_id)).toMatchObject({ remaining: 70, state: 'created' });
  expect(await coop.lot(new_lot_id)).toMatchObject({ qty: 30, state: 'in_transit', certified_share: 1 });
});

test('origins and downstream shares follow the masses', async () => {
  const coop = await server.cooperative();
  const [aya, yao] = [
    await coop.addProducer('Aya'),
    await coop.addProducer('Yao', undefined, { region: 'Gôh' }),
  ];
  const first = await coop.buy(aya, 60);
  const mixed = await coop.blend(
    [
      [first, 60],
      [await coop.buy(yao, 20), 20],
    ],
    40,
  );
  const { lot_id: outside } = await coop.api.apply('lot.intake', {
    lot_id: newId(),
    facility_id: coop.point,
    commodity_id: coop.cocoa,
    qty: 40,
    supplier: 'Market',
  });
  const final = await coop.blend(
    [
      [mixed, 40],
      [outside, 40],
    ],
    80,
  );

  expect((await coop.api.get(`/api/lots/${final}/origins`)).origins).toEqual([
    { share: 0.5, country: null, region: null },
    { share: 0.375, country: 'CI', region: 'Nawa', producer_id: aya, producer_name: 'Aya' },
    { share: 0.125, country: 'CI', region: 'Gôh', producer_id: yao, producer_name: 'Yao' },
  ]);
  expect((await coop.api.get(`/api/lots/${first}/downstream`)).lots).toMatchObject([
    { id: mixed, share: 0.75 },
    { id: final, share: 0.375 },
  ]);
});

test("a partner's scan waits for the dispatch, is matched once, and sees only what was disclosed", async () => {
  const [seller, buyer] = [await server.cooperative(), await server.cooperative({ type: 'trader' })];
  const producer = await seller.addProducer('Aya', 'compliant');
  const [veiled, named] = [await seller.buy(producer, 30), await seller.buy(producer, 10)];
  expect((await seller.api.send('lot.dispatch', { lot_id: veiled, to_org_id: buyer.api.orgId })).code).toBe(
    'not_a_partner',
  );
  await makePartners(seller.api, buyer.api);

  const [first, second] = [newId(), newId()];
  const scan = change('lot.receive', { lot_id: veiled, new_lot_id: first, facility_id: buyer.point });
  expect(await buyer.api.push(scan)).toMatchObject([{ status: 202 }]);
  await seller.api.apply('lot.dispatch', { lot_id: veiled, to_org_id: buyer.api.orgId });
  expect(await buyer.lot(first)).toMatchObject({ qty: 30, certified_share: 1, state: 'received' });
  expect(await buyer.api.push(scan)).toMatchObject([{ status: 200 }]);
  expect(
    (await buyer.api.send('lot.receive', { lot_id: veiled, new_lot_id: newId(), facility_id: buyer.point }))
      .code,
  ).toBe('already_received');

  await seller.api.apply('lot.dispatch', {
    lot_id: named,
    to_org_id: buyer.api.orgId,
    disclose: 'producers',
  });
  await buyer.api.apply('lot.receive', { lot_id: named, new_lot_id: second, facility_id: buyer.point });
  expect((await buyer.api.get(`/api/lots/${first}/origins`)).origins).toEqual([
    { share: 1, country: 'CI', region: 'Nawa' },
  ]);
  const both = await buyer.blend(
    [
      [first, 30],
      [second, 10],
    ],
    40,
  );
  expect((await buyer.api.get(`/api/lots/${both}/origins`)).origins).toMatchObject([
    { share: 0.75 },
    { share: 0.25, producer_name: 'Aya' },
  ]);
  expect((await seller.api.get(`/api/lots/${veiled}/downstream`)).lots).toEqual([]);
});

test('a lot id is unique on the whole server, and its clash spoils nothing else in the batch', async () => {
  const [one, other] = [await server.cooperative(), await server.cooperative()];
  const lot_id = await one.buy(await one.addProducer('Aya'), 5);
  const producer = await other.addProducer('Yao');
  const batch = [{}, { lot_id }, {}].map((fields) =>
    change('purchase.record', other.purchase(producer, 5, fields)),
  );
  expect(await other.api.push(...batch)).toMatchObject([
    { status: 200 },
    { status: 422, code: 'id_taken' },
    { status: 200 },
  ]);
});

test('the public page is light, escapes text, names nobody, and hides the share of one producer until dispatch', async () => {
  const coop = await server.cooperative();
  const lot_id = await coop.buy(
    await coop.addProducer('Aya Koné', 'compliant', { region: '<b>Nawa</b>' }),
    50,
  );
  const page = async () => (await fetch(`${server.url}/t/${lot_id}`)).text();
  expect(await page()).not.toContain('Certified part');

  await coop.api.apply('lot.transfer', { lot_id, to_facility: coop.warehouseX });
  await coop.api.apply('lot.receive', { lot_id, facility_id: coop.warehouseX });
  await coop.api.apply('lot.dispatch', { lot_id });
  const html = await page();
  expect(html).toMatch(/Certified part.*100% of.*&lt;b>Nawa.*Collection point.*Warehouse/s);
  expect(html).not.toMatch(/Aya|Touadji|Warehouse X|1800\b|<script/);
  expect(html.length).toBeLessThan(30_000);
  expect((await fetch(`${server.url}/t/${newId()}`)).status).toBe(404);
});

test('the public page claims only as much tracing as there was, in the language that the reader picks', async () => {
  const coop = await server.cooperative();
  const bought = await coop.buy(await coop.addProducer('Aya'), 50);
  const takenIn = newId();
  await coop.api.apply('lot.intake', {
    lot_id: takenIn,
    facility_id: coop.point,
    commodity_id: coop.cocoa,
    supplier: 'A trader',
    qty: 50,
  });
  const blend = await coop.blend(
    [
      [bought, 10],
      [takenIn, 30],
    ],
    40,
  );
  const page = async (path: string) => (await fetch(`${server.url}/t/${path}`)).text();

  expect(await page(bought)).toContain('Traced to its origin');
  expect(await page(takenIn)).toMatch(/Origin not traced.*This lot is not certified/s);
  expect(await page(blend)).toContain('Partly traced to its origin');
  expect(await page(newId())).not.toMatch(/traced/i);
  expect(await page(`${blend}?lang=fr`)).toContain('En partie tracé');
  expect(await page(`${blend}?lang=xx&lang=yy&utm=1`)).toContain('Partly traced');
});

test('a producer or facility with stock cannot be archived', async () => {
  const coop = await server.cooperative();
  const id = await coop.addProducer('Aya');
  const lot_id = await coop.buy(id, 5);
  expect((await coop.api.send('producer.archive', { id })).code).toBe('producer_has_open_lots');
  expect((await coop.api.send('facility.archive', { id: coop.point })).code).toBe('facility_has_stock');
  await coop.api.apply('lot.dispatch', { lot_id });
  await coop.api.apply('producer.archive', { id });
  expect(await coop.api.list('producers')).toEqual([]);
  expect((await coop.api.get(`/api/producers/${id}`)).deleted_at).not.toBeNull();
});
