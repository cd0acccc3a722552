import { familyOfScheme } from '@trace/domain/standards/schemes';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { certifiedGroup, dayFromNow, grant, publishStandard } from '../support/certification.ts';
import { newId, type Client } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { startServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const codeOf = async (api: Client, type: string, data: object) => (await api.send(type, data)).code;
const atSite = (visit: any, facility_id: string) => ({ ...visit, producer_id: undefined, facility_id });

async function partner(a: Client, b: Client) {
  await a.apply('partner.add', { org_id: b.orgId });
  await b.apply('partner.add', { org_id: a.orgId });
}

test('each status, due count and rate is by standard, and a holder reads its own figures', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const other = await publishStandard(api, { name: 'Organic' });
  const [aya, yao] = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  await standard.inspect(coop, aya, 'yes no yes', 'certified');
  await standard.inspect(coop, yao, 'yes yes na', 'compliant');
  await coop.buy(aya, 40);

  expect((await api.get('/api/dashboards/ims')).standards).toMatchObject([
    { standard_id: standard.id, statuses: { certified: 1, compliant: 1 }, inspections_due: 0 },
    { standard_id: other.id, statuses: { certified: 0, registered: 2 }, inspections_due: 2 },
  ]);
  expect(await api.get(`/api/dashboards/ims?standard_id=${other.id}`)).toMatchObject({
    statuses: { certified: 0 },
    inspections_due: 2,
    months: [{ purchased_kg: 40, certified_kg: 0 }],
  });
  const manager = await api.withRoles(['ims_manager']);
  expect(
    await manager.get(`/api/audits/${api.orgId}/reconciliation?standard_id=${standard.id}`),
  ).toMatchObject({ in: 40, closing: 40 });
  const { requirements } = await manager.get(`/api/standards/${standard.id}/compliance`);
  expect(requirements.map(({ rate, applicable }: any) => [rate, applicable])).toEqual([
    [1, 2],
    [0.5, 2],
    [1, 1],
  ]);
  const stranger = await server.createOrg();
  for (const path of [`/api/audits/${api.orgId}/reconciliation`, `/api/standards/${standard.id}/compliance`])
    expect((await stranger.request('GET', path)).status).toBe(404);
});

test('two cooperatives that name one scheme make one claim in a blend', async () => {
  const buyer = await server.cooperative();
  const received: [string, number][] = [];
  for (const name of ['Our checklist', 'Notre grille']) {
    const coop = await server.cooperative();
    await publishStandard(coop.api, { name, scheme: 'rainforest_alliance' });
    await partner(coop.api, buyer.api);
    const lot_id = await coop.buy(await coop.addProducer('Aya', 'compliant'), 50);
    await coop.api.apply('lot.dispatch', { lot_id, qty: 50, to_org_id: buyer.api.orgId });
    const new_lot_id = newId();
    await buyer.api.apply('lot.receive', { lot_id, facility_id: buyer.point, qty: 50, new_lot_id });
    received.push([new_lot_id, 50]);
  }
  const blend = await buyer.blend(received, 100);
  expect(Object.values((await buyer.lot(blend)).claims)).toEqual([1]);
  expect(await (await fetch(`${server.url}/t/${blend}`)).text()).toMatch(
    /Rainforest Alliance cover 100%|100% of its \w+ is certified under Rainforest Alliance/,
  );
});

test('a suspension ends only its own claim where the standard says so, and else blocks purchases', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const organic = await publishStandard(api, { name: 'Organic', suspension: 'ends_claim' });
  const aya = await coop.addProducer('Aya');
  await standard.inspect(coop, aya, 'yes yes yes', 'compliant');
  await organic.inspect(coop, aya, 'no yes yes', 'suspended');
  expect((await coop.lot(await coop.buy(aya, 10))).claims).toEqual({ [standard.id]: 1 });
  expect(await api.list('exceptions')).toEqual([]);
  await standard.inspect(coop, aya, 'no yes yes', 'suspended');
  expect(await codeOf(api, 'purchase.record', coop.purchase(aya, 10))).toBe('producer_suspended');
});

