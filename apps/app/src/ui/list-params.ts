import { router, useLocalSearchParams } from 'expo-router';
import type { Sorting } from './table';

export interface ListParams {
  /** `q` is the search, `sort` the order, `open` the row shown beside the list, `by` the grouping and `columns` those chosen. The rest are filters. */
  values: Record<string, string | undefined>;
  set: (changes: Record<string, string | null | undefined>) => void;
  sorting: Sorting;
  /** Everything that decides which rows are listed, for a query key. */
  key: unknown;
  isFiltered: boolean;
}

export function filtersAmong(values: ListParams['values']): ListParams['values'] {
  const { sort: _sort, open: _open, by: _by, columns: _columns, ...filters } = values;
  return filters;
}

/** A list's state, kept in the address so that it survives a reload and can be shared. `-name` sorts downwards. */
export function useListParams(defaultSort: string): ListParams {
  const values = useLocalSearchParams<Record<string, string>>();
  const { sort = defaultSort } = values;
  const filters = filtersAmong(values);
  const set: ListParams['set'] = (changes) =>
    router.setParams(
      Object.fromEntries(Object.entries(changes).map(([name, value]) => [name, value || undefined])),
    );
  return {
    values,
    set,
    sorting: {
      by: sort.replace(/^-/, ''),
      direction: sort.startsWith('-') ? 'desc' : 'asc',
      set: (by) => set({ sort: sort === by ? `-${by}` : by }),
    },
    key: [sort, filters],
    isFiltered: Object.values(filters).some(Boolean),
  };
}

/** The column to order by. A name from the address that is not in the table gives the table's first. */
export const sortColumn = <const Columns extends Record<string, string>>(
  columns: Columns,
  { by }: Sorting,
): Columns[keyof Columns] =>
  (Object.hasOwn(columns, by) ? columns[by] : Object.values(columns)[0]) as Columns[keyof Columns];
