import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeDraft } from '@trace/device/drafts';
import { keepPhoto } from '@trace/device/photos/album';
import { afterAll, expect, test } from 'vitest';
import { finishErasures } from '../../apps/server/src/privacy/erasure.ts';
import { change, Client, newId } from '../support/client.ts';
import { noSignal, openPhone } from '../support/phone.ts';
import { tablesHolding } from '../support/search.ts';
import { startServer } from '../support/server.ts';

const server = await startServer();
afterAll(() => server.stop());

const DAY_MS = 86_400_000;
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0]).toString('base64');
const newFile = () => join(process.env.TEST_SCRATCH!, `${newId()}.db`);
const statusOf = async (client: Client, path = '/api/facilities') =>
  (await client.request('GET', path)).status;

async function member(admin: Client, roles: string[], email?: string) {
  const session = await server.signIn(email ?? (await server.addUser(admin, roles)), admin.orgId);
  return Object.assign(new Client(server.url, session.token, admin.orgId), { userId: session.user_id });
}
async function editUser(admin: Client, id: string, fields: object) {
  const { version } = await admin.get(`/api/users/${id}`);
  await admin.apply('user.update', { id, base_version: version, ...fields });
}
async function revoke(admin: Client, deviceId: string) {
  const { credential_id } = (await admin.list('devices')).find(({ id }) => id === deviceId);
  await admin.apply('credential.revoke', { credential_id });
}

test("a token never exceeds its owner's present roles and facilities, and shows its owner and last use", async () => {
  const { api, point, warehouseX, addProducer, purchase } = await server.cooperative();
  const [aya, boss] = [await addProducer('Aya'), await member(api, ['admin'])];
  const [token, adminOnly] = [
    await boss.withRoles(['admin', 'field_officer']),
    await boss.withRoles(['admin']),
  ];
  const listed = async () => (await api.list('tokens')).find(({ user_id }) => user_id === boss.userId);
  expect(await listed()).toMatchObject({ user_name: 'admin', last_used_at: null });

  await editUser(api, boss.userId, { roles: ['field_officer'], facility_ids: [warehouseX] });
  const comeback = await token.send('user.update', { id: boss.userId, base_version: 2, roles: ['admin'] });
  expect(comeback.code).toBe('role_not_allowed');
  expect([await statusOf(token, '/api/tokens'), await statusOf(adminOnly)]).toEqual([403, 401]);
  expect((await token.send('purchase.record', purchase(aya, 5, { facility_id: point }))).status).toBe(403);
  await token.apply('purchase.record', purchase(aya, 5, { facility_id: warehouseX }));
  expect(await listed()).toMatchObject({
    roles: ['field_officer'],
    facility_ids: [warehouseX],
    last_used_at: expect.any(String),
  });
});

test('a token for one facility works at none once its owner is limited to another', async () => {
  const { api, point, warehouseX, addProducer, purchase } = await server.cooperative();
  const [aya, boss] = [await addProducer('Aya'), await member(api, ['admin'])];
  const token = await boss.withRoles(['field_officer'], [point]);
  await editUser(api, boss.userId, { facility_ids: [warehouseX] });
  for (const facility_id of [point, warehouseX])
    expect((await token.send('purchase.record', purchase(aya, 5, { facility_id }))).status).toBe(403);
});

test('a session from a switch is listed, and ends with the one that it came from', async () => {
  const [one, other] = [await server.createOrg(), await server.createOrg()];
  const phone = await openPhone(server, one);
  await other.create('user', { name: 'Also here', email: phone.email, roles: ['field_officer'] });
  const switched = async (token: string, org_id: string) =>
    new Client(
      server.url,
      (await new Client(server.url, token).ok('POST', '/auth/switch', { org_id })).token,
    );
  const away = await switched(phone.session.token, other.orgId);
  const back = await switched(away.token, one.orgId);
  expect(await other.list('devices')).toMatchObject([{ prefix: null, is_ended: false }]);
  expect(await one.list('devices')).toHaveLength(2);

  await revoke(one, phone.device.deviceId);
  expect([await statusOf(away), await statusOf(back)]).toEqual([401, 401]);
  expect(await other.list('devices')).toEqual([]);

  const first = await member(one, [], phone.email);
  const second = await switched(first.token, other.orgId);
  await second.ok('POST', '/auth/sign-out');
  expect(await statusOf(first)).toBe(401);
});

