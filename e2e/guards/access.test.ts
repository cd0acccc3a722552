// Generated from the lists of routes, commands and tables, so that nothing new escapes it.
import { ROLES } from '@trace/domain/engine/roles';
import { commandOfType, RECORDS } from '@trace/domain/modules';
import { placementOf } from '@trace/domain/replica/placements';
import fastify from 'fastify';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { inOrg } from '../../apps/server/src/database/database.ts';
import { enforceAccess } from '../../apps/server/src/http/access.ts';
import { grant } from '../support/certification.ts';
import { change, Client, newId } from '../support/client.ts';
import { makePartners } from '../support/cooperative.ts';
import { bodyOf, leavesOf, replaced, urlOf } from './samples.ts';
import { openStage, type Sample } from './stage.ts';

const stage = await openStage();
const { server, routes } = stage;
const home = await stage.clientOf(stage.home.login.org_id);
const guarded = routes.filter(({ access, path }) => access !== 'public' && path !== '/auth/sign-out');
const TABLES = RECORDS.map(({ name }) => name);

const stateOf = (tables: string[]) =>
  server.query(
    tables
      .map(
        (name) => `select '${name}' as name, count(*), max(step) from ${name} where org_id = '${home.orgId}'`,
      )
      .join(' union all '),
  );

/** The answers to a command with the id of another organization's record in one place, for each place. */
const withForeignIds: { type: string; place: string; status: number }[] = [];
/** The answers to a user who works at a facility where nothing happens. */
const fromElsewhere = new Map<string, number>();

/** The answers to a user of an empty section, for each command that names a row of any section. */
const fromOtherSection = new Map<string, number>();
const PLACED = RECORDS.filter(placementOf).map(({ name }) => name);

const neighbourId = stage.neighbour.login.org_id;
/** A recall reaches wherever the goods are, and the others are not about a place. */
const NOT_AT_A_FACILITY =
  /^(recall\.issue|credit\.open|product\.|recipe\.|brand\.|process_type\.|buyer\.|supplier|contract\.|shipment\.(refuse|check_seals))/;
/** Other organizations' ids are what these are for. An import notes a row as refused if it names none of its own records. */
const ABOUT_OTHERS = /^(finding\.record|import\.note_rows|standard\.apply)/;

/** Each variation is sent just before the command itself, which then applies. So only the variation is at fault. */
const samples = await stage.tour(async ({ type, data, orgId }: Sample, phone) => {
  const owner = phone === stage.home ? stage.neighbour : stage.home;
  const variations = leavesOf(ABOUT_OTHERS.test(type) ? {} : data).flatMap(([path, value]) => {
    const table =
      typeof value === 'string' &&
      TABLES.find((name) => phone.storedRows(name).some(({ id }) => id === value));
    const isNew =
      commandOfType(type)!
        .makes?.(data)
        .includes(value as string) ||
      (table === 'overrules' && path[0] === 'id');
    const foreign =
      table &&
      !isNew &&
      (owner.storedRows(table).find(({ id }) => !phone.storedRows(table).some((own) => own.id === id))
        ?.id as string);
    return foreign ? [{ place: path.join('.'), change: change(type, replaced(data, path, foreign)) }] : [];
  });
  const results = await (await stage.clientOf(orgId)).push(...variations.map((each) => each.change));
  for (const [index, { status }] of results.entries())
    withForeignIds.push({ type, place: variations[index].place, status });

  // A case stays with the worker who owns it, whatever their sections.
  const namesPlacedRow = leavesOf(data).some(
    ([, value]) =>
      PLACED.some((name) =>
        phone
          .storedRows(name)
          .some(
            ({ id, owner_id }) => id === value && !(name === 'cases' && owner_id === phone.login.user_id),
          ),
      ) &&
      !commandOfType(type)!
        .makes?.(data)
        .includes(value as string),
  );
  // An import is its author's own, and every token here has the same owner.
  // So is a site's inspection, whose inspector may close its actions.
  const isOwnVisit =
    type === 'corrective_action.close' &&
    phone.storedRows('corrective_actions').find(({ id }) => id === data.id).facility_id;
  // What was asked about a supplier, or at a site of no section, is everyone's.
  const isEveryones =
    type.startsWith('submission.') &&
    phone
      .storedRows('submissions')
      .some(({ id, producer_id, lot_id }) => id === data.id && !producer_id && !lot_id);
  if (
    namesPlacedRow &&
    !isOwnVisit &&
    !isEveryones &&
    !commandOfType(type)!.reachesGuests &&
    type !== 'import.note_rows'
  ) {
    const limited = await stage.clientOf(
      orgId,
      ROLES.filter((role) => role !== 'admin'),
      [],
      [newId()],
    );
    fromOtherSection.set(type, (await limited.send(type, data)).status);
  }

  if (commandOfType(type)!.module === 'traceability' && !NOT_AT_A_FACILITY.test(type)) {
    const limited = await stage.clientOf(orgId, [...ROLES], [newId()]);
    fromElsewhere.set(type, (await limited.send(type, data)).status);
  }
});
const ids = stage.idsOn(stage.home);
const idFor = ({ path }: any) =>
  path.includes('audits')
    ? home.orgId
    : (ids[path.split('/').findLast((part: string) => part in ids)] ?? ids.lots);

