// oxlint-disable-next-line typescript/triple-slash-reference
/// <reference path="./shpjs.d.ts" />
import { gpx, kml } from '@tmcw/togeojson';
import { refuse } from '@trace/domain/engine/refusals';
import { extentOfJson } from '@trace/domain/values/json-extent';
import { msg } from '@trace/domain/values/text';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { lightFormat } from 'date-fns/lightFormat';
import { parseDbf, parseShp } from 'shpjs';
import { z } from 'zod';
import { decodeText, isZip, unlessDamaged, unzip, type Archive } from '../files/bytes.ts';
import { checkRowCount, checkSize, MAX_COLUMNS } from '../files/limits.ts';
import { readOtherTabs } from '../sheets/other-workbooks.ts';
import { cellOf, columnsOf, type Field, type Sheet } from '../sheets/sheet.ts';
import { readCsv, readWorkbook } from '../sheets/spreadsheet.ts';
import { isWorkbook, readTabs } from '../sheets/workbook.ts';
import { joinCorners, splitPoints } from './layouts.ts';
import { WKT_START } from './shapes.ts';

const feature = z.object({
  type: z.literal('Feature'),
  id: z.union([z.string(), z.number()]).nullish(),
  geometry: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});
type Feature = Omit<z.output<typeof feature>, 'type'>;

const crs = z.object({ properties: z.object({ name: z.string() }) }).nullish();
const collection = z.object({ features: z.array(feature), crs });
const geoJson = z.union([
  collection,
  z
    .array(collection)
    .transform((all) => ({ features: all.flatMap(({ features }) => features), crs: all[0]?.crs })),
  feature.extend({ crs }).transform((only) => ({ features: [only], crs: only.crs })),
  z
    .looseObject({ type: z.string().regex(/Point|Polygon|LineString|GeometryCollection/), crs })
    .transform((geometry) => ({ features: [{ geometry }], crs: geometry.crs })),
]);

/** The header for a feature's own id, which is not among its properties. */
export const FEATURE_ID = 'Feature id';

function sheetOf(features: readonly Feature[], system?: string): Sheet {
  checkRowCount(features.length);
  const values = features.map(({ id, properties }): Record<string, unknown> =>
    id === undefined || id === null ? (properties ?? {}) : { ...properties, [FEATURE_ID]: id },
  );
  const headers = [...new Set(values.flatMap(Object.keys))];
  if (headers.length > MAX_COLUMNS) refuse('file_too_many_columns', { maximum: MAX_COLUMNS });
  const rows = features.map(({ geometry }, index) => ({
    line: index + 1,
    cells: headers.map((header) => cellOf(values[index]?.[header])),
    shape: geometry,
  }));
  return { headers, rows, hasShapes: true, crs: system, decimal: '.' };
}

/** Three to a point, which is more than 100 MB of boundaries hold. */
const MAX_VALUES = 16_000_000;

function readGeoJson(text: string): Sheet {
  const { isTooDeep, values } = extentOfJson(text);
  if (isTooDeep || values > MAX_VALUES) refuse('not_a_plot_file');
  const document = geoJson.safeParse(JSON.parse(text)).data ?? refuse('not_a_plot_file');
  return sheetOf(document.features, document.crs?.properties.name);
}

/** KML folders nest, but never this deep. */
const MAX_XML_NESTING = 200;
/** Opening and closing tags: a hundred for each plot of the longest file. */
const MAX_XML_TAGS = 10_000_000;

function checkXmlExtent(text: string): void {
  let [level, tags] = [0, 0];
  // Descriptions hold HTML, whose tags need not close.
  for (const [mark] of text.matchAll(/<!\[CDATA\[[^]*?(?:\]\]>|$)|<!--[^]*?(?:-->|$)|<\/|\/>|<\w/g)) {
    if (!mark.startsWith('<!')) level += mark.includes('/') ? -1 : 1;
    if (level > MAX_XML_NESTING || ++tags > MAX_XML_TAGS) refuse('not_a_plot_file');
  }
}

/** Desktop GIS programs use these without declaring them. */
const USUAL_PREFIXES = {
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
  gx: 'http://www.google.com/kml/ext/2.2',
  kml: 'http://www.opengis.net/kml/2.2',
  atom: 'http://www.w3.org/2005/Atom',
};

/**
 * Desktop GIS programs put a feature's attributes into its description, as a table of names and values. This
 * reads them from there.
 */
function withTable({ properties, ...rest }: Feature): Feature {
  const html = (properties?.description as { value?: unknown } | undefined)?.value ?? properties?.description;
  if (typeof html !== 'string' || !/<tr/i.test(html)) return { ...rest, properties };
  const pairs = [
    ...html.matchAll(/<tr[^<>]*>\s*<t[dh][^<>]*>([^<]+)<\/t[dh]>\s*<td[^<>]*>([^<]*)<\/td>\s*<\/tr>/gi),
  ];
  const textOf = (escaped = ''): string =>
    (
      new DOMParser({ onError: () => undefined }).parseFromString(`<p>${escaped}</p>`, 'text/html')
        .documentElement?.textContent ?? ''
    ).replace('<Null>', '');
  const table = Object.fromEntries(pairs.map(([, name, value]) => [textOf(name).trim(), textOf(value)]));
  return { ...rest, properties: { ...table, ...properties, description: undefined } };
}

