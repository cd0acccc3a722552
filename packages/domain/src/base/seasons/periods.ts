import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { monthsAfter } from '../../values/calendar.ts';
import { compareKeys } from '../../values/order.ts';
import type { Season } from './records.ts';

/** A season that was set, or a calendar year. */
export interface Period {
  /** The season's id, or the year's four digits. */
  key: string;
  /** Null for a calendar year. */
  id: string | null;
  name: string;
  starts: string;
  ends: string;
}

export const calendarYear = (year: string): Period => ({
  key: year,
  id: null,
  name: year,
  starts: `${year}-01-01`,
  ends: `${year}-12-31`,
});

const periodOf = ({ id, name, starts, ends }: Season): Period => ({ key: id, id, name, starts, ends });

/** The season that a day falls in or, outside all of them, its calendar year. */
export function seasonOn(all: readonly Season[], day: string): Period {
  const season = all.find(({ deleted_at, starts, ends }) => !deleted_at && starts <= day && day <= ends);
  return season ? periodOf(season) : calendarYear(day.slice(0, 4));
}

/** The last season that ended before this one or, without any, the twelve months before it. */
export function seasonBefore(all: readonly Season[], { starts }: Period): Pick<Period, 'starts' | 'ends'> {
  const yearBefore = monthsAfter(starts, -12);
  const [last] = all
    .filter(({ deleted_at, ends }) => !deleted_at && yearBefore <= ends && ends < starts)
    .sort((a, b) => compareKeys(b.ends, a.ends));
  return last ?? { starts: yearBefore, ends: lightFormat(subDays(parseISO(starts), 1), 'yyyy-MM-dd') };
}

export function periodWithKey(all: readonly Season[], key: string): Period | undefined {
  const season = all.find(({ id }) => id === key);
  if (season) return periodOf(season);
  return /^[12]\d{3}$/.test(key) ? calendarYear(key) : undefined;
}

const YEARS_OFFERED = 5;

/** What a filter offers, latest first: the organization's seasons or, with none, the last calendar years. */
export function periodsOffered(all: readonly Season[], today: string): Period[] {
  const live = all.filter((season) => !season.deleted_at).map(periodOf);
  if (live.length > 0) return live.sort((a, b) => compareKeys(b.starts, a.starts));
  return Array.from({ length: YEARS_OFFERED }, (_, back) =>
    calendarYear(String(Number(today.slice(0, 4)) - back)),
  );
}

/** What a dashboard's filters offer. */
export interface Choices {
  seasons: Period[];
  regions: string[];
}
