import { correctPurchase } from '@trace/domain/buying/corrections';
import { acceptExcess } from '@trace/domain/buying/rulings';
import type { Purchase } from '@trace/domain/ledger/records';
import { toKg } from '@trace/domain/values/quantity';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { usePlotOptions } from '~/features/farms/plots/plot-options';
import { ProducerField } from '~/features/farms/producers/producer-picker';
import { sayAmount } from '~/features/ledger/purchase-rows';
import { SlipDialog } from '~/features/money/slip-dialog';
import { receiptOf } from '~/features/money/slips';
import { NumberField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { ReasonDialog } from '~/forms/reason-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatDay, formatMoney, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Grid, Row } from '~/ui/layout';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { Ruling } from './ruling';

function CorrectDialog({
  purchase: { id, commodity_id, producer_id, plot_id, price_per_kg, gross_g, net_g },
  onClose,
}: {
  purchase: Purchase;
  onClose: () => void;
}): ReactNode {
  const form = useCommandForm({
    command: correctPurchase,
    defaults: {
      purchase_id: id,
      producer_id,
      plot_id,
      price_per_kg,
      gross_kg: toKg(gross_g),
      net_kg: toKg(net_g),
    },
    onSaved: onClose,
  });
  const plots = usePlotOptions(form.state.watch('producer_id') as string, commodity_id);
  return (
    <FormDialog form={form} title={t('Correct the purchase')} save={t('Save correction')} onClose={onClose}>
      <Text color="muted">
        {t('Accounts, origins and claims follow, also in later lots. Buyers are told.')}
      </Text>
      <ProducerField
        form={form}
        name="producer_id"
        label={t('Producer')}
        onPick={() => form.state.setValue('plot_id', null)}
      />
      {plots.length > 0 && (
        <PickerField form={form} name="plot_id" label={t('Plot')} optional options={plots} />
      )}
      <Grid min={130} gap={12}>
        <NumberField form={form} name="gross_kg" label={t('Gross weight')} suffix="kg" />
        <NumberField form={form} name="net_kg" label={t('Net weight')} suffix="kg" />
        <NumberField form={form} name="price_per_kg" label={t('Price per kg')} exact />
      </Grid>
      <TextField form={form} name="reason" label={t('Reason')} multiline />
    </FormDialog>
  );
}

/** On the page of a lot that was bought from a producer. */
export function PurchaseCard({ lotId }: { lotId: string }): ReactNode {
  const { can } = useWorkplace();
  const [open, setOpen] = useState<'receipt' | 'correct' | 'accept'>();
  const purchase = useLocal(['purchase of lot', lotId], (db) =>
    db.selectFrom('purchases').selectAll().where('lot_id', '=', lotId).executeTakeFirst(),
  );
  const corrections = useLocal(['corrections', purchase?.id], (db) =>
    db
      .selectFrom('purchase_corrections')
      .selectAll()
      .where('purchase_id', '=', purchase?.id ?? '')
      .orderBy('at')
      .execute(),
  );
  if (!purchase?.price_per_kg) return null;
  const close = (): void => setOpen(undefined);
  return (
    <Card title={t('Purchase')}>
      <Facts
        facts={[
          [t('Net weight'), formatQuantity(purchase.net_g)],
          [t('Price per kg'), formatMoney(purchase.price_per_kg, purchase.currency)],
          [t('Amount'), sayAmount(purchase)],
          [t('Paid'), purchase.paid_on ? formatDay(purchase.paid_on) : t('Not paid yet')],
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
            over: formatQuantity(purchase.over_g),
          })}
        </Notice>
      )}
      {corrections?.map(({ id, date, reason }) => (
        <Text key={id} variant="small">
          {dotted(t('Corrected on {{day}}', { day: formatDay(date) }), reason)}
        </Text>
      ))}
      <Row wrap>
        <Button label={t('Receipt')} icon={ReceiptText} onPress={() => setOpen('receipt')} />
        {can(correctPurchase) && (
          <Button label={t('Correct')} icon={Pencil} onPress={() => setOpen('correct')} />
        )}
        <Ruling purchase={purchase} />
      </Row>
      {open === 'receipt' && <SlipDialog id={lotId} read={receiptOf} onClose={close} />}
      {open === 'correct' && <CorrectDialog purchase={purchase} onClose={close} />}
      {open === 'accept' && (
        <ReasonDialog
          label={t('Accept the excess')}
          text={t(
            'These {{over}} get their claim, also in later lots. More than that needs your word again.',
            { over: formatQuantity(purchase.over_g) },
          )}
          command={acceptExcess}
          data={{ purchase_id: purchase.id }}
          onClose={close}
        />
      )}
    </Card>
  );
}
