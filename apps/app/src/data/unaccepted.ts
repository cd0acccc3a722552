import type { Entry, LocalDb } from '@trace/device/storage/tables';
import { commandOfType } from '@trace/domain/modules';
import { sql } from 'kysely';

/** The change that would have made this record. A refusal takes its rows off the device, also from under an open screen. */
export async function readUnaccepted(db: LocalDb, id = ''): Promise<Entry | undefined> {
  const naming = await db
    .selectFrom('outbox')
    .selectAll()
    .where('state', 'in', ['refused', 'held'])
    .where(sql<boolean>`instr(data, ${id}) > 0`)
    .execute();
  return naming.find(({ type, data }) => commandOfType(type)?.makes?.(data).includes(id));
}
