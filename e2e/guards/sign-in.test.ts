import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { Client, newId } from '../support/client.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());
const query = async (text: string) => (await sql.raw<any>(text).execute(server.services.db)).rows;
beforeEach(async () => void (await query('delete from rate_limits')));

const anyone = new Client(server.url);
const coop = await server.cooperative();
const org_id = coop.api.orgId;
const linkToken = async (email: string) => new URL(await server.linkFor(email)).searchParams.get('token')!;
const admit = (token: string) => anyone.request('POST', '/auth/admit', { token });

async function passFor(): Promise<string> {
  const id = await coop.api.create('user', { name: 'No email', roles: ['field_officer'] });
  return /pass_[\w-]+/.exec(JSON.stringify(await coop.api.ok('POST', `/api/users/${id}/pass`)))![0];
}

test('a link, a ticket and a pass work once, also when they are used many times at once', async () => {
  async function onlyWinner(use: () => ReturnType<typeof admit>) {
    const answers = await Promise.all(Array.from({ length: 5 }, use));
    expect(answers.map(({ status }) => status).toSorted((a, b) => a - b)).toEqual([200, 401, 401, 401, 401]);
    return answers.find(({ status }) => status === 200)!.body;
  }
  const [link, pass] = [await linkToken(await server.addUser(coop.api, ['admin'])), await passFor()];
  const { ticket } = await onlyWinner(() => admit(link));
  await onlyWinner(() => anyone.request('POST', '/auth/session', { ticket, org_id }));
  await onlyWinner(() => admit(pass));
});

test('a link ends after an hour, a pass after 15 minutes, a ticket after 10, and a session after 180 days', async () => {
  const email = await server.addUser(coop.api, ['admin']);
  const { ticket } = (await admit(await linkToken(email))).body;
  const [link, pass] = [await linkToken(email), await passFor()];
  const session = new Client(server.url, (await server.signIn(email, org_id)).token);
  const wait = (minutes: number) =>
    query(`update one_time_secrets set expires_at = expires_at - interval '${minutes} minutes'`);

  await wait(10);
  expect((await anyone.request('POST', '/auth/session', { ticket, org_id })).body.code).toBe('link_expired');
  await wait(5);
  expect((await admit(pass)).body.code).toBe('link_expired');
  await wait(45);
  expect((await admit(link)).body.code).toBe('link_expired');
  await session.get('/sync');
  await query(`update credentials set expires_at = expires_at - interval '180 days'`);
  expect((await session.request('GET', '/sync')).status).toBe(401);
});

test('no table holds a secret, and what is stored in its place opens nothing', async () => {
  const email = await server.addUser(coop.api, ['admin']);
  const link = await linkToken(email);
  const { ticket } = (await admit(link)).body;
  const { token } = await anyone.ok('POST', '/auth/session', { ticket, org_id });
  const secrets = [
    link,
    ticket,
    token,
    await linkToken(email),
    await passFor(),
    (await coop.api.withRoles(['admin'])).token,
  ];

  let dump = '';
  for (const { tablename } of await query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'spatial_ref_sys'`,
  ))
    dump += JSON.stringify(await query(`select * from ${tablename}`));
  expect(dump).toContain(email);
  expect(secrets.filter((secret) => dump.includes(secret.slice(-20)))).toEqual([]);
  for (const { secret_hash } of await query(
    'select secret_hash from credentials union all select secret_hash from one_time_secrets',
  )) {
    expect((await new Client(server.url, secret_hash).request('GET', '/sync')).status).toBe(401);
    expect((await admit(secret_hash)).status).toBe(401);
  }
});

test('a member and a stranger get the same answers, up to and past the limit of 10 links', async () => {
  await sql`delete from rate_limits`.execute(server.services.db);
  async function answersTo(email: string) {
    const answers = [];
    for (let count = 0; count < 11; count++)
      answers.push(await anyone.request('POST', '/auth/link', { email }));
    const texts = server.inbox
      .filter(({ to }) => to === email)
      .map(({ subject, text }) => subject + text.replace(/token=\S+/, ''));
    return { answers, texts };
  }
  const member = await answersTo(await server.addUser(coop.api, ['admin']));
  expect(await answersTo('stranger@example.org')).toEqual(member);
  expect(member.answers.map(({ status }) => status)).toEqual([...Array(10).fill(202), 429]);

  await sql`delete from rate_limits`.execute(server.services.db);
  const { ticket } = (await admit(await linkToken('outsider@example.org'))).body;
  const enter = (id: string) => anyone.request('POST', '/auth/session', { ticket, org_id: id });
  expect(await enter(org_id)).toEqual(await enter(newId()));
});

test('one caller can have only 10 strangers mailed in an hour, and members still get their links', async () => {
  await sql`delete from rate_limits`.execute(server.services.db);
  for (let count = 0; count < 30; count++)
    expect((await anyone.request('POST', '/auth/link', { email: `${count}@strangers.example` })).status).toBe(
      202,
    );
  expect(server.inbox.filter(({ to }) => to.endsWith('@strangers.example'))).toHaveLength(10);
  expect(await linkToken(await server.addUser(coop.api, ['admin']))).toMatch(/^link_/);
});

test.each(['link', 'admit', 'session', 'setup'])(
  '/auth/%s takes 120 requests a minute from one address, whatever it claims to be',
  async (name) => {
    const statuses = [];
    for (let count = 0; count < 121; count++) {
      const headers = { 'x-forwarded-for': `192.0.2.${count}` };
      statuses.push((await fetch(`${server.url}/auth/${name}`, { method: 'POST', headers })).status);
    }
    expect(statuses.slice(119)).toEqual([400, 429]);
  },
);

test('every kind of answer has the security headers, and a policy that runs no inline or foreign script', async () => {
  const lot = await coop.buy(await coop.addProducer('Aya'), 5);
  for (const path of ['/', '/sign-in?token=x', `/t/${lot}`, '/api/lots', '/health', '/no/such/page']) {
    const headers = Object.fromEntries(
      (await fetch(server.url + path, { headers: { accept: 'text/html' } })).headers,
    );
    expect([path, headers]).toMatchObject([
      path,
      {
        'x-content-type-options': 'nosniff',
        'referrer-policy': 'no-referrer',
        'x-frame-options': 'SAMEORIGIN',
        'strict-transport-security': expect.stringContaining('max-age'),
      },
    ]);
    expect(headers['content-security-policy']).toMatch(
      /default-src 'none'|script-src 'self' 'wasm-unsafe-eval';/,
    );
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  }
  const own = await fetch(`${server.url}/api/lots`, {
    headers: { authorization: `Bearer ${coop.api.token}` },
  });
  expect(own.headers.get('cache-control')).toBe('no-store');
});
