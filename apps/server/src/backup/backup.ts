import { createWriteStream, existsSync, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import { pack } from 'tar-stream';
import type { Aside } from '../database/aside.ts';
import { inSnapshot, type Database, type OrgTransaction } from '../database/database.ts';
import { appliedMigrations } from '../database/migrate.ts';
import type { PhotoStore } from '../photos/store.ts';
import type { Journal } from '../sync/journal.ts';
import { END, MANIFEST, storedTables, type Manifest } from './archive.ts';

const ROWS_PER_ENTRY = 2000;

export interface Tally {
  rows: number;
  photos: number;
}

export interface Stored {
  db: Database;
  aside: Aside;
  photos: PhotoStore;
  journal: Journal;
}

type AddEntry = (name: string, content: string | Uint8Array) => Promise<void>;

async function addTables(tx: OrgTransaction, add: AddEntry, more: Partial<Manifest>): Promise<number> {
  await add(
    MANIFEST,
    JSON.stringify({
      format: 1,
      migrations: await appliedMigrations(tx),
      ...more,
    }),
  );
  let count = 0;
  for (const { name, columns } of await storedTables(tx)) {
    const select = sql`select ${sql.join(columns.map((column) => sql.id(column)))} from ${sql.id(name)}`;
    // The JSON stays text all the way, so no decimal passes through a float.
    await sql`declare copied no scroll cursor for select row_to_json(stored)::text as line from (${select}) stored`.execute(
      tx,
    );
    for (let part = 0; ; part++) {
      const { rows } = await sql<{ line: string }>`fetch ${sql.lit(ROWS_PER_ENTRY)} from copied`.execute(tx);
      if (rows.length === 0) break;
      await add(`tables/${name}/${part}.json`, `[${rows.map(({ line }) => line).join(',\n')}]`);
      count += rows.length;
    }
    await sql`close copied`.execute(tx);
  }
  return count;
}

/** Writes all records as of one moment, and the photos. The file gets its name only when it is whole and on disk. */
export async function backUp(
  { aside, photos, journal }: Stored,
  file: string,
  { photosBeside = false } = {},
): Promise<Tally> {
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  if (statSync(file, { throwIfNoEntry: false })?.isDirectory())
    throw new Error(`${file} is a folder. Name a file.`);
  const more = {
    created_at: new Date().toISOString(),
    journal: journal.file,
    photos_beside: photosBeside ? (await Array.fromAsync(photos.list())).length : undefined,
  };
  const draft = `${file}.partial`;
  const archive = pack();
  const written = pipeline(
    archive,
    createGzip({ level: 3 }),
    createWriteStream(draft, { mode: 0o600, flush: true }),
  );
  // Writing can fail before anything awaits it, while the store is busy. This keeps that from ending the
  // process, and the error is met below.
  written.catch(() => undefined);
  const add: AddEntry = (name, content) =>
    Promise.race([
      written,
      new Promise<void>((resolve, reject) =>
        archive
          .entry({ name }, Buffer.from(content), (error) => (error ? reject(error) : resolve()))
          .on('error', reject),
      ),
    ]);

  try {
    const tally = {
      rows: await aside((db) => inSnapshot(db, (tx) => addTables(tx, add, more))),
      photos: 0,
    };
    for await (const key of photosBeside ? [] : photos.list()) {
      const bytes = await photos.read(key);
      if (!bytes) continue;
      await add(`photos/${key}`, bytes);
      tally.photos += 1;
    }
    await add(END, '');
    archive.finalize();
    await written;
    await rename(draft, file);
    await journal.add([{ kind: 'backed_up', at: new Date().toISOString() }]);
    return tally;
  } catch (error) {
    archive.destroy();
    const cause = await written.catch((failure: NodeJS.ErrnoException) =>
      failure.syscall ? failure : undefined,
    );
    await rm(draft, { force: true });
    throw cause ?? error;
  }
}
