import { dispatchLot } from '@trace/domain/exchange/dispatch';
import { transferLot } from '@trace/domain/ledger/send';
import { toGrams, toKg } from '@trace/domain/values/quantity';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWorkplace, usualChoice } from '~/data/workplace';
import { sayLotQuantity, type LotRow } from '~/features/ledger/lot-rows';
import { sayAmount } from '~/features/ledger/pieces';
import { NumberField, PickerField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { weighedIn } from '~/forms/units';
import { useCommandForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import { namedOptions } from '~/ui/choice';
import { Text } from '~/ui/text';
import { BuyerFields, withBuyer } from './shipments/buyer-fields';
import { SoldAsFields, soldAsFor } from './shipments/sold-as-fields';

interface Props {
  lot: LotRow;
  onClose: () => void;
}

function PartField({ form, lot }: { form: Form; lot: LotRow }): ReactNode {
  return (
    <NumberField
      form={form}
      name="qty"
      label={t('Only part of it')}
      optional
      {...weighedIn(lot)}
      hint={t('The part becomes a new lot, with its own label.')}
    />
  );
}

const withPartId = (values: FieldValues): FieldValues =>
  values.qty ? { ...values, new_lot_id: newId() } : values;

function showPart({ new_lot_id }: { new_lot_id?: string | null }): void {
  if (new_lot_id) router.push(`/lots/${new_lot_id}`);
}

function sayLeaving(form: Form, lot: LotRow): string {
  const qty = form.state.watch('qty') as number | null | undefined;
  return qty ? sayAmount(lot, toGrams(qty)) : sayLotQuantity(lot);
}

export function TransferDialog({ lot, onClose }: Props): ReactNode {
  const destinations = useWorkplace().liveFacilities.filter(({ id }) => id !== lot.facility_id);
  const form = useCommandForm({
    command: transferLot,
    defaults: {
      lot_id: lot.id,
      from_facility: lot.facility_id,
      to_facility: usualChoice(destinations, undefined),
    },
    toData: withPartId,
    onSaved: ({ data }) => (onClose(), showPart(data)),
  });
  return (
    <FormDialog
      form={form}
      title={t('Transfer {{code}}', { code: lot.code })}
      save={t('Transfer')}
      onClose={onClose}
    >
      <Text color="muted">
        {t('{{quantity}} leaves {{facility}}, and is in transit until it is received.', {
          quantity: sayLeaving(form, lot),
          facility: lot.facility,
        })}
      </Text>
      <PickerField
        form={form}
        name="to_facility"
        label={t('Destination')}
        options={namedOptions(destinations)}
      />
      <PartField form={form} lot={lot} />
    </FormDialog>
  );
}

export function DispatchDialog({ lot, onClose }: Props): ReactNode {
  const form = useCommandForm({
    command: dispatchLot,
    defaults: { lot_id: lot.id, from_facility: lot.facility_id },
    toData: (values) =>
      withPartId(
        withBuyer({
          ...values,
          sold_as: soldAsFor(values, (values.qty as number | null) ?? toKg(lot.remaining_g)),
        }),
      ),
    onSaved: ({ data }) => (onClose(), showPart(data)),
  });
  return (
    <FormDialog
      form={form}
      title={t('Dispatch {{code}}', { code: lot.code })}
      save={t('Dispatch')}
      onClose={onClose}
    >
      <Text color="muted">
        {t('{{quantity}} leaves your organization and its stock.', { quantity: sayLeaving(form, lot) })}
      </Text>
      <PartField form={form} lot={lot} />
      <SoldAsFields form={form} facilityId={lot.facility_id} lot={lot} />
      <BuyerFields form={form} />
    </FormDialog>
  );
}
