import type { Details, Problem, RefusalCode } from '@trace/domain/engine/refusals';
import type { Export } from '@trace/formats/exports/run';
import type { Query } from '@trace/formats/files/stored';
import type { RowChange } from '@trace/formats/imports/importer';
import type { Answers, GivenFile, NamedColumns } from '@trace/formats/imports/open';
import type { Sender } from '@trace/formats/imports/rehearse';

export interface ImportTask extends GivenFile, Pick<Answers, 'choices' | 'decided'> {
  columns?: NamedColumns;
  dry_run: boolean;
  sender: Sender;
}

export type Task = { import: ImportTask } | { export: Export };

/** What the worker asks of the server, which has the database and the disk. */
export type Question =
  { query: Query } | { apply: RowChange[] } | { save: { bytes: Uint8Array; isPartOver?: boolean } };

export interface Answer {
  answer: unknown;
}

/** The worker's last message about a task. For an import, `done` holds its report as JSON. */
export type Ending =
  { crash: Error } | { done: string } | { refusal: { code: RefusalCode; details: Details } };

export type Applied = (Problem | undefined)[];
