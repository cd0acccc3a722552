import { projectCommands } from '@trace/domain/projects/commands';
import { projects, resources, type ProjectState } from '@trace/domain/projects/records';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { useArchivedLink } from '~/forms/use-archive';
import { formatNumber } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { periodCells } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { Badge } from '~/ui/status';
import { ProjectEditor } from './editors';
import { PROJECT_LOOKS, sayDates } from './labels';
import { ProjectFigures } from './project-figures';
import { useProjectList } from './project-list';

export function ProjectsScreen(): ReactNode {
  const { can, reads } = useWorkplace();
  const [isAdding, setAdding] = useState(false);
  const archived = useArchivedLink(projects);
  const list = useList(useProjectList(), useListParams('-start'));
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
        search={t('Search by name or funder')}
        list={list}
        figures={<ProjectFigures />}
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
