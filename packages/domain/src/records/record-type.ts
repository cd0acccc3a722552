import type { Module } from '../organizations/records.ts';
import type { Role } from '../organizations/roles.ts';
import { column, optional, type Column } from './column.ts';

export type Columns = Record<string, Column>;

/** What every record carries on the server, on devices and in the API. */
export const COMMON_COLUMNS = {
  id: column.id,
  version: column.integer,
  created_at: column.instant,
  updated_at: column.instant,
  deleted_at: optional(column.instant),
};

/** What only the server keeps, to tell conflicts and what a device could have known. */
export interface Provenance {
  /** The step of the organization's feed that last wrote the row. */
  step?: number;
  /** The device that last wrote it. */
  editor?: string | null;
  /** The version that this device's unbroken run of edits started from. */
  editor_base?: number;
}

export interface RecordType<Name extends string = string, Own extends Columns = Columns> {
  /** The table on both databases, and the path under /api. */
  name: Name;
  columns: Own;
  /** Roles that read whole rows. An admin reads everything. */
  readers: readonly Role[];
  /** While this module is off, the API and the screens do not show the record. */
  module?: Module;
  /** Roles that read only the columns listed. */
  glimpses?: Partial<Record<Role, readonly string[]>>;
  /** Columns that commands and screens look rows up by. Devices index them; the server's migration must. */
  indexes?: readonly string[];
  /** Columns that a list's search box matches, ignoring case and accents. */
  searchable?: readonly string[];
  /** The column that its list is ordered by at first, when that is not the first searchable one. */
  listedBy?: string;
}

export function defineRecord<const Name extends string, Own extends Columns>(
  record: RecordType<Name, Own> & {
    glimpses?: Partial<Record<Role, readonly NoInfer<keyof Own>[]>>;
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

/** The columns that these roles may read between them, or none. */
export function readableColumns(record: RecordType, roles: readonly Role[]): string[] {
  if (roles.some((role) => role === 'admin' || record.readers.includes(role)))
    return Object.keys(allColumns(record));
  const glimpsed = new Set(roles.flatMap((role) => record.glimpses?.[role] ?? []));
  return glimpsed.size > 0 ? [...Object.keys(COMMON_COLUMNS), ...glimpsed] : [];
}
