import { isGood } from '../farms/producers/status.ts';
import type { CorrectiveAction, Inspection } from '../inspections/records.ts';
import type { Requirement } from '../standards/records.ts';
import { VALID_MONTHS } from '../standards/validity.ts';
import { dayIn, monthsAfter } from '../values/calendar.ts';
import { compareKeys } from '../values/order.ts';
import type { SetAside, Standing } from './records.ts';
import { dayOfEntry, inOrderOfEvents } from './standings.ts';

/** All that is known of one producer or site, on which the weight of each entry in their history depends. */
export interface SubjectFile {
  history: readonly Standing[];
  inspections: readonly Inspection[];
  /** Read only for a visit with a critical failure. */
  checklist: (standardId: string) => readonly Requirement[];
  actions: () => readonly CorrectiveAction[];
  timeZone: string;
}

const standingIn = ({ history }: SubjectFile): Standing[] =>
  history.filter(({ set_aside }) => set_aside !== 'retracted');

/** The approved visits under a standard up to a day, newest first. Of two on one day, the one sent in later is newer. */
export const approvedUntil = (all: readonly Inspection[], family: string | null, day: string): Inspection[] =>
  all
    .filter(({ family_id, state, date }) => family_id === family && state === 'approved' && date <= day)
    .sort(
      (a, b) =>
        compareKeys(b.date, a.date) || compareKeys(b.at, a.at) || b.critical_failures - a.critical_failures,
    );

export const supportsCertified = (
  inspection: Pick<Inspection, 'date' | 'critical_failures'> | undefined,
  today: string,
): boolean => inspection?.critical_failures === 0 && today <= monthsAfter(inspection.date, VALID_MONTHS);

/**
 * The critical requirements that the last visit before a decision found failed, and that had not been put right
 * by then. A visit of which only the date is known shows nothing put right, so it does not count here.
 */
export function failuresOpenAt(file: SubjectFile, decision: Standing): Requirement[] {
  const day = decision.backdated ? dayOfEntry(decision) : dayIn(file.timeZone, decision.created_at);
  const isEarlier = ({ id }: Inspection): boolean =>
    standingIn(file).some(
      (entry) => entry.inspection_id === id && entry.kind === 'visit' && inOrderOfEvents(entry, decision) < 0,
    );
  const visit = approvedUntil(file.inspections, decision.standard_id, day).find(isEarlier);
  if (!visit?.critical_failures) return [];
  const asked = file
    .actions()
    .filter(
      ({ inspection_id, created_at, state }) =>
        inspection_id === visit.id && state !== 'cancelled' && created_at <= decision.created_at,
    );
  return file.checklist(visit.standard_id).filter(({ id, critical }) => {
    const own = asked.filter(({ requirement_id }) => requirement_id === id);
    const isPutRight = own.length > 0 && own.every(({ closed_on }) => closed_on && closed_on <= day);
    return critical && visit.failed_ids.includes(id) && !isPutRight;
  });
}

/**
 * Whether a decision was made in ignorance of bad news: the last thing that had happened before it was bad,
 * and was entered only after it.
 */
function overlookedBadNews(file: SubjectFile, decision: Standing): boolean {
  const last = standingIn(file)
    .filter(
      (entry) => entry.standard_id === decision.standard_id && (entry.kind === 'visit' || entry.backdated),
    )
    .filter((entry) => inOrderOfEvents(entry, decision) < 0)
    .sort(inOrderOfEvents)
    .at(-1);
  return Boolean(last && !isGood(last.status) && last.position > decision.position);
}

/** Two visits of today take effect in the order of their reviews, so the older one is set aside if it is reviewed last. */
function isReviewedAfterNewer(file: SubjectFile, review: Standing): boolean {
  const sentAt = (entry: Standing): string =>
    file.inspections.find(({ id }) => id === entry.inspection_id)?.at ?? '';
  return standingIn(file).some(
    (other) =>
      other.kind === 'visit' &&
      !other.backdated &&
      other.standard_id === review.standard_id &&
      dayOfEntry(other) === dayOfEntry(review) &&
      other.position < review.position &&
      sentAt(other) > sentAt(review),
  );
}

function whySetAside(file: SubjectFile, entry: Standing): SetAside | null {
  if (entry.set_aside === 'retracted') return 'retracted';
  if (entry.kind === 'visit')
    return !entry.backdated && isReviewedAfterNewer(file, entry) ? 'newer_visit' : null;
  if (!isGood(entry.status)) return null;
  if (failuresOpenAt(file, entry).length > 0) return 'critical_failure';
  return !entry.backdated && overlookedBadNews(file, entry) ? 'later_news' : null;
}

/** The entries whose visits are not at hand, newest first. A device holds only the last two seasons' visits. */
const visitsMissingFrom = ({ history, inspections }: SubjectFile): Standing[] =>
  history
    .filter(({ inspection_id }) => inspection_id && !inspections.some(({ id }) => id === inspection_id))
    .sort((a, b) => inOrderOfEvents(b, a));

/** Whether an entry counts, and until when. Its time runs from the last approved visit before it, if there is one. */
export function judgeEntry(file: SubjectFile, entry: Standing): Pick<Standing, 'set_aside' | 'valid_until'> {
  const day = dayOfEntry(entry);
  const [visit] = approvedUntil(file.inspections, entry.standard_id, day);
  const review = visitsMissingFrom(file).find(
    (each) => each.standard_id === entry.standard_id && dayOfEntry(each) <= day,
  );
  const visitedOn = visit?.date ?? (review ? dayOfEntry(review) : day);
  return { set_aside: whySetAside(file, entry), valid_until: monthsAfter(visitedOn, entry.months) };
}
