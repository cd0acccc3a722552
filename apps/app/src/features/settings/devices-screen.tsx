import type { EnrolledDevice } from '@trace/domain/base/organizations/revocation';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useOnline } from '~/data/queries';
import { dotted, formatMoment } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { exportRows, momentCell } from '~/ui/exported';
import { Item } from '~/ui/item';
import { Screen } from '~/ui/screen';
import { Online } from '~/ui/states';
import { Text } from '~/ui/text';
import { useUserNames } from './queries';
import { Revoke } from './revoke';

export function DevicesScreen(): ReactNode {
  const { deviceId } = useDevice();
  const query = useOnline<{ items: EnrolledDevice[] }>('/api/devices');
  const users = useUserNames();
  const warning = t(
    'When it is next online, it hands in its unsent work for a manager to decide on, deletes its records and locks.',
  );
  return (
    <Screen
      kind="form"
      title={t('Devices')}
      back="/settings"
      actions={[
        query.data &&
          exportRows(t('Devices'), query.data.items, ({ user_id, prefix, last_sync_at }) => ({
            [t('Name')]: users?.find(({ id }) => id === user_id)?.name,
            [t('Code')]: prefix,
            [t('Last sync')]: last_sync_at && momentCell(last_sync_at),
          })),
      ]}
    >
      <Online query={query}>
        {({ items }) => (
          <Card list>
            {items.map(({ id, user_id, prefix, credential_id, last_sync_at, is_ended }) => {
              const name = dotted(users?.find((user) => user.id === user_id)?.name, prefix);
              return (
                <Item
                  key={id}
                  icon={Smartphone}
                  title={name}
                  detail={
                    last_sync_at
                      ? t('Synced {{moment}}', { moment: formatMoment(last_sync_at) })
                      : t('Never synced')
                  }
                  trailing={
                    id === deviceId ? (
                      <Text variant="small">{t('This device')}</Text>
                    ) : (
                      credential_id && (
                        <Revoke
                          credentialId={credential_id}
                          name={name}
                          warning={warning}
                          isEnded={is_ended}
                        />
                      )
                    )
                  }
                />
              );
            })}
          </Card>
        )}
      </Online>
      <Text variant="small">
        {t('The two characters after a name are in the code of each lot made on that device.')}
      </Text>
    </Screen>
  );
}
