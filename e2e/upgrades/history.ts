import { certifiedGroup, dayFromNow, grant } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { makePartners, sell, SQUARE } from '../support/cooperative.ts';
import type { TestServer } from '../support/server.ts';

/** A season with one of each fact that a verdict rests on, several of them entered late or put right. */
export async function playHistory(server: TestServer) {
  const { coop, api, standard } = await certifiedGroup(server);
  const [buyer, auditor] = [await server.cooperative(), await server.createOrg({ type: 'auditor' })];
  await makePartners(api, buyer.api);
  await grant(api, auditor, 'audit');
  async function member(name: string, visitedAgo = 60) {
    const id = await coop.addProducer(name);
    await standard.inspect(coop, id, 'yes yes yes', 'compliant', dayFromNow(-visitedAgo));
    return id;
  }
  const record = (...deal: Parameters<typeof coop.purchase>) =>
    api.apply('purchase.record', coop.purchase(...deal));
  const estimate = (producer_id: string, kg: number) =>
    api.apply('estimate.set', { producer_id, commodity_id: coop.cocoa, kg });
  await standard.certify(api, 'C-1', -30, 3650);

  const aya = await member('Aya');
  await api.create('plot', { producer_id: aya, commodity_id: coop.cocoa, geometry: SQUARE });
  const sound = await coop.blend([[await coop.buy(aya, 100, { paid: true }), 100]], 80);

  const kofi = await member('Kofi');
  const estimatedLate = await coop.buy(kofi, 200);
  const soldOn = await sell(coop, buyer, await coop.blend([[estimatedLate, 100]], 100));
  await estimate(kofi, 120);

  const ama = await member('Ama');
  await estimate(ama, 50);
  const accepted = await record(ama, 80);
  await api.apply('purchase.accept_excess', { purchase_id: accepted.id, reason: 'A good year' });

  const bi = await member('Bi');
  const beforeFinding = await coop.buy(bi, 10);
  const finding = { id: newId(), producer_id: bi, severity: 'major', text: 'No records' };
  await auditor.apply('finding.record', finding);
  const underFinding = await coop.buy(bi, 10);
  await auditor.apply('finding.close', { id: finding.id });
  const afterFinding = await coop.buy(bi, 10);

  const cho = await member('Cho');
  const beforeSuspension = await coop.buy(cho, 10);
  await standard.inspect(coop, cho, 'yes no yes', 'suspended');
  await standard.inspect(coop, cho, 'yes yes yes', 'compliant', dayFromNow(-15));
  const afterOlderVisit = await coop.buy(cho, 10);

  const didi = await member('Didi');
  const [recalled, mistaken] = [await coop.buy(didi, 10), await record(aya, 10)];
  await api.apply('recall.issue', { id: newId(), producer_id: didi, reason: 'Residue', notice: 'Hold it' });
  const afterRecall = await coop.buy(didi, 10);
  await api.apply('purchase.correct', { purchase_id: mistaken.id, producer_id: didi, reason: 'Wrong card' });

  const doubted = await record(aya, 10, { price_per_kg: '1' });
  await api.create('price', {
    commodity_id: coop.cocoa,
    valid_from: dayFromNow(0),
    currency: 'XOF',
    price_per_kg: '1800',
    floor_per_kg: '900',
  });
  const withdrawn = await record(aya, 10, { price_per_kg: '2' });
  const [{ id: exception_id }] = (await api.get(`/api/exceptions?purchase_id=${withdrawn.id}`)).items;
  await api.apply('exception.resolve', { exception_id, resolution: 'Not hers', claim: 'withdraw' });

  const lots = {
    sound,
    estimatedLate,
    accepted: accepted.lot_id,
    beforeFinding,
    underFinding,
    afterFinding,
    beforeSuspension,
    afterOlderVisit,
    recalled,
    afterRecall,
    correctedToRecalled: mistaken.lot_id,
    pricedLate: doubted.lot_id,
    withdrawn: withdrawn.lot_id,
  };
  return { coop, lots, buyer: { token: buyer.api.token, lot: soldOn } };
}
