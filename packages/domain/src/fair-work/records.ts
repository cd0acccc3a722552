import { z } from 'zod';
import { seasonInput } from '../base/seasons/commands.ts';
import { column, open, optional, personal, withDefault } from '../engine/column.ts';
import { input } from '../engine/input.ts';
import { defineRecord, type Fields, type Row } from '../engine/record-type.ts';
import { FIELD_ROLES, type Role } from '../engine/roles.ts';
import { GENDERS } from '../farms/producers/records.ts';
import { msg } from '../values/text.ts';

export const FAIR_WORK_ROLES: readonly Role[] = [...FIELD_ROLES, 'case_worker'];

const count = (most: number): z.ZodNumber => z.int().min(0).max(most);
export const hoursInput = z.number().min(0).max(168);
export const hazardsInput = z.array(input.name).max(50);
const hazardsColumn = column.json(z.array(z.string()));

/** What the organization holds work and income against in one country. */
export const labourRules = defineRecord({
  name: 'labour_rules',
  columns: {
    country: open(column.text, msg('Country'), input.country),
    light_work_age: open(column.integer, msg('Age for light work'), count(18)),
    light_work_hours: open(column.real, msg('Most hours of light work in a week'), hoursInput),
    work_age: open(column.integer, msg('Age for ordinary work'), count(18)),
    youth_hours: open(column.real, msg('Most hours in a week under 18'), hoursInput),
    hazards: open(hazardsColumn, msg('Tasks barred under 18'), hazardsInput),
    clear_follow_ups: open(column.integer, msg('Clear follow-ups in a row'), count(12).min(1)),
    follow_up_months: open(column.integer, msg('Least months between them'), count(24)),
    investigate_weeks: open(column.integer, msg('Weeks to investigate'), count(520)),
    plan_weeks: open(column.integer, msg('Weeks to plan the remedy'), count(520)),
    support_weeks: open(column.integer, msg('Weeks to give support'), count(520)),
    close_weeks: open(column.integer, msg('Weeks to close'), count(520)),
    currency: open(column.text, msg('Currency'), input.currency),
    full_time_hours: open(column.real, msg('Hours of a full week'), hoursInput.min(1)),
    minimum_wage: open(optional(column.decimal), msg('Minimum wage for a month'), input.money.nullish()),
    living_wage: open(optional(column.decimal), msg('Living wage for a month'), input.money.nullish()),
    benchmark: open(optional(column.decimal), msg('Living income for a year'), input.money.nullish()),
    benchmark_year: open(column.integer, msg('Year of the benchmark'), input.year),
    benchmark_adults: open(column.integer, msg('Adults in its household'), count(20).min(1)),
    benchmark_children: open(column.integer, msg('Children in its household'), count(20)),
    inflation_percent: open(column.real, msg('Yearly inflation since'), z.number().min(-50).max(1000)),
  },
  readers: [...FAIR_WORK_ROLES, 'project_manager'],
});
export type LabourRules = Fields<typeof labourRules>;

export const PERSON_KINDS = ['household', 'worker'] as const;
export const CONTRACTS = ['written', 'verbal', 'none'] as const;
export const WAGE_PERIODS = ['hour', 'day', 'week', 'month'] as const;

/** A member of a producer's household, other than the producer, or a worker of a farm or a site. */
export const people = defineRecord({
  name: 'people',
  columns: {
    kind: open(column.oneOf(PERSON_KINDS), msg('Kind'), z.enum(PERSON_KINDS)),
    producer_id: open(optional(column.id), msg('Producer'), input.id.nullish()),
    facility_id: open(optional(column.id), msg('Site'), input.id.nullish()),
    name: personal(column.text, msg('Name'), input.name),
    gender: personal(optional(column.oneOf(GENDERS)), msg('Gender'), z.enum(GENDERS).nullish()),
    birth_year: personal(optional(column.integer), msg('Birth year'), input.year.nullish()),
    in_school: personal(optional(column.boolean), msg('Goes to school'), z.boolean().nullish()),
    contract: personal(optional(column.oneOf(CONTRACTS)), msg('Contract'), z.enum(CONTRACTS).nullish()),
    hours_per_week: personal(optional(column.real), msg('Hours of work in a week'), hoursInput.nullish()),
    wage: personal(optional(column.decimal), msg('Wage'), input.moneyOrZero.nullish()),
    wage_per: personal(
      optional(column.oneOf(WAGE_PERIODS)),
      msg('Paid by the'),
      z.enum(WAGE_PERIODS).nullish(),
    ),
    consent: open(column.boolean, msg('Consent'), z.boolean().optional()),
    consent_at: open(optional(column.instant)),
    consent_by: open(optional(column.id)),
  },
  readers: FAIR_WORK_ROLES,
  indexes: ['producer_id', 'facility_id'],
  searchable: ['name'],
});
export type Person = Row<typeof people>;

