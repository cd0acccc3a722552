import { afterAll, beforeAll, expect, test } from 'vitest';
import { markOverdueActions } from '../../apps/server/src/inspections/jobs.ts';
import { flagEndedCertificates, passOnRetirements } from '../../apps/server/src/standards/jobs.ts';
import { certifiedGroup, dayFromNow, publishStandard } from '../support/certification.ts';
import { newId } from '../support/client.ts';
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
  await standard.inspect(coop, producer, 'yes yes yes', 'compliant', dayFromNow(-5));
  expect((await api.get(`/api/producers/${producer}`)).status).toBe('suspended');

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

test("a site's certificate that ends opens an exception of its own, which only that site's next one closes", async () => {
  const { api, standard } = await certifiedGroup(server);
  const [mill, store] = [
    await api.create('facility', { name: 'Mill', kind: 'processing' }),
    await api.create('facility', { name: 'Store', kind: 'warehouse' }),
  ];
  const certify = (facility_id: string, number: string, from: number, until: number) =>
    api.create('certificate', {
      standard_id: standard.id,
      facility_id,
      number,
      body: 'Certifier',
      valid_from: dayFromNow(from),
      valid_until: dayFromNow(until),
    });
  await standard.certify(api, 'GROUP', -400, 400);
  await certify(mill, 'MILL', -400, -2);
  await flagEndedCertificates(server.services);
  await certify(store, 'STORE', -1, 400);
  expect(await api.list('exceptions')).toMatchObject([
    { kind: 'site_certificate_ended', state: 'open', details: { number: 'MILL', site: 'Mill' } },
  ]);
  await certify(mill, 'MILL-2', -1, 400);
  expect(await api.list('exceptions')).toMatchObject([{ state: 'resolved' }]);
});
