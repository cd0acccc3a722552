import { createHash } from 'node:crypto';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { Client } from '../support/client.ts';
import { startServer } from '../support/server.ts';
import { startStytch } from '../support/stytch.ts';

const stytch = await startStytch();
const server = await startServer({ ...stytch.env, LOG_LEVEL: 'silent' });
const anyone = new Client(server.url);
afterAll(() => server.stop().then(stytch.stop));

const settle = () => server.services.identity.hosted!.syncMembers();
const lastLinkTo = (email: string) => stytch.inbox.findLast(({ to }) => to === email)!.link;
const memberFor = (email: string) => stytch.members.find(({ email_address }) => email_address === email);

function open(link: string, verifier?: string) {
  const { searchParams } = new URL(link);
  return anyone.request('POST', '/auth/admit', {
    token: searchParams.get('token'),
    kind: searchParams.get('stytch_token_type'),
    verifier,
  });
}

async function invited(roles: string[]) {
  const org = await server.createOrg();
  const email = await server.addUser(org, roles);
  await settle();
  return { org, email, member: memberFor(email) };
}

async function signedIn(roles: string[]) {
  const invitation = await invited(roles);
  const { body: session } = await open(lastLinkTo(invitation.email));
  return { ...invitation, session, person: new Client(server.url, session.token) };
}

test('a new user is invited, and gets a session that lasts through a season offline', async () => {
  const { org, email, session, person } = await signedIn(['field_officer']);
  expect(session).toMatchObject({ step: 'done', org_id: org.orgId });
  expect(Date.parse(session.expires_at) - Date.now()).toBeGreaterThan(170 * 86_400_000);
  await person.create('producer', { code: '1', name: 'Aya', consent: true });
  expect((await person.send('facility.archive', { id: org.orgId })).status).toBe(403);
  expect((await open(lastLinkTo(email))).body.message).toBe('Link expired');
});

test("a revoked device's session ends", async () => {
  const { org, person } = await signedIn(['field_officer']);
  await person.ok('POST', '/api/devices', { device_id: person.deviceId });
  const [{ credential_id }] = await org.list('devices');
  await org.apply('credential.revoke', { credential_id });
  expect((await person.request('GET', '/sync')).status).toBe(401);
});

test('discovery lists organizations, a phone needs its PKCE secret, and a session can switch', async () => {
  const email = 'both@example.org';
  const [one, other, foreign] = [
    await server.createOrg({ admin_email: email }),
    await server.createOrg({ admin_email: email }),
    await server.createOrg(),
  ];
  await settle();
  await anyone.ok('POST', '/auth/link', {
    email,
    app: true,
    challenge: createHash('sha256').update('kept').digest('base64url'),
  });
  expect(lastLinkTo(email)).toMatch(/^commoditytrace:\/\/sign-in/);
  expect((await open(lastLinkTo(email))).body.code).toBe('link_for_other_device');

  const { ticket, organizations } = (await open(lastLinkTo(email), 'kept')).body;
  expect(organizations.map(({ org_id }) => org_id)).toEqual([one.orgId, other.orgId]);
  const person = new Client(
    server.url,
    (await anyone.ok('POST', '/auth/session', { ticket, org_id: one.orgId })).token,
  );
  expect((await person.ok('POST', '/auth/switch', { org_id: other.orgId })).org_id).toBe(other.orgId);
  expect((await person.request('POST', '/auth/switch', { org_id: foreign.orgId })).body.code).toBe(
    'no_access',
  );
});

test('a JWT is checked for issuer, audience, expiry and signature, through a change of keys', async () => {
  const { member, session } = await signedIn(['field_officer']);
  const statusWith = async (jwt: string) =>
    (await new Client(server.url, jwt).request('GET', '/api/producers')).status;
  for (const wrong of [
    { iss: 'stytch.com/project-test-2' },
    { aud: ['project-test-2'] },
    { exp: Date.now() / 1000 - 120 },
  ]) {
    expect(await statusWith(await stytch.jwt(member, wrong))).toBe(401);
  }
  expect(await statusWith(`${session.token.slice(0, -6)}AAAAAA`)).toBe(401);

  await stytch.rotateKey();
  // The keys are fetched again for an unknown id, but not within 30 s of the last time.
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 31_000, shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  expect([await statusWith(await stytch.jwt(member)), await statusWith(session.token)]).toEqual([200, 200]);
});

