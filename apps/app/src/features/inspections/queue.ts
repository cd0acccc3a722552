import { sql } from 'kysely';
import { useLocal } from '~/data/queries';
import { useSlice } from '~/lists/use-list';
import { useListParams, type ListParams } from '~/ui/list-params';
import { useInspectionList } from './inspection-lists';

export const useInspectionParams = (): ListParams => useListParams('-date');

/** The neighbours of an inspection among those that wait, so that a reviewer never leaves the list on screen. */
export function useNeighbours(id: string): { before?: string; after?: string } {
  const params = useInspectionParams();
  const slice = useSlice(useInspectionList(), { ...params.values, state: undefined });
  const queue =
    useLocal(['review queue', id, params.key, slice.key], (db) =>
      slice
        .select(db, params.sorting)
        .clearSelect()
        .select(sql<string>`inspections.id`.as('id'))
        .where(sql<boolean>`(inspections.state = 'submitted' or inspections.id = ${id})`)
        .execute(),
    ) ?? [];
  const place = queue.findIndex((row) => row.id === id);
  return { before: queue[place - 1]?.id, after: queue[place + 1]?.id };
}
