import { sql } from 'kysely';
import type { Database } from './database.ts';

/**
 * Does for the embedded store what autovacuum does for a Postgres server. A table is due when its file has
 * grown by a quarter, which dead rows and new rows both cause.
 */
export async function vacuumGrownTables(db: Database): Promise<void> {
  const grown = await sql<{ name: string }>`
    select relname as name from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace
      and pg_relation_size(oid) / current_setting('block_size')::int > relpages * 1.25 + 8`.execute(db);
  // Two statements, so that waiting requests get the one connection in between.
  for (const { name } of grown.rows) {
    await sql`vacuum ${sql.table(name)}`.execute(db);
    await sql`analyze ${sql.table(name)}`.execute(db);
  }
}
