import { processTypeCommands } from '@trace/domain/lots/processes';
import { processTypes, type ProcessType } from '@trace/domain/lots/records';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { SettingsList, type EditorProps } from '~/features/organizations/settings-list';
import { NumberField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useArchive } from '~/forms/use-archive';
import { useRecordForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Grid } from '~/ui/layout';
import { Notice } from '~/ui/status';

const useProcessTypes = (): ProcessType[] | undefined =>
  useLocal(['process types'], (db) =>
    db.selectFrom('process_types').selectAll().where('deleted_at', 'is', null).orderBy('search').execute(),
  ) ?? undefined;

export const sayExpectedYield = ({ min_yield, max_yield }: ProcessType): string =>
  t('A yield of {{lowest}}% to {{highest}}% is expected', {
    lowest: formatNumber(min_yield),
    highest: formatNumber(max_yield),
  });

export function ProcessTypeField({ form, optional }: { form: Form; optional?: boolean }): ReactNode {
  const types = useProcessTypes();
  if (types?.length === 0)
    return (
      !optional && (
        <Notice>{t('No process has a name yet. An admin adds them under Processes in Settings.')}</Notice>
      )
    );
  const chosen = types?.find(({ id }) => id === form.state.watch('process_type_id'));
  return (
    <PickerField
      form={form}
      name="process_type_id"
      label={t('Process')}
      optional={optional}
      hint={chosen && sayExpectedYield(chosen)}
      options={types?.map((type) => ({ value: type.id, label: type.name, detail: sayExpectedYield(type) }))}
    />
  );
}

function ProcessTypeEditor({ stored, onClose }: EditorProps<ProcessType>): ReactNode {
  const form = useRecordForm({
    record: processTypes,
    commands: processTypeCommands,
    stored,
    onSaved: onClose,
  });
  const archive = useArchive(processTypeCommands.archive, stored, stored?.name ?? '', onClose);
  return (
    <FormDialog
      form={form}
      title={stored ? t('Edit process') : t('New process')}
      save={t('Save process')}
      actions={[archive]}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('Name')}
        hint={t('Such as drying, hulling, grinding, blending or packing.')}
        autoFocus={!stored}
      />
      <Grid min={130} gap={12}>
        <NumberField form={form} name="min_yield" label={t('Lowest yield')} suffix="%" />
        <NumberField form={form} name="max_yield" label={t('Highest yield')} suffix="%" />
      </Grid>
    </FormDialog>
  );
}

export function ProcessTypesScreen(): ReactNode {
  return (
    <SettingsList
      title={t('Processes')}
      add={t('Add process')}
      rows={useProcessTypes() ?? []}
      item={(type) => ({ title: type.name, detail: sayExpectedYield(type), icon: Hourglass })}
      empty={{
        icon: Hourglass,
        title: t('No processes yet'),
        text: t('Name each kind of work and its usual yield. A yield outside it opens an exception.'),
      }}
      editor={ProcessTypeEditor}
    />
  );
}