/** A visit to a producer's home. The amounts are what the household says of the season, beside its sales to us. */
export const householdVisits = defineRecord({
  name: 'household_visits',
  columns: {
    producer_id: open(column.id, msg('Producer'), input.id),
    date: open(column.day, msg('Date'), input.day),
    interviewed: open(
      withDefault(column.boolean, false),
      msg('The children were interviewed, or there are none'),
      z.boolean().optional(),
    ),
    season: open(column.text, msg('Season'), seasonInput),
    currency: open(column.text, msg('Currency'), input.currency.nullish()),
    costs: personal(optional(column.decimal), msg('Costs of farming'), input.moneyOrZero.nullish()),
    other_income: personal(
      optional(column.decimal),
      msg('Other income, after its costs'),
      input.moneyOrZero.nullish(),
    ),
    own_food: personal(
      optional(column.decimal),
      msg('Worth of home-grown food'),
      input.moneyOrZero.nullish(),
    ),
  },
  readers: FAIR_WORK_ROLES,
  indexes: ['producer_id'],
});
export type HouseholdVisit = Row<typeof householdVisits>;

export const CASE_KINDS = [
  'child_labour',
  'forced_labour',
  'discrimination',
  'harassment',
  'safety',
  'grievance',
] as const;
export const CASE_STATES = ['identified', 'supported', 'followed_up', 'closed'] as const;
export const CASE_SEVERITIES = ['low', 'medium', 'severe'] as const;
export const CASE_SOURCES = ['case_worker', 'officer', 'register', 'form', 'public'] as const;
export const STEP_KINDS = ['safeguard', 'investigation', 'plan', 'support', 'follow_up', 'reply'] as const;
export const CASE_OUTCOMES = ['remedied', 'came_of_age', 'moved_away', 'unfounded', 'duplicate'] as const;

const step = z.object({
  id: z.guid(),
  kind: z.enum(STEP_KINDS),
  date: z.iso.date(),
  actor_id: z.guid().nullable(),
  /** What a follow-up found. */
  is_clear: z.boolean().nullish(),
  hours_per_week: z.number().nullish(),
  hazards: z.array(z.string()).nullish(),
});
export type Step = z.output<typeof step>;

export const cases = defineRecord({
  name: 'cases',
  columns: {
    kind: open(column.oneOf(CASE_KINDS), msg('Kind'), z.enum(CASE_KINDS)),
    text: personal(column.text, msg('What happened'), input.note),
    producer_id: open(optional(column.id), msg('Producer'), input.id.nullish()),
    facility_id: open(optional(column.id), msg('Site'), input.id.nullish()),
    person_id: open(optional(column.id), msg('Person'), input.id.nullish()),
    contact: personal(optional(column.text), msg('Name and contact'), input.name.nullish()),
    severity: open(
      withDefault(column.oneOf(CASE_SEVERITIES), 'medium'),
      msg('Severity'),
      z.enum(CASE_SEVERITIES).optional(),
    ),
    owner_id: open(optional(column.id), msg('Case worker'), input.id.nullish()),
    opened_on: open(column.day, msg('Identified on'), input.day.optional()),
    /** The owner's own deadline, beside those of the country's rules. */
    due: open(optional(column.day), msg('Own deadline'), input.day.nullish()),
    /** Of a child, and the work as it was found. */
    birth_year: personal(optional(column.integer), msg('Birth year'), input.year.nullish()),
    hours_per_week: personal(optional(column.real), msg('Hours of work in a week'), hoursInput.nullish()),
    hazards: personal(withDefault(hazardsColumn, []), msg('Tasks barred under 18'), hazardsInput.optional()),
    source: open(column.oneOf(CASE_SOURCES)),
    reporter_id: open(optional(column.id)),
    state: open(withDefault(column.oneOf(CASE_STATES), 'identified')),
    /**
     * The steps, oldest first. Their notes are kept apart by the step's id, so that an erasure leaves the
     * totals true.
     */
    steps: open(withDefault(column.json(z.array(step)), [])),
    step_notes: personal(withDefault(column.json(z.record(z.string(), z.string())), {})),
    outcome: open(optional(column.oneOf(CASE_OUTCOMES)), msg('Outcome')),
    resolution: personal(optional(column.text)),
    closed_on: open(optional(column.day)),
  },
  readers: ['case_worker'],
  isSealed: true,
  indexes: ['producer_id', 'person_id'],
  searchable: ['text', 'contact'],
});
export type Case = Row<typeof cases>;

/** An answer to a form that opens a case. It holds for every version of the form that has the question. */
export const caseTriggers = defineRecord({
  name: 'case_triggers',
  columns: {
    family_id: open(column.id, msg('Form'), input.id),
    question: open(column.text, msg('Question'), input.name),
    /** The name of a choice, or what a calculation gives. */
    answer: open(column.text, msg('Answer'), input.name),
    kind: open(column.oneOf(CASE_KINDS), msg('Kind'), z.enum(CASE_KINDS)),
  },
  readers: ['ims_manager', 'case_worker'],
});
export type CaseTrigger = Row<typeof caseTriggers>;
