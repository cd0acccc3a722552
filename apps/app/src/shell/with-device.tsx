import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import type { SyncFailure } from '@trace/device/sync/status';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { DeviceContext, useDevice, useSyncNow, useSyncStatus, type OpenDevice } from '~/data/device';
import { keepCurrent } from '~/data/keep-current';
import { LOCAL } from '~/data/queries';
import { signOut } from '~/data/session';
import { readWorkplace, WorkplaceContext, workplaceOf } from '~/data/workplace';
import { LockedScreen } from '~/features/sign-in/locked-screen';
import { FAILURES } from '~/features/sync/labels';
import { t } from '~/i18n/t';
import { Empty, Loading } from '~/ui/states';
import { newQueryClient } from './root';
import { Ground } from './shell';

/** For a device that can do nothing until it has reached the server. */
export function NeedsSync({ failure, onRetry }: { failure: SyncFailure; onRetry: () => unknown }): ReactNode {
  const action =
    failure === 'signed_out'
      ? { label: t('Sign in again'), onPress: signOut }
      : { label: t('Try again'), onPress: onRetry };
  return (
    <Empty
      icon={CloudOff}
      title={t('This device needs to sync once')}
      text={t(FAILURES[failure].text)}
      action={action}
    />
  );
}

function FirstSync(): ReactNode {
  const { failure, isSyncing } = useSyncStatus();
  const syncNow = useSyncNow();
  if (!failure || isSyncing)
    return <Loading text={t('Fetching your records, so that you can work offline…')} />;
  return <NeedsSync failure={failure} onRetry={syncNow} />;
}

function WithWorkplace({ children }: { children: ReactNode }): ReactNode {
  const device = useDevice();
  const { db, owner } = device;
  const lock = useSyncExternalStore(device.onStatus, () => device.status.lock);
  const { data } = useQuery({
    queryKey: [LOCAL, 'workplace'],
    queryFn: () => readWorkplace(db, owner.userId),
    throwOnError: true,
  });
  const workplace = useMemo(() => data && workplaceOf(data), [data]);
  if (lock)
    return (
      <Ground>
        <LockedScreen />
      </Ground>
    );
  if (workplace) return <WorkplaceContext value={workplace}>{children}</WorkplaceContext>;
  return <Ground>{workplace === null ? <FirstSync /> : <Loading />}</Ground>;
}

/** Gives screens an open device, and keeps what they have read from it current. */
export function WithDevice({ open, children }: { open: OpenDevice; children: ReactNode }): ReactNode {
  const [queries] = useState(newQueryClient);
  useEffect(() => keepCurrent(open.device, queries), [open, queries]);
  return (
    <DeviceContext value={open}>
      <QueryClientProvider client={queries}>
        <WithWorkplace>{children}</WithWorkplace>
      </QueryClientProvider>
    </DeviceContext>
  );
}
