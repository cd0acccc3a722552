import { partsOf, type PlotGeometry, type Ring } from '@trace/domain/farms/plots/geometry';
import { strToU8 } from 'fflate';
import type { Grid, Value, Writer } from '../grids/grid.ts';
import { withoutDate } from '../grids/values.ts';
import { textXml } from '../grids/xml.ts';

/** The rows of `grid` describe the geometries, in the same order, and start with their names. */
interface Features {
  grid: Grid;
  geometries: readonly PlotGeometry[];
}

function featureWriter(
  { start, between, end }: { start: string; between: string; end: string },
  textOf: (headers: Value[], row: Value[], geometry: PlotGeometry) => string,
): Writer<Features> {
  let [isStarted, count] = [false, 0];
  return {
    add({ grid: [headers = [], ...rows], geometries }) {
      const texts = rows.map(
        (row, index) =>
          (count++ > 0 ? between : '') + textOf(headers, row, geometries[index] as PlotGeometry),
      );
      if (!isStarted) texts.unshift(start);
      isStarted = true;
      return strToU8(texts.join(''));
    },
    end: () => strToU8(end),
  };
}

export const geoJsonWriter = (): Writer<Features> =>
  featureWriter(
    { start: '{"type":"FeatureCollection","features":[', between: ',', end: ']}' },
    (headers, row, geometry) =>
      JSON.stringify({
        type: 'Feature',
        properties: Object.fromEntries(
          headers.map((header, column) => [header, withoutDate(row[column]) ?? null]),
        ),
        geometry,
      }),
  );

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

const KML = {
  start: '<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n',
  between: '',
  end: '</Document></kml>\n',
};

export const kmlWriter = (): Writer<Features> =>
  featureWriter(KML, (headers, row, geometry) => {
    const data = headers.map(
      (header, column) =>
        `<Data name="${textXml(String(header))}"><value>${textXml(String(withoutDate(row[column]) ?? ''))}</value></Data>`,
    );
    return `<Placemark><name>${textXml(String(row[0] ?? ''))}</name><ExtendedData>${data.join('')}</ExtendedData>${geometryXml(geometry)}</Placemark>\n`;
  });
