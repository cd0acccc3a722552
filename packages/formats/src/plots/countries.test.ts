import { expect, test } from 'vitest';
import { liesOutside } from './countries.ts';

test.each([
  ['Soubré', 'CI', [-6.6, 5.78], false],
  ['the shore at San-Pédro', 'CI', [-6.64, 4.73], false],
  ['Bioko, which the coarse outlines lack', 'GQ', [8.7, 3.5], false],
  ['São Tomé, a country that they lack', 'ST', [6.6, 0.25], false],
  ['Taveuni, on the antimeridian', 'FJ', [-179.98, -16.85], false],
  ['Soubré without its minus sign', 'CI', [6.6, 5.78], true],
  ['Soubré the other way round', 'CI', [5.78, -6.6], true],
  ['Kumasi', 'CI', [-1.6, 6.7], true],
  ['Bolivia, within the box around Brazil', 'BR', [-65, -15], true],
])('%s, for a producer in %s', (_, country, position, isOutside) => {
  expect(liesOutside([position as any], country)).toBe(isOutside);
});
