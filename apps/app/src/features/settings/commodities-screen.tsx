import { commodities } from '@trace/domain/base/organizations/records';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { CommodityEditor } from '~/features/base/commodity-editor';
import { UNIT_LABELS } from '~/features/base/labels';
import { SettingsList } from '~/features/base/settings-list';
import { t } from '~/i18n/t';

export function CommoditiesScreen(): ReactNode {
  return (
    <SettingsList
      record={commodities}
      title={t('Commodities')}
      add={t('Add commodity')}
      rows={useWorkplace().liveCommodities}
      item={({ name, unit }) => ({ title: name, detail: t(UNIT_LABELS[unit]), icon: Sprout })}
      empty={{
        icon: Sprout,
        title: t('No commodities yet'),
        text: t('Add each crop that you buy, and each product that you make.'),
      }}
      editor={(props) => <CommodityEditor {...props} />}
    />
  );
}
