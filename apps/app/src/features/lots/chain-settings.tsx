import { processTypeCommands } from '@trace/domain/lots/processes';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { t } from '~/i18n/t';
import { Card, Item } from '~/ui/card';

export function ChainSettings(): ReactNode {
  if (!useWorkplace().can(processTypeCommands.create)) return null;
  return (
    <Card list title={t('Supply chain')}>
      <Item
        icon={Handshake}
        title={t('Partners')}
        detail={t('Who you buy from and sell to')}
        href="/settings/partners"
      />
      <Item
        icon={Hourglass}
        title={t('Processes')}
        detail={t('Kinds of work and their expected yields')}
        href="/settings/processes"
      />
      <Item
        icon={Tag}
        title={t('Product pages')}
        detail={t('What consumers see when they scan a label')}
        href="/settings/products"
      />
    </Card>
  );
}
