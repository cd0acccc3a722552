import { changes, storeVerdict, type Follower } from '../engine/follower.ts';
import { ownerOfLastResort } from './cases.ts';
import { cases, people } from './records.ts';
import { rulesFor } from './rules.ts';
import { offenceOf } from './work.ts';

/** Tells the case workers of a registered child whose work the country's rules forbid, and keeps a case with its person. */
export const followPeople: Follower = {
  follow(written, context) {
    // Only the server knows whether there is a case already.
    if (context.side === 'device') return;

    for (const write of written.of(people)) {
      const { id: person_id, producer_id, facility_id, birth_year, hours_per_week, deleted_at } = write.after;
      if (deleted_at || !changes(write, 'birth_year', 'hours_per_week', 'producer_id', 'facility_id'))
        continue;

      const theirs = context.where(cases, 'person_id', person_id);
      const isRedated = Boolean(birth_year) && changes(write, 'birth_year');
      for (const each of theirs)
        storeVerdict(context, cases, each, { producer_id, facility_id, ...(isRedated && { birth_year }) });

      const isKnown = theirs.some(({ kind, closed_on }) => kind === 'child_labour' && !closed_on);
      if (isKnown || !birth_year || !changes(write, 'birth_year', 'hours_per_week')) continue;
      if (!offenceOf(write.after, rulesFor(context, producer_id), context.actedOn)) continue;
      context.insert(cases, {
        kind: 'child_labour',
        source: 'register',
        owner_id: ownerOfLastResort(context, producer_id),
        text: write.after.name,
        reporter_id: context.actor.user_id,
        opened_on: context.actedOn,
        person_id,
        producer_id,
        facility_id,
        birth_year,
        hours_per_week,
      });
    }
  },
};
