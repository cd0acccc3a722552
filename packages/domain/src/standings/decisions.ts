import { findings } from '../audits/records.ts';
import type { Books, Context, View } from '../engine/command.ts';
import type { NewRow } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { producers } from '../farms/producers/records.ts';
import { isGood, type Status } from '../farms/producers/status.ts';
import { correctiveActions, inspections, type Inspection } from '../inspections/records.ts';
import { checkStandardFits, readSubject, rowsAbout, type Subject } from '../inspections/subjects.ts';
import { standards, type Standard } from '../standards/records.ts';
import { checklistOf } from '../standards/standards.ts';
import { standings, type Standing } from './records.ts';
import { isWithheld } from './standings.ts';
import { approvedUntil, failuresOpenAt, supportsCertified, type SubjectFile } from './visits.ts';

/** All that a decision on a producer or a site reads. */
export function readFile(view: View, subject: Subject | undefined): void {
  view.all(standards);
  readSubject(view, subject);
  for (const record of [standings, inspections, findings]) rowsAbout(view, record, subject);
}

export const fileOf = (books: Books, subject: Subject): SubjectFile => ({
  history: rowsAbout(books, standings, subject),
  inspections: rowsAbout(books, inspections, subject),
  checklist: (standardId) => checklistOf(books, standardId),
  actions: () => rowsAbout(books, correctiveActions, subject),
  timeZone: books.org.time_zone,
});

export const hasMajorFinding = (view: View, subject: Subject, family: string | null): boolean =>
  rowsAbout(view, findings, subject).some(
    ({ severity, state, standard_id }) =>
      severity === 'major' && state === 'open' && (!standard_id || standard_id === family),
  );

export function appendEntry(books: Books, entry: Omit<NewRow<typeof standings>, 'position'>): Standing {
  const position = rowsAbout(books, standings, entry).length + 1;
  return books.insert(standings, { ...entry, position });
}

interface Decision extends Subject {
  status: Status;
  reason?: string | null;
  /** The visit that is being reviewed, or the one on paper that the decision rests on. */
  inspection?: Inspection;
  /** The day of a decision that was made before the platform. */
  since?: string | null;
  /** Set if the decision named no standard. A suspension is then of the producer as a whole. */
  isGeneral?: boolean;
}

/** The one way that a status is decided. Without a standard, the organization's own rules apply. */
export function decideStanding(
  context: Context,
  standard: Standard | undefined,
  { since, inspection, isGeneral, ...decision }: Decision,
): void {
  const { producer_id, status } = decision;
  checkStandardFits(decision, standard);
  const [family, { actedOn }] = [standard?.family_id ?? null, context];
  const { history, inspections: visits } = fileOf(context, decision);
  const isReview = Boolean(inspection?.answer_count);
  const hasFinding = hasMajorFinding(context, decision, family);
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
    own_claim_only: status === 'suspended' && standard?.suspension === 'ends_claim' && !isGeneral,
    valid_until: counts_from,
    // A backdated entry is not marked with a finding that the history already has, or the finding would seem
    // to date from the entry's earlier day.
    withheld: hasFinding && !(backdated && isWithheld(history, family)),
    actor_id: context.actor.user_id,
  });
  const [failed] = !isReview && isGood(status) ? failuresOpenAt(fileOf(context, decision), entry) : [];
  if (!failed) return;
  const details = { field: 'status', requirement: failed.code };
  if (!producer_id) refuse('site_failure_open', details);
  refuse('critical_failure_open', { ...details, code: context.need(producers, producer_id).code });
}
