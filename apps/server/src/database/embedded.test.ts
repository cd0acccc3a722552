import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { readConfig } from '../config.ts';
import { openServices } from '../services.ts';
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
