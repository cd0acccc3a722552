import type { Membership, SignInStep } from '@trace/domain/base/organizations/session';
import { Refusal, refuse } from '@trace/domain/engine/refusals';
import { ROLES } from '@trace/domain/engine/roles';
import { Mutex } from 'async-mutex';
import { sql } from 'kysely';
import type { B2BDiscoveryIntermediateSessionsExchangeResponse, DiscoveredOrganization } from 'stytch';
import type { Caller } from '../../http/caller.ts';
import { isRevoked, namesOf } from '../credentials.ts';
import {
  APP_SCHEME,
  type HostedIdentity,
  type Identity,
  type OpenedLink,
  type Return,
  type SignInNeeds,
} from '../identity.ts';
import { connectStytch } from './client.ts';
import { syncMembers, userOf, type Claims } from './members.ts';

/** Stytch's default is an hour, which would lock an officer out on the first day offline. */
const lasting = { session_duration_minutes: 180 * 24 * 60 };

const SPENT = {
  unable_to_auth_magic_link: 'link_expired',
  magic_link_not_found: 'link_expired',
  intermediate_session_not_found: 'link_expired',
  sso_token_not_found: 'link_expired',
  pkce_mismatch: 'link_for_other_device',
  pkce_expected_code_verifier: 'link_for_other_device',
} as const;
const ENDED = { session_not_found: 'signed_out' } as const;
const WRONG_CODE = {
  ...SPENT,
  unable_to_auth_otp_code: 'wrong_code',
  otp_code_not_found: 'wrong_code',
  unable_to_authenticate_totp: 'wrong_code',
} as const;

/** What `jose` calls a token that is bad, as against keys that could not be fetched. */
const BAD_JWT = /^ERR_(JWT_|JWS_|JWKS_NO_MATCHING_KEY|JOSE_(ALG_NOT_ALLOWED|NOT_SUPPORTED))/;

type Answer = Pick<
  B2BDiscoveryIntermediateSessionsExchangeResponse,
  'member' | 'organization' | 'session_jwt' | 'session_token' | 'member_session'
> &
  Partial<
    Pick<
      B2BDiscoveryIntermediateSessionsExchangeResponse,
      'member_authenticated' | 'intermediate_session_token' | 'mfa_required' | 'primary_required'
    >
  >;

