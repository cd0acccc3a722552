import { join } from 'node:path';
import { pino, type Logger } from 'pino';
import { backUpBeforeMigrating } from './backup/automatic.ts';
import type { Config } from './config.ts';
import { openDatabase, type Database } from './database/database.ts';
import { migrate } from './database/migrate.ts';
import { openMonitor, type Monitor } from './monitoring/monitor.ts';
import { builtInIdentity } from './sign-in/built-in.ts';
import type { Identity } from './sign-in/identity.ts';
import { openFolderStore } from './photos/folder-store.ts';
import type { PhotoStore } from './photos/store.ts';
import { createMailer, type Mailer } from './sign-in/mailer.ts';

/** Everything outside the process that the server's code may use. Configuration alone chooses each. */
export interface Services {
  config: Config;
  dataDir: string;
  db: Database;
  mailer: Mailer;
  photos: PhotoStore;
  identity: Identity;
  monitor: Monitor;
  log: Logger;
  /** Where people reach the server. Unless configured, it is known only once the port is bound. */
  publicUrl: string;
  isDemo: boolean;
  /** When this process last committed to each organization, by `performance.now()`, for caches. */
  lastWriteAt: Map<string, number>;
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
  const close = (): Promise<void> => monitor.close().then(() => db.destroy());
  const services = {
    config,
    dataDir,
    db,
    log,
    mailer,
    monitor,
    photos,
    isDemo,
    lastWriteAt: new Map(),
    close,
    publicUrl: config.PUBLIC_URL ?? '',
  } as Services;

  services.identity = builtInIdentity(services);
  // A vendor's SDK is loaded only where it is used: each adds to every start.
  if (config.STYTCH_PROJECT_ID)
    services.identity = (await import('./sign-in/stytch/identity.ts')).stytchIdentity(
      services,
      services.identity,
    );
  try {
    if (!opening.unmigrated) await backUpBeforeMigrating(services).then(() => migrate(db));
  } catch (error) {
    await close();
    throw error;
  }
  return services;
}
