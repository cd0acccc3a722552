import type { ChainStop, ChainUpstream } from '@trace/domain/ledger/chain';
import { weightOf } from '@trace/domain/ledger/weight';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { FACILITY_KIND_LOOKS } from '~/features/base/labels';
import { sayProducer } from '~/features/farms/producers/labels';
import { MapView } from '~/features/map/map-view';
import { countryName, formatQuantity, formatShare } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import type { LotRow } from '../lot-rows';
import { FlowDiagram, type GroupLook } from './flow-diagram';
import { foldFlow, type FlowGroup } from './fold';

const placeOf = ({ region, country, supplier_declared }: ChainStop): string =>
  supplier_declared
    ? t('Supplier-declared')
    : (region ?? (country ? countryName(country) : t('Unknown origin')));

/** The businesses that a lot passed through, as far as its sellers let them be told apart. */
export function ChainDiagram({
  lot,
  chain: { stops, links },
}: {
  lot: LotRow;
  chain: ChainUpstream;
}): ReactNode {
  const { org } = useWorkplace();
  const byId = new Map(stops.map((stop) => [stop.id, stop]));
  const stopOf = (id: string): ChainStop => byId.get(id) as ChainStop;

  function look({ members, kind, share }: FlowGroup): GroupLook {
    const stop = stopOf(members[0] as string);
    const figure = formatShare(share);
    if (stop.kind === 'own')
      return {
        title: org.name,
        detail: lot.commodity ?? '',
        figure: formatQuantity(weightOf(lot), lot.unit),
      };
    if (members.length > 1) {
      const detail =
        stop.kind === 'origin'
          ? plural(members.length, '{{count}} origin', '{{count}} origins')
          : plural(members.length, '{{count}} supplier', '{{count}} suppliers');
      return { title: kind ?? t('Others'), detail, figure };
    }
    const title =
      sayProducer(stop.name) ?? (stop.facility_kind && t(FACILITY_KIND_LOOKS[stop.facility_kind].label));
    return title
      ? { title, detail: placeOf(stop), figure }
      : { title: placeOf(stop), detail: stop.country ? countryName(stop.country) : '', figure };
  }
  return (
    <FlowDiagram
      rootAt="bottom"
      look={look}
      fold={(perRow) =>
        foldFlow({
          root: stops[0]?.id ?? '',
          links,
          perRow,
          isOutermost: (id) => stopOf(id).kind === 'origin',
          kindsOf: (id) => [placeOf(stopOf(id))],
        })
      }
    />
  );
}

/** The plots that were disclosed or, without any, the regions. */
export function OriginMap({ chain: { plots, regions } }: { chain: ChainUpstream }): ReactNode {
  if (plots.length + regions.length === 0)
    return <Notice tone="neutral">{t('No plot behind this lot has been mapped.')}</Notice>;
  const declared = plots.filter(({ supplier_declared }) => supplier_declared).length;
  const markers = regions.map(({ region, share, position }, index) => ({
    id: String(index),
    position,
    label: `${region ?? ''}\n${formatShare(share)}`.trim(),
    weight: share,
  }));
  return (
    <>
      <MapView
        height={380}
        margin={0.5}
        label={t('Map of its origins')}
        plots={plots.map((plot) => (plot.supplier_declared ? { ...plot, tone: 'warn' } : plot))}
        markers={plots.length > 0 ? [] : markers}
      />
      <Text variant="small">
        {plots.length > 0
          ? plural(
              plots.length,
              '{{count}} plot is mapped and disclosed to you.',
              '{{count}} plots are mapped and disclosed to you.',
            )
          : t('Only regions are disclosed to you. The seller can disclose more.')}
      </Text>
      {declared > 0 && (
        <Text variant="small">{t('Supplier-declared, in amber: {{count}}', { count: declared })}</Text>
      )}
    </>
  );
}
