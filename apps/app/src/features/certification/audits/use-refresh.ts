import { useQueryClient } from '@tanstack/react-query';
import { useSyncNow } from '~/data/device';

/** An auditor's screens show the server's figures, so a change is synced at once and they are read again. */
export function useRefresh(): () => Promise<void> {
  const [syncNow, queries] = [useSyncNow(), useQueryClient()];
  return async () => {
    await syncNow();
    await queries.invalidateQueries({ queryKey: ['online'] });
  };
}
