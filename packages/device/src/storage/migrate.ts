import type { ColumnKind } from '@trace/domain/engine/column';
import { allColumns, type RecordType } from '@trace/domain/engine/record-type';
import { Refusal } from '@trace/domain/engine/refusals';
import { RECORDS } from '@trace/domain/modules';
import { APOSTROPHES } from '@trace/domain/values/text';
import { sql } from 'kysely';
import { createIndexes, indexesOf } from './indexes.ts';
import { readSettings, writeSettings } from './settings.ts';
import type { LocalDb } from './tables.ts';

/** For what exists only on the device. Each entry is one version; never edit one that has been released. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    'create table settings (name text primary key, value text not null) without rowid',
    `create table outbox (
      position integer primary key autoincrement, id text not null unique, type text not null,
      schema_version integer not null, data text not null, acted_at text not null, seen text not null,
      state text not null, code text, details text, answered_at text)`,
    'create index outbox_state on outbox (state, position)',
    'create table confirmed (record text not null, id text not null, row text, primary key (record, id)) without rowid',
  ],
  [
    'create table drafts (name text primary key, data text not null)',
    'create table photos (key text primary key, state text not null, taken_at text not null, jpeg text not null)',
    'create index photos_state on photos (state, taken_at)',
  ],
  ['alter table photos add column sent_at text'],
  ['alter table outbox add column receipt text'],
  [
    'create table pages (position integer primary key, page text not null)',
    'create table borrowed (record text not null, id text not null, borrowed_at text not null, primary key (record, id)) without rowid',
    'create table former_rows (id text primary key, producer_id text not null) without rowid',
  ],
];

const AFFINITY: Partial<Record<ColumnKind, string>> = {
  integer: 'integer',
  boolean: 'integer',
  grams: 'integer',
  real: 'real',
};

async function shapeTable(db: LocalDb, record: RecordType, isNewDevice: boolean): Promise<void> {
  const table = sql.table(record.name);
  const wanted = Object.entries(allColumns(record))
    .filter(([name]) => name !== 'id')
    .map(([name, column]) => ({
      name,
      column,
      definition: sql`${sql.ref(name)} ${sql.raw(AFFINITY[column.kind] ?? 'text')}`,
    }));
  await sql`create table if not exists ${table} (
    id text primary key, org_id text, sync_state text, search text, ${sql.join(wanted.map(({ definition }) => definition))})`.execute(
    db,
  );

  if (isNewDevice) return;

  const present = await sql<{ name: string }>`select name from pragma_table_info(${record.name})`.execute(db);
  for (const { name, column, definition } of wanted) {
    if (present.rows.some((row) => row.name === name)) continue;
    await sql`alter table ${table} add column ${definition}`.execute(db);
    if ('fallback' in column)
      await sql`update ${table} set ${sql.ref(name)} = ${column.fallback}`.execute(db);
  }
  // Format 1 kept apostrophes in what is searched, and its rows must be found before the next sync too.
  if (record.searchable)
    for (const mark of APOSTROPHES)
      await sql`update ${table} set search = replace(search, ${mark}, '') where instr(search, ${mark})`.execute(
        db,
      );
  await createIndexes(db, record);
}

type Shape = [table: string, columns: string[], indexes: string[]][];

/** A table with more new columns than this is pulled again whole, which keeps the request short. */
const MOST_NAMED = 8;

/** The columns that one shape has and an earlier one had not, as `table.column`. The id stands for a whole table. */
function columnsAdded(before: Shape, after: Shape): string[] {
  return after.flatMap(([table, columns]) => {
    const had = before.find(([name]) => name === table)?.[1];
    const added = columns.filter((name) => !had?.includes(name));
    return (had && added.length <= MOST_NAMED ? added : ['id']).map((name) => `${table}.${name}`);
  });
}

/**
 * The replica's tables follow from the record declarations. When those have grown, the old rows stay
 * usable offline, and the next sync brings only those that have a value in a new column.
 */
async function shapeReplica(db: LocalDb, isNewDevice: boolean): Promise<void> {
  const shape: Shape = RECORDS.map((record) => [record.name, Object.keys(record.columns), indexesOf(record)]);
  const replica_shape = JSON.stringify(shape);
  const stored = await readSettings(db);
  if (stored.replica_shape === replica_shape) return;
  for (const record of RECORDS) await shapeTable(db, record, isNewDevice);
  // A new device starts without indexes. Its first sync would drop them anyway, and makes them at its end.
  if (isNewDevice) await writeSettings(db, { indexes_suspended: 'yes' });
  const added = stored.cursor ? columnsAdded(JSON.parse(stored.replica_shape ?? '[]') as Shape, shape) : [];
  await writeSettings(db, {
    replica_shape,
    lacks: [...(stored.lacks ? stored.lacks.split(',') : []), ...added].join(),
    // Earlier versions left the bytes of erased people in the file.
    needs_scrub: stored.forgotten,
  });
}

/** Android 12 and older give SQLite no folder for temporary files, and a large sync would fail for good. */
const TEMP_IN_MEMORY = 'temp_store = memory';

export async function migrate(db: LocalDb, newId: () => string): Promise<void> {
  // There is one connection, so the file stays locked and its pages stay cached between statements.
  for (const pragma of [
    'locking_mode = exclusive',
    'journal_mode = truncate',
    'cache_size = -32768',
    TEMP_IN_MEMORY,
  ])
    await sql.raw(`pragma ${pragma}`).execute(db);
  await db.transaction().execute(async (tx) => {
    const version =
      (await sql<{ user_version: number }>`select * from pragma_user_version`.execute(tx)).rows[0]
        ?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new Refusal('newer_data');
    for (const statement of MIGRATIONS.slice(version).flat()) await sql.raw(statement).execute(tx);
    if (version < MIGRATIONS.length) await sql.raw(`pragma user_version = ${MIGRATIONS.length}`).execute(tx);
    if (version === 0) await writeSettings(tx, { device_id: newId() });
    await shapeReplica(tx, version === 0);
  });
}
