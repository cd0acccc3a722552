import { refuse } from '@trace/domain/engine/refusals';
import { isGood, STATUSES, type Status } from '@trace/domain/farms/producers/status';
import { dueIfBefore } from '@trace/domain/inspections/inspections';
import { appliedFamilies } from '@trace/domain/standards/standards';
import type { Cluster, ImsDashboard, StandardFigures } from '@trace/domain/standings/reports';
import { sum } from '@trace/domain/values/quantity';
import { sql, type RawBuilder } from 'kysely';
import { readScope, type Filters } from '../base/scope.ts';
import type { OrgTransaction } from '../database/database.ts';

type Counts = Pick<ImsDashboard, 'awaiting_review' | 'open_actions' | 'overdue_actions'>;

interface Tally {
  name: string | null;
  status: Status;
  count: number;
  lapsed: number;
  due: number;
}

const MAX_CLUSTERS = 2000;

const countOf = (tallies: readonly Tally[] = [], statuses: readonly Status[] = STATUSES): number =>
  sum(tallies, ({ status, count }) => (statuses.includes(status) ? count : 0));

const figuresOf = (tallies: readonly Tally[]): Omit<StandardFigures, 'standard_id' | 'name'> => ({
  statuses: Object.fromEntries(STATUSES.map((status) => [status, countOf(tallies, [status])])) as Record<
    Status,
    number
  >,
  lapsed: sum(tallies, ({ lapsed }) => lapsed),
  inspections_due: sum(tallies, ({ due }) => due),
});

/** Statuses and what is due are today's. The season picks purchases, and inspections with their actions. */
export async function readImsDashboard(
  tx: OrgTransaction,
  filters: Filters & { standard_id?: string },
  isSectioned: boolean,
): Promise<ImsDashboard> {
  const { today, choices, own, inSeason, inRegion } = await readScope(tx, filters, isSectioned);
  const isOfRegion = filters.region ? sql`region = ${filters.region}` : sql`true`;
  const members = sql`(select * from ${own('producers')} where deleted_at is null and ${isOfRegion}) members`;
  const place = sql.ref(filters.region ? 'village' : 'region');

  const held = await tx
    .selectFrom('standards')
    .selectAll()
    .where('applied', '=', true)
    .orderBy('created_at')
    .execute();
  const family =
    filters.standard_id &&
    (
      held.find(({ id, family_id }) => [id, family_id].includes(filters.standard_id as string)) ??
      refuse('no_such_record')
    ).family_id;
  const isUnder = (id: string | undefined): RawBuilder<boolean> => (id ? sql`family_id = ${id}` : sql`true`);

  async function readTallies(id: string | undefined): Promise<Tally[]> {
    const status = id ? sql`coalesce(by_standard -> ${id}::text ->> 'status', 'registered')` : sql`status`;
    const lapses = id ? sql`(by_standard -> ${id}::text ->> 'lapses_after')::date` : sql`lapses_after`;
    const { rows } = await sql<Tally>`
      select ${place} as name, ${status} as status, count(*), count(*) filter (where ${lapses} < ${today}::date) as lapsed,
        count(*) filter (where visited.producer_id is null) as due
      from ${members} left join (
        select distinct producer_id from ${own('inspections')}
        where state <> 'rejected' and date >= ${dueIfBefore(today)}::date and ${isUnder(id)}) visited on producer_id = members.id
      group by 1, 2`.execute(tx);
    return rows;
  }
  const byStandard = new Map<string | undefined, Tally[]>();
  for (const id of new Set([family, ...appliedFamilies(held)])) byStandard.set(id, await readTallies(id));
  const tallies = byStandard.get(family) ?? [];

  const counts = await sql<Counts>`
    select * from
      (select count(*) as awaiting_review from ${own('inspections')}
        where state = 'submitted' and ${isUnder(family)} and ${inSeason('date')} and ${inRegion('producer_id')}) queue,
      (select count(*) as open_actions, count(*) filter (where state = 'overdue') as overdue_actions from ${own('corrective_actions')}
        where state in ('open', 'overdue') and ${inRegion('producer_id')}
          and ${(filters.season ?? family) ? sql`inspection_id in (select id from ${own('inspections')} where ${inSeason('date')} and ${isUnder(family)})` : sql`true`}) actions`.execute(
    tx,
  );

  // The stored daily sums are split only by region, so the figures of a section or a standard are read from
  // the purchases.
  const share = family ? sql`coalesce((claims ->> ${family}::text)::float8, 0)` : sql`certified_share`;
  const days =
    isSectioned || family
      ? sql`(select date, net_g, net_g * ${share} as certified_g from ${own('purchases')}
        where deleted_at is null and ${inRegion('producer_id')}) days`
      : sql`(select * from ${own('purchase_days')} where purchases > 0 and ${isOfRegion}) days`;
  const months = await sql<ImsDashboard['months'][number]>`
    select to_char(date, 'YYYY-MM') as month, sum(net_g)::float8 / 1000 as purchased_kg, round(sum(certified_g))::float8 / 1000 as certified_kg
    from ${days} where ${inSeason('date')} group by 1 order by 1`.execute(tx);

  const places = await sql<Pick<Cluster, 'name' | 'lng' | 'lat'>>`
    select ${place} as name, avg(west + east) / 2 as lng, avg(south + north) / 2 as lat
    from ${own('plots')} join ${members} on members.id = producer_id
    where plots.deleted_at is null group by 1 order by count(*) desc limit ${MAX_CLUSTERS}`.execute(tx);

  const byPlace = Map.groupBy(tallies, ({ name }) => name);
  return {
    ...choices,
    ...(counts.rows[0] as Counts),
    ...figuresOf(tallies),
    standards: appliedFamilies(held).map((standard_id) => ({
      standard_id,
      name: held.findLast(({ family_id }) => family_id === standard_id)?.name ?? '',
      ...figuresOf(byStandard.get(standard_id) ?? []),
    })),
    months: months.rows,
    clusters: places.rows.map(({ name, lng, lat }) => ({
      name,
      lng,
      lat,
      producers: countOf(byPlace.get(name)),
      good: countOf(byPlace.get(name), STATUSES.filter(isGood)),
    })),
  };
}
