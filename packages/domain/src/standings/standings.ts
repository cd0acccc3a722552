import type { Producer } from '../farms/producers/records.ts';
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

export const blocksPurchases = ({ status, own_claim_only }: Standing): boolean =>
  status === 'suspended' && !own_claim_only;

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
  const last = events.findLast(({ own_claim_only }) => !own_claim_only);
  if (latest.size > 1 && !(ownRules === last && ownRules?.status === 'suspended')) latest.delete(null);
  return [...latest.values()].map((entry) => ({
    ...entry,
    withheld: isWithheld(history, entry.standard_id),
  }));
}

/** A suspension that blocks purchases suspends the producer; otherwise the best standing counts. */
export function overallStatus(history: readonly Standing[]): Status {
  const counted = currentStandings(history).filter(({ own_claim_only }) => !own_claim_only);
  const held = new Set(counted.map((standing) => standing.status));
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

export const statusByStandard = (history: readonly Standing[]): Producer['by_standard'] =>
  Object.fromEntries(
    currentStandings(history).flatMap((standing) => {
      const { standard_id, status } = standing;
      return standard_id
        ? [[standard_id, { status, lapses_after: isGood(status) ? earnsUntil(standing) : null }]]
        : [];
    }),
  );
