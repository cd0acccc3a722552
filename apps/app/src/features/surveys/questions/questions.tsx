import { canAddTurn, isShown } from '@trace/domain/forms/chapters';
import type { Slot } from '@trace/domain/forms/compile';
import { isQuestion, MAX_REPEATS } from '@trace/domain/forms/definition';
import type { Field } from '@trace/domain/forms/field';
import type { Filling } from '@trace/domain/forms/filling';
import { wallClock } from '@trace/domain/forms/xpath/dates';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { use, useCallback, useState, type ReactNode } from 'react';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Icon } from '~/ui/icon';
import { Column, Row } from '~/ui/layout';
import { confirm } from '~/ui/overlays';
import { Heading, Text } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';
import { answerText } from '../answer-text';
import { Question } from './question';
import { Anchor, Scrolling } from './scrolling';

export interface QuestionsProps {
  /** The group or turn that the slots lie in, such as a filling's `root`. */
  group: Field;
  /** All of the group's, unless given. */
  slots?: readonly Slot[];
  /** Also marks required questions that have no answer yet. */
  showsMissing: boolean;
  /** Works as a state's setter does. Keep it the same function from one render to the next. */
  onChange: (change: (filling: Filling) => Filling) => void;
}

const isIn =
  (turn: Field) =>
  (field: Field): boolean =>
    field.key.startsWith(`${turn.key}/`);

function summaryOf(turn: Field): string {
  const { form, fields, language } = turn.filling;
  const asked = fields.filter(isIn(turn)).filter(({ item }) => isQuestion(item));
  const answered = asked.filter((field) => field.text());
  return dotted(
    ...answered.slice(0, 2).map((field) => answerText(form, field.item, field.text(), language)),
    t('{{answered}} of {{asked}} answered', { answered: answered.length, asked: asked.length }),
  );
}

/** One turn is open at a time, so a household of twenty is as quick as one of two. */
function Repeat({ group, slot, ...props }: Omit<QuestionsProps, 'slots'> & { slot: Slot }): ReactNode {
  const styles = useStyles();
  const { showsMissing, onChange } = props;
  const turns = group.fieldsOf(slot).filter(({ isRelevant }) => isRelevant);
  const isFaulty = (turn: Field): boolean => showsMissing && group.filling.faulty.some(isIn(turn));
  const [opened, setOpened] = useState<number>();
  const { check = showsMissing } = use(Scrolling);
  const [checked, setChecked] = useState<unknown>();
  if (checked !== check) {
    setChecked(check);
    setOpened(turns.find(isFaulty)?.position ?? opened);
  }
  // The turn that was last tapped open. It is scrolled into view, since closing the turn above it would move
  // it out of sight.
  const [tapped, setTapped] = useState<number>();
  const turnTo = (position: number | undefined): void => (setOpened(position), setTapped(position));
  const open = opened ?? turns[0]?.position;

  async function remove({ key }: Field): Promise<void> {
    const question = {
      title: t('Remove this entry?'),
      text: t('Its answers are removed with it.'),
      yes: t('Remove'),
    };
    if (await confirm({ ...question, destructive: true })) onChange((filling) => filling.removeTurn(key));
  }
  function add(): void {
    const { key, position } = group.nextTurn(slot);
    onChange((filling) => filling.addTurn(key, wallClock(new Date())));
    turnTo(position);
  }
  const name = group.say(slot.item.label);
  return (
    <Column gap={8}>
      {turns.map((turn) => (
        <Column key={turn.key} style={styles.turn}>
          {turn.position === tapped && <Anchor to="reveal" />}
          <Touchable
            aria-expanded={turn.position === open}
            onPress={() => turnTo(turn.position === open ? 0 : turn.position)}
            style={styles.head}
          >
            <Text variant="label" color="primary" align="center" style={styles.number}>
              {turn.position}
            </Text>
            <Column fill>
              <Text variant="strong" numberOfLines={2}>
                {turn.say(slot.item.label) || t('Entry {{number}}', { number: turn.position })}
              </Text>
              <Text variant="small" numberOfLines={1}>
                {summaryOf(turn)}
              </Text>
            </Column>
            {isFaulty(turn) && <Icon glyph={CircleAlert} color="bad" />}
            <Icon glyph={turn.position === open ? ChevronUp : ChevronDown} />
          </Touchable>
          {turn.position === open && (
            <Column gap={16} style={styles.body}>
              <Questions group={turn} {...props} />
              <Row wrap justify="space-between">
                {!slot.formulas.repeat_count && (
                  <Button
                    kind="quiet"
                    destructive
                    label={t('Remove')}
                    icon={Trash}
                    onPress={() => remove(turn)}
                  />
                )}
                {turn !== turns.at(-1) && (
                  <Button
                    label={t('Next entry')}
                    onPress={() => turnTo(turns[turns.indexOf(turn) + 1]?.position)}
                  />
                )}
              </Row>
            </Column>
          )}
        </Column>
      ))}
      {turns.length < MAX_REPEATS && canAddTurn(group, slot) && (
        <Button label={name ? t('Add: {{name}}', { name }) : t('Add an entry')} icon={Plus} onPress={add} />
      )}
    </Column>
  );
}

/** The relevant questions, notes, groups and repeats among some slots. */
export function Questions({
  group,
  slots = group.slot.children,
  showsMissing,
  onChange,
}: QuestionsProps): ReactNode {
  const props = { showsMissing, onChange };
  const onAnswer = useCallback(
    (key: string, text: string) => {
      const now = wallClock(new Date());
      onChange((filling) => filling.answer(key, text, now));
    },
    [onChange],
  );
  function draw(slot: Slot): ReactNode {
    const key = `${group.slot.children.indexOf(slot)} ${slot.item.name}`;
    if (slot.item.type === 'repeat') return <Repeat key={key} {...{ group, slot }} {...props} />;
    const field = group.fieldsOf(slot)[0] as Field;
    if (slot.item.type !== 'group') return <Question key={key} {...{ field, showsMissing, onAnswer }} />;
    const title = field.say(slot.item.label);
    return (
      <Column key={key} gap={12}>
        {title ? (
          <Heading level={3} color="primary">
            {title}
          </Heading>
        ) : null}
        <Questions group={field} {...props} />
      </Column>
    );
  }
  return <Column gap={24}>{slots.filter((slot) => isShown(group, slot)).map(draw)}</Column>;
}

const useStyles = makeStyles((colors) => ({
  turn: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  number: {
    minWidth: 28,
    paddingVertical: 5,
    overflow: 'hidden',
    borderRadius: 14,
    backgroundColor: colors.primarySoft,
  },
  body: { padding: 12, paddingTop: 16, borderTopWidth: 1, borderTopColor: colors.line },
}));
