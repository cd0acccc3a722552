import { z } from 'zod';
import { defineCommand, type Command } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import { needLive } from '../commands/references.ts';
import { users } from '../organizations/records.ts';
import { refuse } from '../refusals.ts';
import { amountInput } from './amounts.ts';
import {
  enrolProducers,
  recordAttendance,
  removeAttendance,
  tallyOf,
  unenrolProducer,
} from './attendance.ts';
import { activities, ACTIVITY_STATES, PROJECT_ROLES, PROJECT_STATES, projects, TALLIES } from './records.ts';
import { removePlanLine, resourceCommands, setPlanLine } from './resources.ts';

const MAX_YEARS = 50;

function checkDates({ start, end }: { start: string; end: string }): void {
  if (end < start) refuse('ends_before_start', { field: 'end' });
  const maximum = Number(start.slice(0, 4)) + MAX_YEARS;
  if (Number(end.slice(0, 4)) > maximum) refuse('field_too_large', { field: 'end', maximum });
}

export const projectCommands = plainCommands({
  noun: 'project',
  record: projects,
  roles: ['project_manager'],
  module: 'projects',
  fields: z.object({
    name: input.name,
    goal: input.note.nullish(),
    funder: input.name.nullish(),
    start: input.day,
    end: input.day,
    state: z.enum(PROJECT_STATES).optional(),
  }),
  settle(fields) {
    checkDates(fields);
    return fields;
  },
});

export const activityCommands = plainCommands({
  noun: 'activity',
  record: activities,
  roles: ['project_manager'],
  module: 'projects',
  fields: z.object({
    project_id: input.id,
    title: input.name,
    assignee_id: input.id.nullish(),
    start: input.day,
    end: input.day,
    target: amountInput.nullish(),
    actual: amountInput.nullish().describe('Ignored unless `tally` is manual.'),
    unit: input.code.nullish(),
    tally: z.enum(TALLIES).optional(),
    state: z.enum(ACTIVITY_STATES).optional(),
  }),
  reads: ({ project_id, assignee_id }, view) => [
    view.get(projects, project_id),
    view.get(users, assignee_id),
  ],
  settle({ tally = 'manual', ...fields }, context, stored) {
    checkDates(fields);
    if (fields.project_id !== stored?.project_id)
      needLive(context, projects, fields.project_id, 'project_id');
    if (fields.assignee_id) context.need(users, fields.assignee_id, 'assignee_id');
    return { ...fields, tally, actual: tallyOf(context, { id: fields.id, tally }) ?? fields.actual ?? 0 };
  },
});

export const reportActivity = defineCommand({
  type: 'activity.report',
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

export const PROJECT_COMMANDS: readonly Command[] = [
  ...Object.values(projectCommands),
  ...Object.values(activityCommands),
  ...Object.values(resourceCommands),
  reportActivity,
  enrolProducers,
  unenrolProducer,
  recordAttendance,
  removeAttendance,
  setPlanLine,
  removePlanLine,
];
