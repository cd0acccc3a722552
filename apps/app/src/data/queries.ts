import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LocalDb } from '@trace/device/storage/tables';
import { useIsFocused } from 'expo-router';
import { sql, type SelectQueryBuilder } from 'kysely';
import { useState } from 'react';
import { useDevice } from './device';

/** What `useLocal` gives: `undefined` until it is read, and `null` if nothing was found. */
export type Local<Result> = Result | null | undefined;

/** Queries under this key are read again whenever the device's records change. */
export const LOCAL = 'local';

/**
 * Reads the device's database, and again after each change. `undefined` means not read yet; a query that
 * finds nothing gives `null`. `key` must hold everything that the query depends on.
 */
export function useLocal<Result>(
  key: readonly unknown[],
  read: (db: LocalDb) => Promise<Result | undefined>,
  { keepPrevious = false } = {},
): Result | null | undefined {
  const { db } = useDevice();
  return useQuery({
    queryKey: [LOCAL, ...key],
    queryFn: async () => (await read(db)) ?? null,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    subscribed: useIsFocused(),
    // A form starts from what it first reads, which must never be a cached copy.
    gcTime: 0,
    throwOnError: true,
  }).data;
}

export interface Listing<Row> {
  rows: Row[] | undefined;
  total: number | undefined;
  showMore: () => void;
  read?: (limit: number) => Promise<Row[]>;
}

/** Reads every row of a listing, also those that are not shown yet. */
export const allOf =
  <Row>({ read, rows = [] }: Listing<Row>) =>
  async (): Promise<Row[]> =>
    read?.(Number.MAX_SAFE_INTEGER) ?? rows;

export interface LocalListing<Row> extends Listing<Row> {
  /** Reads as far as a caller needs, apart from what is shown. */
  read: (limit: number) => Promise<Row[]>;
}

/** The first rows of a query and its count. `showMore` reads further. */
export function useListing<Tables, From extends keyof Tables, Row>(
  key: readonly unknown[],
  select: (db: LocalDb) => SelectQueryBuilder<Tables, From, Row>,
  pageSize = 100,
): LocalListing<Row> {
  const device = useDevice();
  const [limit, setLimit] = useState(pageSize);
  const rows =
    useLocal([...key, limit], (db) => select(db).limit(limit).execute() as Promise<Row[]>, {
      keepPrevious: true,
    }) ?? undefined;
  async function count(db: LocalDb): Promise<{ total: number } | undefined> {
    // With a limit, even of -1, SQLite does not merge the subquery into the count. It then skips the joins
    // that only fetch names.
    const matching = select(db).clearSelect().clearOrderBy().select(sql.lit(1).as('one')).limit(-1);
    return (await sql<{ total: number }>`select count(*) as total from ${matching}`.execute(db)).rows[0];
  }
  const total = useLocal([...key, 'count'], count, { keepPrevious: true })?.total;
  const read = (most: number): Promise<Row[]> => select(device.db).limit(most).execute() as Promise<Row[]>;
  return { rows, total, read, showMore: () => rows?.length === limit && setLimit(limit * 2) };
}

/** Reads what only the server has. Offline it fails at once, so that the screen can say so. */
export function useOnline<Result>(path: string, { enabled = true } = {}): UseQueryResult<Result> {
  const { api } = useDevice();
  return useQuery({ queryKey: ['online', path], queryFn: () => api.get<Result>(path), enabled });
}
