import { commodityCommands, facilityCommands } from '@trace/domain/organizations/commands';
import type { Membership, SignInStep } from '@trace/domain/organizations/session';
import { updateOrganization } from '@trace/domain/organizations/settings';
import { producerCommands } from '@trace/domain/producers/commands';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sprout from 'lucide-react-native/icons/sprout';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useOnline } from '~/data/queries';
import { signOut } from '~/data/session';
import { useWorkplace } from '~/data/workplace';
import { FilesSettings } from '~/features/files/files-settings';
import { ChainSettings } from '~/features/lots/chain-settings';
import { proceed } from '~/features/sign-in/enter';
import { OrganizationList } from '~/features/sign-in/organization-list';
import { countryName, dotted } from '~/i18n/format';
import { LanguageChoice } from '~/i18n/language-choice';
import { plural, t } from '~/i18n/t';
import { Card, Item } from '~/ui/card';
import { confirm, tryAction } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { AdminSettings } from './admin-settings';
import { ORG_TYPE_LABELS, sayRoles } from './labels';

function Account(): ReactNode {
  const [device, { org, user }] = [useDevice(), useWorkplace()];
  const others =
    useOnline<{ organizations: Membership[] }>('/auth/organizations').data?.organizations.filter(
      ({ org_id }) => org_id !== org.id,
    ) ?? [];

  async function leave(): Promise<void> {
    const { pending } = device.status;
    const text = plural(
      pending,
      '{{count}} change is not synced yet. It stays on this device, and is sent when you sign in again.',
      '{{count}} changes are not synced yet. They stay on this device, and are sent when you sign in again.',
    );
    if (pending === 0 || (await confirm({ title: t('Sign out?'), text, yes: t('Sign out') }))) signOut();
  }
  const switchTo = (org_id: string): void =>
    void tryAction(async () => proceed(await device.api.post<SignInStep>('/auth/switch', { org_id })));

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
        <OrganizationList title={t('Switch organization')} organizations={others} onPick={switchTo} />
      )}
    </>
  );
}

export function SettingsScreen(): ReactNode {
  const { org, can, hasFarms } = useWorkplace();
  return (
    <Screen kind="form" title={t('Settings')}>
      <Card list title={t('Organization')}>
        <Item
          title={org.name}
          detail={dotted(org.code, t(ORG_TYPE_LABELS[org.type]), countryName(org.country))}
          href={can(updateOrganization) ? '/settings/organization' : undefined}
        />
        {can(facilityCommands.create) && (
          <Item
            icon={Warehouse}
            title={t('Facilities')}
            detail={t('Where goods are bought, stored and processed')}
            href="/settings/facilities"
          />
        )}
        {can(commodityCommands.create) && (
          <Item
            icon={Sprout}
            title={t('Commodities')}
            detail={t('The crops and products that you handle')}
            href="/settings/commodities"
          />
        )}
        {!hasFarms && can(producerCommands.create) && (
          <Item
            icon={UserPlus}
            title={t('Buy from farms')}
            detail={t('Add a producer, and the screens for farms appear')}
            href="/producers/new"
          />
        )}
      </Card>
      <AdminSettings />
      <ChainSettings />
      <FilesSettings />
      <Card>
        <LanguageChoice />
      </Card>
      <Account />
    </Screen>
  );
}
