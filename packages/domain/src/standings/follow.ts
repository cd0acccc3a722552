import { findings } from '../audits/records.ts';
import type { Books } from '../engine/command.ts';
import { booksOf, changes, storeVerdict, type Follower } from '../engine/follower.ts';
import { producers } from '../farms/producers/records.ts';
import { inspections } from '../inspections/records.ts';
import { standards } from '../standards/records.ts';
import { appliedFamilies } from '../standards/standards.ts';
import { dayIn } from '../values/calendar.ts';
import { appendEntry, fileOf, hasMajorFinding } from './decisions.ts';
import { standings } from './records.ts';
import { currentStandings, dayOfEntry, isWithheld, lapsesAfter, overallStatus } from './standings.ts';
import { approvedUntil, judgeEntry } from './visits.ts';

/** Enters the opening or closing of a major finding in the history, since field devices do not hold the findings. */
export function noteFindings(books: Books, producer_id: string, now: string): void {
  const history = books.where(standings, 'producer_id', producer_id);
  const held = currentStandings(history);
  const today = dayIn(books.org.time_zone, now);
  // Also where the producer has no standing yet, as one may be entered later with an earlier date.
  const families = new Set([
    ...history.map(({ standard_id }) => standard_id),
    ...appliedFamilies(books.all(standards)),
  ]);
  for (const standard_id of families.size > 0 ? families : [null]) {
    const withheld = hasMajorFinding(books, producer_id, standard_id);
    if (withheld === isWithheld(history, standard_id)) continue;
    const { status = 'registered', valid_until = today } =
      held.find((each) => each.standard_id === standard_id) ?? {};
    appendEntry(books, {
      producer_id,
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

function settleStanding(books: Books, producerId: string): void {
  const [producer, file] = [books.get(producers, producerId), fileOf(books, producerId)];
  const history = file.history.map((entry) => {
    if (entry.kind === 'finding') return entry;
    const verdict = judgeEntry(file, entry);
    // The visit for which an entry was set aside may be of a season that this device does not hold.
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
    });
}

/** Keeps each producer's status true to the decisions, visits and findings. */
export const followStandings: Follower = {
  follow(written, context) {
    for (const write of written.of(findings)) {
      const { org_id, audited_org_id, producer_id } = write.after;
      if (org_id === audited_org_id && changes(write, 'state'))
        noteFindings(booksOf(context, write.after), producer_id, context.now);
    }
    const decided = written.of(standings).filter((write) => changes(write, 'retraction'));
    for (const { after } of decided) settleStanding(booksOf(context, after), after.producer_id);
    for (const id of written.revisited(producers)) settleStanding(context, id);
  },
};
