import { COVERED_MONTHS, SMALLEST_COUNT, type GrantedFairWork } from '@trace/domain/fair-work/totals';
import type { ReactNode } from 'react';
import { formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Bars, type Bar } from '~/ui/charts/bars';
import { exportRows } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import { TwoColumns } from '~/ui/layout';
import { Text } from '~/ui/text';
import type { ColorName } from '~/ui/theme';

type Name = keyof GrantedFairWork;

/** An outsider's counts are rounded, and null stands for one that is too small to be told. */
export const sayRounded = (count: number | null): string => {
  if (count === null) return t('Fewer than {{count}}', { count: SMALLEST_COUNT });
  return count === 0 ? t('None') : t('About {{count}}', { count });
};

/**
 * Counts are rounded for outsiders. With fewer people than this, a percentage of those counts would mislead,
 * so none is shown.
 */
const LEAST_FOR_A_SHARE = 50;

export function FairWorkFigures({
  totals,
  isRounded,
}: {
  totals: GrantedFairWork;
  isRounded?: boolean;
}): ReactNode {
  const sayCount = (count: number | null): string =>
    isRounded ? sayRounded(count) : formatNumber(count ?? 0);

  function bar(name: Name, label: string, of: Name, color?: ColorName): Bar {
    const [count, whole] = [totals[name], totals[of] ?? 0];
    const isComparable = !isRounded || (count !== null && whole >= LEAST_FOR_A_SHARE);
    const figure =
      isComparable && name !== of
        ? t('{{actual}} of {{target}}', { actual: sayCount(count), target: whole })
        : sayCount(count);
    return { key: name, label, color, figure, share: isComparable ? (count ?? 0) / (whole || 1) : undefined };
  }

  const card = (title: string, bars: Bar[]): ReactNode => (
    <Card
      title={title}
      tool={exportRows(title, bars, ({ label, figure }) => ({ [title]: label, [t('Result')]: figure }))}
    >
      <Bars bars={bars} />
    </Card>
  );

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
        {card(t('Child labour'), [
          {
            ...bar('households_covered', t('Households covered'), 'households'),
            detail: t('Children interviewed in the last {{count}} months', { count: COVERED_MONTHS }),
          },
          bar('children_identified', t('Children identified'), 'children_identified', 'warn'),
          bar('children_supported', t('Given support'), 'children_identified'),
          bar('children_followed_up', t('Visited again'), 'children_identified'),
          bar('children_stopped', t('Have stopped'), 'children_identified'),
          bar('children_of_age', t('Turned 18 without stopping'), 'children_identified', 'muted'),
        ])}
        {card(t('Workers'), [
          bar('workers', t('Registered'), 'workers', 'muted'),
          bar('workers_with_contract', t('With a written contract'), 'workers'),
          bar('below_living_wage', t('Below the living wage'), 'wages_compared', 'warn'),
          bar('below_minimum_wage', t('Below the minimum wage'), 'wages_compared', 'bad'),
        ])}
      </TwoColumns>
    </>
  );
}
