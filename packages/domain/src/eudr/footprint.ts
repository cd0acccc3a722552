import {
  partsBeside,
  type Bounds,
  type PlotGeometry,
  type Position,
  type Ring,
} from '../farms/plots/geometry.ts';
import { sum } from '../values/quantity.ts';

/** Ground as open rings, outer ones anticlockwise and holes clockwise, so that their signed areas add up. */
export type Footprint = Position[][];

const EQUATOR_M = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS = Math.PI / 180;
const CIRCLE_CORNERS = 64;

/** The metres in a degree of longitude and of latitude on the WGS84 ellipsoid. */
export function metresPerDegree(lat: number): Position {
  const w = 1 - ECCENTRICITY_SQUARED * Math.sin(lat * RADIANS) ** 2;
  const across = (EQUATOR_M * RADIANS) / Math.sqrt(w);
  return [across * Math.cos(lat * RADIANS), (across * (1 - ECCENTRICITY_SQUARED)) / w];
}

/** In square degrees, and above 0 for an anticlockwise ring. */
export function signedArea(ring: Ring): number {
  const [x0, y0] = ring[0] ?? [0, 0];
  let twice = 0;
  for (let index = 2; index < ring.length; index++) {
    const [a, b] = [ring[index - 1] as Position, ring[index] as Position];
    twice += (a[0] - x0) * (b[1] - y0) - (b[0] - x0) * (a[1] - y0);
  }
  return twice / 2;
}

/** For ground that is small enough to have one scale. */
export function hectaresOf(ground: Footprint): number {
  const [x, y] = metresPerDegree(ground[0]?.[0]?.[1] ?? 0);
  return (sum(ground, signedArea) * x * y) / 10_000;
}

function circle([lng, lat]: Position, area_ha: number): Ring {
  const step = (2 * Math.PI) / CIRCLE_CORNERS;
  const radius = Math.sqrt((2 * area_ha * 10_000) / (CIRCLE_CORNERS * Math.sin(step)));
  const [x, y] = metresPerDegree(lat);
  return Array.from({ length: CIRCLE_CORNERS }, (_, corner) => [
    lng + (radius * Math.cos(corner * step)) / x,
    lat + (radius * Math.sin(corner * step)) / y,
  ]);
}

/** A point stands for a circle of its declared area. */
export function footprintOf(geometry: PlotGeometry, area_ha: number): Footprint {
  if (geometry.type === 'Point') return [circle(geometry.coordinates, area_ha)];
  return partsBeside(geometry).flatMap((part) =>
    part.map((closed, index) => {
      const ring = closed.slice(1);
      return signedArea(ring) > 0 === (index === 0) ? ring : ring.reverse();
    }),
  );
}

export function extentOf(ground: Footprint): Bounds {
  const extent = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const ring of ground) {
    for (const [lng, lat] of ring) {
      extent.west = Math.min(extent.west, lng);
      extent.east = Math.max(extent.east, lng);
      extent.south = Math.min(extent.south, lat);
      extent.north = Math.max(extent.north, lat);
    }
  }
  return extent;
}

export const meet = (a: Bounds, b: Bounds): boolean =>
  a.west <= b.east && b.west <= a.east && a.south <= b.north && b.south <= a.north;

/** Keeps the side of a line on which `depth` is not below 0. Pieces stay joined by seams, which have no area. */
function clip(ground: Footprint, depth: (position: Position) => number): Footprint {
  const kept: Footprint = [];
  for (const ring of ground) {
    const part: Ring = [];
    let from = ring[ring.length - 1] as Position;
    let fromDepth = depth(from);
    for (const to of ring) {
      const toDepth = depth(to);
      if (fromDepth < 0 !== toDepth < 0) {
        const along = fromDepth / (fromDepth - toDepth);
        part.push([from[0] + along * (to[0] - from[0]), from[1] + along * (to[1] - from[1])]);
      }
      if (toDepth >= 0) part.push(to);
      from = to;
      fromDepth = toDepth;
    }
    if (part.length > 2) kept.push(part);
  }
  return kept;
}

/** The ground between two longitudes (axis 0) or two latitudes (axis 1). */
export const between = (ground: Footprint, axis: 0 | 1, low: number, high: number): Footprint =>
  clip(
    clip(ground, (position) => position[axis] - low),
    (position) => high - position[axis],
  );

export const within = (ground: Footprint, { west, south, east, north }: Bounds): Footprint =>
  between(between(ground, 1, south, north), 0, west, east);

const leftOf = (ground: Footprint, [ax, ay]: Position, [bx, by]: Position): Footprint =>
  clip(ground, ([x, y]) => (bx - ax) * (y - ay) - (by - ay) * (x - ax));

/** The hectares of a plot inside an area that may be vast, and untidy as official maps are. */
export function hectaresInside(plot: Footprint, area: Footprint): number {
  const near = within(area, extentOf(plot));
  if (near.length === 0) return 0;
  // A ring is the signed sum of the triangles that fan out from its first corner.
  return sum(plot, (ring) =>
    sum(ring.slice(2).entries(), ([index, corner]) => {
      const triangle = [ring[0], ring[index + 1], corner] as Ring;
      const sign = Math.sign(signedArea(triangle));
      const [a, b, c] = (sign > 0 ? triangle : triangle.reverse()) as [Position, Position, Position];
      return sign * hectaresOf(leftOf(leftOf(leftOf(near, a, b), b, c), c, a));
    }),
  );
}
