import { readFileSync } from 'node:fs';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { writeXlsx } from '../grids/xlsx.ts';
import { readPlots } from './read-plots.ts';

const RING = [
  [-1.6, 6.1],
  [-1.599, 6.1],
  [-1.599, 6.101],
  [-1.6, 6.101],
  [-1.6, 6.1],
];
const SQUARE = { type: 'Polygon', coordinates: [RING] };
const WKT = `POLYGON((${RING.map((corner) => corner.join(' ')).join(', ')}))`;
const KML = `<kml><Placemark><name>007-A</name><Polygon><outerBoundaryIs><LinearRing><coordinates>${RING.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></kml>`;

const feature = (geometry, properties = {}) =>
  JSON.stringify({ type: 'Feature', geometry, properties: { plot_id: '007-A', ...properties } });
const read = (file, options?) => readPlots(typeof file === 'string' ? strToU8(file) : file, 'plots', options);
const codes = (plots) => plots.map(({ problems }) => problems[0]?.code);

test.each([
  ['GeoJSON', feature(SQUARE)],
  ['KML', KML],
  ['KMZ', zipSync({ 'doc.kml': strToU8(KML) })],
  [
    'GPX',
    `<gpx><trk><name>007-A</name><trkseg>${RING.slice(0, 4)
      .map(([lon, lat]) => `<trkpt lat="${lat}" lon="${lon}"/>`)
      .join('')}</trkseg></trk></gpx>`,
  ],
  ['WKT in CSV', `Parcelles 2026\n\nCode parcelle;Géométrie\n007-A;${WKT}`],
  [
    'WKT in XLSX',
    await writeXlsx({
      Notes: [['Read me']],
      Plots: [
        ['Plot', 'WKT'],
        ['007-A', WKT],
      ],
    }),
  ],
  [
    'an ODK shape',
    'plot_id,farm/walk\n007-A,6.1 -1.6 0 0; 6.1 -1.6 0 0; 6.1 -1.599 0 0; 6.101 -1.599 0 0; 6.101 -1.6 0 0; 6.1 -1.6 0 0;',
  ],
])('%s gives the square under its own id', async (_, file) => {
  expect(await read(file)).toMatchObject([
    { ref: '007-A', geometry: SQUARE, area_ha: expect.closeTo(1.2241, 4), problems: [] },
  ]);
});

test('two parts are one plot', async () => {
  const coordinates = [[RING], [RING.map(([lng, lat]) => [lng + 0.01, lat])]];
  expect(await read(feature({ type: 'MultiPolygon', coordinates }))).toMatchObject([
    { area_ha: expect.closeTo(2.4482, 3) },
  ]);
});

test('altitude is dropped with a note', async () => {
  const file = feature({ type: 'Polygon', coordinates: [RING.map((corner) => [...corner, 210])] });
  expect(await read(file)).toMatchObject([
    { geometry: SQUARE, problems: [], notes: ['Altitude was dropped.'] },
  ]);
});

test('a point needs an area and a latitude on the Earth', async () => {
  const plots = await read('id;lat;lon;superficie\nA;6,1;-1,6;2,5\nB;6,1;-1,6;\nC;96;-1,6;1\nTotal;;;3,5');
  expect(plots[0]).toMatchObject({ area_ha: 2.5, geometry: { coordinates: [-1.6, 6.1] } });
  expect(codes(plots)).toEqual([undefined, 'area_required', 'coordinates_out_of_range']);
});

test.each([
  'lat,lon,Area (acres)\n6.1,-1.6,5',
  'lat,lon,area,unit\n6.1,-1.6,5,Acres',
  'lat,lon,area\n,,acres\n6.1,-1.6,5',
  `lat;lon;area\n6°6'N;1°36'O;5 ac`,
])('acres become hectares in %j', async (file) => {
  expect(await read(file)).toMatchObject([
    { area_ha: expect.closeTo(2.0234, 4), geometry: { coordinates: [-1.6, 6.1] } },
  ]);
});

test('metres are never taken for degrees', async () => {
  const file = 'POLYGON((500000 674000, 500100 674000, 500100 674100, 500000 674100, 500000 674000))';
  expect(await read(file)).toMatchObject([{ geometry: null, problems: [{ code: 'crs_needed' }] }]);
  // UTM shrinks lengths by 0.9996 on its central meridian, which for zone 30 is 3° west.
  const [plot] = await read(file, { crs: 'EPSG:32630' });
  expect(plot.area_ha).toBeCloseTo(1 / 0.9996 ** 2, 4);
  expect(plot.geometry.coordinates[0][0][0]).toBeCloseTo(-3, 8);
  await expect(read(file, { crs: 'EPSG:99999' })).rejects.toMatchObject({ code: 'crs_unknown' });
});

