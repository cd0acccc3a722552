import type { Tables } from '@trace/device/storage/tables';
import type { Brand, Recipe } from '@trace/domain/goods/records';
import { sql, type RawBuilder } from 'kysely';
import { useListing, useLocal, type Local, type LocalListing } from '~/data/queries';
import { selectLots, type LotRow } from '~/features/ledger/lot-rows';
import { selectBatches, type BatchRow } from './batch-rows';

export type NamedRecipe = Recipe & { name: string };

export const useRecipes = (): NamedRecipe[] | undefined =>
  useLocal(['recipes'], (db) =>
    db
      .selectFrom('recipes')
      .innerJoin('commodities', 'commodities.id', 'recipes.commodity_id')
      .selectAll('recipes')
      .select('commodities.name')
      .where('recipes.deleted_at', 'is', null)
      .orderBy('commodities.search')
      .execute(),
  ) ?? undefined;

export const useBrand = (): Local<Brand> =>
  useLocal(['brand'], (db) =>
    db.selectFrom('brands').selectAll().where('deleted_at', 'is', null).executeTakeFirst(),
  );

export const useProducts = (): Local<Tables['products'][]> =>
  useLocal(['products'], (db) =>
    db.selectFrom('products').selectAll().where('deleted_at', 'is', null).orderBy('search').execute(),
  );

export const isOfBatch = ({ batch, commodity_id }: BatchRow): RawBuilder<boolean> =>
  sql`lots.batch = ${batch} and lots.commodity_id = ${commodity_id}`;

export const useLotsOfBatch = (row: BatchRow): LocalListing<LotRow> =>
  useListing(
    ['batch lots', row.batch, row.commodity_id],
    (db) => selectLots(db).where(isOfBatch(row)).orderBy('lots.made_at').orderBy('lots.code'),
    25,
  );

export const usePalletsOfBatch = (row: BatchRow): Local<LotRow[]> =>
  useLocal(['batch pallets', row.batch, row.commodity_id], (db) =>
    selectLots(db)
      .where(isOfBatch(row))
      .where(sql<boolean>`lots.remaining_g > 0 and lots.pack ->> 'sscc' is not null`)
      .execute(),
  );

export const useBatchOfLot = (id: string): Local<BatchRow> =>
  useLocal(['batch', id], (db) =>
    selectBatches(db)
      .where(
        sql<boolean>`(lots.batch, lots.commodity_id) = (select batch, commodity_id from lots where id = ${id})`,
      )
      .executeTakeFirst(),
  );
