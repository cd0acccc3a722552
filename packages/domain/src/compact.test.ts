import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { compact, expand } from './compact.ts';

const degrees = fc.oneof(
  {
    weight: 30,
    arbitrary: fc.integer({ min: -1_800_000_000, max: 1_800_000_000 }).map((steps) => steps / 1e7),
  },
  { weight: 1, arbitrary: fc.double({ min: 0.1, max: 180, noNaN: true }) },
);
const corner = fc.tuple(degrees, degrees);
const ring = fc.array(corner, { minLength: 3, maxLength: 6 }).map((corners) => [...corners, corners[0]]);
const geometry = fc.oneof(
  fc.record({ type: fc.constant('Point'), coordinates: corner }),
  fc.record({ type: fc.constant('Polygon'), coordinates: fc.array(ring, { minLength: 1, maxLength: 2 }) }),
);

test('a compact page gives back the same ids and boundaries', async () => {
  const someId = fc.option(fc.constantFrom(...(await fc.sample(fc.uuid(), { numRuns: 5, seed: 1 }))));
  await fc.assert(
    fc.property(fc.array(fc.uuid()), fc.array(someId), fc.array(geometry), (id, producer_id, shapes) => {
      const tables = [
        { name: 'plots', count: 0, columns: { id, producer_id, geometry: shapes } },
        { name: 'purchases', count: 0, columns: { plot_id: id, producer_id, grade: id } },
      ];
      const sent = JSON.stringify(compact({ cursor: '', more: false, tables }));
      expect(JSON.stringify(expand(JSON.parse(sent)).tables.map(({ columns }) => columns))).toBe(
        JSON.stringify(tables.map(({ columns }) => columns)),
      );
    }),
    { seed: 7 },
  );
});
