import { refuse } from '@trace/domain/engine/refusals';
import Papa from 'papaparse';
import { decodeText, isZip, unlessDamaged, unzip } from '../files/bytes.ts';
import { checkRowCount, checkSize, MAX_COLUMNS, MAX_ROWS } from '../files/limits.ts';
import { readOtherTabs } from './other-workbooks.ts';
import { columnsOf, guessColumns, type Cell, type Field, type Sheet, type SheetRow } from './sheet.ts';
import { isWorkbook, readTabs, type Tab } from './workbook.ts';

const HEADER_WITHIN = 30;
const DELIMITERS = [',', ';', '\t', '|'];
/** The apostrophe that keeps a spreadsheet from running text as a formula. */
const FORMULA_GUARD = /^'(?='*[=+\-@])/;
const UNIT = /^[([]?(kgs?|t|lbs?|qq|ha|hectares?|acres?|ac|mz|m2|m²|m|°|%|\w{3}\/\w{1,2})[)\]]?$/i;
const CURRENCY = /^[([]?([A-Z]{3}|F ?CFA|[A-Z]{0,2}\p{Sc})(\/kg)?[)\]]?$/u;
const DASHES = /^[-–—]*$/;
const TOTAL = /^((grand|sub|sous)[ -]?)?(total(s|es)?|totaux)( g[eé]n[eé]ral)?\s*:?$/i;

const tidy = (text: string): string => text.trim().normalize('NFC');
const isFilled = (cell: Cell): boolean => cell !== '';
const says = (cell: Cell = ''): boolean => typeof cell === 'number' || !DASHES.test(cell);

/**
 * The row that names most fields is the header, and what stands above it is a title. In a header of two rows, a
 * column without a name in the lower one has that of the upper.
 */
function findHeader(
  grid: Cell[][],
  fields: readonly Field[],
): { index: number; score: number; names: string[] } {
  let best = { index: 0, score: -1, names: [] as string[] };
  for (const [index, cells] of grid.slice(0, HEADER_WITHIN).entries()) {
    if (cells.length > MAX_COLUMNS) refuse('file_too_many_columns', { maximum: MAX_COLUMNS });
    const own = cells.map(String);
    for (const names of [own, own.map((name, column) => name || String(grid[index - 1]?.[column] ?? ''))]) {
      const named = Object.keys(guessColumns(names, fields)).length;
      const score = named || cells.filter(isFilled).length / (MAX_COLUMNS + 1);
      if (score > best.score) best = { index, score, names };
    }
  }
  return best;
}

const bestOf = <Candidate extends { grid: Cell[][] }>(
  all: Candidate[],
  fields: readonly Field[],
): Candidate | undefined =>
  all
    .map((candidate) => ({ candidate, ...findHeader(candidate.grid, fields) }))
    .sort((a, b) => b.score - a.score)[0]?.candidate;

/**
 * Whether a row is one of sums: it has "Total", and no other words but units. So a member whose code is
 * "Total" is kept.
 */
function isTotal(cells: readonly Cell[]): boolean {
  const first = cells.findIndex(isFilled);
  const isWord = (cell: Cell): boolean =>
    !/\d/.test(String(cell)) &&
    says(cell) &&
    ![UNIT, CURRENCY, TOTAL].some((kind) => kind.test(String(cell)));
  return TOTAL.test(String(cells[first])) && !cells.slice(first + 1).some(isWord);
}

/** Lists that were pasted under one another repeat the header, and may have its columns in another order. */
function rowsUnder(header: Cell[], grid: Cell[][], first: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let order: number[] | undefined;
  for (const [at, cells] of grid.entries()) {
    if (at < first || !cells.some(says) || isTotal(cells)) continue;
    if (header.every((name, column) => name === cells[column])) order = undefined;
    else if (header.every((name) => !isFilled(name) || cells.includes(name)))
      order = header.map((name, column) => (isFilled(name) ? cells.indexOf(name) : column));
    else rows.push({ line: at + 1, cells: order?.map((column) => cells[column] ?? '') ?? cells });
  }
  return rows;
}

function sheetOf(grid: Cell[][], fields: readonly Field[]): Sheet {
  const { index, names } = findHeader(grid, fields);
  const [own = [], below = []] = grid.slice(index, index + 2);
  // Currencies count as units only if the row's first column is empty. A name can look like a currency, but a
  // record does not leave that column empty.
  const isUnit = (cell: Cell): boolean =>
    UNIT.test(String(cell)) || (!says(below[0]) && CURRENCY.test(String(cell)));
  const hasUnits = below.some(says) && below.filter(says).every(isUnit);
  const headers = names.map((name, column) =>
    hasUnits && says(below[column]) ? `${name} (${String(below[column]).replace(/[()[\]]/g, '')})` : name,
  );
  const rows = rowsUnder(own, grid, index + (hasUnits ? 2 : 1));
  checkRowCount(rows.length);
  if (!headers.some(isFilled)) refuse('file_empty');
  return { headers, rows };
}

