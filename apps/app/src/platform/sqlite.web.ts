import { openAsync } from '@op-engineering/op-sqlite';
import type { Sqlite } from '@trace/device/storage/sqlite';
import { claimStorage } from './storage-claim';

/** SQLite's build for browsers has no cipher, and a page has no keychain. */
export async function openSqlite(name: string): Promise<Sqlite> {
  const database = await openAsync({ name });
  return {
    execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
    close: () => database.closeAsync(),
  };
}

/** Starts SQLite's worker, which takes as long as loading the screens and can go on beside it. */
export async function warmUpSqlite(): Promise<void> {
  const release = await claimStorage(() => undefined);
  await openSqlite(':memory:')
    .then((sqlite) => sqlite.close())
    .finally(release);
}
