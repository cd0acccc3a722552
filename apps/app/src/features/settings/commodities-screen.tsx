import { commodities } from '@trace/domain/base/organizations/records';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { CommodityEditor } from '~/features/base/commodity-editor';
import { UNIT_LABELS } from '~/features/base/labels';
import { SettingsList } from '~/features/base/settings-list';
import { PresetDialog } from '~/features/processing/preset-dialog';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';

export function CommoditiesScreen(): ReactNode {
  const { liveCommodities, commodity, localUnits } = useWorkplace();
  const [isStarting, setStarting] = useState(false);
  return (
    <SettingsList
      record={commodities}
      title={t('Commodities')}
      add={t('Add commodity')}
      rows={liveCommodities}
      item={({ name, unit, local_unit_id, form_of, crop_kg_per_kg }) => ({
        title: name,
        detail: dotted(
          localUnits.find(({ id }) => id === local_unit_id)?.name ?? t(UNIT_LABELS[unit]),
          form_of &&
            t('1 kg from {{kg}} kg of {{crop}}', { kg: crop_kg_per_kg, crop: commodity(form_of)?.name }),
        ),
        icon: Sprout,
      })}
      empty={{
        icon: Sprout,
        title: t('No commodities yet'),
        text: t('Add each crop that you buy, and each product that you make.'),
      }}
      editor={(props) => <CommodityEditor {...props} />}
    >
      <Button label={t('Start from a crop')} icon={Sprout} onPress={() => setStarting(true)} />
      {isStarting && <PresetDialog onClose={() => setStarting(false)} />}
    </SettingsList>
  );
}
