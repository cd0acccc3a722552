import { randomUUID } from 'node:crypto';
import type { RecordType } from '@trace/domain/engine/record-type';
import { Refusal } from '@trace/domain/engine/refusals';
import { attempt } from '@trace/domain/engine/run';
import { Workspace } from '@trace/domain/engine/workspace';
import { producers } from '@trace/domain/farms/producers/records';
import { claimChanges, lots } from '@trace/domain/ledger/records';
import { FOLLOWERS } from '@trace/domain/modules';
import { sql } from 'kysely';
import { enterOrg, ownRows, type OrgTransaction } from '../database/database.ts';
import { FeedStorage } from '../sync/feed-storage.ts';
import { SERVER } from '../sync/push.ts';

const ROWS_AT_ONCE = 1000;

/** A row whose stored verdict is not the one that its facts give. */
export interface Stale {
  table: string;
  name: string;
}

async function staleAmong(
  tx: OrgTransaction,
  orgId: string,
  record: RecordType,
  ids: string[],
): Promise<Stale[]> {
  const workspace = new Workspace(new FeedStorage(tx, orgId), FOLLOWERS);
  const now = new Date().toISOString();
  const occasion = { changeId: randomUUID(), actor: SERVER, deviceId: 'server', now, actedAt: now };
  const { problem, crash } = await attempt(workspace, occasion, (context) =>
    ids.forEach((id) => context.revisit(record, id)),
  );
  if (problem) throw crash ?? new Refusal(problem.code, problem.details);
  return workspace
    .writes()
    .filter((writes) => writes.record !== claimChanges)
    .flatMap(({ record: { name: table }, inserted, updated }) =>
      [...inserted, ...updated].map((row) => ({
        table,
        name: typeof row.code === 'string' ? row.code : row.id,
      })),
    );
}

/**
 * Works out every verdict of an organization as a rework would, and saves nothing. One that is in the middle of
 * a rework is known to be out of date, and is passed over.
 */
export async function* staleVerdicts(tx: OrgTransaction, orgId: string): AsyncGenerator<Stale> {
  await enterOrg(tx, orgId);
  if (await tx.selectFrom('reworks').select('id').where('state', '=', 'open').executeTakeFirst()) return;
  for (const record of [producers, lots]) {
    for (let after: string | undefined; ;) {
      await enterOrg(tx, orgId);
      const { rows } = await sql<{ id: string }>`
        select id from ${ownRows(orgId, record.name)} where ${after ? sql`id > ${after}` : sql`true`}
        order by id limit ${ROWS_AT_ONCE}`.execute(tx);
      if (rows.length === 0) break;
      yield* await staleAmong(
        tx,
        orgId,
        record,
        rows.map(({ id }) => id),
      );
      after = rows.at(-1)?.id;
    }
  }
}
