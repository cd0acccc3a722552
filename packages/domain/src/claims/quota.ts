import { areOneCrop, cropFactorAmong, cropIdAmong, type CropForm } from '../base/crops/forms.ts';
import { commodities } from '../base/organizations/records.ts';
import { periodWithKey, seasonOn } from '../base/seasons/periods.ts';
import { seasons, type Season } from '../base/seasons/records.ts';
import type { View } from '../engine/command.ts';
import type { Organization } from '../engine/organization.ts';
import type { Row } from '../engine/record-type.ts';
import { plots, wasFarmedAt, type Plot } from '../farms/plots/records.ts';
import { purchases, type Purchase } from '../ledger/records.ts';
import { compareKeys } from '../values/order.ts';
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
  | 'entry'
  | 'arrived_on'
>;
type Field = Pick<Plot, 'commodity_id' | 'area_ha' | 'created_at' | 'deleted_at' | 'mistake'>;

/** One producer's records, and the organization's rules. Plots and purchases are read only where there may be a limit. */
export interface QuotaRecords {
  forms: readonly CropForm[];
  seasons: readonly Season[];
  rules: readonly Row<typeof harvestRules>[];
  estimates: readonly Row<typeof estimates>[];
  plots: () => readonly Field[];
  purchases: () => readonly Delivery[];
}

/** An operator's feature flag hides the module, but only the organization's own choice lifts its limits. */
export const hasQuotas = ({ modules }: Pick<Organization, 'modules'>): boolean =>
  modules.includes('payments');

export function quotaRecordsOf(view: View, producerId: string): QuotaRecords {
  return {
    forms: view.all(commodities),
    seasons: view.all(seasons),
    rules: view.all(harvestRules),
    estimates: view.where(estimates, 'producer_id', producerId),
    plots: () => view.where(plots, 'producer_id', producerId),
    purchases: () => view.where(purchases, 'producer_id', producerId).filter(({ deleted_at }) => !deleted_at),
  };
}

export const mayHaveLimit = ({ rules, estimates: entered }: QuotaRecords): boolean =>
  entered.length > 0 || rules.some((rule) => rule.yield_kg_per_ha);

/** A harvest is counted in grams of its crop, in whatever forms it is estimated and sold. */
const inCrop = ({ forms }: QuotaRecords, { commodity_id }: { commodity_id: string }, grams: number): number =>
  Math.round(grams * cropFactorAmong(forms, commodity_id));

/** Back in a form's own grams. The nudge absorbs floating-point error. */
const inForm = (
  { forms }: QuotaRecords,
  { commodity_id }: { commodity_id: string },
  crop_g: number,
  way: 'up' | 'down',
): number => {
  const grams = crop_g / cropFactorAmong(forms, commodity_id);
  return way === 'up' ? Math.ceil(grams - 1e-6) : Math.floor(grams + 1e-6);
};

type Rule = Pick<Row<typeof harvestRules>, 'commodity_id' | 'yield_kg_per_ha' | 'tolerance_percent'>;

/** The rule of a commodity's crop, with the yield in kilograms of that. Where only its forms have a yield, the lowest holds. */
export function ruleOfCrop(
  { forms, rules }: Pick<QuotaRecords, 'forms' | 'rules'>,
  commodityId: string,
): Rule | undefined {
  const cropId = cropIdAmong(forms, commodityId);
  const rank = (rule: Rule): number =>
    (rule.yield_kg_per_ha ? 0 : 2) + (rule.commodity_id === cropId ? 0 : 1);
  return rules
    .filter(({ commodity_id }) => areOneCrop(forms, commodityId, commodity_id))
    .map((rule) => ({
      ...rule,
      yield_kg_per_ha:
        rule.yield_kg_per_ha && rule.yield_kg_per_ha * cropFactorAmong(forms, rule.commodity_id),
    }))
    .sort(
      (a, b) =>
        rank(a) - rank(b) ||
        Number(a.yield_kg_per_ha) - Number(b.yield_kg_per_ha) ||
        a.tolerance_percent - b.tolerance_percent,
    )[0];
}

