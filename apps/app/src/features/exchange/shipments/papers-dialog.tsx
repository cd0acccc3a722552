import { correctDelivery } from '@trace/domain/exchange/deliveries';
import { isSameValue } from '@trace/domain/values/equality';
import type { ReactNode } from 'react';
import type { ShipmentRow } from '~/features/ledger/shipment-rows';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { Text } from '~/ui/text';
import { BuyerField, ShippingFields } from './buyer-fields';

const PAPERS = [
  'buyer_id',
  'contract_id',
  'reference',
  'vehicle',
  'container',
  'seals',
  'bill_of_lading',
  'share_quality',
] as const;

/** A bill of lading comes after the goods have left, and a number may have been mistyped. */
export function PapersDialog({
  shipment,
  onClose,
}: {
  shipment: ShipmentRow;
  onClose: () => void;
}): ReactNode {
  const stored: Record<string, unknown> = Object.fromEntries(PAPERS.map((name) => [name, shipment[name]]));
  const form = useCommandForm({
    command: correctDelivery,
    defaults: { delivery_id: shipment.delivery_id, ...stored },
    // Only what was changed is sent, so that a colleague's correction of another field stays.
    toData: (values) =>
      Object.fromEntries(Object.entries(values).filter(([name, value]) => !isSameValue(value, stored[name]))),
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Edit the papers')} save={t('Save')} onClose={onClose}>
      <Text color="muted">{t('This holds for all lots of the delivery.')}</Text>
      {!shipment.partner_org_id && <BuyerField form={form} />}
      <ShippingFields
        form={form}
        to={shipment.partner_org_id ?? (form.state.watch('buyer_id') as string | null)}
        isOpen
      />
    </FormDialog>
  );
}
