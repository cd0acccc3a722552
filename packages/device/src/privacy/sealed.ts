import { isSealed } from '@trace/domain/engine/command';
import { COMMANDS } from '@trace/domain/modules';
import type { Link } from '../link/link.ts';
import { listOf } from '../storage/replica.ts';
import { writeSettings } from '../storage/settings.ts';

const SEALED = COMMANDS.filter(isSealed).map(({ type }) => type);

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
    await tx
      .deleteFrom('outbox')
      .where('id', 'in', listOf(sent.map(({ id }) => id)))
      .execute();
    await writeSettings(tx, { needs_scrub: 'yes' });
  });
}
