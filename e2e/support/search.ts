import { sql } from 'kysely';
import type { TestServer } from './server.ts';

/** The server's tables in which any row holds this text. */
export async function tablesHolding({ services: { db } }: TestServer, text: string) {
  const tables = await sql<{ name: string }>`select tablename as name from pg_tables
    where schemaname = 'public' and tablename <> 'spatial_ref_sys'`.execute(db);
  const found = [];
  for (const { name } of tables.rows) {
    const { rows } =
      await sql`select 1 from ${sql.table(name)} held where strpos(held::text, ${text}) > 0 limit 1`.execute(
        db,
      );
    if (rows.length > 0) found.push(name);
  }
  return found;
}
