import type { LocalDb } from '@trace/device/storage/tables';
import { doubtWeight } from '@trace/domain/buying/unusual-weight';
import { intakeLot } from '@trace/domain/exchange/intake';
import { toGrams, toKg } from '@trace/domain/values/quantity';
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
import { confirmFigure } from '~/features/ledger/weight-questions';
import { DraftNotice, FormFailure, NumberField, saveAction } from '~/forms/fields';
import { weighedIn } from '~/forms/units';
import { useCommandForm } from '~/forms/use-command-form';
import { formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { Screen } from '~/ui/screen';
import { SupplierFields } from './supplier-fields';
import { SupplierWithPapersField } from './supplier-name-field';

const COMPARED = 50;

async function confirmIntake(
  db: LocalDb,
  { commodity_id, qty }: { commodity_id: string; qty: number },
): Promise<boolean> {
  const recent = await db
    .selectFrom('lots')
    .select(['qty_g', 'unit'])
    .where('commodity_id', '=', commodity_id)
    .where('made_by', '=', 'intake')
    .orderBy('made_at', 'desc')
    .limit(COMPARED)
    .execute();
  const doubt = doubtWeight(
    qty,
    qty,
    recent.map(({ qty_g }) => toKg(qty_g)),
  );
  // A trader's first loads may be of any size, so the user is asked only when there are earlier intakes to
  // compare with.
  if (!doubt || doubt.kind === 'tare' || !doubt.usual_kg) return true;
  const say = (kg: number): string => formatQuantity(toGrams(kg), recent[0]?.unit);
  return confirmFigure(say(qty), t('Recent intakes weigh about {{usual}}.', { usual: say(doubt.usual_kg) }));
}

export function IntakeScreen(): ReactNode {
  const [{ db }, { commodity }] = [useDevice(), useWorkplace()];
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
