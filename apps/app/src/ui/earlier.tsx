import { seasonBefore, seasonOn } from '@trace/domain/base/seasons/periods';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useCalendar } from '~/data/calendar';
import { useDevice } from '~/data/device';
import { useHeldSince, useOlder } from '~/data/older';
import { formatDay } from '~/i18n/format';
import { sayError, t } from '~/i18n/t';
import { Button } from './button';
import { Column, Row } from './layout';
import { toast } from './overlays';
import { Notice } from './status';
import { Text } from './text';

/** For a list or a report of records that age: says where this device's begin, and fetches a season more. */
export function EarlierSeasons({ needed }: { needed?: string }): ReactNode {
  const device = useDevice();
  const calendar = useCalendar();
  const since = useHeldSince();
  if (!since || (needed && needed >= since)) return null;

  async function fetchEarlier(from: string): Promise<void> {
    const day = needed ?? seasonBefore(calendar, seasonOn(calendar, from)).starts;
    if (!(await device.reachBack(day)))
      toast(t('Earlier seasons need a connection. They will come with the next sync.'));
  }

  return (
    <Row justify="space-between">
      <Column fill>
        <Text variant="small">
          {t('On this device: from {{day}}, and all that is still open.', { day: formatDay(since) })}
        </Text>
      </Column>
      <Button label={t('Fetch earlier')} icon={History} onPress={() => fetchEarlier(since)} />
    </Row>
  );
}

/** For one record's page: fetches what is older about it, when asked. */
export function EarlierOf({ subject }: { subject: string }): ReactNode {
  const since = useHeldSince();
  const older = useOlder(subject, { enabled: false });
  if (!since || older.isSuccess) return null;
  return (
    <Notice
      tone="neutral"
      action={{ label: t('Fetch earlier'), onPress: older.refetch, busy: older.isFetching }}
    >
      {older.isError
        ? sayError(older.error)
        : t('On this device: from {{day}}, and all that is still open.', { day: formatDay(since) })}
    </Notice>
  );
}
