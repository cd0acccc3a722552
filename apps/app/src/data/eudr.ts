import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { isModuleOn } from '@trace/domain/engine/organization';
import { useIsFocused } from 'expo-router';
import { useDevice, useSyncStatus } from './device';
import { useWorkplace } from './workplace';

export const useHasEudr = (): boolean => isModuleOn(useWorkplace().org, 'eudr');

/** The server's verdict, asked for again when this device's changes have reached it, or `edition` changes. */
export function useVerdict<Result>(
  path: string,
  { edition = 0, enabled = true } = {},
): UseQueryResult<Result> {
  const { api } = useDevice();
  const { pending } = useSyncStatus();
  return useQuery({
    queryKey: ['online', path, pending === 0, edition],
    queryFn: () => api.get<Result>(path),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    gcTime: 0,
    enabled,
  });
}
