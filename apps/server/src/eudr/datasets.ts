import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { meet } from '@trace/domain/eudr/footprint';
import type { Bounds } from '@trace/domain/farms/plots/geometry';
import type { Selectable } from 'kysely';
import { json, type Database } from '../database/database.ts';
import type { EudrTables } from '../database/forest-tables.ts';
import type { ForestFile } from './forest-files.ts';
import { inWorker } from './in-worker.ts';
import { readStoredFile, storeFile } from './stored-files.ts';

export type Dataset = Selectable<EudrTables['forest_datasets']>;

/** Published tiles can share a pixel or two along their edges. */
const SEAM_DEGREES = 0.001;

const inset = ({ west, south, east, north }: Bounds): Bounds => ({
  west: west + SEAM_DEGREES,
  south: south + SEAM_DEGREES,
  east: east - SEAM_DEGREES,
  north: north - SEAM_DEGREES,
});

const covers = (outer: Bounds, inner: Bounds): boolean =>
  outer.west <= inner.west &&
  outer.east >= inner.east &&
  outer.south <= inner.south &&
  outer.north >= inner.north;

/** An organization's own or, without one, the operator's. */
export const listDatasets = ({ db }: { db: Database }, orgId?: string): Promise<Dataset[]> =>
  db
    .selectFrom('forest_datasets')
    .selectAll()
    .where('org_id', 'is not distinct from', orgId ?? null)
    .orderBy('added_at')
    .execute();

/** What an organization with data of its own reads: that, and the operator's wherever it has none of the kind. */
export async function datasetsReadBy(services: { db: Database }, orgId: string): Promise<Dataset[]> {
  const own = await listDatasets(services, orgId);
  const isReplaced = ({ kind, extent }: Dataset): boolean =>
    own.some(
      (mine) => mine.kind === kind && mine.extent && extent && meet(inset(mine.extent), inset(extent)),
    );
  return [...(await listDatasets(services)).filter((dataset) => !isReplaced(dataset)), ...own];
}

async function forget(db: Database, id: string): Promise<void> {
  await db.deleteFrom('forest_datasets').where('id', '=', id).execute();
  await db.deleteFrom('file_pieces').where('file_id', '=', id).execute();
}

/** Forest data lies in the store, and is unpacked into the data folder to be read. */
export interface ForestNeeds {
  db: Database;
  dataDir: string;
}

export async function removeDataset({ db }: ForestNeeds, id: string, orgId?: string): Promise<Dataset[]> {
  if (!(await listDatasets({ db }, orgId)).some((dataset) => dataset.id === id))
    throw new Error(`There is no dataset ${id}. "forest list" shows their ids.`);
  await db.transaction().execute((tx) => forget(tx, id));
  return listDatasets({ db }, orgId);
}

/** A raster replaces those of its kind that it covers, and protected areas those of the same name. */
export async function addDataset(
  { db }: ForestNeeds,
  file: ForestFile & { crs?: string },
  orgId?: string,
): Promise<Dataset[]> {
  const { readProtectedAreas } = await import('./forest-files.ts');
  const { kind, name, path } = file;
  const areas = kind === 'protected' && Buffer.from(JSON.stringify(await readProtectedAreas(path, file.crs)));
  const extent = kind === 'protected' ? undefined : await inWorker('checkRaster', { kind, name, path });

  const replaced = (await listDatasets({ db }, orgId)).filter((old) => {
    if (old.kind !== kind) return false;
    if (!extent || !old.extent) return old.name === name;
    if (!meet(inset(extent), inset(old.extent))) return false;
    if (covers(extent, inset(old.extent))) return true;
    throw new Error(
      `${name} overlaps part of ${old.name}. Merge the two, or ${orgId ? 'remove that one' : `run "forest remove ${old.id}"`} first.`,
    );
  });
  const { size: bytes } = await stat(path);
  const id = randomUUID();
  try {
    await storeFile(db, id, areas ? [areas] : createReadStream(path, { highWaterMark: 2 ** 20 }));
    await db.transaction().execute(async (tx) => {
      for (const old of replaced) await forget(tx, old.id);
      await tx
        .insertInto('forest_datasets')
        .values({ id, kind, name, bytes, org_id: orgId ?? null, extent: extent ? json(extent) : null })
        .execute();
    });
  } catch (error) {
    await forget(db, id);
    throw error;
  }
  return listDatasets({ db }, orgId);
}

/** The datasets as files. These are only copies of what the database holds, made again whenever one is missing. */
export async function unpackDatasets(
  { db, dataDir }: ForestNeeds,
  datasets: Dataset[],
): Promise<ForestFile[]> {
  const folder = join(dataDir, 'forest-cache');
  await mkdir(folder, { recursive: true });
  const all = await db.selectFrom('forest_datasets').select('id').execute();
  for (const name of await readdir(folder))
    if (!all.some(({ id }) => name.startsWith(id))) await rm(join(folder, name), { force: true });
  for (const { id } of datasets) {
    const [path, draft] = [join(folder, id), join(folder, `${id}.${randomUUID()}`)];
    if (existsSync(path)) continue;
    await pipeline(readStoredFile(db, id), createWriteStream(draft, { flush: true }));
    await rename(draft, path);
  }
  return datasets.map(({ id, kind, name }) => ({ kind, name, path: join(folder, id) }));
}
