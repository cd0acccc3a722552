import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useDevice } from './device';

/** The day before which this device holds only what is still open, if the organization has anything older. */
export function useHeldSince(): string | undefined {
  const device = useDevice();
  return useSyncExternalStore(device.onStatus, () => device.status.held?.since);
}

/** Fetches the older rows about a record, which screens then read like any others. */
export function useOlder(subject: string | undefined, { enabled = true } = {}): UseQueryResult<null> {
  const device = useDevice();
  const since = useHeldSince();
  return useQuery({
    queryKey: ['older', subject],
    queryFn: () => device.borrow(subject as string).then(() => null),
    enabled: enabled && Boolean(subject && since),
    gcTime: 0,
  });
}

/**
 * Fetches the older rows about a record that was made before this device's window. Every device holds such a
 * record itself, but lets go of its lines as they age.
 */
export function useOlderIfMadeBefore(subject: string, day: string | undefined): void {
  const since = useHeldSince();
  useOlder(subject, { enabled: Boolean(day && since && day < since) });
}
