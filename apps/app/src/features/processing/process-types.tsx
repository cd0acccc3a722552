import { processTypes, type ProcessType } from '@trace/domain/ledger/records';
import { processTypeCommands } from '@trace/domain/processing/processes';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { SettingsList } from '~/features/base/settings-list';
import { NumberField, TextField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { RecordField } from '~/forms/record-field';
import type { Form } from '~/forms/use-form';
import { formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Grid } from '~/ui/layout';
import { useProcessTypes } from './queries';

export const sayExpectedYield = ({ min_yield, max_yield }: ProcessType): string =>
  t('A yield of {{lowest}}% to {{highest}}% is expected', {
    lowest: formatNumber(min_yield),
    highest: formatNumber(max_yield),
  });

export function ProcessTypeField({ form, optional }: { form: Form; optional?: boolean }): ReactNode {
  const types = useProcessTypes();
  const { can } = useWorkplace();
  if (optional && types?.length === 0) return null;
  const chosen = types?.find(({ id }) => id === form.state.watch('process_type_id'));
  return (
    <RecordField
      add={can(processTypeCommands.create) && { label: t('Add process'), editor: ProcessTypeEditor }}
      form={form}
      name="process_type_id"
      label={t('Process')}
      optional={optional}
      hint={chosen && sayExpectedYield(chosen)}
      options={types?.map((type) => ({ value: type.id, label: type.name, detail: sayExpectedYield(type) }))}
    />
  );
}

function ProcessTypeEditor(props: EditorProps<ProcessType>): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={processTypes}
      commands={processTypeCommands}
      words={{ add: t('New process'), edit: t('Edit process'), save: t('Save process') }}
      fields={(form) => (
        <>
          <TextField
            form={form}
            name="name"
            label={t('Name')}
            hint={t('Such as drying, hulling, grinding, blending or packing.')}
            autoFocus={!props.stored}
          />
          <Grid min={130} gap={12}>
            <NumberField
              form={form}
              name="min_yield"
              label={t('Lowest yield')}
              hint={t('What comes out, of what went in.')}
              suffix="%"
            />
            <NumberField form={form} name="max_yield" label={t('Highest yield')} suffix="%" />
          </Grid>
        </>
      )}
    />
  );
}

export function ProcessTypesScreen(): ReactNode {
  return (
    <SettingsList
      record={processTypes}
      title={t('Kinds of process')}
      add={t('Add process')}
      rows={useProcessTypes() ?? []}
      item={(type) => ({ title: type.name, detail: sayExpectedYield(type), icon: Hourglass })}
      empty={{
        icon: Hourglass,
        title: t('No processes yet'),
        text: t('Name each kind of work and its usual yield. A yield outside it opens an exception.'),
      }}
      editor={(props) => <ProcessTypeEditor {...props} />}
    />
  );
}