/** Far above a row of 1,000 columns, or of the longest boundary. */
const MAX_LINE_LENGTH = 5_000_000;

/** Before parsing, which makes every cell of a line before any can be counted. */
function checkLines(text: string): void {
  for (let start = 0, lines = 1; start < text.length; lines++) {
    const end = text.indexOf('\n', start) + 1 || text.length;
    if (end - start > MAX_LINE_LENGTH) refuse('file_too_many_columns', { maximum: MAX_COLUMNS });
    // Titles, totals, blank lines and cells of several lines are not rows.
    if (lines > 11 * MAX_ROWS) checkRowCount(lines);
    start = end;
  }
}

export function readCsv(given: string, fields: readonly Field[]): Sheet {
  const text = given.replace(/\r\n?/g, '\n');
  checkLines(text);
  const parse = (delimiter: string, preview: number): { grid: Cell[][]; errors: Papa.ParseError[] } => {
    const transform = (cell: string): string => tidy(cell).replace(FORMULA_GUARD, '');
    const { data, errors } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview,
      transform,
      fastMode: false,
    });
    return { grid: data, errors };
  };
  // Titles and decimal commas mislead a count of separators, so the one that reveals the header wins.
  const tries = DELIMITERS.map((delimiter) => ({ delimiter, ...parse(delimiter, HEADER_WITHIN) }));
  const delimiter =
    bestOf(
      tries.filter(({ grid }) => grid.length > 0),
      fields,
    )?.delimiter ?? ',';
  const {
    grid,
    errors: [error],
  } = parse(delimiter, 0);
  if (error) refuse('file_quote_open', { line: (error.row ?? 0) + 1 });
  return { ...sheetOf(grid, fields), decimal: delimiter === ',' ? '.' : undefined };
}

/** Lays the rows of several sheets under one header. A column is the same one if its field is, or else its header. */
function joinSheets(parts: readonly (Sheet & { name: string })[], fields: readonly Field[]): Sheet {
  const [keys, headers, rows] = [[] as string[], [] as string[], [] as SheetRow[]];
  const places = parts.map((part) => {
    const guessed = Object.entries(columnsOf(part, fields));
    return part.headers.map((header, column) => {
      const key =
        guessed.find(([, at]) => at === column)?.[0] ??
        `${header} ${part.headers.indexOf(header) === column || column}`;
      if (!keys.includes(key)) headers[keys.push(key) - 1] = header;
      return keys.indexOf(key);
    });
  });
  for (const [index, part] of parts.entries()) {
    for (const { line, cells } of part.rows) {
      const laid: Cell[] = headers.map(() => '');
      places[index]?.forEach((place, column) => (laid[place] = cells[column] ?? ''));
      rows.push({ line: rows.length + 1, place: `${line} (${part.name})`, cells: laid });
    }
  }
  checkRowCount(rows.length);
  return { headers, rows };
}

/**
 * Reads the sheet of that name. Without a name, it reads the sheet whose header names most fields, together
 * with all that name the same fields.
 */
export function readWorkbook(all: readonly Tab[], fields: readonly Field[], name?: string): Sheet {
  const tabs = all.filter(({ grid }) => grid.some((cells) => cells.some(isFilled)));
  const offered = tabs.filter((tab) => (name === undefined ? !tab.isHidden : tab.name === name));
  if (name !== undefined && offered.length === 0) refuse('no_such_sheet', { name });
  const best = bestOf(offered, fields) ?? refuse('file_empty');
  const fieldsIn = ({ grid }: Tab): string =>
    Object.keys(guessColumns(findHeader(grid, fields).names, fields))
      .sort()
      .join();
  const wanted = fieldsIn(best);
  const read = offered.filter((tab) => tab === best || (wanted && fieldsIn(tab) === wanted));
  const parts = read.map((tab) => ({ ...sheetOf(tab.grid, fields), name: tab.name }));
  const namesOf = (some: Tab[]): string[] => some.map((tab) => tab.name);
  return {
    ...(parts.length === 1 ? (parts[0] as Sheet) : joinSheets(parts, fields)),
    tabs: { read: namesOf(read), unread: namesOf(tabs.filter((tab) => !read.includes(tab))) },
  };
}

/** CSV, XLSX, XLS or ODS, told apart by content. */
export function readSpreadsheet(
  bytes: Uint8Array,
  fileName: string,
  fields: readonly Field[],
  tab?: string,
): Promise<Sheet> {
  return unlessDamaged(fileName, async () => {
    checkSize(bytes.length);
    const other = await readOtherTabs(bytes);
    if (other) return readWorkbook(other, fields, tab);
    if (!isZip(bytes)) return readCsv(decodeText(bytes), fields);
    const archive = unzip(bytes);
    return isWorkbook(archive) ? readWorkbook(await readTabs(archive), fields, tab) : refuse('file_not_text');
  });
}
