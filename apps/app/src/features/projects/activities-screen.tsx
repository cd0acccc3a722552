import { matches } from '@trace/device/search';
import { activities, type ActivityState } from '@trace/domain/projects/records';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useArchivedLink } from '~/forms/use-archive';
import { plural, t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { periodCells } from '~/ui/exported';
import { sortColumn, useListParams } from '~/ui/list-params';
import { ListScreen } from '~/ui/list-screen';
import { Badge } from '~/ui/status';
import { activityItem } from './activity-cards';
import { ACTIVITY_LOOKS, sayDates, sayProgress } from './labels';
import { selectActivities, useAssignees } from './queries';

const SORTS = { end: 'activities.end', title: 'activities.search', project: 'projects.search' } as const;

export function ActivitiesScreen(): ReactNode {
  const [assignees, params] = [useAssignees(), useListParams('end')];
  const { q, state, assignee } = params.values;
  const archived = useArchivedLink(activities);
  const listing = useListing(['activities', params.key], (db) =>
    selectActivities(db)
      .where(matches(q, 'activities.search', 'projects.search'))
      .$if(Boolean(state), (select) => select.where('activities.state', '=', state as ActivityState))
      .$if(Boolean(assignee), (select) => select.where('assignee_id', '=', assignee ?? ''))
      .orderBy(sortColumn(SORTS, params.sorting), params.sorting.direction),
  );
  return (
    <ListScreen
      title={t('Activities')}
      back="/projects"
      count={(total) => plural(total, '{{count}} activity', '{{count}} activities')}
      actions={[archived]}
      params={params}
      search={t('Search by activity or project')}
      filters={[
        { name: 'state', label: t('State'), options: optionsOf(ACTIVITY_LOOKS) },
        { name: 'assignee', label: t('Assignee'), options: assignees },
      ]}
      listing={listing}
      columns={[
        { title: t('Activity'), sort: 'title', width: 190, cell: (row) => row.title },
        { title: t('State'), width: 110, cell: (row) => <Badge {...ACTIVITY_LOOKS[row.state]} /> },
        {
          title: t('Progress'),
          width: 170,
          cell: sayProgress,
          exported: (row) => ({
            [t('Actual')]: row.actual,
            [t('Target')]: row.target,
            [t('Unit')]: row.unit,
          }),
        },
        { title: t('Project'), sort: 'project', width: 170, cell: (row) => row.project },
        {
          title: t('Dates'),
          sort: 'end',
          width: 190,
          cell: sayDates,
          exported: (row) => periodCells(row.start, row.end),
        },
        { title: t('Assignee'), width: 130, cell: (row) => row.assignee },
      ]}
      item={(row) => ({ ...activityItem(row), href: undefined })}
      empty={{
        icon: ListChecks,
        title: t('No activities yet'),
        text: t('Open a project to add its activities.'),
      }}
      href={({ id }) => `/projects/activities/${id}`}
    />
  );
}
