import { periodWithKey, seasonOn } from '@trace/domain/base/seasons/periods';
import type { Season } from '@trace/domain/base/seasons/records';
import { input } from '@trace/domain/engine/input';
import { daysAfter, monthsAfter } from '@trace/domain/values/calendar';
import { msg } from '@trace/domain/values/text';
import { lightFormat, parseISO, startOfISOWeek } from 'date-fns';
import { sql, type RawBuilder } from 'kysely';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { ListDates, ListValues } from './list-definition';

export const PERIOD_LABELS = {
  today: msg('Today'),
  yesterday: msg('Yesterday'),
  last_7_days: msg('Last 7 days'),
  this_week: msg('This week'),
  last_week: msg('Last week'),
  this_month: msg('This month'),
  last_month: msg('Last month'),
  this_season: msg('This season'),
};
export type NamedPeriod = keyof typeof PERIOD_LABELS;

/** The first and the last day, either of which may be open. */
export type Days = [from?: string, to?: string];

export const NO_DATES = { period: null, season: null, from: null, to: null };

export const weekFrom = (monday: string): Days => [monday, daysAfter(monday, 6)];
export const monthFrom = (first: string): Days => [first, daysAfter(monthsAfter(first, 1), -1)];

function daysNamed(period: NamedPeriod, calendar: readonly Season[], today: string): Days {
  const monday = lightFormat(startOfISOWeek(parseISO(today)), 'yyyy-MM-dd');
  const first = `${today.slice(0, 7)}-01`;
  const { starts, ends } = seasonOn(calendar, today);
  const all: Record<NamedPeriod, Days> = {
    today: [today, today],
    yesterday: [daysAfter(today, -1), daysAfter(today, -1)],
    last_7_days: [daysAfter(today, -6), today],
    this_week: weekFrom(monday),
    last_week: weekFrom(daysAfter(monday, -7)),
    this_month: monthFrom(first),
    last_month: monthFrom(monthsAfter(first, -1)),
    this_season: [starts, ends],
  };
  return all[period];
}

const isNamed = (period = ''): period is NamedPeriod => Object.hasOwn(PERIOD_LABELS, period);

/** The days that an address asks for. A named period moves on with the calendar, so a saved view stays current. */
export function daysOf(
  { period, season, from, to }: ListValues,
  calendar: readonly Season[],
  today: string,
): Days {
  if (isNamed(period)) return daysNamed(period, calendar, today);
  const chosen = season ? periodWithKey(calendar, season) : undefined;
  return chosen
    ? [chosen.starts, chosen.ends]
    : [input.day.safeParse(from).data, input.day.safeParse(to).data];
}

export function sayDays([from, to]: Days): string | undefined {
  if (from && to) return from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;
  if (from) return t('From {{day}}', { day: formatDay(from) });
  return to && t('Until {{day}}', { day: formatDay(to) });
}

export function sayPeriod(
  values: ListValues,
  calendar: readonly Season[],
  today: string,
): string | undefined {
  if (isNamed(values.period)) return t(PERIOD_LABELS[values.period]);
  return periodWithKey(calendar, values.season ?? '')?.name ?? sayDays(daysOf(values, calendar, today));
}

/** An instant counts on the day that the screens show for it, which is this device's. */
export function isWithin(
  { column, isInstant, until = column }: ListDates,
  [from, to]: Days,
): RawBuilder<boolean> {
  const startOf = (day: string): string => (isInstant ? parseISO(day).toISOString() : day);
  const begun = from ? sql`${sql.ref(until)} >= ${startOf(from)}` : sql`true`;
  // A range that ends in the year 9999 has no end, since the day after it cannot be written as a date.
  const unended = to && to < '9999' ? sql`${sql.ref(column)} < ${startOf(daysAfter(to, 1))}` : sql`true`;
  return sql`${begun} and ${unended}`;
}

export const dayOfRow = ({ column, isInstant }: ListDates): RawBuilder<string> =>
  isInstant ? sql`date(${sql.ref(column)}, 'localtime')` : sql.ref(column);
