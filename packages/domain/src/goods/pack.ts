import { z } from 'zod';
import { commodities, facilities } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { coded, input } from '../engine/input.ts';
import { Refusal, refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { products } from '../exchange/records.ts';
import { lotCodeInput, readLot, readNewLot } from '../ledger/ledger.ts';
import { lots, recalls, type Draw } from '../ledger/records.ts';
import { drawInputs, inputsSchema, makeOutputs } from '../processing/transform.ts';
import { monthsAfter } from '../values/calendar.ts';
import { GS1_BATCH } from '../values/gs1.ts';
import { toKg } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { recipes, type Recipe } from './records.ts';

const MAX_PIECES = 100_000_000;

/** A missing ingredient would leave a hole in the trace, and a stray one may be an allergen. */
function checkIngredients(context: Context, { ingredients }: Recipe, draws: readonly Draw[]): void {
  const used = draws.map(({ lot_id }) => context.need(lots, lot_id));
  used.forEach(({ commodity_id, code }, index) => {
    if (!ingredients.some((each) => each.commodity_id === commodity_id))
      refuse('not_in_recipe', { field: `inputs.${index}.qty`, code });
  });
  for (const { commodity_id } of ingredients)
    if (!used.some((lot) => lot.commodity_id === commodity_id))
      refuse('ingredient_missing', { name: context.need(commodities, commodity_id).name });
}

export const packLot = defineCommand({
  type: 'lot.pack',
  writes: [lots],
  label: msg('Batch packed'),
  summary: 'Packs lots in stock into pieces of a finished good, by its recipe and under a batch number.',
  schema: z.strictObject({
    facility_id: input.id,
    recipe_id: input.id,
    inputs: inputsSchema,
    lot_id: input.id,
    lot_code: lotCodeInput.nullish(),
    pieces: z.int().min(1).max(MAX_PIECES),
    batch: input.code
      .toUpperCase()
      .refine((batch) => GS1_BATCH.test(batch), coded('batch_invalid'))
      .describe('Several runs may share one.'),
    best_before: input.day.nullish().describe("By default it follows from the recipe's shelf life."),
  }),
  roles: LOT_ROLES,
  module: 'traceability',
  makes: ({ lot_id }) => [lot_id],
  withCodes: (data, newLotCode) => ({ ...data, lot_code: data.lot_code ?? newLotCode() }),
  reads({ facility_id, recipe_id, inputs, lot_id, lot_code }, view) {
    view.get(facilities, facility_id);
    view.all(commodities);
    view.all(recalls);
    view.where(products, 'commodity_id', view.get(recipes, recipe_id)?.commodity_id);
    for (const each of inputs) readLot(view, each.lot_id);
    readNewLot(view, lot_id, lot_code);
  },
  decide({ facility_id, recipe_id, inputs, lot_id, lot_code, pieces, batch, best_before }, context) {
    context.workAt(facility_id);
    needLive(context, facilities, facility_id, 'facility_id');
    const recipe = needLive(context, recipes, recipe_id, 'recipe_id', { lot_id });
    const { commodity_id, piece_g, per_case, case_gtin, shelf_months } = recipe;
    if (best_before && best_before < context.actedOn) refuse('best_before_past', { field: 'best_before' });
    const draws = drawInputs(context, facility_id, inputs, {
      kind: 'transform_in',
      linked_lot_ids: [lot_id],
    });
    // What was packed by a recipe that has changed since is packed all the same.
    if (context.knew(recipe)) checkIngredients(context, recipe, draws);
    try {
      makeOutputs(context, facility_id, draws, [
        { lot_id, lot_code, commodity_id, qty: toKg(pieces * piece_g) },
      ]);
    } catch (error) {
      if (error instanceof Refusal && error.code === 'yield_too_high')
        refuse(error.code, { field: 'pieces' });
      throw error;
    }
    const product = context.where(products, 'commodity_id', commodity_id).find((each) => !each.deleted_at);
    context.update(lots, lot_id, {
      batch,
      best_before: best_before ?? (shelf_months ? monthsAfter(context.actedOn, shelf_months) : null),
      pack: { piece_g, per_case, gtin: product?.gtin ?? null, case_gtin },
    });
  },
});
