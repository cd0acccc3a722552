import { closeExceptions } from '@trace/domain/base/exceptions/causes';
import { WAITING } from '@trace/domain/engine/protocol';
import { flagUnmatchedReceipt, RECEIPT_PATIENCE_DAYS, receiveLot } from '@trace/domain/exchange/receive';
import { idFromName } from '@trace/domain/values/ids';
import { sql } from 'kysely';
import { eachAlone } from '../http/each-alone.ts';
import type { Committer } from '../sync/batch.ts';
import { runAsServer } from '../sync/push.ts';

export async function flagUnmatchedReceipts(services: Committer): Promise<void> {
  const stale = await services.db
    .selectFrom('changes')
    .select(['org_id', 'id', 'awaits'])
    .where('status', '=', sql.lit(WAITING))
    .where('type', '=', receiveLot.type)
    .where('awaits', 'is not', null)
    .where('received_at', '<', sql<string>`now() - make_interval(days => ${RECEIPT_PATIENCE_DAYS})`)
    .execute();
  await eachAlone(services.log, stale, async ({ org_id, id, awaits }) => {
    const changeId = idFromName(`unmatched receipt ${id}`);
    await runAsServer(
      services,
      org_id,
      flagUnmatchedReceipt,
      { receipt_id: id, scanned: awaits as string },
      changeId,
    );
  });

  const { rows: matched } = await sql<{ org_id: string; id: string }>`
    select exceptions.org_id, exceptions.id from exceptions
    join changes on (changes.org_id, changes.id) = (exceptions.org_id, (exceptions.details ->> 'receipt_id')::uuid)
    where kind = 'receipt_unmatched' and state = 'open' and status <> ${WAITING}`.execute(services.db);
  await eachAlone(services.log, matched, ({ org_id, id }) =>
    runAsServer(services, org_id, closeExceptions, { ids: [id] }),
  );
}
