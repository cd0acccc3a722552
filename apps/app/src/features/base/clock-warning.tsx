import type { ReactNode } from 'react';
import { useSyncStatus } from '~/data/device';
import { useNow, useToday } from '~/data/today';
import { formatDay, formatMoment } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';

/** No clock that is set right is this far behind the server's. */
const TOLERATED_MS = 15 * 60_000;

export function ClockWarning(): ReactNode {
  const { heardAt } = useSyncStatus();
  const now = useNow();
  const today = useToday();
  if (!heardAt || Date.parse(now) > Date.parse(heardAt) - TOLERATED_MS) return null;
  return (
    <Notice tone="warn" title={t('This device’s clock is wrong')}>
      {t(
        'It says {{clock}}, which is before the last sync. Until you set it right, your work is dated {{day}}.',
        { clock: formatMoment(now, heardAt), day: formatDay(today) },
      )}
    </Notice>
  );
}
