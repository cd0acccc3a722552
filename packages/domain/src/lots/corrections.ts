import { z } from 'zod';
import { defineCommand, type Context } from '../commands/command.ts';
import { coded, input } from '../commands/input.ts';
import { LOT_ROLES } from '../organizations/roles.ts';
import { toGrams } from '../quantity.ts';
import { refuse } from '../refusals.ts';
import { isInStock, measuresInput, needInStock, post, readLot, restock } from './ledger.ts';
import { lotEvents, lots, shipments, type Draw, type LotEvent } from './records.ts';
import { updateBothSides } from './shipments.ts';

const withReason = z.strictObject({ lot_id: input.id, reason: input.note });

export const measureLot = defineCommand({
  type: 'lot.measure',
  summary: 'Notes the number of bags or the moisture of a lot in stock.',
  schema: z
    .strictObject({ lot_id: input.id, ...measuresInput })
    .refine(({ bags, moisture }) => typeof (bags ?? moisture) === 'number', {
      ...coded('field_required'),
      path: ['bags'],
    }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ lot_id }, view) => void readLot(view, lot_id),
  decide({ lot_id, ...measures }, context) {
    post(context, lot_id, {
      ...measures,
      kind: 'measure',
      qty_g: needInStock(context, lot_id, 'lot_id').remaining_g,
    });
  },
});

export const writeOffLot = defineCommand({
  type: 'lot.write_off',
  summary: 'Takes a loss out of the stock of a lot, also of one that is on hold.',
  schema: withReason.extend({ qty: input.kg }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ lot_id }, view) => void readLot(view, lot_id),
  decide({ lot_id, qty, reason }, context) {
    const { facility_id } = needInStock(context, lot_id, 'lot_id');
    const qty_g = toGrams(qty);
    post(context, lot_id, {
      kind: 'write_off',
      from_facility: facility_id,
      qty_g,
      drawn_g: qty_g,
      note: reason,
    });
  },
});

const lastOf = (events: LotEvent[], kind: LotEvent['kind']): LotEvent | undefined =>
  events.filter((event) => event.kind === kind).sort((a, b) => b.position - a.position)[0];

export const cancelSending = defineCommand({
  type: 'lot.cancel',
  summary: 'Cancels a transfer or dispatch that has not been received, or takes back a refused one.',
  schema: withReason,
  roles: LOT_ROLES,
  module: 'traceability',
  reads({ lot_id }, view) {
    readLot(view, lot_id);
    view.where(shipments, 'lot_id', lot_id);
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
    const dispatch =
      lot.state === 'dispatched' ? lastOf(context.where(lotEvents, 'lot_id', lot_id), 'dispatch') : undefined;
    const back_g = dispatch?.drawn_g ?? 0;
    restock(context, lot, back_g, { kind: 'cancel', qty_g: lot.remaining_g + back_g, note: reason });
  },
});

/** Returns what was drawn to its lots. They must not have left the facility, or the goods would move unrecorded. */
export function giveBack(context: Context, facilityId: string, draws: readonly Draw[], note: string): void {
  for (const { lot_id, qty_g } of draws) {
    const lot = context.need(lots, lot_id);
    if (lot.facility_id !== facilityId || !(isInStock(lot) || lot.state === 'consumed'))
      refuse('lot_moved_on', { code: lot.code });
    restock(context, lot, qty_g, { kind: 'reverse', qty_g, note });
  }
}

export const reverseTransform = defineCommand({
  type: 'lot.reverse',
  summary: 'Undoes the transform that made a lot, while all of its outputs are untouched.',
  schema: withReason,
  roles: LOT_ROLES,
  module: 'traceability',
  reads({ lot_id }, view) {
    for (const source of readLot(view, lot_id)?.sources ?? []) readLot(view, source.lot_id);
  },
  decide({ lot_id, reason }, context) {
    const lot = context.need(lots, lot_id, 'lot_id');
    if (lot.made_by !== 'transform') refuse('not_a_transform', { code: lot.code });
    context.workAt(lot.facility_id);
    // The inputs have been mixed with recalled goods, and undoing that on paper does not clear them.
    if (lot.hold_ids.length > 0) refuse('lot_on_hold', { code: lot.code });
    const uses = lot.sources
      .flatMap((source) => context.where(lotEvents, 'lot_id', source.lot_id))
      .filter(({ kind, linked_lot_ids }) => kind === 'transform_in' && linked_lot_ids.includes(lot_id));
    // A device in the middle of its first sync may not have them all.
    const [first] = uses;
    if (!first || uses.length < lot.sources.length) refuse('not_synced_yet');

    for (const id of first.linked_lot_ids) {
      const { state, remaining_g, qty_g, code } = context.need(lots, id);
      if (state !== 'created' || remaining_g !== qty_g) refuse('lot_moved_on', { code });
      post(
        context,
        id,
        { kind: 'reverse', from_facility: lot.facility_id, qty_g, drawn_g: qty_g, note: reason },
        { state: 'reversed' },
      );
    }
    giveBack(context, lot.facility_id, uses, reason);
  },
});
