import { correctPurchase } from '@trace/domain/buying/corrections';
import type { Purchase } from '@trace/domain/ledger/records';
import { isSameValue } from '@trace/domain/values/equality';
import { toKg } from '@trace/domain/values/quantity';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { CustomInputs } from '~/features/base/custom-fields/fields';
import { CommodityField, FacilityField, GradeField } from '~/features/base/fields';
import { usePlotOptions } from '~/features/farms/plots/plot-options';
import { ProducerField } from '~/features/farms/producers/producer-picker';
import { MoneyFields } from '~/features/money/money-fields';
import { DayField } from '~/forms/day-field';
import { NumberField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { pricedIn, priceLabel, weighedIn } from '~/forms/units';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { Grid } from '~/ui/layout';
import { Text } from '~/ui/text';
import { confirmPrice, confirmWeight } from './purchase-questions';

const AS_STORED = [
  'facility_id',
  'producer_id',
  'plot_id',
  'commodity_id',
  'grade',
  'price_per_kg',
  'currency',
  'date',
  'receipt_no',
  'custom',
] as const;

export function CorrectDialog({ purchase, onClose }: { purchase: Purchase; onClose: () => void }): ReactNode {
  const { db } = useDevice();
  const { id, gross_g, net_g } = purchase;
  const stored = {
    ...(Object.fromEntries(AS_STORED.map((name) => [name, purchase[name]])) as Pick<
      Purchase,
      (typeof AS_STORED)[number]
    >),
    gross_kg: toKg(gross_g),
    net_kg: toKg(net_g),
  };
  const form = useCommandForm({
    command: correctPurchase,
    defaults: { purchase_id: id, ...stored },
    // Only what was changed is sent, so that another manager's correction of another field stays.
    toData: ({ purchase_id, reason, ...values }) => ({
      ...Object.fromEntries(
        Object.entries(values).filter(
          ([name, value]) => !isSameValue(value, stored[name as keyof typeof stored]),
        ),
      ),
      purchase_id,
      reason,
    }),
    async shouldSave(changed) {
      const now = { ...purchase, ...stored, ...changed };
      if (changed.net_kg && !(await confirmWeight(db, now))) return false;
      return !(changed.price_per_kg ?? changed.currency) || confirmPrice(db, now);
    },
    onSaved: onClose,
  });
  const [producerId, commodityId] = form.state.watch(['producer_id', 'commodity_id']) as [string, string];
  const plots = usePlotOptions(producerId, commodityId);
  const forgetPlot = (): void => form.state.setValue('plot_id', null);
  function forgetGoods(): void {
    if (form.state.getValues('commodity_id') === commodityId) return;
    forgetPlot();
    form.state.setValue('grade', null);
  }
  return (
    <FormDialog form={form} title={t('Correct the purchase')} save={t('Save correction')} onClose={onClose}>
      <Text color="muted">
        {t('Accounts, origins and certification follow, also in later lots. Buyers are told.')}
      </Text>
      <ProducerField form={form} name="producer_id" label={t('Producer')} onPick={forgetPlot} />
      {plots.length > 0 && (
        <PickerField form={form} name="plot_id" label={t('Plot')} optional options={plots} />
      )}
      <Grid min={130} gap={12}>
        <NumberField form={form} name="gross_kg" label={t('Gross weight')} {...weighedIn(purchase)} />
        <NumberField form={form} name="net_kg" label={t('Net weight')} {...weighedIn(purchase)} />
      </Grid>
      <MoneyFields form={form} name="price_per_kg" label={priceLabel(purchase)} scale={pricedIn(purchase)} />
      <Grid min={130} gap={12}>
        <CommodityField form={form} onPick={forgetGoods} />
        <GradeField form={form} />
      </Grid>
      <Grid min={130} gap={12}>
        <DayField form={form} name="date" label={t('Date')} />
        <TextField form={form} name="receipt_no" label={t('Receipt number')} optional />
      </Grid>
      <FacilityField form={form} />
      <CustomInputs form={form} host="purchases" />
      <TextField form={form} name="reason" label={t('Reason')} multiline />
    </FormDialog>
  );
}
