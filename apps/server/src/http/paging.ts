import { z } from 'zod';

export const pageLimit = z.coerce.number().int().min(1).max(1000).default(100);

/** Takes rows fetched with `limit + 1`: the extra one tells whether a page follows. */
export function pageOf<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => string,
): { items: Row[]; next: string | null } {
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? keyOf(items.at(-1) as Row) : null };
}
