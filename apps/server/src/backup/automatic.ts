import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { glob, link, mkdir, rename, rm, stat, statfs, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Config } from '../config.ts';
import { appliedMigrations, MIGRATIONS, refuseNewer } from '../database/migrate.ts';
import type { PhotoStore } from '../photos/store.ts';
import { scrubErased } from '../privacy/scrub.ts';
import type { ChangeJournal } from '../sync/change-journal.ts';
import { backUp, type Stored } from './backup.ts';
import { backupFolder, backupsIn, deletedPhotos, PHOTOS, photosIn } from './folder.ts';

/** Few, so that an erased person is soon gone from the backups too. Counted, so that no clock can empty the folder. */
const KEPT = 7;
/** The store may share the volume, and must be left room to work. */
const SPARE_BYTES = 200e6;

/**
 * How long the journal is kept on a Postgres server. Its provider makes the backups, and rarely keeps them
 * longer.
 */
const JOURNAL_DAYS = 30;
/**
 * A store gets its first backup once it is this old. One that is only being tried out needs none, and any
 * other needs one on the day that its register is imported.
 */
const TRIAL_MS = 3_600_000;
const DAY_MS = 86_400_000;

export interface Backed extends Stored {
  config: Config;
  dataDir: string;
  changeJournal: ChangeJournal;
}

/** By the machine's own clock, since that is where it is night. */
const dayOf = (time: number): string => new Date(time).toLocaleDateString('sv-SE');

/** A photo never changes, so on the store's own volume a second name for it takes no room. */
async function keepPhoto(photos: PhotoStore, folder: string, key: string): Promise<void> {
  const copy = join(folder, PHOTOS, key);
  await mkdir(dirname(copy), { recursive: true, mode: 0o700 });
  if (photos.fileOf) await link(photos.fileOf(key), copy).catch(() => undefined);
  const jpeg = !existsSync(copy) && (await photos.read(key));
  if (!jpeg) return;
  const draft = join(folder, `${randomUUID()}.partial`);
  await writeFile(draft, jpeg, { mode: 0o600, flush: true });
  await rename(draft, copy);
}

async function keepPhotos({ photos }: Backed, folder: string): Promise<void> {
  const kept = new Set(await photosIn(folder));
  for await (const key of photos.list()) if (!kept.has(key)) await keepPhoto(photos, folder, key);
}

/** The store's `write`, with the photo put beside the backups at once. If that fails, the backup job catches up. */
export function keepingBeside({ photos, config, dataDir }: Backed): PhotoStore['write'] {
  const write = photos.write.bind(photos);
  return async (key, jpeg) => {
    await write(key, jpeg);
    await keepPhoto(photos, backupFolder(config, dataDir), key).catch(() => undefined);
  };
}

/**
 * Removes from the backups the photos that were deleted on purpose. A photo that the store has merely lost
 * stays, since that is what a backup is for.
 */
async function dropDeletedPhotos({ photos, journal }: Backed, folder: string): Promise<void> {
  for (const key of await deletedPhotos(journal.file)) {
    const copy = join(folder, PHOTOS, key);
    if (existsSync(copy) && !(await photos.has(key))) await rm(copy);
  }
}

/** Removes the oldest backups until there is room for one more. The newest always stays. */
async function makeRoom(folder: string): Promise<void> {
  for await (const name of glob('*.partial', { cwd: folder })) await rm(join(folder, name));
  const names = await backupsIn(folder);
  for (const [index, name] of names.slice(0, -1).entries()) {
    const [{ bavail, bsize }, { size }] = [await statfs(folder), await stat(join(folder, name))];
    if (names.length - index < KEPT && bavail * bsize > 2 * size + SPARE_BYTES) return;
    await rm(join(folder, name));
  }
}

async function backUpAs(services: Backed, name: string): Promise<void> {
  const folder = backupFolder(services.config, services.dataDir);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await makeRoom(folder);
  await pruneJournal(services);
  // The records go first: if the photos do not fit, those are still saved.
  await backUp(services, join(folder, name), { photosBeside: true });
  await keepPhotos(services, folder);
}

/** The embedded store's first backup of each day. A Postgres server has backups of its own. */
export async function backUpNightly(services: Backed, now = Date.now()): Promise<void> {
  if (services.config.DATABASE_URL) return;
  const folder = backupFolder(services.config, services.dataDir);
  await dropDeletedPhotos(services, folder);
  const oldest = await services.db
    .selectFrom('organizations')
    .select('created_at')
    .orderBy('created_at')
    .limit(1)
    .executeTakeFirst();
  if (!oldest || now - Date.parse(oldest.created_at) < TRIAL_MS) return;

  const name = `${dayOf(now)}.backup`;
  if (existsSync(join(folder, name))) return keepPhotos(services, folder);
  await backUpAs(services, name);
  await scrubErased(services);
}

/** The journal reaches back to the oldest backup, whose name is a day in the machine's own time zone. */
export async function pruneJournal(
  { config, dataDir, changeJournal }: Backed,
  now = Date.now(),
): Promise<void> {
  if (config.DATABASE_URL) return changeJournal.prune(now - JOURNAL_DAYS * DAY_MS);
  const [oldest] = await backupsIn(backupFolder(config, dataDir));
  if (oldest) await changeJournal.prune(Date.parse(oldest.slice(0, 10)) - DAY_MS);
}

export async function backUpBeforeMigrating(services: Backed): Promise<void> {
  const applied = await appliedMigrations(services.db);
  refuseNewer(applied, 'store');
  if (services.config.DATABASE_URL || applied.length === 0 || applied.length === MIGRATIONS.length) return;
  await backUpAs(services, `${dayOf(Date.now())}-before-upgrade.backup`);
}
