import { boundedTime } from '@trace/domain/engine/clock';
import { dayIn } from '@trace/domain/values/calendar';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSyncStatus } from './device';
import { useWorkplace } from './workplace';

const MINUTE_MS = 60_000;

/** A screen can stay open for days, and a sleeping phone runs no timers. */
function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  const waking = AppState.addEventListener('change', onTick);
  return () => (clearInterval(timer), waking.remove());
}

const thisMinute = (): string => new Date(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS).toISOString();

/** The present, to the minute. */
export const useNow = (): string => useSyncExternalStore(watchClock, thisMinute);

/** The day in the organization's time zone, as a change made now would be dated. */
export function useToday(): string {
  const { time_zone } = useWorkplace().org;
  const heardAt = Date.parse(useSyncStatus().heardAt ?? '') || undefined;
  return useSyncExternalStore(watchClock, () => dayIn(time_zone, boundedTime(thisMinute(), heardAt)));
}
