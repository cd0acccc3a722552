import type { LocalColumns } from '@trace/device/storage/tables';
import { plotCommands } from '@trace/domain/farms/plots/commands';
import type { Plot } from '@trace/domain/farms/plots/records';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { useMemo, useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { useCustomFacts } from '~/features/base/custom-fields/fields';
import { SyncBadge } from '~/features/base/sync-badge';
import { DocumentsCard } from '~/features/documents/documents-card';
import { PlotScreening } from '~/features/eudr/plot-screening';
import { ArchivePlotDialog } from '~/features/farms/plots/archive-dialog';
import { OutsideCountry } from '~/features/farms/plots/outside-country';
import { usePlot, usePlotsInView } from '~/features/farms/plots/queries';
import { useProducer } from '~/features/farms/producers/queries';
import { MapView } from '~/features/map/map-view';
import { Photo } from '~/features/photos/photo';
import { FarmPlan, PlotYields } from '~/features/projects/farm-plan';
import { SubjectSubmissions } from '~/features/surveys/subject-submissions';
import { useRestore } from '~/forms/use-archive';
import { dotted, formatArea, formatDay, formatHectares, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { Item } from '~/ui/item';
import { Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';

function PlotPage({ plot }: { plot: Plot & LocalColumns }): ReactNode {
  const custom = useCustomFacts('plots', plot.custom);
  const { can, commodity, areaUnit } = useWorkplace();
  const producer = useProducer(plot.producer_id);
  const [neighbours, onView] = usePlotsInView(plot.id);
  const shown = useMemo(() => [{ id: plot.id, geometry: plot.geometry }], [plot]);
  const title = plot.ref ?? t('Plot');
  const [isArchiving, setArchiving] = useState(false);
  const archive = can(plotCommands.archive) && {
    label: plot.deleted_at ? t('Change why it went') : t('Archive'),
    icon: Archive,
    destructive: !plot.deleted_at,
    onPress: () => setArchiving(true),
  };
  const restore = useRestore(plotCommands.restore, plot, title);
  const edit = can(plotCommands.update) &&
    !plot.deleted_at && { label: t('Edit'), icon: Pencil, href: `/plots/editor?id=${plot.id}` };
  return (
    <Screen title={title} subtitle={producer?.name} back="/plots" primary={edit} actions={[restore, archive]}>
      {plot.deleted_at && (
        <Notice tone="neutral" title={t('Archived on {{day}}.', { day: formatDay(plot.deleted_at) })}>
          {dotted(plot.mistake ? t('It was mapped by mistake') : t('It is no longer farmed'), plot.evidence)}
        </Notice>
      )}
      {plot.photo_keys.map((key) => (
        <Photo key={key} photoKey={key} />
      ))}
      {isArchiving && <ArchivePlotDialog plot={plot} onClose={() => setArchiving(false)} />}
      <Card>
        <SyncBadge state={plot.sync_state} />
        <MapView
          height={280}
          plots={shown}
          outlines={neighbours?.map(({ id, geometry }) => ({ id, geometry, tone: 'neutral' }))}
          onView={onView}
        />
        <OutsideCountry geometry={plot.geometry} producerId={plot.producer_id} />
        <Facts
          facts={[
            [
              plot.area_declared ? t('Declared area') : t('Measured area'),
              dotted(areaUnit && formatArea(plot.area_ha, areaUnit), formatHectares(plot.area_ha)),
            ],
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
      <FarmPlan producerId={plot.producer_id} plotId={plot.id} />
      <PlotYields plot={plot} />
      <DocumentsCard owner={{ plot_id: plot.id }} />
      <SubjectSubmissions producerId={plot.producer_id} plotId={plot.id} />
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
