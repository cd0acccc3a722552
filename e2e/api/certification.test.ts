import { EVIDENCE_SORTS } from '@trace/domain/certification/evidence';
import { v5 } from 'uuid';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  flagEndedCertificates,
  markOverdueActions,
  passOnRetirements,
} from '../../apps/server/src/certification/jobs.ts';
import { certifiedGroup, dayFromNow, grant, publishStandard } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { startServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

test("a standard body's standard is frozen, applied from the catalogue, versioned and retired", async () => {
  const [author, coop] = [await server.createOrg({ type: 'standard_body' }), await server.cooperative()];
  const standard = await publishStandard(author);
  const edit = { id: standard.requirements[0], base_version: 1, text: 'Softer' };
  expect(await author.send('requirement.update', edit)).toMatchObject({
    status: 422,
    code: 'standard_published',
  });
  const producer = await coop.addProducer('Aya');
  expect(
    (await coop.api.send('inspection.submit', standard.inspection(producer, 'yes yes yes'))).status,
  ).toBe(422);

  expect((await coop.api.get('/api/catalogue')).items).toContainEqual(
    expect.objectContaining({ id: standard.id, requirements: 3 }),
  );
  await coop.api.apply('standard.apply', { standard_id: standard.id });
  expect(await coop.api.send('requirement.update', edit)).toMatchObject({ code: 'standard_not_yours' });

  const next = await author.create('standard', {
    name: 'Fair Canopy',
    version: '2.0',
    previous_id: standard.id,
    start_from: 'previous',
  });
  const copies = async () =>
    (await author.get(`/api/requirements?standard_id=${next}`)).items.toSorted(
      (a: any, b: any) => a.position - b.position,
    );
  await author.apply('standard.reorder', { requirement_id: (await copies())[2].id, position: 1 });
  expect((await copies()).map(({ code }: any) => code)).toEqual(['R3', 'R1', 'R2']);
  expect((await coop.api.request('GET', `/api/catalogue/${next}`)).status).toBe(404);
  await author.apply('standard.publish', { standard_id: next });
  const listed = (id: string) => coop.api.get(`/api/catalogue/${id}`);
  expect(await listed(next)).toMatchObject({
    replaces_id: standard.id,
    checklist: [
      { code: 'R3' },
      { code: 'R1', text: 'No child labour', critical: true, level: 1 },
      { code: 'R2' },
    ],
  });
  await coop.api.apply('standard.apply', { standard_id: next });
  expect([await listed(standard.id), await listed(next)]).toMatchObject([
    { replaces_id: null },
    { replaces_id: null },
  ]);
  await coop.api.apply('producer.set_status', {
    producer_id: producer,
    status: 'compliant',
    reason: 'Visit',
    standard_id: next,
  });
  expect((await coop.lot(await coop.buy(producer, 10))).claims).toEqual({ [standard.id]: 1 });

  await author.apply('standard.retire', { standard_id: standard.id });
  await passOnRetirements(server.services);
  expect(
    await coop.api.send('inspection.submit', standard.inspection(producer, 'yes yes yes')),
  ).toMatchObject({ code: 'standard_not_published' });

  const own = await publishStandard(coop.api);
  expect((await author.send('standard.apply', { standard_id: own.id })).code).toBe('not_found');
  expect((await author.request('GET', `/api/catalogue/${own.id}`)).status).toBe(404);
});

test('a draft is discarded with its requirements, which frees its version', async () => {
  const { api, standard } = await certifiedGroup(server);
  const draft = () =>
    api.create('standard', {
      name: 'Fair Canopy',
      version: '2.0',
      previous_id: standard.id,
      start_from: 'previous',
    });
  const named = { standard_id: await draft() };
  await api.apply('standard.discard', named);
  expect([(await api.list('standards')).length, (await api.list('requirements')).length]).toEqual([1, 3]);
  expect((await api.send('standard.publish', named)).code).toBe('standard_discarded');
  expect((await api.send('standard.discard', { standard_id: standard.id })).code).toBe('standard_published');
  await draft();
});

test('after a certificate has ended purchases earn no claim, until a renewal covers their day', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const other = await publishStandard(api, { name: 'Shade Code' });
  const [aya, yao] = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  for (const producer of [aya, yao]) await standard.inspect(coop, producer, 'yes yes yes', 'certified');
  await other.inspect(coop, yao, 'yes yes yes', 'certified');
  const phone = await openPhone(server, api);
  const { lot_id: offline } = await phone.run('purchase.record', coop.purchase(aya, 10));
  await standard.certify(api, 'OLD', -400, -5);
  await phone.sync();
  const [doubly, withdrawn] = [await coop.buy(yao, 10), await coop.buy(aya, 10)];
  const blend = await coop.blend([[offline, 10]], 10);
  const claims = async () =>
    (await Promise.all([blend, doubly, withdrawn].map((id) => coop.lot(id)))).map((lot) => [
      lot.certified_share,
      Object.keys(lot.claims).toSorted(),
    ]);
  const without = [
    [0, []],
    [1, [other.id]],
    [0, []],
  ];
  expect(await claims()).toEqual(without);
  const opened = await api.list('exceptions');
  expect(opened.map(({ kind }) => kind)).toEqual(Array(3).fill('bought_without_certificate'));
  const exception_id = opened.find(({ lot_id }) => lot_id === withdrawn).id;
  await api.apply('exception.resolve', { exception_id, resolution: 'Not theirs', claim: 'withdraw' });

  const id = await standard.certify(api, 'NEW', 2, 365);
  expect(await claims()).toEqual(without);
  await api.apply('certificate.update', { id, base_version: 1, valid_from: dayFromNow(-4) });
  expect(await claims()).toEqual([
    [1, [standard.id]],
    [1, [standard.id, other.id].toSorted()],
    [0, []],
  ]);
  expect((await api.list('exceptions')).map(({ state }) => state)).toEqual(Array(3).fill('resolved'));
});

