import { deleteDraft, writeDraft } from '@trace/device/drafts';
import type { LocalDb } from '@trace/device/storage/tables';
import { compileForm } from '@trace/domain/forms/compile';
import { Filling } from '@trace/domain/forms/filling';
import type { FormRecord } from '@trace/domain/forms/records';
import { answersToSend, correctSubmission, recordSubmission } from '@trace/domain/forms/submissions';
import { wallClock } from '@trace/domain/forms/xpath/dates';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useToday } from '~/data/today';
import { t } from '~/i18n/t';
import { Dialog } from '~/ui/dialog';
import { Input } from '~/ui/input';
import { confirm, tryAction } from '~/ui/overlays';
import { OptionsDialog } from '~/ui/picker';
import { goBack, Screen } from '~/ui/screen';
import { languageOptions } from '../labels';
import { Chapters } from './chapters';
import { draftName, keepInterview, type Interview } from './draft';

export function Runner({ record, opened }: { record: FormRecord; opened: Interview }): ReactNode {
  const device = useDevice();
  const { id, isCorrection, entryId } = opened;
  const [filling, setFilling] = useState(
    () => new Filling(compileForm(record.definition), opened.answers, opened.setting),
  );
  const [chapter, setChapter] = useState(opened.chapter);
  const [asking, setAsking] = useState<'language' | 'reason'>();
  const [reason, setReason] = useState('');
  const today = useToday();
  const isOver = useRef(false);
  useEffect(() => {
    const { answers, setting } = filling;
    if (!isOver.current)
      void tryAction(() => keepInterview(device.db, { ...opened, answers, setting, chapter }));
  }, [device, opened, filling, chapter]);

  async function send(): Promise<void> {
    const answers = answersToSend(filling);
    // In one commit, or a crash in between would offer a saved form again as a draft.
    const forget = (db: LocalDb): Promise<void> => deleteDraft(db, draftName(id));
    if (entryId) {
      await device.correct(entryId, {
        ...answers,
        ...(isCorrection ? { reason } : { filled_at: filling.setting.now, date: opened.date || null }),
      });
      await forget(device.db);
    } else if (isCorrection) await device.run(correctSubmission, { id, ...answers, reason }, forget);
    else {
      const { form_id, subject } = opened;
      // Today is left to the server, which knows by how much this device's clock is wrong.
      const date = opened.date === today ? null : opened.date;
      await device.run(
        recordSubmission,
        { id, form_id, ...subject, date, filled_at: filling.setting.now, ...answers },
        forget,
      );
    }
  }
  async function save(): Promise<void> {
    if (isOver.current) return;
    isOver.current = true;
    if (!(await tryAction(send, t('The answers are saved.')))) isOver.current = false;
    else if (isCorrection) goBack(`/submissions/${id}`);
    else router.replace(`/submissions/${id}`);
  }
  async function discard(): Promise<void> {
    const question = {
      title: t('Discard these answers?'),
      text: t('What has not been saved is lost.'),
      yes: t('Discard'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    isOver.current = true;
    if (await tryAction(() => writeDraft(device.db, draftName(id), {}))) goBack('/forms');
  }
  const { languages = [] } = record.definition;
  function speak(index: string | null): void {
    const now = filling.setting.isFinished ? filling.setting.now : wallClock(new Date());
    setFilling(
      new Filling(filling.form, filling.answers, {
        ...filling.setting,
        now,
        language: languages[Number(index)],
      }),
    );
  }

  return (
    <Screen
      kind="list"
      title={record.name}
      subtitle={opened.subjectName}
      back="/forms"
      actions={[
        languages.length > 1 && {
          label: t('Language'),
          icon: Languages,
          onPress: () => setAsking('language'),
        },
        { label: t('Discard these answers'), icon: Trash, destructive: true, onPress: discard },
      ]}
    >
      <Chapters
        {...{ filling, chapter }}
        onChange={setFilling}
        onChapter={setChapter}
        finish={{
          label: t('Save answers'),
          icon: Check,
          onPress: isCorrection ? () => setAsking('reason') : save,
        }}
      />
      {asking === 'language' && (
        <OptionsDialog
          title={t('Language')}
          options={languageOptions(languages)}
          value={String(languages.indexOf(filling.language))}
          onPick={speak}
          onClose={() => setAsking(undefined)}
        />
      )}
      {asking === 'reason' && (
        <Dialog
          title={t('Correct answers')}
          onClose={() => setAsking(undefined)}
          primary={{
            label: t('Correct answers'),
            disabled: !reason.trim(),
            onPress: () => (setAsking(undefined), save()),
          }}
        >
          <Input label={t('Reason')} multiline maxLength={4000} value={reason} onChangeText={setReason} />
        </Dialog>
      )}
    </Screen>
  );
}
