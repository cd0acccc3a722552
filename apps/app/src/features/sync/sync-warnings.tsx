import { useQuery } from '@tanstack/react-query';
import { unsentIn } from '@trace/device/sync/status';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useSyncStatus } from '~/data/device';
import { signOut } from '~/data/session';
import { ClockWarning } from '~/features/base/clock-warning';
import { plural, t } from '~/i18n/t';
import { isStorageDurable } from '~/platform/storage-claim';
import { useUpdate } from '~/platform/update';
import { Notice } from '~/ui/status';
import { HandInNotice } from './hand-ins';
import { FAILURES } from './labels';
import { ServerProblems } from './server-problems';

/** What the user must know to keep their unsent work safe. */
export function SyncWarnings(): ReactNode {
  const status = useSyncStatus();
  const { failure, problems } = status;
  const isDurable = useQuery({
    queryKey: ['durable storage'],
    queryFn: isStorageDurable,
    staleTime: Infinity,
  }).data;
  const isOnSyncScreen = usePathname() === '/sync';
  const update = useUpdate();
  return (
    <>
      <ClockWarning />
      <ServerProblems />
      {!isOnSyncScreen && <HandInNotice />}
      {update && (
        <Notice tone="info" action={{ label: t('Update now'), onPress: update }}>
          {t('A new version is ready. Your unsent work is kept.')}
        </Notice>
      )}
      {failure === 'signed_out' && (
        <Notice tone="warn" action={{ label: t('Sign in again'), onPress: signOut }}>
          {t(FAILURES.signed_out.text)}
        </Notice>
      )}
      {problems > 0 && !isOnSyncScreen && (
        <Notice tone="bad" action={{ label: t('See why'), href: '/sync' }}>
          {plural(
            problems,
            'The server did not accept {{count}} change. It is kept until you decide.',
            'The server did not accept {{count}} changes. They are kept until you decide.',
          )}
        </Notice>
      )}
      {isDurable === false && unsentIn(status) > 0 && failure && (
        <Notice tone="warn">
          {t(
            'This browser may clear unsent work if the device runs out of space. Sync soon, or add the app to your home screen.',
          )}
        </Notice>
      )}
    </>
  );
}
