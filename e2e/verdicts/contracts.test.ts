import { STARTERS, starterDefinition } from '@trace/domain/forms/starters';
import { expect, test } from 'vitest';
import { dayFromNow } from '../support/certification.ts';
import { newId, type Client } from '../support/client.ts';
import { makePartners, sell } from '../support/cooperative.ts';
import { openExceptions, openKinds, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

async function trade() {
  const [seller, buyer] = [await server.cooperative(), await server.cooperative()];
  await makePartners(seller.api, buyer.api);
  const producer = await seller.addProducer('Aya');
  const terms = {
    reference: 'C-1',
    direction: 'out',
    commodity_id: seller.cocoa,
    kg: 1000,
    price_per_kg: '3.2',
    premium_per_kg: '0.24',
    currency: 'EUR',
    starts: dayFromNow(-1),
    ends: dayFromNow(30),
  };
  const to_org_id = buyer.api.orgId;
  return { seller, buyer, to_org_id, terms, stock: (kg: number) => seller.buy(producer, kg) };
}

const filled = async (api: Client, id: string) => {
  const { delivered_kg, on_way_kg, left_kg } = await api.get(`/api/contracts/${id}`);
  return [delivered_kg, on_way_kg, left_kg];
};

test('both sides hold a contract, the one that wrote it changes it, and the other answers what it read', async () => {
  const { seller, buyer, to_org_id, terms } = await trade();
  const id = await seller.api.create('contract', { ...terms, partner_org_id: to_org_id });
  const theirs = () => buyer.api.get(`/api/contracts/${id}`);
  expect(await theirs()).toMatchObject({
    direction: 'in',
    partner_org_id: seller.api.orgId,
    commodity_name: 'Cocoa',
    commodity_id: null,
    state: 'proposed',
    left_kg: 1000,
  });
  expect(await seller.api.send('contract.answer', { id, revision: 1, agrees: true })).toMatchObject({
    code: 'contract_is_yours',
  });
  await buyer.api.apply('contract.answer', { id, revision: 1, agrees: true });
  const { version, state } = await seller.api.get(`/api/contracts/${id}`);
  expect(state).toBe('agreed');
  expect(
    await buyer.api.send('contract.update', { id, base_version: (await theirs()).version, kg: 1 }),
  ).toMatchObject({ code: 'contract_not_yours' });

  await seller.api.apply('contract.update', { id, base_version: version, price_per_kg: '9' });
  expect(await theirs()).toMatchObject({ state: 'proposed', price_per_kg: '9' });
  expect(await buyer.api.send('contract.answer', { id, revision: 1, agrees: true })).toMatchObject({
    code: 'contract_changed_meanwhile',
  });
  const loader = await buyer.api.withRoles(['facility_operator']);
  expect(await loader.get(`/api/contracts/${id}`)).not.toHaveProperty('price_per_kg');

  // A partner who learns the id of a contract with someone else cannot write over it.
  const third = await server.cooperative();
  await makePartners(third.api, buyer.api);
  expect(
    await third.api.send('contract.create', {
      ...terms,
      id,
      commodity_id: third.cocoa,
      partner_org_id: to_org_id,
    }),
  ).toMatchObject({ code: 'id_taken' });
});

test('what is delivered and left follows each dispatch, receipt, refusal and correction, on both sides', async () => {
  const { seller, buyer, to_org_id, terms, stock } = await trade();
  const contract_id = await seller.api.create('contract', { ...terms, partner_org_id: to_org_id });
  const expectFilled = async (...kg: number[]) =>
    expect([await filled(seller.api, contract_id), await filled(buyer.api, contract_id)]).toEqual([kg, kg]);
  const received = await sell(seller, buyer, await stock(400), { contract_id }, { qty: 390 });
  const [delivery_id, lot_id] = [newId(), await stock(300)];
  await seller.api.apply('delivery.dispatch', { id: delivery_id, to_org_id, lots: [{ lot_id }] });
  await expectFilled(390, 0, 610);
  await seller.api.apply('delivery.correct', { delivery_id, contract_id, bill_of_lading: 'BL-7' });
  await expectFilled(390, 300, 310);
  await buyer.api.apply('lot.correct_receipt', { lot_id: received, qty: 398, reason: 'Misread' });
  const shipment = (await buyer.api.list('shipments')).find(({ state }) => state === 'sent');
  expect(shipment.bill_of_lading).toBe('BL-7');
  await buyer.api.apply('shipment.refuse', { id: shipment.id, reason: 'Wet' });
  await expectFilled(398, 0, 602);
  expect(
    await seller.api.send('lot.dispatch', { lot_id: await stock(5), buyer: 'A shop', contract_id }),
  ).toMatchObject({ code: 'contract_of_other_buyer' });
});

test('a name on a dispatch becomes one buyer, whose sales can be put right and taken back', async () => {
  const {
    seller: { api },
    terms,
    stock,
  } = await trade();
  const [first, second] = [await stock(10), await stock(20)];
  await api.apply('lot.dispatch', { lot_id: first, buyer: 'Café Olé' });
  const [{ id: buyer_id }] = await api.list('buyers');
  const contract_id = await api.create('contract', { ...terms, buyer_id });
  await api.apply('lot.dispatch', { lot_id: second, buyer: 'CAFE  OLE', contract_id });
  expect(await api.list('buyers')).toHaveLength(1);
  expect(await filled(api, contract_id)).toEqual([20, 0, 980]);

  const { delivery_id } = (await api.list('outside_shipments')).find(({ lot_id }) => lot_id === second);
  await api.apply('delivery.correct', { delivery_id, buyer: 'Another shop' });
  expect(await filled(api, contract_id)).toEqual([0, 0, 1000]);
  await api.apply('delivery.correct', { delivery_id, buyer_id, contract_id });
  await api.apply('lot.cancel', { lot_id: second, reason: 'Came back' });
  expect(await filled(api, contract_id)).toEqual([0, 0, 1000]);
});

test('another seal is one exception on each side for the whole delivery, until the check is put right', async () => {
  const { seller, buyer, to_org_id, stock } = await trade();
  const [id, lots] = [newId(), [{ lot_id: await stock(10) }, { lot_id: await stock(20) }]];
  const delivery = { id, to_org_id, lots, seals: ['ab-1001', 'AB1002'], container: 'csqu 305438-3' };
  expect(await seller.api.send('delivery.dispatch', { ...delivery, container: 'CSQU3054833' })).toMatchObject(
    { code: 'container_invalid' },
  );
  await seller.api.apply('delivery.dispatch', delivery);
  await buyer.api.apply('lot.receive', {
    ...lots[0],
    facility_id: buyer.point,
    seals_found: ['AB1001', 'AB1003'],
  });
  await buyer.api.apply('lot.receive', { ...lots[1], facility_id: buyer.point, seals_found: delivery.seals });
  for (const { api } of [seller, buyer])
    expect(await openExceptions(api)).toMatchObject([
      { kind: 'seal_differs', details: { found: 'AB1001, AB1003' } },
    ]);
  expect(
    await seller.api.send('delivery.correct', { delivery_id: id, seals: ['AB1001', 'AB1003'] }),
  ).toMatchObject({ code: 'seals_checked' });

  const [shipment] = await buyer.api.list('shipments');
  expect(shipment.container).toBe('CSQU3054383');
  const check = { id: shipment.id, seals_found: ['ab 1002', 'AB1001'] };
  await buyer.api.apply('shipment.check_seals', check);
  expect([await openKinds(seller.api), await openKinds(buyer.api)]).toEqual([[], []]);
  await buyer.api.apply('shipment.check_seals', { ...check, seal_broken: true });
  expect(await openKinds(seller.api)).toEqual(['seal_broken']);
});

test('open results go with a part of the lot if the seller chooses, and follow their corrections', async () => {
  const {
    seller: { api },
    buyer,
    to_org_id,
    stock,
  } = await trade();
  const { items } = starterDefinition(STARTERS.cut_test);
  const definition = {
    items: [...items, { type: 'text', name: 'grader', label: { '': 'Grader' }, privacy: 'personal' }],
  };
  const form_id = await api.create('form', { name: 'Cut test', about: 'lot', definition });
  await api.apply('form.publish', { id: form_id });
  const lot_id = await stock(100);
  const [hidden, shown] = [newId(), newId()];
  await api.apply('lot.dispatch', { lot_id, qty: 10, new_lot_id: hidden, to_org_id });
  await api.apply('lot.dispatch', { lot_id, qty: 10, new_lot_id: shown, to_org_id, share_quality: true });
  const qualityOf = async (part: string) =>
    (await buyer.api.list('shipments')).find((each) => each.lot_id === part).quality;

  const answers = { moisture: 7.5, beans: 300, mouldy: 6, slaty: 9, damaged: 0, grader: 'Kofi' };
  expect(
    await api.send('submission.record', { id: newId(), form_id, lot_id: newId(), answers }),
  ).toMatchObject({ code: 'not_found' });
  const { id } = await api.apply('submission.record', { id: newId(), form_id, lot_id, answers });
  expect(await qualityOf(hidden)).toEqual([]);
  expect((await qualityOf(shown))[0].answers).toContainEqual({ question: 'Mouldy (%)', answer: 2 });
  expect(JSON.stringify(await buyer.api.list('shipments'))).not.toContain('Kofi');
  await api.apply('submission.correct', { id, answers: { ...answers, mouldy: 12 }, reason: 'Counted again' });
  expect((await qualityOf(shown))[0].answers).toContainEqual({ question: 'Mouldy (%)', answer: 4 });
  await api.apply('submission.void', { id, reason: 'Of another lot' });
  expect(await qualityOf(shown)).toEqual([]);
});
