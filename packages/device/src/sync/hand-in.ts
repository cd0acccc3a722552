import type { Link } from '../link/link.ts';
import { uploadPhotos } from '../photos/upload.ts';
import { scrub } from '../privacy/scrub.ts';
import { clearReplica, listOf } from '../storage/replica.ts';
import { readSettings, writeSettings, type Settings } from '../storage/settings.ts';
import { bodyOf, nextBatch, pushWithdrawals } from './push.ts';
import { readStoredStatus } from './status.ts';

const PATH = '/sync/hand-in';

/** A user who comes back to this device must not be given lot codes that it has used. */
const KEPT_SETTINGS: (keyof Settings)[] = [
  'device_id',
  'prefix',
  'lot_serial',
  'replica_shape',
  'indexes_suspended',
  'lock',
];

/**
 * For a device whose access has ended: leaves the unsent work with the server, for a manager to decide on, and then
 * deletes everything. The records go at once, but work goes only when the server has it. Says whether all is gone.
 */
export async function handIn(link: Link): Promise<boolean> {
  const { db, api } = link;
  const { seen, last_sync_at } = await readSettings(db);
  if (seen ?? last_sync_at)
    await link.write(async (tx) => {
      await clearReplica(tx);
      for (const table of ['confirmed', 'drafts', 'pages'] as const) await tx.deleteFrom(table).execute();
      await tx.deleteFrom('settings').where('name', 'not in', KEPT_SETTINGS).execute();
      await writeSettings(tx, { needs_scrub: 'yes' });
    });
  await scrub(db);

  await pushWithdrawals(link, PATH);
  // Changes that the server has had are handed in too, in case a restore has lost them. It keeps only those
  // that it lacks.
  await db.updateTable('outbox').set({ state: 'resend' }).where('state', '=', 'settled').execute();
  link.network.askedUpTo = 0;
  for (let entries = await nextBatch(link); entries.length > 0; entries = await nextBatch(link)) {
    await link.network.up.time(link.network.up.bytes, () => api.post(PATH, bodyOf(link, entries)));
    const ids = listOf(entries.map(({ id }) => id));
    await link.write((tx) => tx.deleteFrom('outbox').where('id', 'in', ids).execute());
  }
  await uploadPhotos(link, () => false);

  await link.write(async (tx) => {
    await tx.deleteFrom('outbox').where('state', '<>', 'withdrawn').execute();
    await tx.deleteFrom('photos').where('state', '<>', 'pending').execute();
    await writeSettings(tx, { needs_scrub: 'yes' });
  });
  await scrub(db);
  const { pending, pendingPhotos } = await readStoredStatus(db);
  if (pending + pendingPhotos > 0) return false;
  // From here on the session cannot even hand in.
  await api.post('/auth/sign-out').catch(() => undefined);
  return true;
}
