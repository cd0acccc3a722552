import { costOf, exactly } from '@trace/domain/money/account';
import { recordPayment } from '@trace/domain/money/entries';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Notice } from '~/ui/status';
import { unsigned } from './labels';
import { PaymentDialog } from './payment-dialog';
import { readRepayment, useBalances, type Sale } from './queries';

interface Deal {
  producer_id: string;
  currency: string;
}

/** Before a purchase is saved. Paying it in full would leave an advance unrecovered. */
export function OpenAdvance({ producer_id, currency, paid }: Deal & { paid: boolean }): ReactNode {
  const owed = useBalances(producer_id)?.find((balance) => balance.currency === currency)?.owed;
  if (!useWorkplace().can(recordPayment) || !owed || Number(owed) >= 0) return null;
  const amount = formatMoney(unsigned(owed), currency);
  return (
    <Notice tone={paid ? 'warn' : 'info'} title={t('The producer owes {{amount}}', { amount })}>
      {paid
        ? t('To deduct it, untick “Paid now”, save, and pay the rest.')
        : t('It is deducted from this purchase. You can pay the rest after saving.')}
    </Notice>
  );
}

/** After a purchase is saved: pays what the account now owes, advances deducted. */
export function PayBalance({ producer_id, currency }: Deal): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const due = useBalances(producer_id)?.find((balance) => balance.currency === currency);
  if (!useWorkplace().can(recordPayment) || !due || Number(due.owed) <= 0) return null;
  return (
    <>
      <Button
        label={t('Pay the {{amount}} owed', { amount: formatMoney(due.owed, currency) })}
        icon={Banknote}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PaymentDialog producer_id={producer_id} due={due} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Before a purchase is saved: what is withheld for the producer's loans, and what that leaves them. */
export function LoanRepayment({ sale }: { sale: Sale }): ReactNode {
  const due = useLocal(['repayment', sale], (db) => readRepayment(db, sale), { keepPrevious: true });
  if (!due) return null;
  const money = (amount: Parameters<typeof exactly>[0]): string =>
    formatMoney(exactly(amount, sale.currency), sale.currency);
  return (
    <Notice title={t('The producer gets {{amount}}', { amount: money(costOf(sale).minus(due.amount)) })}>
      {t('{{amount}} repays their loan of {{left}}, which takes {{percent}}% of each delivery.', {
        amount: money(due.amount),
        left: money(due.left),
        percent: due.percent,
      })}
    </Notice>
  );
}
