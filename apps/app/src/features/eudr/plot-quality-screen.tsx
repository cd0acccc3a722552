import { Unreachable } from '@trace/device/link/server-api';
import { REMAPPED, type Flaw, type PlotQuality } from '@trace/domain/eudr/reports';
import { toGrams } from '@trace/domain/values/quantity';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useVerdict } from '~/data/eudr';
import { useListed } from '~/data/listed';
import { PlotShape } from '~/features/farms/plots/plot-shape';
import { MapView } from '~/features/map/map-view';
import type { MapPlot } from '~/features/map/scene';
import { dotted, formatNumber, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import type { Cells } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import type { ItemProps } from '~/ui/item';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Online, OfflineFigures } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { ForestData } from './forest-data';
import { useKeptWorklist } from './kept-worklist';
import { FLAW_LABELS } from './labels';
import { sayFoundHa } from './plot-screening';

/** Where a tile of forest data is missing, every plot on it is not screened, and a list of them all would help nobody. */
const MOST_UNSCREENED = 1000;

function itemOf({ kind, plot_id, geometry, ha, kg, other_producer_name: name, ...flaw }: Flaw): ItemProps {
  return {
    title: dotted(
      t(FLAW_LABELS[kind]),
      ha !== undefined && sayFoundHa(ha),
      kg !== undefined && formatQuantity(toGrams(kg)),
    ),
    detail: dotted(
      flaw.village,
      flaw.producer_name,
      flaw.plot_ref,
      name && t('with a plot of {{name}}', { name }),
    ),
    leading: geometry && <PlotShape geometry={geometry} />,
    href: plot_id ? `/plots/${plot_id}` : `/producers/${flaw.producer_id}`,
  };
}

const flawCells = (flaw: Flaw): Cells => ({
  [t('Kind')]: t(FLAW_LABELS[flaw.kind]),
  [t('Village')]: flaw.village,
  [t('Producer')]: flaw.producer_name,
  [t('Plot id')]: flaw.plot_ref,
  [t('Area (ha)')]: flaw.ha,
  [t('Net kg')]: flaw.kg,
  [t('Other producer')]: flaw.other_producer_name,
});

function Worklist({
  quality: { plots, screened, datasets, flaws },
  isKept,
}: {
  quality: PlotQuality;
  isKept?: boolean;
}): ReactNode {
  const [view, setView] = useState<'remap' | 'forest'>('remap');
  const listed = useMemo(
    () =>
      flaws
        .filter(({ kind }) => REMAPPED.includes(kind) === (view === 'remap'))
        .map((flaw, index) => ({ ...flaw, id: String(index) })),
    [flaws, view],
  );
  const shapes = useMemo(() => {
    const byId = new Map<string, MapPlot>();
    for (const { other_plot_id: id, other_geometry: geometry } of listed)
      if (id && geometry) byId.set(id, { id, geometry, tone: 'neutral' });
    for (const { plot_id: id, geometry } of listed)
      if (id && geometry) byId.set(id, { id, geometry, tone: view === 'remap' ? 'warn' : 'bad' });
    return [...byId.values()];
  }, [listed, view]);
  const listing = useListed(listed, 50);
  const toRemap = flaws.filter(({ kind }) => REMAPPED.includes(kind)).length;
  return (
    <>
      {datasets.length === 0 && (
        <Notice tone="warn" title={t('No forest data yet')}>
          {t('Ask whoever runs the server to add it. Until then no lot is ready for the EU.')}
        </Notice>
      )}
      <Card>
        <Facts
          facts={[
            [t('Plots'), formatNumber(plots)],
            [t('Clear'), formatNumber(screened.clear)],
            [t('Forest loss after 2020'), formatNumber(screened.loss)],
            [t('Not screened'), formatNumber(screened.not_screened)],
          ]}
        />
        <ForestData datasets={datasets} />
      </Card>
      {!isKept && (
        <Tabs
          value={view}
          onChange={setView}
          options={[
            { value: 'remap', label: t('To map again ({{count}})', { count: toRemap }) },
            { value: 'forest', label: t('Forest ({{count}})', { count: flaws.length - toRemap }) },
          ]}
        />
      )}
      {view === 'forest' && datasets.length > 0 && screened.not_screened > MOST_UNSCREENED && (
        <Notice
          tone="info"
          title={t('Of the plots that are not screened, {{count}} are listed.', {
            count: formatNumber(MOST_UNSCREENED),
          })}
        />
      )}
      {shapes.length > 0 && (
        <MapView key={view} height={300} plots={shapes} onPlotPress={(id) => router.push(`/plots/${id}`)} />
      )}
      <RowsCard
        title={view === 'remap' ? t('Plots to map again') : t('Forest findings')}
        exported={flawCells}
        listing={listing}
        item={itemOf}
        empty={view === 'remap' ? t('No plot needs mapping again.') : t('Screening has found nothing.')}
      />
    </>
  );
}

export function PlotQualityScreen(): ReactNode {
  const query = useVerdict<PlotQuality>(`/api/eudr/plots?unscreened=${MOST_UNSCREENED}`);
  const kept = useKeptWorklist(query.data, query.error instanceof Unreachable);
  return (
    <Screen
      title={t('Plot quality')}
      subtitle={t('Boundaries to put right, and forest screening')}
      back="/plots"
    >
      {kept ? (
        <>
          <OfflineFigures at={kept.at} />
          <Worklist quality={kept} isKept />
        </>
      ) : (
        <Online query={query}>{(quality) => <Worklist quality={quality} />}</Online>
      )}
    </Screen>
  );
}
