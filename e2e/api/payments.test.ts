import { total } from '@trace/domain/money/account';
import { apportion } from '@trace/domain/money/premium-shares';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { verify } from '../../apps/server/src/operator/verify.ts';
import { change, newId } from '../support/client.ts';
import { makePartners, SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { startServer } from '../support/server.ts';
import { owedTo } from '../support/verdicts.ts';

const server = await startServer();
afterAll(() => server.stop());

const DECIMALS = { XOF: 0, EUR: 2, KWD: 3 };
const currency = fc.constantFrom('XOF', 'EUR', 'KWD');
const written = (units: bigint, decimals: number) => {
  const digits = String(units < 0 ? -units : units).padStart(decimals + 1, '0');
  return `${units < 0 ? '-' : ''}${decimals ? `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}` : digits}`;
};

test('two offline devices that exceed an estimate only together lose the claim on the excess, until a manager accepts it', async () => {
  const coop = await server.cooperative();
  const aya = await coop.addProducer('Aya', 'compliant');
  await coop.api.apply('estimate.set', { producer_id: aya, commodity_id: coop.cocoa, kg: 100 });
  const phones = [await openPhone(server, coop.api), await openPhone(server, coop.api)];
  const [first, second] = [
    await phones[0].run('purchase.record', coop.purchase(aya, 60)),
    await phones[1].run('purchase.record', coop.purchase(aya, 80)),
  ];
  for (const phone of phones) await phone.sync();
  const blend = await coop.blend(
    [
      [first.lot_id, 60],
      [second.lot_id, 40],
    ],
    100,
  );
  expect([(await coop.lot(second.lot_id)).certified_share, (await coop.lot(blend)).certified_share]).toEqual([
    0.5, 0.8,
  ]);
  expect(await coop.api.list('exceptions')).toMatchObject([
    { kind: 'over_estimate', details: { over: 40, estimate: 100 } },
  ]);

  await coop.api.apply('purchase.accept_excess', { purchase_id: second.id, reason: 'A good year' });
  expect((await coop.lot(blend)).certified_share).toBe(1);
  expect(await coop.api.list('exceptions')).toMatchObject([{ state: 'resolved' }]);
});

test("an estimate follows from plots and the commodity's yield, with its tolerance; without one there is no limit", async () => {
  const coop = await server.cooperative();
  const [aya, yao] = [await coop.addProducer('Aya', 'compliant'), await coop.addProducer('Yao', 'compliant')];
  await coop.api.create('plot', {
    producer_id: aya,
    commodity_id: coop.cocoa,
    geometry: { type: 'Point', coordinates: [0, 0] },
    area_ha: 2,
  });
  await coop.api.apply('harvest_rule.set', {
    commodity_id: coop.cocoa,
    yield_kg_per_ha: 500,
    tolerance_percent: 10,
  });
  expect((await coop.lot(await coop.buy(aya, 2200))).certified_share).toBe(0.5);
  expect((await coop.lot(await coop.buy(yao, 9000))).certified_share).toBe(1);
});

test('a price under the floor of its grade is bought and flagged', async () => {
  const coop = await server.cooperative();
  const listed = { commodity_id: coop.cocoa, currency: 'XOF', valid_from: '2020-01-01' };
  await coop.api.create('price', { ...listed, price_per_kg: '1500', floor_per_kg: '1500' });
  await coop.api.create('price', { ...listed, grade: 'Fine', price_per_kg: '2000', floor_per_kg: '1900' });
  const aya = await coop.addProducer('Aya');
  await coop.buy(aya, 10);
  const lot_id = await coop.buy(aya, 10, { grade: 'fine' });
  expect(await coop.api.list('exceptions')).toMatchObject([{ kind: 'price_below_floor', lot_id }]);
});

