import { expect, test } from 'vitest';
import { MAX_INPUTS } from '../ledger/ledger.ts';
import { planLoads } from './day-loads.ts';

test('more purchases than one load takes make a second, and the certified ones come first', () => {
  const plain = { commodity_id: 'cocoa', certified_share: 0, claims: {} };
  const bought = [...Array(MAX_INPUTS + 2).fill(plain), { ...plain, certified_share: 1 }];
  expect(planLoads(bought).map(({ length }) => length)).toEqual([1, MAX_INPUTS, 2]);
});
