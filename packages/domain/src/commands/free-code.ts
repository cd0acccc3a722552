import type { Column } from '../records/column.ts';
import type { RecordType } from '../records/record-type.ts';
import type { Context } from './command.ts';

/**
 * The code to store for a record whose code must be unique. Two devices can pick the same one offline;
 * both records are then kept, the later under a suffix. A device that knew of the clash is refused.
 */
export function freeCode(
  context: Context,
  record: RecordType<string, { code: Column<string> }>,
  id: string,
  wanted: string,
  refuseClash: () => never,
): string {
  const holderOf = (code: string) => context.where(record, 'code', code).find((row) => row.id !== id);
  const holder = holderOf(wanted);
  if (!holder) return wanted;
  if (context.knew(holder)) refuseClash();
  let suffix = 2;
  while (holderOf(`${wanted}-${suffix}`)) suffix += 1;
  return `${wanted}-${suffix}`;
}
