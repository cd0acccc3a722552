import { COVERED_MONTHS, SMALLEST_COUNT, type SharedFairWork } from '@trace/domain/fair-work/totals';
import type { ReactNode } from 'react';
import { formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Bars, type Bar } from '~/ui/charts/bars';
import { Facts } from '~/ui/facts';
import { TwoColumns } from '~/ui/layout';
import { Text } from '~/ui/text';
import type { ColorName } from '~/ui/theme';

type Name = keyof SharedFairWork;

/** Null stands for a count that is too small to be told to an outsider. */
export const sayCount = (count: number | null): string =>
  count === null ? t('Fewer than {{count}}', { count: SMALLEST_COUNT }) : formatNumber(count);

export function FairWorkFigures({ totals }: { totals: SharedFairWork }): ReactNode {
  const bar = (name: Name, label: string, whole: Name, color?: ColorName): Bar => ({
    key: name,
    label,
    color,
    share: (totals[name] ?? 0) / (totals[whole] || 1),
    figure:
      name === whole
        ? sayCount(totals[name])
        : t('{{actual}} of {{target}}', { actual: sayCount(totals[name]), target: sayCount(totals[whole]) }),
  });
  return (
    <>
      <Card>
        <Facts
          facts={[
            [t('Open cases'), sayCount(totals.cases_open)],
            [
              t('Overdue cases'),
              <Text key="overdue" variant="strong" color={totals.cases_overdue === 0 ? 'ink' : 'bad'}>
                {sayCount(totals.cases_overdue)}
              </Text>,
            ],
            [t('Closed cases'), sayCount(totals.cases_closed)],
          ]}
        />
      </Card>
      <TwoColumns>
        <Card title={t('Child labour')}>
          <Bars
            bars={[
              {
                ...bar('households_covered', t('Households covered'), 'households'),
                detail: t('Children interviewed in the last {{count}} months', { count: COVERED_MONTHS }),
              },
              bar('children_identified', t('Children identified'), 'children_identified', 'warn'),
              bar('children_supported', t('Given support'), 'children_identified'),
              bar('children_followed_up', t('Visited again'), 'children_identified'),
              bar('children_stopped', t('Have stopped'), 'children_identified'),
              bar('children_of_age', t('Turned 18 without stopping'), 'children_identified', 'muted'),
            ]}
          />
        </Card>
        <Card title={t('Workers')}>
          <Bars
            bars={[
              bar('workers_with_contract', t('With a written contract'), 'workers'),
              bar('below_living_wage', t('Below the living wage'), 'wages_compared', 'warn'),
              bar('below_minimum_wage', t('Below the minimum wage'), 'wages_compared', 'bad'),
            ]}
          />
        </Card>
      </TwoColumns>
    </>
  );
}
