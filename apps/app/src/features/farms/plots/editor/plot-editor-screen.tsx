import { Found } from '~/ui/found';
import { plotCommands } from '@trace/domain/farms/plots/commands';
import { plots, type Plot } from '@trace/domain/farms/plots/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { CustomInputs } from '~/features/base/custom-fields/fields';
import { CommodityField, useUsualCommodity } from '~/features/base/fields';
import { PhotoField } from '~/features/photos/photos-input';
import { DraftNotice, FormFailure, NumberField, saveAction, TextField } from '~/forms/fields';
import { useRecordForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Column, Grid, Row } from '~/ui/layout';
import { toast } from '~/ui/overlays';
import { goBack, Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { ProducerField } from '../../producers/producer-picker';
import { usePlot } from '../queries';
import { plotDraftName } from '../unfinished-walks';
import { Mapper } from './mapper';
import { NO_BOUNDARY } from './use-sketch';

function PlotEditor({ stored, producerId }: { stored?: Plot; producerId?: string }): ReactNode {
  const back = stored ? `/plots/${stored.id}` : '/plots';
  const form = useRecordForm({
    record: plots,
    commands: plotCommands,
    stored,
    defaults: {
      producer_id: producerId,
      commodity_id: useUsualCommodity(),
      geometry: NO_BOUNDARY,
    },
    unsent: { method: stored ? (stored.area_declared ? 'point' : 'tap') : 'walk' },
    draft: { name: plotDraftName(stored?.id ?? producerId) },
    remembers: ({ commodity_id }) => ({ commodity_id }),
    onSaved(id) {
      toast(t('Plot saved.'));
      if (stored) goBack(back);
      else router.replace(`/plots/${id}`);
    },
  });
  const hasErrors = Object.keys(form.state.formState.errors).some((field) => field !== 'geometry');

  return (
    <Screen
      title={stored ? t('Edit plot') : t('New plot')}
      back={back}
      primary={saveAction(form, t('Save plot'))}
    >
      <DraftNotice form={form} />
      <FormFailure form={form} />
      {hasErrors && !form.failure && <Notice tone="bad">{t('Some fields need another look.')}</Notice>}
      <Row wrap gap={20} align="flex-start">
        <Column style={{ flexGrow: 3, flexShrink: 1, flexBasis: 460 }}>
          <Mapper form={form} plotId={stored?.id} />
        </Column>
        <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 320 }}>
          <Card>
            <ProducerField form={form} name="producer_id" label={t('Producer')} />
            <CommodityField form={form} />
            <TextField form={form} name="ref" label={t('Plot name or number')} optional />
            <Grid min={130}>
              <NumberField form={form} name="planting_year" label={t('Planting year')} optional whole />
              <NumberField form={form} name="trees" label={t('Trees')} optional whole />
            </Grid>
            <CustomInputs form={form} host="plots" />
            <PhotoField form={form} name="photo_key" label={t('Photo')} optional />
          </Card>
        </Column>
      </Row>
    </Screen>
  );
}

/** One route for adding and editing, which keeps the editor out of the code that every screen loads. */
export function PlotEditorScreen(): ReactNode {
  const { id, producer } = useLocalSearchParams<{ id?: string; producer?: string }>();
  const plot = usePlot(id);
  if (!id) return <PlotEditor producerId={producer} />;
  return (
    <Found record={plot} back="/plots">
      {(stored) => <PlotEditor stored={stored} />}
    </Found>
  );
}
