import type { Database } from './database.ts';

type Setting = 'last_alive' | 'restored_at' | 'receipt_key' | 'scrubbed_erasures';

export const readSetting = async (db: Database, name: Setting): Promise<string | undefined> =>
  (await db.selectFrom('server_settings').select('value').where('name', '=', name).executeTakeFirst())?.value;

export async function writeSetting(db: Database, name: Setting, value: string): Promise<void> {
  await db
    .insertInto('server_settings')
    .values({ name, value })
    .onConflict((clash) => clash.column('name').doUpdateSet({ value }))
    .execute();
}
