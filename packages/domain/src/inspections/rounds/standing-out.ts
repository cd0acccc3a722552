import { compareKeys } from '../../values/order.ts';
import { sum } from '../../values/quantity.ts';
import { isFarAway } from '../distance.ts';
import type { Inspection } from '../records.ts';

/** With fewer visits, on either side, a difference may well be chance. */
export const FEWEST_COMPARED = 5;

export type Oddity = 'quick' | 'slow' | 'lenient' | 'strict' | 'same_answers' | 'far_away';

export type Sheet = Pick<
  Inspection,
  'standard_id' | 'failed_ids' | 'skipped_ids' | 'answer_count' | 'minutes' | 'distance_m'
>;

export interface Habits {
  /** The median. */
  minutes: number | null;
  /** The share of "no" among the answers that applied. */
  no_share: number | null;
  far_away: number;
}

export function habitsOf(sheets: readonly Sheet[]): Habits {
  const durations = sheets.flatMap(({ minutes }) => minutes ?? []).sort((a, b) => a - b);
  const applied = sum(sheets, ({ answer_count, skipped_ids }) => answer_count - skipped_ids.length);
  return {
    minutes: durations[Math.floor(durations.length / 2)] ?? null,
    no_share: applied > 0 ? sum(sheets, ({ failed_ids }) => failed_ids.length) / applied : null,
    far_away: sheets.filter(isFarAway).length,
  };
}

/** The share of these inspections that have the most common set of answers under their standard. */
function sameness(sheets: readonly Sheet[]): number {
  const counts = new Map<string, number>();
  const commonest = new Map<string, number>();
  for (const { standard_id, failed_ids, skipped_ids } of sheets) {
    const key = JSON.stringify([
      standard_id,
      [...failed_ids].sort(compareKeys),
      [...skipped_ids].sort(compareKeys),
    ]);
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    commonest.set(standard_id, Math.max(count, commonest.get(standard_id) ?? 0));
  }
  return sum([...commonest.values()], Number) / sheets.length;
}

/** How one inspector's visits differ from everyone else's. It is a reason to ask, and proves nothing. */
export function odditiesOf(own: readonly Sheet[], others: readonly Sheet[]): Oddity[] {
  const [theirs, usual] = [habitsOf(own), habitsOf(others)];
  const isComparable = Math.min(own.length, others.length) >= FEWEST_COMPARED;
  const isUnder = (low: number | null, high: number | null, times: number, least: number): boolean =>
    isComparable && low !== null && high !== null && low * times < high && high - low >= least;
  const found: Record<Oddity, boolean> = {
    far_away: theirs.far_away > 0,
    quick: isUnder(theirs.minutes, usual.minutes, 2, 5),
    slow: isUnder(usual.minutes, theirs.minutes, 2, 5),
    lenient: isUnder(theirs.no_share, usual.no_share, 3, 0.05),
    strict: isUnder(usual.no_share, theirs.no_share, 3, 0.05),
    same_answers: isComparable && sameness(own) >= 0.9 && sameness(others) <= 0.5,
  };
  return (Object.keys(found) as Oddity[]).filter((oddity) => found[oddity]);
}
