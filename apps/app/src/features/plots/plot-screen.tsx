import type { LocalColumns } from '@trace/device/storage/tables';
import { plotCommands } from '@trace/domain/plots/commands';
import type { Plot } from '@trace/domain/plots/records';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { useMemo, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { useCustomFacts } from '~/features/custom-fields/fields';
import { PlotScreening } from '~/features/eudr/plot-screening';
import { MapView } from '~/features/map/map-view';
import { Photo } from '~/features/photos/photo';
import { useProducer } from '~/features/producers/queries';
import { SyncBadge } from '~/features/sync/sync-badge';
import { useArchive } from '~/forms/use-archive';
import { dotted, formatDay, formatHectares, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Item } from '~/ui/item';
import { Found, Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { usePlot, usePlotsInView } from './queries';

function PlotPage({ plot }: { plot: Plot & LocalColumns }): ReactNode {
  const custom = useCustomFacts('plots', plot.custom);
  const [{ can, commodity }, producer] = [useWorkplace(), useProducer(plot.producer_id)];
  const [neighbours, onView] = usePlotsInView(plot.id);
  const shown = useMemo(() => [{ id: plot.id, geometry: plot.geometry }], [plot]);
  const title = plot.ref ?? t('Plot');
  const archive = useArchive(plotCommands.archive, plot, title);
  const edit = can(plotCommands.update) &&
    !plot.deleted_at && { label: t('Edit'), icon: Pencil, href: `/plots/editor?id=${plot.id}` };
  return (
    <Screen title={title} subtitle={producer?.name} back="/plots" primary={edit} actions={[archive]}>
      {plot.deleted_at && (
        <Notice tone="neutral">{t('Archived on {{day}}.', { day: formatDay(plot.deleted_at) })}</Notice>
      )}
      <Card>
        <SyncBadge state={plot.sync_state} />
        <MapView
          height={280}
          plots={shown}
          outlines={neighbours?.map(({ id, geometry }) => ({ id, geometry, tone: 'neutral' }))}
          onView={onView}
        />
        <Facts
          facts={[
            [plot.area_declared ? t('Declared area') : t('Measured area'), formatHectares(plot.area_ha)],
            [t('Commodity'), commodity(plot.commodity_id)?.name],
            [t('Planting year'), plot.planting_year],
            [t('Trees'), plot.trees !== null && formatNumber(plot.trees)],
            [t('Latitude'), formatNumber((plot.south + plot.north) / 2, 6)],
            [t('Longitude'), formatNumber((plot.west + plot.east) / 2, 6)],
            ...custom,
          ]}
        />
        {plot.photo_key && <Photo photoKey={plot.photo_key} />}
      </Card>
      <PlotScreening id={plot.id} isSynced={plot.sync_state === 'synced'} />
      {producer && (
        <Card list>
          <Item
            icon={User}
            title={producer.name}
            detail={dotted(producer.code, producer.village)}
            href={`/producers/${producer.id}`}
          />
        </Card>
      )}
    </Screen>
  );
}

export function PlotDetail({ id }: { id: string }): ReactNode {
  const plot = usePlot(id);
  return (
    <Found record={plot} back="/plots">
      {(found) => <PlotPage plot={found} />}
    </Found>
  );
}

export function PlotScreen(): ReactNode {
  return <PlotDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
