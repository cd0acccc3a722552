import {
  besideLongitude,
  boundsOf,
  centreOf,
  partsOf,
  type Bounds,
  type Position,
} from '@trace/domain/farms/plots/geometry';
import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { feature as readTopology } from 'topojson-client';
import world from 'world-atlas/countries-50m.json';
import type { MapMarker, MapPlot, Scene, Sketch } from '../scene';

const METRES_PER_DEGREE = 111_320;

const feature = (geometry: Geometry, properties = {}): Feature => ({ type: 'Feature', geometry, properties });
const point = (coordinates: Position, properties = {}): Feature =>
  feature({ type: 'Point', coordinates }, properties);
export const collect = (features: Feature[]): FeatureCollection => ({ type: 'FeatureCollection', features });

/** Keeps a line in one piece where it crosses the antimeridian. */
function unbroken(line: readonly Position[]): Position[] {
  let last = line[0]?.[0] ?? 0;
  return line.map(([lng, lat]) => [(last = besideLongitude(lng, last)), lat]);
}

const area = (geometry: MapPlot['geometry'], properties = {}): Feature =>
  feature(
    { type: 'MultiPolygon', coordinates: partsOf(geometry).map((part) => part.map(unbroken)) },
    properties,
  );

export function countryShapes(): Feature[] {
  const { features } = readTopology(
    world as never,
    world.objects.countries as never,
  ) as unknown as FeatureCollection;
  return features
    .filter(({ properties }) => properties?.name !== 'Antarctica')
    .map(({ geometry }) => area(geometry as MapPlot['geometry']));
}

export const centreShapes = (plots: readonly MapPlot[] = []): Feature[] =>
  plots.map(({ id, geometry, tone }) =>
    point(centreOf(boundsOf(geometry)), { id, tone, isPoint: geometry.type === 'Point' }),
  );

export const outlineShapes = (plots: readonly MapPlot[] = []): Feature[] =>
  plots.map(({ id, geometry, tone }) =>
    geometry.type === 'Point' ? feature(geometry, { id, tone }) : area(geometry, { id, tone }),
  );

export function markerShapes(markers: readonly MapMarker[] = []): Feature[] {
  const heaviest = markers.reduce((most, { weight = 0 }) => Math.max(most, weight), 0);
  return markers.map(({ id, position, label, weight }) =>
    point(position, { id, label, radius: weight ? Math.max(5, 26 * Math.sqrt(weight / heaviest)) : 7 }),
  );
}

export const villageShapes = (villages: Scene['villages'] = []): Feature[] =>
  villages.map(({ position, label }) => point(position, { label }));

export function sketchShapes({ corners, fault }: Sketch = { corners: [] }): Feature[] {
  const line = unbroken(corners);
  return [
    ...(line.length === 2 ? [feature({ type: 'LineString', coordinates: line })] : []),
    ...(line.length > 2 ? [feature({ type: 'Polygon', coordinates: [[...line, line[0] as Position]] })] : []),
    ...corners.map((corner, index) => point(corner, { index })),
    ...(fault ? [point(fault, { isFault: true })] : []),
  ];
}

export const hereShapes = (here?: Position): Feature[] => (here ? [point(here)] : []);

/** Squares of a round number of metres, a handful across the view and running well past it. */
export function gridShapes({ west, south, east, north }: Bounds): Feature[] {
  const rough = (Math.max(north - south, east - west) * METRES_PER_DEGREE) / 12;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = (([1, 2, 5].find((factor) => factor * power >= rough) ?? 10) * power) / METRES_PER_DEGREE;
  const across = step / Math.cos((Math.round((south + north) / 2) * Math.PI) / 180);
  const ticks = (middle: number, size: number): number[] =>
    Array.from({ length: 41 }, (_, index) => (Math.round(middle / size) + index - 20) * size);
  const xs = ticks((west + east) / 2, across);
  const ys = ticks((south + north) / 2, step).filter((lat) => Math.abs(lat) < 85);
  if (!(step > 0) || ys.length === 0) return [];
  const coordinates = [
    ...xs.map((x) => [
      [x, Math.min(...ys)],
      [x, Math.max(...ys)],
    ]),
    ...ys.map((y) => [
      [Math.min(...xs), y],
      [Math.max(...xs), y],
    ]),
  ];
  return [feature({ type: 'MultiLineString', coordinates })];
}
