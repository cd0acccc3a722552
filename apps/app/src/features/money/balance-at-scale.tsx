import { recordPayment } from '@trace/domain/money/entries';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Notice } from '~/ui/status';
import { unsigned } from './labels';
import { PaymentDialog } from './payment-dialog';
import { useBalances } from './queries';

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
