import { commodities } from '../base/organizations/records.ts';
import { defineCommand, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { needAtRest, withReason } from '../ledger/corrections.ts';
import { lastEventOf, post, readLot, restock } from '../ledger/ledger.ts';
import { lotEvents, lots, shipments, type Lot, type LotEvent, type Shipment } from '../ledger/records.ts';
import { sum, toGrams } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { inSellersMeasure } from './receive.ts';
import { updateBothSides } from './shipments.ts';

export interface Arrival {
  event: LotEvent;
  sent_g: number;
  /** As last corrected. */
  weighed_g: number;
}

/** A lot's last receipt. */
export function lastArrival({ qty_g }: Pick<Lot, 'qty_g'>, events: readonly LotEvent[]): Arrival | undefined {
  const event = lastEventOf(events, 'receive');
  if (!event) return undefined;
  const corrections = events.filter(({ corrects_id }) => corrects_id === event.id);
  return {
    event,
    sent_g: qty_g - sum(events, ({ position, drawn_g }) => (position < event.position ? drawn_g : 0)),
    weighed_g: (lastEventOf(corrections, 'correction') ?? event).qty_g,
  };
}

const receivedShipments = (view: View, sellersLotId: string | undefined): Shipment[] =>
  view.where(shipments, 'lot_id', sellersLotId).filter(({ received_lot_id }) => received_lot_id);

export const correctReceipt = defineCommand({
  type: 'lot.correct_receipt',
  writes: [lots],
  label: msg('Receipt corrected'),
  summary:
    "Puts right the weight of a lot's last receipt. Its stock follows, up to what was sent, and a seller sees the new weight.",
  schema: withReason.extend({ qty: input.kg.describe('What the scale really showed.') }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ lot_id }, view) => void readLot(view, lot_id),
  decide({ lot_id: named, qty, reason }, context) {
    // A partner's goods may be named by the label that they came with.
    const lot = needAtRest(context, receivedShipments(context, named)[0]?.received_lot_id ?? named);
    const events = context.where(lotEvents, 'lot_id', lot.id);
    const arrival = lastArrival(lot, events) ?? refuse('lot_not_received', { code: lot.code });
    const weighed_g = toGrams(qty);
    if (weighed_g === arrival.weighed_g) refuse('nothing_corrected', { field: 'qty' });

    // As at the receipt itself, a gain is noted and adds nothing.
    const back_g = Math.min(weighed_g, arrival.sent_g) - Math.min(arrival.weighed_g, arrival.sent_g);
    const event = {
      kind: 'correction',
      qty_g: weighed_g,
      corrects_id: arrival.event.id,
      note: reason,
    } as const;
    if (back_g > 0) restock(context, lot, back_g, event);
    else post(context, lot.id, { ...event, from_facility: lot.facility_id, drawn_g: Math.abs(back_g) });

    const isFromPartner = !arrival.event.from_facility;
    for (const shipment of isFromPartner ? receivedShipments(context, lot.sources[0]?.lot_id) : []) {
      const received_g = inSellersMeasure(shipment, context.need(commodities, lot.commodity_id), weighed_g);
      updateBothSides(context, shipment, { received_g });
    }
  },
});
