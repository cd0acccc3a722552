import type { Privacy } from '@trace/domain/engine/column';
import {
  ALWAYS,
  holdsItems,
  isQuestion,
  isSelect,
  own,
  wordsIn,
  type ExpressionColumn,
  type Item,
  type ItemType,
} from '@trace/domain/forms/definition';
import { nameFrom, renamedItem } from '@trace/domain/forms/editing';
import { PREFILLS, prefillsFor } from '@trace/domain/forms/known';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { msg, t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Checkbox, optionsOf } from '~/ui/choice';
import { Input } from '~/ui/input';
import { Column, Grid, Row } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { Text } from '~/ui/text';
import { PRIVACY_WORDS, TYPE_LOOKS } from '../labels';
import { ChoicesEditor } from './choices-editor';
import { ConditionEditor } from './condition-editor';
import { withWords, type Editing } from './editing';

const FORMULAS: Partial<
  Record<ExpressionColumn, { label: string; example: string; isFor: (item: Item) => boolean }>
> = {
  calculation: {
    label: msg('Calculation'),
    example: '${men} + ${women}',
    isFor: (item) => !holdsItems(item) && item.type !== 'note',
  },
  repeat_count: { label: msg('How many times'), example: '${size}', isFor: ({ type }) => type === 'repeat' },
  relevant: { label: msg('Condition'), example: "${age} < 18 and ${works} = 'yes'", isFor: () => true },
  constraint: { label: msg('Allowed answers'), example: '. >= 0 and . <= 120', isFor: isQuestion },
  default: {
    label: msg('First answer'),
    example: 'today()',
    isFor: (item) => !holdsItems(item) && item.type !== 'note',
  },
  choice_filter: { label: msg('Filter of the choices'), example: 'district = ${district}', isFor: isSelect },
};

function Formula({ column, item, set }: Editing & { column: ExpressionColumn }): ReactNode {
  const { label = '', example } = FORMULAS[column] ?? {};
  return (
    <Input
      label={t(label)}
      placeholder={example}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={10_000}
      value={item[column] ?? ''}
      onChangeText={(text) =>
        set({ [column]: text.replace(/[‘’]/g, "'").replace(/[“”]/g, '"') || undefined })
      }
    />
  );
}

function Wording({
  column,
  label,
  item,
  language,
  set,
}: Editing & { column: 'hint' | 'constraint_message'; label: string }): ReactNode {
  return (
    <Input
      optional
      label={label}
      maxLength={10_000}
      placeholder={wordsIn(item[column])}
      value={own(item[column], language) ?? ''}
      onChangeText={(text) => set({ [column]: withWords(item[column], language, text) })}
    />
  );
}

function PrefillPicker({ about, item, set }: Editing): ReactNode {
  const { customFields } = useWorkplace();
  const custom = customFields.filter(
    ({ applies_to }) => applies_to === 'producers' && (about === 'producer' || about === 'plot'),
  );
  const options = [
    ...prefillsFor(about).map((value) => ({ value, label: t(PREFILLS[value]?.label ?? '') })),
    ...custom.map(({ key, label }) => ({ value: `producer.custom.${key}`, label })),
  ];
  return (
    <Picker
      optional
      label={t('Start from what is known')}
      placeholder={t('None')}
      options={options}
      value={item.prefill}
      onChange={(prefill) => set({ prefill: prefill ?? undefined })}
    />
  );
}

/** `privacy` is the class that holds for it, which may be its group's. */
export function ItemEditor({ privacy, ...editing }: Editing & { privacy: Privacy }): ReactNode {
  const { definition, index, item, language, published, set, onChange } = editing;
  const [showsAll, setShowsAll] = useState(false);
  const [typedName, setTypedName] = useState<string>();
  const others = definition.items.filter((other) => other !== item).map(({ name }) => name);
  const fallback = holdsItems(item) ? 'group' : 'question';

  function reword(text: string): void {
    const follows =
      !language && !published.has(item.name) && item.name === nameFrom(wordsIn(item.label), others, fallback);
    const items = follows
      ? renamedItem(definition.items, index, nameFrom(text, others, fallback))
      : definition.items;
    onChange({
      ...definition,
      items: items.map((each, at) =>
        at === index ? { ...each, label: withWords(each.label, language, text) } : each,
      ),
    });
  }
  // Renaming an item rewrites the expressions that name it. So a blank name, or another question's, is never
  // applied while the user types.
  const isUsable = (name: string): boolean => name !== '' && !others.includes(name);
  function rename(name: string): void {
    setTypedName(name);
    if (isUsable(name)) onChange({ ...definition, items: renamedItem(definition.items, index, name) });
  }
  const main: ExpressionColumn | false =
    item.type === 'calculate' ? 'calculation' : item.type === 'repeat' && 'repeat_count';
  const types = optionsOf(TYPE_LOOKS).filter(
    ({ value }) => holdsItems({ ...item, type: value }) === holdsItems(item),
  );
  const classes = Object.entries(PRIVACY_WORDS).map(([value, { label, detail }]) => ({
    value,
    label: t(label),
    detail: t(detail),
  }));

  return (
    <Column gap={16}>
      <Input
        label={isQuestion(item) ? t('Question') : t('Title')}
        autoFocus={!item.label}
        maxLength={10_000}
        placeholder={wordsIn(item.label)}
        value={own(item.label, language) ?? ''}
        onChangeText={reword}
      />
      <Grid min={180} gap={12}>
        <Picker
          label={t('Kind')}
          options={types}
          value={item.type}
          onChange={(type) => set({ type: type as ItemType })}
        />
        {item.type !== 'note' && (
          <Picker
            label={t('Privacy')}
            options={classes}
            value={privacy}
            onChange={(picked) => set({ privacy: picked as Privacy })}
          />
        )}
      </Grid>
      {isSelect(item) && <ChoicesEditor {...editing} />}
      {main && <Formula {...editing} column={main} />}
      {isQuestion(item) && (
        <Checkbox
          label={t('An answer is required')}
          value={Boolean(item.required) && item.required !== 'false()'}
          onChange={(isOn) => set({ required: isOn ? ALWAYS : undefined })}
        />
      )}
      <ConditionEditor {...editing} />
      {showsAll ? (
        <>
          {!holdsItems(item) && <Wording {...editing} column="hint" label={t('Hint')} />}
          {!holdsItems(item) && item.type !== 'note' && <PrefillPicker {...editing} />}
          <Input
            label={t('Name in expressions and exports')}
            autoCapitalize="none"
            maxLength={200}
            value={typedName ?? item.name}
            error={
              typedName && !isUsable(typedName)
                ? t('Another question has this name. Rename one of them.')
                : undefined
            }
            onChangeText={rename}
          />
          <Text variant="small">
            {t('Expressions are written as in an XLSForm: ${name} is another answer, and a dot is this one.')}
          </Text>
          {(Object.keys(FORMULAS) as ExpressionColumn[])
            .filter((column) => column !== main && FORMULAS[column]?.isFor(item))
            .map((column) => (
              <Formula key={column} {...editing} column={column} />
            ))}
          {item.constraint ? (
            <Wording
              {...editing}
              column="constraint_message"
              label={t('Message for an answer that is not allowed')}
            />
          ) : null}
        </>
      ) : (
        <Row>
          <Button kind="quiet" label={t('Hint, limits and expressions')} onPress={() => setShowsAll(true)} />
        </Row>
      )}
    </Column>
  );
}
