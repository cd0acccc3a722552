import { randomInt } from 'node:crypto';
import { PREFIX_ALPHABET, SERVER_PREFIX } from '@trace/domain/ledger/label';
import { inOrg, type Database } from '../database/database.ts';
import { minutesFromNow } from '../database/time.ts';
import type { Caller } from '../http/caller.ts';

/** Prefixes grow by a letter after this many clashes, so an organization never runs out. */
const TRIES_PER_LENGTH = 4;

const randomPrefix = (length: number): string =>
  Array.from({ length }, () => PREFIX_ALPHABET[randomInt(PREFIX_ALPHABET.length)]).join('');

/**
 * The device's prefix for lot codes. A device that has one offers it, so that a server restored
 * from a backup learns it again and does not give it to another.
 */
export function enrolDevice(
  db: Database,
  { orgId, actor, credentialId }: Caller,
  id: string,
  held?: string,
): Promise<string> {
  return inOrg(db, orgId, async (tx) => {
    await tx
      .updateTable('devices')
      .set({ credential_id: credentialId })
      .where('org_id', '=', orgId)
      .where('id', '=', id)
      .where('user_id', '=', actor.user_id)
      .where('credential_id', 'is distinct from', credentialId)
      .execute();
    for (let attempt = 0; ; attempt++) {
      const known = await tx
        .selectFrom('devices')
        .select('prefix')
        .where('org_id', '=', orgId)
        .where('id', '=', id)
        .executeTakeFirst();
      if (known) return known.prefix;
      const prefix = attempt === 0 && held ? held : randomPrefix(2 + Math.floor(attempt / TRIES_PER_LENGTH));
      if (prefix === SERVER_PREFIX) continue;
      await tx
        .insertInto('devices')
        .values({ org_id: orgId, id, user_id: actor.user_id, prefix, credential_id: credentialId })
        .onConflict((clash) => clash.doNothing())
        .execute();
    }
  });
}

/** To the minute, so that most pulls write nothing. */
export async function noteSync(db: Database, { orgId, credentialId }: Caller): Promise<void> {
  await db
    .updateTable('devices')
    .set({ last_sync_at: new Date().toISOString() })
    .where('org_id', '=', orgId)
    .where('credential_id', '=', credentialId)
    .where((eb) => eb.or([eb('last_sync_at', 'is', null), eb('last_sync_at', '<', minutesFromNow(-1))]))
    .execute();
}
