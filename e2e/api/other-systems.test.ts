import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { deliverWebhooks } from '../../apps/server/src/webhooks/deliver.ts';
import { businesses } from '../support/businesses.ts';
import { newId, type Client } from '../support/client.ts';
import type { Cooperative } from '../support/cooperative.ts';
import { startServer } from '../support/server.ts';

const server = await startServer({ WEBHOOK_PRIVATE_RANGES: '127.0.0.1/32' });
afterAll(() => server.stop());

/** Every name is this machine, so no name server is asked. */
const resolve = async () => [{ address: '127.0.0.1' }];
const deliver = (config = server.services.config) =>
  deliverWebhooks({ db: server.services.db, config }, resolve);
const timePasses = () =>
  sql`update webhook_deliveries set due_at = now() where state = 'waiting'`.execute(server.services.db);

async function receiver(api: Client, records: string[]) {
  const state = { status: 204, got: [] as { headers: any; body: string }[] };
  const listener = createServer((request, response) => {
    void text(request).then((body) => {
      state.got.push({ headers: request.headers, body });
      return response.writeHead(state.status, { location: '/elsewhere' }).end();
    });
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://erp.test:${(listener.address() as any).port}/in`;
  const { id, secret } = await api.ok('POST', '/api/webhooks', { url, records });
  onTestFinished(async () => {
    await api.request('DELETE', `/api/webhooks/${id}`);
    listener.close();
  });
  const log = async () => (await api.get(`/api/webhooks/${id}/deliveries`)).items;
  return Object.assign(state, {
    id,
    secret,
    log,
    events: () => state.got.map(({ body }) => JSON.parse(body)),
  });
}

test("a webhook is signed, carries only ids, and tells of a partner's work but not of a refused change", async () => {
  const [seller, buyer] = await businesses(server, 'Seller', 'Buyer');
  const [own, theirs] = [await receiver(seller.api, ['producers']), await receiver(buyer.api, ['shipments'])];
  const producer = await seller.addProducer('Awa Koné');
  expect((await seller.api.send('producer.create', { id: newId(), name: 'No code' })).status).toBe(422);
  await seller.api.apply('lot.dispatch', {
    lot_id: await seller.buy(producer, 10),
    to_org_id: buyer.api.orgId,
  });
  await deliver();
  await deliver();

  const timestamp = expect.any(String);
  expect(own.events()).toEqual([
    { type: 'producers.created', timestamp, data: { org_id: seller.api.orgId, ids: [producer] } },
  ]);
  const [shipment] = await buyer.api.list('shipments');
  expect(theirs.events()).toEqual([
    { type: 'shipments.created', timestamp, data: { org_id: buyer.api.orgId, ids: [shipment.id] } },
  ]);
  const [{ headers, body }] = own.got;
  const signature = createHmac('sha256', Buffer.from(own.secret.replace('whsec_', ''), 'base64')).update(
    `${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`,
  );
  expect(headers['webhook-signature']).toBe(`v1,${signature.digest('base64')}`);
  expect(JSON.stringify(await seller.api.get('/api/webhooks'))).not.toContain(own.secret);
  expect((await buyer.api.request('GET', `/api/webhooks/${own.id}/deliveries`)).status).toBe(404);
});

test('a failure is tried ten times under one id, a redirect is not followed, and 410 stops it', async () => {
  const coop = await server.cooperative();
  const hook = await receiver(coop.api, ['producers']);
  hook.status = 307;
  await coop.addProducer('Awa');
  await deliver();
  await deliver();
  expect(await hook.log()).toMatchObject([{ state: 'waiting', attempts: [{ status: 307 }] }]);
  for (let round = 0; round < 11; round++) await timePasses().then(() => deliver());
  expect([hook.got.length, new Set(hook.got.map(({ headers }) => headers['webhook-id'])).size]).toEqual([
    10, 1,
  ]);
  expect(await hook.log()).toMatchObject([{ state: 'failed' }]);

  hook.status = 200;
  await coop.api.ok('POST', `/api/webhooks/${hook.id}/retry`, {});
  await deliver();
  expect(await hook.log()).toMatchObject([{ state: 'delivered' }]);

  hook.status = 410;
  for (const name of ['Kojo', 'Ama']) await coop.addProducer(name).then(() => deliver());
  expect([hook.got.length, (await coop.api.get('/api/webhooks')).items[0].is_gone]).toEqual([12, true]);
});

test("without the operator's leave, a name that leads to this machine gets nothing", async () => {
  const coop = await server.cooperative();
  const hook = await receiver(coop.api, ['producers']);
  await coop.addProducer('Awa');
  await deliver({ ...server.services.config, WEBHOOK_PRIVATE_RANGES: [] });
  expect([hook.got, await hook.log()]).toMatchObject([[], [{ attempts: [{ failure: 'address_refused' }] }]]);
});

test('a case is never announced', async () => {
  const coop = await server.cooperative();
  const asked = await coop.api.request('POST', '/api/webhooks', { url: server.url, records: ['cases'] });
  expect(asked.body.code).toBe('field_invalid');
  const producer_id = await coop.addProducer('Awa');
  const hook = await receiver(coop.api, ['producers', 'exceptions']);
  await sql`update webhooks set records = records || '["cases"]' where id = ${hook.id}`.execute(
    server.services.db,
  );
  await coop.api.apply('case.report', {
    id: newId(),
    kind: 'child_labour',
    text: 'Seen with a machete',
    producer_id,
  });
  expect(await hook.log()).toEqual([]);
});

test('a list gives what changed since a cursor, page by page, archived records too', async () => {
  const coop = await server.cooperative();
  async function changedSince(start: string) {
    const [ids, page] = [[] as string[], { cursor: start, more: true }];
    while (page.more) {
      const { items, ...rest } = await coop.api.get(`/api/producers?limit=2&changed_since=${page.cursor}`);
      ids.push(...items.map(({ id }: any) => id));
      Object.assign(page, rest);
    }
    return { ids, cursor: page.cursor };
  }
  const ids = [await coop.addProducer('A'), await coop.addProducer('B'), await coop.addProducer('C')];
  const first = await changedSince('');
  expect([first.ids, (await changedSince(first.cursor)).ids]).toEqual([ids, []]);

  const restore = await server.snapshot();
  await coop.api.apply('producer.archive', { id: ids[1] });
  const added = await coop.addProducer('D');
  const second = await changedSince(first.cursor);
  expect(second.ids).toEqual([ids[1], added]);
  await restore();
  expect((await changedSince(second.cursor)).ids).toEqual(ids);
  expect((await coop.api.request('GET', '/api/producers?changed_since=yesterday')).body.code).toBe(
    'field_invalid',
  );
});

test("a list filters by its record's own day, in the organization's time zone", async () => {
  const coop = await server.cooperative({ time_zone: 'Pacific/Kiritimati' });
  const day = (ago: number) => new Date(Date.now() + (14 - 24 * ago) * 3_600_000).toISOString().slice(0, 10);
  const producer = await coop.addProducer('Awa');
  const [old, fresh] = [await coop.buy(producer, 1, { date: day(9) }), await coop.buy(producer, 1)];
  const found = async (query: string) =>
    (await coop.api.get(`/api/${query}`)).items.map((row: any) => row.lot_id ?? row.id);
  expect(await found(`purchases?from=${day(9)}&until=${day(9)}`)).toEqual([old]);
  expect(await found(`lots?from=${day(0)}&until=${day(0)}`)).toEqual([fresh]);
  expect(await found(`lots?until=${day(1)}`)).toEqual([old]);
});

const takeIn = ({ api, point, cocoa }: Cooperative, document: unknown, more = '') =>
  api.request(
    'POST',
    `/api/intakes/epcis?facility_id=${point}&commodity_id=${cocoa}&supplier=Importer${more}`,
    document,
  );

test("another platform's export is taken in once, with its country declared, no claim and no readiness for the EU", async () => {
  const [seller, buyer] = [await server.cooperative(), await server.cooperative()];
  const producer = await seller.addProducer('Awa', 'compliant');
  const blend = await seller.blend(
    [
      [await seller.buy(producer, 70), 70],
      [await seller.buy(producer, 30), 30],
    ],
    90,
  );
  const { new_lot_id } = await seller.api.apply('lot.dispatch', {
    lot_id: blend,
    qty: 40,
    new_lot_id: newId(),
  });
  const document = await seller.api.get(`/api/lots/${new_lot_id}/epcis.json`);

  await takeIn(buyer, document, '&dry_run=true');
  expect(await buyer.api.list('lots')).toEqual([]);
  const [{ lot_id }] = (await takeIn(buyer, document)).body.consignments;
  expect(await buyer.api.list('lots')).toMatchObject([{ qty: 40, made_by: 'intake', certified_share: 0 }]);
  expect((await buyer.api.get(`/api/lots/${lot_id}/origins`)).origins).toMatchObject([
    { country: 'CI', supplier_declared: true, share: 1 },
  ]);
  expect((await buyer.api.get(`/api/lots/${lot_id}/eudr`)).ready).toBe(false);
  expect((await takeIn(buyer, document)).body.code).toBe('already_received');
  await buyer.api.apply('lot.reverse', { lot_id, reason: 'Wrong commodity' });
  expect((await takeIn(buyer, document)).status).toBe(200);
});

test('a document may count pieces on a pallet, use other units, and take an event back', async () => {
  const buyer = await server.cooperative();
  const [pallet, bags] = ['urn:epc:id:sscc:9521234.0000000001', 'urn:epc:class:lgtin:9521234.056789.b%2F7'];
  const at = (hour: number, event: object) => ({
    type: 'ObjectEvent',
    eventTime: `2026-11-02T0${hour}:00:00+02:00`,
    action: 'OBSERVE',
    ...event,
  });
  const shipping = { bizStep: 'urn:epcglobal:cbv:bizstep:shipping' };
  const mistaken = at(4, {
    ...shipping,
    quantityList: [{ epcClass: 'urn:x:wrong', quantity: 1, uom: 'KGM' }],
  });
  const eventList = [
    at(3, {
      ...shipping,
      epcList: [pallet],
      quantityList: [{ epcClass: 'urn:x:bulk', quantity: 1.5, uom: 'TNE' }],
    }),
    at(1, {
      type: 'AggregationEvent',
      action: 'ADD',
      parentID: pallet,
      childQuantityList: [{ epcClass: bags, quantity: 50 }],
      childEPCs: ['urn:epc:id:sgtin:9521234.011111.1', 'urn:epc:id:sgtin:9521234.011111.2'],
    }),
    at(2, {
      type: 'AggregationEvent',
      action: 'DELETE',
      parentID: pallet,
      childQuantityList: [{ epcClass: bags, quantity: 10 }],
    }),
    mistaken,
    { ...mistaken, errorDeclaration: { declarationTime: '2026-11-03T00:00:00Z' } },
  ];
  const document = { type: 'EPCISDocument', epcisBody: { eventList } };
  expect((await takeIn(buyer, document)).body.code).toBe('epcis_needs_weight');
  expect((await takeIn(buyer, document, '&piece_kg=0.25')).body.consignments).toMatchObject([
    { qty: 1500, country: null },
    { qty: 10, pieces: 40, batch: 'b/7' },
    { qty: 0.5, pieces: 2 },
  ]);
  expect(await buyer.api.get('/api/lots?batch=B/7')).toMatchObject({ items: [{ pack: { piece_g: 250 } }] });
  expect((await takeIn(buyer, { type: 'FeatureCollection' })).body.code).toBe('not_an_epcis_document');
  expect((await takeIn(buyer, { ...document, epcisBody: { eventList: [] } })).body.code).toBe(
    'epcis_without_goods',
  );
});
