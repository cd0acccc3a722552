import { refuse } from '@trace/domain/engine/refusals';
import { DOMParser, onErrorStopParsing, type Element } from '@xmldom/xmldom';
import { strFromU8, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import type { Archive } from '../files/bytes.ts';
import { checkSize, MAX_COLUMNS } from '../files/limits.ts';
import { cellOf, type Cell } from './sheet.ts';

const BYTES_PER_CELL = 8;

/** One sheet of a workbook, with its cells as the sheet shows them. */
export interface Tab {
  name: string;
  grid: Cell[][];
  isHidden: boolean;
}

export const isWorkbook = (archive: Archive): boolean => 'xl/workbook.xml' in archive;

/** A is 1, and AA is 27. */
const columnNumber = (letters: string): number =>
  letters.split('').reduce((count, letter) => count * 26 + parseInt(letter, 36) - 9, 0);

/** The library fills the whole grid up to the farthest cell, so one stray value can cost gigabytes. */
function checkGrid(sheet: Uint8Array): void {
  let [columns, rows] = [0, 0];
  for (const [, letters = '', row] of strFromU8(sheet).matchAll(/c r="([A-Z]+)(\d+)"[^<>/]*>/g)) {
    columns = Math.max(columns, columnNumber(letters));
    rows = Math.max(rows, Number(row));
  }
  if (columns > MAX_COLUMNS) refuse('file_too_many_columns', { maximum: MAX_COLUMNS });
  checkSize(columns * rows * BYTES_PER_CELL);
}

function elementsOf(archive: Archive, path: string, name: string): Element[] {
  const part = archive[path];
  return part
    ? [
        ...new DOMParser({ onError: onErrorStopParsing })
          .parseFromString(strFromU8(part), 'text/xml')
          .getElementsByTagNameNS('*', name),
      ]
    : [];
}

/** For each cell style that pads a number with zeros, to how many digits. */
function paddingsOf(archive: Archive): Map<string, number> {
  if (!/formatCode="00+"/.test(strFromU8(archive['xl/styles.xml'] ?? new Uint8Array()))) return new Map();
  const widths = new Map(
    elementsOf(archive, 'xl/styles.xml', 'numFmt').map((format) => [
      format.getAttribute('numFmtId'),
      /^00+$/.exec(format.getAttribute('formatCode') ?? '')?.[0].length ?? 0,
    ]),
  );
  const styles = elementsOf(archive, 'xl/styles.xml', 'xf').filter(
    (xf) => xf.parentNode?.localName === 'cellXfs',
  );
  return new Map(styles.map((xf, index) => [String(index), widths.get(xf.getAttribute('numFmtId')) ?? 0]));
}

/** The library gives stored values only, so the zeros that a style shows in front are put there here. */
function padNumbers(grid: Cell[][], xml: string, paddings: Map<string, number>): void {
  for (const [, letters = '', row, style = ''] of xml.matchAll(/c r="([A-Z]+)(\d+)"[^<>]*? s="(\d+)"/g)) {
    const [cells, column, width] = [grid[Number(row) - 1], columnNumber(letters) - 1, paddings.get(style)];
    if (cells && width && /^\d+$/.test(String(cells[column])))
      cells[column] = String(cells[column]).padStart(width, '0');
  }
}

/** Its first column, and its first and last rows, all counted from 0. */
type Merge = Record<'column' | 'first' | 'last', number>;

/** Text that is merged down a column holds for each of its rows. A figure may be their sum, so it is not repeated. */
export function fillDown(grid: Cell[][], merges: readonly Merge[]): void {
  let filled = 0;
  for (const { column, first, last } of merges) {
    const value = grid[first]?.[column];
    if (typeof value !== 'string') continue;
    // A merge may reach past the last record, and must not make one of an empty row.
    for (const cells of grid.slice(first + 1, last + 1)) {
      checkSize(++filled * BYTES_PER_CELL);
      if (cells.some((cell) => cell !== '' && cell !== value)) cells[column] = value;
    }
  }
}

const mergesIn = (xml: string): Merge[] =>
  [...xml.matchAll(/mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g)].map(([, letters = '', from, to]) => ({
    column: columnNumber(letters) - 1,
    first: Number(from) - 1,
    last: Number(to) - 1,
  }));

export async function readTabs(archive: Archive): Promise<Tab[]> {
  for (const [name, part] of Object.entries(archive)) if (name.startsWith('xl/worksheets/')) checkGrid(part);
  // Stored again without compression: the library would inflate in workers, which phones lack, and without a limit.
  const tabs = await readXlsxFile(zipSync(archive, { level: 0 }).buffer as ArrayBuffer);
  const listed = elementsOf(archive, 'xl/workbook.xml', 'sheet');
  const links = elementsOf(archive, 'xl/_rels/workbook.xml.rels', 'Relationship');
  const paddings = paddingsOf(archive);
  return tabs.map(({ sheet: name, data }) => {
    const entry = listed.find((sheet) => sheet.getAttribute('name') === name);
    const target = links
      .find((link) => link.getAttribute('Id') === entry?.getAttribute('r:id'))
      ?.getAttribute('Target');
    const xml = strFromU8(archive[`xl/${target?.replace(/^\/xl\//, '')}`] ?? new Uint8Array());
    const grid = data.map((row) => row.map(cellOf));
    if (paddings.size > 0) padNumbers(grid, xml, paddings);
    fillDown(grid, mergesIn(xml));
    return { name, grid, isHidden: /hidden/i.test(entry?.getAttribute('state') ?? '') };
  });
}
