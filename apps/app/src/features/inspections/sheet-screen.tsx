import type { Answer } from '@trace/domain/inspections/records';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import List from 'lucide-react-native/icons/list';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { ACTION_LOOKS, CRITICAL } from '~/features/standards/labels';
import { FormFailure, saveAction, useField } from '~/forms/fields';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { useJustNow } from '~/ui/double-tap';
import { Item } from '~/ui/item';
import { Column, Row } from '~/ui/layout';
import { confirm } from '~/ui/overlays';
import { OptionsDialog } from '~/ui/picker';
import { goBack, Screen } from '~/ui/screen';
import { Badge, Meter } from '~/ui/status';
import { Heading, Text } from '~/ui/text';
import { RequirementCard } from './requirement-card';
import { fillSheet, outcomesIn, type FilledLine, type Sheet } from './sheet';
import { NOT_BEGUN, stamped, usePosition, type Reply, type Visit } from './visit';

interface Props {
  title: string;
  subtitle: string;
  back: string;
  /** The form whose field `visit` holds the answers so far. */
  form: Form;
  sheet: Sheet;
  /** An organization that assesses itself takes no photos or position, and its questions are of today. */
  isSelfAssessment?: boolean;
  submit: string;
  /** What the last screen shows above the list of what was not met. */
  summary: (visit: Visit, answers: Answer[], change: (patch: Partial<Visit>) => void) => ReactNode;
}

const isDone = ({ gap }: FilledLine): boolean => !gap;
const sayProgress = (lines: readonly FilledLine[]): string =>
  t('{{count}} of {{total}} answered', { count: lines.filter(isDone).length, total: lines.length });

/** Runs one or more checklists a chapter at a time. */
export function SheetScreen({
  form,
  sheet,
  isSelfAssessment,
  submit,
  summary,
  ...heading
}: Props): ReactNode {
  const today = useToday();
  const [isListing, setListing] = useState(false);
  const [showsGaps, setShowsGaps] = useState(false);
  const [field] = useField<Visit>(form, 'visit');
  const visit = field.value ?? NOT_BEGUN;
  const position = usePosition(!visit.position && !isSelfAssessment);
  const day = (!isSelfAssessment && visit.date) || today;
  const outcomes = outcomesIn(sheet, visit.values, day);
  const pages = fillSheet(sheet, outcomes, visit.replies);
  const all = pages.flat();
  const place = Math.min(visit.chapter ?? 0, pages.length);
  const lines = pages[place];
  const firstOpen = pages.findIndex((page) => !page.every(isDone));

  // The visit is read from the form and not from this render, because a photo arrives well after the tap that
  // asked for it.
  const change = (edit: (current: Visit) => Visit): void =>
    field.onChange(edit(form.state.getValues('visit') as Visit));
  const onValue = (key: string, text: string): void =>
    change((current) => ({
      ...stamped(current, today, position),
      values: { ...current.values, [key]: text },
    }));
  const onReply = (id: string, reply: Reply): void =>
    change((current) => ({
      ...stamped(current, today, position),
      replies: { ...current.replies, [id]: { ...current.replies[id], ...reply } },
    }));
  // The button that submits appears where Next was. It is disabled for a moment, so that a double tap does
  // not submit.
  const [hasJustTurned, setTurned] = useJustNow<boolean>();
  function goTo(chapter: number, marksGaps = false): void {
    setTurned(true);
    setShowsGaps(marksGaps);
    change((current) => ({ ...current, chapter }));
  }
  async function discard(): Promise<void> {
    const question = {
      title: t('Discard these answers?'),
      text: t('They have not been sent.'),
      yes: t('Discard'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    form.draft?.discard();
    goBack(heading.back);
  }

  const finish =
    firstOpen < 0
      ? { ...saveAction(form, submit), disabled: hasJustTurned }
      : { label: t('Go to the first unanswered'), onPress: () => goTo(firstOpen, true) };
  const failed = pages.flatMap((page, chapter) =>
    page.filter(({ reply }) => reply.value === 'no').map((line) => ({ ...line, chapter })),
  );
  return (
    <Screen
      // Each chapter starts at its top.
      key={place}
      kind="form"
      {...heading}
      primary={
        lines
          ? { label: lines.every(isDone) ? t('Next') : t('Skip for now'), onPress: () => goTo(place + 1) }
          : finish
      }
      actions={[
        Boolean(visit.begun_at) && { label: t('Discard'), icon: Trash, destructive: true, onPress: discard },
      ]}
    >
      <Column gap={4}>
        <Meter share={all.filter(isDone).length / all.length} />
        <Row justify="space-between" gap={0} wrap>
          <Button
            kind="quiet"
            label={t('Previous')}
            icon={ArrowLeft}
            disabled={place === 0}
            onPress={() => goTo(place - 1)}
          />
          <Button kind="quiet" label={sayProgress(all)} icon={List} onPress={() => setListing(true)} />
        </Row>
      </Column>
      <Column gap={2}>
        {lines && pages.length > 1 && (
          <Text variant="small">
            {t('Chapter {{number}} of {{total}}', { number: place + 1, total: pages.length })}
          </Text>
        )}
        <Heading aria-live="polite">
          {sheet.pages[place]?.title ?? (firstOpen < 0 ? t('Ready to submit') : t('Not finished yet'))}
        </Heading>
      </Column>
      {lines?.map((line) => (
        <RequirementCard
          key={line.requirement.id}
          takesPhotos={!isSelfAssessment}
          onReply={(reply) => onReply(line.requirement.id, reply)}
          {...{ line, showsGaps, onValue }}
        />
      ))}
      {!lines && failed.length > 0 && (
        <Card list title={t('Not met')}>
          {failed.map(({ requirement: { id, code, text }, alike, chapter }) => (
            <Item
              key={id}
              title={code}
              detail={text}
              trailing={alike.some(({ critical }) => critical) && <Badge {...CRITICAL} />}
              onPress={() => goTo(chapter)}
            />
          ))}
        </Card>
      )}
      {!lines &&
        summary(
          visit,
          all.flatMap(({ answers }) => answers),
          (patch) => change((current) => ({ ...current, ...patch })),
        )}
      <FormFailure form={form} />
      <Text variant="small">{t('Each answer is kept on this device. You can leave, and go on later.')}</Text>
      {isListing && (
        <OptionsDialog
          title={t('Chapters')}
          value={String(place)}
          options={pages.map((page, index) => ({
            value: String(index),
            label: sheet.pages[index]?.title ?? '',
            detail: sayProgress(page),
            trailing: page.every(isDone) && <Badge {...ACTION_LOOKS.done} />,
          }))}
          onPick={(index) => goTo(Number(index))}
          onClose={() => setListing(false)}
        />
      )}
    </Screen>
  );
}
