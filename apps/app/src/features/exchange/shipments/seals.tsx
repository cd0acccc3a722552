import { checkSeals, isSealChecked, sealFault } from '@trace/domain/exchange/seals';
import type { ReactNode } from 'react';
import type { ShipmentRow } from '~/features/ledger/shipment-rows';
import { CheckField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { LinesField } from '~/forms/list-fields';
import { useCommandForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';

export function SealFields({ form }: { form: Form }): ReactNode {
  return (
    <>
      <LinesField
        form={form}
        name="seals_found"
        label={t('Seals found')}
        hint={t('Read the numbers off the seals, and not off the papers. One on each line.')}
      />
      <CheckField form={form} name="seal_broken" label={t('A seal was broken or missing')} />
    </>
  );
}

/** Whether the buyer has yet to look at the seals that the seller put on. */
export const awaitsSealCheck = (shipment: ShipmentRow | null | undefined): boolean =>
  Boolean(shipment?.direction === 'in' && shipment.seals.length > 0 && !isSealChecked(shipment));

export function SealNotice({ shipment }: { shipment: ShipmentRow }): ReactNode {
  const fault = sealFault(shipment);
  if (fault === 'seal_broken') return <Notice tone="bad">{t('A seal was broken or missing')}</Notice>;
  return fault && <Notice tone="bad">{t('Another seal than was sent')}</Notice>;
}

export function SealsDialog({
  shipment: { id, seals_found, seal_broken },
  onClose,
}: {
  shipment: ShipmentRow;
  onClose: () => void;
}): ReactNode {
  const form = useCommandForm({
    command: checkSeals,
    defaults: { id, seals_found, seal_broken: Boolean(seal_broken) },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Check the seals')} save={t('Save')} onClose={onClose}>
      <SealFields form={form} />
      <Notice>{t('This holds for all lots of the delivery. The seller sees it.')}</Notice>
    </FormDialog>
  );
}
