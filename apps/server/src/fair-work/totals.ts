import { rulesIn } from '@trace/domain/fair-work/rules';
import {
  caseTotals,
  COVERED_MONTHS,
  wageTotals,
  type FairWorkTotals,
  type Judged,
} from '@trace/domain/fair-work/totals';
import { monthsAfter } from '@trace/domain/values/calendar';
import { sql } from 'kysely';
import { readScope } from '../base/scope.ts';
import type { OrgTransaction } from '../database/database.ts';

/** Counts the organization's households, workers and cases. Nothing that is written in a case is read for it. */
export async function readFairWork(tx: OrgTransaction): Promise<FairWorkTotals> {
  const { org, today, own } = await readScope(tx, {});
  const all = await tx.selectFrom('labour_rules').selectAll().execute();
  const judged = <Each extends { country: string | null }>(rows: Each[]): Judged<Each>[] =>
    rows.map((row) => ({ row, rules: rulesIn(all, row.country ?? org.country) }));

  const opened = await tx
    .selectFrom('cases')
    .leftJoin('producers', 'producers.id', 'cases.producer_id')
    .select(['cases.id', 'kind', 'person_id', 'severity', 'opened_on', 'due', 'cases.birth_year', 'steps'])
    .select(['outcome', 'closed_on', 'country'])
    .execute();
  const workers = await tx
    .selectFrom('people')
    .leftJoin('producers', 'producers.id', 'people.producer_id')
    .select(['wage', 'wage_per', 'hours_per_week', 'contract', 'country'])
    .where('kind', '=', 'worker')
    .where('people.deleted_at', 'is', null)
    .where('producers.deleted_at', 'is', null)
    .execute();
  const { rows } = await sql<Pick<FairWorkTotals, 'households' | 'households_covered'>>`
    select count(*) as households, count(*) filter (where id in (
      select producer_id from ${own('household_visits')}
      where deleted_at is null and interviewed and date >= ${monthsAfter(today, -COVERED_MONTHS)}::date)) as households_covered
    from ${own('producers')} where deleted_at is null`.execute(tx);

  return {
    households: rows[0]?.households ?? 0,
    households_covered: rows[0]?.households_covered ?? 0,
    ...caseTotals(judged(opened), today),
    ...wageTotals(judged(workers)),
  };
}
