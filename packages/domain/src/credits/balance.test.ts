import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { COCOA_CONVERSIONS } from '../standards/credit-rules.ts';
import { sum } from '../values/quantity.ts';
import { balance } from './balance.ts';
import { creditStatement } from './statement.ts';

const FORMS = ['1801', '1803', '1804', '1805', '1806'].map((code) => ({
  id: code,
  name: code,
  hs_code: code,
}));
const SITES = ['North', 'South'].map((id) => ({ id, name: id }));
const standard = (id: string, rules: object) => ({
  id,
  name: id,
  family_id: id,
  custody: 'mass_balance',
  state: 'published',
  created_at: '',
  scheme: null,
  credit_rules: { conversions: COCOA_CONVERSIONS, ...rules },
});
const standards: any[] = [
  standard('fair', { credit_months: 12 }),
  standard('green', { matches_origin: true }),
];

const entry = (position: number, fields: object): any => ({
  id: `${position}`,
  position,
  date: '2027-01-10',
  facility_id: 'North',
  to_facility: null,
  commodity_id: '1801',
  versions: { fair: 'fair', green: 'green' },
  yields: {},
  covered: {},
  countries: { GH: 1 },
  certified_countries: { GH: 1 },
  ...fields,
});
const statementOf = (entries: any[], today: string, period?: any) =>
  creditStatement({ entries, standards, commodities: FORMS, facilities: SITES }, today, period);

test('a credit lasts through its last day, also once it has been converted', () => {
  const earned = entry(1, { kind: 'arrival', amounts: { fair: 1000_000 } });
  const sale = (position: number, date: string, commodity_id: string) =>
    entry(position, { kind: 'sale', date, commodity_id, amounts: { fair: 41_000 } });
  const entries = [earned, sale(2, '2028-01-10', '1804'), sale(3, '2028-01-11', '1805')];
  expect([...balance(entries, { forms: FORMS, standards }).covered.values()].map(({ fair }) => fair)).toEqual(
    [undefined, 41_000, 0],
  );
  expect(
    statementOf(entries, '2028-01-11', { starts: '2028-01-01', ends: '2028-12-31' }).lines,
  ).toMatchObject([
    { form: '1801', opening: 1000, converted: -100, expired: 900, closing: 0 },
    { form: '1804', converted: 41, sold: 41, closing: 0 },
    { form: '1805', converted: 41, expired: 41, closing: 0 },
  ]);
});

const grams = fc.integer({ min: 0, max: 2_000_000 });
const countries = fc.constantFrom({ GH: 1 }, { CI: 1 }, { GH: 0.25, CI: 0.75 }, { GH: 0.5 });
const history = fc
  .array(
    fc.record({
      kind: fc.constantFrom('arrival', 'arrival', 'sale', 'sale', 'move', 'loss'),
      site: fc.nat(1),
      commodity_id: fc.constantFrom(...FORMS.map(({ id }) => id)),
      amounts: fc.record({ fair: grams, green: grams }, { requiredKeys: [] }),
      countries,
      certified_countries: countries,
    }),
    { minLength: 10, maxLength: 40 },
  )
  .map((steps) =>
    steps.map(({ site, ...step }, index) =>
      entry(index, {
        ...step,
        date: `${2027 + Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}-15`,
        facility_id: SITES[site].id,
        to_facility: step.kind === 'move' ? SITES[1 - site].id : null,
      }),
    ),
  );

/** In grams of liquor, which every later form weighs the same as. */
const asLiquor = (form: string, amount: number) => amount * (form === '1801' ? 0.82 : 1);

test('no history makes a credit: what left and what is left never exceed what was earned', async () => {
  let sold = 0;
  await fc.assert(
    fc.property(history, (entries) => {
      const { covered, pools } = balance(entries, { forms: FORMS, standards });
      const before = balance(entries.slice(0, 7), { forms: FORMS, standards }).pools;
      expect(balance(entries.slice(7), { forms: FORMS, standards }, before).pools).toEqual(pools);
      const { lines } = statementOf(entries, '2031-01-01');
      const volume = (kind: string, gramsOf: (each: any) => number) =>
        sum(entries, (each) => (each.kind === kind ? asLiquor(each.commodity_id, gramsOf(each)) : 0));
      // Under both standards together, each kilogram counts once.
      const either = (amounts: object) => Math.max(0, ...Object.values(amounts));
      const out = volume('sale', ({ id }) => either(covered.get(id)!));
      expect(out).toBeLessThanOrEqual(volume('arrival', ({ amounts }) => either(amounts)) + 1e-3);
      sold += out;
      for (const family of ['fair', 'green']) {
        for (const { id, amounts } of entries)
          expect(covered.get(id)![family] ?? 0).toBeLessThanOrEqual((amounts[family] ?? 0) + 1e-3);
        const own = lines.filter(({ standard_id }) => standard_id === family);
        const total = (kgOf: (line: any) => number) => sum(own, (line) => asLiquor(line.form, kgOf(line)));
        expect(own.filter(({ closing }) => closing < 0)).toEqual([]);
        expect(total((line) => line.sold)).toBeCloseTo(
          volume('sale', ({ id }) => covered.get(id)![family] ?? 0) / 1000,
          1,
        );
        expect(
          total((line) => line.sold + line.sold_under_other + line.lost + line.expired + line.closing),
        ).toBeCloseTo(volume('arrival', ({ amounts }) => amounts[family] ?? 0) / 1000, 1);
      }
    }),
    { seed: 2027, numRuns: 300 },
  );
  expect(sold).toBeGreaterThan(0);
});
