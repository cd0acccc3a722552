import { recordFinding } from '@trace/domain/audits/findings';
import { drawSample, USUAL_PERCENT_RULE } from '@trace/domain/audits/samples';
import type { Subject } from '@trace/domain/inspections/subjects';
import type { ReactNode } from 'react';
import { SEVERITY_LOOKS } from '~/features/standards/labels';
import { useRefresh } from '~/features/standards/use-refresh';
import { ChoiceField, NumberField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm } from '~/forms/use-command-form';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { optionsOf, type Option } from '~/ui/choice';
import { toast } from '~/ui/overlays';

interface Props {
  orgId: string;
  onClose: () => void;
}

export function SampleDialog({ orgId, season, onClose }: Props & { season: string | undefined }): ReactNode {
  const id = useNewId();
  const refresh = useRefresh();
  const form = useCommandForm({
    command: drawSample,
    defaults: {
      id,
      audited_org_id: orgId,
      season,
      rule: 'square_root',
      seed: id.slice(0, 8),
      ...USUAL_PERCENT_RULE,
    },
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
        label={t('Draw code')}
        autoCapitalize="none"
        hint={t('The same code draws the same producers again.')}
      />
    </FormDialog>
  );
}

export function FindingDialog({
  orgId,
  subject,
  standards,
  inspections,
  onClose,
}: Props & { subject: Subject; standards: Option[]; inspections: Option[] }): ReactNode {
  const refresh = useRefresh();
  const form = useCommandForm({
    command: recordFinding,
    defaults: { id: useNewId(), audited_org_id: orgId, ...subject },
    onSaved() {
      onClose();
      toast(t('The finding is saved.'));
      void refresh();
    },
  });
  return (
    <FormDialog form={form} title={t('Record finding')} save={t('Save finding')} onClose={onClose}>
      <ChoiceField
        form={form}
        name="severity"
        label={t('Severity')}
        options={optionsOf(SEVERITY_LOOKS)}
        hint={
          subject.facility_id
            ? t('While a major finding is open, traces do not show the site as verified.')
            : t("While a major finding is open, the producer's harvests are not certified.")
        }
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
