// Generated from the lists of routes and commands, over the demo's records, so that nothing new escapes it.
import { createHash } from 'node:crypto';
import { check } from '@trace/domain/commands/input';
import { ROLES } from '@trace/domain/organizations/roles';
import { RECORDS } from '@trace/domain/records/registry';
import { isRefusalCode } from '@trace/domain/refusals';
import fastify from 'fastify';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { inOrg } from '../../apps/server/src/database/database.ts';
import { prepareDemo } from '../../apps/server/src/demo/prepare.ts';
import { enforceAccess } from '../../apps/server/src/http/access.ts';
import { verify } from '../../apps/server/src/operator/verify.ts';
import { issueToken } from '../../apps/server/src/sign-in/credentials.ts';
import { change, Client, newId } from '../support/client.ts';
import { makePartners } from '../support/cooperative.ts';
import { startServer } from '../support/server.ts';
import { commandSamples, recordIdsOf, sampleOf } from './samples.ts';

const server = await startServer();
afterAll(() => server.stop());
const { db } = server.services;
await prepareDemo(server.services, () => undefined);

async function adminOf(org_id: string, roles: any[] = [...ROLES]) {
  const { id: user_id } = await db
    .selectFrom('users')
    .select('id')
    .where('org_id', '=', org_id)
    .executeTakeFirstOrThrow();
  return new Client(
    server.url,
    (await issueToken(db, { org_id, user_id, name: 'Test', roles, facility_ids: [] })).token,
    org_id,
  );
}

const home = await adminOf(
  (await db.selectFrom('organizations').select('id').where('code', '=', 'KAV').executeTakeFirstOrThrow()).id,
);
const ids = await recordIdsOf(server, home.orgId);
const samples = await commandSamples(server, ids);
const byRole = new Map(
  await Promise.all(ROLES.map(async (role) => [role, await adminOf(home.orgId, [role])] as const)),
);

const outsiders = {
  stranger: await server.createOrg(),
  partner: await server.createOrg(),
  'auditor with an expired Share': await server.createOrg({ type: 'auditor' }),
};
await makePartners(home, outsiders.partner);
const { id: lapsed } = await home.apply('share.grant', {
  id: newId(),
  to_org_id: outsiders['auditor with an expired Share'].orgId,
  scope: 'audit',
  expires: '2199-01-01',
});
await sql`update shares set expires = current_date - 2 where id = ${lapsed}`.execute(db);

const routes = Object.entries<any>((await home.get('/openapi.json')).paths)
  .flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([method, route]) => ({ ...route, path, method: method.toUpperCase() })),
  )
  .filter(({ path }) => path !== '/auth/sign-out');
const guarded = routes.filter((route) => route['x-access'] !== 'public');
const urlOf = ({ path }: any, id: string = newId()) =>
  path.replace('{records}', 'producers').replace(/\{\w+\}/g, id);

test('a route that names no rule stops the server from starting', () => {
  const app: any = fastify();
  enforceAccess(app, server.services);
  expect(() => app.get('/new', () => 'open')).toThrow(/does not say who may call it/);
});

test('nobody, and a revoked token, get 401 from every guarded route', async () => {
  const { id, token } = await home.ok('POST', '/api/tokens', { name: 'Revoked', roles: ['admin'] });
  await home.ok('DELETE', `/api/tokens/${id}`);
  expect(guarded.length).toBeGreaterThan(60);
  for (const route of guarded) {
    for (const bearer of ['', token])
      expect([
        route.path,
        (await new Client(server.url, bearer).request(route.method, urlOf(route))).status,
      ]).toEqual([route.path, 401]);
  }
});

