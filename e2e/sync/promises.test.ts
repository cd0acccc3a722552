// Each test is named in docs/sync.md, beside the promise that it keeps.
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';
import { readSettings } from '@trace/device/storage/settings';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { flagUnmatchedReceipts } from '../../apps/server/src/exchange/unmatched-receipts.ts';
import { change, newId } from '../support/client.ts';
import { noSignal, openPhone } from '../support/phone.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

async function fieldDay(roles?: string[], path?: string) {
  const coop = await server.cooperative();
  const aya = await coop.addProducer('Aya', 'compliant');
  return { coop, aya, phone: await openPhone(server, coop.api, roles, path) };
}

const byName = (a: string, b: string) => a.localeCompare(b);

const isPush = (url: any, options?: RequestInit) =>
  options?.method === 'POST' && String(url).endsWith('/sync');

test('one action is one change', async () => {
  const { coop, aya, phone } = await fieldDay();
  const { lot_id, lot_code } = await phone.run('purchase.record', coop.purchase(aya, 50));
  await expect(phone.run('purchase.record', coop.purchase(aya, 50, { net_kg: 55 }))).rejects.toThrow(
    /Net weight/,
  );
  expect(phone.device.status.pending).toBe(1);
  expect(await phone.rows('lots')).toMatchObject([
    { id: lot_id, code: lot_code, certified_share: 1, sync_state: 'pending' },
  ]);

  await phone.sync();
  expect(phone.device.status.pending).toBe(0);
  expect(await phone.rows('lots')).toMatchObject([{ code: lot_code, sync_state: 'synced' }]);
  expect(await coop.lot(lot_id)).toMatchObject({ code: lot_code, qty: 50 });
});

test('exactly once, when the reply is lost', async () => {
  const { coop, aya, phone } = await fieldDay();
  const { lot_id } = await phone.run('purchase.record', coop.purchase(aya, 50));
  await phone.run('lot.transform', coop.transform([[lot_id, 20]], [20]));
  phone.network = (url, options) => fetch(url, options).then(noSignal);
  expect(await phone.device.sync()).toBe(false);
  phone.network = fetch;
  await phone.sync();
  expect(await coop.lot(lot_id)).toMatchObject({ remaining: 30 });
  expect(await phone.row('lots', lot_id)).toMatchObject({ remaining_g: 30_000 });
  expect(await phone.rows('lot_events')).toHaveLength(2);
});

test('a change id cannot be reused for other content', async () => {
  const { coop, aya } = await fieldDay();
  const first = change('purchase.record', coop.purchase(aya, 50));
  const results = await coop.api.push(first, first, { ...first, data: coop.purchase(aya, 60) });
  expect(results).toMatchObject([
    { status: 200 },
    { status: 200 },
    { status: 422, code: 'change_id_reused' },
  ]);
  expect(await coop.api.list('purchases')).toHaveLength(1);
});

test('no row is missed among eight writers, small pages and a wrong clock', async () => {
  const { coop, aya, phone } = await fieldDay();
  phone.clockSkewMs = 3_600_000;
  phone.network = (url: any, options) => fetch(options?.method === 'GET' ? `${url}&limit=7` : url, options);
  const writers = Array.from({ length: 8 }, async () => {
    const writer = coop.api.anotherDevice();
    for (let count = 0; count < 6; count++) await writer.apply('purchase.record', coop.purchase(aya, 1));
  });
  for (let round = 0; round < 5; round++) await phone.sync();
  await Promise.all(writers);
  await phone.sync();
  expect(await phone.rows('purchases')).toHaveLength(48);
  expect(await phone.rows('lots')).toEqual(await (await openPhone(server, coop.api)).rows('lots'));
});

test('a pull never overwrites unsent work', async () => {
  const { coop, aya, phone } = await fieldDay();
  const lot = await coop.buy(aya, 100);
  await phone.sync();
  await coop.blend([[lot, 30]], 30);
  phone.network = async (url, options) => {
    await phone.run('lot.transform', coop.transform([[lot, 10]], [10]));
    return fetch(url, options);
  };
  await phone.sync();
  expect(await phone.row('lots', lot)).toMatchObject({ remaining_g: 60_000, sync_state: 'pending' });
  expect(phone.device.status.pending).toBe(1);
});

