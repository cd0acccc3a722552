import { isGood, STATUSES, type Status } from '@trace/domain/farms/producers/status';
import { dueIfBefore } from '@trace/domain/inspections/inspections';
import type { Cluster, ImsDashboard } from '@trace/domain/standings/reports';
import { sum } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import { readScope, type Filters } from '../base/scope.ts';
import type { OrgTransaction } from '../database/database.ts';

type Counts = Pick<
  ImsDashboard,
  'lapsed' | 'inspections_due' | 'awaiting_review' | 'open_actions' | 'overdue_actions'
>;

const MAX_CLUSTERS = 2000;

/** Statuses and what is due are today's. The season picks purchases, and inspections with their actions. */
export async function readImsDashboard(
  tx: OrgTransaction,
  filters: Filters,
  isSectioned: boolean,
): Promise<ImsDashboard> {
  const { today, choices, own, inSeason, inRegion } = await readScope(tx, filters, isSectioned);
  const isOfRegion = filters.region ? sql`region = ${filters.region}` : sql`true`;
  const members = sql`(select * from ${own('producers')} where deleted_at is null and ${isOfRegion}) members`;
  const place = sql.ref(filters.region ? 'village' : 'region');

  const tallies = await sql<{ name: string | null; status: Status; count: number }>`
    select ${place} as name, status, count(*) from ${members} group by 1, 2`.execute(tx);

  const counts = await sql<Counts>`
    select * from
      (select count(*) as lapsed from ${members} where lapses_after < ${today}::date) lapsed,
      (select count(*) as inspections_due from ${members} where not exists (
        select from ${own('inspections')}
        where producer_id = members.id and state <> 'rejected' and date >= ${dueIfBefore(today)}::date)) due,
      (select count(*) as awaiting_review from ${own('inspections')}
        where state = 'submitted' and ${inSeason('date')} and ${inRegion('producer_id')}) queue,
      (select count(*) as open_actions, count(*) filter (where state = 'overdue') as overdue_actions from ${own('corrective_actions')}
        where state in ('open', 'overdue') and ${inRegion('producer_id')}
          and ${filters.season ? sql`inspection_id in (select id from ${own('inspections')} where ${inSeason('date')})` : sql`true`}) actions`.execute(
    tx,
  );

  // The days are added up by region alone. A section's purchases are few enough to read.
  const days = isSectioned
    ? sql`(select date, net_g, net_g * certified_share as certified_g from ${own('purchases')}
        where deleted_at is null and ${inRegion('producer_id')}) days`
    : sql`(select * from ${own('purchase_days')} where purchases > 0 and ${isOfRegion}) days`;
  const months = await sql<ImsDashboard['months'][number]>`
    select to_char(date, 'YYYY-MM') as month, sum(net_g)::float8 / 1000 as purchased_kg, round(sum(certified_g))::float8 / 1000 as certified_kg
    from ${days} where ${inSeason('date')} group by 1 order by 1`.execute(tx);

  const places = await sql<Pick<Cluster, 'name' | 'lng' | 'lat'>>`
    select ${place} as name, avg(west + east) / 2 as lng, avg(south + north) / 2 as lat
    from ${own('plots')} join ${members} on members.id = producer_id
    where plots.deleted_at is null group by 1 order by count(*) desc limit ${MAX_CLUSTERS}`.execute(tx);

  const byPlace = Map.groupBy(tallies.rows, ({ name }) => name);
  const countOf = (statuses: readonly Status[], among = tallies.rows): number =>
    sum(among, ({ status, count }) => (statuses.includes(status) ? count : 0));
  return {
    ...choices,
    ...(counts.rows[0] as Counts),
    statuses: Object.fromEntries(STATUSES.map((status) => [status, countOf([status])])) as Record<
      Status,
      number
    >,
    months: months.rows,
    clusters: places.rows.map(({ name, lng, lat }) => ({
      name,
      lng,
      lat,
      producers: countOf(STATUSES, byPlace.get(name)),
      good: countOf(STATUSES.filter(isGood), byPlace.get(name)),
    })),
  };
}
