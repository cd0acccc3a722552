import { APPLIED, HELD, WAITING } from '@trace/domain/engine/protocol';
import { RECORDS } from '@trace/domain/modules';
import { photoKeysIn } from '@trace/domain/values/photo-key';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/database.ts';
import { eachAlone } from '../http/each-alone.ts';
import type { Committer } from '../sync/batch.ts';
import type { Journal } from '../sync/journal.ts';
import type { PhotoStore } from './store.ts';

/**
 * How long an unused photo is kept. A program may upload a photo before it sends the record that names it. A
 * device uploads its photos again when it corrects a change.
 */
const GRACE_MS = 7 * 86_400_000;

export interface PhotoKeeper extends Committer {
  photos: PhotoStore;
  journal: Journal;
}

/** Deletes photos, and notes that in the journal so that the backups delete them too. */
export async function deletePhotos({ photos, journal }: PhotoKeeper, keys: string[]): Promise<void> {
  if (keys.length > 0) await journal.add([{ kind: 'photos_deleted', keys }]);
  for (const key of keys) await photos.delete(key);
}

/** Queries for the texts that may name a photo. The log comes last, since it is the longest and rarely needed. */
function textsOf(orgId: string): RawBuilder<unknown>[] {
  const counts = sql`status in (${APPLIED}, ${WAITING}, ${HELD})`;
  return [
    ...RECORDS.flatMap(({ name: table, columns }) =>
      Object.keys(columns)
        .filter((name) => /photo|answers|file_key/.test(name))
        .map((name) => sql`select ${sql.ref(name)}::text from ${sql.table(table)} where org_id = ${orgId}`),
    ),
    sql`select personal.data from change_personal personal
      join changes on (changes.org_id, id) = (personal.org_id, change_id) where personal.org_id = ${orgId} and ${counts}`,
    sql`select data from changes where org_id = ${orgId} and ${counts}`,
  ];
}

async function unusedOf(db: Database, photos: PhotoStore, orgId: string): Promise<string[]> {
  const unused = new Set(await Array.fromAsync(photos.list(orgId)));
  for (const texts of textsOf(orgId)) {
    if (unused.size === 0) break;
    const { rows } = await sql<{ text: string }>`
      select text from (${texts}) found (text) where text like '%org/%'`.execute(db);
    for (const key of rows.flatMap(({ text }) => photoKeysIn(text))) unused.delete(key);
  }
  return [...unused];
}

/** Deletes the uploads that no record has named, now or earlier, for a week. */
export async function sweepUnusedPhotos(services: PhotoKeeper, now = Date.now()): Promise<void> {
  const { db, photos, log } = services;
  await eachAlone(log, await db.selectFrom('organizations').select('id').execute(), async ({ id }) => {
    const unused = await unusedOf(db, photos, id);
    const own = sql<boolean>`key like ${`org/${id}/%`}`;
    await sql`delete from unused_photos where ${own} and key not in (select unnest(${unused}::text[]))`.execute(
      db,
    );
    await sql`insert into unused_photos select unnest(${unused}::text[]), ${new Date(now).toISOString()}::timestamptz
      on conflict do nothing`.execute(db);
    const due = await db
      .selectFrom('unused_photos')
      .select('key')
      .where(own)
      .where('since', '<', new Date(now - GRACE_MS).toISOString())
      .execute();
    await deletePhotos(
      services,
      due.map(({ key }) => key),
    );
  });
}
