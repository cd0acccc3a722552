import { openAsync } from '@op-engineering/op-sqlite';
import type { Sqlite } from '@trace/device/storage/sqlite';

export async function openSqlite(name: string): Promise<Sqlite> {
  const database = await openAsync({ name });
  return {
    execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
    close: () => database.closeAsync(),
  };
}
