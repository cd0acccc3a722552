import { offenceOf, fullTimeWage } from '@trace/domain/fair-work/work';
import { presetOf } from '@trace/domain/fair-work/rules';
import { unzipSync } from 'fflate';
import { sql } from 'kysely';
import { mkdtempSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { change, Client, newId } from '../support/client.ts';
import { makePartners } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { tablesHolding } from '../support/search.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);
const THIS_YEAR = new Date().getUTCFullYear();

async function withCaseWorker() {
  const coop = await server.cooperative();
  const phone = await openPhone(server, coop.api, ['case_worker']);
  const worker = new Client(server.url, phone.session.token, coop.api.orgId);
  return { ...coop, phone, worker, aya: await coop.addProducer('Aya Koné') };
}

const raise = (orgId: string, fields: Record<string, string>) =>
  fetch(`${server.url}/g/${orgId}`, { method: 'POST', body: new URLSearchParams(fields) });

test.each([
  ['CI', 2015, 1, [], 'too_young'],
  ['CI', 2013, 10, [], undefined],
  ['CI', 2013, 11, [], 'too_long'],
  ['GH', 2013, 14, [], undefined],
  ['GH', 2011, 40, [], undefined],
  ['CI', 2011, 40, [], 'too_long'],
  ['GH', 2009, 1, ['Sharp tools'], 'hazardous'],
  ['GH', 2008, 60, ['Sharp tools'], undefined],
])(
  'in %s in 2027, someone born in %i who works %i hours at %j: %s',
  (country, birth_year, hours_per_week, hazards, offence) => {
    expect(offenceOf({ birth_year, hours_per_week, hazards }, presetOf(country), '2027-06-01')).toBe(offence);
  },
);

test("the manual's wages come to a month of full weeks", () => {
  const monthly = (wage: string, wage_per: any, hours_per_week: number | null) =>
    fullTimeWage({ wage, wage_per, hours_per_week }, presetOf('CI'));
  expect([monthly('2500', 'day', null), monthly('400', 'hour', 10), monthly('45000', 'month', 24)]).toEqual([
    65_000, 83_200, 90_000,
  ]);
});

test('a marker in a case is found nowhere but with its case workers', async () => {
  const { api, aya, phone, worker } = await withCaseWorker();
  const file = join(mkdtempSync(join(process.env.TEST_SCRATCH!, 'phone-')), 'officer.db');
  const [officer, admin] = [
    await openPhone(server, api, ['field_officer'], file),
    await openPhone(server, api, ['admin', 'ims_manager']),
  ];
  const id = newId();
  await officer.run('case.report', { id, kind: 'harassment', text: 'SECRET report', producer_id: aya });
  expect(await officer.rows('cases')).toEqual([]);
  await officer.sync();
  await phone.sync();
  await phone.run('case.add_step', { id: newId(), case_id: id, kind: 'investigation', text: 'SECRET step' });
  await phone.run('case.update', { id, base_version: 1, contact: 'SECRET contact' });
  for (const each of [phone, officer, admin]) await each.sync();

  expect(await worker.get(`/api/cases/${id}`)).toMatchObject({
    text: 'SECRET report',
    contact: 'SECRET contact',
    source: 'officer',
  });
  expect(await tablesHolding(server, 'SECRET')).toEqual(['cases']);
  expect(await admin.rows('cases')).toEqual([]);
  expect((await api.request('GET', '/api/cases')).status).toBe(403);
  expect((await api.send('case.open', { id: newId(), kind: 'safety', text: 'x' })).code).toBe(
    'role_not_allowed',
  );

  const auditor = await server.createOrg({ type: 'auditor' });
  const share = await api.apply('share.grant', {
    id: newId(),
    to_org_id: auditor.orgId,
    scope: 'audit',
    expires: '2199-01-01',
  });
  const archive = await fetch(`${server.url}/api/exports/everything.zip`, {
    headers: { authorization: `Bearer ${api.token}` },
  });
  const seen = [
    Buffer.concat(Object.values(unzipSync(new Uint8Array(await archive.arrayBuffer())))).toString(),
    ...(await Promise.all(['/sync', '/api/changes', `/api/producers/${aya}/export`].map(api.get))),
    await auditor.get(`/api/shares/${share.id}/totals`),
    await auditor.get(`/api/audits/${api.orgId}/history/producers/${aya}`),
  ];
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`SECRET|case\\.report|${id}`));
  await officer.device.close();
  expect(readFileSync(file, 'latin1')).not.toContain('SECRET');

  await api.apply('user.update', { id: phone.session.user_id, base_version: 99, roles: ['field_officer'] });
  await phone.sync();
  expect(JSON.stringify([await phone.rows('cases'), await phone.rows('outbox')])).not.toContain('SECRET');
});

