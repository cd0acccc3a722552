import { defineCommand } from '../engine/command.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { withReason } from '../ledger/corrections.ts';
import { lastEventOf, post, readLot, restock } from '../ledger/ledger.ts';
import { lotEvents, lots, purchases, shipments } from '../ledger/records.ts';
import { msg } from '../values/text.ts';
import { outsideShipments } from './outside-shipments.ts';
import { updateBothSides } from './shipments.ts';

export const cancelSending = defineCommand({
  type: 'lot.cancel',
  label: msg('Sending cancelled'),
  summary: 'Cancels a transfer or dispatch that has not been received, or takes back a refused one.',
  schema: withReason,
  roles: LOT_ROLES,
  module: 'traceability',
  reads({ lot_id }, view) {
    readLot(view, lot_id);
    view.where(shipments, 'lot_id', lot_id);
    view.where(outsideShipments, 'lot_id', lot_id);
  },
  decide({ lot_id, reason }, context) {
    const lot = context.need(lots, lot_id, 'lot_id');
    const details = { code: lot.code };
    if (lot.state !== 'in_transit' && lot.state !== 'dispatched') refuse('lot_not_sent', details);
    context.workAt(lot.facility_id);
    for (const shipment of context.where(shipments, 'lot_id', lot_id)) {
      if (shipment.state === 'received') refuse('already_received', details);
      if (shipment.state === 'sent') updateBothSides(context, shipment, { state: 'cancelled', reason });
      if (shipment.state === 'refused' && !shipment.taken_back_at)
        updateBothSides(context, shipment, { taken_back_at: context.actedAt });
    }
    for (const { id, state } of context.where(outsideShipments, 'lot_id', lot_id))
      if (state === 'sent') context.update(outsideShipments, id, { state: 'cancelled', reason });
    const dispatch =
      lot.state === 'dispatched'
        ? lastEventOf(context.where(lotEvents, 'lot_id', lot_id), 'dispatch')
        : undefined;
    const back_g = dispatch?.drawn_g ?? 0;
    restock(context, lot, back_g, { kind: 'cancel', qty_g: lot.remaining_g + back_g, note: reason });
    // The goods of a purchase that was voided while they were away do not come back into stock.
    if (back_g > 0 && context.where(purchases, 'lot_id', lot_id)[0]?.deleted_at) {
      const event = {
        kind: 'reverse',
        from_facility: lot.facility_id,
        qty_g: lot.qty_g,
        drawn_g: back_g,
      } as const;
      post(context, lot_id, event, { state: 'reversed' });
    }
  },
});
