import { findings } from '../audits/records.ts';
import type { Books, Context, View } from '../engine/command.ts';
import type { NewRow } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { producers } from '../farms/producers/records.ts';
import { isGood, type Status } from '../farms/producers/status.ts';
import { correctiveActions, inspections, type Inspection } from '../inspections/records.ts';
import { standards, type Standard } from '../standards/records.ts';
import { checklistOf } from '../standards/standards.ts';
import { standings, type Standing } from './records.ts';
import { isWithheld } from './standings.ts';
import { approvedUntil, failuresOpenAt, supportsCertified, type ProducerFile } from './visits.ts';

/** All that a decision on a producer reads. */
export function readProducerFile(view: View, producerId: string | undefined): void {
  view.all(standards);
  view.get(producers, producerId);
  view.where(standings, 'producer_id', producerId);
  view.where(inspections, 'producer_id', producerId);
  view.where(findings, 'producer_id', producerId);
}

export const fileOf = (books: Books, producerId: string): ProducerFile => ({
  history: books.where(standings, 'producer_id', producerId),
  inspections: books.where(inspections, 'producer_id', producerId),
  checklist: (standardId) => checklistOf(books, standardId),
  actions: () => books.where(correctiveActions, 'producer_id', producerId),
  timeZone: books.org.time_zone,
});

export const hasMajorFinding = (view: View, producerId: string, family: string | null): boolean =>
  view
    .where(findings, 'producer_id', producerId)
    .some(
      ({ severity, state, standard_id }) =>
        severity === 'major' && state === 'open' && (!standard_id || standard_id === family),
    );

export function appendEntry(books: Books, entry: Omit<NewRow<typeof standings>, 'position'>): Standing {
  const position = books.where(standings, 'producer_id', entry.producer_id).length + 1;
  return books.insert(standings, { ...entry, position });
}

interface Decision {
  producer_id: string;
  status: Status;
  reason?: string | null;
  /** The visit that is being reviewed, or the one on paper that the decision rests on. */
  inspection?: Inspection;
  /** The day of a decision that was made before the platform. */
  since?: string | null;
}

/** The one way that a status is decided. Without a standard, the organization's own rules apply. */
export function decideStanding(
  context: Context,
  standard: Standard | undefined,
  { since, inspection, ...decision }: Decision,
): void {
  const { producer_id, status } = decision;
  const [family, { actedOn }] = [standard?.family_id ?? null, context];
  const { history, inspections: visits } = fileOf(context, producer_id);
  const isReview = Boolean(inspection?.answer_count);
  const hasFinding = hasMajorFinding(context, producer_id, family);
  if (status === 'certified') {
    const supporting = isReview ? inspection : approvedUntil(visits, family, context.today)[0];
    if (!supportsCertified(supporting, context.today))
      refuse('certified_needs_inspection', { field: 'status' });
    if (hasFinding) refuse('major_finding_open', { field: 'status' });
  }

  const counts_from = inspection?.date ?? since ?? actedOn;
  const backdated = counts_from < actedOn;
  const entry = appendEntry(context, {
    ...decision,
    standard_id: family,
    kind: isReview ? 'visit' : 'decision',
    inspection_id: inspection?.id,
    decided_on: isReview ? actedOn : counts_from,
    counts_from,
    backdated,
    months: status === 'compliant' ? standard?.compliant_months : undefined,
    valid_until: counts_from,
    // A finding that the history tells of already must not seem to reach back with the entry.
    withheld: hasFinding && !(backdated && isWithheld(history, family)),
    actor_id: context.actor.user_id,
  });
  const [failed] = !isReview && isGood(status) ? failuresOpenAt(fileOf(context, producer_id), entry) : [];
  if (failed) {
    const { code } = context.need(producers, producer_id);
    refuse('critical_failure_open', { field: 'status', code, requirement: failed.code });
  }
}
