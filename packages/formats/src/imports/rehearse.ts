import type { Actor } from '@trace/domain/engine/command';
import type { AnyRow } from '@trace/domain/engine/record-type';
import type { Problem } from '@trace/domain/engine/refusals';
import { decide, prefetch } from '@trace/domain/engine/run';
import { Workspace, type Storage } from '@trace/domain/engine/workspace';
import { lotSerial } from '@trace/domain/ledger/label';
import { FOLLOWERS, isIntent, readIntent } from '@trace/domain/modules';
import { readAll, readAmong, slicesOf, type Read, type TableName } from '../files/stored.ts';
import type { PlannedRow } from './importer.ts';
import { runImport, type Apply } from './run.ts';

/** Rows that see each other's effects. All of a large file's would take several times its size in memory. */
const ROWS_TOGETHER = 5000;

/** Who would send the changes. */
export interface Sender {
  orgId: string;
  actor: Actor;
}

/** It sees what a device of the sender's would. */
function storageOver(stored: Read, orgId: string): Storage {
  let lotCount = 0;
  return {
    orgId,
    side: 'device',
    async load(_, { name }, column, values) {
      const query = { table: name as TableName };
      const rows = await (column === 'org_id'
        ? readAll(stored, query)
        : readAmong(stored, query, column, values));
      return rows as AnyRow[];
    },
    hasMoreThan: async (_, { name }, count) =>
      (await stored({ table: name as TableName, columns: [], page: { limit: count + 1 } })).length > count,
    mayLack: () => false,
    loadLotsAhead: async () => [],
    nextLotSerial: () => lotSerial('DRY', ++lotCount),
  };
}

/** Decides changes as they would be decided, each after those before it, and saves none. */
function dryApply(stored: Read, { orgId, actor }: Sender, newId: () => string): Apply {
  const workspace = new Workspace(storageOver(stored, orgId), FOLLOWERS);
  const now = new Date().toISOString();
  let turn = 0;
  return async (changes) => {
    const intents = changes.map(readIntent);
    await prefetch(workspace, intents.filter(isIntent));
    const problems: (Problem | undefined)[] = [];
    for (const intent of intents) {
      const occasion = { changeId: newId(), actor, deviceId: 'import', now, actedAt: now, turn: turn++ };
      problems.push(isIntent(intent) ? (await decide(workspace, occasion, intent)).problem : intent);
    }
    return problems;
  };
}

/** The rows again, with what their commands would refuse. */
export async function rehearse(
  planned: readonly PlannedRow[],
  stored: Read,
  sender: Sender,
  newId: () => string,
): Promise<PlannedRow[]> {
  const rehearsed: PlannedRow[][] = [];
  for (const slice of slicesOf(planned, ROWS_TOGETHER))
    rehearsed.push(await runImport(slice, dryApply(stored, sender, newId)));
  return rehearsed.flat();
}
