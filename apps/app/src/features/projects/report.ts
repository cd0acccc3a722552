import type { LocalDb } from '@trace/device/storage/tables';
import type { Reading } from '@trace/domain/projects/indicators';
import { sumsBy, varianceOf } from '@trace/domain/projects/plan';
import type { Project } from '@trace/domain/projects/records';
import { sum } from '@trace/domain/values/quantity';
import { html, printHtml, type Html } from '~/features/printing/html';
import { table } from '~/features/printing/table';
import { dotted, formatDay, formatNumber, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { ACTIVITY_LOOKS, sayDates, sayMeasure, sayProgress, sayReading, sayVariance } from './labels';
import { readPlan, readReach, type ActivityRow, type Reached } from './queries';

const STYLE = html`<style>
  table {
    width: 100%;
    margin: 6mm 0;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 1.5mm 2mm;
    border-bottom: 0.2mm solid #bbb;
    text-align: right;
  }
  th:first-child,
  td:first-child {
    width: 34%;
    text-align: left;
  }
  th {
    border-bottom: 0.5mm solid #14533c;
  }
  table:first-of-type {
    table-layout: auto;
  }
  table:first-of-type td + td {
    white-space: nowrap;
  }
  h2 {
    margin: 8mm 0 -3mm;
    break-after: avoid;
  }
  tr {
    break-inside: avoid;
  }
</style>`;

/** For the funder, so it counts producers and names none. */
export async function printReport(
  db: LocalDb,
  orgName: string,
  project: Project,
  rows: readonly ActivityRow[],
  readings: readonly Reading[],
  { withPlan, hasAllSections }: { withPlan: boolean; hasAllSections: boolean },
): Promise<void> {
  const reach = await readReach(
    db,
    rows.map(({ id }) => id),
  );
  const reached = sum(reach.gender, (group) => group.producers);
  const split = (title: string, groups: Reached[]): Html | false =>
    table(
      [title, t('Producers'), t('Proportion')],
      groups.map(({ label, producers }) => [
        label,
        formatNumber(producers),
        formatShare(producers / reached),
      ]),
    );
  const plan = sumsBy(withPlan ? await readPlan(db, project.id) : []).map((measure) =>
    table(
      [sayMeasure(measure), t('Planned'), t('Actual'), t('Variance')],
      [...sumsBy(measure.rows, 'name'), { ...measure, name: t('Total') }].map((line) => [
        line.name,
        formatNumber(line.planned),
        formatNumber(line.actual),
        sayVariance(varianceOf(line)),
      ]),
    ),
  );
  const results = table(
    [t('Results'), t('Baseline'), t('Result'), t('Target')],
    readings.map((each) => [
      each.name,
      ...[each.baseline, each.result, each.target].map((figure) => sayReading(figure, each)),
    ]),
  );
  const progress = table(
    [t('Activity'), t('Dates'), t('State'), t('Progress')],
    rows.map((row) => [row.title, sayDates(row), t(ACTIVITY_LOOKS[row.state].label), sayProgress(row)]),
  );
  await printHtml(
    project.name,
    html`${STYLE}
      <h1>${project.name}</h1>
      <p>${dotted(orgName, project.funder, sayDates(project))}</p>
      <p>${project.goal}</p>
      <p>
        ${t('Producers reached by {{day}}: {{count}}', { day: formatDay(new Date().toISOString()), count: reached })}
      </p>
      ${!hasAllSections && html`<p>${t('Only the members of your sections are counted.')}</p>`}
      ${rows.length > 0 && html`<h2>${t('Activities')}</h2>`}${progress}${results}
      ${reached > 0 && html`<h2>${t('Producers')}</h2>`}${split(t('Gender'), reach.gender)}${split(t('Region'), reach.region)}
      ${plan.length > 0 && html`<h2>${t('Resources')}</h2>`}${plan}`,
  );
}
