import { recordPurchase } from '@trace/domain/buying/purchase';
import { voidPurchase } from '@trace/domain/buying/void';
import { costOf } from '@trace/domain/money/account';
import { toKg } from '@trace/domain/values/quantity';
import Ban from 'lucide-react-native/icons/ban';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { useCustomColumns } from '~/features/base/custom-fields/in-lists';
import { sayProducer } from '~/features/farms/producers/labels';
import { sayPurchases, usePurchaseList } from '~/features/ledger/purchase-list';
import { purchaseItem, sayAmount, sayNet } from '~/features/ledger/purchase-rows';
import { TextField } from '~/forms/fields';
import { formatDay, formatMoney, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { dateCell, inPercent, moneyCells, percentCell } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { LotDetail } from './lot-screen';

export function PurchasesScreen(): ReactNode {
  const { can, facility, commodity } = useWorkplace();
  const params = useListParams('-date');
  const list = useList(usePurchaseList(), params);
  const customColumns = useCustomColumns('purchases');
  const { state } = params.values;

  return (
    <ListScreen
      title={t('Purchases')}
      count={sayPurchases}
      primary={can(recordPurchase) && { label: t('Record purchase'), icon: Plus, href: '/purchases/new' }}
      actions={[can(recordPurchase) && { label: t('Import'), icon: FileUp, href: '/import/purchases' }]}
      records={state === 'voided' ? undefined : 'purchases'}
      search={t('Search by producer, lot or receipt')}
      ages
      list={list}
      filters={[{ name: 'state', label: t('State'), options: [{ value: 'voided', label: t('Voided') }] }]}
      changes={[
        can(voidPurchase) &&
          state !== 'voided' && {
            label: t('Void'),
            icon: Ban,
            destructive: true,
            command: voidPurchase,
            text: t(
              'They are taken back as if they had never happened, with their goods and the cash booked with them. This is final.',
            ),
            fields: (form) => <TextField form={form} name="reason" label={t('Reason')} multiline />,
            dataOf: ({ id }) => ({ purchase_id: id }),
          },
      ]}
      columns={[
        { title: t('Producer'), sort: 'producer', width: 170, cell: (row) => sayProducer(row.producer) },
        {
          title: t('Date'),
          sort: 'date',
          width: 100,
          cell: (row) => formatDay(row.date),
          exported: (row) => dateCell(row.date),
        },
        {
          title: t('Net weight'),
          sort: 'net',
          width: 100,
          isFigure: true,
          cell: sayNet,
          exported: (row) => ({ [`${t('Net weight')} (kg)`]: toKg(row.net_g) }),
        },
        {
          title: t('Amount'),
          width: 120,
          isFigure: true,
          cell: sayAmount,
          exported: (row) => moneyCells(costOf(row).toFixed(), row.currency),
        },
        { title: t('Paid'), width: 50, cell: (row) => (row.paid ? t('Yes') : t('No')) },
        { title: t('Lot'), sort: 'lot', width: 160, cell: (row) => row.lot_code },
        { title: t('Facility'), width: 180, cell: (row) => facility(row.facility_id)?.name },
        { title: t('Receipt number'), width: 120, isExtra: true, cell: (row) => row.receipt_no },
        {
          title: t('Commodity'),
          width: 120,
          isExtra: true,
          cell: (row) => commodity(row.commodity_id)?.name,
        },
        { title: t('Grade'), width: 70, isExtra: true, cell: (row) => row.grade },
        {
          title: t('Price per kg'),
          width: 110,
          isExtra: true,
          isFigure: true,
          exported: (row) => Number(row.price_per_kg),
          cell: (row) => formatMoney(row.price_per_kg, row.currency),
        },
        {
          title: t('Certified'),
          width: 80,
          isExtra: true,
          isFigure: true,
          exported: (row) => ({ [inPercent(t('Certified'))]: percentCell(row.certified_share) }),
          cell: (row) => formatShare(row.certified_share),
        },
        ...customColumns,
      ]}
      item={purchaseItem}
      empty={{
        icon: Scale,
        title: t('No purchases yet'),
        text: t('Each purchase makes a lot with its own label.'),
      }}
      // A purchase has no page of its own. It is shown on the page of the lot that it made.
      href={({ lot_id }) => `/lots/${lot_id}`}
      detailId={({ lot_id }) => lot_id}
      detail={(id) => <LotDetail id={id} />}
    />
  );
}
