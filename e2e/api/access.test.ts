import { allColumns } from '@trace/domain/engine/record-type';
import { COMMANDS, RECORDS } from '@trace/domain/modules';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { inOrg } from '../../apps/server/src/database/database.ts';
import { change, Client, newId } from '../support/client.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
const anyone = new Client(server.url);
afterAll(() => server.stop());

const tokenIn = (link: string) => new URL(link).searchParams.get('token');

test('a link goes by mail only, works once, and opens only its own organizations', async () => {
  const [one, other] = [
    await server.createOrg({ admin_email: 'Both@example.org' }),
    await server.createOrg({ admin_email: 'both@example.org' }),
  ];
  const foreign = await server.createOrg();
  const asked = await anyone.request('POST', '/auth/link', { email: 'both@example.org' });
  expect(asked).toEqual(await anyone.request('POST', '/auth/link', { email: 'nobody@example.org' }));
  expect(asked.body).toEqual({});

  const token = tokenIn(await server.linkFor('both@example.org'));
  const { ticket, organizations } = await anyone.ok('POST', '/auth/admit', { token });
  expect(organizations.map((org) => org.org_id)).toEqual([one.orgId, other.orgId]);
  expect(await anyone.request('POST', '/auth/admit', { token })).toMatchObject({
    status: 401,
    body: { message: 'Link expired' },
  });
  expect(await anyone.request('POST', '/auth/session', { ticket, org_id: foreign.orgId })).toMatchObject({
    status: 403,
    body: { message: 'No access to this organization' },
  });

  const person = new Client(
    server.url,
    (await anyone.ok('POST', '/auth/session', { ticket, org_id: one.orgId })).token,
  );
  expect((await person.ok('POST', '/auth/switch', { org_id: other.orgId })).org_id).toBe(other.orgId);
  expect((await one.request('POST', '/auth/switch', { org_id: other.orgId })).status).toBe(403);
  await person.ok('POST', '/auth/sign-out');
  expect((await person.request('GET', '/sync')).status).toBe(401);
});

test('a link past its hour has expired', async () => {
  const token = tokenIn(await server.linkFor('late@example.org'));
  await sql`update one_time_secrets set expires_at = expires_at - interval '61 minutes' where subject = 'late@example.org'`.execute(
    server.services.db,
  );
  expect((await anyone.request('POST', '/auth/admit', { token })).body.code).toBe('link_expired');
});

test('without --demo there is no one-click sign-in', async () => {
  const org = await server.createOrg({ admin_email: 'someone@demo.example' });
  expect((await anyone.get('/auth/options')).demo).toEqual([]);
  expect(
    (await anyone.request('POST', '/auth/demo', { user_id: (await org.list('users'))[0].id })).status,
  ).toBe(404);
});

test('roles and facilities limit what may be written', async () => {
  const coop = await server.cooperative();
  const producer = await coop.addProducer('Aya');
  const operator = await coop.api.withRoles(['facility_operator']);
  const elsewhere = await coop.api.withRoles(['field_officer'], [coop.warehouseX]);
  expect(await operator.send('purchase.record', coop.purchase(producer, 5))).toMatchObject({
    status: 403,
    code: 'role_not_allowed',
  });
  expect(await elsewhere.send('purchase.record', coop.purchase(producer, 5))).toMatchObject({
    status: 403,
    code: 'facility_not_allowed',
  });
  expect((await elsewhere.send('lot.dispatch', { lot_id: await coop.buy(producer, 5) })).status).toBe(403);
  expect(
    (
      await elsewhere.send('producer.set_status', {
        producer_id: producer,
        status: 'compliant',
        reason: 'Mine',
      })
    ).status,
  ).toBe(403);
  expect((await operator.request('POST', '/api/tokens', { name: 'More', roles: ['admin'] })).status).toBe(
    403,
  );
  expect(
    (await coop.api.request('POST', '/api/tokens', { name: 'Audit', roles: ['auditor'] })).body.code,
  ).toBe('role_needs_auditing_body');
});

test('an operator reads names and codes, but no price or village', async () => {
  const coop = await server.cooperative();
  await coop.buy(await coop.addProducer('Aya'), 5, { price_per_kg: '1234.56' });
  const operator = await coop.api.withRoles(['facility_operator']);
  const everything = JSON.stringify([
    await operator.get('/sync'),
    await operator.list('purchases'),
    await operator.list('producers'),
  ]);
  expect(everything).toContain('Aya');
  expect(everything).not.toMatch(/1234\.56|Touadji|@example/);
  expect((await operator.request('GET', '/api/plots')).status).toBe(403);
});