test('each role gets 403 from the routes and commands that are not its own', async () => {
  for (const [role, client] of byRole) {
    for (const route of guarded.filter(
      ({ 'x-access': access }) => access !== 'member' && !access.includes(role),
    )) {
      expect([role, route.path, (await client.request(route.method, urlOf(route))).status]).toEqual([
        role,
        route.path,
        403,
      ]);
    }
    const denied = samples.filter(({ command }) => !command.roles.includes(role));
    const results = await client.push(...denied.map(({ command, data }) => change(command.type, data)));
    const expected = denied.map(({ command, data }) => [
      command.type,
      check(command.schema, data).problems ? 422 : 403,
    ]);
    expect(results.map(({ status }, index) => [denied[index].command.type, status])).toEqual(expected);
  }
});

test('a user limited to one facility changes no lot elsewhere', async () => {
  const idle = await home.create('facility', { name: 'Idle', kind: 'warehouse' });
  const limited = await home.withRoles(['field_officer', 'facility_operator'], [idle]);
  const before = await digestOf(home.orgId, ['lots', 'lot_events', 'purchases']);
  const [{ id: lot_id }] = (
    await sql<any>`select id from lots where org_id = ${home.orgId} and state = 'created' order by id limit 1`.execute(
      db,
    )
  ).rows;
  const aimed = samples.filter(({ command }) => command.module === 'traceability');
  await limited.push(
    ...aimed.flatMap(({ command, data }) => [
      change(command.type, data),
      change(command.type, { ...data, lot_id }),
    ]),
  );
  expect(await digestOf(home.orgId, ['lots', 'lot_events', 'purchases'])).toBe(before);
});

async function digestOf(orgId: string, tables: string[]) {
  const digest = createHash('sha256');
  for (const name of tables)
    digest.update(
      JSON.stringify(
        (
          await sql`select count(*), max(step), sum(version) from ${sql.table(name)} where org_id = ${orgId}`.execute(
            db,
          )
        ).rows,
      ),
    );
  return digest.digest('hex');
}

test.each(Object.entries(outsiders))(
  "the %s reads nothing of another organization's, and changes nothing there",
  async (_, outsider) => {
    const secrets = (await home.list('producers')).flatMap(({ id, name }) => [id, name]);
    for (const route of guarded.filter(({ method }) => method === 'GET')) {
      const own = ids[route.path.split('/')[2]];
      for (const id of route.path.includes('{')
        ? new Set([own ?? ids.lots, home.orgId, ids.producers])
        : [home.orgId]) {
        const { status, body } = await outsider.request('GET', `${urlOf(route, id)}?org_id=${home.orgId}`);
        const text = JSON.stringify(body);
        expect([
          route.path,
          status < 500,
          secrets.filter((secret) => secret !== id && text.includes(secret)),
        ]).toEqual([route.path, true, []]);
        if (own && id === own && route.path.endsWith('{id}'))
          expect([route.path, status === 403 || status === 404]).toEqual([route.path, true]);
      }
    }

    // An invitation or a Share is an offer, and does reach the other side.
    const guardedTables = RECORDS.map(({ name }) => name).filter(
      (name) => name !== 'partners' && name !== 'shares',
    );
    const before = await digestOf(home.orgId, guardedTables);
    await outsider.push(
      ...samples
        .filter(({ command }) => !command.type.startsWith('user.'))
        .map(({ command, data }) => change(command.type, data)),
    );
    expect(await digestOf(home.orgId, guardedTables)).toBe(before);
    for (const records of ['purchases', 'inspections', 'standings', 'findings'])
      expect([records, await outsider.list(records)]).toEqual([records, []]);
  },
);

test('row-level security alone hides every table from another organization', async () => {
  const { rows: tables } = await sql<any>`
    select relname as name, relrowsecurity as secured from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace and relname <> 'spatial_ref_sys' and has_table_privilege('trace_app', oid, 'select')`.execute(
    db,
  );
  expect(tables.filter(({ secured }) => !secured)).toEqual([]);
  await inOrg(db, newId(), async (tx) => {
    for (const { name } of tables)
      expect([name, (await sql`select from ${sql.table(name)} limit 1`.execute(tx)).rows]).toEqual([
        name,
        [],
      ]);
  });
});

