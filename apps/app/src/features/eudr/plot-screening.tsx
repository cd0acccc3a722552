import { overruleScreening } from '@trace/domain/eudr/commands';
import type { Screening } from '@trace/domain/eudr/reports';
import { useState, type ReactNode } from 'react';
import { useHasEudr, useVerdict } from '~/data/eudr';
import { useWorkplace } from '~/data/workplace';
import { Photo } from '~/features/photos/photo';
import { PhotosInput } from '~/features/photos/photos-input';
import { ChoiceField, TextField, useField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatDay, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { optionsOf } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { Facts } from '~/ui/facts';
import { Row } from '~/ui/layout';
import { Online } from '~/ui/states';
import { Badge, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { ForestData } from './forest-data';
import { SCREENING_LOOKS } from './labels';
import { useOverrule } from './queries';

/** A sliver of a pixel counts too, so it must not be rounded to nothing. */
export const sayFoundHa = (ha: number): string =>
  t('{{area}} ha', { area: formatNumber(ha, ha < 0.1 ? 4 : 2) });

function OverruleDialog({
  id,
  screening,
  onClose,
}: {
  id: string;
  screening: Screening;
  onClose: () => void;
}): ReactNode {
  const { loss_ha, protected_ha } = screening;
  const form = useCommandForm({
    command: overruleScreening,
    defaults: { id: useNewId(), plot_id: id, loss_ha, protected_ha },
    onSaved: onClose,
  });
  const [photos] = useField<string[]>(form, 'photo_keys');
  const { clear, loss } = SCREENING_LOOKS;
  return (
    <FormDialog
      form={form}
      title={t('Overrule the screening')}
      save={t('Save the decision')}
      onClose={onClose}
    >
      <Text color="muted">
        {t('Your decision holds until the boundary changes or newer data finds more.')}
      </Text>
      <ChoiceField form={form} name="result" label={t('Result')} options={optionsOf({ clear, loss })} />
      <TextField form={form} name="reason" label={t('Evidence')} multiline />
      <PhotosInput {...photos} label={t('Photos')} optional />
    </FormDialog>
  );
}

function Finding({ id, screening }: { id: string; screening: Screening }): ReactNode {
  const { can } = useWorkplace();
  const [isDeciding, setDeciding] = useState(false);
  const { result, loss_ha, protected_ha, protected_area, datasets, screened_on, overruled } = screening;
  const decision = useOverrule(id);
  return (
    <>
      <Row>
        <Badge {...SCREENING_LOOKS[result]} />
      </Row>
      {result === 'not_screened' && (
        <Text color="muted">{t('The server has no forest data for the whole of this plot.')}</Text>
      )}
      <Facts
        facts={[
          [t('Loss in the data'), loss_ha > 0 && sayFoundHa(loss_ha)],
          [t('Protected area'), protected_ha > 0 && dotted(protected_area, sayFoundHa(protected_ha))],
          [t('Screened'), screened_on && formatDay(screened_on)],
        ]}
      />
      <ForestData datasets={datasets} />
      {overruled && (
        <Notice title={dotted(t('Decided by a manager'), decision && formatDay(decision.created_at))}>
          {decision?.reason}
        </Notice>
      )}
      {overruled && decision?.photo_keys.map((key) => <Photo key={key} photoKey={key} />)}
      {screened_on && can(overruleScreening) && (
        <Row>
          <Button label={t('Overrule')} onPress={() => setDeciding(true)} />
        </Row>
      )}
      {isDeciding && <OverruleDialog id={id} screening={screening} onClose={() => setDeciding(false)} />}
    </>
  );
}

function LatestFinding({ id }: { id: string }): ReactNode {
  const query = useVerdict<Screening>(`/api/eudr/plots/${id}`);
  return <Online query={query}>{(screening) => <Finding id={id} screening={screening} />}</Online>;
}

/** A plot that has yet to reach the server has no screening to show. */
export function PlotScreening({ id, isSynced }: { id: string; isSynced: boolean }): ReactNode {
  return (
    useHasEudr() &&
    isSynced && (
      <Card title={t('Forest screening')}>
        <LatestFinding id={id} />
      </Card>
    )
  );
}

export function PlotScreeningDialog({
  id,
  name,
  onClose,
}: {
  id: string;
  name: string;
  onClose: () => void;
}): ReactNode {
  return (
    <Dialog title={name} onClose={onClose}>
      <LatestFinding id={id} />
    </Dialog>
  );
}
