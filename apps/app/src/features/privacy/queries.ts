import type { LocalDb, Tables } from '@trace/device/storage/tables';
import { useLocal, type Local } from '~/data/queries';

export const useConsentRecords = (
  id: string,
): Local<{ users: { id: string; name: string }[]; erasure: Tables['erasures'] | undefined }> =>
  useLocal(['consent', id], async (db) => ({
    users: await db.selectFrom('users').select(['id', 'name']).execute(),
    erasure: await db.selectFrom('erasures').selectAll().where('id', '=', id).executeTakeFirst(),
  }));

export const readAccounts = (db: LocalDb, producerId: string): Promise<Tables['accounts'][]> =>
  db.selectFrom('accounts').selectAll().where('producer_id', '=', producerId).execute();
