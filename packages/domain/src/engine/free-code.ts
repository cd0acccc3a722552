import type { DeclaredColumn } from './column.ts';
import type { Context } from './command.ts';
import type { CommonRow, RecordType } from './record-type.ts';

/**
 * The code to store for a record whose code must be unique. Two devices can pick the same one offline;
 * both records are then kept, the later under a suffix.
 */
export function freeCode(
  context: Context,
  record: RecordType<string, { code: DeclaredColumn<string> }>,
  id: string,
  wanted: string,
  /** Gets the record that has the code. It refuses, or lets a suffix be found. */
  onClash: (holder: CommonRow) => void,
): string {
  const holderOf = (code: string) => context.where(record, 'code', code).find((row) => row.id !== id);
  const holder = holderOf(wanted);
  if (!holder) return wanted;
  onClash(holder);
  let suffix = 2;
  while (holderOf(`${wanted}-${suffix}`)) suffix += 1;
  return `${wanted}-${suffix}`;
}