test("an auditor's lists are searched and sorted as a whole, across their pages", async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const auditor = await server.createOrg({ type: 'auditor' });
  await grant(api, auditor, 'audit');
  for (const [index, name] of ['Zadi Séry', 'Élise Koné', 'awa KONE', 'Ɔsei 100%', 'Fatou Koné'].entries()) {
    const producer = await coop.addProducer(name);
    await coop.buy(producer, 10 + index);
    await standard.inspect(
      coop,
      producer,
      index ? 'yes no yes' : 'na na na',
      'in_conversion',
      dayFromNow(-index),
    );
    await api.create('plot', {
      producer_id: producer,
      commodity_id: coop.cocoa,
      geometry: SQUARE,
      ref: index ? `P${index}` : null,
    });
  }
  const path = `/api/audits/${api.orgId}/evidence`;
  async function names(records: string, query: string, after = ''): Promise<string[]> {
    const { items, next } = await auditor.get(
      `${path}/${records}?limit=2&after=${after}&${encodeURI(query)}`,
    );
    const page = items.map((item: any) => (item.producer_name ?? item.name).split(' ')[0]);
    return next ? [...page, ...(await names(records, query, next))] : page;
  }
  expect(await names('producers', '')).toEqual(['awa', 'Élise', 'Fatou', 'Zadi', 'Ɔsei']);
  expect(await names('producers', 'q=koné')).toEqual(['awa', 'Élise', 'Fatou']);
  expect([await names('producers', 'q=KONE elise'), await names('lots', 'q=ɔsei %')]).toEqual([
    ['Élise'],
    ['Ɔsei'],
  ]);
  expect(await names('purchases', 'q=kone&sort=-quantity')).toEqual(['Fatou', 'awa', 'Élise']);
  expect(await names('inspections', 'sort=date')).toEqual(['Fatou', 'Ɔsei', 'awa', 'Élise', 'Zadi']);
  expect(await names('plots', 'q=p3')).toEqual(['Ɔsei']);
  for (const [records, sorts] of Object.entries(EVIDENCE_SORTS))
    for (const sort of sorts)
      expect(await names(records, `sort=${sort}&q=e`)).toHaveLength((await api.list(records)).length);
  expect(JSON.stringify(await auditor.get(`${path}/purchases`))).not.toContain('price');
  expect((await auditor.request('GET', `${path}/purchases?sort=name`)).body.code).toBe('field_invalid');
});

