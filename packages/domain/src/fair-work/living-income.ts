import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import type { Choices, Period } from '../base/seasons/periods.ts';
import { sum } from '../values/quantity.ts';
import type { LabourRules } from './records.ts';
import { countForOutsiders } from './totals.ts';

/** One household in one season. */
export interface HouseholdIncome {
  /** Recorded: what we bought and paid, and the inputs that we lent. */
  sales: number;
  premiums: number;
  inputs: number;
  /** Declared at a visit, if there was one. */
  costs: number | null;
  other_income: number | null;
  own_food: number | null;
  /** The registered members besides the producer. */
  adults: number;
  children: number;
  household_size: number | null;
}

/** The modified OECD scale: the first adult counts as 1, each other as 0.5 and each child as 0.3. */
const needsOf = (adults: number, children: number): number => 1 + 0.5 * (adults - 1) + 0.3 * children;

/** By its registered members, or else by its size, with as many adults as the benchmark's household. */
function needsOfHousehold({ adults, children, household_size }: HouseholdIncome, rules: LabourRules): number {
  const { benchmark_adults, benchmark_children } = rules;
  const registered = adults + children + 1;
  const size = Math.max(household_size ?? 0, registered);
  if (!household_size && registered === 1) return needsOf(benchmark_adults, benchmark_children);
  const grown = adults + 1 + Math.max(0, Math.min(size - registered, benchmark_adults - adults - 1));
  return needsOf(grown, size - grown);
}

/** What this household needs over this period, at the prices of the year in which it ends. */
export function benchmarkFor(
  household: HouseholdIncome,
  rules: LabourRules,
  { starts, ends }: Pick<Period, 'starts' | 'ends'>,
): number {
  const start = parseISO(starts);
  const years =
    (differenceInCalendarDays(parseISO(ends), start) + 1) /
    differenceInCalendarDays(addYears(start, 1), start);
  const prices = (1 + rules.inflation_percent / 100) ** (Number(ends.slice(0, 4)) - rules.benchmark_year);
  const size = needsOfHousehold(household, rules) / needsOf(rules.benchmark_adults, rules.benchmark_children);
  return Number(rules.benchmark) * years * prices * size;
}

export const netIncomeOf = (each: HouseholdIncome): number =>
  each.sales +
  each.premiums -
  each.inputs -
  (each.costs ?? 0) +
  (each.other_income ?? 0) +
  (each.own_food ?? 0);

/** The upper ends of the bands into which net income falls, as a share of the benchmark. A last band is above them all. */
export const BANDS = [0.25, 0.5, 0.75, 1] as const;

const PARTS = ['sales', 'premiums', 'inputs', 'costs', 'other_income', 'own_food'] as const;
export type IncomePart = (typeof PARTS)[number];

export interface GapFigures {
  households: number;
  /** Those that have declared their costs or other income. The rest are known by their sales alone. */
  declared: number;
  median_income: number;
  median_benchmark: number;
  /** Above 0 where households fall short. */
  median_gap: number;
  /** How many households are in each band. */
  bands: number[];
  /** The mean of each part, over all households. */
  parts: Record<IncomePart, number>;
}

export interface GapRow extends GapFigures {
  split: 'all' | 'season' | 'section' | 'gender';
  group: string | null;
}

export interface LivingIncomeDashboard extends Choices {
  season: Period;
  country: string;
  countries: string[];
  currency: string;
  has_benchmark: boolean;
  /** Households with amounts in another currency than the benchmark's. */
  left_out: number;
  rows: GapRow[];
}

function median(values: readonly number[]): number {
  const sorted = Float64Array.from(values).sort();
  return (
    ((sorted[Math.floor((sorted.length - 1) / 2)] ?? 0) + (sorted[Math.floor(sorted.length / 2)] ?? 0)) / 2
  );
}

export function gapFigures(households: readonly (HouseholdIncome & { benchmark: number })[]): GapFigures {
  const bandOf = (each: (typeof households)[number]): number =>
    BANDS.filter((upper) => netIncomeOf(each) >= upper * each.benchmark).length;
  const mean = (part: IncomePart): number => sum(households, (each) => each[part] ?? 0) / households.length;
  return {
    households: households.length,
    declared: households.filter((each) => (each.costs ?? each.other_income ?? each.own_food) !== null).length,
    median_income: median(households.map(netIncomeOf)),
    median_benchmark: median(households.map(({ benchmark }) => benchmark)),
    median_gap: median(households.map((each) => each.benchmark - netIncomeOf(each))),
    bands: [...BANDS, Infinity].map((_, band) => sum(households, (each) => Number(bandOf(each) === band))),
    parts: Object.fromEntries(PARTS.map((part) => [part, mean(part)])) as GapFigures['parts'],
  };
}

/** In a smaller group, the median is close to one family's own income. */
const FEWEST_HOUSEHOLDS = 20;

/** A season's incomes as a buyer reads them. The median is of the benchmark, to the nearest 5%. */
export interface GrantedIncome {
  season: string;
  households: number | null;
  at_benchmark: number | null;
  median_share: number | null;
}

export function incomeForOutsiders({ season, rows }: LivingIncomeDashboard): GrantedIncome {
  const all = rows.find(({ split }) => split === 'all');
  if (!all || all.households < FEWEST_HOUSEHOLDS)
    return { season: season.name, households: null, at_benchmark: null, median_share: null };
  return {
    season: season.name,
    households: countForOutsiders(all.households),
    at_benchmark: countForOutsiders(all.bands.at(-1) ?? 0),
    median_share: Math.round((all.median_income / all.median_benchmark) * 20) / 20,
  };
}
