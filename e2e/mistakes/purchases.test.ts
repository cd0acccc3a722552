import { expect, test } from 'vitest';
import { businesses } from '../support/businesses.ts';
import { dayFromNow } from '../support/certification.ts';
import { Client, newId } from '../support/client.ts';
import { sell, type Cooperative } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { openKinds, owedTo, sharesOf, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();
const reason = 'Entered twice';

const bought = (coop: Cooperative, producer: string, kg: number, fields?: object) =>
  coop.api.apply('purchase.record', coop.purchase(producer, kg, fields));

test('a purchase entered twice is voided: nothing is owed for it, and its stock, quota and receipt number are free', async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  const aya = await coop.addProducer('Aya', 'compliant');
  await api.apply('estimate.set', { producer_id: aya, commodity_id: coop.cocoa, kg: 120 });
  await coop.buy(aya, 50);
  const twice = await bought(coop, aya, 50, { receipt_no: 'R1' });
  const later = await coop.buy(aya, 50);
  expect(await openKinds(api)).toEqual(['over_estimate']);

  await api.apply('purchase.void', { purchase_id: twice.id, reason });
  expect(await owedTo(api, aya)).toEqual({ XOF: '180000' });
  expect(await coop.lot(twice.lot_id)).toMatchObject({ remaining: 0, state: 'reversed', certified_share: 0 });
  expect(await sharesOf(coop, later)).toEqual([1]);
  expect(await openKinds(api)).toEqual([]);
  expect(await api.list('purchases')).toHaveLength(2);
  expect(await api.list('purchase_corrections')).toMatchObject([{ purchase_id: twice.id, reason }]);
  await coop.buy(aya, 1, { receipt_no: 'R1' });
  for (const [type, data] of Object.entries({ void: {}, correct: { net_kg: 1 }, rule: { claim: 'restore' } }))
    expect((await api.send(`purchase.${type}`, { purchase_id: twice.id, reason, ...data })).code).toBe(
      'purchase_voided',
    );
});

test('cash booked with a voided purchase goes back into the cash book, and an officer cannot void', async () => {
  const coop = await server.cooperative();
  const aya = await coop.addProducer('Aya');
  const { id: purchase_id } = await bought(coop, aya, 10, { paid: true });
  const officer = await coop.api.withRoles(['field_officer']);
  expect((await officer.send('purchase.void', { purchase_id, reason })).status).toBe(403);
  await coop.api.apply('purchase.void', { purchase_id, reason });
  expect((await coop.api.list('payments')).map(({ amount }) => String(amount)).toSorted()).toEqual([
    '-18000',
    '18000',
  ]);
  expect(await owedTo(coop.api, aya)).toEqual({ XOF: '0' });
});

test('voided after blending, a purchase leaves the origins, claims and weight of the blend, also at the buyer', async () => {
  const [coop, buyer] = await businesses(server, 'Coop', 'Exporter');
  const [aya, yao] = [await coop.addProducer('Aya', 'compliant'), await coop.addProducer('Yao')];
  const [real, twice] = [await coop.buy(aya, 100), await bought(coop, yao, 50)];
  const blend = await coop.blend(
    [
      [real, 100],
      [twice.lot_id, 50],
    ],
    150,
  );
  const { new_lot_id: part } = await coop.api.apply('lot.transfer', {
    lot_id: blend,
    qty: 10,
    new_lot_id: newId(),
    to_facility: coop.warehouseX,
  });
  await coop.api.apply('lot.receive', { lot_id: part, facility_id: coop.warehouseX });
  const theirs = await sell(coop, buyer, part);

  await coop.api.apply('purchase.void', { purchase_id: twice.id, reason });
  expect(await coop.lot(blend)).toMatchObject({ remaining: 90, certified_share: 1 });
  expect((await coop.api.get(`/api/lots/${blend}/origins`)).origins).toMatchObject([
    { producer_id: aya, share: 1 },
  ]);
  expect(await buyer.lot(theirs)).toMatchObject({ remaining: 10, certified_share: 1 });
  expect(await openKinds(buyer.api)).toContain('origin_corrected');
  expect(await owedTo(coop.api, yao)).toEqual({ XOF: '0' });
});

test('a purchase that was sold unblended loses its claim and its origin when it is voided', async () => {
  const [coop, buyer] = await businesses(server, 'Coop', 'Exporter');
  const { id, lot_id } = await bought(coop, await coop.addProducer('Aya', 'compliant'), 50);
  const theirs = await sell(coop, buyer, lot_id);
  await coop.api.apply('purchase.void', { purchase_id: id, reason });
  expect(await buyer.lot(theirs)).toMatchObject({ remaining: 50, certified_share: 0 });
  expect((await buyer.api.get(`/api/lots/${theirs}/origins`)).origins).toMatchObject([
    { country: null, share: 1 },
  ]);
});

