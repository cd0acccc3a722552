import geographiclib from 'geographiclib-geodesic';
import { sum } from '../../values/quantity.ts';
import { partsOf, type PlotGeometry, type Ring } from './geometry.ts';

const M2_PER_HA = 10_000;

/** On the WGS84 ellipsoid, whichever way the ring runs. */
export function ringAreaM2(ring: Ring): number {
  const polygon = geographiclib.Geodesic.WGS84.Polygon(false);
  for (const [lng, lat] of ring.slice(0, -1)) polygon.AddPoint(lat, lng);
  return Math.abs(polygon.Compute(false, true).area ?? 0);
}

/** All parts, less their holes. A point has no area of its own. */
export function areaHa(geometry: PlotGeometry): number {
  const partM2 = ([outer = [], ...holes]: Ring[]): number => ringAreaM2(outer) - sum(holes, ringAreaM2);
  return sum(partsOf(geometry), partM2) / M2_PER_HA;
}
