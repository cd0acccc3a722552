import { commodityCommands } from '@trace/domain/organizations/commands';
import { commodities, type Commodity } from '@trace/domain/organizations/records';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { ChoiceField, NumberField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { LinesField } from '~/forms/list-fields';
import { useArchive } from '~/forms/use-archive';
import { useRecordForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { UNIT_LABELS } from './labels';
import { SettingsList, type EditorProps } from './settings-list';

function CommodityEditor({ stored, onClose }: EditorProps<Commodity>): ReactNode {
  const form = useRecordForm({
    record: commodities,
    commands: commodityCommands,
    stored,
    defaults: { unit: 'kg' },
    onSaved: onClose,
  });
  const archive = useArchive(commodityCommands.archive, stored, stored?.name ?? '', onClose);
  return (
    <FormDialog
      form={form}
      title={stored ? t('Edit commodity') : t('New commodity')}
      save={t('Save commodity')}
      actions={[archive]}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('Name')}
        hint={t('Such as cocoa beans, coffee cherry or palm oil.')}
        autoFocus={!stored}
      />
      <ChoiceField form={form} name="unit" label={t('Counted in')} options={optionsOf(UNIT_LABELS)} />
      {form.state.watch('unit') === 'l' && (
        <NumberField
          form={form}
          name="density"
          label={t('Density')}
          suffix="kg/l"
          hint={t('So that litres can be balanced against kilograms.')}
        />
      )}
      <LinesField form={form} name="grades" label={t('Grades')} optional />
    </FormDialog>
  );
}

export function CommoditiesScreen(): ReactNode {
  return (
    <SettingsList
      title={t('Commodities')}
      add={t('Add commodity')}
      rows={useWorkplace().liveCommodities}
      item={({ name, unit }) => ({ title: name, detail: t(UNIT_LABELS[unit]), icon: Sprout })}
      empty={{
        icon: Sprout,
        title: t('No commodities yet'),
        text: t('Add each crop that you buy, and each product that you make.'),
      }}
      editor={CommodityEditor}
    />
  );
}
