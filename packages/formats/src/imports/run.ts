import { explain, type Problem } from '@trace/domain/engine/refusals';
import { checklistImporter } from './checklist.ts';
import type { Importer, PlannedRow, RowChange } from './importer.ts';
import type { ImportKind } from './kinds.ts';
import { plotImporter } from './plots.ts';
import { producerImporter } from './producers.ts';
import { purchaseImporter } from './purchases.ts';

export const IMPORTERS: Record<ImportKind, Importer> = {
  producers: producerImporter,
  plots: plotImporter,
  purchases: purchaseImporter,
  checklist: checklistImporter,
};

/** Small enough that others get their turn between batches. */
const BATCH_ROWS = 500;

export interface Tally {
  added: number;
  updated: number;
  unchanged: number;
  refused: number;
}

export function effectOf({ problems, changes, isNew }: PlannedRow): keyof Tally {
  if (problems.length > 0) return 'refused';
  if (changes.length === 0) return 'unchanged';
  return isNew ? 'added' : 'updated';
}

export function tally(rows: readonly PlannedRow[]): Tally {
  const counts = { added: 0, updated: 0, unchanged: 0, refused: 0 };
  for (const row of rows) counts[effectOf(row)] += 1;
  return counts;
}

/** Sends the rows' changes, and gives the rows again with what the commands refused. */
export async function runImport(
  planned: Iterable<PlannedRow>,
  apply: (changes: RowChange[]) => Promise<(Problem | undefined)[]>,
  onProgress?: (done: number) => void,
): Promise<PlannedRow[]> {
  async function send(batch: PlannedRow[]): Promise<void> {
    // A row's later changes go only once its earlier ones have been accepted.
    for (let step = 0; ; step++) {
      const due = batch.filter(({ problems, changes }) => problems.length === 0 && changes[step]);
      if (due.length === 0) return;
      const problems = await apply(due.map(({ changes }) => changes[step] as RowChange));
      for (const [index, row] of due.entries()) {
        const problem = problems[index];
        if (problem)
          row.problems = step > 0 ? [{ code: 'row_partly_saved', details: {} }, problem] : [problem];
      }
    }
  }

  const rows: PlannedRow[] = [];
  let sent = 0;
  let sending = Promise.resolve();
  // The next batch is planned while the last one is being saved.
  for (const row of planned) {
    if (rows.push({ ...row }) - sent < BATCH_ROWS) continue;
    await sending;
    onProgress?.(sent);
    sending = send(rows.slice(sent));
    sent = rows.length;
  }
  await sending;
  await send(rows.slice(sent));
  return rows;
}

/** The English sentence, led by the file's own name for the column. */
export function explainInFile({ code, details: { column, field, ...details } }: Problem): string {
  const place = column || (code.startsWith('field_') ? field : undefined);
  return `${place ? `${place}: ` : ''}${explain({ code, details })}`;
}
