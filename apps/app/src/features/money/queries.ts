import type { Price } from '@trace/domain/money/records';
import { useLocal } from '~/data/queries';

export interface Balance {
  /** Negative while the producer owes. */
  owed: string;
  currency: string;
}

export const useBalances = (producerId: string | null | undefined): Balance[] | null | undefined =>
  useLocal(['accounts', producerId], (db) =>
    db
      .selectFrom('accounts')
      .select(['owed', 'currency'])
      .where('producer_id', '=', producerId ?? '')
      .execute(),
  );

export const usePrices = (): Price[] | null | undefined =>
  useLocal(['prices'], (db) =>
    db
      .selectFrom('prices')
      .selectAll()
      .where('deleted_at', 'is', null)
      .orderBy('valid_from', 'desc')
      .execute(),
  );
