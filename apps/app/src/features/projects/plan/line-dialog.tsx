import { input } from '@trace/domain/engine/input';
import { refuse } from '@trace/domain/engine/refusals';
import { SOURCES_BY_KIND } from '@trace/domain/projects/actuals';
import { amountInput, spread } from '@trace/domain/projects/amounts';
import type { Sum } from '@trace/domain/projects/plan';
import {
  LINE_SOURCES,
  RESOURCE_KINDS,
  type LineSource,
  type ResourceKind,
} from '@trace/domain/projects/records';
import { removePlanLine, setPlanLine } from '@trace/domain/projects/resources';
import { decimalsOf } from '@trace/domain/values/money';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useDevice } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { currencyOptions } from '~/features/base/labels';
import { ChoiceField, NumberField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useDraft } from '~/forms/use-draft';
import { useForm } from '~/forms/use-form';
import { formatMonth } from '~/i18n/format';
import { t } from '~/i18n/t';
import { namedOptions, optionsOf } from '~/ui/choice';
import { Grid } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { KIND_LABELS, LINE_SOURCE_LABELS } from '../labels';
import { lineOf } from './amounts';
import { useStaffAndActivities } from './queries';

const entry = z.object({
  kind: z.enum(RESOURCE_KINDS),
  name: input.name.nullish(),
  user_id: input.id.nullish(),
  source: z.enum(LINE_SOURCES),
  activity_id: input.id.nullish(),
  currency: input.currency,
  unit: input.code.nullish(),
  whole: amountInput.nullish(),
  from: z.string(),
  to: z.string(),
});

interface Props {
  projectId: string;
  months: readonly string[];
  lines: readonly Sum[];
  /** Absent when adding. */
  line?: Sum;
  onClose: () => void;
}

export function LineDialog({ projectId, months, lines, line, onClose }: Props): ReactNode {
  const device = useDevice();
  const { org } = useWorkplace();
  const { source = 'typed', user_id, activity_id } = line?.rows[0] ?? {};
  const choices = useStaffAndActivities(projectId);
  const form = useForm({
    schema: entry,
    defaults: {
      kind: line?.kind ?? 'budget',
      name: line?.name,
      source,
      user_id,
      activity_id,
      currency: org.currency,
      from: months[0],
      to: months.at(-1),
    },
    async save({ kind, currency, whole, from, to, ...typed }) {
      const member = choices?.staff.find(({ id }) => kind === 'labor' && id === typed.user_id);
      const name = member?.name ?? typed.name ?? refuse('field_required', { field: 'name' });
      const unit = line?.unit ?? { budget: currency, input: typed.unit ?? '', labor: 'days' }[kind];
      if (
        lines.some(
          (other) =>
            other.key !== line?.key && other.kind === kind && other.unit === unit && other.name === name,
        )
      )
        refuse('plan_line_exists', { field: 'name' });
      if (to < from) refuse('ends_before_start', { field: 'to' });
      const span = months.filter((month) => from <= month && month <= to);
      const parts =
        typeof whole === 'number' ? spread(whole, span.length, kind === 'budget' ? decimalsOf(unit) : 0) : [];
      const cells = parts.map((planned, index) => ({ month: span[index] as string, planned }));
      // A line exists through its months, so a new one needs at least one.
      await device.run(setPlanLine, {
        project_id: projectId,
        kind,
        unit,
        name: line?.name ?? name,
        new_name: name,
        source: typed.source,
        user_id: member?.id ?? null,
        activity_id: typed.activity_id ?? null,
        cells: line || cells.length > 0 ? cells : [{ month: from }],
      });
      await draft.forget();
      onClose();
    },
  });
  const draft = useDraft(form, { name: `plan line ${projectId} ${line?.key ?? ''}` });
  async function remove(removed: Sum): Promise<void> {
    const question = {
      title: t('Remove {{name}}', { name: removed.name }),
      text: t('Its planned and actual amounts leave the plan, in every month.'),
      yes: t('Remove'),
      destructive: true,
    };
    if ((await confirm(question)) && (await tryAction(() => device.run(removePlanLine, lineOf(removed)))))
      onClose();
  }
  const [kind, counted] = form.state.watch(['kind', 'source']) as [ResourceKind, LineSource];
  const options = months.map((month) => ({ value: month, label: formatMonth(month) }));
  return (
    <FormDialog
      form={{ ...form, draft }}
      title={line ? t('Edit line') : t('New line')}
      save={t('Save line')}
      actions={[line && { label: t('Remove'), destructive: true, onPress: () => remove(line) }]}
      onClose={onClose}
    >
      {!line && <ChoiceField form={form} name="kind" label={t('Kind')} options={optionsOf(KIND_LABELS)} />}
      {kind === 'labor' && (
        <PickerField
          form={form}
          name="user_id"
          label={t('Member of staff')}
          hint={t('For someone without an account, leave it and type their name.')}
          optional
          options={namedOptions(choices?.staff ?? [])}
        />
      )}
      {!(kind === 'labor' && form.state.watch('user_id')) && (
        <TextField form={form} name="name" label={t('Name')} />
      )}
      {!line && kind === 'budget' && (
        <PickerField form={form} name="currency" label={t('Currency')} options={currencyOptions()} />
      )}
      {!line && kind === 'input' && <TextField form={form} name="unit" label={t('Unit')} optional />}
      <NumberField
        form={form}
        name="whole"
        label={t('Total to spread')}
        optional
        hint={t('It replaces the planned amounts of these months, in equal parts.')}
      />
      <Grid min={130}>
        <PickerField form={form} name="from" label={t('From')} options={options} />
        <PickerField form={form} name="to" label={t('To')} options={options} />
      </Grid>
      <ChoiceField
        form={form}
        name="source"
        label={t('Actual amounts from')}
        options={SOURCES_BY_KIND[kind].map((value) => ({ value, label: t(LINE_SOURCE_LABELS[value]) }))}
      />
      {(counted === 'handouts' || counted === 'visits') && (
        <PickerField
          form={form}
          name="activity_id"
          label={t('Activity')}
          optional={counted === 'visits'}
          options={choices?.activities.map(({ id, title }) => ({ value: id, label: title }))}
        />
      )}
    </FormDialog>
  );
}
