import { MEDIA_TYPES } from '@trace/formats/exports/kinds';
import { REGISTRY_COLUMNS } from '@trace/formats/exports/registry-columns';
import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { saveFile } from '~/platform/save-file';
import { Card, Item, NoItems } from '~/ui/card';
import { Checkbox } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { Column } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Text } from '~/ui/text';
import { IMPORTS } from './kinds';
import { loadFormats, rowsIn } from './load-formats';

function RegistryDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { db } = useDevice();
  const [without, setWithout] = useState<string[]>([]);
  const [isBusy, setBusy] = useState(false);

  async function save(): Promise<void> {
    setBusy(true);
    const isSaved = await tryAction(async () => {
      const { loadRegistry, writeRegistry } = await loadFormats();
      await saveFile(
        'Member registry.xlsx',
        await writeRegistry(await loadRegistry(rowsIn(db)), without),
        MEDIA_TYPES.xlsx,
      );
    });
    setBusy(false);
    if (isSaved) onClose();
  }

  return (
    <Dialog
      title={t('Member registry')}
      onClose={onClose}
      primary={{ label: t('Download'), busy: isBusy, onPress: save }}
    >
      <Text color="muted">
        {t("Choose the columns. One such as Phone is filled from the producers' custom field of that name.")}
      </Text>
      {Object.entries(REGISTRY_COLUMNS).map(([sheet, [_farmId, ...columns]]) => (
        <Column key={sheet}>
          <Text variant="strong">{sheet}</Text>
          {columns.map((column) => (
            <Checkbox
              key={column}
              label={column}
              value={!without.includes(column)}
              onChange={(isOn) =>
                setWithout(isOn ? without.filter((other) => other !== column) : [...without, column])
              }
            />
          ))}
        </Column>
      ))}
    </Dialog>
  );
}

export function FilesScreen(): ReactNode {
  const [{ api }, { can, org, user }] = [useDevice(), useWorkplace()];
  const [isRegistryOpen, setRegistryOpen] = useState(false);
  const [isArchiving, setArchiving] = useState(false);
  const kinds = (['producers', 'plots', 'purchases'] as const).filter((kind) => can(IMPORTS[kind].command));

  async function saveArchive(): Promise<void> {
    setArchiving(true);
    await tryAction(async () =>
      saveFile(
        `${org.code} everything.zip`,
        await api.download('/api/exports/everything.zip'),
        'application/zip',
      ),
    );
    setArchiving(false);
  }

  return (
    <Screen kind="form" title={t('Import and export')} back="/settings">
      {kinds.length > 0 && (
        <Card list title={t('Import')}>
          {kinds.map((kind) => (
            <Item
              key={kind}
              icon={FileUp}
              title={t(IMPORTS[kind].title)}
              detail={t(IMPORTS[kind].about)}
              href={`/import/${kind}`}
            />
          ))}
        </Card>
      )}
      <Card list title={t('Export')}>
        <Item
          icon={FileSpreadsheet}
          title={t('Member registry')}
          detail={t('Farms, crops and units, as certifiers ask for them')}
          onPress={() => setRegistryOpen(true)}
        />
        {user.roles.includes('admin') && (
          <Item
            icon={Archive}
            title={t('Everything in one archive')}
            detail={t('All records, the audit log and the photos. This needs a connection.')}
            trailing={isArchiving && <ActivityIndicator />}
            onPress={isArchiving ? undefined : () => void saveArchive()}
          />
        )}
        <NoItems>{t('Each list also has its own Export, which follows its filters.')}</NoItems>
      </Card>
      {isRegistryOpen && <RegistryDialog onClose={() => setRegistryOpen(false)} />}
    </Screen>
  );
}
