import { refuse } from '@trace/domain/engine/refusals';
import type { ImportKind } from '@trace/domain/imports/kinds';
import type { Read } from '../files/stored.ts';
import type { Columns, Field, Sheet } from '../sheets/sheet.ts';
import { loadHeld, startPlanning, type Held, type Importer, type Job } from './importer.ts';
import { recall, withRemembered, withRememberedNames } from './memory.ts';
import { IMPORTERS } from './run.ts';

export interface GivenFile {
  kind: ImportKind;
  bytes: Uint8Array;
  name: string;
  /** The one sheet of a workbook to read. */
  sheet?: string;
}

/** A file that has been read, with what its organization holds. */
export interface OpenImport {
  kind: ImportKind;
  name: string;
  size: number;
  stored: Read;
  held: Held;
  fields: Field[];
  sheet: Sheet;
  /** With the organization's earlier choices. */
  guess: Columns;
  /** The headers that those choices placed otherwise than their names would. */
  remembered: string[];
  unit_sizes: Record<string, number>;
}

export type Answers = Pick<Job, 'columns' | 'choices' | 'assigned' | 'decided'>;

/** The header of a field, where the guess is wrong. Null leaves the field out. */
export type NamedColumns = Record<string, string | null>;

export async function openImport(
  { kind, bytes, name, sheet: tab }: GivenFile,
  stored: Read,
  named: NamedColumns = {},
): Promise<OpenImport> {
  const importer = IMPORTERS[kind];
  const held = await loadHeld([...importer.tables, 'imports'], stored);
  const [fields, memory] = [importer.fields(held), recall(held.imports, kind)];
  // The header row is found by the fields that it names, so it helps to know the names that users gave them.
  const sought = withRememberedNames(fields, memory).map((field) => ({
    ...field,
    label: named[field.key] ?? field.label,
  }));
  const sheet = await importer.open(bytes, name, sought, tab);
  const placed = withRemembered(sheet, fields, importer.guess(sheet, fields), memory);
  return {
    kind,
    name,
    size: bytes.length,
    stored,
    held,
    fields,
    sheet,
    unit_sizes: memory.unit_sizes,
    ...placed,
  };
}

export function columnsNamed({ fields, sheet, guess }: OpenImport, named: NamedColumns = {}): Columns {
  const isTaken = (column = -1): boolean => Object.values(named).includes(sheet.headers[column] as string);
  const columns = Object.fromEntries(Object.entries(guess).filter(([, column]) => !isTaken(column)));
  for (const [key, header] of Object.entries(named)) {
    if (!fields.some((field) => field.key === key)) refuse('field_unknown', { field: `columns.${key}` });
    if (header !== null && !sheet.headers.includes(header)) refuse('column_missing', { name: header });
    columns[key] = header === null ? undefined : sheet.headers.indexOf(header);
  }
  return columns;
}

export function plannerOf(
  { kind, sheet, held, stored, unit_sizes }: OpenImport,
  answers: Answers,
  newId: () => string,
): Promise<ReturnType<Importer['planner']>> {
  const choices = { ...answers.choices, unit_sizes };
  return startPlanning(IMPORTERS[kind], { ...answers, choices, sheet, held, newId }, stored);
}