test('a conflict keeps both versions until the user picks', async () => {
  const { coop, aya, phone } = await fieldDay();
  const { version } = await phone.row('producers', aya);
  await phone.run('producer.update', { id: aya, base_version: version, village: 'Mine' });
  await coop.api.apply('producer.update', { id: aya, base_version: version, village: 'Theirs' });
  await phone.sync();
  const [entry] = await phone.queue();
  const theirs = await phone.row('producers', aya);
  expect(entry).toMatchObject({ state: 'conflict', data: { village: 'Mine' } });
  expect(theirs).toMatchObject({ village: 'Theirs', sync_state: 'conflict' });

  await phone.device.correct(entry.id, { base_version: theirs.version });
  await phone.sync();
  expect(await coop.api.get(`/api/producers/${aya}`)).toMatchObject({
    village: 'Mine',
    name: 'Aya',
    status: 'compliant',
  });
  expect(await phone.row('producers', aya)).toMatchObject({ sync_state: 'synced' });
});

test('a device never conflicts with its own edit, even one under way', async () => {
  const { coop, aya, phone } = await fieldDay();
  const { version } = await phone.row('producers', aya);
  await phone.run('producer.update', { id: aya, base_version: version, village: 'First' });
  phone.network = async (url, options) => {
    phone.network = fetch;
    await phone.run('producer.update', { id: aya, base_version: version, village: 'Second' });
    return fetch(url, options);
  };
  await phone.sync();
  expect(await coop.api.get(`/api/producers/${aya}`)).toMatchObject({ village: 'Second' });

  await phone.run('producer.archive', { id: aya });
  await phone.sync();
  await phone.sync();
  expect(await phone.rows('producers')).toMatchObject([
    { deleted_at: expect.any(String), sync_state: 'synced' },
  ]);
  expect(await phone.queue()).toEqual([]);
});

test('a refusal is kept, holds what depends on it, and can be put right', async () => {
  const { coop, aya, phone } = await fieldDay();
  const lot = await coop.buy(aya, 100);
  await phone.sync();
  const drying = await phone.run('lot.transform', coop.transform([[lot, 100]], [60]));
  const dried = drying.outputs[0];
  await phone.run('lot.transfer', { lot_id: dried.lot_id, to_facility: coop.warehouseX });
  await phone.run('purchase.record', coop.purchase(aya, 5));
  await coop.blend([[lot, 10]], 10);
  await phone.sync();

  const queue = await phone.queue();
  expect(queue).toMatchObject([{ state: 'refused', code: 'over_draw' }, { state: 'held' }]);
  expect(await phone.row('lots', dried.lot_id)).toBeUndefined();
  expect(await coop.api.list('purchases')).toHaveLength(2);
  expect((await coop.api.get('/api/changes?applied=false')).items).toMatchObject([
    { status: 424 },
    { status: 422, code: 'over_draw' },
  ]);

  await expect(phone.device.correct(queue[0].id)).rejects.toThrow(/only 90 kg/);
  await phone.device.correct(queue[0].id, { inputs: [{ lot_id: lot, qty: 90 }] });
  await phone.sync();
  expect(await phone.queue()).toEqual([]);
  expect(await coop.lot(dried.lot_id)).toMatchObject({ code: dried.lot_code, state: 'in_transit' });
});

test('a purchase made before news of a suspension is kept, without its claim', async () => {
  const { coop, aya, phone } = await fieldDay();
  await coop.api.apply('producer.set_status', { producer_id: aya, status: 'suspended', reason: 'Sprayed' });
  const { lot_id } = await phone.run('purchase.record', coop.purchase(aya, 50));
  await phone.sync();
  expect(await coop.lot(lot_id)).toMatchObject({ qty: 50, certified_share: 0 });
  expect(await coop.api.list('exceptions')).toMatchObject([{ kind: 'bought_while_suspended', lot_id }]);

  await expect(phone.run('purchase.record', coop.purchase(aya, 50))).rejects.toThrow(/suspended/);
  const informed = await coop.api
    .anotherDevice()
    .send('purchase.record', coop.purchase(aya, 50), { seen: await coop.api.cursor() });
  expect(informed.code).toBe('producer_suspended');
});

