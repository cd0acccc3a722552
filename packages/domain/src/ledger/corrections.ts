import { z } from 'zod';
import { commodities } from '../base/organizations/records.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { coded, input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { quantityOf, toGrams } from '../values/quantity.ts';
import { msg } from '../values/text.ts';
import { measuresInput, needInStock, post, readLot, restock } from './ledger.ts';
import { lotEvents, lots, purchases, type Lot, type LotEvent } from './records.ts';

export const withReason = z.strictObject({ lot_id: input.id, reason: input.note });

export const measureLot = defineCommand({
  type: 'lot.measure',
  writes: [lots],
  label: msg('Bags and moisture'),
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
  writes: [lots],
  label: msg('Write-off'),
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

/** A lot whose stock can be put right: it has not left, although it may have been used up. */
export function needAtRest(context: Context, id: string): Lot {
  const lot = context.need(lots, id, 'lot_id');
  if (lot.state === 'in_transit' || lot.state === 'dispatched') refuse('lot_sent_on', { code: lot.code });
  if (lot.state === 'reversed') refuse('lot_closed', { code: lot.code });
  context.workAt(lot.facility_id, id);
  return lot;
}

/** The write-offs that someone entered and that still stand. A loss on arrival has no note, and follows from its receipt. */
export const standingWriteOffs = <Event extends LotEvent>(events: readonly Event[]): Event[] =>
  events.filter(
    ({ id, kind, note }) =>
      kind === 'write_off' && note && !events.some(({ corrects_id }) => corrects_id === id),
  );

export const undoWriteOff = defineCommand({
  type: 'lot.undo_write_off',
  writes: [lots],
  label: msg('Write-off undone'),
  summary: 'Puts what was written off back into the stock of its lot.',
  schema: withReason.extend({ event_id: input.id.describe("The write-off's id in `lot_events`.") }),
  roles: LOT_ROLES,
  module: 'traceability',
  reads: ({ lot_id }, view) => void readLot(view, lot_id),
  decide({ lot_id, event_id, reason }, context) {
    const lot = needAtRest(context, lot_id);
    const events = context.where(lotEvents, 'lot_id', lot_id);
    if (events.some(({ corrects_id, kind }) => corrects_id === event_id && kind === 'reverse'))
      refuse('already_reversed');
    const { drawn_g } =
      standingWriteOffs(events).find(({ id }) => id === event_id) ??
      refuse('not_a_write_off', { id: event_id });
    // Undoing must not give the lot more than was bought. The purchase may have been corrected since, by the
    // very weight that was written off.
    const [bought] = context.where(purchases, 'lot_id', lot_id);
    const most_g = bought ? quantityOf(context.need(commodities, lot.commodity_id), bought.net_g) : Infinity;
    if (lot.remaining_g + drawn_g > most_g) refuse('more_than_bought');
    restock(context, lot, drawn_g, { kind: 'reverse', qty_g: drawn_g, corrects_id: event_id, note: reason });
  },
});
