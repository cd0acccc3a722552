import type { LocalDb } from '@trace/device/storage/tables';
import { holdsOf } from '@trace/domain/ledger/claimed';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { HoldNotices } from '~/features/ledger/hold-notices';

async function readActiveRecalls(db: LocalDb): Promise<string[]> {
  const all = await db.selectFrom('recalls').select(['id', 'buyers_told_at']).execute();
  if (all.length === 0) return [];
  const here = [
    ...(await db.selectFrom('lots').select('hold_ids').distinct().where('remaining_g', '>', 0).execute()),
    ...(await db.selectFrom('processes').select('hold_ids').where('state', '=', 'open').execute()),
    ...(await db
      .selectFrom('shipments')
      .select('hold_ids')
      .distinct()
      .where('state', '=', 'sent')
      .where('direction', '=', 'in')
      .execute()),
  ];
  const sold = await db
    .selectFrom('lots')
    .select('hold_ids')
    .distinct()
    .where('state', '=', 'dispatched')
    .execute();
  return all
    .filter(
      ({ id, buyers_told_at }) =>
        holdsOf(here).includes(id) || (!buyers_told_at && holdsOf(sold).includes(id)),
    )
    .map(({ id }) => id);
}

/** The recalls that hold goods in stock, in a process or on their way here, and those whose buyers have yet to be told. */
export function ActiveHolds(): ReactNode {
  const active = useLocal(['active holds'], readActiveRecalls);
  return active?.length ? <HoldNotices recallIds={active} /> : null;
}
