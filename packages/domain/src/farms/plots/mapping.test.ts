import { expect, test } from 'vitest';
import { ringAreaM2 } from './area.ts';
import { overlapHa } from './overlap.ts';
import { geometryProblem } from './validity.ts';
import { closedWalk, extendsWalk } from './walk.ts';

const square = (west: number, south = 6.1): any => ({
  type: 'Polygon',
  coordinates: [
    [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
      [0, 0],
    ].map(([x, y]) => [Number((((west + x / 1000 + 540) % 360) - 180).toFixed(7)), south + y / 1000]),
  ],
});

test.each([
  ['the same plot', square(-1.6), square(-1.6), 1.2241],
  ['half of it', square(-1.6), square(-1.5995), 0.612],
  ['a shared edge', square(-1.6), square(-1.599), 0],
  ['a plot far away', square(-1.6), square(2), 0],
  ['half of it, on the antimeridian', square(179.9995), square(-180), 0.612],
  ['a point', square(-1.6), { type: 'Point', coordinates: [-1.5995, 6.1005] }, 0],
])('the overlap with %s', (_, one, other, hectares) => {
  expect(overlapHa(one, other)).toBeCloseTo(hectares, 3);
});

test.each([
  ['a good fix 110 m on', [-1.599, 6.101], 10, 10, true],
  ['a fix of ±40 m', [-1.599, 6.101], 40, 10, false],
  ['the same under a wider limit', [-1.599, 6.101], 40, 50, true],
  ['a fix 2 m from the last', [-1.599, 6.10002], 3, 10, false],
  ['a fix back at the start', [-1.6, 6.10002], 3, 10, false],
])('a walk and %s', (_, position: any, accuracy_m, limit, isTaken) => {
  expect(
    extendsWalk(
      [
        [-1.6, 6.1],
        [-1.599, 6.1],
      ],
      { position, accuracy_m },
      limit,
    ),
  ).toBe(isTaken);
});

// Published in the tests of PostGIS (cu_geodetic.c) and GeographicLib (geodesictest.js).
test.each([
  [
    'PostGIS Medford lot',
    '-122.848227067007 42.5007249610493, -122.848309475585 42.5007179884263, -122.848327688675 42.500835880696, -122.848245279942 42.5008428533324, -122.848227067007 42.5007249610493',
    89.86841347930958,
    0.1,
  ],
  ['PostGIS 3N-4N square', '-2 3, -2 4, -1 4, -1 3, -2 3', 12286884908.946892, 0.1],
  ['PostGIS one-degree square', '8.5 2, 8.5 1, 9.5 1, 9.5 2, 8.5 2', 12305128751.0429, 0.1],
  ['PostGIS near antimeridian', '179.5 2, 179.5 1, 178.5 1, 178.5 2, 179.5 2', 12305128751.0429, 0.1],
  ['PostGIS across antimeridian', '179.5 2, 179.5 1, -179.5 1, -179.5 2, 179.5 2', 12305128751.0429, 0.1],
  ['Planimeter0 north pole', '0 89, 90 89, 180 89, -90 89, 0 89', 24952305678, 1],
  ['Planimeter0 south pole', '0 -89, 90 -89, 180 -89, -90 -89, 0 -89', 24952305678, 1],
  ['Planimeter0 equator diamond', '-1 0, 0 -1, 1 0, 0 1, -1 0', 24619419146, 1],
  ['Planimeter0 octant', '0 90, 0 0, 90 0, 0 90', 63758202715511, 1],
  ['Planimeter5', '0.1 89, 90.1 89, -179.9 89, 0.1 89', 12476152838.5, 1],
  ['Planimeter15 triangle', '1 2, 2 1, 3 3, 1 2', 18454562325.45119, 0.5],
])('%s has its published area', (_, text, m2, tolerance) => {
  const ring: any = text.split(', ').map((position) => position.split(' ').map(Number));
  expect(Math.abs(ringAreaM2(ring) - m2)).toBeLessThanOrEqual(tolerance);
});

/** Walks these places, in metres east and north of the start, until the boundary closes. */
function walk(places: number[][]) {
  let corners: any[] = [];
  for (const [east, north] of places) {
    const fix = { position: [east! / 111_320, north! / 110_574] as any, accuracy_m: 4 };
    const closed = closedWalk(corners, fix, 10);
    if (closed) return { corners: closed, isClosed: true };
    if (extendsWalk(corners, fix, 10)) corners = [...corners, fix.position];
  }
  return { corners, isClosed: false };
}

const AROUND = [
  [0, 0],
  [6, 0],
  [12, 1],
  [60, 0],
  [60, 60],
  [-30, 60],
  [-30, 0],
  [-12, 0],
];

test.each([
  [
    'over it',
    [
      [-6, 1],
      [0, 1],
      [6, -1],
      [13, 2],
    ],
  ],
  [
    '6 m beside it, and then across the first stretch',
    [
      [-6, 6],
      [0, 6],
      [7, 5],
      [13, -2],
    ],
  ],
  [
    'between two fixes',
    [
      [-6, -1],
      [7, -1],
      [13, 3],
    ],
  ],
])('a walk that passes its start by 13 m, %s, is closed there', (_, rest) => {
  const { corners, isClosed } = walk([...AROUND, ...rest]);
  expect(isClosed).toBe(true);
  expect(geometryProblem({ type: 'Polygon', coordinates: [[...corners, corners[0]]] })).toBeUndefined();
  expect(Math.abs(ringAreaM2([...corners, corners[0]])) / 5400).toBeCloseTo(1, 1);
});

test.each([
  [
    'the far side of a narrow strip',
    [
      [0, 0],
      [20, 0],
      [40, 0],
      [40, 8],
      [20, 8],
      [6, 8],
      [0, 8],
      [-6, 8],
      [-13, 8],
    ],
  ],
  [
    'a GPS that wanders at the start',
    [
      [0, 0],
      [6, 0],
      [6, 6],
      [0, 6],
      [0, 1],
    ],
  ],
  [
    'a crossing far from the start',
    [
      [0, 0],
      [100, 0],
      [100, 100],
      [120, 50],
      [50, 50],
    ],
  ],
])('a walk is not closed by %s', (_, places) => {
  expect(walk(places).isClosed).toBe(false);
});
