import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { readSetting, writeSetting } from '../database/settings.ts';

/**
 * Postgres leaves the bytes of what it deletes in its tables' files, its statistics and its log. After an erasure
 * this writes them all anew. Requests wait for each table, so it is for the embedded store, at night.
 */
export async function scrubErased(db: Database): Promise<void> {
  // Late work is erased by a further change, so it is those that are counted.
  const { rows } = await sql<{ count: string }>`
    select count(*)::text from changes where type = 'producer.withdraw_consent'`.execute(db);
  const count = rows[0]?.count ?? '0';
  if (count === ((await readSetting(db, 'scrubbed_erasures')) ?? '0')) return;

  const tables = await sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
  for (const { name } of tables.rows) await sql`vacuum (full, analyze) ${sql.table(name)}`.execute(db);
  for (const statement of ['vacuum full pg_statistic', 'select pg_switch_wal()', 'checkpoint'])
    await sql.raw(statement).execute(db);
  await writeSetting(db, 'scrubbed_erasures', count);
}
