import type { Context, View } from '../engine/command.ts';
import { changes, storeVerdict, type Follower } from '../engine/follower.ts';
import type { Fields } from '../engine/record-type.ts';
import { payments, premiums } from '../money/records.ts';
import { compareKeys } from '../values/order.ts';
import { total } from './amounts.ts';
import { sumsBy, type Sum } from './plan.ts';
import {
  activities,
  attendances,
  expenses,
  projects,
  resources,
  type Attendance,
  type LineSource,
  type Resource,
  type ResourceKind,
} from './records.ts';

export const SOURCES_BY_KIND: Record<ResourceKind, readonly LineSource[]> = {
  budget: ['typed', 'expenses', 'payments'],
  input: ['typed', 'handouts', 'visits'],
  labor: ['typed', 'visits'],
};

type Dated = [day: string, amount: number];

function fieldRecords(view: View, { project_id, activity_id }: Resource): Attendance[] {
  return view
    .where(activities, 'project_id', project_id)
    .filter(({ id, deleted_at }) => !deleted_at && (!activity_id || id === activity_id))
    .flatMap(({ id }) => view.where(attendances, 'activity_id', id))
    .filter(({ deleted_at }) => !deleted_at);
}

function amountsFor(view: View, { rows }: Sum): Dated[] {
  const line = rows[0] as Resource;
  const { project_id, source, kind, unit, user_id } = line;
  if (source === 'expenses') {
    // A line that was removed and made again is the same line.
    const isOwn = (row: Resource | undefined): boolean => row?.name === line.name && row.unit === unit;
    return view
      .where(expenses, 'project_id', project_id)
      .filter(({ resource_id, deleted_at }) => !deleted_at && isOwn(view.get(resources, resource_id)))
      .map(({ date, amount }) => [date, Number(amount)]);
  }
  if (source === 'payments') {
    const entries = view.where(payments, 'project_id', project_id);
    const reversed = new Set(entries.map(({ reverses_id }) => reverses_id));
    return entries
      .filter((entry) => entry.currency === unit && !entry.reverses_id && !reversed.has(entry.id))
      .map((entry) => [entry.date, Number(entry.amount) * (entry.kind === 'deduction' ? -1 : 1)]);
  }

  const visits = fieldRecords(view, line);
  if (source === 'handouts') return visits.map(({ date, received }) => [date, received ?? 0]);
  if (kind !== 'labor') return visits.map(({ date }) => [date, 1]);
  const days = new Set(visits.filter(({ actor_id }) => actor_id === user_id).map(({ date }) => date));
  return [...days].map((day) => [day, 1]);
}

/** No amount has more decimals, so rounding to these removes only what floating point has added. */
const MILLIONTHS = 1e6;

function countLine(context: Context, line: Sum): void {
  const byMonth = new Map<string, number>();
  for (const [day, amount] of amountsFor(context, line))
    byMonth.set(day.slice(0, 7), (byMonth.get(day.slice(0, 7)) ?? 0) + amount);
  const actualIn = (month: string): number =>
    Math.max(0, Math.round((byMonth.get(month) ?? 0) * MILLIONTHS) / MILLIONTHS);

  for (const row of [...line.rows].sort((a, b) => compareKeys(a.id, b.id))) {
    storeVerdict(context, resources, row, { actual: actualIn(row.month) });
    byMonth.delete(row.month);
  }
  for (const month of [...byMonth.keys()].sort())
    if (actualIn(month) > 0)
      context.insert(resources, { ...traitsOf(line.rows[0] as Resource), month, actual: actualIn(month) });
}

/** What all months of a line share. */
export function traitsOf(
  row: Resource,
): Omit<Fields<typeof resources>, 'month' | 'planned' | 'actual' | 'typed_actual'> {
  const { project_id, kind, name, unit, source, activity_id, user_id, former_names } = row;
  return { project_id, kind, name, unit, source, activity_id, user_id, former_names };
}

/** A device counts only from records that it has whole. Otherwise the server's figure follows with the next sync. */
const canCount = (context: Context, { source }: Resource): boolean =>
  context.side === 'server' ||
  source === 'expenses' ||
  (source !== 'payments' && !context.mayLack(attendances));

/**
 * Adds one new attendance to a line. A day's roll call brings thousands, and counting the line afresh for each would
 * take as long as all of them squared.
 */
function addVisit(context: Context, { rows }: Sum, visit: Attendance): void {
  const line = rows[0] as Resource;
  const { source, kind, activity_id, user_id } = line;
  if ((source !== 'handouts' && source !== 'visits') || (activity_id && activity_id !== visit.activity_id))
    return;
  if (context.get(activities, visit.activity_id)?.deleted_at) return;
  const isSameDay = ({ id, actor_id, date }: Attendance): boolean =>
    date === visit.date && actor_id === user_id && id !== visit.id;
  if (kind === 'labor' && (visit.actor_id !== user_id || fieldRecords(context, line).some(isSameDay))) return;

  const [month, amount] = [visit.date.slice(0, 7), source === 'handouts' ? (visit.received ?? 0) : 1];
  const [row] = rows.filter((each) => each.month === month).sort((a, b) => compareKeys(a.id, b.id));
  if (row) storeVerdict(context, resources, row, { actual: total([row.actual, amount]) });
  else if (amount > 0) context.insert(resources, { ...traitsOf(line), month, actual: amount });
}

/** Keeps the actual amounts of each plan line that takes them from the records, and sees to it that money names a real project. */
export const followActuals: Follower = {
  follow(written, context) {
    const funded = [...written.of(payments), ...written.of(premiums)].filter(({ before }) => !before);
    for (const { after } of funded)
      if (after.project_id) context.need(projects, after.project_id, 'project_id');

    const linesOf = (projectId: string | null | undefined): Sum[] =>
      sumsBy(
        context
          .where(resources, 'project_id', projectId)
          .filter((row) => !row.deleted_at && row.source !== 'typed' && canCount(context, row)),
        'name',
      );
    const projectOf = ({ activity_id }: Attendance): string | undefined =>
      context.get(activities, activity_id)?.project_id;
    const moved = written.of(activities).filter((write) => changes(write, 'project_id', 'deleted_at'));
    const touched = new Set([
      ...[...funded, ...written.of(resources)].map(({ after }) => after.project_id),
      ...[...written.of(expenses), ...moved].flatMap(({ before, after }) => [
        before?.project_id,
        after.project_id,
      ]),
      ...written.of(attendances).flatMap(({ before, after }) => (before ? projectOf(after) : [])),
    ]);

    for (const { before, after: visit } of written.of(attendances))
      if (!before) for (const line of linesOf(projectOf(visit))) addVisit(context, line, visit);
    for (const projectId of touched) for (const line of linesOf(projectId)) countLine(context, line);
  },
};
