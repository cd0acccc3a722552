import Big from 'big.js';
import { z } from 'zod';
import { commodities } from '../base/organizations/records.ts';
import { needSeason, seasonInput } from '../base/seasons/commands.ts';
import { seasonOn } from '../base/seasons/periods.ts';
import { seasons } from '../base/seasons/records.ts';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { purchases } from '../ledger/records.ts';
import { awaitSettledClaims } from '../ledger/reworks.ts';
import { decimalsOf } from '../values/money.ts';
import { sum } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { exactly, needPayable, postEntry, signatureOf } from './account.ts';
import { accounts, premiums } from './records.ts';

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
  }),
  roles: ['admin', 'ims_manager'],
  module: 'payments',
  makes: ({ id }) => [id],
  reads({ id, commodity_id }, view) {
    view.get(premiums, id);
    view.get(commodities, commodity_id);
    view.all(seasons);
    for (const { producer_id } of view.where(purchases, 'commodity_id', commodity_id))
      view.where(accounts, 'producer_id', producer_id);
  },
  decide({ id, commodity_id, currency, season_id, ...given }, context) {
    context.need(commodities, commodity_id, 'commodity_id');
    awaitSettledClaims(context);
    const [amount, season, calendar] = [
      needPayable(given.amount, currency),
      needSeason(context, season_id).key,
      context.all(seasons),
    ];
    const certified = new Map<string, number>();
    for (const { producer_id, date, net_g, certified_share } of context.where(
      purchases,
      'commodity_id',
      commodity_id,
    )) {
      const grams = Math.round(net_g * certified_share);
      if (grams > 0 && seasonOn(calendar, date).key === season)
        certified.set(producer_id, (certified.get(producer_id) ?? 0) + grams);
    }
    if (certified.size === 0) refuse('nothing_certified', { field: 'commodity_id' });

    const totals = { certified_g: sum(certified.values(), Number), producer_count: certified.size };
    context.insert(premiums, {
      id,
      commodity_id,
      season,
      amount,
      currency,
      ...totals,
      ...signatureOf(context),
    });
    for (const [producer_id, share] of apportion(amount, currency, certified))
      postEntry(context, { producer_id, kind: 'premium', amount: share, currency, premium_id: id });
  },
});
