import type { LocalDb } from '@trace/device/storage/tables';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLocal } from '~/data/queries';
import { t } from '~/i18n/t';
import { Dialog } from '~/ui/dialog';
import { Column, Row } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { printSlip, sendSlip, type Slip } from './slips';

const CAN_SEND = Platform.OS !== 'web' || 'share' in navigator;

/** Shows a receipt or statement as the producer will get it. */
export function SlipDialog({
  id,
  read,
  onClose,
}: {
  id: string;
  read: (db: LocalDb, id: string) => Promise<Slip>;
  onClose: () => void;
}): ReactNode {
  const slip = useLocal(['slip', id], (db) => read(db, id));
  if (!slip) return null;
  const rows = (pairs: Slip['rows'], variant: 'body' | 'heading'): ReactNode =>
    pairs.map(([label, value], index) => (
      <Row key={index} align="flex-start">
        <Column fill>
          <Text variant={variant}>{label}</Text>
        </Column>
        <Text variant={variant}>{value}</Text>
      </Row>
    ));
  return (
    <Dialog
      title={slip.title}
      onClose={onClose}
      primary={{
        label: t('Print on a roll'),
        icon: Printer,
        onPress: () => tryAction(() => printSlip(slip, 'roll')),
      }}
      actions={[
        CAN_SEND && {
          label: t('Share'),
          icon: Share2,
          onPress: () => tryAction(() => sendSlip(slip)),
        },
        { label: t('Print on A4'), onPress: () => tryAction(() => printSlip(slip, 'a4')) },
      ]}
    >
      <Text color="muted">{slip.heading.join('\n')}</Text>
      <Column gap={6}>
        {rows(slip.rows, 'body')}
        {rows(slip.totals, 'heading')}
      </Column>
    </Dialog>
  );
}
