import { z } from 'zod';

export type ColumnKind =
  'id' | 'text' | 'integer' | 'real' | 'boolean' | 'decimal' | 'day' | 'instant' | 'json' | 'grams';

export interface Column<Value = unknown> {
  kind: ColumnKind;
  /** Gives the row its type and the API its documentation. Input is checked by commands, not here. */
  schema: z.ZodType<Value>;
  /** For grams: the name under which the API shows the value in kg. */
  apiName?: string;
}

/** A column that a new row may leave out. */
export interface DefaultedColumn<Value> extends Column<Value> {
  fallback: Value;
}

const of = <Value>(kind: ColumnKind, schema: z.ZodType<Value>): Column<Value> => ({ kind, schema });

export const column = {
  id: of('id', z.guid()),
  text: of('text', z.string()),
  integer: of('integer', z.int()),
  real: of('real', z.number()),
  boolean: of('boolean', z.boolean()),
  /** Exact, and carried as a string: money. */
  decimal: of('decimal', z.string()),
  /** yyyy-mm-dd */
  day: of('day', z.iso.date()),
  /** ISO 8601 in UTC with milliseconds, so that text order is time order. */
  instant: of('instant', z.iso.datetime()),
  oneOf: <const Values extends readonly string[]>(values: Values): Column<Values[number]> =>
    of('text', z.enum(values)),
  json: <Value>(schema: z.ZodType<Value>): Column<Value> => of('json', schema),
  grams: (apiName: string): Column<number> => ({ ...of('grams', z.number()), apiName }),
};

export function optional<Value>(base: Column<Value>): DefaultedColumn<Value | null> {
  return { ...base, schema: base.schema.nullable(), fallback: null };
}

export function withDefault<Value>(base: Column<Value>, fallback: NoInfer<Value>): DefaultedColumn<Value> {
  return { ...base, fallback };
}
