import {
  goesOnElsewhere,
  localOrigins,
  shareElsewhere,
  traceDownstream,
  traceUpstream,
} from '@trace/device/ledger/trace';
import type { ChainUpstream, PlacesAhead } from '@trace/domain/ledger/chain';
import { sayIngredient } from '@trace/domain/ledger/ingredient';
import type { Origin } from '@trace/domain/ledger/origins';
import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useListed } from '~/data/listed';
import { useLocal, useOnline } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { FACILITY_KIND_LOOKS } from '~/features/base/labels';
import { sayProducer } from '~/features/farms/producers/labels';
import { VerifiedSteps } from '~/features/standings/verified-steps';
import { countryName, dotted, formatShare } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { inPercent, percentCell } from '~/ui/exported';
import { Item, type ItemProps } from '~/ui/item';
import { Row } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Loading, Online } from '~/ui/states';
import { Meter, Notice } from '~/ui/status';
import { Heading, Text } from '~/ui/text';
import { LOT_STATE_LOOKS } from '../labels';
import { shipmentCells } from '../lot-cells';
import type { LotRow } from '../lot-rows';
import { useSalesOf } from '../queries';
import { shipmentItem } from '../shipment-rows';
import { ChainDiagram, OriginMap } from './chain-views';
import { DestinationMap } from './destination-map';
import { LotsElsewhere, PartElsewhere } from './part-elsewhere';
import { TraceDiagram } from './trace-diagram';

type ShareRow = Omit<ItemProps, 'trailing'> & { id: string; share: number };

function ShareTable({ title, rows, empty }: { title: string; rows: ShareRow[]; empty: string }): ReactNode {
  const listing = useListed(rows);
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
      listing={listing}
      exported={(row) => ({
        [t('Name')]: row.title,
        [t('Details')]: row.detail,
        [inPercent(t('Share of the lot'))]: percentCell(row.share),
      })}
      item={item}
      empty={empty}
    />
  );
}

function originRow(
  { share, country, region, producer_id, producer_name, supplier_declared, supplier_certified }: Origin,
  ownProducers: Set<string | null>,
): ShareRow {
  const place =
    dotted(region, country && countryName(country), supplier_declared && t('Supplier-declared')) ||
    t('Unknown origin');
  const detail = supplier_certified && t("Certified on the strength of the supplier's certificate");
  if (producer_id && !producer_name && !country)
    return { id: producer_id, share, title: t('Member of another section') };
  return producer_id
    ? {
        id: producer_id,
        share,
        title: sayProducer(producer_name) ?? place,
        detail: place,
        href: ownProducers.has(producer_id) ? `/producers/${producer_id}` : undefined,
      }
    : { id: dotted(place, detail), share, title: place, detail };
}

/**
 * Whether a lot has changes that the server has not received, so that the server may not know the lot at all.
 */
const isUnsent = (lot: LotRow): boolean => lot.sync_state === 'pending';

/** The direct buyers of a lot and of those made from it and, beyond them, only countries and kinds of facility. */
function Buyers({ lotId, lotIds }: { lotId: string; lotIds: string[] }): ReactNode {
  const sold = useSalesOf(lotId, lotIds);
  const isReceived = sold.rows?.some(({ state }) => state === 'received') ?? false;
  const ahead = useOnline<{ places: PlacesAhead }>(`/api/lots/${lotId}/downstream`, { enabled: isReceived });
  if (!sold.total) return null;
  return (
    <>
      <RowsCard
        title={t('Direct buyers')}
        listing={sold}
        exported={shipmentCells}
        item={(row) => ({ ...shipmentItem(row), href: `/shipments/${row.id}` })}
        empty=""
      />
      {isReceived && (
        <Online query={ahead}>
          {({ places }) => (
            <Card list title={t('Where it has gone since')}>
              {places.map(({ country, facility_kind }) => (
                <Item
                  key={country + facility_kind}
                  icon={FACILITY_KIND_LOOKS[facility_kind].icon}
                  title={t(FACILITY_KIND_LOOKS[facility_kind].label)}
                  detail={countryName(country)}
                />
              ))}
            </Card>
          )}
        </Online>
      )}
    </>
  );
}

