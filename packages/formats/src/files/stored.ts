import type { Tables } from '@trace/domain/modules';

export type TableName = keyof Tables;

/** Rows that are wanted of an organization's table, archived ones included. */
export interface Query<Name extends TableName = TableName> {
  table: Name;
  /** Besides the id. Rows lack the others, as they lack those that the reader's role may not see. All, if left out. */
  columns?: readonly string[];
  /** The values that each of these columns may have. */
  among?: Record<string, readonly (string | number)[]>;
  /** The earliest `date`. */
  since?: string;
  /**
   * The earliest day that this query and the following ones must cover. A device first fetches what it lacks
   * from that day on.
   */
  covering?: string;
  /** The first rows in the order of their ids. */
  page?: { after?: string; limit: number };
}

/** How imports and exports reach the records: in Postgres on the server, and in SQLite on a device. */
export type Read = (query: Query) => Promise<{ id: string }[]>;

/** Few enough that whoever has the database is never held up. */
export const PAGE_ROWS = 2000;

export const slicesOf = <Item>(items: readonly Item[], size = PAGE_ROWS): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

export const distinct = <Value>(values: readonly (Value | null | undefined)[]): Value[] =>
  [...new Set(values)].filter((value) => value !== null && value !== undefined);

export const isLive = ({ deleted_at }: { deleted_at: string | null }): boolean => !deleted_at;

export function grouped<Row>(rows: readonly Row[], keyOf: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return groups;
}

/** Each row once, in the order of the ids. */
export const merged = <Row extends { id: string }>(lists: readonly (readonly Row[])[]): Row[] =>
  [...new Map(lists.flat().map((row) => [row.id, row])).values()].sort((a, b) => (a.id < b.id ? -1 : 1));

export const readRows = <Name extends TableName>(read: Read, query: Query<Name>): Promise<Tables[Name][]> =>
  read(query) as Promise<Tables[Name][]>;

/** Each call gives the next page, and nothing after the last. */
export function pagesOf<Name extends TableName>(
  read: Read,
  query: Query<Name>,
  limit = PAGE_ROWS,
): () => Promise<Tables[Name][] | undefined> {
  let page: Query['page'] = { limit };
  return async () => {
    if (!page) return undefined;
    const rows = await readRows(read, { ...query, page });
    page = rows.length < limit ? undefined : { after: rows.at(-1)?.id, limit };
    return rows;
  };
}

export async function readAll<Name extends TableName>(
  read: Read,
  query: Query<Name>,
  isKept: (row: Tables[Name]) => boolean = () => true,
): Promise<Tables[Name][]> {
  const [next, kept] = [pagesOf(read, query), [] as Tables[Name][]];
  for (let rows = await next(); rows; rows = await next()) kept.push(...rows.filter(isKept));
  return kept;
}

/** The rows that have any of these values in a column, in the order of their ids. */
export async function readAmong<Name extends TableName>(
  read: Read,
  query: Query<Name>,
  column: string,
  values: readonly (string | null | undefined)[],
): Promise<Tables[Name][]> {
  const found: Tables[Name][][] = [];
  // No record has a NUL, and Postgres refuses to look for one.
  for (const slice of slicesOf(distinct(values).filter((value) => !value.includes('\0'))))
    found.push(await readRows(read, { ...query, among: { [column]: slice } }));
  return merged(found);
}