const NASTY = [
  null,
  '',
  ' ',
  -1,
  0,
  0.0001,
  1e9,
  1e21,
  2 ** 31,
  true,
  [],
  [null],
  {},
  '\u0000',
  '\ud800',
  "'; drop table lots; --",
  '<script>',
  '=1+1',
  'x'.repeat(5000),
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '__proto__',
  'constructor',
  '999999999999999.999999',
];

function spoil(value: any, choices: number[], replacement: unknown): any {
  const keys = typeof value === 'object' && value ? Object.keys(value) : [];
  if (keys.length === 0 || choices.length === 0) return replacement;
  const key = keys[choices[0] % keys.length];
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: spoil(value[key], choices.slice(1), replacement),
  });
}

test('no input crashes a route', async () => {
  for (const route of guarded.filter(({ method }) => method !== 'DELETE')) {
    const query = (route.parameters ?? []).filter((parameter: any) => parameter.in === 'query');
    const body = route.requestBody?.content['application/json']?.schema;
    for (const [index, value] of ['%00', '-1', 'constructor', '9999-12-31', '1e21'].entries()) {
      const path = `${urlOf(route, index ? (ids[route.path.split('/')[2]] ?? ids.lots) : value)}?${query[index % query.length]?.name ?? 'q'}=${value}`;
      const { status } = await home.request(
        route.method,
        path,
        body &&
          spoil(
            sampleOf(body, () => ids.lots),
            [index],
            decodeURIComponent(value),
          ),
      );
      expect([route.method, path, status < 500]).toEqual([route.method, path, true]);
    }
  }
});

test('any spoilt command gets a coded answer, and the rest of its batch goes on', async () => {
  const spoiling = fc.tuple(
    fc.array(fc.nat(), { maxLength: 4, minLength: 1 }),
    fc.constantFrom<unknown>(...NASTY, ...Object.values(ids)),
  );
  const spoilings = await fc.sample(spoiling, { seed: 11, numRuns: 40 * samples.length, unbiased: true });
  for (const [orgId, group] of Map.groupBy(samples, ({ sentBy }) => sentBy ?? home.orgId)) {
    const sender = await adminOf(orgId);
    // Not the commands that would shut out the sender.
    for (const { command, data } of group.filter(
      (sample) => !/^(user|device|token|organization)\./.test(sample.command.type),
    )) {
      const fresh = () =>
        JSON.parse(
          (command.makes?.(data) ?? []).reduce(
            (text: string, id) => (id ? text.replaceAll(id, newId()) : text),
            JSON.stringify(data),
          ),
        );
      const batch = spoilings
        .splice(0, 40)
        .map(([choices, value]) => change(command.type, spoil(fresh(), choices, value)));
      const results = await sender.push(
        ...batch,
        change('facility.create', { id: newId(), name: 'After', kind: 'warehouse' }),
      );
      expect(results.pop().status).toBe(200);
      expect(
        batch.filter(
          (_, index) =>
            results[index].status !== 200 &&
            (!isRefusalCode(results[index].code) || results[index].code === 'could_not_apply'),
        ),
      ).toEqual([]);
    }
  }
  expect((await verify(db)).faults).toEqual([]);
}, 180_000);

test('input past a limit is refused', async () => {
  const deep = JSON.parse(`${'['.repeat(500)}${']'.repeat(500)}`);
  const push = async (changes: unknown[]) =>
    (await home.request('POST', '/sync', { device_id: 'd', changes })).body.code;
  expect(await push([change('lot.intake', { supplier: deep })])).toBe('bad_request');
  expect(await push(Array(1001).fill(change('lot.intake', {})))).toBe('bad_request');
  const ring = Array.from({ length: 20_001 }, (_, index) => [index / 1e6, index % 2]);
  const plot = {
    id: newId(),
    producer_id: ids.producers,
    commodity_id: ids.commodities,
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
  expect((await home.send('plot.create', plot)).code).toBe('too_many_points');
});
