import { APPLIED, isOpen } from '@trace/domain/engine/protocol';
import type { Problem } from '@trace/domain/engine/refusals';
import type { Intent } from '@trace/domain/engine/run';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { Rights } from '../database/tables.ts';
import type { Entry } from './audit-log.ts';
import type { BatchLine, ChangeJournal, JournalledChange } from './change-journal.ts';

export interface Journalled {
  entry: Entry;
  actor: Rights;
  intent: Intent | Problem;
  turn: number;
}

/**
 * The journal's line for a batch. A refused change keeps no data, nor the member code that its refusal may
 * quote.
 */
export function lineOf(
  batch: Omit<BatchLine, 'actors' | 'changes'>,
  decided: readonly Journalled[],
): BatchLine {
  const actors = new Map<Rights, number>();
  const changes = decided.map(({ entry, actor, intent, turn }): JournalledChange => {
    if (!actors.has(actor)) actors.set(actor, actors.size);
    const { id, type, device_id, user_id, schema_version, acted_at, received_at, seen_step, digest } = entry;
    const counts = entry.status === APPLIED || isOpen(entry.status);
    const refusal = counts
      ? undefined
      : { code: entry.code, details: { ...entry.details, code: undefined }, makes: entry.makes };
    // The id must come right before the data, since that is how an erasure finds the data in the file.
    return {
      id,
      data: counts && 'data' in intent ? intent.data : null,
      type,
      device_id,
      user_id,
      schema_version,
      acted_at,
      received_at,
      seen_step,
      digest,
      actor: actors.get(actor) as number,
      turn,
      refusal: refusal as JournalledChange['refusal'],
    };
  });
  return { ...batch, actors: [...actors.keys()], changes };
}

export interface RowKeeper {
  db: Database;
  changeJournal: ChangeJournal;
}

/** For what is stored by other means than a command, and cannot be worked out again. */
export async function journalRows(
  { db, changeJournal }: RowKeeper,
  table: string,
  key: Record<string, string>,
): Promise<void> {
  const which = sql.join(
    Object.entries(key).map(([column, value]) => sql`${sql.ref(column)} = ${value}`),
    sql` and `,
  );
  const { rows } = await sql<{ found: object }>`
    select row_to_json(stored) as found from ${sql.table(table)} stored where ${which}`.execute(db);
  await changeJournal.add(Date.now(), { kind: 'rows', table, rows: rows.map(({ found }) => found) });
}
