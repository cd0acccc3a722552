import { dayIn, monthsAfter } from '../calendar.ts';
import type { Books, Context, View } from '../commands/command.ts';
import { producers } from '../producers/records.ts';
import type { NewRow } from '../records/record-type.ts';
import { refuse } from '../refusals.ts';
import {
  findings,
  inspections,
  standards,
  standings,
  type Inspection,
  type Standard,
  type Status,
} from './records.ts';
import { countsFrom, currentStandings, overallStatus, VALID_MONTHS } from './standings.ts';

/** All that a decision on a producer reads. */
export function readProducerFile(view: View, producerId: string | undefined): void {
  view.all(standards);
  view.get(producers, producerId);
  view.where(standings, 'producer_id', producerId);
  view.where(inspections, 'producer_id', producerId);
  view.where(findings, 'producer_id', producerId);
}

/** Of two on one day, the one reviewed later counts. */
export const lastApproved = (
  view: View,
  producerId: string,
  family: string | null,
): Inspection | undefined => {
  const reviews = new Map(
    view.where(standings, 'producer_id', producerId).map((entry) => [entry.inspection_id, entry.position]),
  );
  const reviewed = ({ id }: Inspection): number => reviews.get(id) ?? Number.MAX_SAFE_INTEGER;
  return view
    .where(inspections, 'producer_id', producerId)
    .filter(({ family_id, state }) => family_id === family && state === 'approved')
    .sort((a, b) => b.date.localeCompare(a.date) || reviewed(b) - reviewed(a))[0];
};

export const supportsCertified = (
  inspection: Pick<Inspection, 'date' | 'critical_failures'> | undefined,
  today: string,
): boolean => inspection?.critical_failures === 0 && today <= monthsAfter(inspection.date, VALID_MONTHS);

const hasMajorFinding = (view: View, producerId: string, family: string | null): boolean =>
  view
    .where(findings, 'producer_id', producerId)
    .some(
      ({ severity, state, standard_id }) =>
        severity === 'major' && state === 'open' && (!standard_id || standard_id === family),
    );

function append(books: Books, entry: Omit<NewRow<typeof standings>, 'position' | 'withheld'>): void {
  const history = books.where(standings, 'producer_id', entry.producer_id);
  const withheld = hasMajorFinding(books, entry.producer_id, entry.standard_id ?? null);
  history.push(books.insert(standings, { ...entry, withheld, position: history.length + 1 }));
  const status = overallStatus(history);
  if (books.need(producers, entry.producer_id).status !== status)
    books.update(producers, entry.producer_id, { status });
}

interface Decision {
  producer_id: string;
  status: Status;
  reason?: string | null;
  inspection_id?: string;
  /** The day of a decision that was made before the platform. */
  since?: string | null;
}

/** The one way that a status changes. Without a standard, the organization's own rules apply. */
export function decideStanding(
  context: Context,
  standard: Standard | undefined,
  { since, ...decision }: Decision,
): void {
  const { producer_id, status } = decision;
  const family = standard?.family_id ?? null;
  const inspection = lastApproved(context, producer_id, family);
  if (status === 'certified') {
    if (!supportsCertified(inspection, context.today))
      refuse('certified_needs_inspection', { field: 'status' });
    if (hasMajorFinding(context, producer_id, family)) refuse('major_finding_open', { field: 'status' });
  }
  const months = status === 'compliant' ? (standard?.compliant_months ?? VALID_MONTHS) : VALID_MONTHS;
  append(context, {
    ...decision,
    standard_id: family,
    decided_on: since
      ? countsFrom(context.where(standings, 'producer_id', producer_id), family, since)
      : context.today,
    valid_until: monthsAfter(inspection?.date ?? since ?? context.today, months),
    actor_id: context.actor.user_id,
  });
}

/** After a finding has opened or closed: withholds or restores the producer's claims. Statuses stay. */
export function followFindings(books: Books, producer_id: string, now: string): void {
  for (const { standard_id, status, valid_until, withheld } of currentStandings(
    books.where(standings, 'producer_id', producer_id),
  )) {
    if (withheld !== hasMajorFinding(books, producer_id, standard_id))
      append(books, {
        producer_id,
        standard_id,
        status,
        valid_until,
        decided_on: dayIn(books.org.time_zone, now),
      });
  }
}
