import { check, input } from '@trace/domain/engine/input';
import type { Position } from '@trace/domain/farms/plots/geometry';
import { isSameValue } from '@trace/domain/values/equality';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { z } from 'zod';
import { NumberField } from '~/forms/fields';
import { useForm, type Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Grid, Row } from '~/ui/layout';

const coordinates = z.object({ lat: input.latitude, lng: input.longitude });

interface Props {
  /** The plot's form. Saving it takes what is typed here too. */
  within: Form;
  /** The corner to change. Without one, the entry adds. */
  corner?: Position;
  onEnter: (position: Position) => void;
  onRemove?: () => void;
}

export function CoordinateEntry({ within: { beforeSave }, corner, onEnter, onRemove }: Props): ReactNode {
  const defaults = { lng: corner?.[0] ?? null, lat: corner?.[1] ?? null };
  const form = useForm({ schema: coordinates, defaults, save: async (typed) => enter(typed) });
  function enter({ lng, lat }: z.output<typeof coordinates>): void {
    onEnter([lng, lat]);
    form.state.reset();
  }
  const handIn = useEffectEvent((): boolean => {
    if (isSameValue(form.state.getValues(), defaults)) return true;
    const { data, problems } = check(coordinates, form.state.getValues());
    if (problems) form.blame(problems);
    else enter(data);
    return !problems;
  });
  useEffect(() => {
    const onSave = (): boolean => handIn();
    beforeSave.add(onSave);
    return () => void beforeSave.delete(onSave);
  }, [beforeSave]);
  return (
    <>
      <Grid min={130} gap={12}>
        <NumberField
          form={form}
          name="lat"
          label={t('Latitude')}
          suffix="°"
          hint={t('South is negative.')}
          signed
          small
        />
        <NumberField
          form={form}
          name="lng"
          label={t('Longitude')}
          suffix="°"
          hint={t('West is negative.')}
          signed
          small
        />
      </Grid>
      <Row wrap>
        <Button label={corner ? t('Move point') : t('Add point')} onPress={form.submit} />
        {onRemove && <Button label={t('Remove point')} destructive onPress={onRemove} />}
      </Row>
    </>
  );
}
