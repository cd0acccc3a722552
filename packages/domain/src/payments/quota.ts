import type { Claimed } from '../certification/claims.ts';
import type { View } from '../commands/command.ts';
import { purchases, type Purchase } from '../lots/records.ts';
import { plots, type Plot } from '../plots/records.ts';
import { sum, toGrams } from '../quantity.ts';
import type { Row } from '../records/record-type.ts';
import { seasonOn } from '../seasons/periods.ts';
import { seasons, type Season } from '../seasons/records.ts';
import { estimates, harvestRules } from './records.ts';

export interface Harvest {
  producer_id: string;
  commodity_id: string;
  date: string;
}

/** One producer's records, and the organization's rules. Plots and purchases are read only where there may be a limit. */
export interface QuotaRecords {
  seasons: readonly Season[];
  rules: readonly Row<typeof harvestRules>[];
  estimates: readonly Row<typeof estimates>[];
  plots: () => readonly Pick<Plot, 'commodity_id' | 'area_ha' | 'deleted_at'>[];
  purchases: () => readonly Purchase[];
}

export interface Quota {
  estimate_g: number;
  /** The estimate with its tolerance. */
  limit_g: number;
  isEntered: boolean;
  deliveries: Purchase[];
  remaining_g: number;
}

/** Undefined where there is no estimate, and so no limit. */
export function quotaFrom(
  records: QuotaRecords,
  { commodity_id, date }: Omit<Harvest, 'producer_id'>,
): Quota | undefined {
  const isOfCommodity = (row: { commodity_id: string }): boolean => row.commodity_id === commodity_id;
  const seasonOf = (day: string): string => seasonOn(records.seasons, day).key;
  const rule = records.rules.find(isOfCommodity);
  const entered = records.estimates.find(
    (estimate) => isOfCommodity(estimate) && !estimate.deleted_at && estimate.season === seasonOf(date),
  );
  const hectares =
    !entered && rule?.yield_kg_per_ha
      ? sum(records.plots(), (plot) => (isOfCommodity(plot) && !plot.deleted_at ? plot.area_ha : 0))
      : 0;
  if (!entered && hectares === 0) return undefined;

  const estimate_g = entered?.harvest_g ?? toGrams(hectares * (rule?.yield_kg_per_ha ?? 0));
  const limit_g = Math.round(estimate_g * (1 + (rule?.tolerance_percent ?? 0) / 100));
  const deliveries = records
    .purchases()
    .filter((purchase) => isOfCommodity(purchase) && seasonOf(purchase.date) === seasonOf(date));
  return {
    estimate_g,
    limit_g,
    isEntered: Boolean(entered),
    deliveries,
    remaining_g: Math.max(0, limit_g - sum(deliveries, (purchase) => purchase.net_g)),
  };
}

export function quotaOf(view: View, harvest: Harvest): Quota | undefined {
  const { producer_id } = harvest;
  const records = {
    seasons: view.all(seasons),
    rules: view.all(harvestRules),
    estimates: view.where(estimates, 'producer_id', producer_id),
    plots: () => view.where(plots, 'producer_id', producer_id),
    purchases: () => view.where(purchases, 'producer_id', producer_id),
  };
  return quotaFrom(records, harvest);
}

/** A purchase's claims when `over_g` of it earns none. `full_claim` keeps what it would have had. */
export function withinQuota(
  earned: Claimed,
  net_g: number,
  over_g: number,
): Claimed & Pick<Purchase, 'over_g' | 'full_claim'> {
  const part = (net_g - over_g) / net_g;
  const claims =
    part > 0
      ? Object.fromEntries(Object.entries(earned.claims).map(([standard, share]) => [standard, share * part]))
      : {};
  const full_claim = over_g > 0 ? { certified_share: earned.certified_share, claims: earned.claims } : null;
  return { certified_share: earned.certified_share * part, claims, over_g, full_claim };
}
