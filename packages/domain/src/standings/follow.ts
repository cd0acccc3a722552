import { findings } from '../audits/records.ts';
import { facilities } from '../base/organizations/records.ts';
import type { Books } from '../engine/command.ts';
import { booksOf, changes, storeVerdict, type Follower } from '../engine/follower.ts';
import { producers } from '../farms/producers/records.ts';
import { inspections } from '../inspections/records.ts';
import { rowsAbout, subjectOf, type Subject } from '../inspections/subjects.ts';
import { standards } from '../standards/records.ts';
import { appliedFamilies } from '../standards/standards.ts';
import { dayIn } from '../values/calendar.ts';
import { appendEntry, fileOf, hasMajorFinding } from './decisions.ts';
import { standings } from './records.ts';
import {
  currentStandings,
  dayOfEntry,
  isWithheld,
  lapsesAfter,
  overallStatus,
  statusByStandard,
} from './standings.ts';
import { approvedUntil, judgeEntry } from './visits.ts';

/** Enters the opening or closing of a major finding in the history, since field devices do not hold the findings. */
export function noteFindings(books: Books, subject: Subject, now: string): void {
  const history = rowsAbout(books, standings, subject);
  const held = currentStandings(history);
  const today = dayIn(books.org.time_zone, now);
  // The finding is also noted under standards where the producer has no standing yet, since one may be
  // entered later with an earlier date.
  const families = new Set([
    ...history.map(({ standard_id }) => standard_id),
    ...appliedFamilies(books.all(standards)),
    ...(subject.facility_id
      ? books
          .all(standards)
          .filter(({ applied }) => applied)
          .map(({ family_id }) => family_id)
      : []),
  ]);
  for (const standard_id of families.size > 0 ? families : [null]) {
    const withheld = hasMajorFinding(books, subject, standard_id);
    if (withheld === isWithheld(history, standard_id)) continue;
    const { status = 'registered', valid_until = today } =
      held.find((each) => each.standard_id === standard_id) ?? {};
    appendEntry(books, {
      ...subjectOf(subject),
      standard_id,
      kind: 'finding',
      withheld,
      status,
      valid_until,
      decided_on: today,
      counts_from: today,
    });
  }
}

function settleStanding(books: Books, subject: Subject): void {
  const [producer, file] = [books.get(producers, subject.producer_id), fileOf(books, subject)];
  const history = file.history.map((entry) => {
    if (entry.kind === 'finding') return entry;
    const verdict = judgeEntry(file, entry);
    // An entry stays set aside if this device cannot see why. The visit behind that may be of a season that
    // it does not hold.
    const isBeyondReach =
      books.mayLack(inspections) &&
      approvedUntil(file.inspections, entry.standard_id, dayOfEntry(entry)).length === 0;
    return storeVerdict(
      books,
      standings,
      entry,
      isBeyondReach && entry.set_aside ? { ...verdict, set_aside: entry.set_aside } : verdict,
    );
  });
  if (producer)
    storeVerdict(books, producers, producer, {
      status: overallStatus(history),
      lapses_after: lapsesAfter(history),
      by_standard: statusByStandard(history),
    });
}

/** Keeps each producer's and site's status true to the decisions, visits and findings. */
export const followStandings: Follower = {
  follow(written, context) {
    for (const write of written.of(findings)) {
      const { org_id, audited_org_id } = write.after;
      if (org_id === audited_org_id && changes(write, 'state'))
        noteFindings(booksOf(context, write.after), write.after, context.now);
    }
    const decided = written.of(standings).filter((write) => changes(write, 'retraction'));
    for (const { after } of decided) settleStanding(booksOf(context, after), after);
    for (const producer_id of written.revisited(producers)) settleStanding(context, { producer_id });
    for (const facility_id of written.revisited(facilities)) settleStanding(context, { facility_id });
  },
};
