import { commodities } from '../base/organizations/records.ts';
import type { Context } from '../engine/command.ts';
import { booksOf } from '../engine/follower.ts';
import { walkDownstream } from '../ledger/downstream.ts';
import { isInStock, post } from '../ledger/ledger.ts';
import { lots, type Lot } from '../ledger/records.ts';
import { quantityOf } from '../values/quantity.ts';

/** The lots that hold nothing but one lot's goods, itself included, and the first blends in which those met others. */
export function spreadOf(context: Context, lotId: string): { unblended: Map<string, Lot>; blends: Lot[] } {
  const [unblended, blends] = [new Map([[lotId, context.need(lots, lotId)]]), [] as Lot[]];
  const isOfIt = ({ lot_id }: Lot['sources'][number]): boolean => unblended.has(lot_id);
  for (const later of walkDownstream(context, [lotId])) {
    if (!later.sources.some(isOfIt)) continue;
    if (later.sources.every(isOfIt)) unblended.set(later.id, later);
    else blends.push(later);
  }
  return { unblended, blends };
}

/**
 * Carries a corrected weight into the ledger. While the lot still has the stock for it, that stock changes.
 * Once it has gone into other lots their weights stand, but it counts for its true part of the first blends.
 * The reason stays with the purchase: it may speak of pay, and more people read the ledger.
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

  const { unblended, blends } = spreadOf(context, lotId);
  for (const later of blends) {
    const sources = later.sources.map((source) =>
      unblended.has(source.lot_id)
        ? {
            ...source,
            mass_g: Math.max(1, Math.round((source.mass_g * now_g) / was_g)),
            booked_g: source.booked_g ?? source.mass_g,
          }
        : source,
    );
    booksOf(context, later).update(lots, later.id, { sources });
  }
}
