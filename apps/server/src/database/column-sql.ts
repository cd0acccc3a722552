import type { ColumnKind } from '@trace/domain/engine/column';
import { sql, type RawBuilder } from 'kysely';

/** A column as it should appear inside JSON. Rows leave the database as one JSON value, since parsing them one by one costs more than finding them. */
export function inJson(
  name: string,
  kind: ColumnKind | undefined,
  instants: 'iso' | 'epoch',
): RawBuilder<unknown> {
  const column = sql.ref(name);
  if (kind === 'decimal') return sql`${column}::text`;
  if (kind !== 'instant') return column;
  return instants === 'iso'
    ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`round(date_part('epoch', ${column}) * 1000)::bigint`;
}
