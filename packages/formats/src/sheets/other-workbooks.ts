import { refuse } from '@trace/domain/engine/refusals';
import { strFromU8, zipSync } from 'fflate';
import { isZip, unzip } from '../files/bytes.ts';
import { cellOf } from './sheet.ts';
import { fillDown, type Tab } from './workbook.ts';

const COMPOUND_FILE = '\u00d0\u00cf\u0011\u00e0';

/** The sheets of an XLS or ODS file, or nothing if it is neither. Their library loads only when one comes. */
export async function readOtherTabs(bytes: Uint8Array): Promise<Tab[] | undefined> {
  const start = strFromU8(bytes.subarray(0, 90), true);
  if (start.startsWith('SQLite format 3')) refuse('map_format_unread', { format: 'GeoPackage' });
  const isOds = isZip(bytes) && start.includes('opendocument.spreadsheet');
  if (!isOds && !start.startsWith(COMPOUND_FILE)) return undefined;
  const { readOds, readXls } = await import('hucre');
  // Unzipped here, where the size is limited.
  const { sheets } = await (isOds ? readOds(zipSync(unzip(bytes), { level: 0 })) : readXls(bytes));
  return sheets.map(({ name, rows, merges = [], hidden, veryHidden }) => {
    const grid = rows.map((row) => Array.from(row, cellOf));
    fillDown(
      grid,
      merges.map(({ startCol, startRow, endRow }) => ({ column: startCol, first: startRow, last: endRow })),
    );
    return { name, grid, isHidden: Boolean(hidden ?? veryHidden) };
  });
}
