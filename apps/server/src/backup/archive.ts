import { sql } from 'kysely';
import { z } from 'zod';
import type { OrgTransaction } from '../database/database.ts';

/**
 * A backup is a gzipped tar: `manifest.json`, then `tables/<name>/<n>.json` with rows as JSON, then
 * `photos/<key>`, then `end`. It names no database, so it also moves a store from one to another.
 */
export const manifestSchema = z.object({
  format: z.literal(1),
  created_at: z.string(),
  migrations: z.array(z.string()),
  /** Where the journal was kept, which a restore on the same machine then finds by itself. */
  journal: z.string().optional(),
  /** Set for an automatic backup, which holds no photos: how many lie in the folder beside it. */
  photos_beside: z.int().optional(),
});

export type Manifest = z.output<typeof manifestSchema>;

export const MANIFEST = 'manifest.json';
export const END = 'end';

export interface StoredTable {
  name: string;
  /** Without those that the database works out itself. */
  columns: string[];
  /** The columns that count up by themselves. */
  counters: string[] | null;
}

/** The product's tables as the store has them now, so that no new table can be forgotten. */
export async function storedTables(tx: OrgTransaction): Promise<StoredTable[]> {
  const { rows } = await sql<StoredTable>`
    select relname as name, json_agg(attname order by attnum) as columns, json_agg(attname) filter (where attidentity <> '') as counters
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'p') and not relispartition and relname <> 'migrations'
      and relowner = (select relowner from pg_class where oid = 'migrations'::regclass)
      and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(tx);
  return rows;
}
