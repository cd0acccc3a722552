import { EVIDENCE_SORTS } from '@trace/domain/audits/evidence';
import { v5 } from 'uuid';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { certifiedGroup, dayFromNow, grant } from '../support/certification.ts';
import { newId } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { startServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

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

test('only a live audit grant opens evidence and photos, and each reading is logged', async () => {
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

  const ended = await grant(api, body, 'audit');
  await server.services.db
    .updateTable('shares')
    .set({ expires: dayFromNow(-1) })
    .where('id', '=', ended)
    .execute();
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
