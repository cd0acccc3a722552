import { activityCommands, reportActivity } from '@trace/domain/projects/commands';
import { activities } from '@trace/domain/projects/records';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { PickerField } from '~/forms/fields';
import { useArchivedLink } from '~/forms/use-archive';
import { t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { periodCells } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { Badge } from '~/ui/status';
import { activityItem } from './activity-cards';
import { sayActivities, useActivityList } from './activity-list';
import { ACTIVITY_LOOKS, sayDates, sayProgress } from './labels';
import { useAssignees } from './queries';

export function ActivitiesScreen(): ReactNode {
  const { can } = useWorkplace();
  const assignees = useAssignees();
  const archived = useArchivedLink(activities);
  const list = useList(useActivityList(), useListParams('end'));
  return (
    <ListScreen
      title={t('Activities')}
      back="/projects"
      count={sayActivities}
      actions={[archived]}
      search={t('Search by activity or project')}
      list={list}
      changes={[
        can(activityCommands.update) && {
          label: t('Assign'),
          icon: UserCheck,
          command: activityCommands.update,
          fields: (form) => (
            <PickerField form={form} name="assignee_id" label={t('Assignee')} options={assignees} />
          ),
          dataOf: ({ id, version }) => ({ id, base_version: version, merge: true, assignee_id: null }),
        },
        can(reportActivity) && {
          label: t('Mark as done'),
          icon: CircleCheck,
          command: reportActivity,
          dataOf: ({ id }) => ({ id, state: 'done' }),
        },
      ]}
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