test('a site is inspected, corrected, certified and audited, and the trace says who vouches for it', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const lot = await coop.buy(await coop.addProducer('Aya', 'compliant'), 10);
  const levels = async () =>
    (await api.get(`/api/lots/${lot}/verification`)).steps.map(({ step, verified }: any) =>
      [step, ...verified.map(({ level }: any) => level)].join(' '),
    );
  expect(await levels()).toEqual(['farm internal', 'collection_point']);

  const visit = atSite(standard.inspection('', 'no yes yes'), coop.point);
  expect(await codeOf(api, 'inspection.submit', { ...visit, facility_id: null })).toBe('field_required');
  await api.apply('inspection.submit', visit);
  await api.apply('inspection.approve', { inspection_id: visit.id, status: 'in_conversion' });
  const decision = {
    facility_id: coop.point,
    standard_id: standard.id,
    status: 'compliant',
    reason: 'Put right',
  };
  expect(await codeOf(api, 'facility.set_status', decision)).toBe('site_failure_open');
  const action = {
    id: newId(),
    inspection_id: visit.id,
    requirement_id: standard.requirements[0],
    text: 'Clear the exit',
    due: dayFromNow(9),
  };
  await api.apply('corrective_action.add', action);
  await api.apply('corrective_action.close', { id: action.id, evidence: 'Cleared' });
  await api.apply('facility.set_status', decision);
  expect(await levels()).toEqual(['farm internal', 'collection_point internal']);

  // The site's certificate is no certificate of the group, whose purchases so far need none.
  const certificate = {
    standard_id: standard.id,
    facility_id: coop.point,
    number: 'S-1',
    body: 'Verita',
    valid_until: dayFromNow(90),
  };
  await api.create('certificate', { ...certificate, valid_from: dayFromNow(5) });
  expect((await coop.lot(lot)).certified_share).toBe(1);
  await api.create('certificate', { ...certificate, valid_from: dayFromNow(-5) });
  expect(await levels()).toEqual(['farm internal', 'collection_point independent']);
  expect(await (await fetch(`${server.url}/t/${lot}`)).text()).toContain('Independently certified · Verita');

  const body = await server.createOrg({ type: 'auditor' });
  await grant(api, body, 'audit');
  const { items } = await body.get(`/api/audits/${api.orgId}/evidence/inspections?q=scale`);
  expect(items).toMatchObject([{ id: visit.id, site_name: 'Village scale' }]);
  const { id } = await body.apply('finding.record', {
    id: newId(),
    facility_id: coop.point,
    severity: 'major',
    text: 'Locked exit',
  });
  expect(await levels()).toEqual(['farm internal', 'collection_point']);
  await body.apply('finding.close', { id });
  expect(await levels()).toEqual(['farm internal', 'collection_point independent']);
});

test("a supplier assesses itself against its buyer's code, which it does not thereby apply", async () => {
  const [supplier, buyer] = [await server.cooperative(), await server.createOrg({ type: 'trader' })];
  const code = await publishStandard(buyer, { name: 'Supplier code', inspects: 'sites' });
  const request = {
    id: newId(),
    supplier_org_id: supplier.api.orgId,
    standard_id: code.id,
    due: dayFromNow(9),
  };
  expect(await codeOf(buyer, 'assessment.request', request)).toBe('not_a_partner');
  await partner(buyer, supplier.api);
  await buyer.apply('assessment.request', request);
  const answers = { id: request.id, answers: code.inspection('', 'yes no yes').answers };
  expect(await codeOf(buyer, 'assessment.answer', answers)).toBe('role_not_allowed');
  await supplier.api.apply('assessment.answer', answers);
  expect(await buyer.get(`/api/assessments/${request.id}`)).toMatchObject({
    state: 'answered',
    score: expect.closeTo(66.67),
  });
  const lot = await supplier.buy(await supplier.addProducer('Aya'), 5);
  expect((await supplier.api.get(`/api/lots/${lot}/verification`)).steps[1].verified).toEqual([
    { level: 'self_declared', share: 1, by: [] },
  ]);

  await buyer.apply('assessment.review', { id: request.id, state: 'accepted' });
  expect(await codeOf(supplier.api, 'assessment.answer', answers)).toBe('assessment_ended');
  await buyer.apply('assessment.review', { id: request.id, state: 'returned', note: 'Look at wages again' });
  await supplier.api.apply('assessment.answer', answers);
  expect(await supplier.api.list('standards')).toMatchObject([{ applied: false }]);
});

