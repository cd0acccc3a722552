import { z } from 'zod';
import { defineCommand, type Context } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { commodities } from '../organizations/records.ts';
import { producers } from '../producers/records.ts';
import { toGrams } from '../quantity.ts';
import { refuse } from '../refusals.ts';
import { periodWithKey, seasonOn, type Period } from '../seasons/periods.ts';
import { seasons } from '../seasons/records.ts';
import { estimates, harvestRules } from './records.ts';

export const seasonInput = input.code
  .toLowerCase()
  .nullish()
  .describe("A season's id, or a calendar year. The current season by default.");

export function needSeason(context: Context, key: string | null | undefined): Period {
  if (!key) return seasonOn(context.all(seasons), context.today);
  return periodWithKey(context.all(seasons), key) ?? refuse('not_found', { id: key, field: 'season_id' });
}

export const setEstimate = defineCommand({
  type: 'estimate.set',
  summary: "Sets a producer's expected harvest. Kilograms bought beyond it from then on earn no claim.",
  schema: z.strictObject({
    producer_id: input.id,
    commodity_id: input.id,
    kg: input.kgOrZero,
    season_id: seasonInput,
  }),
  roles: ['ims_manager'],
  module: 'payments',
  reads: ({ producer_id, commodity_id }, view) => [
    view.get(producers, producer_id),
    view.get(commodities, commodity_id),
    view.all(seasons),
    view.where(estimates, 'producer_id', producer_id),
  ],
  decide({ producer_id, commodity_id, kg, season_id }, context) {
    context.need(producers, producer_id, 'producer_id');
    context.need(commodities, commodity_id, 'commodity_id');
    const season = needSeason(context, season_id).key;
    const stored = context
      .where(estimates, 'producer_id', producer_id)
      .find((each) => each.commodity_id === commodity_id && each.season === season);
    if (stored) context.update(estimates, stored.id, { harvest_g: toGrams(kg) });
    else context.insert(estimates, { producer_id, commodity_id, season, harvest_g: toGrams(kg) });
  },
});

export const setHarvestRule = defineCommand({
  type: 'harvest_rule.set',
  summary: "Sets a commodity's yield per hectare, and how far a harvest may exceed its estimate.",
  schema: z.strictObject({
    commodity_id: input.id,
    yield_kg_per_ha: z.number().positive().max(200_000).nullish(),
    tolerance_percent: z.number().min(0).max(100).nullish(),
  }),
  roles: ['admin', 'ims_manager'],
  module: 'payments',
  reads: ({ commodity_id }, view) => [view.get(commodities, commodity_id), view.all(harvestRules)],
  decide({ commodity_id, yield_kg_per_ha = null, tolerance_percent }, context) {
    context.need(commodities, commodity_id, 'commodity_id');
    const rule = { commodity_id, yield_kg_per_ha, tolerance_percent: tolerance_percent ?? 0 };
    const stored = context.all(harvestRules).find((each) => each.commodity_id === commodity_id);
    if (stored) context.update(harvestRules, stored.id, rule);
    else context.insert(harvestRules, rule);
  },
});
