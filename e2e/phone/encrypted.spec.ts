import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from '@playwright/test';
import { Device } from '@trace/device/device';
import { ServerApi } from '@trace/device/link/server-api';
import { openEncrypted, type CipherParts } from '@trace/device/storage/encrypted';
import type { Sqlite } from '@trace/device/storage/sqlite';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import { Client, newId } from '../support/client.ts';
import { startServer } from '../support/server.ts';
import { compileSqlcipher, openSqlcipher } from './sqlcipher.ts';

test.describe.configure({ mode: 'default' });

const NAME = 'device.db';
const KEY = 'ab'.repeat(32);
const RELEASED = gunzipSync(readFileSync(join(import.meta.dirname, '../upgrades/fixtures/1/device.db.gz')));

let [scratch, program] = ['', ''];
test.beforeAll(() => {
  scratch = mkdtempSync(join(tmpdir(), 'sqlcipher-'));
  compileSqlcipher((program = join(scratch, 'sqlcipher')));
});
test.afterAll(() => rmSync(scratch, { recursive: true }));

function handset(fetchKey: () => Promise<string>, earlier?: Buffer) {
  const folder = mkdtempSync(join(scratch, 'phone-'));
  if (earlier) writeFileSync(join(folder, NAME), earlier);
  const parts: CipherParts = {
    open: async (name, key) => openSqlcipher(program, join(folder, name), key),
    storedKey: null,
    storeKey: (key) => void (parts.storedKey = key),
    fetchKey,
  };
  const holds = (text: string) =>
    readdirSync(folder).some((file) => readFileSync(join(folder, file)).includes(text));
  return { parts, holds, start: () => openEncrypted(parts, NAME) };
}

/** Reads all that a database has, and closes it. */
async function dump(sqlite: Sqlite) {
  const schema = await sqlite.execute('select type, name, sql from sqlite_master order by name', []);
  const found: unknown[] = [schema, await sqlite.execute('pragma user_version', [])];
  for (const { name } of schema.filter(({ type }) => type === 'table'))
    found.push(await sqlite.execute(`select * from ${name as string}`, []));
  await sqlite.close();
  return found;
}

const offline = () => Promise.reject(new Error('No signal'));

test('a phone keeps no name in the clear, and its unsent work outlives a Keystore that lost the key', async () => {
  const server = await startServer();
  try {
    const coop = await server.cooperative();
    await coop.addProducer('Aya Bamba');
    const email = await server.addUser(coop.api, ['field_officer']);
    let session = await server.signIn(email, coop.api.orgId);
    const api = new ServerApi({ url: server.url, token: () => session.token });
    const keyOf = async (token: string) => (await new Client(server.url, token).get('/api/database-key')).key;
    const phone = handset(() => keyOf(session.token));
    const open = async () =>
      Device.open({
        sqlite: await phone.start(),
        api,
        owner: { orgId: session.org_id, userId: session.user_id },
        clock: { newId, now: () => new Date().toISOString() },
      });

    let device = await open();
    await device.sync();
    await device.run(producerCommands.create, {
      id: newId(),
      code: 'P-9',
      name: 'Yao Kouassi',
      country: 'CI',
      consent: true,
    });
    await device.close();
    expect(['Bamba', 'Kouassi', 'SQLite format'].filter(phone.holds)).toEqual([]);

    const other = await server.signIn(await server.addUser(coop.api, ['admin']), coop.api.orgId);
    Object.assign(phone.parts, { storedKey: null, fetchKey: () => keyOf(other.token) });
    await expect(phone.start()).rejects.toThrow(/not a database/);
    const { token } = await new Client(server.url, other.token).ok('POST', '/api/tokens', {
      name: 'Program',
      roles: ['admin'],
    });
    await expect(keyOf(token)).rejects.toThrow(/403/);

    session = await server.signIn(email, coop.api.orgId);
    phone.parts.fetchKey = () => keyOf(session.token);
    await (await open()).close();
    phone.parts.fetchKey = offline;
    device = await open();
    await device.sync();
    await device.close();
    expect(await coop.api.list('producers')).toContainEqual(expect.objectContaining({ name: 'Yao Kouassi' }));
  } finally {
    await server.stop();
  }
});

test("a released version's database opens offline as it is, and is encrypted whole once the key has come", async () => {
  const phone = handset(offline, RELEASED);
  const before = await dump(await phone.start());
  phone.parts.fetchKey = async () => KEY;
  expect(await dump(await phone.start())).toEqual(before);
  expect(phone.holds('SQLite format')).toBe(true);
  expect(await dump(await phone.start())).toEqual(before);
  expect(['SQLite format', 'purchase.record'].filter(phone.holds)).toEqual([]);
});

test('a conversion that fails or is cut off at any step loses nothing, and a later start completes it', async () => {
  const small = handset(offline);
  const earlier = await small.parts.open(NAME);
  await earlier.execute("create table outbox as select 'Unsent' as data", []);
  await earlier.execute('pragma user_version = 3', []);
  const [{ file }] = await earlier.execute('pragma database_list', []);
  const before = await dump(earlier);

  for (const isKilled of [false, true])
    for (let last = 0, isReached = true; isReached; last++) {
      const phone = handset(offline, readFileSync(file as string));
      phone.parts.storedKey = KEY;
      const opened: Sqlite[] = [];
      let steps = 0;
      const step = async <Result>(work: () => Promise<Result>) =>
        (isKilled ? steps++ >= last : steps++ === last) ? Promise.reject(new Error('Cut off')) : work();
      const open: CipherParts['open'] = async (name, key) => {
        const real = await step(() => phone.parts.open(name, key));
        opened.push(real);
        return {
          ...real,
          execute: (...call) => step(() => real.execute(...call)),
          remove: () => step(() => real.remove()),
        };
      };
      await openEncrypted({ ...phone.parts, open }, NAME).catch(() => undefined);
      for (const each of opened) await each.close();
      isReached = steps > last;
      expect(await dump(await phone.start())).toEqual(before);
      expect(phone.holds('Unsent')).toBe(false);
    }
});