test("a report that is handed in reaches the case workers without a manager, and isn't logged", async () => {
  const { api, worker } = await withCaseWorker();
  const officer = await api.withRoles(['field_officer']);
  const report = change('case.report', { id: newId(), kind: 'safety', text: 'HIDDEN' });
  await officer.ok('POST', '/sync/hand-in', { device_id: newId(), changes: [report] });
  expect((await api.get('/api/hand-ins')).items).toEqual([]);
  expect(await worker.list('cases')).toMatchObject([{ text: 'HIDDEN' }]);
  expect(await tablesHolding(server, 'HIDDEN')).toEqual(['cases']);

  const flood = Array.from({ length: 51 }, () =>
    change('case.report', { id: newId(), kind: 'safety', text: 'HIDDEN' }),
  );
  await officer.ok('POST', '/sync/hand-in', { device_id: newId(), changes: flood });
  const waiting = await api.get('/api/hand-ins');
  expect([(await worker.list('cases')).length, waiting.total]).toEqual([50, 2]);
  expect(JSON.stringify(waiting)).not.toContain('HIDDEN');
});

test('a grievance or a report finds a reader when every case worker has other sections', async () => {
  const { api, aya, phone, worker } = await withCaseWorker();
  const section_ids = [await api.create('section', { name: 'North' })];
  await api.apply('user.update', { id: phone.session.user_id, base_version: 99, section_ids });
  await raise(api.orgId, { text: 'No wages' });
  await api.apply('case.report', { id: newId(), kind: 'safety', text: 'No gloves', producer_id: aya });
  expect(new Set((await worker.list('cases')).map(({ text }) => text))).toEqual(
    new Set(['No gloves', 'No wages']),
  );
});

test('a contact that is added after going back to the form is not lost', async () => {
  const { api, worker } = await withCaseWorker();
  for (const contact of ['', '0700000001'])
    await raise(api.orgId, { code: 'AAAACCCCDDDD', text: 'No wages', contact });
  expect((await worker.list('cases')).map(({ contact }) => contact)).toContain('0700000001');
});

test('a child has stopped only after two clear follow-ups three months apart, and a relapse opens the case again', async () => {
  const { api, aya, worker } = await withCaseWorker();
  const case_id = newId();
  await worker.apply('case.open', {
    id: case_id,
    kind: 'child_labour',
    text: 'Weeding',
    producer_id: aya,
    birth_year: THIS_YEAR - 11,
    opened_on: daysAgo(300),
  });
  const totals = () => api.get('/api/dashboards/fair-work');
  const step = (kind: string, ago: number, found = {}) =>
    worker.apply('case.add_step', { id: newId(), case_id, kind, date: daysAgo(ago), text: 'Seen', ...found });
  const close = async () => (await worker.send('case.close', { case_id, outcome: 'remedied' })).code;
  expect(await totals()).toMatchObject({ children_identified: 1, children_supported: 0, cases_overdue: 1 });

  await step('support', 280);
  await step('follow_up', 200, { is_clear: true });
  await step('follow_up', 150, { is_clear: true });
  expect(await close()).toBe('child_still_working');
  const mistaken = await step('follow_up', 120, { is_clear: true, hazards: ['Heavy loads'] });
  await step('follow_up', 100, { is_clear: true });
  expect(await totals()).toMatchObject({
    children_supported: 1,
    children_followed_up: 1,
    children_stopped: 0,
    cases_overdue: 0,
  });

  await worker.apply('case.remove_step', { case_id, step_id: mistaken.id });
  expect(await close()).toBeUndefined();
  expect(await totals()).toMatchObject({ children_stopped: 1, cases_closed: 1 });
  await step('follow_up', 1, { is_clear: false });
  expect(await worker.get(`/api/cases/${case_id}`)).toMatchObject({ state: 'followed_up', outcome: null });
  expect(await totals()).toMatchObject({ children_stopped: 0, cases_open: 1 });
});

