import {
  cpSync,
  existsSync,
  globSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { keepPhoto } from '@trace/device/photos/album';
import { writeSettings } from '@trace/device/storage/settings';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { backUpNightly } from '../../apps/server/src/backup/automatic.ts';
import { TASKS } from '../../apps/server/src/operator/tasks.ts';
import { finishErasures } from '../../apps/server/src/privacy/erasure.ts';
import { publishStandard } from '../support/certification.ts';
import { runCli } from '../support/cli.ts';
import { Client, newId } from '../support/client.ts';
import { makePartners, SQUARE } from '../support/cooperative.ts';
import { openPhone } from '../support/phone.ts';
import { tablesHolding } from '../support/search.ts';
import { startServer } from '../support/server.ts';

const scratch = mkdtempSync(join(process.env.TEST_SCRATCH!, 'restores-'));
const server = await startServer();
afterAll(() => server.stop());

const DAY_MS = 86_400_000;
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0]).toString('base64');

/** The function returned replaces the store by the backup, as an operator would after losing it. */
async function backUp() {
  const file = join(scratch, `${newId()}.backup`);
  await TASKS.backUp(server.services, file);
  const { dataDir } = server.services;
  return () => {
    // With these, devices would have nothing to send again.
    for (const name of ['changes', 'photos'])
      rmSync(join(dataDir, 'backups', name), { recursive: true, force: true });
    return server.replaceStore((services) => TASKS.restore(services, file));
  };
}

test('a restore is noticed by an app that was upgraded since, and photos come back too', async () => {
  const { api, addProducer, purchase } = await server.cooperative();
  const aya = await addProducer('Aya');
  const phone = await openPhone(server, api, ['field_officer'], join(scratch, 'upgraded.db'));
  const restore = await backUp();
  const photo_key = await keepPhoto(phone.device, JPEG);
  await phone.run('producer.update', { id: aya, base_version: 1, photo_key });
  await phone.run('purchase.record', purchase(aya, 50));
  await phone.sync();
  // However far the phone's clock runs ahead, it keeps what it has only just sent.
  phone.clockSkewMs = 400 * DAY_MS;
  await phone.device.sendPhotos();
  phone.clockSkewMs = 0;

  await restore();
  await writeSettings(phone.device.db, { replica_shape: '[]' });
  await phone.device.close();
  await phone.open();
  await phone.sync();
  await phone.device.sendPhotos();
  expect([(await api.list('purchases')).length, (await phone.rows('purchases')).length]).toEqual([1, 1]);
  expect(await server.services.photos.has(photo_key)).toBe(true);
});

test('a photo comes back also when the restore took nothing else', async () => {
  const { api } = await server.cooperative();
  const phone = await openPhone(server, api, ['field_officer'], join(scratch, 'photo.db'));
  const photo_key = await keepPhoto(phone.device, JPEG);
  await phone.run('producer.create', { id: newId(), code: 'A', name: 'Aya', photo_key, consent: true });
  await phone.sync();
  const restore = await backUp();
  await phone.device.sendPhotos();
  await restore();
  await phone.device.close();
  await phone.open();
  await phone.sync();
  await phone.device.sendPhotos();
  expect(await server.services.photos.has(photo_key)).toBe(true);
});

test('a restore brings back no token, session, role, erased person or change that was given up', async () => {
  const [coop, seller] = [await server.cooperative(), await server.cooperative()];
  const { api } = coop;
  await makePartners(api, seller.api);
  const token = await api.ok('POST', '/api/tokens', { name: 'ERP', roles: ['field_officer'] });
  const signIn = async () => server.signIn(await server.addUser(api, ['admin']), api.orgId);
  const [leaver, demoted, fired] = [await signIn(), await signIn(), await signIn()];
  const producer_id = await coop.addProducer('Zéphirine');
  const [phone, bought] = [
    await openPhone(server, api),
    seller.purchase(await seller.addProducer('Yao'), 10),
  ];
  await phone.run('lot.receive', { lot_id: bought.lot_id, facility_id: coop.point, new_lot_id: newId() });
  await phone.sync();
  const restore = await backUp();

  await api.ok('DELETE', `/api/tokens/${token.id}`);
  await new Client(server.url, leaver.token).ok('POST', '/auth/sign-out');
  await api.apply('user.update', { id: demoted.user_id, base_version: 1, roles: ['field_officer'] });
  await api.apply('user.archive', { id: fired.user_id });
  await api.apply('producer.withdraw_consent', { producer_id });
  await phone.device.discard((await phone.queue())[0].id);
  await phone.sync();

  for (let times = 0; times < 2; times++) {
    await restore();
    const statuses = [token, leaver, demoted, fired].map(
      async (held) => (await new Client(server.url, held.token).request('GET', '/api/tokens')).status,
    );
    expect(await Promise.all(statuses)).toEqual([401, 401, 403, 401]);
    expect(await tablesHolding(server, 'Zéphirine')).toEqual([]);
  }
  await seller.api.apply('purchase.record', bought);
  await seller.api.apply('lot.dispatch', { lot_id: bought.lot_id, to_org_id: api.orgId });
  expect(await api.list('lots')).toEqual([]);
});

