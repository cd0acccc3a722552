import type { Details, Problem, RefusalCode } from '@trace/domain/refusals';
import type { ExportKind, Format } from '@trace/formats/exports/kinds';
import type { Choices, RowChange } from '@trace/formats/imports/importer';
import type { ImportKind } from '@trace/formats/imports/kinds';

export interface ImportTask {
  kind: ImportKind;
  bytes: Uint8Array;
  name: string;
  choices: Choices;
  /** The header of a field, where the guess is wrong. Null leaves the field out. */
  columns?: Record<string, string | null>;
  dry_run: boolean;
}

export type Task =
  { import: ImportTask } | { export: { kind: ExportKind; format: Format; without?: string[] } };

/** What the worker asks of the server, which has the database, one thing at a time. */
export type Question = { page: { table: string; after?: string } } | { apply: RowChange[] };

/** Either is the worker's last word. */
export type Ending =
  { crash: Error } | { bytes: Uint8Array } | { refusal: { code: RefusalCode; details: Details } };

export type Applied = (Problem | undefined)[];
