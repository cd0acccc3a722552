import { input } from '@trace/domain/engine/input';
import type { Position } from '@trace/domain/farms/plots/geometry';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { NumberField } from '~/forms/fields';
import { useForm } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Grid, Row } from '~/ui/layout';

const coordinates = z.object({ lat: input.latitude, lng: input.longitude });

interface Props {
  /** The corner to change. Without one, the entry adds. */
  corner?: Position;
  onEnter: (position: Position) => void;
  onRemove?: () => void;
}

export function CoordinateEntry({ corner, onEnter, onRemove }: Props): ReactNode {
  const form = useForm({
    schema: coordinates,
    defaults: { lng: corner?.[0] ?? null, lat: corner?.[1] ?? null },
    async save({ lng, lat }) {
      onEnter([lng, lat]);
      form.state.reset();
    },
  });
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
        />
        <NumberField
          form={form}
          name="lng"
          label={t('Longitude')}
          suffix="°"
          hint={t('West is negative.')}
          signed
        />
      </Grid>
      <Row wrap>
        <Button label={corner ? t('Move point') : t('Add point')} onPress={form.submit} />
        {onRemove && <Button label={t('Remove point')} destructive onPress={onRemove} />}
      </Row>
    </>
  );
}
