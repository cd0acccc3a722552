import { isGood, type Status } from '../farms/producers/status.ts';
import { compareKeys } from '../values/order.ts';
import type { Standing } from './records.ts';

const WORST_TO_BEST: readonly Status[] = [
  'suspended',
  'registered',
  'in_conversion',
  'compliant',
  'certified',
];

export const dayOfEntry = ({ counts_from, decided_on }: Standing): string => counts_from ?? decided_on;

/** Where an entry whose hour is not known stands in its day: good news first and bad news last, so the lower status holds. */
const placeInDay = ({ backdated, status }: Standing): number =>
  backdated ? WORST_TO_BEST.indexOf('in_conversion') + 0.5 - WORST_TO_BEST.indexOf(status) : 0;

/** As things happened, whatever the order in which they were entered. */
export const inOrderOfEvents = (a: Standing, b: Standing): number =>
  compareKeys(dayOfEntry(a), dayOfEntry(b)) || placeInDay(a) - placeInDay(b) || a.position - b.position;

export function isWithheld(history: readonly Standing[], family: string | null): boolean {
  let last: Standing | undefined;
  for (const entry of history) {
    const tellsOfFinding = entry.standard_id === family && (entry.kind === 'finding' || entry.withheld);
    if (tellsOfFinding && entry.position > (last?.position ?? 0)) last = entry;
  }
  return last?.withheld ?? false;
}

/**
 * The entry that decides under each standard, with `withheld` as the findings leave it. The organization's own
 * rules count only until there is another standard, but a suspension under them is lifted only by a later entry.
 */
export function currentStandings(history: readonly Standing[]): Standing[] {
  const events = history
    .filter(({ kind, set_aside }) => kind !== 'finding' && !set_aside)
    .sort(inOrderOfEvents);
  const latest = new Map(events.map((entry) => [entry.standard_id, entry]));
  const ownRules = latest.get(null);
  if (latest.size > 1 && !(ownRules === events.at(-1) && ownRules?.status === 'suspended'))
    latest.delete(null);
  return [...latest.values()].map((entry) => ({
    ...entry,
    withheld: isWithheld(history, entry.standard_id),
  }));
}

/** Any suspension suspends the producer; otherwise the best standing counts. */
export function overallStatus(history: readonly Standing[]): Status {
  const held = new Set(currentStandings(history).map((standing) => standing.status));
  if (held.has('suspended')) return 'suspended';
  return WORST_TO_BEST.findLast((status) => held.has(status)) ?? 'registered';
}

/** Before any day that a harvest can have. */
const NEVER = '1899-12-31';

/** The last day on which a current standing earns a claim. */
const earnsUntil = ({ withheld, valid_until }: Standing): string => (withheld ? NEVER : valid_until);

/** The status stays, but harvests earn no claim. */
export const hasLapsed = (standing: Standing, day: string): boolean =>
  isGood(standing.status) && day > earnsUntil(standing);

/** After this day one of the producer's good standings has lapsed. Null without any. */
export const lapsesAfter = (history: readonly Standing[]): string | null =>
  currentStandings(history)
    .filter(({ status }) => isGood(status))
    .map(earnsUntil)
    .sort()[0] ?? null;