test('a standing granted after the purchase earns it nothing', async () => {
  const { coop, phone } = await fieldDay();
  const yao = await coop.addProducer('Yao');
  await phone.sync();
  const { lot_id } = await phone.run('purchase.record', coop.purchase(yao, 50));
  await coop.api.apply('producer.set_status', { producer_id: yao, status: 'compliant', reason: 'Visit' });
  await phone.sync();
  expect((await coop.lot(lot_id)).certified_share).toBe(0);
});

test('a producer archived meanwhile, or a code used twice, opens an exception and loses nothing', async () => {
  const { coop, aya, phone } = await fieldDay();
  await coop.api.apply('producer.archive', { id: aya });
  await coop.addProducer('First', undefined, { code: '007' });
  await phone.run('purchase.record', coop.purchase(aya, 50));
  const { id } = await phone.run('producer.create', {
    id: newId(),
    code: '007',
    name: 'Second',
    consent: true,
  });
  await phone.sync();
  expect(await phone.row('producers', id)).toMatchObject({ code: '007-2' });
  expect((await coop.api.list('exceptions')).map(({ kind }) => kind).toSorted(byName)).toEqual([
    'archived_meanwhile',
    'producer_code_clash',
  ]);
});

test('a lot scanned before its sender has synced can be worked with, and is matched once', async () => {
  const { coop, aya, phone: sender } = await fieldDay();
  const operator = await openPhone(server, coop.api, ['facility_operator']);
  const { lot_id } = await sender.run('purchase.record', coop.purchase(aya, 100));
  await sender.run('lot.transfer', { lot_id, to_facility: coop.warehouseX });

  const { new_lot_id } = await operator.run('lot.receive', {
    lot_id,
    facility_id: coop.warehouseX,
    qty: 99,
    new_lot_id: newId(),
    commodity_id: coop.cocoa,
  });
  const { outputs } = await operator.run(
    'lot.transform',
    coop.transform([[new_lot_id, 99]], [90], coop.warehouseX),
  );
  await operator.sync();
  expect(await operator.queue()).toMatchObject([{ state: 'waiting' }, { state: 'held' }]);
  expect(await operator.row('lots', outputs[0].lot_id)).toMatchObject({ remaining_g: 90_000 });
  expect(await coop.api.list('lots')).toEqual([]);

  await sender.sync();
  expect(await coop.lot(outputs[0].lot_id)).toMatchObject({ remaining: 90, certified_share: 1 });
  await operator.sync();
  expect(await operator.queue()).toEqual([]);
  expect((await operator.rows('lots')).filter((lot) => lot.remaining_g > 0)).toHaveLength(1);
});

test('a receipt that waits 30 days is an exception, and a withdrawn one never applies', async () => {
  const { coop, aya, phone } = await fieldDay();
  const lot_id = await coop.buy(aya, 10);
  await phone.run('lot.receive', { lot_id, facility_id: coop.warehouseX });
  await phone.sync();
  await sql`update changes set received_at = now() - interval '31 days' where org_id = ${coop.api.orgId}`.execute(
    server.services.db,
  );
  await flagUnmatchedReceipts(server.services);
  await flagUnmatchedReceipts(server.services);
  expect(await coop.api.list('exceptions')).toMatchObject([{ kind: 'receipt_unmatched' }]);

  await phone.device.discard((await phone.queue())[0].id);
  await phone.sync();
  await coop.api.apply('lot.transfer', { lot_id, to_facility: coop.warehouseX });
  expect((await coop.lot(lot_id)).state).toBe('in_transit');
});

