import type { Problem } from '@trace/domain/refusals';
import { writeCsv } from '../exports/grid.ts';
import type { Sheet } from '../sheets/sheet.ts';
import type { PlannedRow } from './importer.ts';

/** The refused rows as they came, each with its reasons, in a file that can be corrected and imported. */
export function writeRefused(
  sheet: Sheet,
  rows: readonly PlannedRow[],
  say: (problem: Problem) => string,
): Uint8Array {
  const problemsAt = new Map(rows.map(({ line, problems }) => [line, problems]));
  const lines = sheet.rows.flatMap(({ line, cells, shape }) => {
    const problems = problemsAt.get(line) ?? [];
    if (problems.length === 0) return [];
    const drawn = sheet.hasShapes ? [typeof shape === 'string' ? shape : JSON.stringify(shape)] : [];
    return [[line, problems.map(say).join(' '), ...drawn, ...cells]];
  });
  return writeCsv([['Row', 'Reason', ...(sheet.hasShapes ? ['Shape'] : []), ...sheet.headers], ...lines]);
}
