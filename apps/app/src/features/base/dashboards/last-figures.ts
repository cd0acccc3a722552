import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Unreachable } from '@trace/device/link/server-api';
import { readSettings, writeSettings } from '@trace/device/storage/settings';
import { useIsFocused } from 'expo-router';
import { useDevice, useSyncStatus } from '~/data/device';

export interface Figures<Data> {
  path: string;
  at: string;
  data: Data;
  /** The server could not be reached, and these are the last that it gave. */
  isStored?: boolean;
}

const KEPT = 6;

/** The organization's own figures, read again after each sync. Never use it for what a grant opens. */
export function useOwnFigures<Data>(path: string, { enabled = true } = {}): UseQueryResult<Figures<Data>> {
  const { api, db } = useDevice();
  const { pending } = useSyncStatus();
  async function read(): Promise<Figures<Data>> {
    const stored = JSON.parse((await readSettings(db)).last_figures ?? '[]') as Figures<Data>[];
    try {
      const fresh = { path, data: await api.get<Data>(path), at: new Date().toISOString() };
      await writeSettings(db, {
        last_figures: JSON.stringify(
          [fresh, ...stored.filter((other) => other.path !== path)].slice(0, KEPT),
        ),
      });
      return fresh;
    } catch (error) {
      const last = error instanceof Unreachable && stored.find((other) => other.path === path);
      if (!last) throw error;
      return { ...last, isStored: true };
    }
  }
  return useQuery({
    queryKey: ['online', path, pending],
    queryFn: read,
    enabled,
    subscribed: useIsFocused(),
    placeholderData: (previous) => previous,
  });
}
