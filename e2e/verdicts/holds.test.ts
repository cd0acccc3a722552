import { expect, test } from 'vitest';
import { businesses } from '../support/businesses.ts';
import { newId } from '../support/client.ts';
import { farm, sell, SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { openKinds, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

const recall = (source: object) => ({ id: newId(), reason: 'Residue', notice: 'Do not use.', ...source });

test('a hold follows a purchase that is corrected to a recalled producer, and leaves one corrected away', async () => {
  const [coop, buyer] = await businesses(server, 'Kavali', 'Morelle');
  const [aya, yao] = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  await coop.buy(aya, 10);
  const { id: purchase_id, lot_id } = await coop.api.apply('purchase.record', coop.purchase(yao, 100));
  const sold = await sell(coop, buyer, await coop.blend([[lot_id, 50]], 50));
  const { id } = await coop.api.apply('recall.issue', recall({ producer_id: aya }));
  const correctTo = (producer_id: string) =>
    coop.api.apply('purchase.correct', { purchase_id, producer_id, reason: 'Wrong card' });

  await correctTo(aya);
  expect((await coop.api.send('lot.dispatch', { lot_id })).code).toBe('lot_on_hold');
  expect([(await buyer.lot(sold)).hold_ids, await buyer.api.list('recalls')]).toMatchObject([
    [id],
    [{ notice: 'Do not use.', reason: null }],
  ]);
  await correctTo(yao);
  expect([await coop.lot(lot_id), await buyer.lot(sold)]).toMatchObject(
    Array(2).fill({ hold_ids: [], recall_ids: [] }),
  );
});

test('a release holds for the goods that were known then', async () => {
  const coop = await server.cooperative();
  const [aya, yao] = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  const other = await coop.api.apply('purchase.record', coop.purchase(yao, 10));
  const blend = await coop.blend(
    [
      [await coop.buy(aya, 10), 10],
      [other.lot_id, 10],
    ],
    20,
  );
  const { id } = await coop.api.apply('recall.issue', recall({ producer_id: aya }));
  await coop.api.apply('recall.release', { recall_id: id, lot_ids: [blend], reason: 'Diluted' });
  await coop.api.apply('purchase.correct', { purchase_id: other.id, net_kg: 9, reason: 'Misread' });
  expect((await coop.lot(blend)).hold_ids).toEqual([]);
  await coop.api.apply('purchase.correct', { purchase_id: other.id, producer_id: aya, reason: 'Wrong card' });
  expect((await coop.lot(blend)).hold_ids).toEqual([id]);
});

test("a recall holds a buyer's open process, which takes nothing more until its goods are released", async () => {
  const [coop, maker] = await businesses(server, 'Kavali', 'Morelle');
  const aya = await coop.addProducer('Aya');
  const lot_id = await sell(coop, maker, await coop.buy(aya, 100));
  const process_type_id = await maker.api.create('process_type', {
    name: 'Roasting',
    min_yield: 0,
    max_yield: 100,
  });
  const { id } = await maker.api.apply('process.open', {
    id: newId(),
    process_type_id,
    facility_id: maker.point,
    inputs: [{ lot_id, qty: 100 }],
  });
  const clean = await maker.buy(await maker.addProducer('Yao'), 600);
  const unaware = await openPhone(server, maker.api);
  const { id: recall_id } = await coop.api.apply('recall.issue', recall({ producer_id: aya }));
  const feed = (qty: number) => ({ id, inputs: [{ lot_id: clean, qty }] });
  expect([
    (await maker.api.get(`/api/processes/${id}`)).hold_ids,
    (await maker.api.send('process.feed', feed(500))).code,
  ]).toEqual([[recall_id], 'process_on_hold']);

  await unaware.run('process.feed', feed(100));
  await unaware.sync();
  expect(await openKinds(maker.api)).toEqual(['moved_while_recalled']);
  await maker.api.apply('recall.release', { recall_id, lot_ids: [lot_id], reason: 'Tested clean' });
  await maker.api.apply('process.feed', feed(500));
  expect(await openKinds(maker.api)).toEqual([]);
});

test('a recall of a plot holds what was bought under its first, mistaken boundary', async () => {
  const coop = await server.cooperative();
  const { producer_id, plot_id } = await farm(coop, 'Aya', SQUARE);
  const lot = await coop.buy(producer_id, 10, { plot_id });
  const again = await coop.api.create('plot', { producer_id, commodity_id: coop.cocoa, geometry: SQUARE });
  const { id } = await coop.api.apply('recall.issue', recall({ plot_id: again }));
  expect((await coop.lot(lot)).hold_ids).toEqual([]);
  await coop.api.apply('plot.archive', { id: plot_id, mistake: true });
  expect((await coop.lot(lot)).hold_ids).toEqual([id]);
});

test('a purchase made after a recall has no hold once it is corrected away and back', async () => {
  const coop = await server.cooperative();
  const [aya, yao] = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  await coop.buy(aya, 10);
  await coop.api.apply('recall.issue', recall({ producer_id: aya }));
  const { id: purchase_id, lot_id } = await coop.api.apply('purchase.record', coop.purchase(aya, 10));
  for (const producer_id of [yao, aya])
    await coop.api.apply('purchase.correct', { purchase_id, producer_id, reason: 'Wrong card' });
  expect((await coop.lot(lot_id)).hold_ids).toEqual([]);
});
