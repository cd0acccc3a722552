import { projectCommands } from '@trace/domain/projects/commands';
import { overbooked, overspent, staffOf } from '@trace/domain/projects/plan';
import Target from 'lucide-react-native/icons/target';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Grid } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Badge } from '~/ui/status';
import { Tile } from '~/ui/tile';
import { PROJECT_LOOKS, sayDates } from './labels';
import { useOpenPlans, useOpenProjects } from './queries';

function OpenProjects(): ReactNode {
  const plans = useOpenPlans() ?? [];
  const listing = useOpenProjects();
  const tiles = [
    { icon: Wallet, label: t('Overspent budgets'), count: overspent(plans).length },
    {
      icon: Users,
      label: t('Overbooked staff'),
      count: new Set(overbooked(plans).flatMap(({ rows }) => rows.map(staffOf))).size,
    },
  ];
  return (
    <>
      <RowsCard
        title={t('Projects')}
        action={{ label: t('See all'), href: '/projects' }}
        listing={listing}
        item={(project) => ({
          icon: Target,
          title: project.name,
          detail: dotted(sayDates(project), project.funder),
          trailing: <Badge {...PROJECT_LOOKS[project.state]} />,
          href: `/projects/${project.id}`,
        })}
        empty={t('A project plans trainings, inputs and budgets for your producers.')}
      />
      {plans.length > 0 && (
        <Grid min={150} gap={12}>
          {tiles.map(({ count, ...tile }) => (
            <Tile
              key={tile.label}
              {...tile}
              figure={formatNumber(count)}
              color={count > 0 ? 'bad' : 'ink'}
              href="/projects/resources"
            />
          ))}
        </Grid>
      )}
    </>
  );
}

/** The open projects, on a project manager's Home. An admin's Home is full enough without them. */
export function ProjectWork(): ReactNode {
  const { can, user } = useWorkplace();
  return can(projectCommands.create) && !user.roles.includes('admin') && <OpenProjects />;
}
