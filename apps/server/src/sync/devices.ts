import { hkdfSync, randomInt } from 'node:crypto';
import { refuse } from '@trace/domain/engine/refusals';
import { PREFIX_ALPHABET, SERVER_PREFIX } from '@trace/domain/ledger/label';
import { sql } from 'kysely';
import { inOrg, type Database } from '../database/database.ts';
import { readSetting } from '../database/settings.ts';
import { minutesFromNow } from '../database/time.ts';
import type { Caller } from '../http/caller.ts';

/** Prefixes grow by a letter after this many clashes, so an organization never runs out. */
const TRIES_PER_LENGTH = 4;

const randomPrefix = (length: number): string =>
  Array.from({ length }, () => PREFIX_ALPHABET[randomInt(PREFIX_ALPHABET.length)]).join('');

/** An enrolled device is its user's alone, and the app's own cannot be borrowed by their API tokens. */
export async function checkOwnDevice(
  db: Database,
  { orgId, actor, isToken }: Caller,
  id: string,
): Promise<void> {
  const { rows } = await sql<{ user_id: string | null; is_tokens: boolean }>`
    select user_id, exists (select from credentials where org_id = ${orgId} and user_id = devices.user_id
      and kind = 'token' and credentials.id::text = devices.credential_id) as is_tokens
    from devices where org_id = ${orgId} and id = ${id}`.execute(db);
  const [device] = rows;
  if (device && (device.user_id !== actor.user_id || (isToken && !device.is_tokens)))
    refuse('device_not_yours');
}

/**
 * The device's prefix for lot codes. A device that has one offers it, so that a server restored
 * from a backup learns it again and does not give it to another.
 */
export async function enrolDevice(db: Database, caller: Caller, id: string, held?: string): Promise<string> {
  const { orgId, actor, credentialId } = caller;
  await checkOwnDevice(db, caller, id);
  return inOrg(db, orgId, async (tx) => {
    await tx
      .updateTable('devices')
      .set({ credential_id: credentialId })
      .where('org_id', '=', orgId)
      .where('id', '=', id)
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

/**
 * The key of a user's database on a phone. It is worked out and not stored, so that a restore cannot lose it: the
 * server's secret is in every backup.
 */
export async function databaseKeyOf(db: Database, { orgId, actor, isToken }: Caller): Promise<string> {
  if (isToken) refuse('role_not_allowed');
  const secret = (await readSetting(db, 'receipt_key')) as string;
  return Buffer.from(hkdfSync('sha256', secret, 'database key', `${orgId} ${actor.user_id}`, 32)).toString(
    'hex',
  );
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
