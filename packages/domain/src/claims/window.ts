import type { Role } from '../engine/roles.ts';
import type { Purchase } from '../ledger/records.ts';
import type { Standing } from '../standings/records.ts';
import { dayOfEntry } from '../standings/standings.ts';

/** What a purchase records of when it was made, and of what was known then. */
export type Timing = Pick<
  Purchase,
  'date' | 'at' | 'entry' | 'arrived_on' | 'standings_seen' | 'standings_arrived' | 'ruling'
>;

/** A producer's status history, as it lies around one purchase. What certainly came after it is left out. */
export interface Surroundings {
  /** What certainly came before the purchase. */
  before: Standing[];
  /** What may have come before or after it. Good news among these earns nothing, and bad news counts. */
  inDoubt: Standing[];
  /** The last day on which the purchase may really have been made. */
  lastDay: string;
}

/** How many entries of a history had been made by an instant. */
const entriesBy = (history: readonly Standing[], instant: string): number =>
  Math.max(0, ...history.filter(({ created_at }) => created_at <= instant).map(({ position }) => position));

/**
 * How much of a producer's history was known when a purchase was made, and when it arrived. It is for a
 * purchase that was first recorded under another producer.
 */
export function knownAt(
  { at, created_at }: Pick<Purchase, 'at' | 'created_at'>,
  history: readonly Standing[],
): Pick<Purchase, 'standings_seen' | 'standings_arrived'> {
  const standings_arrived = entriesBy(history, created_at);
  const cameTogether = history.some((entry) => entry.created_at === created_at);
  return { standings_arrived, standings_seen: cameTogether ? standings_arrived : entriesBy(history, at) };
}

/**
 * A device's clock proves nothing, so a purchase was made at some time between what its device had last heard and
 * its arrival. A manager's word narrows that to the purchase's own moment or, for one on paper, its own day.
 */
export function surroundingsOf(purchase: Timing, history: readonly Standing[]): Surroundings {
  const { date, entry, ruling } = purchase;
  const isVouched = entry === 'office' || ruling === 'restore';
  const lastDay = isVouched ? date : (purchase.arrived_on ?? date);
  let [seen, arrived] = [purchase.standings_seen, purchase.standings_arrived];
  if (entry !== 'live') [seen, arrived] = [0, isVouched ? Infinity : arrived];
  else if (isVouched) seen = arrived = Math.max(seen, entriesBy(history, purchase.at));

  const found: Surroundings = { before: [], inDoubt: [], lastDay };
  for (const standing of history) {
    const { backdated, position } = standing;
    const day = dayOfEntry(standing);
    const isBefore =
      (day < date && (backdated || isVouched || entry === 'paper')) ||
      (day <= date && !backdated && position <= seen);
    const isAfter = day > lastDay || (day >= date && !backdated && position > arrived);
    if (isBefore) found.before.push(standing);
    else if (!isAfter) found.inDoubt.push(standing);
  }
  return found;
}

/** A purchase of an earlier day is from a paper receipt. A manager who enters one vouches for its day. */
export function entryOf(date: string, actedOn: string, roles: readonly Role[]): Purchase['entry'] {
  if (date >= actedOn) return 'live';
  return roles.includes('ims_manager') ? 'office' : 'paper';
}
