import { commodities } from '../base/organizations/records.ts';
import type { Context } from '../engine/command.ts';
import { booksOf } from '../engine/follower.ts';
import { walkDownstream } from '../ledger/downstream.ts';
import { isInStock, post } from '../ledger/ledger.ts';
import { lots } from '../ledger/records.ts';
import { quantityOf } from '../values/quantity.ts';

/**
 * Carries a corrected weight into the ledger. While the lot still has the stock for it, that stock changes.
 * Once it has gone into other lots their weights stand, but it counts for its true part of the first blends.
 */
export function reweigh(context: Context, lotId: string, was_g: number, now_g: number, note: string): void {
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
      note,
    });
    return;
  }

  const unblended = new Set([lotId]);
  for (const later of walkDownstream(context, [lotId])) {
    if (!later.sources.some(({ lot_id }) => unblended.has(lot_id))) continue;
    if (later.sources.every(({ lot_id }) => unblended.has(lot_id))) {
      unblended.add(later.id);
      continue;
    }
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
