import { addStep, caseEdits, closeCase, openCase, reportCase } from '@trace/domain/fair-work/cases';
import { cases, STEP_KINDS, type Case, type LabourRules, type Step } from '@trace/domain/fair-work/records';
import { offenceOf, type Work } from '@trace/domain/fair-work/work';
import { producers } from '@trace/domain/farms/producers/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { ProducerField } from '~/features/farms/producers/producer-picker';
import { DayField } from '~/forms/day-field';
import { CheckField, ChoiceField, NumberField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { ChecksField } from '~/forms/list-fields';
import { useCommandForm, useRecordForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { namedOptions, optionsOf } from '~/ui/choice';
import { Grid } from '~/ui/layout';
import { toast } from '~/ui/overlays';
import { Notice } from '~/ui/status';
import {
  CASE_KIND_LABELS,
  CASE_SEVERITY_LABELS,
  OFFENCE_LABELS,
  OUTCOME_LABELS,
  STEP_LABELS,
} from './labels';
import { useCaseWorkers, usePeopleToName, useRulesOf, type CaseRow } from './queries';

/** A child's work, with what the country's rules make of it as it is entered. */
function WorkFields({
  form,
  rules,
  work,
}: {
  form: Form;
  rules: LabourRules;
  work: Work & { date: string };
}): ReactNode {
  const offence = offenceOf(work, rules, work.date);
  const tasks = [...new Set([...rules.hazards, ...(work.hazards ?? [])])];
  return (
    <>
      <NumberField form={form} name="hours_per_week" label={t('Hours of work in a week')} optional small />
      <ChecksField
        form={form}
        name="hazards"
        label={t('Tasks barred under 18')}
        optional
        options={tasks.map((task) => ({ value: task, label: t(task) }))}
      />
      {offence && <Notice tone="warn">{t(OFFENCE_LABELS[offence])}</Notice>}
    </>
  );
}

function CaseFields({ form }: { form: Form }): ReactNode {
  const { liveFacilities, reads } = useWorkplace();
  const today = useToday();
  const given = form.state.watch() as Partial<Case>;
  const rules = useRulesOf(given.producer_id);
  const subjectId = given.producer_id ?? given.facility_id ?? '';
  const persons = usePeopleToName(subjectId);
  const known = persons?.find(({ id }) => id === given.person_id)?.birth_year;
  const work = { ...given, birth_year: given.birth_year ?? known, date: given.opened_on ?? today };

  return (
    <>
      <ChoiceField form={form} name="kind" label={t('Kind')} options={optionsOf(CASE_KIND_LABELS)} />
      <TextField form={form} name="text" label={t('What happened')} multiline />
      {reads(producers) && (
        <ProducerField
          form={form}
          name="producer_id"
          label={t('Producer')}
          optional
          onPick={() => form.state.setValue('person_id', null)}
        />
      )}
      {!given.producer_id && (
        <PickerField
          form={form}
          name="facility_id"
          label={t('Site')}
          optional
          options={namedOptions(liveFacilities)}
        />
      )}
      {persons?.[0] && (
        <PickerField
          form={form}
          name="person_id"
          label={t('Person')}
          optional
          options={namedOptions(persons)}
        />
      )}
      {given.kind === 'child_labour' && rules && (
        <>
          {!known && <NumberField form={form} name="birth_year" label={t('Birth year')} optional whole />}
          <WorkFields form={form} rules={rules} work={work} />
        </>
      )}
      <ChoiceField
        form={form}
        name="severity"
        label={t('Severity')}
        options={optionsOf(CASE_SEVERITY_LABELS)}
        hint={
          given.severity === 'severe' ? t('Someone is in danger. Bring them to safety first.') : undefined
        }
      />
    </>
  );
}

function OwnerFields({ form }: { form: Form }): ReactNode {
  return (
    <>
      <PickerField form={form} name="owner_id" label={t('Case worker')} optional options={useCaseWorkers()} />
      <Grid min={160} gap={12}>
        <DayField form={form} name="opened_on" label={t('Identified on')} />
        <DayField form={form} name="due" label={t('Own deadline')} optional />
      </Grid>
    </>
  );
}

/** A case worker opens a case. Anyone else reports one, and keeps nothing of it. */
export function NewCaseDialog({
  producerId,
  onClose,
}: {
  producerId?: string;
  onClose: () => void;
}): ReactNode {
  const { can, user } = useWorkplace();
  const today = useToday();
  const workers = useCaseWorkers();
  const opens = can(openCase);
  const form = useCommandForm({
    command: opens ? openCase : (reportCase as typeof openCase),
    defaults: {
      id: useNewId(),
      producer_id: producerId,
      severity: 'medium',
      ...(opens && { owner_id: user.id, opened_on: today }),
    },
    // A draft would stay on the reporter's phone.
    draft: opens ? undefined : false,
    onSaved({ data }) {
      onClose();
      if (opens) router.push(`/cases/${data.id}`);
      else toast(t('Reported. It leaves this device with the next sync.'));
    },
  });
  return (
    <FormDialog
      form={form}
      title={opens ? t('New case') : t('Report a concern')}
      save={opens ? t('Open case') : t('Report')}
      onClose={onClose}
    >
      {!opens && (
        <Notice tone={workers?.length === 0 ? 'warn' : 'info'}>
          {workers?.length === 0
            ? t('Nobody is a case worker yet. Your report is kept until an admin names one.')
            : t('Only the case workers read this. You will not see it again.')}
        </Notice>
      )}
      <CaseFields form={form} />
      {opens && <OwnerFields form={form} />}
    </FormDialog>
  );
}

export function EditCaseDialog({ stored, onClose }: { stored: Case; onClose: () => void }): ReactNode {
  const form = useRecordForm({ record: cases, commands: caseEdits, stored, onSaved: onClose });
  return (
    <FormDialog form={form} title={t('Edit case')} save={t('Save case')} onClose={onClose}>
      <CaseFields form={form} />
      <OwnerFields form={form} />
    </FormDialog>
  );
}

export function StepDialog({ stored, onClose }: { stored: CaseRow; onClose: () => void }): ReactNode {
  const { id: case_id, next, source, birth_year, rules } = stored;
  const usual = STEP_KINDS.find((kind) => kind === next?.task) ?? 'follow_up';
  const form = useCommandForm({
    command: addStep,
    defaults: { id: useNewId(), case_id, kind: usual, date: useToday() },
    onSaved: onClose,
  });
  const step = form.state.watch() as Step;
  const kinds = optionsOf(STEP_LABELS).filter(({ value }) => value !== 'reply' || source === 'public');
  return (
    <FormDialog form={form} title={t('Add a step')} save={t('Save step')} onClose={onClose}>
      <ChoiceField form={form} name="kind" label={t('Kind')} options={kinds} />
      <DayField form={form} name="date" label={t('Date')} />
      <TextField
        form={form}
        name="text"
        label={step.kind === 'reply' ? t('Reply') : t('What was done or found')}
        hint={step.kind === 'reply' ? t('Whoever has the code reads this. Name nobody in it.') : undefined}
        multiline
      />
      {step.kind === 'follow_up' && (
        <>
          {stored.kind === 'child_labour' && (
            <WorkFields form={form} rules={rules} work={{ ...step, birth_year }} />
          )}
          <CheckField form={form} name="is_clear" label={t('The harm was not found again')} />
        </>
      )}
    </FormDialog>
  );
}

export function CloseCaseDialog({ stored, onClose }: { stored: Case; onClose: () => void }): ReactNode {
  const form = useCommandForm({ command: closeCase, defaults: { case_id: stored.id }, onSaved: onClose });
  const outcomes = optionsOf(OUTCOME_LABELS).filter(
    ({ value }) => value !== 'came_of_age' || stored.kind === 'child_labour',
  );
  return (
    <FormDialog form={form} title={t('Close the case')} save={t('Close the case')} onClose={onClose}>
      <ChoiceField form={form} name="outcome" label={t('Outcome')} options={outcomes} />
      <TextField form={form} name="resolution" label={t('Note')} optional multiline />
    </FormDialog>
  );
}
