import { expect, test } from 'vitest';
import { readDecimal } from './decimal.ts';

const SIGNS = {
  English: { decimal: '.', group: ',' },
  French: { decimal: ',', group: ' ' },
  Spanish: { decimal: ',', group: '.' },
  'a French latitude': { decimal: ',', group: null },
};

test.each([
  ['12,5', 'English', '12.5'],
  ['12.5', 'French', '12.5'],
  ['1 250,75', 'French', '1250.75'],
  ['1,250.75', 'English', '1250.75'],
  ['1.250.000', 'French', '1250000'],
  ['1,250', 'French', '1.250'],
  ['0,250', 'English', '0.250'],
  [',5', 'French', '0.5'],
  ['76,935', 'English', '76935'],
  ['76.935', 'Spanish', '76935'],
  ['1.250', 'French', undefined],
  ['-5.791', 'a French latitude', '-5.791'],
  ['1,2,5', 'French', undefined],
  ['12 kg', 'English', undefined],
  ['-', 'English', undefined],
] as const)('%j, written as %s, reads as %j', (text, language, read) => {
  expect(readDecimal(text, SIGNS[language])).toBe(read);
});