test('a second record that was merged and erased after the backup stays erased', async () => {
  const { api, addProducer } = await server.cooperative();
  const [into_id, from_id] = [await addProducer('Aya'), await addProducer('Zéphirine')];
  const restore = await backUp();
  await api.apply('producer.merge', { from_id, into_id, reason: 'One person' });
  await api.apply('producer.withdraw_consent', { producer_id: into_id });
  await restore();
  expect(await api.get(`/api/producers/${from_id}`)).toMatchObject({
    consent: false,
    name: expect.not.stringContaining('Zéph'),
  });
});

test("an erased producer's plots, visits and purchases come back as figures, without the person", async () => {
  const { api, cocoa, purchase } = await server.cooperative();
  const standard = await publishStandard(api);
  const phone = await openPhone(server, api);
  const restore = await backUp();
  const { id } = await phone.run('producer.create', {
    id: newId(),
    code: 'K',
    name: 'Kouakou',
    consent: true,
  });
  await phone.run('plot.create', {
    id: newId(),
    producer_id: id,
    commodity_id: cocoa,
    ref: 'Kouakou',
    geometry: SQUARE,
  });
  const visit = standard.inspection(id, 'yes no yes');
  await phone.run('inspection.submit', {
    ...visit,
    answers: visit.answers.map((answer) => ({ ...answer, comment: 'Kouakou said' })),
  });
  await phone.run('purchase.record', purchase(id, 50));
  await phone.sync();
  await api.apply('producer.withdraw_consent', { producer_id: id });
  await phone.sync();
  const figures = async () => [
    (await phone.rows('plots')).map(({ area_ha, geometry }) => [area_ha.toFixed(3), geometry.coordinates]),
    (await phone.rows('inspections')).map(({ score, answers }) => [score, answers]),
    (await phone.rows('purchases')).map(({ net_g }) => net_g),
  ];
  const before = await figures();
  expect(before.map(({ length }) => length)).toEqual([1, 1, 1]);

  await restore();
  await phone.sync();
  await finishErasures(server.services);
  await phone.sync();
  expect([await figures(), await phone.queue()]).toEqual([before, []]);
  expect(await api.list('erasures')).toHaveLength(1);
  expect(await tablesHolding(server, 'Kouakou')).toEqual([]);
});

test('nightly backups hold each photo once, keep seven, and say when they are late', async () => {
  const own = await startServer({}, { embedded: true });
  onTestFinished(() => own.stop());
  const { api, addProducer } = await own.cooperative();
  const { photos, dataDir } = own.services;
  const [kept, erased] = [0, 1].map(() => `org/${api.orgId}/${newId()}.jpg`);
  for (const key of [kept, erased]) await photos.write(key, randomBytes(1_000_000));
  const producer_id = await addProducer('Aya', undefined, { photo_key: erased });
  const folder = join(dataDir, 'backups');
  const backups = () => readdirSync(folder).filter((name) => name.endsWith('.backup'));
  const night = (day: number) => backUpNightly(own.services, Date.now() + day * DAY_MS);
  for (const day of [0, 1, 1, 2]) await night(day);
  expect(backups()).toHaveLength(2);
  await night(365);
  expect(backups()).toHaveLength(3);
  await api.apply('producer.withdraw_consent', { producer_id });
  for (const day of [366, 367, 368, 369, 370]) await night(day);
  expect(backups()).toHaveLength(7);
  const newest = join(folder, backups().toSorted().at(-1)!);
  expect(statSync(newest).size).toBeLessThan(100_000);
  expect(statSync(join(folder, 'photos', kept)).ino).toBe(statSync(join(dataDir, 'photos', kept)).ino);
  expect(existsSync(join(folder, 'photos', erased))).toBe(false);

  expect(await api.get('/health')).toEqual({ status: 'ok' });
  const longAgo = new Date(Date.now() - 3 * DAY_MS);
  utimesSync(newest, longAgo, longAgo);
  expect(await api.get('/health')).toEqual({ status: 'degraded', problems: ['backup_late'] });
  expect((await api.get('/api/server-status')).last_backup_at.slice(0, 13)).toBe(
    longAgo.toISOString().slice(0, 13),
  );

  const [moved, bytes] = [join(scratch, 'moved'), await photos.read(kept)];
  cpSync(folder, moved, { recursive: true });
  const file = join(moved, backups().toSorted().at(-1)!);
  rmSync(folder, { recursive: true });
  await own.replaceStore(async (services) =>
    expect(await TASKS.restore(services, file)).toEqual({
      rows: expect.any(Number),
      photos: 1,
      changes: expect.any(Number),
    }),
  );
  expect(Buffer.compare((await own.services.photos.read(kept))!, bytes!)).toBe(0);

  const alone = join(mkdtempSync(join(scratch, 'alone-')), 'alone.backup');
  cpSync(file, alone);
  await own.replaceStore(async (services) =>
    expect((await TASKS.restore(services, alone)).warnings).toEqual([
      expect.stringMatching(/No journal/),
      expect.stringMatching(/0 of its 1 photos/),
    ]),
  );
});

