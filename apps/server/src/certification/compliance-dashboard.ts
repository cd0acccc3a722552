import { SMALLEST_CELL, type ComplianceDashboard } from '@trace/domain/certification/reports';
import { sum } from '@trace/domain/quantity';
import { refuse } from '@trace/domain/refusals';
import { calendarYear } from '@trace/domain/seasons/periods';
import { sql } from 'kysely';
import { readOrg, type Database, type OrgTransaction } from '../database/database.ts';
import type { Caller } from '../sign-in/credentials.ts';
import { liveShares } from './evidence.ts';
import type { Filters } from './scope.ts';

/** The producers of one region in one year. `counts` is by answer and requirement, or `all` for the cell. */
interface Cell {
  year: string;
  region: string | null;
  counts: Map<string, number>;
}

interface Count {
  year: string;
  region: string | null;
  key: string;
  count: number;
}

async function readCounts(tx: OrgTransaction, standardId: string): Promise<Count[]> {
  const { rows } = await sql<Count>`
    with latest as materialized (
      select distinct on (producer_id, extract(year from date)) extract(year from date)::text as year, region, failed_ids, skipped_ids
      from inspections i join producers on producers.id = producer_id
      where standard_id = ${standardId} and state = 'approved' and answer_count > 0
      order by producer_id, extract(year from date), date desc, i.updated_at desc)
    select year, region, 'all' as key, count(*) from latest group by 1, 2
    union all select year, region, 'no ' || id, count(*) from latest, jsonb_array_elements_text(failed_ids) id group by year, region, id
    union all select year, region, 'na ' || id, count(*) from latest, jsonb_array_elements_text(skipped_ids) id group by year, region, id`.execute(
    tx,
  );
  return rows;
}

const countIn = (cell: Cell, key: string): number => cell.counts.get(key) ?? 0;

/**
 * Every figure is a sum of whole cells, and a small cell is in no figure at all, totals included. So the
 * difference of any two answers is again a sum of large cells. Seasons are calendar years here: with date
 * ranges of their own choosing, a reader could cut out a single visit.
 */
export async function readComplianceDashboard(
  db: Database,
  caller: Caller,
  standardId: string,
  { season, region }: Filters,
): Promise<ComplianceDashboard> {
  const checklist = await readOrg(db, caller.orgId, async (tx) => {
    const standard = await tx
      .selectFrom('standards')
      .select('owner_org_id')
      .where('id', '=', standardId)
      .executeTakeFirst();
    if (standard?.owner_org_id !== caller.orgId) refuse('no_such_record');
    return tx
      .selectFrom('requirements')
      .select(['id', 'code', 'text', 'critical'])
      .where('standard_id', '=', standardId)
      .where('deleted_at', 'is', null)
      .orderBy('position')
      .execute();
  });

  const shares = await liveShares(db, caller, 'standard_stats');
  const cells = new Map<string, Cell>();
  for (const { from_org_id } of shares) {
    for (const { key, count, ...place } of await readOrg(db, from_org_id, (tx) =>
      readCounts(tx, standardId),
    )) {
      const name = JSON.stringify(place);
      const cell = cells.get(name) ?? { ...place, counts: new Map() };
      cells.set(name, cell);
      cell.counts.set(key, countIn(cell, key) + count);
    }
  }
  const large = [...cells.values()].filter((cell) => countIn(cell, 'all') >= SMALLEST_CELL);
  const chosen = large.filter(
    (cell) => (!season || cell.year === season) && (!region || cell.region === region),
  );

  return {
    seasons: [...new Set(large.map((cell) => cell.year))].toSorted().toReversed().map(calendarYear),
    regions: [...new Set(large.flatMap((cell) => cell.region ?? []))].toSorted(),
    organizations: shares.length,
    inspected: sum(chosen, (cell) => countIn(cell, 'all')),
    requirements: checklist.map((requirement) => {
      const applicableIn = (cell: Cell): number =>
        countIn(cell, 'all') - countIn(cell, `na ${requirement.id}`);
      const counted = chosen.filter((cell) => applicableIn(cell) >= SMALLEST_CELL);
      const applicable = sum(counted, applicableIn);
      const met = applicable - sum(counted, (cell) => countIn(cell, `no ${requirement.id}`));
      return { ...requirement, applicable, rate: applicable > 0 ? met / applicable : null };
    }),
  };
}
