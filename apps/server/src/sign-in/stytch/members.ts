import { adoptMember } from '@trace/domain/base/organizations/hosted';
import { refuse } from '@trace/domain/engine/refusals';
import { rolesOpenTo, type Role } from '@trace/domain/engine/roles';
import { languageOfCountry } from '@trace/domain/locales/country-language';
import { idFromName } from '@trace/domain/values/ids';
import { sql, type Selectable } from 'kysely';
import { json } from '../../database/database.ts';
import type { Tables } from '../../database/tables.ts';
import { runAsServer } from '../../sync/push.ts';
import { DEMO_DOMAIN } from '../demo-personas.ts';
import type { SignInNeeds } from '../identity.ts';
import { orAbsent, type Stytch } from './client.ts';

/** What a verified JWT says. The person's name and address come only with a sign-in. */
export interface Claims {
  organization_id: string;
  member_id: string;
  roles: string[];
  /** When Stytch last looked the roles up. */
  last_accessed_at: string;
  person?: { name: string; email: string };
}

type Agreement = Omit<Selectable<Tables['stytch_members']>, 'agreed_at'>;

const isSameSet = (a: readonly string[], b: readonly string[]): boolean =>
  a.toSorted().join() === b.toSorted().join();

async function agree({ db }: SignInNeeds, agreement: Agreement): Promise<void> {
  const row = { ...agreement, roles: json(agreement.roles), agreed_at: new Date().toISOString() };
  await db
    .insertInto('stytch_members')
    .values(row)
    .onConflict((clash) => clash.columns(['org_id', 'user_id']).doUpdateSet(row))
    .execute();
}

/**
 * The user behind a Stytch member, with their roles. The roles are those in the JWT, unless an admin has
 * changed them here since: a JWT is up to five minutes old, and a role that is taken away must go at once.
 */
export async function userOf(
  services: SignInNeeds,
  claims: Claims,
): Promise<{
  org_id: string;
  user_id: string;
  roles: Role[];
  facility_ids: string[];
  section_ids: string[];
}> {
  const { db } = services;
  const { member_id, person } = claims;
  const org = await db
    .selectFrom('stytch_organizations')
    .innerJoin('organizations', 'organizations.id', 'stytch_organizations.org_id')
    .select(['id', 'type'])
    .where('stytch_id', '=', claims.organization_id)
    .executeTakeFirst();
  if (!org) refuse('no_access');
  const agreed = await db
    .selectFrom('stytch_members')
    .selectAll()
    .where('member_id', '=', member_id)
    .executeTakeFirst();
  const email = agreed?.email ?? person?.email ?? refuse('signed_out');
  const users = db.selectFrom('users').selectAll().where('org_id', '=', org.id);
  const user = await (
    agreed
      ? users.where('id', '=', agreed.user_id)
      : users.where('email', '=', email).orderBy('deleted_at', 'desc')
  ).executeTakeFirst();
  if (user?.deleted_at) refuse(person ? 'no_access' : 'signed_out');

  const areClaimsCurrent =
    !user ||
    (agreed &&
      isSameSet(agreed.roles, user.roles) &&
      new Date(claims.last_accessed_at) > new Date(agreed.agreed_at));
  const roles = areClaimsCurrent
    ? rolesOpenTo(org.type).filter((role) => claims.roles.includes(role))
    : user.roles;
  // Single sign-on can bring in anyone at the company. Without a role they get no user.
  if (roles.length === 0) refuse('no_access');

  const user_id = user?.id ?? idFromName(member_id);
  if (user?.auth_id !== member_id || !isSameSet(user.roles, roles)) {
    await runAsServer(services, org.id, adoptMember, { id: user_id, auth_id: member_id, roles, ...person });
    if (areClaimsCurrent) await agree(services, { org_id: org.id, user_id, member_id, email, roles });
  }
  return {
    org_id: org.id,
    user_id,
    roles,
    facility_ids: user?.facility_ids ?? [],
    section_ids: roles.includes('admin') ? [] : (user?.section_ids ?? []),
  };
}

async function stytchOrganization(
  { db }: SignInNeeds,
  { client, ask }: Stytch,
  orgId: string,
): Promise<string> {
  const known = await db
    .selectFrom('stytch_organizations')
    .select('stytch_id')
    .where('org_id', '=', orgId)
    .executeTakeFirst();
  if (known) return known.stytch_id;
  const { name } = await db
    .selectFrom('organizations')
    .select('name')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  // Our id is the slug at Stytch, so an organization whose creation got no answer is found again and not made
  // twice.
  const { organization } =
    (await ask(orAbsent(client.organizations.get({ organization_id: orgId })))) ??
    (await ask(
      client.organizations.create({ organization_name: name.slice(0, 128), organization_slug: orgId }),
    ));
  await db
    .insertInto('stytch_organizations')
    .values({ org_id: orgId, stytch_id: organization.organization_id })
    .onConflict((clash) => clash.doNothing())
    .execute();
  return organization.organization_id;
}

interface Unagreed {
  org_id: string;
  user_id: string;
  name: string;
  country: string;
  roles: Role[];
  /** Null for someone who should have no member. */
  email: string | null;
  member_id: string | null;
  agreed_email: string | null;
}

async function syncMember(
  services: SignInNeeds,
  stytch: Stytch,
  { org_id, user_id, name, country, roles, email, member_id: known, agreed_email }: Unagreed,
): Promise<void> {
  const { client, ask } = stytch;
  const organization_id = await stytchOrganization(services, stytch, org_id);
  if (known && email !== agreed_email) {
    await ask(orAbsent(client.organizations.members.delete({ organization_id, member_id: known })));
    await services.db.deleteFrom('stytch_members').where('member_id', '=', known).execute();
  }
  if (!email) return;

  // Inviting an active member fails, and one may have come in by single sign-on.
  const existing = await ask(
    orAbsent(client.organizations.members.get({ organization_id, email_address: email })),
  );
  const { member_id } = existing
    ? await ask(
        client.organizations.members.update({ organization_id, member_id: existing.member_id, roles }),
      )
    : await ask(
        client.magicLinks.email.invite({
          organization_id,
          email_address: email,
          name,
          roles,
          invite_redirect_url: `${services.publicUrl}/sign-in`,
          // Nobody is asking when this is sent, so the language is that of the organization's country.
          locale: languageOfCountry(country),
        }),
      );
  await agree(services, { org_id, user_id, member_id, email, roles });
}

/** Invites, updates and removes members until Stytch has what the admins here have set. What fails is tried again. */
export async function syncMembers(services: SignInNeeds, stytch: Stytch): Promise<void> {
  const { rows } = await sql<Unagreed>`
    select * from (
      select users.org_id, users.id as user_id, users.name, organizations.country, users.roles, member_id, agreed.email as agreed_email, agreed.roles as agreed_roles,
        case when users.deleted_at is null and users.email not like ${`%@${DEMO_DOMAIN}`} then users.email end as email
      from users join organizations on organizations.id = users.org_id
      left join stytch_members agreed on (agreed.org_id, agreed.user_id) = (users.org_id, users.id)
    ) member
    where email is distinct from agreed_email or (email is not null and not (roles @> agreed_roles and roles <@ agreed_roles))
    order by email nulls first`.execute(services.db);
  // `ask` has logged the reason, and one refused address must not hold up the others.
  for (const member of rows) await syncMember(services, stytch, member).catch(() => undefined);
}
