import { compareKeys } from '../values/order.ts';
import { hasStep, hasStopped, isOfAge, isOverdue, type Course } from './progress.ts';
import type { Case, LabourRules, Person } from './records.ts';
import { wageLevelOf, type Pay } from './work.ts';

/** A household counts as covered for this long after a visit at which its children were interviewed. */
export const COVERED_MONTHS = 24;
/** Outsiders get no count between none and this. */
export const SMALLEST_COUNT = 5;

export interface CaseTotals {
  children_identified: number;
  children_supported: number;
  children_followed_up: number;
  children_stopped: number;
  children_of_age: number;
  cases_open: number;
  cases_overdue: number;
  cases_closed: number;
}

export interface WageTotals {
  workers: number;
  workers_with_contract: number;
  /** Those whose wage is known and has something to be compared with. */
  wages_compared: number;
  below_minimum_wage: number;
  /** The workers paid below the living wage, including those below the minimum wage. */
  below_living_wage: number;
}

export interface FairWorkTotals extends CaseTotals, WageTotals {
  households: number;
  households_covered: number;
}

/** Null stands for a count that is too small to be told. */
export type GrantedFairWork = Record<keyof FairWorkTotals, number | null>;

export interface Judged<Each> {
  row: Each;
  rules: LabourRules;
}

export function caseTotals(
  all: readonly Judged<Course & Pick<Case, 'id' | 'person_id'>>[],
  today: string,
): CaseTotals {
  const real = all.filter(({ row }) => row.outcome !== 'unfounded' && row.outcome !== 'duplicate');
  // A child with two cases counts once, with the progress of the later case.
  const children = [
    ...new Map(
      real
        .filter(({ row }) => row.kind === 'child_labour')
        .sort((a, b) => compareKeys(a.row.opened_on, b.row.opened_on))
        .map((each) => [each.row.person_id ?? each.row.id, each]),
    ).values(),
  ];
  const working = children.filter(({ row, rules }) => !hasStopped(row, rules));
  return {
    children_identified: children.length,
    children_supported: children.filter(({ row }) => hasStep(row, 'support')).length,
    children_followed_up: children.filter(({ row }) => hasStep(row, 'follow_up')).length,
    children_stopped: children.length - working.length,
    children_of_age: working.filter(({ row }) => row.outcome === 'came_of_age' || isOfAge(row, today)).length,
    cases_open: real.filter(({ row }) => !row.closed_on).length,
    cases_overdue: real.filter(({ row, rules }) => isOverdue(row, rules, today)).length,
    cases_closed: real.filter(({ row }) => row.closed_on).length,
  };
}

export function wageTotals(workers: readonly Judged<Pay & Pick<Person, 'contract'>>[]): WageTotals {
  const levels = workers.flatMap(({ row, rules }) => wageLevelOf(row, rules) ?? []);
  return {
    workers: workers.length,
    workers_with_contract: workers.filter(({ row }) => row.contract === 'written').length,
    wages_compared: levels.length,
    below_minimum_wage: levels.filter((level) => level === 'below_minimum').length,
    below_living_wage: levels.filter((level) => level !== 'enough').length,
  };
}

/** Rounded to fives, so that neither a figure nor the difference of two points to a few people. */
export const countForOutsiders = (count: number): number | null =>
  count > 0 && count < SMALLEST_COUNT ? null : Math.round(count / SMALLEST_COUNT) * SMALLEST_COUNT;

export const forOutsiders = (totals: FairWorkTotals): GrantedFairWork =>
  Object.fromEntries(
    Object.entries<number>({ ...totals }).map(([name, count]) => [name, countForOutsiders(count)]),
  ) as GrantedFairWork;
