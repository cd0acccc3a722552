import { expect, test } from 'vitest';
import { readDecimal } from './decimal.ts';

test.each([
  ['12,5', '.', '12.5'],
  ['12.5', ',', '12.5'],
  ['1 250,75', ',', '1250.75'],
  ['1,250.75', '.', '1250.75'],
  ['1.250.000', ',', '1250000'],
  ['1,250', ',', '1.250'],
  ['0,250', '.', '0.250'],
  [',5', ',', '0.5'],
  ['1,250', '.', undefined],
  ['1,2,5', ',', undefined],
  ['12 kg', '.', undefined],
  ['-', '.', undefined],
])('%j, written with %j, reads as %j', (text, sign, read) => {
  expect(readDecimal(text, sign)).toBe(read);
});
