import { isUniform } from '@trace/domain/engine/packing';
import { Kysely, sql, type RawBuilder, type Transaction } from 'kysely';
import type { Logger } from 'pino';
import { embeddedDialect } from './embedded.ts';
import { hostedDialect } from './hosted.ts';
import type { Tables } from './tables.ts';

/** Connected as the tables' owner, which row-level security does not bind. Requests go through `inOrg`. */
export type Database = Kysely<Tables>;
export type OrgTransaction = Transaction<Tables>;

export async function openDatabase(options: {
  url?: string;
  dataDir: string;
  log: Logger;
}): Promise<Database> {
  const { url, dataDir, log } = options;
  return new Kysely<Tables>({ dialect: url ? hostedDialect(url, log) : await embeddedDialect(dataDir) });
}

/**
 * The settings end with the transaction, so a pooled connection carries nothing to the next request.
 * Compiling a query takes longer than any of a request's should run.
 */
export async function enterOrg(tx: OrgTransaction, orgId: string): Promise<void> {
  await sql`select set_config('role', 'trace_app', true), set_config('app.org_id', ${orgId}, true), set_config('jit', 'off', true)`.execute(
    tx,
  );
}

/** A transaction that sees only this organization's rows, whatever its queries ask for. */
export function inOrg<Result>(
  db: Database,
  orgId: string,
  work: (tx: OrgTransaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    await enterOrg(tx, orgId);
    return work(tx);
  });
}

/** A read-only transaction that sees one moment, of every organization. */
export const inSnapshot = <Result>(
  db: Database,
  work: (tx: OrgTransaction) => Promise<Result>,
): Promise<Result> =>
  db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work);

/** Like `inOrg`, but read-only and on one snapshot. */
export function readOrg<Result>(
  db: Database,
  orgId: string,
  work: (tx: OrgTransaction) => Promise<Result>,
): Promise<Result> {
  return inSnapshot(db, async (tx) => {
    await enterOrg(tx, orgId);
    return work(tx);
  });
}

/**
 * An organization's rows of a table, for a query that reads many. With the organization named in the query,
 * Postgres checks row-level security once and not for each row.
 */
export const ownRows = (orgId: string, table: string, alias = table): RawBuilder<unknown> =>
  sql`(select * from ${sql.table(table)} where org_id = ${orgId}) ${sql.id(alias)}`;

/**
 * An organization's id for a lookup by key, in a subquery that hides its value from the planner. The planner
 * assumes that an organization which its statistics do not know has no rows. It may then pick an index that
 * reads all of that organization's rows for each lookup.
 */
export const unseenOrg = (orgId: string): RawBuilder<string> => sql`(select ${orgId}::uuid)`;

/** A JSON parameter. Left to the drivers, an array would be sent as a Postgres array. */
export const json = <Value>(value: Value): RawBuilder<Value> => sql`${JSON.stringify(value)}::text::jsonb`;

/**
 * Many rows of a table, to select from. Keys that are not columns are ignored. A value that all rows have
 * is sent once: parsing costs Postgres more than storing does.
 */
export function rowsOf(table: string, given: readonly object[]): RawBuilder<unknown> {
  const rows = given as readonly Record<string, unknown>[];
  const names = new Set<string>();
  for (const row of rows) for (const name in row) names.add(name);
  const shared: Record<string, unknown> = {};
  const own = rows.map((): Record<string, unknown> => ({}));
  for (const name of names) {
    const values = rows.map((row) => row[name]);
    if (isUniform(values)) shared[name] = values[0];
    else own.forEach((row, index) => (row[name] = values[index]));
  }
  return sql`json_populate_recordset(
    json_populate_record(null::${sql.table(table)}, ${JSON.stringify(shared)}::text::json), ${JSON.stringify(own)}::text::json)`;
}

/** The SQLSTATE of a database error. */
export const sqlStateOf = (error: unknown): string => String((error as { code?: unknown } | null)?.code);

export const UNIQUE_VIOLATION = '23505';
