import { chaptersOf } from '@trace/domain/forms/chapters';
import { answersOf, turnsIn } from '@trace/domain/forms/classes';
import { compileForm, REFERENCE, type Form, type Slot } from '@trace/domain/forms/compile';
import { isQuestion, own, wordsIn, type Answers, type Words } from '@trace/domain/forms/definition';
import type { FormRecord, Submission } from '@trace/domain/forms/records';
import { mayChange, readsAllOf, restoreSubmission, voidSubmission } from '@trace/domain/forms/submissions';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { Photo } from '~/features/photos/photo';
import { ReasonDialog } from '~/forms/reason-dialog';
import { useRestore } from '~/forms/use-archive';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Found } from '~/ui/found';
import { Item } from '~/ui/item';
import { Column } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { makeStyles } from '~/ui/theme';
import { answerText } from './answer-text';
import { interviewHref } from './filling/draft';
import { beginCorrection } from './filling/queries';
import { describeForm, SUBJECT_LOOKS } from './labels';
import { useSubmission } from './queries';

/** The answers as they were stored, and not worked out again: a reader may lack some that others rest on. */
function GivenAnswers({
  form,
  answers,
  language,
}: {
  form: Form;
  answers: Answers;
  language: string;
}): ReactNode {
  const styles = useStyles();
  const textIn = (known: Answers, name: string): string => {
    const text = own(known, name);
    return typeof text === 'string' ? text : '';
  };
  const say = (words: Words | undefined, known: Answers): string =>
    wordsIn(words, language).replace(REFERENCE, (_, name: string) => textIn(known, name) || '…');

  function lines({ item, children }: Slot, known: Answers): ReactNode[] {
    const within = (turn: Answers): ReactNode[] => children.flatMap((child) => lines(child, turn));
    if (item.type === 'group') return within(known);
    if (item.type === 'repeat')
      return turnsIn(known, [item.name]).flatMap((turn, index) => {
        const inner = within({ ...known, ...turn });
        return inner.length === 0 ? (
          []
        ) : (
          <Column key={`${item.name} ${index}`} gap={10} style={styles.turn}>
            <Text variant="label" color="primary">
              {item.label
                ? `${say(item.label, { ...known, ...turn })} ${index + 1}`
                : t('Entry {{number}}', { number: index + 1 })}
            </Text>
            {inner}
          </Column>
        );
      });
    const text = textIn(known, item.name);
    const label = say(item.label, known) || item.name;
    if (!text || !(isQuestion(item) || (item.type === 'calculate' && item.label))) return [];
    return [
      <Column key={item.name} gap={2}>
        <Text variant="small">{label}</Text>
        {item.type === 'image' || item.type === 'signature' ? (
          <Photo photoKey={text} label={label} />
        ) : (
          <Text variant="strong">{answerText(form, item, text, language)}</Text>
        )}
      </Column>,
    ];
  }
  return chaptersOf(form).map(({ title, slots }, index) => {
    const shown = slots.flatMap((slot) => lines(slot, answers));
    return (
      shown.length > 0 && (
        <Card key={index} title={say(title, answers) || undefined}>
          {shown}
        </Card>
      )
    );
  });
}

type Shown = Submission & { subject: string | null; filled_by: string | null };

function SubmissionDetail({ row, record }: { row: Shown; record: FormRecord }): ReactNode {
  const { db } = useDevice();
  const { user } = useWorkplace();
  const form = compileForm(record.definition);
  const [isVoiding, setVoiding] = useState(false);
  const isOwn = mayChange(user.roles, user.id, row);
  const readsAll = readsAllOf(form, user.roles);
  const restore = useRestore(restoreSubmission, isOwn && row, record.name);
  const correct = (): Promise<void> =>
    beginCorrection(db, row.id).then(() => router.push(interviewHref(row.id)));
  const subjectHref = row.plot_id
    ? `/plots/${row.plot_id}`
    : row.producer_id
      ? `/producers/${row.producer_id}`
      : row.lot_id && `/lots/${row.lot_id}`;
  return (
    <Screen
      kind="narrow"
      title={row.subject ?? record.name}
      subtitle={dotted(formatDay(row.date), row.filled_by)}
      back={`/forms/${record.id}`}
      primary={
        record.state === 'published' &&
        !row.deleted_at && {
          label: t('Fill in another'),
          icon: ClipboardPen,
          href: `/forms/fill?form=${record.id}`,
        }
      }
      actions={[
        isOwn &&
          readsAll &&
          !row.deleted_at && { label: t('Correct answers'), icon: Pencil, onPress: () => tryAction(correct) },
        isOwn &&
          !row.deleted_at && {
            label: t('Void it'),
            icon: Ban,
            destructive: true,
            onPress: () => setVoiding(true),
          },
        restore,
      ]}
    >
      {row.deleted_at ? (
        <Notice
          tone="warn"
          title={t('Void')}
          action={
            readsAll
              ? { label: t('Copy to another subject'), href: `/forms/fill?form=${record.id}&copy=${row.id}` }
              : undefined
          }
        >
          {row.reason ?? undefined}
        </Notice>
      ) : (
        row.corrected_at && (
          <Notice tone="neutral" title={t('Corrected on {{day}}', { day: formatDay(row.corrected_at) })}>
            {row.reason ?? undefined}
          </Notice>
        )
      )}
      <Card list>
        <Item
          icon={ClipboardList}
          title={record.name}
          detail={describeForm(record)}
          href={`/forms/${record.id}`}
        />
        {subjectHref && (
          <Item icon={SUBJECT_LOOKS[record.about].icon} title={row.subject ?? ''} href={subjectHref} />
        )}
      </Card>
      {!readsAll && <Text variant="small">{t('Your role does not show every answer.')}</Text>}
      <GivenAnswers form={form} answers={answersOf(row)} language={row.form_language ?? ''} />
      {isVoiding && (
        <ReasonDialog
          label={t('Void it')}
          text={t('It leaves the charts and the exports. You can restore it.')}
          command={voidSubmission}
          data={{ id: row.id }}
          onClose={() => setVoiding(false)}
        />
      )}
    </Screen>
  );
}

export function SubmissionScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useSubmission(id);
  return (
    <Found record={found} subject={id} back="/forms">
      {(props) => <SubmissionDetail {...props} />}
    </Found>
  );
}

const useStyles = makeStyles((colors) => ({
  turn: { paddingLeft: 12, borderLeftWidth: 2, borderLeftColor: colors.line },
}));
