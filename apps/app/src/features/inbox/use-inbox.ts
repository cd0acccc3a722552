import { useQuery } from '@tanstack/react-query';
import { readInbox, type InboxLine, type ReadTable } from '@trace/domain/inbox/inbox';
import { useDevice, useSyncStatus } from '~/data/device';
import { useLocal } from '~/data/queries';
import { storedIn } from '~/data/stored';
import { useToday } from '~/data/today';
import { remember, useWorkplace } from '~/data/workplace';

export interface Inbox {
  lines: (InboxLine & { isNew: boolean })[];
  /** Takes note of all that is in it now. */
  markSeen: () => Promise<unknown>;
}

/** What comes due needs no change to any record, so a line is also new when its count or its deadline is. */
const stampOf = ({ latest, count, due }: InboxLine): string => `${latest} ${count} ${due}`;

function useSeen(lines: readonly InboxLine[] | null | undefined): Inbox | undefined {
  const device = useDevice();
  const { inbox_seen = '{}' } = useWorkplace().remembered;
  const seen = JSON.parse(inbox_seen) as Record<string, string | undefined>;
  if (!lines) return undefined;
  const stamps = JSON.stringify(Object.fromEntries(lines.map((line) => [line.label, stampOf(line)])));
  return {
    lines: lines.map((line) => ({ ...line, isNew: seen[line.label] !== stampOf(line) })),
    markSeen: async () => stamps !== inbox_seen && remember(device, { inbox_seen: stamps }),
  };
}

export function useInbox(): Inbox | undefined {
  const { org, user } = useWorkplace();
  const today = useToday();
  return useSeen(
    useLocal(['inbox', today, user.version, org.version], (db) =>
      readInbox(org, user, today, storedIn(db) as ReadTable),
    ),
  );
}

/** For the menu, which is always on screen. It reads only after a sync, so that no save waits for it. */
export function useNewInInbox(): number {
  const { db } = useDevice();
  const { org, user, remembered } = useWorkplace();
  const today = useToday();
  const { lastSyncAt } = useSyncStatus();
  const { data } = useQuery({
    queryKey: ['inbox', today, lastSyncAt, remembered.inbox_seen],
    queryFn: () => readInbox(org, user, today, storedIn(db) as ReadTable),
    gcTime: 0,
  });
  return useSeen(data)?.lines.filter(({ isNew }) => isNew).length ?? 0;
}