test('paid follows the account, oldest purchase first, and a reversal takes it back', async () => {
  const coop = await server.cooperative();
  const producer_id = await coop.addProducer('Aya');
  const pay = (kind: string, amount: string, more = {}) =>
    coop.api.send('payment.record', {
      id: newId(),
      producer_id,
      kind,
      amount,
      currency: 'XOF',
      method: 'cash',
      ...more,
    });
  const paid = async () =>
    (await coop.api.list('purchases')).sort((a, b) => a.net_kg - b.net_kg).map((purchase) => purchase.paid);
  await pay('advance', '20000');
  for (const kg of [10, 20, 30]) await coop.buy(producer_id, kg);
  expect([await paid(), (await owedTo(coop.api, producer_id)).XOF]).toEqual([[true, false, false], '88000']);

  const id = newId();
  await pay('payment', '34000', { id, reference: 'TX1' });
  expect(await paid()).toEqual([true, true, false]);
  expect([
    (await pay('payment', '34000', { reference: 'TX1' })).code,
    (await pay('payment', '0.5')).code,
  ]).toEqual(['reference_taken', 'amount_too_precise']);
  await coop.api.apply('payment.reverse', { payment_id: id, reason: 'Bounced' });
  expect([
    await paid(),
    (await coop.api.send('payment.reverse', { payment_id: id, reason: 'Again' })).code,
  ]).toEqual([[true, false, false], 'already_reversed']);
});

test('accounts add up in currencies with 0, 2 and 3 decimals', async () => {
  const entry = fc.record({
    kind: fc.constantFrom('purchase', 'paid', 'payment', 'advance', 'deduction'),
    units: fc.bigInt({ min: 1n, max: 10n ** 9n }),
    grams: fc.integer({ min: 1, max: 900_000 }),
  });
  const coop = await server.cooperative();
  await fc.assert(
    fc.asyncProperty(currency, fc.array(entry, { minLength: 1, maxLength: 12 }), async (code, entries) => {
      const [producer_id, decimals] = [await coop.addProducer('Aya', 'compliant'), DECIMALS[code]];
      const first = coop.purchase(producer_id, 1, { currency: code, price_per_kg: '1' });
      let owed = 10n ** BigInt(decimals);
      const changes = entries.map(({ kind, units, grams }) => {
        const amount = written(units, decimals);
        if (kind === 'purchase') owed += (units * BigInt(grams) + 500n) / 1000n;
        if (kind === 'purchase' || kind === 'paid')
          return change(
            'purchase.record',
            coop.purchase(producer_id, grams / 1000, {
              price_per_kg: amount,
              currency: code,
              paid: kind === 'paid',
            }),
          );
        owed -= units;
        return change('payment.record', {
          id: newId(),
          producer_id,
          kind,
          amount,
          currency: code,
          method: 'bank',
        });
      });
      await coop.api.push(change('purchase.record', first), ...changes);
      expect(Object.values(await owedTo(coop.api, producer_id))).toEqual([written(owed, decimals)]);
    }),
    { seed: 10, numRuns: 30 },
  );
});

test('a distribution adds up to the last minor unit, and nobody is a unit from their share', async () => {
  await fc.assert(
    fc.property(
      currency,
      fc.bigInt({ min: 1n, max: 10n ** 14n }),
      fc.array(fc.integer({ min: 1, max: 10 ** 9 }), { minLength: 1, maxLength: 60 }),
      (code, units, weights) => {
        const amount = written(units, DECIMALS[code]);
        const shares = apportion(amount, code, new Map(weights.map((weight, index) => [`${index}`, weight])));
        expect(total(shares.values()).toFixed(DECIMALS[code])).toBe(amount);
        const whole = BigInt(weights.reduce((a, b) => a + b));
        for (const [index, share] of shares)
          expect([0n, 1n]).toContain(
            BigInt(share.replace('.', '')) - (units * BigInt(weights[Number(index)])) / whole,
          );
      },
    ),
    { seed: 10, numRuns: 300 },
  );
});

test('a premium goes by certified kilograms, and shows in the income figures', async () => {
  const coop = await server.cooperative();
  const [aya, yao, ama] = [
    await coop.addProducer('Aya', 'compliant', { gender: 'female' }),
    await coop.addProducer('Yao', 'compliant', { gender: 'male' }),
    await coop.addProducer('Ama', undefined, { gender: 'female' }),
  ];
  await coop.api.create('plot', { producer_id: aya, commodity_id: coop.cocoa, geometry: SQUARE });
  await coop.api.create('price', {
    commodity_id: coop.cocoa,
    currency: 'EUR',
    valid_from: '2020-01-01',
    price_per_kg: '3',
    reference_per_kg: '3.5',
  });
  for (const [producer, kg] of [
    [aya, 200],
    [yao, 100],
    [ama, 100],
  ] as const)
    await coop.buy(producer, kg, { currency: 'EUR', price_per_kg: '3', paid: producer === aya });
  await coop.api.apply('premium.distribute', {
    id: newId(),
    commodity_id: coop.cocoa,
    amount: '100',
    currency: 'EUR',
  });
  const premiums = (await coop.api.list('payments')).filter(({ kind }) => kind === 'premium');
  expect(Object.fromEntries(premiums.map(({ producer_id, amount }) => [producer_id, amount]))).toEqual({
    [aya]: '66.67',
    [yao]: '33.33',
  });

  const { rows } = await coop.api.get('/api/dashboards/income');
  expect(rows.find(({ group }) => group === 'female')).toMatchObject({
    households: 2,
    price_per_kg: 3,
    reference_per_kg: 3.5,
    income_per_household: expect.closeTo((900 + 66.67) / 2),
    kg_per_ha: expect.closeTo(200 / 1.2241, 1),
    days_to_payment: 0,
  });
});

