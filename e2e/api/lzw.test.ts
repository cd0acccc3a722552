import { lzwBlock } from '@trace/formats/forest/lzw';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { lzw } from '../support/rasters.ts';

const runs = fc.array(fc.tuple(fc.nat(255), fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 400 }))), {
  minLength: 1,
  maxLength: 3000,
  size: 'max',
});
const share = fc.double({ min: 0, max: 1, noNaN: true });

test('any stretch of an LZW block reads as it was packed, also after its table was cleared', async () => {
  await fc.assert(
    fc.property(runs, share, share, (lengths, start, end) => {
      const pixels = Buffer.concat(lengths.map(([value, length]) => Buffer.alloc(length, value)));
      const block = lzwBlock(Uint8Array.from(lzw(pixels)).buffer, pixels.length);
      const [from, to] = [start, end].map((place) => Math.floor(place * pixels.length)).sort((a, b) => a - b);
      expect(pixels.subarray(from, to).equals(block.read(from, to))).toBe(true);
      expect(pixels.equals(block.read(0, block.length))).toBe(true);
      expect(new Set(block.values)).toEqual(new Set(pixels));
    }),
    { seed: 3, numRuns: 25 },
  );
});