test('stricter rules open a case for a child who is registered already, and other edits open none again', async () => {
  const { api, aya, worker } = await withCaseWorker();
  const register = (name: string, hours_per_week: number) =>
    api.create('person', {
      kind: 'household',
      producer_id: aya,
      name,
      birth_year: THIS_YEAR - 15,
      hours_per_week,
      consent: true,
    });
  const [, longer] = [await register('Ama', 4), await register('Kofi', 9)];
  expect(await worker.list('cases')).toEqual([]);

  const { country } = await api.get(`/api/producers/${aya}`);
  const id = await api.create('labour_rules', { ...presetOf(country), light_work_hours: 8 });
  const [opened, ...more] = await worker.list('cases');
  expect([opened, more]).toMatchObject([{ person_id: longer, source: 'register' }, []]);

  await worker.apply('case.close', {
    case_id: opened.id,
    outcome: 'unfounded',
    resolution: 'A typing error',
  });
  await api.apply('labour_rules.update', { id, base_version: 1, minimum_wage: '75000' });
  expect(await worker.list('cases')).toHaveLength(1);
});

test('registering a working child opens one case, and erasing the child empties it', async () => {
  const { api, aya, worker, phone } = await withCaseWorker();
  const child = {
    kind: 'household',
    producer_id: aya,
    name: 'Petit Konan',
    birth_year: THIS_YEAR - 9,
    hours_per_week: 6,
  };
  expect((await api.send('person.create', { id: newId(), ...child })).code).toBe('person_consent_required');
  const id = await api.create('person', { ...child, consent: true });
  await api.apply('person.update', { id, base_version: 1, hours_per_week: 9 });
  await phone.sync();
  const [{ id: case_id }, ...more] = await phone.rows('cases');
  expect(more).toEqual([]);
  await phone.run('case.add_step', { id: newId(), case_id, kind: 'support', text: 'A kit for Petit Konan' });
  await phone.sync();

  await api.apply('person.withdraw_consent', { person_id: id });
  await phone.sync();
  expect(await tablesHolding(server, 'Petit Konan')).toEqual([]);
  expect(
    JSON.stringify([await phone.rows('cases'), await phone.rows('people'), await phone.rows('outbox')]),
  ).not.toContain('Konan');
  expect(await api.get(`/api/producers/${aya}`)).toMatchObject({ name: 'Aya Koné' });
  expect(await worker.get('/api/dashboards/fair-work')).toMatchObject({
    children_identified: 1,
    children_supported: 1,
  });
});

test('a grievance is raised without an account, once however often it is sent, and answered by its code', async () => {
  const { api, worker, point } = await withCaseWorker();
  // The tests above have sent from this address too.
  await sql`delete from rate_limits`.execute(server.services.db);
  const post = async (path: string, fields: Record<string, string>) => {
    const answer = await fetch(`${server.url}/g/${api.orgId}${path}`, {
      method: 'POST',
      body: new URLSearchParams(fields),
    });
    return { status: answer.status, page: await answer.text() };
  };
  const form = await (await fetch(`${server.url}/g/${api.orgId}?site=${point}`)).text();
  const sent = {
    code: /name="code" value="(\w+)"/.exec(form)![1],
    site: point,
    text: 'No wages <b>since May</b>',
  };
  const [code] = /\w{4}-\w{4}-\w{4}(?=<)/.exec((await post('', sent)).page)!;
  await post('', sent);
  const [raised, ...twins] = await worker.list('cases');
  expect([raised, twins]).toMatchObject([
    { kind: 'grievance', text: sent.text, facility_id: point, reporter_id: null },
    [],
  ]);

  await worker.apply('case.add_step', {
    id: newId(),
    case_id: raised.id,
    kind: 'investigation',
    text: 'The foreman took it',
  });
  await worker.apply('case.add_step', {
    id: newId(),
    case_id: raised.id,
    kind: 'reply',
    text: 'Paid on <Friday>',
  });
  const { page } = await post('/answer', { code: ` ${code.toLowerCase()}` });
  expect(page).toContain('Paid on &lt;Friday>');
  expect(page).not.toMatch(/foreman|since May/);
  expect((await post('/answer', { code: 'AAAA-AAAA-AAAA' })).status).toBe(404);
  expect((await post('', { text: ' ' })).status).toBe(422);

  const answers = [];
  for (let count = 0; count < 9; count++) answers.push(await post('', { text: `Again ${count}` }));
  expect(answers.map(({ status }) => status)).toEqual([...Array(8).fill(200), 429]);
  expect(answers[8].page).toContain('Again 8');
  expect((await fetch(`${server.url}/g/${(await server.createOrg()).orgId}`)).status).toBe(404);
});

