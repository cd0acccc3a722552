import type { Device } from './device.ts';
import type { SyncFailure } from './sync/status.ts';

/** Tells the server of a run of failed syncs once it answers again. A report that does not get through is dropped. */
export function reportFailures(device: Device): () => void {
  let reason: SyncFailure | undefined;
  return device.onStatus(() => {
    const { failure, isSyncing } = device.status;
    if (isSyncing) return;
    if (reason && !failure)
      device.api.post('/api/events', { event: 'sync_failed', reason }).catch(() => undefined);
    reason = failure;
  });
}
