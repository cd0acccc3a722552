import { refuse } from '@trace/domain/refusals';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/universal';
import { withoutDate } from './values.ts';

/** A date's UTC fields are the day and time to show, since a spreadsheet has no time zones. */
export type Value = string | number | boolean | Date | null | undefined;
/** A header and its rows. */
export type Grid = Value[][];

const FORMULA = /^'*[=+\-@\t\r]/;
const XLSX_CELL_LIMIT = 32_767;

function cellOf(given: Value): string | number | null {
  const value = withoutDate(given);
  return typeof value === 'boolean' ? (value ? 'yes' : 'no') : (value ?? null);
}

function typedCellOf(value: Value): string | number | null | { value: Date; format: string } {
  if (typeof value === 'string' && value.length > XLSX_CELL_LIMIT) refuse('too_long_for_xlsx');
  if (!(value instanceof Date)) return cellOf(value);
  return { value, format: String(cellOf(value)).includes(':') ? 'yyyy-mm-dd hh:mm' : 'yyyy-mm-dd' };
}

/** With the byte order mark that Excel needs, and an apostrophe before text that it would run as a formula. */
export function writeCsv(grid: Grid): Uint8Array {
  return strToU8(
    `\ufeff${Papa.unparse(
      grid.map((row) => row.map(cellOf)),
      { escapeFormulae: FORMULA },
    )}\r\n`,
  );
}

/** Text cells are typed as text, so they are never formulas and keep their leading zeros. */
export async function writeXlsx(tabs: Record<string, Grid>): Promise<Uint8Array> {
  const sheets = Object.entries(tabs).map(([name, [headers = [], ...rows]]) => ({
    sheet: name.replace(/[[\]/\\:*?]/g, ' ').slice(0, 31),
    stickyRowsCount: 1,
    columns: headers.map((_, column) => ({
      width: Math.min(
        50,
        3 +
          Math.max(
            ...[headers, ...rows.slice(0, 100)].map((row) => String(cellOf(row[column]) ?? '').length),
          ),
      ),
    })),
    data: [
      headers.map((header) => ({ value: String(header), fontWeight: 'bold' as const })),
      ...rows.map((row) => row.map(typedCellOf)),
    ],
  }));
  return new Uint8Array(await (await writeXlsxFile(sheets).toBlob()).arrayBuffer());
}