test('a day closed offline goes through without the purchase that the office voided meanwhile', async () => {
  const coop = await server.cooperative();
  const aya = await coop.addProducer('Aya');
  const [real, twice] = [await coop.buy(aya, 40), await bought(coop, aya, 40)];
  const phone = await openPhone(server, coop.api);
  const lot_id = newId();
  await phone.run('lot.close_day', {
    facility_id: coop.point,
    loads: [{ lot_id, lot_ids: [real, twice.lot_id] }],
  });
  await coop.api.apply('purchase.void', { purchase_id: twice.id, reason });
  await phone.sync();
  expect(await coop.lot(lot_id)).toMatchObject({ remaining: 40 });
});

test("a purchase's date, commodity, grade, currency and receipt number are corrected, and its lot, claim and cash follow", async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  const aya = await coop.addProducer('Aya', 'compliant');
  const coffee = await api.create('commodity', { name: 'Coffee', unit: 'kg' });
  await coop.buy(aya, 1, { receipt_no: 'R1', paid: true });
  const { id: purchase_id, lot_id } = await bought(coop, aya, 10, { paid: true, grade: '1' });
  const correct = (fields: object) =>
    api.send('purchase.correct', { purchase_id, reason: 'Typo', ...fields });

  expect((await correct({ receipt_no: 'r1' })).code).toBe('receipt_taken');
  expect((await correct({ date: dayFromNow(2) })).code).toBe('date_in_future');
  const oil = await api.create('commodity', { name: 'Palm oil', unit: 'l', density: 0.9 });
  expect((await correct({ commodity_id: oil })).code).toBe('measured_otherwise');

  const right = { commodity_id: coffee, grade: '2', currency: 'EUR', receipt_no: 'R2', date: dayFromNow(-3) };
  expect((await correct({ ...right, price_per_kg: '2.5' })).status).toBe(200);
  expect(await api.get(`/api/purchases/${purchase_id}`)).toMatchObject({ ...right, paid: true });
  // Three days ago Aya had no standing yet.
  expect(await coop.lot(lot_id)).toMatchObject({ commodity_id: coffee, grade: '2', certified_share: 0 });
  expect(await owedTo(api, aya)).toEqual({ XOF: '0', EUR: '0.00' });
  expect(await api.list('payments')).toContainEqual(
    expect.objectContaining({ amount: '25.00', date: right.date }),
  );
});

test('a purchase stands when its officer was moved meanwhile, until the phone has heard of the move', async () => {
  const coop = await server.cooperative();
  const aya = await coop.addProducer('Aya');
  const phone = await openPhone(server, coop.api);
  async function move(facility: string) {
    const { id, version } = await coop.api.get(`/api/users/${phone.session.user_id}`);
    await coop.api.apply('user.update', { id, base_version: version, facility_ids: [facility] });
  }
  await move(coop.point);
  await phone.sync();
  const { id, lot_id } = await phone.run('purchase.record', coop.purchase(aya, 10));
  await move(coop.warehouseX);
  await phone.sync();
  expect(await coop.lot(lot_id)).toMatchObject({ facility_id: coop.point });
  expect(await coop.api.list('exceptions')).toMatchObject([
    { kind: 'worked_after_move', purchase_id: id, producer_id: aya },
  ]);

  const officer = new Client(server.url, phone.session.token, coop.api.orgId);
  const refused = async (facility_id: string, more?: object) =>
    (await officer.send('purchase.record', coop.purchase(aya, 10, { facility_id }), more)).code;
  expect(await refused(coop.point, { seen: await officer.cursor() })).toBe('facility_not_allowed');
  expect(await refused(coop.point)).toBe('facility_not_allowed');
});

test('a weight that is corrected after part of it was used leaves no stock that never existed', async () => {
  const coop = await server.cooperative();
  const aya = await coop.addProducer('Aya', 'compliant');
  const [blended, writtenOff] = [await bought(coop, aya, 620), await bought(coop, aya, 620)];
  await coop.blend([[blended.lot_id, 62]], 62);
  await coop.api.apply('lot.write_off', { lot_id: writtenOff.lot_id, qty: 558, reason });
  for (const { id } of [blended, writtenOff])
    await coop.api.apply('purchase.correct', { purchase_id: id, net_kg: 62, reason });
  expect([await coop.lot(blended.lot_id), await coop.lot(writtenOff.lot_id)]).toMatchObject([
    { remaining: 0 },
    { remaining: 62 },
  ]);
  const { id: event_id } = (await coop.api.list('lot_events')).find(({ kind }) => kind === 'write_off');
  expect(
    (await coop.api.send('lot.undo_write_off', { lot_id: writtenOff.lot_id, event_id, reason })).code,
  ).toBe('more_than_bought');
});

