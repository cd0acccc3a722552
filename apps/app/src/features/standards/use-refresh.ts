import { useQueryClient } from '@tanstack/react-query';
import { useSyncNow } from '~/data/device';

/** For a change that only the server can carry out: syncs at once, and reads again what the server showed. */
export function useRefresh(): () => Promise<void> {
  const syncNow = useSyncNow();
  const queries = useQueryClient();
  return async () => {
    await syncNow();
    await queries.invalidateQueries({ queryKey: ['online'] });
  };
}
