import Sprout from 'lucide-react-native/icons/sprout';
import { matches } from '@trace/device/search';
import { projectCommands } from '@trace/domain/projects/commands';
import { projects, resources, type ProjectState } from '@trace/domain/projects/records';
import { sql } from 'kysely';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { useArchivedLink } from '~/forms/use-archive';
import { formatNumber } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { periodCells } from '~/ui/exported';
import { sortColumn, useListParams } from '~/ui/list-params';
import { ListScreen } from '~/ui/list-screen';
import { Badge } from '~/ui/status';
import { ProjectEditor } from './editors';
import { PROJECT_LOOKS, sayDates } from './labels';

const SORTS = { start: 'start', name: 'search', state: 'state' } as const;

export function ProjectsScreen(): ReactNode {
  const [{ can, reads }, params] = [useWorkplace(), useListParams('-start')];
  const [isAdding, setAdding] = useState(false);
  const { q, state } = params.values;
  const own = sql`where project_id = projects.id and deleted_at is null`;
  const archived = useArchivedLink(projects);
  const listing = useListing(['projects', params.key], (db) =>
    db
      .selectFrom('projects')
      .selectAll()
      .select([
        sql<number>`(select count(*) from participants ${own})`.as('participants'),
        sql<number>`(select count(*) from activities ${own})`.as('count'),
        sql<number>`(select total(state = 'done') from activities ${own})`.as('finished'),
      ])
      .where('deleted_at', 'is', null)
      .where(matches(q, 'projects.search'))
      .$if(Boolean(state), (select) => select.where('state', '=', state as ProjectState))
      .orderBy(sortColumn(SORTS, params.sorting), params.sorting.direction),
  );
  const badge = (row: { state: ProjectState }): ReactNode => <Badge {...PROJECT_LOOKS[row.state]} />;
  return (
    <>
      <ListScreen
        title={t('Projects')}
        count={(total) => plural(total, '{{count}} project', '{{count}} projects')}
        primary={
          can(projectCommands.create) && {
            label: t('Add project'),
            icon: Plus,
            onPress: () => setAdding(true),
          }
        }
        actions={[
          { label: t('Activities'), icon: ListChecks, href: '/projects/activities' },
          { label: t('Stock of inputs'), icon: Sprout, href: '/projects/inputs' },
          archived,
          reads(resources) && { label: t('Resources'), icon: Wallet, href: '/projects/resources' },
        ]}
        params={params}
        search={t('Search by name or funder')}
        filters={[{ name: 'state', label: t('State'), options: optionsOf(PROJECT_LOOKS) }]}
        listing={listing}
        columns={[
          { title: t('Project'), sort: 'name', width: 220, cell: (row) => row.name },
          { title: t('State'), sort: 'state', width: 100, cell: badge },
          {
            title: t('Dates'),
            sort: 'start',
            width: 200,
            cell: sayDates,
            exported: (row) => periodCells(row.start, row.end),
          },
          { title: t('Funder'), width: 150, cell: (row) => row.funder },
          {
            title: t('Participants'),
            width: 100,
            isFigure: true,
            cell: (row) => formatNumber(row.participants),
            exported: (row) => row.participants,
          },
          {
            title: t('Activities done'),
            width: 110,
            isFigure: true,
            cell: (row) => t('{{actual}} of {{target}}', { actual: row.finished, target: row.count }),
            exported: (row) => ({ [t('Activities')]: row.count, [t('Activities done')]: row.finished }),
          },
        ]}
        item={(row) => ({ title: row.name, detail: sayDates(row), trailing: badge(row) })}
        empty={{
          icon: Target,
          title: t('No projects yet'),
          text: t('A project plans trainings, inputs and budgets for your producers.'),
        }}
        href={({ id }) => `/projects/${id}`}
      />
      {isAdding && <ProjectEditor onClose={() => setAdding(false)} />}
    </>
  );
}
