import { expect, test, vi } from 'vitest';
import { amountFor, decimalsOf } from './money.ts';

test("a currency's decimals do not depend on what the phone's Intl says", () => {
  const asked = vi.spyOn(Intl, 'NumberFormat');
  const codes = ['COP', 'IDR', 'XOF', 'UGX', 'GHS', 'EUR', 'KWD', 'ZZZ'];
  expect(codes.map(decimalsOf)).toEqual([0, 0, 0, 0, 2, 2, 3, 2]);
  expect(amountFor(12_345, '9850', 'COP')).toBe('121598');
  expect(asked).not.toHaveBeenCalled();
});
