import { photoKey } from '@trace/domain/values/photo-key';
import { sql } from 'kysely';
import type { Link } from '../link/link.ts';
import type { LocalDb } from '../storage/tables.ts';

/** After this a photo that the server has, or that no form kept, gives its room back. */
const KEEP_DAYS = 30;
const DAY_MS = 86_400_000;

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

export async function forgetOldPhotos({ db, clock }: Link): Promise<void> {
  await db
    .deleteFrom('photos')
    .where('state', 'in', ['taken', 'uploaded'])
    .where('taken_at', '<', new Date(Date.parse(clock.now()) - KEEP_DAYS * DAY_MS).toISOString())
    .where(sql<boolean>`not exists (select 1 from drafts where instr(drafts.data, photos.key))`)
    .execute();
}
