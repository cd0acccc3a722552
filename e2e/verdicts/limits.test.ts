import { expect, test } from 'vitest';
import { dayFromNow } from '../support/certification.ts';
import { openKinds, sharesOf, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

async function member() {
  const coop = await server.cooperative();
  const { api, cocoa: commodity_id } = coop;
  const producer_id = await coop.addProducer('Aya');
  await api.apply('producer.set_status', {
    producer_id,
    status: 'compliant',
    reason: 'Visited',
    since: dayFromNow(-200),
  });
  const estimate = (kg: number) => api.apply('estimate.set', { producer_id, commodity_id, kg });
  const map = () =>
    api.create('plot', {
      producer_id,
      commodity_id,
      geometry: { type: 'Point', coordinates: [-6, 5] },
      area_ha: 1,
    });
  return { coop, api, producer_id, estimate, map, officer: await api.withRoles(['field_officer']) };
}

test('setting up a season, or archiving one, lifts no estimate', async () => {
  const { coop, api, producer_id, estimate } = await member();
  await estimate(120);
  const lot = await coop.buy(producer_id, 200);
  const id = await api.create('season', { name: 'Main crop', starts: dayFromNow(-60), ends: dayFromNow(60) });
  expect(await sharesOf(coop, lot)).toEqual([0.6]);
  await estimate(100);
  await api.apply('season.archive', { id });
  expect((await sharesOf(coop, lot))[0]).toBeLessThanOrEqual(0.6);
});

test('an officer cannot get round a used-up estimate with a date of the season before', async () => {
  const { coop, api, producer_id, estimate, officer } = await member();
  await api.create('season', { name: 'Main crop', starts: dayFromNow(-20), ends: dayFromNow(60) });
  await estimate(100);
  await coop.buy(producer_id, 60);
  const datedBack = (kg: number) => coop.purchase(producer_id, kg, { date: dayFromNow(-40) });
  const { id, lot_id } = await officer.apply('purchase.record', datedBack(80));
  const vouched = await api.apply('purchase.record', datedBack(500));
  expect([
    await sharesOf(coop, lot_id, vouched.lot_id, await coop.buy(producer_id, 40)),
    await openKinds(api),
  ]).toEqual([[0.5, 1, 1], ['over_estimate']]);
  await api.apply('purchase.accept_excess', { purchase_id: id, reason: 'In the old book' });
  expect(await sharesOf(coop, lot_id)).toEqual([1]);
});

test('archiving the last plot lifts no limit, and a plot that takes its place adds nothing to it', async () => {
  const { coop, api, producer_id, map, officer } = await member();
  await api.apply('harvest_rule.set', { commodity_id: coop.cocoa, yield_kg_per_ha: 100 });
  const id = await map();
  const first = await coop.buy(producer_id, 200);
  await officer.apply('plot.archive', { id });
  const second = await coop.buy(producer_id, 900);
  expect(await sharesOf(coop, first, second)).toEqual([0.5, 0]);
  await map();
  expect(await sharesOf(coop, first, second)).toEqual([0.5, 0]);
});
