import type { Claimed } from '@trace/domain/ledger/claimed';
import type { Lot } from '@trace/domain/ledger/records';
import { sql } from 'kysely';
import { useLocal, type Local } from '~/data/queries';
import { withFilters } from '~/data/with-filters';
import { NO_VALUE } from '~/lists/list-definition';
import { CLAIM_KEY } from './lot-list';

/** The lots that are alike in place, commodity, grade and claim. */
export interface StockLine extends Claimed, Pick<Lot, 'commodity_id' | 'grade'> {
  place: string;
  claim: string;
  is_coming: number;
  is_held: number;
  total_g: number;
  lot_count: number;
}

export const useStockLines = (): Local<StockLine[]> =>
  useLocal(['stock lines'], (db) =>
    db
      .selectFrom('lots')
      .select(['commodity_id', 'grade', 'certified_share', 'claims', CLAIM_KEY.as('claim')])
      .select([
        sql<string>`coalesce(to_facility, facility_id)`.as('place'),
        sql<number>`to_facility is not null`.as('is_coming'),
        sql<number>`hold_ids <> '[]'`.as('is_held'),
        sql<number>`sum(remaining_g)`.as('total_g'),
        sql<number>`count(*)`.as('lot_count'),
      ])
      .where('remaining_g', '>', 0)
      .groupBy(['place', 'is_coming', 'is_held', 'commodity_id', 'grade', 'claim'])
      .orderBy('is_coming')
      .orderBy('total_g', 'desc')
      .execute(),
  );

/** The list of exactly a line's lots. */
export const lotsOfLine = ({ place, commodity_id, grade, claim, is_coming, is_held }: StockLine): string =>
  withFilters('/lots', {
    ...(is_coming ? { state: 'in_transit', destination: place } : { state: 'in_stock', facility: place }),
    commodity: commodity_id,
    grade: grade ?? NO_VALUE,
    claim,
    held: is_held ? 'yes' : 'no',
  });
