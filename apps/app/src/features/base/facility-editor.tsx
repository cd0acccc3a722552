import { facilityCommands } from '@trace/domain/base/organizations/commands';
import { facilities, type Facility } from '@trace/domain/base/organizations/records';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { ChoiceField, NumberField, PickerField, TextField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { watchPosition } from '~/platform/gps';
import { Button } from '~/ui/button';
import { namedOptions, optionsOf } from '~/ui/choice';
import { Grid, Row } from '~/ui/layout';
import { Notice } from '~/ui/status';
import { FACILITY_KIND_LOOKS } from './labels';

/** About a metre. */
const DEGREE_DECIMALS = 5;

function PositionFields({ form }: { form: Form }): ReactNode {
  const [search, setSearch] = useState<'locating' | 'unavailable'>();
  const { state } = form;
  useEffect(() => {
    if (search !== 'locating') return undefined;
    return watchPosition(
      ({ position: [lng, lat] }) => {
        state.setValue('lat', Number(lat.toFixed(DEGREE_DECIMALS)), { shouldDirty: true });
        state.setValue('lng', Number(lng.toFixed(DEGREE_DECIMALS)), { shouldDirty: true });
        setSearch(undefined);
      },
      () => setSearch('unavailable'),
    );
  }, [search, state]);
  return (
    <>
      <Grid min={130}>
        <NumberField form={form} name="lat" label={t('Latitude')} optional signed />
        <NumberField form={form} name="lng" label={t('Longitude')} optional signed />
      </Grid>
      {search === 'unavailable' ? (
        <Notice tone="warn" title={t('Your location is not available')}>
          {t('Type the coordinates, or allow location in the settings of this device.')}
        </Notice>
      ) : (
        <Row>
          <Button
            label={t('Use my position')}
            icon={LocateFixed}
            busy={search === 'locating'}
            onPress={() => setSearch('locating')}
          />
        </Row>
      )}
    </>
  );
}

export function FacilityEditor(props: EditorProps<Facility>): ReactNode {
  const { hasFarms, ownSections } = useWorkplace();
  return (
    <RecordEditor
      {...props}
      record={facilities}
      commands={facilityCommands}
      defaults={{ kind: hasFarms ? 'collection_point' : 'warehouse' }}
      words={{ add: t('New facility'), edit: t('Edit facility'), save: t('Save facility') }}
      fields={(form) => (
        <>
          <TextField form={form} name="name" label={t('Name')} autoFocus={!props.stored} />
          <ChoiceField form={form} name="kind" label={t('Kind')} options={optionsOf(FACILITY_KIND_LOOKS)} />
          {ownSections.length > 0 && (
            <PickerField
              form={form}
              name="section_id"
              label={t('Section')}
              hint={t('Its officers have the stock here on their devices.')}
              optional
              options={namedOptions(ownSections)}
            />
          )}
          <PositionFields form={form} />
        </>
      )}
    />
  );
}
