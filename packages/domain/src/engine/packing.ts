import type { ColumnKind } from './column.ts';

/**
 * Rows as columns, so that like values lie side by side and compress well. A column with one value has it
 * in every row. Times are milliseconds since the previous row's.
 */
export interface PackedTable {
  name: string;
  count: number;
  columns: Record<string, unknown[]>;
  /** In a compact page, the columns that hold numbers for ids. */
  numbered?: string[];
}

export function isUniform(values: unknown[]): boolean {
  const [first] = values;
  if (typeof first !== 'object' || first === null) return values.every((value) => value === first);
  const text = JSON.stringify(first);
  return values.every((value) => value === first || JSON.stringify(value) === text);
}

/** Takes one column's values, with instants as epoch milliseconds. */
export function packColumn(kind: ColumnKind, values: unknown[]): unknown[] {
  if (isUniform(values)) return values.slice(0, 1);
  if (kind !== 'instant') return values;
  let previous = 0;
  return values.map((value) => {
    if (value === null) return null;
    const difference = (value as number) - previous;
    previous = value as number;
    return difference;
  });
}

/** Gives one column's values as rows hold them, or its one value. */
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
