import { activityCommands, projectCommands, reportActivity } from '@trace/domain/projects/commands';
import { activities, projects, type Activity, type Project } from '@trace/domain/projects/records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DayField } from '~/forms/day-field';
import { ChoiceField, NumberField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useCommandForm, useRecordForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { namedOptions, optionsOf } from '~/ui/choice';
import { Grid } from '~/ui/layout';
import { ACTIVITY_LOOKS, PROJECT_LOOKS, sayLoanTerms, TALLY_LABELS } from './labels';
import { useAssignees, useSupplies } from './queries';

function Dates({ form }: { form: Form }): ReactNode {
  return (
    <Grid min={220}>
      <DayField form={form} name="start" label={t('Start')} />
      <DayField form={form} name="end" label={t('End')} />
    </Grid>
  );
}

export function ProjectEditor({ stored, onClose }: { stored?: Project; onClose: () => void }): ReactNode {
  const form = useRecordForm({
    record: projects,
    commands: projectCommands,
    stored,
    defaults: { state: 'planned' },
    onSaved(id) {
      onClose();
      if (!stored) router.push(`/projects/${id}`);
    },
  });
  return (
    <FormDialog
      form={form}
      title={stored ? t('Edit project') : t('New project')}
      save={t('Save project')}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('Name')} autoFocus={!stored} />
      <TextField form={form} name="goal" label={t('Goal')} optional multiline />
      <TextField form={form} name="funder" label={t('Funder')} optional />
      <Dates form={form} />
      <ChoiceField form={form} name="state" label={t('State')} options={optionsOf(PROJECT_LOOKS)} />
    </FormDialog>
  );
}

export function ActivityEditor({
  project,
  stored,
  onClose,
}: {
  project?: Project;
  stored?: Activity;
  onClose: () => void;
}): ReactNode {
  const form = useRecordForm({
    record: activities,
    commands: activityCommands,
    stored,
    defaults: { project_id: project?.id, start: project?.start, end: project?.end, tally: 'producers' },
    onSaved: onClose,
  });
  const assignees = useAssignees();
  const stock = useSupplies() ?? [];
  const handsOut = form.state.watch('tally') === 'quantity';
  const supply = stock.find(({ id }) => handsOut && id === form.state.watch('supply_id'));
  const needsUnit = !supply && (form.state.watch('tally') !== 'producers' || Boolean(stored?.unit));
  return (
    <FormDialog
      form={form}
      title={stored ? t('Edit activity') : t('New activity')}
      save={t('Save activity')}
      onClose={onClose}
    >
      <TextField form={form} name="title" label={t('Title')} autoFocus={!stored} />
      <PickerField form={form} name="assignee_id" label={t('Assignee')} optional options={assignees} />
      <Dates form={form} />
      <ChoiceField
        form={form}
        name="tally"
        label={t('Measured by')}
        options={optionsOf(TALLY_LABELS)}
        hint={
          stored?.tally === 'manual' && stored.actual > 0 && form.state.watch('tally') !== 'manual'
            ? t(
                'The figure will be counted from the records. The {{actual}} that was typed comes back if you change this again.',
                { actual: stored.actual },
              )
            : undefined
        }
      />
      {handsOut && stock.length > 0 && (
        <PickerField
          form={form}
          name="supply_id"
          label={t('Out of the stock of')}
          hint={supply && sayLoanTerms(supply)}
          optional
          options={namedOptions(stock)}
        />
      )}
      <Grid min={130}>
        <NumberField
          form={form}
          name="target"
          label={t('Target')}
          whole={form.state.watch('tally') === 'producers'}
          optional
          suffix={needsUnit ? undefined : (supply?.unit ?? t('producers'))}
        />
        {needsUnit && <TextField form={form} name="unit" label={t('Unit')} optional />}
      </Grid>
    </FormDialog>
  );
}

export function ProgressDialog({
  activity: { id, state, actual, tally, unit },
  onClose,
}: {
  activity: Activity;
  onClose: () => void;
}): ReactNode {
  const form = useCommandForm({ command: reportActivity, defaults: { id, state, actual }, onSaved: onClose });
  return (
    <FormDialog form={form} title={t('Report progress')} save={t('Save progress')} onClose={onClose}>
      <ChoiceField form={form} name="state" label={t('State')} options={optionsOf(ACTIVITY_LOOKS)} />
      {tally === 'manual' && (
        <NumberField form={form} name="actual" label={t('Actual')} suffix={unit ?? undefined} />
      )}
    </FormDialog>
  );
}
