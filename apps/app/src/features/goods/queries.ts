import type { Brand, Recipe } from '@trace/domain/goods/records';
import { useLocal } from '~/data/queries';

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

export const useBrand = (): Brand | null | undefined =>
  useLocal(['brand'], (db) =>
    db.selectFrom('brands').selectAll().where('deleted_at', 'is', null).executeTakeFirst(),
  );
