import { expect, test } from 'vitest';
import { z } from 'zod';
import { CATALOGUES } from '../locales/catalogues.ts';
import { check, input, timeZoneInput } from './input.ts';
import { eoriInput } from './organization.ts';
import { explain } from './refusals.ts';

test.each([
  [input.money, '1 800 F', /in figures, like 1800/],
  [input.day, '31/12/2026', /like 2026-12-31/],
  [input.day, '0026-12-31', /from 1900 on/],
  [input.email, 'aya at coop', /name@example.org/],
  [input.country, 'Ivory Coast', /two letters/],
  [input.currency, 'FCFA', /three letters/],
  [input.id, '17', /its id/],
  [input.name, 5, /as text/],
  [input.name, 'a\u0000', /hidden character/],
  [timeZoneInput, 'Abidjan', /Africa\/Abidjan/],
  [eoriInput, '12', /two letters/],
  [z.boolean(), 'maybe', /yes or no/],
  [z.enum(['cash', 'bank']), 'card', /one of these: cash, bank\./],
])('an invalid value names its field, and says how to write it (%#)', (schema, value, advice) => {
  const [problem] = check(z.object({ answer: schema }), { answer: value }).problems!;
  expect(problem.code).toBe('field_invalid');
  expect(explain(problem)).toMatch(/^answer: /);
  expect(explain(problem)).toMatch(advice);
  expect(explain(problem, CATALOGUES.fr)).not.toBe(explain(problem));
});
