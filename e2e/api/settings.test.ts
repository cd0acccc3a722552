import { writeDraft } from '@trace/device/drafts';
import { keepPhoto } from '@trace/device/photos/album';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { finishErasures } from '../../apps/server/src/privacy/erasure.ts';
import { Client, newId } from '../support/client.ts';
import { SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { tablesHolding } from '../support/search.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

async function localTablesHolding({ device: { db } }: any, text: string) {
  const found = [];
  for (const { name } of (await sql<any>`select name from sqlite_master where type = 'table'`.execute(db))
    .rows)
    if (JSON.stringify(await db.selectFrom(name).selectAll().execute()).includes(text)) found.push(name);
  return found;
}

test('a required field binds only those who had heard of it, and values outlive its name', async () => {
  const { api, addProducer } = await server.cooperative();
  const phone = await openPhone(server, api);
  const queued = await phone.run('producer.create', { id: newId(), code: 'Q', name: 'Aya', consent: true });
  const id = await api.create('custom_field', {
    applies_to: 'producers',
    label: 'École',
    kind: 'yes_no',
    required: true,
  });
  await phone.sync();
  expect((await api.get(`/api/producers/${queued.id}`)).custom).toEqual({});
  await expect(addProducer('Yao')).rejects.toThrow(/custom.ecole/);
  await expect(addProducer('Yao', undefined, { custom: { ecole: 'maybe' } })).rejects.toThrow(
    /field_invalid/,
  );

  const yao = await addProducer('Yao', undefined, { custom: { ecole: false } });
  await api.apply('custom_field.update', { id, base_version: 1, label: 'School', retired: true });
  await api.apply('producer.update', { id: yao, base_version: 1, name: 'Yao Brou' });
  expect((await api.get(`/api/producers/${yao}`)).custom).toEqual({ ecole: false });
});

test('a module that is off refuses writes and reads, and loses nothing', async () => {
  const coop = await server.cooperative();
  const aya = await coop.addProducer('Aya');
  const lot = await coop.buy(aya, 10);
  const switchOn = (modules: string[]) =>
    coop.api.apply('organization.update', { id: coop.api.orgId, base_version: 1, modules });
  await switchOn([]);
  await expect(coop.buy(aya, 10)).rejects.toThrow(/module_off/);
  for (const path of [
    'lots',
    `lots/${lot}/origins`,
    'inspections',
    'dashboards/ims',
    'projects',
    'resources',
  ])
    expect((await coop.api.request('GET', `/api/${path}`)).body.code).toBe('module_off');
  await switchOn(['traceability']);
  expect((await coop.lot(lot)).qty).toBe(10);
});

test('a pass signs in a user without email, once', async () => {
  const { api } = await server.cooperative();
  const user_id = await api.create('user', { name: 'Awa', roles: ['field_officer'] });
  const token = new URL((await api.ok('POST', `/api/users/${user_id}/pass`)).url).searchParams.get('token');
  const admit = () => new Client(server.url).request('POST', '/auth/admit', { token });
  expect((await admit()).body).toMatchObject({ step: 'done', user_id });
  expect((await admit()).status).toBe(401);
  const stranger = await server.createOrg();
  expect((await stranger.request('POST', `/api/users/${user_id}/pass`)).status).toBe(404);
});

test('an erasure reaches every table and device, and neither it nor a revocation is undone by a restore', async () => {
  const { api, cocoa, purchase, lot } = await server.cooperative();
  const [officer, lost] = [await openPhone(server, api), await openPhone(server, api)];
  const [id, name] = [newId(), 'Zéphirine'];
  const photo_key = await keepPhoto(officer.device, Buffer.from([0xff, 0xd8, 0xff, 0xe0]).toString('base64'));
  await officer.run('producer.create', { id, code: name, name, region: 'Nawa', photo_key, consent: true });
  const plot = () => ({ id: newId(), producer_id: id, commodity_id: cocoa, ref: name, geometry: SQUARE });
  await officer.run('plot.create', plot());
  const bought = await officer.run('purchase.record', purchase(id, 50));
  await officer.sync();
  await officer.device.sendPhotos();
  await api.apply('producer.set_status', { producer_id: id, status: 'compliant', reason: `Met ${name}` });
  await writeDraft(officer.device.db, `producer ${id}`, { name });
  const held = await api.get(`/api/producers/${id}/export`);
  expect(held).toMatchObject({
    producer: { name, consent_by: officer.session.user_id },
    purchases: [{ net_kg: 50 }],
  });
  expect(Object.keys(held.photos)).toEqual([photo_key]);
  const admin = await openPhone(server, api, ['admin']);
  const restore = await server.snapshot();

  const { credential_id, last_sync_at } = (await api.list('devices')).find(
    (row) => row.id === lost.device.deviceId,
  );
  expect(last_sync_at).not.toBeNull();
  await admin.run('credential.revoke', { credential_id });
  await admin.run('producer.withdraw_consent', { producer_id: id });
  await admin.sync();
  expect(await tablesHolding(server, name)).toEqual([]);
  await officer.run('plot.create', plot());
  await officer.sync();
  await finishErasures(server.services);

  async function expectGone() {
    for (const phone of [admin, officer]) await phone.sync();
    for (const text of [name, '-1.599', photo_key]) {
      expect(await tablesHolding(server, text)).toEqual([]);
      for (const phone of [admin, officer]) expect(await localTablesHolding(phone, text)).toEqual([]);
    }
    expect(await officer.queue()).toEqual([]);
    expect(await server.services.photos.has(photo_key)).toBe(false);
    expect((await lot(bought.lot_id)).remaining).toBe(50);
    expect((await api.get(`/api/lots/${bought.lot_id}/origins`)).origins).toMatchObject([
      { region: 'Nawa', share: 1 },
    ]);
    await expect(lost.sync()).rejects.toThrow(/signed_out/);
  }
  await expectGone();
  await restore();
  expect(await tablesHolding(server, name)).toContain('producers');
  await expectGone();
});

test("a token revoked through the API stays revoked after a restore, once an admin's device syncs", async () => {
  const { api } = await server.cooperative();
  const { id, token } = await api.ok('POST', '/api/tokens', { name: 'ERP', roles: ['field_officer'] });
  const status = async () => (await new Client(server.url, token).request('GET', '/api/producers')).status;
  const admin = await openPhone(server, api, ['admin']);
  const restore = await server.snapshot();
  await api.ok('DELETE', `/api/tokens/${id}`);
  await admin.sync();
  await restore();
  expect(await status()).toBe(200);
  await admin.sync();
  expect([await status(), await admin.queue()]).toEqual([401, []]);
});

test('an old file does not bring an erased producer back', async () => {
  const { api, addProducer } = await server.cooperative();
  const producer_id = await addProducer('Aya', undefined, { code: '007' });
  await api.apply('producer.withdraw_consent', { producer_id });
  async function importRows(rows: string) {
    const response = await fetch(`${server.url}/api/imports/producers`, {
      method: 'POST',
      headers: { authorization: `Bearer ${api.token}` },
      body: `code,name,consent\n${rows}`,
    });
    return response.json();
  }
  const refused = { refused: 1, rows: [{ problems: [{ code: 'producer_erased' }] }] };
  expect(await importRows('7,Aya,yes\n8,Yao,yes')).toMatchObject({ added: 1, ...refused });

  await addProducer('Awa', undefined, { code: '007' });
  expect(await importRows('007,Aya,yes')).toMatchObject(refused);
  expect(await importRows('007,Awa,yes')).toMatchObject({ unchanged: 1 });
});
