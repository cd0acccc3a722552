import { commodities } from '../base/organizations/records.ts';
import type { Context, View } from '../engine/command.ts';
import { booksOf } from '../engine/follower.ts';
import { standingWriteOffs } from '../ledger/corrections.ts';
import { lotsNextTo } from '../ledger/downstream.ts';
import { isInStock, post } from '../ledger/ledger.ts';
import { lotEvents, lots, type Lot } from '../ledger/records.ts';
import { massOf, quantityOf, sum } from '../values/quantity.ts';

/** The lots that hold nothing but one lot's goods, itself included, and the first blends in which those met others. */
export function spreadOf(view: View, lotId: string): { unblended: Map<string, Lot>; blends: Lot[] } {
  const [unblended, blends] = [new Map<string, Lot>(), new Map<string, Lot>()];
  const isOfIt = ({ lot_id }: Lot['sources'][number]): boolean => unblended.has(lot_id);
  const reached: [string, View][] = [[lotId, view]];
  // Parts that were split may meet again, so a lot is looked at once more for each source that reaches it.
  for (const [id, holder] of reached) {
    const lot = holder.get(lots, id);
    if (!lot || unblended.has(id)) continue;
    if (id !== lotId && !lot.sources.some(isOfIt)) continue;
    if (id === lotId || lot.sources.every(isOfIt)) {
      unblended.set(id, lot);
      blends.delete(id);
      reached.push(...lotsNextTo(holder, id));
    } else blends.set(id, lot);
  }
  return { unblended, blends: [...blends.values()] };
}

/**
 * Carries a corrected weight into the ledger. If the lot still has enough stock, that stock changes. If it
 * has gone into other lots, their weights stand, and only its part in the first blends changes. The reason is
 * not copied to the ledger, since it may speak of pay and more people read the ledger.
 */
export function reweigh(context: Context, lotId: string, was_g: number, now_g: number): void {
  const lot = context.need(lots, lotId);
  const commodity = context.need(commodities, lot.commodity_id);
  const drawn_g = quantityOf(commodity, was_g) - quantityOf(commodity, now_g);
  if (drawn_g === 0) return;
  if ((isInStock(lot) || lot.state === 'in_transit') && drawn_g < lot.remaining_g) {
    post(context, lotId, {
      kind: 'correction',
      from_facility: lot.facility_id,
      qty_g: quantityOf(commodity, now_g),
      drawn_g,
    });
    return;
  }

  // Weight that was entered too much is taken first from what was written off, then from what is left, and
  // only then from what has gone on.
  const lost_g = Math.min(
    Math.max(0, drawn_g),
    sum(standingWriteOffs(context.where(lotEvents, 'lot_id', lotId)), (loss) => loss.drawn_g),
  );
  const cut_g = Math.min(lot.remaining_g, Math.max(0, drawn_g) - lost_g);
  if (cut_g > 0) {
    const event = {
      kind: 'correction',
      from_facility: lot.facility_id,
      qty_g: quantityOf(commodity, now_g),
      drawn_g: cut_g,
    } as const;
    post(context, lotId, event, cut_g === lot.remaining_g ? { to_facility: null } : {});
  }
  const passedOn_g = was_g - massOf(commodity, cut_g + lost_g);
  const { unblended, blends } = spreadOf(context, lotId);
  for (const later of blends) {
    const sources = later.sources.map((source) =>
      unblended.has(source.lot_id)
        ? {
            ...source,
            mass_g: Math.max(1, Math.round((source.mass_g * now_g) / passedOn_g)),
            booked_g: source.booked_g ?? source.mass_g,
          }
        : source,
    );
    booksOf(context, later).update(lots, later.id, { sources });
  }
}
