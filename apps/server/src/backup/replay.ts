import type { Change } from '@trace/domain/engine/protocol';
import { ERASING, readIntent } from '@trace/domain/modules';
import type { Database } from '../database/database.ts';
import type { PhotoKeeper } from '../photos/sweep.ts';
import { finishErasures } from '../privacy/erasure.ts';
import { endSession } from '../sign-in/credentials.ts';
import type { JournalLine } from '../sync/journal.ts';
import { giveUp } from '../sync/open-changes.ts';
import { apply, submissionOf } from '../sync/push.ts';
import { endWebhook } from '../webhooks/deliver.ts';

async function isErased(db: Database, orgId: string, { type, data }: Change): Promise<boolean> {
  if (!ERASING.includes(type)) return false;
  const { producer_id, person_id = '' } = data as { producer_id?: string; person_id?: string };
  const erasure = db
    .selectFrom('erasures')
    .select('id')
    .where('org_id', '=', orgId)
    .where('id', '=', producer_id ?? person_id);
  return Boolean(await erasure.executeTakeFirst());
}

/** Ends again what was ended after the backup was made. Whatever the backup holds already stays as it is. */
export async function replayJournal(services: PhotoKeeper, lines: readonly JournalLine[]): Promise<void> {
  const { db } = services;
  const orgIds = new Set((await db.selectFrom('organizations').select('id').execute()).map(({ id }) => id));
  for (const line of lines) {
    if (line.kind === 'signed_out') await endSession(db, line.credential_id);
    if (line.kind === 'webhook_ended') await endWebhook(db, line.org_id, line.id);
    if (line.kind === 'given_up') await giveUp(db, line.org_id, line.ids, line.code);
    if (line.kind !== 'change' || !orgIds.has(line.sender.orgId)) continue;
    const { sender, change, at } = line;
    if (await isErased(db, sender.orgId, change)) continue;
    const submission = submissionOf(sender, change, readIntent(change), new Date(at).toISOString());
    // The change is marked as made on a step that the restore took away. If it names a record that is
    // missing, it is then held until a device has sent that record again.
    submission.arrival.seen_step = at;
    await apply(services, sender.orgId, [submission]);
  }
  // The first line for a person has their real code, and any later one may have only the alias.
  for (const line of lines.toReversed())
    if (line.kind === 'code_erased')
      await db
        .updateTable('erasures')
        .set({ code_digest: line.code_digest })
        .where('org_id', '=', line.org_id)
        .where('id', '=', line.id)
        .execute();
  await finishErasures(services);
}
