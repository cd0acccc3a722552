import { useState } from 'react';
import type { Listing } from './queries';

/** Rows that are all at hand, shown a page at first. */
export function useListed<Row>(all: readonly Row[] | undefined, pageSize = 10): Listing<Row> {
  const [limit, setLimit] = useState(pageSize);
  return {
    rows: all?.slice(0, limit),
    total: all?.length,
    showMore: () => (all?.length ?? 0) > limit && setLimit(limit * 5),
    read: async (most) => all?.slice(0, most) ?? [],
  };
}
