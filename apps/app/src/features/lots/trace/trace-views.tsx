import { localOrigins, traceDownstream, traceUpstream } from '@trace/device/lots/trace';
import type { Origin } from '@trace/domain/lots/origins';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocal } from '~/data/queries';
import { countryName, dotted, formatShare } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import type { ItemProps } from '~/ui/card';
import { RowsCard } from '~/ui/rows-card';
import { Loading } from '~/ui/states';
import { Meter } from '~/ui/status';
import { Text } from '~/ui/text';
import { LOT_STATE_LOOKS } from '../labels';
import type { LotRow } from '../lot-rows';
import { TraceDiagram } from './trace-diagram';

type ShareRow = Omit<ItemProps, 'trailing'> & { id: string; share: number };

function ShareTable({ title, rows, empty }: { title: string; rows: ShareRow[]; empty: string }): ReactNode {
  const [shown, setShown] = useState(10);
  const item = ({ share, ...row }: ShareRow): ItemProps => ({
    ...row,
    trailing: (
      <>
        <Text variant="strong">{formatShare(share)}</Text>
        <View style={{ width: 72 }}>
          <Meter share={share} />
        </View>
      </>
    ),
  });
  return (
    <RowsCard
      title={title}
      listing={{ rows: rows.slice(0, shown), total: rows.length, showMore: () => setShown(shown * 5) }}
      item={item}
      empty={empty}
    />
  );
}

function originRow({ share, country, region, producer_id, producer_name }: Origin): ShareRow {
  const place = country ? dotted(region, countryName(country)) : t('Unknown origin');
  return producer_id
    ? {
        id: producer_id,
        share,
        title: producer_name ?? place,
        detail: place,
        href: `/producers/${producer_id}`,
      }
    : { id: place, share, title: place };
}

export function Upstream({ lot }: { lot: LotRow }): ReactNode {
  const trace = useLocal(['upstream', lot.id], (db) => traceUpstream(db, lot.id));
  if (!trace) return <Loading />;
  const origins = localOrigins(trace);
  return (
    <>
      {trace.links.length > 0 && <TraceDiagram rootId={lot.id} trace={trace} direction="upstream" />}
      <ShareTable
        title={plural(origins.length, '{{count}} origin', '{{count}} origins')}
        rows={origins.map(originRow)}
        empty={t('Its origins have not been synced yet.')}
      />
    </>
  );
}

export function Downstream({ lot }: { lot: LotRow }): ReactNode {
  const trace = useLocal(['downstream', lot.id], (db) => traceDownstream(db, lot.id));
  if (!trace) return <Loading />;
  const rows = [...trace.shares].flatMap(([id, share]) => {
    const made = trace.lots.get(id);
    return made
      ? [
          {
            id,
            share,
            title: made.code,
            detail: dotted(t(LOT_STATE_LOOKS[made.state].label), made.facility),
            href: `/lots/${id}`,
          },
        ]
      : [];
  });
  return (
    <>
      {trace.links.length > 0 && <TraceDiagram rootId={lot.id} trace={trace} direction="downstream" />}
      <ShareTable
        title={t('Its share of later lots')}
        rows={rows}
        empty={t('Nothing has been made from this lot.')}
      />
    </>
  );
}
