import { correctPurchase } from '@trace/domain/buying/corrections';
import { acceptExcess } from '@trace/domain/buying/rulings';
import { voidPurchase } from '@trace/domain/buying/void';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { useProducer } from '~/features/farms/producers/queries';
import { sayAmount } from '~/features/ledger/purchase-rows';
import { weighingRows } from '~/features/ledger/weighing-rows';
import { SlipDialog } from '~/features/money/slip-dialog';
import { receiptOf } from '~/features/money/slips';
import { ReasonDialog } from '~/forms/reason-dialog';
import { priceLabel } from '~/forms/units';
import {
  dotted,
  formatBothWays,
  formatDay,
  formatMoney,
  formatQuantity,
  priceIn,
  shownUnit,
} from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Row } from '~/ui/layout';
import { Notice } from '~/ui/status';
import { CorrectDialog } from './correct-dialog';
import { PurchaseHistory } from './purchase-history';
import { usePurchaseOfLot } from './queries';
import { Ruling } from './ruling';

/** The purchase that made a lot, shown on that lot's page. */
export function PurchaseCard({ lotId }: { lotId: string }): ReactNode {
  const { can } = useWorkplace();
  const [open, setOpen] = useState<'receipt' | 'correct' | 'accept' | 'void'>();
  const purchase = usePurchaseOfLot(lotId);
  // The lot of a voided purchase no longer names anyone.
  const formerSeller = useProducer(purchase?.deleted_at && purchase.producer_id);
  if (!purchase?.price_per_kg) return null;
  const unit = shownUnit(purchase);
  const close = (): void => setOpen(undefined);
  return (
    <Card title={t('Purchase')}>
      {purchase.deleted_at && (
        <Notice tone="neutral">{t('This purchase was voided, and counts for nothing.')}</Notice>
      )}
      <Facts
        facts={[
          [t('Producer'), formerSeller && sayProducer(formerSeller.name)],
          ...weighingRows(purchase),
          [t('Net weight'), formatBothWays(purchase.net_g, unit)],
          [priceLabel(purchase), formatMoney(priceIn(unit, purchase.price_per_kg), purchase.currency)],
          [t('Amount'), sayAmount(purchase)],
          [
            t('Paid'),
            !purchase.deleted_at && (purchase.paid_on ? formatDay(purchase.paid_on) : t('Not paid yet')),
          ],
          [t('Receipt number'), purchase.receipt_no],
        ]}
      />
      {purchase.over_g > 0 && (
        <Notice
          tone="warn"
          action={
            can(acceptExcess)
              ? { label: t('Accept the excess'), onPress: () => setOpen('accept') }
              : undefined
          }
        >
          {t('{{over}} is over the harvest estimate. It is bought, but earns no certified share.', {
            over: formatQuantity(purchase.over_g, unit),
          })}
        </Notice>
      )}
      <PurchaseHistory purchase={purchase} />
      {!purchase.deleted_at && (
        <Row wrap>
          <Button label={t('Receipt')} icon={ReceiptText} onPress={() => setOpen('receipt')} />
          {can(correctPurchase) && (
            <Button label={t('Correct')} icon={Pencil} onPress={() => setOpen('correct')} />
          )}
          <Ruling purchase={purchase} />
          {can(voidPurchase) && (
            <Button label={t('Void')} icon={Ban} destructive onPress={() => setOpen('void')} />
          )}
        </Row>
      )}
      {open === 'void' && (
        <ReasonDialog
          label={t('Void the purchase')}
          subject={dotted(
            formatQuantity(purchase.net_g, unit),
            sayAmount(purchase),
            formatDay(purchase.date),
          )}
          text={t(
            'For a purchase that never happened. It leaves the account, the stock and every blend, and cash booked with it goes back into the cash book. Check the weight of later lots. This cannot be undone.',
          )}
          command={voidPurchase}
          data={{ purchase_id: purchase.id }}
          onClose={close}
        />
      )}
      {open === 'receipt' && <SlipDialog id={lotId} read={receiptOf} onClose={close} />}
      {open === 'correct' && <CorrectDialog purchase={purchase} onClose={close} />}
      {open === 'accept' && (
        <ReasonDialog
          label={t('Accept the excess')}
          text={t(
            'These {{over}} become certified, also in later lots. More than that needs your word again.',
            { over: formatQuantity(purchase.over_g, unit) },
          )}
          command={acceptExcess}
          data={{ purchase_id: purchase.id }}
          onClose={close}
        />
      )}
    </Card>
  );
}
