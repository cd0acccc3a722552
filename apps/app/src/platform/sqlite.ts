import { isSQLCipher, openAsync } from '@op-engineering/op-sqlite';
import type { ServerApi } from '@trace/device/link/server-api';
import { openEncrypted, type DatabaseFile } from '@trace/device/storage/encrypted';
import type { Sqlite } from '@trace/device/storage/sqlite';
import { vault } from './vault';

async function open(name: string, encryptionKey?: string): Promise<DatabaseFile> {
  // op-sqlite throws for a key that is there but undefined.
  const database = await openAsync(encryptionKey ? { name, encryptionKey } : { name });
  return {
    execute: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
    close: () => database.closeAsync(),
    remove: async () => database.delete(),
  };
}

export async function openSqlite(name: string, api: ServerApi): Promise<Sqlite> {
  // Any other build ignores the key, and would write the records in the clear.
  if (!isSQLCipher()) throw new Error('The app was built without "sqlcipher" in its package.json.');
  const item = `key-of-${name}`;
  return openEncrypted(
    {
      open,
      storedKey: vault.read(item),
      storeKey: (key) => vault.write(item, key),
      fetchKey: async () => (await api.get<{ key: string }>('/api/database-key')).key,
    },
    name,
  );
}