test('the night after an erasure, no file of the embedded store holds the name, and a later hand-in survives a restore', async () => {
  const own = await startServer({}, { embedded: true });
  onTestFinished(() => own.stop());
  const { api, addProducer } = await own.cooperative();
  const producer_id = await addProducer('Zephirine Kone');
  await sql`analyze`.execute(own.services.db);
  const holding = () =>
    globSync(join(own.services.dataDir, 'postgres/**'), { withFileTypes: true })
      .filter(
        (entry) => entry.isFile() && readFileSync(join(entry.parentPath, entry.name)).includes('Zephirine'),
      )
      .map(({ name }) => name);
  await api.apply('producer.withdraw_consent', { producer_id });
  expect(holding()).not.toEqual([]);
  const night = () => backUpNightly(own.services, Date.now() + DAY_MS);
  await night();
  expect(holding()).toEqual([]);

  const phone = await openPhone(own, api);
  await phone.run('producer.create', { id: newId(), code: 'Y', name: 'Yao', consent: true });
  await api.apply('user.archive', { id: phone.session.user_id });
  await phone.device.sync();
  await phone.device.handIn();
  const [file] = globSync(join(own.services.dataDir, 'backups/*.backup'));
  await own.replaceStore((services) => TASKS.restore(services, file));
  expect((await api.get('/api/hand-ins')).total).toBe(1);

  await api.apply('user.restore', { id: phone.session.user_id });
  expect((await new Client(own.url, phone.session.token).request('GET', '/sync')).status).toBe(401);
  expect(await own.signIn(phone.email, api.orgId)).toMatchObject({ user_id: phone.session.user_id });
});

test('each failing command says why in one line, and exits', async () => {
  const [whole, data] = [join(scratch, 'whole.backup'), ['--data', join(scratch, 'cli')]];
  cpSync(join(process.env.TEST_SCRATCH!, 'empty'), data[1], { recursive: true });
  await server.services.photos.write(`org/${newId()}/${newId()}.jpg`, randomBytes(2_000_000));
  await TASKS.backUp(server.services, whole);
  const [cut, sealed] = [join(scratch, 'cut.backup'), join(scratch, 'copy.backup.age')];
  for (const file of [cut, sealed]) writeFileSync(file, readFileSync(whole).subarray(0, 1_000_000));
  const failures: [string[], RegExp][] = [
    [['restore', cut, ...data], /cut off/],
    [['restore', scratch, ...data], /no file/],
    [['restore', sealed, ...data], /--key/],
    [['backup', join(scratch, 'no', 'such'), ...data], /no folder/],
    [['backup', whole, '--data', join(scratch, 'mistyped')], /no store/],
    [['offsite', 'copy', scratch, '--to', 'AGE-SECRET-KEY-1', ...data], /public key/],
    [['offsite', 'key', whole], /exists/],
    [['serve', '--port', new URL(server.url).port, ...data], /in use/],
    [
      [
        'org',
        'create',
        ...'--name A --code ! --type trader --country GH --admin a@b.org'.split(' '),
        ...data,
      ],
      /2 to 6 letters/,
    ],
  ];
  for (const [args, reason] of failures) {
    const { exitCode, stderr } = await runCli(...args);
    expect([args[0], exitCode, stderr.trim().split('\n')]).toEqual([
      args[0],
      1,
      [expect.stringMatching(reason)],
    ]);
  }
}, 120_000);
