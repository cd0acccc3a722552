import { z } from 'zod';

/** Longitude, then latitude, in WGS84 degrees. */
export type Position = [number, number];
/** Closed: the last position repeats the first. */
export type Ring = Position[];

const position = z.tuple([z.number(), z.number()]);

export const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(z.array(position)) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(z.array(z.array(position))) }),
]);
export type PlotGeometry = z.output<typeof geometrySchema>;

/** Each part as its outer ring followed by its holes. A point has none. */
export function partsOf(geometry: PlotGeometry): Ring[][] {
  if (geometry.type === 'Point') return [];
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

export const positionsOf = (geometry: PlotGeometry): Position[] =>
  geometry.type === 'Point' ? [geometry.coordinates] : partsOf(geometry).flat(2);

/** Moves a longitude by whole turns to lie beside another, so that a plot on the antimeridian stays in one piece. */
export const besideLongitude = (lng: number, reference: number): number =>
  lng - 360 * Math.round((lng - reference) / 360);

/** A plot's parts in one piece, beside its own first longitude or another plot's. */
export function partsBeside(geometry: PlotGeometry, neighbour = geometry): Ring[][] {
  const reference = partsOf(neighbour)[0]?.[0]?.[0]?.[0] ?? 0;
  return partsOf(geometry).map((part) =>
    part.map((ring) => ring.map(([lng, lat]) => [besideLongitude(lng, reference), lat])),
  );
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const centreOf = ({ west, south, east, north }: Bounds): Position => [
  besideLongitude((west + east) / 2, 0),
  (south + north) / 2,
];

/** The bounds that hold all of these, if there are any. */
export function enclose(all: readonly Bounds[]): Bounds | undefined {
  if (all.length === 0) return undefined;
  return all.reduce((a, b) => ({
    west: Math.min(a.west, b.west),
    south: Math.min(a.south, b.south),
    east: Math.max(a.east, b.east),
    north: Math.max(a.north, b.north),
  }));
}

/** Across the antimeridian, `east` or `west` runs past 180. */
export function boundsOf(geometry: PlotGeometry): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  const positions = positionsOf(geometry);
  const reference = positions[0]?.[0] ?? 0;
  for (const [lng, lat] of positions) {
    bounds.west = Math.min(bounds.west, besideLongitude(lng, reference));
    bounds.east = Math.max(bounds.east, besideLongitude(lng, reference));
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}
