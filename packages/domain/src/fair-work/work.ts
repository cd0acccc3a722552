import type { LabourRules, Person } from './records.ts';

export const ADULT_AGE = 18;

/** The age that someone born in that year has surely reached. Of the two that are possible, the lower protects a child. */
export const ageOn = (birthYear: number, day: string): number =>
  Math.max(0, Number(day.slice(0, 4)) - birthYear - 1);

export interface Work {
  birth_year?: number | null;
  hours_per_week?: number | null;
  hazards?: readonly string[] | null;
}

export type Offence = 'hazardous' | 'too_young' | 'too_long';

/** Why work is child labour on that day, if it is. A child of unknown age is held to the limits of the youngest. */
export function offenceOf(work: Work, rules: LabourRules, day: string): Offence | undefined {
  const [age, hours] = [work.birth_year ? ageOn(work.birth_year, day) : 0, work.hours_per_week ?? 0];
  if (age >= ADULT_AGE) return undefined;
  if (work.hazards?.length) return 'hazardous';
  if (hours === 0) return undefined;
  if (age < rules.light_work_age) return 'too_young';
  return hours > (age < rules.work_age ? rules.light_work_hours : rules.youth_hours) ? 'too_long' : undefined;
}

const WEEKS_IN_A_MONTH = 52 / 12;
/** One day in seven is off. */
const DAYS_IN_A_WEEK = 6;

export type Pay = Pick<Person, 'wage' | 'wage_per' | 'hours_per_week'>;

/** What a wage comes to in a month of full weeks, which is how minimum and living wages are stated. */
export function fullTimeWage(
  { wage, wage_per, hours_per_week }: Pay,
  { full_time_hours }: LabourRules,
): number | undefined {
  if (wage === null || !wage_per) return undefined;
  const toFullTime = full_time_hours / (hours_per_week || full_time_hours);
  const timesInAMonth = {
    hour: full_time_hours * WEEKS_IN_A_MONTH,
    day: DAYS_IN_A_WEEK * WEEKS_IN_A_MONTH,
    week: toFullTime * WEEKS_IN_A_MONTH,
    month: toFullTime,
  }[wage_per];
  return Math.round(Number(wage) * timesInAMonth * 100) / 100;
}

export type WageLevel = 'below_minimum' | 'below_living' | 'enough';

/** Undefined without a wage, or without any to compare it with. */
export function wageLevelOf(pay: Pay, rules: LabourRules): WageLevel | undefined {
  const monthly = fullTimeWage(pay, rules);
  if (monthly === undefined || !(rules.minimum_wage ?? rules.living_wage)) return undefined;
  if (monthly < Number(rules.minimum_wage)) return 'below_minimum';
  return monthly < Number(rules.living_wage) ? 'below_living' : 'enough';
}
