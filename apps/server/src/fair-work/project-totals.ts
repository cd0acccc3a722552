import { countForOutsiders, SMALLEST_COUNT } from '@trace/domain/fair-work/totals';
import type { Tables } from '@trace/domain/modules';
import { sumsBy } from '@trace/domain/projects/plan';
import type { ProjectTotals } from '@trace/domain/projects/granted-totals';
import { sql } from 'kysely';
import type { OrgTransaction } from '../database/database.ts';
import { readReadings } from './readings.ts';

export async function readProjectTotals(tx: OrgTransaction, id: string): Promise<ProjectTotals> {
  const project = await tx
    .selectFrom('projects')
    .select(['name', 'goal', 'funder', 'start', 'end', 'state'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const own = <Table extends 'participants' | 'activities' | 'resources' | 'premiums'>(
    table: Table,
  ): Promise<Tables[Table][]> =>
    sql<
      Tables[Table]
    >`select * from ${sql.table(table)} where project_id = ${id} and deleted_at is null order by created_at, id`
      .execute(tx)
      .then(({ rows }) => rows);

  return {
    project,
    participants: countForOutsiders((await own('participants')).length),
    activities: (await own('activities')).map((each) => {
      const { title, state, target, actual, unit, tally } = each;
      return {
        id: each.id,
        title,
        state,
        target,
        unit,
        tally,
        actual: tally === 'producers' ? (countForOutsiders(actual) ?? 0) : actual,
      };
    }),
    indicators: await readReadings(tx, id, SMALLEST_COUNT),
    plan: sumsBy(await own('resources')).map(({ kind, unit, planned, actual }) => ({
      kind,
      unit,
      planned,
      actual,
    })),
    premiums: (await own('premiums'))
      .filter(({ reversed_on }) => !reversed_on)
      .map(({ project_amount, currency }) => ({ amount: project_amount, currency })),
  };
}
