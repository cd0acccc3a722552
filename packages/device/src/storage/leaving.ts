import { HOLDINGS, recordNamed } from '@trace/domain/modules';
import { sql } from 'kysely';
import { listOf } from './replica.ts';
import { writeSettings } from './settings.ts';
import type { LocalDb } from './tables.ts';

/**
 * Deletes the rows that are no longer this device's. Changes in the outbox may name them, so whose they were is
 * remembered: an erasure must still find those changes.
 */
export async function letGo(db: LocalDb, gone: Record<string, string[]>): Promise<void> {
  for (const [name, ids] of Object.entries(gone)) {
    const record = recordNamed(name);
    if (!record) continue;
    const isGone = sql`id in ${listOf(ids)}`;
    if (HOLDINGS.includes(record))
      await sql`insert or replace into former_rows select id, producer_id from ${sql.table(name)}
        where ${isGone} and producer_id is not null and id in (select atom from outbox, json_tree(outbox.data))`.execute(
        db,
      );
    await sql`delete from ${sql.table(name)} where ${isGone}`.execute(db);
  }
  // SQLite keeps deleted bytes in the file, where whoever finds the phone could read them.
  if (gone.producers) await writeSettings(db, { needs_scrub: 'yes' });
}
