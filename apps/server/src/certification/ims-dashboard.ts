import { dueIfBefore } from '@trace/domain/certification/inspections';
import { STATUSES, type Status } from '@trace/domain/certification/records';
import type { Cluster, ImsDashboard } from '@trace/domain/certification/reports';
import { sql } from 'kysely';
import type { OrgTransaction } from '../database/database.ts';
import { readScope, type Filters } from './scope.ts';

type Counts = Pick<
  ImsDashboard,
  'lapsed' | 'inspections_due' | 'awaiting_review' | 'open_actions' | 'overdue_actions'
>;

const MAX_CLUSTERS = 2000;

/** Statuses and what is due are today's. The season picks purchases, and inspections with their actions. */
export async function readImsDashboard(tx: OrgTransaction, filters: Filters): Promise<ImsDashboard> {
  const { today, choices, inSeason, inRegion } = await readScope(tx, filters);
  const members = sql`producers where deleted_at is null and ${filters.region ? sql`region = ${filters.region}` : sql`true`}`;

  const statuses = await sql<{
    status: Status;
    count: number;
  }>`select status, count(*) from ${members} group by 1`.execute(tx);

  // A standing under the organization's own rules counts only while it is the producer's latest entry.
  const counts = await sql<Counts>`
    select * from
      (select count(*) as lapsed from (
        select producer_id from (
          select producer_id, standard_id, status, withheld, valid_until, position,
            max(position) over (partition by producer_id, standard_id) as last_of_standard,
            max(position) over (partition by producer_id) as last_of_all
          from standings) entries
        where position = case when standard_id is null then last_of_all else last_of_standard end
          and status in ('compliant', 'certified') and (withheld or valid_until < ${today}::date)
        intersect select id from ${members}) ids) lapsed,
      (select count(*) as inspections_due from (
        select id from ${members}
        except select producer_id from inspections where state <> 'rejected' and date >= ${dueIfBefore(today)}::date) ids) due,
      (select count(*) as awaiting_review from inspections
        where state = 'submitted' and ${inSeason('date')} and ${inRegion('producer_id')}) queue,
      (select count(*) as open_actions, count(*) filter (where state = 'overdue') as overdue_actions from corrective_actions
        where state <> 'done' and ${inRegion('producer_id')}
          and ${filters.season ? sql`inspection_id in (select id from inspections where ${inSeason('date')})` : sql`true`}) actions`.execute(
    tx,
  );

  const months = await sql<ImsDashboard['months'][number]>`
    select to_char(date, 'YYYY-MM') as month, sum(net_g) / 1000 as purchased_kg, round(sum(certified_g)) / 1000 as certified_kg
    from (
      select date, sum(net_g::float8) as net_g, sum(net_g * certified_share) as certified_g from purchases
      where deleted_at is null and ${inSeason('date')} and ${inRegion('producer_id')} group by date) days
    group by 1 order by 1`.execute(tx);

  const clusters = await sql<Cluster>`
    select name, avg(lng) as lng, avg(lat) as lat, count(*) as producers, count(*) filter (where status in ('compliant', 'certified')) as good
    from (select distinct on (producer_id) producer_id, (west + east) / 2 as lng, (south + north) / 2 as lat
      from plots where deleted_at is null order by producer_id, id) places
    join (select id, status, ${sql.ref(filters.region ? 'village' : 'region')} as name from ${members}) member on member.id = producer_id
    group by name order by producers desc limit ${MAX_CLUSTERS}`.execute(tx);

  const countOf = (status: Status): number => statuses.rows.find((row) => row.status === status)?.count ?? 0;
  return {
    ...choices,
    ...(counts.rows[0] as Counts),
    statuses: Object.fromEntries(STATUSES.map((status) => [status, countOf(status)])) as Record<
      Status,
      number
    >,
    months: months.rows,
    clusters: clusters.rows,
  };
}
