import { afterAll, expect, test } from 'vitest';
import { publishStandard } from '../support/certification.ts';
import { Client, newId } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

const ALL_BUT_ADMIN = ['ims_manager', 'field_officer', 'facility_operator', 'project_manager'];

const coop = await server.cooperative();
const { api } = coop;
const standard = await publishStandard(api);
const [north, south] = [
  await api.create('section', { name: 'North' }),
  await api.create('section', { name: 'South' }),
];

/** A member with a row in most tables, each with the member's own word wherever text goes. */
async function member(word: string, section_id: string) {
  const photo_key = `org/${api.orgId}/${newId()}.jpg`;
  await server.services.photos.write(photo_key, Buffer.from([0xff, 0xd8, 0xff]));
  const id = await coop.addProducer(word, undefined, { section_id, village: word, region: word, photo_key });
  const plot = await api.create('plot', {
    producer_id: id,
    commodity_id: coop.cocoa,
    geometry: SQUARE,
    ref: word,
  });
  const inspection = await standard.inspect(coop, id, 'yes yes no', 'compliant');
  const deal = await api.apply('purchase.record', coop.purchase(id, 100, { receipt_no: word, paid: true }));
  await api.apply('purchase.correct', { purchase_id: deal.id, price_per_kg: '1900', reason: word });
  await api.apply('estimate.set', { producer_id: id, commodity_id: coop.cocoa, kg: 50 });
  await api.apply('lot.measure', { lot_id: deal.lot_id, bags: 2 });
  await api.apply('recall.issue', { id: newId(), plot_id: plot, reason: word, notice: 'Hold it' });
  return { word, id, plot, inspection, purchase: deal.id, lot: deal.lot_id, photo_key };
}
const [own, other] = [await member('AYAWORD', north), await member('YAOWORD', south)];
const officer = await api.withRoles(ALL_BUT_ADMIN, undefined, [north]);

