import { matches } from '@trace/device/search';
import { dispatchDelivery } from '@trace/domain/exchange/dispatch';
import { receiveLot } from '@trace/domain/exchange/receive';
import type { Shipment } from '@trace/domain/ledger/records';
import { sql } from 'kysely';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileSignature from 'lucide-react-native/icons/file-pen-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ship from 'lucide-react-native/icons/ship';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';

import { shipmentCells } from '~/features/ledger/lot-cells';
import {
  sayDifference,
  sayPartner,
  selectShipments,
  SHIPMENT_ROW_LOOKS,
  shipmentItem,
  shipmentLook,
} from '~/features/ledger/shipment-rows';
import { formatDay, formatQuantity } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { namedOptions, optionsOf } from '~/ui/choice';
import { sortColumn, useListParams } from '~/ui/list-params';
import { ListScreen } from '~/ui/list-screen';
import { Badge } from '~/ui/status';
import { useBuyers } from './buyer-fields';
import { ShipmentDetail } from './shipment-screen';

const SORTS = { sent: 'shipments.at', partner: 'shipments.partner', quantity: 'shipments.qty_g' } as const;

export function ShipmentsScreen(): ReactNode {
  const [{ can }, params] = [useWorkplace(), useListParams('-sent')];
  const { q, state, direction, buyer } = params.values;
  const buyers = useBuyers();
  const listing = useListing(['shipments', params.key], (db) =>
    selectShipments(db)
      .where(
        sql<boolean>`(${matches(q, 'shipments.search')} or instr(lower(partner || ' ' || coalesce(container, '') || ' ' || coalesce(bill_of_lading, '')), lower(${q?.trim() ?? ''})))`,
      )
      .$if(Boolean(buyer), (select) => select.where('shipments.buyer_id', '=', buyer ?? ''))
      .$if(Boolean(state), (select) => select.where('shipments.state', '=', state as Shipment['state']))
      .$if(Boolean(direction), (select) =>
        select.where('shipments.direction', '=', direction as Shipment['direction']),
      )
      .orderBy(sortColumn(SORTS, params.sorting), params.sorting.direction),
  );
  return (
    <ListScreen
      title={t('Shipments')}
      count={(total) => plural(total, '{{count}} shipment', '{{count}} shipments')}
      primary={
        can(dispatchDelivery) && { label: t('Dispatch lots'), icon: ArrowUpRight, href: '/shipments/new' }
      }
      actions={[
        can(receiveLot) && { label: t('Receive a lot'), icon: ScanLine, href: '/lots/receive' },
        { label: t('Contracts'), icon: FileSignature, href: '/contracts' },
        { label: t('Buyers'), icon: Store, href: '/buyers' },
      ]}
      params={params}
      search={t('Search by lot, business or container')}
      filters={[
        {
          name: 'direction',
          label: t('Direction'),
          options: [
            { value: 'in', label: t('Incoming') },
            { value: 'out', label: t('Outgoing') },
          ],
        },
        buyers.length > 0 && { name: 'buyer', label: t('Buyer'), options: namedOptions(buyers) },
        { name: 'state', label: t('State'), options: optionsOf(SHIPMENT_ROW_LOOKS) },
      ]}
      listing={listing}
      columns={[
        { title: t('Buyer or supplier'), sort: 'partner', width: 220, cell: sayPartner },
        { title: t('State'), width: 115, cell: (row) => <Badge {...shipmentLook(row)} /> },
        {
          title: t('Quantity'),
          sort: 'quantity',
          width: 95,
          isFigure: true,
          cell: (row) => formatQuantity(row.qty_g, row.unit),
        },
        { title: t('Difference'), width: 90, isFigure: true, cell: sayDifference },
        { title: t('Lot'), width: 170, cell: (row) => row.lot_code },
        { title: t('Commodity'), width: 150, cell: (row) => row.commodity_name },
        { title: t('Sent'), sort: 'sent', width: 100, isFigure: true, cell: (row) => formatDay(row.at) },
      ]}
      exported={shipmentCells}
      item={shipmentItem}
      empty={{
        icon: Ship,
        title: t('No shipments yet'),
        text: t(
          'Lots that you dispatch, and those that partners dispatch to you, show here. An admin adds partners in Settings.',
        ),
      }}
      href={({ id }) => `/shipments/${id}`}
      detail={(id) => <ShipmentDetail id={id} />}
    />
  );
}
