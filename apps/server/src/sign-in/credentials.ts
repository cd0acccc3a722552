import type { Session } from '@trace/domain/base/organizations/session';
import { refuse } from '@trace/domain/engine/refusals';
import type { Role } from '@trace/domain/engine/roles';
import { sql, type RawBuilder } from 'kysely';
import { json, type Database } from '../database/database.ts';
import { minutesFromNow } from '../database/time.ts';
import type { Caller } from '../http/caller.ts';
import { hashOf, newSecret } from '../http/secrets.ts';

/** Long enough for a season in the field. A session is checked on every request, so it can be ended at once. */
const SESSION_DAYS = 180;

/** Whether an admin has ended a session or a token with `credential.revoke`. Takes values or columns. */
export const isRevoked = (orgId: unknown, credentialId: unknown): RawBuilder<boolean> =>
  sql`exists (select from revocations where org_id = ${orgId} and credential_id = ${credentialId})`;

export const IS_REVOKED = isRevoked(sql`credentials.org_id`, sql`credentials.id::text`);

export async function callerWith(db: Database, secret: string): Promise<Caller> {
  const found = await db
    .selectFrom('credentials')
    .innerJoin('users', (join) =>
      join.onRef('users.org_id', '=', 'credentials.org_id').onRef('users.id', '=', 'credentials.user_id'),
    )
    .selectAll('credentials')
    .select(['users.roles as user_roles', 'users.facility_ids as user_facility_ids', 'users.deleted_at'])
    .where('secret_hash', '=', hashOf(secret))
    .where((eb) => eb.not(IS_REVOKED))
    .executeTakeFirst();
  const hasEnded =
    found?.revoked_at ||
    found?.deleted_at ||
    (found?.expires_at && found.expires_at < new Date().toISOString());
  if (!found || hasEnded) refuse('signed_out');
  const { user_id, roles, facility_ids } = found;
  const actor = {
    user_id,
    roles: roles ?? found.user_roles,
    facility_ids: facility_ids ?? found.user_facility_ids,
  };
  return { credentialId: found.id, orgId: found.org_id, email: found.email, actor };
}

export function namesOf(
  db: Database,
  org_id: string,
  user_id: string,
): Promise<Pick<Session, 'user_name' | 'org_name'>> {
  return db
    .selectFrom('users')
    .innerJoin('organizations', 'organizations.org_id', 'users.org_id')
    .select(['users.name as user_name', 'organizations.name as org_name'])
    .where('users.org_id', '=', org_id)
    .where('users.id', '=', user_id)
    .executeTakeFirstOrThrow();
}

export async function startSession(
  db: Database,
  member: { org_id: string; user_id: string },
  email: string | null,
): Promise<Session> {
  const { org_id, user_id } = member;
  const names = await namesOf(db, org_id, user_id);
  const token = newSecret('session');
  const expires_at = minutesFromNow(SESSION_DAYS * 24 * 60);
  await db
    .insertInto('credentials')
    .values({ kind: 'session', secret_hash: hashOf(token), org_id, user_id, email, expires_at })
    .execute();
  return { token, expires_at, org_id, user_id, ...names };
}

export interface TokenRequest {
  org_id: string;
  /** Changes sent with the token are logged under this user, and it ends when they are deactivated. */
  user_id: string;
  name: string;
  roles: Role[];
  facility_ids: string[];
}

export async function issueToken(
  db: Database,
  { roles, facility_ids, ...owner }: TokenRequest,
): Promise<{ id: string; token: string }> {
  const token = newSecret('token');
  const { id } = await db
    .insertInto('credentials')
    .values({
      ...owner,
      kind: 'token',
      secret_hash: hashOf(token),
      roles: json(roles),
      facility_ids: json(facility_ids),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, token };
}

export async function revokeCredential(db: Database, orgId: string, id: string): Promise<void> {
  const revoked = await db
    .updateTable('credentials')
    .set({ revoked_at: new Date().toISOString() })
    .where('org_id', '=', orgId)
    .where('id', '=', id)
    .returning('id')
    .execute();
  if (revoked.length === 0) refuse('no_such_record');
}
