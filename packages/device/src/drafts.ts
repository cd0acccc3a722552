import type { LocalDb } from './storage/tables.ts';

/** Unsaved work in a form, by field. It never leaves the device. */
export type Draft = Record<string, unknown>;

export async function readDraft(db: LocalDb, name: string): Promise<Draft | undefined> {
  return (await db.selectFrom('drafts').select('data').where('name', '=', name).executeTakeFirst())?.data;
}

/** An empty draft is no draft. */
export async function writeDraft(db: LocalDb, name: string, data: Draft): Promise<void> {
  if (Object.keys(data).length === 0) await db.deleteFrom('drafts').where('name', '=', name).execute();
  else await db.insertInto('drafts').orReplace().values({ name, data }).execute();
}
