import { z } from 'zod';

export type ColumnKind =
  'id' | 'text' | 'integer' | 'real' | 'boolean' | 'decimal' | 'day' | 'instant' | 'json' | 'grams';

export interface Column<Value = unknown> {
  kind: ColumnKind;
  /** Gives the row its type and the API its documentation. Input is checked by commands, not here. */
  schema: z.ZodType<Value>;
  /** For grams: the name under which the API shows the value in kg. */
  apiName?: string;
  /** It holds the key of a photo, which means nothing in a file of records. */
  isPhoto?: boolean;
  /** It holds values by key, and an update sets only the keys that it gives. */
  isKeyed?: boolean;
}

/** A column that a new row may leave out. */
export interface DefaultedColumn<Value> extends Column<Value> {
  fallback: Value;
}

const of = <Value>(kind: ColumnKind, schema: z.ZodType<Value>): Column<Value> => ({ kind, schema });

export const column = {
  id: of('id', z.guid()),
  text: of('text', z.string()),
  photo: { ...of('text', z.string()), isPhoto: true },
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

/**
 * Who may read a column, and what becomes of it when its producer is erased.
 * - `open`: whoever reads the record.
 * - `commercial`: what someone was paid. It is no evidence of compliance, so auditors do not read it.
 * - `personal`: describes a person, as any free text about one does. It is erased with them.
 * - `confidential`: personal, and read only by those whose work needs it.
 */
export type Privacy = 'open' | 'commercial' | 'personal' | 'confidential';

/** A column as a record declares it. */
export interface DeclaredColumn<Value = unknown> extends Column<Value> {
  privacy: Privacy;
  /** Its name on screens and in files. */
  label?: string;
  /** What a caller may set it to. Use no `.default()`: an update would then reset the field. */
  input?: z.ZodType;
  /** What an erasure leaves, where that is not the column's default. */
  erased?: Value;
}

interface Declarer {
  <Base extends Column, Input extends z.ZodType>(
    base: Base,
    label: string,
    input: Input,
  ): Base & { privacy: Privacy; label: string; input: Input };
  <Base extends Column>(base: Base, label?: string): Base & { privacy: Privacy };
}

const declarerOf = (privacy: Privacy): Declarer =>
  ((base: Column, label?: string, input?: z.ZodType) => ({ ...base, privacy, label, input })) as Declarer;

export const open = declarerOf('open');
export const commercial = declarerOf('commercial');
export const personal = declarerOf('personal');
export const confidential = declarerOf('confidential');

export const erasedTo = <Base extends Column>(base: Base, erased: z.output<Base['schema']>): Base => ({
  ...base,
  erased,
});

export const isAboutPerson = ({ privacy }: DeclaredColumn): boolean =>
  privacy === 'personal' || privacy === 'confidential';
