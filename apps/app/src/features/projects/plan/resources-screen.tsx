import {
  overbooked,
  overspent,
  sumsBy,
  varianceOf,
  workingDaysIn,
  type Sum,
} from '@trace/domain/projects/plan';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { dotted, formatMonth, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card, Item, NoItems } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { Screen } from '~/ui/screen';
import { Loading } from '~/ui/states';
import { Text } from '~/ui/text';
import { sayAmount, sayMeasure } from '../labels';

const sayUse = (sum: Sum): string =>
  t('{{actual}} of {{target}}', { actual: formatNumber(sum.actual), target: sayAmount(sum.planned, sum) });

const excess = (amount: number, sum: Sum): ReactNode => (
  <Text variant="strong" color="bad">{`+${sayAmount(amount, sum)}`}</Text>
);

/** The plans of all projects that are not closed. */
export function ResourcesScreen(): ReactNode {
  const rows = useLocal(['all plans'], (db) =>
    db
      .selectFrom('resources')
      .innerJoin('projects', 'projects.id', 'project_id')
      .selectAll('resources')
      .select('projects.name as project')
      .where('resources.deleted_at', 'is', null)
      .where('projects.deleted_at', 'is', null)
      .where('projects.state', '<>', 'closed')
      .execute(),
  );
  if (!rows) return <Loading />;
  const names = new Map(rows.map(({ project_id, project }) => [project_id, project]));
  const [spent, booked] = [overspent(rows), overbooked(rows)];
  const planOf = ({ project_id }: Sum): string => `/projects/${project_id}?view=plan`;
  return (
    <Screen title={t('Resources')} subtitle={t('Across all projects that are not closed')} back="/projects">
      <Card list title={t('Overspent budgets')}>
        {spent.length === 0 && <NoItems>{t('No budget line is overspent.')}</NoItems>}
        {spent.map((line) => (
          <Item
            key={line.key}
            title={line.name}
            detail={dotted(names.get(line.project_id), sayUse(line))}
            trailing={excess(varianceOf(line), line)}
            href={planOf(line)}
          />
        ))}
      </Card>
      <Card list title={t('Overbooked staff')}>
        {booked.length === 0 && (
          <NoItems>{t('Nobody is planned for more days than a month has weekdays.')}</NoItems>
        )}
        {booked.map((sum) => (
          <Item
            key={sum.key}
            title={dotted(sum.name, formatMonth(sum.month))}
            detail={dotted(
              ...sumsBy(sum.rows, 'project_id').map(
                (part) => `${names.get(part.project_id)}: ${sayAmount(part.planned, part)}`,
              ),
            )}
            trailing={excess(sum.planned - workingDaysIn(sum.month), sum)}
            href={planOf(sum)}
          />
        ))}
      </Card>
      {sumsBy(rows).map((measure) => (
        <Card key={measure.key} title={sayMeasure(measure)}>
          <Bars
            bars={sumsBy(measure.rows, 'project_id').map((sum) => ({
              key: sum.key,
              label: names.get(sum.project_id) ?? '',
              share: sum.actual && Math.min(sum.actual / sum.planned, 1),
              figure: sayUse(sum),
              color: sum.actual > sum.planned ? 'bad' : 'primary',
            }))}
          />
        </Card>
      ))}
    </Screen>
  );
}
