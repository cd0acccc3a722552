import type { ColumnKind } from '@trace/domain/engine/column';
import { unpackColumn, type PackedTable } from '@trace/domain/engine/packing';
import { allColumns, type AnyRow, type RecordType, type Row } from '@trace/domain/engine/record-type';
import type { TableWrites } from '@trace/domain/engine/workspace';
import { recordNamed, RECORDS } from '@trace/domain/modules';
import { searchKey } from '@trace/domain/values/text';
import { sql, type RawBuilder } from 'kysely';
import { writeSettings } from './settings.ts';
import type { LocalDb, SyncState } from './tables.ts';

/** A list as one parameter, for `in`. SQLite limits how many parameters a statement may have. */
export const listOf = (values: readonly string[]): RawBuilder<string> =>
  sql`(select value from json_each(${values}))`;

type OnClash = 'replace' | 'ignore';

/**
 * Any number of rows in one statement: one by one is 25 times slower in a browser. `shared` holds the
 * columns that are the same in all of them.
 */
export async function putRows(
  db: LocalDb,
  table: string,
  names: readonly string[],
  rows: readonly unknown[][],
  shared: Record<string, unknown> = {},
  onClash: OnClash = 'replace',
): Promise<void> {
  if (rows.length === 0) return;
  const values = [...names.map((_, index) => sql.raw(`value ->> ${index}`)), ...Object.values(shared)];
  await sql`insert or ${sql.raw(onClash)} into ${sql.table(table)} (${sql.join([...names, ...Object.keys(shared)].map((name) => sql.ref(name)))})
    select ${sql.join(values)} from jsonb_each(${rows})`.execute(db);
}

/** Takes each column's values, or its one value for all `count` rows. */
function putRecords(
  db: LocalDb,
  record: RecordType,
  count: number,
  columns: Record<string, unknown[]>,
  onClash?: OnClash,
): Promise<void> {
  const searched = (record.searchable ?? []).flatMap((name) => (columns[name] ? [columns[name]] : []));
  const searchOf = (_: unknown, index: number): string =>
    searchKey(searched.map((list) => list[list.length > 1 ? index : 0]).join(' '));
  const lists = Object.entries({
    ...columns,
    search: record.searchable ? Array.from({ length: count }, searchOf) : [null],
  });
  const varying = lists.filter(([, list]) => list.length > 1);
  const rows = Array.from({ length: count }, (_, index) => varying.map(([, list]) => list[index]));
  const shared = Object.fromEntries(
    lists.flatMap(([name, list]) => (list.length === 1 ? [[name, list[0]]] : [])),
  );
  return putRows(
    db,
    record.name,
    varying.map(([name]) => name),
    rows,
    shared,
    onClash,
  );
}

function putObjects(
  db: LocalDb,
  record: RecordType,
  rows: readonly AnyRow[],
  state: SyncState,
): Promise<void> {
  // A row that was put aside before an upgrade lacks the columns that came with it.
  const columns = Object.entries({ org_id: {}, ...allColumns(record) }).map(([name, declared]) => [
    name,
    rows.map((row) =>
      row[name] === undefined && 'fallback' in declared ? declared.fallback : (row[name] ?? null),
    ),
  ]);
  return putRecords(db, record, rows.length, { ...Object.fromEntries(columns), sync_state: [state] });
}

export async function loadRows(
  db: LocalDb,
  record: RecordType,
  column: string,
  values: string[],
): Promise<AnyRow[]> {
  return (
    await sql<AnyRow>`select * from ${sql.table(record.name)} where ${sql.ref(column)} in ${listOf(values)}`.execute(
      db,
    )
  ).rows;
}

/** JSON text for a column's value. SQLite's own would cut a real number to 15 digits. */
const AS_JSON: Partial<Record<ColumnKind, (column: RawBuilder<unknown>) => RawBuilder<unknown>>> = {
  json: (column) => column,
  real: (column) => sql`iif(${column} is null, null, quote(${column}))`,
  boolean: (column) => sql`case ${column} when 1 then 'true' when 0 then 'false' end`,
};

/** Some columns of very many rows. They leave SQLite as one text, which in a browser is several times quicker. */
export async function skimRows<R extends RecordType, Name extends keyof Row<R> & string>(
  db: LocalDb,
  record: R,
  column: string,
  values: string[],
  names: readonly Name[],
): Promise<Pick<Row<R>, Name>[]> {
  const fields = names.map((name) => {
    const asJson = AS_JSON[allColumns(record)[name]?.kind as ColumnKind];
    return sql`${sql.lit(name)}, ${asJson ? sql`json(${asJson(sql.ref(name))})` : sql.ref(name)}`;
  });
  const { rows } = await sql<{
    found: string;
  }>`select json_group_array(json_object(${sql.join(fields)})) as found
    from ${sql.table(record.name)} where ${sql.ref(column)} in ${listOf(values)}`.execute(db);
  return JSON.parse(rows[0]?.found ?? '[]') as Row<R>[];
}

/** Stores rows from the server. Tables and columns that only a newer app knows are pulled again by that app. */
export async function putPulled(
  db: LocalDb,
  orgId: string,
  { name, count, columns }: PackedTable,
  onClash?: OnClash,
): Promise<void> {
  const record = recordNamed(name);
  if (!record) return;
  const known = Object.entries(allColumns(record)).filter(([column]) => column in columns);
  const unpacked = known.map(([column, { kind }]) => [
    column,
    unpackColumn(kind, columns[column] as unknown[]),
  ]);
  await putRecords(
    db,
    record,
    count,
    {
      ...Object.fromEntries(unpacked),
      org_id: [orgId],
      sync_state: ['synced'],
    },
    onClash,
  );
}

/** Shows the effects of unsent work, after putting the server's version of each row aside. */
export async function putPending(
  db: LocalDb,
  writes: readonly TableWrites[],
  state: SyncState = 'pending',
): Promise<void> {
  const aside = writes.flatMap(({ record, inserted, replaced }) => [
    ...inserted.map((row) => [record.name, row.id, null]),
    ...replaced.map((row) => [record.name, row.id, row]),
  ]);
  if (aside.length === 0) return;
  await sql`insert or ignore into confirmed select value ->> 0, value ->> 1, value ->> 2 from json_each(${aside})`.execute(
    db,
  );
  for (const { record, inserted, updated } of writes)
    await putObjects(db, record, [...inserted, ...updated], state);
}

/** Takes all unsent work's effects out again, leaving what the server has confirmed. */
export async function restoreConfirmed(db: LocalDb): Promise<void> {
  const aside = await db.selectFrom('confirmed').selectAll().execute();
  for (const name of new Set(aside.map((entry) => entry.record))) {
    const record = recordNamed(name) as RecordType;
    await sql`delete from ${sql.table(name)} where id in (select id from confirmed where record = ${name} and row is null)`.execute(
      db,
    );
    const rows = aside.flatMap((entry) =>
      entry.record === name && entry.row ? [JSON.parse(entry.row) as AnyRow] : [],
    );
    await putObjects(db, record, rows, 'synced');
  }
  if (aside.length > 0) await db.deleteFrom('confirmed').execute();
}

export async function clearReplica(db: LocalDb): Promise<void> {
  // Someone who is no longer a case worker must keep nothing of the cases, not even in the file's free space.
  if (await db.selectFrom('cases').select('id').limit(1).executeTakeFirst())
    await writeSettings(db, { needs_scrub: 'yes' });
  for (const name of [...RECORDS.map((record) => record.name), 'borrowed'] as const)
    await db.deleteFrom(name).execute();
}
