import { customFieldCommands } from '@trace/domain/base/custom-fields/commands';
import { customFields, type CustomField } from '@trace/domain/base/custom-fields/records';
import ListPlus from 'lucide-react-native/icons/list-plus';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { HOST_LABELS, KIND_LABELS } from '~/features/base/custom-fields/labels';
import { SettingsList } from '~/features/base/settings-list';
import { CheckField, ChoiceField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { LinesField } from '~/forms/list-fields';
import type { EditorProps } from '~/forms/record-editor';
import { useRecordForm } from '~/forms/use-command-form';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';

function FieldEditor({ stored, onClose }: EditorProps<CustomField>): ReactNode {
  const form = useRecordForm({
    record: customFields,
    commands: customFieldCommands,
    stored,
    defaults: { applies_to: 'producers', kind: 'text' },
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={stored ? t('Edit field') : t('New field')}
      save={t('Save field')}
      onClose={onClose}
    >
      <TextField form={form} name="label" label={t('Label')} autoFocus={!stored} />
      {!stored && (
        <ChoiceField form={form} name="applies_to" label={t('Added to')} options={optionsOf(HOST_LABELS)} />
      )}
      {!stored && <ChoiceField form={form} name="kind" label={t('Kind')} options={optionsOf(KIND_LABELS)} />}
      {form.state.watch('kind') === 'choice' && (
        <LinesField form={form} name="choices" label={t('Choices')} />
      )}
      <CheckField
        form={form}
        name="required"
        label={t('Required')}
        hint={t('For new records. Work that is already queued on a device still goes through.')}
      />
      {stored && (
        <CheckField
          form={form}
          name="retired"
          label={t('Retired')}
          hint={t('Forms no longer ask for it. Its values stay.')}
        />
      )}
    </FormDialog>
  );
}

export function CustomFieldsScreen(): ReactNode {
  return (
    <SettingsList
      title={t('Custom fields')}
      add={t('Add field')}
      rows={useWorkplace().customFields}
      item={({ label, applies_to, kind, required, retired }) => ({
        title: label,
        detail: dotted(
          t(HOST_LABELS[applies_to]),
          t(KIND_LABELS[kind]),
          retired ? t('Retired') : required && t('Required'),
        ),
      })}
      empty={{
        icon: ListPlus,
        title: t('No custom fields yet'),
        text: t('Add what you need to know about producers, plots, purchases or lots.'),
      }}
      editor={(props) => <FieldEditor {...props} />}
    />
  );
}
