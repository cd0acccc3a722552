import { refuse } from '@trace/domain/engine/refusals';
import type { PlotGeometry } from '@trace/domain/farms/plots/geometry';
import type { Tables } from '@trace/domain/modules';
import { readAll, type Read } from '../files/stored.ts';
import type { Reading } from '../plots/read-plots.ts';
import type { CheckedRow } from '../sheets/row-reader.ts';
import type { Columns, Field, Sheet, SheetRow } from '../sheets/sheet.ts';

export type HeldTable =
  | 'organizations'
  | 'facilities'
  | 'commodities'
  | 'local_units'
  | 'custom_fields'
  | 'standards'
  | 'requirements'
  | 'producers'
  | 'standings'
  | 'erasures'
  | 'plots'
  | 'purchases'
  | 'lots'
  | 'purchase_corrections'
  | 'imports';

/** What the organization has already, archived records included. It has only the tables and rows asked for. */
export type Held = { [Name in HeldTable]: Tables[Name][] };

export const NOTHING_HELD: Held = {
  organizations: [],
  facilities: [],
  commodities: [],
  local_units: [],
  custom_fields: [],
  standards: [],
  requirements: [],
  producers: [],
  standings: [],
  erasures: [],
  plots: [],
  purchases: [],
  lots: [],
  purchase_corrections: [],
  imports: [],
};

export async function loadHeld(tables: readonly HeldTable[], stored: Read): Promise<Held> {
  const held = { ...NOTHING_HELD };
  for (const table of tables) Object.assign(held, { [table]: await readAll(stored, { table }) });
  return held;
}

/** What a row is that resembles a stored record: a further one, or that one put right. */
export type Likeness = 'add' | 'replace';

/** What the user says about a file. The ids stand in where a row names nothing. */
export interface Choices extends Reading {
  paid?: boolean;
  similar?: Likeness;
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
  /** The record that it adds or changes, and whose that is. */
  record_id: string;
  producer_id?: string;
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
  /** By line, where it differs from `choices.similar`. */
  decided?: Record<number, Likeness | undefined>;
}

/** One kind of import. */
export interface Importer {
  /** Small tables, which are held whole. */
  tables: readonly HeldTable[];
  fields(held: Held): Field[];
  open(bytes: Uint8Array, fileName: string, fields: readonly Field[], tab?: string): Promise<Sheet>;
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
