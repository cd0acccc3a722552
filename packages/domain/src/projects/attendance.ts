import { z } from 'zod';
import { closeException } from '../base/exceptions/causes.ts';
import { openException } from '../base/exceptions/open.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { needLive } from '../base/references.ts';
import { defineCommand, type Context, type View } from '../engine/command.ts';
import { storeVerdict } from '../engine/follower.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { producers } from '../farms/producers/records.ts';
import { accounts, loans } from '../money/records.ts';
import { msg } from '../values/text.ts';
import { total } from './amounts.ts';
import {
  activities,
  attendances,
  participants,
  PROJECT_ROLES,
  projects,
  resources,
  supplies,
  type Activity,
  type Attendance,
} from './records.ts';
import { lend } from './supplies.ts';

/** The actual value that the field records give, or `undefined` where it is typed in. */
export function tallyOf(view: View, { id, tally }: Pick<Activity, 'id' | 'tally'>): number | undefined {
  if (tally === 'manual') return undefined;
  const rows = view.where(attendances, 'activity_id', id).filter((row) => !row.deleted_at);
  return tally === 'producers'
    ? new Set(rows.map((row) => row.producer_id)).size
    : total(rows.map((row) => row.received ?? 0));
}

const visitsOf = (view: View, activityId: string, producerId: string): Attendance[] =>
  view
    .where(attendances, 'producer_id', producerId)
    .filter((row) => row.activity_id === activityId && !row.deleted_at);

const placesOf = (view: View, projectId: string, producerId: string): { id: string }[] =>
  view
    .where(participants, 'producer_id', producerId)
    .filter((row) => row.project_id === projectId && !row.deleted_at);

function enrol(context: Context, project_id: string, producer_id: string): void {
  if (placesOf(context, project_id, producer_id).length === 0)
    context.insert(participants, { project_id, producer_id });
}

function readProducer(view: View, id: string): void {
  view.get(producers, id);
  view.where(participants, 'producer_id', id);
  view.where(attendances, 'producer_id', id);
}

export const recordAttendance = defineCommand({
  type: 'attendance.record',
  label: msg('Attendance'),
  summary: 'Notes that a producer attended an activity, which counts once, or received inputs, which add up.',
  schema: z.strictObject({
    activity_id: input.id,
    producer_id: input.id,
    date: input.day.nullish().describe('For attendance that is copied from paper. Today by default.'),
    received: input.kg.nullish().describe("In the activity's unit."),
    unit_price: input.money
      .nullish()
      .describe(
        'The price that the producer was told. It holds if the input has had another since the last sync.',
      ),
  }),
  roles: PROJECT_ROLES,
  module: 'projects',
  reads({ activity_id, producer_id }, view) {
    const activity = view.get(activities, activity_id);
    view.get(projects, activity?.project_id);
    view.where(resources, 'project_id', activity?.project_id);
    if (view.get(supplies, activity?.supply_id)) view.where(accounts, 'producer_id', producer_id);
    readProducer(view, producer_id);
  },
  decide({ activity_id, producer_id, received, unit_price, date: given }, context) {
    const date = given ?? context.actedOn;
    if (date > context.today) refuse('date_in_future', { field: 'date' });
    const activity = needLive(context, activities, activity_id, 'activity_id', { producer_id });
    needLive(context, producers, producer_id, 'producer_id', { producer_id });
    const project = context.need(projects, activity.project_id);
    if (project.state === 'closed' && context.knew(project)) refuse('project_closed');
    const earlier = visitsOf(context, activity_id, producer_id);
    const isFirst = earlier.length === 0;
    if (!isFirst && !received) return;

    enrol(context, project.id, producer_id);
    const attendance = context.insert(attendances, {
      activity_id,
      producer_id,
      received,
      supply_id: received ? activity.supply_id : null,
      date,
      actor_id: context.actor.user_id,
    });
    lend(context, attendance, unit_price);
    const gain = { manual: 0, producers: Number(isFirst), quantity: received ?? 0 }[activity.tally];
    // Several handouts to one producer add up. A manager is told if the device had not heard of the earlier
    // one, or if this one is the same on the same day.
    const isDoubled = (other: Attendance): boolean =>
      !context.heardOf(other) || (other.received === received && other.date === date);
    if (received && earlier.some((other) => other.received && isDoubled(other)))
      openException(context, 'handout_doubled', { producer_id }, { activity: activity.title, activity_id });
    storeVerdict(context, activities, activity, {
      actual: total([activity.actual, gain]),
      state: activity.state === 'todo' ? 'doing' : activity.state,
    });
  },
});

export const removeAttendance = defineCommand({
  type: 'attendance.remove',
  label: msg('Attendance removed'),
  summary: 'Takes back all that was noted of a producer at an activity, with any loan.',
  schema: z.strictObject({ activity_id: input.id, producer_id: input.id }),
  roles: PROJECT_ROLES,
  module: 'projects',
  reads: ({ activity_id, producer_id }, view) => void visitsOf(view, activity_id, producer_id),
  decide({ activity_id, producer_id }, context) {
    const activity = context.need(activities, activity_id, 'activity_id');
    context.need(producers, producer_id, 'producer_id');
    for (const { id, supply_id } of visitsOf(context, activity_id, producer_id)) {
      context.update(attendances, id, { deleted_at: context.now });
      const lent = supply_id ? context.where(loans, 'producer_id', producer_id) : [];
      for (const loan of lent)
        if (loan.handout_id === id) context.update(loans, loan.id, { deleted_at: context.now });
    }
    storeVerdict(context, activities, activity, { actual: tallyOf(context, activity) ?? activity.actual });
    for (const exception of context.where(exceptions, 'producer_id', producer_id))
      if (exception.kind === 'handout_doubled' && exception.details.activity_id === activity_id)
        closeException(context, exception);
  },
});

export const enrolProducers = defineCommand({
  type: 'project.enrol',
  label: msg('Participants added'),
  summary: 'Makes producers participants of a project.',
  schema: z.strictObject({ project_id: input.id, producer_ids: z.array(input.id).min(1).max(20_000) }),
  roles: PROJECT_ROLES,
  module: 'projects',
  reads: ({ producer_ids }, view) => producer_ids.forEach((id) => readProducer(view, id)),
  decide({ project_id, producer_ids }, context) {
    context.need(projects, project_id, 'project_id');
    for (const id of producer_ids) enrol(context, project_id, context.need(producers, id, 'producer_ids').id);
  },
});

export const unenrolProducer = defineCommand({
  type: 'project.unenrol',
  label: msg('Participant removed'),
  summary: 'Takes a producer out of a project. What they attended still counts.',
  schema: z.strictObject({ project_id: input.id, producer_id: input.id }),
  roles: ['project_manager'],
  module: 'projects',
  reads: ({ project_id, producer_id }, view) => void placesOf(view, project_id, producer_id),
  decide({ project_id, producer_id }, context) {
    context.need(projects, project_id, 'project_id');
    context.need(producers, producer_id, 'producer_id');
    for (const { id } of placesOf(context, project_id, producer_id))
      context.update(participants, id, { deleted_at: context.now });
  },
});
