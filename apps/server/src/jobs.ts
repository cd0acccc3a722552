import { MANIFESTS } from './modules.ts';
import type { Services } from './services.ts';

/** Runs each job now and at its interval, one at a time. The returned function stops them and waits. */
export function startJobs(services: Services): () => Promise<void> {
  let queue = Promise.resolve();
  const timers = MANIFESTS.flatMap(({ jobs = [] }) => jobs).map(({ name, everyMinutes, run }) => {
    const enqueue = (): void => {
      queue = queue
        .then(async () => void (await run(services)))
        .catch((error: Error) => services.log.error({ job: name, stack: error.stack }, 'A job failed'));
    };
    enqueue();
    return setInterval(enqueue, everyMinutes * 60_000);
  });
  return () => {
    timers.forEach(clearInterval);
    return queue;
  };
}