test("another organization's records are not found, also with the application's check taken away", async () => {
  const [one, other] = [await server.cooperative(), await server.cooperative()];
  const producer = await one.addProducer('Aya');
  const lot = await one.buy(producer, 5);
  for (const path of [
    `producers/${producer}`,
    `lots/${lot}`,
    `lots/${lot}/origins`,
    `lots/${lot}/downstream`,
    `lots/${lot}/destinations`,
  ]) {
    expect((await other.api.request('GET', `/api/${path}`)).status).toBe(404);
  }
  expect((await other.api.send('purchase.record', other.purchase(producer, 5))).code).toBe('not_found');
  expect((await anyone.request('GET', `/api/lots/${lot}`)).status).toBe(401);

  const asOther = (query: any) =>
    inOrg(server.services.db, other.api.orgId, async (tx) => (await query.execute(tx)).rows);
  expect(await asOther(sql`select * from producers`)).toEqual([]);
  await expect(asOther(sql`update facilities set org_id = ${one.api.orgId}`)).rejects.toThrow(
    /row-level security/,
  );
  await expect(asOther(sql`select * from credentials`)).rejects.toThrow(/permission denied/);
  await one.api.apply('lot.write_off', { lot_id: lot, qty: 1, reason: 'Spilt' });
  for (const change of [sql`qty_g = 1`, sql`note = 'Rewritten'`, sql`qty_g = 1, note = '—'`])
    await expect(
      inOrg(server.services.db, one.api.orgId, (tx) => sql`update lot_events set ${change}`.execute(tx)),
    ).rejects.toThrow(/permission denied/);
});

test('the last admin stays', async () => {
  const org = await server.createOrg();
  const [{ id }] = await org.list('users');
  expect((await org.send('user.archive', { id })).code).toBe('last_admin');
  expect((await org.send('user.update', { id, base_version: 1, roles: ['field_officer'] })).code).toBe(
    'last_admin',
  );
});

test('lists come in pages that miss nothing', async () => {
  const org = await server.createOrg();
  await org.push(
    ...Array.from({ length: 130 }, (_, index) =>
      change('producer.create', { id: newId(), code: `${index}`, name: 'N', consent: true }),
    ),
  );
  const first = await org.get('/api/producers');
  const second = await org.get(`/api/producers?after=${first.next}`);
  expect([first.items.length, second.items.length, second.next]).toEqual([100, 30, null]);
  expect(new Set([...first.items, ...second.items].map(({ code }) => code)).size).toBe(130);
  expect((await org.request('GET', '/api/producers?limit=1001')).body.code).toBe('bad_request');
});

test('without consent, nothing of the person is kept', async () => {
  const org = await server.createOrg();
  expect(
    (await org.send('producer.create', { id: newId(), code: 'X', name: 'Unwilling', consent: false })).code,
  ).toBe('consent_required');
  await org.create('producer', { code: 'Y', name: 'Willing', consent: true });
  const dump = async (table: string) =>
    JSON.stringify((await sql`select * from ${sql.table(table)}`.execute(server.services.db)).rows);
  expect(await dump('changes')).not.toMatch(/willing/i);
  expect(await dump('change_personal')).toContain('Willing');
  expect(await dump('change_personal')).not.toContain('Unwilling');
});

test('each record has the columns that it declares, under row-level security', async () => {
  for (const record of RECORDS) {
    const { rows } = await sql<any>`
      select attname, relrowsecurity from pg_attribute join pg_class on pg_class.oid = attrelid
      where attrelid = ${record.name}::text::regclass and attnum > 0 and not attisdropped`.execute(
      server.services.db,
    );
    expect(rows.map((row) => row.attname)).toEqual(expect.arrayContaining(Object.keys(allColumns(record))));
    expect(rows[0].relrowsecurity).toBe(true);
  }
});

test('the OpenAPI document has every command and record', async () => {
  const { paths, components } = await anyone.get('/openapi.json');
  expect(Object.keys(components.schemas)).toEqual(expect.arrayContaining(COMMANDS.map(({ type }) => type)));
  expect(Object.keys(paths)).toEqual(expect.arrayContaining(RECORDS.map(({ name }) => `/api/${name}/{id}`)));
  expect(components.schemas['purchase.record'].properties.data.required).toContain('net_kg');
});
