import { FIELD_ROLES, type Role } from '../organizations/roles.ts';
import { column, optional, withDefault } from '../records/column.ts';
import { defineRecord, type Row } from '../records/record-type.ts';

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
    name: column.text,
    goal: optional(column.text),
    funder: optional(column.text),
    start: column.day,
    end: column.day,
    state: withDefault(column.oneOf(PROJECT_STATES), 'planned'),
  },
  readers: PROJECT_ROLES,
  module: 'projects',
  searchable: ['name', 'funder'],
});
export type Project = Row<typeof projects>;

export const activities = defineRecord({
  name: 'activities',
  columns: {
    project_id: column.id,
    title: column.text,
    assignee_id: optional(column.id),
    start: column.day,
    end: column.day,
    target: optional(column.real),
    actual: withDefault(column.real, 0),
    unit: optional(column.text),
    tally: withDefault(column.oneOf(TALLIES), 'manual'),
    state: withDefault(column.oneOf(ACTIVITY_STATES), 'todo'),
  },
  readers: PROJECT_ROLES,
  module: 'projects',
  indexes: ['project_id'],
  searchable: ['title'],
});
export type Activity = Row<typeof activities>;

export const participants = defineRecord({
  name: 'participants',
  columns: { project_id: column.id, producer_id: column.id },
  readers: PROJECT_ROLES,
  module: 'projects',
  indexes: ['project_id', 'producer_id'],
});

/** A producer came to an activity or, with `received`, was handed inputs there. */
export const attendances = defineRecord({
  name: 'attendances',
  columns: {
    activity_id: column.id,
    producer_id: column.id,
    received: optional(column.real),
    date: column.day,
    actor_id: optional(column.id),
  },
  readers: PROJECT_ROLES,
  module: 'projects',
  indexes: ['activity_id', 'producer_id'],
});
export type Attendance = Row<typeof attendances>;

/** One month of one line of a plan. Rows of the same kind, name and unit make the line. */
export const resources = defineRecord({
  name: 'resources',
  columns: {
    project_id: column.id,
    kind: column.oneOf(RESOURCE_KINDS),
    name: column.text,
    /** A currency for a budget, and `days` for labor. */
    unit: column.text,
    month: column.text,
    planned: withDefault(column.real, 0),
    actual: withDefault(column.real, 0),
  },
  readers: ['project_manager'],
  module: 'planning',
  indexes: ['project_id'],
});
export type Resource = Row<typeof resources>;

export const PROJECT_RECORDS = [projects, activities, participants, attendances, resources] as const;
