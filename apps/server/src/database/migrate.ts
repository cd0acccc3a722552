import { readdirSync, readFileSync } from 'node:fs';
import { sql } from 'kysely';
import type { Database, OrgTransaction } from './database.ts';
import { addPlotGeometry } from './postgis.ts';

const FOLDER = new URL('./migrations/', import.meta.url);
const MIGRATION_LOCK = 7_420_001;

export const MIGRATIONS: readonly string[] = readdirSync(FOLDER).toSorted();

export function refuseNewer(applied: readonly string[], what: string): void {
  if (applied.some((name) => !MIGRATIONS.includes(name))) {
    throw new Error(
      `This ${what} was written by a newer version of the product. It is untouched; upgrade to open it.`,
    );
  }
}

export async function appliedMigrations(db: Database): Promise<string[]> {
  const { rows } = await sql<{
    found: boolean;
  }>`select to_regclass('migrations') is not null as found`.execute(db);
  if (!rows[0]?.found) return [];
  return (await sql<{ name: string }>`select name from migrations`.execute(db)).rows
    .map(({ name }) => name)
    .toSorted();
}

/** Applies those of `wanted` that are missing, in name order. Servers that start together take turns. */
export async function migrateWithin(
  tx: OrgTransaction,
  wanted: readonly string[] = MIGRATIONS,
): Promise<void> {
  await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(tx);
  await sql`create table if not exists migrations (name text primary key, applied_at timestamptz not null default now())`.execute(
    tx,
  );
  const applied = await appliedMigrations(tx);
  refuseNewer(applied, 'store');
  for (const name of wanted.filter((file) => !applied.includes(file))) {
    await sql.raw(readFileSync(new URL(name, FOLDER), 'utf8')).execute(tx);
    await sql`insert into migrations (name) values (${name})`.execute(tx);
  }
  await addPlotGeometry(tx);
}

/** All of the missing migrations, or none. */
export const migrate = (db: Database): Promise<void> => db.transaction().execute((tx) => migrateWithin(tx));
