import { calendarYear, type Period } from '@trace/domain/base/seasons/periods';
import type { Inspection } from '@trace/domain/inspections/records';
import type { Requirement } from '@trace/domain/standards/records';
import { SMALLEST_CELL, type ComplianceDashboard } from '@trace/domain/standings/reports';
import { sum } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import { readScope, tablesOf, type Filters } from '../base/scope.ts';
import { readOrg, type Database, type OrgTransaction } from '../database/database.ts';
import { onGrid } from '../farms/grid.ts';
import type { Caller } from '../http/caller.ts';
import { liveGrants } from './evidence.ts';

/** One organization's producers of one region in one season. Outside its seasons, the season is the calendar year. */
interface Cell {
  orgId: string;
  season: string;
  region: string | null;
  /**
   * How many inspections gave each answer to each requirement. The key `flawless` counts those without a
   * "no", and `all` counts all of the cell.
   */
  counts: Map<string, number>;
}

type Count = Omit<Cell, 'counts'> & { key: string; count: number };

/** The mapped producers of a region, with their coordinates summed so that organizations can be added up. */
interface Spread {
  orgId: string;
  region: string;
  mapped: number;
  lng: number;
  lat: number;
}

/** A region's middle is found from at most this many producers, which is enough on a coarse grid. */
const PLACED_BY = 200;

async function readFigures(
  tx: OrgTransaction,
  orgId: string,
  standardId: string,
): Promise<{ counts: Count[]; seasons: Period[]; spreads: Spread[] }> {
  const own = tablesOf(orgId);
  const year = sql`date_part('year', date)::int::text`;
  // Inspections with the same failed and skipped requirements are counted together first, so that far fewer
  // lists must be unpacked.
  const counts = await sql<Count>`
    with latest as (
      select distinct on (producer_id, season) producer_id, coalesce(seasons.name, ${year}) collate "C" as season, failed_ids, skipped_ids
      from ${own('inspections')} left join ${own('seasons')} on seasons.deleted_at is null and date between starts and ends
      where standard_id = ${standardId} and state = 'approved' and answer_count > 0
      order by producer_id, season, date desc, inspections.updated_at desc),
    alike as materialized (
      select season, region, failed_ids, skipped_ids, count(*)
      from latest join ${own('producers')} on producers.id = producer_id group by 1, 2, 3, 4)
    select ${orgId}::text as "orgId", season, region, key, sum(count)::bigint as count from alike, lateral (
      select 'all' union all select 'flawless' where failed_ids = '[]'
      union all select 'no ' || jsonb_array_elements_text(failed_ids)
      union all select 'na ' || jsonb_array_elements_text(skipped_ids)) keys (key)
    group by 1, 2, 3, 4`.execute(tx);
  const seasons = await sql<Period>`
    select name as key, null as id, name, starts, ends from seasons where deleted_at is null`.execute(tx);
  const spreads = await sql<Spread>`
    select ${orgId}::text as "orgId", region, spread.* from (select distinct region from ${own('producers')}) regions, lateral (
      select count(*) as mapped, coalesce(sum(west), 0) as lng, coalesce(sum(south), 0) as lat from (
        select west, south from ${own('producers')}, lateral (
          select west, south from ${own('plots')} where producer_id = producers.id and deleted_at is null limit 1) plot
        where region = regions.region limit ${PLACED_BY}) placed) spread`.execute(tx);
  return { counts: counts.rows, seasons: seasons.rows, spreads: spreads.rows };
}

const countIn = (cell: Cell, key: string): number => cell.counts.get(key) ?? 0;
const total = (cells: Cell[], key: string): number => sum(cells, (cell) => countIn(cell, key));

function cellsOf(counts: Count[]): Cell[] {
  const cells = new Map<string, Cell>();
  for (const { key, count, ...place } of counts) {
    const name = JSON.stringify(place);
    const cell = cells.get(name) ?? { ...place, counts: new Map() };
    cells.set(name, cell);
    cell.counts.set(key, countIn(cell, key) + count);
  }
  return [...cells.values()];
}

/** The seasons that have figures, latest first, and then the years. Seasons of one name are one. */
function periodsOf(cells: Cell[], seasons: Period[]): Period[] {
  const named = seasons
    .filter(({ key }) => cells.some(({ season }) => season === key))
    .toSorted((a, b) => b.starts.localeCompare(a.starts));
  const years = cells
    .map(({ season }) => season)
    .filter((name) => !named.some(({ key }) => key === name))
    .toSorted()
    .toReversed();
  return [...new Map([...named, ...years.map(calendarYear)].map((each) => [each.key, each])).values()];
}

