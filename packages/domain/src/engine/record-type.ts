import { z } from 'zod';
import { column, open, optional, type Column, type DeclaredColumn } from './column.ts';
import type { Module } from './organization.ts';
import type { Role } from './roles.ts';

export type Columns = Record<string, DeclaredColumn>;

/** What every record carries on the server, on devices and in the API. */
export const COMMON_COLUMNS = {
  id: open(column.id),
  version: open(column.integer),
  created_at: open(column.instant),
  updated_at: open(column.instant),
  deleted_at: open(optional(column.instant)),
};

/** One write of a field: the version that it made, when by the server's clock, and whose it was. */
export interface Edit {
  version: number;
  at: string;
  device: string;
  user: string | null;
}

/** The last edit of each field that people set, from the version `since` on. */
export interface Edits {
  since: number;
  fields: Record<string, Edit>;
}

/** What only the server keeps, to tell conflicts and what a device could have known. */
export interface Provenance {
  /** The step of the organization's feed that last wrote the row. */
  step?: number;
  /** The device that last wrote it. */
  editor?: string | null;
  /** The version from which the last editor's unbroken run of edits started. */
  editor_base?: number;
  edits?: Edits | null;
  /** For a record that belongs to sections: whose devices hold the row, and whose once did. */
  homes?: string[] | null;
  former_homes?: string[] | null;
  /** The step at which its homes last changed. */
  moved_step?: number | null;
  /** The day by which it was over and done with, if it is. */
  over_on?: string | null;
}

export interface RecordType<Name extends string = string, Own extends Columns = Columns> {
  /** The table on both databases, and the path under /api. */
  name: Name;
  columns: Own;
  /** Roles that read its rows, as far as they are cleared for each column. An admin reads everything. */
  readers: readonly Role[];
  /** While this module is off, the API and the screens do not show the record. */
  module?: Module;
  /** No device pulls its rows. They are read through the API. */
  staysOnServer?: boolean;
  /** Only its `readers` learn of it: not an admin, and no log, export or archive. */
  isSealed?: boolean;
  /** An auditor with a grant reads it. */
  isEvidence?: boolean;
  /** Roles that read only the columns listed. */
  partialReaders?: Partial<Record<Role, readonly string[]>>;
  /** Columns that commands and screens look rows up by. Devices index them; the server's migration must. */
  indexes?: readonly string[];
  /** Columns that a list's search box matches, ignoring case and accents. */
  searchable?: readonly string[];
  /** The column that its list is ordered by at first, when that is not the first searchable one. */
  listedBy?: string;
}

export function defineRecord<const Name extends string, Own extends Columns>(
  record: RecordType<Name, Own> & {
    partialReaders?: Partial<Record<Role, readonly NoInfer<keyof Own>[]>>;
    indexes?: readonly NoInfer<keyof Own>[];
    searchable?: readonly NoInfer<keyof Own>[];
  },
): RecordType<Name, Own> {
  return record;
}

type Values<Own extends Columns> = {
  [Key in keyof Own]: Own[Key] extends Column<infer Value> ? Value : never;
};
type Defaulted<Own extends Columns> = {
  [Key in keyof Own]: Own[Key] extends { fallback: unknown } ? Key : never;
}[keyof Own];

export type CommonRow = Values<typeof COMMON_COLUMNS> & { org_id: string };
export type Fields<R extends RecordType> = Values<R['columns']>;
export type Row<R extends RecordType> = CommonRow & Fields<R>;
export type NewRow<R extends RecordType> = Omit<Fields<R>, Defaulted<R['columns']>> &
  Partial<Pick<Fields<R>, Defaulted<R['columns']>>> & { id?: string };

/** A row of any type, as storage and sync handle it. */
export type AnyRow = CommonRow & Provenance & Record<string, unknown>;

export const allColumns = (record: RecordType): Columns => ({ ...COMMON_COLUMNS, ...record.columns });

type Inputs<Own extends Columns> = {
  [Key in keyof Own as Own[Key] extends { input: z.ZodType } ? Key : never]: NonNullable<Own[Key]['input']>;
};

/** The fields that a caller may set, as the record's columns declare them. */
export function inputsOf<Own extends Columns>({
  columns,
}: RecordType<string, Own>): z.ZodObject<Inputs<Own>> {
  const shape = Object.entries(columns).flatMap(([name, declared]) =>
    declared.input ? [[name, declared.input]] : [],
  );
  return z.object(Object.fromEntries(shape)) as z.ZodType as z.ZodObject<Inputs<Own>>;
}

/** The plain values that a caller may set, beyond those that a file or screen lays out by hand. */
export const furtherColumns = (record: RecordType, laidOut: readonly string[]): [string, DeclaredColumn][] =>
  Object.entries(record.columns).filter(
    ([name, { input: settable, kind, isPhoto }]) =>
      settable && !isPhoto && kind !== 'json' && kind !== 'id' && !laidOut.includes(name),
  );

/** The column that a field of the API, or of a command, stands for. */
export const columnOfField = (records: readonly RecordType[], field: string): DeclaredColumn | undefined =>
  records
    .flatMap((record) => Object.entries(record.columns))
    .find(([name, { apiName }]) => (apiName ?? name) === field)?.[1];
