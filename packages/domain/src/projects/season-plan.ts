import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import type { Period } from '../base/seasons/periods.ts';
import { sum } from '../values/quantity.ts';
import { monthsSpanning } from './plan.ts';

export interface Delivered {
  section_id: string | null;
  /** yyyy-mm */
  month: string;
  kg: number;
  cost: number;
}

export interface Outlook {
  season: Pick<Period, 'starts' | 'ends'>;
  /** For each producer: their estimate or, without one, what they delivered last season. */
  expected: readonly { section_id: string | null; kg: number }[];
  lastSeason: readonly Delivered[];
  thisSeason: readonly Delivered[];
  priceIn: (month: string) => number;
  bag_kg: number;
  /** How long goods lie in a section's store before they are collected. */
  store_days: number;
}

export interface Needs {
  kg: number;
  cash: number;
  bags: number;
  storage_kg: number;
}

export interface PlannedMonth {
  section_id: string | null;
  month: string;
  planned: Needs;
  actual: Needs;
}

/** How a section's harvest falls over the months: as it did last season, as all sections' did, or else evenly. */
function rhythmOf(
  months: readonly string[],
  lastSeason: readonly Delivered[],
  sectionId: string | null,
): number[] {
  const weightsIn = (past: readonly Delivered[]): number[] =>
    months.map((month) => sum(past, (each) => (each.month.slice(5) === month.slice(5) ? each.kg : 0)));
  const weights =
    [weightsIn(lastSeason.filter(({ section_id }) => section_id === sectionId)), weightsIn(lastSeason)].find(
      (each) => each.some(Boolean),
    ) ?? months.map(() => 1);
  return weights.map((weight) => weight / sum(weights, Number));
}

/** What each section needs in each month, beside what it has needed so far. */
export function planSeason(outlook: Outlook): PlannedMonth[] {
  const { season, expected, lastSeason, thisSeason, bag_kg, store_days } = outlook;
  const months = monthsSpanning([season.starts, season.ends]);
  const needsOf = (month: string, kg: number, cash: number): Needs => ({
    kg,
    cash,
    bags: Math.ceil(kg / bag_kg),
    storage_kg: Math.round(kg * Math.min(1, store_days / getDaysInMonth(parseISO(month)))),
  });

  return [...new Set([...expected, ...thisSeason].map(({ section_id }) => section_id))].flatMap(
    (section_id) => {
      const harvest = sum(expected, (each) => (each.section_id === section_id ? each.kg : 0));
      const rhythm = rhythmOf(months, lastSeason, section_id);
      return months.map((month, index) => {
        const kg = Math.round(harvest * (rhythm[index] ?? 0));
        const bought = thisSeason.filter((each) => each.section_id === section_id && each.month === month);
        return {
          section_id,
          month,
          planned: needsOf(month, kg, kg * outlook.priceIn(month)),
          actual: needsOf(
            month,
            sum(bought, (each) => each.kg),
            sum(bought, (each) => each.cost),
          ),
        };
      });
    },
  );
}
