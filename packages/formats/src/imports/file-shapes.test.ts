import { readFile } from 'node:fs/promises';
import { strToU8, zipSync } from 'fflate';
import { writeOds } from 'hucre';
import { expect, test } from 'vitest';
import { readSupplierFile } from '../eudr/package.ts';
import { readPlots } from '../plots/read-plots.ts';
import { readProducers } from './read-producers.ts';
import { tryAlone } from './stand-in.ts';

/** A workbook of sheets of rows. A number is a cell of the style `00000`, and `after` follows a sheet's cells. */
function workbook(sheets: Record<string, { rows: (string | number)[][]; after?: string; state?: string }>) {
  const main = 'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main"';
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const all = Object.entries(sheets);
  const cell = (value: string | number, at: string) =>
    typeof value === 'number'
      ? `<c r="${at}" s="1"><v>${value}</v></c>`
      : value && `<c r="${at}" t="inlineStr"><is><t>${value}</t></is></c>`;
  const rowsOf = (rows: (string | number)[][]) =>
    rows
      .map(
        (cells, row) =>
          `<row r="${row + 1}">${cells.map((value, column) => cell(value, 'ABCDEF'[column] + (row + 1))).join('')}</row>`,
      )
      .join('');
  const parts = {
    'xl/workbook.xml': `<workbook ${main} xmlns:r="${relations}"><sheets>${all.map(([name, { state = 'visible' }], n) => `<sheet name="${name}" state="${state}" sheetId="${n + 1}" r:id="r${n}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${all.map((_, n) => `<Relationship Id="r${n}" Type="${relations}/worksheet" Target="worksheets/s${n}.xml"/>`).join('')}<Relationship Id="s" Type="${relations}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet ${main}><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      all.map(([, { rows, after = '' }], n) => [
        `xl/worksheets/s${n}.xml`,
        `<worksheet ${main}><sheetData>${rowsOf(rows)}</sheetData>${after}</worksheet>`,
      ]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}
const bytesOf = (file: string | Uint8Array) => (typeof file === 'string' ? Buffer.from(file) : file);
const members = (file: string | Uint8Array, options = {}) => readProducers(bytesOf(file), 'members', options);
const plots = (file: string, options = {}) => readPlots(bytesOf(file), 'plots', options);

test('sheets with the same fields are all read, the others are named, and one can be chosen', async () => {
  const file = workbook({
    North: {
      rows: [
        ['Code', 'Name'],
        ['N1', 'Aya'],
      ],
    },
    South: { rows: [['Members, south'], ['Nom', 'Code', 'Shoe size'], ['Yao', 'S1', 'big']] },
    Left: {
      rows: [
        ['Code', 'Name'],
        ['L1', 'Adjoua'],
      ],
      state: 'hidden',
    },
    Notes: { rows: [['Checked in May']] },
  });
  let unread;
  expect(await members(file, { onUnread: (found: object) => (unread = found) })).toMatchObject([
    { code: 'N1', name: 'Aya', place: '2 (North)' },
    { code: 'S1', name: 'Yao', place: '3 (South)' },
  ]);
  expect(unread).toEqual({ sheets: ['Left', 'Notes'], columns: ['Shoe size'] });
  expect(await members(file, { sheet: 'Left' })).toMatchObject([{ code: 'L1' }]);
  await expect(members(file, { sheet: 'West' })).rejects.toMatchObject({ code: 'no_such_sheet' });
});

test('merged cells, and zeros that a style shows, are read as the sheet shows them', async () => {
  const rows = [
    ['Code', 'Name', 'Village'],
    [7, 'Aya', 'Gabia'],
    [8, 'Yao', ''],
  ];
  const file = workbook({ Members: { rows, after: '<mergeCells><mergeCell ref="C2:C9"/></mergeCells>' } });
  expect(await members(file)).toMatchObject([
    { code: '00007', village: 'Gabia' },
    { code: '00008', village: 'Gabia' },
  ]);
});

test.each([
  [
    'a header of two rows',
    'Producer,,Consent\nCode,Name,\n1,Aya,no',
    { problems: [{ code: 'consent_required' }] },
  ],
  ['an empty twin column', 'Code,Name,Village,Town or village\n1,Aya,,Gabia', { village: 'Gabia' }],
  [
    'headers in two languages',
    'Code,Name / Anwi,Village | Kro\n1,Aya,Gabia',
    { name: 'Aya', village: 'Gabia' },
  ],
  ['a member coded Total', 'Code,Name\nTotal,Aya\nTotal,1', { code: 'Total' }],
  [
    'a phone number with a fraction',
    'Code,Name,Mobile money\n1,Aya,244123456.0',
    { mobile_money: '244123456' },
  ],
])('%s', async (_, file, row) => {
  expect(await members(file)).toMatchObject([row]);
});

test('an ODS file is read like any workbook, with its merged cells', async () => {
  const rows = [
    ['Code', 'Name', 'Village'],
    ['M-1', 'Ama', 'Adukrom'],
    ['M-2', 'Kofi', null],
  ];
  const merges = [{ startRow: 1, endRow: 2, startCol: 2, endCol: 2 }];
  expect(await members(await writeOds({ sheets: [{ name: 'Members', rows, merges }] }))).toMatchObject([
    { code: 'M-1', village: 'Adukrom' },
    { code: 'M-2', village: 'Adukrom' },
  ]);
});

test('an XLS file is read, and one that is cut short is refused', async () => {
  const file = await readFile(new URL('../../../../e2e/support/members.xls', import.meta.url));
  expect(await members(file)).toMatchObject([
    { code: 'M-1', name: 'Aya Koné', birth_year: 1984, inspected_on: '2026-03-04' },
  ]);
  await expect(members(file.subarray(0, 600))).rejects.toMatchObject({ code: 'file_damaged' });
});

test('a GeoPackage is named, with the way out', async () => {
  await expect(members('SQLite format 3')).rejects.toMatchObject({ details: { format: 'GeoPackage' } });
});

test.each(['Card number', 'N° carte', 'Carné'])('%s is the card of a member', async (header) => {
  expect(await members(`Code,Name,${header}\nM-1,Ama,0042`)).toMatchObject([{ card: '0042' }]);
});

test("a point without an area is 4 ha in a supplier's EU file, and nowhere else", async () => {
  const file = (properties: object) =>
    strToU8(
      JSON.stringify({ type: 'Feature', properties, geometry: { type: 'Point', coordinates: [-1.6, 6.1] } }),
    );
  const supplied = async (properties: object) => (await readSupplierFile(file(properties), 'a')).rows[0];
  const eu = { ProducerCountry: 'GH' };
  expect(await supplied(eu)).toMatchObject({
    area_ha: 4,
    problems: [],
    notes: [expect.stringContaining('4 ha')],
  });
  expect(await supplied({ ...eu, Area: 4 })).toMatchObject({ area_ha: 4, problems: [], notes: [] });
  expect(await supplied({ ...eu, Area: 4.1 })).toMatchObject({ problems: [{ code: 'point_too_large' }] });
  expect(await supplied({ name: 'A' })).toMatchObject({ problems: [{ code: 'area_required' }] });
  expect(await readPlots(file(eu), 'a')).toMatchObject([{ problems: [{ code: 'area_required' }] }]);
});

test('apart from any organization, purchases still meet the rules of their command', async () => {
  const sale = (gross: number, date: string) => `M-1,A,Cocoa,${date},${gross},40,1800,XOF,no`;
  const header = 'Producer code,Plot,Commodity,Date,Gross kg,Net kg,Price per kg,Currency,Paid';
  const file = [header, sale(41, '2026-01-20'), sale(39, '2026-01-20'), sale(41, '2199-01-20')].join('\n');
  const rows = await tryAlone('purchases', strToU8(file), 'a', {});
  expect(rows.map(({ problems }) => problems[0]?.code)).toEqual([
    undefined,
    'net_exceeds_gross',
    'date_in_future',
  ]);
});

test.each([`6°06'18.0"N`, '6º 06’ 18’’ N', 'N 6 06.300', '6:06:18N', '6.105 N', "6°6,3'"])(
  '%s is a latitude',
  async (lat) => {
    const [{ geometry }] = await plots(`lat\tlng\tha\n${lat}\tW 1 36\t1`);
    expect(geometry).toMatchObject({ coordinates: [-1.6, expect.closeTo(6.105, 6)] });
  },
);

test('one row for each corner is one plot, and points of differing areas stay apart', async () => {
  const corners = ['3,5.401,-6.499', '1,5.4,-6.5', '2,5.4,-6.499', '4,5.401,-6.5'].map(
    (corner) => `A,${corner},1.2`,
  );
  expect(await plots(['Plot id,Corner,Lat,Lng,Ha', ...corners].join('\n'))).toMatchObject([
    { ref: 'A', geometry: { type: 'Polygon' }, area_ha: expect.closeTo(1.22, 1), problems: [] },
  ]);
  expect(await plots('Name,Lat,Lng,Ha\nAya,5.4,-6.5,1\nAya,5.5,-6.5,2\nAya,5.5,-6.6,3')).toHaveLength(3);
});

const RING =
  '<Polygon><outerBoundaryIs><LinearRing><coordinates>-6.5, 5.4 -6.499, 5.4 -6.499,5.401 -6.5,5.4</coordinates></LinearRing></outerBoundaryIs></Polygon>';

test.each([
  [
    "a form tool's export",
    'who-farmer_code,field-plot_id,field-gps-Latitude,field-gps-Longitude,field-area_ha,meta-instanceID,KEY\nM1,A,5.4,-6.5,1,uuid:9,uuid:9',
  ],
  [
    "a desktop GIS program's KML",
    `<kml><Document xsi:schemaLocation="x"><Placemark><description><![CDATA[<table><tr bgcolor="#D4E4F3"><td>Member code</td><td>M1</td></tr><tr><td>Plot id</td><td>A</td></tr></table>]]></description>${RING}</Placemark></Document></kml>`,
  ],
])('%s gives its plot with its producer', async (_, file) => {
  expect(await plots(file)).toMatchObject([{ ref: 'A', producer_code: 'M1', problems: [] }]);
});

test('several points of one feature are several plots', async () => {
  const geometry = {
    type: 'MultiPoint',
    coordinates: [
      [-6.5, 5.4],
      [-6.6, 5.5],
    ],
  };
  const file = JSON.stringify({ type: 'Feature', properties: { ProductionPlace: 'A', Area: 1 }, geometry });
  expect(await plots(file)).toMatchObject([
    { ref: 'A-1', problems: [] },
    { ref: 'A-2', problems: [] },
  ]);
});

test('the size of a local unit is asked for', async () => {
  const file = 'Latitud,Longitud,Área (mz)\n14.5,-88.2,2';
  expect(await plots(file)).toMatchObject([{ problems: [{ code: 'area_unit_unsized' }] }]);
  expect(await plots(file, { unit_ha: 0.7 })).toMatchObject([{ area_ha: 1.4 }]);
});

test('a track that goes past its start is closed there, and a figure of eight is refused', async () => {
  const track = (...metres: number[][]) =>
    `<gpx><trk><trkseg>${metres.map(([x, y]) => `<trkpt lon="${-6.5 + x / 111_000}" lat="${5.4 + y / 111_000}"/>`).join('')}</trkseg></trk></gpx>`;
  expect(await plots(track([0, 0], [100, 0], [100, 100], [0, 100], [2, 20], [3, -6]))).toMatchObject([
    {
      area_ha: expect.closeTo(1, 1),
      problems: [],
      notes: expect.arrayContaining([expect.stringContaining('past its start')]),
    },
  ]);
  expect(await plots(track([0, 0], [100, 100], [100, 0], [0, 100], [0, 8]))).toMatchObject([
    { problems: [{ code: 'boundary_crosses' }] },
  ]);
});
