import { AutoSync } from '@trace/device/auto-sync';
import { Device } from '@trace/device/device';
import { reportFailures } from '@trace/device/report-failures';
import type { Session } from '@trace/domain/base/organizations/session';
import { AppState, Platform } from 'react-native';
import { newId } from '~/platform/ids';
import { onConnectionChange } from '~/platform/network';
import { openSqlite } from '~/platform/sqlite';
import { claimStorage } from '~/platform/storage-claim';
import type { OpenDevice } from './device';
import { isStillSignedIn, serverApi } from './session';

type Closable = OpenDevice & { close: () => void };

/** A database must be closed before it is opened again, also when it is asked for while it is still opening. */
let closed: Promise<unknown> = Promise.resolve();

/** Opens the session's own database and keeps it in sync until it is closed. */
export function openDevice(session: Session, onBusy: (takeOver: () => void) => void): Promise<Closable> {
  const earlier = closed;
  let onClosed: () => void;
  closed = new Promise<void>((resolve) => (onClosed = resolve));
  return earlier
    .then(() => open(session, onBusy, onClosed))
    .catch((error: unknown) => {
      onClosed();
      throw error;
    });
}

async function open(
  session: Session,
  onBusy: (takeOver: () => void) => void,
  onClosed: () => void,
): Promise<Closable> {
  const release = await claimStorage(onBusy);
  const api = serverApi(session);
  const device = await Device.open({
    sqlite: await openSqlite(`${session.org_id}-${session.user_id}.db`, api),
    api,
    owner: { orgId: session.org_id, userId: session.user_id },
    clock: { newId, now: () => new Date().toISOString() },
  });

  await device.lockIfSilent();
  reportFailures(device);
  const autoSync = new AutoSync(device);
  const subscriptions = [
    onConnectionChange(() => void autoSync.wake()),
    AppState.addEventListener('change', (state) => state === 'active' && void autoSync.wake()),
  ];
  void autoSync.wake();

  function close(): void {
    autoSync.stop();
    for (const subscription of subscriptions) subscription.remove();
    // Whoever uses this browser next could read its file. A phone's is encrypted.
    const keepsRecords = Platform.OS !== 'web' || isStillSignedIn(session);
    void device.close({ keepsRecords }).then(release, release).then(onClosed);
  }
  return { device, autoSync, close };
}
