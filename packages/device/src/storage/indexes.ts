import type { RecordType } from '@trace/domain/engine/record-type';
import { RECORDS } from '@trace/domain/modules';
import { sql } from 'kysely';
import { readSettings, writeSettings } from './settings.ts';
import type { LocalDb } from './tables.ts';

export const indexesOf = ({ indexes = [], searchable, listedBy }: RecordType): string[] => [
  ...indexes,
  ...(searchable ? ['search'] : []),
  ...(listedBy ? [listedBy] : []),
];

export async function createIndexes(db: LocalDb, record: RecordType): Promise<void> {
  for (const name of indexesOf(record)) {
    // An index for look-ups leaves out null, which they never ask for. One that orders a list needs the nulls
    // too.
    const isLookUp = record.indexes?.includes(name) && 'fallback' in (record.columns[name] ?? {});
    await sql`create index if not exists ${sql.ref(`${record.name}_${name}`)} on ${sql.table(record.name)} (${sql.ref(name)})
      ${isLookUp ? sql`where ${sql.ref(name)} is not null` : sql``}`.execute(db);
  }
}

/**
 * Sorting an index once costs a fraction of keeping it up through a first sync. If that is cut short, all
 * still works without them, only slower, until it is finished.
 */
export async function suspendIndexes(db: LocalDb): Promise<void> {
  if ((await readSettings(db)).indexes_suspended) return;
  for (const record of RECORDS) {
    for (const name of indexesOf(record))
      await sql`drop index if exists ${sql.ref(`${record.name}_${name}`)}`.execute(db);
  }
  await writeSettings(db, { indexes_suspended: 'yes' });
}

export async function resumeIndexes(db: LocalDb): Promise<void> {
  if (!(await readSettings(db)).indexes_suspended) return;
  for (const record of RECORDS) await createIndexes(db, record);
  await writeSettings(db, { indexes_suspended: undefined });
}
