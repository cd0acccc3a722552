import { plotCommands } from '@trace/domain/farms/plots/commands';
import type { Producer } from '@trace/domain/farms/producers/records';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatArea } from '~/i18n/format';
import { t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { PlotShape } from './plot-shape';
import { useProducerPlots } from './queries';

export function ProducerPlots({ producer: { id, deleted_at } }: { producer: Producer }): ReactNode {
  const { can, commodity, areaUnit } = useWorkplace();
  const listing = useProducerPlots(id);
  return (
    <RowsCard
      title={t('Plots')}
      action={
        can(plotCommands.create) &&
        !deleted_at && { label: t('Map a plot'), href: `/plots/editor?producer=${id}` }
      }
      listing={listing}
      records="plots"
      item={(plot) => ({
        title: plot.ref ?? t('Plot'),
        detail: dotted(formatArea(plot.area_ha, areaUnit), commodity(plot.commodity_id)?.name),
        leading: <PlotShape geometry={plot.geometry} />,
        href: `/plots/${plot.id}`,
      })}
      empty={t('No plots yet.')}
    />
  );
}
