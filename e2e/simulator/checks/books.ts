import assert from 'node:assert/strict';
import { verify } from '../../../apps/server/src/operator/verify.ts';
import { followAliases } from '../model/aliases.ts';
import { readDeeds } from '../model/deeds.ts';
import { modelOfLots, type Shares } from '../model/lots.ts';
import { minorUnits, modelOfMoney } from '../model/money.ts';
import { modelOfPurchases } from '../model/purchases.ts';
import { ANY } from '../model/standings.ts';
import type { SentChange } from '../network.ts';
import type { World } from '../world.ts';
import { checkCredits } from './credits.ts';

/** What is really in the goods. `checkCredits` looks at what credits make of that. */
function sharesOf(goods: any): Shares {
  const { certified_share, claims } = goods.physical_claim ?? goods.held_claim ?? goods;
  return { [ANY]: certified_share, ...claims };
}

function assertShares(found: Shares, expected: Shares, what: string) {
  for (const claim of Object.keys({ ...found, ...expected }))
    assert(
      Math.abs((found[claim] ?? 0) - (expected[claim] ?? 0)) < 2e-8,
      `${what} claims ${found[claim]} under ${claim}, and the model gives ${expected[claim]}`,
    );
}

function totals(amounts: [key: string, amount: bigint][]) {
  const sums = new Map<string, bigint>();
  for (const [key, amount] of amounts) sums.set(key, (sums.get(key) ?? 0n) + amount);
  return new Map([...sums].filter(([, sum]) => sum !== 0n));
}

/** The server's mass, claims, holds and money are what the model makes of the applied changes. */
export async function checkBooks({ server, network }: World, applied: SentChange[]) {
  const table = (name: string) => server.query(`select * from ${name}`);
  const [lots, purchases, payments] = [
    await table('lots'),
    await table('purchases'),
    await table('payments'),
  ];

  const bought = modelOfPurchases({
    exceptions: await table('exceptions'),
    requirements: await table('requirements'),
    plots: await table('plots'),
  });
  const model = modelOfLots(
    followAliases(await readDeeds(server, network.sent)),
    bought,
    await table('lot_events'),
  );
  for (const purchase of purchases)
    assertShares(sharesOf(purchase), model.sharesOf(purchase.lot_id), `Purchase ${purchase.id}`);
  for (const { id, hold_ids } of lots)
    assert.deepEqual(
      hold_ids.toSorted(),
      model.heldBy(id),
      `Lot ${id} has other holds than its recalls give`,
    );
  assert.deepEqual(new Map(lots.map(({ id, remaining_g }) => [id, remaining_g])), model.stock);
  for (const lot of lots) assertShares(sharesOf(lot), model.sharesOf(lot.id), `Lot ${lot.id}`);
  for (const shipment of await server.query(`select * from shipments where state in ('sent', 'received')`))
    assertShares(sharesOf(shipment), model.sharesOf(shipment.lot_id), `The shipment of ${shipment.lot_id}`);

  await checkCredits(table);

  const money = modelOfMoney(followAliases(applied), [
    ...payments,
    ...(await table('payment_run_lines')),
    ...(await table('cash_entries')),
    ...(await table('premiums')),
  ]);
  const held = (rows: any[], holder: string, column: string, sign = 1n) =>
    rows.flatMap((row): [string, bigint][] =>
      row[holder] ? [[`${row[holder]} ${row.currency}`, sign * minorUnits(row[column], row.currency)]] : [],
    );
  assert.deepEqual(totals(held(await table('accounts'), 'producer_id', 'owed')), totals(money.owed));
  assert.deepEqual(
    totals([
      ...held(await table('cash_entries'), 'agent_id', 'amount'),
      ...held(payments, 'agent_id', 'amount', -1n),
    ]),
    totals(money.cash),
  );

  const lent = totals([
    ...held(await server.query('select * from loans where deleted_at is null'), 'producer_id', 'amount'),
    ...held(
      payments.filter(({ repays_loan }) => repays_loan),
      'producer_id',
      'amount',
      -1n,
    ),
  ]);
  assert.deepEqual(totals(held(await table('accounts'), 'producer_id', 'loan')), lent);
  assert(
    [...lent.values()].every((left) => left > 0n),
    'More was withheld than was lent',
  );
  const miscounted = await server.query(`select name from supplies where 1e-6 < abs(in_stock
    - (select coalesce(sum(case kind when 'lost' then -quantity else quantity end), 0) from supply_entries where supply_id = supplies.id and deleted_at is null)
    + (select coalesce(sum(received), 0) from attendances where supply_id = supplies.id and deleted_at is null))`);
  assert.deepEqual(miscounted, []);

  // A planned visit is done once each of its round's standards has an inspection that was not rejected.
  const [rounds, inspections] = [await table('rounds'), await table('inspections')];
  for (const visit of await table('planned_visits')) {
    const { standard_ids, starts } = rounds.find(({ id }) => id === visit.round_id);
    const made = inspections.filter(
      (each) =>
        each.producer_id === visit.producer_id &&
        each.facility_id === visit.facility_id &&
        each.answer_count > 0 &&
        each.state !== 'rejected' &&
        each.date >= starts,
    );
    const isDone = standard_ids.every((id: string) => made.some(({ family_id }) => family_id === id));
    assert.equal(Boolean(visit.done_on), isDone, `Planned visit ${visit.id}`);
  }

  assert.deepEqual((await verify(server.db)).faults, []);
}
