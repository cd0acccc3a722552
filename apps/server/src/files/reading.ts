import { readableColumns } from '@trace/domain/engine/clearance';
import { allColumns, type RecordType } from '@trace/domain/engine/record-type';
import { recordNamed } from '@trace/domain/modules';
import type { Sources } from '@trace/formats/exports/sources';
import type { Query } from '@trace/formats/files/stored';
import { sql } from 'kysely';
import type { Config } from '../config.ts';
import { inJson } from '../database/column-sql.ts';
import { inOrg, type OrgTransaction } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import type { PhotoStore } from '../photos/store.ts';
import type { Committer } from '../sync/batch.ts';
import { enterSections, readAs } from '../sync/parts.ts';

/** Gives the rows as JSON, which the server passes on to its worker unread. */
type ReadJson = (query: Query) => Promise<string>;

/** With the columns that the caller may read, and no rows where that is none. */
async function select(
  tx: OrgTransaction,
  { orgId, actor }: Pick<Caller, 'orgId' | 'actor'>,
  { table, columns, among = {}, since, page }: Query,
  from: string = table,
): Promise<string> {
  const record = recordNamed(table) as RecordType;
  const readable = readableColumns(record, actor.roles);
  if (readable.length === 0) return '[]';
  const kinds = allColumns(record);
  const shown = ['org_id', ...readable]
    .filter((name) => !columns || name === 'id' || columns.includes(name))
    .map((name) => sql`${inJson(name, kinds[name]?.kind, 'iso')} as ${sql.id(name)}`);
  const conditions = [
    sql`org_id = ${orgId}`,
    ...Object.entries(among).map(([name, values]) => sql`${sql.ref(name)} = any(${values})`),
    ...(since ? [sql`date >= ${since}`] : []),
    ...(page?.after ? [sql`id > ${page.after}`] : []),
  ];
  const { rows } = await sql<{ json: string | null }>`
    select json_agg(wanted)::text as json from (
      select ${sql.join(shown)} from ${sql.table(from)} where ${sql.join(conditions, sql` and `)}
      ${page ? sql`order by id limit ${page.limit}` : sql``}) wanted`.execute(tx);
  return rows[0]?.json ?? '[]';
}

export interface FileNeeds extends Committer {
  config: Config;
  dataDir: string;
  photos: PhotoStore;
}

export const readLatest = (
  { db }: FileNeeds,
  caller: Pick<Caller, 'orgId' | 'actor'>,
  query: Query,
): Promise<string> => readAs(db, caller, (tx) => select(tx, caller, query));

let copies = 0;

/**
 * The embedded store has one connection, so a transaction that lasted would stop every other request.
 * The export's columns are copied in one short transaction, and read from the copies.
 */
async function onCopies<Result>(
  { db }: FileNeeds,
  caller: Caller,
  { whole, table: paged, columns: own, related }: Sources,
  work: (read: ReadJson) => Promise<Result>,
): Promise<Result> {
  const prefix = `pg_temp.export_${++copies}_`;
  const large = [{ table: paged, columns: own, by: 'id' }, ...related];
  const tables = [...whole, ...large.map(({ table }) => table)];
  await inOrg(db, caller.orgId, async (tx) => {
    await enterSections(tx, caller);
    for (const table of tables) {
      const columns = large.find((each) => each.table === table)?.columns;
      const kept = columns ? sql.join(['org_id', 'id', ...columns].map((name) => sql.ref(name))) : sql`*`;
      await sql`create table ${sql.table(prefix + table)} as
        select ${kept} from ${sql.table(table)} where org_id = ${sql.lit(caller.orgId)}`.execute(tx);
    }
  });
  try {
    for (const { table, by } of large) {
      const copy = sql.table(prefix + table);
      await sql`create index on ${copy} (${sql.ref(by)})`.execute(db);
      await sql`analyze ${copy} (org_id, ${sql.ref(by)})`.execute(db);
    }
    return await work((query) => readAs(db, caller, (tx) => select(tx, caller, query, prefix + query.table)));
  } finally {
    await sql`drop table ${sql.join(tables.map((table) => sql.table(prefix + table)))}`.execute(db);
  }
}

/** All of the work's reads see these sources as they were at one instant, whatever is written meanwhile. */
export function onSnapshot<Result>(
  services: FileNeeds,
  caller: Caller,
  sources: Sources,
  work: (read: ReadJson) => Promise<Result>,
): Promise<Result> {
  if (!services.config.DATABASE_URL) return onCopies(services, caller, sources, work);
  return readAs(services.db, caller, (tx) => work((query) => select(tx, caller, query)));
}
