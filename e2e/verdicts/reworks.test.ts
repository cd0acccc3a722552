import { MOST_ROWS_AT_ONCE } from '@trace/domain/engine/workspace';
import { expect, test } from 'vitest';
import { startReworker, stepReworks } from '../../apps/server/src/claims/reworker.ts';
import { certifiedGroup, dayFromNow } from '../support/certification.ts';
import { change, newId } from '../support/client.ts';
import { makePartners, sell } from '../support/cooperative.ts';
import { sharesOf, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

test('a large rework runs in steps after its commit, and no claim is stated downstream until it is done', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const buyer = await server.cooperative();
  await makePartners(api, buyer.api);
  const members = Array.from({ length: 250 }, () => newId());
  await api.push(
    ...members.map((id) => change('producer.create', { id, code: id, name: 'Aya', consent: true })),
  );
  await api.apply('standing.set_many', {
    standard_id: standard.id,
    status: 'compliant',
    reason: 'Register',
    producers: members.map((producer_id) => ({ producer_id })),
  });
  const bought = Array.from({ length: MOST_ROWS_AT_ONCE + 1 }, (_, index) =>
    coop.purchase(members[index % members.length], 10),
  );
  for (let from = 0; from < bought.length; from += 1000)
    await api.push(...bought.slice(from, from + 1000).map((purchase) => change('purchase.record', purchase)));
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
  expect(await page()).toContain('carries no certification claim');
  expect(await buyer.lot(sold)).toMatchObject({ state: 'dispatched', certified_share: 0 });

  // Left to itself, the server starts on a rework at once.
  server.services.reworker = startReworker(server.services);
  await api.apply('certificate.update', { id, base_version: 1, valid_until: dayFromNow(300) });
  await expect
    .poll(async () => (await api.list('reworks')).map(({ state }) => state), { timeout: 50_000 })
    .toEqual(['done', 'done']);
  expect(await sharesOf(buyer, sold)).toEqual([1]);
}, 120_000);
