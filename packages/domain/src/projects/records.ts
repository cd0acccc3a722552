import { z } from 'zod';
import { column, commercial, open, optional, personal, withDefault } from '../engine/column.ts';
import { expecting, input } from '../engine/input.ts';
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

/** Where a plan line's actual amounts come from. */
export const LINE_SOURCES = ['typed', 'handouts', 'visits', 'payments', 'expenses'] as const;
export type LineSource = (typeof LINE_SOURCES)[number];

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
    /** Whether consumers read of it, on the pages of goods that its participants grew. */
    is_public: open(withDefault(column.boolean, false), msg('Shown to consumers')),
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
    /** The stock that its handouts come out of. */
    supply_id: open(optional(column.id), msg('Input'), input.id.nullish()),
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
    supply_id: open(optional(column.id)),
    date: open(column.day),
    actor_id: open(optional(column.id)),
  },
  readers: PROJECT_ROLES,
  module: 'projects',
  indexes: ['activity_id', 'producer_id'],
});
export type Attendance = Row<typeof attendances>;

const monthInput = z.string().regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, expecting('month'));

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
    source: open(withDefault(column.oneOf(LINE_SOURCES), 'typed'), msg('Actual amounts from')),
    /** Whose handouts or visits count. Without one, the visits of the whole project do. */
    activity_id: open(optional(column.id)),
    /** For staff days: whose they are. */
    user_id: open(optional(column.id), msg('Member of staff')),
    /** While the amount is counted: the one that had been typed, which comes back with the source `typed`. */
    typed_actual: commercial(optional(column.real)),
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

/** Money spent on a budget line, in that line's currency. */
export const expenses = defineRecord({
  name: 'expenses',
  columns: {
    project_id: open(column.id),
    /** Any month of the line. */
    resource_id: open(column.id, msg('Budget line'), input.id),
    date: open(column.day, msg('Date'), input.day),
    amount: commercial(column.decimal, msg('Amount'), input.money),
    currency: commercial(column.text),
    title: open(column.text, msg('Spent on'), input.name),
    photo_key: open(optional(column.photo), msg('Receipt'), input.name.nullish()),
  },
  readers: ['project_manager'],
  module: 'planning',
  indexes: ['project_id'],
});
export type Expense = Row<typeof expenses>;

/** An input that is kept in stock, such as seedlings or fertilizer. With a price, a handout of it is a loan. */
export const supplies = defineRecord({
  name: 'supplies',
  columns: {
    name: open(column.text, msg('Name'), input.name),
    unit: open(column.text, msg('Unit'), input.code),
    unit_price: commercial(optional(column.decimal), msg('Price for each unit'), input.money.nullish()),
    currency: commercial(column.text, msg('Currency'), input.currency.nullish()),
    repay_percent: commercial(
      withDefault(column.real, 25),
      msg('Repaid from each delivery'),
      z.number().positive().max(100).optional(),
    ),
    /** Its entries less its handouts. Offline phones can take it below nothing. */
    in_stock: open(withDefault(column.real, 0)),
  },
  readers: PROJECT_ROLES,
  module: 'projects',
  searchable: ['name'],
});
export type Supply = Row<typeof supplies>;

export const SUPPLY_ENTRY_KINDS = ['received', 'lost'] as const;

export const supplyEntries = defineRecord({
  name: 'supply_entries',
  columns: {
    supply_id: open(column.id, msg('Input'), input.id),
    kind: open(column.oneOf(SUPPLY_ENTRY_KINDS), msg('Kind'), z.enum(SUPPLY_ENTRY_KINDS)),
    quantity: open(column.real, msg('Quantity'), input.kg),
    date: open(column.day, msg('Date'), input.day),
    reference: open(optional(column.text), msg('Reference'), input.name.nullish()),
  },
  readers: PROJECT_ROLES,
  module: 'projects',
  indexes: ['supply_id'],
});
export type SupplyEntry = Row<typeof supplyEntries>;

export const FARM_ACTION_STATES = ['agreed', 'done', 'dropped'] as const;

/** One item of a farm plan: what a producer has agreed to do on a plot, and what the last visit found. */
export const farmActions = defineRecord({
  name: 'farm_actions',
  columns: {
    producer_id: open(column.id),
    plot_id: open(column.id, msg('Plot'), input.id),
    text: personal(column.text, msg('What is to be done'), input.name),
    due: open(column.day, msg('Due'), input.day),
    state: open(
      withDefault(column.oneOf(FARM_ACTION_STATES), 'agreed'),
      msg('State'),
      z.enum(FARM_ACTION_STATES).optional(),
    ),
    agreed_on: open(column.day),
    note: personal(optional(column.text), msg('Found at the last visit'), input.note.nullish()),
    visited_on: open(optional(column.day)),
  },
  readers: FIELD_ROLES,
  module: 'projects',
  indexes: ['producer_id', 'plot_id'],
});
export type FarmAction = Row<typeof farmActions>;

export const MEASURES = ['mean', 'total', 'share'] as const;

const figureInput = z.number().min(-1e12).max(1e12).nullish();

/** What a project means to change, from where it started to where it stands. */
export const indicators = defineRecord({
  name: 'indicators',
  columns: {
    project_id: open(column.id, msg('Project'), input.id),
    name: open(column.text, msg('Name'), input.name),
    unit: open(optional(column.text), msg('Unit'), input.code.nullish()),
    baseline: open(optional(column.real), msg('Baseline'), figureInput),
    target: open(optional(column.real), msg('Target'), figureInput),
    result: open(optional(column.real), msg('Result'), figureInput),
    /** With a form, the baseline and the result come from its answers, and those that were typed are not used. */
    family_id: open(optional(column.id), msg('Form'), input.id.nullish()),
    question: open(optional(column.text), msg('Question'), input.name.nullish()),
    measure: open(
      withDefault(column.oneOf(MEASURES), 'mean'),
      msg('Measured as'),
      z.enum(MEASURES).optional(),
    ),
    /** For a share: the answer that counts. */
    answer: open(optional(column.text), msg('Answer'), input.name.nullish()),
    baseline_until: open(optional(column.day), msg('Last day of the baseline'), input.day.nullish()),
  },
  readers: PROJECT_ROLES,
  module: 'projects',
  indexes: ['project_id'],
});
export type Indicator = Row<typeof indicators>;
