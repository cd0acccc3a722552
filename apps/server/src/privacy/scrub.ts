import { ERASING } from '@trace/domain/modules';
import { sql } from 'kysely';
import type { Config } from '../config.ts';
import type { Database } from '../database/database.ts';
import { readSetting, writeSetting } from '../database/settings.ts';

/**
 * On a Postgres server, larger tables are not rewritten. It has users in every time zone, and a table of this
 * size already keeps them waiting for some seconds.
 */
const MAX_HOSTED_BYTES = 1e9;
const NIGHT_HOUR = 2;

async function tablesOf(db: Database): Promise<{ name: string; file: string; bytes: number }[]> {
  const { rows } = await sql<{ name: string; file: string; bytes: number }>`
    select relname as name, pg_relation_filenode(oid)::text as file, pg_total_relation_size(oid) as bytes from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and relowner = (select relowner from pg_class where oid = 'migrations'::regclass)
      and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')`.execute(db);
  return rows;
}

/**
 * Postgres leaves the bytes of what it deletes in its tables' files, its statistics and its log. After an erasure
 * this writes them all anew. Requests wait for each table, so it is done at night.
 */
export async function scrubErased({ db, config }: { db: Database; config: Config }): Promise<void> {
  // This counts the changes that erase, and not the people erased, since work that arrives late is erased by
  // a further change.
  const { rows } = await sql<{ count: string }>`
    select count(*)::text from changes where type = any(${ERASING}::text[])`.execute(db);
  const count = rows[0]?.count ?? '0';
  if (count === ((await readSetting(db, 'scrubbed_erasures')) ?? '0')) return;

  const oldFiles = new Set<string>();
  for (const { name, file, bytes } of await tablesOf(db)) {
    const isRewritten = !config.DATABASE_URL || bytes < MAX_HOSTED_BYTES;
    if (isRewritten) oldFiles.add(file);
    // Waiting behind a long query would hold up every request that came after.
    await sql`vacuum (full ${sql.lit(isRewritten)}, analyze, skip_locked) ${sql.table(name)}`.execute(db);
  }
  // This is only for the embedded store. On a Postgres server these statements need a superuser, and the
  // write-ahead log belongs to its own backups.
  if (!config.DATABASE_URL)
    for (const statement of ['vacuum full pg_statistic', 'select pg_switch_wal()', 'checkpoint'])
      await sql.raw(statement).execute(db);
  const wasSkipped = (await tablesOf(db)).some(({ file }) => oldFiles.has(file));
  if (!wasSkipped) await writeSetting(db, 'scrubbed_erasures', count);
}

/** Scrubs a Postgres server at night. The embedded store is scrubbed after its nightly backup instead. */
export async function scrubAtNight(services: { db: Database; config: Config }): Promise<void> {
  if (services.config.DATABASE_URL && new Date().getHours() === NIGHT_HOUR) await scrubErased(services);
}