test('a correction after the lot was sold puts right accounts, origins and claims, and tells the buyer', async () => {
  const [coop, buyer] = [await server.cooperative(), await server.cooperative()];
  await makePartners(coop.api, buyer.api);
  const [aya, yao, ama] = [
    await coop.addProducer('Aya', 'compliant'),
    await coop.addProducer('Yao', 'compliant'),
    await coop.addProducer('Ama'),
  ];
  const wrong = await coop.api.apply('purchase.record', coop.purchase(aya, 100, { paid: true }));
  const lot_id = await coop.blend(
    [
      [wrong.lot_id, 100],
      [await coop.buy(yao, 100), 100],
    ],
    150,
  );
  await coop.api.apply('lot.dispatch', { lot_id, to_org_id: buyer.api.orgId, disclose: 'producers' });
  const { new_lot_id } = await buyer.api.apply('lot.receive', {
    lot_id,
    facility_id: buyer.point,
    new_lot_id: newId(),
  });

  await coop.api.apply('purchase.correct', {
    purchase_id: wrong.id,
    producer_id: ama,
    net_kg: 25,
    reason: 'Wrong card, and a misread scale',
  });
  expect([(await owedTo(coop.api, aya)).XOF, (await owedTo(coop.api, ama)).XOF]).toEqual(['0', '-135000']);
  expect((await buyer.api.get(`/api/lots/${new_lot_id}/origins`)).origins).toMatchObject([
    { producer_name: 'Yao', share: expect.closeTo(0.8, 9) },
    { producer_name: 'Ama', share: expect.closeTo(0.2, 9) },
  ]);
  expect((await buyer.lot(new_lot_id)).certified_share).toBeCloseTo(0.8);
  expect((await buyer.api.list('exceptions')).map(({ kind }) => kind)).toContain('origin_corrected');
  expect(await coop.api.list('purchase_corrections')).toMatchObject([
    { was: { net_kg: 100 }, became: { net_kg: 25 } },
  ]);
});

test('a corrected weight changes stock that is still there, and frees the estimate for later purchases', async () => {
  const coop = await server.cooperative();
  const aya = await coop.addProducer('Aya', 'compliant');
  await coop.api.apply('estimate.set', { producer_id: aya, commodity_id: coop.cocoa, kg: 200 });
  const slip = await coop.api.apply('purchase.record', coop.purchase(aya, 525));
  const later = await coop.buy(aya, 50);
  await coop.api.apply('purchase.correct', { purchase_id: slip.id, net_kg: 52.5, reason: 'Decimal point' });
  expect([await coop.lot(slip.lot_id), await coop.lot(later)]).toMatchObject([
    { qty: 525, remaining: 52.5, certified_share: 1 },
    { certified_share: 1 },
  ]);
});

test("an agent's count is held against the float and the payouts", async () => {
  const coop = await server.cooperative();
  const aya = await coop.addProducer('Aya');
  const agent = await openPhone(server, coop.api);
  const cash = (kind: string, amount: string) => ({
    id: newId(),
    agent_id: agent.session.user_id,
    kind,
    amount,
    currency: 'XOF',
  });
  await coop.api.apply('cash.record', cash('top_up', '100000'));
  await expect(agent.run('cash.record', cash('top_up', '1'))).rejects.toThrow(/role/);
  await agent.run('purchase.record', coop.purchase(aya, 10, { paid: true }));
  await agent.run('cash.record', cash('count', '81500'));
  await agent.sync();
  expect(await coop.api.list('exceptions')).toMatchObject([
    { kind: 'cash_difference', details: { difference: '-500' } },
  ]);
});

test('after all of that, every ledger and account balances', async () => {
  expect((await verify(server.services.db)).faults).toEqual([]);
});
