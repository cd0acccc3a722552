import { chaptersOf, groupOf, progressOf, type Chapter, type Progress } from '@trace/domain/forms/chapters';
import { sayFlaw } from '@trace/domain/forms/flaws';
import type { Filling } from '@trace/domain/forms/filling';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import List from 'lucide-react-native/icons/list';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { plural, t } from '~/i18n/t';
import { Button, IconButton, type Action } from '~/ui/button';
import { Dialog } from '~/ui/dialog';
import { Icon } from '~/ui/icon';
import { Item } from '~/ui/item';
import { Column, Row, useWidth } from '~/ui/layout';
import { Meter, Notice } from '~/ui/status';
import { Heading, Text } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { Questions, type QuestionsProps } from '../questions/questions';
import { Scrolling, useScrolling } from '../questions/scrolling';

type Shown = Progress & { chapter: Chapter; index: number; title: string };

/** From this width on, the list of chapters stands beside the questions. */
const LIST_BESIDE_FROM = 860;

function ChapterList({
  shown,
  current,
  marksFaults,
  onPick,
}: {
  shown: Shown[];
  current: Shown;
  marksFaults: boolean;
  onPick: (index: number) => void;
}): ReactNode {
  return shown.map(({ index, title, asked, answered, faulty }) => {
    const isDone = faulty.length === 0 && (answered > 0 || index < current.index);
    const isFaulty = faulty.length > 0 && (marksFaults || index < current.index);
    return (
      <Item
        key={index}
        title={title}
        detail={asked > 0 ? t('{{answered}} of {{asked}} answered', { answered, asked }) : undefined}
        leading={
          <Icon
            glyph={isFaulty ? CircleAlert : isDone ? CircleCheck : Circle}
            color={isFaulty ? 'bad' : isDone ? 'good' : 'border'}
          />
        }
        isSelected={index === current.index}
        onPress={() => onPick(index)}
      />
    );
  });
}

interface Props extends Pick<QuestionsProps, 'onChange'> {
  filling: Filling;
  /** Its place among all of the form's chapters, whether they are relevant or not. */
  chapter: number;
  onChapter: (chapter: number) => void;
  /** The last chapter's main action. It runs only once every answer is in order. */
  finish: Action;
}

/** A form, a chapter at a time. It fills the room that it is given. */
export function Chapters({ filling, chapter, onChapter, onChange, finish }: Props): ReactNode {
  const styles = useStyles();
  const [width, onLayout] = useWidth();
  const chapters = useMemo(() => chaptersOf(filling.form), [filling.form]);
  const shown = chapters
    .map((each, index) => ({ ...progressOf(filling, each), chapter: each, index }))
    .filter(({ isShown }) => isShown)
    .map((each, place): Shown => {
      const title = filling.root.say(each.chapter.title) || t('Part {{number}}', { number: place + 1 });
      return { ...each, title: each.chapter.part ? `${title} (${each.chapter.part})` : title };
    });
  const current = shown.find(({ index }) => index >= chapter) ?? shown.at(-1);
  const [isListOpen, setListOpen] = useState(false);
  const [check, setCheck] = useState<{ chapter: number; isOfAll: boolean }>();
  const { scroller, page, scrolling } = useScrolling(check);

  if (!current) return <Notice tone="neutral">{t('The form has no questions.')}</Notice>;
  const place = shown.indexOf(current);
  const before = shown[place - 1];
  const after = shown[place + 1];
  const group = groupOf(filling, current.chapter);
  const isChecked = check?.chapter === current.index;
  function goOn({ index }: Shown): void {
    const stop = (after ? [shown[place] as Shown] : shown).find(({ faulty }) => faulty.length > 0);
    if (stop) setCheck({ chapter: stop.index, isOfAll: !after || Boolean(check?.isOfAll) });
    if (stop ?? after) onChapter((stop ?? after)?.index ?? index);
    else if (!filling.failure) void finish.onPress?.();
  }
  const list = (
    <ChapterList
      {...{ shown, current }}
      marksFaults={Boolean(check?.isOfAll)}
      onPick={(index) => (setListOpen(false), onChapter(index))}
    />
  );
  const isBeside = width >= LIST_BESIDE_FROM && shown.length > 1;

  return (
    <Row fill gap={16} align="stretch" onLayout={onLayout}>
      {isBeside && <ScrollView style={[styles.sheet, styles.list]}>{list}</ScrollView>}
      <Column fill style={[styles.sheet, styles.main, width < 500 && styles.flush]}>
        <Column gap={8} style={styles.head}>
          <Row>
            <Column fill>
              <Text variant="small">
                {t('Chapter {{number}} of {{total}}', { number: place + 1, total: shown.length })}
              </Text>
              <Heading aria-live="polite" numberOfLines={2}>
                {current.title}
              </Heading>
            </Column>
            {!isBeside && shown.length > 1 && (
              <IconButton label={t('Chapters')} icon={List} onPress={() => setListOpen(true)} />
            )}
          </Row>
          <Meter share={(place + current.answered / Math.max(current.asked, 1)) / shown.length} />
        </Column>
        <ScrollView key={current.index} ref={scroller} keyboardShouldPersistTaps="handled">
          <View ref={page} collapsable={false} style={styles.page}>
            {filling.failure && <Notice tone="bad">{sayFlaw(filling.failure, t)}</Notice>}
            <Scrolling value={scrolling}>
              {group && (
                <Questions
                  group={group}
                  slots={current.chapter.slots}
                  showsMissing={isChecked}
                  onChange={onChange}
                />
              )}
            </Scrolling>
          </View>
        </ScrollView>
        <Column gap={8} style={styles.foot}>
          {isChecked && current.faulty.length > 0 && (
            <Text role="status" variant="label" color="bad">
              {plural(
                current.faulty.length,
                '{{count}} answer here is missing or not allowed.',
                '{{count}} answers here are missing or not allowed.',
              )}
            </Text>
          )}
          <Row>
            {before && (
              <Button label={t('Previous')} icon={ArrowLeft} onPress={() => onChapter(before.index)} />
            )}
            <Column fill>
              <Button
                kind="primary"
                {...(after ? { label: t('Next') } : finish)}
                onPress={() => goOn(current)}
              />
            </Column>
          </Row>
        </Column>
      </Column>
      {isListOpen && (
        <Dialog tall title={t('Chapters')} onClose={() => setListOpen(false)}>
          <ScrollView>{list}</ScrollView>
        </Dialog>
      )}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  list: { flexGrow: 0, width: 300 },
  main: { maxWidth: 720, overflow: 'hidden' },
  flush: { borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0, borderBottomWidth: 0 },
  head: { paddingHorizontal: 16, paddingTop: 10, paddingBottom: 8 },
  page: { gap: 16, padding: 16, paddingBottom: 32 },
  foot: { paddingHorizontal: 16, paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.line },
}));
