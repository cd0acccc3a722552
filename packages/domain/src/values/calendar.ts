import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// Building a formatter takes far longer than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatDay(timeZone: string, instant: string): string {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    formatters.set(timeZone, formatter);
  }
  const parts = Object.fromEntries(
    formatter.formatToParts(new Date(instant)).map((part) => [part.type, part.value]),
  );
  return `${parts.year?.padStart(4, '0')}-${parts.month}-${parts.day}`;
}

/** Every zone is a whole number of quarter hours from UTC, so no day starts inside one. */
const QUARTER_HOUR_MS = 900_000;
const MAX_REMEMBERED_DAYS = 10_000;
const days = new Map<string, string>();

/** The calendar day (yyyy-mm-dd) on which an instant falls in a time zone. Each command asks several times. */
export function dayIn(timeZone: string, instant: string): string {
  const key = `${timeZone} ${Math.floor(Date.parse(instant) / QUARTER_HOUR_MS)}`;
  if (days.size > MAX_REMEMBERED_DAYS) days.clear();
  let day = days.get(key);
  if (!day) days.set(key, (day = formatDay(timeZone, instant)));
  return day;
}

/** An instant that stands for a day whose hour is not known. East of UTC+11, noon UTC is already the next day. */
export function middayOf(timeZone: string, day: string): string {
  const noon = `${day}T12:00:00.000Z`;
  return dayIn(timeZone, noon) === day ? noon : `${day}T00:00:00.000Z`;
}

export function monthsAfter(day: string, months: number): string {
  return lightFormat(addMonths(parseISO(day), months), 'yyyy-MM-dd');
}

export const daysAfter = (day: string, days: number): string =>
  lightFormat(addDays(parseISO(day), days), 'yyyy-MM-dd');
