import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Device } from '@trace/device/device';
import { ServerApi } from '@trace/device/server-api';
import { openNodeSqlite } from '@trace/device/storage/node-sqlite';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../../apps/server/src/backup/restore.ts';
import { readConfig } from '../../apps/server/src/config.ts';
import { buildApp } from '../../apps/server/src/http/app.ts';
import { openServices } from '../../apps/server/src/services.ts';
import { Client, newId } from '../support/client.ts';

const FIXTURES = join(import.meta.dirname, 'fixtures');

test.each(readdirSync(FIXTURES))('the store, device and unsent queue of %s open whole', async (version) => {
  const { session, records, unsentLot } = JSON.parse(
    readFileSync(join(FIXTURES, version, 'expected.json'), 'utf8'),
  );
  const scratch = mkdtempSync(join(process.env.TEST_SCRATCH!, 'upgrade-'));
  // A restore builds the store as that version had it, and then runs every later migration over the rows.
  const services = await openServices(readConfig({}), scratch, { unmigrated: true });
  await restore(services, join(FIXTURES, version, 'server.backup'));
  await services.db.updateTable('credentials').set({ expires_at: null }).execute();
  const app = await buildApp(services);
  onTestFinished(() => app.close().then(() => services.close()));
  const api = new Client(await app.listen({ host: '127.0.0.1', port: 0 }), session.token);
  for (const [name, rows] of Object.entries<any[]>(records)) expect(await api.list(name)).toMatchObject(rows);

  const path = join(scratch, 'device.db');
  writeFileSync(path, gunzipSync(readFileSync(join(FIXTURES, version, 'device.db.gz'))));
  const open = (sqlite = openNodeSqlite(path)) =>
    Device.open({
      sqlite,
      api: new ServerApi({ url: api.url, token: () => session.token }),
      owner: { orgId: session.org_id, userId: session.user_id },
      clock: { newId, now: () => new Date().toISOString() },
    });
  const device = await open();
  expect(device.status.pending).toBe(4);
  await device.sync();
  expect(device.status).toMatchObject({ pending: 0, problems: 0, failure: undefined });
  expect(await api.get(`/api/lots/${unsentLot}`)).toMatchObject({ qty: 95, state: 'in_transit' });
  await device.close();

  const newer = openNodeSqlite(path);
  await newer.execute('pragma user_version = 9999', []);
  await expect(open(newer)).rejects.toThrow(/newer app/);
});
