import type { LocalDb, Tables } from '@trace/device/storage/tables';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { useState } from 'react';
import { useCalendar } from '~/data/calendar';
import { allOf, useListing, useLocal, type LocalListing } from '~/data/queries';
import { useToday } from '~/data/today';
import { filtersAmong, type ListParams } from '~/ui/list-params';
import type { Selection, Sorting } from '~/ui/table';
import { facetsOf, groupingsOf, type Grouping } from './groupings';
import { NO_VALUE, type Facet, type ListDefinition, type ListValues, type Measure } from './list-definition';
import { daysOf, isWithin, type Days } from './periods';
import { addUp, type Group } from './summary';

const UNSORTED: Sorting = { by: '', direction: 'asc', set: () => undefined };

/** Some rows of a list: those that an address names. */
export interface Slice<Row> {
  /** Everything that decides which rows they are, for a query key. */
  key: unknown[];
  days: Days;
  measures: Measure[];
  groupings: Grouping[];
  select: (db: LocalDb, sorting?: Sorting) => SelectQueryBuilder<Tables, never, Row>;
}

function isChosen({ key, special = {} }: Facet, value: string): RawBuilder<boolean> {
  if (Object.hasOwn(special, value)) return special[value] as RawBuilder<boolean>;
  return value === NO_VALUE ? sql`${key} is null` : sql`${key} = ${value}`;
}

export function useSlice<Row>(definition: ListDefinition<Row>, values: ListValues): Slice<Row> {
  const calendar = useCalendar();
  const today = useToday();
  const { path, dates, measures = [] } = definition;
  const days = dates ? daysOf(values, calendar, today) : ([] satisfies Days);
  const facets = facetsOf(definition);
  const conditions = [
    ...facets.flatMap((facet) => (values[facet.name] ? isChosen(facet, values[facet.name] as string) : [])),
    ...(dates ? [isWithin(dates, days)] : []),
  ];
  return {
    key: [path, definition.key, filtersAmong(values), days, facets.map(({ name }) => name)],
    days,
    measures: measures.filter((measure) => measure !== false),
    groupings: groupingsOf(definition, days, calendar),
    select: (db, sorting = UNSORTED) =>
      conditions.reduce(
        (rows, condition) => rows.where(sql<boolean>`(${condition})`),
        definition.select(db, values, sorting),
      ) as never,
  };
}

/**
 * The totals of a slice, for each group of the grouping named `by`. With `by` as "whole" they are of all rows
 * together, and without `by` nothing is read.
 */
export function useGroups(
  { key, select, measures, groupings }: Slice<unknown>,
  by: string | undefined,
): Group[] | undefined {
  const grouping = groupings.find(({ name }) => name === by);
  const isWanted = by === 'whole' || Boolean(grouping);
  const calendar = useCalendar();
  return (
    useLocal([...key, 'groups', by, measures.length, calendar], async (db) =>
      isWanted ? addUp(db, select(db), measures, grouping) : undefined,
    ) ?? undefined
  );
}

/** While rows are selected, `read` gives only those, so that whatever acts on a list acts on them. */
export interface List<Row> extends LocalListing<Row> {
  definition: ListDefinition<Row>;
  params: ListParams;
  slice: Slice<Row>;
  selection: Selection<Row>;
  readEvery: () => Promise<Row[]>;
}

export function useList<Row extends { id: string }>(
  definition: ListDefinition<Row>,
  params: ListParams,
): List<Row> {
  const slice = useSlice(definition, params.values);
  const { by, direction } = params.sorting;
  const listing = useListing([...slice.key, by, direction], (db) => slice.select(db, params.sorting));
  const [selected, setSelected] = useState<ReadonlyMap<string, Row>>();
  return {
    ...listing,
    definition,
    params,
    slice,
    selection: {
      rows: selected,
      set: (rows) => setSelected(rows && new Map(rows.map((row) => [row.id, row]))),
    },
    read: async (most) => (selected ? [...selected.values()].slice(0, most) : listing.read(most)),
    readEvery: allOf(listing),
  };
}
