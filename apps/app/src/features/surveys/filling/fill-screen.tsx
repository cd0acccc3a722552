import { readSettings } from '@trace/device/storage/settings';
import { answersOf } from '@trace/domain/forms/classes';
import type { FormRecord } from '@trace/domain/forms/records';
import type { Subject } from '@trace/domain/forms/subjects';
import { wallClock } from '@trace/domain/forms/xpath/dates';
import { dayIn } from '@trace/domain/values/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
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
import { readSubmission, useRefusedAnswers } from './queries';
import { Runner } from './runner';
import { SUBJECT_FIELDS } from './subject-fields';
import { Unfinished } from './unfinished';

/** `copy` names a submission whose answers it starts from, as when they were saved under the wrong producer. */
type Params = Partial<Record<'draft' | 'form' | 'producer' | 'plot' | 'site' | 'lot' | 'copy', string>>;

function Start({ params }: { params: Params }): ReactNode {
  const { db } = useDevice();
  const { org, user } = useWorkplace();
  const spoken = useLanguage();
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
    const id = newId();
    const { definition, id: form_id } = (await readForm(db, form?.id)) as FormRecord;
    const { name, known, ...found } = await readKnown(db, subject);
    const copied = await readSubmission(db, params.copy ?? '');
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

/** The form of a refused submission, on the answers that were sent. */
export function RefusedAnswers(): ReactNode {
  const { entry: entryId = '' } = useLocalSearchParams<{ entry?: string }>();
  const [id, setId] = useState<string>();
  const found = useRefusedAnswers(entryId, id);
  if (found && !id) setId(found);
  return id ? <Opened id={id} /> : <Loading />;
}
