import type { ReactNode } from 'react';
import { NumberField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { dotted, formatNumber } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Grid } from '~/ui/layout';

/** `at` is the path of a line within the form, with its last dot. */
export function MeasureFields({ form, at = '' }: { form: Form; at?: string }): ReactNode {
  return (
    <Grid min={130} gap={12}>
      <NumberField form={form} name={`${at}bags`} label={t('Bags')} whole optional />
      <NumberField form={form} name={`${at}moisture`} label={t('Moisture')} suffix="%" optional />
    </Grid>
  );
}

export const sayMeasures = ({ bags, moisture }: { bags: number | null; moisture: number | null }): string =>
  dotted(
    bags !== null && plural(bags, '{{count}} bag', '{{count}} bags'),
    moisture !== null && t('{{percent}}% moisture', { percent: formatNumber(moisture, 1) }),
  );
