import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtempDisposable, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { CHANGES, hoursIn } from '../sync/change-journal.ts';
import { JOURNAL_NAME } from '../sync/journal.ts';
import { backupsIn, deletedPhotos, PHOTOS, photosIn } from './folder.ts';
import { seal, SEALED } from './sealing.ts';

/** Counted, so that neither a wrong clock nor a disk that has lost its backups can empty the remote folder. */
const KEPT = 30;
/** The journal of changes is kept for as long as the newest this many backups need it. */
const WITH_CHANGES = 7;
/** Bounds the room that encrypted copies take while they wait. */
const PHOTOS_AT_ONCE = 500;

async function rclone(...args: string[]): Promise<string> {
  try {
    return (await promisify(execFile)('rclone', args, { maxBuffer: Infinity })).stdout;
  } catch (error) {
    const { code, stderr } = error as { code?: string; stderr?: string };
    throw new Error(code === 'ENOENT' ? 'rclone is not installed.' : `rclone failed: ${stderr?.trim()}`, {
      cause: error,
    });
  }
}

/**
 * The off-site names of the journal's hourly files. A file grows, and an erasure rewrites it, so its copy's
 * name includes the time of its last change. The name then shows whether the copy is current.
 */
async function copiesOfChanges(folder: string): Promise<Map<string, string>> {
  const copies = new Map<string, string>();
  for (const name of await hoursIn(join(folder, CHANGES))) {
    const { mtimeMs } = await stat(join(folder, CHANGES, name));
    copies.set(`${CHANGES}/${name}.${Math.round(mtimeMs)}`, `${CHANGES}/${name}`);
  }
  return copies;
}

/** Sends what `remote` lacks of the backups' folder, encrypted to `recipient`. Gives how many files went. */
export async function copyOffsite(folder: string, remote: string, recipient: string): Promise<number> {
  if (!/^age1[a-z0-9]+$/.test(recipient))
    throw new Error('The public key must start with age1. Make one with "commodity-trace offsite key FILE".');
  const backups = await backupsIn(folder);
  if (backups.length === 0) throw new Error(`There is no backup in ${folder}.`);
  await using scratch = await mkdtempDisposable(join(tmpdir(), 'offsite-'));
  await rclone('mkdir', '--', remote);
  const there = new Set((await rclone('lsf', '--recursive', '--files-only', '--', remote)).split('\n'));
  const isMissing = (name: string): boolean => !there.has(name + SEALED);

  const keys = new Set(await photosIn(folder));
  const photos = [...keys].map((key) => `${PHOTOS}/${key}`).filter(isMissing);
  const hours = await copiesOfChanges(folder);
  const batches = [
    ...(existsSync(join(folder, JOURNAL_NAME)) ? [[JOURNAL_NAME]] : []),
    ...[...hours.keys()].filter(isMissing).map((name) => [name]),
    ...backups.filter(isMissing).map((name) => [name]),
  ];
  while (photos.length > 0) batches.push(photos.splice(0, PHOTOS_AT_ONCE));
  const staged = join(scratch.path, 'staged');
  for (const names of batches) {
    for (const name of names)
      await seal(join(folder, hours.get(name) ?? name), join(staged, name + SEALED), recipient);
    await rclone('move', '--no-traverse', '--', staged, remote);
  }

  const sealed = new Set([
    ...[...there].filter((name) => name.endsWith(`.backup${SEALED}`)),
    ...backups.map((name) => name + SEALED),
  ]);
  const erased = [...(await deletedPhotos(join(folder, JOURNAL_NAME)))].filter((key) => !keys.has(key));
  const firstDay = Date.parse([...sealed].toSorted().slice(-WITH_CHANGES)[0]?.slice(0, 10) ?? '');
  const tooOld = `${CHANGES}/${new Date(firstDay - 86_400_000).toISOString().slice(0, 10)}`;
  const own = new Set(hours.values());
  const isOutdated = (name: string): boolean =>
    name.startsWith(`${CHANGES}/`) &&
    !hours.has(name.slice(0, -SEALED.length)) &&
    (name < tooOld || own.has(name.replace(/\.\d+\.age$/, '')));
  const gone = [
    ...[...there].filter(isOutdated),
    ...[...sealed].toSorted().slice(0, -KEPT),
    ...erased.map((key) => `${PHOTOS}/${key}${SEALED}`),
  ].filter((name) => there.has(name));
  if (gone.length > 0) {
    await writeFile(join(scratch.path, 'gone'), gone.join('\n'));
    await rclone('delete', '--files-from-raw', join(scratch.path, 'gone'), '--', remote);
  }
  return batches.flat().length;
}
