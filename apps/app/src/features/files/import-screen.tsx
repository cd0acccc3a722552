import type { ImportKind } from '@trace/domain/imports/kinds';
import { MEDIA_TYPES } from '@trace/formats/grids/kinds';
import type { Choices } from '@trace/formats/imports/importer';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { writeExport } from '~/data/write-export';
import { sayError, t } from '~/i18n/t';
import { pickFile, type PickedFile } from '~/platform/pick-file';
import { saveFile } from '~/platform/save-file';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Empty } from '~/ui/states';
import { Notice } from '~/ui/status';
import { MissingSettings } from './import-choices';
import { openFile, type OpenFile } from './import-file';
import { ImportReview } from './import-review';
import { IMPORTS } from './kinds';
import { PastImports } from './past-imports';

export function ImportScreen(): ReactNode {
  const params = useLocalSearchParams<{ kind: string; producer?: string; standard?: string }>();
  const kind = (Object.hasOwn(IMPORTS, params.kind) ? params.kind : 'producers') as ImportKind;
  const given = { producer_id: params.producer, standard_id: params.standard };
  // The screen stays when only its address changes, and a file was opened for one kind.
  return <Import key={JSON.stringify([kind, given])} {...{ kind, given }} />;
}

function Import({ kind, given }: { kind: ImportKind; given: Choices }): ReactNode {
  const device = useDevice();
  const [file, setFile] = useState<OpenFile>();
  const [failure, setFailure] = useState<string>();
  const [isBusy, setBusy] = useState(false);

  async function choose(): Promise<void> {
    const picked = await pickFile();
    if (picked) await open(picked);
  }
  async function open(picked: PickedFile, tab?: string): Promise<void> {
    setFile(undefined);
    setFailure(undefined);
    setBusy(true);
    await openFile(device, kind, picked, tab).then(setFile, (error: unknown) => setFailure(sayError(error)));
    setBusy(false);
  }

  const chooseFile = { label: t('Choose a file'), icon: FileUp, onPress: choose, busy: isBusy };
  if (file)
    return (
      <ImportReview
        key={file.id}
        {...{ kind, file, given, chooseFile }}
        onTab={(tab) => open(file.picked, tab)}
      />
    );
  return (
    <Screen kind="form" title={t(IMPORTS[kind].title)} back={IMPORTS[kind].list}>
      <MissingSettings kind={kind} />
      {failure && (
        <Notice tone="bad" title={t('This file was not read')}>
          {failure}
        </Notice>
      )}
      <Card>
        <Empty
          icon={FileUp}
          title={t('You see each row before anything is saved')}
          text={t(IMPORTS[kind].about)}
          action={chooseFile}
        />
      </Card>
      {kind !== 'checklist' && (
        <Button
          kind="quiet"
          icon={Download}
          label={t('Download an empty sheet to fill in')}
          onPress={() =>
            tryAction(async () =>
              saveFile(
                `${t(IMPORTS[kind].title)}.xlsx`,
                await writeExport(device.db, { kind, format: 'xlsx', ids: [] }),
                MEDIA_TYPES.xlsx,
              ),
            )
          }
        />
      )}
      <PastImports kind={kind} />
    </Screen>
  );
}