interface Limit {
  estimate_g: number;
  /** The estimate with its tolerance. */
  limit_g: number;
  /** The area that the estimate follows from, or null for one that was entered. */
  hectares: number | null;
}

/** A time that sorts after every real instant. It stands for a plot that is not archived. */
const FROM_NOW_ON = '9999';

/**
 * The estimate that was entered for the season of a day. One for a calendar year or an archived season still holds
 * for its own days, so that setting up or tidying the seasons lifts no limit. Of several forms' estimates, the lowest holds.
 */
function enteredFor(
  records: QuotaRecords,
  { commodity_id, date }: Pick<Delivery, 'commodity_id' | 'date'>,
): Row<typeof estimates> | undefined {
  const { forms, seasons: calendar } = records;
  const candidates = records.estimates
    .filter((each) => areOneCrop(forms, commodity_id, each.commodity_id) && !each.deleted_at)
    .map((each) => ({ ...each, harvest_g: inCrop(records, each, each.harvest_g) }))
    .sort((a, b) => a.harvest_g - b.harvest_g || compareKeys(a.season, b.season));
  const { key } = seasonOn(calendar, date);
  const coversDay = ({ season }: Row<typeof estimates>): boolean => {
    const period = periodWithKey(calendar, season);
    return Boolean(period && period.starts <= date && date <= period.ends);
  };
  return candidates.find(({ season }) => season === key) ?? candidates.find(coversDay);
}

/** The hectares that a harvest may have come from. Undefined for a producer who has never had a plot of it. */
function farmedArea(fields: readonly Field[], at: string): number | undefined {
  const farmed = fields.filter((plot) => wasFarmedAt(plot, at));
  // A plot that was mapped after another had been given up took its place, and adds nothing to it.
  const [replacedAt] = farmed.flatMap(({ deleted_at }) => deleted_at ?? []).sort();
  const together = farmed.filter(
    ({ created_at, deleted_at }) => !replacedAt || created_at < replacedAt || deleted_at === replacedAt,
  );
  const areasOf = (some: readonly Field[]): number[] =>
    some.map(({ area_ha }) => area_ha).sort((a, b) => a - b);
  // Added in one order, since the last digit of a sum depends on it. Archiving the last plot must not lift the limit.
  return sum(areasOf(together), Number) || areasOf(fields).at(-1);
}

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
  const isOfCrop = (row: { commodity_id: string }): boolean =>
    areOneCrop(records.forms, commodity_id, row.commodity_id);
  const rule = ruleOfCrop(records, commodity_id);
  const tolerating = (estimate_g: number, hectares: number | null): Limit => ({
    estimate_g,
    hectares,
    limit_g: Math.round(estimate_g * (1 + (rule?.tolerance_percent ?? 0) / 100)),
  });
  const entered = enteredFor(records, { commodity_id, date });
  if (entered) return tolerating(entered.harvest_g, null);
  if (!rule?.yield_kg_per_ha) return undefined;
  const hectares = Math.min(
    farmedArea(records.plots().filter(isOfCrop), at) || Infinity,
    counted_ha ?? Infinity,
  );
  return hectares === Infinity ? undefined : tolerating(toGrams(hectares * rule.yield_kg_per_ha), hectares);
}

const harvestOf = (
  records: QuotaRecords,
  { commodity_id, date }: Pick<Delivery, 'commodity_id' | 'date'>,
): string =>
  `${cropIdAmong(records.forms, commodity_id)} ${enteredFor(records, { commodity_id, date })?.season ?? seasonOn(records.seasons, date).key}`;

export interface Quota extends Limit {
  delivered_g: number;
  remaining_g: number;
}

