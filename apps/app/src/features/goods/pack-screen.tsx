import { packLot } from '@trace/domain/goods/pack';
import { offRecipe, recipeCommands } from '@trace/domain/goods/recipes';
import { sum, toGrams, toKg } from '@trace/domain/values/quantity';
import { router } from 'expo-router';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { useUsualFacility } from '~/features/base/fields';
import { selectStock } from '~/features/ledger/lot-rows';
import { confirmYield } from '~/features/ledger/weight-questions';
import { StockFacility, StockInputs, useInputLots } from '~/features/processing/stock-inputs';
import { useMass, type InputLine } from '~/features/processing/transform-lines';
import { DayField } from '~/forms/day-field';
import { DraftNotice, FormFailure, NumberField, saveAction, TextField } from '~/forms/fields';
import { RecordField } from '~/forms/record-field';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatNumber, formatQuantity, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { namedOptions } from '~/ui/choice';
import { Facts } from '~/ui/facts';
import { confirm, tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Loading } from '~/ui/states';
import { Text } from '~/ui/text';
import { useRecipes, type NamedRecipe } from './queries';
import { RecipeEditor } from './recipes-screen';

function PackForm({ recipes }: { recipes: NamedRecipe[] }): ReactNode {
  const { db } = useDevice();
  const { can, commodity } = useWorkplace();
  const massIn = useMass();
  const form = useCommandForm({
    command: packLot,
    draft: { name: 'pack' },
    defaults: {
      lot_id: useNewId(),
      facility_id: useUsualFacility('processing'),
      recipe_id: recipes.length === 1 ? recipes[0]?.id : null,
      inputs: [],
    },
    shouldSave: async (): Promise<boolean> => (await confirmRecipe()) && confirmYield(input_g, output_g),
    remembers: ({ facility_id }) => ({ transforming_at: facility_id }),
    onSaved: ({ data }) => router.replace(`/lots/${data.lot_id}`),
  });
  const [recipeId, pieces, inputs] = form.state.watch(['recipe_id', 'pieces', 'inputs']) as [
    string | null,
    number | null,
    InputLine[],
  ];
  const recipe = recipes.find(({ id }) => id === recipeId);
  const inputLots = useInputLots(form);
  const parts = inputs.flatMap(({ lot_id, qty }) => {
    const commodity_id = inputLots?.get(lot_id)?.commodity_id;
    return commodity_id ? [{ commodity_id, mass_g: massIn(commodity_id, qty) }] : [];
  });
  const input_g = sum(parts, ({ mass_g }) => mass_g);
  const output_g = massIn(recipe?.commodity_id, toKg((pieces || 0) * (recipe?.piece_g ?? 0)));

  function confirmRecipe(): Promise<boolean> | boolean {
    const [off] = offRecipe(recipe?.ingredients ?? [], parts).filter(({ actual }) => actual > 0);
    return (
      !off ||
      confirm({
        title: t('This is not the recipe'),
        text: t('{{name}} is {{actual}} of what goes in, and the recipe says {{share}}.', {
          name: commodity(off.commodity_id)?.name,
          actual: formatShare(off.actual / 100),
          share: formatShare(off.percent / 100),
        }),
        yes: t('Save anyway'),
      })
    );
  }

  /** Takes each ingredient from the oldest lots, as far as they reach. */
  async function fill({ ingredients }: NamedRecipe): Promise<void> {
    const stock = await selectStock(db, form.state.getValues('facility_id') as string)
      .where(
        'lots.commodity_id',
        'in',
        ingredients.map(({ commodity_id }) => commodity_id),
      )
      .orderBy('lots.made_at')
      .execute();
    const lines = ingredients.flatMap(({ commodity_id, percent }) => {
      let wanted_g = Math.ceil((output_g * percent) / 100 / (massIn(commodity_id, 1000) / toGrams(1000)));
      return stock.flatMap((lot) => {
        const taken_g = lot.commodity_id === commodity_id ? Math.min(wanted_g, lot.remaining_g) : 0;
        wanted_g -= taken_g;
        return taken_g > 0 ? [{ lot_id: lot.id, qty: toKg(taken_g) }] : [];
      });
    });
    form.state.clearErrors();
    form.state.setValue('inputs', lines);
  }

  return (
    <Screen kind="form" title={t('Pack a batch')} back="/batches" primary={saveAction(form, t('Save batch'))}>
      <DraftNotice form={form} />
      <Card>
        <StockFacility form={form} />
        <RecordField
          form={form}
          name="recipe_id"
          label={t('Finished good')}
          options={namedOptions(recipes)}
          add={can(recipeCommands.create) && { label: t('Add recipe'), editor: RecipeEditor }}
        />
        <NumberField form={form} name="pieces" label={t('Pieces packed')} whole />
        <TextField
          form={form}
          name="batch"
          label={t('Batch')}
          autoCapitalize="characters"
          hint={t('As printed on the packs.')}
        />
        <DayField
          form={form}
          name="best_before"
          label={t('Best before')}
          optional
          hint={
            recipe?.shelf_months
              ? t('Left empty, it is {{months}} months from today.', {
                  months: formatNumber(recipe.shelf_months),
                })
              : undefined
          }
        />
        {recipe && output_g > 0 && (
          <>
            <Text color="muted">
              {dotted(
                ...recipe.ingredients.map(
                  ({ commodity_id, percent }) =>
                    `${commodity(commodity_id)?.name} ${formatQuantity(Math.ceil((output_g * percent) / 100))}`,
                ),
              )}
            </Text>
            <Button
              label={t('Take from the oldest lots')}
              icon={WandSparkles}
              onPress={() => tryAction(() => fill(recipe))}
            />
          </>
        )}
      </Card>
      <StockInputs form={form} mixedWith={[]} />
      <Card>
        <Facts
          facts={[
            [t('In'), formatQuantity(input_g)],
            [t('Out'), formatQuantity(output_g)],
            [t('Yield'), input_g > 0 && output_g > 0 ? formatShare(output_g / input_g) : '—'],
          ]}
        />
      </Card>
      <FormFailure form={form} />
    </Screen>
  );
}

export function PackScreen(): ReactNode {
  const recipes = useRecipes();
  return recipes ? <PackForm recipes={recipes} /> : <Loading />;
}
