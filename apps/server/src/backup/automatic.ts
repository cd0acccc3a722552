import { mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '../config.ts';
import type { Database } from '../database/database.ts';
import { appliedMigrations, MIGRATIONS, refuseNewer } from '../database/migrate.ts';
import type { PhotoStore } from '../photos/store.ts';
import { backUp } from './backup.ts';

/** Short, so that an erased person is soon gone from the backups too. */
const KEPT_DAYS = 7;
const DAY_MS = 86_400_000;
const NAME = /^(\d{4}-\d\d-\d\d)(-before-upgrade)?\.backup$/;

export interface Backed {
  db: Database;
  photos: PhotoStore;
  config: Config;
  dataDir: string;
}

/** By the machine's own clock, since that is where it is night. */
const dayOf = (time: number): string => new Date(time).toLocaleDateString('sv-SE');

async function folderOf({ config, dataDir }: Backed): Promise<string> {
  const folder = config.BACKUP_DIR ?? join(dataDir, 'backups');
  await mkdir(folder, { recursive: true, mode: 0o700 });
  return folder;
}

/** The embedded store's first backup of each day. A Postgres server has backups of its own. */
export async function backUpNightly(services: Backed, now = Date.now()): Promise<void> {
  if (services.config.DATABASE_URL) return;
  const oldest = await services.db
    .selectFrom('organizations')
    .select('created_at')
    .orderBy('created_at')
    .limit(1)
    .executeTakeFirst();
  if (!oldest || dayOf(Date.parse(oldest.created_at)) === dayOf(now)) return;

  const folder = await folderOf(services);
  const kept = await readdir(folder);
  if (kept.includes(`${dayOf(now)}.backup`)) return;
  await backUp(services, join(folder, `${dayOf(now)}.backup`));
  for (const name of kept) {
    const day = NAME.exec(name)?.[1];
    if (day && day <= dayOf(now - KEPT_DAYS * DAY_MS)) await rm(join(folder, name));
  }
}

export async function backUpBeforeMigrating(services: Backed): Promise<void> {
  const applied = await appliedMigrations(services.db);
  refuseNewer(applied, 'store');
  if (services.config.DATABASE_URL || applied.length === 0 || applied.length === MIGRATIONS.length) return;
  await backUp(services, join(await folderOf(services), `${dayOf(Date.now())}-before-upgrade.backup`));
}
