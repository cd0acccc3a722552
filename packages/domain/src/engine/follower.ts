import { isSameValue } from '../values/equality.ts';
import type { Books, Command, Context, View } from './command.ts';
import type { AnyRow, Fields, RecordType, Row } from './record-type.ts';

/** A row as it was before a change, if it existed, and as the change has left it so far. */
export interface Write<R extends RecordType> {
  before: Row<R> | undefined;
  after: Row<R>;
}

/** What one change has done so far, in every organization that it reached. Each row's `org_id` says which. */
export interface Written {
  of<R extends RecordType>(record: R): Write<R>[];
  /** The ids of own rows whose verdicts are to be worked out again, although the change may not have touched them. */
  revisited(record: RecordType): string[];
}

/**
 * Keeps verdicts true to the facts. It runs after every command, whichever that was, so no command can forget it.
 * Followers run in the order of the modules, and each sees what those before it wrote. One that refuses takes
 * the whole change back.
 */
export interface Follower {
  /** Like a command's `reads`, for what this follower will need after that command. */
  reads?(type: string, data: unknown, view: View): void;
  /** Before the command is decided: its data, with any id that now stands for another record replaced. */
  redirect?(data: unknown, view: View, command: Command): unknown;
  /** Whether work at a facility that is not the actor's is accepted all the same. */
  excuses?(facilityId: string, context: Context): boolean;
  /** For an actor who was given sections: refuses a row that their command needs, or a section, that is not theirs. */
  admitRow?(record: RecordType, row: AnyRow, context: Context): void;
  admitSection?(sectionId: string, context: Context): void;
  follow?(written: Written, context: Context): void;
}

/** Whether a write made the row, or changed one of these columns. */
export const changes = <R extends RecordType>(
  { before, after }: Write<R>,
  ...names: (keyof Row<R>)[]
): boolean => !before || names.some((name) => !isSameValue(before[name], after[name]));

export const archives = <R extends RecordType>({ before, after }: Write<R>): boolean =>
  Boolean(after.deleted_at && !before?.deleted_at);

/** The books in which a row is kept, be they one's own or another organization's. */
export const booksOf = (own: Books, { org_id }: { org_id: string }): Books =>
  (org_id === own.orgId ? undefined : own.otherOrganization(org_id)) ?? own;

/** Stores a verdict, unless the row has it already. Gives the row as it now is. */
export function storeVerdict<R extends RecordType>(
  books: Books,
  record: R,
  row: Row<R>,
  verdict: Partial<Fields<R>>,
): Row<R> {
  const isStored = Object.entries(verdict).every(([name, value]) =>
    isSameValue((row as AnyRow)[name], value),
  );
  return isStored ? row : books.update(record, row.id, verdict as Partial<Row<R>>, 'verdict');
}
