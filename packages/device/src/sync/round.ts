import { revokeAccess } from '@trace/domain/base/organizations/revocation';
import type { Enrolment } from '@trace/domain/engine/protocol';
import type { Link } from '../link/link.ts';
import { enqueue } from '../outbox/enqueue.ts';
import { forgetErased } from '../privacy/erasure.ts';
import { readSettings, writeSettings } from '../storage/settings.ts';
import { pull } from './pull.ts';
import { push } from './push.ts';

export async function enrol(link: Link): Promise<void> {
  const { prefix } = await readSettings(link.db);
  const enrolment = await link.api.post<Enrolment>('/api/devices', { device_id: link.deviceId, prefix });
  await writeSettings(link.db, { ...enrolment, map_styles: JSON.stringify(enrolment.map_styles) });
}

/** Pushes, then pulls. Nothing is pulled unless the push got through, or a lost reply could be replayed twice. */
export async function syncRound(link: Link, onRows: (count: number) => void): Promise<void> {
  await push(link);
  while ((await pull(link, onRows)) === 'restored') {
    await enrol(link);
    await link.write(async (db) => {
      await db.updateTable('outbox').set({ state: 'resend' }).where('state', '=', 'settled').execute();
      await db.updateTable('outbox').set({ state: 'queued' }).where('state', '=', 'applied').execute();
      // Also those made through the API, which are in no device's queue. Only an admin's device holds any.
      const revoked = await db.selectFrom('revocations').select('credential_id').execute();
      const again = revoked.map((data) => ({ command: revokeAccess, data }));
      await enqueue(db, link.owner, link.clock, again);
      await writeSettings(db, { cursor: undefined });
    });
    await push(link);
  }

  await forgetErased(link);
  await writeSettings(link.db, { last_sync_at: link.clock.now() });
}
