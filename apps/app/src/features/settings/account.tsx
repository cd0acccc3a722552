import type { Membership, SignInStep } from '@trace/domain/base/organizations/session';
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

export function Account(): ReactNode {
  const [device, { org, user }] = [useDevice(), useWorkplace()];
  const others =
    useOnline<{ organizations: Membership[] }>('/auth/organizations').data?.organizations.filter(
      ({ org_id }) => org_id !== org.id,
    ) ?? [];

  /** Unsent work stays in this organization's database, where nothing sends it while the user is away. */
  async function mayLeave(title: string, yes: string): Promise<boolean> {
    const { pending } = device.status;
    const text = plural(
      pending,
      '{{count}} change is not synced yet. It stays on this device, and is sent when you sign in again.',
      '{{count}} changes are not synced yet. They stay on this device, and are sent when you sign in again.',
    );
    return pending === 0 || confirm({ title, text, yes });
  }
  async function leave(): Promise<void> {
    if (await mayLeave(t('Sign out?'), t('Sign out'))) signOut();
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
