import type { Problem } from '@trace/domain/engine/refusals';
import { slicesOf } from '../files/stored.ts';
import { writeCsv } from '../grids/grid.ts';
import type { Sheet } from '../sheets/sheet.ts';
import type { PlannedRow } from './importer.ts';

const WORDED_AT_ONCE = 1000;

export const shapeCell = (shape: unknown): string =>
  typeof shape === 'string' ? shape : JSON.stringify(shape ?? null);

/** The refused rows as they came, each with its reasons, in a file that can be corrected and imported. */
export async function writeRefused(
  sheet: Sheet,
  rows: readonly PlannedRow[],
  sayEach: (problemsOfRows: Problem[][]) => Promise<string[]>,
): Promise<Uint8Array> {
  const refused = rows.filter(({ problems }) => problems.length > 0);
  const reasons = new Map<number, string | undefined>();
  for (const batch of slicesOf(refused, WORDED_AT_ONCE)) {
    const said = await sayEach(batch.map(({ problems }) => problems));
    for (const [index, { line }] of batch.entries()) reasons.set(line, said[index]);
  }
  const lines = sheet.rows.flatMap(({ line, place, cells, shape }) => {
    if (!reasons.has(line)) return [];
    const drawn = sheet.hasShapes ? [shapeCell(shape)] : [];
    return [[place ?? line, reasons.get(line), ...drawn, ...cells]];
  });
  return writeCsv([['Row', 'Reason', ...(sheet.hasShapes ? ['Shape'] : []), ...sheet.headers], ...lines]);
}
