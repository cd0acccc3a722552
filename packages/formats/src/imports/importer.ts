import type { Command } from '@trace/domain/commands/command';
import { check } from '@trace/domain/commands/input';
import type { PlotGeometry } from '@trace/domain/plots/geometry';
import type { Tables } from '@trace/domain/records/registry';
import { refuse } from '@trace/domain/refusals';
import { fold } from '@trace/domain/text';
import { readAll, type Read } from '../files/stored.ts';
import type { Reading } from '../plots/read-plots.ts';
import type { CheckedRow, RowReader } from '../sheets/row-reader.ts';
import type { Columns, Field, Sheet, SheetRow } from '../sheets/sheet.ts';

export type HeldTable =
  | 'organizations'
  | 'facilities'
  | 'commodities'
  | 'custom_fields'
  | 'standards'
  | 'requirements'
  | 'producers'
  | 'standings'
  | 'erasures'
  | 'plots'
  | 'purchases'
  | 'lots';

/** What the organization has already, archived records included. It has only the tables and rows asked for. */
export type Held = { [Name in HeldTable]: Tables[Name][] };

export const NOTHING_HELD: Held = {
  organizations: [],
  facilities: [],
  commodities: [],
  custom_fields: [],
  standards: [],
  requirements: [],
  producers: [],
  standings: [],
  erasures: [],
  plots: [],
  purchases: [],
  lots: [],
};

export async function loadHeld(tables: readonly HeldTable[], stored: Read): Promise<Held> {
  const held = { ...NOTHING_HELD };
  for (const table of tables) Object.assign(held, { [table]: await readAll(stored, { table }) });
  return held;
}

/** What the user says about a file. The ids stand in where a row names nothing. */
export interface Choices extends Reading {
  paid?: boolean;
  consent_held?: boolean;
  commodity_id?: string;
  facility_id?: string;
  producer_id?: string;
  standard_id?: string;
  currency?: string;
}

export interface RowChange {
  type: string;
  data: object;
}

export interface PlannedRow extends CheckedRow {
  title: string;
  /** The row's values in brief, as they were understood. */
  summary: (string | number | null | undefined)[];
  isNew: boolean;
  /** In order. None means that the records already say what the row says. */
  changes: RowChange[];
  geometry?: PlotGeometry | null;
  area_ha?: number | null;
}

export interface Job {
  sheet: Sheet;
  columns: Columns;
  held: Held;
  choices: Choices;
  newId: () => string;
  /** Producers that were chosen by hand, by line. */
  assigned?: Record<number, string | undefined>;
}

/** One kind of import. */
export interface Importer {
  /** Small tables, which are held whole. */
  tables: readonly HeldTable[];
  fields(held: Held): Field[];
  open(bytes: Uint8Array, fileName: string, fields: readonly Field[]): Promise<Sheet>;
  guess(sheet: Sheet, fields: readonly Field[]): Columns;
  /** Of the large tables, at least the rows that the planner will look for. */
  referredTo(job: Job, stored: Read): Promise<Partial<Held>>;
  /** Tells what each row would do, given the rows in order. It refuses a file that lacks a column which every row needs. */
  planner(job: Job): (row: SheetRow, index: number) => PlannedRow;
}

export async function startPlanning(
  importer: Importer,
  job: Job,
  stored: Read,
): Promise<ReturnType<Importer['planner']>> {
  return importer.planner({ ...job, held: { ...job.held, ...(await importer.referredTo(job, stored)) } });
}

export function needColumn(columns: Columns, fields: readonly Field[], ...anyOf: string[]): void {
  if (anyOf.every((key) => columns[key] === undefined))
    refuse('column_missing', { name: fields.find(({ key }) => key === anyOf[0])?.label });
}

export const isLive = ({ deleted_at }: { deleted_at: string | null }): boolean => !deleted_at;

export function grouped<Row>(rows: readonly Row[], keyOf: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return groups;
}

/** The same for names that differ in case, accents or the kind and number of spaces. */
export const nameKey = (name = ''): string => fold(name).replace(/\s+/g, ' ');

/** Finds a record by its exact name, or else the only one that is alike. */
export function finder<Row>(
  rows: readonly Row[],
  nameOf: (row: Row) => string,
): (name: string | undefined) => Row | undefined {
  const groups = grouped(rows, (row) => nameKey(nameOf(row)));
  return (name) => {
    const alike = (name && groups.get(nameKey(name))) || [];
    return alike.length === 1 ? alike[0] : alike.find((row) => nameOf(row) === name);
  };
}

/** The id of the live record that a row names, or else the chosen one, or else the only one. */
export function namedIn(
  read: RowReader,
  key: string,
  all: readonly { id: string; name: string; deleted_at: string | null }[],
  chosenId?: string,
): () => string | undefined {
  const live = all.filter(isLive);
  const find = finder(live, ({ name }) => name);
  return () => {
    const name = read.text(key);
    if (name) return find(name)?.id ?? read.blame(key, 'cell_names_nothing');
    return chosenId ?? (live.length === 1 ? live[0]?.id : read.blame(key, 'field_required'));
  };
}

/** Refuses the second row with the same key. */
export function repeatGuard(read: RowReader, field: string): (key: string) => void {
  const lines = new Map<string, number>();
  return (key) => {
    const line = lines.get(key);
    if (line) read.blame(field, 'row_repeated', { line });
    else if (read.row.problems.length === 0) lines.set(key, read.row.line);
  };
}

/** The change, with what its schema finds wrong put on the row. */
export function changeOf(read: RowReader, command: Command, data: object): RowChange {
  for (const { code, details } of check(command.schema, data).problems ?? []) {
    const field = details.field ?? '';
    // An id is missing only where the name that stands for it was refused.
    if (!field.endsWith('_id') || read.row.problems.length === 0) read.blame(field, code, details);
  }
  return { type: command.type, data };
}

const differs = (given: unknown, stored: unknown): boolean =>
  given !== undefined && given !== stored && JSON.stringify(given) !== JSON.stringify(stored);

/** Creates a record, or updates the fields that differ. An empty cell leaves its field as it is. */
export function saveChanges(
  read: RowReader,
  commands: { create: Command; update: Command },
  id: string,
  fields: Record<string, unknown> & { custom?: object },
  stored: { version: number; custom?: object } | undefined,
): RowChange[] {
  if (!stored) return [changeOf(read, commands.create, { id, ...fields })];
  const custom = fields.custom && { ...stored.custom, ...fields.custom };
  const changed = Object.entries({ ...fields, custom }).filter(([name, value]) =>
    differs(value, (stored as Record<string, unknown>)[name]),
  );
  if (changed.length === 0) return [];
  return [
    changeOf(read, commands.update, { id, base_version: stored.version, ...Object.fromEntries(changed) }),
  ];
}
