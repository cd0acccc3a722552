import { readdir, readFile } from 'node:fs/promises';
import { sql, type Kysely } from 'kysely';
import type { Tables } from './tables.ts';

const FOLDER = new URL('./migrations/', import.meta.url);
const MIGRATION_LOCK = 7_420_001;

/** Applies the missing migrations in name order, all or none. Servers that start together take turns. */
export async function migrate(db: Kysely<Tables>): Promise<void> {
  const known = (await readdir(FOLDER)).toSorted();
  await db.transaction().execute(async (tx) => {
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
    await sql`create table if not exists migrations (name text primary key, applied_at timestamptz not null default now())`.execute(
      tx,
    );
    const applied = (await sql<{ name: string }>`select name from migrations`.execute(tx)).rows.map(
      (row) => row.name,
    );
    if (applied.some((name) => !known.includes(name))) {
      throw new Error(
        'This store was written by a newer version of the product. It is untouched; upgrade to open it.',
      );
    }
    for (const name of known.filter((file) => !applied.includes(file))) {
      await sql.raw(await readFile(new URL(name, FOLDER), 'utf8')).execute(tx);
      await sql`insert into migrations (name) values (${name})`.execute(tx);
    }
  });
}
