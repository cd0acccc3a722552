import { commodities } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import { input } from '../engine/input.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { MANAGER_ROLES } from '../engine/roles.ts';
import { sum, toGrams } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { recipes, type Ingredient } from './records.ts';

export const recipeCommands = plainCommands({
  noun: 'recipe',
  labels: { create: msg('New recipe'), update: msg('Recipe edited'), archive: msg('Recipe archived') },
  record: recipes,
  roles: MANAGER_ROLES,
  module: 'traceability',
  fields: inputsOf(recipes).extend({ piece_kg: input.kg.max(2000) }),
  reads: (_, view) => [view.all(commodities), view.all(recipes)],
  settle({ piece_kg, ...fields }, context) {
    needLive(context, commodities, fields.commodity_id, 'commodity_id');
    const others = context.where(recipes, 'commodity_id', fields.commodity_id);
    if (others.some(({ id, deleted_at }) => id !== fields.id && !deleted_at))
      refuse('recipe_exists', { field: 'commodity_id' });
    fields.ingredients.forEach(({ commodity_id }, index) => {
      const field = `ingredients.${index}.commodity_id`;
      needLive(context, commodities, commodity_id, field);
      if (fields.ingredients.findIndex((other) => other.commodity_id === commodity_id) < index)
        refuse('ingredient_listed_twice', { field });
    });
    const total = Math.round(sum(fields.ingredients, ({ percent }) => percent) * 100) / 100;
    if (total !== 100) refuse('recipe_not_whole', { field: 'ingredients.0.percent', total });
    if (!fields.per_case && (fields.cases_per_pallet || fields.case_gtin))
      refuse('field_required', { field: 'per_case' });
    return { ...fields, piece_g: toGrams(piece_kg) };
  },
});

/** Dosing is never exact. Beyond this many percentage points, a typing mistake is the likelier cause. */
const USUAL_DEVIATION = 3;

/** The ingredients whose part of what goes in is not the recipe's, each with the percent that it has. */
export function offRecipe(
  ingredients: readonly Ingredient[],
  parts: readonly { commodity_id: string; mass_g: number }[],
): (Ingredient & { actual: number })[] {
  const total_g = sum(parts, ({ mass_g }) => mass_g);
  return ingredients
    .map((each) => ({
      ...each,
      actual:
        (100 * sum(parts, (part) => (part.commodity_id === each.commodity_id ? part.mass_g : 0))) / total_g,
    }))
    .filter(({ percent, actual }) => Math.abs(actual - percent) > USUAL_DEVIATION);
}
