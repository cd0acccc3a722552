import { MOST_ROWS_AT_ONCE } from '@trace/domain/engine/workspace';
import { expect, test } from 'vitest';
import { startReworker, stepReworks } from '../../apps/server/src/claims/reworker.ts';
import { certifiedGroup, dayFromNow, publishStandard } from '../support/certification.ts';
import { change, newId } from '../support/client.ts';
import { makePartners, sell, type Cooperative } from '../support/cooperative.ts';
import { openKinds, sharesOf, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

/** More certified purchases than one change works through. */
async function buyMany(coop: Cooperative, standard_id: string) {
  const { api } = coop;
  const members = Array.from({ length: 250 }, () => newId());
  await api.push(
    ...members.map((id) => change('producer.create', { id, code: id, name: 'Aya', consent: true })),
  );
  await api.apply('standing.set_many', {
    standard_id,
    status: 'compliant',
    reason: 'Register',
    producers: members.map((producer_id) => ({ producer_id })),
  });
  const bought = Array.from({ length: MOST_ROWS_AT_ONCE + 1 }, (_, index) =>
    coop.purchase(members[index % members.length], 10),
  );
  for (let from = 0; from < bought.length; from += 1000)
    await api.push(...bought.slice(from, from + 1000).map((purchase) => change('purchase.record', purchase)));
  return bought;
}

test('a large rework runs in steps after its commit, and no claim is stated downstream until it is done', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const buyer = await server.cooperative();
  await makePartners(api, buyer.api);
  const bought = await buyMany(coop, standard.id);
  const sold = await sell(
    coop,
    buyer,
    await coop.blend(
      bought.slice(0, 300).map(({ lot_id }) => [lot_id, 10]),
      3000,
    ),
  );
  const page = async () => (await fetch(`${server.url}/t/${sold}`)).text();
  expect(await page()).toContain('Fair Canopy');

  await server.services.reworker.stop();
  const id = await standard.certify(api, 'OLD', -400, -5);
  const dispatch = change('lot.dispatch', { lot_id: sold, buyer: 'Shop' });
  for (let step = 0; step < 2; step++) {
    expect(await page()).toMatch(/^(?!.*Fair Canopy).*being checked/s);
    expect(await buyer.api.push(dispatch)).toMatchObject([{ status: 202, code: 'claims_in_rework' }]);
    expect((await buyer.api.request('GET', `/api/lots/${sold}/eudr.pdf`)).body.code).toBe('claims_unsettled');
    await stepReworks(server.services);
  }
  await stepReworks(server.services);
  expect(await page()).toContain('This lot is not certified');
  expect(await buyer.lot(sold)).toMatchObject({ state: 'dispatched', certified_share: 0 });

  // Left to itself, the server starts on a rework at once.
  server.services.reworker = startReworker(server.services);
  await api.apply('certificate.update', { id, base_version: 1, valid_until: dayFromNow(300) });
  await expect
    .poll(async () => (await api.list('reworks')).map(({ state }) => state), { timeout: 50_000 })
    .toEqual(['done', 'done']);
  expect(await sharesOf(buyer, sold)).toEqual([1]);
}, 120_000);

