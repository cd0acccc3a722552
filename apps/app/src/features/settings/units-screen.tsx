import { COMMON_UNITS, localUnitCommands, localUnits, type LocalUnit } from '@trace/domain/base/crops/units';
import { updateOrganization } from '@trace/domain/base/organizations/settings';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { MEASURED_LABELS } from '~/features/base/labels';
import { SettingsList } from '~/features/base/settings-list';
import { ChoiceField, NumberField, TextField } from '~/forms/fields';
import { RecordEditor, type EditorProps } from '~/forms/record-editor';
import type { Form } from '~/forms/use-form';
import { dotted, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Choice, namedOptions, optionsOf } from '~/ui/choice';
import { Labelled } from '~/ui/input';
import { Grid, Row } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';

const STORED_IN = { weight: 'kg', area: 'ha' };

const saySize = ({ size, measures }: Pick<LocalUnit, 'size' | 'measures'>): string =>
  `${formatNumber(size, 4)}\u00a0${STORED_IN[measures]}`;

function Suggestions({ form }: { form: Form }): ReactNode {
  const { country } = useWorkplace().org;
  const usual = COMMON_UNITS.filter(({ where }) => where.includes(country));
  if (usual.length === 0) return null;
  function fillIn(unit: (typeof usual)[number]): void {
    for (const name of ['name', 'symbol', 'measures', 'size'] as const) form.state.setValue(name, unit[name]);
  }
  return (
    <Labelled
      label={t('Usual in your country')}
      hint={t('Check the size against your own scales and contracts.')}
    >
      <Row wrap>
        {usual.map((unit) => (
          <Button key={unit.name} label={dotted(unit.name, saySize(unit))} onPress={() => fillIn(unit)} />
        ))}
      </Row>
    </Labelled>
  );
}

function UnitEditor(props: EditorProps<LocalUnit>): ReactNode {
  return (
    <RecordEditor
      {...props}
      record={localUnits}
      commands={localUnitCommands}
      defaults={{ measures: 'weight' }}
      words={{ add: t('New unit'), edit: t('Edit unit'), save: t('Save unit') }}
      fields={(form) => (
        <>
          {!props.stored && <Suggestions form={form} />}
          <Grid min={130} gap={12}>
            <TextField form={form} name="name" label={t('Name')} />
            <TextField form={form} name="symbol" label={t('Short name')} autoCapitalize="none" />
          </Grid>
          {!props.stored && (
            <ChoiceField
              form={form}
              name="measures"
              label={t('Unit of')}
              options={optionsOf(MEASURED_LABELS)}
            />
          )}
          <NumberField
            form={form}
            name="size"
            label={t('Size')}
            suffix={STORED_IN[form.state.watch('measures') as LocalUnit['measures']]}
            small
            hint={t(
              'Another size changes no stored weight, area or receipt. Check the price list afterwards.',
            )}
          />
        </>
      )}
    />
  );
}

export function UnitsScreen(): ReactNode {
  const device = useDevice();
  const { org, localUnits: rows, liveCommodities, areaUnit } = useWorkplace();
  const areas = rows.filter(({ measures }) => measures === 'area');
  const showAreasIn = (id: string | null): void =>
    void tryAction(() =>
      device.run(updateOrganization, {
        id: org.id,
        base_version: org.version,
        merge: true,
        area_unit_id: id || null,
      }),
    );
  const usersOf = ({ id, measures }: LocalUnit): string | false =>
    measures === 'weight' &&
    (liveCommodities.flatMap(({ name, local_unit_id }) => (local_unit_id === id ? name : [])).join(', ') ||
      t('Choose it for a commodity, under Commodities'));
  return (
    <SettingsList
      record={localUnits}
      title={t('Local units')}
      add={t('Add unit')}
      rows={rows}
      item={(unit) => ({
        title: unit.name,
        detail: dotted(`1\u00a0${unit.symbol} = ${saySize(unit)}`, usersOf(unit)),
        icon: Ruler,
      })}
      empty={{
        icon: Ruler,
        title: t('No local units yet'),
        text: t('Add the quintal, libra, bag or manzana that your people count in.'),
      }}
      editor={(props) => <UnitEditor {...props} />}
    >
      {areas.length > 0 && (
        <Card>
          <Choice
            label={t('Show plots in')}
            options={[{ value: '', label: t('Hectares') }, ...namedOptions(areas)]}
            value={areaUnit?.id ?? ''}
            onChange={showAreasIn}
          />
        </Card>
      )}
    </SettingsList>
  );
}
