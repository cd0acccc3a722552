import {
  overbooked,
  overspent,
  sumsBy,
  varianceOf,
  workingDaysIn,
  type Sum,
} from '@trace/domain/projects/plan';
import { compareNames } from '@trace/domain/values/order';
import type { ReactNode } from 'react';
import { useListed } from '~/data/listed';
import type { Listing } from '~/data/queries';
import { dotted, formatMonth, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { exportRows } from '~/ui/exported';
import { TwoColumns } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Loading } from '~/ui/states';
import { Text } from '~/ui/text';
import { sayAmount, sayMeasure } from '../labels';
import { useOpenPlans } from '../queries';
import { byLineAndMonth, planCells } from './cells';

export const sayUse = (sum: Sum): string =>
  t('{{actual}} of {{target}}', { actual: formatNumber(sum.actual), target: sayAmount(sum.planned, sum) });

const excess = (amount: number, sum: Sum): ReactNode => (
  <Text variant="strong" color="bad">{`+${sayAmount(amount, sum)}`}</Text>
);

const useSums = (sums: readonly Sum[]): Listing<Sum & { id: string }> =>
  useListed(
    sums.map((sum) => ({ ...sum, id: sum.key })),
    5,
  );

export function ResourcesScreen(): ReactNode {
  const rows = useOpenPlans();
  const spent = useSums(overspent(rows ?? []));
  const booked = useSums(overbooked(rows ?? []));
  if (!rows) return <Loading />;
  const names = new Map(rows.map(({ project_id, project }) => [project_id, project]));
  const planOf = ({ project_id }: Sum): string => `/projects/${project_id}?view=plan`;
  return (
    <Screen
      title={t('Resources')}
      subtitle={t('Across all projects that are not closed')}
      back="/projects"
      actions={[
        rows.length > 0 &&
          exportRows(
            t('Resources'),
            [...rows].sort((a, b) => compareNames(a.project, b.project) || byLineAndMonth(a, b)),
            (row) => ({ [t('Project')]: row.project, ...planCells(row) }),
          ),
      ]}
    >
      <TwoColumns>
        <RowsCard
          title={t('Overspent budgets')}
          listing={spent}
          item={(line) => ({
            title: line.name,
            detail: dotted(names.get(line.project_id), sayUse(line)),
            trailing: excess(varianceOf(line), line),
            href: planOf(line),
          })}
          empty={t('No budget line is overspent.')}
        />
        <RowsCard
          title={t('Overbooked staff')}
          listing={booked}
          item={(sum) => ({
            title: dotted(sum.name, formatMonth(sum.month)),
            detail: dotted(
              ...sumsBy(sum.rows, 'project_id').map(
                (part) => `${names.get(part.project_id)}: ${sayAmount(part.planned, part)}`,
              ),
              t('The month has {{count}} weekdays', { count: workingDaysIn(sum.month) }),
            ),
            trailing: excess(sum.planned - workingDaysIn(sum.month), sum),
            href: planOf(sum),
          })}
          empty={t('Nobody is planned for more days than a month has weekdays.')}
        />
      </TwoColumns>
      <TwoColumns>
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
      </TwoColumns>
    </Screen>
  );
}
