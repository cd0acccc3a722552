import { isReversed, recordPayment, reversePayment } from '@trace/domain/money/entries';
import type { Payment } from '@trace/domain/money/records';
import Banknote from 'lucide-react-native/icons/banknote';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { ReasonDialog } from '~/forms/reason-dialog';
import { dotted, formatDay, formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { dateCell, moneyCells } from '~/ui/exported';
import { Column, Row } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Text } from '~/ui/text';
import { METHOD_LABELS, PAYMENT_KIND_LABELS, unsigned } from './labels';
import { PaymentDialog } from './payment-dialog';
import { useBalances } from './queries';
import { SlipDialog } from './slip-dialog';
import { statementOf } from './slips';
import { readStatement } from './statement';

export function ProducerAccount({ producerId }: { producerId: string }): ReactNode {
  const { can, org } = useWorkplace();
  const [open, setOpen] = useState<'payment' | 'statement' | Payment>();
  const accounts = useBalances(producerId);
  const lines = useLocal(['statement', producerId], (db) => readStatement(db, producerId));
  const moved = useListed(lines?.filter(({ entry }) => entry).reverse(), 4);
  if (!accounts || !lines) return null;
  const entries = lines.flatMap(({ entry }) => entry ?? []);
  const close = (): void => setOpen(undefined);

  return (
    <>
      <Card title={t('Account')}>
        {(accounts.length > 0 ? accounts : [{ owed: '0', loan: '0', currency: org.currency }]).map(
          ({ owed, loan, currency }) => (
            <Column key={currency} role="group" aria-label={t('Balance')}>
              <Text variant="small">
                {Number(owed) < 0 ? t('The producer owes') : t('Owed to the producer')}
              </Text>
              <Text variant="title" color="primary">
                {formatMoney(unsigned(owed), currency)}
              </Text>
              {Number(loan) > 0 && (
                <Text color="muted">
                  {t('Beside it, {{amount}} is left of their loan for inputs.', {
                    amount: formatMoney(loan, currency),
                  })}
                </Text>
              )}
            </Column>
          ),
        )}
        <Row wrap>
          {can(recordPayment) && (
            <Button label={t('Pay or advance')} icon={Banknote} onPress={() => setOpen('payment')} />
          )}
          {lines.length > 0 && (
            <Button label={t('Statement')} icon={ReceiptText} onPress={() => setOpen('statement')} />
          )}
        </Row>
      </Card>
      {entries.length > 0 && (
        <RowsCard
          title={t('Payments')}
          listing={moved}
          exported={({ date, label, entry, detail, amount, currency }) => ({
            [t('Date')]: dateCell(date),
            [t('Kind')]: t(label),
            [t('Method')]: entry?.method && t(METHOD_LABELS[entry.method]),
            [t('Details')]: detail,
            ...moneyCells(amount, currency),
          })}
          empty=""
          item={({ id, label, date, detail, entry, amount, currency }) => ({
            title: t(label),
            detail: dotted(formatDay(date), entry?.method && t(METHOD_LABELS[entry.method]), detail),
            trailing: <Text variant="strong">{formatMoney(unsigned(amount), currency)}</Text>,
            onPress:
              can(reversePayment) && !entry?.reverses_id && !isReversed(entries, id)
                ? () => setOpen(entry)
                : undefined,
          })}
        />
      )}
      {open === 'payment' && (
        <PaymentDialog
          producer_id={producerId}
          due={accounts.find(({ owed }) => Number(owed) > 0)}
          onClose={close}
        />
      )}
      {open === 'statement' && <SlipDialog id={producerId} read={statementOf} onClose={close} />}
      {typeof open === 'object' && (
        <ReasonDialog
          label={t('Reverse this entry')}
          subject={dotted(
            t(PAYMENT_KIND_LABELS[open.kind]),
            formatDay(open.date),
            formatMoney(open.amount, open.currency),
          )}
          text={t('It stays on the account, and its opposite is added.')}
          command={reversePayment}
          data={{ payment_id: open.id }}
          onClose={close}
        />
      )}
    </>
  );
}