export function Upstream({ lot }: { lot: LotRow }): ReactNode {
  const trace = useLocal(['upstream', lot.id], (db) => traceUpstream(db, lot.id));
  const [showsMap, setShowsMap] = useState(false);
  const lots = [...(trace?.lots.values() ?? [])];
  // What lies past the organization's own gate is never stored on a device.
  const crossesGate = lots.some(({ made_by }) => made_by === 'receipt');
  const { hasAllSections } = useWorkplace();
  const chain = useOnline<ChainUpstream>(`/api/lots/${lot.id}/chain`, {
    enabled: (crossesGate || showsMap) && !isUnsent(lot),
  });
  const elsewhere = trace ? shareElsewhere(trace) : 0;
  const whole = useOnline<{ origins: Origin[] }>(`/api/lots/${lot.id}/origins`, {
    enabled: elsewhere > 0 && !isUnsent(lot),
  });
  if (!trace) return <Loading />;
  const ownProducers = new Set(lots.map(({ producer_id }) => producer_id));
  const fromServer = (crossesGate && chain.data?.origins) || (elsewhere > 0 && whole.data?.origins);
  const origins = (fromServer || localOrigins(trace)).map((origin) => originRow(origin, ownProducers));
  if (elsewhere > 0 && !fromServer)
    origins.push({ id: 'elsewhere', share: elsewhere, title: t('Not on this device') });
  return (
    <>
      {crossesGate && isUnsent(lot) && (
        <Notice tone="neutral">{t('What lies behind your suppliers shows once this lot has synced.')}</Notice>
      )}
      {crossesGate && !isUnsent(lot) && (
        <Online query={chain}>{(found) => <ChainDiagram lot={lot} chain={found} />}</Online>
      )}
      {crossesGate && trace.links.length > 0 && <Heading>{t('Within your organization')}</Heading>}
      <PartElsewhere share={elsewhere} />
      {trace.links.length > 0 && <TraceDiagram rootId={lot.id} trace={trace} direction="upstream" />}
      <ShareTable
        title={dotted(
          plural(origins.length, '{{count}} origin', '{{count}} origins'),
          lot.ingredient_share < 1 && sayIngredient(lot.ingredient, t),
        )}
        rows={origins}
        empty={t('Its origins have not been synced yet.')}
      />
      {hasAllSections && !isUnsent(lot) && <VerifiedSteps lotId={lot.id} />}
      {showsMap && <Online query={chain}>{(found) => <OriginMap chain={found} />}</Online>}
      {!showsMap && hasAllSections && !isUnsent(lot) && (
        <Row>
          <Button label={t('Show its origins on a map')} icon={MapIcon} onPress={() => setShowsMap(true)} />
        </Row>
      )}
    </>
  );
}

export function Downstream({ lot }: { lot: LotRow }): ReactNode {
  const trace = useLocal(['downstream', lot.id], (db) => traceDownstream(db, lot.id));
  const isPartial = useLocal(['downstream elsewhere', lot.id], (db) => goesOnElsewhere(db, lot.id));
  if (!trace || isPartial === undefined) return <Loading />;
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
      {isPartial && <LotsElsewhere from={lot.made_at} />}
      {trace.links.length > 0 && <TraceDiagram rootId={lot.id} trace={trace} direction="downstream" />}
      <ShareTable
        title={t('Its share of later lots')}
        rows={rows}
        empty={isPartial ? t('Not on this device') : t('Nothing has been made from this lot.')}
      />
      <Buyers lotId={lot.id} lotIds={[...trace.lots.keys()]} />
      {!isUnsent(lot) && <DestinationMap lotId={lot.id} />}
    </>
  );
}
