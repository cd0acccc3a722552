import { hash } from 'node:crypto';
import type { ColumnKind } from '@trace/domain/records/column';
import { allColumns, readableColumns, type RecordType } from '@trace/domain/records/record-type';
import { RECORDS } from '@trace/domain/records/registry';
import { refuse } from '@trace/domain/refusals';
import { packColumn, type PackedTable } from '@trace/domain/sync/packing';
import type { Pull } from '@trace/domain/sync/protocol';
import { sql } from 'kysely';
import { readOrg, type Database, type OrgTransaction } from '../database/database.ts';
import type { Caller } from '../sign-in/credentials.ts';
import { inJson } from './column-sql.ts';
import { formatCursor, parseCursor, START, type Cursor, type Mark } from './cursor.ts';

export const ROWS_PER_PAGE = 10_000;
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

interface Readable {
  record: RecordType;
  columns: string[];
}

/** Postgres builds the columns, so that no row is ever parsed singly. */
async function readRows(
  tx: OrgTransaction,
  orgId: string,
  { record, columns }: Readable,
  range: { after: { step: number; id: string }; upTo: number; limit: number },
): Promise<{ table: PackedTable; lastStep: number } | undefined> {
  const kinds = columns.map((name) => allColumns(record)[name]?.kind as ColumnKind);
  const values = columns.map((name, index) => sql`json_agg(${inJson(name, kinds[index], 'epoch')})`);
  const { rows } = await sql<{ last_step: number | null; packed: string }>`
    select max(step) as last_step, json_build_array(${sql.join(values)})::text as packed from (
      select * from ${sql.table(record.name)}
      where org_id = ${orgId} and (step, id) > (${range.after.step}::bigint, ${range.after.id}::uuid) and step <= ${range.upTo}
      order by step, id limit ${range.limit}
    ) page`.execute(tx);
  if (!rows[0]?.last_step) return undefined;
  const lists = JSON.parse(rows[0].packed) as unknown[][];
  const packed = columns.map((name, index) => [
    name,
    packColumn(kinds[index] as ColumnKind, lists[index] as unknown[]),
  ]);
  return {
    table: { name: record.name, count: lists[0]?.length ?? 0, columns: Object.fromEntries(packed) },
    lastStep: rows[0].last_step,
  };
}

async function isInHistory(tx: OrgTransaction, orgId: string, { step, token }: Mark): Promise<boolean> {
  if (step === START.step) return true;
  const found = await tx
    .selectFrom('feed_steps')
    .select('token')
    .where('org_id', '=', orgId)
    .where('step', '=', step)
    .executeTakeFirst();
  return found?.token === token;
}

async function tablesWrittenAfter(tx: OrgTransaction, orgId: string, step: number): Promise<Set<string>> {
  const { rows } = await sql<{ name: string }>`
    select distinct jsonb_array_elements_text(tables) as name from feed_steps where org_id = ${orgId} and step > ${step}`.execute(
    tx,
  );
  return new Set(rows.map((row) => row.name));
}

/**
 * One page of the rows written after the cursor, table by table. The feed's head when a pull begins is its
 * upper bound; a row written again meanwhile moves above it, and comes in the pull that follows at once.
 */
async function readPage(
  tx: OrgTransaction,
  orgId: string,
  readable: Readable[],
  from: Cursor,
  head: Mark,
  limit: number,
): Promise<Pull> {
  const upTo = from.page?.upTo ?? head;
  const tables: PackedTable[] = [];
  const written = from.step === START.step ? undefined : await tablesWrittenAfter(tx, orgId, from.step);
  const resumeAt = readable.findIndex(({ record }) => record.name === from.page?.table);
  let room = limit;

  for (const source of readable.slice(Math.max(resumeAt, 0))) {
    const { name } = source.record;
    if (written && !written.has(name)) continue;
    const after = from.page?.table === name ? from.page : { step: from.step, id: LAST_ID };
    const found = await readRows(tx, orgId, source, { after, upTo: upTo.step, limit: room });
    if (!found) continue;
    tables.push(found.table);
    room -= found.table.count;
    if (room > 0) continue;
    const page = { upTo, table: name, step: found.lastStep, id: found.table.columns.id?.at(-1) as string };
    return { cursor: formatCursor({ ...from, page }), more: true, tables };
  }
  return { cursor: formatCursor({ ...upTo, scope: from.scope }), more: head.step > upTo.step, tables };
}

export function pull(
  db: Database,
  { orgId, actor }: Caller,
  since: string | undefined,
  limit = ROWS_PER_PAGE,
): Promise<Pull> {
  const readable = RECORDS.map((record) => ({
    record,
    columns: readableColumns(record, actor.roles),
  })).filter(({ columns }) => columns.length > 0);
  const scope = hash(
    'sha256',
    JSON.stringify(readable.map(({ record, columns }) => [record.name, columns])),
    'base64url',
  ).slice(0, 8);
  const start: Cursor = { ...START, scope };
  const cursor = since
    ? (parseCursor(since) ?? refuse('bad_request', { problem: 'since is not a cursor of this server' }))
    : start;

  return readOrg(db, orgId, async (tx) => {
    const head = await tx
      .selectFrom('feed_steps')
      .select(['step', 'token'])
      .where('org_id', '=', orgId)
      .orderBy('step', 'desc')
      .limit(1)
      .executeTakeFirstOrThrow();
    if (since === formatCursor({ ...head, scope })) return { cursor: since, more: false, tables: [] };

    const isRestored = !(await isInHistory(tx, orgId, cursor.page?.upTo ?? cursor));
    if (!isRestored && cursor.scope === scope) return readPage(tx, orgId, readable, cursor, head, limit);
    return {
      ...(await readPage(tx, orgId, readable, start, head, limit)),
      reset: isRestored ? 'restored' : 'roles',
    };
  });
}
