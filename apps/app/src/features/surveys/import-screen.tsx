import { compileForm } from '@trace/domain/forms/compile';
import { countQuestions } from '@trace/domain/forms/definition';
import type { SubjectKind } from '@trace/domain/forms/records';
import { formCommands } from '@trace/domain/forms/versions';
import type { ReadForm } from '@trace/formats/forms/read-form';
import { router, useLocalSearchParams } from 'expo-router';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { dotted } from '~/i18n/format';
import { plural, sayError, t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { loadFormats } from '~/platform/load-formats';
import { pickFile } from '~/platform/pick-file';
import { Card } from '~/ui/card';
import { Choice, optionsOf } from '~/ui/choice';
import { Input } from '~/ui/input';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Empty, Loading } from '~/ui/states';
import { Notice } from '~/ui/status';
import { AttachedLists, Flaws } from './builder/flaws';
import { languageOptions, SUBJECT_LOOKS } from './labels';
import { readForm, useFormHeads } from './queries';

export function ImportFormScreen(): ReactNode {
  const device = useDevice();
  const { hasFarms } = useWorkplace();
  const id = useNewId();
  const { after } = useLocalSearchParams<{ after?: string }>();
  const previous = useFormHeads()?.find((form) => form.id === after);
  const [read, setRead] = useState<ReadForm>();
  const [about, setAbout] = useState<SubjectKind>(hasFarms ? 'producer' : 'site');
  const [failure, setFailure] = useState<string>();
  const [isReading, setReading] = useState(false);

  async function choose(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      setReading(true);
      setFailure(undefined);
      const found = await (await loadFormats()).readXlsForm(await file.read(), file.name);
      const earlier = (await readForm(device.db, after))?.definition;
      // A workbook from Kobo or ODK has no privacy classes or prefills, so each question keeps those of the
      // earlier version.
      const items = found.definition.items.map((item) => {
        const namesake = earlier?.items.find(({ name, type }) => name === item.name && type === item.type);
        return {
          ...item,
          privacy: item.privacy ?? namesake?.privacy,
          prefill: item.prefill ?? namesake?.prefill,
        };
      });
      setRead({ ...found, definition: { ...found.definition, items, files: earlier?.files } });
    } catch (error) {
      setFailure(sayError(error));
    }
    setReading(false);
  }
  async function save({ name, definition }: ReadForm): Promise<void> {
    await device.run(formCommands.create, {
      id,
      name,
      definition,
      about: previous?.about ?? about,
      previous_id: previous?.id,
    });
    router.replace(`/forms/${id}`);
  }
  const form = read && compileForm(read.definition);
  const pick = { label: read ? t('Choose another file') : t('Choose a file'), onPress: choose };

  return (
    <Screen
      kind="form"
      title={t('Import XLSForm')}
      subtitle={previous && t('As the next version of {{name}}', { name: previous.name })}
      back="/forms"
      primary={
        read?.problems.length === 0
          ? { label: t('Import as a draft'), onPress: () => tryAction(() => save(read)) }
          : { ...pick, busy: isReading }
      }
      actions={[read?.problems.length === 0 && pick]}
    >
      {failure ? <Notice tone="bad">{failure}</Notice> : null}
      {isReading && <Loading />}
      {!read && !isReading && (
        <Card>
          <Empty
            icon={FileSpreadsheet}
            title={t('Bring a form from Kobo, ODK or SurveyCTO')}
            text={t('Choose its workbook as it is. You will see what it holds before anything is saved.')}
          />
        </Card>
      )}
      {read && form && !isReading && (
        <>
          <Flaws stops title={t('Put these right in the file')} flaws={read.problems} />
          <Card>
            <Input
              label={t('Name')}
              maxLength={200}
              hint={dotted(
                plural(countQuestions(read.definition), '{{count}} question', '{{count}} questions'),
                languageOptions(read.definition.languages?.filter(Boolean))
                  .map(({ label }) => label)
                  .join(', '),
              )}
              value={read.name}
              onChangeText={(name) => setRead({ ...read, name })}
            />
            {!previous && (
              <Choice
                label={t('About')}
                options={optionsOf(SUBJECT_LOOKS)}
                value={about}
                onChange={(kind) => setAbout(kind ?? about)}
              />
            )}
          </Card>
          <Flaws stops title={t('To put right before publishing')} flaws={form.problems} />
          <AttachedLists
            form={form}
            onChange={(files) => setRead({ ...read, definition: { ...read.definition, files } })}
          />
          <Flaws title={t('Left out, or done differently')} flaws={read.notes} />
        </>
      )}
    </Screen>
  );
}
