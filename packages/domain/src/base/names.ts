import { isResent, type Context, type View } from '../engine/command.ts';
import type { Column } from '../engine/column.ts';
import type { CommonRow, Columns, RecordType, Row } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { searchWords } from '../values/text.ts';

type NamedRecord = RecordType<string, Columns & { name: Column<string> }>;

/** Names that differ only in case, accents or spaces are one name. */
export const nameKey = (name: string): string => searchWords(name).join(' ');

/** The live records of this name. For small tables only. */
export const namesakes = <R extends NamedRecord>(view: View, record: R, name: string): Row<R>[] =>
  view.all(record).filter((row) => !row.deleted_at && nameKey(row.name as string) === nameKey(name));

/** Pickers and files tell these records apart by name alone. Two that share one already can still be edited. */
export function needOwnName(
  context: Context,
  record: NamedRecord,
  { id, name }: { id: string; name: string },
  stored?: CommonRow & { name: string },
): void {
  const isKept = stored && !stored.deleted_at && nameKey(stored.name) === nameKey(name);
  if (!isKept && !isResent(context) && namesakes(context, record, name).some((other) => other.id !== id))
    refuse('name_taken', { field: 'name' });
}
