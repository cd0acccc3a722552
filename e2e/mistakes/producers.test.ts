import { expect, test } from 'vitest';
import { grant, publishStandard } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { farm, SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { openKinds, owedTo, sharesOf, statusOf, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();
const reason = 'Same person';

test('two records of one person are merged with plots, purchases, account and standing, and late work follows', async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  const into_id = await coop.addProducer('Aya Koné', 'compliant');
  const { producer_id: from_id, plot_id, lot_id } = await farm(coop, 'Kone Aya', SQUARE, 100);
  const advance = { id: newId(), kind: 'advance', method: 'cash', amount: '200000', currency: 'XOF' };
  await api.apply('payment.record', { ...advance, producer_id: into_id });
  await api.apply('payment.record', { ...advance, id: newId(), amount: '190000', producer_id: from_id });
  await api.apply('producer.update', {
    id: from_id,
    base_version: 1,
    birth_year: 1980,
    village: 'Elsewhere',
  });
  const blend = await coop.blend([[lot_id, 100]], 100);
  const phone = await openPhone(server, api);
  const late = await phone.run('purchase.record', coop.purchase(from_id, 10, { plot_id }));

  await api.apply('producer.merge', { from_id, into_id, reason });
  expect(await api.list('producers')).toMatchObject([{ id: into_id, birth_year: 1980, village: 'Touadji' }]);
  expect(await api.get(`/api/producers/${from_id}`)).toMatchObject({
    merged_into: into_id,
    merge_reason: reason,
  });
  expect(await api.list('plots')).toMatchObject([{ producer_id: into_id }]);
  expect(await api.list('purchases')).toMatchObject([{ producer_id: into_id, paid: true }]);
  expect((await api.get(`/api/lots/${blend}/origins`)).origins).toMatchObject([{ producer_id: into_id }]);
  expect(await sharesOf(coop, blend)).toEqual([1]);

  await phone.sync();
  expect(await phone.row('purchases', late.id)).toMatchObject({ producer_id: into_id, certified_share: 1 });
  await coop.buy(from_id, 1);
  expect([await owedTo(api, into_id), await owedTo(api, from_id)]).toEqual([
    { XOF: '-190200' },
    { XOF: '0' },
  ]);
  expect(await openKinds(api)).toEqual([]);
  expect((await api.send('producer.restore', { id: from_id })).code).toBe('producer_merged');
  expect((await api.send('producer.merge', { from_id: into_id, into_id: from_id, reason })).code).toBe(
    'merge_with_self',
  );
});

test('registering again lifts neither a suspension nor a major finding', async () => {
  const coop = await server.cooperative();
  await publishStandard(coop.api);
  const [from_id, into_id] = [
    await coop.addProducer('Aya', 'suspended'),
    await coop.addProducer('Aya', 'compliant'),
  ];
  await coop.api.apply('producer.merge', { from_id, into_id, reason });
  expect(await statusOf(coop.api, into_id)).toBe('suspended');

  const auditor = await server.createOrg({ type: 'auditor' });
  await grant(coop.api, auditor, 'audit');
  const [yao, again] = [
    await coop.addProducer('Yao', 'compliant'),
    await coop.addProducer('Yao', 'compliant'),
  ];
  const finding = { id: newId(), producer_id: yao, severity: 'major', text: 'Sprayed' };
  await auditor.apply('finding.record', finding);
  await coop.api.apply('producer.merge', { from_id: yao, into_id: again, reason });
  expect(await sharesOf(coop, await coop.buy(again, 10))).toEqual([0]);
  await auditor.apply('finding.close', { id: finding.id });
  expect(await sharesOf(coop, await coop.buy(again, 10))).toEqual([1]);
});

test('an erasure reaches every record that was merged into the producer', async () => {
  const coop = await server.cooperative();
  const ids = [
    await coop.addProducer('Aya'),
    await coop.addProducer('Aya K'),
    await coop.addProducer('Aya Koné'),
  ];
  await coop.api.apply('producer.merge', { from_id: ids[0], into_id: ids[1], reason });
  await coop.api.apply('producer.merge', { from_id: ids[1], into_id: ids[2], reason });
  await coop.api.apply('producer.withdraw_consent', { producer_id: ids[0] });
  for (const id of ids)
    expect(await coop.api.get(`/api/producers/${id}`)).toMatchObject({
      consent: false,
      village: null,
      code_key: null,
      merge_reason: null,
    });
  expect((await coop.api.send('producer.restore', { id: ids[2] })).code).toBe('consent_withdrawn');
});

test('p-001 and P-001 are one code, and the officer whose code got a suffix can read that', async () => {
  const coop = await server.cooperative();
  const phone = await openPhone(server, coop.api);
  const twin = () => ({ id: newId(), code: 'p-001', name: 'Yao', consent: true });
  const { id } = await phone.run('producer.create', twin());
  await coop.addProducer('Aya', undefined, { code: 'P-001' });
  expect((await coop.api.send('producer.create', twin())).code).toBe('producer_code_taken');
  await phone.sync();
  expect(await phone.row('producers', id)).toMatchObject({ code: 'p-001-2', wanted_code: 'p-001' });
});

test('an edit of a record that was merged meanwhile fills a gap in the kept one, or clashes with what it has', async () => {
  const coop = await server.cooperative();
  const [into_id, id] = [await coop.addProducer('Aya'), await coop.addProducer('Aya K.')];
  const [filling, clashing] = [await openPhone(server, coop.api), await openPhone(server, coop.api)];
  await filling.run('producer.update', { id, base_version: 1, merge: true, mobile_money: '0700000001' });
  await clashing.run('producer.update', { id, base_version: 1, merge: true, village: 'Elsewhere' });
  await coop.api.apply('producer.merge', { from_id: id, into_id, reason });
  await filling.sync();
  await clashing.sync();
  expect(await coop.api.get(`/api/producers/${into_id}`)).toMatchObject({ mobile_money: '0700000001' });
  expect(await clashing.queue()).toMatchObject([
    { state: 'conflict', details: { id: into_id, clashes: 'village' } },
  ]);
});

test('a field mapped under both records counts once after the merge, and another field stays', async () => {
  const coop = await server.cooperative();
  const { api, cocoa: commodity_id } = coop;
  const [kept, twin] = [await farm(coop, 'Aya', SQUARE, 100), await farm(coop, 'Aya K.', SQUARE, 100)];
  const geometry = { type: 'Point', coordinates: [-1.5, 6] };
  const other = await api.create('plot', {
    producer_id: twin.producer_id,
    commodity_id,
    geometry,
    area_ha: 0.1,
  });
  await api.apply('harvest_rule.set', { commodity_id, yield_kg_per_ha: 100 });
  expect(await openKinds(api)).toEqual([]);
  await api.apply('producer.merge', { from_id: twin.producer_id, into_id: kept.producer_id, reason });
  expect(new Set((await api.list('plots')).map(({ id }) => id))).toEqual(new Set([kept.plot_id, other]));
  expect(await api.get(`/api/plots/${twin.plot_id}`)).toMatchObject({ mistake: true });
  expect(await openKinds(api)).toEqual(['over_estimate']);
});

test('that two records are two people outlasts an edit and a merge, until it is taken back', async () => {
  const { api, addProducer } = await server.cooperative();
  const [aunt, niece, again] = [await addProducer('Aya'), await addProducer('Aya'), await addProducer('Aya')];
  const distinctFrom = async (id: string) => (await api.get(`/api/producers/${id}`)).distinct_from;
  await api.apply('producer.tell_apart', { producer_id: aunt, other_id: again });
  await api.apply('producer.update', { id: again, base_version: 1, village: 'Elsewhere' });
  await api.apply('producer.merge', { from_id: again, into_id: niece, reason });
  expect(await distinctFrom(niece)).toEqual([aunt]);
  await api.apply('producer.tell_apart', { producer_id: aunt, other_id: niece, apart: false });
  expect([await distinctFrom(aunt), await distinctFrom(niece)]).toEqual([[], []]);
});
