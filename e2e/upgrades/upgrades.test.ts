import { mkdtempSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Device } from '@trace/device/device';
import { ServerApi } from '@trace/device/link/server-api';
import { openNodeSqlite } from '@trace/device/storage/node-sqlite';
import { sql } from 'kysely';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test } from 'vitest';
import { buildApp } from '../../apps/server/src/app.ts';
import { restore } from '../../apps/server/src/backup/restore.ts';
import { readConfig } from '../../apps/server/src/config.ts';
import { openDatabase } from '../../apps/server/src/database/database.ts';
import { verify } from '../../apps/server/src/operator/verify.ts';
import { openServices, type Services } from '../../apps/server/src/services.ts';
import { Client, newId } from '../support/client.ts';
import { createStore } from '../support/server.ts';
import { unpackStore } from './store-folder.ts';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const newFolder = () => mkdtempSync(join(process.env.TEST_SCRATCH!, 'upgrade-'));

const REWRITTEN = ['version', 'updated_at'];
/** What an upgrade works out again. Every other field must stay as it was stored. */
const VERDICTS: Record<string, string[]> = {
  producers: ['status'],
  standings: ['valid_until'],
  purchases: ['certified_share', 'claims', 'over_kg', 'full_claim'],
  lots: ['certified_share', 'claims', 'recall_ids', 'hold_ids'],
  shipments: ['certified_share', 'claims'],
};

/** For each format, what must have become of the verdicts that it held. */
const UPGRADED: Record<string, (api: Client, fixture: any) => Promise<void>> = {
  async 1(api, { lots, buyer }) {
    const found: Record<string, number[]> = {};
    for (const [name, id] of Object.entries<string>(lots)) {
      const { certified_share, hold_ids } = await api.get(`/api/lots/${id}`);
      found[name] = [certified_share, hold_ids.length];
    }
    expect(found).toEqual({
      sound: [1, 0],
      estimatedLate: [0.6, 0],
      accepted: [1, 0],
      beforeFinding: [1, 0],
      underFinding: [0, 0],
      afterFinding: [1, 0],
      beforeSuspension: [1, 0],
      afterOlderVisit: [0, 0],
      recalled: [1, 1],
      afterRecall: [1, 0],
      correctedToRecalled: [1, 1],
      pricedLate: [1, 0],
      withdrawn: [0, 0],
    });
    const opened = (await api.list('exceptions')).filter(({ state }) => state === 'open');
    expect(opened.map(({ kind }) => String(kind)).toSorted()).toEqual([
      'bought_while_suspended',
      'claims_recomputed',
      'over_estimate',
      'price_below_floor',
    ]);
    expect(opened.find(({ kind }) => kind === 'claims_recomputed').details).toEqual({
      statuses: 1,
      purchases: 2,
      lost: 90,
      gained: 0,
      lots: 3,
      holds: 1,
    });
    const downstream = new Client(api.url, buyer.token);
    expect((await downstream.get(`/api/lots/${buyer.lot}`)).certified_share).toBe(0.6);
    expect(await downstream.list('exceptions')).toMatchObject([{ kind: 'claims_reworked' }]);
  },
};

describe.each(readdirSync(FIXTURES))('of format %s', (version) => {
  const { session, token, buyer, records, lots, unsentLot } = JSON.parse(
    readFileSync(join(FIXTURES, version, 'expected.json'), 'utf8'),
  );

  async function expectWhole(services: Services) {
    await services.db.updateTable('credentials').set({ expires_at: null }).execute();
    const app = await buildApp(services);
    onTestFinished(() => app.close().then(() => services.close()));
    const api = new Client(await app.listen({ host: '127.0.0.1', port: 0 }), token);
    for (const [name, rows] of Object.entries<any[]>(records)) {
      const facts = rows.map((row) =>
        Object.fromEntries(
          Object.entries(row).filter(([field]) => ![...REWRITTEN, ...(VERDICTS[name] ?? [])].includes(field)),
        ),
      );
      const found = (await api.list(name)).filter(
        ({ id }) => name !== 'exceptions' || rows.some((row) => row.id === id),
      );
      expect(found).toMatchObject(facts);
    }
    await UPGRADED[version](api, { lots, buyer });
    expect((await verify(services.db)).faults).toEqual([]);
    return api;
  }

  function copyOfDevice() {
    const path = join(newFolder(), 'device.db');
    writeFileSync(path, gunzipSync(readFileSync(join(FIXTURES, version, 'device.db.gz'))));
    return path;
  }

  const openDevice = (sqlite: ReturnType<typeof openNodeSqlite>, url: string) =>
    Device.open({
      sqlite,
      api: new ServerApi({ url, token: () => session.token }),
      owner: { orgId: session.org_id, userId: session.user_id },
      clock: { newId, now: () => new Date().toISOString() },
    });

  test('the store, the device and its unsent queue open whole', async () => {
    const dataDir = newFolder();
    unpackStore(version, dataDir);
    const api = await expectWhole(await openServices(readConfig({}), dataDir));

    const device = await openDevice(openNodeSqlite(copyOfDevice()), api.url);
    expect(device.status.pending).toBe(4);
    await device.sync();
    expect(device.status).toMatchObject({ pending: 0, problems: 0, failure: undefined });
    expect(await api.get(`/api/lots/${unsentLot}`)).toMatchObject({ qty: 95, state: 'in_transit' });
    await device.close();
  });

  test('the backup restores whole', async () => {
    const DATABASE_URL = process.env.TEST_DATABASE_URL && (await createStore()).url;
    const services = await openServices(readConfig({ DATABASE_URL }), newFolder(), { unmigrated: true });
    await restore(services, join(FIXTURES, version, 'server.backup'));
    await expectWhole(services);
  });

  test('a device database that a newer app has migrated is refused, and keeps every byte', async () => {
    const path = copyOfDevice();
    const newer = openNodeSqlite(path);
    await newer.execute('pragma user_version = 9999', []);
    const before = readFileSync(path);
    await expect(openDevice(newer, '')).rejects.toThrow(/newer app/);
    await newer.close();
    expect(readFileSync(path).equals(before)).toBe(true);
  });
});

test('a store that a newer version has migrated is refused, and no transaction writes to it', async () => {
  const { dataDir, url } = await createStore();
  const start = () => openServices(readConfig({ DATABASE_URL: url }), dataDir);
  async function stateAfter(...statements: string[]) {
    const db = await openDatabase({ url, dataDir, log: pino() });
    for (const statement of statements) await sql.raw(statement).execute(db);
    // Any write, to a row or to the schema, leaves its transaction's number in `xmin`.
    const { rows } = await sql`
      select tablename, query_to_xml(format('select count(*), max(xmin::text::bigint) from %I.%I', schemaname, tablename), false, true, '')::text
      from pg_tables where schemaname = 'public' or tablename in ('pg_class', 'pg_attribute', 'pg_proc') order by 1`.execute(
      db,
    );
    await db.destroy();
    return { rows, files: readdirSync(dataDir) };
  }

  if (url) await (await start()).close();
  // With one of today's migrations missing too, a start that went on would have work to do.
  const before = await stateAfter(
    `update migrations set name = '999-future.sql' where name = (select max(name) from migrations)`,
  );
  await expect(start()).rejects.toThrow(/newer version.*untouched/);
  expect(await stateAfter()).toEqual(before);
});
