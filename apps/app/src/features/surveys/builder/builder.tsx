import { deleteDraft, readDraft, writeDraft } from '@trace/device/drafts';
import { compileForm } from '@trace/domain/forms/compile';
import type { FormRecord } from '@trace/domain/forms/records';
import { formCommands, publishForm } from '@trace/domain/forms/versions';
import { useEffect, useState, useDeferredValue, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { useArchive } from '~/forms/use-archive';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Choice, optionsOf } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { Input } from '~/ui/input';
import { Column, Row } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { Picker } from '~/ui/picker';
import { goBack, Screen } from '~/ui/screen';
import { Loading } from '~/ui/states';
import { Tabs } from '~/ui/tabs';
import { Text } from '~/ui/text';
import { makeStyles, useLayout } from '~/ui/theme';
import { languageOptions, SUBJECT_LOOKS } from '../labels';
import { readForm } from '../queries';
import { Scrolling, useScrolling } from '../questions/scrolling';
import { AttachedLists, Flaws } from './flaws';
import { Outline } from './outline';
import { Preview } from './preview';

/** Edits that are not saved yet, and the version that they were begun on. */
type Work = Pick<FormRecord, 'name' | 'about' | 'definition'> & { base_version: number };

const draftName = (id: string): string => `form ${id}`;

function LanguageDialog({
  onAdd,
  onClose,
}: {
  onAdd: (name: string) => void;
  onClose: () => void;
}): ReactNode {
  const [name, setName] = useState('');
  return (
    <Dialog
      title={t('Add a language')}
      onClose={onClose}
      primary={{
        label: t('Add a language'),
        disabled: !name.trim(),
        onPress: () => (onAdd(name.trim()), onClose()),
      }}
    >
      <Input
        autoFocus
        label={t('Language')}
        placeholder="Français (fr)"
        maxLength={60}
        value={name}
        onChangeText={setName}
      />
    </Dialog>
  );
}

