import { recipeCommands } from '@trace/domain/goods/recipes';
import { recipes, type Ingredient } from '@trace/domain/goods/records';
import { weightScale } from '@trace/domain/values/local-unit';
import { toKg } from '@trace/domain/values/quantity';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkplace } from '~/data/workplace';
import { CommodityField } from '~/features/base/fields';
import { SettingsList } from '~/features/base/settings-list';
import { NumberField, TextField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import type { Form } from '~/forms/use-form';
import { dotted, entryUnit, formatQuantity, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button, IconButton } from '~/ui/button';
import { Column, Grid, Row } from '~/ui/layout';
import { useRecipes, type NamedRecipe } from './queries';

function RecipeFields({ form }: { form: Form }): ReactNode {
  const { commodity } = useWorkplace();
  const lines = form.state.watch('ingredients') as Partial<Ingredient>[];
  const setLines = (next: Partial<Ingredient>[]): void =>
    form.state.setValue('ingredients', next, { shouldDirty: true });
  return (
    <>
      <CommodityField form={form} label={t('Finished good')} hint={t('Its product page gives it a GTIN.')} />
      {lines.map((_, index) => (
        <Row key={index} align="flex-start">
          <Column fill>
            <CommodityField
              form={form}
              name={`ingredients.${index}.commodity_id`}
              label={t('Ingredient {{number}}', { number: index + 1 })}
            />
          </Column>
          <View style={{ width: 104 }}>
            <NumberField
              form={form}
              name={`ingredients.${index}.percent`}
              label={t('Proportion')}
              suffix="%"
              small
            />
          </View>
          {lines.length > 1 && (
            <View style={{ paddingTop: 24 }}>
              <IconButton
                label={t('Remove this ingredient')}
                icon={X}
                onPress={() => setLines(lines.filter((__, other) => other !== index))}
              />
            </View>
          )}
        </Row>
      ))}
      <Button kind="quiet" label={t('Add ingredient')} icon={Plus} onPress={() => setLines([...lines, {}])} />
      <Grid min={180} gap={12}>
        <NumberField
          form={form}
          name="piece_kg"
          label={t('Content of one piece')}
          suffix={commodity(form.state.watch('commodity_id') as string)?.unit === 'l' ? 'ml' : 'g'}
          scale={weightScale(toKg(1))}
        />
        <NumberField form={form} name="shelf_months" label={t('Shelf life in months')} whole optional />
        <NumberField form={form} name="per_case" label={t('Pieces in a case')} whole optional />
        <NumberField form={form} name="cases_per_pallet" label={t('Cases on a pallet')} whole optional />
      </Grid>
      <TextField form={form} name="case_gtin" label={t('GTIN of a case')} inputMode="numeric" optional />
    </>
  );
}

export function RecipeEditor(props: EditorProps<NamedRecipe>): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={recipes}
      commands={recipeCommands}
      defaults={{ ingredients: [{ percent: 100 }] }}
      words={{ add: t('New recipe'), edit: t('Edit recipe'), save: t('Save recipe') }}
      fields={(form) => <RecipeFields form={form} />}
    />
  );
}

export function RecipesScreen(): ReactNode {
  const { commodity } = useWorkplace();
  return (
    <SettingsList<NamedRecipe>
      record={recipes}
      title={t('Recipes')}
      add={t('Add recipe')}
      back="/batches"
      rows={useRecipes() ?? []}
      item={({ name, commodity_id, piece_g, ingredients }) => ({
        title: dotted(name, formatQuantity(piece_g, entryUnit(commodity(commodity_id)?.unit))),
        detail: dotted(
          ...ingredients.map(
            (each) => `${commodity(each.commodity_id)?.name} ${formatShare(each.percent / 100)}`,
          ),
        ),
        icon: CookingPot,
      })}
      empty={{
        icon: CookingPot,
        title: t('No recipes yet'),
        text: t('A recipe says what a finished good is made of, and how it is packed.'),
      }}
      editor={(props) => <RecipeEditor {...props} />}
    />
  );
}
