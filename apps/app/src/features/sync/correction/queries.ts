import type { Entry } from '@trace/device/storage/tables';
import { useLocal, type Local } from '~/data/queries';

export const useRefusedChange = (id: string): Local<Entry> =>
  useLocal(['refused', id], (db) =>
    db.selectFrom('outbox').selectAll().where('id', '=', id).executeTakeFirst(),
  );
