import Big from 'big.js';
import { z } from 'zod';
import { commodities } from '../base/organizations/records.ts';
import { needSeason, seasonInput } from '../base/seasons/commands.ts';
import { seasonOn } from '../base/seasons/periods.ts';
import { seasons, type Season } from '../base/seasons/records.ts';
import { defineCommand, isSectioned } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import type { Claimed } from '../ledger/claimed.ts';
import { purchases, type Purchase } from '../ledger/records.ts';
import { awaitSettledClaims } from '../ledger/reworks.ts';
import { standards } from '../standards/records.ts';
import { decimalsOf } from '../values/money.ts';
import { sum } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { exactly, needPayable, postEntry, signatureOf } from './account.ts';
import { reverseEntry } from './entries.ts';
import { accounts, payments, premiums, type Premium } from './records.ts';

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

type Delivery = Claimed & Pick<Purchase, 'producer_id' | 'date' | 'net_g'>;

/** The grams that each producer delivered in a season with a standard's claim, or with any. */
export function certifiedGrams(
  delivered: readonly Delivery[],
  calendar: readonly Season[],
  { season, standard_id }: Pick<Premium, 'season' | 'standard_id'>,
): Map<string, number> {
  const certified = new Map<string, number>();
  for (const { producer_id, date, net_g, certified_share, claims } of delivered) {
    const grams = Math.round(net_g * (standard_id ? (claims[standard_id] ?? 0) : certified_share));
    if (grams > 0 && seasonOn(calendar, date).key === season)
      certified.set(producer_id, (certified.get(producer_id) ?? 0) + grams);
  }
  return certified;
}

/** The premiums that stand for the same deliveries. A further one may be meant, as a second instalment is. */
export const premiumsLike = (
  earlier: readonly Premium[],
  { commodity_id, season }: Pick<Premium, 'commodity_id' | 'season'>,
): Premium[] =>
  earlier.filter((each) => !each.reversed_on && each.commodity_id === commodity_id && each.season === season);

export const distributePremium = defineCommand({
  type: 'premium.distribute',
  writes: [premiums],
  label: msg('Premium'),
  summary: 'Shares an amount among producers by the certified kilograms that they delivered in a season.',
  schema: z.strictObject({
    id: input.id,
    commodity_id: input.id,
    amount: input.money,
    currency: input.currency,
    season_id: seasonInput,
    standard_id: input.id.nullish().describe('Counts only the kilograms with this claim.'),
  }),
  roles: ['admin', 'ims_manager'],
  module: 'payments',
  makes: ({ id }) => [id],
  reads({ commodity_id, standard_id }, view) {
    view.all(premiums);
    view.get(standards, standard_id);
    view.get(commodities, commodity_id);
    view.all(seasons);
    for (const { producer_id } of view.where(purchases, 'commodity_id', commodity_id))
      view.where(accounts, 'producer_id', producer_id);
  },
  decide({ id, commodity_id, currency, season_id, ...given }, context) {
    context.need(commodities, commodity_id, 'commodity_id');
    if (isSectioned(context.actor)) refuse('needs_all_sections');
    awaitSettledClaims(context);
    const terms = {
      commodity_id,
      season: needSeason(context, season_id).key,
      standard_id: given.standard_id
        ? context.need(standards, given.standard_id, 'standard_id').family_id
        : null,
    };
    const amount = needPayable(given.amount, currency);
    const twin = premiumsLike(context.all(premiums), terms).find(
      (each) =>
        each.standard_id === terms.standard_id &&
        each.currency === currency &&
        new Big(amount).eq(each.amount),
    );
    if (twin) refuse('premium_repeated', { field: 'amount', date: twin.date });
    const certified = certifiedGrams(
      context.where(purchases, 'commodity_id', commodity_id),
      context.all(seasons),
      terms,
    );
    if (certified.size === 0)
      refuse(context.mayLack(purchases) ? 'not_on_device' : 'nothing_certified', { field: 'commodity_id' });

    const totals = { certified_g: sum(certified.values(), Number), producer_count: certified.size };
    context.insert(premiums, {
      id,
      ...terms,
      amount,
      currency,
      ...totals,
      ...signatureOf(context),
    });
    for (const [producer_id, share] of apportion(amount, currency, certified))
      postEntry(context, { producer_id, kind: 'premium', amount: share, currency, premium_id: id });
  },
});

export const reversePremium = defineCommand({
  type: 'premium.reverse',
  label: msg('Premium taken back'),
  summary: "Takes each share of a premium off its producer's account. What was paid out stays paid.",
  schema: z.strictObject({ premium_id: input.id, reason: input.note }),
  roles: ['admin', 'ims_manager'],
  module: 'payments',
  reads({ premium_id }, view) {
    view.get(premiums, premium_id);
    for (const { producer_id } of view.where(payments, 'premium_id', premium_id))
      view.where(accounts, 'producer_id', producer_id);
  },
  decide({ premium_id, reason }, context) {
    if (context.need(premiums, premium_id, 'premium_id').reversed_on) refuse('already_reversed');
    const entries = context.where(payments, 'premium_id', premium_id);
    const reversed = new Set(entries.map(({ reverses_id }) => reverses_id));
    // In a fixed order, so that device and server give the reversals the same ids.
    for (const share of entries.sort((a, b) => (a.id < b.id ? -1 : 1)))
      if (!share.reverses_id && !reversed.has(share.id)) reverseEntry(context, share, reason);
    context.update(premiums, premium_id, { reversed_on: context.actedOn });
  },
});
