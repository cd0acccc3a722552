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

/** Both settings end with the transaction, so a pooled connection carries nothing to the next request. */
export async function enterOrg(tx: OrgTransaction, orgId: string): Promise<void> {
  await sql`select set_config('role', 'trace_app', true), set_config('app.org_id', ${orgId}, true)`.execute(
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

/** Like `inOrg`, but read-only and on one snapshot. */
export function readOrg<Result>(
  db: Database,
  orgId: string,
  work: (tx: OrgTransaction) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (tx) => {
      await enterOrg(tx, orgId);
      return work(tx);
    });
}

/** A JSON parameter. Left to the drivers, an array would be sent as a Postgres array. */
export const json = <Value>(value: Value): RawBuilder<Value> => sql`${JSON.stringify(value)}::text::jsonb`;

/** Many rows of a table as one parameter, to select from. Keys that are not columns are ignored. */
export const rowsOf = (table: string, rows: readonly object[]): RawBuilder<unknown> =>
  sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)}::text::json)`;

/** The SQLSTATE of a database error. */
export const sqlStateOf = (error: unknown): string => String((error as { code?: unknown } | null)?.code);

export const UNIQUE_VIOLATION = '23505';
