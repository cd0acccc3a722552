import type { LocalDb } from '@trace/device/storage/tables';
import type { Loadable } from '@trace/domain/buying/day-loads';
import type { Lot } from '@trace/domain/ledger/records';
import { sql } from 'kysely';
import { selectStock } from '~/features/ledger/lot-rows';

type Bought = Loadable & Pick<Lot, 'id' | 'remaining_g' | 'made_at'>;

/** The purchases that are still in stock at a facility, oldest first. */
export async function readPurchasesAt(db: LocalDb, facilityId: string | undefined): Promise<Bought[]> {
  const bought = await selectStock(db, facilityId)
    .innerJoin('purchases', 'purchases.lot_id', 'lots.id')
    .clearSelect()
    .select([
      'lots.id',
      'lots.commodity_id',
      'lots.certified_share',
      'lots.claims',
      'remaining_g',
      'made_at',
      'denials',
    ])
    .orderBy('made_at')
    .execute();
  return bought.map(({ denials, ...lot }) => ({
    ...lot,
    // An operator's device is not told why a claim is missing, so `denials` may be empty.
    awaited: Object.keys(denials ?? {})
      .filter((family) => denials[family] === 'no_certificate')
      .sort(),
  }));
}

/** The purchases at a facility that a recall keeps out of the day's loads. */
export const readHeldAt = (
  db: LocalDb,
  facilityId: string | undefined,
): Promise<Pick<Lot, 'remaining_g' | 'hold_ids'>[]> =>
  db
    .selectFrom('lots')
    .select(['remaining_g', 'hold_ids'])
    .where('facility_id', '=', facilityId ?? '')
    .where('made_by', '=', 'purchase')
    .where('state', 'in', ['created', 'received'])
    .where(sql`json_array_length(hold_ids)`, '>', 0)
    .execute();
