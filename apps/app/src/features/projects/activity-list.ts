import { matches } from '@trace/device/search';
import { sql } from 'kysely';
import { useToday } from '~/data/today';
import { plural, t } from '~/i18n/t';
import { facetOf, type ListDefinition } from '~/lists/list-definition';
import { optionsOf } from '~/ui/choice';
import { sortColumn } from '~/ui/list-params';
import { ACTIVITY_LOOKS } from './labels';
import { selectActivities, type ActivityRow } from './queries';

const SORTS = { end: 'activities.end', title: 'activities.search', project: 'projects.search' } as const;

export const sayActivities = (count: number): string =>
  plural(count, '{{count}} activity', '{{count}} activities');

export function useActivityList(): ListDefinition<ActivityRow> {
  const today = useToday();
  return {
    path: '/projects/activities',
    select: (db, { q }, sorting) =>
      selectActivities(db)
        .where(matches(q, 'activities.search', 'projects.search'))
        .orderBy(sortColumn(SORTS, sorting), sorting.direction),
    dates: { column: 'activities.start', until: 'activities.end' },
    facets: [
      facetOf('state', t('State'), 'activities.state', {
        options: [
          { value: 'open', label: t('Not done yet') },
          { value: 'late', label: t('Overdue') },
          ...optionsOf(ACTIVITY_LOOKS),
        ],
        special: {
          open: sql`activities.state <> 'done' and projects.state <> 'closed'`,
          late: sql`activities.state <> 'done' and activities."end" < ${today}`,
        },
      }),
      facetOf('assignee', t('Assignee'), 'assignee_id', { named: sql`users.name` }),
      facetOf('project', t('Project'), 'project_id', { named: sql`projects.name` }),
    ],
  };
}
