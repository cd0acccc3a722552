import { createHash, randomUUID } from 'node:crypto';
import fastify from 'fastify';
import { exportJWK, generateKeyPair, SignJWT, decodeJwt } from 'jose';

const PROJECT = 'project-test-1';
const fail = (status_code: number, error_type: string) =>
  Promise.reject(
    Object.assign(new Error(error_type), {
      stytch: { status_code, error_type, error_message: error_type, request_id: 'r', error_url: '' },
    }),
  );

/** A stand-in for Stytch B2B, written from its documentation and its SDK's types. It is not Stytch. */
export async function startStytch() {
  const keys: any[] = [];
  const organizations: any[] = [];
  const members: any[] = [];
  const sessions = new Map<string, any>();
  const links = new Map<string, any>();
  const tickets = new Map<string, string>();
  const stytch = {
    members,
    organizations,
    inbox: [] as { to: string; link: string; locale?: string }[],
    isDown: false,
    /** Whom the company's own sign-in page recognises. */
    ssoUser: { email: '', roles: [] as string[] },
    env: {} as NodeJS.ProcessEnv,
    stop: () => app.close(),

    async rotateKey() {
      const { publicKey, privateKey } = await generateKeyPair('RS256');
      keys.push({ privateKey, jwk: { ...(await exportJWK(publicKey)), kid: randomUUID(), alg: 'RS256' } });
    },

    jwt(member: any, overrides: object = {}, session = { id: 'none', expires_at: '2100-01-01T00:00:00Z' }) {
      const now = Math.floor(Date.now() / 1000);
      return new SignJWT({
        sub: member.member_id,
        aud: [PROJECT],
        iss: `stytch.com/${PROJECT}`,
        iat: now,
        exp: now + 300,
        'https://stytch.com/organization': { organization_id: member.organization_id, slug: 'slug' },
        'https://stytch.com/session': {
          id: session.id,
          expires_at: session.expires_at,
          last_accessed_at: new Date().toISOString(),
          roles: ['stytch_member', ...member.roleIds],
        },
        ...overrides,
      })
        .setProtectedHeader({ alg: 'RS256', typ: 'JWT', kid: keys.at(-1).jwk.kid })
        .sign(keys.at(-1).privateKey);
    },
  };
  await stytch.rotateKey();

  const orgOf = (id: string) =>
    organizations.find((org) => org.organization_id === id || org.organization_slug === id);
  const memberIn = (organization_id: string, email: string) =>
    members.find((member) => member.organization_id === organization_id && member.email_address === email);
  const shown = (member: any) => ({
    ...member,
    roles: member.roleIds.map((role_id: string) => ({ role_id })),
  });
  const discovered = (email: string) =>
    members
      .filter((member) => member.email_address === email)
      .map((member) => ({
        organization: orgOf(member.organization_id),
        membership: { type: `${member.status}_member`, member: shown(member) },
      }));

  function join(organization_id: string, email_address: string, roleIds: string[], name = '') {
    members.push({
      member_id: `member-test-${randomUUID()}`,
      organization_id,
      email_address,
      name,
      roleIds,
      status: 'invited',
    });
    return members.at(-1);
  }
  function issueLink(to: string, type: string, redirect: string, details: object) {
    const token = randomUUID();
    links.set(token, { email: to, type, ...details });
    return `${redirect}?stytch_token_type=${type}&token=${token}`;
  }
  async function spend(token: string, type: string, verifier?: string) {
    const link = links.get(token);
    if (link?.type !== type) return fail(404, 'magic_link_not_found');
    if (link.isUsed) return fail(401, 'unable_to_auth_magic_link');
    if (link.challenge && !verifier) return fail(400, 'pkce_expected_code_verifier');
    if (verifier && link.challenge !== createHash('sha256').update(verifier).digest('base64url'))
      return fail(400, 'pkce_mismatch');
    return Object.assign(link, { isUsed: true });
  }
  function ticketFor(email: string) {
    const ticket = randomUUID();
    tickets.set(ticket, email);
    return ticket;
  }
  const answerFor = async (session: any) => ({
    member: shown(session.member),
    organization: orgOf(session.member.organization_id),
    session_token: session.id,
    session_jwt: await stytch.jwt(session.member, {}, session),
  });

  async function signIn(member: any, { session_duration_minutes = 60 }: any, proved?: 'sso' | 'totp') {
    if (!member) return fail(403, 'unauthorized_action');
    const organization = orgOf(member.organization_id);
    const unfinished = {
      member: shown(member),
      organization,
      member_authenticated: false,
      session_jwt: '',
      session_token: '',
      intermediate_session_token: ticketFor(member.email_address),
    };
    if (organization.isSsoOnly && proved !== 'sso')
      return { ...unfinished, primary_required: { allowed_auth_methods: ['sso'] } };
    if (member.totp && proved !== 'totp')
      return { ...unfinished, mfa_required: { member_options: { totp_registration_id: 'totp-1' } } };
    member.status = 'active';
    const session = {
      id: randomUUID(),
      member,
      expires_at: new Date(Date.now() + session_duration_minutes * 60_000).toISOString(),
    };
    sessions.set(session.id, session);
    return { ...(await answerFor(session)), member_authenticated: true };
  }
  async function sessionOf({ session_token, session_jwt }: any) {
    const session = sessions.get(
      session_token ?? (decodeJwt(session_jwt) as any)['https://stytch.com/session'].id,
    );
    return session && members.includes(session.member) ? session : fail(404, 'session_not_found');
  }

  const calls: Record<string, (given: any) => unknown> = {
    'GET /organizations/:id': ({ id }) =>
      orgOf(id) ? { organization: orgOf(id) } : fail(404, 'organization_not_found'),
    'POST /organizations': (fields) => ({
      organization:
        organizations[
          organizations.push({ ...fields, organization_id: `organization-test-${randomUUID()}` }) - 1
        ],
    }),
    'GET /organizations/:id/member': ({ id, email_address }) =>
      memberIn(id, email_address) ?? fail(404, 'member_not_found'),
    'PUT /organizations/:id/members/:member': ({ member, roles }) =>
      Object.assign(
        members.find(({ member_id }) => member_id === member),
        { roleIds: roles },
      ),
    'DELETE /organizations/:id/members/:member': ({ member }) =>
      members.splice(
        members.findIndex(({ member_id }) => member_id === member),
        1,
      )[0],
    'POST /magic_links/email/invite': ({
      organization_id,
      email_address: to,
      roles,
      name,
      invite_redirect_url,
      locale = 'en',
    }) => {
      if (memberIn(organization_id, to)?.status === 'active') return fail(400, 'duplicate_member_email');
      stytch.inbox.push({
        to,
        locale,
        link: issueLink(to, 'multi_tenant_magic_links', invite_redirect_url, { organization_id }),
      });
      return join(organization_id, to, roles, name);
    },
    'POST /magic_links/authenticate': async (given) => {
      const { organization_id, email } = await spend(
        given.magic_links_token,
        'multi_tenant_magic_links',
        given.pkce_code_verifier,
      );
      return signIn(memberIn(organization_id, email), given);
    },
    'POST /magic_links/email/discovery/send': ({
      email_address: to,
      discovery_redirect_url,
      pkce_code_challenge: challenge,
    }) => {
      if (!discovery_redirect_url.startsWith('http') && !challenge)
        return fail(400, 'pkce_required_for_native_callback');
      stytch.inbox.push({ to, link: issueLink(to, 'discovery', discovery_redirect_url, { challenge }) });
      return {};
    },
    'POST /magic_links/discovery/authenticate': async (given) => {
      const { email } = await spend(given.discovery_magic_links_token, 'discovery', given.pkce_code_verifier);
      return {
        email_address: email,
        intermediate_session_token: ticketFor(email),
        discovered_organizations: discovered(email),
      };
    },
    'POST /discovery/intermediate_sessions/exchange': (given) =>
      tickets.has(given.intermediate_session_token)
        ? signIn(memberIn(given.organization_id, tickets.get(given.intermediate_session_token)!), given)
        : fail(404, 'intermediate_session_not_found'),
    'POST /totp/authenticate': (given) => {
      const member = memberIn(given.organization_id, tickets.get(given.intermediate_session_token)!);
      return member.totp === given.code
        ? signIn(member, given, 'totp')
        : fail(401, 'unable_to_authenticate_totp');
    },
    'POST /sso/authenticate': async (given) => {
      const { organization_id, email } = await spend(given.sso_token, 'sso', given.pkce_code_verifier);
      return signIn(
        memberIn(organization_id, email) ?? join(organization_id, email, stytch.ssoUser.roles),
        given,
        'sso',
      );
    },
    'POST /discovery/organizations': async (given) => ({
      discovered_organizations: discovered((await sessionOf(given)).member.email_address),
    }),
    'POST /sessions/exchange': async (given) =>
      signIn(memberIn(given.organization_id, (await sessionOf(given)).member.email_address), given),
    'POST /sessions/authenticate': async (given) => answerFor(await sessionOf(given)),
    'POST /sessions/revoke': async (given) => ({ revoked: sessions.delete((await sessionOf(given)).id) }),
  };

  const app = fastify({ forceCloseConnections: true });
  app.removeContentTypeParser('application/json');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (_, body, done) =>
    done(null, JSON.parse(String(body) || '{}')),
  );
  app.addHook(
    'onRequest',
    async (_, reply) => void (stytch.isDown && reply.status(502).send('<html>Bad gateway')),
  );
  app.setErrorHandler(({ stytch: error }: any, _, reply) => reply.status(error.status_code).send(error));
  app.get(`/v1/b2b/sessions/jwks/${PROJECT}`, () => ({ keys: keys.map(({ jwk }) => jwk) }));
  app.get('/v1/public/sso/start', ({ query }: any, reply) =>
    reply.redirect(
      issueLink(stytch.ssoUser.email, 'sso', query.login_redirect_url, {
        organization_id: query.organization_id,
        challenge: query.pkce_code_challenge,
      }),
    ),
  );
  for (const [route, call] of Object.entries(calls)) {
    const [method, path] = route.split(' ');
    const handler = async ({ headers, body, query, params }: any) =>
      headers.authorization === `Basic ${btoa(`${PROJECT}:secret`)}`
        ? call({ ...body, ...query, ...params })
        : fail(401, 'unauthorized_credentials');
    app.route({ method, url: `/v1/b2b${path}`, handler });
  }

  const STYTCH_URL = await app.listen({ host: '127.0.0.1', port: 0 });
  stytch.env = {
    STYTCH_URL,
    STYTCH_PROJECT_ID: PROJECT,
    STYTCH_SECRET: 'secret',
    STYTCH_PUBLIC_TOKEN: 'public',
    PUBLIC_URL: 'https://trace.example',
  };
  return stytch;
}
