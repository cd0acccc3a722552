import { gzipSync } from 'node:zlib';
import type { Pull } from '@trace/domain/engine/protocol';
import { sum } from '@trace/domain/values/quantity';

/** A cheap phone parses and stores this much JSON without strain. */
const MOST_TEXT = 4_000_000;
/** About the least that a row takes on the wire, so that a page of light rows is not cut short. */
const BYTES_PER_ROW = 24;
/** Aims a little under, so that one more try is mostly enough. */
const MARGIN = 0.85;

/**
 * A page that takes no more than `bytes` on the wire, unless one row alone does. Rows differ in size by a factor of
 * thousands, so it is measured, and read again with fewer if it is too large.
 */
export async function fitPage(
  read: (limit: number) => Promise<Pull>,
  most: number,
  bytes = Infinity,
): Promise<string> {
  for (let limit = Math.min(most, Math.ceil(bytes / BYTES_PER_ROW)); ;) {
    const page = await read(limit);
    const text = JSON.stringify(page);
    // No page of JSON fails to shrink by half, so a large allowance needs no measuring.
    const sent = text.length > 2 * bytes ? gzipSync(text, { level: 4 }).length : text.length / 2;
    const excess = Math.max(sent / bytes, text.length / MOST_TEXT);
    const count =
      sum(page.tables, (table) => table.count) + sum(Object.values(page.gone ?? {}), (ids) => ids.length);
    if (excess <= 1 || count <= 1 || limit === 1) return text;
    limit = Math.max(1, Math.floor((Math.min(limit, count) / excess) * MARGIN));
  }
}
