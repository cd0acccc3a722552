import { calendarYear, periodWithKey, type Period } from '@trace/domain/base/seasons/periods';
import type { Season } from '@trace/domain/base/seasons/records';
import { sql } from 'kysely';
import { formatDay, formatMonth } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { Facet, ListDates, ListDefinition } from './list-definition';
import { dayOfRow, monthFrom, NO_DATES, weekFrom, type Days } from './periods';

/** One way to split a list's rows. */
export interface Grouping extends Facet {
  isTime?: boolean;
  /** The change to the address that leaves just one group's rows. */
  rowsOf: (key: string) => Record<string, string | null>;
}

/** The first and the last group may be cut short by the list's own dates, and then so are their rows. */
function between([from = '', to = '']: Days, [first = from, last = to]: Days): Record<string, string | null> {
  return { ...NO_DATES, from: first > from ? first : from, to: last < to ? last : to };
}

function timeGroupings(dates: ListDates, days: Days, calendar: readonly Season[]): Grouping[] {
  const day = dayOfRow(dates);
  const seasons = calendar.filter(({ deleted_at }) => !deleted_at);
  const inSeason = seasons.map(
    ({ id, starts, ends }) => sql`iif(${day} between ${starts} and ${ends}, ${starts + id}, null), `,
  );
  const seasonOf = (key: string): Period =>
    periodWithKey(calendar, key.slice(10)) ?? calendarYear(key.slice(0, 4));
  return [
    {
      name: 'day',
      label: t('Day'),
      key: day,
      say: (key: string) => formatDay(key),
      spanOf: (key: string): Days => [key, key],
    },
    {
      name: 'week',
      label: t('Week'),
      key: sql`date(${day}, 'weekday 0', '-6 days')`,
      say: (key: string) => t('Week of {{day}}', { day: formatDay(key) }),
      spanOf: weekFrom,
    },
    {
      name: 'month',
      label: t('Month'),
      key: sql`date(${day}, 'start of month')`,
      say: formatMonth,
      spanOf: monthFrom,
    },
    {
      name: 'season',
      label: t('Season'),
      // A season's key starts with its first day, so that seasons sort by time. Days outside all seasons are
      // grouped by their year.
      key: sql`coalesce(${sql.join(inSeason, sql``)} date(${day}, 'start of year'), null)`,
      say: (key: string) => seasonOf(key).name,
      spanOf: (key: string): Days => [seasonOf(key).starts, seasonOf(key).ends],
    },
  ].map(({ spanOf, ...grouping }) =>
    Object.assign(grouping, { isTime: true, rowsOf: (key: string) => between(spanOf(key), days) }),
  );
}

export const facetsOf = ({ facets = [] }: ListDefinition<unknown>): Facet[] =>
  facets.filter((facet) => facet !== false);

export function groupingsOf(
  definition: ListDefinition<unknown>,
  days: Days,
  calendar: readonly Season[],
): Grouping[] {
  const { dates } = definition;
  return [
    ...facetsOf(definition).map((facet) => ({ ...facet, rowsOf: (key: string) => ({ [facet.name]: key }) })),
    // Rows that last a while, such as projects, belong to no single day, so they cannot be grouped by time.
    ...(dates && !dates.until ? timeGroupings(dates, days, calendar) : []),
  ];
}
