import { intakeLot } from '@trace/domain/exchange/intake';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { CustomInputs } from '~/features/base/custom-fields/fields';
import {
  CommodityField,
  FacilityField,
  GradeField,
  useUsualCommodity,
  useUsualFacility,
} from '~/features/base/fields';
import { MeasureFields } from '~/features/ledger/measure-fields';
import { DraftNotice, FormFailure, NumberField, saveAction, TextField } from '~/forms/fields';
import { useCommandForm } from '~/forms/use-command-form';
import { entryUnit } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { Screen } from '~/ui/screen';
import { SupplierFields } from './supplier-fields';

export function IntakeScreen(): ReactNode {
  const { commodity } = useWorkplace();
  const form = useCommandForm({
    command: intakeLot,
    draft: { name: 'intake' },
    defaults: {
      lot_id: useNewId(),
      facility_id: useUsualFacility('receiving'),
      commodity_id: useUsualCommodity(),
    },
    remembers: ({ facility_id }) => ({ receiving_at: facility_id }),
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
        <FacilityField form={form} />
        <TextField form={form} name="supplier" label={t('Supplier')} />
        <CommodityField form={form} />
        <NumberField
          form={form}
          name="qty"
          label={t('Quantity')}
          suffix={entryUnit(commodity(form.state.watch('commodity_id') as string)?.unit)}
        />
        <GradeField form={form} />
        <MeasureFields form={form} />
        <CustomInputs form={form} host="lots" />
      </Card>
      <SupplierFields form={form} />
      <FormFailure form={form} />
    </Screen>
  );
}
