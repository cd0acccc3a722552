import { isSealed } from '@trace/domain/engine/command';
import { COMMANDS } from '@trace/domain/modules';
import type { Link } from '../link/link.ts';
import { writeSettings } from '../storage/settings.ts';
import type { LocalDb } from '../storage/tables.ts';

const SEALED = COMMANDS.filter(isSealed).map(({ type }) => type);

export async function deleteSentSealed(db: LocalDb): Promise<void> {
  await db.deleteFrom('outbox').where('state', '=', 'settled').where('type', 'in', SEALED).execute();
}

/** Whoever reports a case, or has stopped being a case worker, keeps nothing of it once the server has it. */
export async function forgetSealed(link: Link): Promise<void> {
  const { db, owner } = link;
  const user = await db.selectFrom('users').select('roles').where('id', '=', owner.userId).executeTakeFirst();
  if (user?.roles.includes('case_worker')) return;
  const sent = await db
    .selectFrom('outbox')
    .select('id')
    .where('state', '=', 'settled')
    .where('type', 'in', SEALED)
    .execute();
  if (sent.length === 0) return;
  await link.write(async (tx) => {
    await deleteSentSealed(tx);
    await writeSettings(tx, { needs_scrub: 'yes' });
  });
}
