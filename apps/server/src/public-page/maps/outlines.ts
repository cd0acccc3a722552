import { createRequire } from 'node:module';
import { geoPath, type ExtendedFeature, type GeoContext, type GeoProjection } from 'd3-geo';
import isoCountries from 'i18n-iso-countries';
import { feature } from 'topojson-client';

export type Point = [number, number];

type Atlas = Parameters<typeof feature>[0];
const atlas = createRequire(import.meta.url)('world-atlas/countries-110m.json') as Atlas;
const { features: WORLD } = feature(atlas, 'countries') as unknown as { features: ExtendedFeature[] };

/** The outlines of these countries, and those of the rest of the world. */
export function partWorld(codes: readonly string[]): { named: ExtendedFeature[]; others: ExtendedFeature[] } {
  const ids = new Set(codes.map((code) => isoCountries.alpha2ToNumeric(code)));
  const named = WORLD.filter(({ id }) => id !== undefined && ids.has(String(id)));
  return { named, others: WORLD.filter((country) => !named.includes(country)) };
}

/** A box around each position, so that a map of them shows their surroundings too. */
export const withMargin = (
  positions: readonly Point[],
  degrees: number,
): { type: 'MultiPoint'; coordinates: Point[] } => ({
  type: 'MultiPoint',
  coordinates: positions.flatMap(([lng, lat]) =>
    [-degrees, degrees].map((margin): Point => [Math.max(-180, Math.min(180, lng + margin)), lat + margin]),
  ),
});

/** The closed lines of some countries, in the map's own coordinates. */
export function ringsOf(projection: GeoProjection, features: ExtendedFeature[]): Point[][] {
  const rings: Point[][] = [];
  const context: GeoContext = {
    beginPath: () => undefined,
    arc: () => undefined,
    closePath: () => undefined,
    moveTo: (x, y) => void rings.push([[x, y]]),
    lineTo: (x, y) => void rings.at(-1)?.push([x, y]),
  };
  geoPath(projection, context)({ type: 'FeatureCollection', features });
  return rings;
}
