import { hash } from 'node:crypto';
import { readableColumns } from '@trace/domain/engine/clearance';
import type { PackedTable } from '@trace/domain/engine/packing';
import type { Pull } from '@trace/domain/engine/protocol';
import { refuse } from '@trace/domain/engine/refusals';
import { RECORDS } from '@trace/domain/modules';
import { sum } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import {
  formatCursor,
  parseCursor,
  START,
  type Cursor,
  type Mark,
} from '../../../../packages/domain/src/engine/cursor.ts';
import { readOrg, type Database, type OrgTransaction } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import { endOfStep, readSection, sectionsOf, type Readable } from './sections.ts';

export const ROWS_PER_PAGE = 10_000;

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
 * One page of the rows written after the cursor, section by section. The feed's head when a pull begins is its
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
  const sections = sectionsOf(readable);
  const resumeAt = sections.findIndex(({ name }) => name === from.page?.table);
  let room = limit;

  for (const { name, sources, isAwaited } of sections.slice(Math.max(resumeAt, 0))) {
    const changed = sources.filter(({ record }) => !written || written.has(record.name));
    const after = from.page?.table === name ? from.page : endOfStep(from.step);
    const found = await readSection(tx, orgId, changed, { after, until: endOfStep(upTo.step), limit: room });
    tables.push(...found.tables);
    room -= sum(found.tables, ({ count }) => count);
    const endsEarly = isAwaited && from.page?.table === name && found.tables.length > 0;
    const stoppedAt = found.stoppedAt ?? (endsEarly ? endOfStep(upTo.step) : undefined);
    if (stoppedAt)
      return {
        cursor: formatCursor({ ...from, page: { upTo, table: name, ...stoppedAt } }),
        more: true,
        tables,
      };
  }
  return { cursor: formatCursor({ ...upTo, scope: from.scope }), more: head.step > upTo.step, tables };
}

export function pull(
  db: Database,
  { orgId, actor }: Caller,
  since: string | undefined,
  limit = ROWS_PER_PAGE,
): Promise<Pull> {
  const readable = RECORDS.filter(({ staysOnServer }) => !staysOnServer)
    .map((record) => ({
      record,
      columns: readableColumns(record, actor.roles),
    }))
    .filter(({ columns }) => columns.length > 0);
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
