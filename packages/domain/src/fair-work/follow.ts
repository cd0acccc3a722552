import { users } from '../base/organizations/records.ts';
import type { Context, View } from '../engine/command.ts';
import { changes, storeVerdict, type Follower, type Written } from '../engine/follower.ts';
import { producers } from '../farms/producers/records.ts';
import { ownerOfLastResort } from './cases.ts';
import { cases, labourRules, people, type Person } from './records.ts';
import { rulesFor, rulesIn } from './rules.ts';
import { offenceOf } from './work.ts';

/** Opens a case for a child whose work is forbidden, unless one is open. */
function judge(context: Context, person: Person): void {
  const { id: person_id, producer_id, facility_id, birth_year, hours_per_week } = person;
  if (!birth_year || !offenceOf(person, rulesFor(context, producer_id), context.actedOn)) return;
  const theirs = context.where(cases, 'person_id', person_id);
  if (theirs.some(({ kind, closed_on }) => kind === 'child_labour' && !closed_on)) return;
  context.insert(cases, {
    kind: 'child_labour',
    source: 'register',
    owner_id: ownerOfLastResort(context, producer_id),
    text: person.name,
    reporter_id: context.actor.user_id,
    opened_on: context.actedOn,
    person_id,
    producer_id,
    facility_id,
    birth_year,
    hours_per_week,
  });
}

function followRegister(written: Written, context: Context): void {
  for (const write of written.of(people)) {
    const { id, producer_id, facility_id, birth_year, deleted_at } = write.after;
    if (deleted_at || !changes(write, 'birth_year', 'hours_per_week', 'producer_id', 'facility_id')) continue;
    const isRedated = Boolean(birth_year) && changes(write, 'birth_year');
    for (const each of context.where(cases, 'person_id', id))
      storeVerdict(context, cases, each, { producer_id, facility_id, ...(isRedated && { birth_year }) });
    if (changes(write, 'birth_year', 'hours_per_week')) judge(context, write.after);
  }
}

const working = (view: View): Person[] =>
  view
    .all(people)
    .filter(({ birth_year, hours_per_week, deleted_at }) => birth_year && hours_per_week && !deleted_at);

/**
 * Opens cases for the work that changed rules now forbid and the earlier ones allowed. Work that was
 * forbidden before has had its case, which may have been closed since.
 */
function followRules(written: Written, context: Context): void {
  const earlier = written.of(labourRules).flatMap(({ before }) => before ?? []);
  const changed = new Set(written.of(labourRules).map(({ after }) => after.id));
  if (changed.size === 0) return;
  const former = [...earlier, ...context.all(labourRules).filter(({ id }) => !changed.has(id))];
  for (const person of working(context)) {
    const { country } = rulesFor(context, person.producer_id);
    if (!offenceOf(person, rulesIn(former, country), context.actedOn)) judge(context, person);
  }
}

/** Tells the case workers of a registered child whose work the country's rules forbid, and keeps a case with its person. */
export const followPeople: Follower = {
  reads(type, _, view) {
    if (!type.startsWith('labour_rules.')) return;
    view.all(users);
    for (const { id, producer_id } of working(view)) {
      view.get(producers, producer_id);
      view.where(cases, 'person_id', id);
    }
  },
  follow(written, context) {
    // Only the server knows whether there is a case already.
    if (context.side === 'device') return;
    followRegister(written, context);
    followRules(written, context);
  },
};
