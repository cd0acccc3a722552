import { writeXlsx } from '@trace/formats/grids/xlsx';
import { strToU8, zipSync } from 'fflate';
import { SQUARE } from './cooperative.ts';

const RING = SQUARE.coordinates[0];

/** A header that every sheet reader finds its columns in. */
const GRID = [
  [
    'Code',
    'Name',
    'Producer code',
    'Date',
    'Net kg',
    'Price per kg',
    'Amount',
    'Currency',
    'Result',
    'Reference',
    'Text',
    'Latitude',
    'Longitude',
    'Area',
  ],
  [
    'P-1',
    'Aya Koné',
    'P-1',
    '2026-10-21',
    12.5,
    1800,
    22_500,
    'XOF',
    'paid',
    'T1',
    'Shade trees',
    6.1,
    -1.6,
    2,
  ],
  ['P-2', 'Kofi', 'P-2', '2026-10-22', 40, 1800, 72_000, 'XOF', 'failed', 'T2', 'Fair wages', 6.2, -1.5, 1.5],
];

const KML = `<kml><Placemark><name>A</name><Polygon><outerBoundaryIs><LinearRing><coordinates>${RING.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`;

/** One polygon. `points` is how many it says that it has. */
export function shapefileParts(points = RING.length) {
  const bounds = Float64Array.of(-1.6, 6.1, -1.599, 6.101);
  const parts = [
    Int32Array.of(5),
    bounds,
    Int32Array.of(1, points, 0),
    Float64Array.from(RING.toReversed().flat()),
  ];
  const shp = Buffer.concat([Buffer.alloc(108), ...parts.map(({ buffer }) => new Uint8Array(buffer))]);
  for (const [at, value] of [
    [0, 9994],
    [24, shp.length / 2],
    [100, 1],
    [104, (shp.length - 108) / 2],
  ])
    shp.writeInt32BE(value, at);
  shp.writeInt32LE(5, 32);
  const dbf = Buffer.alloc(70);
  dbf.set([3, 126, 1, 1, 1, 0, 0, 0, 65, 0, 5]);
  for (const [at, text] of [
    [32, 'NAME'],
    [43, 'C'],
    [48, '\x04'],
    [64, '\r Plot'],
  ] as const)
    dbf.write(text, at);
  const prj =
    'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]';
  return { 'a.shp': shp, 'a.dbf': dbf, 'a.prj': strToU8(prj) };
}

/** A small sound file in each format that a reader takes. */
export const SHEETS = {
  'a.csv': strToU8(GRID.map((row) => row.join()).join('\n')),
  'a.xlsx': await writeXlsx({ Rows: GRID }),
};

export const MAPS = {
  'a.geojson': strToU8(
    JSON.stringify({
      type: 'FeatureCollection',
      crs: { properties: { name: 'EPSG:4326' } },
      features: [
        { type: 'Feature', properties: { name: 'A', ProducerCountry: 'GH', area: 1.2 }, geometry: SQUARE },
      ],
    }),
  ),
  'a.kml': strToU8(KML),
  'a.kmz': zipSync({ 'doc.kml': strToU8(KML) }),
  'a.gpx': strToU8(
    `<gpx><trk><trkseg>${RING.map(([lon, lat]) => `<trkpt lat="${lat}" lon="${lon}"/>`).join('')}</trkseg></trk></gpx>`,
  ),
  'a.wkt': strToU8(`POLYGON((${RING.map((point) => point.join(' ')).join()}))`),
  'a.zip': zipSync(shapefileParts()),
};
