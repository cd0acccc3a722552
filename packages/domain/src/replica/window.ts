import { seasonBefore, seasonOn } from '../base/seasons/periods.ts';
import type { Season } from '../base/seasons/records.ts';
import { monthsAfter } from '../values/calendar.ts';

/** Every device holds what closed after this day, whatever the seasons are. */
export const heldByAllSince = (today: string): string => monthsAfter(today, -12);

/** The first day of the season before this one. Where seasons are short, it goes back whole seasons to cover a year. */
export function windowStart(calendar: readonly Season[], today: string): string {
  const starts = [
    seasonBefore(calendar, seasonOn(calendar, today)).starts,
    seasonOn(calendar, heldByAllSince(today)).starts,
  ];
  return starts.sort()[0] as string;
}
