import { expect, test } from 'vitest';
import { certifiedGroup, dayFromNow, grant } from '../support/certification.ts';
import { change, newId } from '../support/client.ts';
import { makePartners, sell, SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { openExceptions, openKinds, sharesOf, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

const YEAR_MS = 365 * 86_400_000;

async function certifiedMember() {
  const group = await certifiedGroup(server);
  const aya = await group.coop.addProducer('Aya');
  await group.standard.inspect(group.coop, aya, 'yes yes yes', 'compliant', dayFromNow(-200));
  const estimate = (kg: number) =>
    group.api.apply('estimate.set', { producer_id: aya, commodity_id: group.coop.cocoa, kg });
  return { ...group, aya, estimate };
}

test("nothing bought before the group's only certificate has its claim, whichever is recorded first", async () => {
  const { coop, api, standard, aya } = await certifiedMember();
  const earlier = await coop.buy(aya, 10);
  const id = await standard.certify(api, 'C-1', 60, 400);
  const lots = [earlier, await coop.buy(aya, 10), await coop.buy(aya, 10, { date: dayFromNow(-20) })];
  expect([await sharesOf(coop, ...lots), await openKinds(api)]).toEqual([
    [0, 0, 0],
    Array(3).fill('bought_without_certificate'),
  ]);
  await api.apply('certificate.update', { id, base_version: 1, valid_from: dayFromNow(-10) });
  expect([await sharesOf(coop, ...lots), await openKinds(api)]).toEqual([
    [1, 1, 0],
    ['bought_without_certificate'],
  ]);
});

test('archiving a certificate gives no claim back, and one that had ended still covers its own days', async () => {
  const { coop, api, standard, aya } = await certifiedMember();
  const old = await standard.certify(api, 'OLD', -400, -5);
  const [inside, after] = [await coop.buy(aya, 10, { date: dayFromNow(-20) }), await coop.buy(aya, 10)];
  await api.apply('certificate.archive', { id: old });
  expect(await sharesOf(coop, after, await coop.buy(aya, 10))).toEqual([0, 0]);
  const renewal = await standard.certify(api, 'NEW', -4, 300);
  expect(await sharesOf(coop, inside, after)).toEqual([1, 1]);
  await api.apply('certificate.archive', { id: renewal });
  expect(await sharesOf(coop, after)).toEqual([0]);
});

test('an estimate or a yield that comes after the purchase cuts it, in every organization, and the exception follows', async () => {
  const { coop, api, aya, estimate } = await certifiedMember();
  const buyer = await server.cooperative();
  await makePartners(api, buyer.api);
  const sold = await sell(coop, buyer, await coop.blend([[await coop.buy(aya, 200), 200]], 150));
  await api.create('plot', {
    producer_id: aya,
    commodity_id: coop.cocoa,
    geometry: { type: 'Point', coordinates: [0, 0] },
    area_ha: 1,
  });
  await api.apply('harvest_rule.set', { commodity_id: coop.cocoa, yield_kg_per_ha: 50 });
  expect(await sharesOf(buyer, sold)).toEqual([0.25]);
  await estimate(120);
  expect(await sharesOf(buyer, sold)).toEqual([0.6]);
  expect(await openExceptions(api)).toMatchObject([
    { kind: 'over_estimate', producer_id: aya, details: { over: 80, estimate: 120 } },
  ]);
  expect(await buyer.api.list('claim_changes')).toMatchObject([
    { id: sold, state: 'open', was: { certified_share: 1 } },
  ]);
  await estimate(200);
  expect([await sharesOf(buyer, sold), await openKinds(api)]).toEqual([[1], []]);
  expect(await buyer.api.list('claim_changes')).toMatchObject([{ state: 'done' }]);
  await estimate(100);
  expect(await api.list('exceptions')).toMatchObject([{ state: 'open', details: { over: 100 } }]);
});

test('with Payments off there is no limit, for a correction either', async () => {
  const { coop, api, aya, estimate } = await certifiedMember();
  await estimate(101);
  const switchTo = async (modules: string[]) =>
    api.apply('organization.update', {
      id: api.orgId,
      base_version: (await api.get(`/api/organizations/${api.orgId}`)).version,
      modules,
    });
  await switchTo(['traceability', 'certification']);
  const [first, second] = [
    await api.apply('purchase.record', coop.purchase(aya, 101)),
    await coop.buy(aya, 100),
  ];
  await api.apply('purchase.correct', { purchase_id: first.id, net_kg: 100, reason: 'Misread' });
  expect(await sharesOf(coop, first.lot_id, second)).toEqual([1, 1]);
  await switchTo(['traceability', 'certification', 'payments']);
  expect(await sharesOf(coop, first.lot_id, second)).toEqual([1, 0.01]);
});

test('what a manager accepted is a quantity, which a later correction or estimate does not enlarge', async () => {
  const { coop, api, aya, estimate } = await certifiedMember();
  await estimate(100);
  const { id: purchase_id, lot_id } = await api.apply('purchase.record', coop.purchase(aya, 120));
  await api.apply('purchase.accept_excess', { purchase_id, reason: 'A good year' });
  await api.apply('purchase.correct', { purchase_id, gross_kg: 1200, net_kg: 1200, reason: 'Decimal point' });
  expect([await sharesOf(coop, lot_id), await openKinds(api)]).toEqual([[0.1], ['over_estimate']]);
  await estimate(40);
  expect(await sharesOf(coop, lot_id)).toEqual([0.05]);
});

test("an officer's mapping can lower a claim, and only a manager's raises it", async () => {
  const { coop, api, aya } = await certifiedMember();
  await api.apply('harvest_rule.set', { commodity_id: coop.cocoa, yield_kg_per_ha: 100 });
  const [lot, officer] = [await coop.buy(aya, 400), await api.withRoles(['field_officer'])];
  const plot = {
    producer_id: aya,
    commodity_id: coop.cocoa,
    geometry: { type: 'Point', coordinates: [0, 0] },
    area_ha: 1,
  };
  const ids = [await officer.create('plot', plot), await officer.create('plot', plot)];
  expect(await sharesOf(coop, lot)).toEqual([0.25]);
  await officer.apply('plot.archive', { id: ids[0], mistake: true });
  await officer.apply('plot.archive', { id: ids[1], mistake: true });
  expect(await sharesOf(coop, lot)).toEqual([0.25]);
  await api.create('plot', { ...plot, area_ha: 3 });
  expect(await sharesOf(coop, lot)).toEqual([0.75]);
});

test("a phone's clock cannot date a purchase before its last sync, on the phone or on the server", async () => {
  const { coop, api, aya, estimate } = await certifiedMember();
  await estimate(100);
  await coop.buy(aya, 100);
  const phone = await openPhone(server, api);
  phone.clockSkewMs = -YEAR_MS;
  const { id } = await phone.run('purchase.record', coop.purchase(aya, 500));
  const judged = { date: dayFromNow(0), certified_share: 0 };
  expect(await phone.row('purchases', id)).toMatchObject(judged);
  expect(Date.parse(phone.device.status.heardAt!)).toBeGreaterThan(Date.now() - 60_000);
  await phone.sync();
  expect([await api.get(`/api/purchases/${id}`), await openKinds(api)]).toMatchObject([
    judged,
    ['over_estimate'],
  ]);
});

test('a refused purchase that is put right days later keeps its day', async () => {
  const { coop, api, aya } = await certifiedMember();
  const phone = await openPhone(server, api);
  await coop.buy(aya, 10, { receipt_no: 'R1' });
  const { id } = await phone.run('purchase.record', coop.purchase(aya, 10, { receipt_no: 'R1' }));
  await phone.sync();
  const [refused] = await phone.queue();
  const threeDaysAgo = new Date(Date.now() - 3 * 86_400_000).toISOString();
  await phone.device.db.updateTable('outbox').set({ acted_at: threeDaysAgo, seen: '' }).execute();
  await phone.device.correct(refused.id, { receipt_no: 'R2' });
  await phone.sync();
  expect(await api.get(`/api/purchases/${id}`)).toMatchObject({ date: dayFromNow(-3), certified_share: 1 });
});

test("an officer's paper receipt answers for all news up to its arrival, and a manager's only for its day", async () => {
  const { coop, api, aya } = await certifiedMember();
  const officer = await api.withRoles(['field_officer']);
  const decide = (status: string) =>
    api.apply('producer.set_status', { producer_id: aya, status, reason: 'Visit' });
  const onPaper = () => coop.purchase(aya, 10, { date: dayFromNow(-9) });
  await decide('suspended');
  expect((await officer.send('purchase.record', onPaper())).code).toBe('producer_suspended');
  const office = await api.apply('purchase.record', onPaper());
  await decide('compliant');
  const field = await officer.apply('purchase.record', onPaper());
  expect(await sharesOf(coop, office.lot_id, field.lot_id)).toEqual([1, 0]);
  for (const [claim, share] of [
    ['restore', 1],
    ['withdraw', 0],
    ['restore', 1],
  ]) {
    await api.apply('purchase.rule', { purchase_id: field.id, claim, reason: 'Checked the book' });
    expect([await sharesOf(coop, field.lot_id), await openKinds(api)]).toEqual([[share], []]);
  }
});

test('an officer who loaded goods that had lost their claim is told to print the label again', async () => {
  const { coop, api, standard, aya } = await certifiedMember();
  const yao = await coop.addProducer('Yao', 'compliant');
  const phone = await openPhone(server, api);
  await api.apply('producer.set_status', { producer_id: yao, status: 'suspended', reason: 'Sprayed' });
  const lot_ids = [
    (await phone.run('purchase.record', coop.purchase(aya, 40))).lot_id,
    (await phone.run('purchase.record', coop.purchase(yao, 50))).lot_id,
  ];
  const load = newId();
  await phone.run('lot.close_day', { facility_id: coop.point, loads: [{ lot_id: load, lot_ids }] });
  await phone.sync();
  expect((await phone.row('lots', load)).certified_share).toBeCloseTo(4 / 9);
  expect(await phone.row('claim_changes', load)).toMatchObject({
    state: 'open',
    was: { claims: { [standard.id]: 1 } },
  });
  expect(await phone.row('claim_changes', lot_ids[0])).toBeUndefined();

  await phone.run('lot.note_relabelled', { lot_ids: [load] });
  const { outputs } = await phone.run('lot.transform', coop.transform([[load, 10]], [10]));
  await phone.sync();
  expect([
    (await phone.row('claim_changes', load)).state,
    await phone.row('claim_changes', outputs[0].lot_id),
  ]).toEqual(['done', undefined]);
});

test('a segregated claim that is lost in a blend is lost in the reconciliation', async () => {
  const { coop, api, standard, aya } = await certifiedMember();
  await coop.blend(
    [
      [await coop.buy(aya, 400), 400],
      [await coop.buy(await coop.addProducer('Yao'), 500), 500],
    ],
    900,
  );
  const auditor = await server.createOrg({ type: 'auditor' });
  await grant(api, auditor, 'audit');
  for (const query of ['', `?standard_id=${standard.id}`])
    expect(await auditor.get(`/api/audits/${api.orgId}/reconciliation${query}`)).toEqual({
      opening: 0,
      in: 400,
      out: 0,
      lost: 400,
      closing: 0,
    });
});

test('a silo that once held unclaimed goods never has a share of 1', async () => {
  const { coop, api, standard, aya } = await certifiedMember();
  let silo = await coop.buy(await coop.addProducer('Yao'), 100);
  const changes = Array.from({ length: 70 }, () => {
    const bought = coop.purchase(aya, 50);
    const blend = coop.transform(
      [
        [silo, 50],
        [bought.lot_id, 50],
      ],
      [100],
    );
    silo = blend.outputs[0].lot_id;
    return [change('purchase.record', bought), change('lot.transform', blend)];
  });
  await api.push(...changes.flat());
  const { certified_share, claims } = await coop.lot(silo);
  for (const share of [certified_share, claims[standard.id]])
    expect([share > 0.999, share < 1]).toEqual([true, true]);
  expect(await (await fetch(`${server.url}/t/${silo}`)).text()).not.toMatch(/Fair Canopy|100% of/);
});

test('a grade matches its floor and its reference price alike, also when the list comes later', async () => {
  const { coop, api, aya } = await certifiedMember();
  const { id: purchase_id } = await api.apply(
    'purchase.record',
    coop.purchase(aya, 10, { grade: 'Superieur' }),
  );
  const listed = { commodity_id: coop.cocoa, currency: 'XOF', valid_from: '2020-01-01' };
  await api.create('price', { ...listed, price_per_kg: '1500', reference_per_kg: '2000' });
  await api.create('price', {
    ...listed,
    grade: 'Supérieur',
    price_per_kg: '2000',
    floor_per_kg: '1900',
    reference_per_kg: '2500',
  });
  expect(await openExceptions(api)).toMatchObject([
    { kind: 'price_below_floor', details: { floor: '1900' } },
  ]);
  expect((await api.get('/api/dashboards/income')).rows[0].reference_per_kg).toBe(2500);
  await api.apply('purchase.correct', { purchase_id, price_per_kg: '1900', reason: 'Topped up' });
  expect(await openKinds(api)).toEqual([]);
});

test('a purchase of cocoa cannot name a plot of coffee', async () => {
  const { coop, api, aya } = await certifiedMember();
  const coffee = await api.create('commodity', { name: 'Coffee', unit: 'kg' });
  const plot_id = await api.create('plot', { producer_id: aya, commodity_id: coffee, geometry: SQUARE });
  const { id: purchase_id } = await api.apply('purchase.record', coop.purchase(aya, 10));
  expect([
    (await api.send('purchase.record', coop.purchase(aya, 10, { plot_id }))).code,
    (await api.send('purchase.correct', { purchase_id, plot_id, reason: 'Forgot it' })).code,
  ]).toEqual(Array(2).fill('plot_of_other_commodity'));
});

test('a certificate that is archived early covers the days until then, and one that was a mistake never counted', async () => {
  const { coop, api, standard, aya } = await certifiedMember();
  const earlier = await coop.buy(aya, 10, { date: dayFromNow(-30) });
  const [old, renewal] = [
    await standard.certify(api, 'OLD', -300, 20),
    await standard.certify(api, 'NEW', -2, 300),
  ];
  await api.apply('certificate.archive', { id: old });
  expect(await sharesOf(coop, earlier)).toEqual([1]);
  await api.apply('certificate.archive', { id: old, mistake: true });
  expect(await sharesOf(coop, earlier)).toEqual([0]);
  await api.apply('certificate.archive', { id: renewal, mistake: true });
  expect(await sharesOf(coop, earlier)).toEqual([1]);
});

test('a suspension of the wrong producer is taken back, and so is a review, which returns its visit to the queue', async () => {
  const { coop, api, aya } = await certifiedMember();
  const lot = await coop.buy(aya, 10, { date: dayFromNow(-10) });
  await api.apply('producer.set_status', {
    producer_id: aya,
    status: 'suspended',
    reason: 'Spraying',
    since: dayFromNow(-10),
  });
  expect(await sharesOf(coop, lot)).toEqual([0]);
  const [review, suspension] = (await api.list('standings')).toSorted((a, b) => a.position - b.position);
  await api.apply('standing.retract', { standing_id: suspension.id, reason: 'Wrong card' });
  expect([await sharesOf(coop, lot), await openKinds(api)]).toEqual([[1], []]);

  await api.apply('standing.retract', { standing_id: review.id, reason: 'Wrong key' });
  expect([await sharesOf(coop, lot), await api.list('inspections')]).toMatchObject([
    [0],
    [{ state: 'submitted' }],
  ]);
  await api.apply('inspection.approve', { inspection_id: review.inspection_id, status: 'compliant' });
  expect(await sharesOf(coop, lot)).toEqual([1]);
});
