import { writeSettings } from '@trace/device/storage/settings';
import type { ReactNode } from 'react';
import { useDevice, useSyncNow, useSyncStatus } from '~/data/device';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Checkbox } from '~/ui/choice';
import { tryAction } from '~/ui/overlays';
import { Notice } from '~/ui/status';

/** What costs mobile data: the photos that wait, and whether the device syncs by itself. */
export function SyncChoices(): ReactNode {
  const device = useDevice();
  const { isAutoSync, pendingPhotos } = useSyncStatus();
  const syncNow = useSyncNow();
  async function turn(isOn: boolean): Promise<void> {
    await device.write((db) => writeSettings(db, { auto_sync: isOn ? 'on' : 'off' }));
    if (isOn) await syncNow();
  }
  return (
    <>
      {pendingPhotos > 0 && (
        <Notice>
          {plural(
            pendingPhotos,
            '{{count}} photo is waiting to be sent.',
            '{{count}} photos are waiting to be sent.',
          )}
        </Notice>
      )}
      <Card>
        <Checkbox
          label={t('Sync automatically')}
          hint={t('Turn it off to save data. Work then stays on this device until you press Sync now.')}
          value={isAutoSync}
          onChange={(isOn) => void tryAction(() => turn(isOn))}
        />
      </Card>
    </>
  );
}
