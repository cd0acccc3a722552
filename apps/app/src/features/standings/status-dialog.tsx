import type { Facility } from '@trace/domain/base/organizations/records';
import type { Producer } from '@trace/domain/farms/producers/records';
import { setSiteStatus, setStatus } from '@trace/domain/standings/set-status';
import type { ReactNode } from 'react';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { familyOptions, producerFamilyOptions, useStandards } from '~/features/standards/queries';
import { ChoiceField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';

export function StatusFields({ form }: { form: Form }): ReactNode {
  const families = producerFamilyOptions(useStandards());
  return (
    <>
      {families.length > 0 && (
        <ChoiceField
          form={form}
          name="standard_id"
          label={t('Standard')}
          optional
          options={families}
          hint={t(
            'With none chosen, this applies to the standards that they have a status under, or to your only one.',
          )}
        />
      )}
      <ChoiceField
        form={form}
        name="status"
        label={t('Status')}
        options={optionsOf(STATUS_LOOKS)}
        hint={t(
          'The harvests of compliant and certified producers count as certified. A suspension blocks purchases, unless you choose a standard under which it ends only that certification.',
        )}
      />
      <TextField form={form} name="reason" label={t('Reason')} multiline />
    </>
  );
}

export function StatusDialog({ producer, onClose }: { producer: Producer; onClose: () => void }): ReactNode {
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
      <StatusFields form={form} />
    </FormDialog>
  );
}

export function SiteStatusDialog({ site, onClose }: { site: Facility; onClose: () => void }): ReactNode {
  const form = useCommandForm({
    command: setSiteStatus,
    defaults: { facility_id: site.id },
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={t('Status of {{name}}', { name: site.name })}
      save={t('Save status')}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="standard_id"
        label={t('Standard')}
        options={familyOptions(useStandards())}
      />
      <ChoiceField form={form} name="status" label={t('Status')} options={optionsOf(STATUS_LOOKS)} />
      <TextField form={form} name="reason" label={t('Reason')} multiline />
    </FormDialog>
  );
}
