import type { ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { selectShipments, shipmentItem } from './shipment-rows';

/** Shows only while a partner's goods are on their way. */
export function IncomingShipments(): ReactNode {
  const listing = useListing(
    ['incoming shipments'],
    (db) =>
      selectShipments(db)
        .where('shipments.direction', '=', 'in')
        .where('shipments.state', '=', 'sent')
        .orderBy('shipments.at'),
    5,
  );
  if (!listing.total) return null;
  return (
    <RowsCard
      title={t('Coming from partners')}
      listing={listing}
      item={(row) => ({ ...shipmentItem(row), href: `/shipments/${row.id}` })}
      empty=""
    />
  );
}
