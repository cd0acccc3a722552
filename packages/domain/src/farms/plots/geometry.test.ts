import { expect, test } from 'vitest';
import { areaHa } from './area.ts';
import { tidyGeometry } from './tidy.ts';
import { declaredAreaProblem, geometryProblem } from './validity.ts';

const [A, B, C, D] = [
  [-1.6, 6.1],
  [-1.599, 6.1],
  [-1.599, 6.101],
  [-1.6, 6.101],
];
const polygon = (...rings: number[][][]) => tidyGeometry({ type: 'Polygon', coordinates: rings }).geometry;

test.each([
  ['a square', polygon([A, B, C, D]), 1.2241],
  ['the same, walked the other way', polygon([D, C, B, A]), 1.2241],
  ['a triangle', polygon([A, B, C]), 0.612],
  [
    'a square on the antimeridian',
    polygon([
      [179.9995, 6.1],
      [-179.9995, 6.1],
      [-179.9995, 6.101],
      [179.9995, 6.101],
    ]),
    1.2241,
  ],
  [
    'a square with a quarter cut out',
    polygon(
      [A, B, C, D],
      [
        [-1.5998, 6.1002],
        [-1.5993, 6.1002],
        [-1.5993, 6.1007],
        [-1.5998, 6.1007],
      ],
    ),
    0.918,
  ],
])('%s is valid and has its geodesic area', (_, geometry, hectares) => {
  expect(geometryProblem(geometry)).toBeUndefined();
  expect(areaHa(geometry)).toBeCloseTo(hectares, 3);
});

test.each([
  ['too_few_points', polygon([A, B, A])],
  ['too_few_points', polygon()],
  ['straight_line', polygon([A, B, [-1.598, 6.1]])],
  ['coordinates_out_of_range', polygon([A, B, [-1.6, 96]])],
  [
    'parts_misplaced',
    polygon(
      [A, B, C, D],
      [
        [0, 0],
        [1, 0],
        [1, 1],
      ],
    ),
  ],
])('%s is refused', (code, geometry) => {
  expect(geometryProblem(geometry)?.code).toBe(code);
});

test('a crossing is refused with its place', () => {
  expect(geometryProblem(polygon([A, C, B, D]))).toMatchObject({
    code: 'boundary_crosses',
    details: { lng: -1.5995, lat: 6.1005 },
  });
});

test('a point needs a declared area under 4 ha', () => {
  expect([undefined, 3.99, 4].map((hectares) => declaredAreaProblem(hectares)?.code)).toEqual([
    'area_required',
    undefined,
    'point_too_large',
  ]);
});

test('tidying says what it did', () => {
  const { geometry, notes } = tidyGeometry({ type: 'Polygon', coordinates: [[[...A, 210], A, B, C]] });
  expect(geometry.coordinates).toEqual([[A, B, C, A]]);
  expect(notes).toHaveLength(3);
});
