import type { SavedView } from '@trace/domain/base/views';
import { sql } from 'kysely';
import { useLocal, type Local } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';

export function useSavedViews(path: string): Local<SavedView[]> {
  const { user } = useWorkplace();
  return useLocal(['saved views', path], (db) =>
    db
      .selectFrom('saved_views')
      .selectAll()
      .where('list', '=', path)
      .where('deleted_at', 'is', null)
      .where(sql<boolean>`(is_for_all or owner_id = ${user.id})`)
      .orderBy('name')
      .execute(),
  );
}
