import { revokeAccess } from '@trace/domain/base/organizations/revocation';
import type { Enrolment } from '@trace/domain/engine/protocol';
import type { Link } from '../link/link.ts';
import { enqueue } from '../outbox/enqueue.ts';
import { resendPhotos } from '../photos/album.ts';
import { forgetErased } from '../privacy/erasure.ts';
import { scrub } from '../privacy/scrub.ts';
import { forgetSealed } from '../privacy/sealed.ts';
import { forgetSentNotes } from '../privacy/sent-notes.ts';
import { readSettings, writeSettings } from '../storage/settings.ts';
import type { LocalDb } from '../storage/tables.ts';
import { returnBorrowed } from './older.ts';
import { pull } from './pull.ts';
import { push } from './push.ts';

export async function enrol(link: Link): Promise<void> {
  const { prefix, restored_at } = await readSettings(link.db);
  const enrolment = await link.api.post<Enrolment>('/api/devices', { device_id: link.deviceId, prefix });
  // Photos are sent again after any restore, since the cursor cannot show one that lost nothing but photos.
  if (enrolment.restored_at && enrolment.restored_at !== restored_at) await resendPhotos(link.db);
  await writeSettings(link.db, { ...enrolment, map_styles: JSON.stringify(enrolment.map_styles) });
}

const resendSettled = (db: LocalDb): Promise<unknown> =>
  db.updateTable('outbox').set({ state: 'resend' }).where('state', '=', 'settled').execute();

/** Pushes, then pulls. Nothing is pulled unless the push got through, or a lost reply could be replayed twice. */
export async function syncRound(link: Link, onRows: (count: number) => void): Promise<void> {
  // Without a cursor, nothing would show that a restore has taken what was sent.
  if (!(await readSettings(link.db)).cursor) await resendSettled(link.db);
  while ((await push(link)) === 'restored' || (await pull(link, onRows)) === 'restored') {
    await enrol(link);
    link.network.askedUpTo = 0;
    await link.write(async (db) => {
      await resendSettled(db);
      await resendPhotos(db);
      await db.updateTable('outbox').set({ state: 'queued' }).where('state', '=', 'applied').execute();
      // All known revocations are sent again, including those made through the API, which are in no device's
      // queue. Only an admin's device holds any.
      const revoked = await db.selectFrom('revocations').select('credential_id').execute();
      const again = revoked.map((data) => ({ command: revokeAccess, data }));
      await enqueue(db, link.owner, link.clock, again);
      await writeSettings(db, { cursor: undefined, pushed: undefined });
    });
  }

  link.network.askedUpTo = 0;
  await returnBorrowed(link);
  await forgetErased(link);
  await forgetSentNotes(link);
  await forgetSealed(link);
  await scrub(link.db);
  await writeSettings(link.db, { last_sync_at: link.clock.now(), lock: undefined });
}
