import { updateOrganization } from '@trace/domain/base/organizations/settings';
import Building from 'lucide-react-native/icons/building';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { ORG_TYPE_LABELS } from '~/features/base/labels';
import { FilesSettings } from '~/features/files/files-settings';
import { useServerStatus } from '~/features/sync/server-problems';
import { countryName, dotted, formatMoment } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { LanguageChoice } from '~/ui/language-choice';
import { TwoColumns } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Badge } from '~/ui/status';
import { Account } from './account';
import { SETTINGS_PAGES, type SettingsPage } from './settings-pages';

function Pages({
  title,
  pages,
  children,
}: {
  title: string;
  pages: SettingsPage[];
  children?: ReactNode;
}): ReactNode {
  const workplace = useWorkplace();
  const offered = pages.filter(({ isFor }) => isFor(workplace));
  if (offered.length === 0 && !children) return null;
  return (
    <Card list title={title}>
      {children}
      {offered.map((page) => (
        <Item
          key={page.href}
          href={page.href}
          icon={page.icon}
          title={t(page.title)}
          detail={t(page.detail)}
        />
      ))}
    </Card>
  );
}

export function SettingsScreen(): ReactNode {
  const { org, can } = useWorkplace();
  const server = useServerStatus();
  return (
    <Screen title={t('Settings')}>
      <TwoColumns>
        <Pages title={t('Organization')} pages={SETTINGS_PAGES.organization}>
          <Item
            icon={Building}
            title={org.name}
            detail={dotted(org.code, t(ORG_TYPE_LABELS[org.type]), countryName(org.country))}
            href={can(updateOrganization) ? '/settings/organization' : undefined}
          />
          {server?.makes_backups && (
            <Item
              icon={DatabaseBackup}
              title={t('Last backup')}
              detail={
                server.last_backup_at
                  ? formatMoment(server.last_backup_at)
                  : t('None yet. The server makes one each night.')
              }
              trailing={
                server.problems.includes('backup_late') && (
                  <Badge label={t('Overdue')} tone="bad" icon={TriangleAlert} />
                )
              }
            />
          )}
        </Pages>
        <Pages title={t('Access')} pages={SETTINGS_PAGES.access} />
        <Pages title={t('Your way of working')} pages={SETTINGS_PAGES.working} />
        <Pages title={t('Supply chain')} pages={SETTINGS_PAGES.chain} />
        <FilesSettings />
        <Card list>
          <Item
            icon={Stethoscope}
            title={t('Check this phone')}
            detail={t('Storage, GPS, camera, map and printing')}
            href="/settings/phone"
          />
        </Card>
        <Card>
          <LanguageChoice />
        </Card>
        <Account />
      </TwoColumns>
    </Screen>
  );
}
