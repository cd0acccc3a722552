import { flagEndedCertificates, markOverdueActions, passOnRetirements } from './certification/jobs.ts';
import { backUpNightly } from './backup/automatic.ts';
import { vacuumGrownTables } from './database/upkeep.ts';
import { screenDuePlots } from './eudr/screenings.ts';
import { flagUnmatchedReceipts } from './lots/unmatched-receipts.ts';
import { forgetOldCounts } from './http/shared-rate-limit.ts';
import { refreshFlags } from './monitoring/flags.ts';
import { finishErasures } from './producers/erasure.ts';
import type { Services } from './services.ts';
import { forgetExpiredSecrets } from './sign-in/secrets.ts';

/** A job looks for what is due and is safe to run twice, so it catches up after downtime and needs no leader. */
interface Job {
  name: string;
  everyMinutes: number;
  run: (services: Services) => Promise<void>;
}

const JOBS: readonly Job[] = [
  {
    name: 'vacuum',
    everyMinutes: 0.5,
    run: async ({ db, config }) => (config.DATABASE_URL ? undefined : vacuumGrownTables(db)),
  },
  { name: 'overdue actions', everyMinutes: 15, run: (services) => markOverdueActions(services) },
  { name: 'ended certificates', everyMinutes: 60, run: (services) => flagEndedCertificates(services) },
  { name: 'retired standards', everyMinutes: 15, run: passOnRetirements },
  { name: 'erasures', everyMinutes: 5, run: finishErasures },
  { name: 'expired secrets', everyMinutes: 60, run: ({ db }) => forgetExpiredSecrets(db) },
  { name: 'old request counts', everyMinutes: 60, run: ({ db }) => forgetOldCounts(db) },
  { name: 'screening', everyMinutes: 5, run: async (services) => void (await screenDuePlots(services)) },
  { name: 'backup', everyMinutes: 30, run: backUpNightly },
  { name: 'members', everyMinutes: 2, run: async ({ identity }) => identity.hosted?.syncMembers() },
  { name: 'feature flags', everyMinutes: 10, run: refreshFlags },
  { name: 'unmatched receipts', everyMinutes: 60, run: flagUnmatchedReceipts },
];

/** Runs each job now and at its interval, one at a time. The returned function stops them and waits. */
export function startJobs(services: Services): () => Promise<void> {
  let queue = Promise.resolve();
  const timers = JOBS.map(({ name, everyMinutes, run }) => {
    const enqueue = (): void => {
      queue = queue
        .then(() => run(services))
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
