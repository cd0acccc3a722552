import { join } from 'node:path';
import { pino, type Logger } from 'pino';
import type { Config } from './config.ts';
import { openDatabase, type Database } from './database/database.ts';
import { openFolderStore } from './photos/folder-store.ts';
import type { PhotoStore } from './photos/store.ts';
import { createMailer, type Mailer } from './sign-in/mailer.ts';

/** Everything outside the process that the server's code may use. */
export interface Services {
  config: Config;
  db: Database;
  mailer: Mailer;
  photos: PhotoStore;
  log: Logger;
  /** Where people reach the server. Unless configured, it is known only once the port is bound. */
  publicUrl: string;
  isDemo: boolean;
}

export async function openServices(config: Config, dataDir: string): Promise<Services> {
  const log = pino({ level: config.LOG_LEVEL }, process.stderr);
  const db = await openDatabase({ url: config.DATABASE_URL, dataDir, log });
  return {
    config,
    db,
    log,
    mailer: createMailer(config),
    photos: await openFolderStore(db, join(dataDir, 'photos')),
    publicUrl: config.PUBLIC_URL ?? '',
    isDemo: false,
  };
}
