import { z } from 'zod';
import { users } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import { defineCommand, isBeingEntered, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { plainCommands } from '../engine/plain.ts';
import { inputsOf } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { msg } from '../values/text.ts';
import { amountInput } from './amounts.ts';
import { tallyOf } from './attendance.ts';
import {
  activities,
  ACTIVITY_STATES,
  PROJECT_ROLES,
  projects,
  supplies,
  type Activity,
  type Project,
} from './records.ts';

const MAX_YEARS = 50;

interface Period {
  start: string;
  end: string;
}

function checkDates({ start, end }: Period): void {
  if (end < start) refuse('ends_before_start', { field: 'end' });
  const maximum = Number(start.slice(0, 4)) + MAX_YEARS;
  if (Number(end.slice(0, 4)) > maximum) refuse('field_too_large', { field: 'end', maximum });
}

/** The date of `changed` that puts `activity` outside `project`. One that was so before is left alone. */
function dateAtFault(
  activity: Period,
  project: Period,
  changed: Period,
  stored?: Period,
): keyof Period | undefined {
  if (activity.start < project.start && changed.start !== stored?.start) return 'start';
  return activity.end > project.end && changed.end !== stored?.end ? 'end' : undefined;
}

function checkActivitiesStayWithin(context: Context, project: Period, stored: Project): void {
  for (const activity of context.where(activities, 'project_id', stored.id)) {
    const { title, start, end, deleted_at } = activity;
    const field =
      !deleted_at &&
      !dateAtFault(activity, stored, activity) &&
      dateAtFault(activity, project, project, stored);
    if (field) refuse('project_cuts_activity', { field, title, start, end });
  }
}

function checkFitsProject(
  context: Context,
  activity: Period & { project_id: string },
  stored?: Activity,
): void {
  const project = context.need(projects, activity.project_id, 'project_id');
  const isJoining = project.id !== stored?.project_id;
  if (isJoining && project.state === 'closed') refuse('project_closed');
  const field = dateAtFault(activity, project, activity, isJoining ? undefined : stored);
  if (field) refuse('activity_outside_project', { field, start: project.start, end: project.end });
}

export const projectCommands = plainCommands({
  noun: 'project',
  labels: { create: msg('New project'), update: msg('Project edited'), archive: msg('Project archived') },
  record: projects,
  roles: ['project_manager'],
  module: 'projects',
  fields: inputsOf(projects),
  reads: ({ id }, view) => view.where(activities, 'project_id', id),
  settle(fields, context, stored) {
    checkDates(fields);
    if (stored && isBeingEntered(context)) checkActivitiesStayWithin(context, fields, stored);
    return fields;
  },
});

export const activityCommands = plainCommands({
  noun: 'activity',
  labels: { create: msg('New activity'), update: msg('Activity edited'), archive: msg('Activity archived') },
  record: activities,
  roles: ['project_manager'],
  module: 'projects',
  fields: inputsOf(activities),
  reads: ({ project_id, assignee_id, supply_id }, view) => [
    view.get(supplies, supply_id),
    view.get(projects, project_id),
    view.get(users, assignee_id),
  ],
  settle({ tally = 'manual', ...fields }, context, stored) {
    checkDates(fields);
    if (fields.project_id !== stored?.project_id)
      needLive(context, projects, fields.project_id, 'project_id');
    if (isBeingEntered(context)) {
      checkFitsProject(context, fields, stored);
      const isNewTarget = fields.target !== stored?.target || tally !== stored?.tally;
      if (tally === 'producers' && isNewTarget && !Number.isInteger(fields.target ?? 0))
        refuse('field_not_whole', { field: 'target' });
    }
    if (fields.assignee_id) context.need(users, fields.assignee_id, 'assignee_id');
    const supply = fields.supply_id && context.need(supplies, fields.supply_id, 'supply_id');
    if (supply && tally === 'quantity') fields.unit = supply.unit;
    else if (supply) fields.supply_id = null;

    const counted = tallyOf(context, { id: fields.id, tally });
    const lastTyped = stored?.tally === 'manual' ? stored.actual : stored?.typed_actual;
    if (counted !== undefined) return { ...fields, tally, actual: counted, typed_actual: lastTyped };
    const isGiven = fields.actual !== stored?.actual;
    return {
      ...fields,
      tally,
      actual: (isGiven ? fields.actual : lastTyped || fields.actual) ?? 0,
      typed_actual: null,
    };
  },
  beforeRestore: ({ project_id }, context) => void needLive(context, projects, project_id, 'project_id'),
});

export const reportActivity = defineCommand({
  type: 'activity.report',
  label: msg('Progress reported'),
  summary: "The assignee's word on how far an activity is.",
  schema: z.strictObject({ id: input.id, state: z.enum(ACTIVITY_STATES), actual: amountInput.optional() }),
  roles: PROJECT_ROLES,
  module: 'projects',
  reads: ({ id }, view) => void view.get(activities, id),
  decide({ id, state, actual }, context) {
    const { assignee_id, tally } = context.need(activities, id, 'id');
    const { user_id, roles } = context.actor;
    if (assignee_id !== user_id && !roles.includes('project_manager')) refuse('role_not_allowed');
    context.update(activities, id, { state, actual: tally === 'manual' ? actual : undefined });
  },
});
