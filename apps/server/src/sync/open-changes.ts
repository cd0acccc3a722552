import type { Actor } from '@trace/domain/engine/command';
import { HELD, WAITING } from '@trace/domain/engine/protocol';
import { statusOf } from '@trace/domain/engine/refusals';
import { readIntent } from '@trace/domain/modules';
import { sql } from 'kysely';
import { inOrg, json, readOrg } from '../database/database.ts';
import { applyBatch, type BatchResult, type Committer, type Submission } from './batch.ts';

const IS_OPEN = sql<boolean>`status in (${sql.lit(WAITING)}, ${sql.lit(HELD)})`;

async function awaiting({ db }: Committer, orgId: string, keys: Set<string>): Promise<Submission[]> {
  return readOrg(db, orgId, async (tx) => {
    const open = await tx
      .selectFrom('changes')
      .select(['id', 'awaits'])
      .where('org_id', '=', orgId)
      .where(IS_OPEN)
      .execute();
    const ids = open.filter(({ awaits }) => awaits && keys.has(awaits)).map(({ id }) => id);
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
      .orderBy('position')
      .execute();
    return rows.map(({ data, personal, ...arrival }) => ({
      arrival,
      actor: arrival.actor as Actor,
      makes: arrival.makes ?? [],
      intent: readIntent({
        type: arrival.type,
        schema_version: arrival.schema_version ?? undefined,
        data: { ...JSON.parse(data ?? '{}'), ...JSON.parse(personal ?? '{}') },
      }),
    }));
  });
}

/** Tries again whatever waited for the announced ids and codes, and then whatever waited for that. */
export async function wakeOpenChanges(services: Committer, first: BatchResult['announced']): Promise<void> {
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

/** Ends a device's own open changes for good. One that was applied meanwhile stays applied. */
export async function withdraw(
  { db }: Committer,
  orgId: string,
  deviceId: string,
  ids: string[],
): Promise<void> {
  await inOrg(db, orgId, async (tx) => {
    await tx.selectFrom('feeds').select('step').where('org_id', '=', orgId).forUpdate().execute();
    await tx
      .updateTable('changes')
      .set({ status: statusOf('withdrawn'), code: 'withdrawn', details: json({}), awaits: null, actor: null })
      .where('org_id', '=', orgId)
      .where('device_id', '=', deviceId)
      .where('id', 'in', ids)
      .where(IS_OPEN)
      .execute();
  });
}
