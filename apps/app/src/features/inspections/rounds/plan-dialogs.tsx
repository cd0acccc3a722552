import {
  assignVisits,
  dropVisits,
  MAX_VISITS_AT_ONCE,
  mayVisit,
} from '@trace/domain/inspections/rounds/commands';
import { standardsOfVisit } from '@trace/domain/inspections/rounds/follow';
import { dealOut } from '@trace/domain/inspections/rounds/planning';
import type { Round } from '@trace/domain/inspections/rounds/records';
import { msg } from '@trace/domain/values/text';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { useStandards } from '~/features/standards/queries';
import { subjectOf } from '@trace/domain/inspections/subjects';
import { DayField } from '~/forms/day-field';
import { ChoiceField, FormFailure, PickerField, saveAction } from '~/forms/fields';
import { FormDialog } from '~/forms/form-dialog';
import { ChecksField } from '~/forms/list-fields';
import { useCommandForm } from '~/forms/use-command-form';
import { plural, t } from '~/i18n/t';
import { namedOptions, optionsOf } from '~/ui/choice';
import { Dialog } from '~/ui/dialog';
import { confirm, tryAction } from '~/ui/overlays';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { readCandidates, useUsers, type VisitRow } from './queries';

const WHOM = {
  due: msg('Those who are due'),
  risk: msg('Those at risk'),
  all: msg('All producers'),
  sites: msg('Sites'),
};

/** Plans many visits at once, and shows how they fall to the inspectors before anything is saved. */
export function PlanDialog({ round, onClose }: { round: Round; onClose: () => void }): ReactNode {
  const { ownSections, hasAllSections } = useWorkplace();
  const today = useToday();
  const users = useUsers();
  const standards = useStandards();
  const forProducers = { standard_ids: standardsOfVisit(round, {}, standards ?? []) };
  const form = useCommandForm({
    command: assignVisits,
    defaults: { sections: [], inspectors: [] },
    draft: false,
    toData: ({ due }) => ({
      round_id: round.id,
      visits: plan.map(({ producer_id, facility_id, inspector_id, risk }) => ({
        producer_id,
        facility_id,
        inspector_id,
        risk,
        due: due as string | null,
      })),
    }),
    onSaved: onClose,
  });
  const chosen = form.state.watch() as { whom?: keyof typeof WHOM; sections: string[]; inspectors: string[] };
  const { sections, inspectors } = chosen;
  const whom = forProducers.standard_ids.length > 0 ? chosen.whom : 'sites';
  const candidates = useLocal(['candidates', round.id, whom === 'sites'], (db) =>
    whom === 'sites'
      ? readCandidates(db, round, 'facilities', today)
      : readCandidates(db, { ...round, ...forProducers }, 'producers', today),
  );
  const within = sections.length > 0 || hasAllSections ? sections : ownSections.map(({ id }) => id);
  const wanted = (whom ? (candidates ?? []) : []).filter(
    ({ section_id, isDue, risk }) =>
      (within.length === 0 || within.includes(section_id ?? '')) &&
      (whom === 'due' ? isDue : whom !== 'risk' || risk),
  );
  const shared = dealOut(
    wanted,
    users.filter(({ id }) => inspectors.includes(id)),
  );
  const plan = shared.slice(0, MAX_VISITS_AT_ONCE);
  const countOf = (id: string): number => plan.filter(({ inspector_id }) => inspector_id === id).length;
  return (
    <Dialog
      title={t('Plan visits')}
      onClose={onClose}
      primary={{
        ...saveAction(form, plural(plan.length, 'Plan {{count}} visit', 'Plan {{count}} visits')),
        disabled: plan.length === 0,
      }}
    >
      {forProducers.standard_ids.length > 0 && (
        <ChoiceField
          form={form}
          name="whom"
          label={t('Whom to visit')}
          options={optionsOf(WHOM)}
          hint={
            whom === 'risk'
              ? t(
                  'A critical failure or a low score last time, an overdue action, a harvest over its estimate, an expired status, or no inspection yet.',
                )
              : undefined
          }
        />
      )}
      {ownSections.length > 1 && (
        <ChecksField
          form={form}
          name="sections"
          label={t('Sections')}
          optional
          options={namedOptions(ownSections)}
        />
      )}
      <ChecksField
        form={form}
        name="inspectors"
        label={t('Inspectors')}
        options={users
          .filter((user) => mayVisit(user, null, true))
          .map(({ id, name }) => ({
            value: id,
            label: name,
            detail: inspectors.includes(id)
              ? plural(countOf(id), '{{count}} visit', '{{count}} visits')
              : undefined,
          }))}
      />
      <DayField
        form={form}
        name="due"
        label={t('Due')}
        optional
        hint={t('The round’s last day, unless you give another.')}
      />
      {whom && candidates && (
        <Text color="muted">
          {t('Found, and not in this round yet: {{count}}', { count: wanted.length })}
        </Text>
      )}
      {inspectors.length > 0 && shared.length < wanted.length && (
        <Notice tone="warn">
          {t('Left out, as none of these inspectors works in their section: {{count}}', {
            count: wanted.length - shared.length,
          })}
        </Notice>
      )}
      <FormFailure form={form} />
    </Dialog>
  );
}

/** Gives one visit, or all that an inspector has left, to someone else or another day. */
export function ReassignDialog({
  title,
  visits,
  onClose,
}: {
  title: string;
  visits: readonly VisitRow[];
  onClose: () => void;
}): ReactNode {
  const device = useDevice();
  const users = useUsers();
  const [first] = visits;
  const form = useCommandForm({
    command: assignVisits,
    defaults: { inspector_id: first?.inspector_id },
    draft: false,
    toData: ({ inspector_id, due }) => ({
      round_id: first?.round_id,
      visits: visits.map((visit) => ({
        ...subjectOf(visit),
        inspector_id: inspector_id as string,
        due: (due as string | null) ?? undefined,
      })),
    }),
    onSaved: onClose,
  });
  async function drop(): Promise<void> {
    const question = {
      title: t('Take out of the round'),
      text: t('You can plan them again.'),
      yes: t('Take out of the round'),
      destructive: true,
    };
    if (
      (await confirm(question)) &&
      (await tryAction(() => device.run(dropVisits, { visit_ids: visits.map(({ id }) => id) })))
    )
      onClose();
  }
  const able = users.filter((user) =>
    visits.every(({ section_id, facility_id }) => mayVisit(user, section_id, Boolean(facility_id))),
  );
  return (
    <FormDialog
      form={form}
      title={title}
      save={t('Save')}
      actions={[{ label: t('Take out of the round'), destructive: true, onPress: drop }]}
      onClose={onClose}
    >
      <Text color="muted">{plural(visits.length, '{{count}} visit', '{{count}} visits')}</Text>
      <PickerField form={form} name="inspector_id" label={t('Inspector')} options={namedOptions(able)} />
      <DayField form={form} name="due" label={t('New day')} optional />
    </FormDialog>
  );
}
