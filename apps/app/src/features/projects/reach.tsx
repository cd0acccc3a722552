import { sum } from '@trace/domain/values/quantity';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { formatNumber, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { Grid } from '~/ui/layout';
import { Text } from '~/ui/text';
import { readReach, type Reached } from './queries';

/** With `unit`, also what each group received. Only one activity has a single unit. */
export function ReachCards({
  activityIds,
  unit,
}: {
  activityIds: readonly string[];
  unit?: string;
}): ReactNode {
  const reach = useLocal(['reach', activityIds], (db) => readReach(db, activityIds));
  const { hasAllSections } = useWorkplace();
  if (!reach?.gender.length) return null;
  const all = sum(reach.gender, (group) => group.producers);
  const card = (title: string, groups: Reached[]): ReactNode => (
    <Card title={title}>
      <Bars
        bars={groups.map(({ label, producers, received }) => ({
          key: label,
          label,
          detail: unit === undefined ? undefined : `${formatNumber(received)} ${unit}`,
          share: producers / all,
          figure: `${formatNumber(producers)} (${formatShare(producers / all)})`,
        }))}
      />
      {!hasAllSections && <Text variant="small">{t('Only the members of your sections are counted.')}</Text>}
    </Card>
  );
  return (
    <Grid min={280}>
      {card(t('Producers reached, by gender'), reach.gender)}
      {card(t('Producers reached, by region'), reach.region)}
    </Grid>
  );
}
