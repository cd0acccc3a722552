import { cardNumber, readCard } from '@trace/domain/farms/producers/card';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { ScanButton } from '~/features/scanning/scanner';
import { TextField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Column, Row } from '~/ui/layout';
import { readOtherHolder } from './card-holders';

/** A card that the producer has already, so that nobody need print them one. */
export function CardField({ form, producerId = '' }: { form: Form; producerId?: string }): ReactNode {
  const { db } = useDevice();
  async function take(text: string): Promise<string | undefined> {
    if (readCard(text)) return t("This is one of this app's own cards, which needs no adding.");
    const other = await readOtherHolder(db, text, producerId);
    if (other) return t('{{name}} ({{code}}) is already registered.', other);
    form.state.setValue('card', cardNumber(text), { shouldDirty: true });
    return undefined;
  }
  return (
    <Row gap={4} align="flex-end">
      <Column fill>
        <TextField
          form={form}
          name="card"
          label={t('Barcode of another card')}
          optional
          autoCapitalize="none"
        />
      </Column>
      <ScanButton label={t('Scan their card')} onScan={take} />
    </Row>
  );
}
