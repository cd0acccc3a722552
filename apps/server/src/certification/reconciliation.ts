import type { Reconciliation } from '@trace/domain/certification/reports';
import { toKg } from '@trace/domain/quantity';
import { sql } from 'kysely';
import type { OrgTransaction } from '../database/database.ts';
import { readScope } from './scope.ts';

/**
 * Certified mass, under one standard or under any. What goes into a process or a split and does not come
 * out of it is lost, as is what was written off.
 */
export async function reconcile(
  tx: OrgTransaction,
  season?: string,
  family?: string,
): Promise<Reconciliation> {
  const { org, own, starts, ends } = await readScope(tx, { season });
  const share = family ? sql`coalesce((claims ->> ${family})::float8, 0)` : sql`certified_share`;
  const from = sql`(${starts}::date::timestamp at time zone ${org.time_zone})`;
  const until = sql`((${ends}::date + 1)::timestamp at time zone ${org.time_zone})`;
  const { rows } = await sql<Record<keyof Reconciliation, number | null>>`
    with held as not materialized (
      select lots.id, made_at, made_by, qty_g, remaining_g, ${share} * coalesce(density, 1) as weight
      from ${own('lots')} join ${own('commodities')} on commodities.id = commodity_id where ${share} > 0),
    moves as (
      select made_at as at, case when made_by in ('purchase', 'intake', 'receipt') then 'in' else 'inner' end as way, qty_g * weight as grams from held
      union all
      select at, case when kind in ('dispatch', 'cancel') then 'out' else 'inner' end, -drawn_g * weight
      from ${own('lot_events')} join held on held.id = lot_id where drawn_g <> 0)
    select sum(grams) filter (where at < ${from}) as opening,
      sum(grams) filter (where at >= ${from} and at < ${until} and way = 'in') as "in",
      -sum(grams) filter (where at >= ${from} and at < ${until} and way = 'out') as "out",
      -sum(grams) filter (where at >= ${from} and at < ${until} and way = 'inner') as lost,
      (select sum(remaining_g * weight) from held) - coalesce(sum(grams) filter (where at >= ${until}), 0) as closing
    from moves`.execute(tx);
  return Object.fromEntries(
    Object.entries(rows[0] ?? {}).map(([name, grams]) => [name, toKg(Math.round(grams ?? 0))]),
  ) as Reconciliation;
}
