import { z } from 'zod';
import { isSameCrop } from '../base/crops/forms.ts';
import { commodities } from '../base/organizations/records.ts';
import { needSeason, seasonInput } from '../base/seasons/commands.ts';
import { seasons } from '../base/seasons/records.ts';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { producers } from '../farms/producers/records.ts';
import { toGrams } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { estimates, harvestRules } from './records.ts';

export const setEstimate = defineCommand({
  type: 'estimate.set',
  writes: [estimates],
  label: msg('Harvest estimate'),
  summary:
    "Sets a producer's expected harvest. Kilograms beyond it earn no claim, also those bought already.",
  schema: z.strictObject({
    producer_id: input.id,
    commodity_id: input.id,
    kg: input.kgOrZero,
    season_id: seasonInput,
  }),
  roles: ['ims_manager'],
  module: 'payments',
  reads: ({ producer_id }, view) => [
    view.get(producers, producer_id),
    view.all(commodities),
    view.all(seasons),
    view.where(estimates, 'producer_id', producer_id),
  ],
  decide({ producer_id, commodity_id, kg, season_id }, context) {
    context.need(producers, producer_id, 'producer_id');
    context.need(commodities, commodity_id, 'commodity_id');
    const season = needSeason(context, season_id).key;
    const ofCrop = context
      .where(estimates, 'producer_id', producer_id)
      .filter((each) => each.season === season && isSameCrop(context, commodity_id, each.commodity_id));
    const stored = ofCrop.find((each) => each.commodity_id === commodity_id);
    // A harvest has one estimate, in whichever form it was last given.
    for (const other of ofCrop)
      if (other !== stored && !other.deleted_at)
        context.update(estimates, other.id, { deleted_at: context.now });
    if (stored) context.update(estimates, stored.id, { harvest_g: toGrams(kg), deleted_at: null });
    else context.insert(estimates, { producer_id, commodity_id, season, harvest_g: toGrams(kg) });
  },
});

export const setHarvestRule = defineCommand({
  type: 'harvest_rule.set',
  label: msg('Yield per hectare'),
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
