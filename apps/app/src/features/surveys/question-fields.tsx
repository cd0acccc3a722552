import { compileForm, type Slot } from '@trace/domain/forms/compile';
import { holdsValue, own, wordsIn } from '@trace/domain/forms/definition';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { PickerField, TextField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { readForm, useFormHeads } from './queries';

interface Props {
  form: Form;
  /** Whether a question may be chosen. */
  fits?: (slot: Slot) => boolean;
  withAnswer: boolean;
  optional?: boolean;
}

/** Chooses one question of a published form as `family_id` and `question`, and perhaps one `answer` to it. */
export function QuestionFields({ form, fits = () => true, withAnswer, optional }: Props): ReactNode {
  const published = useFormHeads()?.filter(({ state }) => state === 'published');
  const [familyId, name] = form.state.watch(['family_id', 'question']) as (string | null | undefined)[];
  const formId = published?.find(({ family_id }) => family_id === familyId)?.id;
  const definition = useLocal(['form', formId], (db) => readForm(db, formId))?.definition;
  const items = definition
    ? compileForm(definition)
        .slots.filter((slot) => holdsValue(slot.item) && fits(slot))
        .map(({ item }) => item)
    : [];
  const choices = own(definition?.lists, items.find((item) => item.name === name)?.list ?? '');

  return (
    <>
      <PickerField
        form={form}
        name="family_id"
        label={t('Form')}
        optional={optional}
        options={published?.map((each) => ({ value: each.family_id, label: each.name }))}
      />
      {familyId && (
        <PickerField
          form={form}
          name="question"
          label={t('Question')}
          options={items.map((item) => ({
            value: item.name,
            label: wordsIn(item.label) || item.name,
            detail: item.name,
          }))}
        />
      )}
      {familyId &&
        name &&
        withAnswer &&
        (choices ? (
          <PickerField
            form={form}
            name="answer"
            label={t('Answer')}
            options={choices.map((choice) => ({
              value: choice.name,
              label: wordsIn(choice.label) || choice.name,
            }))}
          />
        ) : (
          <TextField form={form} name="answer" label={t('Answer')} />
        ))}
    </>
  );
}
