import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { sql } from 'kysely';
import { extract } from 'tar-stream';
import { hasOrganizations } from '../base/create.ts';
import { finishUpgrade } from '../claims/reworker.ts';
import type { OrgTransaction } from '../database/database.ts';
import { appliedMigrations, migrateWithin, refuseNewer } from '../database/migrate.ts';
import type { PhotoStore } from '../photos/store.ts';
import type { Committer } from '../sync/batch.ts';
import { END, MANIFEST, manifestSchema, storedTables } from './archive.ts';
import type { Tally } from './backup.ts';

async function* entriesOf(file: string): AsyncGenerator<{ name: string; bytes: Buffer }> {
  const archive = extract();
  pipeline(createReadStream(file), createGunzip(), archive, () => undefined);
  for await (const entry of archive) yield { name: entry.header.name, bytes: await buffer(entry) };
}

/** Reads the file to its end before anything is written. Gzip's checksum covers every byte. */
async function migrationsOf(file: string): Promise<string[]> {
  let manifest: unknown;
  let last = '';
  try {
    for await (const { name, bytes } of entriesOf(file)) {
      if (name === MANIFEST) manifest = JSON.parse(bytes.toString());
      last = name;
    }
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
    last = '';
  }
  if (last !== END) throw new Error(`${file} is cut off, damaged or not a backup. Nothing was restored.`);
  const migrations = manifestSchema.safeParse(manifest).data?.migrations ?? ['a later format'];
  refuseNewer(migrations, 'backup');
  return migrations;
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
export async function restore(services: Committer & { photos: PhotoStore }, file: string): Promise<Tally> {
  const { db, photos } = services;
  const migrations = await migrationsOf(file);
  const restored = await db.transaction().execute(async (tx) => {
    await prepareTarget(tx, migrations);
    const tables = await storedTables(tx);
    // What the triggers would work out is in the backup already.
    for (const { name } of tables)
      await sql`alter table ${sql.id(name)} disable trigger user; delete from ${sql.id(name)}`.execute(tx);

    const tally = { rows: 0, photos: 0 };
    for await (const { name, bytes } of entriesOf(file)) {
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
    await migrateWithin(tx);
    return tally;
  });
  await finishUpgrade(services);
  return restored;
}
