import { seasonOn } from '../base/seasons/periods.ts';
import { seasons, type Season } from '../base/seasons/records.ts';
import type { View } from '../engine/command.ts';
import type { Organization } from '../engine/organization.ts';
import type { Row } from '../engine/record-type.ts';
import { plots, wasFarmedAt, type Plot } from '../farms/plots/records.ts';
import { purchases, type Purchase } from '../ledger/records.ts';
import { sum, toGrams } from '../values/quantity.ts';
import { estimates, harvestRules } from './records.ts';

type Delivery = Pick<
  Purchase,
  | 'id'
  | 'commodity_id'
  | 'date'
  | 'at'
  | 'created_at'
  | 'turn'
  | 'receipt_no'
  | 'net_g'
  | 'accepted_g'
  | 'counted_ha'
>;

/** One producer's records, and the organization's rules. Plots and purchases are read only where there may be a limit. */
export interface QuotaRecords {
  seasons: readonly Season[];
  rules: readonly Row<typeof harvestRules>[];
  estimates: readonly Row<typeof estimates>[];
  plots: () => readonly Pick<Plot, 'commodity_id' | 'area_ha' | 'deleted_at' | 'mistake'>[];
  purchases: () => readonly Delivery[];
}

/** An operator's feature flag hides the module, but only the organization's own choice lifts its limits. */
export const hasQuotas = ({ modules }: Pick<Organization, 'modules'>): boolean =>
  modules.includes('payments');

export function quotaRecordsOf(view: View, producerId: string): QuotaRecords {
  return {
    seasons: view.all(seasons),
    rules: view.all(harvestRules),
    estimates: view.where(estimates, 'producer_id', producerId),
    plots: () => view.where(plots, 'producer_id', producerId),
    purchases: () => view.where(purchases, 'producer_id', producerId).filter(({ deleted_at }) => !deleted_at),
  };
}

export const mayHaveLimit = ({ rules, estimates: entered }: QuotaRecords): boolean =>
  entered.length > 0 || rules.some((rule) => rule.yield_kg_per_ha);

interface Limit {
  estimate_g: number;
  /** The estimate with its tolerance. */
  limit_g: number;
  /** The area that the estimate follows from, or null for one that was entered. */
  hectares: number | null;
}

/** After any instant at which a plot can have been archived. */
const FROM_NOW_ON = '9999';

/** Undefined where there is no estimate, and so no limit. */
function limitOf(
  records: QuotaRecords,
  {
    commodity_id,
    date,
    at = FROM_NOW_ON,
    counted_ha,
  }: Pick<Delivery, 'commodity_id' | 'date'> & Partial<Delivery>,
): Limit | undefined {
  const isOfCommodity = (row: { commodity_id: string }): boolean => row.commodity_id === commodity_id;
  const [rule, season] = [records.rules.find(isOfCommodity), seasonOn(records.seasons, date).key];
  const tolerating = (estimate_g: number, hectares: number | null): Limit => ({
    estimate_g,
    hectares,
    limit_g: Math.round(estimate_g * (1 + (rule?.tolerance_percent ?? 0) / 100)),
  });
  const entered = records.estimates.find(
    (each) => isOfCommodity(each) && !each.deleted_at && each.season === season,
  );
  if (entered) return tolerating(entered.harvest_g, null);
  if (!rule?.yield_kg_per_ha) return undefined;
  // Added in one order, since the last digit of a sum depends on it.
  const areas = records
    .plots()
    .filter((plot) => isOfCommodity(plot) && wasFarmedAt(plot, at))
    .map(({ area_ha }) => area_ha)
    .sort((a, b) => a - b);
  const hectares = Math.min(sum(areas, Number) || Infinity, counted_ha ?? Infinity);
  return hectares === Infinity ? undefined : tolerating(toGrams(hectares * rule.yield_kg_per_ha), hectares);
}

const harvestOf = (
  records: QuotaRecords,
  { commodity_id, date }: Pick<Delivery, 'commodity_id' | 'date'>,
): string => `${commodity_id} ${seasonOn(records.seasons, date).key}`;

export interface Quota extends Limit {
  delivered_g: number;
  remaining_g: number;
}

/** What a producer has delivered of a commodity in the season of a day, and may still deliver with a claim. */
export function quotaFrom(
  records: QuotaRecords,
  harvest: Pick<Delivery, 'commodity_id' | 'date'>,
): Quota | undefined {
  const limit = limitOf(records, harvest);
  if (!limit) return undefined;
  const delivered_g = sum(records.purchases(), (each) =>
    harvestOf(records, each) === harvestOf(records, harvest) ? each.net_g : 0,
  );
  return { ...limit, delivered_g, remaining_g: Math.max(0, limit.limit_g - delivered_g) };
}

/** Paper receipts of one day share an instant, and their numbers tell their order. */
export const oldestFirst = (a: Delivery, b: Delivery): number =>
  compare(a.at, b.at) ||
  compareReceipts(a.receipt_no ?? '', b.receipt_no ?? '') ||
  compare(a.created_at, b.created_at) ||
  a.turn - b.turn ||
  compare(a.id, b.id);

const compare = (a: string, b: string): number => Number(a > b) - Number(a < b);
const compareReceipts = (a: string, b: string): number => a.length - b.length || compare(a, b);

export interface Excess extends Pick<Purchase, 'over_g' | 'counted_ha'> {
  estimate_g: number;
}

export const NO_EXCESS: Excess = { over_g: 0, estimate_g: 0, counted_ha: null };

/** The one place where a harvest is held against its estimate. Gives the purchases that go beyond it, by id. */
export function excessOf(records: QuotaRecords): Map<string, Excess> {
  const [found, delivered] = [new Map<string, Excess>(), new Map<string, number>()];
  if (!mayHaveLimit(records)) return found;
  for (const purchase of [...records.purchases()].sort(oldestFirst)) {
    const harvest = harvestOf(records, purchase);
    const delivered_g = (delivered.get(harvest) ?? 0) + purchase.net_g;
    delivered.set(harvest, delivered_g);
    const limit = limitOf(records, purchase);
    if (!limit || delivered_g <= limit.limit_g) continue;
    const over_g = Math.max(0, Math.min(purchase.net_g, delivered_g - limit.limit_g) - purchase.accepted_g);
    found.set(purchase.id, { over_g, estimate_g: limit.estimate_g, counted_ha: limit.hectares });
  }
  return found;
}
