import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { KeptExport } from '@trace/domain/eudr/reports';
import { isModuleOn } from '@trace/domain/organizations/records';
import { useIsFocused } from 'expo-router';
import { useDevice, useSyncStatus } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { saveFile } from '~/platform/save-file';

export const useHasEudr = (): boolean => isModuleOn(useWorkplace().org, 'eudr');

/** The server's verdict, asked for again when this device's changes have reached it. */
export function useVerdict<Result>(path: string): UseQueryResult<Result> {
  const [{ api }, { pending }] = [useDevice(), useSyncStatus()];
  return useQuery({
    queryKey: ['online', path, pending === 0],
    queryFn: () => api.get<Result>(path),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    gcTime: 0,
  });
}

export function useDownload(): {
  download: (path: string, name: string, type: string) => Promise<void>;
  downloadKept: (kept: KeptExport) => Promise<void>;
} {
  const { api } = useDevice();
  const download = async (path: string, name: string, type: string): Promise<void> =>
    saveFile(name, await api.getFile(path), type);
  return {
    download,
    downloadKept: ({ id, file_name, media_type }) =>
      download(`/api/eudr/exports/${id}`, file_name, media_type),
  };
}
