import { getContrast } from 'color2k';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { paletteOf } from './palette.ts';
import { publicPage } from './public-page.ts';

const standard = (name: string, custody: string, claimable: number) => ({
  name,
  custody,
  claimable,
  share: claimable,
  model: custody === 'segregated' ? custody : 'share',
});

const story = (facts: object): any => ({
  code: 'MOR-2027-ZZ000001',
  name: 'Noir',
  isSettled: true,
  relevant: { ingredient: 'cocoa', ingredient_share: 0.7 },
  regions: [],
  marks: [],
  journey: { stops: [], countries: [], legs: [] },
  impact: { premiums: [], projects: [] },
  supplierCertifiedShare: 0,
  ...facts,
});

test('the page makes one claim and names its model, and explains any other figure', () => {
  const claimOf = (certifiedShare: number, ...standards: object[]) =>
    /class="claim".*?<\/section>/s
      .exec(publicPage('en', story({ certifiedShare, standards })))![0]
      .split('<details>');

  const [claim, more] = claimOf(0.576, standard('Fair Canopy', 'mass_balance', 0.371));
  expect(claim).toMatch(/Fair Canopy cover 37\.1% of its cocoa.*Mass balance/);
  expect([claim.includes('57.6'), more]).toEqual([false, expect.stringMatching(/57\.6%.*also counts/)]);

  const kept = ['EU Organic', 'Fairtrade'].map((name) => standard(name, 'segregated', 1));
  expect(claimOf(1, standard('Fair Canopy', 'mass_balance', 1), ...kept)).toEqual([
    expect.stringMatching(/100% of its cocoa is certified under EU Organic and Fairtrade.*Kept apart/),
    expect.stringContaining('Fair Canopy'),
  ]);
  expect(claimOf(0.9996)[0]).toMatch(/99\.9% of its cocoa.*not certified under any standard/);
});

test('a blend from all over the world, with the longest names, stays under 30 KB', () => {
  const codes = 'CI GH NG CM BR EC PE CO ID PG VN IN MX UG MG DO US CA RU CN JP AU NO GB'.split(' ');
  const long = (name: string) => `${name} récolté`.padEnd(200, ' équitable');
  const span = ['2026-11-01', '2027-01-31'];
  const verified = [{ level: 'independent', share: 0.5, by: codes.map(long) }];
  const three = (item: object) => codes.slice(0, 3).map((country) => ({ country, growers: 1200, ...item }));
  const picture = `/t/pictures/org/${'0'.repeat(73)}.jpg`;
  const heavy = story({
    name: long(''),
    product: { brand: long(''), colour: '#5B2A1E', logo: picture, picture, gtin: '9521234567899' },
    batch: 'N70-014',
    bestBefore: span[1],
    recalledAt: span[1],
    certifiedShare: 0.9,
    supplierCertifiedShare: 0.1,
    standards: codes.map((code, index) => standard(long(code), 'mass_balance', 1 / (index + 2))),
    regions: codes.map((country) => ({ country, region: long(country), share: 1 / codes.length })),
    marks: codes.map((_, index) => [index * 14 - 160, index - 12]),
    journey: {
      stops: codes
        .slice(0, 9)
        .map(() => ({ step: 'collection_point', countries: codes.slice(0, 3), span, verified })),
      countries: codes.map((code, index) => ({ code, isOrigin: index < 16, span: ['2026-11', '2027-01'] })),
      legs: codes.flatMap((from) => codes.map((to) => [from, to])),
    },
    impact: {
      premiums: three({ amount: '350000000', currency: 'XOF', among: 12_000 }),
      projects: three({ name: long(''), goal: long('').repeat(20) }),
    },
  });
  for (const language of ['en', 'fr', 'es'] as const)
    expect(Buffer.byteLength(publicPage(language, heavy))).toBeLessThan(30_000);
});

test("whatever a brand's colour, its page can be read", async () => {
  await fc.assert(
    fc.property(fc.nat(0xffffff), (number) => {
      const palette = paletteOf(`#${number.toString(16).padStart(6, '0')}`);
      const pairs = [
        [palette['on-brand'], palette.brand],
        [palette['on-light'], '#f6f3ec'],
        [palette['on-dark'], '#1c201b'],
      ];
      expect(Math.min(...pairs.map(([ink, ground]) => getContrast(ink, ground)))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 27 },
  );
});
