import { plots } from '@trace/domain/farms/plots/records';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';

export function FilesSettings(): ReactNode {
  return (
    useWorkplace().reads(plots) && (
      <Card list>
        <Item
          icon={FileSpreadsheet}
          title={t('Import and export')}
          detail={t('Bring your files in, and take your data out')}
          href="/settings/files"
        />
      </Card>
    )
  );
}