/** A region's place comes from its mapped producers whatever the filters, and only if they are many. */
function marksOf(cells: Cell[], spreads: Spread[]): ComplianceDashboard['clusters'] {
  return [...Map.groupBy(cells, ({ region }) => region)].flatMap(([name, own]) => {
    const parts = spreads.filter(
      ({ orgId, region }) => region === name && own.some((cell) => cell.orgId === orgId),
    );
    const mapped = sum(parts, (part) => part.mapped);
    if (mapped < SMALLEST_CELL) return [];
    const middle = (axis: 'lng' | 'lat'): number => onGrid(sum(parts, (part) => part[axis]) / mapped);
    const [producers, good] = [total(own, 'all'), total(own, 'flawless')];
    return [{ name, lng: middle('lng'), lat: middle('lat'), producers, good }];
  });
}

/**
 * The figures that a standard's author sees. Each is a sum of whole cells, and a small cell is in no figure
 * at all, totals included. So subtracting one answer from another never reveals a small group, even when an
 * organization starts or stops giving access. The reader can choose only the organizations' own seasons,
 * since a date range of their own could single out one visit.
 */
export async function readComplianceDashboard(
  db: Database,
  caller: Caller,
  standardId: string,
  { season, region }: Filters,
): Promise<ComplianceDashboard> {
  const checklist = await readOrg(db, caller.orgId, (tx) => readChecklist(tx, standardId));

  const shared = [];
  for (const { from_org_id } of await liveGrants(db, caller, 'standard_stats'))
    shared.push(await readOrg(db, from_org_id, (tx) => readFigures(tx, from_org_id, standardId)));
  const [cells, periods] = [
    cellsOf(shared.flatMap(({ counts }) => counts)),
    shared.flatMap(({ seasons }) => seasons),
  ];
  const isLarge = (cell: Cell): boolean => countIn(cell, 'all') >= SMALLEST_CELL;
  const names = periods.some(({ key }) => key === season)
    ? [season]
    : [season, ...periods.filter(({ starts }) => starts.startsWith(`${season}-`)).map(({ key }) => key)];
  const wanted = cells.filter(
    (cell) => (!season || names.includes(cell.season)) && (!region || cell.region === region),
  );
  const [large, chosen] = [cells.filter(isLarge), wanted.filter(isLarge)];
  return {
    seasons: periodsOf(large, periods),
    left_out: total(wanted, 'all') - total(chosen, 'all'),
    regions: [...new Set(large.flatMap((cell) => cell.region ?? []))].toSorted(),
    organizations: shared.length,
    inspected: total(chosen, 'all'),
    clusters: marksOf(
      chosen,
      shared.flatMap(({ spreads }) => spreads),
    ),
    requirements: checklist.map((requirement) => {
      const applicableIn = (cell: Cell): number =>
        countIn(cell, 'all') - countIn(cell, `na ${requirement.id}`);
      const counted = chosen.filter((cell) => applicableIn(cell) >= SMALLEST_CELL);
      const applicable = sum(counted, applicableIn);
      const met = applicable - total(counted, `no ${requirement.id}`);
      return { ...requirement, applicable, rate: applicable > 0 ? met / applicable : null };
    }),
  };
}

const readChecklist = (
  tx: OrgTransaction,
  standardId: string,
): Promise<Pick<Requirement, 'id' | 'code' | 'text' | 'critical'>[]> =>
  tx
    .selectFrom('requirements')
    .select(['id', 'code', 'text', 'critical'])
    .where('standard_id', '=', standardId)
    .where('deleted_at', 'is', null)
    .orderBy('position')
    .execute();

/** A holder's own figures leave nobody out. Each producer and site counts with its last approved inspection. */
export async function readOwnCompliance(
  tx: OrgTransaction,
  standardId: string,
  filters: Filters,
): Promise<ComplianceDashboard> {
  const { choices, own, inSeason, inRegion } = await readScope(tx, filters);
  const { rows } = await sql<Pick<Inspection, 'failed_ids' | 'skipped_ids'> & { count: number }>`
    select failed_ids, skipped_ids, count(*) from (
      select distinct on (producer_id, facility_id) failed_ids, skipped_ids from ${own('inspections')}
      where standard_id = ${standardId} and state = 'approved' and answer_count > 0
        and ${inSeason('date')} and ${inRegion('producer_id')}
      order by producer_id, facility_id, date desc, at desc) latest
    group by 1, 2`.execute(tx);
  const inspected = sum(rows, ({ count }) => count);
  return {
    ...choices,
    organizations: 1,
    inspected,
    left_out: 0,
    clusters: [],
    requirements: (await readChecklist(tx, standardId)).map((requirement) => {
      const among = (list: 'failed_ids' | 'skipped_ids'): number =>
        sum(rows, (row) => (row[list].includes(requirement.id) ? row.count : 0));
      const applicable = inspected - among('skipped_ids');
      return {
        ...requirement,
        applicable,
        rate: applicable > 0 ? (applicable - among('failed_ids')) / applicable : null,
      };
    }),
  };
}
