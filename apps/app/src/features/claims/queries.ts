import type { LocalDb } from '@trace/device/storage/tables';
import { assessHarvest, type Assessment, type ClaimFacts } from '@trace/domain/claims/assess';
import type { QuotaRecords } from '@trace/domain/claims/quota';
import { entryOf } from '@trace/domain/claims/window';
import { input } from '@trace/domain/engine/input';
import { useLocal } from '~/data/queries';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';

async function readQuotaRecords(db: LocalDb, producerId: string): Promise<QuotaRecords> {
  const plots = await db
    .selectFrom('plots')
    .select(['commodity_id', 'area_ha', 'created_at', 'deleted_at', 'mistake'])
    .where('producer_id', '=', producerId)
    .execute();
  const purchases = await db
    .selectFrom('purchases')
    .selectAll()
    .where('producer_id', '=', producerId)
    .where('deleted_at', 'is', null)
    .execute();
  return {
    forms: await db.selectFrom('commodities').select(['id', 'crop_id', 'crop_factor']).execute(),
    seasons: await db.selectFrom('seasons').selectAll().execute(),
    rules: await db.selectFrom('harvest_rules').selectAll().execute(),
    estimates: await db.selectFrom('estimates').selectAll().where('producer_id', '=', producerId).execute(),
    plots: () => plots,
    purchases: () => purchases,
  };
}

export const useQuotaRecords = (producerId: string): QuotaRecords | null | undefined =>
  useLocal(['quota', producerId], (db) => readQuotaRecords(db, producerId));

export const useClaimFacts = (producerId: string | null | undefined): ClaimFacts | null | undefined =>
  useLocal(['claim facts', producerId], async (db) => ({
    history: await db
      .selectFrom('standings')
      .selectAll()
      .where('producer_id', '=', producerId ?? '')
      .execute(),
    certificates: await db.selectFrom('certificates').selectAll().execute(),
  }));

/** What a harvest of that day would earn, if it were recorded now. */
export function useHarvestVerdict(
  producerId: string | null | undefined,
  day?: string | null,
): Assessment['verdict'] | undefined {
  const [facts, today, { user }] = [useClaimFacts(producerId), useToday(), useWorkplace()];
  const date = day && input.day.safeParse(day).success ? day : today;
  return facts
    ? assessHarvest(facts, { date, entry: entryOf(date, today, user.roles), arrived_on: today })
    : undefined;
}
