import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { certifiedGroup, dayFromNow } from '../support/certification.ts';
import { change, newId } from '../support/client.ts';
import { openExceptions, verifiedServer } from '../support/verdicts.ts';

const server = await verifiedServer();

const day = fc.integer({ min: -40, max: -1 });
const member = fc.integer({ min: 0, max: 1 });
const kg = fc.integer({ min: 10, max: 200 });
const status = fc.constantFrom('compliant', 'compliant', 'compliant', 'in_conversion', 'suspended');

/** `slip` is what was typed at first, and put right at some later point. */
const fact = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('purchase'),
      member,
      day,
      kg,
      slip: fc.option(fc.record({ member, kg }), { freq: 2 }),
    }),
  },
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('visit'), member, day, status }) },
  fc.record({ kind: fc.constant('decision'), member, day, status }),
  fc.record({ kind: fc.constant('certificate'), day, slip: fc.option(day, { freq: 2 }) }),
  fc.record({ kind: fc.constant('plot'), member, ha: fc.integer({ min: 1, max: 3 }), slip: fc.boolean() }),
);
const season = fc.record({
  facts: fc.array(fact, { minLength: 8, maxLength: 16 }),
  estimate: fc.option(fc.record({ kg, slip: kg }), { freq: 2 }),
  yieldKg: fc.option(kg, { freq: 2 }),
  floor: fc.constantFrom('1000', '1900'),
  recalled: fc.option(member, { freq: 2 }),
  orders: fc.array(fc.array(fc.nat(), { minLength: 60, maxLength: 60 }), { minLength: 3, maxLength: 3 }),
});
type Season = typeof season extends fc.Arbitrary<infer Value> ? Value : never;

/** Enters the season in a new organization, in the order that `picks` gives, and reads all its verdicts. */
async function enter({ facts, estimate, yieldKg, floor, recalled }: Season, picks: number[]) {
  const { coop, api, standard } = await certifiedGroup(server);
  const commodity_id = coop.cocoa;
  const members = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  await api.create('season', { name: 'Main crop', starts: dayFromNow(-60), ends: dayFromNow(60) });
  // So that each has goods to recall, and is in good standing today whenever a purchase is entered.
  for (const id of members)
    await coop.buy(id, 1, { date: dayFromNow(-50), receipt_no: `0-${members.indexOf(id)}` });
  for (const producer_id of members) await standard.inspect(coop, producer_id, 'yes yes yes', 'compliant');
  const reason = 'From the book';

  /** Each is a fact and its correction, which keep their order among the others. */
  const threads = facts.map((each: any, index): [string, object][] => {
    const [id, producer_id, date] = [newId(), members[each.member], each.day && dayFromNow(each.day)];
    if (each.kind === 'decision')
      return [['producer.set_status', { producer_id, status: each.status, reason, since: date }]];
    if (each.kind === 'visit')
      return [
        ['inspection.submit', { ...standard.inspection(producer_id, 'yes no yes', date), id }],
        ['inspection.approve', { inspection_id: id, status: each.status }],
      ];
    if (each.kind === 'certificate') {
      const held = {
        id,
        standard_id: standard.id,
        number: `C${index}`,
        body: 'Verita',
        valid_until: dayFromNow(99),
      };
      return [
        ['certificate.create', { ...held, valid_from: dayFromNow(each.slip ?? each.day) }],
        ['certificate.update', { id, base_version: 1, valid_from: date }],
      ];
    }
    if (each.kind === 'plot') {
      const plot = {
        id,
        producer_id,
        commodity_id,
        geometry: { type: 'Point', coordinates: [0, 0] },
        area_ha: each.ha,
      };
      return [
        ['plot.create', plot],
        ...(each.slip ? [['plot.archive', { id, mistake: true }] as [string, object]] : []),
      ];
    }
    const typed = each.slip ?? each;
    const bought = coop.purchase(members[typed.member], typed.kg, {
      id,
      date,
      receipt_no: `R${index}`,
      gross_kg: 300,
    });
    const dried = coop.transform([[bought.lot_id, 5]], [4]);
    return [
      ['purchase.record', bought],
      ['lot.transform', { ...dried, outputs: [{ ...dried.outputs[0], lot_code: `DRY-${index}` }] }],
      ['purchase.correct', { purchase_id: id, producer_id, net_kg: each.kg, gross_kg: 301, reason }],
    ];
  });
  threads.push([
    [
      'price.create',
      {
        id: newId(),
        commodity_id,
        valid_from: dayFromNow(-20),
        currency: 'XOF',
        price_per_kg: '2000',
        floor_per_kg: floor,
      },
    ],
  ]);
  if (estimate)
    threads.push(
      [estimate.slip, estimate.kg].map((amount) => [
        'estimate.set',
        { producer_id: members[0], commodity_id, kg: amount },
      ]),
    );
  if (yieldKg) threads.push([['harvest_rule.set', { commodity_id, yield_kg_per_ha: yieldKg }]]);

  const changes = [];
  for (let open = threads; open.length > 0; open = open.filter((thread) => thread.length > 0))
    changes.push(change(...open[picks[changes.length] % open.length].shift()!));
  // Goods on hold cannot be dried, so the recall comes at any point after that.
  const lastDried = changes.findLastIndex(({ type }) => type === 'lot.transform');
  if (recalled !== null)
    changes.splice(
      lastDried + 1 + (picks[59] % (changes.length - lastDried)),
      0,
      change('recall.issue', { id: newId(), producer_id: members[recalled], reason, notice: 'Hold it' }),
    );
  const split = picks[58] % changes.length;
  const outcomes = [
    ...(await api.push(...changes.slice(0, split))),
    ...(await api.push(...changes.slice(split))),
  ];
  expect(outcomes.filter(({ code }) => code)).toEqual([]);

  const [lots, exceptions] = [await api.list('lots'), await openExceptions(api)];
  const claimOf = ({ certified_share, claims, hold_ids }: any) => [
    certified_share,
    claims[standard.id],
    hold_ids.length,
  ];
  return Object.fromEntries([
    ...(await api.list('purchases')).map(({ id, lot_id, receipt_no, over_kg, denials }) => [
      receipt_no,
      [
        ...claimOf(lots.find((lot) => lot.id === lot_id)),
        over_kg,
        denials.any,
        denials[standard.id],
        exceptions.filter(({ purchase_id }) => purchase_id === id).map(({ kind }) => kind),
      ],
    ]),
    ...lots.filter(({ made_by }) => made_by === 'transform').map((lot) => [lot.code, claimOf(lot)]),
    ...(await api.list('producers')).map(({ name, status: held, lapses_after }) => [
      name,
      [held, lapses_after],
    ]),
  ]);
}

test('the same dated facts and corrections end in the same verdicts, in any order', async () => {
  const met = new Set();
  await fc.assert(
    fc.asyncProperty(season, async (given) => {
      const [first, ...others] = await Promise.all(given.orders.map((picks) => enter(given, picks)));
      for (const verdicts of others) expect(verdicts).toEqual(first);
      for (const value of Object.values<any[]>(first).flat(2))
        met.add(typeof value === 'number' && value > 0 && value < 1 ? 'a part' : value);
    }),
    { seed: 18, numRuns: 16, endOnFailure: true },
  );
  expect([...met]).toEqual(
    expect.arrayContaining([
      1,
      'a part',
      'suspended',
      'not_compliant',
      'no_standing',
      'no_certificate',
      'over_estimate',
      'price_below_floor',
    ]),
  );
}, 180_000);