test('a void never makes more certified kilograms of goods that were sold, nor stock of a cancelled dispatch', async () => {
  const [coop, buyer] = await businesses(server, 'Coop', 'Exporter');
  const [aya, yao] = [await coop.addProducer('Aya', 'compliant'), await coop.addProducer('Yao')];
  const [plain, sent] = [await bought(coop, yao, 900), await bought(coop, yao, 10)];
  const theirs = await sell(
    coop,
    buyer,
    await coop.blend(
      [
        [await coop.buy(aya, 100), 100],
        [plain.lot_id, 900],
      ],
      1000,
    ),
  );
  await coop.api.apply('lot.dispatch', { lot_id: sent.lot_id });
  for (const { id } of [plain, sent]) await coop.api.apply('purchase.void', { purchase_id: id, reason });
  await coop.api.apply('lot.cancel', { lot_id: sent.lot_id, reason });
  expect([await buyer.lot(theirs), await coop.lot(sent.lot_id)]).toMatchObject([
    { certified_share: 0.1 },
    { remaining: 0 },
  ]);
  expect(
    (
      await coop.api.get(
        `/api/lots/${(await coop.api.list('lots')).find(({ qty }) => qty === 1000).id}/origins`,
      )
    ).origins,
  ).toContainEqual(expect.objectContaining({ producer_id: aya, share: expect.closeTo(0.1) }));
});

test("a purchase's facility is corrected, and its goods move with it unless they have gone on", async () => {
  const coop = await server.cooperative();
  const aya = await coop.addProducer('Aya');
  const [here, gone] = [await bought(coop, aya, 40), await bought(coop, aya, 40)];
  await coop.api.apply('lot.transfer', { lot_id: gone.lot_id, to_facility: coop.warehouseY });
  await coop.api.apply('lot.receive', { lot_id: gone.lot_id, facility_id: coop.warehouseY });
  const right = { facility_id: coop.warehouseX };
  for (const { id } of [here, gone])
    await coop.api.apply('purchase.correct', { purchase_id: id, ...right, reason });
  expect(await coop.api.list('purchases')).toMatchObject([right, right]);
  expect([await coop.lot(here.lot_id), await coop.lot(gone.lot_id)]).toMatchObject([
    { ...right, remaining: 40 },
    { facility_id: coop.warehouseY },
  ]);
});

test.each(['before', 'after'])(
  'a blend that arrives %s the void of an input holds the rest, and can be reversed',
  async (when) => {
    const coop = await server.cooperative();
    const [aya, yao] = [await coop.addProducer('Aya', 'compliant'), await coop.addProducer('Yao')];
    const [real, twice] = [await coop.buy(aya, 100), await bought(coop, yao, 50)];
    const phone = await openPhone(server, coop.api);
    const {
      outputs: [{ lot_id }],
    } = await phone.run(
      'lot.transform',
      coop.transform(
        [
          [real, 100],
          [twice.lot_id, 50],
        ],
        [150],
      ),
    );
    if (when === 'before') await phone.sync();
    await coop.api.apply('purchase.void', { purchase_id: twice.id, reason });
    await phone.sync();
    expect(await coop.lot(lot_id)).toMatchObject({ remaining: 100, certified_share: 1 });
    expect(await openKinds(coop.api)).toEqual(when === 'after' ? ['voided_meanwhile'] : []);

    await coop.api.apply('lot.reverse', { lot_id, reason });
    expect(await Promise.all([lot_id, real, twice.lot_id].map(coop.lot))).toMatchObject([
      { remaining: 0, state: 'reversed' },
      { remaining: 100 },
      { remaining: 0 },
    ]);
  },
);

test("a purchase's custom field is corrected, and its history says so without the values", async () => {
  const { api, addProducer, purchase } = await server.cooperative();
  for (const key of ['driver', 'bags'])
    await api.create('custom_field', { applies_to: 'purchases', key, label: key, kind: 'text' });
  const { id } = await api.apply(
    'purchase.record',
    purchase(await addProducer('Aya'), 50, { custom: { driver: 'Yao', bags: '2' } }),
  );
  await api.apply('purchase.correct', { purchase_id: id, custom: { driver: 'Brou' }, reason: 'A slip' });
  expect((await api.get(`/api/purchases/${id}`)).custom).toEqual({ driver: 'Brou', bags: '2' });
  expect(await api.list('purchase_corrections')).toMatchObject([{ was: { custom: null } }]);
});
