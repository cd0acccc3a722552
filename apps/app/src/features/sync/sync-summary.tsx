import { unsentIn, type SyncStatus } from '@trace/device/sync/status';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useSyncStatus } from '~/data/device';
import { dotted, formatMoment } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Icon, type Glyph } from '~/ui/icon';
import { Column } from '~/ui/layout';
import { Text } from '~/ui/text';
import { makeStyles, radius } from '~/ui/theme';
import { Touchable } from '~/ui/touchable';
import { FAILURES } from './labels';

export const sayPending = (status: SyncStatus): string =>
  t('{{count}} waiting to sync', { count: unsentIn(status) });

export const sayPhotos = ({ pendingPhotos }: SyncStatus): string =>
  plural(pendingPhotos, '{{count}} photo is still to be sent.', '{{count}} photos are still to be sent.');

export function sayLastSync({ isSyncing, pulledRows, lastSyncAt }: SyncStatus): string {
  if (isSyncing && (pulledRows > 500 || !lastSyncAt))
    return plural(pulledRows, 'Fetched {{count}} record…', 'Fetched {{count}} records…');
  return lastSyncAt ? t('Last sync {{time}}', { time: formatMoment(lastSyncAt) }) : t('Not synced yet');
}

function iconOf(status: SyncStatus): Glyph {
  const { failure, problems } = status;
  if (problems > 0) return CloudAlert;
  if (failure) return CloudOff;
  return unsentIn(status) > 0 ? CloudUpload : CloudCheck;
}

/** The number of unsent changes and the time of the last sync, in colours for the dark sidebar. */
export function SyncSummary(): ReactNode {
  const styles = useStyles();
  const status = useSyncStatus();
  const { failure, problems } = status;
  const trouble = dotted(
    failure && t(FAILURES[failure].title),
    !status.isAutoSync && t('Auto-sync is off'),
    problems > 0 && plural(problems, '{{count}} needs you', '{{count}} need you'),
  );
  return (
    <Touchable href="/sync" highlight="none" style={styles.summary}>
      <Icon
        glyph={iconOf(status)}
        color={trouble || unsentIn(status) > 0 ? 'gold' : 'onForestMuted'}
        size={22}
      />
      <Column fill>
        {trouble ? (
          <Text variant="label" color="gold">
            {trouble}
          </Text>
        ) : null}
        <Text variant="label" color="onForest">
          {sayPending(status)}
        </Text>
        <Text variant="small" color="onForestMuted">
          {sayLastSync(status)}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radius.control,
    backgroundColor: colors.forestRaised,
  },
}));