test("nobody can use another's device id, or withdraw or spoil their waiting change", async () => {
  const { api, point } = await server.cooperative();
  const phone = await openPhone(server, api);
  const [stranger, program] = [
    await member(api, ['project_manager']),
    await api.withRoles(['field_officer']),
  ];
  const device_id = phone.device.deviceId;
  for (const path of ['/sync', '/api/devices'])
    expect((await stranger.request('POST', path, { device_id, changes: [] })).body.code).toBe(
      'device_not_yours',
    );

  const receipt = change('lot.receive', { lot_id: newId(), facility_id: point, new_lot_id: newId() });
  expect((await program.push(receipt))[0].status).toBe(202);
  const withdrawal = { device_id: program.deviceId, changes: [], withdrawn: [receipt.id] };
  for (const other of [stranger, await api.withRoles(['project_manager'])])
    await other.ok('POST', '/sync', withdrawal);
  await stranger.push(receipt);
  expect((await program.push(receipt))[0].status).toBe(202);
  await program.ok('POST', '/sync', withdrawal);
  expect((await program.push(receipt))[0].code).toBe('withdrawn');
});

test("a deactivated officer's phone locks, hands in its work and is wiped, and a manager decides", async () => {
  const { api, addProducer, purchase, lot } = await server.cooperative();
  const [aya, file] = [await addProducer('Aya Zéphirine'), newFile()];
  const [phone, manager] = [
    await openPhone(server, api, ['field_officer'], file),
    await member(api, ['ims_manager']),
  ];
  const photo_key = await keepPhoto(phone.device, JPEG);
  const yao = await phone.run('producer.create', {
    id: newId(),
    code: 'Y',
    name: 'Yao Brou',
    photo_key,
    consent: true,
  });
  const bought = await phone.run('purchase.record', purchase(yao.id, 40));
  await phone.run('purchase.record', purchase(aya, 900));
  await phone.run('producer.create', { id: newId(), code: 'G', name: 'A ghost', consent: true });
  await writeDraft(phone.device.db, 'producer', { name: 'Half typed' });
  await api.apply('user.archive', { id: phone.session.user_id });

  await expect(phone.sync()).rejects.toThrow(/signed_out/);
  await expect(phone.run('purchase.record', purchase(aya, 1))).rejects.toThrow(/locked/);
  phone.network = noSignal;
  expect(await phone.device.handIn()).toBe(false);
  expect([await phone.rows('producers'), phone.device.status.pending]).toEqual([[], 4]);
  phone.network = fetch;
  expect(await phone.device.handIn()).toBe(true);
  await phone.device.close();
  for (const text of ['Zéphirine', 'Yao Brou', 'Half typed', JPEG])
    expect(readFileSync(file).includes(text)).toBe(false);
  await phone.open();
  expect(phone.device.status.lock).toBe('revoked');
  const ended = new Client(server.url, phone.session.token);
  expect((await ended.request('POST', '/sync/hand-in', { device_id: 'x', changes: [] })).status).toBe(401);

  expect(await api.list('purchases')).toEqual([]);
  const { items } = await manager.get('/api/hand-ins');
  expect(items.map(({ data }: any) => data.name ?? data.net_kg)).toEqual(['Yao Brou', 40, 900, 'A ghost']);
  const ids = items.map(({ id }: any) => id);
  await manager.ok('POST', '/api/hand-ins', { ids: ids.slice(0, 2), accept: true });
  await manager.ok('POST', '/api/hand-ins', { ids, accept: false });
  expect(await lot(bought.lot_id)).toMatchObject({ remaining: 40, code: bought.lot_code });
  expect([(await api.list('purchases')).length, await server.services.photos.has(photo_key)]).toEqual([
    1,
    true,
  ]);
  expect(await tablesHolding(server, 'A ghost')).toEqual([]);
  expect((await manager.get('/api/hand-ins')).total).toBe(0);
  expect((await api.list('changes')).find(({ type }) => type === 'hand_in.decide').data.user_id).toBe(
    manager.userId,
  );
});

test("what a revoked admin's phone hands in needs an admin, and its user can sign in there again", async () => {
  const { api } = await server.cooperative();
  const [phone, manager] = [await openPhone(server, api, ['admin']), await member(api, ['ims_manager'])];
  await phone.run('user.create', { id: newId(), name: 'Thief', roles: ['admin'] });
  await revoke(api, phone.device.deviceId);
  await phone.device.sync();
  await phone.device.handIn();
  const ids = (await api.get('/api/hand-ins')).items.map(({ id }: any) => id);
  expect([ids.length, (await manager.get('/api/hand-ins')).total]).toEqual([1, 0]);
  expect(await manager.ok('POST', '/api/hand-ins', { ids, accept: true })).toEqual({ results: [] });

  phone.session = await server.signIn(phone.email, api.orgId);
  await phone.open();
  await phone.sync();
  expect([phone.device.status.lock, (await phone.rows('facilities')).length]).toEqual([undefined, 3]);
});