function Workbench({
  record,
  kept,
  published,
}: {
  record: FormRecord;
  kept: Work | undefined;
  published: ReadonlySet<string>;
}): ReactNode {
  const device = useDevice();
  const styles = useStyles();
  const { hasPanes, isWide } = useLayout();
  const { id } = record;
  const [work, setWork] = useState(kept);
  const { name, about, definition } = work ?? record;
  const edit = (patch: Partial<Work>): void =>
    setWork({ name, about, definition, base_version: work?.base_version ?? record.version, ...patch });
  useEffect(() => {
    if (work) void tryAction(() => writeDraft(device.db, draftName(id), work));
  }, [device, id, work]);

  const [selected, setSelected] = useState<number>();
  const { scroller, page, scrolling } = useScrolling();
  const [spoken, setSpoken] = useState(0);
  const [tab, setTab] = useState<'build' | 'preview'>('build');
  const [isAddingLanguage, setAddingLanguage] = useState(false);
  const form = compileForm(definition);
  const { languages = [''] } = definition;
  const previewed = {
    form: useDeferredValue(form),
    selected: useDeferredValue(selected),
    language: languages[spoken],
  };
  const archive = useArchive(formCommands.archive, record, name, () => goBack('/forms'));

  async function save(): Promise<void> {
    if (work)
      await device.run(formCommands.update, { id, ...work, merge: true }, (db) =>
        deleteDraft(db, draftName(id)),
      );
    setWork(undefined);
  }
  async function publish(): Promise<void> {
    const text = t('It can then be filled in, and no longer changed. Later changes make a new version.');
    if (!(await confirm({ title: t('Publish {{name}}?', { name }), text, yes: t('Publish') }))) return;
    await tryAction(
      () => save().then(() => device.run(publishForm, { id })),
      t('{{name}} is published.', { name }),
    );
  }
  async function drop(): Promise<void> {
    const question = {
      title: t('Drop changes'),
      text: t('What has not been saved is lost.'),
      yes: t('Drop changes'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    setWork(undefined);
    await writeDraft(device.db, draftName(id), {});
  }

  const build = (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <View ref={page} collapsable={false} style={[styles.build, !isWide && styles.inset]}>
        <Card>
          <Input
            label={t('Name')}
            maxLength={200}
            value={name}
            onChangeText={(typed) => edit({ name: typed })}
          />
          {!record.previous_id && (
            <Choice
              label={t('About')}
              options={optionsOf(SUBJECT_LOOKS)}
              value={about}
              onChange={(kind) => edit({ about: kind ?? about })}
            />
          )}
          <Row wrap align="flex-end">
            {languages.length > 1 && (
              <Column fill style={styles.language}>
                <Picker
                  label={t('Language')}
                  options={languageOptions(languages)}
                  value={String(spoken)}
                  onChange={(index) => setSpoken(Number(index))}
                />
              </Column>
            )}
            <Button kind="quiet" label={t('Add a language')} onPress={() => setAddingLanguage(true)} />
          </Row>
        </Card>
        <AttachedLists form={form} onChange={(files) => edit({ definition: { ...definition, files } })} />
        {/*
          The list of all problems is hidden while an item is open. That item shows its own, and must not move
          while it is edited.
        */}
        {selected === undefined && (
          <Flaws
            stops
            title={t('To put right before publishing')}
            flaws={form.problems}
            onOpen={(flaw) => setSelected(definition.items.findLastIndex((item) => item.name === flaw.name))}
          />
        )}
        <Scrolling value={scrolling}>
          <Outline
            {...{ form, about, selected, published }}
            language={spoken > 0 ? (languages[spoken] ?? '') : ''}
            onSelect={setSelected}
            onChange={(changed) => edit({ definition: changed })}
          />
        </Scrolling>
      </View>
    </ScrollView>
  );

  return (
    <Screen
      kind="list"
      title={name || t('New form')}
      subtitle={dotted(t('Draft'), work && t('Changes are on this device only'))}
      back="/forms"
      primary={
        tab === 'build' && {
          label: t('Publish'),
          onPress:
            form.problems.length > 0
              ? () => (
                  setSelected(undefined),
                  tryAction(() => save().then(() => device.run(publishForm, { id })))
                )
              : publish,
        }
      }
      actions={[
        work && { label: t('Save draft'), onPress: () => tryAction(save, t('The draft is saved.')) },
        work && { label: t('Drop changes'), onPress: () => tryAction(drop) },
        archive,
      ]}
    >
      {hasPanes ? (
        <Row fill gap={24} align="stretch">
          <Column fill>{build}</Column>
          <Column gap={8} role="region" aria-label={t('Preview')} style={styles.phone}>
            <Text variant="label" color="muted">
              {t('Preview')}
            </Text>
            <Column fill style={styles.frame}>
              <Preview {...previewed} />
            </Column>
          </Column>
        </Row>
      ) : (
        <>
          <Column style={!isWide && styles.inset}>
            <Tabs
              options={[
                { value: 'build', label: t('Questions') },
                { value: 'preview', label: t('Preview') },
              ]}
              value={tab}
              onChange={setTab}
            />
          </Column>
          {tab === 'build' ? build : <Preview {...previewed} />}
        </>
      )}
      {isAddingLanguage && (
        <LanguageDialog
          onClose={() => setAddingLanguage(false)}
          onAdd={(added) => (
            edit({ definition: { ...definition, languages: [...new Set([...languages, added])] } }),
            setSpoken([...languages, added].indexOf(added))
          )}
        />
      )}
    </Screen>
  );
}

export function Builder({ record }: { record: FormRecord }): ReactNode {
  const found = useLocal(['form work', record.id], async (db) => {
    const { items = [], lists = {} } =
      (await readForm(db, record.previous_id ?? undefined))?.definition ?? {};
    const choices = Object.entries(lists).flatMap(([list, each]) =>
      each.map(({ name }) => `${list} ${name}`),
    );
    return {
      kept: (await readDraft(db, draftName(record.id))) as Work | undefined,
      published: new Set([...items.map(({ name }) => name), ...choices]),
    };
  });
  return found ? <Workbench record={record} {...found} /> : <Loading />;
}

const useStyles = makeStyles((colors) => ({
  build: { gap: 16, paddingBottom: 32 },
  inset: { paddingHorizontal: 16 },
  language: { minWidth: 180 },
  phone: { width: 390 },
  frame: {
    overflow: 'hidden',
    borderWidth: 6,
    borderColor: colors.forest,
    borderRadius: 22,
    backgroundColor: colors.surface,
  },
}));