test("roles come from the claims, but an admin's change counts at once", async () => {
  const { org, member, session, person } = await signedIn(['field_officer']);
  const user = () => org.get(`/api/users/${session.user_id}`);
  member.roleIds = ['field_officer', 'ims_manager'];
  person.token = (await anyone.ok('POST', '/auth/refresh', { refresh_token: session.refresh_token })).token;
  expect((await person.request('GET', '/api/exceptions')).status).toBe(200);
  expect((await user()).roles).toEqual(['field_officer', 'ims_manager']);

  await org.apply('user.update', {
    id: session.user_id,
    base_version: (await user()).version,
    roles: ['project_manager'],
  });
  expect((await person.request('GET', '/api/exceptions')).status).toBe(403);
  await settle();
  expect([member.roleIds, (await person.request('GET', '/api/exceptions')).status]).toEqual([
    ['project_manager'],
    403,
  ]);

  await org.apply('user.archive', { id: session.user_id });
  expect((await person.request('GET', '/sync')).status).toBe(401);
  await settle();
  expect(
    (await anyone.request('POST', '/auth/refresh', { refresh_token: session.refresh_token })).body.code,
  ).toBe('signed_out');
  expect((await person.request('GET', '/sync')).body.details).toEqual({ cause: 'revoked' });
  await person.ok('POST', '/sync/hand-in', { device_id: person.deviceId, changes: [] });
});

test('an organization that requires single sign-on gets it, and a stranger without a role gets no user', async () => {
  const { org, email, member } = await invited(['field_officer']);
  stytch.organizations.find(({ organization_id }) => organization_id === member.organization_id).isSsoOnly =
    true;
  const { body: next } = await open(lastLinkTo(email));
  expect(next.step).toBe('sso');

  async function throughSso(user: typeof stytch.ssoUser) {
    stytch.ssoUser = user;
    const { url } = await anyone.ok('POST', '/auth/sso', { org_code: next.org_code });
    return (await open((await fetch(url, { redirect: 'manual' })).headers.get('location')!)).body;
  }
  expect(await throughSso({ email, roles: [] })).toMatchObject({ step: 'done', org_id: org.orgId });
  expect((await throughSso({ email: 'visitor@example.org', roles: [] })).code).toBe('no_access');
  expect((await throughSso({ email: 'new@example.org', roles: ['facility_operator'] })).step).toBe('done');
  expect(await org.list('users')).toHaveLength(3);
});

test('a second factor is asked for', async () => {
  const { email, member } = await invited(['field_officer']);
  member.totp = '123456';
  const { body: step } = await open(lastLinkTo(email));
  expect(step).toMatchObject({ step: 'code', method: 'totp' });
  expect((await anyone.request('POST', '/auth/code', { ...step, code: '000000' })).body.code).toBe(
    'wrong_code',
  );
  expect((await anyone.ok('POST', '/auth/code', { ...step, code: '123456' })).step).toBe('done');
});

test('with Stytch down a session keeps working, nobody is signed out, and invitations go out later', async () => {
  const { org, email, session, person } = await signedIn(['field_officer']);
  stytch.isDown = true;
  onTestFinished(() => void (stytch.isDown = false));
  expect((await person.request('GET', '/sync')).status).toBe(200);
  expect(await anyone.request('POST', '/auth/link', { email })).toMatchObject({
    status: 503,
    body: { message: 'Sign-in unavailable, try again' },
  });
  expect(
    (await anyone.request('POST', '/auth/refresh', { refresh_token: session.refresh_token })).status,
  ).toBe(503);

  const late = await server.addUser(org, ['field_officer']);
  await settle();
  stytch.isDown = false;
  await settle();
  expect(memberFor(late)).toMatchObject({ status: 'invited' });
});

test.each([
  ['CI', 'fr'],
  ['PE', 'es'],
  ['ID', 'en'],
])('an invitation to an organization in %s is in its language', async (country, locale) => {
  const email = await server.addUser(await server.createOrg({ country }), ['field_officer']);
  await settle();
  expect(stytch.inbox.findLast(({ to }) => to === email)).toMatchObject({ locale });
});