test('the server scores inspections, and enforces the critical rule and the conditions for certified', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const producer = await coop.addProducer('Aya');
  const scoreOf = async (values: string) =>
    (await api.get(`/api/inspections/${await standard.inspect(coop, producer, values)}`)).score;
  expect([await scoreOf('yes no na'), await scoreOf('na na na')]).toEqual([50, null]);
  const submit = async (values: string, date?: string) =>
    (await api.send('inspection.submit', standard.inspection(producer, values, date))).code;
  expect([await submit('yes yes'), await submit('yes yes yes', dayFromNow(3))]).toEqual([
    'answers_incomplete',
    'date_in_future',
  ]);

  const approve = async (inspection_id: string, status: string) =>
    (await api.send('inspection.approve', { inspection_id, status })).code;
  const old = await standard.inspect(coop, producer, 'yes yes yes', undefined, dayFromNow(-400));
  expect(await approve(old, 'certified')).toBe('certified_needs_inspection');
  expect(await approve(old, 'compliant')).toBeUndefined();
  expect((await coop.lot(await coop.buy(producer, 10))).certified_share).toBe(0);

  const failed = await standard.inspect(coop, producer, 'no yes yes');
  for (const status of ['compliant', 'certified', 'registered'])
    expect(await approve(failed, status)).toBe('critical_failure');
  expect(await approve(failed, 'suspended')).toBeUndefined();
  expect(await approve(failed, 'in_conversion')).toBe('already_reviewed');
  expect(
    await approve(
      await standard.inspect(coop, producer, 'yes yes yes', undefined, dayFromNow(-5)),
      'compliant',
    ),
  ).toBe('critical_failure');

  await standard.inspect(coop, producer, 'yes no yes', 'certified');
  expect((await coop.lot(await coop.buy(producer, 10))).claims).toEqual({ [standard.id]: 1 });
});

test('a certified group sets standings in bulk, with its certificate and past dates', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const [recent, late] = [await coop.addProducer('Aya'), await coop.addProducer('Yao')];
  const bulk = async (lateDay: number) => {
    const producers = [
      { producer_id: recent, inspected_on: dayFromNow(-30) },
      { producer_id: late, inspected_on: dayFromNow(lateDay) },
    ];
    return (
      await api.send('standing.set_many', {
        standard_id: standard.id,
        status: 'certified',
        reason: 'Register',
        producers,
      })
    ).code;
  };
  expect(await bulk(-300)).toBe('certificate_needed');
  await standard.certify(api, 'C-1', -9, 99);
  expect([await bulk(-400), await bulk(-300)]).toEqual(['inspection_too_old', undefined]);
  expect((await api.list('producers')).map(({ status }) => status)).toEqual(['certified', 'certified']);
  expect(await api.list('inspections')).toHaveLength(2);
});

test('a major finding withholds claims, also of an offline purchase, which a manager can restore', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const auditor = await server.createOrg({ type: 'auditor' });
  const producer_id = await coop.addProducer('Aya');
  await standard.inspect(coop, producer_id, 'yes yes yes', 'certified');
  const phone = await openPhone(server, api);
  const finding = { id: newId(), producer_id, severity: 'major', text: 'Records are missing' };
  expect((await auditor.send('finding.record', finding)).code).toBe('no_live_share');
  await grant(api, auditor, 'audit');
  const { lot_id } = await phone.run('purchase.record', coop.purchase(producer_id, 40));
  await auditor.apply('finding.record', finding);
  await phone.sync();
  const blend = await coop.blend([[lot_id, 40]], 30);
  expect(await coop.lot(blend)).toMatchObject({ certified_share: 0 });
  expect((await api.get(`/api/producers/${producer_id}`)).status).toBe('certified');
  expect(
    (await api.send('producer.set_status', { producer_id, status: 'certified', reason: 'Again' })).code,
  ).toBe('major_finding_open');

  await api.apply('finding.answer', { id: finding.id, response: 'Found them' });
  expect((await auditor.get(`/api/findings/${finding.id}`)).response).toBe('Found them');
  expect((await api.send('finding.close', { id: finding.id })).status).toBe(403);
  const [exception] = await api.list('exceptions');
  const restore = { exception_id: exception.id, resolution: 'Cleared', claim: 'restore' };
  expect([exception.kind, (await api.send('exception.resolve', restore)).code]).toEqual([
    'claim_lowered',
    'no_claim_to_restore',
  ]);
  await auditor.apply('finding.close', { id: finding.id });
  await api.apply('exception.resolve', restore);
  expect((await coop.lot(blend)).claims).toEqual({ [standard.id]: 1 });
});

