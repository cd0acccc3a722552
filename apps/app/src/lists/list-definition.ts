import type { LocalDb } from '@trace/device/storage/tables';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { t } from '~/i18n/t';
import type { Option } from '~/ui/choice';
import type { ListParams } from '~/ui/list-params';
import type { Sorting } from '~/ui/table';

/** Stands in an address for the rows that have no value. */
export const NO_VALUE = '-';

/** Something by which a list's rows can be both filtered and grouped. */
export interface Facet {
  /** Its parameter in the address. */
  name: string;
  label: string;
  /** Its value in a row. */
  key: RawBuilder<unknown>;
  /** Words its values. Without them, the filter offers the values that the rows have. */
  options?: readonly Option[];
  say?: (key: string) => string;
  /** A value's name, where the row has that too. */
  named?: RawBuilder<unknown>;
  /** The rows for an option that is no single value, such as "in stock". */
  special?: Record<string, RawBuilder<boolean>>;
  /** It has a chip only while it filters. A group's row, or a figure elsewhere, sets it. */
  isRare?: boolean;
}

/** Something that is added up. Different units are never added together. */
export interface Measure {
  label: string;
  amount: RawBuilder<unknown>;
  unit?: RawBuilder<unknown>;
  /** For money, which SQLite would add as floats: reads one row's `amount` exactly. */
  exact?: (amount: string, unit: string) => Big.BigSource;
  say: (amount: string, unit: string) => string;
}

/** The column that a list's dates and seasons go by. */
export interface ListDates {
  column: string;
  isInstant?: boolean;
  /** For rows that last a while, such as projects. A period then keeps all that overlap it. */
  until?: string;
}

export type ListValues = ListParams['values'];

/** All that is known of one list apart from its look. Its screen, its totals and any figure that opens it all read this. */
export interface ListDefinition<Row> {
  /** Its address in the app. */
  path: string;
  /** Whatever `select` depends on besides the address. The list is read again when it changes. */
  key?: unknown;
  /** Applies the search, the order, and any filter that is no facet. */
  // oxlint-disable-next-line typescript/no-explicit-any -- Each list joins other tables, and only its rows matter from here on.
  select: (db: LocalDb, values: ListValues, sorting: Sorting) => SelectQueryBuilder<any, any, Row>;
  dates?: ListDates;
  facets?: readonly (Facet | false)[];
  measures?: readonly (Measure | false)[];
  /** Its groups are charted by their number of rows, and not by their first measure. */
  leadsWithNumber?: boolean;
}

export const facetOf = (name: string, label: string, column: string, more: Partial<Facet> = {}): Facet => ({
  name,
  label,
  key: sql.ref(column),
  ...more,
});

export const yesOrNo = (name: string, label: string, condition: RawBuilder<unknown>): Facet => ({
  name,
  label,
  key: sql`iif(${condition}, 'yes', 'no')`,
  options: [
    { value: 'yes', label: t('Yes') },
    { value: 'no', label: t('No') },
  ],
  isRare: true,
});

export function sayKey({ options, say }: Facet, key: string, name?: string | null): string {
  const option = options?.find(({ value }) => value === key)?.label;
  return option ?? (key === NO_VALUE ? t('None') : (say?.(key) ?? name ?? key));
}
