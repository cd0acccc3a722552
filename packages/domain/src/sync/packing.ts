import type { ColumnKind } from '../records/column.ts';

/**
 * Rows as columns. Like values then lie side by side and compress well; times are sent as
 * milliseconds since the previous row's.
 */
export interface PackedTable {
  name: string;
  count: number;
  columns: Record<string, unknown[]>;
}

/** Takes one column's values, with instants as epoch milliseconds. */
export function packColumn(kind: ColumnKind, values: unknown[]): unknown[] {
  if (kind !== 'instant') return values;
  let previous = 0;
  return values.map((value) => {
    if (value === null) return null;
    const difference = (value as number) - previous;
    previous = value as number;
    return difference;
  });
}

/** Gives one column's values as a row holds them. */
export function unpackColumn(kind: ColumnKind, packed: unknown[]): unknown[] {
  if (kind !== 'instant') return packed;
  let time = 0;
  let text = new Date(time).toISOString();
  return packed.map((difference) => {
    if (difference === null) return null;
    if (difference !== 0) text = new Date((time += difference as number)).toISOString();
    return text;
  });
}
