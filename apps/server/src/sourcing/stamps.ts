import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';

/** The tables in which a supplier's change can alter what is known of goods that it has delivered. */
const TELLING_TABLES = [
  'plots',
  'supplier_plots',
  'overrules',
  'producers',
  'purchase_corrections',
  'certificates',
  'assessments',
  'statements',
];

/**
 * For each organization, a text that changes whenever one of `TELLING_TABLES` does. A day's buying does not
 * change it.
 */
export type Stamps = Record<string, string>;

/** For a buyer, and every organization that has sold to it however indirectly. */
export async function readStamps(db: Database, buyerId: string): Promise<Stamps> {
  const lastSteps = TELLING_TABLES.map(
    (table) => sql`(select max(step) from ${sql.table(table)} where org_id = chain.id)`,
  );
  const { rows } = await sql<{ id: string; stamp: string }>`
    with recursive chain (id) as (
      select ${buyerId}::uuid
      union
      select partner_org_id from chain join suppliers on org_id = chain.id where partner_org_id is not null)
    select id, md5(json_build_array(${sql.join(lastSteps)},
      (select max(step) from standings where org_id = chain.id and facility_id is not null),
      (select revision from trace_revisions where org_id = chain.id),
      (select array_agg(id order by id) from forest_datasets where org_id = chain.id))::text) as stamp
    from chain`.execute(db);
  return Object.fromEntries(rows.map(({ id, stamp }) => [id, stamp]));
}

/**
 * A stamp of what the buyer itself adds to the row named `lots`: its forest data, what was disclosed to it,
 * and an intake's plots.
 */
export const ownStampOf = (buyerId: string): RawBuilder<string> => sql`md5(json_build_array(
  (select forest_edition()), (select forest_edition(${buyerId}::uuid)), lots.sources -> 0 ->> 'disclose', lots.ingredient,
  case when made_by = 'intake' then array[
    (select max(step) from overrules where org_id = ${buyerId}),
    (select max(step) from supplier_plots where org_id = ${buyerId} and lot_id = lots.id)] end)::text)`;
