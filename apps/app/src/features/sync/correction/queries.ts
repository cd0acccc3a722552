import type { Tables } from '@trace/device/storage/tables';
import { useLocal, type Local } from '~/data/queries';

export const useRefusedChange = (
  id: string,
): Local<
  Pick<
    Tables['outbox'],
    | 'id'
    | 'type'
    | 'code'
    | 'state'
    | 'details'
    | 'receipt'
    | 'schema_version'
    | 'data'
    | 'acted_at'
    | 'seen'
    | 'answered_at'
  > & { position: number }
> =>
  useLocal(['refused', id], (db) =>
    db.selectFrom('outbox').selectAll().where('id', '=', id).executeTakeFirst(),
  );
