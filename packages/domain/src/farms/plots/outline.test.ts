import * as fc from 'fast-check';
import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';
import { expect, test } from 'vitest';
import type { Ring } from './geometry.ts';
import { isPlainOutline } from './outline.ts';
import { shapeOf } from './topology.ts';

// On a coarse grid, corners often repeat and lie on other sides.
const step = fc.integer({ min: 0, max: 6 });
const rings = fc.array(fc.tuple(step, step), { minLength: 4, maxLength: 8 }).map((corners): Ring => {
  return [...corners, corners[0]].map(([x, y]) => [-5.9 + x * 0.0001, 6.7 + y * 0.0001]);
});

test('an outline is called plain only where the full check finds no fault, and mostly then', async () => {
  const verdicts = (await fc.sample(rings, { seed: 7, numRuns: 5000 })).map((ring) => ({
    ring,
    isPlain: isPlainOutline(ring),
    isValid: !new IsValidOp(shapeOf([[ring]])).getValidationError(),
  }));
  expect(verdicts.filter(({ isPlain, isValid }) => isPlain && !isValid)).toEqual([]);
  const valid = verdicts.filter(({ isValid }) => isValid);
  expect(valid.filter(({ isPlain }) => isPlain).length).toBeGreaterThan(valid.length * 0.7);
});