test('only a live audit Share opens evidence and photos, and each reading is logged', async () => {
  const { coop, api, standard } = await certifiedGroup(server);
  const body = await server.createOrg({ type: 'auditor' });
  const auditor = await body.withRoles(['auditor']);
  const producer = await coop.addProducer('Aya');
  const inspection = await standard.inspect(coop, producer, 'yes yes yes', 'compliant');
  await coop.buy(producer, 10);
  const audit = `/api/audits/${api.orgId}`;
  const history = `${audit}/history/inspections/${inspection}`;
  const paths = [
    `/api/producers/${producer}`,
    `/api/inspections/${inspection}`,
    `/api/lots?org_id=${api.orgId}`,
    `/api/photos/url?key=org/${api.orgId}/${newId()}.jpg`,
    `${audit}/dashboard`,
    `${audit}/reconciliation`,
    `${audit}/evidence/purchases?q=aya`,
    history,
  ];
  const statuses = async (reader = auditor) =>
    new Set(await Promise.all(paths.map(async (path) => (await reader.request('GET', path)).status)));

  await grant(api, body, 'audit', dayFromNow(-1));
  await grant(api, body, 'standard_stats');
  expect(await statuses()).toEqual(new Set([404]));

  const id = await grant(api, body, 'audit', dayFromNow(0));
  expect(await statuses()).toEqual(new Set([200]));
  expect((await api.get('/api/evidence-reads')).items.map(({ subject }: any) => subject).toSorted()).toEqual([
    'dashboard',
    'history',
    'inspections',
    'lots',
    'photos',
    'producers',
    'purchases',
    'reconciliation',
  ]);
  expect(await statuses(await body.withRoles(['admin']))).toEqual(new Set([403, 404]));
  expect((await auditor.get(history)).items.map(({ type }: any) => type)).toEqual([
    'inspection.approve',
    'inspection.submit',
  ]);
  expect(JSON.stringify(await auditor.get(`/api/purchases?org_id=${api.orgId}`))).not.toContain('price');
  const named = async (ids: string[]) =>
    (await auditor.get(`/api/producers?org_id=${api.orgId}&ids=${ids.join()}`)).items;
  expect([await named([producer, newId()]), await named([newId()])]).toMatchObject([[{ id: producer }], []]);
  expect((await body.request('GET', `/api/users?org_id=${api.orgId}`)).status).toBe(404);
  expect((await body.send('producer.update', { id: producer, base_version: 9, name: 'X' })).code).toBe(
    'not_found',
  );
  expect(JSON.stringify(await body.get('/sync'))).not.toContain('Aya');

  const key = `org/${api.orgId}/${newId()}.jpg`;
  await server.services.photos.write(key, Buffer.from([0xff, 0xd8, 0xff]));
  const { url } = await auditor.get(`/api/photos/url?key=${key}`);
  const photo = await fetch(url);
  expect([photo.status, photo.headers.get('cache-control')]).toEqual([200, 'no-store']);

  await api.apply('share.revoke', { id });
  expect(await statuses()).toEqual(new Set([404]));
  expect((await fetch(url)).status).toBe(404);
  const other = await server.createOrg({ type: 'auditor' });
  await grant(api, other, 'audit');
  expect((await fetch(url.replace(body.orgId, other.orgId))).status).toBe(403);
  expect(
    (
      await auditor.send('sample.draw', {
        id: newId(),
        audited_org_id: api.orgId,
        rule: 'square_root',
        seed: 'a',
      })
    ).code,
  ).toBe('no_live_share');
});

test('a sample has the size of its rule, and anyone can repeat the draw', async () => {
  const [coop, auditor] = [await server.cooperative(), await server.createOrg({ type: 'auditor' })];
  for (let count = 0; count < 17; count++) await coop.addProducer('Member');
  await grant(coop.api, auditor, 'audit');
  async function draw(rule: string) {
    const { id } = await auditor.apply('sample.draw', {
      id: newId(),
      audited_org_id: coop.api.orgId,
      rule,
      seed: 'harvest',
    });
    return (await auditor.get(`/api/samples/${id}`)).producer_ids;
  }
  const ticket = ({ code }: any) => v5(`harvest ${code}`, v5.URL);
  const order = (await coop.api.list('producers'))
    .toSorted((a, b) => (ticket(a) < ticket(b) ? -1 : 1))
    .map(({ id }) => id);
  expect([await draw('square_root'), await draw('percent')]).toEqual([order.slice(0, 5), order.slice(0, 10)]);
});

