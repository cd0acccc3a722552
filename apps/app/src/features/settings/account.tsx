import { unsentIn, type SyncStatus } from '@trace/device/sync/status';
import type { Membership, SignInStep } from '@trace/domain/base/organizations/session';
import { getNetworkStateAsync } from 'expo-network';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useOnline } from '~/data/queries';
import { signOut } from '~/data/session';
import { useWorkplace } from '~/data/workplace';
import { sayRoles } from '~/features/base/labels';
import { proceed } from '~/features/sign-in/enter';
import { OrganizationList } from '~/features/sign-in/organization-list';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { confirm, tryAction } from '~/ui/overlays';

const sayUnsent = ({ pending, pendingPhotos }: SyncStatus): string =>
  [
    pending > 0 &&
      plural(
        pending,
        '{{count}} change is not synced yet. It stays on this device, and is sent when you sign in again.',
        '{{count}} changes are not synced yet. They stay on this device, and are sent when you sign in again.',
      ),
    pendingPhotos > 0 &&
      plural(
        pendingPhotos,
        '{{count}} photo is not sent yet. It stays on this device, and is sent when you sign in again.',
        '{{count}} photos are not sent yet. They stay on this device, and are sent when you sign in again.',
      ),
  ]
    .filter(Boolean)
    .join(' ');

export function Account(): ReactNode {
  const device = useDevice();
  const { org, user } = useWorkplace();
  const others =
    useOnline<{ organizations: Membership[] }>('/auth/organizations').data?.organizations.filter(
      ({ org_id }) => org_id !== org.id,
    ) ?? [];

  /** Unsent work stays in this organization's database, where nothing sends it while the user is away. */
  async function mayLeave(title: string, yes: string): Promise<boolean> {
    return unsentIn(device.status) === 0 || confirm({ title, text: sayUnsent(device.status), yes });
  }
  async function leave(): Promise<void> {
    const { failure } = device.status;
    const isOffline = failure === 'offline' || (await getNetworkStateAsync()).isConnected === false;
    const warning = t(
      'You are offline. Signing in again needs a connection, so you cannot work here until you have one.',
    );
    const question = {
      title: t('Sign out?'),
      text: `${warning} ${sayUnsent(device.status)}`.trim(),
      yes: t('Sign out'),
      destructive: true,
    };
    if (await (isOffline ? confirm(question) : mayLeave(question.title, question.yes))) signOut();
  }
  async function switchTo(org_id: string): Promise<void> {
    if (await mayLeave(t('Switch organization'), t('Continue')))
      await tryAction(async () => proceed(await device.api.post<SignInStep>('/auth/switch', { org_id })));
  }

  return (
    <>
      <Card list title={t('You')}>
        <Item title={user.name} detail={sayRoles(user.roles)} />
        <Item
          icon={RefreshCw}
          title={t('Sync')}
          detail={t('What this device has yet to send')}
          href="/sync"
        />
        <Item icon={LogOut} title={t('Sign out')} onPress={() => void leave()} />
      </Card>
      {others.length > 0 && (
        <OrganizationList
          title={t('Switch organization')}
          organizations={others}
          onPick={(orgId) => void switchTo(orgId)}
        />
      )}
    </>
  );
}
