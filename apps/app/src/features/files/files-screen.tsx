import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { saveFile } from '~/platform/save-file';
import { Card } from '~/ui/card';
import { Item, NoItems } from '~/ui/item';
import { tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { IMPORTS } from './kinds';
import { PastImports } from './past-imports';
import { RegistryDialog } from './registry-dialog';

export function FilesScreen(): ReactNode {
  const { api } = useDevice();
  const { can, org, user } = useWorkplace();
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
      <PastImports />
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
