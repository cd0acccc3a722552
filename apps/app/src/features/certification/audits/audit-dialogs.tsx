import { recordFinding } from '@trace/domain/certification/findings';
import type { HistoryEntry } from '@trace/domain/certification/reports';
import { drawSample, USUAL_PERCENT_RULE } from '@trace/domain/certification/samples';
import type { ReactNode } from 'react';
import { useNewId } from '~/data/ids';
import { useOnline } from '~/data/queries';
import { commandLabel } from '~/features/sync/labels';
import { ChoiceField, NumberField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatDay, formatMoment } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card, Item } from '~/ui/card';
import { optionsOf, type Option } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { Online } from '~/ui/states';
import { SEVERITY_LOOKS } from '../labels';
import { useRefresh } from './send';

interface Props {
  orgId: string;
  onClose: () => void;
}

export function SampleDialog({ orgId, onClose }: Props): ReactNode {
  const [id, refresh] = [useNewId(), useRefresh()];
  const form = useCommandForm({
    command: drawSample,
    defaults: { id, audited_org_id: orgId, rule: 'square_root', seed: id.slice(0, 8), ...USUAL_PERCENT_RULE },
    toData: (values) => (values.rule === 'percent' ? values : { ...values, percent: null, minimum: null }),
    onSaved: () => refresh().then(onClose),
  });
  return (
    <FormDialog form={form} title={t('Draw a sample')} save={t('Draw')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="rule"
        label={t('Size')}
        options={[
          { value: 'square_root', label: t('Square root of the group') },
          { value: 'percent', label: t('A percentage') },
        ]}
      />
      {form.state.watch('rule') === 'percent' && (
        <>
          <NumberField form={form} name="percent" label={t('Share of the group')} suffix="%" />
          <NumberField form={form} name="minimum" label={t('At least')} suffix={t('producers')} whole />
        </>
      )}
      <TextField
        form={form}
        name="seed"
        label={t('Seed')}
        autoCapitalize="none"
        hint={t('The same seed draws the same producers again.')}
      />
    </FormDialog>
  );
}

export function FindingDialog({
  orgId,
  producerId,
  standards,
  inspections,
  onClose,
}: Props & { producerId: string; standards: Option[]; inspections: Option[] }): ReactNode {
  const refresh = useRefresh();
  const form = useCommandForm({
    command: recordFinding,
    defaults: { id: useNewId(), audited_org_id: orgId, producer_id: producerId },
    onSaved: () => refresh().then(onClose),
  });
  return (
    <FormDialog form={form} title={t('Record finding')} save={t('Save finding')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="severity"
        label={t('Severity')}
        options={optionsOf(SEVERITY_LOOKS)}
        hint={t("While a major finding is open, the producer's harvests earn no claim.")}
      />
      <TextField form={form} name="text" label={t('What you found')} multiline />
      {standards.length > 1 && (
        <ChoiceField form={form} name="standard_id" label={t('Only under')} optional options={standards} />
      )}
      {inspections.length > 0 && (
        <ChoiceField
          form={form}
          name="inspection_id"
          label={t('About the inspection of')}
          optional
          options={inspections}
        />
      )}
    </FormDialog>
  );
}

export interface Subject {
  records: string;
  id: string;
}

export function HistoryDialog({ orgId, records, id, onClose }: Props & Subject): ReactNode {
  return (
    <Dialog title={t('History')} onClose={onClose}>
      <Online query={useOnline<{ items: HistoryEntry[] }>(`/api/audits/${orgId}/history/${records}/${id}`)}>
        {({ items }) => (
          <Card list>
            {items.map((entry) => (
              <Item
                key={entry.id}
                title={dotted(commandLabel(entry.type), formatDay(entry.acted_at))}
                detail={dotted(
                  entry.user_name ?? t('The server'),
                  t('Reached the server {{moment}}', { moment: formatMoment(entry.received_at) }),
                )}
              />
            ))}
          </Card>
        )}
      </Online>
    </Dialog>
  );
}
