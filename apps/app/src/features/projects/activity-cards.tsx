import { activities } from '@trace/domain/projects/records';
import type { ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatDay, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { dateCell } from '~/ui/exported';
import type { ItemProps } from '~/ui/item';
import { RowsCard } from '~/ui/rows-card';
import { Badge } from '~/ui/status';
import { ACTIVITY_LOOKS, sayProgress } from './labels';
import { selectActivities, useProducerActivities, type ActivityRow } from './queries';

export const activityItem = (row: ActivityRow): ItemProps => ({
  title: row.title,
  detail: dotted(row.project, sayProgress(row), t('Due {{day}}', { day: formatDay(row.end) })),
  trailing: <Badge {...ACTIVITY_LOOKS[row.state]} />,
  href: `/projects/activities/${row.id}`,
});

export function MyActivities(): ReactNode {
  const { user, reads } = useWorkplace();
  const listing = useListing(
    ['my activities', user.id],
    (db) =>
      selectActivities(db)
        .where('assignee_id', '=', user.id)
        .where('activities.state', '<>', 'done')
        .where('projects.state', '<>', 'closed')
        .orderBy('activities.end'),
    5,
  );
  if (!reads(activities) || !listing.total) return null;
  return <RowsCard title={t('My activities')} listing={listing} item={activityItem} empty="" />;
}

/** What a producer has attended and received, also in projects that have since been archived. */
export function ProducerActivities({ producerId }: { producerId: string }): ReactNode {
  const { reads } = useWorkplace();
  const listing = useProducerActivities(producerId);
  if (!reads(activities) || !listing.total) return null;
  return (
    <RowsCard
      title={t('Trainings and inputs')}
      exported={({ title, name, date, received, unit }) => ({
        [t('Project')]: name,
        [t('Activity')]: title,
        [t('Date')]: dateCell(date),
        [t('Quantity')]: received,
        [t('Unit')]: unit,
      })}
      listing={listing}
      item={({ title, name, date, received, unit, activity_id }) => ({
        title,
        detail: dotted(name, formatDay(date), received !== null && `${formatNumber(received)} ${unit ?? ''}`),
        href: `/projects/activities/${activity_id}`,
      })}
      empty=""
    />
  );
}