test('a route that names no rule stops the server from starting', () => {
  const app: any = fastify();
  enforceAccess(app, server.db, () => Promise.reject(new Error()), 1);
  expect(() => app.get('/new', () => 'open')).toThrow(/does not say who may call it/);
});

test('only these routes are open to anyone', () => {
  expect(
    [
      ...new Set<string>(routes.filter(({ access }) => access === 'public').map(({ path }) => path)),
    ].toSorted(),
  ).toEqual([
    '/01/{gtin}/10/{code}',
    '/api/photos/file',
    '/api/photos/shared',
    '/auth/admit',
    '/auth/invitation',
    ...['answers', 'documents', 'file', 'organization', 'plots', 'replies', 'withdrawals'].map(
      (step) => `/auth/invitation/${step}`,
    ),
    '/auth/link',
    '/auth/options',
    '/auth/session',
    '/auth/setup',
    '/auth/setup/link',
    '/g/{org}',
    '/g/{org}/answer',
    '/health',
    '/openapi.json',
    '/t/pictures/org/{org}/{file}',
    '/t/{id}',
  ]);
});

test('nobody, and a revoked token, get 401 from every guarded route', async () => {
  const { id, token } = await home.ok('POST', '/api/tokens', { name: 'Revoked', roles: ['admin'] });
  await home.ok('DELETE', `/api/tokens/${id}`);
  for (const bearer of ['', token]) {
    const caller = new Client(stage.url, bearer);
    for (const route of guarded)
      expect([route.path, (await caller.request(route.method, urlOf(route, idFor(route)))).status]).toEqual([
        route.path,
        401,
      ]);
  }
});

test.each(ROLES)('the role %s gets 403 from each route and command that is not its own', async (role) => {
  const client = await stage.clientOf(home.orgId, [role]);
  for (const route of guarded.filter(({ access }) => access !== 'member' && !access.includes(role)))
    expect([route.path, (await client.request(route.method, urlOf(route, idFor(route)))).status]).toEqual([
      route.path,
      403,
    ]);

  const results = await client.push(
    ...samples
      .map(({ type, data }) => change(type, data))
      .filter(({ type }) => !commandOfType(type)!.roles.includes(role)),
  );
  expect(new Set(results.map(({ code }) => code))).toEqual(new Set(['role_not_allowed']));
});

test('a user limited to one facility is refused each command on goods elsewhere', () => {
  expect(fromElsewhere.size).toBeGreaterThan(15);
  expect([...fromElsewhere].filter(([, status]) => status !== 403)).toEqual([]);
});

test("a user limited to one section is refused each command on another's rows", () => {
  expect(fromOtherSection.size).toBeGreaterThan(40);
  expect([...fromOtherSection].filter(([, status]) => status !== 403)).toEqual([]);
});

test('nor can a user of one facility change goods elsewhere through any route, an import included', async () => {
  const limited = await stage.clientOf(home.orgId, [...ROLES], [newId()]);
  const before = await stateOf(['lots', 'lot_events', 'purchases']);
  for (const route of guarded.filter(({ method }) => method !== 'GET'))
    await limited.request(route.method, urlOf(route, idFor(route)), bodyOf(route, idFor(route)));

  const [[producer], [commodity], [facility]] = await Promise.all(
    ['producers', 'commodities', 'facilities'].map(home.list),
  );
  const response = await fetch(
    `${stage.url}/api/imports/purchases?paid=false&facility_id=${facility.id}&commodity_id=${commodity.id}`,
    {
      method: 'POST',
      headers: { authorization: `Bearer ${limited.token}` },
      body: `Producer code,Date,Net kg,Price per kg,Currency,Receipt no\n${producer.code},2026-10-21,5,1800,XOF,A1`,
    },
  );
  expect(await response.json()).toMatchObject({ rows: [{ problems: [{ code: 'facility_not_allowed' }] }] });
  expect(await stateOf(before.map(({ name }) => name))).toEqual(before);
});

