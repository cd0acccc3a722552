import type { LocalColumns } from '@trace/device/storage/tables';
import { plotCommands } from '@trace/domain/plots/commands';
import { plots, type Plot } from '@trace/domain/plots/records';
import { useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { ProducerField } from '~/features/producers/producer-picker';
import { useProducer } from '~/features/producers/queries';
import { SyncBadge } from '~/features/sync/sync-badge';
import { NumberField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useArchive } from '~/forms/use-archive';
import { useRecordForm } from '~/forms/use-command-form';
import { dotted, formatDay, formatHectares, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card, Facts, Item } from '~/ui/card';
import { namedOptions } from '~/ui/choice';
import { Column, Grid } from '~/ui/layout';
import { Found, Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { PlotShape } from './plot-shape';

function PlotDialog({ plot, onClose }: { plot: Plot; onClose: () => void }): ReactNode {
  const form = useRecordForm({ record: plots, commands: plotCommands, stored: plot, onSaved: onClose });
  return (
    <FormDialog form={form} title={t('Edit plot')} save={t('Save plot')} onClose={onClose}>
      <TextField form={form} name="ref" label={t('Plot name or number')} optional />
      <ProducerField form={form} name="producer_id" label={t('Producer')} />
      <PickerField
        form={form}
        name="commodity_id"
        label={t('Commodity')}
        options={namedOptions(useWorkplace().liveCommodities)}
      />
      {plot.area_declared && <NumberField form={form} name="area_ha" label={t('Area')} suffix="ha" />}
      <Grid min={130}>
        <NumberField form={form} name="planting_year" label={t('Planting year')} optional whole />
        <NumberField form={form} name="trees" label={t('Trees')} optional whole />
      </Grid>
    </FormDialog>
  );
}

function PlotPage({ plot }: { plot: Plot & LocalColumns }): ReactNode {
  const [{ can, commodity }, producer] = [useWorkplace(), useProducer(plot.producer_id)];
  const [isEditing, setEditing] = useState(false);
  const title = plot.ref ?? t('Plot');
  const archive = useArchive(plotCommands.archive, plot, title);
  const edit = can(plotCommands.update) &&
    !plot.deleted_at && { label: t('Edit'), icon: Pencil, onPress: () => setEditing(true) };
  return (
    <Screen title={title} subtitle={producer?.name} back="/plots" primary={edit} actions={[archive]}>
      {plot.deleted_at && (
        <Notice tone="neutral">{t('Archived on {{day}}.', { day: formatDay(plot.deleted_at) })}</Notice>
      )}
      <Card>
        <SyncBadge state={plot.sync_state} />
        <Column align="center">
          <PlotShape geometry={plot.geometry} size={240} />
        </Column>
        <Facts
          facts={[
            [plot.area_declared ? t('Declared area') : t('Measured area'), formatHectares(plot.area_ha)],
            [t('Commodity'), commodity(plot.commodity_id)?.name],
            [t('Planting year'), plot.planting_year],
            [t('Trees'), plot.trees !== null && formatNumber(plot.trees)],
            [t('Latitude'), formatNumber((plot.south + plot.north) / 2, 6)],
            [t('Longitude'), formatNumber((plot.west + plot.east) / 2, 6)],
          ]}
        />
      </Card>
      {producer && (
        <Card list>
          <Item
            icon={User}
            title={producer.name}
            detail={dotted(producer.code, producer.village)}
            href={`/producers/${producer.id}`}
          />
        </Card>
      )}
      {isEditing && <PlotDialog plot={plot} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function PlotDetail({ id }: { id: string }): ReactNode {
  const plot = useLocal(['plot', id], (db) =>
    db.selectFrom('plots').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  return (
    <Found record={plot} back="/plots">
      {(found) => <PlotPage plot={found} />}
    </Found>
  );
}

export function PlotScreen(): ReactNode {
  return <PlotDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