test('no route tells a token of one section anything of another', async () => {
  const { paths } = await api.get('/openapi.json');
  const secrets = [other.word, other.id, other.plot, other.inspection, other.purchase, other.lot];
  const told: string[] = [];
  for (const [path, { get }] of Object.entries<any>(paths)) {
    if (!get || get['x-access'] === 'public') continue;
    const query =
      {
        '/api/photos/url': `?key=${other.photo_key}`,
        '/sync/older': `?subject=${other.id}&since=2999-01-01`,
      }[path] ?? '';
    const kind =
      /(producer|plot|inspection|purchase|lot)s\/\{/.exec(path)?.[1].replace('producer', 'id') ?? 'lot';
    const ids = path.includes('{') ? [other, own].map((each: any) => each[kind]) : [''];
    for (const id of ids) {
      const url = path.replaceAll(/\{\w+\}/g, id) + query;
      const { status, body } = await officer.request('GET', url);
      const text = JSON.stringify(body);
      expect(status, url).toBeLessThan(500);
      if (status === 200) expect(secrets, url).not.toContain(id);
      for (const secret of secrets) expect(text, url).not.toContain(secret);
      if (text.includes(own.word)) told.push(path);
    }
  }
  expect(told).toEqual(
    expect.arrayContaining([
      '/sync',
      '/api/producers',
      '/api/exports/purchases.csv',
      '/api/lots/{id}/origins',
      '/api/dashboards/ims',
    ]),
  );
  expect((await officer.request('GET', `/api/photos/url?key=${other.photo_key}`)).status).toBe(404);
  expect((await officer.request('GET', `/api/photos/url?key=${own.photo_key}`)).status).toBe(200);
});

test("no command of one section changes another's member, but a purchase may name them", async () => {
  const reason = 'Because';
  const attempts: [string, object][] = [
    ['producer.update', { id: other.id, base_version: 0, merge: true, village: 'Moved' }],
    ['producer.update', { id: own.id, base_version: 99, section_id: south }],
    ['producer.create', { id: newId(), code: 'N', name: 'New', consent: true, section_id: south }],
    ['producer.create', { id: newId(), code: 'N', name: 'New', consent: true, group: 'East' }],
    ['producer.withdraw_consent', { producer_id: other.id }],
    ['producer.merge', { from_id: other.id, into_id: own.id, reason }],
    ['producer.set_status', { producer_id: other.id, status: 'suspended', reason }],
    ['section.add_members', { section_id: north, producer_ids: [other.id] }],
    ['plot.create', { id: newId(), producer_id: other.id, commodity_id: coop.cocoa, geometry: SQUARE }],
    ['plot.archive', { id: other.plot }],
    ['inspection.submit', standard.inspection(other.id, 'yes yes yes')],
    [
      'payment.record',
      { id: newId(), producer_id: other.id, kind: 'advance', amount: '5', currency: 'XOF', method: 'cash' },
    ],
    ['purchase.void', { purchase_id: other.purchase, reason }],
    ['lot.measure', { lot_id: other.lot, bags: 3 }],
    ['estimate.set', { producer_id: other.id, commodity_id: coop.cocoa, kg: 900 }],
  ];
  for (const [type, data] of attempts)
    expect(await officer.send(type, data), type).toMatchObject({ status: 403, code: 'section_not_allowed' });
  const premium = { id: newId(), commodity_id: coop.cocoa, amount: '100', currency: 'XOF' };
  expect(await officer.send('premium.distribute', premium)).toMatchObject({ code: 'needs_all_sections' });

  const { lot_id } = await officer.apply('purchase.record', coop.purchase(other.id, 5));
  expect((await officer.get(`/api/lots/${lot_id}/origins`)).origins).toEqual([
    { share: 1, country: 'CI', region: other.word },
  ]);
});

test('a token never has more sections than its owner, and an admin always has all', async () => {
  const refusal = { code: 'admin_has_all_sections' };
  expect(
    (await api.request('POST', '/api/tokens', { name: 'x', roles: ['admin'], section_ids: [north] })).body,
  ).toMatchObject(refusal);
  expect(
    await api.send('user.create', { id: newId(), name: 'x', roles: ['admin'], section_ids: [north] }),
  ).toMatchObject(refusal);

  const session = await server.signIn(await server.addUser(api, ['admin']), api.orgId);
  const token = await new Client(server.url, session.token, api.orgId).withRoles(['field_officer']);
  await api.apply('user.update', {
    id: session.user_id,
    base_version: 1,
    roles: ['field_officer'],
    section_ids: [north],
  });
  expect(await token.list('producers')).toMatchObject([{ id: own.id }]);
});

test('lists, dashboards and exports filter by section', async () => {
  expect((await api.get(`/api/plots?section=${south}`)).items).toMatchObject([{ id: other.plot }]);
  const csv = await api.get(`/api/exports/producers.csv?section=${south}`);
  expect([csv.includes(other.word), csv.includes(own.word)]).toEqual([true, false]);
  const ims = await api.get(`/api/dashboards/ims?section=${north}`);
  expect([ims.statuses.compliant, ims.months]).toMatchObject([1, [{ purchased_kg: 100 }]]);
  const { rows } = await api.get(`/api/dashboards/income?section=${north}`);
  expect(rows.find(({ split }: any) => split === 'all')).toMatchObject({ households: 1, kg: 100 });
  expect((await officer.request('GET', `/api/plots?section=${south}`)).status).toBe(403);
});

test('`group` names a section, makes it if it is new, and follows its name', async () => {
  const { api: office, addProducer } = await server.cooperative();
  const [first, second] = [
    await addProducer('Aya', undefined, { group: 'Méagui' }),
    await addProducer('Awa', undefined, { group: 'MEAGUI' }),
  ];
  const [section, ...more] = await office.list('sections');
  expect([section.name, more]).toEqual(['Méagui', []]);
  await office.apply('section.update', { id: section.id, base_version: 1, name: 'Méagui Nord' });
  const stored = await office.get(`/api/producers/${second}`);
  expect(stored).toMatchObject({ section_id: section.id, group: 'Méagui Nord' });
  expect(await office.send('section.archive', { id: section.id })).toMatchObject({
    code: 'section_has_members',
  });

  // A program that sends a record back whole, with another group, knows nothing of the id in it.
  await office.apply('producer.update', { ...stored, base_version: stored.version, group: 'Soubré' });
  await office.apply('producer.update', { id: first, base_version: 2, group: null });
  expect((await office.get(`/api/producers/${second}`)).section_id).not.toBe(section.id);
  expect(await office.get(`/api/producers/${first}`)).toMatchObject({ section_id: null, group: null });
});
