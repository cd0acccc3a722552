import { intakeLot } from '@trace/domain/lots/intake';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useNewId } from '~/data/ids';
import { useWorkplace, usualChoice } from '~/data/workplace';
import { CustomInputs } from '~/features/custom-fields/fields';
import { DraftNotice, FormFailure, NumberField, PickerField, saveAction, TextField } from '~/forms/fields';
import { ListedField } from '~/forms/list-fields';
import { SupplierFields } from '~/features/eudr/supplier-fields';
import { useCommandForm } from '~/forms/use-command-form';
import { entryUnit } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { namedOptions } from '~/ui/choice';
import { Screen } from '~/ui/screen';
import { MeasureFields } from './measure-fields';

export function IntakeScreen(): ReactNode {
  const { ownFacilities, liveCommodities, commodity, remembered } = useWorkplace();
  const form = useCommandForm({
    command: intakeLot,
    draft: { name: 'intake' },
    defaults: {
      lot_id: useNewId(),
      facility_id: usualChoice(ownFacilities, remembered.receiving_at),
      commodity_id: usualChoice(liveCommodities, undefined),
    },
    onSaved: ({ data }) => router.replace(`/lots/${data.lot_id}`),
  });
  return (
    <Screen
      kind="form"
      title={t('Take in from a supplier')}
      subtitle={t('Of unknown origin and with no claim, unless the supplier declares them')}
      back="/stock"
      primary={saveAction(form, t('Take in'))}
    >
      <DraftNotice form={form} />
      <Card>
        <PickerField
          form={form}
          name="facility_id"
          label={t('Facility')}
          options={namedOptions(ownFacilities)}
        />
        <TextField form={form} name="supplier" label={t('Supplier')} />
        <PickerField
          form={form}
          name="commodity_id"
          label={t('Commodity')}
          options={namedOptions(liveCommodities)}
        />
        <NumberField
          form={form}
          name="qty"
          label={t('Quantity')}
          suffix={entryUnit(commodity(form.state.watch('commodity_id') as string)?.unit)}
        />
        <ListedField
          form={form}
          name="grade"
          label={t('Grade')}
          optional
          list={commodity(form.state.watch('commodity_id') as string)?.grades}
        />
        <MeasureFields form={form} />
        <CustomInputs form={form} host="lots" />
      </Card>
      <SupplierFields form={form} />
      <FormFailure form={form} />
    </Screen>
  );
}
