import { commodityCommands } from '@trace/domain/base/organizations/commands';
import { commodities, type Commodity } from '@trace/domain/base/organizations/records';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { ChoiceField, NumberField, PickerField, TextField } from '~/forms/fields';
import { LinesField } from '~/forms/list-fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { namedOptions, optionsOf } from '~/ui/choice';
import { UNIT_LABELS } from './labels';

function FormOfFields({ form, id }: { form: Form; id: string | undefined }): ReactNode {
  const { commodities: all, commodity } = useWorkplace();
  const crop = commodity(form.state.watch('form_of') as string | null);
  const others = all.filter((other) => other.id !== id && (!other.deleted_at || other === crop));
  if (others.length === 0) return null;
  return (
    <>
      <PickerField
        form={form}
        name="form_of"
        label={t('A form of')}
        optional
        options={namedOptions(others)}
        hint={t('As parchment is of cherry. Plots, estimates and yields then hold for both.')}
      />
      {crop && (
        <NumberField
          form={form}
          name="crop_kg_per_kg"
          label={t('{{crop}} behind 1 kg of this', { crop: crop.name })}
          suffix="kg"
          small
        />
      )}
    </>
  );
}

export function CommodityEditor(props: EditorProps<Commodity>): ReactNode {
  const weights = useWorkplace().localUnits.filter(({ measures }) => measures === 'weight');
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
          {form.state.watch('unit') !== 'l' && weights.length > 0 && (
            <PickerField
              form={form}
              name="local_unit_id"
              label={t('Weighed in')}
              optional
              options={namedOptions(weights)}
              hint={t('Weights and prices are typed and printed in this unit.')}
            />
          )}
          <FormOfFields form={form} id={props.stored?.id} />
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
