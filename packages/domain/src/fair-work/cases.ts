import { z } from 'zod';
import { facilities, users } from '../base/organizations/records.ts';
import { defineCommand, isSectioned, type Context, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { producers } from '../farms/producers/records.ts';
import { compareKeys } from '../values/order.ts';
import { msg } from '../values/text.ts';
import { needConsenting } from './people.ts';
import { hasStopped, isOfAge, stateOf } from './progress.ts';
import {
  CASE_OUTCOMES,
  cases,
  hazardsInput,
  hoursInput,
  labourRules,
  people,
  STEP_KINDS,
  type Case,
} from './records.ts';
import { rulesFor } from './rules.ts';

const CASE_WORKERS = ['case_worker'] as const;
const MAX_STEPS = 200;

const details = inputsOf(cases);
type Details = z.output<typeof details>;

function readSubjects({ producer_id, facility_id, person_id, owner_id }: Partial<Details>, view: View): void {
  view.get(producers, producer_id ?? view.get(people, person_id)?.producer_id);
  view.get(facilities, facility_id);
  view.get(users, owner_id);
}

/** A case about a registered person is about their farm or site too, and starts from their birth year. */
function settleDetails(given: Details, context: Context, stored?: Case): Details & Pick<Case, 'opened_on'> {
  const { person_id, owner_id, opened_on = context.actedOn } = given;
  const person = person_id ? context.need(people, person_id, 'person_id') : undefined;
  if (person && !person.consent) refuse('consent_withdrawn', { field: 'person_id' });
  const { producer_id, facility_id } = person ?? given;
  if (producer_id) needConsenting(context, producer_id);
  if (facility_id) context.need(facilities, facility_id, 'facility_id');
  if (owner_id && owner_id !== stored?.owner_id) {
    const owner = context.need(users, owner_id, 'owner_id');
    if (owner.deleted_at || !owner.roles.includes('case_worker'))
      refuse('not_a_case_worker', { field: 'owner_id' });
  }
  if (opened_on > context.today) refuse('date_in_future', { field: 'opened_on' });
  return {
    ...given,
    producer_id,
    facility_id,
    opened_on,
    birth_year: given.birth_year ?? person?.birth_year,
  };
}

/** A case that lies in no case worker's sections would be read by nobody, so one of them is made its owner. */
export function ownerOfLastResort(view: View, producerId: string | null | undefined): string | null {
  const section = view.get(producers, producerId)?.section_id;
  const staff = view
    .all(users)
    .filter(({ roles, deleted_at }) => !deleted_at && roles.includes('case_worker'));
  const isRead = staff.some((user) => !isSectioned(user) || (section && user.section_ids.includes(section)));
  return isRead ? null : (staff.map(({ id }) => id).sort(compareKeys)[0] ?? null);
}

/** Only its `update` can be sent: a case is opened and closed, and never archived. */
export const caseEdits = plainCommands({
  noun: 'case',
  labels: { update: msg('Case edited') },
  record: cases,
  roles: CASE_WORKERS,
  fields: details,
  reads: readSubjects,
  settle: (fields, context, stored) => ({
    ...settleDetails(fields, context, stored),
    source: stored?.source ?? 'case_worker',
  }),
});

export const openCase = defineCommand({
  type: 'case.open',
  writes: [cases],
  label: msg('Case opened'),
  summary: 'Opens a case, which only case workers read.',
  schema: z.strictObject({ id: input.id, ...details.shape }),
  roles: CASE_WORKERS,
  makes: ({ id }) => [id],
  reads: (data, view) => [view.get(cases, data.id), readSubjects(data, view)],
  decide({ id, ...given }, context) {
    const { user_id } = context.actor;
    const settled = settleDetails(given, context);
    // The sender owns the case only if they are a case worker themselves. A token may have that role although
    // its owner has not.
    const own = context.get(users, user_id)?.roles.includes('case_worker') ? user_id : null;
    context.insert(cases, {
      ...settled,
      id,
      source: 'case_worker',
      reporter_id: user_id,
      owner_id: settled.owner_id ?? own,
    });
  },
});

export const reportCase = defineCommand({
  type: 'case.report',
  writes: [cases],
  label: msg('Concern reported'),
  summary: 'Tells the case workers of a concern. Whoever reports it keeps nothing of it.',
  schema: z.strictObject({ id: input.id, ...details.omit({ owner_id: true, due: true }).shape }),
  roles: [...LOT_ROLES, 'project_manager', 'admin'],
  makes: ({ id }) => [id],
  reads: (data, view) => [view.get(cases, data.id), readSubjects(data, view)],
  decide({ id, ...given }, context) {
    const settled = settleDetails(given, context);
    context.insert(cases, {
      ...settled,
      id,
      owner_id: ownerOfLastResort(context, settled.producer_id),
      source: 'officer',
      reporter_id: context.actor.user_id,
    });
  },
});

/** Sent by the server for someone who has no account. */
export const raiseGrievance = defineCommand({
  type: 'case.raise_grievance',
  writes: [cases],
  summary: 'Opens a case from the public page for grievances.',
  schema: z.strictObject({
    id: input.id,
    ...details.pick({ text: true, contact: true, facility_id: true }).shape,
  }),
  roles: CASE_WORKERS,
  reads: (data, view) => [view.get(cases, data.id), readSubjects(data, view)],
  decide({ facility_id, ...given }, context) {
    // A poster may outlive its site, or be copied wrongly. The grievance counts all the same.
    const site = context.get(facilities, facility_id)?.id;
    context.insert(cases, {
      ...given,
      facility_id: site,
      owner_id: ownerOfLastResort(context, null),
      kind: 'grievance',
      source: 'public',
      opened_on: context.today,
    });
  },
});

function needCase(context: Context, id: string): Case {
  const found = context.need(cases, id, 'case_id');
  if (found.producer_id) needConsenting(context, found.producer_id);
  if (found.person_id && context.get(people, found.person_id)?.consent === false) refuse('consent_withdrawn');
  return found;
}

function readCase({ case_id }: { case_id: string }, view: View): void {
  readSubjects(view.get(cases, case_id) ?? {}, view);
  view.all(labourRules);
}

function storeCourse(context: Context, stored: Case, patch: Partial<Case>): void {
  context.update(cases, stored.id, { ...patch, state: stateOf({ ...stored, ...patch }) });
}

const REOPENED = { closed_on: null, outcome: null, resolution: null };

/** A child's case that was closed as remedied opens again when its follow-ups no longer show that. */
function storeSteps(context: Context, stored: Case, patch: Pick<Case, 'steps' | 'step_notes'>): void {
  const isRelapse =
    stored.kind === 'child_labour' &&
    stored.outcome === 'remedied' &&
    !hasStopped({ ...stored, ...patch }, rulesFor(context, stored.producer_id));
  storeCourse(context, stored, { ...patch, ...(isRelapse && REOPENED) });
}

export const addStep = defineCommand({
  type: 'case.add_step',
  writes: [cases],
  label: msg('Step of a case'),
  summary: 'Notes what was done or found. A `reply` is shown to whoever raised the grievance.',
  schema: z.strictObject({
    id: input.id,
    case_id: input.id,
    kind: z.enum(STEP_KINDS),
    date: input.day.optional(),
    text: input.note,
    is_clear: z.boolean().nullish().describe('For a follow-up: the harm was not found again.'),
    hours_per_week: hoursInput.nullish(),
    hazards: hazardsInput.nullish(),
  }),
  roles: CASE_WORKERS,
  makes: ({ id }) => [id],
  withDay: (data, day) => ({ ...data, date: data.date ?? day }),
  reads: readCase,
  decide({ id, case_id, kind, text, date: given, ...found }, context) {
    const [stored, date] = [needCase(context, case_id), given ?? context.actedOn];
    if (stored.steps.some((step) => step.id === id)) refuse('id_taken', { field: 'id' });
    if (stored.steps.length >= MAX_STEPS) refuse('field_too_many', { field: 'case_id', maximum: MAX_STEPS });
    if (date > context.today) refuse('date_in_future', { field: 'date' });
    if (date < stored.opened_on) refuse('before_case_opened', { field: 'date' });

    const step = { id, kind, date, actor_id: context.actor.user_id, ...(kind === 'follow_up' && found) };
    storeSteps(context, stored, {
      steps: [...stored.steps, step].sort((a, b) => compareKeys(a.date, b.date)),
      step_notes: { ...stored.step_notes, [id]: text },
    });
  },
});

export const removeStep = defineCommand({
  type: 'case.remove_step',
  writes: [cases],
  label: msg('Step of a case removed'),
  summary: 'Takes back a step that was noted by mistake.',
  schema: z.strictObject({ case_id: input.id, step_id: input.id }),
  roles: CASE_WORKERS,
  reads: readCase,
  decide({ case_id, step_id }, context) {
    const stored = context.need(cases, case_id, 'case_id');
    const { [step_id]: _, ...step_notes } = stored.step_notes;
    storeSteps(context, stored, { steps: stored.steps.filter(({ id }) => id !== step_id), step_notes });
  },
});

export const closeCase = defineCommand({
  type: 'case.close',
  writes: [cases],
  label: msg('Case closed'),
  summary: "Closes a case. A child's counts as remedied only after enough clear follow-ups.",
  schema: z.strictObject({
    case_id: input.id,
    outcome: z.enum(CASE_OUTCOMES),
    resolution: input.note.nullish(),
  }),
  roles: CASE_WORKERS,
  reads: readCase,
  decide({ case_id, outcome, resolution = null }, context) {
    // The case of someone who has been erased can still be closed, but without a written resolution.
    const stored = resolution ? needCase(context, case_id) : context.need(cases, case_id, 'case_id');
    if (stored.closed_on) refuse('case_closed');
    const rules = rulesFor(context, stored.producer_id);
    if (stored.kind === 'child_labour' && outcome === 'remedied' && !hasStopped(stored, rules))
      refuse('child_still_working', { field: 'outcome', count: rules.clear_follow_ups });
    if (outcome === 'came_of_age' && !isOfAge(stored, context.today))
      refuse('child_not_adult', { field: 'outcome' });
    storeCourse(context, stored, { outcome, resolution, closed_on: context.actedOn });
  },
});

export const reopenCase = defineCommand({
  type: 'case.reopen',
  writes: [cases],
  label: msg('Case reopened'),
  summary: 'Opens a closed case again.',
  schema: z.strictObject({ case_id: input.id }),
  roles: CASE_WORKERS,
  reads: readCase,
  decide: ({ case_id }, context) => storeCourse(context, context.need(cases, case_id, 'case_id'), REOPENED),
});
