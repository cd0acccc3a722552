import { daysAfter, monthsAfter } from '@trace/domain/values/calendar';
import { currencySign } from '@trace/domain/values/money';
import type { ReactNode } from 'react';
import { formatNumber, formatShortDay } from '~/i18n/format';
import { Columns } from '~/ui/charts/columns';
import type { Series } from '~/ui/charts/legend';
import type { Grouping } from './groupings';
import { NO_VALUE, sayKey } from './list-definition';
import { sizeOf, unitsOf, type Group } from './summary';

/** One measure of some groups, as a series of a chart. Without a measure, it counts their rows. */
export interface TrendLine extends Series {
  groups: readonly Group[];
  measureAt?: number;
}

const STEPS: Record<string, (day: string) => string> = {
  day: (day) => daysAfter(day, 1),
  week: (day) => daysAfter(day, 7),
  month: (day) => monthsAfter(day, 1),
};

/** More columns than these could not be told apart, so the chart keeps the latest. */
const MOST_COLUMNS = 90;

/**
 * Every day, week or month from the first to the last. Those without rows are filled in, since a chart must
 * show a week without work.
 */
function everyKey(present: readonly string[], by: string): string[] {
  const sorted = [...new Set(present)].filter((key) => key !== NO_VALUE).sort();
  const next = STEPS[by];
  if (!next) return sorted;
  const keys = sorted.slice(0, 1);
  for (let key = keys[0] ?? ''; key < (sorted.at(-1) ?? ''); keys.push(key)) key = next(key);
  return keys.slice(-MOST_COLUMNS);
}

export function Trend({ lines, grouping }: { lines: readonly TrendLine[]; grouping: Grouping }): ReactNode {
  const [unit] = lines.flatMap(({ groups, measureAt }) =>
    measureAt === undefined ? [] : unitsOf(groups, measureAt),
  );
  const valueAt = (key: string, { groups, measureAt }: TrendLine): number => {
    const group = groups.find(({ id }) => id === key);
    return measureAt === undefined ? (group?.count ?? 0) : Math.max(0, sizeOf(group, measureAt, unit));
  };
  const keys = everyKey(
    lines.flatMap(({ groups }) => groups.map(({ id }) => id)),
    grouping.name,
  );
  const isDays = grouping.name === 'day' || grouping.name === 'week';
  return (
    <Columns
      series={lines.map(({ label, color }) => ({
        label: unit ? `${label} (${currencySign(unit)})` : label,
        color,
      }))}
      groups={keys.map((key) => ({
        key,
        label: isDays ? formatShortDay(key) : sayKey(grouping, key),
        values: lines.map((line) => valueAt(key, line)),
      }))}
      format={(value) => formatNumber(value, 1)}
    />
  );
}
