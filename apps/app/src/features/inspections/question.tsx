import { ANSWER_VALUES, type Answer, type AnswerValue } from '@trace/domain/inspections/records';
import type { Requirement } from '@trace/domain/standards/records';
import type { ReactNode } from 'react';
import { PhotosInput } from '~/features/photos/photos-input';
import { ANSWER_LOOKS, CRITICAL } from '~/features/standards/labels';
import { t } from '~/i18n/t';
import { Icon } from '~/ui/icon';
import { Input } from '~/ui/input';
import { Column, Row } from '~/ui/layout';
import { Badge } from '~/ui/status';
import { Heading, Text } from '~/ui/text';
import { makeStyles, radius, useColors } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';

export type Reply = Partial<Omit<Answer, 'requirement_id'>>;

interface Props {
  requirement: Requirement;
  reply: Reply;
  /** An answer that takes no tap just now. */
  resting?: AnswerValue;
  onAnswer: (value: AnswerValue) => void;
  onNote: (change: Reply) => void;
}

export function Question({ requirement, reply, resting, onAnswer, onNote }: Props): ReactNode {
  const [styles, colors] = [useStyles(), useColors()];
  return (
    <>
      <Column gap={8} style={styles.wording}>
        <Row>
          <Text variant="strong" color="muted">
            {requirement.code}
          </Text>
          {requirement.critical && <Badge {...CRITICAL} />}
        </Row>
        <Heading aria-live="polite" style={styles.text}>
          {requirement.text}
        </Heading>
      </Column>
      <Row role="radiogroup" aria-label={t('Answer')} align="stretch">
        {ANSWER_VALUES.map((value) => {
          const { label, tone, icon } = ANSWER_LOOKS[value];
          const isChosen = reply.value === value;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isChosen}
              disabled={value === resting}
              highlight="none"
              onPress={() => onAnswer(value)}
              style={[
                styles.answer,
                isChosen && {
                  borderWidth: 2,
                  borderColor: colors[tone],
                  backgroundColor: colors[`${tone}Soft`],
                },
              ]}
            >
              <Icon glyph={icon} color={tone} size={26} />
              <Text variant="strong" align="center">
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Input
        label={t('Comment')}
        optional
        multiline
        maxLength={4000}
        value={reply.comment ?? ''}
        onChangeText={(comment) => onNote({ comment })}
      />
      <PhotosInput value={reply.photo_keys} onChange={(photo_keys) => onNote({ photo_keys })} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  // Tall enough for most wordings, so that the answers stay under the thumb from one to the next.
  wording: { minHeight: 144 },
  text: { fontSize: 20, lineHeight: 28 },
  answer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 92,
    padding: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
