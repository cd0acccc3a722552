import { readSettings } from '@trace/device/storage/settings';
import type { Entry, LocalDb } from '@trace/device/storage/tables';
import { answersOf, joinAnswers } from '@trace/domain/forms/classes';
import type { Answers } from '@trace/domain/forms/definition';
import type { FormRecord } from '@trace/domain/forms/records';
import { subjectInput, type Subject } from '@trace/domain/forms/subjects';
import { correctSubmission, type recordSubmission } from '@trace/domain/forms/submissions';
import { wallClock } from '@trace/domain/forms/xpath/dates';
import { dayIn } from '@trace/domain/values/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { useLanguage } from '~/i18n/language';
import { t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { Found } from '~/ui/found';
import { tryAction } from '~/ui/overlays';
import { Picker } from '~/ui/picker';
import { Screen } from '~/ui/screen';
import { Loading } from '~/ui/states';
import { Text } from '~/ui/text';
import { describeForm } from '../labels';
import { readForm, readKnown, useFormHeads } from '../queries';
import { keepInterview, readInterviews, type Interview } from './draft';
import { Runner } from './runner';
import { SUBJECT_FIELDS } from './subject-fields';
import { Unfinished } from './unfinished';

/** `copy` names a submission whose answers it starts from, as when they were saved under the wrong producer. */
type Params = Partial<Record<'draft' | 'form' | 'producer' | 'plot' | 'site' | 'lot' | 'copy', string>>;

function Start({ params }: { params: Params }): ReactNode {
  const [{ db }, { org, user }, spoken] = [useDevice(), useWorkplace(), useLanguage()];
  const offered = useFormHeads()?.filter(
    ({ id, state }) => state === 'published' || (params.copy && id === params.form),
  );
  const [formId, setFormId] = useState(params.form ?? null);
  const [subject, setSubject] = useState<Subject>({
    producer_id: params.producer,
    plot_id: params.plot,
    facility_id: params.site,
    lot_id: params.lot,
  });
  const form = offered?.find(({ id }) => id === formId);
  const kind = form && SUBJECT_FIELDS[form.about];

  async function begin(): Promise<void> {
    const [id, { definition, id: form_id }] = [newId(), (await readForm(db, form?.id)) as FormRecord];
    const { name, known, ...found } = await readKnown(db, subject);
    const copied = await db
      .selectFrom('submissions')
      .selectAll()
      .where('id', '=', params.copy ?? '')
      .executeTakeFirst();
    const language = definition.languages?.find((each) => each.includes(`(${spoken})`));
    await keepInterview(db, {
      id,
      form_id,
      subject: found.subject,
      subjectName: name,
      date: copied?.date ?? dayIn(org.time_zone, new Date().toISOString()),
      setting: {
        now: wallClock(new Date()),
        seed: id,
        language,
        known,
        deviceId: (await readSettings(db)).device_id,
        userName: user.name,
      },
      answers: copied ? answersOf(copied) : {},
      chapter: 0,
    });
    router.setParams({ draft: id });
  }
  return (
    <Screen
      kind="form"
      title={t('Fill in a form')}
      back="/forms"
      primary={{
        label: t('Begin'),
        disabled: !kind || !subject[kind.needed]?.trim(),
        onPress: () => tryAction(begin),
      }}
    >
      <Card>
        <Picker
          label={t('Form')}
          options={offered
            ?.filter(({ about }) => !params.lot || about === 'lot')
            .map((each) => ({ value: each.id, label: each.name, detail: describeForm(each) }))}
          value={formId}
          onChange={setFormId}
        />
        {kind && <kind.Fields value={subject} onChange={setSubject} />}
        <Text variant="small">
          {t('Each answer is kept on this device at once. You can stop, and go on later without a signal.')}
        </Text>
      </Card>
      <Unfinished familyId={form?.family_id} />
    </Screen>
  );
}

/** The interview is read only once. From then on the form has its own state, which no sync may replace. */
function Opened({ id }: { id: string }): ReactNode {
  const { db } = useDevice();
  const [found, setFound] = useState<{ opened: Interview; record: FormRecord } | null>();
  useEffect(() => {
    void tryAction(async () => {
      const [opened] = await readInterviews(db, id);
      const record = await readForm(db, opened?.form_id);
      setFound(opened && record ? { opened, record } : null);
    });
  }, [db, id]);
  return (
    <Found record={found} back="/forms">
      {(props) => <Runner {...props} />}
    </Found>
  );
}

export function FillScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  return params.draft ? <Opened key={params.draft} id={params.draft} /> : <Start params={params} />;
}

/** Makes the draft that corrects a submission or a refused change, unless one was begun. */
export async function beginCorrection(db: LocalDb, id: string, entry?: Entry): Promise<void> {
  if ((await readInterviews(db, id)).length > 0) return;
  const stored = await db.selectFrom('submissions').selectAll().where('id', '=', id).executeTakeFirst();
  const sent = entry?.data as z.output<typeof recordSubmission.schema> | undefined;
  const whole = { ...stored, ...sent };
  const { subject, name } = await readKnown(db, subjectInput.parse(whole));
  await keepInterview(db, {
    id,
    form_id: whole.form_id ?? '',
    subject,
    subjectName: name,
    // A day that came from a wrong clock is dropped, and the server sets it. The form has no field in which
    // to correct it.
    date: entry?.code === 'date_in_future' ? '' : (whole.date ?? ''),
    setting: {
      now: whole.filled_at ?? wallClock(new Date()),
      seed: id,
      language: whole.form_language ?? undefined,
      isFinished: true,
    },
    answers: sent
      ? joinAnswers([sent.answers, sent.answers_open, sent.answers_commercial] as Answers[])
      : answersOf(stored ?? {}),
    chapter: 0,
    isCorrection: !entry || entry.type === correctSubmission.type,
    entryId: entry?.id,
  });
}

/** The form of a refused submission, on the answers that were sent. */
export function RefusedAnswers(): ReactNode {
  const { entry: entryId = '' } = useLocalSearchParams<{ entry?: string }>();
  const [id, setId] = useState<string>();
  const found = useLocal(['refused answers', entryId], async (db) => {
    const entry = await db.selectFrom('outbox').selectAll().where('id', '=', entryId).executeTakeFirst();
    if (entry && !id) await beginCorrection(db, entry.data.id as string, entry);
    return entry?.data.id as string | undefined;
  });
  if (found && !id) setId(found);
  return id ? <Opened id={id} /> : <Loading />;
}
