import { receiveLot } from '@trace/domain/exchange/receive';
import { transferLot } from '@trace/domain/ledger/send';
import { weightOf } from '@trace/domain/ledger/weight';
import { transformLots } from '@trace/domain/processing/transform';
import Merge from 'lucide-react-native/icons/merge';
import Package from 'lucide-react-native/icons/package';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { useCustomColumns } from '~/features/base/custom-fields/in-lists';
import { useSectionFilter } from '~/features/base/section-filter';
import { sayProducer } from '~/features/farms/producers/labels';
import { useLotCells } from '~/features/ledger/lot-cells';
import { usePrintLabels } from '~/features/ledger/lot-labels';
import { sayLots, useLotList } from '~/features/ledger/lot-list';
import { lookOf, lotItem, sayLotQuantity } from '~/features/ledger/lot-rows';
import { PickerField } from '~/forms/fields';
import { formatDay, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { namedOptions } from '~/ui/choice';
import { dateCell, quantityCells } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { Badge } from '~/ui/status';
import { LotDetail } from './lot-screen';

export function LotsScreen(): ReactNode {
  const { can, liveFacilities } = useWorkplace();
  const params = useListParams('-made');
  const list = useList(useLotList(), params);
  const section = useSectionFilter(params);
  const customColumns = useCustomColumns('lots');
  const printLabels = usePrintLabels(list.read);
  const lotCells = useLotCells();

  return (
    <ListScreen
      title={t('Lots')}
      count={sayLots}
      primary={can(receiveLot) && { label: t('Receive a lot'), icon: ScanLine, href: '/lots/receive' }}
      actions={[
        can(transformLots) && { label: t('Blend or process lots'), icon: Merge, href: '/lots/transform' },
      ]}
      search={t('Search by code or producer')}
      ages
      list={list}
      filters={[section.filter]}
      rowActions={[printLabels]}
      changes={[
        can(transferLot) && {
          label: t('Transfer'),
          icon: Truck,
          command: transferLot,
          text: t('Each lot is sent whole.'),
          fields: (form) => (
            <PickerField
              form={form}
              name="to_facility"
              label={t('Destination')}
              options={namedOptions(liveFacilities)}
            />
          ),
          dataOf: ({ id }) => ({ lot_id: id }),
        },
      ]}
      columns={[
        { title: t('Code'), sort: 'code', width: 170, cell: (lot) => lot.code },
        {
          title: t('State'),
          sort: 'state',
          width: 115,
          cell: (lot) => <Badge {...lookOf(lot)} />,
        },
        { title: t('Commodity'), width: 140, cell: (lot) => lot.commodity },
        { title: t('Facility'), width: 180, cell: (lot) => lot.facility },
        {
          title: t('Quantity'),
          sort: 'quantity',
          width: 95,
          isFigure: true,
          cell: sayLotQuantity,
          exported: (lot) => quantityCells(weightOf(lot), lot.unit),
        },
        {
          title: t('Certified'),
          sort: 'certified',
          width: 80,
          isFigure: true,
          cell: (lot) => formatShare(lot.certified_share),
        },
        {
          title: t('Made'),
          sort: 'made',
          width: 100,
          isFigure: true,
          cell: (lot) => formatDay(lot.made_at),
          exported: (lot) => dateCell(lot.made_at),
        },
        { title: t('Producer'), width: 160, isExtra: true, cell: (row) => sayProducer(row.producer) },
        { title: t('Supplier'), width: 160, isExtra: true, cell: (row) => row.supplier },
        { title: t('Grade'), width: 70, isExtra: true, cell: (row) => row.grade },
        { title: t('Batch'), width: 100, isExtra: true, cell: (row) => row.batch },
        ...customColumns,
      ]}
      exported={lotCells}
      item={lotItem}
      empty={{
        icon: Package,
        title: t('No lots yet'),
        text: t('Each purchase, and each delivery that you take in, becomes a lot.'),
      }}
      href={({ id }) => `/lots/${id}`}
      detail={(id) => <LotDetail id={id} />}
    />
  );
}