test("the id of another organization's record inside a command is refused", () => {
  expect(withForeignIds.length).toBeGreaterThan(100);
  expect(withForeignIds.filter(({ status }) => status === 200)).toEqual([]);
});

async function auditorWith(spoil?: string) {
  const auditor = await stage.createOrg('auditor');
  const id = await grant(home, auditor, 'audit');
  if (spoil) await server.query(`update shares set ${spoil} where id = '${id}'`);
  return auditor;
}

const EVIDENCE =
  `producers plots standings standards requirements certificates inspections corrective_actions exceptions
  sections facilities commodities seasons purchases lots lot_events forms submissions`.split(/\s+/);
/** Rows that evidence names by id, though they cannot be read. */
// A claim's change has its lot's id.
const NAMED_BY_EVIDENCE = ['claim_changes', 'users', 'recalls', 'suppliers'];

test.each([
  ['another organization', () => stage.createOrg(), []],
  [
    'a partner',
    () => stage.createOrg().then(async (partner) => (await makePartners(home, partner), partner)),
    [],
  ],
  ['an auditor with a live grant', () => auditorWith(), EVIDENCE],
  ['an auditor with an expired grant', () => auditorWith('expires = current_date - 2'), []],
  ['an auditor with a revoked grant', () => auditorWith('revoked_at = now()'), []],
])('%s reads only what was opened to it, and changes nothing', async (_, create, opened: string[]) => {
  const outsider = await create();
  const before = await stateOf(TABLES.filter((name) => name !== 'partners' && name !== 'shares'));

  let seen = '';
  for (const route of guarded.filter(
    ({ path }) => !/^\/api\/(exports|imports)\/|^\/api\/catalogue/.test(path),
  )) {
    const id = idFor(route);
    const { status, body } = await outsider.request(
      route.method,
      `${urlOf(route, id)}?org_id=${home.orgId}`,
      bodyOf(route, id),
    );
    expect([route.path, status < 500]).toEqual([route.path, true]);
    const isOpened =
      route.method === 'GET' &&
      opened.length > 0 &&
      (route.path.includes('audits') || opened.some((name) => route.path === `/api/${name}/{id}`));
    if (route.path.includes('{id}') && !isOpened)
      expect([route.path, status === 403 || status === 404]).toEqual([route.path, true]);
    if (status === 200) seen += JSON.stringify(body);
  }
  for (const { path } of guarded.filter((route) => /^\/api\/exports\/.*(csv|json|kml)$/.test(route.path)))
    seen += JSON.stringify(await outsider.get(path));
  const read = TABLES.filter(
    (name) => name !== 'organizations' && stage.home.storedRows(name).some(({ id }) => seen.includes(id)),
  );
  expect(
    read
      .filter((name) => opened.length === 0 || ![...NAMED_BY_EVIDENCE, 'erasures'].includes(name))
      .toSorted(),
  ).toEqual(opened.toSorted());
  expect(seen).not.toContain('"price_per_kg":"');

  // Recording a finding is what a live grant is for.
  const tried = samples.filter(({ type }) => !(opened.length > 0 && type === 'finding.record'));
  await outsider.push(...tried.map(({ type, data }) => change(type, data)));
  expect(await stateOf(before.map(({ name }) => name))).toEqual(before);
});

test("with the application's check taken away, row-level security hides and guards every table", async () => {
  const tables = await server.query(`
    select relname as name, relrowsecurity as secured, has_table_privilege('trace_app', oid, 'insert') as insertable from pg_class
    where relkind in ('r', 'p') and relnamespace = 'public'::regnamespace and relname <> 'spatial_ref_sys' and has_table_privilege('trace_app', oid, 'select')`);
  expect(tables.filter(({ secured }) => !secured)).toEqual([]);
  const asNeighbour = (text: string) =>
    inOrg(server.db, neighbourId, async (tx) => (await sql.raw(text).execute(tx)).rows);
  for (const { name, insertable } of tables) {
    expect([name, await asNeighbour(`select from ${name} where org_id <> '${neighbourId}'`)]).toEqual([
      name,
      [],
    ]);
    if (insertable)
      await expect(asNeighbour(`insert into ${name} (org_id) values ('${home.orgId}')`)).rejects.toThrow(
        /row-level security/,
      );
  }
});