test('a likely swap is asked about', async () => {
  const file = 'lat,lon,area\n-1.6,6.1,2';
  expect(codes(await read(file, { country: 'GH' }))).toEqual(['coordinates_swapped']);
  expect(await read(file, { country: 'GH', swap: true })).toMatchObject([
    { geometry: { coordinates: [-1.6, 6.1] }, problems: [] },
  ]);
});

test('files past the limits, or cut short, are refused', async () => {
  const swollen = zipSync({ 'doc.kml': new Uint8Array(101 * 2 ** 20) }, { level: 1 });
  await expect(read(swollen)).rejects.toMatchObject({ code: 'file_too_large' });
  await expect(read(`lat,lon\n${'6,1\n'.repeat(100_001)}`)).rejects.toMatchObject({
    code: 'file_too_many_rows',
  });
  await expect(read(KML.slice(0, -9))).rejects.toMatchObject({ code: 'file_damaged' });
});

test('a national grid is known by its EPSG code, and asked about where its datum is only named', async () => {
  const placeIn = async (crs: string, [x, y]: number[]) =>
    (await readPlots(Buffer.from(`x,y,area\n${x},${y},1`), 'plots.csv', { crs }))[0].geometry!.coordinates;
  // Colombia's grid has its origin at 4° N, 73° W.
  expect(await placeIn('EPSG:9377', [5e6, 2e6])).toEqual([expect.closeTo(-73, 6), expect.closeTo(4, 6)]);
  const [local, global] = [await placeIn('2041', [3e5, 7e5]), await placeIn('32630', [3e5, 7e5])];
  expect(Number(local[1]) - Number(global[1])).toBeGreaterThan(0.003);
  const named =
    'GEOGCS["GCS_Abidjan_1987",DATUM["D_Abidjan_1987",SPHEROID["Clarke_1880_RGS",6378249.145,293.465]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]';
  await expect(placeIn(named, [-5, 6])).rejects.toThrow('how GCS_Abidjan_1987 relates to WGS84');
});

describe.runIf(process.env.SAMPLES_DIR)('public samples', () => {
  const sample = (name) => readFileSync(`${process.env.SAMPLES_DIR}/plots/${name}`);

  test.each([
    ['whisp_example.geojson', 50, 5430.1894],
    ['whisp_brazil_soy.geojson', 1, 2385.3479],
    ['whisp_earthengine_export.geojson', 6, 82.5361],
    ['whispapp_cicc_plots.geojson', 18, 13.7787],
    ['whispapp_ghana.geojson', 2, 2.0658],
    ['whispapp_civ_plot.wkt.txt', 1, 1.5252],
    ['ceo_plots.shp.zip', 46, 3.1706],
    ['ceo_plots.csv', 46, 0],
    ['odk_briefcase_export.csv', 1, 0.6018],
    ['shpjs_stateplane_points.zip', 361, 0],
    ['togeojson_polygon_hole.kml', 1, 0.3378],
    ['official-type1.geojson', 2, 25.9922],
    ['official-type2.geojson', 4, 57_625.7949],
  ])('%s has %i plots', async (name, count, hectares) => {
    const plots = await read(sample(name));
    expect(plots.filter(({ geometry }) => geometry)).toHaveLength(count);
    expect(plots.reduce((total, { area_ha }) => total + (area_ha ?? 0), 0)).toBeCloseTo(hectares, 3);
  });

  test('a projected Shapefile is converted by its .prj, and asked about without it', async () => {
    const zip = sample('shpjs_stateplane_points.zip');
    const plots = await read(zip);
    const mean = (axis) =>
      plots.reduce((total, { geometry }) => total + geometry.coordinates[axis], 0) / plots.length;
    expect([mean(0), mean(1)]).toEqual([expect.closeTo(-71.4287, 3), expect.closeTo(42.3897, 3)]);
    const bare = zipSync(unzipSync(zip, { filter: ({ name }) => !name.endsWith('.prj') }));
    expect(new Set(codes(await read(bare)))).toEqual(new Set(['crs_needed']));
  });
});

test.each([
  `6°24'00"N 5°36'00"O`,
  `6° 24' N, 5° 36' W`,
  'N6.4 W5.6',
  'W 5.6, N 6.4',
  '5.6W 6.4N',
  '6,4 -5,6',
  '6,4 / -5,6',
  '6.4°, -5.6°',
])('a position in one cell may be written %s', async (position) => {
  const [plot] = await read(`Plot\tGPS\tArea\nA\t"${position.replaceAll('"', '""')}"\t1`);
  expect(plot.geometry).toEqual({ type: 'Point', coordinates: [-5.6, 6.4] });
});

test.each(['6.4 N', `6° 24'`, '6.4N 5.6N'])('half a position, such as %s, is refused', async (position) => {
  expect(codes(await read(`Plot\tGPS\tArea\nA\t${position}\t1`))).toEqual(['geometry_invalid']);
});
