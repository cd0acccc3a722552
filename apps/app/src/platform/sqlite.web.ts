import { openAsync } from '@op-engineering/op-sqlite';
import type { Sqlite } from '@trace/device/storage/sqlite';

/** SQLite's build for browsers has no cipher, and a page has no keychain. */
export async function openSqlite(name: string): Promise<Sqlite> {
  const database = await openAsync({ name });
  return {
    execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
    close: () => database.closeAsync(),
  };
}