test.each([401, 429, 500, 503])('a %i is never a refusal', async (status) => {
  const { coop, aya, phone } = await fieldDay();
  await phone.run('purchase.record', coop.purchase(aya, 50));
  const code = { 401: 'signed_out', 429: 'too_many_requests', 500: 'server_error' }[status];
  phone.network = async (url, options) =>
    isPush(url, options)
      ? new Response(code ? JSON.stringify({ code }) : '<html>', { status })
      : fetch(url, options);
  expect(await phone.device.sync()).toBe(false);
  expect(await phone.queue()).toMatchObject([{ state: 'queued' }]);
  expect(await phone.rows('lots')).toHaveLength(1);
});

test('unsent work survives a restart, an ended session and a change of roles', async () => {
  const { coop, aya, phone } = await fieldDay(
    undefined,
    join(mkdtempSync(join(process.env.TEST_SCRATCH!, 'phone-')), 'db'),
  );
  for (const kg of [1, 2, 3]) await phone.run('purchase.record', coop.purchase(aya, kg));
  await phone.device.api.post('/auth/sign-out');
  await coop.api.apply('user.update', {
    id: phone.session.user_id,
    base_version: 1,
    roles: ['project_manager'],
  });
  await phone.device.close();
  await phone.open();
  await phone.device.sync();
  expect(phone.device.status).toMatchObject({ pending: 3, failure: 'signed_out' });

  phone.session = await server.signIn(phone.email, coop.api.orgId);
  await phone.sync();
  expect(phone.device.status.problems).toBe(3);
  expect(await phone.rows('standings')).toEqual([]);

  await coop.api.apply('user.update', {
    id: phone.session.user_id,
    base_version: 2,
    roles: ['field_officer'],
  });
  await phone.sync();
  for (const { id } of await phone.queue()) await phone.device.correct(id);
  await phone.sync();
  expect(await coop.api.list('purchases')).toHaveLength(3);
});

test('a server restored from a backup is noticed, and gets back what it lost', async () => {
  const { coop, aya, phone } = await fieldDay();
  const restore = await server.snapshot();
  const { lot_id, lot_code } = await phone.run('purchase.record', coop.purchase(aya, 50));
  await coop.addProducer('Lost for good');
  await phone.sync();
  phone.clockSkewMs = 400 * 86_400_000;
  await phone.sync();

  await restore();
  await coop.addProducer('After the restore');
  await phone.sync();
  expect(await coop.lot(lot_id)).toMatchObject({ code: lot_code, certified_share: 1 });
  expect((await phone.rows('producers')).map(({ name }) => name).toSorted(byName)).toEqual([
    'After the restore',
    'Aya',
  ]);
  expect(await phone.queue()).toEqual([]);
});

test("a producer's recall also holds what was bought from them offline before it", async () => {
  const { coop, aya, phone } = await fieldDay();
  await coop.buy(aya, 10);
  const { lot_id } = await phone.run('purchase.record', coop.purchase(aya, 50));
  const { outputs } = await phone.run('lot.transform', coop.transform([[lot_id, 50]], [45]));
  const { id } = await coop.api.apply('recall.issue', {
    id: newId(),
    producer_id: aya,
    reason: 'Residue',
    notice: 'Do not use',
  });
  await phone.sync();
  expect((await coop.lot(outputs[0].lot_id)).hold_ids).toEqual([id]);

  const later = await phone.run('purchase.record', coop.purchase(aya, 5));
  await phone.sync();
  expect((await coop.lot(later.lot_id)).hold_ids).toEqual([]);
});

test('a change saved at any moment of a sync still counts as waiting', async () => {
  const { coop, aya, phone } = await fieldDay();
  for (let turns = 0; turns < 30; turns++) {
    let saving: Promise<unknown> | undefined;
    async function saveLater() {
      for (let turn = 0; turn < turns; turn++) await readSettings(phone.device.db);
      await phone.run('purchase.record', coop.purchase(aya, 5));
    }
    phone.network = async (...call) => {
      const body = await (await fetch(...call)).json();
      if (!isPush(...call)) saving ??= saveLater();
      return Response.json(body);
    };
    await phone.sync();
    await saving;
    expect(phone.device.status.pending).toBe(1);
  }
});
