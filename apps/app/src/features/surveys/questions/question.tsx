import { isSelect, type Choice, type ItemType, type QuestionType } from '@trace/domain/forms/definition';
import type { Field } from '@trace/domain/forms/field';
import { memo, useState, type ReactNode } from 'react';
import { PhotosInput } from '~/features/photos/photos-input';
import { msg, t } from '~/i18n/t';
import type { Option } from '~/ui/choice';
import { Column } from '~/ui/layout';
import { Text } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { answerText } from '../answer-text';
import { Acknowledgement, OneChoice, SeveralChoices } from './choices';
import { PlaceAnswer } from './place';
import type { ControlProps } from './props';
import { Anchor } from './scrolling';
import { SignatureInput } from './signature-input';
import { DayAnswer, MomentAnswer, NumberAnswer, TextAnswer } from './typed';

const CONTROLS: Record<QuestionType, (props: ControlProps) => ReactNode> = {
  text: TextAnswer,
  integer: NumberAnswer,
  decimal: NumberAnswer,
  date: DayAnswer,
  time: MomentAnswer,
  datetime: MomentAnswer,
  select_one: OneChoice,
  select_multiple: SeveralChoices,
  acknowledge: Acknowledgement,
  image: ({ value, error, onChange }) => (
    <PhotosInput
      max={1}
      error={error}
      value={value ? [value] : []}
      onChange={([key]) => onChange(key ?? '')}
    />
  ),
  signature: ({ label, value, error, onChange }) => (
    <SignatureInput bare {...{ label, value, error, onChange }} />
  ),
  geopoint: PlaceAnswer,
  geotrace: PlaceAnswer,
  geoshape: PlaceAnswer,
};

const WRONG_TYPE: Partial<Record<ItemType, string>> = {
  integer: msg('Give a whole number.'),
  decimal: msg('Give a number.'),
  date: msg('Give the day, the month and the year.'),
  time: msg('Give the time as hours and minutes.'),
  datetime: msg('Give both the day and the time.'),
  geotrace: msg('A line needs at least two points.'),
  geoshape: msg('A shape needs at least three points.'),
};

export function faultText(field: Field): string | undefined {
  const { item, fault } = field;
  if (fault === 'missing') return field.say(item.required_message) || t('This needs an answer.');
  if (fault === 'choice') return t('An earlier answer has ruled this choice out. Choose again.');
  if (fault === 'type') return t(WRONG_TYPE[item.type] ?? msg('This answer is not allowed. Check it.'));
  return fault && (field.say(item.constraint_message) || t('This answer is not allowed. Check it.'));
}

const optionsKept = new WeakMap<readonly Choice[], { language: string; options: Option[] }>();
const NONE: Option[] = [];

function optionsOf(field: Field): Option[] {
  if (!isSelect(field.item)) return NONE;
  const [{ choices }, { language }] = [field, field.filling];
  const kept = optionsKept.get(choices);
  if (kept?.language === language) return kept.options;
  const options = choices.map(({ name, label }) => ({ value: name, label: field.say(label) || name }));
  const namesAnswers = choices.some(({ label }) => Object.values(label).some((text) => text.includes('${')));
  if (!namesAnswers) optionsKept.set(choices, { language, options });
  return options;
}

interface Drawn extends Omit<ControlProps, 'onChange'> {
  fieldKey: string;
  hint: string;
  /** The answer in words, where it cannot be changed. */
  fixed: string | undefined;
  /** Whether the error is shown even while the field is being typed in. */
  insists: boolean;
  onAnswer: (key: string, text: string) => void;
}

/** Takes plain values only, so an answer draws again just the questions that it changed. */
const DrawnQuestion = memo(function DrawnQuestion({
  fieldKey,
  hint,
  fixed,
  insists,
  error,
  onAnswer,
  ...props
}: Drawn): ReactNode {
  const styles = useStyles();
  const { item, label, value, isRequired } = props;
  const [isTyping, setTyping] = useState(false);
  const Control = CONTROLS[item.type as QuestionType];
  const isNote = item.type === 'note';
  const isTyped = [TextAnswer, NumberAnswer, MomentAnswer, DayAnswer].includes(Control);
  return (
    <Column
      gap={8}
      style={isNote && styles.note}
      onFocus={() => isTyped && setTyping(true)}
      onBlur={() => setTyping(false)}
    >
      <Column gap={2}>
        {insists && <Anchor to="mark" />}
        {label ? (
          <Text variant={isNote ? 'body' : 'strong'} style={!isNote && styles.label}>
            {label}
            {isRequired && fixed === undefined && (
              <Text color="bad" aria-label={t('Required')}>
                {'\u00a0*'}
              </Text>
            )}
          </Text>
        ) : null}
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Column>
      {fixed === undefined ? (
        <Control
          {...props}
          error={insists || (value && !isTyping) ? error : undefined}
          onChange={(text) => onAnswer(fieldKey, text)}
        />
      ) : (
        (!isNote || fixed !== '') && <Text style={!isNote && styles.note}>{fixed || '–'}</Text>
      )}
      {fixed !== undefined && error ? (
        <Text role="alert" variant="label" color="bad">
          {error}
        </Text>
      ) : null}
    </Column>
  );
});

interface Props {
  field: Field;
  /** Also marks a required question that has no answer yet. */
  showsMissing: boolean;
  /** Keep it the same function from one render to the next. */
  onAnswer: (key: string, text: string) => void;
}

/** One question or note, with its control and what is wrong with its answer. */
export function Question({ field, showsMissing, onAnswer }: Props): ReactNode {
  const { item, filling, key, isRequired } = field;
  const value = field.text();
  const isFixed = item.type === 'note' || field.isReadOnly;
  return (
    <DrawnQuestion
      {...{ item, value, isRequired, onAnswer }}
      fieldKey={key}
      label={field.say(item.label) || (item.type === 'note' ? '' : item.name)}
      hint={field.say(item.hint)}
      options={optionsOf(field)}
      fixed={isFixed ? answerText(filling.form, item, value, filling.language) : undefined}
      error={filling.faulty.includes(field) ? faultText(field) : undefined}
      insists={showsMissing && filling.faulty.includes(field)}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  label: { fontSize: 16, lineHeight: 23 },
  note: { padding: 12, borderRadius: radius.control, backgroundColor: colors.sunken },
}));
