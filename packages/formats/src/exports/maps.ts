import { partsOf, type PlotGeometry, type Ring } from '@trace/domain/plots/geometry';
import escape from 'escape-html';
import { strToU8 } from 'fflate';
import type { Grid } from './grid.ts';
import { withoutDate } from './values.ts';

/** The rows of `grid` describe the geometries, in the same order, and start with their names. */
export function writeGeoJson([headers = [], ...rows]: Grid, geometries: readonly PlotGeometry[]): Uint8Array {
  const features = rows.map((row, index) => ({
    type: 'Feature',
    properties: Object.fromEntries(
      headers.map((header, column) => [header, withoutDate(row[column]) ?? null]),
    ),
    geometry: geometries[index],
  }));
  return strToU8(JSON.stringify({ type: 'FeatureCollection', features }));
}

const ringXml = (ring: Ring, index: number): string => {
  const side = index === 0 ? 'outerBoundaryIs' : 'innerBoundaryIs';
  return `<${side}><LinearRing><coordinates>${ring.join(' ')}</coordinates></LinearRing></${side}>`;
};

function geometryXml(geometry: PlotGeometry): string {
  if (geometry.type === 'Point')
    return `<Point><coordinates>${geometry.coordinates.join()}</coordinates></Point>`;
  const parts = partsOf(geometry)
    .map((rings) => `<Polygon>${rings.map(ringXml).join('')}</Polygon>`)
    .join('');
  return geometry.type === 'Polygon' ? parts : `<MultiGeometry>${parts}</MultiGeometry>`;
}

export function writeKml([headers = [], ...rows]: Grid, geometries: readonly PlotGeometry[]): Uint8Array {
  const placemarks = rows.map((row, index) => {
    const data = headers.map(
      (header, column) =>
        `<Data name="${escape(String(header))}"><value>${escape(String(withoutDate(row[column]) ?? ''))}</value></Data>`,
    );
    return `<Placemark><name>${escape(String(row[0] ?? ''))}</name><ExtendedData>${data.join('')}</ExtendedData>${geometryXml(geometries[index] as PlotGeometry)}</Placemark>\n`;
  });
  return strToU8(
    `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n${placemarks.join('')}</Document></kml>\n`,
  );
}
