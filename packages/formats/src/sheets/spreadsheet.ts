import { refuse } from '@trace/domain/engine/refusals';
import { strFromU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';
import { decodeText, isZip, unlessDamaged, unzip, type Archive } from '../files/bytes.ts';
import { checkRowCount, checkSize, MAX_COLUMNS, MAX_ROWS } from '../files/limits.ts';
import { guessColumns, type Cell, type Field, type Sheet } from './sheet.ts';

const HEADER_WITHIN = 30;
const BYTES_PER_CELL = 8;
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

/** The row that names most fields is the header. What stands above it is a title. */
function findHeader(grid: Cell[][], fields: readonly Field[]): { index: number; score: number } {
  let best = { index: 0, score: -1 };
  for (const [index, cells] of grid.slice(0, HEADER_WITHIN).entries()) {
    if (cells.length > MAX_COLUMNS) refuse('file_too_many_columns', { maximum: MAX_COLUMNS });
    const named = Object.keys(guessColumns(cells.map(String), fields)).length;
    const score = named || cells.filter(isFilled).length / (MAX_COLUMNS + 1);
    if (score > best.score) best = { index, score };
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

function sheetOf(grid: Cell[][], fields: readonly Field[]): Sheet {
  const { index } = findHeader(grid, fields);
  const [names = [], below = []] = grid.slice(index, index + 2);
  // A name can look like a currency, but a record does not leave its first column empty.
  const isUnit = (cell: Cell): boolean =>
    UNIT.test(String(cell)) || (!says(below[0]) && CURRENCY.test(String(cell)));
  const hasUnits = below.some(says) && below.filter(says).every(isUnit);
  const headers = names.map((name, column) =>
    hasUnits && says(below[column])
      ? `${name} (${String(below[column]).replace(/[()[\]]/g, '')})`
      : String(name),
  );
  const isHeader = (cells: Cell[]): boolean => names.every((name, column) => name === cells[column]);
  const isRecord = (cells: Cell[]): boolean =>
    cells.some(says) && !isHeader(cells) && !TOTAL.test(String(cells.find(isFilled)));
  const rows = grid
    .map((cells, at) => ({ line: at + 1, cells }))
    .filter(({ line, cells }) => line > index + (hasUnits ? 2 : 1) && isRecord(cells));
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

export function cellOf(value: unknown): Cell {
  if (typeof value === 'number') return Number.isNaN(value) ? '' : value;
  if (typeof value === 'string') return tidy(value);
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? '' : value.toISOString().slice(0, 10);
  return value === null || value === undefined ? '' : JSON.stringify(value);
}

export const isWorkbook = (archive: Archive): boolean => 'xl/workbook.xml' in archive;

/** The library fills the whole grid up to the farthest cell, so one stray value can cost gigabytes. */
function checkGrid(sheet: Uint8Array): void {
  let [columns, rows] = [0, 0];
  for (const [, letters = '', row] of strFromU8(sheet).matchAll(/c r="([A-Z]+)(\d+)"[^<>/]*>/g)) {
    columns = Math.max(
      columns,
      letters.split('').reduce((count, letter) => count * 26 + parseInt(letter, 36) - 9, 0),
    );
    rows = Math.max(rows, Number(row));
  }
  if (columns > MAX_COLUMNS) refuse('file_too_many_columns', { maximum: MAX_COLUMNS });
  checkSize(columns * rows * BYTES_PER_CELL);
}

/** The sheet whose header names most fields. */
export async function readWorkbook(archive: Archive, fields: readonly Field[]): Promise<Sheet> {
  for (const [name, part] of Object.entries(archive)) if (name.startsWith('xl/worksheets/')) checkGrid(part);
  // Stored again without compression: the library would inflate in workers, which phones lack, and without a limit.
  const tabs = await readXlsxFile(zipSync(archive, { level: 0 }).buffer as ArrayBuffer);
  const grids = tabs.map(({ data }) => ({ grid: data.map((row) => row.map(cellOf)) }));
  const styles = strFromU8(archive['xl/styles.xml'] ?? new Uint8Array());
  const paddedTo = Math.max(
    0,
    ...[...styles.matchAll(/formatCode="(00+)"/g)].map(([, zeros = '']) => zeros.length),
  );
  return { ...sheetOf(bestOf(grids, fields)?.grid ?? [], fields), paddedTo };
}

/** CSV or XLSX, told apart by content. */
export function readSpreadsheet(
  bytes: Uint8Array,
  fileName: string,
  fields: readonly Field[],
): Promise<Sheet> {
  return unlessDamaged(fileName, async () => {
    checkSize(bytes.length);
    if (!isZip(bytes)) return readCsv(decodeText(bytes), fields);
    const archive = unzip(bytes);
    return isWorkbook(archive) ? readWorkbook(archive, fields) : refuse('file_not_text');
  });
}