test('credit accounts are settled once, at the end of a rework, and no sale seems short on the way', async () => {
  const [coop, buyer] = [await server.cooperative(), await server.cooperative()];
  const { api } = coop;
  const standard = await publishStandard(api, { custody: 'mass_balance' });
  await makePartners(api, buyer.api);
  await api.apply('credit.open', {});
  const bought = await buyMany(coop, standard.id);
  const load = async (from: number) =>
    coop.blend(
      bought.slice(from, from + 250).map(({ lot_id }) => [lot_id, 10]),
      2500,
    );
  const asHeld = await sell(coop, buyer, await load(0));
  const onCredits = await sell(coop, buyer, await load(250), {
    sold_as: { standard_id: standard.id, qty: 1250 },
  });
  const pools = async () =>
    (
      await server.services.db
        .selectFrom('credit_books')
        .select('pools')
        .where('org_id', '=', api.orgId)
        .execute()
    )[0];
  const shortfalls = async () =>
    (
      await server.services.db
        .selectFrom('exceptions')
        .select('state')
        .where('org_id', '=', api.orgId)
        .where('kind', '=', 'credits_short')
        .execute()
    ).map(({ state }) => state);

  await server.services.reworker.stop();
  const before = await pools();
  const id = await standard.certify(api, 'OLD', -400, -5);
  await stepReworks(server.services);
  expect(await pools()).toEqual(before);
  while (await stepReworks(server.services));
  expect([await sharesOf(buyer, asHeld, onCredits), await shortfalls()]).toEqual([[0, 0], ['open']]);

  await api.apply('certificate.update', { id, base_version: 1, valid_until: dayFromNow(300) });
  while (await stepReworks(server.services));
  expect([await sharesOf(buyer, asHeld, onCredits), await shortfalls()]).toEqual([[1, 0.5], ['resolved']]);
  expect([await pools(), await openKinds(buyer.api)]).toEqual([
    before,
    expect.not.arrayContaining(['claim_not_covered']),
  ]);
  server.services.reworker = startReworker(server.services);
}, 120_000);

test('a correction under a silo that is never emptied is acknowledged first, and reaches its buyer in steps', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const buyer = await server.cooperative();
  await makePartners(api, buyer.api);
  const [certified, other] = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  await api.apply('standing.set_many', {
    standard_id: standard.id,
    status: 'compliant',
    reason: 'Register',
    producers: [{ producer_id: certified }],
  });
  const first = [coop.purchase(certified, 1000), coop.purchase(certified, 1000)];
  const changes = first.map((purchase) => change('purchase.record', purchase));
  let silo = first.map(({ lot_id }): [string, number] => [lot_id, 1000]);
  // Each pour takes the silo and 20 kg more. Together they have more sources than one change reads.
  for (let kg = 2020; kg <= 4000; kg += 20) {
    const bought = Array.from({ length: 20 }, () => coop.purchase(other, 1));
    const pour = coop.transform(
      [...silo, ...bought.map(({ lot_id }): [string, number] => [lot_id, 1])],
      [kg],
    );
    changes.push(...bought.map((each) => change('purchase.record', each)), change('lot.transform', pour));
    silo = [[pour.outputs[0].lot_id, kg]];
  }
  for (let from = 0; from < changes.length; from += 1000) await api.push(...changes.slice(from, from + 1000));
  const sold = await sell(coop, buyer, silo[0][0]);
  expect((await buyer.lot(sold)).certified_share).toBeCloseTo(0.5);

  await server.services.reworker.stop();
  for (const { id } of first)
    await api.apply('purchase.correct', { purchase_id: id, producer_id: other, reason: 'Card' });
  expect(await sharesOf(coop, first[0].lot_id)).toEqual([0]);
  const opened = (await api.list('reworks')).map(({ cause, state }) => `${cause} ${state}`);
  expect(opened.sort()).toEqual(['blend open', 'origin open']);
  expect(await (await fetch(`${server.url}/t/${sold}`)).text()).toContain('being checked');
  expect(await buyer.api.send('lot.dispatch', { lot_id: sold, buyer: 'Shop' })).toMatchObject({
    status: 202,
  });

  while (await stepReworks(server.services));
  expect(await buyer.lot(sold)).toMatchObject({ state: 'dispatched', certified_share: 0 });
  const told: string[] = (await buyer.api.list('exceptions')).map(({ kind }) => kind);
  expect(told.sort()).toEqual(['claims_reworked', 'origin_corrected']);

  // A recall never waits.
  await api.apply('recall.issue', {
    id: newId(),
    lot_id: first[0].lot_id,
    reason: 'Mould',
    notice: 'Do not use',
  });
  expect((await buyer.lot(sold)).hold_ids).toHaveLength(1);
}, 120_000);
