import { mapNotes } from '@trace/domain/privacy/mentions';
import { isSameValue } from '@trace/domain/values/equality';
import { GONE } from '@trace/domain/values/text';
import type { Link } from '../link/link.ts';
import { listOf } from '../storage/replica.ts';
import { writeSettings } from '../storage/settings.ts';

/**
 * Blanks the notes in this device's sent work that named someone who has been erased. The device no longer
 * knows the name, so the erasure lists the notes, and each is blanked whole.
 */
export async function forgetSentNotes(link: Link): Promise<void> {
  const erasures = await link.db
    .selectFrom('erasures')
    .select('sent_notes')
    .where('sent_notes', 'is not', null)
    .execute();
  const notes = erasures.flatMap(({ sent_notes }) => sent_notes ?? []);
  if (notes.length === 0) return;
  const entries = await link.db
    .selectFrom('outbox')
    .select(['id', 'data'])
    .where('id', 'in', listOf(notes.map(({ change_id }) => change_id)))
    .execute();
  for (const { id, data } of entries) {
    const blanked = mapNotes(data, (text, field, key) =>
      notes.some((note) => note.change_id === id && note.field === field && note.key === key) ? GONE : text,
    );
    if (isSameValue(blanked, data)) continue;
    await link.write(async (db) => {
      await db.updateTable('outbox').set({ data: blanked }).where('id', '=', id).execute();
      await writeSettings(db, { needs_scrub: 'yes' });
    });
  }
}
