import { expect, test } from 'vitest';
import { businesses } from '../support/businesses.ts';
import { newId } from '../support/client.ts';
import { farm, sell, SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { openKinds, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();
const reason = 'A slipped decimal point';

test('a receipt of 12.4 kg for 125 is corrected, again and again, and a gain still adds nothing', async () => {
  const coop = await server.cooperative();
  const lot_id = await coop.buy(await coop.addProducer('Aya'), 125);
  const correct = (qty: number) => coop.api.send('lot.correct_receipt', { lot_id, qty, reason });
  expect((await correct(124)).code).toBe('lot_not_received');
  await coop.api.apply('lot.transfer', { lot_id, to_facility: coop.warehouseX });
  await coop.api.apply('lot.receive', { lot_id, facility_id: coop.warehouseX, qty: 12.4 });
  await coop.blend([[lot_id, 12.4]], 12.4, coop.warehouseX);

  for (const [qty, remaining] of [
    [124, 111.6],
    [130, 112.6],
    [120, 107.6],
  ]) {
    await correct(qty);
    expect(await coop.lot(lot_id)).toMatchObject({ remaining, state: 'received' });
  }
  expect((await correct(120)).code).toBe('nothing_corrected');
  expect((await correct(10)).code).toBe('over_draw');
});

test("a partner's receipt is corrected by the buyer alone, and the seller sees the new weight", async () => {
  const [coop, buyer] = await businesses(server, 'Coop', 'Exporter');
  const sold = await coop.buy(await coop.addProducer('Aya'), 125);
  const lot_id = await sell(coop, buyer, sold, {}, { qty: 12.4 });
  expect((await coop.api.send('lot.correct_receipt', { lot_id: sold, qty: 125, reason })).status).toBe(422);
  await buyer.api.apply('lot.correct_receipt', { lot_id, qty: 123, reason });
  await buyer.api.apply('lot.correct_receipt', { lot_id: sold, qty: 124, reason });
  expect(await buyer.lot(lot_id)).toMatchObject({ remaining: 124 });
  for (const { api } of [coop, buyer]) expect(await api.list('shipments')).toMatchObject([{ received: 124 }]);
});

test('a write-off of all that was left is undone, once', async () => {
  const coop = await server.cooperative();
  const lot_id = await coop.buy(await coop.addProducer('Aya'), 50);
  await coop.api.apply('lot.write_off', { lot_id, qty: 50, reason: 'Mould' });
  const [{ id: event_id }] = await coop.api.list('lot_events');
  await coop.api.apply('lot.undo_write_off', { lot_id, event_id, reason });
  expect(await coop.lot(lot_id)).toMatchObject({ remaining: 50, state: 'created' });
  expect((await coop.api.send('lot.undo_write_off', { lot_id, event_id, reason })).code).toBe(
    'already_reversed',
  );
});

test('an intake is undone while its lot is untouched', async () => {
  const { api, point, cocoa, lot, blend } = await server.cooperative();
  const intake = { facility_id: point, commodity_id: cocoa, qty: 50, supplier: 'Market' };
  const [wrong, used] = [newId(), newId()];
  for (const lot_id of [wrong, used]) await api.apply('lot.intake', { ...intake, lot_id });
  await blend([[used, 5]], 5);
  await api.apply('lot.reverse', { lot_id: wrong, reason });
  expect(await lot(wrong)).toMatchObject({ remaining: 0, state: 'reversed' });
  expect((await api.send('lot.reverse', { lot_id: used, reason })).code).toBe('lot_moved_on');
});

test('a load received before its sender synced keeps its printed label, and the work done with it', async () => {
  const coop = await server.cooperative();
  const aya = await coop.addProducer('Aya');
  const [sender, operator] = [
    await openPhone(server, coop.api),
    await openPhone(server, coop.api, ['facility_operator']),
  ];
  const { lot_id, lot_code } = await sender.run('purchase.record', coop.purchase(aya, 100));
  await sender.run('lot.transfer', { lot_id, to_facility: coop.warehouseX });
  const receipt = { lot_code, facility_id: coop.warehouseX, qty: 99, commodity_id: coop.cocoa };
  const { new_lot_id } = await operator.run('lot.receive', { ...receipt, new_lot_id: newId() });
  await operator.run('lot.transform', coop.transform([[new_lot_id, 9]], [9], coop.warehouseX));
  await operator.sync();
  await sender.sync();
  await operator.sync();

  expect(await operator.queue()).toEqual([]);
  expect(await operator.row('lots', lot_id)).toMatchObject({
    code: lot_code,
    remaining_g: 90_000,
    state: 'received',
  });
  expect(await operator.rows('lots')).toHaveLength(2);
  await coop.api.apply('lot.write_off', { lot_id: new_lot_id, qty: 1, reason: 'Spilt' });
  await coop.api.apply('lot.transfer', { lot_id, to_facility: coop.warehouseY });
  expect(await coop.lot(new_lot_id)).toMatchObject({ id: lot_id, remaining: 89, state: 'in_transit' });
});

test("an unusual yield's exception follows the range when that is put right", async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  const id = await api.create('process_type', { name: 'Drying', min_yield: 4, max_yield: 5 });
  const wet = await coop.buy(await coop.addProducer('Aya'), 100);
  await api.apply('lot.transform', { ...coop.transform([[wet, 100]], [45]), process_type_id: id });
  async function kindsWith(min_yield: number, max_yield: number) {
    const { version } = await api.get(`/api/process_types/${id}`);
    await api.apply('process_type.update', { id, base_version: version, min_yield, max_yield });
    return openKinds(api);
  }
  expect([await kindsWith(40, 50), await kindsWith(46, 50)]).toEqual([[], ['yield_out_of_range']]);
  expect(await api.list('exceptions')).toMatchObject([{ details: { min_yield: 46, yield: 45 } }]);
});

test("the recall of a plot leaves its producer's other crops alone", async () => {
  const coop = await server.cooperative();
  const { producer_id, plot_id, lot_id } = await farm(coop, 'Aya', SQUARE);
  const commodity_id = await coop.api.create('commodity', { name: 'Coffee', unit: 'kg' });
  const coffee = await coop.buy(producer_id, 10, { commodity_id });
  const { id } = await coop.api.apply('recall.issue', { id: newId(), plot_id, reason, notice: 'Residues' });
  expect([await coop.lot(lot_id), await coop.lot(coffee)]).toMatchObject([
    { hold_ids: [id] },
    { hold_ids: [] },
  ]);
});
