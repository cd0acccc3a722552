import type { Lot, LotEvent } from './records.ts';

/** What a lot weighs on its papers and in lists: what is left of it or, once nothing is, what it last was. */
export const weightOf = ({
  remaining_g,
  last_g,
  qty_g,
}: Pick<Lot, 'remaining_g' | 'last_g' | 'qty_g'>): number => remaining_g || (last_g ?? qty_g);

/** A lot's `last_g`, from its events. */
export function lastWeight(
  lot: Pick<Lot, 'state' | 'remaining_g' | 'qty_g'>,
  events: readonly LotEvent[],
): number | null {
  if (lot.remaining_g > 0) return null;
  const told = lot.state === 'dispatched' ? ['dispatch'] : ['receive', 'correction'];
  const [last] = events.filter(({ kind }) => told.includes(kind)).sort((a, b) => b.position - a.position);
  // A gain on arrival is noted, but adds nothing.
  const isArrival = last && (last.kind === 'receive' || last.corrects_id);
  const weighed_g = isArrival ? Math.min(last.qty_g, lot.qty_g) : last?.qty_g;
  return weighed_g === undefined || weighed_g === lot.qty_g ? null : weighed_g;
}
