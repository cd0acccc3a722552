import type { Tables } from '@trace/device/storage/tables';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import { selectActivities, type ActivityRow } from '../queries';

export const useExpenses = (projectId: string): LocalListing<Tables['expenses'] & { line: string }> =>
  useListing(
    ['expenses', projectId],
    (db) =>
      db
        .selectFrom('expenses')
        .innerJoin('resources', 'resources.id', 'resource_id')
        .selectAll('expenses')
        .select('name as line')
        .where('expenses.project_id', '=', projectId)
        .where('expenses.deleted_at', 'is', null)
        .orderBy('date', 'desc'),
    8,
  );

export const useStaffAndActivities = (
  projectId: string,
): Local<{ staff: { id: string; name: string }[]; activities: ActivityRow[] }> =>
  useLocal(['staff and activities', projectId], async (db) => ({
    staff: await db
      .selectFrom('users')
      .select(['id', 'name'])
      .where('deleted_at', 'is', null)
      .orderBy('name')
      .execute(),
    activities: await selectActivities(db).where('project_id', '=', projectId).execute(),
  }));
