import { dispatchDelivery } from '@trace/domain/exchange/dispatch';
import { receiveLot } from '@trace/domain/exchange/receive';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileSignature from 'lucide-react-native/icons/file-pen-line';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ship from 'lucide-react-native/icons/ship';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { shipmentCells } from '~/features/ledger/lot-cells';
import { sayShipments, useShipmentList } from '~/features/ledger/shipment-list';
import { sayDifference, sayPartner, shipmentItem, shipmentLook } from '~/features/ledger/shipment-rows';
import { formatDay, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { dateCell, quantityCells } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { Badge } from '~/ui/status';
import { ShipmentDetail } from './shipment-screen';

export function ShipmentsScreen(): ReactNode {
  const { can } = useWorkplace();
  const list = useList(useShipmentList(), useListParams('-sent'));
  return (
    <ListScreen
      title={t('Shipments')}
      count={sayShipments}
      primary={
        can(dispatchDelivery) && { label: t('Dispatch lots'), icon: ArrowUpRight, href: '/shipments/new' }
      }
      actions={[
        can(receiveLot) && { label: t('Receive a lot'), icon: ScanLine, href: '/lots/receive' },
        { label: t('Contracts'), icon: FileSignature, href: '/contracts' },
        { label: t('Buyers'), icon: Store, href: '/buyers' },
      ]}
      search={t('Search by lot, business or container')}
      list={list}

      columns={[
        { title: t('Buyer or supplier'), sort: 'partner', width: 220, cell: sayPartner },
        { title: t('State'), width: 115, cell: (row) => <Badge {...shipmentLook(row)} /> },
        {
          title: t('Quantity'),
          sort: 'quantity',
          width: 95,
          isFigure: true,
          cell: (row) => formatQuantity(row.qty_g, row.unit),
          exported: (row) => quantityCells(row.qty_g, row.unit),
        },
        { title: t('Difference'), width: 90, isFigure: true, cell: sayDifference },
        { title: t('Lot'), width: 170, cell: (row) => row.lot_code },
        { title: t('Commodity'), width: 150, cell: (row) => row.commodity_name },
        {
          title: t('Sent'),
          sort: 'sent',
          width: 100,
          isFigure: true,
          cell: (row) => formatDay(row.at),
          exported: (row) => dateCell(row.at),
        },
        { title: t('Container'), width: 120, isExtra: true, cell: (row) => row.container },
        { title: t('Vehicle'), width: 120, isExtra: true, cell: (row) => row.vehicle },
        { title: t('Bill of lading'), width: 120, isExtra: true, cell: (row) => row.bill_of_lading },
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
