import type { Command } from '@trace/domain/engine/command';
import { check } from '@trace/domain/engine/input';
import type { Difference } from '@trace/domain/imports/records';
import type { RowReader } from '../sheets/row-reader.ts';
import type { RowChange } from './importer.ts';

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
    // A missing id is not reported if the row has a problem already. The name that stands for the id was
    // refused, and that is the cause.
    if (!field.endsWith('_id') || read.row.problems.length === 0) read.blame(field, code, details);
  }
  return { type: command.type, data };
}

/** Reading a file tidies its spaces, line ends and accents, which must not pass for a change. */
const asRead = (_key: string, value: unknown): unknown =>
  typeof value === 'string' ? value.normalize().replace(/\s+/g, ' ') : value;

const differs = (given: unknown, stored: unknown): boolean =>
  given !== undefined && given !== stored && JSON.stringify(given, asRead) !== JSON.stringify(stored, asRead);

const changedAmong = (given: [string, unknown][], stored: object = {}): Difference[] =>
  given
    .map(([field, becomes]) => ({ field, was: (stored as Record<string, unknown>)[field] ?? null, becomes }))
    .filter(({ was, becomes }) => differs(becomes, was));

const valuesOf = (differences: readonly Difference[]): object =>
  Object.fromEntries(differences.map(({ field, becomes }) => [field, becomes]));

/** Creates a record, or updates the fields that differ. An empty cell leaves its field as it is. */
export function saveChanges(
  read: RowReader,
  commands: { create: Command; update: Command },
  id: string,
  fields: Record<string, unknown> & { custom?: object },
  stored: { version: number; custom?: object } | undefined,
): RowChange[] {
  if (!stored) return [changeOf(read, commands.create, { id, ...fields })];
  const own = Object.entries(fields).filter(([name]) => name !== 'custom');
  const [changed, custom] = [
    changedAmong(own, stored),
    changedAmong(Object.entries(fields.custom ?? {}), stored.custom),
  ];
  if (changed.length + custom.length === 0) return [];
  read.row.differences = [...changed, ...custom.map((each) => ({ ...each, field: `custom.${each.field}` }))];
  const edit = { ...valuesOf(changed), ...(custom.length > 0 && { custom: valuesOf(custom) }) };
  return [changeOf(read, commands.update, { id, base_version: stored.version, ...edit })];
}
