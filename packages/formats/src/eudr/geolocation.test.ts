import { areaHa } from '@trace/domain/farms/plots/area';
import type { PlotGeometry, Ring } from '@trace/domain/farms/plots/geometry';
import { geometryProblem } from '@trace/domain/farms/plots/validity';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { EU_LIMITS, splitIntoStatements, writeGeolocation } from './geolocation.ts';

const plot = (geometry: PlotGeometry, producer = 'Awa') => ({
  producerKey: producer,
  producer,
  country: 'CI',
  place: 'A',
  geometry,
  area_ha: 2.123456,
  isDeclared: false,
});

const turn = (a: number[], b: number[], c: number[]) =>
  Math.sign((b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]));
const liesOn = (a: number[], b: number[], c: number[]) =>
  turn(a, b, c) === 0 && (c[0] - a[0]) * (c[0] - b[0]) + (c[1] - a[1]) * (c[1] - b[1]) <= 0;

/** The EU's rules for a ring, in whole millionths of a degree and with none of the product's code. */
function brokenRule(ring: number[][]) {
  if (ring.flat().some((value) => !/^-?\d+(\.\d{1,6})?$/.test(String(value)))) return 'decimals';
  if (ring.some(([lng, lat]) => Math.abs(lng) > 180 || Math.abs(lat) > 90)) return 'range';
  if (ring.length < 4 || String(ring[0]) !== String(ring.at(-1))) return 'open';
  if (new Set(ring.map(String)).size !== ring.length - 1) return 'repeated';
  const at = ring.map((position) => position.map((value, axis) => Math.round((value - ring[0][axis]) * 1e6)));
  if (at.some(([x]) => Math.abs(x) > 1e6)) return 'round the world';
  if (at.every((corner) => turn(at[0], at[1], corner) === 0)) return 'straight';
  for (let one = 0; one < at.length - 1; one++) {
    for (let other = one + 2; other < at.length - (one === 0 ? 2 : 1); other++) {
      const [a, b, c, d] = [at[one], at[one + 1], at[other], at[other + 1]];
      const crosses = turn(a, b, c) * turn(a, b, d) < 0 && turn(c, d, a) * turn(c, d, b) < 0;
      if (crosses || liesOn(a, b, c) || liesOn(a, b, d) || liesOn(c, d, a) || liesOn(c, d, b))
        return 'crossing';
    }
  }
  return undefined;
}

function star(lng: number, lat: number, radius: number, reaches: number[]): Ring {
  const ring = reaches.map((reach, corner): [number, number] => {
    const angle = (corner / reaches.length) * 2 * Math.PI;
    const x = lng + radius * reach * Math.cos(angle);
    return [x > 180 ? x - 360 : x, lat + radius * reach * Math.sin(angle)];
  });
  return [...ring, ring[0]];
}

const share = (least: number) => fc.integer({ min: least * 1e6, max: 1e6 }).map((value) => value / 1e6);
const reaches = (reach: fc.Arbitrary<number>) => fc.array(reach, { minLength: 8, maxLength: 20 });
const place = fc.tuple(
  fc.oneof(
    share(0).map((x) => x * 300 - 150),
    fc.constant(179.9999),
  ),
  share(0).map((y) => y * 40 - 20),
);

const geometries = fc.oneof(
  place.map((coordinates): PlotGeometry => ({ type: 'Point', coordinates })),
  // Corners a few centimetres from the middle make rounding pinch and cross the ring.
  fc
    .tuple(
      place,
      reaches(
        fc.oneof(
          share(0.3),
          share(0.1).map((reach) => reach / 1000),
        ),
      ),
    )
    .map(([at, outer]): PlotGeometry => ({ type: 'Polygon', coordinates: [star(...at, 0.001, outer)] })),
  fc
    .tuple(place, reaches(share(0.7)), fc.array(reaches(share(0.2)), { maxLength: 3 }), fc.boolean())
    .map(([[lng, lat], outer, holes, hasIsland]): PlotGeometry => ({
      type: 'MultiPolygon',
      coordinates: [
        [
          star(lng, lat, 0.002, outer),
          ...holes.map((hole, index) =>
            star(lng + (index % 2) * 0.0001, lat + (index - 1) * 0.0007, 0.0003, hole),
          ),
        ],
        ...(hasIsland ? [[star(lng - 0.005, lat, 0.001, outer)]] : []),
      ],
    })),
);

test("every export passes an independent check of the EU's rules, and keeps the plot's ground", async () => {
  await fc.assert(
    fc.property(geometries, (geometry) => {
      fc.pre(!geometryProblem(geometry) && (geometry.type === 'Point' || areaHa(geometry) > 0.05));
      const { features } = JSON.parse(writeGeolocation(splitIntoStatements([plot(geometry)]).flat(2)));
      let hectares = 0;
      for (const { geometry: shape, properties } of features) {
        expect(properties).toMatchObject({ ProducerName: 'Awa', ProducerCountry: 'CI' });
        if (shape.type === 'Point') {
          expect(String(shape.coordinates)).toMatch(/^-?\d+(\.\d{1,6})?,-?\d+(\.\d{1,6})?$/);
          expect(properties.Area).toBe(2.1235);
          continue;
        }
        for (const part of shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates)
          expect(part.map(brokenRule)).toEqual([undefined]);
        hectares += areaHa(shape);
      }
      expect(features.length).toBeGreaterThan(0);
      expect(Math.abs(hectares - areaHa(geometry))).toBeLessThan(0.01);
    }),
    { seed: 2027, numRuns: 600 },
  );
});

test('a file over the limits is split by producers and by bytes, and loses no plot', () => {
  const plots = Array.from({ length: 10_001 }, (_, index) =>
    plot({ type: 'Point', coordinates: [1, 2] }, `Koné ${index}`),
  );
  const sizes = splitIntoStatements(plots).map((lines) => lines.map(({ length }) => length));
  expect(sizes).toEqual([Array(10).fill(1000), [1]]);

  const small = splitIntoStatements(plots, { ...EU_LIMITS, bytes: 100_000 });
  expect(small.flat(2)).toHaveLength(10_001);
  expect(Math.max(...small.map((lines) => Buffer.byteLength(lines.flat().join())))).toBeLessThanOrEqual(
    100_000,
  );
});
