import type { Decision } from '@trace/domain/engine/run';
import type { TableWrites } from '@trace/domain/engine/workspace';
import { idFromName } from '@trace/domain/values/ids';
import { sql } from 'kysely';
import { rowsOf } from '../database/database.ts';
import type { FeedStorage } from './feed-storage.ts';

/** As many as one request to a list can ask for. */
const IDS_PER_EVENT = 100;

function eventsOf(
  { record, inserted, updated }: TableWrites,
  told: ReadonlySet<string>,
): { type: string; ids: string[] }[] {
  return Object.entries({ created: inserted, updated }).flatMap(([what, rows]) => {
    const ids = rows.map(({ id }) => id).filter((id) => told.has(id));
    return Array.from({ length: Math.ceil(ids.length / IDS_PER_EVENT) }, (_, part) => ({
      type: `${record.name}.${what}`,
      ids: ids.slice(part * IDS_PER_EVENT, (part + 1) * IDS_PER_EVENT),
    }));
  });
}

/**
 * Queues the webhooks of every organization that a batch wrote to, in the batch's own transaction. So a change
 * is announced if and only if it is committed. `touched` leaves out whatever a sealed command did.
 */
export async function queueWebhooks(
  storage: FeedStorage,
  writes: readonly TableWrites[],
  touched: readonly Decision['touched'][],
  timestamp: string,
): Promise<void> {
  const open = writes.filter(({ record }) => !record.isSealed);
  for (const [org_id, tables] of Map.groupBy(open, ({ orgId }) => orgId)) {
    await storage.enter(org_id);
    const hooks = await storage.tx
      .selectFrom('webhooks')
      .select(['id', 'records'])
      .where('org_id', '=', org_id)
      .where('ended_at', 'is', null)
      .where('is_gone', '=', false)
      .execute();
    if (hooks.length === 0) continue;
    const told = new Set(touched.flat().flatMap(({ orgId, id }) => (orgId === org_id ? id : [])));
    const [, step] = storage.movesOf(writes)[org_id] ?? [];
    const rows = hooks.flatMap(({ id: webhook_id, records }) =>
      tables
        .filter(({ record }) => records.includes(record.name))
        .flatMap((table) => eventsOf(table, told))
        .map(({ type, ids }) => ({
          org_id,
          // The same if a restore replays the batch, so that the receiver can tell a repeat.
          id: idFromName(`${webhook_id} ${step} ${type} ${ids[0]}`),
          webhook_id,
          type,
          body: JSON.stringify({ type, timestamp, data: { org_id, ids } }),
          created_at: timestamp,
        })),
    );
    const columns = sql`org_id, id, webhook_id, type, body, created_at`;
    if (rows.length > 0)
      await sql`insert into webhook_deliveries (${columns}) select ${columns} from ${rowsOf('webhook_deliveries', rows)} on conflict do nothing`.execute(
        storage.tx,
      );
  }
  await storage.enter(storage.orgId);
}
