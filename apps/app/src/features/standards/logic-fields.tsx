import type { Requirement, SupportingQuestion } from '@trace/domain/standards/records';
import { fold } from '@trace/domain/values/text';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { CheckField, PickerField, TextField, useField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { Input } from '~/ui/input';
import { Row } from '~/ui/layout';
import { Text } from '~/ui/text';
import { SUPPORTING_LABELS } from './labels';

/** A name that expressions can use, made from words. */
const nameFrom = (label: string): string =>
  fold(label)
    .replace(/[^a-z0-9]+/g, '_')
    .replace(/^_|_$/g, '')
    .slice(0, 50);

/** Typed as one on each line. A choice's name follows from its words. */
function Choices({ form, name }: { form: Form; name: string }): ReactNode {
  const [{ value, onChange, error }] = useField<SupportingQuestion['choices']>(form, name);
  const [typed, setTyped] = useState(value?.map(({ label }) => label).join('\n') ?? '');
  function change(text: string): void {
    setTyped(text);
    const labels = new Set(
      text
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean),
    );
    onChange(
      [...labels].map(
        (label, index) =>
          value?.find((choice) => choice.label === label) ?? {
            label,
            name: nameFrom(label) || `choice${index + 1}`,
          },
      ),
    );
  }
  const hint = value?.length
    ? t('In expressions: {{names}}', { names: value.map((choice) => `'${choice.name}'`).join(', ') })
    : t('One on each line.');
  return <Input label={t('Choices')} multiline value={typed} onChangeText={change} {...{ hint, error }} />;
}

const EXPRESSION = { optional: true, autoCapitalize: 'none', autoCorrect: false } as const;

function QuestionFields({
  form,
  index,
  onRemove,
}: {
  form: Form;
  index: number;
  onRemove: () => void;
}): ReactNode {
  const at = `questions.${index}`;
  const { type, name } = form.state.watch(at) as SupportingQuestion;
  return (
    <Card
      title={t('Question {{number}}', { number: index + 1 })}
      tool={{ label: t('Remove the question'), icon: Trash, onPress: onRemove }}
    >
      <TextField form={form} name={`${at}.label`} label={t('Question')} />
      <PickerField
        form={form}
        name={`${at}.type`}
        label={t('Kind of answer')}
        options={optionsOf(SUPPORTING_LABELS)}
      />
      {type.startsWith('select') && <Choices form={form} name={`${at}.choices`} />}
      <TextField
        form={form}
        name={`${at}.name`}
        label={t('Short name')}
        autoCapitalize="none"
        hint={t('In expressions: {{names}}', { names: `\${${name ?? ''}}` })}
      />
      <TextField form={form} name={`${at}.relevant`} label={t('Asked when')} {...EXPRESSION} />
      <TextField
        form={form}
        name={`${at}.constraint`}
        label={t('Valid when')}
        placeholder=". >= 0"
        {...EXPRESSION}
      />
      <CheckField form={form} name={`${at}.is_optional`} label={t('May be left blank')} />
    </Card>
  );
}

/** A requirement's supporting questions, and the two expressions that use them. */
export function LogicFields({ form, others }: { form: Form; others: readonly Requirement[] }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control: form.state.control, name: 'questions' });
  const own = (form.state.watch('questions') ?? []) as SupportingQuestion[];
  const taken = new Set([...others.flatMap(({ questions }) => questions), ...own].map(({ name }) => name));
  function add(): void {
    let number = taken.size + 1;
    while (taken.has(`q${number}`)) number++;
    append({ type: 'integer', name: `q${number}` });
  }
  const names = [...taken]
    .filter(Boolean)
    .slice(-12)
    .map((name) => `\${${name}}`)
    .join(', ');
  return (
    <>
      {fields.map(({ id }, index) => (
        <QuestionFields key={id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      <Row>
        <Button label={t('Add a supporting question')} icon={Plus} onPress={add} />
      </Row>
      {(taken.size > 0 || ['condition', 'calculation'].some((name) => form.state.getValues(name))) && (
        <>
          <Text variant="small">
            {t('Expressions are written as in an XLSForm, and can use {{names}}.', { names })}
          </Text>
          <TextField
            form={form}
            name="condition"
            label={t('Applies when')}
            placeholder="${workers} > 0"
            hint={t('Otherwise the answer is “not applicable”.')}
            {...EXPRESSION}
          />
          <TextField
            form={form}
            name="calculation"
            label={t('Met when')}
            placeholder="${contracts} >= ${workers}"
            hint={t('Without it, the inspector chooses the answer.')}
            {...EXPRESSION}
          />
        </>
      )}
    </>
  );
}