/** What a producer has delivered of a crop in the season of a day, and may still deliver with a claim, in grams of the form asked for. */
export function quotaFrom(
  records: QuotaRecords,
  harvest: Pick<Delivery, 'commodity_id' | 'date'>,
): Quota | undefined {
  const limit = limitOf(records, harvest);
  if (!limit) return undefined;
  const delivered_g = sum(records.purchases(), (each) =>
    harvestOf(records, each) === harvestOf(records, harvest) ? inCrop(records, each, each.net_g) : 0,
  );
  const asAsked = (crop_g: number): number => inForm(records, harvest, crop_g, 'down');
  return {
    hectares: limit.hectares,
    estimate_g: asAsked(limit.estimate_g),
    limit_g: asAsked(limit.limit_g),
    delivered_g: asAsked(delivered_g),
    remaining_g: asAsked(Math.max(0, limit.limit_g - delivered_g)),
  };
}

/** Paper receipts of one day share an instant, and their numbers tell their order. */
export const oldestFirst = (a: Delivery, b: Delivery): number =>
  compareKeys(a.at, b.at) ||
  compareReceipts(a.receipt_no ?? '', b.receipt_no ?? '') ||
  compareKeys(a.created_at, b.created_at) ||
  a.turn - b.turn ||
  compareKeys(a.id, b.id);

const compareReceipts = (a: string, b: string): number => a.length - b.length || compareKeys(a, b);

export interface Excess extends Pick<Purchase, 'over_g' | 'counted_ha'> {
  estimate_g: number;
}

export const NO_EXCESS: Excess = { over_g: 0, estimate_g: 0, counted_ha: null };

/**
 * By how much a purchase exceeds the limit, in its own commodity, once its harvest has come to `delivered_g`.
 */
const excessAt = (records: QuotaRecords, purchase: Delivery, delivered_g: number, limit: Limit): Excess => ({
  over_g: Math.max(
    0,
    Math.min(purchase.net_g, inForm(records, purchase, delivered_g - limit.limit_g, 'up')) -
      purchase.accepted_g,
  ),
  estimate_g: inForm(records, purchase, limit.estimate_g, 'down'),
  counted_ha: limit.hectares,
});

/**
 * Guards against dating a purchase back to get round a used-up estimate. An officer's paper receipt of an
 * earlier season must also fit into what was left of the estimate of the season in which it arrived. It uses
 * up none of that estimate.
 */
function excessOnArrival(records: QuotaRecords, all: readonly Delivery[]): Map<string, Excess> {
  const [found, datedBack] = [new Map<string, Excess>(), new Map<string, number>()];
  for (const purchase of all) {
    const { id, commodity_id, entry, arrived_on, created_at, net_g } = purchase;
    if (entry !== 'paper' || !arrived_on) continue;
    const arrival = { commodity_id, date: arrived_on, at: created_at };
    const [harvest, limit] = [harvestOf(records, arrival), limitOf(records, arrival)];
    if (!limit || harvest === harvestOf(records, purchase)) continue;
    datedBack.set(harvest, (datedBack.get(harvest) ?? 0) + inCrop(records, purchase, net_g));
    const delivered_g = sum(all, (each) =>
      each.at <= created_at && harvestOf(records, each) === harvest ? inCrop(records, each, each.net_g) : 0,
    );
    const excess = excessAt(records, purchase, delivered_g + (datedBack.get(harvest) ?? 0), limit);
    if (excess.over_g > 0) found.set(id, excess);
  }
  return found;
}

/** The one place where a harvest is held against its estimate. Gives the purchases that go beyond it, by id. */
export function excessOf(records: QuotaRecords): Map<string, Excess> {
  const [found, delivered] = [new Map<string, Excess>(), new Map<string, number>()];
  if (!mayHaveLimit(records)) return found;
  const all = [...records.purchases()].sort(oldestFirst);
  for (const purchase of all) {
    const harvest = harvestOf(records, purchase);
    const delivered_g = (delivered.get(harvest) ?? 0) + inCrop(records, purchase, purchase.net_g);
    delivered.set(harvest, delivered_g);
    const limit = limitOf(records, purchase);
    if (!limit || delivered_g <= limit.limit_g) continue;
    found.set(purchase.id, excessAt(records, purchase, delivered_g, limit));
  }
  for (const [id, late] of excessOnArrival(records, all)) {
    const { over_g, counted_ha } = found.get(id) ?? NO_EXCESS;
    if (late.over_g > over_g) found.set(id, { ...late, counted_ha });
  }
  return found;
}
