import { z } from 'zod';
import { toKg } from '../values/quantity.ts';
import type { Column } from './column.ts';
import { allColumns, COMMON_COLUMNS, type RecordType } from './record-type.ts';

/** Listed once for each record type, since an archive presents millions of rows. */
const listed = new WeakMap<RecordType, [string, Column][]>();

/** A row as the API and forms show it: kg for grams, and only the columns that the row came with. */
export function present(record: RecordType, row: Record<string, unknown>): Record<string, unknown> {
  const shown: Record<string, unknown> = { id: row.id, org_id: row.org_id };
  if (!listed.has(record)) listed.set(record, Object.entries(allColumns(record)));
  for (const [name, { kind, apiName }] of listed.get(record) ?? []) {
    const value = row[name];
    if (value === undefined) continue;
    shown[apiName ?? name] = kind === 'grams' && typeof value === 'number' ? toKg(value) : value;
  }
  return shown;
}

/** The shape that `present` gives. Where some role reads only part of a row, any own field may be absent. */
export function presentedSchema(record: RecordType): z.ZodObject {
  const fields = Object.entries(allColumns(record)).map(([name, { schema, apiName }]) => [
    apiName ?? name,
    record.partialReaders && !(name in COMMON_COLUMNS) ? schema.optional() : schema,
  ]);
  return z.object({ org_id: z.guid(), ...Object.fromEntries(fields) });
}
