import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { localAmountOf, priceScale, weightScale } from './local-unit.ts';

const SIZES = [0.45359237, 0.5, 12.5, 45.359237, 45.36, 46, 55.2, 62.5, 125];

test('a figure typed in any unit reads back as typed, and any stored weight can be typed again', async () => {
  await fc.assert(
    fc.property(fc.constantFrom(...SIZES), fc.integer({ min: 1, max: 1e8 }), (size, count) => {
      const [weights, prices] = [weightScale(size), priceScale(size)];
      expect(weights.shown(weights.stored(count / 100)).toNumber()).toBe(count / 100);
      expect(prices.shown(prices.stored(count / 100)).toNumber()).toBe(count / 100);
      expect(weights.stored(weights.shown(count / 1000)).toNumber()).toBe(count / 1000);
    }),
    { seed: 27, numRuns: 500 },
  );
});

test('whole libras at a price per libra come to their product, which the rounded kilograms miss', () => {
  const unit_kg = 0.45359237;
  const sale = { net_g: 16_783, price_per_kg: priceScale(unit_kg).stored(950).toFixed(), currency: 'HNL' };
  expect(localAmountOf({ ...sale, unit_kg })).toBe('35150.00');
  expect((16.783 * Number(sale.price_per_kg)).toFixed(2)).toBe('35150.17');
});