test('a buyer gets rounded totals under a grant, and nothing once it is revoked', async () => {
  const { api, aya, worker, point } = await withCaseWorker();
  await api.create('labour_rules', { ...presetOf('CI'), minimum_wage: '75000', living_wage: '120000' });
  for (const wage of ['2500', '3000', '3000', '3000', '3000', '3000', '5000'])
    await api.create('person', {
      kind: 'worker',
      facility_id: point,
      name: 'Porter',
      wage,
      wage_per: 'day',
      consent: true,
    });
  await api.create('household_visit', { producer_id: aya, date: daysAgo(3), interviewed: true });
  await worker.apply('case.open', { id: newId(), kind: 'child_labour', text: 'Weeding' });
  expect(await api.get('/api/dashboards/fair-work')).toMatchObject({
    households_covered: 1,
    workers: 7,
    below_minimum_wage: 1,
    below_living_wage: 6,
  });

  const buyer = await server.createOrg({ type: 'trader' });
  await makePartners(api, buyer);
  const { id } = await api.apply('share.grant', {
    id: newId(),
    to_org_id: buyer.orgId,
    scope: 'fair_work',
    expires: '2199-01-01',
  });
  expect((await buyer.get(`/api/shares/${id}/totals`)).fair_work).toMatchObject({
    workers: 5,
    children_identified: null,
    children_stopped: 0,
  });
  expect((await api.request('GET', `/api/shares/${id}/totals`)).status).toBe(404);
  await api.apply('share.revoke', { id });
  expect((await buyer.request('GET', `/api/shares/${id}/totals`)).status).toBe(404);
});

test("the manual's household falls 1,429,032 XOF short of a living income", async () => {
  const { api, addProducer, buy, cocoa } = await server.cooperative();
  const aya = await addProducer('Aya', undefined, { gender: 'female', household_size: 5 });
  await api.create('labour_rules', { ...presetOf('CI'), inflation_percent: 3 });
  await buy(aya, 1000, { date: '2025-11-03' });
  await api.apply('premium.distribute', {
    id: newId(),
    commodity_id: cocoa,
    season_id: '2025',
    rate_per_kg: '80',
    currency: 'XOF',
    all_deliveries: true,
  });
  await api.create('household_visit', {
    producer_id: aya,
    date: '2025-12-01',
    costs: '350000',
    other_income: '400000',
    own_food: '200000',
  });
  await buy(await addProducer('Kofi'), 10, { date: '2025-11-03', currency: 'GHS', price_per_kg: '50' });

  const { rows, left_out } = await api.get('/api/dashboards/living-income?season=2025');
  const all = rows.find(({ split }: any) => split === 'all');
  expect([left_out, Math.round(all.median_benchmark), Math.round(all.median_gap)]).toEqual([
    1, 3_559_032, 1_429_032,
  ]);
  expect(all).toMatchObject({
    households: 1,
    declared: 1,
    median_income: 2_130_000,
    bands: [0, 0, 1, 0, 0],
    parts: { sales: 1_800_000, premiums: 80_000 },
  });
  expect(rows.map(({ split, group }: any) => `${split} ${group}`)).toContain('gender female');
});

test('an answer in a repeat opens one case for each child, and no second one when it is corrected', async () => {
  const { api, aya, worker } = await withCaseWorker();
  const items = [
    { type: 'repeat', name: 'children' },
    { type: 'text', name: 'called', label: { '': 'Name?' }, depth: 1 },
    { type: 'select_multiple', name: 'tasks', list: 'tasks', label: { '': 'Tasks?' }, depth: 1 },
  ];
  const tasks = ['water', 'spraying'].map((name) => ({ name, label: { '': name.toUpperCase() } }));
  const form_id = await api.create('form', {
    name: 'Interview',
    about: 'producer',
    definition: { items, lists: { tasks } },
  });
  await api.apply('form.publish', { id: form_id });
  const trigger = { family_id: form_id, question: 'tasks', answer: 'spraying', kind: 'child_labour' };
  expect((await worker.send('case_trigger.create', { ...trigger, id: newId(), question: 'task' })).code).toBe(
    'answer_unknown',
  );
  await worker.create('case_trigger', trigger);

  const [id, officer] = [newId(), await openPhone(server, api)];
  const children = [
    { called: 'Koffi', tasks: 'water spraying' },
    { called: 'Adjoua', tasks: 'water' },
  ];
  await officer.run('submission.record', { id, form_id, producer_id: aya, answers: { children } });
  await officer.sync();
  expect(await worker.list('cases')).toMatchObject([
    { source: 'form', producer_id: aya, text: 'Interview\nName? Koffi\nTasks? WATER, SPRAYING' },
  ]);
  await api.apply('submission.correct', {
    id,
    reason: 'Asked again',
    answers: { children: [children[0], { called: 'Adjoua', tasks: 'spraying' }] },
  });
  await officer.sync();
  expect([(await worker.list('cases')).length, await officer.rows('cases')]).toEqual([2, []]);
});
