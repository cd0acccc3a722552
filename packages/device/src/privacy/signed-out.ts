import { clearReplica } from '../storage/replica.ts';
import { writeSettings } from '../storage/settings.ts';
import type { LocalDb } from '../storage/tables.ts';
import { scrub } from './scrub.ts';
import { deleteSentSealed } from './sealed.ts';

/**
 * For a database that its user leaves behind, where no erasure or revocation will reach it. Their own changes, drafts
 * and photos stay, since the server may lack them. The next sync fetches the records again.
 */
export async function forgetRecords(db: LocalDb): Promise<void> {
  await db.transaction().execute(async (tx) => {
    await clearReplica(tx);
    for (const table of ['confirmed', 'pages'] as const) await tx.deleteFrom(table).execute();
    await deleteSentSealed(tx);
    await writeSettings(tx, {
      cursor: undefined,
      seen: undefined,
      pushed: undefined,
      last_figures: undefined,
      // A device without records must not wait to be asked for its sync.
      auto_sync: undefined,
      needs_scrub: 'yes',
    });
  });
  await scrub(db);
}
