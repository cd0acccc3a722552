import type { View } from '../../engine/command.ts';
import { changes, storeVerdict, type Follower } from '../../engine/follower.ts';
import { standards, type Standard } from '../../standards/records.ts';
import { compareKeys } from '../../values/order.ts';
import { inspections } from '../records.ts';
import { rowsAbout, type Subject } from '../subjects.ts';
import { plannedVisits, rounds, type PlannedVisit, type Round } from './records.ts';

/** The round's standards that a subject is inspected against: a producer's visit leaves out those for sites. */
export const standardsOfVisit = (
  { standard_ids }: Pick<Round, 'standard_ids'>,
  { facility_id }: Subject,
  held: readonly Standard[],
): string[] =>
  standard_ids.filter(
    (id) =>
      Boolean(facility_id) ||
      held.some(({ family_id, inspects }) => family_id === id && inspects === 'producers'),
  );

/**
 * The day by which a planned visit was made, whoever made it and even if late. A rejected inspection does not
 * count.
 */
function doneOn(view: View, visit: PlannedVisit): string | null {
  const round = view.get(rounds, visit.round_id);
  if (!round) return visit.done_on;
  const made = rowsAbout(view, inspections, visit).filter(
    ({ state, answer_count, date }) => state !== 'rejected' && answer_count > 0 && date >= round.starts,
  );
  // A device that no longer holds the inspections of an old round cannot tell.
  if (
    visit.done_on &&
    view.mayLack(inspections) &&
    !rowsAbout(view, inspections, visit).some(({ date }) => date === visit.done_on)
  )
    return visit.done_on;
  const days = standardsOfVisit(round, visit, view.all(standards)).map((id) =>
    made
      .filter(({ family_id }) => family_id === id)
      .map(({ date }) => date)
      .sort(compareKeys)
      .at(0),
  );
  return days.includes(undefined) ? null : ((days as string[]).sort(compareKeys).at(-1) ?? null);
}

function subjectsNamed(
  type: string,
  data: Subject & { id?: string; inspection_id?: string },
  view: View,
): Subject[] {
  if (type === 'inspection.submit') return [data];
  if (type === 'round.update') return view.where(plannedVisits, 'round_id', data.id);
  return type.startsWith('inspection.') ? [view.get(inspections, data.inspection_id) ?? {}] : [];
}

/** Keeps each planned visit's `done_on` true to the inspections. */
export const followRounds: Follower = {
  reads(type, data, view) {
    for (const subject of subjectsNamed(type, data as Subject, view)) {
      view.all(standards);
      for (const { round_id } of rowsAbout(view, plannedVisits, subject)) {
        view.get(rounds, round_id);
        rowsAbout(view, inspections, subject);
      }
    }
  },
  follow(written, context) {
    // Both records of a merged producer may have been planned.
    for (const { before, after } of written.of(plannedVisits)) {
      if (!before || before.producer_id === after.producer_id || after.deleted_at) continue;
      const isDoubled = rowsAbout(context, plannedVisits, after).some(
        ({ id, round_id, deleted_at }) => id !== after.id && round_id === after.round_id && !deleted_at,
      );
      if (isDoubled) context.update(plannedVisits, after.id, { deleted_at: context.now });
    }
    const touched = [
      ...written
        .of(inspections)
        .filter((write) => write.after.answer_count > 0 && changes(write, 'state', 'producer_id'))
        .flatMap(({ after }) => rowsAbout(context, plannedVisits, after)),
      ...written
        .of(rounds)
        .filter((write) => write.before && changes(write, 'starts', 'standard_ids'))
        .flatMap(({ after }) => context.where(plannedVisits, 'round_id', after.id)),
      ...written.of(plannedVisits).map(({ after }) => after),
    ];
    for (const visit of touched)
      storeVerdict(context, plannedVisits, visit, { done_on: doneOn(context, visit) });
  },
};
