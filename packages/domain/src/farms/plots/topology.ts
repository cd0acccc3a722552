// The one place where polygons pass to jsts and back.
import type Geometry from 'jsts/org/locationtech/jts/geom/Geometry.js';
import GeometryFactory from 'jsts/org/locationtech/jts/geom/GeometryFactory.js';
import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import GeoJSONWriter from 'jsts/org/locationtech/jts/io/GeoJSONWriter.js';
import { partsOf, type PlotGeometry, type Ring } from './geometry.ts';

const reader = new GeoJSONReader(new GeometryFactory());

export const shapeOf = (parts: Ring[][]): Geometry =>
  reader.read({ type: 'MultiPolygon', coordinates: parts });

/** Its polygons. Shapes that touch share lines and points too, which have no area. */
export function partsIn(shape: Geometry): Ring[][] {
  if (shape.isEmpty()) return [];
  const written: { type: string; geometries?: { type: string }[] } = new GeoJSONWriter().write(shape);
  return (written.geometries ?? [written]).flatMap((each) =>
    each.type.endsWith('Polygon') ? partsOf(each as PlotGeometry) : [],
  );
}
