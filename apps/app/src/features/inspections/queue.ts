import type { LocalDb } from '@trace/device/storage/tables';
import { sql } from 'kysely';
import { useLocal } from '~/data/queries';
import { sortColumn, useListParams, type ListParams } from '~/ui/list-params';
import { isInSection, matchesSubject, selectInspections } from './inspection-rows';

const SORTS = {
  date: 'date',
  producer: 'coalesce(producers.search, facilities.search)',
  score: 'score',
  state: 'inspections.state',
} as const;

export const useInspectionParams = (): ListParams => useListParams('-date');

/** Those under the list's search and region, in its order. */
export const selectListed = (
  db: LocalDb,
  { values: { q, region, section, standard }, sorting }: ListParams,
): ReturnType<typeof selectInspections> =>
  selectInspections(db)
    .where(matchesSubject(q))
    .where(isInSection(section))
    .$if(Boolean(standard), (select) => select.where('inspections.family_id', '=', standard ?? ''))
    .$if(Boolean(region), (select) => select.where('region', '=', region ?? ''))
    .orderBy(sql.raw(sortColumn(SORTS, sorting)), sorting.direction)
    .orderBy('inspections.id');

/** The neighbours of an inspection among those that wait, so that a reviewer never leaves the list on screen. */
export function useNeighbours(id: string): { before?: string; after?: string } {
  const params = useInspectionParams();
  const queue =
    useLocal(['review queue', id, params.key], (db) =>
      selectListed(db, params)
        .clearSelect()
        .select('inspections.id')
        .where((where) =>
          where.or([where('inspections.state', '=', 'submitted'), where('inspections.id', '=', id)]),
        )
        .execute(),
    ) ?? [];
  const place = queue.findIndex((row) => row.id === id);
  return { before: queue[place - 1]?.id, after: queue[place + 1]?.id };
}
