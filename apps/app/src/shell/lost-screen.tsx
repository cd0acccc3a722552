import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { t } from '~/i18n/t';
import { Empty } from '~/ui/states';

export function LostScreen(): ReactNode {
  return (
    <Empty icon={SearchX} title={t('There is no such page')} action={{ label: t('Go to Home'), href: '/' }} />
  );
}
