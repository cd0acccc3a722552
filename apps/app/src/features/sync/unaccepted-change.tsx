import type { Device } from '@trace/device/device';
import { deleteDraft } from '@trace/device/drafts';
import type { Entry } from '@trace/device/storage/tables';
import { commandOfType } from '@trace/domain/modules';
import { recordPayment } from '@trace/domain/money/entries';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { ENTRY_LOOKS } from '~/features/base/sync-looks';
import { PaymentDialog } from '~/features/money/payment-dialog';
import { Correcting, correctionDraft } from '~/forms/correction';
import { dotted, formatMoment } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Column, Row } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { Badge } from '~/ui/status';
import { Heading, Text } from '~/ui/text';
import { ConflictChooser } from './conflict-chooser';
import { CorrectionDialog } from './correction/correction-dialog';
import { OWN_SCREENS } from './correction/correction-screen';
import { subjectOf, type Names } from './entry-names';
import { commandLabel, sayRefusal } from './labels';

export async function discardRefused(device: Device, entry: Entry): Promise<void> {
  await device.discard(entry.id);
  await deleteDraft(device.db, correctionDraft(entry));
}

/** A payment's own dialog asks about its amount. Any other change gets a dialog that is made from its command. */
function Corrector({ entry, onClose }: { entry: Entry; onClose: () => void }): ReactNode {
  const command = commandOfType(entry.type);
  if (command !== recordPayment) return command && <CorrectionDialog {...{ entry, command, onClose }} />;
  return (
    <Correcting value={{ entry, onDone: onClose }}>
      <PaymentDialog producer_id={String(entry.data.producer_id)} onClose={onClose} />
    </Correcting>
  );
}

/** A change that the server has answered but not applied: its reason, and what can be done. */
export function UnacceptedChange({ entry, names }: { entry: Entry; names: Names }): ReactNode {
  const device = useDevice();
  const [isCorrecting, setCorrecting] = useState(false);

  async function discard(): Promise<void> {
    const question = {
      title: t('Discard this change?'),
      text: t('It is never applied, and neither is anything that depends on it.'),
      yes: t('Discard'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await tryAction(() => discardRefused(device, entry));
  }

  return (
    <Card>
      <Row align="flex-start">
        <Column fill>
          <Heading>{commandLabel(entry.type)}</Heading>
          <Text variant="small">{dotted(subjectOf(entry.data, names), formatMoment(entry.acted_at))}</Text>
        </Column>
        <Badge {...ENTRY_LOOKS[entry.state as keyof typeof ENTRY_LOOKS]} />
      </Row>
      {entry.code && <Text>{sayRefusal(entry.type, entry.code, entry.details)}</Text>}
      {entry.state === 'conflict' ? (
        <ConflictChooser entry={entry} />
      ) : (
        <Row wrap>
          {entry.state === 'refused' && (
            <Button
              label={t('Correct and send again')}
              onPress={() =>
                OWN_SCREENS[entry.type] ? router.push(`/correction?entry=${entry.id}`) : setCorrecting(true)
              }
            />
          )}
          <Button label={t('Discard')} destructive onPress={discard} />
        </Row>
      )}
      {isCorrecting && <Corrector entry={entry} onClose={() => setCorrecting(false)} />}
    </Card>
  );
}
