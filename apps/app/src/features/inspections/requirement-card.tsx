import { ANSWER_VALUES, type AnswerValue } from '@trace/domain/inspections/records';
import type { Requirement } from '@trace/domain/standards/records';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { useState, type ReactNode } from 'react';
import { PhotosInput } from '~/features/photos/photos-input';
import { ANSWER_LOOKS, CRITICAL } from '~/features/standards/labels';
import { Question } from '~/features/surveys/questions/question';
import { sayProblem, t } from '~/i18n/t';
import { IconButton } from '~/ui/button';
import { Card } from '~/ui/card';
import { Icon } from '~/ui/icon';
import { Input } from '~/ui/input';
import { Column, Row } from '~/ui/layout';
import { Badge, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { makeStyles, radius, useColors } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';
import type { FilledLine } from './sheet';
import type { Reply } from './visit';

interface Props {
  line: FilledLine;
  /** The inspector has tried to move on, so what is missing is marked. */
  showsGaps: boolean;
  takesPhotos: boolean;
  onReply: (change: Reply) => void;
  onValue: (key: string, text: string) => void;
}

function AnswerChoice({
  code,
  value: chosen,
  onChange,
}: {
  code: string;
  value?: AnswerValue;
  onChange: (value: AnswerValue) => void;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Row role="radiogroup" aria-label={t('Answer to {{code}}', { code })} align="stretch">
      {ANSWER_VALUES.map((value) => {
        const { label, tone, icon } = ANSWER_LOOKS[value];
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={chosen === value}
            highlight="none"
            onPress={() => onChange(value)}
            style={[
              styles.answer,
              chosen === value && {
                borderWidth: 2,
                borderColor: colors[tone],
                backgroundColor: colors[`${tone}Soft`],
              },
            ]}
          >
            <Icon glyph={icon} color={tone} size={20} />
            <Text variant="label" align="center">
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function RequirementCard({ line, showsGaps, takesPhotos, onReply, onValue }: Props): ReactNode {
  const styles = useStyles();
  const [isNoting, setNoting] = useState(false);
  const { requirement, alike, outcome, reply, asked, gap } = line;
  const code = [...new Set(alike.map((each) => each.code))].join(' · ');
  const needs = (kind: Requirement['evidence']): boolean =>
    reply.value !== 'na' && alike.some(({ evidence }) => evidence === kind);
  const hasNotes =
    isNoting || reply.value === 'no' || Boolean(reply.comment) || Boolean(reply.photo_keys?.length);
  const isShownAbove = gap?.code === 'supporting_answer_wrong' && asked.some(({ field }) => field.fault);
  return (
    <Card>
      <Column gap={6}>
        <Row style={styles.head}>
          <Row wrap fill>
            <Text variant="strong" color="muted">
              {code}
            </Text>
            {alike.some(({ critical }) => critical) && <Badge {...CRITICAL} />}
          </Row>
          {outcome.applies && !hasNotes && (
            <IconButton
              icon={MessageSquarePlus}
              label={takesPhotos ? t('Add a comment or photo') : t('Add a comment')}
              onPress={() => setNoting(true)}
            />
          )}
        </Row>
        <Text variant="strong" color={outcome.applies ? 'ink' : 'muted'} style={styles.text}>
          {requirement.text}
        </Text>
        {outcome.applies &&
          [...new Set(alike.flatMap(({ guidance }) => guidance ?? []))].map((text) => (
            <Text key={text} color="muted">
              {text}
            </Text>
          ))}
      </Column>
      {asked.map((each) => (
        <Question
          key={each.key}
          field={each.field}
          showsMissing={showsGaps}
          onAnswer={(_, text) => onValue(each.key, text)}
        />
      ))}
      {outcome.calculated ? (
        reply.value && (
          <Row wrap aria-live="polite">
            <Badge {...ANSWER_LOOKS[reply.value]} />
            <Text variant="small">{t('Follows from the answers given')}</Text>
          </Row>
        )
      ) : (
        <AnswerChoice code={code} value={reply.value} onChange={(value) => onReply({ value })} />
      )}
      {outcome.applies && (
        <>
          {(hasNotes || needs('comment')) && (
            <Input
              label={t('Comment')}
              optional={!needs('comment')}
              multiline
              maxLength={4000}
              value={reply.comment ?? ''}
              onChangeText={(comment) => onReply({ comment })}
            />
          )}
          {needs('photo') && <Text variant="small">{t('A photo is needed as evidence.')}</Text>}
          {takesPhotos && (hasNotes || needs('photo')) && (
            <PhotosInput value={reply.photo_keys} onChange={(photo_keys) => onReply({ photo_keys })} />
          )}
        </>
      )}
      {showsGaps && gap && !isShownAbove && <Notice tone="warn">{sayProblem(gap)}</Notice>}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  // The head is as tall as its button, so that nothing moves when the button disappears.
  head: { minHeight: 48, marginVertical: -10, marginRight: -10 },
  text: { fontSize: 17, lineHeight: 24 },
  answer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 64,
    padding: 4,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
