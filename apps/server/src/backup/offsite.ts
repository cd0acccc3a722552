import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtempDisposable, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { JOURNAL_NAME } from '../sync/journal.ts';
import { backupsIn, deletedPhotos, PHOTOS, photosIn } from './folder.ts';
import { seal, SEALED } from './sealing.ts';

/** Counted, so that neither a wrong clock nor a disk that has lost its backups can empty the remote folder. */
const KEPT = 30;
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
  const batches = [
    ...(existsSync(join(folder, JOURNAL_NAME)) ? [[JOURNAL_NAME]] : []),
    ...backups.filter(isMissing).map((name) => [name]),
  ];
  while (photos.length > 0) batches.push(photos.splice(0, PHOTOS_AT_ONCE));
  const staged = join(scratch.path, 'staged');
  for (const names of batches) {
    for (const name of names) await seal(join(folder, name), join(staged, name + SEALED), recipient);
    await rclone('move', '--no-traverse', '--', staged, remote);
  }

  const sealed = new Set([
    ...[...there].filter((name) => name.endsWith(`.backup${SEALED}`)),
    ...backups.map((name) => name + SEALED),
  ]);
  const erased = [...(await deletedPhotos(join(folder, JOURNAL_NAME)))].filter((key) => !keys.has(key));
  const gone = [
    ...[...sealed].toSorted().slice(0, -KEPT),
    ...erased.map((key) => `${PHOTOS}/${key}${SEALED}`),
  ].filter((name) => there.has(name));
  if (gone.length > 0) {
    await writeFile(join(scratch.path, 'gone'), gone.join('\n'));
    await rclone('delete', '--files-from-raw', join(scratch.path, 'gone'), '--', remote);
  }
  return batches.flat().length;
}
