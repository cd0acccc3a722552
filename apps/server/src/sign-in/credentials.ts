import type { Session } from '@trace/domain/base/organizations/session';
import type { Actor } from '@trace/domain/engine/command';
import { refuse } from '@trace/domain/engine/refusals';
import { hasAnyRole, type Role } from '@trace/domain/engine/roles';
import { sql, type RawBuilder } from 'kysely';
import { json, type Database } from '../database/database.ts';
import { minutesFromNow } from '../database/time.ts';
import type { Caller } from '../http/caller.ts';
import { hashOf, newSecret } from '../http/secrets.ts';

/** Long enough for a season in the field. A session is checked on every request, so it can be ended at once. */
const SESSION_DAYS = 180;

/**
 * Whether an admin has ended a session or a token with `credential.revoke`, or another session on the same device.
 * Takes values or columns.
 */
export const isRevoked = (orgId: unknown, credentialId: unknown): RawBuilder<boolean> =>
  sql`(exists (select from revocations where org_id = ${orgId} and credential_id = ${credentialId})
    or exists (select from session_families own join session_families kin using (family_id)
      join revocations on (revocations.org_id, revocations.credential_id) = (kin.org_id, kin.credential_id)
      where own.credential_id = ${credentialId}))`;

export const IS_REVOKED = isRevoked(sql`credentials.org_id`, sql`credentials.id::text`);

type Rights = Required<Pick<Actor, 'roles' | 'facility_ids' | 'section_ids'>>;

/** A facility or a section that does not exist. An empty list would mean everywhere. */
const NOWHERE = '00000000-0000-0000-0000-000000000000';

function within(owners: readonly string[], tokens: readonly string[]): readonly string[] {
  if (owners.length === 0) return tokens;
  const shared = owners.filter((id) => tokens.length === 0 || tokens.includes(id));
  return shared.length > 0 ? shared : [NOWHERE];
}

/**
 * A token's rights, cut down to those that its owner has today. An admin's tokens keep their roles, since an
 * admin could take any role.
 */
export const cappedBy = (owner: Rights, token: { [Key in keyof Rights]: Rights[Key] | null }): Rights => ({
  roles: (token.roles ?? []).filter((role) => hasAnyRole(owner.roles, ['admin', role])),
  facility_ids: within(owner.facility_ids, token.facility_ids ?? []),
  section_ids: within(owner.section_ids, token.section_ids ?? []),
});

/** For a query that joins `users`. */
export const OWNERS_RIGHTS = sql<Rights>`jsonb_build_object(
  'roles', users.roles, 'facility_ids', users.facility_ids, 'section_ids', users.section_ids)`.as('owner');

export async function callerWith(db: Database, secret: string, now: number): Promise<Caller> {
  const found = await db
    .selectFrom('credentials')
    .innerJoin('users', (join) =>
      join.onRef('users.org_id', '=', 'credentials.org_id').onRef('users.id', '=', 'credentials.user_id'),
    )
    .selectAll('credentials')
    .select([OWNERS_RIGHTS, 'users.deleted_at'])
    .select(IS_REVOKED.as('is_revoked'))
    .where('secret_hash', '=', hashOf(secret))
    .executeTakeFirst();
  if (!found || found.revoked_at) refuse('signed_out');
  const { id, user_id, expires_at, last_used_at, owner } = found;
  const isEnded = Boolean(found.is_revoked || found.deactivated_at || found.deleted_at);

  const known = { credentialId: id, orgId: found.org_id, email: found.email };
  if (found.kind === 'session') {
    if (!isEnded && expires_at && Date.parse(expires_at) < now) refuse('signed_out');
    return { ...known, isEnded, actor: { user_id, ...owner } };
  }

  const rights = cappedBy(owner, found);
  if (isEnded || rights.roles.length === 0) refuse('signed_out');
  // The last use is noted at most once a minute, so that most requests write nothing. A failure is ignored,
  // since a full disk must not stop a read.
  if (!last_used_at || Date.parse(last_used_at) < now - 60_000)
    await db
      .updateTable('credentials')
      .set({ last_used_at: new Date(now).toISOString() })
      .where('id', '=', id)
      .execute()
      .catch(() => undefined);
  return { ...known, isToken: true, actor: { user_id, ...rights } };
}

/**
 * Links a session to the one from which the user switched organization, so that both can be ended together.
 */
export async function joinFamily(db: Database, from: Caller, to: Caller): Promise<void> {
  const known = await db
    .selectFrom('session_families')
    .select('family_id')
    .where('credential_id', '=', from.credentialId)
    .executeTakeFirst();
  const family_id = known?.family_id ?? from.credentialId;
  await db
    .insertInto('session_families')
    .values([from, to].map((each) => ({ credential_id: each.credentialId, org_id: each.orgId, family_id })))
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** Ends a session for good, with those that its device holds for other organizations. */
export async function endSession(db: Database, id: string): Promise<void> {
  await sql`update credentials set revoked_at = now() where revoked_at is null and id = any(array(
    select ${id}::uuid union select kin.credential_id::uuid
    from session_families own join session_families kin using (family_id) where own.credential_id = ${id}::text))`.execute(
    db,
  );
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
  /** Changes sent with the token are logged under this user. It never exceeds their rights, and ends with them. */
  user_id: string;
  name: string;
  roles: Role[];
  facility_ids: string[];
  section_ids?: string[];
}

export async function issueToken(
  db: Database,
  { roles, facility_ids, section_ids = [], ...owner }: TokenRequest,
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
      section_ids: json(section_ids),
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
