import { MAX_BYTES, MAX_ROWS } from '../files/limits.ts';
import {
  isLive,
  PAGE_ROWS,
  pagesOf,
  readAll,
  readAmong,
  readRows,
  slicesOf,
  type Read,
} from '../files/stored.ts';
import { csvWriter, joined, writeCsv, type Grid, type Writer } from '../grids/grid.ts';
import type { ExportKind, Format } from '../grids/kinds.ts';
import { writeXlsx, xlsxWriter } from '../grids/xlsx.ts';
import { IMPORTERS } from '../imports/run.ts';
import { guessColumns } from '../sheets/sheet.ts';
import { geoJsonWriter, kmlWriter } from './maps.ts';
import { plotGrid, producerGrid, purchaseGrid } from './records.ts';
import { registrySeasons, registryTabs } from './registry.ts';
import { SOURCES, type Page, type Sources } from './sources.ts';

export interface Export {
  kind: ExportKind;
  format: Format;
  /** The records with these ids in this order. Without, all live ones. */
  ids?: readonly string[];
  /** The registry's headers to leave out. */
  without?: readonly string[];
  /** With archived records and earlier standings, in several files that are each small enough to import. For plain text. */
  isArchive?: boolean;
  /** Words the headers for a person, who also gets each purchase's amount. Programs get the English ones. */
  translate?: (header: string) => string;
}

/** Takes a file's next bytes. With `isPartOver`, those that follow are another file's. */
export type Save = (bytes: Uint8Array, isPartOver?: boolean) => Promise<void>;

type Rows = Page[Sources['table']][number][];

/** Each member brings two seasons of purchases. */
const REGISTRY_PAGE_ROWS = 500;
/** For the few bytes that end a file. */
const ROOM_TO_END = 100;

const GRIDS = {
  producers: producerGrid,
  plots: plotGrid,
  purchases: purchaseGrid,
};

const fedWith = <Input>(writer: Writer<Input>, inputOf: (page: Page) => Input): Writer<Page> => ({
  add: (page) => writer.add(inputOf(page)),
  end: () => writer.end(),
});

/** A header stays as it is if the organization named it, or if an import would not know its translation. */
function worded(
  kind: keyof typeof GRIDS,
  page: Page,
  headers: string[],
  translate: (header: string) => string,
): string[] {
  const fields = IMPORTERS[kind].fields(page);
  return headers.map((header) => {
    const field = fields.find(({ label }) => label === header);
    return !field || field.key in guessColumns([translate(header)], [field]) ? translate(header) : header;
  });
}

function writerFor({ kind, format, without = [], translate, isArchive }: Export, small: Page): Writer<Page> {
  if (kind === 'registry') {
    const seasons = registrySeasons(small);
    return fedWith(xlsxWriter(), (page) => registryTabs(page, seasons, without));
  }
  function gridOf(page: Page): Grid {
    const [headers = [], ...rows] = GRIDS[kind as keyof typeof GRIDS](page, {
      isArchive,
      hasShapes: true,
      hasAmounts: Boolean(translate),
    });
    return [
      translate ? worded(kind as keyof typeof GRIDS, page, headers.map(String), translate) : headers,
      ...rows,
    ];
  }
  if (format === 'csv') return fedWith(csvWriter(), gridOf);
  if (format === 'xlsx') return fedWith(xlsxWriter(), (page) => ({ [kind]: gridOf(page) }));
  return fedWith(format === 'kml' ? kmlWriter() : geoJsonWriter(), (page) => ({
    grid: plotGrid(page, { isArchive }),
    geometries: page.plots.map(({ geometry }) => geometry),
  }));
}

async function idsByCode(read: Read): Promise<string[]> {
  const members = await readAll(read, { table: 'producers', columns: ['code', 'deleted_at'] }, isLive);
  return members.sort((a, b) => (a.code < b.code ? -1 : 1)).map(({ id }) => id);
}

/** Whether an archived record still stands for something. A second record of one person, a mistake and a voided purchase do not. */
function hasPast(row: Rows[number]): boolean {
  if ('merged_into' in row) return !row.merged_into;
  return 'geometry' in row && !row.mistake && row.geometry.coordinates.length > 0;
}

/**
 * Gives a function that returns the next rows at each call, and nothing after the last. Its first call always
 * returns a list, so that the headers are written.
 */
async function rowsInPages(
  { kind, ids, isArchive }: Export,
  read: Read,
): Promise<() => Promise<Rows | undefined>> {
  const { table, columns } = SOURCES[kind];
  const listed = kind === 'registry' ? await idsByCode(read) : ids;
  if (!listed) {
    const next = pagesOf(read, { table, columns });
    return async () => (await next())?.filter((row) => isLive(row) || (isArchive && hasPast(row)));
  }
  const slices =
    listed.length > 0 ? slicesOf(listed, kind === 'registry' ? REGISTRY_PAGE_ROWS : PAGE_ROWS) : [[]];
  return async () => {
    const slice = slices.shift();
    if (!slice) return undefined;
    const rows = await readRows(read, { table, columns, among: { id: slice } });
    const found = new Map(rows.map((row) => [row.id, row]));
    return slice.flatMap((id) => found.get(id) ?? []);
  };
}

/** Writes an export a page at a time, so that its size makes no difference to the memory that it takes. */
export async function runExport(wanted: Export, read: Read, save: Save): Promise<void> {
  const sources = SOURCES[wanted.kind];
  const small = {} as Page;
  for (const table of sources.whole) Object.assign(small, { [table]: await readAll(read, { table }) });
  const salesSince = wanted.kind === 'registry' ? registrySeasons(small).before.starts : undefined;

  async function pageOf(rows: Rows): Promise<Page> {
    const related = sources.related.map(async ({ table, columns, by, from }) => {
      const query = { table, columns, since: table === 'purchases' ? salesSince : undefined };
      const keys = rows.map((row) => row[from as 'id']);
      return [table, await readAmong(read, query, by, keys)] as const;
    });
    return { ...small, ...Object.fromEntries(await Promise.all(related)), [sources.table]: rows };
  }

  let part = { writer: writerFor(wanted, small), rows: 0, bytes: ROOM_TO_END };
  async function write(page: Page): Promise<void> {
    const [bytes, rows] = [part.writer.add(page), page[sources.table].length];
    const isFull = part.rows + rows > MAX_ROWS || part.bytes + bytes.length > MAX_BYTES;
    if (wanted.isArchive && isFull && part.rows > 0) {
      await save(await part.writer.end(), true);
      part = { writer: writerFor(wanted, small), rows: 0, bytes: ROOM_TO_END };
      return write(page);
    }
    part.rows += rows;
    part.bytes += bytes.length;
    await save(bytes);
  }

  const next = await rowsInPages(wanted, read);
  let [rows, page] = [await next(), undefined as Page | undefined];
  // The database works on the next pages while this one is written.
  while (rows) [page, rows] = await Promise.all([pageOf(rows), next(), page && write(page)]);
  if (page) await write(page);
  await save(await part.writer.end());
}

/** The whole file at once, as a device hands it over. */
export async function writeExport(wanted: Export, read: Read): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await runExport(wanted, read, async (bytes) => void chunks.push(bytes));
  return joined(chunks);
}

export const writeGrid = async (name: string, grid: Grid, format: Format): Promise<Uint8Array> =>
  format === 'xlsx' ? writeXlsx({ [name]: grid }) : writeCsv(grid);
