import { intakeLot } from '@trace/domain/exchange/intake';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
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
import { DraftNotice, FormFailure, NumberField, saveAction } from '~/forms/fields';
import { weighedIn } from '~/forms/units';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { Screen } from '~/ui/screen';
import { confirmIntake } from './queries';
import { SupplierFields } from './supplier-fields';
import { SupplierWithPapersField } from './supplier-name-field';

export function IntakeScreen(): ReactNode {
  const { db } = useDevice();
  const { commodity } = useWorkplace();
  const form = useCommandForm({
    command: intakeLot,
    draft: { name: 'intake' },
    defaults: {
      lot_id: useNewId(),
      facility_id: useUsualFacility('receiving'),
      commodity_id: useUsualCommodity(),
    },
    shouldSave: (intake) => confirmIntake(db, intake),
    remembers: ({ facility_id }) => ({ receiving_at: facility_id }),
    onSaved: ({ data }) => router.replace(`/lots/${data.lot_id}`),
  });
  return (
    <Screen
      kind="form"
      title={t('Take in from a supplier')}
      subtitle={t('Of unknown origin and not certified, unless the supplier declares otherwise')}
      back="/stock"
      primary={saveAction(form, t('Take in'))}
    >
      <DraftNotice form={form} />
      <Card>
        <FacilityField form={form} />
        <SupplierWithPapersField form={form} />
        <CommodityField form={form} />
        <NumberField
          form={form}
          name="qty"
          label={t('Quantity')}
          {...weighedIn(commodity(form.state.watch('commodity_id') as string))}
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
