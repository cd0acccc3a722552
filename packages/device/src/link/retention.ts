import type { Clock } from '../outbox/enqueue.ts';

/** How far back a server can be restored without losing the changes and photos that this device sent. */
const KEPT_DAYS = 90;
export const DAY_MS = 86_400_000;

// Either clock may be wrong by years. So a sent change is stamped with the later of the two times, and its
// age is measured by the earlier.

export const sentAt = (clock: Clock, serverTime: string | undefined): string =>
  [clock.now(), serverTime ?? ''].sort()[1] as string;

/** What was sent before this need not be kept. */
export const keptSince = (clock: Clock, serverTime: string, days = KEPT_DAYS): string =>
  new Date(Math.min(Date.parse(clock.now()), Date.parse(serverTime)) - days * DAY_MS).toISOString();
