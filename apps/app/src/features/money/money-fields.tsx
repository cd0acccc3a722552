import type { Scale } from '@trace/domain/values/local-unit';
import type { ReactNode } from 'react';
import { currencyOptions } from '~/features/base/labels';
import { NumberField, PickerField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Grid } from '~/ui/layout';

export function MoneyFields({
  form,
  name = 'amount',
  label = t('Amount'),
  scale,
}: {
  form: Form;
  name?: string;
  label?: string;
  scale?: Scale;
}): ReactNode {
  return (
    <Grid min={130} gap={12}>
      <NumberField form={form} name={name} label={label} scale={scale} exact />
      <PickerField form={form} name="currency" label={t('Currency')} options={currencyOptions()} />
    </Grid>
  );
}
