import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '@trace/device/device';
import { LOCAL } from './queries';

/** The screen that saved is usually on its way out, and its reads would hold up the next one's. */
const FRAME_MS = 16;
/**
 * During a long pull, reading again after each page would take longer than the pull itself. So after each
 * read, screens rest this many times as long as the read took.
 */
const REST_FACTOR = 5;

/** Has screens read again whenever the device's records change. Returns a function that stops that. */
export function keepCurrent(device: Device, queries: QueryClient): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let [tookMs, restsUntil] = [0, 0];

  async function readAgain(): Promise<void> {
    const start = Date.now();
    restsUntil = start + tookMs * REST_FACTOR;
    // A query that is still on its first read would otherwise keep that read's stale answer.
    await queries.cancelQueries({ queryKey: [LOCAL] });
    await queries.invalidateQueries({ queryKey: [LOCAL] });
    tookMs = Date.now() - start;
    restsUntil = start + tookMs * REST_FACTOR;
  }

  const stop = device.onRecords(({ isPartial }) => {
    clearTimeout(timer);
    timer = setTimeout(() => void readAgain(), Math.max(FRAME_MS, isPartial ? restsUntil - Date.now() : 0));
  });
  return () => (stop(), clearTimeout(timer));
}
