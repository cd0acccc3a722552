import { facilityCommands } from '@trace/domain/organizations/commands';
import { facilities, type Facility } from '@trace/domain/organizations/records';
import { router } from 'expo-router';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { ChoiceField, NumberField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useArchive } from '~/forms/use-archive';
import { useRecordForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { Grid } from '~/ui/layout';
import { FacilityMap } from './facility-map';
import { FACILITY_KIND_LOOKS } from './labels';
import { SettingsList, type EditorProps } from './settings-list';

function FacilityEditor({ stored, onClose }: EditorProps<Facility>): ReactNode {
  const form = useRecordForm({
    record: facilities,
    commands: facilityCommands,
    stored,
    defaults: { kind: 'collection_point' },
    onSaved: onClose,
  });
  const archive = useArchive(facilityCommands.archive, stored, stored?.name ?? '', onClose);
  return (
    <FormDialog
      form={form}
      title={stored ? t('Edit facility') : t('New facility')}
      save={t('Save facility')}
      actions={[archive]}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('Name')} autoFocus={!stored} />
      <ChoiceField form={form} name="kind" label={t('Kind')} options={optionsOf(FACILITY_KIND_LOOKS)} />
      <Grid min={130}>
        <NumberField form={form} name="lat" label={t('Latitude')} optional signed />
        <NumberField form={form} name="lng" label={t('Longitude')} optional signed />
      </Grid>
    </FormDialog>
  );
}

export function FacilitiesScreen(): ReactNode {
  const { liveFacilities } = useWorkplace();
  return (
    <SettingsList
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
      editor={FacilityEditor}
    >
      <FacilityMap facilities={liveFacilities} onPress={(edit) => router.setParams({ edit })} />
    </SettingsList>
  );
}
