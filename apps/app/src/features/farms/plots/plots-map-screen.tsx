import List from 'lucide-react-native/icons/list';
import { useMemo, useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { facilityMarkers } from '~/features/map/facility-markers';
import { MapView } from '~/features/map/map-view';
import { dotted, formatArea } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Column } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Loading } from '~/ui/states';
import { useLayout } from '~/ui/theme';
import { useProducer } from '../producers/queries';
import { PlotShape } from './plot-shape';
import { readCentres, usePlot, usePlotsInView, useVillages } from './queries';

function ChosenPlot({ id }: { id: string }): ReactNode {
  const { areaUnit } = useWorkplace();
  const plot = usePlot(id);
  const producer = useProducer(plot?.producer_id);
  return (
    plot && (
      <Column style={{ position: 'absolute', left: 28, right: 28, bottom: 64, maxWidth: 380 }}>
        <Card list>
          <Item
            title={plot.ref ?? t('Plot')}
            detail={dotted(producer?.name, formatArea(plot.area_ha, areaUnit))}
            leading={<PlotShape geometry={plot.geometry} />}
            href={`/plots/${id}`}
          />
        </Card>
      </Column>
    )
  );
}

export function PlotsMapScreen(): ReactNode {
  const { liveFacilities } = useWorkplace();
  const { isWide } = useLayout();
  const centres = useLocal(['plot centres'], readCentres);
  const [outlines, onView] = usePlotsInView();
  const villages = useVillages();
  const [chosenId, choose] = useState<string>();
  const markers = useMemo(() => facilityMarkers(liveFacilities), [liveFacilities]);
  return (
    <Screen
      kind="list"
      title={t('Map')}
      subtitle={dotted(
        plural(centres?.length ?? 0, '{{count}} plot', '{{count}} plots'),
        plural(markers.length, '{{count}} facility', '{{count}} facilities'),
      )}
      back="/plots"
      actions={[isWide && { label: t('List'), icon: List, href: '/plots' }]}
    >
      {centres ? (
        <MapView
          plots={centres}
          outlines={outlines}
          markers={markers}
          villages={villages}
          isDownloadable
          onView={onView}
          onPlotPress={choose}
        />
      ) : (
        <Loading />
      )}
      {chosenId && <ChosenPlot id={chosenId} />}
    </Screen>
  );
}
