import { randomInt } from 'node:crypto';
import { PREFIX_ALPHABET, SERVER_PREFIX } from '@trace/domain/lots/label';
import { inOrg, type Database } from '../database/database.ts';
import type { Caller } from '../sign-in/credentials.ts';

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
  { orgId, actor }: Caller,
  id: string,
  held?: string,
): Promise<string> {
  return inOrg(db, orgId, async (tx) => {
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
        .values({ org_id: orgId, id, user_id: actor.user_id, prefix })
        .onConflict((clash) => clash.doNothing())
        .execute();
    }
  });
}
