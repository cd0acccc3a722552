import { appendFile, mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { refuse } from '@trace/domain/engine/refusals';
import { isJpeg, type UploadProgress } from '@trace/domain/values/photo-key';
import { Mutex } from 'async-mutex';
import type { PhotoStore } from './store.ts';

/** A phone that has not gone on with a photo for this long starts it again. */
const KEPT_MS = 2 * 86_400_000;

const folderOf = (dataDir: string): string => join(dataDir, 'uploads');
const fileOf = (dataDir: string, key: string): string => join(folderOf(dataDir), key.replaceAll('/', '_'));

/** How much of a photo has come so far. */
export const receivedBytes = (dataDir: string, key: string): Promise<number> =>
  stat(fileOf(dataDir, key)).then(
    ({ size }) => size,
    () => 0,
  );

/** A part that was cut off may still arrive while its repeat does. */
const appending = new Mutex();

/** Takes a part of a photo, if it is the next one. The last part puts the photo into the store. */
export function receivePart(
  { dataDir, photos }: { dataDir: string; photos: PhotoStore },
  { key, bytes, offset }: { key: string; bytes: number; offset: number },
  part: Buffer,
): Promise<UploadProgress> {
  const file = fileOf(dataDir, key);
  return appending.runExclusive(async () => {
    if (await photos.has(key)) return { stored: true };
    const received = await receivedBytes(dataDir, key);
    if (offset !== received) return { stored: false, received };
    if (offset + part.length > bytes || (offset === 0 && !isJpeg(part))) refuse('not_a_photo');
    await mkdir(folderOf(dataDir), { recursive: true, mode: 0o700 });
    await appendFile(file, part, { flush: true });
    if (offset + part.length < bytes) return { stored: false, received: offset + part.length };
    await photos.write(key, await readFile(file));
    await rm(file);
    return { stored: true };
  });
}

export async function sweepParts({ dataDir }: { dataDir: string }): Promise<void> {
  await mkdir(folderOf(dataDir), { recursive: true, mode: 0o700 });
  for (const name of await readdir(folderOf(dataDir))) {
    const file = join(folderOf(dataDir), name);
    await appending.runExclusive(async () => {
      const found = await stat(file).catch(() => undefined);
      if (found && found.mtimeMs < Date.now() - KEPT_MS) await rm(file);
    });
  }
}
