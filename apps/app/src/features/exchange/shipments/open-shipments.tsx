import type { ReactNode } from 'react';
import { useListing, type Listing } from '~/data/queries';
import { selectShipments, shipmentItem, type ShipmentRow } from '~/features/ledger/shipment-rows';
import { t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';

const SHOWN = 5;

function ShipmentsIfAny({ title, listing }: { title: string; listing: Listing<ShipmentRow> }): ReactNode {
  if (!listing.total) return null;
  return (
    <RowsCard
      title={title}
      listing={listing}
      item={(row) => ({ ...shipmentItem(row), href: `/shipments/${row.id}` })}
      empty=""
    />
  );
}

export function IncomingShipments(): ReactNode {
  const listing = useListing(
    ['incoming shipments'],
    (db) =>
      selectShipments(db)
        .where('shipments.direction', '=', 'in')
        .where('shipments.state', '=', 'sent')
        .orderBy('shipments.at'),
    SHOWN,
  );
  return <ShipmentsIfAny title={t('Coming from partners')} listing={listing} />;
}

/** Refused goods are in nobody's stock until their seller takes them back. */
export function RefusedShipments(): ReactNode {
  const listing = useListing(
    ['refused shipments'],
    (db) =>
      selectShipments(db)
        .innerJoin('lots', 'lots.id', 'shipments.lot_id')
        .where('shipments.direction', '=', 'out')
        .where('shipments.state', '=', 'refused')
        .where('shipments.taken_back_at', 'is', null)
        .where('lots.state', '=', 'dispatched')
        .orderBy('shipments.at'),
    SHOWN,
  );
  return <ShipmentsIfAny title={t('Refused, and not yet taken back')} listing={listing} />;
}
