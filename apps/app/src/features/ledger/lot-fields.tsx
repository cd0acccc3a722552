import { setLotCustom } from '@trace/domain/ledger/custom';
import type { Lot } from '@trace/domain/ledger/records';
import { useState, type ReactNode } from 'react';
import { CustomInputs, useCustomFacts, useCustomFields } from '~/features/base/custom-fields/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Text } from '~/ui/text';
import { usePurchaseFields } from './queries';

function Editor({ lot, onClose }: { lot: Pick<Lot, 'id' | 'custom'>; onClose: () => void }): ReactNode {
  const form = useCommandForm({
    command: setLotCustom,
    defaults: { lot_id: lot.id, custom: lot.custom },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Details')} save={t('Save details')} onClose={onClose}>
      <CustomInputs form={form} host="lots" />
    </FormDialog>
  );
}

/** The custom fields of a lot, and of the purchase that made it. */
export function LotFields({
  lot,
  mayEdit,
}: {
  lot: Pick<Lot, 'id' | 'custom'>;
  mayEdit: boolean;
}): ReactNode {
  const [isEditing, setEditing] = useState(false);
  const purchase = usePurchaseFields(lot.id);
  const facts = [...useCustomFacts('purchases', purchase?.custom), ...useCustomFacts('lots', lot.custom)];
  const isEditable = useCustomFields('lots').some(({ retired }) => !retired) && mayEdit;
  if (facts.length === 0 && !isEditable) return null;
  return (
    <Card
      title={t('Details')}
      action={isEditable && { label: t('Edit details'), onPress: () => setEditing(true) }}
    >
      {facts.length > 0 ? <Facts facts={facts} /> : <Text color="muted">{t('None yet')}</Text>}
      {isEditing && <Editor lot={lot} onClose={() => setEditing(false)} />}
    </Card>
  );
}
