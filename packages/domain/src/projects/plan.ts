import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { monthsAfter } from '../values/calendar.ts';
import { compareKeys } from '../values/order.ts';
import { fold } from '../values/text.ts';
import { total } from './amounts.ts';
import { RESOURCE_KINDS, type Resource } from './records.ts';

export interface Amounts {
  planned: number;
  actual: number;
}

/** Rows that are alike in kind and unit, and so may be added up. */
export interface Sum extends Amounts, Pick<Resource, 'project_id' | 'kind' | 'name' | 'unit' | 'month'> {
  key: string;
  rows: Resource[];
}

/** Every sum of a plan is made here, and none crosses a kind, a unit or a currency. */
export function sumsBy(rows: readonly Resource[], ...by: ('project_id' | 'name' | 'month')[]): Sum[] {
  const groups = new Map<string, Resource[]>();
  for (const row of rows) {
    const key = JSON.stringify([
      RESOURCE_KINDS.indexOf(row.kind),
      row.unit,
      ...by.map((column) => row[column]),
    ]);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return [...groups]
    .sort(([one], [other]) => compareKeys(one, other))
    .map(([key, group]) => {
      const { project_id, kind, name, unit, month } = group[0] as Resource;
      const [planned, actual] = [
        total(group.map((row) => row.planned)),
        total(group.map((row) => row.actual)),
      ];
      return { key, project_id, kind, name, unit, month, planned, actual, rows: group };
    });
}

export const amountIn = ({ rows }: Sum, month: string, side: keyof Amounts): number =>
  total(rows.filter((row) => row.month === month).map((row) => row[side]));

/** Above 0 when more was used than planned. */
export const varianceOf = ({ planned, actual }: Amounts): number => total([actual, -planned]);

/** Each yyyy-mm from the earliest of these days or months to the latest. */
export function monthsSpanning(days: readonly string[]): string[] {
  const sorted = days.map((day) => day.slice(0, 7)).sort();
  const [months, last] = [sorted.slice(0, 1), sorted.at(-1) ?? ''];
  for (let month = months[0] ?? last; month < last; months.push(month))
    month = monthsAfter(`${month}-01`, 1).slice(0, 7);
  return months;
}

export function workingDaysIn(month: string): number {
  const start = parseISO(month);
  return eachDayOfInterval({ start, end: endOfMonth(start) }).filter((day) => !isWeekend(day)).length;
}

export const overspent = (rows: readonly Resource[]): Sum[] =>
  sumsBy(rows, 'project_id', 'name').filter((line) => line.kind === 'budget' && line.actual > line.planned);

export const staffOf = ({ user_id, name }: Resource): string => user_id ?? fold(name);

/** People who are planned for more days than a month has weekdays. Those who are no users go by their names. */
export function overbooked(rows: readonly Resource[]): Sum[] {
  const days = rows.filter(({ kind }) => kind === 'labor');
  return [...new Set(days.map(staffOf))]
    .flatMap((staff) =>
      sumsBy(
        days.filter((row) => staffOf(row) === staff),
        'month',
      ).map((sum) => Object.assign(sum, { key: staff + sum.key })),
    )
    .filter((sum) => sum.planned > workingDaysIn(sum.month))
    .sort((a, b) => compareKeys(a.month, b.month) || compareKeys(a.name, b.name));
}
