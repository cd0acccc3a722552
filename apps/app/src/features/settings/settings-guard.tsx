import { updateOrganization } from '@trace/domain/base/organizations/settings';
import { usePathname } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { Empty } from '~/ui/states';
import { SETTINGS_PAGES, type SettingsPage } from './settings-pages';

const GUARDED: Pick<SettingsPage, 'href' | 'isFor'>[] = [
  ...Object.values(SETTINGS_PAGES)
    .flat()
    .filter(({ href }) => href.startsWith('/settings/')),
  { href: '/settings/organization', isFor: ({ can }) => can(updateOrganization) },
];

/** A page that Settings does not offer to a user does not open by its address either. */
export function SettingsGuard({ children }: { children: ReactNode }): ReactNode {
  const path = usePathname();
  const workplace = useWorkplace();
  if (GUARDED.find(({ href }) => href === path)?.isFor(workplace) ?? true) return children;
  return (
    <Empty
      icon={Lock}
      title={t('This page is not open to you')}
      text={t('Your role does not allow this. Ask an admin of your organization.')}
      action={{ label: t('Go to Home'), href: '/' }}
    />
  );
}
