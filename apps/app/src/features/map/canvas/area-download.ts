import type { Position } from '@trace/domain/farms/plots/geometry';
import type { AreaDownload } from '../scene';
import { tileUrls, type TileSource } from './area-tiles';
import { keepForTrip } from './tile-cache';

/**
 * Enough for some hundreds of plots around a village, and a third of the tiles that a device keeps for trips.
 */
const MAX_TILES = 4000;
const AT_ONCE = 4;

/** Stores the tiles around these plots. After a failure, the next try fetches only what is missing. */
export async function downloadArea(
  sources: readonly TileSource[],
  plots: readonly Position[],
  signal: AbortSignal,
  report: (progress: AreaDownload) => void,
): Promise<void> {
  if (plots.length === 0) return report({ state: 'no_plots', share: 0 });
  if (sources.length === 0 || sources.some(({ tiles }) => !tiles))
    return report({ state: 'failed', share: 0 });
  const urls = sources.flatMap((source) => tileUrls(source, plots, devicePixelRatio));
  if (urls.length > MAX_TILES) return report({ state: 'too_large', share: 0 });

  const waiting = urls.values();
  let [done, stored, hasFailed] = [0, 0, false];
  async function work(): Promise<void> {
    for (const url of waiting) {
      try {
        await keepForTrip(url, signal);
        stored += 1;
      } catch (error) {
        // A host answers 404 where it has no tile, as over the sea.
        hasFailed ||= (error as { status?: number }).status !== 404;
      }
      if (hasFailed || signal.aborted) return;
      if (++done % 20 === 0) report({ state: 'running', share: done / urls.length });
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
  if (!signal.aborted)
    report({ state: hasFailed || stored === 0 ? 'failed' : 'stored', share: done / urls.length });
}
