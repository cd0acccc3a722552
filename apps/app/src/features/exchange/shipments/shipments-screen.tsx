import { matches } from '@trace/device/search';
import { dispatchDelivery } from '@trace/domain/exchange/dispatch';
import { receiveLot } from '@trace/domain/exchange/receive';
import type { Shipment } from '@trace/domain/ledger/records';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { SHIPMENT_LOOKS } from '~/features/ledger/labels';
import { shipmentCells } from '~/features/ledger/lot-cells';
import {
  sayDifference,
  sayPartner,
  selectShipments,
  shipmentItem,
  shipmentLook,
} from '~/features/ledger/shipment-rows';
import { formatDay, formatQuantity } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { sortColumn, useListParams } from '~/ui/list-params';
import { ListScreen } from '~/ui/list-screen';
import { Badge } from '~/ui/status';
import { ShipmentDetail } from './shipment-screen';

const SORTS = { sent: 'shipments.at', partner: 'partners.name', quantity: 'shipments.qty_g' } as const;

export function ShipmentsScreen(): ReactNode {
  const [{ can }, params] = [useWorkplace(), useListParams('-sent')];
  const { q, state, direction } = params.values;
  const listing = useListing(['shipments', params.key], (db) =>
    selectShipments(db)
      .where(matches(q, 'shipments.search'))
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
      actions={[can(receiveLot) && { label: t('Receive a lot'), icon: ScanLine, href: '/lots/receive' }]}
      params={params}
      search={t('Search by lot code')}
      filters={[
        {
          name: 'direction',
          label: t('Direction'),
          options: [
            { value: 'in', label: t('Incoming') },
            { value: 'out', label: t('Outgoing') },
          ],
        },
        { name: 'state', label: t('State'), options: optionsOf(SHIPMENT_LOOKS) },
      ]}
      listing={listing}
      columns={[
        { title: t('Partner'), sort: 'partner', width: 220, cell: sayPartner },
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
          'Lots that you and your partners dispatch to each other show here. An admin adds partners in Settings.',
        ),
      }}
      href={({ id }) => `/shipments/${id}`}
      detail={(id) => <ShipmentDetail id={id} />}
    />
  );
}
