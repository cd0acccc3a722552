import { compileForm } from '@trace/domain/forms/compile';
import { submissions, type FormRecord } from '@trace/domain/forms/records';
import { askedIn } from '@trace/domain/forms/results';
import { formCommands, publishForm, retireForm } from '@trace/domain/forms/versions';
import { MEDIA_TYPES } from '@trace/formats/grids/kinds';
import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Upload from 'lucide-react-native/icons/upload';
import { useMemo, useState, type ReactNode } from 'react';
import { useDevice, useSyncNow } from '~/data/device';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import { saveFile } from '~/platform/save-file';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Dialog } from '~/ui/dialog';
import { EarlierSeasons } from '~/ui/earlier';
import { Found } from '~/ui/found';
import { Item } from '~/ui/item';
import { Column } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { confirm, tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Badge } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { Text } from '~/ui/text';
import { useLayout } from '~/ui/theme';
import { Builder } from './builder/builder';
import { Preview } from './builder/preview';
import { Unfinished } from './filling/unfinished';
import { describeForm, FORM_LOOKS, SUBJECT_LOOKS } from './labels';
import { readForm, useFormHeads, useFormVersions, useSubmissionCount } from './queries';
import { Charts } from './results/charts';
import { SubmissionsTable } from './results/submissions-table';

function ExportDialog({ record, onClose }: { record: FormRecord; onClose: () => void }): ReactNode {
  const { api } = useDevice();
  const syncNow = useSyncNow();
  const [busy, setBusy] = useState<string>();
  async function download(query: string): Promise<void> {
    setBusy(query);
    const isSaved = await tryAction(async () => {
      await syncNow();
      await saveFile(
        `${record.name}.xlsx`,
        await api.download(`/api/forms/${record.id}/submissions.xlsx${query}`),
        MEDIA_TYPES.xlsx,
      );
    });
    setBusy(undefined);
    if (isSaved) onClose();
  }
  return (
    <Dialog title={t('Export')} onClose={onClose}>
      <Text color="muted">
        {t(
          'An Excel workbook with a column for each question and a sheet for each repeat. It needs a connection.',
        )}
      </Text>
      <Button
        label={t('With wordings, for reading')}
        busy={busy === '?labels='}
        onPress={() => download('?labels=')}
      />
      <Button label={t('With names, for analysis')} busy={busy === ''} onPress={() => download('')} />
    </Dialog>
  );
}

function Results({ record }: { record: FormRecord }): ReactNode {
  const device = useDevice();
  const { can, reads } = useWorkplace();
  const params = useListParams('-date');
  const { isWide } = useLayout();
  const { id, family_id, name, about, definition, state } = record;
  const [isExporting, setExporting] = useState(false);
  const heads = useFormHeads()?.filter((head) => head.family_id === family_id) ?? [];
  const versions = useFormVersions(family_id);
  const counted = useSubmissionCount(family_id);
  const everything = useMemo(
    () => askedIn((versions ?? []).map((version) => compileForm(version.definition))),
    [versions],
  );
  const asked = everything.filter(({ slot }) => reads(submissions, `answers_${slot.privacy}`));
  const builds = can(formCommands.create);
  const draft = heads.find((head) => head.state === 'draft');
  const live = heads.find((head) => head.state === 'published');

  async function editNext(): Promise<void> {
    const next = draft?.id ?? newId();
    if (!draft) await device.run(formCommands.create, { id: next, name, about, definition, previous_id: id });
    router.push(`/forms/${next}`);
  }
  async function retire(): Promise<void> {
    const text = t('It is no longer offered. Its answers stay, and you can publish it again.');
    if (await confirm({ title: t('Retire {{name}}?', { name }), text, yes: t('Retire') }))
      await device.run(retireForm, { id });
  }
  const tabs = [
    { value: 'charts', label: t('Charts') },
    { value: 'table', label: t('Table') },
    { value: 'preview', label: t('Preview') },
    { value: 'versions', label: t('Versions') },
  ];
  const tab = tabs.find(({ value }) => value === params.values.tab)?.value ?? 'charts';
  const isFull = tab === 'table' || tab === 'preview';

  return (
    <Screen
      kind={isFull ? 'list' : 'page'}
      title={name}
      subtitle={dotted(
        record.edition !== null && t('Version {{version}}', { version: record.edition }),
        state === 'retired' && t('Retired'),
        counted && plural(counted.total, '{{count}} submission', '{{count}} submissions'),
      )}
      back="/forms"
      primary={
        Boolean(live) &&
        (isWide || tab !== 'preview') && {
          label: t('Fill in'),
          icon: ClipboardPen,
          href: `/forms/fill?form=${live?.id}`,
        }
      }
      actions={[
        reads(submissions, 'producer_id') && {
          label: t('Export'),
          icon: Download,
          onPress: () => setExporting(true),
        },
        builds && {
          label: draft ? t('Open the draft') : t('New version'),
          icon: Pencil,
          onPress: () => tryAction(editNext),
        },
      ]}
    >
      <Column style={isFull && !isWide && { paddingHorizontal: 16 }}>
        <Tabs options={tabs} value={tab} onChange={(value) => params.set({ tab: value })} />
      </Column>
      {tab === 'charts' && (
        <>
          <Unfinished familyId={family_id} />
          <EarlierSeasons />
          {versions && counted && <Charts familyId={family_id} asked={asked} total={counted.total} />}
        </>
      )}
      {tab === 'table' && (
        <SubmissionsTable
          familyId={family_id}
          subject={t(SUBJECT_LOOKS[about].label)}
          {...{ asked, params }}
        />
      )}
      {tab === 'preview' && <Preview form={compileForm(definition)} />}
      {tab === 'versions' && (
        <Card list>
          {heads
            .filter((head) => builds || head.state !== 'draft')
            .map((head) => (
              <Item
                key={head.id}
                title={head.name}
                detail={dotted(describeForm(head), formatDay(head.updated_at))}
                trailing={<Badge {...FORM_LOOKS[head.state]} />}
                isSelected={head.id === id}
                href={`/forms/${head.id}?tab=preview`}
              />
            ))}
          {builds && (
            <Item icon={Upload} title={t('Import the next version')} href={`/forms/import?after=${id}`} />
          )}
          {builds && state === 'published' && (
            <Item icon={Archive} title={t('Retire')} onPress={() => void tryAction(retire)} />
          )}
          {builds && state === 'retired' && (
            <Item
              icon={ClipboardPen}
              title={t('Publish this version again')}
              onPress={() => void tryAction(() => device.run(publishForm, { id }))}
            />
          )}
        </Card>
      )}
      {isExporting && <ExportDialog record={record} onClose={() => setExporting(false)} />}
    </Screen>
  );
}

/** A draft opens in the builder, and any other version on its form's results. */
export function FormScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { can } = useWorkplace();
  const record = useLocal(['form', id], (db) => readForm(db, id));
  return (
    <Found record={record} back="/forms">
      {(found) =>
        found.state === 'draft' && can(formCommands.update) ? (
          <Builder key={id} record={found} />
        ) : (
          <Results record={found} />
        )
      }
    </Found>
  );
}
