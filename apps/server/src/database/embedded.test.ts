import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { readConfig } from '../config.ts';
import { openServices } from '../services.ts';
import { openAside } from './aside.ts';
import { inSnapshot } from './database.ts';
import { openPglite } from './pglite.ts';

function emptyStore() {
  const dataDir = fs.mkdtempSync(join(process.env.TEST_SCRATCH!, 'embedded-'));
  fs.cpSync(join(process.env.TEST_SCRATCH!, 'empty'), dataDir, { recursive: true });
  return dataDir;
}

const open = async (dataDir: string) => (await openServices(readConfig({}), dataDir)).db;

test('each commit is synced to disk', async () => {
  const db = await openPglite(join(emptyStore(), 'postgres'));
  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (const name of ['a', 'b', 'c']) await db.query('insert into server_settings values ($1, $1)', [name]);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(3);
  await db.close();
});

test('a store has one holder at a time, whose queries leave the event loop free', async () => {
  const dataDir = emptyStore();
  const db = await open(dataDir);
  await expect(open(dataDir)).rejects.toThrow(/Another process/);

  const slow = sql`select count(*) from generate_series(1, 3000000)`.execute(db).then(() => 'query');
  expect(await Promise.race([slow, new Promise((resolve) => setTimeout(resolve, 5, 'timer'))])).toBe('timer');
  await slow;

  await sql`insert into migrations (name) values ('999-from-the-future.sql')`.execute(db);
  await db.destroy();
  await expect(open(dataDir)).rejects.toThrow(/newer version/);
});

test('work on the whole store sees one moment of it, while the store goes on being written', async () => {
  const dataDir = emptyStore();
  const db = await open(dataDir);
  await sql`create table pairs (n int primary key)`.execute(db);
  let [written, isDone] = [0, false];
  const addPair = async () => {
    await sql`insert into pairs values (${written + 1}), (${-written - 1})`.execute(db);
    written += 1;
  };
  await addPair();
  const writing = (async () => {
    while (!isDone) await addPair();
  })();

  const aside = await openAside(db, dataDir, 0);
  const { count, total, last } = await aside((copy) =>
    inSnapshot(copy, async (tx) => {
      // On the store's own connection, this would wait for ever.
      await sql`insert into pairs values (0)`.execute(db);
      const sums = sql<any>`select count(*), sum(n) as total, max(n) as last from pairs where n <> 0`;
      return (await sums.execute(tx)).rows[0];
    }),
  );
  isDone = true;
  await writing;
  await db.destroy();
  expect({ count, total }).toEqual({ count: 2 * last, total: 0 });
  expect(last).toBeGreaterThan(1);
  expect(fs.existsSync(join(dataDir, 'copy'))).toBe(false);
});