test("actions become overdue at the organization's midnight, once, also after downtime", async () => {
  const { coop, api, standard } = await certifiedGroup(server, { time_zone: 'Pacific/Auckland' });
  const inspection_id = await standard.inspect(
    coop,
    await coop.addProducer('Aya'),
    'yes no yes',
    undefined,
    dayFromNow(-2),
  );
  const add = async (due: string) =>
    (await api.apply('corrective_action.add', { id: newId(), inspection_id, text: 'Pay', due })).id;
  const ids = [await add('2020-06-01'), await add('2020-06-10'), await add('2020-06-01')];
  await api.apply('corrective_action.close', { id: ids[2], evidence: 'Payslips' });
  async function statesAt(now: string) {
    await Promise.all([markOverdueActions(server.services, now), markOverdueActions(server.services, now)]);
    return Promise.all(ids.map(async (id) => (await api.get(`/api/corrective_actions/${id}`)).state));
  }
  expect(await statesAt('2020-06-10T11:59:00Z')).toEqual(['overdue', 'open', 'done']);
  expect(await statesAt('2020-06-10T12:01:00Z')).toEqual(['overdue', 'overdue', 'done']);
  expect(
    await server.services.db
      .selectFrom('changes')
      .select('id')
      .where('type', '=', 'corrective_action.mark_overdue')
      .execute(),
  ).toHaveLength(2);
});

test('a certificate that ends with no other in its place opens one exception', async () => {
  const { api, standard } = await certifiedGroup(server);
  await standard.certify(api, 'OLD', -400, -30);
  await standard.certify(api, 'NEW', -29, 3);
  await standard.certify(api, 'NEXT', 30, 400);
  await flagEndedCertificates(server.services, `${dayFromNow(3)}T12:00:00Z`);
  expect(await api.list('exceptions')).toEqual([]);
  for (const days of [4, 5]) await flagEndedCertificates(server.services, `${dayFromNow(days)}T12:00:00Z`);
  expect(await api.list('exceptions')).toMatchObject([
    { kind: 'certificate_ended', details: { number: 'NEW' } },
  ]);
});

test("a record's history says what changed, and no evidence tells what was paid, or where to", async () => {
  const { coop, api } = await certifiedGroup(server);
  const body = await server.createOrg({ type: 'auditor' });
  await grant(api, body, 'audit');
  const history = (path: string) => body.get(`/api/audits/${api.orgId}/history/${path}`);
  const id = await coop.addProducer('Aya', undefined, { mobile_money: '0700112233' });
  await api.create('custom_field', { applies_to: 'producers', label: 'Pupils', kind: 'number' });
  await api.apply('producer.update', {
    id,
    base_version: 1,
    name: 'Aya',
    village: 'Oupoyo',
    custom: { pupils: 2 },
  });
  const edited = await history(`producers/${id}`);
  expect(edited.items[0].changes).toEqual([
    { field: 'custom.pupils', from: null, to: 2 },
    { field: 'village', from: 'Touadji', to: 'Oupoyo' },
  ]);
  expect(edited.names['custom.pupils']).toBe('Pupils');

  const listed = { valid_from: '2020-01-01', currency: 'XOF', price_per_kg: '2000', floor_per_kg: '2000' };
  await api.create('price', { commodity_id: coop.cocoa, ...listed });
  const bought = await api.apply('purchase.record', coop.purchase(id, 50, { price_per_kg: '1873.25' }));
  const correction = {
    purchase_id: bought.id,
    net_kg: 45,
    price_per_kg: '1999.75',
    reason: 'It was 1999.75',
  };
  await api.apply('purchase.correct', correction);
  const told = await history(`purchases/${bought.id}`);
  expect(told.items[0].changes).toEqual([{ field: 'net_kg', from: 50, to: 45 }]);
  expect(told.names[coop.point]).toBe('Village scale');
  const all = [told, await history(`lots/${bought.lot_id}`), await history(`producers/${id}`)];
  for (const records of ['exceptions', 'producers'])
    all.push(
      await body.get(`/api/${records}?org_id=${api.orgId}`),
      await body.get(`/api/audits/${api.orgId}/evidence/${records}`),
    );
  expect(JSON.stringify(all)).toContain('price_below_floor');
  expect(JSON.stringify(all)).not.toMatch(/1873\.25|1999\.75|XOF|0700112233/);
});
