import { explain, type Problem } from '@trace/domain/engine/refusals';
import type { ImportKind } from '@trace/domain/imports/kinds';
import { checklistImporter } from './checklist.ts';
import type { Importer, PlannedRow, RowChange } from './importer.ts';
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

/**
 * Whether a row's first change was saved and a later one refused. It is listed as refused, so that the
 * reasons are seen.
 */
export const isPartlySaved = ({ problems }: PlannedRow): boolean => problems[0]?.code === 'row_partly_saved';

/** Saves changes in order, and gives each one's refusal. */
export type Apply = (changes: RowChange[]) => Promise<(Problem | undefined)[]>;

/** Hears of each batch of rows before it is sent, and again with what was refused. */
export interface Witness {
  before(batch: readonly PlannedRow[]): Promise<void>;
  after(batch: readonly PlannedRow[]): Promise<void>;
}

/** A row's further changes go only once its first has been accepted. */
async function sendBatch(batch: readonly PlannedRow[], apply: Apply): Promise<void> {
  const firsts = batch.flatMap((row) => (row.problems.length === 0 && row.changes[0] ? row : []));
  if (firsts.length === 0) return;
  const refused = await apply(firsts.map(({ changes }) => changes[0] as RowChange));
  const further = firsts.flatMap((row, index) => {
    const problem = refused[index];
    if (problem) row.problems = [problem];
    return problem ? [] : row.changes.slice(1).map((change) => ({ row, change }));
  });
  if (further.length === 0) return;
  for (const [index, problem] of (await apply(further.map(({ change }) => change))).entries()) {
    const row = further[index]?.row;
    if (problem && row?.problems.length === 0)
      row.problems = [{ code: 'row_partly_saved', details: {} }, problem];
  }
}

/** Sends the rows' changes, and gives the rows again with what the commands refused. */
export async function runImport(
  planned: Iterable<PlannedRow>,
  apply: Apply,
  witness?: Witness,
  onProgress?: (done: number) => void,
): Promise<PlannedRow[]> {
  async function send(batch: PlannedRow[]): Promise<void> {
    await witness?.before(batch);
    await sendBatch(batch, apply);
    await witness?.after(batch);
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
