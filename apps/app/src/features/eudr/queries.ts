import type { Tables } from '@trace/device/storage/tables';
import { useLocal, type Local } from '~/data/queries';

export const useOverrule = (id: string): Local<Tables['overrules']> =>
  useLocal(['overrule', id], (db) =>
    db
      .selectFrom('overrules')
      .selectAll()
      .where('plot_id', '=', id)
      .where('deleted_at', 'is', null)
      .executeTakeFirst(),
  );

export const useStatements = (lotId: string): Local<Tables['statements'][]> =>
  useLocal(['statements', lotId], (db) =>
    db
      .selectFrom('statements')
      .selectAll()
      .where('lot_id', '=', lotId)
      .where('deleted_at', 'is', null)
      .execute(),
  );
