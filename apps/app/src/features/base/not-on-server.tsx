import type { Invitee } from '@trace/domain/suppliers/records';
import Link2 from 'lucide-react-native/icons/link-2';
import { useState, type ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Column } from '~/ui/layout';
import { Text } from '~/ui/text';
import { InviteByLinkDialog } from './invite-by-link';

/** For an organization that cannot be found. */
export function NotOnServer({ invitees }: { invitees: readonly Invitee[] }): ReactNode {
  const [isInviting, setInviting] = useState(false);
  return (
    <Column gap={6} align="flex-start">
      <Text variant="small">{t('Are they not on this server yet?')}</Text>
      <Button label={t('Invite by link')} icon={Link2} onPress={() => setInviting(true)} />
      {isInviting && <InviteByLinkDialog invitees={invitees} onClose={() => setInviting(false)} />}
    </Column>
  );
}
