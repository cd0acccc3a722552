import type { Details, Problem, RefusalCode } from '@trace/domain/engine/refusals';
import type { Export } from '@trace/formats/exports/run';
import type { Query } from '@trace/formats/files/stored';
import type { Choices, RowChange } from '@trace/formats/imports/importer';
import type { ImportKind } from '@trace/formats/imports/kinds';

export interface ImportTask {
  kind: ImportKind;
  bytes: Uint8Array;
  name: string;
  sheet?: string;
  choices: Choices;
  /** The header of a field, where the guess is wrong. Null leaves the field out. */
  columns?: Record<string, string | null>;
  dry_run: boolean;
}

export type Task = { import: ImportTask } | { export: Export };

/** What the worker asks of the server, which has the database and the disk. */
export type Question =
  { query: Query } | { apply: RowChange[] } | { save: { bytes: Uint8Array; isPartOver?: boolean } };

export interface Answer {
  answer: unknown;
}

/** Each is the worker's last word. An import is done with its report, in JSON. */
export type Ending =
  { crash: Error } | { done: string } | { refusal: { code: RefusalCode; details: Details } };

export type Applied = (Problem | undefined)[];
