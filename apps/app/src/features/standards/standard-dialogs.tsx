import { requirements, type Requirement, type Standard } from '@trace/domain/standards/records';
import { requirementCommands } from '@trace/domain/standards/requirements';
import { SCHEME_NAMES, SCHEMES } from '@trace/domain/standards/schemes';
import { createStandard, updateStandard } from '@trace/domain/standards/standards';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { CheckField, ChoiceField, NumberField, PickerField, TextField } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { useArchive } from '~/forms/use-archive';
import { useCommandForm, useRecordForm } from '~/forms/use-command-form';
import type { Form } from '~/forms/use-form';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { optionsOf } from '~/ui/choice';
import { Notice } from '~/ui/status';
import { CUSTODY_LABELS, EVIDENCE_LABELS, INSPECTED_LABELS, SUSPENSION_LABELS } from './labels';
import { LogicFields } from './logic-fields';
import { useStandards } from './queries';

function StandardFields({ form, previous }: { form: Form; previous?: Standard }): ReactNode {
  return (
    <>
      <TextField form={form} name="name" label={t('Name')} />
      <TextField form={form} name="version" label={t('Version')} />
      <NumberField
        form={form}
        name="compliant_months"
        label={t('Compliant status lasts')}
        suffix={t('months')}
        whole
        hint={t('From an approved inspection. More than 12 suits a standard that inspects by sample.')}
      />
      {form.state.watch('inspects') !== 'sites' && (
        <ChoiceField
          form={form}
          name="suspension"
          label={t('A suspension')}
          options={optionsOf(SUSPENSION_LABELS)}
          hint={t(
            'If it ends only this certification, the producer can still sell, also under other standards.',
          )}
        />
      )}
      {!previous?.scheme && (
        <PickerField
          form={form}
          name="scheme"
          label={t('Well-known scheme')}
          optional
          options={SCHEMES.map((value) => ({ value, label: SCHEME_NAMES[value] }))}
          hint={t(
            'If this is your checklist for such a scheme, name it. Your goods then stay certified when they are blended with those of others who hold it.',
          )}
        />
      )}
      {previous && !previous.scheme && Boolean(form.state.watch('scheme')) && (
        <Notice tone="warn">
          {t(
            'This version starts a new certification. After publishing it, set the members’ statuses in bulk and record the certificate under it. Goods bought so far keep their present certification.',
          )}
        </Notice>
      )}
    </>
  );
}

/** The label to suggest for the next version: 1.0 gives 2.0, and 2026 gives 2027. */
const versionAfter = (edition: string): string =>
  edition.replace(/\d+(\.\d+)?/, (number, minor) => `${parseInt(number, 10) + 1}${minor ? '.0' : ''}`);

/** A new standard or, given `previous`, its next version, which starts with the same requirements. */
export function NewStandardDialog({
  previous,
  onClose,
}: {
  previous?: Standard;
  onClose: () => void;
}): ReactNode {
  const id = useNewId();
  const form = useCommandForm({
    command: createStandard,
    defaults: previous
      ? {
          id,
          name: previous.name,
          version: versionAfter(previous.edition),
          compliant_months: previous.compliant_months,
          previous_id: previous.id,
          suspension: previous.suspension,
          inspects: previous.inspects,
          start_from: 'previous',
        }
      : {
          id,
          version: '1.0',
          compliant_months: 12,
          custody: 'segregated',
          inspects: 'producers',
          suspension: 'blocks_purchases',
          start_from: 'nothing',
        },
    toData: (values) => (values.start_from === 'nothing' ? { ...values, start_from: null } : values),
    onSaved: () => (onClose(), router.push(`/standards/${id}`)),
  });
  return (
    <FormDialog
      form={form}
      title={previous ? t('New version') : t('New standard')}
      save={previous ? t('Create new version') : t('Create draft')}
      onClose={onClose}
    >
      {previous && (
        <Notice>{t('A published standard cannot be edited. A new version starts as a copy of it.')}</Notice>
      )}
      <StandardFields form={form} previous={previous} />
      {!previous && (
        <>
          <ChoiceField
            form={form}
            name="inspects"
            label={t('Written for')}
            options={optionsOf(INSPECTED_LABELS)}
          />
          <ChoiceField
            form={form}
            name="custody"
            label={t('Chain of custody')}
            options={optionsOf(CUSTODY_LABELS)}
            hint={t(
              'A segregated lot is no longer certified once it is mixed. Under mass balance, its certified share stays certified.',
            )}
          />
          <ChoiceField
            form={form}
            name="start_from"
            label={t('Start from')}
            options={[
              { value: 'nothing', label: t('An empty checklist') },
              { value: 'example', label: t('The example: environment and fair work') },
            ]}
          />
        </>
      )}
    </FormDialog>
  );
}

export function EditStandardDialog({
  standard,
  onClose,
}: {
  standard: Standard;
  onClose: () => void;
}): ReactNode {
  const { id: standard_id, name, edition: version, compliant_months, suspension, scheme } = standard;
  const previous = useStandards()?.find(({ id }) => id === standard.previous_id);
  const form = useCommandForm({
    command: updateStandard,
    defaults: { standard_id, name, version, compliant_months, suspension, scheme },
    onSaved: onClose,
  });
  return (
    <FormDialog form={form} title={t('Edit standard')} save={t('Save')} onClose={onClose}>
      <StandardFields form={form} previous={previous} />
    </FormDialog>
  );
}

export function RequirementDialog({
  standardId,
  checklist,
  stored,
  onClose,
}: {
  standardId: string;
  checklist: readonly Requirement[];
  stored?: Requirement;
  onClose: () => void;
}): ReactNode {
  const form = useRecordForm({
    record: requirements,
    commands: requirementCommands,
    stored,
    defaults: { standard_id: standardId, level: 1, chapter: checklist.at(-1)?.chapter },
    onSaved: onClose,
  });
  const remove = useArchive(requirementCommands.archive, stored, stored?.code ?? '', onClose);
  return (
    <FormDialog
      form={form}
      title={stored ? t('Edit requirement') : t('New requirement')}
      save={t('Save requirement')}
      actions={[remove]}
      onClose={onClose}
    >
      <TextField form={form} name="code" label={t('Code')} autoCapitalize="characters" />
      <TextField
        form={form}
        name="text"
        label={t('Requirement')}
        multiline
        hint={t('Word it so that "yes" means that it is met.')}
      />
      <NumberField
        form={form}
        name="level"
        label={t('Level')}
        whole
        hint={t('Your own tiers, such as 1 for basic and 2 for advanced. It does not change the score.')}
      />
      <CheckField
        form={form}
        name="critical"
        label={t('Critical')}
        hint={t('Whoever fails it cannot be approved as compliant.')}
      />
      <TextField form={form} name="chapter" label={t('Chapter')} optional />
      <TextField
        form={form}
        name="guidance"
        label={t('Guidance')}
        optional
        multiline
        hint={t('What the inspector should look at, and how to judge it.')}
      />
      <ChoiceField
        form={form}
        name="evidence"
        label={t('Required evidence')}
        optional
        options={optionsOf(EVIDENCE_LABELS)}
      />
      <LogicFields form={form} others={checklist.filter(({ id }) => id !== stored?.id)} />
    </FormDialog>
  );
}
