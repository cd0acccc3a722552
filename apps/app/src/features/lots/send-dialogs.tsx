import { dispatchLot } from '@trace/domain/lots/dispatch';
import { transferLot } from '@trace/domain/lots/send';
import type { ReactNode } from 'react';
import { useWorkplace, usualChoice } from '~/data/workplace';
import { PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { namedOptions } from '~/ui/choice';
import { Text } from '~/ui/text';
import { sayLotQuantity, type LotRow } from './lot-rows';

interface Props {
  lot: LotRow;
  onClose: () => void;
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
    onSaved: onClose,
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
          quantity: sayLotQuantity(lot),
          facility: lot.facility,
        })}
      </Text>
      <PickerField
        form={form}
        name="to_facility"
        label={t('Destination')}
        options={namedOptions(destinations)}
      />
    </FormDialog>
  );
}

export function DispatchDialog({ lot, onClose }: Props): ReactNode {
  const form = useCommandForm({
    command: dispatchLot,
    defaults: { lot_id: lot.id, from_facility: lot.facility_id },
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={t('Dispatch {{code}}', { code: lot.code })}
      save={t('Dispatch')}
      onClose={onClose}
    >
      <Text color="muted">
        {t('{{quantity}} leaves your organization and its stock.', { quantity: sayLotQuantity(lot) })}
      </Text>
      <TextField form={form} name="buyer" label={t('Buyer')} optional />
    </FormDialog>
  );
}
