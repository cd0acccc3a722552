import { presetChanges, PRESETS, type Preset } from '@trace/domain/processing/presets';
import { processTypeCommands } from '@trace/domain/processing/processes';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import { Choice } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { Column } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { readProcessNames } from './queries';

function Line({ name, detail }: { name: string; detail: string }): ReactNode {
  return (
    <Column>
      <Text variant="strong">{t(name)}</Text>
      <Text variant="small">{detail}</Text>
    </Column>
  );
}

function Contents({ preset: { goods, processes } }: { preset: Preset }): ReactNode {
  return (
    <Column gap={8}>
      {goods.map(([name, code, form]) => (
        <Line
          key={name}
          name={name}
          detail={dotted(
            form && t('1 kg from {{kg}} kg of {{crop}}', { kg: form[1], crop: t(goods[form[0]]?.[0] ?? '') }),
            t('HS {{code}}', { code }),
          )}
        />
      ))}
      {processes.map(([name, lowest, highest]) => (
        <Line
          key={name}
          name={name}
          detail={t('A process that yields {{lowest}} to {{highest}}%', { lowest, highest })}
        />
      ))}
    </Column>
  );
}

/** Adds a crop's usual forms, codes and processes in one go. What is there already stays as it is. */
export function PresetDialog({ onClose }: { onClose: () => void }): ReactNode {
  const device = useDevice();
  const { can, liveCommodities } = useWorkplace();
  const [crop, setCrop] = useState<keyof typeof PRESETS | null>(null);
  const [isBusy, setBusy] = useState(false);
  const chosen: Preset | null = crop && PRESETS[crop];
  const preset = chosen && (can(processTypeCommands.create) ? chosen : { ...chosen, processes: [] });
  async function add(): Promise<void> {
    if (!preset) return;
    setBusy(true);
    const isAdded = await tryAction(
      async () => {
        const processes = await readProcessNames(device.db);
        await device.runAll(presetChanges(preset, { commodities: liveCommodities, processes }, newId, t));
      },
      t('{{name}} is set up.', { name: t(preset.name) }),
    );
    setBusy(false);
    if (isAdded) onClose();
  }
  return (
    <Dialog
      title={t('Start from a crop')}
      onClose={onClose}
      primary={{ label: t('Add these'), onPress: add, disabled: !preset, busy: isBusy }}
    >
      <Choice
        label={t('Crop')}
        hint={t('These are usual figures. Set them to your own afterwards, in Settings.')}
        options={Object.entries(PRESETS).map(([value, { name }]) => ({
          value: value as keyof typeof PRESETS,
          label: t(name),
        }))}
        value={crop}
        onChange={setCrop}
      />
      {preset && <Contents preset={preset} />}
    </Dialog>
  );
}
