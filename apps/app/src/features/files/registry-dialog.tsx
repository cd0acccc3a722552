import { REGISTRY_COLUMNS } from '@trace/formats/exports/registry-columns';
import { MEDIA_TYPES } from '@trace/formats/grids/kinds';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { writeExport } from '~/data/write-export';
import { t } from '~/i18n/t';
import { saveFile } from '~/platform/save-file';
import { Checkbox } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { Column } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';

export function RegistryDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { db } = useDevice();
  const [without, setWithout] = useState<string[]>([]);
  const [isBusy, setBusy] = useState(false);

  async function save(): Promise<void> {
    setBusy(true);
    const isSaved = await tryAction(async () => {
      const bytes = await writeExport(db, { kind: 'registry', format: 'xlsx', without });
      await saveFile('Member registry.xlsx', bytes, MEDIA_TYPES.xlsx);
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
