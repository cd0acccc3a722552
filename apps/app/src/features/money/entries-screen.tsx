import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, formatDay, formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { ListScreen } from '~/lists/list-screen';
import { useList } from '~/lists/use-list';
import { dateCell, moneyCells } from '~/ui/exported';
import { useListParams } from '~/ui/list-params';
import { Text } from '~/ui/text';
import { METHOD_LABELS, PAYMENT_KIND_LABELS } from './labels';
import { sayEntries, usePaymentList, type PaymentRow } from './payment-list';

const sayKind = ({ kind, reverses_id }: PaymentRow): string =>
  dotted(t(PAYMENT_KIND_LABELS[kind]), reverses_id && t('Reversal'));
const sayMoney = ({ amount, currency }: PaymentRow): string => formatMoney(amount, currency);

export function PaymentEntriesScreen(): ReactNode {
  const list = useList(usePaymentList(), useListParams('-date'));
  return (
    <ListScreen
      title={t('All payments')}
      back="/payments"
      count={sayEntries}
      list={list}
      search={t('Search by name or reference')}
      ages
      columns={[
        { title: t('Producer'), sort: 'producer', width: 180, cell: (row) => sayProducer(row.producer) },
        {
          title: t('Date'),
          sort: 'date',
          width: 100,
          cell: (row) => formatDay(row.date),
          exported: (row) => dateCell(row.date),
        },
        {
          title: t('Amount'),
          width: 130,
          isFigure: true,
          cell: sayMoney,
          exported: (row) => moneyCells(row.amount, row.currency),
        },
        { title: t('Kind'), width: 140, cell: sayKind },
        { title: t('Method'), width: 120, cell: (row) => row.method && t(METHOD_LABELS[row.method]) },
        { title: t('Reference'), width: 140, cell: (row) => row.reference },
        { title: t('Code'), width: 90, isExtra: true, cell: (row) => row.code },
        { title: t('Note'), width: 200, isExtra: true, cell: (row) => row.note },
      ]}
      item={(row) => ({
        title: sayProducer(row.producer) ?? t('Member of another section'),
        detail: dotted(formatDay(row.date), sayKind(row)),
        trailing: <Text variant="strong">{sayMoney(row)}</Text>,
      })}
      empty={{
        icon: Banknote,
        title: t('No payments yet'),
        text: t('Payments, advances, deductions and premiums show here.'),
      }}
      href={({ producer_id }) => `/producers/${producer_id}`}
    />
  );
}