test('a planned visit is done once each standard is inspected, and reaches only its own section', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const organic = await publishStandard(api, { name: 'Organic' });
  const [north, south] = [
    await api.create('section', { name: 'North' }),
    await api.create('section', { name: 'South' }),
  ];
  const [aya, yao] = [
    await coop.addProducer('Aya', undefined, { section_id: north }),
    await coop.addProducer('Yao', undefined, { section_id: south }),
  ];
  const hire = (name: string, section: string) =>
    api.create('user', {
      name,
      email: `${newId()}@example.org`,
      roles: ['field_officer'],
      section_ids: [section],
    });
  const [awa, koffi] = [await hire('Awa', north), await hire('Koffi', south)];
  const round_id = await api.create('round', {
    name: 'Main',
    standard_ids: [standard.id, organic.id],
    starts: dayFromNow(-1),
    ends: dayFromNow(30),
  });
  expect(
    await codeOf(api, 'round.assign', { round_id, visits: [{ producer_id: yao, inspector_id: awa }] }),
  ).toBe('inspector_cannot_visit');
  const visits = [
    { producer_id: aya, inspector_id: awa },
    { producer_id: yao, inspector_id: koffi },
  ];
  for (const _ of [1, 2]) await api.apply('round.assign', { round_id, visits });
  const officer = await api.withRoles(['field_officer'], [], [north]);
  const doneOn = async () => (await officer.list('planned_visits')).map(({ done_on }) => done_on);

  await standard.inspect(coop, aya, 'yes yes yes');
  await organic.inspect(coop, aya, 'yes yes yes', undefined, dayFromNow(-3));
  expect(await doneOn()).toEqual([null]);
  const inspection_id = await organic.inspect(coop, aya, 'yes yes yes');
  expect(await doneOn()).toEqual([dayFromNow(0)]);
  await api.apply('inspection.reject', { inspection_id, reason: 'Wrong farm' });
  expect(await doneOn()).toEqual([null]);
  await api.apply('round.update', { id: round_id, base_version: 1, starts: dayFromNow(-5) });
  expect(await doneOn()).toEqual([dayFromNow(0)]);

  // A site takes its inspections along into another section.
  await api.apply('inspection.submit', atSite(standard.inspection('', 'yes yes yes'), coop.point));
  await api.apply('facility.update', { id: coop.point, base_version: 1, section_id: south });
  const southerner = await api.withRoles(['field_officer'], [], [south]);
  expect(await southerner.list('inspections')).toMatchObject([{ facility_id: coop.point }]);
  expect((await officer.list('inspections')).filter(({ facility_id }) => facility_id)).toEqual([]);
});

