import { activityCommands, projectCommands } from '@trace/domain/projects/commands';
import { setProjectPublic } from '@trace/domain/projects/publicity';
import { activities, resources, type Project } from '@trace/domain/projects/records';
import { useLocalSearchParams } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { usePublicity } from '~/features/base/use-publicity';
import { useArchive, useArchivedLink, useRestore } from '~/forms/use-archive';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { Column, Row } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { tryAction } from '~/ui/overlays';
import { goBack, Screen } from '~/ui/screen';
import { Empty } from '~/ui/states';
import { Badge, Notice } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { Text } from '~/ui/text';
import { ActivityEditor, ProjectEditor } from './editors';
import { Indicators } from './indicators';
import { PROJECT_LOOKS, sayDates, sayFunding } from './labels';
import { Participants } from './participants';
import { Plan } from './plan/plan';
import { selectActivities, useProject, useProjectFunding, useReadings } from './queries';
import { ReachCards } from './reach';
import { printReport } from './report';
import { Timeline } from './timeline';

function ProjectPage({ project }: { project: Project }): ReactNode {
  const { db } = useDevice();
  const { org, can, reads, hasAllSections } = useWorkplace();
  const params = useListParams('');
  const [editing, setEditing] = useState<'project' | 'activity'>();
  const close = (): void => setEditing(undefined);
  const view = params.values.view ?? 'activities';
  const rows = useLocal(['project activities', project.id], () =>
    selectActivities(db).where('project_id', '=', project.id).orderBy('activities.start').execute(),
  );
  const funding = useProjectFunding(project.id);
  const readings = useReadings(project.id);
  const archive = useArchive(projectCommands.archive, project, project.name, () => goBack('/projects'));
  const restore = useRestore(projectCommands.restore, project, project.name);
  const publicity = usePublicity(
    setProjectPublic,
    project,
    t(
      'Whoever scans goods that at least 5 of its participants grew, your buyers’ goods too, reads its name, its goal and roughly how many of them take part. Check that the name and the goal mention no person.',
    ),
  );
  const archivedParts = useArchivedLink(view === 'plan' ? resources : activities, ['project_id', project.id]);
  const print = (): Promise<unknown> =>
    tryAction(() =>
      printReport(db, org.name, project, rows ?? [], readings ?? [], {
        withPlan: reads(resources),
        hasAllSections,
      }),
    );
  return (
    <Screen
      title={project.name}
      subtitle={dotted(sayDates(project), project.funder)}
      back="/projects"
      primary={
        view === 'activities' &&
        can(activityCommands.create) &&
        project.state !== 'closed' && {
          label: t('Add activity'),
          icon: Plus,
          onPress: () => setEditing('activity'),
        }
      }
      actions={[
        can(projectCommands.update) && {
          label: t('Edit'),
          icon: Pencil,
          onPress: () => setEditing('project'),
        },
        { label: t('Print report'), icon: Printer, onPress: print },
        !project.deleted_at && publicity,
        archivedParts && {
          ...archivedParts,
          label: view === 'plan' ? t('Removed lines') : t('Archived activities'),
        },
        archive,
        restore,
      ]}
    >
      {project.deleted_at && (
        <Notice tone="neutral">{t('Archived on {{day}}.', { day: formatDay(project.deleted_at) })}</Notice>
      )}
      <Row gap={12}>
        <Column gap={6}>
          <Badge {...PROJECT_LOOKS[project.state]} />
          {project.is_public && <Badge tone="info" icon={Eye} label={t('Shown to consumers')} />}
        </Column>
        <Column fill>
          <Text color="muted">{project.goal}</Text>
        </Column>
      </Row>
      {funding && funding.length > 0 && <Facts facts={[[t('From premiums'), sayFunding(funding)]]} />}
      <Tabs
        value={view}
        onChange={(chosen) => params.set({ view: chosen })}
        options={[
          { value: 'activities', label: t('Activities') },
          { value: 'results', label: t('Results') },
          { value: 'participants', label: t('Participants') },
          ...(reads(resources) ? [{ value: 'plan', label: t('Resource plan') }] : []),
        ]}
      />
      {view === 'activities' && rows && (
        <>
          <Card>
            {rows.length > 0 ? (
              <Timeline project={project} rows={rows} />
            ) : (
              <Empty
                icon={ListChecks}
                title={t('No activities yet')}
                text={t('Add each training, handout or task, with its target.')}
              />
            )}
          </Card>
          <ReachCards activityIds={rows.map(({ id }) => id)} />
        </>
      )}
      {view === 'results' && <Indicators projectId={project.id} rows={readings} />}
      {view === 'participants' && <Participants projectId={project.id} />}
      {view === 'plan' && reads(resources) && <Plan project={project} />}
      {editing === 'project' && <ProjectEditor stored={project} onClose={close} />}
      {editing === 'activity' && <ActivityEditor project={project} onClose={close} />}
    </Screen>
  );
}

export function ProjectScreen(): ReactNode {
  return (
    <Found record={useProject(useLocalSearchParams<{ id: string }>().id)} back="/projects">
      {(project) => <ProjectPage project={project} />}
    </Found>
  );
}
