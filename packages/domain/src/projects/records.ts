import { z } from 'zod';
import { column, commercial, open, optional, withDefault } from '../engine/column.ts';
import { input } from '../engine/input.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { FIELD_ROLES, type Role } from '../engine/roles.ts';
import { msg } from '../values/text.ts';
import { amountInput } from './amounts.ts';

export const PROJECT_ROLES: readonly Role[] = ['project_manager', ...FIELD_ROLES];

export const PROJECT_STATES = ['planned', 'active', 'closed'] as const;
export type ProjectState = (typeof PROJECT_STATES)[number];

export const ACTIVITY_STATES = ['todo', 'doing', 'done'] as const;
export type ActivityState = (typeof ACTIVITY_STATES)[number];

/** Where an activity's actual value comes from: typed in, the producers who attended, or what they received. */
export const TALLIES = ['manual', 'producers', 'quantity'] as const;
export type Tally = (typeof TALLIES)[number];

export const RESOURCE_KINDS = ['budget', 'input', 'labor'] as const;
export type ResourceKind = (typeof RESOURCE_KINDS)[number];

export const projects = defineRecord({
  name: 'projects',
  columns: {
    name: open(column.text, msg('Name'), input.name),
    goal: open(optional(column.text), msg('Goal'), input.note.nullish()),
    funder: open(optional(column.text), msg('Funder'), input.name.nullish()),
    start: open(column.day, msg('Start'), input.day),
    end: open(column.day, msg('End'), input.day),
    state: open(
      withDefault(column.oneOf(PROJECT_STATES), 'planned'),
      msg('State'),
      z.enum(PROJECT_STATES).optional(),
    ),
  },
  readers: PROJECT_ROLES,
  module: 'projects',
  searchable: ['name', 'funder'],
});
export type Project = Row<typeof projects>;

export const activities = defineRecord({
  name: 'activities',
  columns: {
    project_id: open(column.id, msg('Project'), input.id),
    title: open(column.text, msg('Title'), input.name),
    assignee_id: open(optional(column.id), msg('Assignee'), input.id.nullish()),
    start: open(column.day, msg('Start'), input.day),
    end: open(column.day, msg('End'), input.day),
    target: open(optional(column.real), msg('Target'), amountInput.nullish()),
    actual: open(
      withDefault(column.real, 0),
      msg('Actual'),
      amountInput.nullish().describe('Ignored unless `tally` is manual.'),
    ),
    /** While the figure is counted: the one that had been typed, which comes back if `tally` does. */
    typed_actual: open(optional(column.real)),
    unit: open(optional(column.text), msg('Unit'), input.code.nullish()),
    tally: open(withDefault(column.oneOf(TALLIES), 'manual'), msg('Measured by'), z.enum(TALLIES).optional()),
    state: open(
      withDefault(column.oneOf(ACTIVITY_STATES), 'todo'),
      msg('State'),
      z.enum(ACTIVITY_STATES).optional(),
    ),
  },
  readers: PROJECT_ROLES,
  module: 'projects',
  indexes: ['project_id'],
  searchable: ['title'],
});
export type Activity = Row<typeof activities>;

export const participants = defineRecord({
  name: 'participants',
  columns: {
    project_id: open(column.id),
    producer_id: open(column.id),
  },
  readers: PROJECT_ROLES,
  module: 'projects',
  indexes: ['project_id', 'producer_id'],
});

/** A producer came to an activity or, with `received`, was handed inputs there. */
export const attendances = defineRecord({
  name: 'attendances',
  columns: {
    activity_id: open(column.id),
    producer_id: open(column.id),
    received: open(optional(column.real)),
    date: open(column.day),
    actor_id: open(optional(column.id)),
  },
  readers: PROJECT_ROLES,
  module: 'projects',
  indexes: ['activity_id', 'producer_id'],
});
export type Attendance = Row<typeof attendances>;

const monthInput = z.string().regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/);

/** One month of one line of a plan. Rows of the same kind, name and unit make the line. */
export const resources = defineRecord({
  name: 'resources',
  columns: {
    project_id: open(column.id, msg('Project'), input.id),
    kind: open(column.oneOf(RESOURCE_KINDS), msg('Kind'), z.enum(RESOURCE_KINDS)),
    name: open(column.text, msg('Name'), input.name),
    /** A currency for a budget, and `days` for labor. */
    unit: open(
      column.text,
      msg('Unit'),
      input.code
        .or(z.literal(''))
        .nullish()
        .describe("For a budget its currency, by default the organization's."),
    ),
    month: open(column.text, msg('Month'), monthInput),
    planned: commercial(withDefault(column.real, 0), msg('Planned'), amountInput.nullish()),
    actual: commercial(withDefault(column.real, 0), msg('Actual'), amountInput.nullish()),
    /** What its line was called before, and when and on which device that changed. */
    former_names: open(
      withDefault(
        column.json(z.array(z.object({ name: z.string(), until: z.string(), device: z.string() }))),
        [],
      ),
    ),
  },
  readers: ['project_manager'],
  module: 'planning',
  indexes: ['project_id'],
});
export type Resource = Row<typeof resources>;
