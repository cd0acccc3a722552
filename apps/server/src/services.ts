import { join, resolve } from 'node:path';
import { ERASING } from '@trace/domain/modules';
import { pino } from 'pino';
import { afterCommit } from './after-commit.ts';
import { backUpBeforeMigrating, keepingBeside } from './backup/automatic.ts';
import { backupFolder } from './backup/folder.ts';
import { finishUpgrade, startReworker, type Reworker } from './claims/reworker.ts';
import type { Config } from './config.ts';
import type { Aside } from './database/aside.ts';
import { openDatabase } from './database/database.ts';
import { migrate } from './database/migrate.ts';
import { openMonitor, type Monitor } from './monitoring/monitor.ts';
import { openFolderStore } from './photos/folder-store.ts';
import type { PhotoStore } from './photos/store.ts';
import { finishErasures } from './privacy/erasure.ts';
import { builtInIdentity } from './sign-in/built-in.ts';
import type { Identity } from './sign-in/identity.ts';
import { createMailer, type Mailer } from './sign-in/mailer.ts';
import { ChangeJournal, CHANGES } from './sync/change-journal.ts';
import { ServerClock } from './sync/clock.ts';
import { JOURNAL_NAME, openJournal } from './sync/journal.ts';
import { RecentWrites } from './sync/recent-writes.ts';
import type { SyncNeeds } from './sync/routes.ts';

/** Everything outside the process, as the configuration chooses it. A feature names only the part that it needs. */
export interface Services extends SyncNeeds {
  dataDir: string;
  aside: Aside;
  mailer: Mailer;
  photos: PhotoStore;
  identity: Identity;
  monitor: Monitor;
  reworker: Reworker;
  /** Where people reach the server. Unless configured, it is known only once the port is bound. */
  publicUrl: string;
  isDemo: boolean;

  close(): Promise<void>;
}

export interface Opening {
  isDemo?: boolean;
  mailer?: Mailer;
  /** For a restore, which must first bring the store to its backup's version. */
  unmigrated?: boolean;
}

export async function openServices(
  config: Config,
  dataDir: string,
  opening: Opening = {},
): Promise<Services> {
  const { isDemo = false, mailer = createMailer(config) } = opening;
  const log = pino({ level: config.LOG_LEVEL }, process.stderr);
  const db = await openDatabase({ url: config.DATABASE_URL, dataDir, log });
  const monitor = await openMonitor(config);
  const photos = config.S3_BUCKET
    ? await (await import('./photos/s3-store.ts')).openS3Store(config)
    : openFolderStore(db, join(dataDir, 'photos'));
  async function close(): Promise<void> {
    await services.reworker.stop();
    await monitor.close();
    await db.destroy();
  }
  const services = {
    config,
    clock: new ServerClock(db, log),
    journal: openJournal(resolve(backupFolder(config, dataDir), JOURNAL_NAME), log),
    changeJournal: new ChangeJournal(resolve(backupFolder(config, dataDir), CHANGES), log),
    dataDir,
    db,
    log,
    mailer,
    monitor,
    photos,
    isDemo,
    recentWrites: new RecentWrites(),
    close,
    publicUrl: config.PUBLIC_URL ?? '',
  } as Services;

  if (!config.DATABASE_URL) photos.write = keepingBeside(services);
  services.aside = (work) => work(db);
  services.onCommit = (commit) => afterCommit(services, commit);
  services.beforeAnswering = async (orgId, types) => {
    if (types.some((type) => ERASING.includes(type))) await finishErasures(services, orgId);
  };
  services.reworker = startReworker(services);
  services.identity = builtInIdentity(services);
  // A vendor's SDK is loaded only where it is used: each adds to every start.
  if (config.STYTCH_PROJECT_ID)
    services.identity = (await import('./sign-in/stytch/identity.ts')).stytchIdentity(
      services,
      services.identity,
    );
  try {
    if (!opening.unmigrated) {
      await backUpBeforeMigrating(services);
      await migrate(db);
      await services.clock.recall();
      await finishUpgrade(services);
    }
  } catch (error) {
    await close();
    throw error;
  }
  return services;
}
