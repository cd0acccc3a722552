import { matches } from '@trace/device/search';
import type { Project } from '@trace/domain/projects/records';
import { sql } from 'kysely';
import { t } from '~/i18n/t';
import { facetOf, type ListDefinition } from '~/lists/list-definition';
import { counted } from '~/lists/measures';
import { optionsOf } from '~/ui/choice';
import { sortColumn } from '~/ui/list-params';
import { PROJECT_LOOKS } from './labels';

const SORTS = { start: 'start', name: 'search', state: 'state' } as const;

const OWN = sql`where project_id = projects.id and deleted_at is null`;
const PARTICIPANTS = sql<number>`(select count(*) from participants ${OWN})`;
const ACTIVITIES = sql<number>`(select count(*) from activities ${OWN})`;
const FINISHED = sql<number>`(select total(state = 'done') from activities ${OWN})`;

export type ListedProject = Project & Record<'participants' | 'count' | 'finished', number>;

export function useProjectList(): ListDefinition<ListedProject> {
  return {
    path: '/projects',
    select: (db, { q }, sorting) =>
      db
        .selectFrom('projects')
        .selectAll()
        .select([PARTICIPANTS.as('participants'), ACTIVITIES.as('count'), FINISHED.as('finished')])
        .where('deleted_at', 'is', null)
        .where(matches(q, 'projects.search'))
        .orderBy(sortColumn(SORTS, sorting), sorting.direction),
    dates: { column: 'projects.start', until: 'projects.end' },
    facets: [
      facetOf('state', t('State'), 'projects.state', { options: optionsOf(PROJECT_LOOKS) }),
      facetOf('funder', t('Funder'), 'funder'),
    ],
    measures: [counted(t('Activities'), ACTIVITIES), counted(t('Activities done'), FINISHED)],
    leadsWithNumber: true,
  };
}
