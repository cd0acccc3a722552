import { existsSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { sql } from 'kysely';
import { extract } from 'tar-stream';
import { hasOrganizations } from '../base/create.ts';
import type { OrgTransaction } from '../database/database.ts';
import { appliedMigrations, migrateWithin, refuseNewer } from '../database/migrate.ts';
import { writeSetting } from '../database/settings.ts';
import type { PhotoKeeper } from '../photos/sweep.ts';
import { CHANGES } from '../sync/change-journal.ts';
import { JOURNAL_NAME, type JournalLine } from '../sync/journal.ts';
import { END, MANIFEST, manifestSchema, storedTables, type Manifest } from './archive.ts';
import type { Tally } from './backup.ts';
import { parseJournal, PHOTOS, photosIn } from './folder.ts';
import { headsOf, partingPoint, replayChanges, type Replayed } from './replay-changes.ts';
import { replayJournal } from './replay.ts';
import { contentOf, SEALED } from './sealing.ts';

export interface Source {
  file: string;
  /** The file of the secret key, for an off-site copy. */
  key?: string;
  /** A journal that is neither beside the backup nor where the backup's store kept it. */
  journal?: string;
}

export interface Restored extends Tally {
  /** How many changes the journal added. */
  changes: number;
  /** What the operator must know, although the restore went through. */
  warnings?: string[];
}

async function* entriesOf(content: Readable): AsyncGenerator<{ name: string; bytes: Buffer }> {
  const archive = extract();
  const broken = new Promise<never>((_, reject) =>
    pipeline(content, createGunzip(), archive, (error) => error && reject(error)),
  );
  broken.catch(() => undefined);
  // An entry that the file ends in the middle of neither ends nor fails.
  for await (const entry of archive)
    yield { name: entry.header.name, bytes: await Promise.race([buffer(entry), broken]) };
}

/** Reads the file to its end before anything is written. Gzip's checksum covers every byte. */
async function manifestOf({ file, key }: Source): Promise<Manifest> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Error(`There is no file ${file}.`);
  const content = await contentOf(file, key);
  let stated: unknown;
  let last = '';
  try {
    for await (const { name, bytes } of entriesOf(content)) {
      if (name === MANIFEST) stated = JSON.parse(bytes.toString());
      last = name;
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    last = '';
  }
  if (last !== END) throw new Error(`${file} is cut off, damaged or not a backup. Nothing was restored.`);
  const manifest = manifestSchema.safeParse(stated).data;
  refuseNewer(manifest?.migrations ?? ['a later format'], 'backup');
  return manifest as Manifest;
}

/** The folders that may hold what came after the backup, each once. */
function foldersOf({ file, journal: named }: Source, usual: (string | undefined)[]): string[] {
  return [...new Set([named, file, ...usual].flatMap((path) => (path ? dirname(path) : [])))];
}

/** The lines of every journal that can be found, each once. Undefined if there is none. */
async function journalOf(
  { file, key, journal: named }: Source,
  usual: (string | undefined)[],
): Promise<JournalLine[] | undefined> {
  if (named && !existsSync(named)) throw new Error(`There is no file ${named}.`);
  const beside = join(dirname(file), JOURNAL_NAME + (file.endsWith(SEALED) ? SEALED : ''));
  const found = [named, ...usual, beside].filter((path): path is string => Boolean(path && existsSync(path)));
  if (found.length === 0) return undefined;
  const texts = await Promise.all(found.map(async (path) => text(await contentOf(path, key))));
  return parseJournal([...new Set(texts.join('\n').split('\n'))].join('\n'));
}

/**
 * Restores the photos that lie beside the backups, except those in `passed`, and gives their number. A
 * damaged photo is skipped, since it must not keep the records from coming back.
 */
async function restorePhotosBeside(
  { photos }: PhotoKeeper,
  folders: string[],
  { key }: Source,
  passed: Set<string>,
): Promise<number> {
  let count = 0;
  for (const [folder, suffix] of folders.flatMap(
    (each) =>
      [
        [each, ''],
        [each, SEALED],
      ] as const,
  )) {
    for (const name of await photosIn(folder, suffix)) {
      if (passed.has(name)) continue;
      const jpeg = await contentOf(join(folder, PHOTOS, name + suffix), key)
        .then(buffer)
        .catch(() => undefined);
      if (!jpeg) continue;
      await photos.write(name, jpeg);
      passed.add(name);
      count += 1;
    }
  }
  return count;
}

async function prepareTarget(tx: OrgTransaction, migrations: string[]): Promise<void> {
  const applied = await appliedMigrations(tx);
  if (applied.length > 0 && (await hasOrganizations(tx)))
    throw new Error('The store already holds records. Restore into a new folder or database.');
  if (applied.some((name) => !migrations.includes(name)))
    throw new Error('The backup is older than this store. Restore into a new folder or database.');
  await migrateWithin(tx, migrations);
  await sql`set constraints all immediate`.execute(tx);
}

/** Fills an empty store, at the backup's own version, and then migrates it. All of it happens, or none. */
export async function restore(services: PhotoKeeper, given: Source | string): Promise<Restored> {
  const { db, photos } = services;
  const source = typeof given === 'string' ? { file: given } : given;
  const { migrations, journal, photos_beside } = await manifestOf(source);
  const lines = await journalOf(source, [journal, services.journal.file]);
  const folders = foldersOf(source, [journal, services.journal.file]);
  const passed = new Set(lines?.flatMap((line) => (line.kind === 'photos_deleted' ? line.keys : [])));
  const restored = await db.transaction().execute(async (tx) => {
    await prepareTarget(tx, migrations);
    const tables = await storedTables(tx);
    // What the triggers would work out is in the backup already.
    for (const { name } of tables)
      await sql`alter table ${sql.id(name)} disable trigger user; delete from ${sql.id(name)}`.execute(tx);

    const tally = { rows: 0, photos: 0 };
    for await (const { name, bytes } of entriesOf(await contentOf(source.file, source.key))) {
      const table = tables.find((each) => name.startsWith(`tables/${each.name}/`));
      if (table) {
        const columns = sql.join(table.columns.map((column) => sql.id(column)));
        const inserted = await sql`insert into ${sql.id(table.name)} (${columns}) overriding system value
          select ${columns} from json_populate_recordset(null::${sql.id(table.name)}, ${bytes.toString()}::text::json)`.execute(
          tx,
        );
        tally.rows += Number(inserted.numAffectedRows);
      } else if (name.startsWith('photos/')) {
        await photos.write(name.slice('photos/'.length), bytes);
        passed.add(name.slice('photos/'.length));
        tally.photos += 1;
      }
    }

    for (const { name, counters } of tables) {
      await sql`alter table ${sql.id(name)} enable trigger user`.execute(tx);
      for (const column of counters ?? []) {
        await sql`select setval(pg_get_serial_sequence(${name}, ${column}), max(${sql.id(column)})) from ${sql.id(name)}`.execute(
          tx,
        );
      }
    }
    tally.photos += await restorePhotosBeside(services, folders, source, passed);
    await migrateWithin(tx);
    await writeSetting(tx, 'restored_at', new Date().toISOString());
    return tally;
  });
  // However old the backup is, the operator is at the machine now.
  await services.clock.confirm();
  const { changes, warnings } = await replayChanges(services, {
    folders: folders.map((folder) => join(folder, CHANGES)),
    key: source.key,
    heads: await headsOf(db),
  });
  await replayJournal(services, lines ?? []);
  // Another store's journal is copied into this one's, since the next restore may be from the same backup.
  if (journal !== services.journal.file) await services.journal.add(lines ?? []);

  if (!lines && journal)
    warnings.push(
      `No ${JOURNAL_NAME} was found. Devices will send their work again. Whatever else was done after the backup, such as imports, API calls, revocations and erasures, must be done again.`,
    );
  if (restored.photos < (photos_beside ?? 0))
    warnings.push(
      `The folder "${PHOTOS}" beside the backup had ${restored.photos} of its ${photos_beside} photos.`,
    );
  return warnings.length > 0 ? { ...restored, changes, warnings } : { ...restored, changes };
}

/** For a store that was put back by other means, such as a Postgres provider's own restore, or whose restore was cut short. */
export async function catchUp(services: PhotoKeeper, given: Omit<Source, 'file'>): Promise<Replayed> {
  const [{ db, clock }, source] = [services, { ...given, file: services.journal.file }];
  const lines = await journalOf(source, []);
  await clock.confirm();
  const journals = { folders: foldersOf(source, []).map((folder) => join(folder, CHANGES)), key: given.key };
  const replayed = await replayChanges(services, { ...journals, heads: await partingPoint(db, journals) });
  await replayJournal(services, lines ?? []);
  await writeSetting(db, 'restored_at', new Date().toISOString());
  return replayed;
}