/** Sign-in through Stytch B2B. API tokens, and sessions that this server started itself, stay with `builtIn`. */
export function stytchIdentity(services: SignInNeeds, builtIn: Identity): Identity {
  const { db, config } = services;
  const stytch = connectStytch(config, services.log);
  const { client, ask } = stytch;
  const linked = db
    .selectFrom('stytch_organizations')
    .innerJoin('organizations', 'organizations.id', 'stytch_organizations.org_id')
    .select(['stytch_id', 'id', 'code', 'name', 'type']);
  const stytchIdOf = async (orgId: string): Promise<string> =>
    (await linked.where('id', '=', orgId).executeTakeFirst())?.stytch_id ?? refuse('no_access');
  const returnUrl = ({ app }: Return): string =>
    app ? `${APP_SCHEME}://sign-in` : `${services.publicUrl}/sign-in`;

  function claimsOf(
    session_jwt: string,
    clock_tolerance_seconds = 30,
  ): Promise<Claims & { member_session_id: string; expires_at: string }> {
    const verified = client.sessions.authenticateJwtLocal({ session_jwt, clock_tolerance_seconds });
    return ask(
      verified.catch((error: { cause?: { code?: string } }) =>
        BAD_JWT.test(error.cause?.code ?? '') ? refuse('signed_out') : Promise.reject(error),
      ),
    );
  }

  /** A call can succeed without signing anyone in: the organization may want another method, or a second factor. */
  async function stepAfter(answer: Answer): Promise<SignInStep> {
    const { member, organization, session_jwt, session_token, mfa_required } = answer;
    if (answer.member_authenticated !== false) {
      const claims = await claimsOf(session_jwt);
      const person = {
        name: member.name || member.email_address.replace(/@.*/, ''),
        email: member.email_address.toLowerCase(),
      };
      const { org_id, user_id } = await userOf(services, { ...claims, person });
      return {
        step: 'done',
        token: session_jwt,
        refresh_token: session_token,
        expires_at: claims.expires_at,
        org_id,
        user_id,
        ...(await namesOf(db, org_id, user_id)),
      };
    }
    const org =
      (await linked.where('stytch_id', '=', organization.organization_id).executeTakeFirst()) ??
      refuse('no_access');
    if (answer.primary_required) {
      return answer.primary_required.allowed_auth_methods.includes('sso')
        ? { step: 'sso', org_code: org.code }
        : refuse('sign_in_method_unsupported');
    }
    const isSmsSent = mfa_required?.secondary_auth_initiated === 'sms_otp';
    if (!isSmsSent && !mfa_required?.member_options?.totp_registration_id)
      refuse('sign_in_method_unsupported');
    return {
      step: 'code',
      method: isSmsSent ? 'sms' : 'totp',
      ticket: answer.intermediate_session_token ?? '',
      org_id: org.id,
      member_id: member.member_id,
    };
  }

  async function membershipsIn(discovered: DiscoveredOrganization[]): Promise<Membership[]> {
    const joined = new Map(
      discovered
        .filter(({ membership }) => membership?.type.endsWith('_member'))
        .map((found) => [found.organization?.organization_id ?? '', found.membership?.member]),
    );
    if (joined.size === 0) return [];
    return (
      await linked
        .where('stytch_id', 'in', [...joined.keys()])
        .orderBy('name')
        .execute()
    ).map(({ stytch_id, id, name, type }) => ({
      org_id: id,
      name,
      type,
      roles: ROLES.filter((role) => joined.get(stytch_id)?.roles.some(({ role_id }) => role_id === role)),
    }));
  }

  async function admit({ token, kind, verifier: pkce_code_verifier }: OpenedLink): Promise<SignInStep> {
    if (kind === 'sso')
      return stepAfter(
        await ask(client.sso.authenticate({ sso_token: token, pkce_code_verifier, ...lasting }), SPENT),
      );
    // An invitation carries no PKCE challenge.
    if (kind === 'multi_tenant_magic_links')
      return stepAfter(
        await ask(client.magicLinks.authenticate({ magic_links_token: token, ...lasting }), SPENT),
      );
    if (kind !== 'discovery') return builtIn.admit({ token });
    const found = await ask(
      client.magicLinks.discovery.authenticate({ discovery_magic_links_token: token, pkce_code_verifier }),
      SPENT,
    );
    return {
      step: 'choose',
      ticket: found.intermediate_session_token,
      organizations: await membershipsIn(found.discovered_organizations),
    };
  }

  async function liveCaller(jwt: string): Promise<Caller> {
    const claims = await claimsOf(jwt);
    const { org_id, ...actor } = await userOf(services, claims);
    const revoked = services.db.selectNoFrom(isRevoked(org_id, claims.member_session_id).as('yes'));
    if ((await revoked.executeTakeFirstOrThrow()).yes) refuse('signed_out');
    return { credentialId: claims.member_session_id, orgId: org_id, email: null, jwt, actor };
  }

  /**
   * The caller of an ended session. An expired JWT is accepted here, since a removed member cannot renew
   * theirs and must still be able to hand in a queue.
   */
  async function endedCaller(jwt: string): Promise<Caller> {
    const { member_id, member_session_id } = await claimsOf(jwt, lasting.session_duration_minutes * 60);
    const { org_id, ...actor } =
      (await db
        .selectFrom('users')
        .select(['org_id', 'id as user_id', 'roles', 'facility_ids', 'section_ids'])
        .where('auth_id', '=', member_id)
        .where(sql<boolean>`(deleted_at is not null or ${isRevoked(sql`users.org_id`, member_session_id)})`)
        .executeTakeFirst()) ?? refuse('signed_out');
    return { credentialId: member_session_id, orgId: org_id, email: null, jwt, isEnded: true, actor };
  }

  const callerWith = (jwt: string): Promise<Caller> =>
    liveCaller(jwt).catch((error: unknown) =>
      error instanceof Refusal && error.code === 'signed_out' ? endedCaller(jwt) : Promise.reject(error),
    );

  const oneAtATime = new Mutex();
  const hosted: HostedIdentity = {
    async ssoUrl({ org_code, ...request }) {
      const org =
        (await linked.where('code', '=', org_code).executeTakeFirst()) ??
        refuse('no_access', { field: 'org_code' });
      const query = new URLSearchParams({
        public_token: config.STYTCH_PUBLIC_TOKEN ?? '',
        organization_id: org.stytch_id,
        login_redirect_url: returnUrl(request),
        signup_redirect_url: returnUrl(request),
      });
      if (request.challenge) query.set('pkce_code_challenge', request.challenge);
      return new URL(`/v1/public/sso/start?${query.toString()}`, stytch.baseUrl).href;
    },
    async confirmCode({ ticket, org_id, member_id, method, code }) {
      const request = {
        intermediate_session_token: ticket,
        organization_id: await stytchIdOf(org_id),
        member_id,
        code,
        ...lasting,
      };
      return stepAfter(
        await ask<Answer>(
          method === 'sms' ? client.otps.sms.authenticate(request) : client.totps.authenticate(request),
          WRONG_CODE,
        ),
      );
    },
    refresh: async (session_token) =>
      stepAfter(await ask(client.sessions.authenticate({ session_token }), ENDED)),
    syncMembers: () => oneAtATime.runExclusive(() => syncMembers(services, stytch)),
  };

  return {
    delivery: 'email',
    hosted,
    admit,
    async sendLink({ email, language, isMuted, ...request }) {
      if (isMuted) return;
      const locale = language === 'fr' || language === 'es' ? language : 'en';
      await ask(
        client.magicLinks.email.discovery.send({
          email_address: email,
          discovery_redirect_url: returnUrl(request),
          pkce_code_challenge: request.challenge,
          locale,
        }),
      );
    },
    enter: async (ticket, orgId) =>
      stepAfter(
        await ask(
          client.discovery.intermediateSessions.exchange({
            intermediate_session_token: ticket,
            organization_id: await stytchIdOf(orgId),
            ...lasting,
          }),
          SPENT,
        ),
      ),
    async membershipsOf({ jwt: session_jwt }) {
      return session_jwt
        ? membershipsIn(
            (await ask(client.discovery.organizations.list({ session_jwt }), ENDED)).discovered_organizations,
          )
        : [];
    },
    async switchTo(caller, orgId) {
      if (!(await this.membershipsOf(caller)).some(({ org_id }) => org_id === orgId)) refuse('no_access');
      return stepAfter(
        await ask(
          client.sessions.exchange({
            session_jwt: caller.jwt,
            organization_id: await stytchIdOf(orgId),
            ...lasting,
          }),
          ENDED,
        ),
      );
    },
    signOut: async (caller) =>
      caller.jwt
        ? void (await ask(client.sessions.revoke({ session_jwt: caller.jwt }), ENDED))
        : builtIn.signOut(caller),
    callerWith: (bearer) => (bearer.includes('.') ? callerWith(bearer) : builtIn.callerWith(bearer)),
  };
}
