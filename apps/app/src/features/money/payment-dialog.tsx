import { recordPayment } from '@trace/domain/money/entries';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { CheckField, ChoiceField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { namedOptions, optionsOf } from '~/ui/choice';
import { isPaymentMeant } from './doubts';
import { METHOD_LABELS, PAYMENT_KIND_LABELS } from './labels';
import { MoneyFields } from './money-fields';
import { useBalances, useOpenProjectNames, type Balance } from './queries';

/** Opens on paying what is `due`, and otherwise on an advance. */
export function PaymentDialog({
  producer_id,
  due,
  onClose,
}: {
  producer_id: string;
  due?: Balance;
  onClose: () => void;
}): ReactNode {
  const { db } = useDevice();
  const { org } = useWorkplace();
  const form = useCommandForm({
    command: recordPayment,
    defaults: {
      id: useNewId(),
      producer_id,
      kind: due ? 'payment' : 'advance',
      amount: due?.owed,
      currency: due?.currency ?? org.currency,
      method: 'cash',
    },
    toData: (values) =>
      values.kind === 'deduction' ? { ...values, method: null } : { ...values, repays_loan: undefined },
    shouldSave: (entry) => isPaymentMeant(db, entry),
    onSaved: onClose,
  });
  const hasLoan = useBalances(producer_id)?.some(({ loan }) => Number(loan) > 0);
  const funds = useOpenProjectNames(db);
  return (
    <FormDialog form={form} title={t('Pay, advance or deduct')} save={t('Save')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="kind"
        label={t('Kind')}
        options={optionsOf(PAYMENT_KIND_LABELS).filter(({ value }) => value !== 'premium')}
      />
      <MoneyFields form={form} />
      {form.state.watch('kind') !== 'deduction' && (
        <ChoiceField form={form} name="method" label={t('Method')} options={optionsOf(METHOD_LABELS)} />
      )}
      {hasLoan && form.state.watch('kind') === 'deduction' && (
        <CheckField form={form} name="repays_loan" label={t('It repays a loan')} />
      )}
      {funds?.[0] && (
        <PickerField
          form={form}
          name="project_id"
          label={t('For a project')}
          optional
          options={namedOptions(funds)}
        />
      )}
      <TextField form={form} name="reference" label={t('Reference')} optional />
      <TextField form={form} name="note" label={t('Note')} optional />
    </FormDialog>
  );
}
