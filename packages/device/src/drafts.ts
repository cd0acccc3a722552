import type { LocalDb } from './storage/tables.ts';

/** Unsaved work in a form, by field. It never leaves the device. */
export type Draft = Record<string, unknown>;

export async function readDraft(db: LocalDb, name: string): Promise<Draft | undefined> {
  return (await db.selectFrom('drafts').select('data').where('name', '=', name).executeTakeFirst())?.data;
}

export async function deleteDraft(db: LocalDb, name: string): Promise<void> {
  await db.deleteFrom('drafts').where('name', '=', name).execute();
}

const unwritten = new WeakMap<LocalDb, Map<string, Draft>>();

/**
 * Stores a draft, or deletes it if it is empty. Taps can come faster than storage commits, so each write
 * takes the newest state, and those queued behind it have nothing left to do.
 */
export function writeDraft(db: LocalDb, name: string, draft: Draft): Promise<void> {
  const newest = unwritten.get(db) ?? new Map<string, Draft>();
  unwritten.set(db, newest.set(name, draft));
  return db.connection().execute(async (turn) => {
    const data = newest.get(name);
    if (!data) return;
    newest.delete(name);
    if (Object.keys(data).length === 0) await deleteDraft(turn, name);
    else await turn.insertInto('drafts').orReplace().values({ name, data }).execute();
  });
}
