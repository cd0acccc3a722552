import { listOf } from '@trace/device/storage/replica';
import type { LocalDb } from '@trace/device/storage/tables';
import { dayIn } from '@trace/domain/calendar';
import { endedCertificates, uncoveredStandards } from '@trace/domain/certification/claims';
import type { Standing } from '@trace/domain/certification/records';
import type { Loadable } from '@trace/domain/lots/day-loads';
import type { Lot } from '@trace/domain/lots/records';
import { selectStock } from './stock';

type Bought = Loadable & Pick<Lot, 'id' | 'remaining_g' | 'made_at'>;

/** The purchases that are still in stock at a facility, oldest first. */
export async function readPurchasesAt(
  db: LocalDb,
  facilityId: string | undefined,
  timeZone: string,
): Promise<Bought[]> {
  const bought = await selectStock(db, facilityId)
    .clearSelect()
    .select(['lots.id', 'lots.commodity_id', 'lots.producer_id'])
    .select(['certified_share', 'claims', 'remaining_g', 'made_at'])
    .where('made_by', '=', 'purchase')
    .orderBy('made_at')
    .execute();
  const held = await db.selectFrom('certificates').selectAll().execute();
  if (endedCertificates(held, dayIn(timeZone, new Date().toISOString())).length === 0) return bought;

  const histories = new Map<string | null, Standing[]>(bought.map(({ producer_id }) => [producer_id, []]));
  const standings = await db
    .selectFrom('standings')
    .selectAll()
    .where('producer_id', 'in', listOf([...histories.keys()].filter((id) => id !== null)))
    .execute();
  for (const standing of standings) histories.get(standing.producer_id)?.push(standing);
  return bought.map((lot) => ({
    ...lot,
    awaited: uncoveredStandards(
      histories.get(lot.producer_id) ?? [],
      held,
      dayIn(timeZone, lot.made_at),
    ).filter((standard) => !lot.claims[standard]),
  }));
}
