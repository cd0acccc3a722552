import { idFromName } from '@trace/domain/ids';
import { flagUnmatchedReceipt, RECEIPT_PATIENCE_DAYS } from '@trace/domain/lots/receive';
import { WAITING } from '@trace/domain/sync/protocol';
import { sql } from 'kysely';
import type { Services } from '../services.ts';
import { runAsServer } from '../sync/push.ts';

export async function flagUnmatchedReceipts(services: Services): Promise<void> {
  const stale = await services.db
    .selectFrom('changes')
    .select(['org_id', 'id', 'awaits'])
    .where('status', '=', sql.lit(WAITING))
    .where('received_at', '<', sql<string>`now() - make_interval(days => ${RECEIPT_PATIENCE_DAYS})`)
    .execute();
  for (const { org_id, id, awaits } of stale) {
    const changeId = idFromName(`unmatched receipt ${id}`);
    await runAsServer(
      services,
      org_id,
      flagUnmatchedReceipt,
      { receipt_id: id, scanned: awaits as string },
      changeId,
    );
  }
}
