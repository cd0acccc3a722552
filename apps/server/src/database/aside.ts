import { constants } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rm, statfs, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { Mutex } from 'async-mutex';
import { Kysely, sql } from 'kysely';
import type { Database } from './database.ts';
import { CLUSTER, embeddedDialect } from './embedded.ts';
import type { Tables } from './tables.ts';

/** Runs work that reads the whole store as of one moment, where it keeps requests waiting the least. */
export type Aside = <Result>(work: (db: Database) => Promise<Result>) => Promise<Result>;

/** A store below this size is read in less time than a copy takes to start. An empty one has some 15 MB. */
const LEAST_BYTES = 30e6;
const [CONTROL, LOG] = [join('global', 'pg_control'), 'pg_wal'];

/** A file that the store has dropped meanwhile is not needed. */
function ignoreVanished(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ENOENT') throw error;
}

async function copyFolder(from: string, to: string, isWanted: (path: string) => boolean): Promise<void> {
  for (const entry of await readdir(from, { recursive: true, withFileTypes: true })) {
    const path = relative(from, join(entry.parentPath, entry.name));
    if (entry.isDirectory()) await mkdir(join(to, path), { recursive: true, mode: 0o700 });
    else if (isWanted(path))
      await copyFile(join(from, path), join(to, path), constants.COPYFILE_FICLONE).catch(ignoreVanished);
  }
}

/**
 * A base backup, as Postgres makes one: the tables are copied while they are being written, and the log from the
 * checkpoint before on puts the copy right when it starts. Says whether that log was still whole.
 */
async function copyCluster(db: Database, from: string, to: string): Promise<boolean> {
  const control = await db.connection().execute(async (held) => {
    await sql`checkpoint`.execute(held);
    return readFile(join(from, CONTROL));
  });
  await copyFolder(from, to, (path) => !path.startsWith(LOG));
  await writeFile(join(to, CONTROL), control);
  return db.connection().execute(async () => {
    await copyFolder(join(from, LOG), join(to, LOG), () => true);
    return control.equals(await readFile(join(from, CONTROL)));
  });
}

/**
 * The embedded store has one connection, so reading all of it would stop every request. The work gets a copy. Without
 * room for one, or if another checkpoint has spoilt it, the work gets the store itself.
 */
export async function openAside(db: Database, dataDir: string, leastBytes = LEAST_BYTES): Promise<Aside> {
  const [folder, turn] = [join(dataDir, 'copy'), new Mutex()];
  const discard = (): Promise<void> => rm(folder, { recursive: true, force: true });
  // A copy that a crash left behind is deleted, since it would keep the data of anyone who is erased later.
  await discard();

  async function makeCopy(): Promise<boolean> {
    const { rows } = await sql<{
      bytes: number;
    }>`select pg_database_size(current_database()) as bytes`.execute(db);
    const [bytes, { bavail, bsize }] = [rows[0]?.bytes ?? 0, await statfs(dataDir)];
    if (bytes < leastBytes || bavail * bsize < 3 * bytes) return false;
    await mkdir(join(folder, CLUSTER), { recursive: true, mode: 0o700 });
    return copyCluster(db, join(dataDir, CLUSTER), join(folder, CLUSTER));
  }

  return (work) =>
    turn.runExclusive(async () => {
      await using opened = new AsyncDisposableStack();
      opened.defer(discard);
      if (!(await makeCopy())) return await work(db);
      const copy = new Kysely<Tables>({ dialect: await embeddedDialect(folder) });
      // Kysely closes only a pool that it has used, so one query is sent even if the work sends none.
      await sql`select`.execute(copy);
      opened.defer(() => copy.destroy());
      return await work(copy);
    });
}
