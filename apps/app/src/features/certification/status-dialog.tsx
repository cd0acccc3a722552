import { setStatus } from '@trace/domain/certification/set-status';
import type { Producer } from '@trace/domain/producers/records';
import type { ReactNode } from 'react';
import { STATUS_LOOKS } from '~/features/producers/labels';
import { ChoiceField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { familyOptions, useStandards } from './queries';

export function StatusDialog({ producer, onClose }: { producer: Producer; onClose: () => void }): ReactNode {
  const families = familyOptions(useStandards());
  const form = useCommandForm({
    command: setStatus,
    defaults: { producer_id: producer.id, status: producer.status },
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={t('Status of {{name}}', { name: producer.name })}
      save={t('Save status')}
      onClose={onClose}
    >
      {families.length > 0 && (
        <ChoiceField
          form={form}
          name="standard_id"
          label={t('Standard')}
          optional
          options={families}
          hint={t('With none chosen, this applies to all of their standards.')}
        />
      )}
      <ChoiceField
        form={form}
        name="status"
        label={t('Status')}
        options={optionsOf(STATUS_LOOKS)}
        hint={t('Compliant and certified harvests count as certified input. A suspension blocks purchases.')}
      />
      <TextField form={form} name="reason" label={t('Reason')} multiline />
    </FormDialog>
  );
}
