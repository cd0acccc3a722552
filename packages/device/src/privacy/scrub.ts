import { sql } from 'kysely';
import { readSettings, writeSettings } from '../storage/settings.ts';
import type { LocalDb } from '../storage/tables.ts';

/** SQLite leaves what it deletes in the file's free space. Writing the file anew is the one sure way to be rid of it. */
export async function scrub(db: LocalDb): Promise<void> {
  if (!(await readSettings(db)).needs_scrub) return;
  try {
    await sql`vacuum`.execute(db);
  } catch {
    // Vacuuming needs room for a second copy of the file. Syncing must go on if there is none, and the next
    // round tries again.
    return;
  }
  await writeSettings(db, { needs_scrub: undefined });
}
