import { facilities } from '@trace/domain/base/organizations/records';
import { router } from 'expo-router';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { FacilityEditor } from '~/features/base/facility-editor';
import { FacilityMap } from '~/features/base/facility-map';
import { FACILITY_KIND_LOOKS } from '~/features/base/labels';
import { SettingsList } from '~/features/base/settings-list';
import { t } from '~/i18n/t';

export function FacilitiesScreen(): ReactNode {
  const { liveFacilities } = useWorkplace();
  return (
    <SettingsList
      record={facilities}
      title={t('Facilities')}
      add={t('Add facility')}
      rows={liveFacilities}
      exported={({ name, kind, lat, lng }) => ({
        [t('Name')]: name,
        [t('Kind')]: t(FACILITY_KIND_LOOKS[kind].label),
        [t('Latitude')]: lat,
        [t('Longitude')]: lng,
      })}
      item={({ name, kind }) => ({
        title: name,
        detail: t(FACILITY_KIND_LOOKS[kind].label),
        icon: FACILITY_KIND_LOOKS[kind].icon,
      })}
      empty={{
        icon: Warehouse,
        title: t('No facilities yet'),
        text: t('Add each place where goods are bought, stored or processed.'),
      }}
      editor={(props) => <FacilityEditor {...props} />}
    >
      <FacilityMap facilities={liveFacilities} onPress={(edit) => router.setParams({ edit })} />
    </SettingsList>
  );
}
