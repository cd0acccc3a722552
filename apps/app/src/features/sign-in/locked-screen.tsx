import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useSyncNow, useSyncStatus } from '~/data/device';
import { signOut } from '~/data/session';
import { t } from '~/i18n/t';
import { Empty } from '~/ui/states';

/** Stands in place of the whole app while the device is locked. */
export function LockedScreen(): ReactNode {
  const { lock, failure, isSyncing, pending, pendingPhotos } = useSyncStatus();
  const syncNow = useSyncNow();
  const retry = { label: t('Try again'), onPress: syncNow, busy: isSyncing };
  const signIn = { label: t('Sign in again'), onPress: signOut };
  if (lock === 'silent')
    return (
      <Empty
        icon={Lock}
        title={t('This device is locked until it syncs')}
        text={t(
          'It has gone without a sync for longer than your organization allows. Connect to the internet to unlock it. Your unsent work is kept.',
        )}
        action={failure === 'signed_out' ? signIn : retry}
      />
    );
  const holdsWork = pending + pendingPhotos > 0;
  return (
    <Empty
      icon={Lock}
      title={t('An admin has ended this device’s access')}
      text={
        holdsWork
          ? t('Stay connected while your unsent work is handed in to a manager. It is kept here until then.')
          : t('Its records are deleted. Any unsent work was handed in, for a manager to accept or reject.')
      }
      action={holdsWork ? retry : signIn}
    />
  );
}
