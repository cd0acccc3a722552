import Big from 'big.js';
import { periodWithKey, seasonOn } from '../base/seasons/periods.ts';
import type { Season } from '../base/seasons/records.ts';
import type { Purchase } from '../ledger/records.ts';
import { decimalsOf } from '../values/money.ts';
import { sum } from '../values/quantity.ts';
import { fold } from '../values/text.ts';
import { exactly } from './account.ts';
import type { Premium } from './records.ts';

/** Splits an amount by whole-number weights. The minor units left over go to the largest remainders, so it adds up. */
export function apportion(
  amount: string,
  currency: string,
  weights: ReadonlyMap<string, number>,
): Map<string, string> {
  const scale = new Big(10).pow(decimalsOf(currency));
  const units = BigInt(scale.times(amount).toFixed(0));
  const whole = BigInt(sum(weights.values(), Number));
  const parts = [...weights].map(([key, weight]) => ({
    key,
    units: (units * BigInt(weight)) / whole,
    rest: (units * BigInt(weight)) % whole,
  }));
  const left = Number(parts.reduce((rest, part) => rest - part.units, units));
  parts.sort((a, b) => Number(b.rest - a.rest) || (a.key < b.key ? -1 : 1));
  return new Map(
    parts.map((part, rank) => [
      part.key,
      exactly(new Big(String(part.units + BigInt(rank < left))).div(scale), currency),
    ]),
  );
}

/** All that a premium needs to know of a purchase. */
export const DELIVERY_COLUMNS = [
  'producer_id',
  'date',
  'net_g',
  'certified_share',
  'claims',
  'grade',
  'deleted_at',
] as const;
export type Delivery = Pick<Purchase, (typeof DELIVERY_COLUMNS)[number]>;

/** Which kilograms a premium is paid on. */
export type Basis = Pick<Premium, 'season' | 'standard_id' | 'all_deliveries'>;

/** With a rate, `amount` is ignored. */
export type Offer = Basis &
  Pick<Premium, 'currency' | 'rate_per_kg' | 'grade_rates' | 'project_percent'> & { amount?: string | null };

export interface Sharing {
  /** The whole premium, with the project's part. */
  amount: string;
  project_amount: string;
  /** By producer. */
  grams: Map<string, number>;
  shares: Map<string, string>;
}

export const isByRate = ({ rate_per_kg, grade_rates }: Pick<Offer, 'rate_per_kg' | 'grade_rates'>): boolean =>
  rate_per_kg !== null || grade_rates.length > 0;

function gramsOf(
  { net_g, certified_share, claims }: Delivery,
  { standard_id, all_deliveries }: Basis,
): number {
  if (all_deliveries) return net_g;
  return Math.round(net_g * (standard_id ? (claims[standard_id] ?? 0) : certified_share));
}

/** Who gets what of a premium on these terms. The form's preview and the command both ask this. */
export function sharePremium(
  delivered: readonly Delivery[],
  calendar: readonly Season[],
  offer: Offer,
): Sharing {
  const { currency, season } = offer;
  const rates = new Map(offer.grade_rates.map(({ grade, rate_per_kg }) => [fold(grade), rate_per_kg]));
  const [grams, earned] = [new Map<string, number>(), new Map<string, Big>()];
  const { starts, ends } = periodWithKey(calendar, season) ?? { starts: '', ends: '' };
  const isInSeason = (date: string): boolean =>
    starts <= date && date <= ends && seasonOn(calendar, date).key === season;
  for (const delivery of delivered) {
    const { producer_id, grade, date, deleted_at } = delivery;
    const [counted, rate] = [
      gramsOf(delivery, offer),
      (grade && rates.get(fold(grade))) || offer.rate_per_kg,
    ];
    if (deleted_at || counted === 0 || (isByRate(offer) && !rate) || !isInSeason(date)) continue;
    grams.set(producer_id, (grams.get(producer_id) ?? 0) + counted);
    if (rate) earned.set(producer_id, new Big(rate).times(counted).plus(earned.get(producer_id) ?? 0));
  }

  const [decimals, unit] = [decimalsOf(currency), new Big(10).pow(-decimalsOf(currency))];
  const minorUnits = [...earned].map(
    ([id, each]) => [id, each.div(1000).div(unit).round().toNumber()] as const,
  );
  const weights = isByRate(offer) ? new Map(minorUnits.filter(([, units]) => units > 0)) : grams;
  const amount = isByRate(offer) ? unit.times(sum(weights.values(), Number)) : new Big(offer.amount ?? 0);
  const forProject = amount
    .times(offer.project_percent ?? 0)
    .div(100)
    .round(decimals, Big.roundDown);
  const isShared = weights.size > 0 && amount.gt(forProject);
  return {
    amount: exactly(amount, currency),
    project_amount: exactly(forProject, currency),
    grams,
    shares: isShared ? apportion(exactly(amount.minus(forProject), currency), currency, weights) : new Map(),
  };
}
