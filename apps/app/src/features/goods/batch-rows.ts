import type { LocalDb, Tables } from '@trace/device/storage/tables';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { LotRow } from '~/features/ledger/lot-rows';

export interface BatchRow extends Pick<LotRow, 'id' | 'batch' | 'best_before' | 'commodity_id' | 'made_at'> {
  commodity: string;
  /** In pieces: what was packed or came in, what is left, and how much of that is on hold. */
  total: number;
  in_stock: number;
  on_hold: number;
}

const pieces = (grams: string): string => `coalesce(sum((${grams}) / (lots.pack ->> 'piece_g')), 0)`;

export const selectBatches = (db: LocalDb): SelectQueryBuilder<Tables, 'lots' | 'commodities', BatchRow> =>
  db
    .selectFrom('lots')
    .innerJoin('commodities', 'commodities.id', 'lots.commodity_id')
    .select(['lots.batch', 'lots.commodity_id', 'commodities.name as commodity'])
    .select([
      sql`min(lots.id)`.as('id'),
      sql`min(lots.best_before)`.as('best_before'),
      sql`min(lots.made_at)`.as('made_at'),
      sql.raw(pieces(`iif(made_by = 'split', 0, qty_g)`)).as('total'),
      sql.raw(pieces('remaining_g')).as('in_stock'),
      sql.raw(pieces(`iif(hold_ids = '[]', 0, remaining_g)`)).as('on_hold'),
    ])
    .where('lots.batch', 'is not', null)
    .where('lots.state', '<>', 'reversed')
    .groupBy(['lots.batch', 'lots.commodity_id']) as never;

/** A batch is found by any of its lots. */
export const batchHref = ({ id }: { id: string }): string => `/batches/${id}`;
