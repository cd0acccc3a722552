import { gzipSync } from 'node:zlib';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, expect, test } from 'vitest';
import { runOrgCreate, startCli } from '../support/cli.ts';
import { change, Client, newId } from '../support/client.ts';
import { furnish } from '../support/cooperative.ts';
import { createStore } from '../support/server.ts';
import { shapefileParts, SHEETS } from '../support/files.ts';

const MB = 2 ** 20;
/** For each thread's heap. A server that read any of these inputs to its end would die of it. */
const HEAP_MB = 512;

const { dataDir, url } = await createStore();
const env = { DATABASE_URL: url ?? '', NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` };
const { stdout } = await runOrgCreate('LIMIT', '--data', dataDir, env);
const server = await startCli(['--data', dataDir], env);
afterAll(() => server.stop());
const coop = await furnish(new Client(server.url, JSON.parse(stdout).token));
const producer_id = await coop.addProducer('Aya');

async function answerTo(path: string, body: string | Uint8Array, headers = {}) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    body: body as string,
    headers: { authorization: `Bearer ${coop.api.token}`, 'content-type': 'application/json', ...headers },
  });
  const answer: any = await response.json();
  return answer.code ?? answer.results?.[0].code ?? answer.rows?.[0].problems[0].code;
}

const zipped = (path: string, text: string | Buffer) =>
  answerTo(path, gzipSync(text, { level: 1 }), { 'content-encoding': 'gzip' });
const pushOf = (...changes: object[]) => JSON.stringify({ device_id: 'test', changes });
const pushWith = (type: string, data: string) =>
  zipped('/sync', pushOf(change(type, ['here'])).replace('["here"]', data));
const nested = (levels: number) => '['.repeat(levels) + ']'.repeat(levels);
const plotOf = (points: number) => ({
  type: 'Polygon',
  coordinates: [Array.from({ length: points }, (_, index) => [index / 1e6, index % 2])],
});
const plots = (file: string | Uint8Array) =>
  answerTo(`/api/imports/plots?dry_run=true&producer_id=${producer_id}&commodity_id=${coop.cocoa}`, file);
const packed = (text: string | Uint8Array) =>
  zipSync({ 'doc.kml': typeof text === 'string' ? strToU8(text) : text }, { level: 1 });

function workbookWith(cells: string) {
  const parts = unzipSync(SHEETS['a.xlsx']);
  const sheet = 'xl/worksheets/sheet1.xml';
  return zipSync({
    ...parts,
    [sheet]: strToU8(strFromU8(parts[sheet]).replace('</sheetData>', `${cells}</sheetData>`)),
  });
}

const laughs = Array.from(
  { length: 9 },
  (_, level) => `<!ENTITY e${level + 1} "${`&e${level};`.repeat(10)}">`,
).join('');

test.each([
  ['a sign-in request of over 1 MB', 'too_large', () => zipped('/auth/link', Buffer.alloc(50 * MB, ' '))],
  ['a push that unpacks to over 32 MB', 'too_large', () => zipped('/sync', Buffer.alloc(100 * MB, ' '))],
  [
    'a push of 1,001 changes',
    'bad_request',
    () => answerTo('/sync', pushOf(...Array(1001).fill(change('lot.intake', {})))),
  ],
  [
    'a push of a million changes',
    'too_large',
    () => zipped('/sync', JSON.stringify({ device_id: 'test', changes: Array(1e6).fill({}) })),
  ],
  ['a push that nests 33 levels', 'bad_request', () => pushWith('lot.intake', nested(30))],
  ['a push that nests 15 million levels', 'bad_request', () => pushWith('lot.intake', nested(15e6))],
  ['a push of 10 million empty lists', 'too_large', () => pushWith('lot.intake', `[${'[],'.repeat(1e7)}1]`)],
  [
    'a blend of 50,001 inputs',
    'field_too_many',
    () =>
      pushWith('lot.transform', JSON.stringify({ facility_id: coop.point, inputs: Array(50_001).fill({}) })),
  ],
  [
    'a command with 3 million mistakes',
    'field_invalid',
    () =>
      pushWith(
        'lot.close_day',
        JSON.stringify({
          facility_id: coop.point,
          loads: Array(60).fill({ lot_id: newId(), lot_ids: Array(50_000).fill('x') }),
        }),
      ),
  ],
  [
    'a command with 200,000 unknown fields',
    'too_large',
    () =>
      pushWith(
        'facility.archive',
        `{"id":"${newId()}"${Array.from({ length: 2e5 }, (_, index) => `,"k${index}":1`).join('')}}`,
      ),
  ],
  [
    'a plot of a million points that are not numbers',
    'field_not_a_number',
    () =>
      pushWith(
        'plot.create',
        JSON.stringify({
          id: newId(),
          producer_id,
          commodity_id: coop.cocoa,
          geometry: { type: 'Polygon', coordinates: Array(100).fill(Array(10_000).fill(['x', 'x'])) },
        }),
      ),
  ],
  [
    'a name of 20 MB',
    'field_too_long',
    () => pushWith('facility.create', JSON.stringify({ id: newId(), name: 'x'.repeat(20 * MB) })),
  ],
  ...[20_001, 100_000].map((points): [string, string, () => Promise<string>] => [
    `a plot of ${points} points`,
    'too_many_points',
    () =>
      pushWith(
        'plot.create',
        JSON.stringify({ id: newId(), producer_id, commodity_id: coop.cocoa, geometry: plotOf(points) }),
      ),
  ]),
  ['a zip that unpacks to over 100 MB', 'file_too_large', () => plots(packed(new Uint8Array(101 * MB)))],
  ['a sheet of 100,001 rows', 'file_too_many_rows', () => plots(`lat,lon\n${'6,1\n'.repeat(100_001)}`)],
  ['a sheet of 10 million rows', 'file_too_many_rows', () => plots(`lat,lon\n${'6,1\n'.repeat(1e7)}`)],
  ['a sheet of 40 million columns', 'file_too_many_columns', () => plots(','.repeat(4e7))],
  [
    'a workbook with a cell in its last corner',
    'file_too_many_columns',
    () => plots(workbookWith('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')),
  ],
  ['a GeoJSON file that nests 15 million levels', 'not_a_plot_file', () => plots(nested(15e6))],
  [
    'a KML file that nests 5 million levels',
    'not_a_plot_file',
    () => plots(packed(`<kml>${'<a>'.repeat(5e6)}`)),
  ],
  [
    'a KML file of 6 million elements',
    'not_a_plot_file',
    () => plots(packed(`<kml>${'<a/>'.repeat(6e6)}</kml>`)),
  ],
  [
    'a KML file whose entities grow to 3 GB',
    'file_damaged',
    () => plots(`<!DOCTYPE kml [<!ENTITY e0 "lol">${laughs}]><kml>&e9;</kml>`),
  ],
  [
    'a KML file too large for the memory',
    'too_large',
    () => plots(packed(`<kml>${'<a/>'.repeat(4e6)}</kml>`)),
  ],
  [
    'a Shapefile that says it has 2 billion points',
    'file_damaged',
    () => plots(zipSync(shapefileParts(2e9))),
  ],
  ['a file with a plot of 20,001 points', 'too_many_points', () => plots(JSON.stringify(plotOf(20_001)))],
])('%s is refused as %s, and the server goes on', async (_, code, send) => {
  expect(await send()).toBe(code);
  await coop.buy(producer_id, 1);
});
