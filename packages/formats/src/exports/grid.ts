import { refuse } from '@trace/domain/refusals';
import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/universal';

export type Value = string | number | boolean | null | undefined;
/** A header and its rows. */
export type Grid = Value[][];

const FORMULA = /^'*[=+\-@\t\r]/;
const XLSX_CELL_LIMIT = 32_767;

const cellOf = (value: Value): string | number | null =>
  typeof value === 'boolean' ? (value ? 'yes' : 'no') : (value ?? null);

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
        3 + Math.max(...[headers, ...rows.slice(0, 100)].map((row) => String(row[column] ?? '').length)),
      ),
    })),
    data: [
      headers.map((header) => ({ value: String(header), fontWeight: 'bold' as const })),
      ...rows.map((row) =>
        row.map((value) =>
          typeof value === 'string' && value.length > XLSX_CELL_LIMIT
            ? refuse('too_long_for_xlsx')
            : cellOf(value),
        ),
      ),
    ],
  }));
  return new Uint8Array(await (await writeXlsxFile(sheets).toBlob()).arrayBuffer());
}
