import type { LocalDb } from '@trace/device/storage/tables';
import type { QuotaRecords } from '@trace/domain/payments/quota';
import type { Price } from '@trace/domain/payments/records';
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

async function readQuotaRecords(db: LocalDb, producerId: string): Promise<QuotaRecords> {
  const plots = await db
    .selectFrom('plots')
    .select(['commodity_id', 'area_ha', 'deleted_at'])
    .where('producer_id', '=', producerId)
    .execute();
  const purchases = await db
    .selectFrom('purchases')
    .selectAll()
    .where('producer_id', '=', producerId)
    .execute();
  return {
    seasons: await db.selectFrom('seasons').selectAll().execute(),
    rules: await db.selectFrom('harvest_rules').selectAll().execute(),
    estimates: await db.selectFrom('estimates').selectAll().where('producer_id', '=', producerId).execute(),
    plots: () => plots,
    purchases: () => purchases,
  };
}

export const useQuotaRecords = (producerId: string): QuotaRecords | null | undefined =>
  useLocal(['quota', producerId], (db) => readQuotaRecords(db, producerId));
