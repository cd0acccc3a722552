import { HELD, WAITING } from '@trace/domain/engine/protocol';
import { statusOf } from '@trace/domain/engine/refusals';
import { readIntent } from '@trace/domain/modules';
import { sql, type RawBuilder } from 'kysely';
import { inOrg, json, readOrg, type Database, type OrgTransaction } from '../database/database.ts';
import type { Rights } from '../database/tables.ts';
import { applyBatch, type BatchResult, type BatchNeeds, type Sender, type Submission } from './batch.ts';

const IS_OPEN = sql<boolean>`status in (${sql.lit(WAITING)}, ${sql.lit(HELD)})`;

/** Open changes as they were sent, oldest first, with the rights that their senders had then. */
export async function openSubmissions(
  tx: OrgTransaction,
  orgId: string,
  ids: readonly string[],
): Promise<Submission[]> {
  if (ids.length === 0) return [];
  const rows = await tx
    .selectFrom('changes')
    .leftJoin('change_personal as personal', (join) =>
      join.onRef('personal.org_id', '=', 'changes.org_id').onRef('personal.change_id', '=', 'changes.id'),
    )
    .selectAll('changes')
    .select('personal.data as personal')
    .where('changes.org_id', '=', orgId)
    .where(IS_OPEN)
    .where(sql<boolean>`changes.id = any(${ids}::uuid[])`)
    // A change that was sent again after a restore has the time of its first arrival.
    .orderBy('received_at')
    .orderBy('position')
    .execute();
  return rows.map(({ data, personal, ...arrival }) => ({
    arrival,
    actor: arrival.actor as Rights,
    makes: arrival.makes ?? [],
    intent: readIntent({
      type: arrival.type,
      schema_version: arrival.schema_version ?? undefined,
      data: { ...JSON.parse(data ?? '{}'), ...JSON.parse(personal ?? '{}') },
    }),
  }));
}

async function awaiting({ db }: BatchNeeds, orgId: string, keys: Set<string>): Promise<Submission[]> {
  return readOrg(db, orgId, async (tx) => {
    const open = await tx
      .selectFrom('changes')
      .select(['id', 'awaits'])
      .where('org_id', '=', orgId)
      .where(IS_OPEN)
      .where('awaits', 'is not', null)
      .execute();
    const ids = open.filter(({ awaits }) => awaits && keys.has(awaits)).map(({ id }) => id);
    return openSubmissions(tx, orgId, ids);
  });
}

/** Tries again whatever waited for the announced ids and codes, and then whatever waited for that. */
export async function wakeOpenChanges(services: BatchNeeds, first: BatchResult['announced']): Promise<void> {
  let announced = first;
  while (announced.length > 0) {
    const byOrg = Map.groupBy(announced, ({ orgId }) => orgId);
    announced = [];
    for (const [orgId, announcements] of byOrg) {
      const woken = await awaiting(services, orgId, new Set(announcements.map(({ key }) => key)));
      if (woken.length > 0)
        announced = announced.concat((await applyBatch(services, orgId, woken)).announced);
    }
  }
}

/** Ends open changes for good, and gives the ids of those that it ended. One that was applied meanwhile stays applied. */
export async function giveUp(
  db: Database,
  orgId: string,
  ids: readonly string[],
  code: 'withdrawn' | 'hand_in_rejected',
  only: RawBuilder<boolean> = sql`true`,
): Promise<string[]> {
  return inOrg(db, orgId, async (tx) => {
    await tx.selectFrom('feeds').select('step').where('org_id', '=', orgId).forUpdate().execute();
    const rows = await tx
      .updateTable('changes')
      .set({ status: statusOf(code), code, details: json({}), awaits: null, actor: null })
      .where('org_id', '=', orgId)
      .where(sql<boolean>`id = any(${ids}::uuid[])`)
      .where(only)
      .where(IS_OPEN)
      .returning('id')
      .execute();
    const ended = rows.map(({ id }) => id);
    // Like any refused change, these keep no personal fields. Those that name a photo stay, since an erasure
    // needs them to find the photo.
    await sql`delete from change_personal
      where org_id = ${orgId} and change_id = any(${ended}::uuid[]) and data not like '%org/%'`.execute(tx);
    return ended;
  });
}

/** Only whoever sent a change may withdraw it: the same user, device and token. */
export const sentBy = ({ deviceId, actor: { user_id, token_id = '' } }: Sender): RawBuilder<boolean> =>
  sql`device_id = ${deviceId} and user_id = ${user_id} and coalesce(actor ->> 'token_id', ${token_id}) = ${token_id}`;
