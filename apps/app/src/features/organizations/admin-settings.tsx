import { updateOrganization } from '@trace/domain/organizations/settings';
import Blocks from 'lucide-react-native/icons/blocks';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import KeyRound from 'lucide-react-native/icons/key-round';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { Card, Item } from '~/ui/card';

export function AdminSettings(): ReactNode {
  if (!useWorkplace().can(updateOrganization)) return null;
  return (
    <>
      <Card list title={t('Access')}>
        <Item
          icon={Users}
          title={t('Users')}
          detail={t('Who works here, and in which roles')}
          href="/settings/users"
        />
        <Item
          icon={Smartphone}
          title={t('Devices')}
          detail={t('When each last synced, and revoking a lost one')}
          href="/settings/devices"
        />
        <Item
          icon={KeyRound}
          title={t('API tokens')}
          detail={t('For other programs')}
          href="/settings/tokens"
        />
      </Card>
      <Card list title={t('Your way of working')}>
        <Item
          icon={CalendarRange}
          title={t('Seasons')}
          detail={t('The periods by which you report')}
          href="/settings/seasons"
        />
        <Item
          icon={ListPlus}
          title={t('Custom fields')}
          detail={t('More to record about producers, plots, purchases and lots')}
          href="/settings/fields"
        />
        <Item
          icon={Blocks}
          title={t('Modules')}
          detail={t('Switch off what you do not use')}
          href="/settings/modules"
        />
      </Card>
    </>
  );
}
