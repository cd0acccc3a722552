import { daysAfter, monthsAfter } from '../values/calendar.ts';
import { compareKeys } from '../values/order.ts';
import type { Case, LabourRules, Step } from './records.ts';
import { ADULT_AGE, ageOn, offenceOf } from './work.ts';

export type Course = Pick<
  Case,
  'kind' | 'severity' | 'opened_on' | 'due' | 'birth_year' | 'steps' | 'outcome' | 'closed_on'
>;

export const hasStep = ({ steps }: Pick<Course, 'steps'>, kind: Step['kind']): boolean =>
  steps.some((step) => step.kind === kind);

export function stateOf(course: Pick<Course, 'steps' | 'closed_on'>): Case['state'] {
  if (course.closed_on) return 'closed';
  if (hasStep(course, 'follow_up')) return 'followed_up';
  return hasStep(course, 'support') ? 'supported' : 'identified';
}

/**
 * Whether a follow-up found all well. The visitor must say so and, for a child, the work that the same visit
 * found must be allowed.
 */
export const isClear = ({ kind, birth_year }: Course, step: Step, rules: LabourRules): boolean =>
  step.is_clear === true &&
  (kind !== 'child_labour' || !offenceOf({ ...step, birth_year }, rules, step.date));

export const isOfAge = ({ birth_year }: Pick<Course, 'birth_year'>, day: string): boolean =>
  birth_year !== null && ageOn(birth_year, day) >= ADULT_AGE;

/** The days of the clear follow-ups since the last that was not, leaving out any that came too soon after another. */
export function clearRun(course: Course, rules: LabourRules): string[] {
  let run: string[] = [];
  for (const step of course.steps) {
    // Turning 18 ends child labour by itself, and is counted apart.
    if (step.kind !== 'follow_up' || isOfAge(course, step.date)) continue;
    const last = run.at(-1);
    if (!isClear(course, step, rules)) run = [];
    else if (!last || step.date >= monthsAfter(last, rules.follow_up_months)) run.push(step.date);
  }
  return run;
}

export const hasStopped = (course: Course, rules: LabourRules): boolean =>
  clearRun(course, rules).length >= rules.clear_follow_ups;

export interface Deadline {
  task: 'safeguard' | 'investigation' | 'plan' | 'support' | 'close' | 'own';
  due: string;
}

/** What is still to be done, soonest first. Once a step has been taken, those that lead up to it are behind too. */
export function deadlinesOf(course: Course, rules: LabourRules): Deadline[] {
  if (course.closed_on) return [];
  const after = (weeks: number): string => daysAfter(course.opened_on, weeks * 7);
  const remedy = [
    { task: 'investigation', due: after(rules.investigate_weeks) },
    { task: 'plan', due: after(rules.plan_weeks) },
    { task: 'support', due: after(rules.support_weeks) },
  ] as const;
  const done = remedy.map(({ task }) => hasStep(course, task)).lastIndexOf(true);

  const deadlines: Deadline[] = [...remedy.slice(done + 1), { task: 'close', due: after(rules.close_weeks) }];
  if (course.severity === 'severe' && !hasStep(course, 'safeguard'))
    deadlines.push({ task: 'safeguard', due: course.opened_on });
  if (course.due) deadlines.push({ task: 'own', due: course.due });
  return deadlines.sort((a, b) => compareKeys(a.due, b.due));
}

export const isOverdue = (course: Course, rules: LabourRules, today: string): boolean =>
  deadlinesOf(course, rules).some(({ due }) => due < today);
