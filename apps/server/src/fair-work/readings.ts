import { figureOf, type Reading } from '@trace/domain/projects/indicators';
import type { Indicator } from '@trace/domain/projects/records';
import { sql } from 'kysely';
import type { OrgTransaction } from '../database/database.ts';

/** Each subject's latest answer until the end of the baseline, and their latest since. Confidential ones are never used. */
async function readAnswers(
  tx: OrgTransaction,
  indicator: Indicator,
): Promise<{ is_later: boolean; answer: string }[]> {
  const { project_id, family_id, question, baseline_until } = indicator;
  const { rows } = await sql<{ is_later: boolean; answer: string }>`
    select distinct on (subject, is_later) is_later, answer from (
      select coalesce(plot_id::text, producer_id::text, facility_id::text, partner_org_id::text, lot_id::text, supplier_name) as subject,
        date > ${baseline_until}::date as is_later, date, created_at,
        coalesce(answers_open ->> ${question}, answers_commercial ->> ${question}, answers_personal ->> ${question}) as answer
      from submissions where family_id = ${family_id} and deleted_at is null and (producer_id is null
        or producer_id in (select producer_id from participants where project_id = ${project_id} and deleted_at is null))
    ) given where answer <> '' order by subject, is_later, date desc, created_at desc`.execute(tx);
  return rows;
}

/** A project's indicators. A figure that rests on fewer than `least` answers is withheld. */
export async function readReadings(tx: OrgTransaction, projectId: string, least = 0): Promise<Reading[]> {
  const all = await tx
    .selectFrom('indicators')
    .selectAll()
    .where('project_id', '=', projectId)
    .where('deleted_at', 'is', null)
    .orderBy('created_at')
    .orderBy('name')
    .execute();

  const readings: Reading[] = [];
  for (const indicator of all) {
    const { id, name, unit, baseline, target, result, family_id } = indicator;
    const typed = { id, name, unit, baseline, target, result };
    const given = family_id ? await readAnswers(tx, indicator) : [];
    const [before = [], since = []] = [false, true].map((isLater) =>
      given.filter(({ is_later }) => is_later === isLater).map(({ answer }) => answer),
    );
    const figureFrom = (answers: string[]): number | null =>
      answers.length < least ? null : figureOf(indicator, answers);
    const answered: Reading['answered'] = least > 0 ? undefined : [before.length, since.length];
    readings.push(
      family_id ? { ...typed, baseline: figureFrom(before), result: figureFrom(since), answered } : typed,
    );
  }
  return readings;
}