test('a visit far from the plot raises one exception, which closes when the plot is put right', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const organic = await publishStandard(api, { name: 'Organic' });
  const aya = await coop.addProducer('Aya');
  const plot = { producer_id: aya, commodity_id: coop.cocoa };
  await api.create('plot', { ...plot, geometry: SQUARE });
  const [first, second] = [standard.inspection(aya, 'yes yes yes'), organic.inspection(aya, 'no yes yes')];
  const also = [{ id: second.id, standard_id: organic.id }];
  await api.apply('inspection.submit', {
    ...first,
    also,
    answers: [...first.answers, ...second.answers],
    lat: 6.1,
    lng: 1.02,
  });
  expect(await api.get(`/api/inspections/${second.id}`)).toMatchObject({
    visit_id: first.id,
    critical_failures: 1,
    answer_count: 3,
  });
  expect(await api.list('exceptions')).toMatchObject([
    { kind: 'visit_far_away', state: 'open', details: { km: 290 } },
  ]);
  await api.create('plot', { ...plot, geometry: { type: 'Point', coordinates: [1.02, 6.101] }, area_ha: 1 });
  expect(await api.list('exceptions')).toMatchObject([{ state: 'resolved' }]);
  expect((await api.list('inspections')).map(({ distance_m }) => distance_m)).toEqual([111, 111]);
});

test('the server works out conditions and calculated answers again, and demands the evidence', async () => {
  const coop = await server.cooperative();
  const { api } = coop;
  const standard_id = await api.create('standard', { name: 'Labour', version: '1' });
  const questions = ['workers', 'contracts'].map((name) => ({
    name,
    label: name,
    type: 'integer',
    constraint: '. >= 0',
  }));
  const logic = {
    questions,
    condition: '${workers} > 0',
    calculation: '${contracts} >= ${staff}',
    evidence: 'comment',
  };
  const requirement_id = await api.create('requirement', {
    standard_id,
    code: 'L1',
    text: 'Contracts',
    ...logic,
  });
  expect(await codeOf(api, 'standard.publish', { standard_id })).toBe('checklist_broken');
  await api.apply('requirement.update', {
    id: requirement_id,
    base_version: 1,
    calculation: '${contracts} >= ${workers}',
  });
  await api.apply('standard.publish', { standard_id });

  const visit = { producer_id: await coop.addProducer('Aya'), standard_id, date: dayFromNow(0) };
  const send = (value: string, values: object, comment?: string) =>
    codeOf(api, 'inspection.submit', {
      ...visit,
      id: newId(),
      answers: [{ requirement_id, value, values, comment }],
    });
  expect([
    await send('yes', {}),
    await send('yes', { workers: 'Yes' }),
    await send('yes', { workers: '0' }),
    await send('na', { workers: '3', contracts: '3' }),
    await send('yes', { workers: '3', contracts: '2' }, 'Seen'),
    await send('no', { workers: '3', contracts: '2' }),
  ]).toEqual([
    'supporting_answer_wrong',
    'supporting_answer_wrong',
    'answer_contradicted',
    'answer_contradicted',
    'answer_contradicted',
    'evidence_comment_needed',
  ]);
  expect(await send('na', { workers: '0', contracts: '7' })).toBeFalsy();
  expect((await api.list('inspections'))[0].answers[0].values).toEqual({ workers: '0' });
});

test('a draft, or the next version of a standard in use, can name its scheme, and no later one can change it', async () => {
  const { api, standard } = await certifiedGroup(server);
  const familyOf = async (id: string) => (await api.get(`/api/standards/${id}`)).family_id;
  const next = { name: 'Ours', version: '2.0' };
  const standard_id = await api.create('standard', {
    ...next,
    previous_id: standard.id,
    start_from: 'previous',
  });
  await api.apply('standard.update', { standard_id, ...next, scheme: 'demeter' });
  await api.apply('standard.update', { standard_id, ...next, scheme: null });
  expect(await familyOf(standard_id)).toBe(standard.id);

  await api.apply('standard.update', { standard_id, ...next, scheme: 'fairtrade' });
  await api.apply('standard.update', { standard_id, ...next, compliant_months: 24 });
  await api.apply('standard.publish', { standard_id });
  expect([await familyOf(standard.id), await familyOf(standard_id)]).toEqual([
    standard.id,
    familyOfScheme('fairtrade', 'segregated'),
  ]);
  expect(
    await codeOf(api, 'standard.create', {
      id: newId(),
      name: 'Ours',
      version: '3.0',
      previous_id: standard_id,
      scheme: 'demeter',
    }),
  ).toBe('same_in_every_version');
});