function xmlFeatures(text: string): Feature[] {
  checkXmlExtent(text);
  const document = new DOMParser({ onError: onErrorStopParsing, xmlns: USUAL_PREFIXES }).parseFromString(
    text,
    'text/xml',
  );
  const root = document.documentElement?.localName;
  if (root === 'kml') {
    // KML allows no space after a position's commas, and those programs write one.
    // The lists are copied first, as a live one would search the document again after each change.
    const lists = [...document.getElementsByTagName('coordinates')];
    for (const list of lists) list.textContent = (list.textContent ?? '').replace(/,\s+/g, ',');
    return kml(document).features.map(withTable);
  }
  if (root !== 'gpx') refuse('not_a_plot_file');
  // A track is a walk around a plot, with a new segment after each pause.
  return gpx(document).features.map(({ geometry, properties }) => ({
    properties: { name: properties?.name, description: properties?.desc },
    geometry: geometry?.type.endsWith('LineString') ? { ...geometry, isWalk: true } : geometry,
  }));
}

/** The library makes as many rows as the header says, whether the file has them or not. */
function checkRecordCount(dbf: Uint8Array): void {
  const header = new DataView(dbf.buffer, dbf.byteOffset, dbf.length);
  const count = header.getUint32(4, true);
  if (count * header.getUint16(10, true) > dbf.length) throw new Error('the .dbf lacks rows');
  checkRowCount(count);
}

function readShapefile(archive: Archive, path: string): Sheet {
  const beside = (extension: string): Uint8Array | undefined =>
    Object.entries(archive).find(
      ([name]) => name.toLowerCase() === `${path.slice(0, -3).toLowerCase()}${extension}`,
    )?.[1];
  const [dbf, cpg, prj] = [beside('dbf'), beside('cpg'), beside('prj')];
  if (dbf) checkRecordCount(dbf);
  let records = dbf ? parseDbf(dbf, cpg && decodeText(cpg)) : [];
  if (dbf && !cpg && JSON.stringify(records).includes('\ufffd')) records = parseDbf(dbf, 'windows-1252');
  const features = parseShp(archive[path] as Uint8Array).map((geometry, index) => ({
    geometry,
    // The library builds dates in the machine's time zone.
    properties: Object.fromEntries(
      Object.entries(records[index] ?? {}).map(([name, value]) => [
        name,
        value instanceof Date && value.getFullYear() > 1899
          ? lightFormat(value, 'yyyy-MM-dd')
          : value instanceof Date
            ? ''
            : value,
      ]),
    ),
  }));
  return {
    ...sheetOf(features, prj && decodeText(prj)),
    notes: prj ? [] : [msg('The Shapefile has no .prj file.')],
  };
}

function readText(given: string, fields: readonly Field[]): Sheet {
  const text = given.trimStart();
  if (/^[{[]/.test(text)) return readGeoJson(text);
  if (text.startsWith('<')) return sheetOf(xmlFeatures(text));
  if (!WKT_START.test(text)) return readCsv(given, fields);
  return sheetOf(
    text.split(/(?<=\))\s*[\r\n]\s*(?=[a-z])/i).map((geometry) => ({ geometry: geometry.trim() })),
  );
}

/** Any file of plots, told apart by content. */
function readAnyFile(
  bytes: Uint8Array,
  fileName: string,
  fields: readonly Field[],
  tab?: string,
): Promise<Sheet> {
  return unlessDamaged(fileName, async () => {
    checkSize(bytes.length);
    const other = await readOtherTabs(bytes);
    if (other) return readWorkbook(other, fields, tab);
    if (/\.(shp|dbf|shx)$/i.test(fileName)) refuse('shapefile_not_zipped');
    if (!isZip(bytes)) return readText(decodeText(bytes), fields);
    const archive = unzip(bytes);
    if (isWorkbook(archive)) return readWorkbook(await readTabs(archive), fields, tab);
    const layers = Object.keys(archive).filter((name) => /\.(shp|kml|geojson|gpx)$/i.test(name));
    const [path = refuse('not_a_plot_file')] = layers;
    if (layers.length > 1) refuse('zip_has_several_layers', { names: layers.slice(0, 5).join(', ') });
    return /\.shp$/i.test(path)
      ? readShapefile(archive, path)
      : readText(decodeText(archive[path] as Uint8Array), fields);
  });
}

/** One row for each plot, however the file lays them out. */
export async function readPlotSheet(...file: Parameters<typeof readAnyFile>): Promise<Sheet> {
  const sheet = await readAnyFile(...file);
  return (sheet.hasShapes ? splitPoints : joinCorners)(sheet, columnsOf(sheet, file[2]));
}
