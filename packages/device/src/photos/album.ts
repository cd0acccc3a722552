import { photoKey } from '@trace/domain/values/photo-key';
import { sql } from 'kysely';
import type { Link } from '../link/link.ts';
import { keptSince } from '../link/retention.ts';
import { listOf } from '../storage/replica.ts';
import { lastHeardAt } from '../storage/settings.ts';
import type { LocalDb } from '../storage/tables.ts';

/** After this a photo that no form kept gives its room back. */
const UNSAVED_DAYS = 30;

/** Keeps a JPEG, given in base64, and returns its key. It stays on the device until a saved change names it. */
export async function keepPhoto({ db, owner, clock }: Link, jpeg: string): Promise<string> {
  const key = photoKey(owner.orgId, clock.newId());
  await db.insertInto('photos').values({ key, state: 'taken', taken_at: clock.now(), jpeg }).execute();
  return key;
}

export async function readPhoto(db: LocalDb, key: string): Promise<string | undefined> {
  return (await db.selectFrom('photos').select('jpeg').where('key', '=', key).executeTakeFirst())?.jpeg;
}

/** For a photo that was taken out of a form. One that a saved change names is left alone. */
export async function dropUnsavedPhoto(db: LocalDb, key: string): Promise<void> {
  await db.deleteFrom('photos').where('key', '=', key).where('state', '=', 'taken').execute();
}

/** Queues the photos that these changes name. */
export async function queuePhotosOf(db: LocalDb, changes: readonly unknown[]): Promise<void> {
  const taken = await db.selectFrom('photos').select('key').where('state', '=', 'taken').execute();
  const text = taken.length > 0 ? JSON.stringify(changes) : '';
  const keys = taken.map(({ key }) => key).filter((key) => text.includes(key));
  if (keys.length > 0)
    await db.updateTable('photos').set({ state: 'pending' }).where('key', 'in', keys).execute();
}

/** For a server that may have lost them. It takes again only those that it lacks. */
export async function resendPhotos(db: LocalDb, keys?: string[]): Promise<void> {
  await db
    .updateTable('photos')
    .set({ state: 'pending' })
    .where('state', '=', 'uploaded')
    .$if(keys !== undefined, (update) => update.where('key', 'in', listOf(keys ?? [])))
    .execute();
}

/** A sent photo is kept as long as a sent change, or while a change that names it is still to be corrected. */
export async function forgetOldPhotos({ db, clock }: Link): Promise<void> {
  const heardAt = await lastHeardAt(db);
  if (!heardAt) return;
  await sql`delete from photos where key in (select key from photos
      where state = 'taken' and taken_at < ${keptSince(clock, heardAt, UNSAVED_DAYS)}
        or state = 'uploaded' and taken_at < ${keptSince(clock, heardAt)})
    and (state = 'taken' or coalesce(sent_at, taken_at) < ${keptSince(clock, heardAt)})
    and not exists (select 1 from drafts where instr(drafts.data, photos.key))
    and not exists (select 1 from outbox where state in ('refused', 'conflict') and instr(outbox.data, photos.key))`.execute(
    db,
  );
}
