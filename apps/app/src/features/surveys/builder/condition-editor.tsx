import { isQuestion, isSelect, own, wordsIn, type Item } from '@trace/domain/forms/definition';
import { conditionIn, conditionText, type Condition } from '@trace/domain/forms/editing';
import type { ReactNode } from 'react';
import { msg, t } from '~/i18n/t';
import { Choice } from '~/ui/choice';
import { Input } from '~/ui/input';
import { Column } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { Text } from '~/ui/text';
import type { Editing } from './editing';

const TEST_WORDS: Record<Condition['test'], string> = {
  '=': msg('is'),
  '!=': msg('is not'),
  '>': msg('is more than'),
  '<': msg('is less than'),
  selected: msg('includes'),
};

function testsFor({ type }: Item): Condition['test'][] {
  if (type === 'select_multiple') return ['selected'];
  return type === 'select_one' || type === 'text' ? ['=', '!='] : ['=', '!=', '>', '<'];
}

/** When an item is asked, for a condition on one earlier answer. Anything more is written as an expression. */
export function ConditionEditor({
  definition: { items, lists },
  index,
  item,
  language,
  set,
}: Editing): ReactNode {
  const condition = conditionIn(item.relevant);
  const asked = items.find(({ name, type }) => name === condition?.name && type !== 'group');
  if (item.relevant && !asked)
    return (
      <Text variant="small">{t('It is asked only when {{condition}}', { condition: item.relevant })}</Text>
    );
  const choicesOf = (question: Item | undefined): { value: string; label: string }[] =>
    (own(lists, question?.list ?? '') ?? []).map(({ name, label }) => ({
      value: name,
      label: wordsIn(label, language) || name,
    }));
  const earlier = items.slice(0, index).filter((other) => isQuestion(other) || other.type === 'calculate');
  const keep = (next: Condition): void => set({ relevant: conditionText(next) });
  function pick(name: string | null): void {
    const question = earlier.find((other) => other.name === name);
    if (question)
      keep({
        name: question.name,
        test: testsFor(question)[0] ?? '=',
        value: choicesOf(question)[0]?.value ?? '',
      });
    else set({ relevant: undefined });
  }
  if (earlier.length === 0 && !asked) return null;
  return (
    <Column gap={8}>
      <Picker
        optional
        label={t('Ask only when')}
        placeholder={t('Always asked')}
        chosen={asked && (wordsIn(asked.label, language) || asked.name)}
        options={earlier
          .map(({ name, label }) => ({ value: name, label: wordsIn(label, language) || name }))
          .reverse()}
        value={condition?.name}
        onChange={pick}
      />
      {condition && asked && (
        <>
          <Choice
            bare
            label={t('Comparison')}
            options={testsFor(asked).map((value) => ({ value, label: t(TEST_WORDS[value]) }))}
            value={condition.test}
            onChange={(test) => test && keep({ ...condition, test })}
          />
          {isSelect(asked) && !asked.source ? (
            <Picker
              bare
              label={t('Answer')}
              options={choicesOf(asked)}
              value={condition.value}
              onChange={(value) => keep({ ...condition, value: value ?? '' })}
            />
          ) : (
            <Input
              bare
              label={t('Answer')}
              value={condition.value}
              onChangeText={(value) => keep({ ...condition, value: value.replaceAll("'", '’') })}
            />
          )}
        </>
      )}
    </Column>
  );
}
