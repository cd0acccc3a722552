import { commodityCommands } from '@trace/domain/base/organizations/commands';
import { commodities, type Commodity } from '@trace/domain/base/organizations/records';
import type { ReactNode } from 'react';
import { ChoiceField, NumberField, TextField } from '~/forms/fields';
import { LinesField } from '~/forms/list-fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import { t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { UNIT_LABELS } from './labels';

export function CommodityEditor(props: EditorProps<Commodity>): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={commodities}
      commands={commodityCommands}
      defaults={{ unit: 'kg' }}
      words={{ add: t('New commodity'), edit: t('Edit commodity'), save: t('Save commodity') }}
      fields={(form) => (
        <>
          <TextField
            form={form}
            name="name"
            label={t('Name')}
            hint={t('Such as cocoa beans, coffee cherry or palm oil.')}
            autoFocus={!props.stored}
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
          <TextField
            form={form}
            name="hs_code"
            label={t('HS code')}
            hint={t(
              'The customs code, such as 1801 for cocoa beans or 1701 for sugar. It says whether the EUDR covers the goods.',
            )}
            optional
          />
          <LinesField form={form} name="grades" label={t('Grades')} optional />
        </>
      )}
    />
  );
}
