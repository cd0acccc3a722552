import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { onBehalfOf } from './database/turns.ts';
import type { Job } from './http/manifest.ts';
import { MANIFESTS } from './modules.ts';
import type { Services } from './services.ts';

/** How soon a job that fell due under a doubted clock is looked at again. */
const RECHECK_MS = 10_000;

/**
 * Runs each job now and at its interval. No job waits for another, and none overlaps itself. The returned function
 * stops them and waits.
 */
export function startJobs(
  services: Services,
  jobs: readonly Job<Services>[] = MANIFESTS.flatMap((manifest) => manifest.jobs ?? []),
): () => Promise<void> {
  const stop = new AbortController();
  async function repeat({ name, everyMinutes, run }: Job<Services>): Promise<void> {
    while (!stop.signal.aborted) {
      // No job runs while the clock is in doubt. Jobs expire and delete things by the date, which cannot be
      // taken back.
      const isPaused = services.clock.isDoubted();
      if (!isPaused)
        await onBehalfOf('jobs', () => run(services)).catch((error: Error) =>
          services.log.error({ job: name, stack: error.stack }, 'A job failed'),
        );
      const pause = isPaused ? RECHECK_MS : everyMinutes * 60_000;
      await sleep(pause, undefined, { signal: stop.signal }).catch(() => undefined);
    }
  }
  setMaxListeners(jobs.length, stop.signal);
  const running = Promise.all(jobs.map(repeat));
  return async () => {
    stop.abort();
    await running;
  };
}
