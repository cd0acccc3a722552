import { existsSync } from 'node:fs';
import { glob, readdir, readFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { FILE_EXTENSIONS } from '@trace/domain/values/photo-key';
import type { Config } from '../config.ts';
import type { JournalLine } from '../sync/journal.ts';

/** It holds the automatic backups, their photos once for all of them, and the journal. */
export const backupFolder = ({ BACKUP_DIR }: Config, dataDir: string): string =>
  BACKUP_DIR ?? join(dataDir, 'backups');

export const PHOTOS = 'photos';

/** The automatic backups' names, oldest first. */
export async function backupsIn(folder: string): Promise<string[]> {
  if (!existsSync(folder)) return [];
  return (await readdir(folder))
    .filter((name) => /^\d{4}-\d\d-\d\d(-before-upgrade)?\.backup$/.test(name))
    .toSorted();
}

/** The keys of the photos that lie beside the backups. `suffix` is what an off-site copy adds to each name. */
export async function photosIn(folder: string, suffix = ''): Promise<string[]> {
  const paths = await Array.fromAsync(
    glob(`org/*/*.{${FILE_EXTENSIONS.join()}}${suffix}`, { cwd: join(folder, PHOTOS) }),
  );
  return paths.map((path) => path.slice(0, path.length - suffix.length).replaceAll(sep, '/'));
}

/** A line that a crash cut short was never answered, so its sender has sent it again. */
export const parseJournal = (text: string): JournalLine[] =>
  text.split('\n').flatMap((line) => {
    try {
      return [JSON.parse(line) as JournalLine];
    } catch {
      return [];
    }
  });

export async function deletedPhotos(journalFile: string): Promise<Set<string>> {
  const lines = existsSync(journalFile) ? parseJournal(await readFile(journalFile, 'utf8')) : [];
  return new Set(lines.flatMap((line) => (line.kind === 'photos_deleted' ? line.keys : [])));
}
