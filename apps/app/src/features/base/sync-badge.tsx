import type { SyncState } from '@trace/device/storage/tables';
import type { ReactNode } from 'react';
import { Badge } from '~/ui/status';
import { SYNC_STATE_LOOKS } from './sync-looks';

/** Marks a record that the server does not have as shown. A synced one needs no mark. */
export function SyncBadge({ state }: { state: SyncState }): ReactNode {
  const look = SYNC_STATE_LOOKS[state];
  return look && <Badge {...look} />;
}