test('a phone that has been silent for too long locks until it syncs, and keeps its queue', async () => {
  const { api, addProducer, purchase } = await server.cooperative();
  const aya = await addProducer('Aya');
  await api.apply('organization.update', { id: api.orgId, base_version: 1, offline_days: 30 });
  const phone = await openPhone(server, api, ['field_officer'], newFile());
  await phone.run('purchase.record', purchase(aya, 10));
  const lockAfter = async (days: number) => {
    phone.clockSkewMs = days * DAY_MS;
    await phone.device.close();
    await phone.open();
    await phone.device.lockIfSilent();
    return phone.device.status.lock;
  };
  expect([await lockAfter(29), await lockAfter(31), await lockAfter(0)]).toEqual([
    undefined,
    'silent',
    'silent',
  ]);
  await expect(phone.run('purchase.record', purchase(aya, 1))).rejects.toThrow(/locked/);
  await phone.sync();
  expect([phone.device.status.lock, (await api.list('purchases')).length]).toEqual([undefined, 1]);
});

test('a database that is left without its records holds no member or case, and its unsent work still arrives once', async () => {
  const { api, addProducer, purchase } = await server.cooperative();
  const [id, file] = [await addProducer('Affoue Koné'), newFile()];
  const phone = await openPhone(server, api, ['field_officer', 'case_worker'], file);
  await phone.run('case.open', { id: newId(), kind: 'safety', text: 'A broken trolley' });
  await phone.run('purchase.record', purchase(id, 50));
  await phone.sync();
  await phone.run('purchase.record', purchase(id, 70));
  await writeDraft(phone.device.db, 'note', { text: 'Half typed' });
  const held = () =>
    [file, `${file}-journal`].flatMap((path) => readFileSync(path, 'latin1').match(/affoue|trolley/gi) ?? []);
  expect(held()).toEqual(expect.arrayContaining(['Affoue', 'trolley']));

  await phone.device.close({ keepsRecords: false });
  expect(held()).toEqual([]);

  await phone.open();
  await phone.sync();
  for (const purchases of [await api.list('purchases'), await phone.rows('purchases')])
    expect(purchases).toHaveLength(2);
  expect(await phone.rows('producers')).toMatchObject([{ name: 'Affoue Koné' }]);
  expect(await phone.rows('cases')).toMatchObject([{ text: 'A broken trolley' }]);
  expect(await phone.device.db.selectFrom('drafts').select('name').execute()).toEqual([{ name: 'note' }]);
  expect(await phone.queue()).toEqual([]);
});

test("an erasure takes a correction's reason, a conflicted edit's photo, and the name in a phone's file", async () => {
  const { api, addProducer, purchase } = await server.cooperative();
  const [id, file] = [await addProducer('Ayaba Koné'), newFile()];
  const bought = await api.apply('purchase.record', purchase(id, 50));
  await api.apply('purchase.correct', {
    purchase_id: bought.id,
    gross_kg: 40,
    net_kg: 40,
    reason: 'Ayaba was paid',
  });
  expect(await tablesHolding(server, 'Ayaba was paid')).not.toContain('lot_events');

  const phone = await openPhone(server, api, ['field_officer'], file);
  const photo_key = await keepPhoto(phone.device, JPEG);
  await phone.run('producer.update', { id, base_version: 1, photo_key });
  await api.apply('producer.update', { id, base_version: 1, village: 'Méagui' });
  await phone.sync();
  await phone.device.sendPhotos();
  expect([phone.device.status.problems, await server.services.photos.has(photo_key)]).toEqual([1, true]);

  await api.apply('producer.withdraw_consent', { producer_id: id });
  await api.apply('lot.write_off', { lot_id: bought.lot_id, qty: 1, reason: 'Late news: Ayaba spilt some' });
  await finishErasures(server.services);
  await phone.sync();
  expect([await tablesHolding(server, 'Ayaba'), await server.services.photos.has(photo_key)]).toEqual([
    [],
    false,
  ]);
  for (const path of [file, `${file}-journal`]) expect(readFileSync(path).includes('Ayaba')).toBe(false);
});
