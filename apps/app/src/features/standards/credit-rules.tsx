import { setCreditRules } from '@trace/domain/credits/commands';
import { COCOA_CONVERSIONS, creditRulesOf, type Conversion } from '@trace/domain/standards/credit-rules';
import type { Standard } from '@trace/domain/standards/records';
import { toGrams } from '@trace/domain/values/quantity';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { CheckField, NumberField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Grid, Row } from '~/ui/layout';
import { Text } from '~/ui/text';

type Ruled = Pick<Standard, 'id' | 'credit_rules' | 'scheme'>;

function ConversionFields({
  form,
  index,
  onRemove,
}: {
  form: Form;
  index: number;
  onRemove: () => void;
}): ReactNode {
  const at = (name: keyof Conversion): string => `conversions.${index}.${name}`;
  return (
    <Card
      title={t('Conversion {{number}}', { number: index + 1 })}
      tool={{ label: t('Remove'), icon: X, onPress: onRemove }}
    >
      <Grid min={110} gap={12}>
        <TextField form={form} name={at('from_code')} label={t('From HS code')} inputMode="numeric" />
        <TextField form={form} name={at('to_code')} label={t('To HS code')} inputMode="numeric" />
        <NumberField form={form} name={at('ratio')} label={t('One kg gives')} suffix="kg" small />
      </Grid>
      <Grid min={180} gap={12}>
        <TextField
          form={form}
          name={at('co_code')}
          label={t('HS code of a co-product')}
          inputMode="numeric"
          optional
        />
        <NumberField
          form={form}
          name={at('co_ratio')}
          label={t('One kg also gives')}
          suffix="kg"
          small
          optional
        />
      </Grid>
    </Card>
  );
}

function CreditRulesDialog({ standard, onClose }: { standard: Ruled; onClose: () => void }): ReactNode {
  const form = useCommandForm({
    command: setCreditRules,
    defaults: { standard_id: standard.id, ...creditRulesOf(standard) },
    onSaved: onClose,
  });
  const lines = form.state.watch('conversions') as Partial<Conversion>[];
  const setLines = (next: Partial<Conversion>[]): void =>
    form.state.setValue('conversions', next, { shouldDirty: true });
  return (
    <FormDialog form={form} title={t('Credit rules')} save={t('Save')} onClose={onClose}>
      <NumberField form={form} name="credit_months" label={t('Months that a credit lasts')} whole optional />
      <CheckField
        form={form}
        name="matches_origin"
        label={t('Origins must match')}
        hint={t('Credits cover only goods from their own country.')}
      />
      {lines.map((_, index) => (
        <ConversionFields
          key={index}
          form={form}
          index={index}
          onRemove={() => setLines(lines.filter((__, other) => other !== index))}
        />
      ))}
      <Row wrap>
        <Button
          kind="quiet"
          label={t('Add conversion')}
          icon={Plus}
          onPress={() => setLines([...lines, {}])}
        />
        {lines.length === 0 && (
          <Button
            kind="quiet"
            label={t('Use the ratios for cocoa')}
            onPress={() => setLines(COCOA_CONVERSIONS)}
          />
        )}
      </Row>
    </FormDialog>
  );
}

const sayOutput = (code: string, ratio: number): string =>
  t('{{quantity}} of HS {{code}}', { quantity: formatQuantity(toGrams(ratio)), code });

/** How a mass-balance standard's credits convert, last and match. */
export function CreditRulesCard({
  standard,
  isEditable = false,
}: {
  standard: Ruled;
  isEditable?: boolean;
}): ReactNode {
  const [isEditing, setEditing] = useState(false);
  const { conversions, credit_months, matches_origin } = creditRulesOf(standard);
  return (
    <Card
      title={t('Credit rules')}
      action={isEditable && { label: t('Edit credit rules'), onPress: () => setEditing(true) }}
    >
      <Facts
        facts={[
          [
            t('A credit lasts'),
            credit_months ? t('{{count}} months', { count: credit_months }) : t('Until it is used'),
          ],
          [t('Origins must match'), matches_origin ? t('Yes') : t('No')],
          ...conversions.map(({ from_code, to_code, ratio, co_code, co_ratio }): [string, string] => [
            sayOutput(from_code, 1),
            `→ ${sayOutput(to_code, ratio)}${co_code && co_ratio ? ` + ${sayOutput(co_code, co_ratio)}` : ''}`,
          ]),
        ]}
      />
      <Text variant="small">
        {t('Goods without a ratio are covered by what they were made from, at the measured yield.')}
      </Text>
      {isEditing && <CreditRulesDialog standard={standard} onClose={() => setEditing(false)} />}
    </Card>
  );
}
