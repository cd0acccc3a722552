import { commandOfType, HOLDINGS, isIntent, readIntent } from '@trace/domain/modules';
import { anonymous } from '@trace/domain/privacy/anonymous';
import { photoKeysIn } from '@trace/domain/values/photo-key';
import { sql, type RawBuilder } from 'kysely';
import type { Link } from '../link/link.ts';
import { listOf } from '../storage/replica.ts';
import { readSettings, writeSettings } from '../storage/settings.ts';
import type { EntryState, LocalDb } from '../storage/tables.ts';

const ANSWERED = new Set<EntryState>(['settled', 'refused', 'conflict']);

/**
 * Clears one erased producer from the device. It returns false while a change about them has yet to be
 * answered.
 */
async function forget(db: LocalDb, producerId: string): Promise<boolean> {
  const subjects = [
    sql`select ${producerId} as id`,
    sql`select id from cases where person_id = ${producerId}`,
    sql`select id from former_rows where producer_id = ${producerId}`,
    ...HOLDINGS.map(
      (record) => sql`select id from ${sql.table(record.name)} where producer_id = ${producerId}`,
    ),
  ];
  const { rows } = await sql<{ id: string }>`${sql.join(subjects, sql` union all `)}`.execute(db);
  const mentions = (text: RawBuilder<unknown>): RawBuilder<boolean> =>
    sql`exists (select 1 from json_each(${rows.map(({ id }) => id)}) subject where instr(${text}, subject.value))`;

  const inDraft = mentions(sql`drafts.name || drafts.data`);
  const drafts = await db.deleteFrom('drafts').where(inDraft).returning('data').execute();
  const entries = await db
    .selectFrom('outbox')
    .selectAll()
    .where(mentions(sql`outbox.data`))
    .execute();
  await db
    .deleteFrom('photos')
    .where('key', 'in', listOf(photoKeysIn(JSON.stringify([drafts, entries]))))
    .execute();
  for (const entry of entries.filter(({ state }) => ANSWERED.has(state))) {
    const command = commandOfType(entry.type);
    const data = command ? anonymous(command, entry.data) : {};
    if (isIntent(readIntent({ ...entry, data })))
      await db.updateTable('outbox').set({ data }).where('id', '=', entry.id).execute();
    else await db.deleteFrom('outbox').where('id', '=', entry.id).execute();
  }
  return entries.every(({ state }) => ANSWERED.has(state));
}

/** The pull has blanked the records of erased producers. This clears them from the queue, drafts and photos. */
export async function forgetErased(link: Link): Promise<void> {
  const forgotten = JSON.parse((await readSettings(link.db)).forgotten ?? '[]') as string[];
  const due = await link.db
    .selectFrom('erasures')
    .select('id')
    .where('id', 'not in', listOf(forgotten))
    .execute();
  if (due.length === 0) return;
  await link.write(async (db) => {
    for (const { id } of due) if (await forget(db, id)) forgotten.push(id);
    // The dashboard's stored figures go too, since they place producers on a map.
    await writeSettings(db, {
      forgotten: JSON.stringify(forgotten),
      last_figures: undefined,
      needs_scrub: 'yes',
    });
  });
}
