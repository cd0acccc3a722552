import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import OverlayOp from 'jsts/org/locationtech/jts/operation/overlay/OverlayOp.js';
import { sum } from '../quantity.ts';
import { areaHa } from './area.ts';
import { besideLongitude, partsOf, positionsOf, type PlotGeometry } from './geometry.ts';

const reader = new GeoJSONReader(new GeometryFactory());

/** Plots that touch share lines and points too, which have no area. */
function sharedHa(shared: { type: string; geometries?: { type: string }[] }): number {
  if (shared.geometries) return sum(shared.geometries, sharedHa);
  return shared.type.endsWith('Polygon') ? areaHa(shared as PlotGeometry) : 0;
}

/** The hectares that two valid plots have in common. */
export function overlapHa(one: PlotGeometry, other: PlotGeometry): number {
  if (one.type === 'Point' || other.type === 'Point') return 0;
  const reference = positionsOf(one)[0]?.[0] ?? 0;
  const read = (geometry: PlotGeometry): ReturnType<typeof reader.read> =>
    reader.read({
      type: 'MultiPolygon',
      coordinates: partsOf(geometry).map((part) =>
        part.map((ring) => ring.map(([lng, lat]) => [besideLongitude(lng, reference), lat])),
      ),
    });
  const shared = OverlayOp.intersection(read(one), read(other));
  return shared.isEmpty() ? 0 : sharedHa(new GeoJSONWriter().write(shared));
}
