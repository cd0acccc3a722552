import { revokeAccess } from '@trace/domain/base/organizations/revocation';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useDevice, useSyncNow } from '~/data/device';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { confirm, tryAction } from '~/ui/overlays';
import { Badge } from '~/ui/status';
import { useRevocation } from './queries';

/** The button that ends a session or a token, and afterwards whether the server has heard. */
export function Revoke({
  credentialId: credential_id,
  name,
  warning,
  isEnded = false,
}: {
  credentialId: string;
  name: string;
  warning: string;
  /** Set when the server says that the session or token has ended in another way than by revocation. */
  isEnded?: boolean;
}): ReactNode {
  const device = useDevice();
  const syncNow = useSyncNow();
  const revoked = useRevocation(credential_id);
  async function revoke(): Promise<void> {
    const question = {
      title: t('Revoke {{name}}?', { name }),
      text: warning,
      yes: t('Revoke'),
      destructive: true,
    };
    if ((await confirm(question)) && (await tryAction(() => device.run(revokeAccess, { credential_id }))))
      await syncNow();
  }
  if (!revoked && isEnded) return <Badge label={t('Signed out')} tone="neutral" icon={LogOut} />;
  if (!revoked) return <Button kind="quiet" destructive label={t('Revoke')} onPress={revoke} />;
  return revoked.sync_state === 'synced' ? (
    <Badge label={t('Revoked')} tone="bad" icon={Ban} />
  ) : (
    <Badge label={t('Not synced')} tone="warn" icon={Hourglass} />
  );
}
