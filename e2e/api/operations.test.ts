import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../apps/server/src/config.ts';
import { migrateWithin, MIGRATIONS } from '../../apps/server/src/database/migrate.ts';
import { TASKS } from '../../apps/server/src/operator/tasks.ts';
import { openServices } from '../../apps/server/src/services.ts';
import { runCli } from '../support/cli.ts';
import { Client, newId } from '../support/client.ts';
import { startServer } from '../support/server.ts';

const scratch = mkdtempSync(join(process.env.TEST_SCRATCH!, 'operations-'));
const METRICS_TOKEN = 'a-token-for-prometheus';
// Always embedded, so that on a Postgres server these tests also move a store from one to the other.
const server = await startServer({ METRICS_TOKEN }, { embedded: true });
afterAll(() => server.stop());

const coop = await server.cooperative();
const lot = await coop.blend(
  [
    [
      await coop.buy(await coop.addProducer('Aya', 'compliant'), 80, {
        price_per_kg: '123456789012345.123456',
      }),
      80,
    ],
  ],
  60,
);

test('a backup made while serving restores whole, photos and trace included', async () => {
  const photo = `org/${coop.api.orgId}/${newId()}.jpg`;
  await server.services.photos.write(photo, Buffer.from('picture'));
  const file = join(scratch, 'whole.backup');
  const [made] = await Promise.all([TASKS.backUp(server.services, file), coop.api.list('lots')]);

  const target = await startServer();
  onTestFinished(() => target.stop());
  const cut = join(scratch, 'cut.backup');
  writeFileSync(cut, readFileSync(file).subarray(0, -12));
  await expect(TASKS.restore(target.services, cut)).rejects.toThrow(/cut off/);
  expect(await TASKS.restore(target.services, file)).toEqual({ ...made, changes: 0 });
  await expect(TASKS.restore(target.services, file)).rejects.toThrow(/already holds records/);

  const api = new Client(target.url, coop.api.token);
  for (const path of ['/api/purchases', '/api/lots', `/api/lots/${lot}/origins`, '/api/changes'])
    expect(await api.get(path)).toEqual(await coop.api.get(path));
  expect(Buffer.from((await target.services.photos.read(photo))!).toString()).toBe('picture');
  expect((await api.get(`/sync?since=${await coop.api.cursor()}`)).reset).toBeUndefined();
  await api.apply('lot.transform', coop.transform([[lot, 60]], [50]));
  expect((await TASKS.verify(target.services)).faults).toEqual([]);
});

test('the command line backs up, restores into a new folder, and verify finds a ledger that was tampered with', async () => {
  const [file, data] = [join(scratch, 'cli.backup'), ['--data', join(scratch, 'restored')]];
  await TASKS.backUp(server.services, file);
  expect((await runCli('restore', file, ...data)).exitCode).toBe(0);
  expect((await runCli('verify', ...data)).exitCode).toBe(0);

  const { db } = await openServices(readConfig({}), data[1]);
  await sql`update lots set remaining_g = 1, certified_share = 0.5 where id = ${lot}`.execute(db);
  await db.destroy();
  const { exitCode, stdout, stderr } = await runCli('verify', '--json', ...data);
  expect([exitCode, JSON.parse(stdout).faults.length]).toEqual([1, 2]);
  expect(stderr).toContain((await coop.lot(lot)).code);
});

test('it backs itself up before a migration', async () => {
  const dataDir = join(scratch, 'old');
  const old = await openServices(readConfig({}), dataDir, { unmigrated: true });
  await old.db.transaction().execute((tx) => migrateWithin(tx, MIGRATIONS.slice(0, -1)));
  await old.close();
  await (await openServices(readConfig({}), dataDir)).close();
  expect(readdirSync(join(dataDir, 'backups'))).toContainEqual(
    expect.stringMatching(/before-upgrade\.backup$/),
  );
});

test('metrics need their token, and name routes by pattern', async () => {
  await coop.lot(lot);
  expect((await coop.api.request('GET', '/metrics')).status).toBe(401);
  const metrics = await new Client(server.url, METRICS_TOKEN).get('/metrics');
  expect(metrics).toContain('route="/api/lots/:id"');
  expect(metrics).not.toContain(lot);
});

test.each([
  [{ DATABASE_URL: 'mysql://x/y' }, /DATABASE_URL must look like postgres:/],
  [
    { STYTCH_PROJECT_ID: 'project-live-1' },
    /STYTCH_SECRET and STYTCH_PUBLIC_TOKEN and PUBLIC_URL must be too/,
  ],
])('the configuration %j stops the start', (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});
